"""The editable body of a draft. All six document types use it.

Letterhead, footer, date and signature are added at render time, so no edit can remove them.
"""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from backsheet.core.schemas import ApiModel, EmailAddress, MultilineText, ShortText

MAX_BLOCK_COUNT = 10_000
BlockText = Annotated[str, StringConstraints(max_length=60_000)]


class SourceSpan(ApiModel):
    """The code points `start` to `end` of an untouched transcript."""

    start: int = Field(ge=0, le=1_000_000)
    end: int = Field(ge=0, le=1_000_000)
    # 0 is the capture that created the draft; each "Dictate more" capture takes the next index.
    source_index: int = Field(default=0, ge=0, le=1000)


class BlockType(StrEnum):
    HEADING = auto()
    PARAGRAPH = auto()
    # Numbers are assigned at render time and continue across headings.
    NUMBERED_PARAGRAPH = auto()
    BULLET = auto()
    # A labelled particular at the top of an attendance note, such as "Judge" or "Duration".
    DETAIL = auto()
    ATTENDEE = auto()
    # Each action block is mirrored by an Action row.
    ACTION = auto()
    SUMMARY = auto()


class Block(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    type: BlockType
    # Plain text. A line break stays a line break.
    text: BlockText
    # DETAIL: the name of the particular. ATTENDEE: the person's role, if it was stated.
    label: ShortText = ""
    # NUMBERED_PARAGRAPH: 0 prints "1.", 1 prints "(a)" and 2 prints "(i)".
    level: int = Field(default=0, ge=0, le=2)
    # ACTION only.
    due_date: date | None = None
    # None for text that the user typed in the editor and for standard headings.
    source_span: SourceSpan | None = None


class Recipient(ApiModel):
    name: ShortText = ""
    email: EmailAddress | None = None
    firm: ShortText = ""
    address: MultilineText = ""


class VatTreatment(StrEnum):
    DOMESTIC = auto()
    CROSS_BORDER = auto()


class DraftBody(ApiModel):
    """An empty string or list means that the part is not printed."""

    # For a brief: "Opinion", "Advice on Proofs" and the like.
    title: ShortText = ""
    # The Re line of a letter, or the subject of an email.
    subject: MultilineText = ""
    markings: list[ShortText] = Field(default_factory=list, max_length=10)
    # The first recipient is the addressee of a letter or fee note.
    recipients: list[Recipient] = Field(default_factory=list, max_length=20)
    copy_recipients: list[Recipient] = Field(default_factory=list, max_length=20)
    salutation: ShortText = ""
    blocks: list[Block] = Field(default_factory=list, max_length=MAX_BLOCK_COUNT)
    # A letter's closing. An email ends with its sender's sign-off instead.
    closing: ShortText = ""
    enclosures: list[ShortText] = Field(default_factory=list, max_length=50)
    # Fee notes only.
    vat_treatment: VatTreatment = VatTreatment.DOMESTIC
    customer_vat_number: ShortText = ""
