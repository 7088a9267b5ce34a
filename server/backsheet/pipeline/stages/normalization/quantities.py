"""Turns each number into a sum, a duration, a period, a time, a percentage or a plain number."""

import re
from dataclasses import replace
from decimal import Decimal

from backsheet.documents.content import FlagCode
from backsheet.documents.formatting import format_quantity
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.normalization.durations import read_duration
from backsheet.pipeline.stages.normalization.money import PERIOD_UNITS, read_money
from backsheet.pipeline.stages.normalization.numbers import (
    CARDINALS,
    MULTIPLIERS,
    ParsedNumber,
    list_run_on_splits,
    parse_longest_number,
    parse_number,
    parse_year,
)
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, Uncertainty, get_key, has_key, merge_tokens

PERCENT_UNITS = load_phrases("numbers.percent_units")
TIME_SUFFIXES = load_phrases("dates.time_suffixes")
WRITTEN_TIME_PATTERN = re.compile(r"[0-9.:]{1,5}[ap]m")
FIRST_WORDS = load_words("numbers.first_words") | {*CARDINALS, *MULTIPLIERS}
RUN_ON_UNCERTAINTY = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "Two figures ran together here. Check that they were separated correctly."
)


def read_quantity(tokens: Tokens, index: int, currency_symbol: str) -> Rewrite | None:
    token = tokens[index]
    if token.key not in FIRST_WORDS and (token.key.isalpha() or token.kind is not TokenKind.WORD):
        return None
    if WRITTEN_TIME_PATTERN.fullmatch(token.key):
        return Rewrite(index + 1, [replace(token, kind=TokenKind.TIME)])
    rewrite = (
        read_duration(tokens, index)
        or read_money(tokens, index, currency_symbol)
        or read_count(tokens, index)
    )
    longest = parse_longest_number(tokens, index) if rewrite else None
    if rewrite and longest and len(list_run_on_splits(tokens, index, longest)) > 1:
        return Rewrite(rewrite.end, [replace(rewrite.replacement[0], uncertainty=RUN_ON_UNCERTAINTY)])
    return rewrite


def read_count(tokens: Tokens, index: int) -> Rewrite | None:
    number = parse_number(tokens, index)
    if number is None and tokens[index].key == "a" and PERIOD_UNITS.match_at(tokens, index + 1):
        number = ParsedNumber(Decimal(1), index + 1)
    if number is None:
        return None
    kind, end, text = classify_count(tokens, index, number)
    return Rewrite(end, [merge_tokens(tokens[index:end], kind, text, number.value)])


def classify_count(tokens: Tokens, index: int, number: ParsedNumber) -> tuple[TokenKind, int, str | None]:
    """Return the kind, end index and text of the token for `number`. A text of None keeps the words."""
    is_spoken = tokens[index].key[0].isalpha()
    if unit := PERIOD_UNITS.match_at(tokens, number.end):
        return TokenKind.PERIOD, unit.end, None
    if unit := PERCENT_UNITS.match_at(tokens, number.end):
        is_written = not is_spoken and number.end == index + 1
        return (
            TokenKind.WORD,
            unit.end,
            f"{tokens[index].text if is_written else format_quantity(number.value)}%",
        )
    if unit := TIME_SUFFIXES.match_at(tokens, number.end):
        return (
            TokenKind.TIME,
            unit.end,
            format_clock_time(int(number.value)) + unit.value if is_spoken else None,
        )
    if get_key(tokens, number.end) == "oclock":
        return TokenKind.TIME, number.end + 1, None
    if is_spoken and number.value != 2000 and parse_year(tokens, index) == number:
        return TokenKind.NUMBER, number.end, str(int(number.value))
    if is_spoken and number.value > 1000 and has_key(tokens[index : number.end], ("thousand", "million")):
        return TokenKind.NUMBER, number.end, f"{number.value.normalize():,f}"
    return TokenKind.NUMBER, number.end, None


def format_clock_time(value: int) -> str:
    """`value` is 4 for "four" and 1030 for "ten thirty"."""
    return str(value) if value < 100 else f"{value // 100}.{value % 100:02}"
