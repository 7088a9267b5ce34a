"""Hours and minutes. A duration keeps its words, and carries its value in hours."""

import re
from dataclasses import replace
from decimal import Decimal

from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.normalization.money import OTHER_UNITS
from backsheet.pipeline.stages.normalization.numbers import (
    FRACTIONS,
    ParsedNumber,
    parse_digits,
    parse_number,
)
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, list_keys, merge_tokens, skip_key

HOUR_UNITS = load_words("numbers.hour_units")
MINUTE_UNITS = load_words("numbers.minute_units")
WRITTEN_HOURS_PATTERN = re.compile(
    r"(?P<hours>[0-9.½¼¾]+)-?(?:h|hrs?|hours?)(?:(?P<minutes>[0-5]?[0-9])(?:m|mins?)?)?"
)
WRITTEN_MINUTES_PATTERN = re.compile(r"(?P<minutes>[0-9]{1,3})-?(?:m|mins?|minutes?)")
ABBREVIATED_UNITS_PATTERN = re.compile(r"hrs? \. [0-9]+ mins? \.")
CLOCK_PATTERN = re.compile(r"(?P<hours>[0-9]{1,2}):(?P<minutes>[0-5][0-9])")


def read_duration(tokens: Tokens, index: int) -> Rewrite | None:
    duration = parse_duration(tokens, index) or parse_hyphenated_duration(tokens, index)
    if duration is None:
        return None
    return Rewrite(
        duration.end, [merge_tokens(tokens[index : duration.end], TokenKind.DURATION, number=duration.value)]
    )


def parse_duration(tokens: Tokens, index: int) -> ParsedNumber | None:
    if hours := parse_hours(tokens, index):
        return add_remainder(tokens, hours)
    return parse_minutes(tokens, index) or parse_part_hour(tokens, index)


def parse_hyphenated_duration(tokens: Tokens, index: int) -> ParsedNumber | None:
    """Parse "half-hour" and "two-and-a-half-hour" as the words that they join."""
    token = tokens[index]
    words = [replace(token, text=word, key=word) for word in token.key.split("-")]
    duration = parse_duration(words, 0) if len(words) > 1 else None
    return ParsedNumber(duration.value, index + 1) if duration and duration.end == len(words) else None


def parse_hours(tokens: Tokens, index: int) -> ParsedNumber | None:
    key, next_key = tokens[index].key, get_key(tokens, index + 1)
    if match := WRITTEN_HOURS_PATTERN.fullmatch(tokens[index].text.lower()):
        hours = parse_digits(match["hours"])
        return None if hours is None else ParsedNumber(hours + Decimal(match["minutes"] or 0) / 60, index + 1)
    if next_key in HOUR_UNITS and (match := CLOCK_PATTERN.fullmatch(key)):
        return ParsedNumber(Decimal(match["hours"]) + Decimal(match["minutes"]) / 60, index + 2)
    if key in ("an", "a", "another"):
        unit_index = skip_key(
            tokens, index + 1, "full", "further", "good", "extra", "additional", "solid", "single"
        )
        return (
            ParsedNumber(Decimal(1), unit_index + 1)
            if get_key(tokens, unit_index) in ("hour", "hours", "hr")
            else None
        )
    if key == "hour" and next_key == "and" and FRACTIONS.match_at(tokens, index + 2):
        return ParsedNumber(Decimal(1), index + 1)
    number = parse_number(tokens, index)
    if number is None:
        return None
    if number.value < 1 and list_keys(tokens[number.end : number.end + 3]) == ["of", "an", "hour"]:
        return ParsedNumber(number.value, number.end + 3)
    unit_index = skip_key(tokens, number.end, "full", "more", "further", "solid", "billable", "extra")
    return ParsedNumber(number.value, unit_index + 1) if get_key(tokens, unit_index) in HOUR_UNITS else None


def parse_minutes(tokens: Tokens, index: int) -> ParsedNumber | None:
    key = get_key(tokens, index)
    if match := WRITTEN_MINUTES_PATTERN.fullmatch(key):
        return ParsedNumber(Decimal(match["minutes"]) / 60, index + 1)
    number = parse_number(tokens, index)
    if number and get_key(tokens, number.end) in MINUTE_UNITS:
        return ParsedNumber(number.value / 60, number.end + 1)
    return None


def parse_part_hour(tokens: Tokens, index: int) -> ParsedNumber | None:
    """Parse "half an hour", "a half hour" and "three quarters of an hour"."""
    fraction = FRACTIONS.match_at(tokens, index)
    if fraction is None:
        return None
    unit_index = skip_key(tokens, skip_key(tokens, fraction.end, "of"), "an")
    return (
        ParsedNumber(Decimal(fraction.value), unit_index + 1)
        if get_key(tokens, unit_index) in HOUR_UNITS
        else None
    )


def add_remainder(tokens: Tokens, hours: ParsedNumber) -> ParsedNumber:
    """Add "and a half", "and fifteen minutes" or a bare "forty five" to whole `hours`."""
    start = skip_key(tokens, hours.end, "and")
    # The first full stop of "2 hrs. 15 mins." marks an abbreviation.
    if ABBREVIATED_UNITS_PATTERN.fullmatch(" ".join(list_keys(tokens[start - 1 : start + 4]))):
        start += 1
    if hours.value % 1 or start >= len(tokens) or parse_part_hour(tokens, start):
        return hours
    if start > hours.end and (fraction := FRACTIONS.match_at(tokens, start)):
        return ParsedNumber(hours.value + Decimal(fraction.value), fraction.end)
    if minutes := parse_minutes(tokens, start):
        return ParsedNumber(hours.value + minutes.value, minutes.end) if minutes.value < 1 else hours
    number = parse_number(tokens, start)
    if number is None or number.value not in range(10, 60, 5) or parse_hours(tokens, start):
        return hours
    if OTHER_UNITS.match_at(tokens, number.end):
        return hours
    return ParsedNumber(hours.value + number.value / 60, number.end)
