"""Aligns the words after a correction cue with the words that they replace."""

from dataclasses import replace
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from backsheet.documents.content import FlagCode
from backsheet.documents.formatting import format_quantity
from backsheet.pipeline.stages.lexicon.phrases import load_entry
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    GIVEN_NAMES,
    PREPOSITIONS,
    get_lemmas,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.money import format_sum
from backsheet.pipeline.stages.normalization.numbers import parse_digits
from backsheet.pipeline.stages.tokens import (
    DateReadings,
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    has_key,
    list_keys,
)

SUM_KINDS = frozenset({TokenKind.MONEY, TokenKind.RATE})
NUMERIC_KINDS = SUM_KINDS | {
    TokenKind.NUMBER,
    TokenKind.DURATION,
    TokenKind.PERIOD,
    TokenKind.TIME,
    TokenKind.PROVISION,
    TokenKind.CITATION,
}
VALUE_KINDS = NUMERIC_KINDS | {TokenKind.DATE}
CONTRAST_GROUPS = {
    word: group
    for group in load_entry("commands.correction_context.contrast_groups")
    for word in group.split()
}
VALUE_QUALIFIERS = PREPOSITIONS | {"only", "nearer", "more", "like", "just", "a", "the", "@"}
# How many words may come between the cue and the restated value.
MAX_PREFIX_LENGTH = 4
MAX_PERCENTAGE_RATIO = 3
SCALE_UNCERTAINTY = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "This sum corrected a much larger one. Check the figure."
)


class Repair(NamedTuple):
    # Replaces the tokens before the cue.
    tokens: Tokens
    # How many tokens after the cue it includes.
    consumed_count: int


def repair_value(before: Tokens, after: Tokens, max_distance: int, *, is_certain: bool) -> Repair | None:
    """Replace the last sum, duration or date in `before` with the one that `after` starts with."""
    is_value = [token.kind in VALUE_KINDS or is_percentage(token) for token in after[: MAX_PREFIX_LENGTH + 1]]
    if not any(is_value):
        return None
    new_index = is_value.index(True)
    new_value, prefix, following = after[new_index], after[:new_index], after[new_index + 1 :]
    old_index = find_named_value(before, new_value, prefix)
    if old_index is None:
        return None
    earlier_keys = {token.key for token in before[:old_index]}
    new_keys = {token.key for token in prefix} - earlier_keys - VALUE_QUALIFIERS
    # After a certain cue, "I quoted" and "it was actually" only introduce the value.
    if new_keys and (not is_certain or new_keys & collect_naming_words(prefix)):
        return None
    tail = before[old_index + 1 :]
    repeats_tail = bool(tail) and tail[0].key == get_key(following, 0)
    if len(tail) >= max_distance and not repeats_tail:
        return None
    value = inherit_unit(before[old_index], new_value)
    return Repair([*before[:old_index], value, *([] if repeats_tail else tail)], new_index + 1)


def is_percentage(token: Token) -> bool:
    return token.text.endswith("%")


def collect_naming_words(tokens: Tokens) -> set[str]:
    keys = {token.key for token in tokens if not token.is_boundary} - FUNCTION_WORDS - VALUE_QUALIFIERS
    return {key for key in keys if not is_finite_verb(key)}


def find_named_value(before: Tokens, new_value: Token, prefix: Tokens) -> int | None:
    """In "motion €300, opinion €400, sorry, the motion was €350", `prefix` names the earlier value."""
    naming_words = collect_naming_words(prefix)
    index = find_replaced_value(before, new_value)
    while index and naming_words:
        earlier_index = find_replaced_value(before[:index], new_value)
        if earlier_index is None or has_key(before[earlier_index:], naming_words):
            break
        index = earlier_index
    return index


def find_replaced_value(before: Tokens, new_value: Token) -> int | None:
    for index in reversed(range(len(before))):
        kinds = {before[index].kind, new_value.kind}
        is_last = index == len(before) - 1
        if percentage_count := is_percentage(before[index]) + is_percentage(new_value):
            pair = (before[index], new_value)
            low, high = sorted(token.number or parse_digits(token.text[:-1]) or 0 for token in pair)
            shares_unit = is_last and TokenKind.NUMBER in kinds and high <= low * MAX_PERCENTAGE_RATIO
            if percentage_count == 2 or shares_unit:
                return index
        elif len(kinds) == 1 or kinds <= SUM_KINDS:
            return index
        if (
            TokenKind.NUMBER in kinds
            and kinds <= NUMERIC_KINDS
            and (is_last or is_similar_size(before[index], new_value))
        ):
            return index
        is_year = (
            new_value.kind is TokenKind.NUMBER
            and len(new_value.text) == 4
            and before[index].text[-4:].isdigit()
        )
        if is_last and (kinds == {TokenKind.DATE, TokenKind.PERIOD} or (is_year and before[index].dates)):
            return index
    return None


def is_similar_size(old: Token, new: Token) -> bool:
    return old.number / 10 <= new.number <= old.number * 10


def inherit_unit(old: Token, new: Token) -> Token:
    """Complete `new` from `old`, as in "three hours, sorry, four"."""
    if old.dates:
        return inherit_date(old, old.dates, new)
    if old.kind in SUM_KINDS and new.kind in (TokenKind.NUMBER, TokenKind.MONEY):
        symbol = (new if new.kind is TokenKind.MONEY else old).text[0]
        text = format_sum(new.number, symbol) + (" an hour" if old.kind is TokenKind.RATE else "")
        return replace(
            new,
            kind=old.kind,
            text=text,
            uncertainty=SCALE_UNCERTAINTY if new.number * 20 < old.number else new.uncertainty,
        )
    if new.kind is not TokenKind.NUMBER:
        return new
    if is_percentage(old):
        return replace(new, kind=old.kind, text=f"{format_quantity(new.number)}%")
    if old.kind is TokenKind.DURATION:
        is_minutes = "min" in old.key and "hour" not in old.key and new.number >= 5
        return replace(
            new,
            kind=old.kind,
            text=f"{new.text} {'minutes' if is_minutes else 'hours'}",
            number=new.number / (60 if is_minutes else 1),
        )
    if old.kind is TokenKind.PERIOD:
        unit = old.key.rpartition(" ")[2]
        return replace(new, kind=old.kind, text=f"{new.text} {unit}", key=f"{new.key} {unit}")
    if old.kind in (TokenKind.PROVISION, TokenKind.CITATION) and old.text[-1].isdigit():
        return replace(
            new, kind=old.kind, text=f"{old.text.rpartition(' ')[0]} {new.number}", start=old.start
        )
    return new


def inherit_date(old: Token, old_dates: DateReadings, new: Token) -> Token:
    """Complete "the 14th" or "2025" from the date that it corrects."""
    if new.kind is TokenKind.NUMBER:
        change, text = relativedelta(year=max(1, int(new.number))), old.text[:-4] + new.text
    elif (
        new.dates
        and old_dates.has_month
        and not new.dates.has_month
        and new.key.startswith("the ")
        and "day" not in new.key
    ):
        day = new.dates.future.day
        change, text = relativedelta(day=day), f"{day} {old.text.partition(f'{old_dates.future.day} ')[2]}"
    else:
        return new
    dates = DateReadings(old_dates.future + change, old_dates.past + change, has_month=True)
    return replace(new, kind=TokenKind.DATE, text=text, dates=dates, start=old.start)


def find_restart(before: Tokens, after: Tokens, max_distance: int, min_overlap: int = 1) -> int | None:
    """Return the index in `before` from which `after` says the same thing again."""
    starts = range(len(before) - 1, max(-1, len(before) - 1 - max_distance), -1)
    overlap = max(2, min_overlap)
    after_keys = list_keys(after)
    for start in starts:
        if len(after) >= overlap and list_keys(before[start : start + overlap]) == after_keys[:overlap]:
            return start
    if min_overlap > 1 or not after:
        return None
    for start in starts:
        is_near = len(before) - start <= MAX_PREFIX_LENGTH + 1
        if is_same_class(before[start], after[0]) and (is_near or after[0].key not in FUNCTION_WORDS):
            return start
    # "Circuit Court, sorry, High Court" repeats only its last word.
    for length in (2, 3):
        last = get_token(after, length - 1)
        if len(before) >= length and last.key == before[-1].key and last.key not in FUNCTION_WORDS:
            return len(before) - length
    return None


def has_same_part_of_speech(old: Token, new: Token) -> bool:
    return FUNCTION_WORDS.isdisjoint((old.key, new.key)) and bool(
        get_lemmas(old.key).keys() & get_lemmas(new.key).keys()
    )


def is_same_class(old: Token, new: Token) -> bool:
    if old.key == new.key or (old.key in GIVEN_NAMES and new.key in GIVEN_NAMES):
        return True
    if old.kind is TokenKind.PERSON or old.is_party:
        return new.kind is TokenKind.PERSON or new.is_party
    return old.key in CONTRAST_GROUPS and CONTRAST_GROUPS[old.key] == CONTRAST_GROUPS.get(new.key)
