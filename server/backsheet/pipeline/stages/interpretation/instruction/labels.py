"""Finds the words outside any request that are not content: small talk, directives and a matter's name."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import ASIDES
from backsheet.pipeline.stages.interpretation.instruction.directives import Header, read_directive
from backsheet.pipeline.stages.interpretation.instruction.header import read_header, read_matter_name
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import MAX_PREAMBLE_TOKEN_COUNT
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.requests import MAX_EDGE_DISTANCE
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    parse_salutation,
    parse_vocative,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import VERSUS_WORDS, WORK_WORDS
from backsheet.pipeline.stages.sentences import find_sentence_start
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_token, has_key

RECIPIENT_DIRECTIVES = load_phrases("correspondence.recipient_directives", "segments.next_recipient_cues")
SUBSTANTIVE_KINDS = (TokenKind.PERSON, TokenKind.MONEY, TokenKind.CITATION, TokenKind.PROVISION)
# Words before an instruction are small talk only if this many times as many words follow it.
MIN_CONTENT_RATIO = 1.5


def find_preamble(tokens: Tokens, first_request: range, document_type: DocumentType) -> range:
    """Return the small talk before an opening instruction, up to the first sentence with substance."""
    preamble = tokens[: first_request.start]
    following_word_count = count_words(tokens[first_request.stop :])
    if len(preamble) > MAX_PREAMBLE_TOKEN_COUNT or document_type is DocumentType.FEE_NOTE:
        return range(0)
    if document_type in CORRESPONDENCE_TYPES:
        if parse_salutation(tokens, first_request.stop) or parse_vocative(tokens, first_request.stop):
            return range(len(preamble))
        if find_salutation(preamble) or parse_vocative(preamble, 0):
            return range(0)
    if following_word_count < MIN_CONTENT_RATIO * count_words(preamble):
        return range(0)
    for index, token in enumerate(preamble):
        is_event = document_type is DocumentType.ATTENDANCE_NOTE and token.key in WORK_WORDS
        if token.kind in SUBSTANTIVE_KINDS or (token.is_party and token.is_capitalized) or is_event:
            return range(find_sentence_start(preamble, index))
    return range(len(preamble))


def find_directives(tokens: Tokens, excluded_indexes: set[int], header: Header) -> list[range]:
    """Read each sentence of a letter or email that only gives a recipient, subject or marking."""
    ranges: list[range] = []
    index = 0
    while index < len(tokens):
        previous = get_token(tokens, index - 1)
        is_first_word = previous.ends_sentence or previous.key in ("sincerely", "faithfully", "regards")
        is_candidate = is_first_word and index not in excluded_indexes and not tokens[index].is_boundary
        end = read_directive_sentence(tokens, index, header) if is_candidate else None
        if end:
            ranges.append(range(index, end))
        index = end or index + 1
    return ranges


def read_directive_sentence(tokens: Tokens, index: int, header: Header) -> int | None:
    found = Header()
    directive_end = read_recipient_directive(tokens, index, found) or read_directive(tokens, index, found)
    if directive_end is None:
        return None
    end = read_header(tokens, directive_end, DocumentType.EMAIL, found)
    if not (get_token(tokens, end).ends_sentence or parse_salutation(tokens, end)):
        return None
    header.merge(found)
    return end


def read_recipient_directive(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = RECIPIENT_DIRECTIVES.match_at(tokens, index)
    is_at_edge = index <= MAX_EDGE_DISTANCE or len(tokens) - index <= MAX_EDGE_DISTANCE
    parsed = parse_recipients(tokens, cue.end, allows_unknown=False) if cue and is_at_edge else None
    if parsed is None:
        return None
    header.recipients = parsed.recipients
    return parsed.end


def find_leading_matter_name(
    tokens: Tokens, excluded_indexes: set[int], document_type: DocumentType, header: Header
) -> list[range]:
    """Return the range of a matter's name that opens the content as a label, if there is one."""
    start = skip_to_content(tokens, 0, excluded_indexes)
    if salutation := parse_salutation(tokens, start):
        start = skip_to_content(tokens, salutation.end, excluded_indexes)
    elif document_type in CORRESPONDENCE_TYPES and parse_vocative(tokens, start):
        return []
    found = Header()
    limit = min((index for index in excluded_indexes if index > start), default=len(tokens))
    end = read_matter_name(tokens[:limit], ASIDES.skip_forward(tokens, start), found)
    if end is None:
        return []
    is_case_name = not found.is_matter_unknown or (
        has_key(tokens[start:end], VERSUS_WORDS) and not header.names_matter
    )
    precedes_request = not excluded_indexes.isdisjoint((end, end + 1))
    if not (
        is_case_name
        and (precedes_request or document_type is DocumentType.FEE_NOTE or is_set_apart(tokens, start, end))
    ):
        return []
    header.merge(found)
    return [range(start, end)]


def is_set_apart(tokens: Tokens, start: int, end: int) -> bool:
    """A comma sets apart only a whole case name, because it also follows the name in "Kinsella, who …"."""
    following = get_token(tokens, end)
    return (
        following.ends_sentence or following.key in ("-", ":") or (following.key == "," and end - start > 2)
    )


def skip_to_content(tokens: Tokens, index: int, excluded_indexes: set[int]) -> int:
    while index < len(tokens) and (index in excluded_indexes or tokens[index].is_boundary):
        index += 1
    return index
