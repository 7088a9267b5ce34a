"""Sums that are not fees: what the case is about, somebody else's fee, a payment and a credit."""

from dataclasses import replace
from itertools import takewhile

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import (
    BILLABLE_WORDS,
    has_billable_word,
    is_phrase_word,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS, WORK_WORDS
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_preceding,
    get_token,
    has_key,
    skip_key,
)

NON_FEE_CUES = load_phrases("fees.non_fee_cues")
TOPIC_CUES = load_phrases("fees.topic_cues")
PAYMENT_CUES = load_phrases("fees.payment_cues")
CREDIT_CUES = load_phrases("fees.credit_cues")
REVISION_CUES = load_phrases("fee_modifiers.kinds.revision")
CASE_WORDS = load_words("fees.case_words")
OWN_FEE_WORDS = WORK_WORDS | load_words("fees.own_fee_words")
CHARGING_WORDS = load_words("fees.charging_words")
FEE_EVIDENCE_WORDS = CHARGING_WORDS | BILLABLE_WORDS
# How far from a sum the words that explain it may be, in tokens.
MAX_CUE_DISTANCE = 12
# Below this, a sum that is left out is flagged whatever the words around it.
MIN_CERTAIN_CASE_SUM = 5000
# From this up, a sum is about the case unless its sentence names work or a fee.
MIN_IMPLIED_CASE_SUM = 50_000
UNUSED_SUM = Uncertainty(FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was mentioned but is not charged on any line.")
CREDIT = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT,
    "“{quote}” looks like a credit or a payment. It was not charged, and not taken off the fees.",
)


def classify_uncharged_sum(tokens: Tokens, index: int) -> Token | None:
    """Return the sum at `index` as a WORD, or None if it may be a fee or a rate."""
    word = replace(tokens[index], kind=TokenKind.WORD)
    before = take_nearby_words(get_preceding(tokens, index, MAX_CUE_DISTANCE)[::-1])[::-1]
    after = take_nearby_words(tokens[index + 1 : index + 1 + MAX_CUE_DISTANCE])
    if has_minus_sign(tokens, index) or PAYMENT_CUES.match_at(tokens, index + 1) or names_credit(before):
        return replace(word, uncertainty=CREDIT)
    is_large = word.number >= MIN_CERTAIN_CASE_SUM
    if is_topic(tokens, index):
        return word if is_large else replace(word, uncertainty=UNUSED_SUM)
    if is_about_case(before):
        return (
            word if is_large and not has_key(before, OWN_FEE_WORDS) else replace(word, uncertainty=UNUSED_SUM)
        )
    is_implied = word.number >= MIN_IMPLIED_CASE_SUM and not has_key([*before, *after], OWN_FEE_WORDS)
    return replace(word, uncertainty=UNUSED_SUM) if is_implied else None


def take_nearby_words(tokens: Tokens) -> Tokens:
    return list(takewhile(lambda token: not (token.ends_sentence or token.may_be_charge), tokens))


def has_minus_sign(tokens: Tokens, index: int) -> bool:
    """Match "adjustment -€200", but not the dash of "opinion - €200" or "opinion-€200"."""
    sign = get_token(tokens, index - 1)
    return (
        sign.text in ("-", "−") and get_token(tokens, index - 2).end < sign.start == tokens[index].start - 1
    )


def names_credit(before: Tokens) -> bool:
    """Match "credit for the consultation", but not "credit report" or "advice on the refund"."""
    cue = CREDIT_CUES.find_first(before)
    if cue is None:
        return False
    rest = before[cue.end :]
    if has_billable_word(before[: cue.start]):
        # As in "retainer received".
        return not rest and before[-1].key.endswith("ed")
    return get_key(rest, 0) in PREPOSITIONS or not (
        is_phrase_word(get_token(rest, 0)) or has_billable_word(rest)
    )


def is_topic(tokens: Tokens, index: int) -> bool:
    """Match "advice on the €9,000 offer" and "checking the budget (€9,000) 2h"."""
    following = get_token(tokens, index + 1)
    if get_key(tokens, index - 1) == "(" and following.key in ("!", ")"):
        return get_token(tokens, skip_key(tokens, index + 2, ")", ",", ":")).may_be_charge
    is_noun = is_phrase_word(following) and following.key not in BILLABLE_WORDS | {"fee"}
    return is_noun and bool(TOPIC_CUES.match_before(tokens, index))


def is_about_case(before: Tokens) -> bool:
    """Match the words before the sum in "an offer of €9,000" and "it settled today for €9,000"."""
    if NON_FEE_CUES.match_before(before, len(before)):
        return True
    clause = list(takewhile(lambda token: not token.is_boundary, reversed(before)))
    nearest_words = list(takewhile(lambda token: token.key not in FEE_EVIDENCE_WORDS, clause))
    is_about_fee = len(nearest_words) < len(clause) and get_key(clause, 0) not in ("for", "at")
    return has_key(nearest_words, CASE_WORDS) and not (
        is_about_fee or REVISION_CUES.match_before(before, len(before))
    )
