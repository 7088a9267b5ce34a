"""Works out when an action is due."""

from dataclasses import replace
from datetime import date, timedelta
from itertools import takewhile
from typing import NamedTuple

from dateutil.relativedelta import FR, relativedelta
from dateutil.rrule import DAILY, rrule

from backsheet.documents.formatting import format_date
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.dates import MONTHS
from backsheet.pipeline.stages.tokens import (
    DateReadings,
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    get_token,
    list_keys,
)

DEADLINE_CUES = load_phrases("due_dates.deadline_cues")
PERIOD_CUES = load_phrases("due_dates.period_cues")
PERIOD_ENDS = load_phrases("due_dates.period_ends")
DESCRIPTIVE_CUES = load_words("due_dates.descriptive_cues")
ALLOWANCE_CUES = load_words("due_dates.allowance_cues")
EVENT_NOUNS = load_words("due_dates.event_nouns")
STATEMENTS = load_phrases("due_dates.statements")
BINDING_CUES = load_phrases("due_dates.binding_cues")
NEXT_WEEK_CUES = load_phrases("due_dates.next_week_cues")
REVISED_DATES = load_phrases("due_dates.revised_dates")
LATEST_DATES = load_phrases("due_dates.latest_dates")
DEMANDS = load_phrases("due_dates.demands")
EVENT_OFFSETS = load_phrases("due_dates.event_offsets")
# How far after its first word an action's deadline may be, in tokens.
MAX_ACTION_TOKEN_COUNT = 30
MAX_STATEMENT_TOKEN_COUNT = 10
MAX_LIKELY_NOTICE = timedelta(days=270)
MAX_PERIOD_COUNT = 400
# For a check that does not depend on the day of the dictation.
ARBITRARY_DAY = date(2000, 1, 1)
# How far after "14 days from" the date of the event may be, in tokens.
MAX_EVENT_DISTANCE = 8


class DueDate(NamedTuple):
    # None if it counts from an event whose date was not dictated.
    value: date | None
    start: int
    end: int
    # Why the user should check it, if they should.
    warning: str = ""


def find_due_date(tokens: Tokens, today: date) -> DueDate | None:
    """Prefer "by Saturday" to "by the weekend", and either to a date that is only mentioned."""
    if revision := REVISED_DATES.find_first(tokens):
        return create_due_date(tokens, revision.start, today)
    if (demand := DEMANDS.find_first(tokens)) and (own_date := find_due_date(tokens[: demand.start], today)):
        return own_date
    if latest := LATEST_DATES.find_first(tokens):
        return create_due_date(tokens, latest.start + 1, today)
    indexes = [index for index in range(len(tokens)) if get_key(tokens, index - 1) != "not"]
    deadlines = [due for index in indexes if (due := parse_deadline(tokens, index, today))]
    own = [due for due in deadlines if not is_in_statement(tokens, due.start)]
    # In November, "ask whether it was served by 3 October" does not mean next October.
    if likely := own or [due for due in deadlines if is_near(due.value, today)]:
        return min(
            likely, key=lambda due: (tokens[due.end - 1].kind is TokenKind.WORD, due.value or date.max)
        )
    return next(filter(None, (parse_implied_date(tokens, index, today) for index in reversed(indexes))), None)


def is_near(day: date | None, today: date) -> bool:
    return day is not None and today <= day <= today + MAX_LIKELY_NOTICE


def clear_remote_date(token: Token, today: date) -> Token:
    """A day that has probably passed, or a long period, is no evidence of an action."""
    if token.kind is TokenKind.PERIOD and not is_near(add_period(today, token, 1), today):
        return replace(token, kind=TokenKind.WORD)
    has_passed = token.dates and token.dates.past < today and not is_near(token.dates.future, today)
    return replace(token, dates=None) if has_passed else token


def starts_with_deadline(tokens: Tokens, index: int) -> bool:
    if get_key(tokens, index) == "tomorrow":
        return not is_in_statement(tokens, index)
    return index < len(tokens) and parse_deadline(tokens, index, ARBITRARY_DAY) is not None


def has_deadline(tokens: Tokens) -> bool:
    return any(starts_with_deadline(tokens, index) for index in range(len(tokens)))


def has_nearby_deadline(tokens: Tokens, index: int) -> bool:
    return has_deadline(get_action_window(tokens, index))


def has_nearby_date(tokens: Tokens, index: int) -> bool:
    """Unlike has_nearby_deadline, accept "on Friday" too."""
    return find_due_date(get_action_window(tokens, index), ARBITRARY_DAY) is not None


def get_action_window(tokens: Tokens, index: int) -> Tokens:
    window = tokens[index : index + MAX_ACTION_TOKEN_COUNT]
    return list(takewhile(lambda token: token.key not in ("so", ";", "but"), window))


def ends_with_deadline(tokens: Tokens, end: int) -> bool:
    is_dated = get_token(tokens, end - 1).kind in (TokenKind.DATE, TokenKind.PERIOD)
    return (is_dated and not is_adjective(tokens, end - 1)) or bool(PERIOD_ENDS.match_before(tokens, end))


def is_adjective(tokens: Tokens, date_index: int) -> bool:
    """Match "the 3 March letter"."""
    following = get_token(tokens, date_index + 1)
    precedes_noun = not (following.is_boundary or following.key in FUNCTION_WORDS)
    return precedes_noun and get_key(tokens, date_index - 1) == "the"


def parse_deadline(tokens: Tokens, index: int, today: date) -> DueDate | None:
    cue = DEADLINE_CUES.match_at(tokens, index)
    if cue and get_token(tokens, cue.end).dates:
        return create_due_date(tokens, cue.end, today)._replace(start=index)
    # "Late by two years" is a difference, not a deadline.
    period_cue = PERIOD_CUES.match_at(tokens, index) or (None if tokens[index].key == "by" else cue)
    if period_cue and get_token(tokens, period_cue.end).kind is TokenKind.PERIOD:
        # As in "no convictions in forty years".
        is_duration = tokens[index].key == "in" and tokens[period_cue.end].key.endswith("years")
        return None if is_duration else parse_period(tokens, period_cue.end, today)._replace(start=index)
    if tokens[index].kind is TokenKind.PERIOD:
        previous_key, following = get_key(tokens, index - 1), get_token(tokens, index + 1)
        has_event = following.key in ("from", "after", "before") and previous_key not in ("the", "for")
        is_label = previous_key in ("-", "(") and following.is_boundary
        is_allowance = previous_key in ALLOWANCE_CUES and following.key == "to"
        return parse_period(tokens, index, today) if has_event or is_label or is_allowance else None
    hours = get_token(tokens, index + 1)
    if tokens[index].key == "within" and hours.kind is TokenKind.DURATION and hours.number in (24, 48, 72):
        return DueDate(today + timedelta(hours=int(hours.number)), index, index + 2)
    return parse_period_end(tokens, index, today)


def parse_implied_date(tokens: Tokens, index: int, today: date) -> DueDate | None:
    """Parse the date of "ring Orla tomorrow", but not of "get the letter of 3 March"."""
    token = tokens[index]
    if token.dates is None or token.dates.future < today or get_key(tokens, index - 1) in DESCRIPTIVE_CUES:
        return None
    earlier_keys = list_keys(get_preceding(tokens, index, 5))
    dates_event = not EVENT_NOUNS.isdisjoint(earlier_keys[-2:]) and earlier_keys[-1] in ("on", "for")
    if dates_event and not {"before", "by", "ahead"} & set(earlier_keys):
        return None
    if is_adjective(tokens, index) or is_in_statement(tokens, index):
        return None
    if offset := EVENT_OFFSETS.match_before(tokens, index):
        return DueDate(token.dates.future + timedelta(days=int(offset.value)), index, index + 1)
    return create_due_date(tokens, index, today)


def is_in_statement(tokens: Tokens, date_index: int) -> bool:
    """Match the date of "chase it, the hearing is on Friday" and of "ask whether it was served by 3 May"."""
    earlier = get_preceding(tokens, date_index + 1, MAX_STATEMENT_TOKEN_COUNT)
    start = max((match.end - 1 for match in STATEMENTS.find_all(earlier)), default=None)
    return start is not None and BINDING_CUES.find_first(earlier[start:]) is None


def create_due_date(tokens: Tokens, index: int, today: date) -> DueDate:
    token = tokens[index]
    value = token.dates.future if token.dates else None
    is_next = token.key.startswith("next ") or NEXT_WEEK_CUES.match_before(tokens, index)
    if value and is_next and value.isocalendar().week == today.isocalendar().week:
        value += timedelta(weeks=1)
        return DueDate(
            value, index, index + 1, f"“{{quote}}” was taken as {format_date(value)}, not the one this week."
        )
    return DueDate(value, index, index + 1)


def parse_period(tokens: Tokens, index: int, today: date) -> DueDate:
    """Count the period at `index` from today, or from the event named after it."""
    link_key = get_key(tokens, index + 1)
    if link_key not in ("of", "from", "after", "before") or get_key(tokens, index + 2) == "now":
        return DueDate(add_period(today, tokens[index], 1), index, index + 1)
    for event_index in range(index + 2, min(len(tokens), index + 2 + MAX_EVENT_DISTANCE)):
        if dates := tokens[event_index].dates:
            return DueDate(count_from_event(tokens, index, dates, today), index, event_index + 1)
    end = min(len(tokens), index + 3 + (get_key(tokens, index + 2) == "the"))
    return DueDate(
        None, index, end, "“{quote}” counts from a date that was not given, so this action has no due date."
    )


def count_from_event(tokens: Tokens, period_index: int, dates: DateReadings, today: date) -> date | None:
    if tokens[period_index + 1].key == "before":
        return add_period(dates.future, tokens[period_index], -1)
    nearest = min(dates.future, dates.past, key=lambda reading: abs(reading - today))
    return add_period(nearest, tokens[period_index], 1)


def add_period(origin: date, period: Token, direction: int) -> date | None:
    if period.number > MAX_PERIOD_COUNT or not 1900 < origin.year < 2200:
        return None
    count = direction * int(period.number)
    *qualifiers, unit = period.key.split()
    if {"working", "business"} & set(qualifiers):
        if count <= 0:
            return None
        return rrule(DAILY, dtstart=origin + timedelta(days=1), byweekday=range(5), count=count)[-1].date()
    if unit.startswith(("m", "y")):
        return origin + relativedelta(months=count * (12 if unit.startswith("y") else 1))
    return origin + timedelta(days=direction * int(period.number * {"w": 7, "f": 14}.get(unit[0], 1)))


def parse_period_end(tokens: Tokens, index: int, today: date) -> DueDate | None:
    """Parse "by the end of the week", which is its Friday, and "by the end of January"."""
    match = PERIOD_ENDS.match_at(tokens, index)
    if match is None:
        return None
    if match.value == "named_month":
        month = MONTHS.get(get_key(tokens, match.end), 0)
        last_day = today + relativedelta(years=month < today.month, month=month, day=31)
        return DueDate(last_day, index, match.end + 1) if month else None
    offsets = {
        "day": relativedelta(),
        "in_week": relativedelta(weeks=1),
        "in_fortnight": relativedelta(weeks=2),
        "in_month": relativedelta(months=1),
        "week": relativedelta(weekday=FR),
        "next_week": relativedelta(days=7 - today.weekday(), weekday=FR),
        "month": relativedelta(day=31),
        "next_month": relativedelta(months=1, day=31),
        "year": relativedelta(month=12, day=31),
    }
    return DueDate(today + offsets[match.value], index, match.end)
