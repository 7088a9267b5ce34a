"""Matches the clauses that look like actions but belong in the narrative, or depend on it."""

from itertools import pairwise, takewhile

from backsheet.pipeline.stages.interpretation.actions.definitions import CONNECTORS, ActionStart
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    AUXILIARY_VERBS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    TASK_VERBS,
    has_finite_verb,
)
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    has_key,
    has_kind,
    list_keys,
    strip_boundaries,
)

CONDITION_OPENERS = load_words("actions.condition_openers")
LEAD_INS = load_phrases("actions.connectors.opening")
NEGATIONS = load_phrases("actions.negations")
NEGATABLE_VERBS = TASK_VERBS - AUXILIARY_VERBS
MAX_NEGATION_DISTANCE = 6
# A comma after one of these starts a parenthesis, and the clause resumes after it.
INTERRUPTED_WORDS = AUXILIARY_VERBS | {"not", "and", "to"}
MAX_PARENTHESIS_TOKEN_COUNT = 9


def is_negated(tokens: Tokens, start: int) -> bool:
    """Match "no need to file it by Friday" at `start`."""
    window = tokens[start : start + MAX_NEGATION_DISTANCE]
    opening = takewhile(lambda token: not token.is_boundary and token.key not in NEGATABLE_VERBS, window)
    return NEGATIONS.find_first(list(opening)) is not None


def is_fragment(tokens: Tokens) -> bool:
    """Match "Schedule of loss, 24 November", which under a heading is an item although it has no verb."""
    is_clause = has_finite_verb(tokens) or has_key(tokens, SUBJECT_PRONOUNS | {"if"})
    return not (is_clause or has_kind(tokens, TokenKind.DURATION) or tokens[0].key in PREPOSITIONS | {"no"})


def is_lead_in(opening: Tokens) -> bool:
    """Match "going forward," which only introduces the action after it."""
    words = strip_boundaries(opening[CONNECTORS.skip_forward(opening, 0) :])
    return LEAD_INS.get_value(words) is not None


def depends_on_action(opening: Tokens) -> bool:
    """Match "if they refuse," and "on that basis,", which mean nothing without the action after them."""
    if not opening or any(token.is_boundary for token in opening[:-1]):
        return False
    if opening[0].key in CONDITION_OPENERS:
        return opening[-1].key == ","
    return opening[0].key in PREPOSITIONS and not has_finite_verb(opening)


def splits_clause(tokens: Tokens, action: ActionStart) -> bool:
    """Return whether `action`, the first in its sentence, is only the rest of a statement."""
    link = list_keys(tokens[action.previous_end : action.start])
    # As in "the question we have to decide is".
    if not link and get_key(tokens, action.verb_index + 1) in AUXILIARY_VERBS:
        return True
    # As in "they tried to assist and to answer the questions".
    if tokens[action.start - 1].key == "to" or (link == ["and"] and tokens[action.start].key.endswith("ed")):
        return True
    is_imperative = action.start == action.verb_index
    if is_imperative and link[-1:] == [","]:
        # As in "he could not, therefore, complete the form".
        earlier = get_preceding(tokens, action.start - 1, MAX_PARENTHESIS_TOKEN_COUNT)
        return any(word.key in INTERRUPTED_WORDS and mark.key == "," for word, mark in pairwise(earlier))
    # Someone who punctuates puts a mark before a new clause.
    if not is_punctuated(tokens, action.start):
        return False
    if link:
        return is_imperative and link in (["also"], ["then"], ["and", "then"])
    return has_finite_verb(tokens[: action.start])
