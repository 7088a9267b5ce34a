from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.core.enums import CaptureKind, DocumentType, UploadState
from backsheet.documents.content import ReviewFlag
from backsheet.models.base import Base, PydanticJson, Row, WorkspaceRow
from backsheet.pipeline.recognition.results import AlignedSpan


class CaptureMedia(Base):
    """One part of a recording, or one photographed page."""

    __tablename__ = "capture_media"

    capture_id: Mapped[UUID] = mapped_column(ForeignKey("captures.id", ondelete="CASCADE"), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
    content_type: Mapped[str]
    checksum: Mapped[str]
    # Set when a part of a recording is decoded.
    duration_seconds: Mapped[float | None]


class PendingUpload(Row):
    """An object that is being stored. The row outlives a crash, so that the object can be deleted."""

    __tablename__ = "pending_uploads"

    storage_key: Mapped[str]


class Capture(WorkspaceRow):
    __tablename__ = "captures"
    __table_args__ = (
        Index(None, "workspace_id", "created_at"),
        Index(None, "created_at", postgresql_where=column("upload_state") == UploadState.QUEUED.value),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    kind: Mapped[CaptureKind]
    text: Mapped[str | None]
    duration_sec: Mapped[int | None]
    hint_type: Mapped[DocumentType | None]
    matter_id: Mapped[UUID | None] = mapped_column(ForeignKey("matters.id", ondelete="SET NULL"), index=True)
    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.QUEUED)
    captured_at: Mapped[datetime]
    # The target of "Dictate more". It has no foreign key, because the draft may have been deleted.
    append_to_draft_id: Mapped[UUID | None]

    # Written once, when recognition ends.
    transcript: Mapped[str | None]
    alignment: Mapped[list[AlignedSpan]] = mapped_column(
        PydanticJson(list[AlignedSpan]), server_default="[]", deferred=True
    )
    recognition_flags: Mapped[list[ReviewFlag]] = mapped_column(
        PydanticJson(list[ReviewFlag]), server_default="[]", deferred=True
    )

    media: Mapped[list[CaptureMedia]] = relationship(
        order_by=CaptureMedia.index, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def media_keys(self) -> list[str]:
        return [media.storage_key for media in self.media]
