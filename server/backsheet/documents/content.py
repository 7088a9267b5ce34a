"""Everything that one version of a draft holds."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import Field

from backsheet.core.schemas import ApiModel
from backsheet.documents.blocks import DraftBody, SourceSpan
from backsheet.documents.fees import FeeLine


class FlagCode(StrEnum):
    UNCERTAIN_AMOUNT = auto()
    UNCERTAIN_DATE = auto()
    UNCERTAIN_RECIPIENT = auto()
    # Words that the recogniser doubted, or a correction whose extent was unclear.
    UNCERTAIN_TEXT = auto()
    # A name, sum, date or citation that is in neither the transcript, the matter nor the settings.
    UNSOURCED_FACT = auto()
    # Dictated content that reached no draft.
    OMITTED_CONTENT = auto()
    # Every citation has one until counsel confirms it.
    UNCONFIRMED_CITATION = auto()
    TRUNCATED_RECORDING = auto()


class ReviewFlag(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    code: FlagCode
    message: str
    # The block or fee line that the flag is shown at. None puts it at the top of the draft.
    target_id: UUID | None = None
    # The flagged words, as they stand in the draft.
    quote: str = ""
    source_span: SourceSpan | None = None


class DraftContent(ApiModel):
    body: DraftBody = Field(default_factory=DraftBody)
    fee_lines: list[FeeLine] = Field(default_factory=list)
    # Open flags only: resolving a flag removes it.
    review_flags: list[ReviewFlag] = Field(default_factory=list)


def dump_printed_content(body: DraftBody, fee_lines: Sequence[FeeLine]) -> list[dict[str, object]]:
    """Return a value for comparison. It omits ids and source spans, which Regenerate replaces."""
    unprinted_fields = {"id", "source_span"}
    return [
        body.model_dump(exclude={"blocks": {"__all__": unprinted_fields}}),
        *(line.model_dump(exclude=unprinted_fields) for line in fee_lines),
    ]
