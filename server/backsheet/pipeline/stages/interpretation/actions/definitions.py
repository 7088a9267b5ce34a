"""The types and word lists that the rules for actions share."""

from typing import NamedTuple

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    TASK_VERBS,
    get_lemmas,
    is_adverb,
    is_base_verb,
)
from backsheet.pipeline.stages.tokens import Tokens, get_key

CONNECTORS = load_phrases("actions.connectors.anywhere")
STRONG_CONNECTORS = load_phrases("actions.strong_connectors")
CONTINUATIONS = load_phrases("actions.continuations")
CONTACT_VERBS = load_words("tasks.contact_verbs")
STATIVE_VERBS = load_words("tasks.stative_verbs")
AMBIGUOUS_VERBS = load_words("tasks.ambiguous_verbs")
ADVERBS = load_phrases("actions.adverbs")
DYNAMIC_TASK_VERBS = TASK_VERBS - STATIVE_VERBS
# A phrase cannot end with one of these.
PHRASE_CONTINUERS = FUNCTION_WORDS - {
    "it",
    "them",
    "him",
    "out",
    "up",
    "off",
    "all",
    "again",
    "before",
    "well",
}
MIN_ACTION_WORD_COUNT = 2


class SectionKind(NamedTuple):
    """What the surrounding text says about how readily words count as an action."""

    # Under a heading such as "Action points".
    is_in_list: bool
    # In an attendance note, most sentences report what happened.
    is_record_of_event: bool
    # After another action, or after "it was agreed that".
    expects_action: bool = False


LIST_SECTION = SectionKind(is_in_list=True, is_record_of_event=False)
NARRATIVE_SECTION = SectionKind(is_in_list=False, is_record_of_event=False)


class ActionStart(NamedTuple):
    # Where the text before the action ends: connecting words lie between this and `start`.
    previous_end: int
    start: int
    verb_index: int


def is_action_verb(key: str) -> bool:
    return is_base_verb(key) and key not in STATIVE_VERBS


def is_inflected_task(key: str) -> bool:
    """Match "drafting" and "served"."""
    return key not in TASK_VERBS and not DYNAMIC_TASK_VERBS.isdisjoint(get_lemmas(key).get("VERB", ()))


def skip_adverbs(tokens: Tokens, index: int) -> int:
    index = ADVERBS.skip_forward(tokens, index)
    key = get_key(tokens, index)
    return index + (key.endswith("ly") and is_adverb(key))
