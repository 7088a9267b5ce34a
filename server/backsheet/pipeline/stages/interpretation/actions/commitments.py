"""Actions that have a subject: "I need to amend it" and "Orla is to write"."""

from backsheet.pipeline.stages.interpretation.actions.definitions import (
    ADVERBS,
    DYNAMIC_TASK_VERBS,
    STATIVE_VERBS,
    SectionKind,
    is_action_verb,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import (
    MAX_ACTION_TOKEN_COUNT,
    has_nearby_deadline,
)
from backsheet.pipeline.stages.interpretation.actions.imperatives import (
    MAX_SUBJECT_TOKEN_COUNT,
    find_imperative_verb,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import ROLE_WORDS
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    TASK_VERBS,
    is_base_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.persons import is_unknown_name
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    get_token,
    list_keys,
    skip_key,
)

OBLIGATIONS = load_phrases("actions.obligations", "actions.reminders")
INTENTIONS = load_phrases("actions.intentions", "actions.requests")
AGREEMENTS = load_phrases("actions.agreements")
AGREED_PROMISES = load_phrases("actions.agreed_promises")
ASSIGNMENTS = load_phrases("actions.assignments")
PREDICTIONS = load_phrases("actions.predictions")
CONTRACTED_PREDICTIONS = load_phrases("actions.contracted_predictions")
SIGNPOSTS = load_phrases("actions.signposts")
DELIVERY_VERBS = load_words("actions.delivery_verbs")
PREDICTED_VERBS = load_words("actions.predicted_verbs")
PROMISED_VERBS = DYNAMIC_TASK_VERBS - PREDICTED_VERBS


def find_own_verb(tokens: Tokens, index: int) -> int | None:
    """Return the index of the verb in "I need to amend", "I'll draft" or "agreed that I would draft"."""
    if obligation := OBLIGATIONS.match_at(tokens, index):
        verb_index = skip_key(tokens, obligation.end, *ADVERBS)
        verb = get_token(tokens, verb_index)
        is_stative = verb.key in STATIVE_VERBS or (
            verb.key == "think" and get_key(tokens, verb_index + 1) != "about"
        )
        is_task = may_be_verb(verb) and not is_stative
        return verb_index if is_task and not SIGNPOSTS.match_at(tokens, verb_index) else None
    if intention := INTENTIONS.match_at(tokens, index):
        verb_index = skip_key(tokens, intention.end, *ADVERBS)
        is_task = is_task_verb(tokens, verb_index) or has_nearby_deadline(tokens, verb_index)
        return verb_index if is_task and not SIGNPOSTS.match_at(tokens, verb_index) else None
    return find_agreed_verb(tokens, index)


def find_agreed_verb(tokens: Tokens, index: int) -> int | None:
    """Return the index of the verb in "that I would draft" or "agreed that Orla would write"."""
    promise = AGREED_PROMISES.match_at(tokens, index)
    if promise is None:
        return None
    verb = get_key(tokens, promise.end)
    if list_keys(get_preceding(tokens, promise.end, 3)) == ["that", "i", "would"]:
        return promise.end if verb in TASK_VERBS else None
    return promise.end if verb in PROMISED_VERBS and AGREEMENTS.match_before(tokens, index) else None


def is_task_verb(tokens: Tokens, index: int) -> bool:
    """A phrasal verb such as "write up" counts even if it is not listed."""
    key = get_key(tokens, index)
    return key in DYNAMIC_TASK_VERBS or (is_action_verb(key) and get_key(tokens, index + 1) in ("up", "out"))


def may_be_verb(token: Token) -> bool:
    return token.key in TASK_VERBS or (token.kind is TokenKind.WORD and token.key not in FUNCTION_WORDS)


def find_assigned_verb(tokens: Tokens, index: int, section: SectionKind) -> int | None:
    """Return the index of the verb in "Orla to write" or "the defendant is to serve"."""
    if contraction := CONTRACTED_PREDICTIONS.match_at(tokens, index):
        is_task = is_action_verb(get_key(tokens, contraction.end)) and tokens[index].key != "theyll"
        return (
            contraction.end
            if is_task and (section.is_in_list or has_nearby_deadline(tokens, index))
            else None
        )
    for subject_end in range(index + 1, min(len(tokens), index + MAX_SUBJECT_TOKEN_COUNT + 1)):
        subject = tokens[index:subject_end]
        if not can_be_in_subject(subject[-1], is_first=len(subject) == 1):
            return None
        link = ASSIGNMENTS.match_at(tokens, subject_end) or PREDICTIONS.match_at(tokens, subject_end)
        if link:
            verb_index = skip_key(tokens, link.end, *ADVERBS)
            return verb_index if is_assignment(tokens, subject[-1], link.start, verb_index, section) else None
    return None


def can_be_in_subject(token: Token, *, is_first: bool) -> bool:
    if token.kind is TokenKind.PERSON:
        return not is_judge(token)
    # Initials, as in "GO to chase it".
    if token.text.isupper() and len(token.text) > 1:
        return True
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
    tokens: Tokens, subject: Token, link_index: int, verb_index: int, section: SectionKind
) -> bool:
    """`subject` is the last word of the subject, and the link is the "is to" or "will" after it."""
    link, verb = tokens[link_index], get_token(tokens, verb_index)
    if not (may_be_verb(verb) or verb.key == "be"):
        return False
    if section.is_in_list and link.key != ",":
        return is_named(subject) or link.key != "to" or verb.key == "be" or is_base_verb(verb.key)
    if link.is_boundary:
        is_dated = link.key != "," and has_nearby_deadline(tokens, verb_index)
        is_task = is_dated or find_imperative_verb(tokens, verb_index, section) is not None
        return is_named(subject) and verb.key in DYNAMIC_TASK_VERBS and is_task
    is_commitment = is_promise if PREDICTIONS.match_at(tokens, link_index) else is_duty
    return is_commitment(subject, link, tokens[verb_index : verb_index + MAX_ACTION_TOKEN_COUNT])


def is_named(subject: Token) -> bool:
    return subject.kind is TokenKind.PERSON or subject.key in ("client", "solicitor", "solicitors", "me")


def is_person(subject: Token) -> bool:
    return is_named(subject) or subject.key in ROLE_WORDS or subject.key in ("he", "she")


def is_promise(subject: Token, link: Token, predicate: Tokens) -> bool:
    """Tell "Orla will get the records" from "Mrs Price will give evidence"."""
    verb = predicate[0].key
    if has_nearby_deadline(predicate, 0):
        return subject.key != "they" and (
            verb in DYNAMIC_TASK_VERBS or (is_person(subject) and is_action_verb(verb))
        )
    is_prediction = link.key == "would" or (
        verb in PREDICTED_VERBS and get_key(predicate, 1) not in ("up", "instructions")
    )
    is_delivery = subject.key in ("he", "she") and verb in DELIVERY_VERBS
    # A solicitor or an expert is not a party, so what they will do is no prediction about the case.
    is_task = verb in DYNAMIC_TASK_VERBS or (
        subject.is_contact and not subject.is_party and is_action_verb(verb)
    )
    return (is_delivery or (is_task and is_named(subject))) and not is_prediction


def is_duty(subject: Token, link: Token, predicate: Tokens) -> bool:
    """Tell "the landlord is to serve a reply" from "the landlord must serve a notice"."""
    is_name = subject.text.isupper() or (subject.is_capitalized and is_unknown_name(subject))
    is_actor = is_person(subject) or is_name or subject.key in ("they", "side", "parties")
    is_legal_rule = link.key in ("must", "has", "have", "need", "needs") and not is_named(subject)
    is_task = predicate[0].key in DYNAMIC_TASK_VERBS or (
        is_named(subject) and is_action_verb(predicate[0].key)
    )
    return has_nearby_deadline(predicate, 0) or (is_actor and is_task and not is_legal_rule)
