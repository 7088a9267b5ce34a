"""Recognises an instruction at the start of a dictation, or after some small talk."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside, skip_boundaries_backward
from backsheet.pipeline.stages.interpretation.instruction.loose_requests import has_expected_content
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    Request,
    has_message,
    is_embedded,
    is_task,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    has_formal_salutation,
    is_greeted,
    parse_vocative,
)
from backsheet.pipeline.stages.interpretation.instruction.type_inference import is_list_of_work
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import is_finite_verb
from backsheet.pipeline.stages.normalization.correction_cues import CueStrength, read_cue
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_charges,
    has_key,
    list_keys,
    skip_key,
)

WITHDRAWALS = load_phrases("instructions.withdrawals")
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
    return is_clear_request(tokens, request) or bool(find_withdrawal_start(tokens, request.start))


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


def find_withdrawal_start(tokens: Tokens, index: int) -> int | None:
    """Return the start of an "oh, wrong person" that is directly before `index`."""
    withdrawal = WITHDRAWALS.match_before(tokens, skip_boundaries_backward(tokens, index))
    if withdrawal is None:
        return None
    previous = get_token(tokens, withdrawal.start - 1)
    return withdrawal.start if previous.is_boundary or previous.kind is TokenKind.PERSON else None


def is_restart(tokens: Tokens, first: Request, second: Request) -> bool:
    """Return whether `second` replaces `first`: "Email to Giles, no, sorry. Email to Imogen"."""
    if second.start - first.end > MAX_RESTART_DISTANCE:
        return False
    between = tokens[first.end : second.noun_start]
    if is_greeted(between, 0, first.recipient_words) or has_charges(between):
        return False
    withdrawal_start = find_withdrawal_start(tokens, second.start)
    if withdrawal_start and not count_words(tokens[first.end : withdrawal_start]):
        return True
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
