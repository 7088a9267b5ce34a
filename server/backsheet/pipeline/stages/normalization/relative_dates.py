"""Weekdays and words such as "tomorrow". They keep their words and carry the date that they mean."""

from dataclasses import replace
from datetime import date, timedelta

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.dates import (
    AMBIGUOUS_WORDS,
    MONTHS,
    ORDINALS,
    read_calendar_date,
)
from backsheet.pipeline.stages.normalization.numbers import CARDINALS
from backsheet.pipeline.stages.normalization.partial_dates import WEEKDAYS, read_partial_date
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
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

WEEKDAY_NAMES = [names.split()[0] for names in load_entry("dates.weekdays")]
DAY_OFFSETS = load_phrases("dates.day_offsets")
WEEKDAY_PREFIXES = load_phrases("dates.weekday_prefixes")
WEEKDAY_SUFFIXES = load_phrases("dates.weekday_suffixes")
CALENDAR_FIRST_WORDS = frozenset({"the", *MONTHS, *ORDINALS, *CARDINALS})
WRONG_WEEKDAY = Uncertainty(FlagCode.UNCERTAIN_DATE, "That date does not fall on that day of the week.")


def read_date(tokens: Tokens, index: int, today: date) -> Rewrite | None:
    token = tokens[index]
    if token.kind is not TokenKind.WORD:
        return None
    if match := DAY_OFFSETS.match_at(tokens, index):
        day = today + timedelta(days=int(match.value))
        return Rewrite(
            match.end,
            [replace(merge_tokens(tokens[index : match.end], TokenKind.DATE), dates=DateReadings(day, day))],
        )
    if token.key in CALENDAR_FIRST_WORDS or token.key[:1].isdigit():
        return read_absolute_date(tokens, index, today)
    return read_weekday(tokens, index, today)


def read_absolute_date(tokens: Tokens, index: int, today: date) -> Rewrite | None:
    return read_calendar_date(tokens, index, today) or read_partial_date(tokens, index, today)


def read_weekday(tokens: Tokens, index: int, today: date) -> Rewrite | None:
    prefix = WEEKDAY_PREFIXES.match_at(tokens, index)
    day_index = prefix.end if prefix else index
    key = get_key(tokens, day_index)
    if key not in WEEKDAYS or is_other_word(tokens, day_index):
        return None
    full_name = WEEKDAY_NAMES[WEEKDAYS[key]]
    name = replace(tokens[day_index], text=full_name, key=full_name.lower())
    if dated := read_dated_weekday(tokens, day_index, name, today):
        return Rewrite(dated.end, [*tokens[index:day_index], *dated.replacement])
    suffix = WEEKDAY_SUFFIXES.match_at(tokens, day_index + 1)
    end = suffix.end if suffix else day_index + 1
    modifier = (suffix.value if suffix else "") or (prefix.value if prefix else "")
    token = merge_tokens([*tokens[index:day_index], name, *tokens[day_index + 1 : end]], TokenKind.DATE)
    return Rewrite(end, [replace(token, dates=resolve_weekday(WEEKDAYS[key], modifier, today))])


def is_other_word(tokens: Tokens, index: int) -> bool:
    """Match the short form of a weekday in "the court sat", "by Sun Alliance" and "Thu Nguyen"."""
    token, following = tokens[index], get_token(tokens, index + 1)
    if token.key == "sun" and following.key.isalpha() and following.key not in FUNCTION_WORDS:
        return True
    if token.key.endswith("day") or get_key(tokens, index - 1) in ("by", "on", "next", "before", "until"):
        return False
    precedes_surname = following.is_capitalized and following.key not in MONTHS and len(following.key) > 2
    return token.key in AMBIGUOUS_WORDS or (token.is_capitalized and precedes_surname)


def resolve_weekday(weekday: int, modifier: str, today: date) -> DateReadings:
    coming = today + timedelta(days=(weekday - today.weekday() - 1) % 7 + 1)
    latest = today - timedelta(days=(today.weekday() - weekday) % 7)
    day = {
        "week_later": coming + timedelta(weeks=1),
        "fortnight_later": coming + timedelta(weeks=2),
        "next_week": today + timedelta(days=7 - today.weekday() + weekday),
        "last": latest if latest < today else latest - timedelta(weeks=1),
    }.get(modifier)
    return DateReadings(day, day) if day else DateReadings(coming, latest)


def read_dated_weekday(tokens: Tokens, day_index: int, name: Token, today: date) -> Rewrite | None:
    """Read "Friday the 13th of November" as one date, and check that its two parts agree."""
    date_index = skip_key(tokens, day_index + 1, ",")
    rewrite = read_absolute_date(tokens, date_index, today) if date_index < len(tokens) else None
    if rewrite is None or (readings := rewrite.replacement[0].dates) is None:
        return None
    is_consistent = WEEKDAYS[name.key] in (readings.future.weekday(), readings.past.weekday())
    token = merge_tokens([name, *rewrite.replacement], TokenKind.DATE)
    return Rewrite(
        rewrite.end, [replace(token, dates=readings, uncertainty=None if is_consistent else WRONG_WEEKDAY)]
    )
