"""Calendar dates, which are always day first."""

import re
from contextlib import suppress
from dataclasses import replace
from datetime import date
from typing import NamedTuple

from backsheet.documents.content import FlagCode
from backsheet.documents.formatting import format_date
from backsheet.documents.style import DateFormat
from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_words
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.durations import HOUR_UNITS, MINUTE_UNITS
from backsheet.pipeline.stages.normalization.money import CURRENCY_UNITS, PERIOD_UNITS
from backsheet.pipeline.stages.normalization.numbers import parse_below_hundred, parse_year
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import (
    DateReadings,
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    merge_tokens,
    skip_key,
)

MONTH_NAMES = [names.split()[0] for names in load_entry("dates.months")]
MONTHS = {
    name.lower(): number
    for number, names in enumerate(load_entry("dates.months"), 1)
    for name in names.split()
}
SIMPLE_ORDINALS = {word: number for number, word in enumerate(load_entry("dates.ordinals").split(), 1)}
ORDINALS = (
    SIMPLE_ORDINALS
    | {f"twenty-{word}": 20 + number for word, number in SIMPLE_ORDINALS.items() if number < 10}
    | {"thirtieth": 30, "thirty-first": 31}
)
AMBIGUOUS_WORDS = load_words("dates.ambiguous_words")
DATE_CUES = load_words("dates.cues")
CLEAR_DATE_CUES = load_words("dates.clear_cues")
NON_DATES = load_words("dates.non_dates")
MODAL_FOLLOWERS = load_words("dates.modal_followers")
DAY_PATTERN = re.compile(r"(?P<day>[0-3]?[0-9])(?P<suffix>st|nd|rd|th)?")
NUMERIC_DATE_PATTERNS = (
    re.compile(r"(?P<day>[0-9]{1,2})([/.-])(?P<month>[0-9]{1,2})\2(?P<year>(?:19|20)?[0-9]{2})"),
    re.compile(r"(?P<year>[0-9]{4})-(?P<month>[0-9]{2})-(?P<day>[0-9]{2})"),
    re.compile(r"(?P<day>[0-9]{1,2})/(?P<month>[0-9]{1,2})(?P<year>)"),
)
# The century of a two-digit year is certain within these offsets from the current year.
CERTAIN_YEAR_OFFSETS = range(-30, 4)
IMPOSSIBLE_DATE = Uncertainty(FlagCode.UNCERTAIN_DATE, "There is no such date.")


class ParsedDay(NamedTuple):
    day: int
    end: int
    is_ordinal: bool


class ParsedDate(NamedTuple):
    day: int
    month: int
    year: int | None
    end: int


def read_calendar_date(tokens: Tokens, index: int, today: date) -> Rewrite | None:
    parsed = (
        parse_numeric_date(tokens, index, today)
        or parse_day_then_month(tokens, index)
        or parse_month_then_day(tokens, index)
    )
    if parsed is None:
        return None
    keeps_text = tokens[index].is_quoted or is_ambiguous_date(tokens, index, parsed, today)
    text = f"{parsed.day} {MONTH_NAMES[parsed.month - 1]} {parsed.year or ''}".strip()
    source = tokens[index : parsed.end]
    token = merge_tokens(source, TokenKind.DATE, render_tokens(source) if keeps_text else text)
    readings = resolve_date(parsed, today)
    return Rewrite(
        parsed.end, [replace(token, dates=readings, uncertainty=None if readings else IMPOSSIBLE_DATE)]
    )


def is_ambiguous_date(tokens: Tokens, index: int, parsed: ParsedDate, today: date) -> bool:
    """Match "1/3", which may be a fraction, "5.1.12", a clause, and "20-11-26", a sort code."""
    key = tokens[index].key
    if parsed.end > index + 1 or str(parsed.year) in key:
        return False
    is_introduced = get_key(tokens, index - 1) in CLEAR_DATE_CUES
    if parsed.year is None:
        return not (is_introduced or parsed.day > max(parsed.month, 10))
    return parsed.year - today.year not in CERTAIN_YEAR_OFFSETS or not (is_introduced or "/" in key)


def resolve_date(parsed: ParsedDate, today: date) -> DateReadings | None:
    candidates = []
    for year in [parsed.year] if parsed.year else range(today.year - 1, today.year + 2):
        with suppress(ValueError):
            candidates.append(date(year, parsed.month, parsed.day))
    return replace(choose_readings(candidates, today), has_month=True) if candidates else None


def choose_readings(candidates: list[date], today: date) -> DateReadings:
    """`candidates` is in ascending order and not empty."""
    return DateReadings(
        future=next((candidate for candidate in candidates if candidate >= today), candidates[-1]),
        past=next((candidate for candidate in reversed(candidates) if candidate <= today), candidates[0]),
    )


def parse_numeric_date(tokens: Tokens, index: int, today: date) -> ParsedDate | None:
    key = tokens[index].key
    match = next(filter(None, (pattern.fullmatch(key) for pattern in NUMERIC_DATE_PATTERNS)), None)
    if (
        match is None
        or key in NON_DATES
        or not (1 <= int(match["month"]) <= 12 and 1 <= int(match["day"]) <= 31)
    ):
        return None
    if not match["year"] and (
        get_key(tokens, index - 1) not in DATE_CUES
        or precedes_unit(tokens, index + 1)
        or get_key(tokens, index + 1) in ("of", "share", "an")
    ):
        return None
    year = int(match["year"]) if match["year"] else None
    if year is not None and year < 100:
        year += 2000 if year <= today.year % 100 + 10 else 1900
    return ParsedDate(int(match["day"]), int(match["month"]), year, index + 1)


def precedes_unit(tokens: Tokens, index: int) -> bool:
    """Return whether the token at `index` makes the number before it a quantity."""
    key = get_key(tokens, index)
    return (
        key in HOUR_UNITS
        or key in MINUTE_UNITS
        or bool(CURRENCY_UNITS.match_at(tokens, index) or PERIOD_UNITS.match_at(tokens, index))
    )


def parse_day(tokens: Tokens, index: int) -> ParsedDay | None:
    key = get_key(tokens, index)
    if compound := ORDINALS.get(f"{key}-{get_key(tokens, index + 1)}"):
        return ParsedDay(compound, index + 2, is_ordinal=True)
    if key in ORDINALS:
        return ParsedDay(ORDINALS[key], index + 1, is_ordinal=True)
    if (match := DAY_PATTERN.fullmatch(key)) and 1 <= int(match["day"]) <= 31:
        return ParsedDay(int(match["day"]), index + 1, is_ordinal=bool(match["suffix"]))
    number = parse_below_hundred(tokens, index)
    return (
        ParsedDay(int(number.value), number.end, is_ordinal=False)
        if number and 1 <= number.value <= 31
        else None
    )


def parse_day_then_month(tokens: Tokens, index: int) -> ParsedDate | None:
    day_index = skip_key(tokens, index, "the")
    day = parse_day(tokens, day_index)
    if day is None or (day_index > index and not day.is_ordinal):
        return None
    month_index = skip_key(tokens, skip_key(tokens, day.end, "day"), "of") if day.is_ordinal else day.end
    month = get_token(tokens, month_index)
    if month.key not in MONTHS:
        return None
    parsed = add_year(tokens, ParsedDate(day.day, MONTHS[month.key], None, month_index + 1))
    if month_index > day.end or parsed.year:
        return parsed
    following = get_token(tokens, parsed.end)
    is_introduced = get_key(tokens, index - 1) in DATE_CUES
    if month.text == "may":
        return parsed if is_introduced and following.key not in MODAL_FOLLOWERS else None
    # As in "a second March hearing".
    is_count = (
        tokens[day_index].key in ("first", "second", "third")
        and get_key(tokens, day_index - 1) in DETERMINERS
        and not (following.is_boundary or following.key in FUNCTION_WORDS)
    )
    return parsed if is_introduced or not is_count else None


def parse_month_then_day(tokens: Tokens, index: int) -> ParsedDate | None:
    month = tokens[index]
    if month.key not in MONTHS or (
        month.key in AMBIGUOUS_WORDS and get_key(tokens, index - 1) not in DATE_CUES
    ):
        return None
    day_index = skip_key(tokens, index + 1, "the")
    day = parse_day(tokens, day_index)
    if day is None or precedes_unit(tokens, day.end) or get_key(tokens, index - 1) in ("in", "the"):
        return None
    if not (day.is_ordinal or tokens[day_index].key.isdigit()):
        return None
    return add_year(tokens, ParsedDate(day.day, MONTHS[month.key], None, day.end))


def add_year(tokens: Tokens, parsed: ParsedDate) -> ParsedDate:
    year_index = skip_key(tokens, parsed.end, ",")
    year = parse_year(tokens, year_index)
    if year is None or precedes_unit(tokens, year.end) or (year_index > parsed.end and year.value % 50 == 0):
        return parsed
    return parsed._replace(year=int(year.value), end=year.end)


def restyle_dates(tokens: Tokens, date_format: DateFormat) -> list[Token]:
    """Print each complete date in the house style's `date_format`."""
    return [
        replace(
            token,
            text=token.text.replace(
                format_date(token.dates.future), format_date(token.dates.future, date_format)
            ),
        )
        if token.dates
        else token
        for token in tokens
    ]
