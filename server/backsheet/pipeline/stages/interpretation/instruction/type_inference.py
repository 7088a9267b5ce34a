"""Decides the type of a dictation that has no instruction."""

from collections import Counter
from itertools import takewhile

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
    get_preceding,
    get_token,
    has_charges,
    has_key,
)

BILLING_CUES = load_phrases("type_cues.billing_cues")
STRONG_CUES = load_phrases("type_cues.strong")
WEAK_CUES = load_phrases("type_cues.weak")
# In a list of work done, at most this many words go with each figure.
MAX_WORDS_PER_CHARGE = 12
MAX_WORDS_PER_NARRATED_CHARGE = 28
MAX_WORK_DISTANCE = 7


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
    cue_counts += Counter({DocumentType.FEE_NOTE: count_billed_items(tokens)})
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


def count_billed_items(tokens: Tokens) -> int:
    """Return the number of charges for work, or 0 if no word is about billing or the charges are sparse."""
    item_count = sum(
        token.may_be_charge and is_charge_for_work(tokens, index) for index, token in enumerate(tokens)
    )
    is_dense = count_words(tokens) <= (item_count + 1) * MAX_WORDS_PER_NARRATED_CHARGE
    is_billed = is_dense and any(cue.value == "billing" for cue in BILLING_CUES.find_all(tokens))
    return item_count if is_billed else 0


def is_charge_for_work(tokens: Tokens, index: int) -> bool:
    """Match the figure at `index` in "the motion is €425" and "two hours on the lease"."""
    precedes_activity = get_key(tokens, index + 1).endswith(("on", "for", "ing"))
    is_spent = has_key(get_preceding(tokens, index, 3), ("took", "spent"))
    if tokens[index].kind is TokenKind.DURATION and (precedes_activity or is_spent):
        return True
    sides = (get_preceding(tokens, index, MAX_WORK_DISTANCE)[::-1], tokens[index : index + MAX_WORK_DISTANCE])
    return any(has_key(takewhile(lambda token: not token.ends_sentence, side), WORK_WORDS) for side in sides)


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
