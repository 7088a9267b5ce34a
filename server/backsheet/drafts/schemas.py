from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from backsheet.actions.schemas import ActionSummary
from backsheet.captures.schemas import VerbatimText
from backsheet.core.enums import CaptureKind, Currency, DocumentType, DraftStatus
from backsheet.core.schemas import ApiModel, TwoPlaceDecimal
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.content import DraftContent, ReviewFlag
from backsheet.documents.fees import FeeLine, FeeTotals
from backsheet.documents.snapshot import DocumentFacts
from backsheet.matters.schemas import MatterSummary
from backsheet.models.drafts import VersionReason


class VersionedRequest(ApiModel):
    # The version of the draft that the client last read.
    version: int


class DraftUpdate(VersionedRequest):
    """An omitted field is unchanged. A null `matterId` unfiles the draft."""

    body: DraftBody | None = None
    fee_lines: Annotated[list[FeeLine], Field(max_length=2000)] | None = None
    matter_id: UUID | None = None
    resolved_flag_ids: list[UUID] = Field(default_factory=list, max_length=10_000)


class CorrectedText(ApiModel):
    source_index: int
    # null or an empty string removes the correction.
    text: Annotated[str, StringConstraints(max_length=30_000)] | None


class RegenerateRequest(VersionedRequest):
    type: DocumentType | None = None
    corrected_texts: list[CorrectedText] = Field(default_factory=list, max_length=100)


class IssuedFeeNoteSummary(ApiModel):
    id: UUID
    number: str
    issued_on: date
    currency: Currency
    total: TwoPlaceDecimal
    balance: TwoPlaceDecimal
    cancelled_at: datetime | None
    replacement_draft_id: UUID | None


class DraftSummary(ApiModel):
    id: UUID
    capture_id: UUID
    capture_kind: CaptureKind
    matter_id: UUID | None
    matter: MatterSummary | None
    type: DocumentType
    status: DraftStatus
    version: int
    # Empty until the draft has content.
    title: str
    excerpt: str
    file_name: str
    document_date: date
    review_flag_count: int
    issued_fee_note: IssuedFeeNoteSummary | None
    progress_pct: int
    last_error: str | None
    has_changed_since_sent: bool
    sent_at: datetime | None
    created_at: datetime
    updated_at: datetime
    # When the draft was archived.
    deleted_at: datetime | None


class DraftResponse(DraftSummary):
    workspace_id: UUID
    template_id: UUID | None
    instruction: str
    # Of the capture that created the draft.
    transcript: VerbatimText
    body: DraftBody
    fee_lines: list[FeeLine]
    review_flags: list[ReviewFlag]
    totals: FeeTotals
    vat_rate_pct: TwoPlaceDecimal
    currency: Currency
    recipients: list[Recipient]
    attendees: list[str]
    actions: list[ActionSummary]
    # What the document prints around its content. Frozen for an issued fee note.
    printed_facts: DocumentFacts
    printed_date: str
    # As the caller would sign an email.
    printed_sign_off: str
    can_regenerate: bool
    candidate_matters: list[MatterSummary]
    # The other drafts from the same captures, in dictated order.
    siblings: list[DraftSummary]


class DraftVersionSummary(ApiModel):
    id: UUID
    version: int
    reason: VersionReason
    type: DocumentType
    # null when the pipeline wrote the content.
    author_name: str | None
    created_at: datetime


class DraftVersionResponse(DraftVersionSummary):
    content: DraftContent


class SnippetSegment(ApiModel):
    text: VerbatimText
    is_match: bool


class DraftSearchResult(DraftSummary):
    snippet: list[SnippetSegment]


class DeletionCandidate(DraftSummary):
    open_actions: list[ActionSummary]


class DeletionPreview(ApiModel):
    draft: DeletionCandidate
    # The recording and the transcript stay until these are deleted too.
    siblings: list[DeletionCandidate]
