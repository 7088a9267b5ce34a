from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from backsheet.core.enums import Currency, DispatchChannel, DispatchStatus, DocumentType
from backsheet.core.schemas import ApiModel, EmailAddress, MultilineText, TwoPlaceDecimal
from backsheet.documents.contacts import Contact

MAX_RECIPIENT_COUNT = 20


def require_deliverable_address(address: str) -> str:
    # Few mail servers deliver to a non-ASCII address, and an accent in one is nearly always a typing error.
    if not address.isascii():
        raise ValueError("Remove the accents from this email address.")
    return address


Addresses = Annotated[
    list[Annotated[EmailAddress, AfterValidator(require_deliverable_address)]],
    Field(max_length=MAX_RECIPIENT_COUNT),
]


class DispatchTarget(ApiModel):
    """`pdf` or `docx` with no recipients prepares the file for the phone's share sheet."""

    channel: DispatchChannel
    recipients: Addresses = Field(default_factory=list)
    cc: Addresses = Field(default_factory=list)

    @model_validator(mode="after")
    def remove_duplicate_addresses(self) -> Self:
        self.recipients = list(dict.fromkeys(self.recipients))
        self.cc = [address for address in dict.fromkeys(self.cc) if address not in self.recipients]
        return self


class DispatchCreate(DispatchTarget):
    id: UUID
    version: int
    # An empty subject or cover note takes the value in DispatchDefaults.
    subject: MultilineText = ""
    cover_note: Annotated[str, StringConstraints(max_length=5000)] = ""
    has_blind_copy: bool = True
    acknowledge_warnings: bool = False


class DispatchResolution(ApiModel):
    was_sent: bool


class DispatchResponse(ApiModel):
    id: UUID
    draft_id: UUID
    channel: DispatchChannel
    recipients: list[str]
    cc: list[str]
    subject: str
    file_name: str
    sender_name: str
    status: DispatchStatus
    refused_recipients: list[str]
    last_error: str | None
    can_retry: bool
    has_copy: bool
    provider_message_id: str | None
    sent_at: datetime | None
    created_at: datetime


class SentMessage(ApiModel):
    text: str


class WarningCode(StrEnum):
    MISSING_VAT_NUMBER = auto()
    MISSING_CUSTOMER_VAT_NUMBER = auto()
    MISSING_ADDRESSEE = auto()
    OPEN_REVIEW_FLAGS = auto()
    OPPOSING_RECIPIENT = auto()
    UNEXPECTED_RECIPIENT = auto()
    UNPRINTABLE_CHARACTERS = auto()
    ALREADY_SENT = auto()
    UNCONFIRMED_DISPATCH = auto()
    EMPTY_DOCUMENT = auto()
    OUTDATED_BALANCE = auto()


class DispatchWarning(ApiModel):
    code: WarningCode
    message: str


class DispatchWarnings(ApiModel):
    warnings: list[DispatchWarning]


class PendingIssue(ApiModel):
    """The figures that the first dispatch of a fee note would freeze."""

    total: TwoPlaceDecimal
    currency: Currency


class DispatchDefaults(ApiModel):
    """What the Send screen starts from, for one version of a draft."""

    version: int
    type: DocumentType
    file_name: str
    channel: DispatchChannel
    recipients: list[str]
    cc: list[str]
    subject: str
    cover_note: str
    # The matter's contacts that have an email address.
    contacts: list[Contact]
    pending_issue: PendingIssue | None
    # Why the draft cannot be sent as it stands.
    blocking_reason: str | None
