"""Actions that have no subject: "chase the report"."""

from backsheet.pipeline.stages.interpretation.actions.definitions import (
    AMBIGUOUS_VERBS,
    CONNECTORS,
    CONTACT_VERBS,
    DYNAMIC_TASK_VERBS,
    MIN_ACTION_WORD_COUNT,
    PHRASE_CONTINUERS,
    STRONG_CONNECTORS,
    ActionStart,
    SectionKind,
    is_action_verb,
    skip_adverbs,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import (
    MAX_ACTION_TOKEN_COUNT,
    ends_with_deadline,
    has_nearby_date,
    has_nearby_deadline,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FINITE_VERBS,
    FUNCTION_WORDS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    TASK_VERBS,
    get_lemmas,
    is_finite_verb,
)
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_preceding, get_token, list_keys

SUBJECTLESS_OBLIGATIONS = load_phrases("actions.subjectless_obligations")
PAST_CUES = load_phrases("actions.past_cues")
PARTICLES = load_words("tasks.particles")
IMPERATIVE_IDIOMS = load_phrases("tasks.imperative_idioms")
COMPOUND_NOUNS = load_phrases("tasks.compound_nouns")
PURPOSE_VERBS = load_words("tasks.purpose_verbs")
PLAIN_IMPERATIVES = load_phrases("tasks.plain_imperatives")
PREPARATORY_VERBS = load_words("tasks.preparatory_verbs")
BACK_REFERENCES = frozenset({"it", "them", "him", "same"})
VERBS_WITH_COMPANY = load_words("tasks.verbs_with_company")
VERBS_WITH_CLAUSE = load_words("tasks.verbs_with_clause")
MAX_SUBJECT_TOKEN_COUNT = 5


def find_imperative_verb(tokens: Tokens, index: int, section: SectionKind) -> int | None:
    """Return the index of the verb in "chase the report" or "need to chase the report"."""
    if obligation := SUBJECTLESS_OBLIGATIONS.match_at(tokens, index):
        verb_index = skip_adverbs(tokens, obligation.end)
        # As in "to follow", and an expert who "will go no higher".
        is_bare = tokens[index].key in ("to", "will") and get_token(tokens, verb_index + 1).is_boundary
        is_reported = tokens[obligation.end - 1].key == "will" and section.is_record_of_event
        is_excluded = is_bare or (is_reported and not (section.is_in_list or has_nearby_date(tokens, index)))
        return verb_index if get_key(tokens, verb_index) in DYNAMIC_TASK_VERBS and not is_excluded else None
    if get_token(tokens, index + 1).is_boundary:
        return None
    if IMPERATIVE_IDIOMS.match_at(tokens, index):
        return index
    is_imperative = is_listed_imperative if tokens[index].key in TASK_VERBS else is_unlisted_imperative
    return index if is_imperative(tokens, index, section) else None


def has_object(tokens: Tokens, index: int) -> bool:
    following = get_token(tokens, index + 1)
    return following.key in DETERMINERS or following.key in PARTICLES or following.kind is TokenKind.PERSON


def is_listed_imperative(tokens: Tokens, index: int, section: SectionKind) -> bool:
    verb, following_key = tokens[index].key, tokens[index + 1].key
    if is_used_as_noun(tokens, index):
        return False
    if section.is_in_list or has_nearby_deadline(tokens, index):
        return True
    if verb not in AMBIGUOUS_VERBS:
        return verb != "think" or following_key == "about"
    is_past = section.is_record_of_event or PAST_CUES.find_first(
        tokens[index : index + MAX_ACTION_TOKEN_COUNT]
    )
    is_auxiliary = verb in ("have", "keep") or (verb == "do" and not has_object(tokens, index))
    return not (is_past or is_auxiliary)


def is_used_as_noun(tokens: Tokens, index: int) -> bool:
    """Match "email from Tom", "report he wrote" and "draft order was agreed"."""
    key, following_key = tokens[index].key, tokens[index + 1].key
    if COMPOUND_NOUNS.match_at(tokens, index):
        return not has_nearby_deadline(tokens, index)
    if following_key in ("of", "from", "with") and key not in VERBS_WITH_COMPANY:
        return True
    if following_key in SUBJECT_PRONOUNS and following_key != "it":
        return key in AMBIGUOUS_VERBS
    return key not in VERBS_WITH_CLAUSE and not has_object(tokens, index) and has_own_verb(tokens, index + 1)


def is_unlisted_imperative(tokens: Tokens, index: int, section: SectionKind) -> bool:
    verb, following = tokens[index].key, tokens[index + 1]
    if verb in ("see", "try") and following.key in ("if", "whether", "to", "and"):
        return True
    if not is_action_verb(verb) or verb in FINITE_VERBS or has_own_verb(tokens, index + 1):
        return False
    if has_nearby_deadline(tokens, index) or (
        section.is_in_list and following.kind is TokenKind.WORD and following.key not in PREPOSITIONS
    ):
        return True
    is_verb = "ADJ" not in get_lemmas(verb) or following.key in PARTICLES
    return is_verb and has_object(tokens, index) and not section.is_record_of_event


def is_unlisted_task(tokens: Tokens, index: int, current: ActionStart | None) -> bool:
    """Match the verb of "and dust off the precedent" and of "test the video by Friday"."""
    if not (has_object(tokens, index) and is_action_verb(tokens[index].key)):
        return False
    if current:
        return tokens[index - 1].key == "and" or STRONG_CONNECTORS.match_before(tokens, index) is not None
    return tokens[index - 1].is_boundary and has_nearby_deadline(tokens, index)


def has_own_verb(tokens: Tokens, start: int) -> bool:
    """Return whether a finite verb follows, which makes "draft order was agreed" a statement."""
    for index in range(start, min(len(tokens), start + MAX_SUBJECT_TOKEN_COUNT)):
        token, following = tokens[index], get_token(tokens, index + 1)
        if token.is_boundary or token.key in SUBORDINATORS | SUBJECT_PRONOUNS or token.key == "to":
            return False
        is_participle = is_finite_verb(token.key) and (
            following.is_boundary or following.key in FUNCTION_WORDS or following.kind is TokenKind.DATE
        )
        if token.key in FINITE_VERBS or is_participle or token.key in ("due", "states"):
            return True
    return False


def starts_imperative(tokens: Tokens, index: int, current: ActionStart | None) -> bool:
    """Return whether the verb at `index` starts its own action and does not continue a clause."""
    previous_key = tokens[index - 1].key
    previous_end = CONNECTORS.skip_backward(tokens, index)
    if previous_key == ";":
        return True
    if current and continues_action(tokens, index, current):
        return False
    if STRONG_CONNECTORS.match_before(tokens, index):
        return get_key(tokens, previous_end - 1) not in PHRASE_CONTINUERS or previous_end < index - 1
    if current and is_further_task(tokens, index, current):
        return True
    if previous_end == index:
        return follows_complete_phrase(tokens, index)
    return current is None and follows_statement(tokens, index)


def continues_action(tokens: Tokens, index: int, current: ActionStart) -> bool:
    """Match the second verb of "draft the reply and send it" and of "ask Tom to book it and to pay"."""
    has_own_deadline = ends_with_deadline(
        tokens, CONNECTORS.skip_backward(tokens, index)
    ) and has_nearby_deadline(tokens, index)
    is_set_apart = list_keys(get_preceding(tokens, index, 3)) == [",", "and", "to"]
    if get_key(tokens, index + 1) in BACK_REFERENCES and not (has_own_deadline or is_set_apart):
        return True
    is_delegated = (
        tokens[current.verb_index].key in CONTACT_VERBS and get_key(tokens, current.verb_index + 2) == "to"
    )
    return is_delegated and tokens[index - 1].key == "to"


def is_further_task(tokens: Tokens, index: int, current: ActionStart) -> bool:
    previous_end = CONNECTORS.skip_backward(tokens, index)
    if ends_with_deadline(tokens, previous_end):
        is_distinct = has_nearby_deadline(tokens, index) or get_key(tokens, index + 1) == "the"
        return is_distinct or not is_purpose(tokens, index, current)
    return tokens[previous_end].key in (",", "+") or (
        tokens[index - 1].key == "and" and is_separate_task(tokens, index, current)
    )


def is_purpose(tokens: Tokens, index: int, current: ActionStart) -> bool:
    """Match the last verb of "ring Orla and ask for it" and of "ask Orla to copy it and file the deed"."""
    verb = tokens[current.verb_index].key
    is_delegated = get_key(tokens, current.verb_index + 2) == "to" and not ends_with_deadline(
        tokens, index - 1
    )
    return verb in CONTACT_VERBS and (is_delegated or (verb != "get" and tokens[index].key in PURPOSE_VERBS))


def is_separate_task(tokens: Tokens, index: int, current: ActionStart) -> bool:
    """With its one deadline, "read the papers and draft the reply by Friday" is one action."""
    is_shared = is_purpose(tokens, index, current) or (
        tokens[current.verb_index].key in PREPARATORY_VERBS and has_nearby_deadline(tokens, index)
    )
    is_own_action = tokens[current.start].kind is not TokenKind.PERSON
    return is_own_action and not is_shared and index - current.verb_index > MIN_ACTION_WORD_COUNT


def has_noun_object(tokens: Tokens, index: int) -> bool:
    return has_object(tokens, index) and tokens[index + 1].key not in PARTICLES | {"this", "no"}


def follows_statement(tokens: Tokens, index: int) -> bool:
    """Match the verb of "the report is late, chase the engineer"."""
    if tokens[index - 1].key == ",":
        return has_noun_object(tokens, index) or has_nearby_deadline(tokens, index)
    return tokens[index - 1].key in ("-", ":")


def follows_complete_phrase(tokens: Tokens, index: int) -> bool:
    """Return whether, with no punctuation, the word at `index` is a verb that starts afresh."""
    verb, previous_key, earlier_key = (tokens[index].key, tokens[index - 1].key, get_key(tokens, index - 2))
    plain = PLAIN_IMPERATIVES.match_at(tokens, index)
    is_phrasal = plain is not None and plain.end > index + 1
    if verb in AMBIGUOUS_VERBS or not (is_phrasal or has_noun_object(tokens, index)):
        return False
    is_causative = earlier_key in ("let", "have", "make") and not is_finite_verb(previous_key)
    if previous_key in PHRASE_CONTINUERS or is_causative:
        return False
    # "The defendants ask the court" and "a quick check the clerk did" are single clauses.
    may_continue = previous_key.endswith("s") or (
        earlier_key in DETERMINERS and "ADJ" in get_lemmas(previous_key)
    )
    return has_nearby_deadline(tokens, index) or (plain is not None and not may_continue)
