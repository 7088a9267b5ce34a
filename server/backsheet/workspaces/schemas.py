from datetime import datetime
from uuid import UUID

from backsheet.core.enums import Currency, Jurisdiction, SubscriptionStatus
from backsheet.core.schemas import ApiModel, RequiredText, ShortText, TwoPlaceDecimal
from backsheet.members.schemas import MemberResponse


class WorkspaceCreate(ApiModel):
    name: RequiredText
    chambers_name: ShortText = ""
    jurisdiction: Jurisdiction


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
