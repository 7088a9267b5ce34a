"""Separates a segment into its instruction and its content."""

from dataclasses import dataclass

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import remove_asides
from backsheet.pipeline.stages.interpretation.instruction.directive_sentences import find_directives
from backsheet.pipeline.stages.interpretation.instruction.directives import Header
from backsheet.pipeline.stages.interpretation.instruction.extents import find_request_extent
from backsheet.pipeline.stages.interpretation.instruction.labels import (
    find_leading_matter_name,
    find_preamble,
)
from backsheet.pipeline.stages.interpretation.instruction.remarks import find_remarks
from backsheet.pipeline.stages.interpretation.instruction.request_parsing import find_requests
from backsheet.pipeline.stages.interpretation.instruction.requests import Request
from backsheet.pipeline.stages.interpretation.instruction.selection import select_requests
from backsheet.pipeline.stages.interpretation.instruction.small_talk import find_small_talk
from backsheet.pipeline.stages.interpretation.instruction.type_inference import infer_type
from backsheet.pipeline.stages.tokens import Token, Tokens, create_sentence_end


@dataclass(frozen=True)
class SeparatedDictation:
    type: DocumentType
    # The words that named the document, such as "opinion" or "tell". Empty if none did.
    noun: Tokens
    header: Header
    instruction_parts: list[Tokens]
    remarks: list[Tokens]
    preamble: Tokens
    content: Tokens


def separate_instruction(tokens: Tokens, hint_type: DocumentType | None) -> SeparatedDictation:
    requests = [
        request for request in select_requests(tokens, find_requests(tokens)) if fits_hint(request, hint_type)
    ]
    document_type = hint_type or (requests[0].type if requests else infer_type(tokens))
    header = Header()
    for request in sorted(requests, key=lambda request: request.start):
        header.merge(request.header)

    ranges = [find_request_extent(tokens, request, document_type, header) for request in requests]
    remarks = [tokens[request.end : extent.stop] for request, extent in zip(requests, ranges, strict=True)]
    preamble = (
        find_preamble(tokens, min(ranges, key=lambda indexes: indexes.start), document_type)
        if ranges
        else range(0)
    )
    if document_type in CORRESPONDENCE_TYPES:
        ranges += find_directives(tokens, collect_indexes(ranges), header)
    ranges += list(find_remarks(tokens, collect_indexes(ranges), document_type))
    # These are no part of the instruction, so they are flagged as omitted.
    omitted = [preamble]
    if document_type not in (*CORRESPONDENCE_TYPES, DocumentType.FEE_NOTE):
        omitted += find_small_talk(tokens, collect_indexes([preamble, *ranges]), document_type)
    ranges += find_leading_matter_name(tokens, collect_indexes(omitted + ranges), document_type, header)

    content = remove_asides(remove_indexes(tokens, collect_indexes(omitted + ranges)), document_type)
    parts = [tokens[indexes.start : indexes.stop] for indexes in merge_ranges(ranges)]
    noun = requests[0].noun if requests else []
    return SeparatedDictation(document_type, noun, header, parts, remarks, tokens[: preamble.stop], content)


def fits_hint(request: Request, hint_type: DocumentType | None) -> bool:
    """With a fee note hinted, "opinion on quantum" describes the work and is not an instruction."""
    if hint_type in (None, request.type) or (
        hint_type in CORRESPONDENCE_TYPES and request.type in CORRESPONDENCE_TYPES
    ):
        return True
    return request.type is DocumentType.NOTE or (
        request.is_unmistakable and request.type is not DocumentType.BRIEF
    )


def collect_indexes(ranges: list[range]) -> set[int]:
    return {index for indexes in ranges for index in indexes}


def merge_ranges(ranges: list[range]) -> list[range]:
    merged: list[range] = []
    for indexes in sorted(filter(None, ranges), key=lambda indexes: indexes.start):
        if merged and indexes.start <= merged[-1].stop + 1:
            merged[-1] = range(merged[-1].start, max(merged[-1].stop, indexes.stop))
        else:
            merged.append(indexes)
    return merged


def remove_indexes(tokens: Tokens, indexes: set[int]) -> list[Token]:
    """Each removed run leaves a sentence boundary, so that the words around it do not join."""
    content: list[Token] = []
    for index, token in enumerate(tokens):
        if index not in indexes:
            content.append(token)
        elif index - 1 not in indexes and content and not content[-1].ends_sentence:
            content.append(create_sentence_end(content[-1].end))
    return content
