"""Finds where each action starts inside a sentence, with or without punctuation."""

from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.actions.due_dates import PERIOD_ENDS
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
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, skip_key

CONNECTORS = load_phrases("actions.connectors")
STRONG_CONNECTORS = load_phrases("actions.strong_connectors")
DEADLINE_OBLIGATIONS = load_phrases("actions.deadline_obligations")
HYPOTHETICAL_CUES = load_words("actions.hypothetical_cues")
CONTACT_VERBS = load_words("actions.contact_verbs")
PLAIN_IMPERATIVES = load_words("actions.plain_imperatives")
# A phrase cannot end with one of these.
PHRASE_CONTINUERS = FUNCTION_WORDS - {"it", "them", "him", "out", "up", "off", "all", "again"}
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
    is_hypothetical = False
    for index in range(1, len(tokens)):
        previous_key = tokens[index - 1].key
        is_hypothetical = (is_hypothetical or previous_key in HYPOTHETICAL_CUES) and previous_key not in (
            ";",
            "so",
        )
        current = starts[-1] if starts else None
        if tokens[index].is_boundary or (current and index < current.verb_index + MIN_ACTION_WORD_COUNT):
            continue
        verb_index = find_later_verb(tokens, index, current, setting)
        if verb_index is not None and (current or not is_hypothetical or has_nearby_deadline(tokens, index)):
            starts.append(ActionStart(CONNECTORS.skip_backward(tokens, index), index, verb_index))
    return starts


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
        is_object = token.key in ("me", "counsel", "myself") and not follows_break(tokens, index)
        is_relative_clause = (
            current is not None
            and not follows_break(tokens, index)
            and tokens[verb_index - 1].key != "to"
            and get_key(tokens, verb_index + 1) not in DETERMINERS
        )
        return None if is_object or is_relative_clause else verb_index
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
    if following.key in BACK_REFERENCES and current and not has_nearby_deadline(tokens, index):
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
    is_shared = tokens[current.verb_index].key in CONTACT_VERBS - {"get"} or has_nearby_deadline(
        tokens, index
    )
    is_own_action = tokens[current.start].kind is not TokenKind.PERSON
    return is_own_action and not is_shared and index - current.verb_index > MIN_ACTION_WORD_COUNT
