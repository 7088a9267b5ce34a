"""Recognises an early instruction whose lead-in is not in the lexicon, by the content after it."""

from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.requests import MAX_EDGE_DISTANCE, Request, is_task
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    is_typist_name,
    parse_vocative,
)
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    PREPOSITIONS,
    SECOND_PERSON_WORDS,
    TASK_VERBS,
    WORK_WORDS,
    has_finite_verb,
    is_base_verb,
)
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
    list_keys,
)

REQUEST_VERBS = load_words("instructions.request_verbs")
OBLIGATION_VERBS = load_words("instructions.obligation_verbs")
MAX_TITLE_PREFIX_COUNT = 4


def widen_to_opening(tokens: Tokens, request: Request) -> Request | None:
    """Accept an early request whose lead-in is not in the lexicon, such as "whizz an email over to Rob"."""
    if request.noun_start > MAX_EDGE_DISTANCE or request.is_retained or request.is_task_list:
        return None
    start = request.noun_start
    for token in reversed(tokens[:start]):
        is_attendee = (
            request.type is DocumentType.ATTENDANCE_NOTE
            and token.kind is TokenKind.PERSON
            and not is_typist_name(token)
        )
        if token.is_boundary or token.may_be_charge or is_attendee or token.key in ("so", "just"):
            break
        start -= 1
    widened = replace(request, start=start, lead_in=tokens[start : request.noun_start])
    is_content = (
        is_task(tokens, request)
        or find_salutation(tokens[: request.noun_start])
        or refers_to_other_document(tokens, widened)
    )
    return widened if not is_content and has_expected_content(tokens, widened) else None


def refers_to_other_document(tokens: Tokens, request: Request) -> bool:
    """Match the lead-ins "they sent an" and "check the", but not "add this to the"."""
    lead_in = request.lead_in
    if request.start == 0 and list_keys(lead_in[:2]) == ["this", "is"] and request.header.names_matter:
        return has_key(lead_in, PREPOSITIONS | {"not"})
    is_dictated_now = request.is_unmistakable and len(tokens) - request.end > MAX_EDGE_DISTANCE
    allowed_verbs = REQUEST_VERBS | OBLIGATION_VERBS if is_dictated_now else REQUEST_VERBS
    if has_finite_verb([token for token in lead_in if token.key not in allowed_verbs]):
        return True
    is_definite = has_key(lead_in[-2:], ("the", "his", "her", "their", "no", "not")) or any(
        map(is_possessive, lead_in[-2:])
    )
    return is_definite and lead_in[0].key not in ("add", "put", "for")


def has_expected_content(tokens: Tokens, request: Request) -> bool:
    noun_key, is_phrase = request.noun[0].key, len(request.noun) > 1
    if request.type in CORRESPONDENCE_TYPES:
        return is_for_a_reader(tokens, request)
    if request.type is DocumentType.FEE_NOTE:
        names_work = has_key(tokens, WORK_WORDS) or has_kind(tokens, TokenKind.DURATION)
        return names_work and has_charges(tokens) and noun_key not in ("fees", "charge")
    if request.type is DocumentType.BRIEF:
        return introduces_brief(tokens, request)
    following = get_token(tokens, request.end)
    is_complete = following.is_boundary or following.key == "that" or request.header.names_matter
    return is_phrase or (is_complete and noun_key in ("note", "notes", "memo", "reminder", "attendance"))


def introduces_brief(tokens: Tokens, request: Request) -> bool:
    # As in "Bail skeleton in Byrne."
    is_title = (
        request.noun_start <= MAX_TITLE_PREFIX_COUNT
        and request.header.names_matter
        and get_token(tokens, request.end).ends_sentence
        and not (tokens[0].key in TASK_VERBS or tokens[0].kind is TokenKind.PERSON)
    )
    # As in "Orla wants my opinion, so here goes".
    is_presented = has_key(tokens[request.end : request.end + 3], ("here",))
    has_body = len(tokens) - request.end > MAX_EDGE_DISTANCE
    return has_body and (request.has_article or len(request.noun) > 1 or is_title or is_presented)


def is_for_a_reader(tokens: Tokens, request: Request) -> bool:
    # As in "to Fergal by email".
    names_channel = get_key(request.lead_in, 0) in ("to", "for") and request.lead_in[-1].key == "by"
    # As in "heads-up email for Fergal".
    is_qualified = (
        request.noun_start == 1
        and not is_base_verb(tokens[0].key)
        and get_key(tokens, request.noun_end) in ("to", "for")
    )
    is_noun = request.has_article or is_qualified
    if names_channel or request.is_self_referring or (is_noun and request.header.recipients):
        return True
    message = tokens[request.end :]
    has_vocative = any(
        token.is_boundary and parse_vocative(message, index + 1) for index, token in enumerate(message)
    )
    return has_vocative or has_key(message, SECOND_PERSON_WORDS) or find_salutation(tokens) is not None
