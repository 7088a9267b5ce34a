"""Recognises an instruction at the start of a dictation, or after some small talk."""

from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    MAX_EDGE_DISTANCE,
    Request,
    has_message,
    is_embedded,
    is_task,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    has_formal_salutation,
    is_greeted,
    is_typist_name,
    parse_vocative,
)
from backsheet.pipeline.stages.interpretation.instruction.type_inference import is_list_of_work
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    SECOND_PERSON_WORDS,
    WORK_WORDS,
    has_finite_verb,
    is_base_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.correction_cues import CueStrength, read_cue
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
    list_keys,
    skip_key,
)

REQUEST_VERBS = load_words("instructions.request_verbs")
OBLIGATION_VERBS = load_words("instructions.obligation_verbs")
MAX_PREAMBLE_TOKEN_COUNT = 55
MAX_RESTART_DISTANCE = 14


def find_opening(tokens: Tokens, requests: list[Request]) -> Request | None:
    candidates = [
        request
        for request in requests
        if request.start <= MAX_PREAMBLE_TOKEN_COUNT and is_opening(tokens, request)
    ]
    if len(candidates) > 1 and is_restart(tokens, candidates[0], candidates[1]):
        return candidates[1]
    return candidates[0] if candidates else None


def is_opening(tokens: Tokens, request: Request) -> bool:
    preamble = tokens[: request.start]
    if is_task(tokens, request) or is_statement(tokens, request):
        return False
    if is_aside([token for token in preamble if not (token.is_party or token.key == "v")]):
        return request.is_unmistakable or list_keys(request.lead_in) != ["the"]
    # After other words, "to do" and "remind me" are part of a note that has already begun.
    continues_note = request.is_task_list or (request.is_retained and request.noun[-1].key in ("me", "of"))
    # "… an email to Niall. Niall, sorry …" is an instruction, whatever leads into it.
    is_addressed = request.header.recipients and parse_vocative(
        tokens, skip_key(tokens, request.end, ".", ",")
    )
    if (
        continues_note
        or has_formal_salutation(preamble)
        or (is_embedded(tokens, request) and not is_addressed)
    ):
        return False
    return is_clear_request(tokens, request)


def is_statement(tokens: Tokens, request: Request) -> bool:
    """Match "the defence submissions in Byrne are weak", and "Orla wants an opinion" with none after it."""
    first = get_token(request.lead_in, 0)
    is_third_party_request = first.kind is TokenKind.PERSON or has_key(request.lead_in, ("asked",))
    if is_third_party_request and request.type in (DocumentType.BRIEF, DocumentType.FEE_NOTE):
        return not (has_charges(tokens) or has_expected_content(tokens, request))
    return (
        first.key == "the"
        and request.type is DocumentType.BRIEF
        and is_finite_verb(get_key(tokens, request.end))
    )


def is_clear_request(tokens: Tokens, request: Request) -> bool:
    if request.is_unmistakable:
        return request.type is not DocumentType.BRIEF or request.starts_clause or request.header.names_matter
    if request.type in CORRESPONDENCE_TYPES:
        return is_clear_correspondence_request(tokens, request)
    is_introduced = request.starts_clause or bool(request.lead_in)
    is_attendance = (
        request.type is DocumentType.ATTENDANCE_NOTE
        and (not request.is_retained or request.noun[0].text == "Attendance")
        and not is_list_of_work(tokens)
    )
    return is_introduced and (request.header.names_matter or is_attendance)


def is_clear_correspondence_request(tokens: Tokens, request: Request) -> bool:
    """Tell "so, an email to Orla" from the task "email Orla"."""
    if not request.header.recipients:
        return (
            request.has_article
            and get_token(tokens, request.end).is_boundary
            and has_message(tokens, request)
        )
    is_addressed_noun = get_key(tokens, request.noun_end) == "to" and request.noun[0].key not in (
        "write",
        "reply",
        "post",
    )
    return (
        request.has_article or request.is_self_referring or is_addressed_noun or has_message(tokens, request)
    )


def is_restart(tokens: Tokens, first: Request, second: Request) -> bool:
    """Return whether `second` replaces `first`: "Email to Giles, no, sorry. Email to Imogen"."""
    if second.start - first.end > MAX_RESTART_DISTANCE:
        return False
    between = tokens[first.end : second.noun_start]
    if is_greeted(between, 0, first.recipient_words) or has_charges(between):
        return False
    is_adjacent = not count_words(tokens[first.end : second.start])
    if first.type is second.type and (
        first.recipient_words & second.recipient_words or not count_words(between)
    ):
        return True
    # As in "For the file, a record of the consultation".
    if is_adjacent and (first.type, second.type) == (DocumentType.NOTE, DocumentType.ATTENDANCE_NOTE):
        return True
    cues = filter(None, (read_cue(tokens, index) for index in range(first.end, second.noun_start)))
    return any(
        cue.strength > CueStrength.WEAK
        or (cue.strength is CueStrength.WEAK and tokens[cue.end - 1].is_boundary)
        for cue in cues
    )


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
        has_body = len(tokens) - request.end > MAX_EDGE_DISTANCE
        return has_body and (request.has_article or is_phrase)
    following = get_token(tokens, request.end)
    is_complete = following.is_boundary or following.key == "that" or request.header.names_matter
    return is_phrase or (is_complete and noun_key in ("note", "notes", "memo", "reminder", "attendance"))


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
