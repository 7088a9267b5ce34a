"""Builds the fee line of one entry. A figure that is out of range is kept and flagged, never clamped."""

import re
from datetime import date
from decimal import Decimal

from backsheet.documents.fees import MAX_HOURS, MIN_HOURS, FeeLine, FeeLineKind, round_half_up
from backsheet.documents.formatting import CURRENCY_SYMBOLS, format_money
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import ModifierKind, find_modifiers
from backsheet.pipeline.stages.interpretation.fee_note.vat_phrases import VatTreatment
from backsheet.pipeline.stages.limits import MAX_BLOCK_TEXT_LENGTH, truncate_text
from backsheet.pipeline.stages.normalization.money import MAX_IMPLIED_RATE
from backsheet.pipeline.stages.normalization.numbers import CARDINALS, SCALES
from backsheet.pipeline.stages.tokens import Token, get_key, get_span, has_key

# The largest values that a FeeLine holds.
MAX_STORED_AMOUNT = Decimal("99999999.99")
MAX_STORED_HOURS = Decimal("9999.99")
CLOCK_STYLE_HOURS_PATTERN = re.compile(r"[0-9]+\.(?:15|30|45)(?![0-9])")
# "€2.500" is 2,500 on the Continent.
GROUPING_POINT_PATTERN = re.compile(r"\D*[0-9]+\.[0-9]{3}")
MIN_USUAL_FEE = 25
MIN_UNUSUAL_FEE = 20_000


def build_line(entry: FeeEntry, context: DraftingContext) -> FeeLine:
    """Adds to `entry.warnings`."""
    item = entry.item
    details = {
        modifier.kind: modifier.value
        for tokens in (*item.remarks, item.tokens)
        for modifier in find_modifiers(tokens)
    }
    line = FeeLine(
        description=truncate_text(entry.description, MAX_BLOCK_TEXT_LENGTH),
        work_date=find_work_date(entry, context.captured_on),
        payee=details.get(ModifierKind.PAYEE, ""),
        reference=truncate_text(details.get(ModifierKind.REFERENCE, "")),
        vat_applies=entry.vat_treatment is not VatTreatment.EXEMPT,
        source_span=get_span(item.tokens),
    )
    if entry.is_hourly:
        set_hours_and_rate(line, entry, context)
    else:
        line.kind = FeeLineKind.FIXED
        line.amount = to_net_amount(entry.charge.number, entry, context)
        entry.warnings += list_amount_warnings(line.amount, entry, context)
    return line


def find_work_date(entry: FeeEntry, today: date) -> date | None:
    tokens = entry.item.tokens if entry.item.has_description else [*entry.item.tokens, *entry.item.context]
    dates = (
        token.dates.past
        for index, token in enumerate(tokens)
        if token.dates and get_key(tokens, index - 1) not in ("dated", "by", "before")
    )
    return next((day for day in dates if day <= today), None)


def set_hours_and_rate(line: FeeLine, entry: FeeEntry, context: DraftingContext) -> None:
    charge = entry.charge
    hours = round_half_up(charge.number)
    line.hours = hours if hours <= MAX_STORED_HOURS else None
    if not MIN_HOURS <= hours <= MAX_HOURS:
        entry.warnings.append(
            f"A line can have {MIN_HOURS} to {MAX_HOURS} hours. Correct or split “{charge.text}”."
        )
    elif abs(hours - charge.number) > Decimal("0.0001"):
        entry.warnings.append(
            f"“{charge.text}” was rounded to {hours} hours, and the fee is worked out from that."
        )
    elif CLOCK_STYLE_HOURS_PATTERN.match(charge.text):
        entry.warnings.append(f"“{charge.text}” was taken as a decimal, not as hours and minutes.")

    line.rate = to_net_amount(entry.rate, entry, context) if entry.rate else None
    if line.rate is None:
        entry.warnings.append("This line has no hourly rate. Enter one before sending.")
    elif line.rate != context.default_hourly_rate and not MIN_USUAL_FEE <= line.rate <= MAX_IMPLIED_RATE:
        entry.warnings.append(
            f"{format_money(line.rate, context.currency)} is an unusual hourly rate. Check it."
        )
    elif entry.vat_treatment is VatTreatment.INCLUSIVE:
        entry.warnings.append("The rate was given with VAT included, so the VAT was taken out of it.")


def to_net_amount(amount: Decimal, entry: FeeEntry, context: DraftingContext) -> Decimal | None:
    if amount > MAX_STORED_AMOUNT:
        return None
    return (
        round_half_up(
            amount / (1 + context.vat_rate_pct / 100)
            if entry.vat_treatment is VatTreatment.INCLUSIVE
            else amount
        )
        or None
    )


def list_amount_warnings(amount: Decimal | None, entry: FeeEntry, context: DraftingContext) -> list[str]:
    charge = entry.charge
    if amount is None:
        return [f"“{charge.text}” cannot be charged. Enter the fee before sending."]
    warnings = []
    amount_text = format_money(amount, context.currency)
    if charge.text[0] in "€£$" and charge.text[0] != CURRENCY_SYMBOLS[context.currency]:
        warnings.append(f"“{charge.text}” was entered as {amount_text}, with no currency conversion.")
    if GROUPING_POINT_PATTERN.fullmatch(charge.key):
        warnings.append(f"The point in this sum was taken as a decimal point, which gives {amount_text}.")
    if entry.is_expense and has_elided_hundred(charge):
        warnings.append(
            f"“{charge.key}” was taken as {amount_text}, not {format_money(amount / 100, context.currency)}."
        )
    if (
        entry.vat_treatment is VatTreatment.INCLUSIVE
        and round_half_up(amount * (1 + context.vat_rate_pct / 100)) != charge.number
    ):
        warnings.append(f"No fee plus VAT comes to exactly {charge.text}. The nearest is {amount_text}.")
    # "Two thousand five" may mean 2,500.
    is_round = charge.number % 5 == 0 and charge.number % 1000 != 5
    is_odd = not (is_round or "." in charge.text or entry.vat_treatment is VatTreatment.INCLUSIVE)
    if (amount < MIN_USUAL_FEE or is_odd) and charge.text[0] not in "€£$" and not entry.is_expense:
        warnings.append(f"“{charge.text}” had no unit, and was taken as {amount_text}.")
    if amount >= MIN_UNUSUAL_FEE and not has_key(entry.item.tokens, {"brief"}):
        warnings.append(f"{amount_text} is a large fee. Check that it is not a sum in the case.")
    return warnings


def has_elided_hundred(charge: Token) -> bool:
    """Return whether the sum was said like "twelve fifty"."""
    words = charge.key.split()
    return charge.number >= 100 and words[0] in CARDINALS and not {"hundred", *SCALES} & set(words)
