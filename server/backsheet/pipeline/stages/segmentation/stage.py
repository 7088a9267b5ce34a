"""A request starts a new document only if that document's content follows it."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.correspondence import CLOSINGS, INFORMAL_CLOSINGS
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
from backsheet.pipeline.stages.interpretation.instruction.type_inference import infer_type
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.segmentation.boundaries import CONTENT_DISTANCE, Boundary, has_own_content
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_preceding,
    get_token,
    list_keys,
    strip_boundaries,
)

SEQUENCE_WORDS = load_phrases("segments.connectors")
TYPIST_CUES = load_phrases("segments.typist_cues")
TASK_CUES = load_phrases("segments.task_cues")
MAX_SEGMENT_COUNT = 20
# A first part with no instruction is a document, and not a preamble, from this length.
MIN_UNLABELLED_WORD_COUNT = 20
# How far a letter's closing is looked for, in tokens.
CLOSING_DISTANCE = 400


def segment_transcript(tokens: Tokens) -> list[Tokens]:
    """Return one or more runs of tokens that together make up `tokens`."""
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
        elif is_candidate(tokens, request) and starts_document(tokens, request, current):
            starts.append(request.start)
            current = request
    return [tokens[start:end] for start, end in zip(starts, [*starts[1:], len(tokens)], strict=True)]


def infer_unlabelled_type(tokens: Tokens, request: Request) -> DocumentType | None:
    """Return the type of the words before `request`, if they are a whole document with no instruction."""
    earlier = tokens[: min(request.start, CLOSING_DISTANCE)]
    if (
        find_salutation(earlier, 0, MAX_SALUTATION_DISTANCE)
        and count_words(earlier) > MAX_SALUTATION_DISTANCE // 2
    ):
        return (
            DocumentType.LETTER
            if follows_closing(tokens, request) or SEQUENCE_WORDS.find_first(request.lead_in)
            else None
        )
    if count_words(earlier) < MIN_UNLABELLED_WORD_COUNT or get_key(request.lead_in, 0) not in (
        "then",
        "and",
        "also",
        "next",
        "separately",
    ):
        return None
    is_record = request.type not in NOTE_TYPES and infer_type(earlier) is DocumentType.ATTENDANCE_NOTE
    return DocumentType.ATTENDANCE_NOTE if is_record else None


def is_candidate(tokens: Tokens, request: Request) -> bool:
    lead_keys = list_keys(request.lead_in)
    names_existing_document = lead_keys[-1:] in (["the"], ["my"], ["that"], ["this"]) and not {
        "then",
        "now",
        "do",
        "finally",
        "next",
    } & set(lead_keys)
    refers_back = request.is_self_referring and not {"next", "second", "third", "last", "now"} & set(
        lead_keys
    )
    return not (
        names_existing_document or refers_back or is_task(tokens, request) or is_embedded(tokens, request)
    )


def starts_document(tokens: Tokens, request: Request, current: Request | None) -> bool:
    current_type = current.type if current else infer_unlabelled_type(tokens, request)
    if current_type is None or (
        current and count_words(tokens[current.end : request.start][:CONTENT_DISTANCE]) < 2
    ):
        return False
    is_after_closing = follows_closing(tokens, request)
    if current_type in CORRESPONDENCE_TYPES and not is_after_closing and is_before_closing(tokens, request):
        return False
    is_announced = is_after_closing or bool(SEQUENCE_WORDS.find_first(request.lead_in))
    if request.type in CORRESPONDENCE_TYPES and find_salutation(
        tokens, request.end, MAX_SALUTATION_DISTANCE // 2
    ):
        return True
    # "And one in Byrne" asks for another document of the same type.
    if request.noun[0].key == "one":
        return is_announced and current_type in (DocumentType.FEE_NOTE, DocumentType.NOTE)
    if current_type in NOTE_TYPES and is_action_point(tokens, request):
        return False
    if not (is_announced or request.starts_clause):
        return False
    return has_own_content(Boundary(tokens, request, current_type, is_announced, is_after_closing))


def follows_closing(tokens: Tokens, request: Request) -> bool:
    earlier = strip_boundaries(get_preceding(tokens, request.start, 8))
    return any(closings.match_before(earlier, len(earlier)) for closings in (CLOSINGS, INFORMAL_CLOSINGS))


def is_before_closing(tokens: Tokens, request: Request) -> bool:
    """Return whether the current letter's closing is still to come."""
    following = tokens[request.end : request.end + CLOSING_DISTANCE]
    closing = CLOSINGS.find_first(following)
    has_own_message = (
        request.type in CORRESPONDENCE_TYPES and request.has_article and has_message(tokens, request)
    )
    return bool(closing and not has_own_message and not find_salutation(following, 0, closing.start))


def is_action_point(tokens: Tokens, request: Request) -> bool:
    """Return whether a request in a note is a task, as in "email Orla and ask for the report"."""
    if TYPIST_CUES.find_first(request.lead_in) or get_key(tokens, request.end) == ":":
        return False
    is_verb = (
        request.type in CORRESPONDENCE_TYPES
        and not request.has_article
        and (
            request.noun[0].key in ("write", "reply")
            or get_key(tokens, request.start + len(request.lead_in) + len(request.noun)) != "to"
        )
    )
    return (
        is_verb
        or bool(TASK_CUES.find_first(request.lead_in))
        or get_token(tokens, request.start - 1).kind is TokenKind.LIST_ITEM
    )
