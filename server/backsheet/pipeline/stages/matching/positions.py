"""Tells a party called Price or Early from the ordinary word, in text with no capitals."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    DETERMINERS,
    ORGANIZATION_WORDS,
    VERSUS_WORDS,
    WORK_WORDS,
    get_lemmas,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token, has_key

DOCUMENT_NAMES = load_phrases("documents.nouns")
PROSECUTORS = load_phrases("matters.prosecutors")
OPENING_WORDS = load_phrases("matters.opening_words")
MATTER_INTRODUCERS = load_words("matters.introducers")
SIZE_WORDS = load_words("matters.size_words")
IDIOMS = load_phrases("matters.idioms")
FILED_NOUNS = WORK_WORDS | load_words("matters.filed_nouns")
# A matter is named within this many tokens of the start, if the instruction comes first.
MAX_INSTRUCTION_INDEX = 14


def is_in_matter_position(tokens: Tokens, index: int) -> bool:
    previous_key, following = get_key(tokens, index - 1), get_token(tokens, index + 1)
    return (
        following.key in ("case", "matter", "file", "estate")
        or (
            previous_key == "the"
            and following.key in ("prosecution", "litigation", "proceedings")
            and "ADJ" not in get_lemmas(tokens[index].key)
        )
        # As in "swift's phone" and "the environmental agency".
        or (is_possessive(tokens[index]) and previous_key not in DETERMINERS)
        or (following.key in ORGANIZATION_WORDS and following.is_party)
        or is_introduced(tokens, index)
        or is_opening_name(tokens, index)
        or is_in_case_name(tokens, index)
    )


def is_introduced(tokens: Tokens, index: int) -> bool:
    """Match "fee note in early" and "email orla on price", but not "come in early"."""
    if index >= MAX_INSTRUCTION_INDEX or get_key(tokens, index - 1) not in MATTER_INTRODUCERS:
        return False
    if IDIOMS.match_at(tokens, index - 1):
        return False
    governor = get_token(tokens, index - 2)
    return (
        tokens[index - 1].key not in ("in", "on", "for")
        or governor.is_boundary
        or governor.key in FILED_NOUNS
        or not is_common_word(governor.key)
        or bool(DOCUMENT_NAMES.match_before(tokens, index - 1))
    )


def is_opening_name(tokens: Tokens, index: int) -> bool:
    """Match "price fee note", "gosling bail hearing" and "so lawless has settled", but not "long letter"."""
    key = tokens[index].key
    if index != OPENING_WORDS.skip_forward(tokens[:MAX_INSTRUCTION_INDEX], 0) or key in COMMON_WORDS:
        return False
    if document_name := DOCUMENT_NAMES.match_at(tokens, index + 1):
        return "ADJ" not in get_lemmas(key) or (document_name.value == "fee_note" and key not in SIZE_WORDS)
    if get_lemmas(key).keys() == {"NOUN"} and has_key(tokens[index + 1 : index + 3], WORK_WORDS):
        return True
    return "ADV" not in get_lemmas(key) and is_finite_verb(get_key(tokens, index + 1))


def is_in_case_name(tokens: Tokens, index: int) -> bool:
    return bool(PROSECUTORS.match_before(tokens, index)) or any(
        get_key(tokens, index + step) in VERSUS_WORDS | {"and"}
        and get_token(tokens, index + 2 * step).is_party
        for step in (-1, 1)
    )
