from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from backsheet.core.enums import Currency, Jurisdiction, SubscriptionStatus
from backsheet.core.schemas import (
    ApiModel,
    Money,
    MultilineText,
    RequiredText,
    ShortText,
    TwoPlaceDecimal,
    normalize_decimal,
)
from backsheet.members.schemas import MemberResponse
from backsheet.workspaces.vat_numbers import normalize_vat_number


def validate_fee_note_prefix(prefix: str) -> str:
    """A final digit would merge with the number, so that two fee notes could print the same one."""
    if prefix[-1:].isdigit():
        raise ValueError("End the prefix with a letter or a symbol, such as 2027/.")
    return prefix


FeeNotePrefix = Annotated[str, StringConstraints(max_length=20), AfterValidator(validate_fee_note_prefix)]
FeeNoteNumber = Annotated[int, Field(ge=1, le=99_999_999)]
Percentage = Annotated[
    TwoPlaceDecimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(normalize_decimal)
]
VatNumber = Annotated[ShortText, AfterValidator(normalize_vat_number)]


class WorkspaceCreate(ApiModel):
    name: RequiredText
    chambers_name: ShortText = ""
    jurisdiction: Jurisdiction


class WorkspaceUpdate(ApiModel):
    """null clears `vatNumber` and `defaultHourlyRate`, and leaves any other field unchanged."""

    name: RequiredText | None = None
    chambers_name: ShortText | None = None
    jurisdiction: Jurisdiction | None = None
    post_nominals: ShortText | None = None
    address: MultilineText | None = None
    dx: ShortText | None = None
    phone: ShortText | None = None
    is_vat_registered: bool | None = None
    vat_number: VatNumber | None = None
    vat_rate_pct: Percentage | None = None
    default_hourly_rate: Money | None = None
    bank_details: MultilineText | None = None
    fee_note_legend: MultilineText | None = None
    fee_note_prefix: FeeNotePrefix | None = None
    next_fee_note_number: FeeNoteNumber | None = None


class WorkspaceFields(ApiModel):
    id: UUID
    name: str
    chambers_name: str
    jurisdiction: Jurisdiction
    owner_id: UUID | None
    post_nominals: str
    address: str
    dx: str
    phone: str
    currency: Currency
    is_vat_registered: bool
    vat_number: str | None
    vat_rate_pct: TwoPlaceDecimal
    default_hourly_rate: TwoPlaceDecimal | None
    bank_details: str
    fee_note_legend: str
    fee_note_prefix: str
    next_fee_note_number: int
    trial_ends_at: datetime
    created_at: datetime


class WorkspaceResponse(WorkspaceFields):
    subscription_status: SubscriptionStatus
    # Whether the trial or the subscription allows capturing and sending.
    has_entitlement: bool
    # The caller's own member record.
    membership: MemberResponse
