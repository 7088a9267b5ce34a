"""Recognises the words that an action starts with."""

from itertools import takewhile
from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.actions.due_dates import has_deadline
from backsheet.pipeline.stages.interpretation.instruction.recipients import ROLE_WORDS
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FINITE_VERBS,
    FUNCTION_WORDS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    TASK_VERBS,
    get_lemmas,
    is_base_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

OBLIGATIONS = load_phrases("actions.obligations", "actions.reminders")
SUBJECTLESS_OBLIGATIONS = load_phrases("actions.subjectless_obligations")
INTENTIONS = load_phrases("actions.intentions", "actions.requests")
ASSIGNMENTS = load_phrases("actions.assignments")
PREDICTIONS = load_phrases("actions.predictions")
CONTRACTED_PREDICTIONS = load_phrases("actions.contracted_predictions")
PAST_CUES = load_phrases("actions.past_cues")
STATIVE_VERBS = load_words("actions.stative_verbs")
AMBIGUOUS_VERBS = load_words("actions.ambiguous_verbs")
ADVERBS = ("also", "now", "then", "just", "really", "urgently", "probably", "definitely", "first", "still")
PARTICLES = frozenset({"up", "out", "back", "through", "over", "into", "off", "down", "him", "them", "it"})
MAX_SUBJECT_TOKEN_COUNT = 5
# How far after its first word an action's deadline may be, in tokens.
MAX_ACTION_TOKEN_COUNT = 30


class Setting(NamedTuple):
    """What the surrounding text says about how readily words count as an action."""

    # Under a heading such as "Action points".
    is_in_list: bool
    # In an attendance note, most sentences report what happened.
    is_record_of_event: bool


def find_own_verb(tokens: Tokens, index: int) -> int | None:
    """Return the index of the verb in "I need to amend" or "I'll draft"."""
    if obligation := OBLIGATIONS.match_at(tokens, index):
        verb_index = skip_key(tokens, obligation.end, *ADVERBS)
        verb = get_token(tokens, verb_index)
        is_verb = verb.key in TASK_VERBS or (verb.kind is TokenKind.WORD and verb.key not in FUNCTION_WORDS)
        return (
            verb_index
            if is_verb
            and verb.key not in STATIVE_VERBS
            and (verb.key != "think" or get_key(tokens, verb_index + 1) == "about")
            else None
        )
    if intention := INTENTIONS.match_at(tokens, index):
        verb_index = skip_key(tokens, intention.end, *ADVERBS)
        return (
            verb_index
            if get_key(tokens, verb_index) in TASK_VERBS - STATIVE_VERBS
            or has_nearby_deadline(tokens, verb_index)
            else None
        )
    is_agreed = [get_key(tokens, index + offset) for offset in (-1, 0, 1)] == ["that", "i", "would"]
    return index + 2 if is_agreed and get_key(tokens, index + 2) in TASK_VERBS else None


def is_action_verb(key: str) -> bool:
    return is_base_verb(key) and key not in STATIVE_VERBS


def has_nearby_deadline(tokens: Tokens, index: int) -> bool:
    window = tokens[index : index + MAX_ACTION_TOKEN_COUNT]
    return has_deadline(list(takewhile(lambda token: token.key not in ("so", ";", "but"), window)))


def find_assigned_verb(tokens: Tokens, index: int, setting: Setting) -> int | None:
    """Return the index of the verb in "Orla to write" or "the defendant is to serve"."""
    if contraction := CONTRACTED_PREDICTIONS.match_at(tokens, index):
        is_task = is_action_verb(get_key(tokens, contraction.end)) and tokens[index].key != "theyll"
        return (
            contraction.end
            if is_task and (setting.is_in_list or has_nearby_deadline(tokens, index))
            else None
        )
    for subject_end in range(index + 1, min(len(tokens), index + MAX_SUBJECT_TOKEN_COUNT + 1)):
        subject = tokens[index:subject_end]
        if not can_be_in_subject(subject[-1], is_first=len(subject) == 1):
            return None
        link = ASSIGNMENTS.match_at(tokens, subject_end) or PREDICTIONS.match_at(tokens, subject_end)
        if link:
            verb_index = skip_key(tokens, link.end, *ADVERBS)
            return verb_index if is_assignment(tokens, subject, link.start, verb_index, setting) else None
    return None


def can_be_in_subject(token: Token, *, is_first: bool) -> bool:
    if token.kind is TokenKind.PERSON:
        return not is_judge(token)
    if (
        token.kind is not TokenKind.WORD
        or is_finite_verb(token.key)
        or (is_first and token.key in TASK_VERBS)
    ):
        return token.key in ("+", "&", "/") and not is_first
    return (
        token.key not in FUNCTION_WORDS
        or token.key in DETERMINERS - {"no", "that", "this"}
        or token.key in ("he", "she", "they", "me", "both", "other")
        or (token.key in ("and", "i") and not is_first)
    )


def is_assignment(
    tokens: Tokens, subject: Tokens, link_index: int, verb_index: int, setting: Setting
) -> bool:
    verb = get_token(tokens, verb_index)
    is_task_verb = verb.key in TASK_VERBS - STATIVE_VERBS
    if not (
        is_task_verb
        or verb.key in ("be", "have")
        or (verb.kind is TokenKind.WORD and verb.key not in FUNCTION_WORDS)
    ):
        return False
    if setting.is_in_list and tokens[link_index].key != ",":
        return True
    is_named = subject[-1].kind is TokenKind.PERSON or subject[-1].key in (
        "client",
        "solicitor",
        "solicitors",
        "me",
    )
    if tokens[link_index].is_boundary:
        return is_named and (
            tokens[link_index].key == "→"
            or (is_task_verb and find_imperative_verb(tokens, verb_index, setting) is not None)
        )
    if PREDICTIONS.match_at(tokens, link_index):
        is_testimony = verb.key in (
            "give",
            "attend",
            "go",
            "take",
            "agree",
            "plead",
            "pay",
            "settle",
            "keep",
            "work",
            "start",
            "return",
            "move",
            "tell",
            "do",
            "make",
            "call",
        ) and get_key(tokens, verb_index + 1) not in ("up", "instructions")
        is_promise = is_task_verb and is_named and not is_testimony and tokens[link_index].key != "would"
        is_person = is_named or subject[-1].key in ROLE_WORDS | {"he", "she"}
        return is_promise or (
            (is_task_verb or (is_person and is_action_verb(verb.key)))
            and subject[-1].key != "they"
            and has_nearby_deadline(tokens, verb_index)
        )
    is_actor = (
        is_named
        or subject[-1].key in ROLE_WORDS | {"he", "she", "they", "side", "parties"}
        or subject[-1].text.isupper()
    )
    is_general_duty = tokens[link_index].key in ("must", "has", "have", "need", "needs") and not is_named
    return (is_actor and is_task_verb and not is_general_duty) or has_nearby_deadline(tokens, verb_index)


def find_imperative_verb(tokens: Tokens, index: int, setting: Setting) -> int | None:
    """Return the index of the verb in "chase the report" or "need to chase the report"."""
    if obligation := SUBJECTLESS_OBLIGATIONS.match_at(tokens, index):
        verb_index = skip_key(tokens, obligation.end, *ADVERBS)
        return verb_index if get_key(tokens, verb_index) in TASK_VERBS - STATIVE_VERBS else None
    verb, following = get_token(tokens, index), get_token(tokens, index + 1)
    if following.is_boundary or (following.key in SUBJECT_PRONOUNS - {"it"} and verb.key in AMBIGUOUS_VERBS):
        return None
    if verb.key in ("see", "try") and following.key in ("if", "whether", "to", "and"):
        return index
    has_object = following.key in DETERMINERS | PARTICLES or following.kind is TokenKind.PERSON
    if verb.key not in TASK_VERBS:
        is_unlisted_verb = (
            is_base_verb(verb.key)
            and verb.key not in STATIVE_VERBS | FINITE_VERBS
            and not has_own_verb(tokens, index + 1)
        )
        is_clear = has_object and not setting.is_record_of_event and "ADJ" not in get_lemmas(verb.key)
        return (
            index
            if is_unlisted_verb
            and (
                is_clear or (setting.is_in_list and not following.dates) or has_nearby_deadline(tokens, index)
            )
            else None
        )
    if (
        following.key in ("of", "from", "with")
        and verb.key not in ("check", "speak", "liaise", "confirm", "agree", "talk", "meet")
    ) or (
        not has_object
        and has_own_verb(tokens, index + 1)
        and verb.key not in ("check", "confirm", "make", "ensure")
    ):
        return None
    if setting.is_in_list or has_nearby_deadline(tokens, index):
        return index
    if following.key in ("call", "hearing", "meeting") and get_key(tokens, index + 2) in (
        "with",
        "from",
        "before",
    ):
        return None
    if verb.key in AMBIGUOUS_VERBS:
        is_past = PAST_CUES.find_first(tokens[index : index + MAX_ACTION_TOKEN_COUNT])
        return (
            None
            if setting.is_record_of_event
            or is_past
            or verb.key in ("have", "keep")
            or (verb.key == "do" and not has_object)
            else index
        )
    return None if verb.key == "think" and following.key != "about" else index


def has_own_verb(tokens: Tokens, start: int) -> bool:
    """Return whether a finite verb follows, which makes "draft order was agreed" a statement."""
    for index in range(start, min(len(tokens), start + MAX_SUBJECT_TOKEN_COUNT)):
        token, following = tokens[index], get_token(tokens, index + 1)
        if token.is_boundary or token.key in SUBORDINATORS | SUBJECT_PRONOUNS or token.key == "to":
            return False
        is_participle = is_finite_verb(token.key) and (
            following.is_boundary or following.key in FUNCTION_WORDS or following.kind is TokenKind.DATE
        )
        if token.key in FINITE_VERBS or is_participle or token.key == "due":
            return True
    return False
