"""Tells a request for a new document from a mention of one, or a task to write one later."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.correspondence import CLOSINGS
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    Request,
    has_message,
    is_embedded,
    is_task,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import has_finite_verb
from backsheet.pipeline.stages.segmentation.boundaries import MAX_DOCUMENT_DISTANCE, Boundary
from backsheet.pipeline.stages.segmentation.contents import has_own_content
from backsheet.pipeline.stages.segmentation.endings import is_in_endnote
from backsheet.pipeline.stages.sentences import find_sentence_start
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
)

FIRST_ITEM_CUES = load_phrases("segments.first_item_cues")
ORDINALS = load_words("segments.ordinals")
SUCCESSION_WORDS = ORDINALS | {"next", "last", "now"}
TYPIST_CUES = load_phrases("segments.typist_cues")
TASK_CUES = load_phrases("segments.task_cues")
MIN_DOCUMENT_WORD_COUNT = 2


def find_document_start(boundary: Boundary) -> int | None:
    """Return where the requested document starts, or None if the current one continues."""
    is_empty = count_words(boundary.get_current_content(boundary.start)) < MIN_DOCUMENT_WORD_COUNT
    if is_empty or is_in_endnote(boundary.tokens, boundary.request.start):
        return None
    if is_candidate(boundary.tokens, boundary.request) and starts_document(boundary):
        return boundary.start
    sentence_start = find_sentence_start(boundary.tokens, boundary.request.start)
    return sentence_start if asks_for_follow_up(boundary, sentence_start) else None


def is_candidate(tokens: Tokens, request: Request) -> bool:
    """A request for "the letter", or to "make that a letter", is usually about an existing document."""
    is_next = has_key(request.lead_in, SUCCESSION_WORDS)
    is_definite = get_key(request.lead_in, len(request.lead_in) - 1) in ("the", "my", "that", "this")
    is_listed = request.is_unmistakable and len(request.lead_in) > 1 and request.type is DocumentType.FEE_NOTE
    names_existing_document = is_definite and not (
        is_next or is_listed or has_key(request.lead_in, ("then", "do"))
    )
    refers_back = request.is_self_referring and not is_next
    return not (
        names_existing_document or refers_back or is_task(tokens, request) or is_embedded(tokens, request)
    )


def starts_document(boundary: Boundary) -> bool:
    request, current_type = boundary.request, boundary.current_type
    is_open = not boundary.is_after_ending
    if current_type in CORRESPONDENCE_TYPES and is_open and is_before_closing(boundary):
        return False
    if boundary.is_greeted:
        return True
    if is_open and continues_list(boundary):
        return False
    # "And one in Byrne" asks for another document of the same type.
    if request.noun[0].key == "one":
        return boundary.is_announced and current_type in (DocumentType.FEE_NOTE, DocumentType.NOTE)
    if current_type in NOTE_TYPES and is_open and is_action_point(boundary):
        return False
    return (boundary.is_announced or request.starts_clause) and has_own_content(boundary)


def is_before_closing(boundary: Boundary) -> bool:
    """Return whether the current letter's closing is still to come."""
    tokens, request = boundary.tokens, boundary.request
    following = tokens[request.end : request.end + MAX_DOCUMENT_DISTANCE]
    closing = CLOSINGS.find_first(following)
    has_own_message = (
        request.type in CORRESPONDENCE_TYPES and boundary.is_introduced and has_message(tokens, request)
    )
    return bool(closing and not has_own_message and not find_salutation(following, 0, closing.start))


def continues_list(boundary: Boundary) -> bool:
    """Match "Second, an email to the council" in a document that has already said "First, …"."""
    request = boundary.request
    is_fee_note = request.type is DocumentType.FEE_NOTE and request.is_unmistakable
    if is_fee_note or not has_key(request.lead_in, ORDINALS):
        return False
    return bool(FIRST_ITEM_CUES.find_first(boundary.get_current_content(request.start)))


def is_action_point(boundary: Boundary) -> bool:
    """Return whether a request in a note is a task, as in "email Orla and ask for the report"."""
    tokens, request, current = boundary.tokens, boundary.request, boundary.current_request
    if TYPIST_CUES.find_first(request.lead_in) or get_key(tokens, request.end) == ":":
        return False
    is_verb = (
        request.type in CORRESPONDENCE_TYPES
        and not request.has_article
        and (request.noun[0].key in ("write", "reply") or get_key(tokens, request.noun_end) != "to")
    )
    # A list whose earlier item was a document is a list of documents.
    is_listed_task = is_list_item(tokens, request) and not (current and is_list_item(tokens, current))
    return is_verb or is_listed_task or bool(TASK_CUES.find_first(request.lead_in))


def is_list_item(tokens: Tokens, request: Request) -> bool:
    return get_token(tokens, request.start - 1).kind is TokenKind.LIST_ITEM


def asks_for_follow_up(boundary: Boundary, sentence_start: int) -> bool:
    """Match "That took an hour, so bill it" and "Follow that up with a letter to him. Dear Tom"."""
    request, current = boundary.request, boundary.current_request
    if current is None or current.type in (*CORRESPONDENCE_TYPES, DocumentType.NOTE, request.type):
        return False
    has_content = has_charges if current.type is DocumentType.FEE_NOTE else has_finite_verb
    if sentence_start <= current.end or not has_content(boundary.get_current_content(sentence_start)):
        return False
    lead_in = boundary.tokens[sentence_start : request.start]
    if request.type is not DocumentType.FEE_NOTE:
        return boundary.is_greeted and request.has_header and not has_finite_verb(lead_in)
    states_fee = has_kind(lead_in, TokenKind.DURATION) or (
        has_charges(lead_in) and has_key(lead_in, ("fee",))
    )
    return states_fee and is_aside(boundary.content) and not is_embedded(boundary.tokens, request)
