from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.core.enums import CaptureKind, DocumentType, UploadState
from backsheet.models.base import Base, WorkspaceRow


class CaptureMedia(Base):
    """One part of a recording, or one photographed page."""

    __tablename__ = "capture_media"

    capture_id: Mapped[UUID] = mapped_column(ForeignKey("captures.id", ondelete="CASCADE"), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
    content_type: Mapped[str]
    checksum: Mapped[str]


class Capture(WorkspaceRow):
    __tablename__ = "captures"
    __table_args__ = (Index(None, "workspace_id", "created_at"),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    kind: Mapped[CaptureKind]
    text: Mapped[str | None]
    duration_sec: Mapped[int | None]
    hint_type: Mapped[DocumentType | None]
    matter_id: Mapped[UUID | None] = mapped_column(ForeignKey("matters.id", ondelete="SET NULL"), index=True)
    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.QUEUED)
    captured_at: Mapped[datetime]
    # Written once, when recognition ends.
    transcript: Mapped[str | None]

    media: Mapped[list[CaptureMedia]] = relationship(
        order_by=CaptureMedia.index, cascade="all, delete-orphan", passive_deletes=True
    )
