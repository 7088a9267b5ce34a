"""Splits at each request for a new document, and then between the documents of a series."""

from itertools import pairwise
from typing import NamedTuple

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import find_opening, is_restart
from backsheet.pipeline.stages.interpretation.instruction.request_parsing import find_requests
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    MAX_SALUTATION_DISTANCE,
    Request,
    has_message,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    has_formal_salutation,
)
from backsheet.pipeline.stages.interpretation.instruction.type_inference import infer_type
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.segmentation.boundaries import MAX_DOCUMENT_DISTANCE, Boundary, has_connector
from backsheet.pipeline.stages.segmentation.endings import find_start_after_ending, follows_sign_off
from backsheet.pipeline.stages.segmentation.new_documents import find_document_start
from backsheet.pipeline.stages.segmentation.series import find_series
from backsheet.pipeline.stages.tokens import Tokens, count_words

ADDITIONS = load_phrases("segments.additions")
MAX_SEGMENT_COUNT = 20
# A first part with no instruction is a document, and not a preamble, from this length.
MIN_UNLABELLED_WORD_COUNT = 20
MIN_GREETED_WORD_COUNT = 9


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
            continue
        current_type = current.type if current else infer_unlabelled_type(tokens, request)
        start = (
            find_document_start(Boundary(tokens, request, current_type, current)) if current_type else None
        )
        if start and start > starts[-1]:
            starts.append(start)
            current = request
    return starts


def infer_unlabelled_type(tokens: Tokens, request: Request) -> DocumentType | None:
    """Return the type of the words before `request`, if they are a whole document with no instruction."""
    is_after_ending = bool(find_start_after_ending(tokens, request.start))
    if not (is_after_ending or has_connector(tokens, request) or follows_sign_off(tokens, request.start)):
        return None
    earlier = tokens[: min(request.start, MAX_DOCUMENT_DISTANCE)]
    word_count = count_words(earlier)
    salutation = find_salutation(earlier, 0, MAX_SALUTATION_DISTANCE)
    if salutation and word_count >= MIN_GREETED_WORD_COUNT:
        # "Hi Bev" may greet the typist, and a final "letter to Orla, please" labels the letter before it.
        is_message = (
            is_after_ending
            or has_formal_salutation(earlier)
            or any(name.is_contact for name in salutation.names)
        )
        is_label = request.type in CORRESPONDENCE_TYPES and not (
            has_connector(tokens, request) or has_message(tokens, request)
        )
        return DocumentType.LETTER if is_message and not is_label else None
    is_addition = (
        is_after_ending
        or ADDITIONS.find_first(request.lead_in)
        or ADDITIONS.match_before(tokens, request.end)
    )
    if word_count < MIN_UNLABELLED_WORD_COUNT or not is_addition or request.type in NOTE_TYPES:
        return None
    inferred_type = infer_type(earlier)
    is_document = inferred_type in (DocumentType.ATTENDANCE_NOTE, DocumentType.BRIEF)
    return inferred_type if is_document and inferred_type is not request.type else None
