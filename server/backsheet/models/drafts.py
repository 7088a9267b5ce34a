from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.core.clock import get_current_time
from backsheet.core.enums import CaptureKind, DocumentType, DraftStatus
from backsheet.documents.blocks import DraftBody, SourceSpan
from backsheet.documents.content import DraftContent, ReviewFlag
from backsheet.documents.fees import FeeLineKind
from backsheet.models.base import Base, PydanticJson, Row, WorkspaceRow
from backsheet.models.captures import Capture
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.matters import Matter
from backsheet.models.workspaces import Member


class DraftSource(Base):
    """Links a draft to a capture that it was drafted from."""

    __tablename__ = "draft_sources"

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), primary_key=True)
    # The value that SourceSpan.source_index refers to.
    index: Mapped[int] = mapped_column(primary_key=True)
    capture_id: Mapped[UUID] = mapped_column(ForeignKey("captures.id", ondelete="CASCADE"), index=True)
    # The part of the transcript that belongs to this draft. None until the capture is drafted.
    segment_span: Mapped[SourceSpan | None] = mapped_column(PydanticJson(SourceSpan))
    # The user's correction of that part. Regenerate drafts from it; the transcript never changes.
    corrected_text: Mapped[str | None]

    capture: Mapped[Capture] = relationship(lazy="joined", innerjoin=True)


class DraftFeeLine(Base):
    """The stored form of documents.fees.FeeLine."""

    __tablename__ = "fee_lines"

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    kind: Mapped[FeeLineKind]
    description: Mapped[str]
    work_date: Mapped[date | None]
    hours: Mapped[Decimal | None]
    rate: Mapped[Decimal | None]
    amount: Mapped[Decimal | None]
    payee: Mapped[str]
    reference: Mapped[str]
    vat_applies: Mapped[bool]
    source_span: Mapped[SourceSpan | None] = mapped_column(PydanticJson(SourceSpan))


class Draft(WorkspaceRow):
    __tablename__ = "drafts"
    __table_args__ = (
        Index(None, "workspace_id", "updated_at", "id"),
        Index(None, "workspace_id", "type", "updated_at", "id", postgresql_where="deleted_at IS NULL"),
        Index(None, "workspace_id", "status", "updated_at", "id"),
        Index(None, "workspace_id", "status", "type", "updated_at", "id"),
        Index(None, "matter_id", "updated_at", "id"),
        Index(None, "last_progress_at", postgresql_where="status = 'processing'"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    # The capture that created the draft. `sources` also lists those added by "Dictate more".
    capture_id: Mapped[UUID] = mapped_column(ForeignKey("captures.id", ondelete="CASCADE"), index=True)
    matter_id: Mapped[UUID | None] = mapped_column(ForeignKey("matters.id", ondelete="SET NULL"))
    candidate_matter_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("templates.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[DocumentType]
    document_date: Mapped[date]
    instruction: Mapped[str] = mapped_column(default="")
    body: Mapped[DraftBody] = mapped_column(PydanticJson(DraftBody), default=lambda: DraftBody())
    review_flags: Mapped[list[ReviewFlag]] = mapped_column(PydanticJson(list[ReviewFlag]), default=list)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The type that the user asked Regenerate for. It wins over the interpreter's.
    chosen_type: Mapped[DocumentType | None]
    # True if the content was built from records, as a fee reminder is, so no transcript can reproduce it.
    is_precomposed: Mapped[bool] = mapped_column(default=False)

    # Written by drafts.state_machine only.
    status: Mapped[DraftStatus] = mapped_column(default=DraftStatus.PROCESSING)
    status_before_archive: Mapped[DraftStatus | None]
    processing_attempt: Mapped[int] = mapped_column(default=1)
    # True while a Regenerate is unfinished, so that a "Dictate more" that restarts the job does not drop it.
    is_regenerating: Mapped[bool] = mapped_column(default=False)
    last_error: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    # When the draft was archived. Permanent deletion removes the row.
    deleted_at: Mapped[datetime | None]

    # Written by the pipeline while the draft is processing.
    progress_pct: Mapped[int] = mapped_column(default=0)
    last_progress_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Derived by drafts.content whenever the content changes.
    file_name: Mapped[str] = mapped_column(default="")
    title: Mapped[str] = mapped_column(default="")
    excerpt: Mapped[str] = mapped_column(default="")
    has_changed_since_sent: Mapped[bool] = mapped_column(default=False)
    search_vector: Mapped[str | None] = mapped_column(TSVECTOR, deferred=True)

    capture: Mapped[Capture] = relationship(foreign_keys=capture_id)
    matter: Mapped[Matter | None] = relationship()
    issued_fee_note: Mapped[IssuedFeeNote | None] = relationship(
        foreign_keys=IssuedFeeNote.draft_id, cascade="all, delete-orphan", passive_deletes=True
    )
    sources: Mapped[list[DraftSource]] = relationship(
        order_by=DraftSource.index, cascade="all, delete-orphan", passive_deletes=True
    )
    fee_lines: Mapped[list[DraftFeeLine]] = relationship(
        order_by=DraftFeeLine.index, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def capture_kind(self) -> CaptureKind:
        return self.capture.kind

    @property
    def review_flag_count(self) -> int:
        return len(self.review_flags)


class VersionReason(StrEnum):
    DRAFTED = auto()
    EDITED = auto()
    REGENERATED = auto()
    APPENDED = auto()
    RESTORED = auto()


class DraftVersion(Row):
    """A snapshot of a draft's content, taken at each change."""

    __tablename__ = "draft_versions"
    __table_args__ = (Index(None, "draft_id", "created_at", "id"),)

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"))
    version: Mapped[int]
    reason: Mapped[VersionReason]
    # None when the pipeline wrote the content.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"), index=True)
    type: Mapped[DocumentType]
    # The matter that the content was addressed from.
    matter_id: Mapped[UUID | None] = mapped_column(ForeignKey("matters.id", ondelete="SET NULL"), index=True)
    content: Mapped[DraftContent] = mapped_column(PydanticJson(DraftContent), deferred=True)

    author: Mapped[Member | None] = relationship(lazy="joined")

    @property
    def author_name(self) -> str | None:
        return self.author.display_name if self.author else None
