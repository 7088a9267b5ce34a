"""Reads a statement about VAT: "plus VAT", "neither attracts VAT", "with the VAT included"."""

from enum import StrEnum

from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases, load_words
from backsheet.pipeline.stages.tokens import Tokens, get_key

VAT_WORDS = load_phrases("fee_modifiers.vat.words")
PREFIXES = load_phrases("fee_modifiers.vat.prefixes")
SUFFIXES = load_phrases("fee_modifiers.vat.suffixes")
NEGATORS = load_words("fee_modifiers.vat.negators")
LINKS = load_phrases("fee_modifiers.vat.links")
CLAUSE_END_KEYS = frozenset({",", ";", ".", ")", "\n", ""})


class VatTreatment(StrEnum):
    """In order of precedence: "including VAT at 23%" is inclusive."""

    EXEMPT = "exempt"
    INCLUSIVE = "inclusive"
    STANDARD = "standard"
    # VAT was mentioned in words that no phrase covers.
    UNSTATED = "unstated"


NEGATED_TREATMENTS: dict[str, VatTreatment] = {
    VatTreatment.STANDARD: VatTreatment.EXEMPT,
    VatTreatment.UNSTATED: VatTreatment.EXEMPT,
    VatTreatment.EXEMPT: VatTreatment.STANDARD,
    VatTreatment.INCLUSIVE: VatTreatment.STANDARD,
}


def parse_vat_phrase(tokens: Tokens, index: int) -> PhraseMatch | None:
    """The value of the match is a VatTreatment."""
    is_negated = get_key(tokens, index) in NEGATORS
    start = LINKS.skip_forward(tokens, index + 1) if is_negated else index
    prefix = PREFIXES.match_at(tokens, start)
    word = VAT_WORDS.match_at(tokens, prefix.end if prefix else start)
    if word is None:
        return None
    suffix = SUFFIXES.match_at(tokens, word.end)
    # "With the VAT in" is inclusive, but "plus VAT in total" is not.
    if get_key(tokens, word.end) == "in" and get_key(tokens, word.end + 1) in CLAUSE_END_KEYS:
        suffix = PhraseMatch(word.end, word.end + 1, VatTreatment.INCLUSIVE)
    stated = {part.value for part in (prefix, word, suffix) if part}
    # As in "€200 (VAT)". A question mark leaves it in doubt.
    stands_alone = get_key(tokens, index - 1) in (",", "(") and get_key(tokens, word.end) in CLAUSE_END_KEYS
    if stands_alone or get_key(tokens, word.end) in ("on", "throughout"):
        stated.add(VatTreatment.STANDARD)
    treatment = next(treatment for treatment in VatTreatment if treatment in stated)
    # "Don't include VAT" is a command, unlike "the figures don't include VAT".
    if get_key(tokens, index) == "dont" and get_key(tokens, index - 1) in CLAUSE_END_KEYS:
        treatment = VatTreatment.STANDARD if treatment is VatTreatment.INCLUSIVE else treatment
    return PhraseMatch(
        index, (suffix or word).end, NEGATED_TREATMENTS[treatment] if is_negated else treatment
    )
