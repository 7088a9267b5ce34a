"""Gives every way of writing or saying a multiplication the same token: "×", "times", "2x" and "2hx200"."""

import re
from dataclasses import replace
from functools import partial

from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.normalization.quantities import read_quantity
from backsheet.pipeline.stages.normalization.rewriting import Rewrite, apply_rule
from backsheet.pipeline.stages.tokens import (
    FIGURE_KINDS,
    Token,
    TokenKind,
    Tokens,
    create_key,
    get_token,
    has_kind,
    merge_tokens,
)

TIMES_SIGN = "x"
TIMES_PHRASES = load_phrases("non_fees.times_phrases")
UNSPACED_PRODUCT_PATTERN = re.compile(
    r"([€£]?[0-9.,]+(?:h|hrs?)?)?(x)([€£]?[0-9.,]+(?:h|hrs?|ph|k)?)?", re.IGNORECASE
)


def read_times_sign(tokens: Tokens, index: int, currency_symbol: str) -> Rewrite | None:
    token, previous = tokens[index], get_token(tokens, index - 1)
    if match := UNSPACED_PRODUCT_PATTERN.fullmatch(token.text):
        parts = [
            Token(text, create_key(text), token.start + match.start(group), token.start + match.end(group))
            for group, text in enumerate(match.groups(), 1)
            if text
        ]
        return Rewrite(index + 1, apply_rule(parts, partial(read_quantity, currency_symbol=currency_symbol)))
    if token.text == "×":
        return Rewrite(index + 1, [replace(token, kind=TokenKind.WORD, key=TIMES_SIGN)])
    phrase = TIMES_PHRASES.match_at(tokens, index)
    if phrase is None:
        return None
    following = get_token(tokens, phrase.end)
    if token.key == "by":
        is_sign = previous.kind is TokenKind.DURATION and following.kind in FIGURE_KINDS
    else:
        # The asterisk of "€300 *€350" marks a correction.
        is_sign = has_kind([previous, following], *FIGURE_KINDS) and (
            token.key != "*" or previous.kind is not following.kind or not previous.may_be_charge
        )
    sign = replace(merge_tokens(tokens[index : phrase.end]), key=TIMES_SIGN)
    return Rewrite(phrase.end, [sign]) if is_sign else None
