"""Times of day, which are not figures, and time that is given by the clock: "from ten to 12.30"."""

import re
from dataclasses import replace
from decimal import Decimal

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import REVISION_CUES
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    merge_tokens,
)

CLOCK_TIME_PATTERN = re.compile(r"(?P<hour>[0-9]{1,2})(?:[.:]?(?P<minute>[0-5][0-9]))?(?: ?[ap]m)?")
TIME_OF_DAY_PATTERN = re.compile(r"(?:[1-9]|1[0-7])\.(?:00|15|30|45)")
DEPARTURE_TIME_PATTERN = re.compile(r"[0-2]?[0-9]\.[0-5][0-9]")
TIME_PREPOSITIONS = load_words("non_fees.time_prepositions")
CALCULATED_HOURS = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "The hours were worked out from “{quote}”, with no break."
)


def is_time_of_day(tokens: Tokens, index: int) -> bool:
    """Match a number of "at 10.30", "at twenty past six" or "the 17.35 to Galway"."""
    token = tokens[index]
    if get_key(tokens, index - 1) == "the" and get_key(tokens, index + 1) in ("to", "from"):
        return bool(DEPARTURE_TIME_PATTERN.fullmatch(token.text))
    start = index - 2 if is_relative_to_hour(tokens, index - 2) else index
    if get_key(tokens, start - 1) not in TIME_PREPOSITIONS or REVISION_CUES.match_before(tokens, start):
        return False
    return (
        token.number <= 12
        or is_relative_to_hour(tokens, start)
        or bool(TIME_OF_DAY_PATTERN.fullmatch(token.text))
    )


def is_relative_to_hour(tokens: Tokens, index: int) -> bool:
    """Match "twenty past six" and "five to eleven"."""
    minutes, hour = get_token(tokens, index), get_token(tokens, index + 2)
    return (
        minutes.kind is hour.kind is TokenKind.NUMBER
        and get_key(tokens, index + 1) in ("past", "to")
        and minutes.number in (5, 10, 20, 25)
        and hour.number <= 12
    )


def read_time_range(tokens: Tokens, index: int) -> Rewrite | None:
    if tokens[index].key != "from" or get_key(tokens, index + 2) not in ("to", "until", "till"):
        return None
    start, end = (parse_clock_time(get_token(tokens, index + offset)) for offset in (1, 3))
    if start is None or end is None:
        return None
    duration = merge_tokens(tokens[index : index + 4], TokenKind.DURATION, number=(end - start + 24) % 12)
    return Rewrite(index + 4, [replace(duration, uncertainty=CALCULATED_HOURS)])


def parse_clock_time(token: Token) -> Decimal | None:
    """Return the time of day in hours. A spoken "ten thirty" has the number 1030."""
    is_spoken = token.kind in (TokenKind.NUMBER, TokenKind.TIME) and token.key[0].isalpha()
    match = CLOCK_TIME_PATTERN.fullmatch(str(token.number) if is_spoken else token.key)
    if match is None or int(match["hour"]) > 23:
        return None
    return int(match["hour"]) + Decimal(match["minute"] or 0) / 60
