"""Professional Services Withholding Tax, which an Irish public body deducts from a fee."""

import re
from collections.abc import Sequence
from decimal import Decimal

from backsheet.documents.fees import FeeLine, round_half_up, sum_net_amounts
from backsheet.models.fee_notes import IssuedFeeNote

WITHHOLDING_TAX_RATE = Decimal("0.20")
EXEMPT_OUTLAY_PATTERN = re.compile(
    r"\b(stamp dut(y|ies)|(court|filing|issue|stamping) fees?)\b", re.IGNORECASE
)
# "Opinion on stamp duty" is counsel's own work.
WORK_PATTERN = re.compile(
    r"\b(advices?|advising|opinion|consultation|drafting|submissions|brief|refresher)\b", re.IGNORECASE
)


def is_exempt_outlay(line: FeeLine, vat_rate_pct: Decimal) -> bool:
    """`vat_applies` alone cannot decide: an unregistered counsel charges VAT on no line."""
    if line.hours is not None or (line.vat_applies and vat_rate_pct > 0):
        return False
    return bool(EXEMPT_OUTLAY_PATTERN.search(line.description)) and not WORK_PATTERN.search(line.description)


def compute_withholding_base(fee_lines: Sequence[FeeLine], vat_rate_pct: Decimal) -> Decimal:
    """The base excludes VAT, stamp duty and court fees."""
    return sum_net_amounts(line for line in fee_lines if not is_exempt_outlay(line, vat_rate_pct))


def compute_expected_withholding_tax(fee_note: IssuedFeeNote) -> Decimal:
    if fee_note.balance == 0:
        return Decimal(0)
    return round_half_up(WITHHOLDING_TAX_RATE * fee_note.withholding_base * fee_note.balance / fee_note.total)
