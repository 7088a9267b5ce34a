"""Clauses that are actions only because they have a deadline."""

from collections.abc import Iterator

from backsheet.pipeline.stages.interpretation.actions.commitments import is_content_word, is_named
from backsheet.pipeline.stages.interpretation.actions.definitions import (
    CONNECTORS,
    CONTACT_VERBS,
    CONTINUATIONS,
    MIN_ACTION_WORD_COUNT,
    PHRASE_CONTINUERS,
    ActionStart,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import (
    DEMANDS,
    DESCRIPTIVE_CUES,
    MAX_ACTION_TOKEN_COUNT,
    ends_with_deadline,
    has_deadline,
    has_nearby_date,
    has_nearby_deadline,
    starts_with_deadline,
)
from backsheet.pipeline.stages.interpretation.actions.imperatives import MAX_SUBJECT_TOKEN_COUNT
from backsheet.pipeline.stages.interpretation.actions.narrative import is_fragment
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, SUBORDINATORS, is_finite_verb
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, has_key

DEADLINE_OBLIGATIONS = load_phrases("actions.deadline_obligations")
FIRM_DEADLINES = load_phrases("actions.firm_deadlines")
PAST_VERBS = load_words("grammar.irregular_past_verbs")
PERSONAL_SUBJECTS = load_words("actions.personal_subjects")
OBLIGATION_VERBS = load_words("actions.obligation_verbs")
NON_COMMITTAL_CUES = load_phrases("actions.non_committal_cues", "tasks.forecasts")
PARTICIPLE_CUES = load_phrases("actions.participle_cues")
CLAUSE_MARKERS = OBLIGATION_VERBS | {"due", "be"}
MAX_DATED_CLAUSE_LENGTH = 14
# A name after one of these is an object, not the subject of a new clause.
OBJECT_INTRODUCERS = PHRASE_CONTINUERS - {"and"} | CONTACT_VERBS | load_words("tasks.verbs_with_person")


def find_dated_obligation(tokens: Tokens, start: int) -> int | None:
    """Return the index of the verb in "it has to be filed tomorrow" or "Friday is the deadline"."""
    obligation = DEADLINE_OBLIGATIONS.find_first(tokens[start : start + MAX_DATED_CLAUSE_LENGTH])
    if obligation is None or len(tokens) > MAX_ACTION_TOKEN_COUNT:
        return None
    verb_index = start + obligation.end - 1
    if any(
        excludes_task(tokens, index) for index in (*range(start, start + obligation.start), verb_index + 1)
    ):
        return None
    if tokens[verb_index].key == "deadline":
        return start if any(token.dates for token in tokens) else None
    has_earlier_clause = has_key(tokens[start : start + obligation.start], ("i", "we", ",", "so", "and"))
    return verb_index if has_nearby_deadline(tokens, start) and not has_earlier_clause else None


def find_dated_clause(tokens: Tokens) -> ActionStart | None:
    """A deadline makes an action of any clause that is not past, conditional or a forecast."""
    cue_indexes = (
        match.start for match in FIRM_DEADLINES.find_all(tokens) if not tokens[match.start].is_quoted
    )
    deadline_index = next((index for index in cue_indexes if starts_with_deadline(tokens, index)), 0)
    start = CONNECTORS.skip_forward(tokens, 0)
    for index in reversed(range(max(start, deadline_index - MAX_DATED_CLAUSE_LENGTH), deadline_index)):
        # "The reply goes in by Friday" is a plan, but "the lease requires notice within 14 days" is a rule.
        if excludes_task(tokens, index, allows_present=tokens[deadline_index].key != "within"):
            return None
        previous_key = get_key(tokens, index - 1)
        is_subject = (
            is_personal_subject(tokens, index) and previous_key not in SUBORDINATORS | OBLIGATION_VERBS
        )
        is_clause = previous_key in (",", "and") and has_key(
            tokens[index : deadline_index + 1], CLAUSE_MARKERS
        )
        if index == start or is_subject or is_clause or previous_key in (";", "so", "but"):
            return ActionStart(CONNECTORS.skip_backward(tokens, index), index, index + is_subject)
    return None


def excludes_task(tokens: Tokens, index: int, *, allows_present: bool = False) -> bool:
    """Match a denial, a forecast or the verb of a statement, but not the "was" of "was given"."""
    key = get_key(tokens, index)
    is_allowed = (allows_present and key.endswith("s") and key != "was") or has_key(
        tokens[index : index + 2], OBLIGATION_VERBS
    )
    return NON_COMMITTAL_CUES.match_at(tokens, index) is not None or (
        is_verb_at(tokens, index) and not is_allowed
    )


def is_verb_at(tokens: Tokens, index: int) -> bool:
    """Exclude the participles of "updated skeleton" and "I want the bundle paginated"."""
    key = get_key(tokens, index)
    is_participle = PARTICIPLE_CUES.match_before(tokens, index) or (
        index == 0 and is_content_word(get_token(tokens, 1))
    )
    return (is_finite_verb(key) or key in PAST_VERBS) and not is_participle


def is_personal_subject(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.kind is TokenKind.PERSON:
        return not is_judge(token) and get_key(tokens, index - 1) not in OBJECT_INTRODUCERS
    # In "Basis of plea - me, by Friday" the action starts before its owner.
    return token.key in PERSONAL_SUBJECTS and not (token.key == "me" and index > 0)


def starts_item(tokens: Tokens, index: int, *, is_in_list: bool) -> bool:
    """Match the later items of "budget (Friday), submissions due 3 December; chronology, Orla folio"."""
    mark, item = tokens[index - 1].key, tokens[index : index + MAX_SUBJECT_TOKEN_COUNT]
    has_owner = mark == "," and is_named(item[0]) and is_content_word(get_token(item, 1))
    if is_in_list and (mark == ";" or has_owner) and is_fragment(item):
        return True
    follows_deadline = ends_with_deadline(tokens, index - 1 - (get_key(tokens, index - 2) == ")"))
    return (
        mark in (",", ";") and follows_deadline and starts_noun_phrase(item, 0) and has_nearby_date(item, 0)
    )


def starts_noun_phrase(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    is_opener = token.key in DETERMINERS - {"no"} or token.kind is TokenKind.PERSON or is_content_word(token)
    return is_opener and not (CONTINUATIONS.match_at(tokens, index) or DEMANDS.match_at(tokens, index))


def split_between_deadlines(tokens: Tokens, action: ActionStart, end: int) -> Iterator[ActionStart]:
    """An action has one deadline, so "… by Friday and the reply by Monday" is two."""
    yield action
    for index in range(action.verb_index + MIN_ACTION_WORD_COUNT, end):
        if ends_with_deadline(tokens, index) and get_key(tokens, index - 2) not in DESCRIPTIVE_CUES:
            start = CONNECTORS.skip_forward(tokens, index)
            is_run_on = starts_noun_phrase(tokens, index) and has_deadline(tokens[index - 2 : index])
            is_linked = is_run_on or has_key(tokens[index:start], {"and"})
            if is_linked and not get_token(tokens, start).dates and has_deadline(tokens[start + 1 : end]):
                yield ActionStart(index, start, start)
