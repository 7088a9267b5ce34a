"""Recognises an instruction in the middle or at the end of a dictation."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import is_statement
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    MAX_EDGE_DISTANCE,
    REMARK_OPENERS,
    Request,
    is_embedded,
    is_task,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation, parse_vocative
from backsheet.pipeline.stages.lexicon.word_classes import SECOND_PERSON_WORDS
from backsheet.pipeline.stages.tokens import Tokens, get_token, has_charges, has_key

# With one of these, a final "an opinion" is work still to be done.
DRAFTING_VERBS = ("draft", "prepare", "write", "send", "get", "file", "start")


def is_later_instruction(tokens: Tokens, request: Request) -> bool:
    if (
        request.is_retained
        or request.is_task_list
        or is_embedded(tokens, request)
        or is_task(tokens, request)
        or is_statement(tokens, request)
    ):
        return False
    if not (request.has_header or is_complete(tokens, request)):
        is_attendance = request.type is DocumentType.ATTENDANCE_NOTE and has_key(request.lead_in, ("as",))
        return request.is_self_referring and (request.is_unmistakable or is_attendance)
    # "That is my advice" is said to the reader.
    if (
        request.type is DocumentType.BRIEF
        and has_key(request.lead_in[-3:], ("my", "the"))
        and not (request.has_header or request.is_unmistakable)
    ):
        return False
    return (
        is_self_instruction(tokens, request)
        if request.is_self_referring
        else is_document_label(tokens, request)
    )


def is_complete(tokens: Tokens, request: Request) -> bool:
    following = get_token(tokens, request.end)
    return following.is_boundary or following.key in REMARK_OPENERS


def is_trailing(tokens: Tokens, request: Request) -> bool:
    return len(tokens) - request.end <= MAX_EDGE_DISTANCE


def is_self_instruction(tokens: Tokens, request: Request) -> bool:
    """In the middle of a letter, "make this an email" is for the typist but "send it by email" is not."""
    is_clause = len(request.lead_in) > 2 or request.starts_clause or request.end >= len(tokens) - 1
    may_be_for_reader = request.type in CORRESPONDENCE_TYPES and not has_key(
        request.lead_in, ("this", "make", "be")
    )
    return is_clause and (is_trailing(tokens, request) or not may_be_for_reader)


def is_document_label(tokens: Tokens, request: Request) -> bool:
    """Return whether a request with no pronoun, such as "fee note to Donal", labels the dictation."""
    is_final = is_trailing(tokens, request) and is_complete(tokens, request)
    if request.is_unmistakable:
        return request.type is not DocumentType.BRIEF or (
            is_final and request.starts_clause and not has_charges(tokens)
        )
    is_set_apart = request.starts_clause or request.has_header
    if request.type is DocumentType.FEE_NOTE:
        return is_set_apart and has_charges(tokens)
    if request.type in CORRESPONDENCE_TYPES:
        return is_final and is_set_apart and follows_message(tokens, request)
    return is_final and is_introduced(tokens, request) and not has_key(request.lead_in, DRAFTING_VERBS)


def is_introduced(tokens: Tokens, request: Request) -> bool:
    return request.starts_clause or (
        bool(request.lead_in) and (request.has_header or request.end >= len(tokens))
    )


def follows_message(tokens: Tokens, request: Request) -> bool:
    """Tell "Email to Orla, please" after a message from "Email Orla" at the end of a list of tasks."""
    is_greeted = find_salutation(tokens) or parse_vocative(tokens, 0)
    return (
        bool(is_greeted)
        or tokens[request.end - 1].key == "please"
        or has_key(tokens[: request.start], SECOND_PERSON_WORDS)
    )
