"""A request starts a new document only if that document's content follows it."""

from itertools import pairwise
from typing import NamedTuple

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.correspondence import CLOSINGS
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import find_opening, is_restart
from backsheet.pipeline.stages.interpretation.instruction.request_parsing import find_requests
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    MAX_SALUTATION_DISTANCE,
    Request,
    has_message,
    is_embedded,
    is_task,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation
from backsheet.pipeline.stages.interpretation.instruction.selection import may_name_work
from backsheet.pipeline.stages.interpretation.instruction.type_inference import infer_type
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import has_finite_verb
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.segmentation.boundaries import (
    CONTENT_DISTANCE,
    Boundary,
    has_own_content,
    is_greeted,
)
from backsheet.pipeline.stages.segmentation.endings import find_start_after_ending
from backsheet.pipeline.stages.segmentation.series import find_series
from backsheet.pipeline.stages.sentences import find_sentence_start
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_key,
    has_kind,
)

SEQUENCE_WORDS = load_phrases("segments.connectors")
ADDITIONS = load_phrases("segments.additions")
ORDINALS = load_words("segments.ordinals")
SUCCESSION_WORDS = ORDINALS | {"next", "last", "now"}
TYPIST_CUES = load_phrases("segments.typist_cues")
TASK_CUES = load_phrases("segments.task_cues")
MAX_SEGMENT_COUNT = 20
# A first part with no instruction is a document, and not a preamble, from this length.
MIN_UNLABELLED_WORD_COUNT = 20
# How far a letter's closing is looked for, in tokens.
CLOSING_DISTANCE = 400


class Segment(NamedTuple):
    tokens: Tokens
    # The type of a document in a series, such as "fee notes for today", which has no request of its own.
    implied_type: DocumentType | None


def segment_transcript(tokens: Tokens, matter_index: MatterIndex) -> list[Segment]:
    """Return one or more segments that together make up `tokens`."""
    implied_types: dict[int, DocumentType | None] = {}
    for start, end in pairwise([*find_requested_starts(tokens), len(tokens)]):
        series = find_series(tokens[start:end], matter_index)
        implied_types |= {start + offset: series.get(offset) for offset in (0, *series)}
    starts = list(implied_types)[:MAX_SEGMENT_COUNT]
    return [
        Segment(tokens[start:end], implied_types[start]) for start, end in pairwise([*starts, len(tokens)])
    ]


def find_requested_starts(tokens: Tokens) -> list[int]:
    requests = find_requests(tokens)
    current = find_opening(tokens, requests)
    if current and infer_unlabelled_type(tokens, current):
        current = None
    starts = [0]
    for request in requests:
        if len(starts) == MAX_SEGMENT_COUNT or (current and request.start <= current.start):
            continue
        if current and is_restart(tokens, current, request):
            current = request
        elif start := find_document_start(tokens, request, current):
            starts.append(start)
            current = request
    return starts


def find_document_start(tokens: Tokens, request: Request, current: Request | None) -> int | None:
    """Return where the document that `request` asks for starts, or None if it continues `current`."""
    current_type = current.type if current else infer_unlabelled_type(tokens, request)
    content_start = current.end if current else 0
    ending_start = find_start_after_ending(tokens, request.start)
    if ending_start and ending_start <= content_start:
        ending_start = None
    start = ending_start or request.start
    content = tokens[max(content_start, start - CLOSING_DISTANCE) : start]
    if current_type is None or count_words(content[:CONTENT_DISTANCE]) < 2:
        return None
    is_announced = bool(ending_start) or (
        has_connector(tokens, request) and not continues_list(content, request)
    )
    boundary = Boundary(
        tokens, request, current_type, current, is_announced, is_after_ending=bool(ending_start)
    )
    if is_candidate(tokens, request) and starts_document(boundary):
        return start
    return find_billed_sentence_start(tokens, request, current) if current else None


def find_billed_sentence_start(tokens: Tokens, request: Request, current: Request) -> int | None:
    """Return the start of a final "That took me three hours, so raise a fee note"."""
    is_final_fee_note = request.type is DocumentType.FEE_NOTE and is_aside(
        tokens[request.end : request.end + CONTENT_DISTANCE]
    )
    if not is_final_fee_note or current.type not in (DocumentType.BRIEF, DocumentType.ATTENDANCE_NOTE):
        return None
    start = find_sentence_start(tokens, request.start)
    is_billed = has_kind(tokens[start : request.start], TokenKind.DURATION) and not is_embedded(
        tokens, request
    )
    return (
        start
        if is_billed
        and has_finite_verb(tokens[current.end : start])
        and not may_name_work(tokens[:start], current)
        else None
    )


def has_connector(tokens: Tokens, request: Request) -> bool:
    """Match "then a letter" and "a letter to Orla as well"."""
    trailing = SEQUENCE_WORDS.match_before(tokens, request.end) if request.has_header else None
    return bool(trailing or SEQUENCE_WORDS.find_first(request.lead_in))


def continues_list(content: Tokens, request: Request) -> bool:
    """Match "Second, an email to the council" in a document that has already said "First, …"."""
    return has_key(request.lead_in, ORDINALS) and any(
        token.key in ("first", "firstly") and get_key(content, index + 1) in (",", "is", "was", "a", "an")
        for index, token in enumerate(content)
    )


def infer_unlabelled_type(tokens: Tokens, request: Request) -> DocumentType | None:
    """Return the type of the words before `request`, if they are a whole document with no instruction."""
    is_after_ending = bool(find_start_after_ending(tokens, request.start))
    if not (is_after_ending or has_connector(tokens, request)):
        return None
    earlier = tokens[: min(request.start, CLOSING_DISTANCE)]
    if (
        find_salutation(earlier, 0, MAX_SALUTATION_DISTANCE)
        and count_words(earlier) > MAX_SALUTATION_DISTANCE // 2
    ):
        return DocumentType.LETTER
    is_addition = (
        is_after_ending
        or ADDITIONS.match_at(request.lead_in, 0)
        or ADDITIONS.match_before(tokens, request.end)
        or has_key(request.lead_in, ("also",))
    )
    if count_words(earlier) < MIN_UNLABELLED_WORD_COUNT or not is_addition or request.type in NOTE_TYPES:
        return None
    inferred_type = infer_type(earlier)
    is_document = inferred_type in (DocumentType.ATTENDANCE_NOTE, DocumentType.BRIEF)
    return inferred_type if is_document and inferred_type is not request.type else None


def is_candidate(tokens: Tokens, request: Request) -> bool:
    """A request for "the letter", or to "make that a letter", is usually about an existing document."""
    is_next = has_key(request.lead_in, SUCCESSION_WORDS)
    is_definite = get_key(request.lead_in, len(request.lead_in) - 1) in ("the", "my", "that", "this")
    names_existing_document = is_definite and not (is_next or has_key(request.lead_in, ("then", "do")))
    refers_back = request.is_self_referring and not is_next
    return not (
        names_existing_document or refers_back or is_task(tokens, request) or is_embedded(tokens, request)
    )


def starts_document(boundary: Boundary) -> bool:
    tokens, request, current_type = boundary.tokens, boundary.request, boundary.current_type
    is_open = not boundary.is_after_ending
    if current_type in CORRESPONDENCE_TYPES and is_open and is_before_closing(boundary):
        return False
    recipient_names = " ".join(recipient.name for recipient in request.header.recipients)
    if request.type in CORRESPONDENCE_TYPES and is_greeted(tokens, request.end, recipient_names):
        return True
    # "And one in Byrne" asks for another document of the same type.
    if request.noun[0].key == "one":
        return boundary.is_announced and current_type in (DocumentType.FEE_NOTE, DocumentType.NOTE)
    if current_type in NOTE_TYPES and is_open and is_action_point(tokens, request):
        return False
    return (boundary.is_announced or request.starts_clause) and has_own_content(boundary)


def is_before_closing(boundary: Boundary) -> bool:
    """Return whether the current letter's closing is still to come."""
    tokens, request = boundary.tokens, boundary.request
    following = tokens[request.end : request.end + CLOSING_DISTANCE]
    closing = CLOSINGS.find_first(following)
    has_own_message = (
        request.type in CORRESPONDENCE_TYPES and boundary.is_introduced and has_message(tokens, request)
    )
    return bool(closing and not has_own_message and not find_salutation(following, 0, closing.start))


def is_action_point(tokens: Tokens, request: Request) -> bool:
    """Return whether a request in a note is a task, as in "email Orla and ask for the report"."""
    if TYPIST_CUES.find_first(request.lead_in) or get_key(tokens, request.end) == ":":
        return False
    is_verb = (
        request.type in CORRESPONDENCE_TYPES
        and not request.has_article
        and (request.noun[0].key in ("write", "reply") or get_key(tokens, request.noun_end) != "to")
    )
    return (
        is_verb
        or bool(TASK_CUES.find_first(request.lead_in))
        or get_token(tokens, request.start - 1).kind is TokenKind.LIST_ITEM
    )
