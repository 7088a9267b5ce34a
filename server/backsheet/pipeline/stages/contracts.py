"""The input and output of the text stages."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from backsheet.core.enums import CaptureKind, Currency, DocumentType, Jurisdiction
from backsheet.documents.blocks import SourceSpan
from backsheet.documents.contacts import Contact
from backsheet.documents.content import DraftContent
from backsheet.documents.style import StyleRules


@dataclass(frozen=True)
class MatterRecord:
    id: UUID
    title: str
    client_name: str
    reference: str
    contacts: Sequence[Contact] = ()
    solicitor_reference: str = ""
    court: str = ""
    record_number: str = ""


@dataclass(frozen=True)
class VocabularyEntry:
    term: str
    # What the recogniser wrote instead of `term`. Empty if the user only added the term.
    misheard_as: str = ""


@dataclass(frozen=True)
class DraftingContext:
    """Every fact, other than the transcript and the matters, that a draft may draw on."""

    capture_kind: CaptureKind
    captured_on: date
    jurisdiction: Jurisdiction
    currency: Currency
    vat_rate_pct: Decimal
    default_hourly_rate: Decimal | None
    counsel_name: str
    vocabulary: Sequence[VocabularyEntry] = ()
    style_rules: Mapping[DocumentType, StyleRules] = field(default_factory=dict)
    hint_type: DocumentType | None = None
    chosen_matter_id: UUID | None = None


@dataclass(frozen=True)
class ComposedDraft:
    type: DocumentType
    # The dictated words that said what to produce, exactly as in the transcript.
    instruction: str
    # The part of the transcript that this draft covers.
    segment_span: SourceSpan
    matter_id: UUID | None
    # Offered first under "Choose matter" when `matter_id` is None.
    candidate_matter_ids: Sequence[UUID]
    content: DraftContent
