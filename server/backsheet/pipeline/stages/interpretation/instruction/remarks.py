"""Finds the remarks that go with an instruction, such as "I nearly forgot" and "no file open yet"."""

from collections.abc import Iterator
from itertools import groupby

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import FILLER_WORDS, PARTICIPANT_PRONOUNS
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import MAX_PREAMBLE_TOKEN_COUNT
from backsheet.pipeline.stages.interpretation.instruction.requests import EMBEDDING_WORDS
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS, SUBORDINATORS, is_finite_verb
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token, has_key, skip_key

REMARKS = load_phrases("typist.remarks")
PREFACE_WORDS = FILLER_WORDS | load_words("typist.preface_words")
# With no punctuation around it, a shorter remark may be part of a sentence.
MIN_UNDELIMITED_WORD_COUNT = 3


def find_remarks(
    tokens: Tokens, instruction_indexes: set[int], document_type: DocumentType
) -> Iterator[range]:
    is_message = document_type in CORRESPONDENCE_TYPES
    yield from find_listed_remarks(tokens, instruction_indexes, is_message=is_message)
    # What follows "tell Orla" or "remind me" is content, however short it is.
    may_be_short = is_message or document_type is DocumentType.NOTE
    max_start = min(instruction_indexes, default=0) if may_be_short else len(tokens)
    for indexes in split_clauses(tokens, instruction_indexes):
        is_attached = indexes.start <= max_start and is_adjacent(tokens, indexes, instruction_indexes)
        is_preface = skip_key(tokens, indexes.stop, ",", "-") in instruction_indexes
        vocabulary = PREFACE_WORDS if is_preface else FILLER_WORDS
        clause = tokens[indexes.start : indexes.stop]
        if is_attached and is_filler(clause, vocabulary):
            yield indexes


def find_listed_remarks(
    tokens: Tokens, instruction_indexes: set[int], *, is_message: bool
) -> Iterator[range]:
    for remark in REMARKS.find_all(tokens):
        indexes = range(remark.start, remark.end)
        is_attached = is_adjacent(tokens, indexes, instruction_indexes)
        may_be_content = is_message or (
            remark.value == "opening" and follows_content(tokens, remark.start, instruction_indexes)
        )
        if (is_attached or not may_be_content) and is_standalone(tokens, remark, is_attached=is_attached):
            yield include_brackets(tokens, indexes)


def include_brackets(tokens: Tokens, indexes: range) -> range:
    """Widen a remark that ends a bracket, so that removing it leaves no "()" or ",)"."""
    previous_key = get_key(tokens, indexes.start - 1)
    if get_key(tokens, indexes.stop) != ")" or previous_key not in ("(", ","):
        return indexes
    return range(indexes.start - 1, indexes.stop + (previous_key == "("))


def split_clauses(tokens: Tokens, excluded_indexes: set[int]) -> Iterator[range]:
    """Yield each run of words between punctuation marks and `excluded_indexes`."""
    runs = groupby(range(len(tokens)), lambda index: tokens[index].is_boundary or index in excluded_indexes)
    for is_delimiter, run in runs:
        if not is_delimiter:
            indexes = list(run)
            yield range(indexes[0], indexes[-1] + 1)


def is_adjacent(tokens: Tokens, indexes: range, instruction_indexes: set[int]) -> bool:
    before = indexes.start - 1 - (get_key(tokens, indexes.start - 1) in (",", "-", "("))
    after = indexes.stop + (get_key(tokens, indexes.stop) in (",", "-"))
    return before in instruction_indexes or after in instruction_indexes


def follows_content(tokens: Tokens, index: int, instruction_indexes: set[int]) -> bool:
    return index > MAX_PREAMBLE_TOKEN_COUNT or any(
        is_finite_verb(tokens[earlier].key) for earlier in range(index) if earlier not in instruction_indexes
    )


def is_standalone(tokens: Tokens, remark: PhraseMatch, *, is_attached: bool) -> bool:
    """Tell a remark from the same words in "I asked him to note that down"."""
    previous, following = get_token(tokens, remark.start - 1), get_token(tokens, remark.end)
    is_distinctive = remark.end - remark.start >= MIN_UNDELIMITED_WORD_COUNT and not is_punctuated(
        tokens, remark.start
    )
    starts_clause = (
        previous.is_boundary
        or is_attached
        or (is_distinctive and not (previous.key in EMBEDDING_WORDS or is_finite_verb(previous.key)))
    )
    continues = following.key in PREPOSITIONS | SUBORDINATORS or is_finite_verb(following.key)
    return starts_clause and not continues


def is_filler(clause: Tokens, vocabulary: frozenset[str]) -> bool:
    """Match "I nearly forgot" and "that was Byrne"."""
    may_name_matter = clause[0].key in ("that", "thats", "this")
    is_empty = all(token.key in vocabulary or (may_name_matter and token.is_party) for token in clause)
    return is_empty and not has_key(clause, PARTICIPANT_PRONOUNS | {"no", "not"})
