"""Decides the type of a dictation that has no instruction."""

from collections import Counter

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.instruction.requests import MAX_EDGE_DISTANCE
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    has_formal_salutation,
    parse_vocative,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import FINITE_VERBS, SECOND_PERSON_WORDS, WORK_WORDS
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
)

BILLING_WORDS = load_phrases("type_cues.billing_words")
STRONG_CUES = load_phrases("type_cues.strong")
WEAK_CUES = load_phrases("type_cues.weak")
# In a list of work done, at most this many words go with each figure.
MAX_WORDS_PER_CHARGE = 12
MAX_WORDS_PER_NARRATED_CHARGE = 16


def infer_type(tokens: Tokens) -> DocumentType:
    cue_counts = Counter(DocumentType(cue.value) for cue in STRONG_CUES.find_all(tokens))
    weak_counts = Counter(DocumentType(cue.value) for cue in WEAK_CUES.find_all(tokens))
    cue_counts += Counter({document_type: count // 2 for document_type, count in weak_counts.items()})
    if correspondence_type := infer_correspondence_type(tokens, cue_counts):
        return correspondence_type
    if sum(token.kind is TokenKind.DURATION for token in tokens) > 1 and has_key(tokens, WORK_WORDS):
        cue_counts[DocumentType.FEE_NOTE] += 1
    if is_list_of_work(tokens):
        cue_counts[DocumentType.FEE_NOTE] += 2
    elif find_billing_word(tokens) is not None:
        cue_counts[DocumentType.FEE_NOTE] += 1
    if not has_charges(tokens):
        del cue_counts[DocumentType.FEE_NOTE]
    return max(cue_counts, key=cue_counts.__getitem__, default=DocumentType.NOTE)


def infer_correspondence_type(tokens: Tokens, cue_counts: Counter[DocumentType]) -> DocumentType | None:
    if cue_counts[DocumentType.LETTER] > cue_counts[DocumentType.EMAIL]:
        return DocumentType.LETTER
    if cue_counts[DocumentType.EMAIL]:
        return DocumentType.EMAIL
    if has_formal_salutation(tokens) and not ends_informally(tokens):
        return DocumentType.LETTER
    return DocumentType.EMAIL if find_salutation(tokens) or is_addressed_by_name(tokens) else None


def is_addressed_by_name(tokens: Tokens) -> bool:
    """Return whether an early sentence opens with a person's name, and the text speaks to that person."""
    has_vocative = any(
        is_opening_vocative(tokens, index) for index in range(min(len(tokens), MAX_EDGE_DISTANCE))
    )
    return has_vocative and (ends_informally(tokens) or has_key(tokens, SECOND_PERSON_WORDS | {"?"}))


def is_opening_vocative(tokens: Tokens, index: int) -> bool:
    is_given_name = get_token(tokens, index - 1).ends_sentence and " " not in tokens[index].text
    is_addressee = index == 1 and tokens[0].key in ("to", "for")
    return (
        (is_given_name or is_addressee)
        and not tokens[index].is_party
        and parse_vocative(tokens, index) is not None
    )


def ends_informally(tokens: Tokens) -> bool:
    return has_key(tokens[-4:], ("thanks", "regards", "cheers", "best"))


def find_billing_word(tokens: Tokens) -> int | None:
    """Return the index of a word such as "fees", if several charges for work follow it."""
    index = next((match.start for match in BILLING_WORDS.find_all(tokens)), len(tokens))
    remainder = tokens[index:]
    charge_count = sum(token.may_be_charge for token in remainder)
    is_dense = count_words(remainder) <= charge_count * MAX_WORDS_PER_NARRATED_CHARGE
    is_work = (
        has_kind(remainder, TokenKind.DURATION) or sum(token.key in WORK_WORDS for token in remainder[1:]) > 1
    )
    return index if charge_count > 1 and is_dense and is_work else None


def is_list_of_work(tokens: Tokens) -> bool:
    charge_count = sum(token.may_be_charge for token in tokens)
    verb_count = sum(token.key in FINITE_VERBS or token.key == "advised" for token in tokens)
    has_work = any(
        token.key in WORK_WORDS
        or (token.kind is TokenKind.DURATION and get_key(tokens, index + 1).endswith(("on", "ing")))
        for index, token in enumerate(tokens)
    )
    return (
        has_work and verb_count < charge_count and count_words(tokens) <= charge_count * MAX_WORDS_PER_CHARGE
    )
