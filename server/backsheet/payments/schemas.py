from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from backsheet.core.enums import Currency
from backsheet.core.schemas import ApiModel, Money, ShortText, TwoPlaceDecimal, remove_null_characters
from backsheet.models.payments import PaymentKind

PayerName = Annotated[ShortText, BeforeValidator(remove_null_characters)]


class WriteOffCreate(ApiModel):
    # Made by the client, so that a repeated request records nothing.
    id: UUID
    amount: Money
    reference: ShortText = ""


class PaymentCreate(WriteOffCreate):
    withholding_tax: Money = Decimal(0)
    # None means today.
    paid_on: Annotated[date, Field(ge=date(2000, 1, 1))] | None = None


class PaymentResponse(ApiModel):
    id: UUID
    kind: PaymentKind
    paid_on: date
    amount: TwoPlaceDecimal
    withholding_tax: TwoPlaceDecimal
    vat: TwoPlaceDecimal
    reference: str
    reversed_at: datetime | None


class FeeStatus(StrEnum):
    UNPAID = auto()
    PART_PAID = auto()
    PAID = auto()
    WRITTEN_OFF = auto()
    CANCELLED = auto()


class FeeFigures(ApiModel):
    id: UUID
    draft_id: UUID
    number: str
    issued_on: date
    payer_name: str
    currency: Currency
    vat_rate_pct: TwoPlaceDecimal
    subtotal: TwoPlaceDecimal
    vat: TwoPlaceDecimal
    total: TwoPlaceDecimal
    balance: TwoPlaceDecimal


class FeeResponse(FeeFigures):
    """An issued fee note and what has been paid against it."""

    status: FeeStatus
    matter_title: str | None
    age_days: int
    # What an Irish public body would withhold on paying `balance`.
    expected_withholding_tax: TwoPlaceDecimal
    payments: list[PaymentResponse]


class OutstandingTotal(ApiModel):
    balance: TwoPlaceDecimal
    fee_note_count: int


class AgeBandTotal(OutstandingTotal):
    min_age_days: int
    # None for the oldest band.
    max_age_days: int | None


class PayerTotal(OutstandingTotal):
    payer_name: str
    max_age_days: int


class CurrencyTotal(OutstandingTotal):
    currency: Currency
    age_bands: list[AgeBandTotal]
    # Largest balance first.
    payers: list[PayerTotal]


class CreatedDraft(ApiModel):
    draft_id: UUID


class FeeReport(StrEnum):
    FEE_NOTES = auto()
    PAYMENTS = auto()
