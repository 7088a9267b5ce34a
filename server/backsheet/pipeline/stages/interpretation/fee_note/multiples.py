"""Fees that are charged several times: "two refreshers at €1,000 each" and "80 miles at 45p"."""

from dataclasses import replace

from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.figures import is_label
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import ModifierKind, find_modifiers
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import BILLABLE_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.rate_figures import RATE_LINKS
from backsheet.pipeline.stages.interpretation.fee_note.times_signs import TIMES_SIGN
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.normalization.money import format_sum
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, has_key

MEASURED_NOUNS = load_words("non_fees.measured_nouns")
REPEATED_FEE_NOUNS = load_words("non_fees.repeated_fee_nouns")
# The most that a mile or a page is likely to cost.
MAX_MEASURED_PRICE = 5
# How far after a count its noun may be, in tokens.
MAX_NOUN_DISTANCE = 3


def apply_multiple(entry: FeeEntry, state: FeeNoteState, currency_symbol: str) -> None:
    """Multiply the figure of `entry` by its count, if it is the price or the length of one."""
    item, tokens = entry.item, entry.item.tokens
    indexes = [index for index in range(len(tokens)) if may_be_multiplier(tokens, index)]
    per_unit = next(find_modifiers(tokens, ModifierKind.PER_UNIT), None)
    is_priced = has_key(item.before[-1:], {"of"} if entry.is_hourly else RATE_LINKS)
    # The count of "3 x €120" or "€120 x 3".
    signed_indexes = [
        index
        for index in indexes
        if abs(index - len(item.before)) == 2 and has_times_sign(tokens, len(item.before))
    ]
    counted_indexes = signed_indexes or [index for index in indexes if counts_units(tokens, index)]
    candidates = counted_indexes or (indexes if per_unit or has_key(tokens, REPEATED_FEE_NOUNS) else [])
    if any(find_modifiers(tokens, ModifierKind.TOTAL)) and not per_unit:
        return
    if not (candidates and (per_unit or signed_indexes or is_priced)):
        if not entry.is_hourly and may_be_several(tokens, counted_indexes):
            entry.warnings.append("“{quote}” was charged once. Check whether it is the fee for each.")
        return

    count = tokens[candidates[0]]
    nouns = get_nouns(tokens, candidates[0])
    has_unit_price = has_key(
        nouns, MEASURED_NOUNS if entry.charge.number <= MAX_MEASURED_PRICE else {"refreshers"}
    )
    is_explicit = per_unit or signed_indexes or has_unit_price or has_key(item.before[-1:], {"@", TIMES_SIGN})
    if len(candidates) > 1 or not is_explicit or (entry.is_hourly and not counted_indexes):
        entry.warnings.append(
            f"“{{quote}}” was taken as the fee for each of {count.text.lower()}, not their total."
        )
    if count.start not in state.description_offsets:
        entry.description += f", {count.text}"
    unit = (
        f"of {entry.charge.text}"
        if entry.is_hourly
        else f"at {format_sum(entry.charge.number, currency_symbol)}"
    )
    entry.description += f" {unit} each"
    entry.charge = replace(entry.charge, number=entry.charge.number * count.number)
    state.mark_used([count, *(tokens[per_unit.start : per_unit.end] if per_unit else [])])


def may_be_multiplier(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    return (
        token.kind in (TokenKind.NUMBER, TokenKind.PERIOD)
        and token.number > 1
        and not is_label(tokens, index)
    )


def has_times_sign(tokens: Tokens, index: int) -> bool:
    return TIMES_SIGN in (get_key(tokens, index - 1), get_key(tokens, index + 1))


def get_nouns(tokens: Tokens, count_index: int) -> Tokens:
    return tokens[count_index + 1 : count_index + 1 + MAX_NOUN_DISTANCE]


def counts_units(tokens: Tokens, index: int) -> bool:
    """Match "three mentions", "two days" and "80 miles", but not "the two directors"."""
    return (
        tokens[index].key.endswith("days")
        or has_times_sign(tokens, index)
        or any(
            noun.key in MEASURED_NOUNS | REPEATED_FEE_NOUNS
            or (noun.key in BILLABLE_WORDS and noun.key.endswith("s"))
            for noun in get_nouns(tokens, index)
        )
    )


def may_be_several(tokens: Tokens, counted_indexes: list[int]) -> bool:
    """Match "two mentions, €300", "refreshers, €900" and "Monday and Tuesday, €900"."""
    has_count = any(not has_key(get_nouns(tokens, index), MEASURED_NOUNS) for index in counted_indexes)
    return has_count or has_key(tokens, REPEATED_FEE_NOUNS) or sum(bool(token.dates) for token in tokens) > 1
