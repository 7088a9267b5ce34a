"""Time that is given by the clock: "from ten to 12.30"."""

import re
from dataclasses import replace
from decimal import Decimal

from backsheet.documents.content import FlagCode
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
CALCULATED_HOURS = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "The hours were worked out from “{quote}”, with no break."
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
