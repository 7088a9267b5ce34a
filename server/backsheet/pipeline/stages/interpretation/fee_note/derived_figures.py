"""Figures that are given in terms of another: "usual rate", "half that rate" and "the same again"."""

from dataclasses import dataclass, replace
from decimal import Decimal

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.interpretation.fee_note.rate_figures import USUAL_RATES
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.normalization.numbers import parse_digits
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    list_keys,
    merge_tokens,
    skip_key,
)

SAME_RATES = load_phrases("fees.same_rates")
REPEATS = load_phrases("fees.repeats")
PRONOUN_PHRASES = load_phrases("fees.pronoun_phrases")
DECREASE_CUES = load_phrases("fees.decrease_cues")
DECREASE_SUFFIXES = load_words("fees.decrease_suffixes")
FACTORS = load_phrases("fees.factors")
PREVIOUS_FEES = load_phrases("fees.previous_fees")
CALCULATED_FEE = Uncertainty(FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was worked out from the line before it.")


@dataclass
class EarlierFigures:
    # Zero if the workspace has no default rate.
    usual_rate: Decimal
    last_rate: Decimal
    last_charge: Token | None = None


def read_derived_figure(tokens: Tokens, index: int, earlier: EarlierFigures) -> Rewrite | None:
    return (
        read_derived_rate(tokens, index, earlier)
        or read_derived_charge(tokens, index, earlier.last_charge)
        or read_discount(tokens, index, earlier.last_charge)
    )


def read_derived_rate(tokens: Tokens, index: int, earlier: EarlierFigures) -> Rewrite | None:
    factor = FACTORS.match_at(tokens, index)
    start = skip_key(tokens, factor.end, "my", "the") if factor else index
    if phrase := USUAL_RATES.match_at(tokens, start):
        rate, end = earlier.usual_rate, phrase.end
    elif phrase := SAME_RATES.match_at(tokens, start):
        rate, end = earlier.last_rate, phrase.end
    elif factor and get_key(tokens, start) == "rate":
        rate, end = earlier.last_rate, start + 1
    else:
        return None
    if is_rate_stated(tokens, end) or qualifies_noun(tokens, end - 1):
        return None
    rate *= Decimal(factor.value if factor else 1)
    return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.RATE, number=rate)])


def qualifies_noun(tokens: Tokens, index: int) -> bool:
    """Match the middle word of "the same judge" and "half that day", which are not figures."""
    following = get_token(tokens, index + 1)
    return tokens[index].key in ("same", "that") and not (
        following.is_boundary or following.key in ("for", "and", "on")
    )


def is_rate_stated(tokens: Tokens, index: int) -> bool:
    """Match the end of "my usual rate of 300"."""
    figure_index = skip_key(tokens, index, "of", "is", "was", "(")
    kind = get_token(tokens, figure_index).kind
    return kind in (TokenKind.MONEY, TokenKind.RATE) or (kind is TokenKind.NUMBER and figure_index > index)


def read_derived_charge(tokens: Tokens, index: int, last_charge: Token | None) -> Rewrite | None:
    factor = FACTORS.match_at(tokens, index)
    phrase = PREVIOUS_FEES.match_at(tokens, factor.end) if factor else REPEATS.match_at(tokens, index)
    if phrase is None or last_charge is None or qualifies_noun(tokens, phrase.end - 1):
        return None
    if is_pronoun(tokens, index, phrase.end):
        return None
    number = last_charge.number * Decimal(factor.value if factor else 1)
    figure = merge_tokens(tokens[index : phrase.end], last_charge.kind, number=number)
    return Rewrite(phrase.end, [replace(figure, uncertainty=CALCULATED_FEE) if factor else figure])


def is_pronoun(tokens: Tokens, start: int, end: int) -> bool:
    """Match the "same" of "submissions for same" and of "settling same, two hours"."""
    has_own_figure = get_token(tokens, skip_key(tokens, end, ",", ":", "-")).may_be_charge
    is_object = list_keys(tokens[start:end]) == ["same"] and not get_token(tokens, start - 1).is_boundary
    return (is_object and has_own_figure) or PRONOUN_PHRASES.match_before(tokens, end) is not None


def read_discount(tokens: Tokens, index: int, last_charge: Token | None) -> Rewrite | None:
    """Turn the percentage in "€1,000 less 10%" into the sum to take off."""
    token = tokens[index]
    percent = parse_digits(token.text[:-1]) if token.text.endswith("%") else None
    if not (percent and last_charge and last_charge.kind is TokenKind.MONEY and is_decrease(tokens, index)):
        return None
    return Rewrite(
        index + 1, [replace(token, kind=TokenKind.MONEY, number=last_charge.number * percent / 100)]
    )


def is_decrease(tokens: Tokens, index: int) -> bool:
    return get_key(tokens, index + 1) in DECREASE_SUFFIXES or bool(DECREASE_CUES.match_before(tokens, index))
