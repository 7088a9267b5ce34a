"""Actions that have a subject: "I need to amend it" and "Orla is to write"."""

from dataclasses import replace

from backsheet.pipeline.stages.interpretation.actions.definitions import (
    DYNAMIC_TASK_VERBS,
    STATIVE_VERBS,
    SectionKind,
    is_action_verb,
    is_inflected_task,
    skip_adverbs,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import has_nearby_date, has_nearby_deadline
from backsheet.pipeline.stages.interpretation.actions.imperatives import (
    BACK_REFERENCES,
    MAX_SUBJECT_TOKEN_COUNT,
    find_imperative_verb,
)
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_entry, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    TASK_VERBS,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.persons import is_unknown_name
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, create_key, get_key, get_token, has_key

OBLIGATIONS = load_phrases("actions.obligations", "actions.reminders")
INTENTIONS = load_phrases("actions.intentions", "actions.requests")
AGREEMENTS = load_phrases("actions.agreements")
LINKS = load_phrases("actions.links")
CONTRACTIONS: dict[str, str] = load_entry("actions.contractions")
FORECASTS = load_phrases("tasks.forecasts")
SIGNPOSTS = load_phrases("tasks.signposts")
DELIVERY_VERBS = load_words("tasks.delivery_verbs")
PREDICTED_VERBS = load_words("tasks.predicted_verbs")
PERSON_WORDS = load_words("attendance.role_words", "tasks.person_words")
PARTY_WORDS = load_words("attendance.party_words", "tasks.party_words")
LITIGANT_WORDS = load_words("tasks.party_words", "actions.side_words")
PAST_PROMISES = load_phrases("actions.past_promises")
PROCEDURAL_VERBS = load_words("actions.procedural_verbs")
SUBJECT_OPENERS = load_words("actions.subject_words.first", "actions.subject_words.any")
SUBJECT_CONTINUERS = load_words("actions.subject_words.later", "actions.subject_words.any")


def find_own_verb(tokens: Tokens, index: int) -> int | None:
    """Return the index of the verb in "I need to amend", "I'll draft" or "agreed that I would draft"."""
    if obligation := OBLIGATIONS.match_at(tokens, index):
        verb_index = skip_adverbs(tokens, obligation.end)
        verb = get_token(tokens, verb_index)
        is_stative = verb.key in STATIVE_VERBS or (
            verb.key == "think" and get_key(tokens, verb_index + 1) != "about"
        )
        is_task = is_content_word(verb) and not is_stative
        return verb_index if is_task and not SIGNPOSTS.match_at(tokens, verb_index) else None
    if intention := INTENTIONS.match_at(tokens, index):
        verb_index = skip_adverbs(tokens, intention.end)
        is_task = is_task_verb(tokens, verb_index) or has_nearby_deadline(tokens, verb_index)
        return verb_index if is_task and not SIGNPOSTS.match_at(tokens, verb_index) else None
    return None


def is_task_verb(tokens: Tokens, index: int) -> bool:
    """A phrasal verb such as "write up" counts even if it is not listed."""
    key = get_key(tokens, index)
    return key in DYNAMIC_TASK_VERBS or (is_action_verb(key) and get_key(tokens, index + 1) in ("up", "out"))


def is_content_word(token: Token) -> bool:
    return token.key in TASK_VERBS or (token.kind is TokenKind.WORD and token.key not in FUNCTION_WORDS)


def find_assigned_verb(tokens: Tokens, index: int, section: SectionKind) -> int | None:
    """Return the index of the verb in "Orla to write" or "the defendant is to serve"."""
    if AGREEMENTS.match_before(tokens, index):
        section = section._replace(expects_action=True)
    for head_index in range(index, min(len(tokens), index + MAX_SUBJECT_TOKEN_COUNT)):
        if not can_be_in_subject(tokens[head_index], is_first=head_index == index):
            return None
        subject, link = parse_link(tokens, head_index)
        verb_index = skip_adverbs(tokens, link.end) if link else 0
        # The "'s" of "Orla's engineer" is no link.
        if link and (link.value != "progressive" or get_key(tokens, verb_index).endswith("ing")):
            return verb_index if is_assignment(subject, link.value, tokens[verb_index:], section) else None
    return None


def find_further_verb(tokens: Tokens, index: int) -> int | None:
    """Return the index of the verb in "and is to return the deeds", which has no subject of its own."""
    link = LINKS.match_at(tokens, index)
    verb_index = skip_adverbs(tokens, link.end) if link else len(tokens)
    is_task = is_action_verb(get_key(tokens, verb_index)) and not FORECASTS.match_at(tokens, verb_index)
    return verb_index if is_task and get_key(tokens, verb_index + 1) not in BACK_REFERENCES else None


def parse_link(tokens: Tokens, index: int) -> tuple[Token, PhraseMatch | None]:
    """Return the word at `index` and the "is to" or "will" after it, reading "she's to" as "she is to"."""
    token = tokens[index]
    stem, _, suffix = token.text.replace("’", "'").rpartition("'")
    if not stem or suffix not in CONTRACTIONS:
        return token, LINKS.match_at(tokens, index + 1)
    expanded = [*tokens[:index], replace(token, key=CONTRACTIONS[suffix]), *tokens[index + 1 :]]
    return replace(token, text=stem, key=create_key(stem)), LINKS.match_at(expanded, index)


def can_be_in_subject(token: Token, *, is_first: bool) -> bool:
    # Initials, as in "GO to chase it", are a name too.
    if token.kind is TokenKind.PERSON or (token.text.isupper() and len(token.text) > 1):
        return not is_judge(token)
    if token.kind is not TokenKind.WORD or token.key in FUNCTION_WORDS:
        return token.key in (SUBJECT_OPENERS if is_first else SUBJECT_CONTINUERS)
    return not (is_finite_verb(token.key) or (is_first and token.key in TASK_VERBS))


def is_assignment(subject: Token, link_kind: str, predicate: Tokens, section: SectionKind) -> bool:
    """`subject` is the last word of the subject, and `link_kind` is a key of `links` in actions.toml."""
    verb = get_token(predicate, 0)
    if not (is_content_word(verb) or verb.key == "be"):
        return False
    if section.is_in_list and link_kind not in ("address", "progressive"):
        return is_named(subject) or link_kind != "duty" or verb.key == "be" or is_action_verb(verb.key)
    is_likely = section.is_in_list or section.expects_action or has_nearby_date(predicate, 0)
    if link_kind in ("label", "address"):
        is_item = has_nearby_deadline(predicate, 0) or (is_likely and verb.key in TASK_VERBS)
        is_order = verb.key in DYNAMIC_TASK_VERBS and find_imperative_verb(predicate, 0, section) is not None
        return is_named(subject) and (is_order or (is_item and link_kind == "label"))
    if FORECASTS.match_at(predicate, 0):
        return False
    if link_kind == "progressive":
        return is_likely and is_person(subject) and is_inflected_task(verb.key)
    is_commitment = is_duty if link_kind in ("duty", "necessity") else is_promise
    return is_commitment(subject, link_kind, predicate, is_likely=is_likely)


def is_named(subject: Token) -> bool:
    return subject.kind is TokenKind.PERSON or subject.key in ("client", "solicitor", "solicitors", "me")


def is_person(subject: Token) -> bool:
    is_name = subject.text.isupper() or (subject.is_capitalized and is_unknown_name(subject))
    return is_named(subject) or is_name or subject.key in PERSON_WORDS


def is_past_promise(tokens: Tokens, start: int) -> bool:
    """Tell "the builder promised to finish" from "Orla promised to finish" and "the bank agreed to reply"."""
    promise = PAST_PROMISES.find_first(tokens[start : start + MAX_SUBJECT_TOKEN_COUNT])
    if promise is None or has_key(tokens[start + promise.end : start + promise.end + 3], PROCEDURAL_VERBS):
        return False
    subject = tokens[start : start + promise.start]
    is_current = has_key(subject, LITIGANT_WORDS | {"has", "have", "was", "is"}) or any(
        map(is_person, subject)
    )
    return get_key(subject, 0) in DETERMINERS and not is_current


def is_promise(subject: Token, link_kind: str, predicate: Tokens, *, is_likely: bool) -> bool:
    """Tell "Orla will get the records" from "Mrs Price will give evidence"."""
    verb = predicate[0].key
    is_own_task = is_person(subject) and is_action_verb(verb)
    if has_nearby_deadline(predicate, 0):
        return verb in DYNAMIC_TASK_VERBS or is_own_task
    is_prediction = verb in PREDICTED_VERBS and get_key(predicate, 1) not in ("up", "instructions")
    if link_kind == "conditional":
        return is_likely and is_own_task and verb in DYNAMIC_TASK_VERBS and not is_prediction
    is_firm = link_kind == "future" and not has_key(predicate, ("if", "unless"))
    if is_likely and is_own_task and is_firm:
        return verb in DYNAMIC_TASK_VERBS or subject.key not in PARTY_WORDS
    is_delivery = is_firm and subject.key in ("he", "she") and verb in DELIVERY_VERBS
    # A solicitor or an expert is not a party, so what they will do is no prediction about the case.
    is_task = verb in DYNAMIC_TASK_VERBS or (is_own_task and subject.is_contact and not subject.is_party)
    return (is_delivery or (is_task and is_named(subject))) and not is_prediction


def is_duty(subject: Token, link_kind: str, predicate: Tokens, *, is_likely: bool) -> bool:
    """Tell "the landlord is to serve a reply" from "the landlord must serve a notice"."""
    verb = predicate[0].key
    is_passive = (
        is_likely and link_kind == "duty" and verb == "be" and is_inflected_task(get_key(predicate, 1))
    )
    is_definite = is_named(subject) or (is_likely and subject.key in ("he", "she"))
    is_actor = is_definite or (link_kind == "duty" and (is_person(subject) or subject.key in PARTY_WORDS))
    is_task = verb in DYNAMIC_TASK_VERBS or ((is_definite or is_likely) and is_action_verb(verb))
    return has_nearby_deadline(predicate, 0) or is_passive or (is_actor and is_task)
