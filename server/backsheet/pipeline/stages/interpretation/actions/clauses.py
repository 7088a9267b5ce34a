"""Finds where each action starts inside a sentence, with or without punctuation."""

from itertools import takewhile

from backsheet.pipeline.stages.interpretation.actions.commitments import (
    find_assigned_verb,
    find_further_verb,
    find_own_verb,
    is_past_promise,
)
from backsheet.pipeline.stages.interpretation.actions.dated_clauses import (
    OBJECT_INTRODUCERS,
    find_dated_clause,
    find_dated_obligation,
    split_between_deadlines,
    starts_item,
)
from backsheet.pipeline.stages.interpretation.actions.definitions import (
    CONNECTORS,
    MIN_ACTION_WORD_COUNT,
    STRONG_CONNECTORS,
    ActionStart,
    SectionKind,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import ends_with_deadline, has_nearby_date
from backsheet.pipeline.stages.interpretation.actions.imperatives import (
    find_imperative_verb,
    is_unlisted_task,
    starts_imperative,
)
from backsheet.pipeline.stages.interpretation.actions.narrative import (
    depends_on_action,
    is_negated,
    splits_clause,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    TASK_VERBS,
    is_finite_verb,
)
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_preceding, has_key, list_keys

HYPOTHETICAL_CUES = load_words("actions.hypothetical_cues")
ANNOUNCEMENTS = load_phrases("tasks.announcements")
UNPUNCTUATED_SUBJECTS = load_phrases("actions.unpunctuated_subjects")
ADVERBIALS = load_phrases("actions.adverbials")
ADVERBIAL_OPENERS = load_words("actions.adverbial_openers")
MAX_HYPOTHETICAL_DISTANCE = 9
MAX_ADVERBIAL_LENGTH = 12


def find_first_action(tokens: Tokens, section: SectionKind) -> ActionStart | None:
    start = CONNECTORS.skip_forward(tokens, 0)
    index = skip_adverbials(tokens, start)
    if excludes_action(tokens, index) or ANNOUNCEMENTS.match_at(tokens, index):
        return None
    verb_indexes = (
        find_own_verb(tokens, index),
        find_imperative_verb(tokens, index, section),
        find_assigned_verb(tokens, index, section),
        find_dated_obligation(tokens, start),
    )
    return next(
        (ActionStart(0, start, verb_index) for verb_index in verb_indexes if verb_index is not None), None
    )


def excludes_action(tokens: Tokens, start: int) -> bool:
    return is_negated(tokens, start) or is_past_promise(tokens, start)


def skip_adverbials(tokens: Tokens, start: int) -> int:
    """Skip the opening of "by Friday, draft the reply" or "once the report is in, draft the reply"."""
    index = ADVERBIALS.skip_forward(tokens, start)
    if get_key(tokens, index) not in ADVERBIAL_OPENERS:
        return index
    keys = list_keys(tokens[index : index + MAX_ADVERBIAL_LENGTH])
    return index + keys.index(",") + 1 if "," in keys else index


def find_action_starts(tokens: Tokens, first: ActionStart | None, section: SectionKind) -> list[ActionStart]:
    """`first` is the action that opens the sentence, if one does."""
    starts = [first] if first else []
    for index in range(1, len(tokens)):
        if action := find_later_action(tokens, index, starts[-1] if starts else None, section):
            starts.append(action)
    if starts and depends_on_action(tokens[: starts[0].start]):
        starts[0] = ActionStart(0, 0, starts[0].verb_index)
    dated = None if first else find_dated_clause(tokens[: starts[0].previous_end] if starts else tokens)
    if dated and not excludes_action(tokens, dated.start):
        return find_action_starts(tokens, dated, section)
    ends = [*(start.previous_end for start in starts[1:]), len(tokens)]
    return [
        part
        for start, end in zip(starts, ends, strict=False)
        for part in split_between_deadlines(tokens, start, end)
    ]


def find_later_action(
    tokens: Tokens, index: int, current: ActionStart | None, section: SectionKind
) -> ActionStart | None:
    """`current` is the action that `index` would otherwise be a part of."""
    verb_index = (
        find_later_verb(tokens, index, current, section) if may_start_clause(tokens, index, current) else None
    )
    if verb_index is None or excludes_action(tokens, index):
        return None
    if current and tokens[verb_index].key == "do" and get_key(tokens, verb_index + 1) in ("so", "that", "it"):
        return None
    if current is None and is_hypothetical(tokens, index) and not has_nearby_date(tokens, index):
        return None
    adverbial_start = ADVERBIALS.skip_backward(tokens, index)
    start = adverbial_start if get_key(tokens, adverbial_start - 1) in ("and", "so", "then") else index
    action = ActionStart(CONNECTORS.skip_backward(tokens, start), start, verb_index)
    return None if current is None and not section.is_in_list and splits_clause(tokens, action) else action


def may_start_clause(tokens: Tokens, index: int, current: ActionStart | None) -> bool:
    if tokens[index].is_boundary or tokens[index].is_quoted or CONNECTORS.match_at(tokens, index):
        return False
    if current and index < current.verb_index + MIN_ACTION_WORD_COUNT:
        return False
    if tokens[index - 1].key in SUBORDINATORS:
        return current is not None and list_keys(get_preceding(tokens, index, 2)) == ["and", "that"]
    return True


def is_hypothetical(tokens: Tokens, index: int) -> bool:
    """Match the end of "I advised that we need to challenge it"."""
    earlier = reversed(get_preceding(tokens, index, MAX_HYPOTHETICAL_DISTANCE))
    return has_key(takewhile(lambda token: token.key not in (";", "so"), earlier), HYPOTHETICAL_CUES)


def find_later_verb(
    tokens: Tokens, index: int, current: ActionStart | None, section: SectionKind
) -> int | None:
    key = tokens[index].key
    if verb_index := find_own_verb(tokens, index):
        return verb_index if starts_own_action(tokens, index, verb_index, current) else None
    if ADVERBIALS.match_at(tokens, index) and has_key(get_preceding(tokens, index, 2), {"and"}):
        dated = find_first_action(tokens[index:], section)
        # As in "we met on 5 and 8 September to discuss it".
        is_purpose = current is None and get_key(tokens, index + 1) == "to"
        return index + dated.verb_index if dated and not is_purpose else None
    if key in TASK_VERBS or is_unlisted_task(tokens, index, current):
        return (
            find_imperative_verb(tokens, index, section)
            if starts_imperative(tokens, index, current)
            else None
        )
    if follows_break(tokens, index):
        return find_verb_after_break(tokens, index, current, section)
    return (
        find_assigned_verb(tokens, index, section._replace(is_in_list=False))
        if is_unpunctuated_subject(tokens, index)
        else None
    )


def starts_own_action(tokens: Tokens, index: int, verb_index: int, current: ActionStart | None) -> bool:
    """Exclude "he asked me to draft it" and "the papers I must return"."""
    if follows_break(tokens, index):
        return True
    if tokens[index].key in ("me", "counsel", "myself", "for") and tokens[index - 1].key != "is":
        return False
    return (
        current is None
        or tokens[verb_index - 1].key == "to"
        or get_key(tokens, verb_index + 1) in DETERMINERS
    )


def find_verb_after_break(
    tokens: Tokens, index: int, current: ActionStart | None, section: SectionKind
) -> int | None:
    token, follows_and = tokens[index], tokens[index - 1].key == "and"
    if current and starts_item(tokens, index, is_in_list=section.is_in_list):
        return index
    if current and follows_and and token.key != "to" and (verb_index := find_further_verb(tokens, index)):
        return verb_index
    # "And the letter to go" may be an object.
    may_be_object = follows_and and token.kind is not TokenKind.PERSON and token.key not in SUBJECT_PRONOUNS
    is_listed = section.is_in_list and not may_be_object
    clause_section = section._replace(is_in_list=is_listed, expects_action=current is not None)
    if verb_index := find_assigned_verb(tokens, index, clause_section):
        return verb_index
    # As in "21 days to deliver it".
    is_linked = follows_and or (token.key == "to" and not tokens[index - 1].is_boundary)
    if token.key in ("need", "must") or (
        current and not is_linked and starts_imperative(tokens, index, current)
    ):
        return find_imperative_verb(tokens, index, section._replace(is_in_list=False))
    return None


def is_unpunctuated_subject(tokens: Tokens, index: int) -> bool:
    """Match the name in "we got a fresh hearing Yasmin will update the evidence"."""
    if not UNPUNCTUATED_SUBJECTS.match_at(tokens, index):
        return False
    previous_key = tokens[index - 1].key
    return previous_key not in OBJECT_INTRODUCERS and not is_finite_verb(previous_key)


def follows_break(tokens: Tokens, index: int) -> bool:
    """Return whether punctuation, a connecting word or a deadline comes directly before `index`."""
    previous = tokens[index - 1]
    return (
        previous.key in (",", ";", "-", ":", "+", "and", "but")
        or ends_with_deadline(tokens, index)
        or bool(STRONG_CONNECTORS.match_before(tokens, index))
    )
