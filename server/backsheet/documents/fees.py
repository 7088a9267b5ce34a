"""Fee lines and their arithmetic. The app's live totals pass the same test vectors."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, computed_field

from backsheet.core.schemas import ApiModel, Money, ShortText, TwoPlaceDecimal, normalize_decimal
from backsheet.documents.blocks import BlockText, SourceSpan

MIN_HOURS = Decimal("0.1")
MAX_HOURS = Decimal(24)

# Wider than MIN_HOURS to MAX_HOURS, because a dictated duration is kept and flagged, never clamped.
Hours = Annotated[
    TwoPlaceDecimal, Field(ge=0, le=Decimal("9999.99"), decimal_places=2), AfterValidator(normalize_decimal)
]


def round_half_up(value: Decimal) -> Decimal:
    """Round to two decimal places."""
    return value.quantize(Decimal("0.01"), rounding=ROUND_HALF_UP)


class FeeLineKind(StrEnum):
    HOURLY = auto()
    FIXED = auto()


class FeeLine(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    kind: FeeLineKind = FeeLineKind.HOURLY
    description: BlockText = ""
    work_date: date | None = None
    # An hourly line has `hours` and `rate`; a fixed line has `amount`.
    hours: Hours | None = None
    rate: Money | None = None
    amount: Money | None = None
    # Empty means counsel.
    payee: ShortText = ""
    reference: ShortText = ""
    vat_applies: bool = True
    source_span: SourceSpan | None = None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def net(self) -> TwoPlaceDecimal | None:
        """None while a figure is missing, so that the line is never billed at 0.00."""
        if self.kind is FeeLineKind.FIXED:
            return self.amount
        if self.hours is None or self.rate is None:
            return None
        return round_half_up(self.hours * self.rate)

    @property
    def is_billable(self) -> bool:
        """A fee note cannot be sent while any line is not billable."""
        has_valid_hours = self.hours is None or MIN_HOURS <= self.hours <= MAX_HOURS
        return self.net is not None and has_valid_hours


class FeeTotals(ApiModel):
    subtotal: TwoPlaceDecimal
    vat: TwoPlaceDecimal
    total: TwoPlaceDecimal


def sum_net_amounts(fee_lines: Iterable[FeeLine]) -> Decimal:
    return sum((line.net for line in fee_lines if line.net), Decimal(0))


def compute_taxable_sum(fee_lines: Sequence[FeeLine]) -> Decimal:
    return sum_net_amounts(line for line in fee_lines if line.vat_applies)


def compute_fee_totals(fee_lines: Sequence[FeeLine], vat_rate_pct: Decimal) -> FeeTotals:
    """VAT is rounded once, on the sum of the taxable lines."""
    subtotal = sum_net_amounts(fee_lines)
    vat = round_half_up(compute_taxable_sum(fee_lines) * vat_rate_pct / 100)
    return FeeTotals(subtotal=subtotal, vat=vat, total=subtotal + vat)
