from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.core.clock import get_current_time
from backsheet.core.enums import DispatchChannel, DispatchStatus
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.models.base import PydanticJson, WorkspaceRow
from backsheet.models.workspaces import Member


class Dispatch(WorkspaceRow):
    __tablename__ = "dispatches"
    __table_args__ = (
        Index(None, "workspace_id", "created_at"),
        Index(None, "draft_id", "created_at", "id"),
        Index(None, "status_changed_at", postgresql_where=text("status IN ('pending', 'sending')")),
    )

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    channel: Mapped[DispatchChannel]
    # Empty when the file goes through the phone's share sheet.
    recipients: Mapped[list[str]]
    cc: Mapped[list[str]] = mapped_column(default=list)
    has_blind_copy: Mapped[bool] = mapped_column(default=True)
    subject: Mapped[str] = mapped_column(default="")
    cover_note: Mapped[str] = mapped_column(default="")
    # What the sender confirmed. Later edits of the draft do not change what is sent.
    snapshot: Mapped[DocumentSnapshot] = mapped_column(PydanticJson(DocumentSnapshot), deferred=True)
    # With its extension.
    file_name: Mapped[str]
    # The storage key of the exact bytes that were sent. None until they are stored.
    copy_key: Mapped[str | None]
    provider_message_id: Mapped[str | None]

    # Written by dispatches.transitions only.
    status: Mapped[DispatchStatus] = mapped_column(default=DispatchStatus.PENDING)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    attempt_count: Mapped[int] = mapped_column(default=0)
    accepted_recipients: Mapped[list[str]] = mapped_column(default=list)
    refused_recipients: Mapped[list[str]] = mapped_column(default=list)
    last_error: Mapped[str | None]
    sent_at: Mapped[datetime | None]

    sender: Mapped[Member] = relationship(lazy="joined", innerjoin=True)

    @property
    def sender_name(self) -> str:
        return self.sender.display_name

    @property
    def outstanding_recipients(self) -> list[str]:
        return [
            address for address in (*self.recipients, *self.cc) if address not in self.accepted_recipients
        ]

    @property
    def can_retry(self) -> bool:
        is_outcome_known = self.status in (DispatchStatus.SENT, DispatchStatus.FAILED)
        return is_outcome_known and bool(self.outstanding_recipients)

    @property
    def has_copy(self) -> bool:
        return self.copy_key is not None
