"""Decides what each number in a fee note is: a sum to charge, hours, a rate, or none of these."""

import re
from dataclasses import replace
from decimal import Decimal

from backsheet.documents.content import FlagCode
from backsheet.documents.fees import MAX_HOURS
from backsheet.pipeline.stages.interpretation.fee_note.clock_times import is_time_of_day
from backsheet.pipeline.stages.interpretation.fee_note.credits import classify_credit
from backsheet.pipeline.stages.interpretation.fee_note.derived_figures import (
    EarlierFigures,
    read_derived_figure,
)
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import LABEL_WORDS, REVISION_CUES
from backsheet.pipeline.stages.interpretation.fee_note.narrative import classify_narrative_figure
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import is_phrase_word
from backsheet.pipeline.stages.interpretation.fee_note.rate_figures import RATE_LINKS, classify_rate
from backsheet.pipeline.stages.interpretation.fee_note.times_signs import TIMES_SIGN
from backsheet.pipeline.stages.interpretation.fee_note.vat_phrases import parse_vat_phrase
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS, WORK_WORDS
from backsheet.pipeline.stages.normalization.dates import MONTHS
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import (
    CHARGE_KINDS,
    FIGURE_KINDS,
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_preceding,
    get_token,
    has_key,
    list_keys,
    merge_tokens,
)

NON_FIGURE_CUES = load_phrases("fees.reference_cues", "non_fees.idiom_cues")
REJECTION_CUES = load_phrases("fee_modifiers.kinds.rejection")
COUNT_NOUNS = load_words("non_fees.count_nouns")
LUMP_SUM_WORDS = load_words("non_fees.lump_sum_words")
RECENT_YEAR_PATTERN = re.compile(r"20[1-3][0-9]")
MIN_BARE_SUM = 10
ASSUMED_HOURS = Uncertainty(FlagCode.UNCERTAIN_AMOUNT, "“{quote}” had no unit, and was taken as hours.")


def classify_figures(tokens: Tokens, usual_rate: Decimal) -> list[Token]:
    """In the result, every MONEY and DURATION token is charged, and every RATE token is an hourly rate."""
    output: list[Token] = []
    earlier = EarlierFigures(usual_rate, last_rate=usual_rate)
    index = 0
    while index < len(tokens):
        index, replacement = (
            keep_vat_phrase(tokens, index)
            or read_derived_figure(tokens, index, earlier)
            or join_subsection(tokens, index)
            or Rewrite(index + 1, [classify_token(tokens, index, earlier.last_charge)])
        )
        output += replacement
        if output[-1].kind in CHARGE_KINDS:
            earlier.last_charge = output[-1]
        elif output[-1].kind is TokenKind.RATE:
            earlier.last_rate = output[-1].number
    return output


def keep_vat_phrase(tokens: Tokens, index: int) -> Rewrite | None:
    """Pass over "zero VAT" and "VAT at the standard rate", which hold no figure."""
    phrase = parse_vat_phrase(tokens, index)
    return Rewrite(phrase.end, list(tokens[index : phrase.end])) if phrase else None


def join_subsection(tokens: Tokens, index: int) -> Rewrite | None:
    """Keep "Rule 3(10)" as one token, so that 10 is not charged."""
    parts = tokens[index : index + 4]
    if (
        tokens[index].kind is not TokenKind.PROVISION
        or list_keys(parts[1::2]) != ["(", ")"]
        or parts[0].end != parts[1].start
    ):
        return None
    return Rewrite(index + 4, [merge_tokens(parts, TokenKind.PROVISION, render_tokens(parts))])


def classify_token(tokens: Tokens, index: int, last_charge: Token | None) -> Token:
    token = tokens[index]
    if token.key == "a day" and get_token(tokens, index - 1).may_be_charge:
        return replace(token, kind=TokenKind.WORD, key="each")
    if token.kind not in FIGURE_KINDS:
        return token
    if REJECTION_CUES.match_before(tokens, index):
        return replace(token, kind=TokenKind.NUMBER)
    if token.kind is TokenKind.NUMBER and (other := classify_non_sum(tokens, index, last_charge)):
        if other.kind is not TokenKind.DURATION:
            return other
        token = other
    if token.kind in (TokenKind.RATE, TokenKind.DURATION):
        return classify_narrative_figure(tokens, index, last_charge) or token
    return (
        classify_credit(tokens, index)
        or classify_narrative_figure(tokens, index, last_charge)
        or classify_rate(tokens, index, last_charge)
        or replace(token, kind=TokenKind.MONEY)
    )


def classify_non_sum(tokens: Tokens, index: int, last_charge: Token | None) -> Token | None:
    """Return the token for a number with no unit, or None if it is a sum."""
    token = tokens[index]
    if token.is_party or NON_FIGURE_CUES.match_before(tokens, index):
        return replace(token, kind=TokenKind.WORD)
    if is_time_of_day(tokens, index):
        return replace(token, kind=TokenKind.TIME)
    if is_time_at_rate(tokens, index, last_charge):
        return replace(token, kind=TokenKind.DURATION)
    if is_label(tokens, index) or is_count(tokens, index) or get_key(tokens, index + 1) == "?":
        return token
    return classify_small_number(tokens, index, last_charge) if token.number < MIN_BARE_SUM else None


def is_time_at_rate(tokens: Tokens, index: int, last_charge: Token | None) -> bool:
    """Match the first number of "drafting 2.5 x 200", and of a "travel 1 x 100" that follows it."""
    number = tokens[index].number
    follows_hours = last_charge is not None and last_charge.kind is TokenKind.DURATION
    has_rate = get_key(tokens, index + 1) in RATE_LINKS and get_token(tokens, index + 2).number > MAX_HOURS
    return has_rate and number <= MAX_HOURS and (number % 1 > 0 or (follows_hours and number == 1))


def is_label(tokens: Tokens, index: int) -> bool:
    """Match "day two", "bill number 412" and a year."""
    token, previous_word = tokens[index], get_key(tokens, index - 1).rpartition(" ")[2]
    if previous_word in LUMP_SUM_WORDS:
        return False
    is_year = RECENT_YEAR_PATTERN.fullmatch(token.text) or (
        token.text.isdigit()
        and 1900 < token.number < 2100
        and previous_word in {*MONTHS, "in", "since", "from"}
    )
    return (
        bool(is_year)
        or is_serial_number(tokens, index)
        or (
            previous_word in LABEL_WORDS
            and (token.number < 100 or previous_word in ("number", "no", "ref", "act"))
        )
    )


def is_serial_number(tokens: Tokens, index: int) -> bool:
    """Match the 12 of "consultation 12: €100", where the next figure has no description of its own."""
    separator, figure, following = (get_token(tokens, index + offset) for offset in (1, 2, 3))
    return (
        tokens[index].number in range(100)
        and is_phrase_word(get_token(tokens, index - 1))
        and separator.key in (",", ":", "-")
        and figure.kind in CHARGE_KINDS
        and figure.start > separator.end
        and (following.ends_sentence or following.key in {";", *RATE_LINKS})
    )


def is_count(tokens: Tokens, index: int) -> bool:
    """Match "400 pages" and "reviewing 120 invoices", but not the sum in "brief 900 refresher 400"."""
    previous_key, following = get_key(tokens, index - 1), get_token(tokens, index + 1)
    if list_keys(tokens[index + 1 : index + 3]) == ["of", "them"]:
        return not REVISION_CUES.match_before(tokens, index)
    if following.key in COUNT_NOUNS:
        return tokens[index].number < 100 or following.key not in WORK_WORDS | {TIMES_SIGN, "copies"}
    is_plural = is_phrase_word(following) and following.key.endswith("s") and following.key not in WORK_WORDS
    return is_plural and (
        previous_key == "the" or (previous_key.endswith("ing") and previous_key != "hearing")
    )


def classify_small_number(tokens: Tokens, index: int, last_charge: Token | None) -> Token:
    """Read the end of "consultation 1.5", "two hours on Monday and three" and "only bill two" as hours."""
    token, previous, following = tokens[index], get_token(tokens, index - 1), get_token(tokens, index + 1)
    hours = replace(token, kind=TokenKind.DURATION)
    follows_hours = last_charge is not None and last_charge.kind is TokenKind.DURATION
    if follows_hours and REVISION_CUES.match_before(tokens, index) and not is_phrase_word(following):
        return hours
    stands_alone = (
        following.is_boundary
        or following.key in PREPOSITIONS - {"of"} | {"not"}
        or following.key.endswith("ing")
    )
    is_pronoun = token.key == "one" and previous.key not in ("and", ",", "took")
    if (
        not stands_alone
        or previous.ends_sentence
        or previous.key == "the"
        or is_pronoun
        or not (follows_hours or token.number % 1)
    ):
        return token
    is_elliptical = previous.key in ("another", "and", "was", "took") or (
        previous.key == "," and following.ends_sentence
    )
    is_certain = follows_hours and (token.number % 1 or (token.number > 1 and is_elliptical))
    names_sum = has_key(get_preceding(tokens, index, 2), LUMP_SUM_WORDS)
    return hours if is_certain and not names_sum else replace(hours, uncertainty=ASSUMED_HOURS)
