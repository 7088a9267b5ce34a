from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.enums import DispatchChannel, DispatchStatus
from backsheet.models.base import WorkspaceRow


class Dispatch(WorkspaceRow):
    __tablename__ = "dispatches"
    __table_args__ = (Index(None, "workspace_id", "created_at"),)

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), index=True)
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    channel: Mapped[DispatchChannel]
    recipients: Mapped[list[str]]
    status: Mapped[DispatchStatus] = mapped_column(default=DispatchStatus.PENDING)
    provider_message_id: Mapped[str | None]
    # The storage key of the exact bytes that were sent.
    copy_key: Mapped[str | None]
    sent_at: Mapped[datetime | None]
