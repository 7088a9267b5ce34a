"""What a language model returns."""

from decimal import Decimal
from enum import StrEnum, auto

from pydantic import Field

from backsheet.core.enums import DocumentType
from backsheet.core.schemas import ApiModel


class UnfaithfulOutputError(Exception):
    """The model added, changed or dropped something. The message never quotes the document."""


class ItemKind(StrEnum):
    INSTRUCTION = auto()
    RECIPIENT = auto()
    SALUTATION = auto()
    CLOSING = auto()
    FEE_LINE = auto()
    # The rest are block types.
    HEADING = auto()
    PARAGRAPH = auto()
    NUMBERED_PARAGRAPH = auto()
    BULLET = auto()
    ATTENDEE = auto()
    ACTION = auto()
    SUMMARY = auto()


class OutputItem(ApiModel):
    kind: ItemKind
    # The index of the sentence in which `text` starts.
    sentence: int
    text: str
    hours: Decimal | None = None
    rate: Decimal | None = None
    amount: Decimal | None = None
    vat_applies: bool = True


class ModelOutput(ApiModel):
    type: DocumentType
    items: list[OutputItem] = Field(min_length=1, max_length=2000)


ITEM_PROPERTIES = {
    "kind": {"type": "string", "enum": list(ItemKind)},
    "sentence": {"type": "integer"},
    "text": {"type": "string"},
    "hours": {"type": ["string", "null"]},
    "rate": {"type": ["string", "null"]},
    "amount": {"type": ["string", "null"]},
    "vat_applies": {"type": "boolean"},
}
ITEM_SCHEMA = {
    "type": "object",
    "properties": ITEM_PROPERTIES,
    "required": ["kind", "sentence", "text"],
    "additionalProperties": False,
}
# Written out, because llama.cpp mishandles the "$ref" and the bounds in Pydantic's own schema.
OUTPUT_SCHEMA = {
    "type": "object",
    "properties": {
        "type": {"type": "string", "enum": list(DocumentType)},
        "items": {"type": "array", "items": ITEM_SCHEMA},
    },
    "required": ["type", "items"],
    "additionalProperties": False,
}
