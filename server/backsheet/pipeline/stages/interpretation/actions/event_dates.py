"""Counts "28 days from service" from a date that another sentence gives for that event."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from itertools import takewhile

from backsheet.pipeline.stages.interpretation.actions.due_dates import DueDate, count_from_event
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.sentences import Sentence
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_preceding

EVENTS = load_phrases("due_dates.events")
# How far before its date an event may be named, in tokens.
MAX_EVENT_NAME_DISTANCE = 5


def collect_event_dates(sentences: Sequence[Sentence]) -> dict[str, Token]:
    """Return the date token of each event that has exactly one date."""
    dates_by_event: dict[str, dict[str, Token]] = defaultdict(dict)
    for sentence in sentences:
        for index, token in enumerate(sentence.tokens):
            if token.dates and (event := find_dated_event(sentence.tokens, index)):
                dates_by_event[event][token.text] = token
    return {event: dates.popitem()[1] for event, dates in dates_by_event.items() if len(dates) == 1}


def find_dated_event(tokens: Tokens, date_index: int) -> str | None:
    earlier = reversed(get_preceding(tokens, date_index, MAX_EVENT_NAME_DISTANCE))
    clause = takewhile(lambda token: not token.is_boundary and token.key not in ("and", "by"), earlier)
    return next(filter(None, (EVENTS.get_value([token]) for token in clause)), None)


def resolve_event(
    due_date: DueDate, tokens: Tokens, event_dates: Mapping[str, Token], today: date
) -> DueDate:
    """Return `due_date` with a value if it has none and ends with the name of an event in `event_dates`."""
    deadline = tokens[due_date.start : due_date.end]
    event_date = event_dates.get(EVENTS.get_value(deadline[-1:]) or "")
    if due_date.value or event_date is None or event_date.dates is None:
        return due_date
    period_index = [token.kind for token in deadline].index(TokenKind.PERIOD)
    return due_date._replace(
        value=count_from_event(deadline, period_index, event_date.dates, today),
        warning=f"“{{quote}}” was counted from {event_date.text}. Check the date.",
    )
