"""Clauses that are actions only because they have a deadline."""

from collections.abc import Iterator

from backsheet.pipeline.stages.interpretation.actions.definitions import (
    CONNECTORS,
    CONTACT_VERBS,
    CONTINUATIONS,
    MIN_ACTION_WORD_COUNT,
    PHRASE_CONTINUERS,
    ActionStart,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import (
    DESCRIPTIVE_CUES,
    MAX_ACTION_TOKEN_COUNT,
    ends_with_deadline,
    has_deadline,
    has_nearby_deadline,
    starts_with_deadline,
)
from backsheet.pipeline.stages.interpretation.actions.imperatives import MAX_SUBJECT_TOKEN_COUNT
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    SUBORDINATORS,
    is_finite_verb,
)
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_key,
    has_kind,
    skip_key,
)

DEADLINE_OBLIGATIONS = load_phrases("actions.deadline_obligations")
PERSONAL_SUBJECTS = load_words("actions.personal_subjects")
OBLIGATION_VERBS = load_words("actions.obligation_verbs")
NON_COMMITTAL_WORDS = load_words("actions.non_committal_words")
NOUN_PHRASE_OPENERS = DETERMINERS | {"→", ":"}
MAX_DATED_CLAUSE_LENGTH = 14
# A name after one of these is an object, not the subject of a new clause.
OBJECT_INTRODUCERS = PHRASE_CONTINUERS - {"and"} | CONTACT_VERBS | load_words("actions.verbs_with_person")


def find_dated_obligation(tokens: Tokens, start: int) -> int | None:
    """Return the index of the verb in "the defence has to be filed by Friday" or "the deadline is …"."""
    if get_key(tokens, skip_key(tokens, start, "the")) == "deadline" and has_kind(tokens, TokenKind.DATE):
        return start
    obligation = DEADLINE_OBLIGATIONS.find_first(tokens[start : start + MAX_DATED_CLAUSE_LENGTH // 2 + 1])
    if obligation is None or len(tokens) > MAX_ACTION_TOKEN_COUNT or not has_nearby_deadline(tokens, start):
        return None
    subject_indexes = range(start, start + obligation.start)
    has_earlier_clause = any(
        is_verb_at(tokens, index) or tokens[index].key in ("i", "we", ",") for index in subject_indexes
    )
    return None if has_earlier_clause else start + obligation.end - 1


def is_verb_at(tokens: Tokens, index: int) -> bool:
    """Exclude the adjective of "the updated skeleton" and "Me → updated skeleton"."""
    return is_finite_verb(tokens[index].key) and get_key(tokens, index - 1) not in NOUN_PHRASE_OPENERS


def find_dated_clause(tokens: Tokens) -> ActionStart | None:
    """A deadline makes an action of "I need it by Friday" and of a bare "submissions by Friday"."""
    cue_indexes = (index for index, token in enumerate(tokens) if token.key in ("by", "within"))
    deadline_index = next((index for index in cue_indexes if starts_with_deadline(tokens, index)), 0)
    for index in reversed(range(max(0, deadline_index - MAX_DATED_CLAUSE_LENGTH), deadline_index)):
        key = tokens[index].key
        if key in NON_COMMITTAL_WORDS or (is_verb_at(tokens, index) and key not in OBLIGATION_VERBS):
            return None
        if is_personal_subject(tokens, index):
            is_subordinate = get_key(tokens, index - 1) in SUBORDINATORS
            return (
                None
                if is_subordinate
                else ActionStart(CONNECTORS.skip_backward(tokens, index), index, index + 1)
            )
    start = CONNECTORS.skip_forward(tokens, 0)
    return ActionStart(0, start, start) if start < deadline_index <= MAX_DATED_CLAUSE_LENGTH // 2 else None


def is_personal_subject(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.kind is TokenKind.PERSON:
        return not is_judge(token) and get_key(tokens, index - 1) not in OBJECT_INTRODUCERS
    # In "Basis of plea - me, by Friday" the action starts before its owner.
    return token.key in PERSONAL_SUBJECTS and not (token.key == "me" and index > 0)


def starts_dated_item(tokens: Tokens, index: int) -> bool:
    """Match the second item of "budget (Friday), submissions due 3 December"."""
    previous_end = index - 2 if get_key(tokens, index - 2) == ")" else index - 1
    if tokens[index - 1].key not in (",", ";") or not ends_with_deadline(tokens, previous_end):
        return False
    item = tokens[index : index + MAX_SUBJECT_TOKEN_COUNT]
    if CONTINUATIONS.match_at(tokens, index):
        return False
    is_noun_phrase = item[0].key in DETERMINERS or item[0].key not in FUNCTION_WORDS
    return is_noun_phrase and (has_deadline(item[1:]) or has_kind(item[1:], TokenKind.DATE))


def split_between_deadlines(tokens: Tokens, action: ActionStart, end: int) -> Iterator[ActionStart]:
    """An action has one deadline, so "… by Friday and the reply by Monday" is two."""
    yield action
    for index in range(action.verb_index + MIN_ACTION_WORD_COUNT, end):
        if ends_with_deadline(tokens, index) and get_key(tokens, index - 2) not in DESCRIPTIVE_CUES:
            start = CONNECTORS.skip_forward(tokens, index)
            is_linked = has_key(tokens[index:start], {"and"})
            if is_linked and not get_token(tokens, start).dates and has_deadline(tokens[start + 1 : end]):
                yield ActionStart(index, start, start)
