"""A day with no month, and a month with no day."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date

from dateutil.relativedelta import relativedelta

from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, is_base_verb
from backsheet.pipeline.stages.normalization.dates import (
    AMBIGUOUS_WORDS,
    DATE_CUES,
    MODAL_FOLLOWERS,
    MONTH_NAMES,
    MONTHS,
    ORDINALS,
    choose_readings,
    parse_day,
    parse_day_then_month,
)
from backsheet.pipeline.stages.normalization.numbers import parse_year
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.rendering import capitalize_first
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, merge_tokens, skip_key

MONTH_CUES = load_words("dates.month_cues")
MONTH_OFFSETS = load_phrases("dates.month_offsets")
WEEKDAYS = {
    name.lower(): number
    for number, names in enumerate(load_entry("dates.weekdays"))
    for name in names.split()
}
# Before any other word, an ordinal is an adjective.
DAY_FOLLOWERS = FUNCTION_WORDS - {"of"} | {"make", "scratch", "correction"}


def read_partial_date(tokens: Tokens, index: int, today: date) -> Rewrite | None:
    return (
        read_first_of_two_days(tokens, index)
        or read_day_of_month(tokens, index, today)
        or read_month(tokens, index)
    )


def read_first_of_two_days(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite the start of "the third and fourth of March", so that it reads "3 and 4 March"."""
    day = parse_day(tokens, skip_key(tokens, index, "the"))
    if day is None or not day.is_ordinal or get_key(tokens, day.end) not in ("and", "or", "to"):
        return None
    is_introduced = tokens[index].key not in ORDINALS or get_key(tokens, index - 1) in DATE_CUES
    if not is_introduced or parse_day_then_month(tokens, day.end + 1) is None:
        return None
    return Rewrite(day.end, [merge_tokens(tokens[index : day.end], TokenKind.DATE, str(day.day))])


def read_day_of_month(tokens: Tokens, index: int, today: date) -> Rewrite | None:
    """Read "by the 12th", "Friday 12th" and "the 3rd of next month", but not "on the second day"."""
    day_index = skip_key(tokens, index, "the")
    previous_key, is_numeral = get_key(tokens, index - 1), get_key(tokens, day_index)[:1].isdigit()
    day = (
        parse_day(tokens, day_index)
        if day_index > index or (is_numeral and previous_key in WEEKDAYS)
        else None
    )
    if day is None or not day.is_ordinal:
        return None
    if month := MONTH_OFFSETS.match_at(tokens, day.end):
        return create_day_rewrite(tokens[index : month.end], month.end, day.day, [int(month.value)], today)
    following = get_token(tokens, day.end)
    is_corrected = following.key == "sorry" and parse_day_then_month(tokens, day.end + 1) is not None
    is_introduced = is_numeral or is_corrected or day.day > 3 or previous_key in ("by", "until")
    if not is_introduced or not (following.is_boundary or following.key in DAY_FOLLOWERS):
        return None
    return create_day_rewrite(tokens[index : day.end], day.end, day.day, range(-2, 3), today)


def create_day_rewrite(
    words: Tokens, end: int, day: int, month_offsets: Iterable[int], today: date
) -> Rewrite | None:
    """`month_offsets` holds the months that the day may be in, counted from that of `today`."""
    candidates = (today + relativedelta(months=offset, day=day) for offset in month_offsets)
    dates = [candidate for candidate in candidates if candidate.day == day]
    if not dates:
        return None
    return Rewrite(end, [replace(merge_tokens(words, TokenKind.DATE), dates=choose_readings(dates, today))])


def read_month(tokens: Tokens, index: int) -> Rewrite | None:
    """Spell out and capitalise a month that has no day."""
    token = tokens[index]
    if token.key not in MONTHS or token.is_quoted:
        return None
    if token.key not in AMBIGUOUS_WORDS or parse_year(tokens, index + 1):
        return Rewrite(index + 1, [replace(token, text=MONTH_NAMES[MONTHS[token.key] - 1])])
    following_key = get_key(tokens, index + 1)
    is_modal = token.key == "may" and (following_key in MODAL_FOLLOWERS or is_base_verb(following_key))
    if is_modal or get_key(tokens, index - 1) not in MONTH_CUES:
        return None
    # "From Jan" may name a person, so it is not spelled out.
    return Rewrite(index + 1, [replace(token, text=capitalize_first(token.text))])
