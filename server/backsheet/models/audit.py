from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.models.base import WorkspaceRow
from backsheet.models.workspaces import Member


class AuditEvent(WorkspaceRow):
    """A trigger refuses UPDATE, and refuses DELETE while the workspace exists."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "action", "created_at", "id"),
        Index(None, "actor_id", "created_at", "id"),
    )

    # None when the server or its operator acted.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    action: Mapped[str]
    entity_type: Mapped[str]
    entity_id: Mapped[UUID]
    detail: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)

    actor: Mapped[Member | None] = relationship()

    @property
    def at(self) -> datetime:
        return self.created_at
