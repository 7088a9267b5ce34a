"""Checks that a request is followed by the content of the document that it asks for."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.actions.clauses import find_first_action
from backsheet.pipeline.stages.interpretation.actions.definitions import NARRATIVE_SECTION
from backsheet.pipeline.stages.interpretation.instruction.requests import has_message
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.segmentation.boundaries import Boundary
from backsheet.pipeline.stages.sentences import find_sentence_end, is_punctuated, split_sentences
from backsheet.pipeline.stages.tokens import (
    LAYOUT_KINDS,
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
)

READER_CUES = load_phrases("segments.reader_cues")
SEQUENCE_WORDS = ("then", "next", "now")
MIN_CONTENT_WORD_COUNT = 3
MIN_BRIEF_WORD_COUNT = 12
MAX_FEE_STATEMENT_WORD_COUNT = 10


def has_own_content(boundary: Boundary) -> bool:
    request = boundary.request
    if request.type is DocumentType.FEE_NOTE:
        return has_charges(
            [*boundary.tokens[boundary.start : request.start], *boundary.content]
        ) and starts_fee_note(boundary)
    is_too_short = count_words(boundary.content) < MIN_CONTENT_WORD_COUNT
    if is_too_short or boundary.is_fee_line(MIN_CONTENT_WORD_COUNT + 1):
        return False
    if request.type in CORRESPONDENCE_TYPES:
        is_addressed = bool(request.header.recipients) or (
            boundary.is_after_ending and request.header.names_matter
        )
        return is_addressed and starts_correspondence(boundary)
    if is_part_of_sentence(boundary):
        return False
    return starts_brief(boundary) if request.type is DocumentType.BRIEF else starts_note(boundary)


def starts_fee_note(boundary: Boundary) -> bool:
    request = boundary.request
    if request.is_retained or request.noun[0].key in ("fees", "charge"):
        return is_own_fee_statement(boundary)
    # "A fee note for €750 is enclosed" only mentions one.
    if any(
        token.may_be_charge and get_key(boundary.content, index + 1) in ("is", "was", "has", "will")
        for index, token in enumerate(boundary.content[:MIN_CONTENT_WORD_COUNT])
    ):
        return False
    starts_line = get_token(boundary.tokens, request.start - 1).kind in LAYOUT_KINDS
    # As in "Invoice Byrne, …" and "Bill five hundred for the motion".
    is_imperative = not request.lead_in and (
        request.header.names_matter or get_token(boundary.content, 0).may_be_charge
    )
    is_requested = boundary.is_announced or starts_line or is_imperative or request.is_unmistakable
    return is_requested and (boundary.is_distinguished or boundary.current_type is not DocumentType.FEE_NOTE)


def is_own_fee_statement(boundary: Boundary) -> bool:
    """Tell a final "and my fee for today is 400" from a fee that a letter or a note only mentions."""
    if boundary.current_type is DocumentType.FEE_NOTE:
        return False
    is_final = count_words(boundary.content) <= MAX_FEE_STATEMENT_WORD_COUNT
    # In reported speech too, "and my fee is 400" may be part of the message.
    may_be_quotation = (
        boundary.current_type in CORRESPONDENCE_TYPES
        and has_key(boundary.request.noun, ("fee", "fees"))
        and len(boundary.request.lead_in) <= 1
    )
    if boundary.is_inside_message or (may_be_quotation and not boundary.is_after_ending):
        is_for_work_done = has_kind(boundary.content, TokenKind.DURATION) or has_key(
            boundary.content, ("today",)
        )
        return boundary.is_announced and is_final and is_for_work_done
    return boundary.is_announced or (is_final and boundary.current_type is DocumentType.ATTENDANCE_NOTE)


def starts_correspondence(boundary: Boundary) -> bool:
    request, content = boundary.request, boundary.content
    is_task_list = boundary.current_type in NOTE_TYPES and continues_task_list(content)
    if boundary.is_after_ending or (boundary.is_introduced and not is_task_list):
        return True
    is_message = has_message(boundary.tokens, request)
    if boundary.is_inside_message:
        # "Please email Tom and ask him" is said to the reader.
        is_noun = request.noun[0].key in ("email", "letter")
        is_next = has_key(request.lead_in, SEQUENCE_WORDS) and request.header.names_matter
        return (is_message or is_next) and is_noun and not has_key(request.lead_in, ("you", "please"))
    if boundary.current_type in CORRESPONDENCE_TYPES:
        # In "tell Orla to lodge it and tell the client", the second verb is Orla's task.
        is_verb = request.noun[0].key in ("tell", "ask", "let")
        return (boundary.is_announced and request.starts_clause) or (is_message and not is_verb)
    is_set_apart = content[0].ends_sentence or content[0].key == "-"
    if boundary.current_type is DocumentType.FEE_NOTE and not has_charges(content):
        return is_message or is_set_apart or has_key(request.lead_in, SEQUENCE_WORDS)
    return is_message or bool(
        is_set_apart and READER_CUES.find_first(content[: find_sentence_end(content, 1)])
    )


def continues_task_list(content: Tokens) -> bool:
    """Match what follows the request in "Then a letter to the client. Then close the file"."""
    if has_key(content, ("you", "your", "please", "i", "we")):
        return False
    sentences = split_sentences(content[find_sentence_end(content, 0) :])
    return not sentences or find_first_action(sentences[0].tokens, NARRATIVE_SECTION) is not None


def is_part_of_sentence(boundary: Boundary) -> bool:
    """Match "the next note I have is of a meeting", where punctuation shows that nothing is asked for."""
    request = boundary.request
    if (
        boundary.is_after_ending
        or request.is_unmistakable
        or not is_punctuated(boundary.tokens, request.start)
    ):
        return False
    is_complete = request.header.names_matter or boundary.content[0].is_boundary
    if has_key(request.lead_in, ("the",)):
        return not (request.starts_clause and is_complete)
    return request.is_task_list and not request.starts_clause


def starts_brief(boundary: Boundary) -> bool:
    if count_words(boundary.content) < MIN_BRIEF_WORD_COUNT or boundary.is_fee_line(MIN_BRIEF_WORD_COUNT):
        return False
    return boundary.is_introduced or (boundary.is_announced and boundary.is_distinguished)


def starts_note(boundary: Boundary) -> bool:
    request = boundary.request
    if boundary.is_after_ending:
        return True
    if request.is_retained or not (request.is_unmistakable or boundary.is_introduced):
        return False
    if boundary.current_type not in NOTE_TYPES:
        return True
    return boundary.is_distinguished or (boundary.is_introduced and boundary.current_type is not request.type)
