from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.models.base import WorkspaceRow


class Action(WorkspaceRow):
    __tablename__ = "actions"
    __table_args__ = (Index(None, "workspace_id", "done", "due_date", "id"),)

    # None while the action's draft is unfiled.
    matter_id: Mapped[UUID | None] = mapped_column(ForeignKey("matters.id", ondelete="SET NULL"), index=True)
    # None for an action that the user added directly.
    draft_id: Mapped[UUID | None] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), index=True)
    block_id: Mapped[UUID | None]
    text: Mapped[str]
    due_date: Mapped[date | None]
    done: Mapped[bool] = mapped_column(default=False)
