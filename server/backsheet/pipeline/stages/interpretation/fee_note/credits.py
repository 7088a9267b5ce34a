"""Sums that are owed to the client, or already paid. They are flagged and never charged."""

from dataclasses import replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.interpretation.fee_note.clauses import list_words_since_figure
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import has_billable_word, is_phrase_word
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, Uncertainty, get_key, get_token

PAYMENT_CUES = load_phrases("non_fees.payment_cues")
CREDIT_CUES = load_phrases("non_fees.credit_cues")
CREDIT = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT,
    "“{quote}” looks like a credit or a payment. It was not charged, and not taken off the fees.",
)


def classify_credit(tokens: Tokens, index: int) -> Token | None:
    """Return the sum at `index` as a flagged WORD, or None if it is not a credit."""
    before = list_words_since_figure(tokens, index)
    if has_minus_sign(tokens, index) or PAYMENT_CUES.match_at(tokens, index + 1) or names_credit(before):
        return replace(tokens[index], kind=TokenKind.WORD, uncertainty=CREDIT)
    return None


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
