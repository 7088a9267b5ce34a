"""Finds where each action starts inside a sentence, with or without punctuation."""

from collections.abc import Iterator
from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.actions.due_dates import (
    DESCRIPTIVE_CUES,
    PERIOD_ENDS,
    has_deadline,
    starts_with_deadline,
)
from backsheet.pipeline.stages.interpretation.actions.openings import (
    AMBIGUOUS_VERBS,
    MAX_ACTION_TOKEN_COUNT,
    Setting,
    find_assigned_verb,
    find_imperative_verb,
    find_own_verb,
    has_nearby_deadline,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    TASK_VERBS,
    get_lemmas,
    is_finite_verb,
)
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_key,
    list_keys,
    skip_key,
)

CONNECTORS = load_phrases("actions.connectors")
STRONG_CONNECTORS = load_phrases("actions.strong_connectors")
DEADLINE_OBLIGATIONS = load_phrases("actions.deadline_obligations")
HYPOTHETICAL_CUES = load_words("actions.hypothetical_cues")
CONTACT_VERBS = load_words("actions.contact_verbs")
PLAIN_IMPERATIVES = load_words("actions.plain_imperatives")
# A phrase cannot end with one of these.
PHRASE_CONTINUERS = FUNCTION_WORDS - {"it", "them", "him", "out", "up", "off", "all", "again", "before"}
PERSONAL_SUBJECTS = load_words("actions.personal_subjects")
OBLIGATION_VERBS = load_words("actions.obligation_verbs")
NON_COMMITTAL_WORDS = load_words("actions.non_committal_words")
MAX_DATED_CLAUSE_LENGTH = 14
MAX_HYPOTHETICAL_DISTANCE = 9
PREPARATORY_VERBS = load_words("actions.preparatory_verbs")
BACK_REFERENCES = frozenset({"it", "them", "him", "same"})
MIN_ACTION_WORD_COUNT = 2


class ActionStart(NamedTuple):
    # Where the text before the action ends: connecting words lie between this and `start`.
    previous_end: int
    start: int
    verb_index: int


def find_action_starts(tokens: Tokens, first: ActionStart | None, setting: Setting) -> list[ActionStart]:
    """`first` is the action that opens the sentence, if one does."""
    starts = [first] if first else []
    hypothetical_index = None
    for index in range(1, len(tokens)):
        previous_key = tokens[index - 1].key
        if previous_key in HYPOTHETICAL_CUES or previous_key in (";", "so"):
            hypothetical_index = index if previous_key in HYPOTHETICAL_CUES else None
        is_hypothetical = (
            hypothetical_index is not None and index - hypothetical_index < MAX_HYPOTHETICAL_DISTANCE
        )
        current = starts[-1] if starts else None
        if (
            tokens[index].is_boundary
            or CONNECTORS.match_at(tokens, index)
            or (current and index < current.verb_index + MIN_ACTION_WORD_COUNT)
        ):
            continue
        verb_index = find_later_verb(tokens, index, current, setting)
        if (
            current
            and verb_index
            and list_keys(tokens[verb_index : verb_index + 2]) in (["do", "so"], ["do", "that"], ["do", "it"])
        ):
            continue
        if verb_index is not None and (current or not is_hypothetical or has_nearby_deadline(tokens, index)):
            starts.append(ActionStart(CONNECTORS.skip_backward(tokens, index), index, verb_index))
    if dated := find_dated_clause(tokens[: starts[0].previous_end] if starts else tokens):
        starts.insert(0, dated)
    ends = [*(start.previous_end for start in starts[1:]), len(tokens)]
    return [
        part
        for start, end in zip(starts, ends, strict=False)
        for part in split_between_deadlines(tokens, start, end)
    ]


def split_between_deadlines(tokens: Tokens, action: ActionStart, end: int) -> Iterator[ActionStart]:
    """An action has one deadline, so "… by Friday and the reply by Monday" is two."""
    yield action
    for index in range(action.verb_index + MIN_ACTION_WORD_COUNT, end):
        if ends_with_deadline(tokens, index) and get_key(tokens, index - 2) not in DESCRIPTIVE_CUES:
            start = CONNECTORS.skip_forward(tokens, index)
            is_linked = has_key(tokens[index:start], {"and"})
            if is_linked and not get_token(tokens, start).dates and has_deadline(tokens[start + 1 : end]):
                yield ActionStart(index, start, start)


def find_dated_clause(tokens: Tokens) -> ActionStart | None:
    """A deadline makes an action of "I need it by Friday" and of a bare "submissions by Friday"."""
    deadline_indexes = (
        index
        for index, token in enumerate(tokens)
        if token.key in ("by", "within") and starts_with_deadline(tokens, index)
    )
    deadline_index = next(deadline_indexes, 0)
    for index in reversed(range(max(0, deadline_index - MAX_DATED_CLAUSE_LENGTH), deadline_index)):
        token, previous_key = tokens[index], get_key(tokens, index - 1)
        if token.key in NON_COMMITTAL_WORDS or (
            is_finite_verb(token.key)
            and previous_key not in DETERMINERS
            and token.key not in OBLIGATION_VERBS
        ):
            return None
        is_person = (
            token.kind is TokenKind.PERSON
            and not is_judge(token)
            and previous_key
            not in PHRASE_CONTINUERS - {"and"} | CONTACT_VERBS | {"need", "want", "promised", "owe"}
        )
        if is_person or token.key in PERSONAL_SUBJECTS:
            return (
                None
                if previous_key in SUBORDINATORS
                else ActionStart(CONNECTORS.skip_backward(tokens, index), index, index + 1)
            )
    start = CONNECTORS.skip_forward(tokens, 0)
    return ActionStart(0, start, start) if start < deadline_index <= MAX_DATED_CLAUSE_LENGTH // 2 else None


def find_first_action(tokens: Tokens, setting: Setting) -> ActionStart | None:
    start = CONNECTORS.skip_forward(tokens, 0)
    # A deadline may come first: "By Friday, draft the reply".
    date_index = skip_key(tokens, start, "by", "before", "on", "within")
    is_dated = get_token(tokens, date_index).kind in (TokenKind.DATE, TokenKind.PERIOD)
    index = skip_key(tokens, date_index + 1, ",", ":", "-") if is_dated else start
    for verb_index in (
        find_own_verb(tokens, index),
        find_imperative_verb(tokens, index, setting),
        find_assigned_verb(tokens, index, setting),
    ):
        if verb_index is not None:
            return ActionStart(0, start, verb_index)
    if (
        get_key(tokens, skip_key(tokens, start, "the")) == "deadline"
        and has_key(tokens, {"is"})
        and any(token.dates for token in tokens)
    ):
        return ActionStart(0, start, start)
    obligation = DEADLINE_OBLIGATIONS.find_first(tokens[start : start + 8])
    if (
        obligation
        and len(tokens) <= MAX_ACTION_TOKEN_COUNT
        and has_nearby_deadline(tokens, start)
        and not any(
            (is_finite_verb(token.key) and get_key(tokens, position - 1) not in DETERMINERS)
            or token.key in ("i", "we", ",")
            for position, token in enumerate(tokens[start : start + obligation.start], start)
        )
    ):
        return ActionStart(0, start, start + obligation.end - 1)
    return None


def find_later_verb(tokens: Tokens, index: int, current: ActionStart | None, setting: Setting) -> int | None:
    """Return the verb's index if a new action starts at `index`, in the middle of a sentence."""
    token, previous = tokens[index], tokens[index - 1]
    if previous.key in SUBORDINATORS and not (
        current and get_key(tokens, index - 2) == "and" and previous.key == "that"
    ):
        return None
    if (verb_index := find_own_verb(tokens, index)) is not None:
        is_object = token.key in ("me", "counsel", "myself", "for") and not (
            follows_break(tokens, index) or previous.key == "is"
        )
        is_relative_clause = (
            current is not None
            and not follows_break(tokens, index)
            and tokens[verb_index - 1].key != "to"
            and get_key(tokens, verb_index + 1) not in DETERMINERS
        )
        return None if is_object or is_relative_clause else verb_index
    if (
        token.key == "by"
        and "and" in (previous.key, get_key(tokens, index - 2))
        and (fronted := find_first_action(tokens[index:], setting))
    ):
        return index + fronted.verb_index
    if token.key in TASK_VERBS:
        return (
            find_imperative_verb(tokens, index, setting)
            if starts_imperative(tokens, index, current)
            else None
        )
    if follows_break(tokens, index):
        # After one action, "and she'll …" is another, but "and the letter to go" may be an object.
        is_person = token.kind is TokenKind.PERSON or token.key in SUBJECT_PRONOUNS
        is_in_list = (setting.is_in_list and (is_person or previous.key != "and")) or (
            current is not None and token.key in ("he'll", "she'll")
        )
        if (
            current
            and tokens[index - 1].key in (",", ";")
            and ends_with_deadline(tokens, index - 1 - (tokens[index - 2].key == ")"))
            and starts_dated_item(tokens[index : index + 8])
        ):
            return index
        may_be_imperative = token.key in ("need", "must") or (
            current is not None and starts_imperative(tokens, index, current) and previous.key != "and"
        )
        return find_assigned_verb(tokens, index, setting._replace(is_in_list=is_in_list)) or (
            find_imperative_verb(tokens, index, setting._replace(is_in_list=False))
            if may_be_imperative
            else None
        )
    is_object = (
        previous.key in FUNCTION_WORDS - {"it", "them", "him"}
        or (current and index - current.verb_index <= 1)
        or previous.key in CONTACT_VERBS
        or is_finite_verb(previous.key)
        or previous.key in ("want", "need", "chase")
    )
    if (
        token.kind is TokenKind.PERSON
        and not is_object
        and get_key(tokens, index + 1) in ("to", "is", "will")
    ):
        return find_assigned_verb(tokens, index, setting._replace(is_in_list=False))
    return None


def starts_dated_item(tokens: Tokens) -> bool:
    """Match "submissions due 3 December"."""
    return tokens[0].key not in FUNCTION_WORDS - DETERMINERS and any(
        starts_with_deadline(tokens, index) or tokens[index].dates for index in range(1, min(len(tokens), 5))
    )


def follows_break(tokens: Tokens, index: int) -> bool:
    """Return whether punctuation, a connecting word or a deadline comes directly before `index`."""
    previous = tokens[index - 1]
    return (
        previous.key in (",", ";", "-", ":", "+", "and", "but")
        or ends_with_deadline(tokens, index)
        or bool(STRONG_CONNECTORS.match_before(tokens, index))
    )


def ends_with_deadline(tokens: Tokens, end: int) -> bool:
    return get_token(tokens, end - 1).kind in (TokenKind.DATE, TokenKind.PERIOD) or bool(
        PERIOD_ENDS.match_before(tokens, end)
    )


def starts_imperative(tokens: Tokens, index: int, current: ActionStart | None) -> bool:
    """Return whether the verb at `index` starts its own action and does not continue a clause."""
    previous, following = tokens[index - 1], get_token(tokens, index + 1)
    previous_end = CONNECTORS.skip_backward(tokens, index)
    has_object = following.key in DETERMINERS - {"this", "no"} or following.kind is TokenKind.PERSON
    if previous.key == ";":
        return True
    if (
        following.key in BACK_REFERENCES
        and current
        and not (ends_with_deadline(tokens, previous_end) and has_nearby_deadline(tokens, index))
    ):
        return False
    # In "ask Fergal to book it and to warn them", both verbs are Fergal's.
    if (
        previous.key == "to"
        and current
        and tokens[current.verb_index].key in CONTACT_VERBS
        and get_key(tokens, current.verb_index + 2) == "to"
    ):
        return False
    if STRONG_CONNECTORS.match_before(tokens, index):
        return get_key(tokens, previous_end - 1) not in PHRASE_CONTINUERS or previous_end < index - 1
    if current and ends_with_deadline(tokens, previous_end):
        is_purpose = tokens[current.verb_index].key in CONTACT_VERBS and tokens[index].key in (
            "ask",
            "tell",
            "find",
            "let",
        )
        return not is_purpose or has_nearby_deadline(tokens, index)
    if previous_end == index:
        return has_object and follows_complete_phrase(tokens, index)
    if current is None:
        return previous.key in ("-", ":") or (
            previous.key == "," and (has_object or has_nearby_deadline(tokens, index))
        )
    return tokens[previous_end].key in (",", "+") or (
        previous.key == "and" and is_separate_task(tokens, index, current)
    )


def follows_complete_phrase(tokens: Tokens, index: int) -> bool:
    """Return whether, with no punctuation, the word at `index` is a verb that starts afresh."""
    previous = tokens[index - 1]
    if previous.key in PHRASE_CONTINUERS or (
        previous.kind is TokenKind.PERSON and get_key(tokens, index - 2) in ("let", "have", "make")
    ):
        return False
    # "The defendants ask the court" and "the medical report the doctor wrote" are single clauses.
    may_continue = (
        previous.key.endswith("s")
        or tokens[index].key in AMBIGUOUS_VERBS
        or (get_key(tokens, index - 2) in DETERMINERS and "ADJ" in get_lemmas(previous.key))
    )
    return (has_nearby_deadline(tokens, index) and tokens[index].key not in AMBIGUOUS_VERBS) or (
        not may_continue and tokens[index].key in PLAIN_IMPERATIVES
    )


def is_separate_task(tokens: Tokens, index: int, current: ActionStart) -> bool:
    """With its one deadline, "read the papers and draft the reply by Friday" is one action."""
    first_verb = tokens[current.verb_index].key
    is_shared = (first_verb in CONTACT_VERBS and first_verb != "get") or (
        first_verb in PREPARATORY_VERBS and has_nearby_deadline(tokens, index)
    )
    is_own_action = tokens[current.start].kind is not TokenKind.PERSON
    return is_own_action and not is_shared and index - current.verb_index > MIN_ACTION_WORD_COUNT
