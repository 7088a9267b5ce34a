"""Finds the token ranges around a request that are not content either."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.instruction.asides import ASIDES
from backsheet.pipeline.stages.interpretation.instruction.header import (
    CORRESPONDENCE_TYPES,
    RECIPIENT_CUES,
    Header,
    read_directive,
    read_header,
    read_matter_name,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.requests import Request
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    parse_salutation,
    parse_vocative,
)
from backsheet.pipeline.stages.interpretation.instruction.selection import (
    MAX_PREAMBLE_TOKEN_COUNT,
    MAX_TRAILING_TOKEN_COUNT,
    has_charges,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import VERSUS_WORDS, WORK_WORDS
from backsheet.pipeline.stages.sentences import find_sentence_end, find_sentence_start
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_key, get_token

RECIPIENT_DIRECTIVES = load_phrases("correspondence.recipient_directives")
SUBSTANTIVE_KINDS = (TokenKind.PERSON, TokenKind.MONEY, TokenKind.CITATION, TokenKind.PROVISION)
MAX_VOCATIVE_DISTANCE = 30


def find_request_extent(
    tokens: Tokens, request: Request, document_type: DocumentType, header: Header
) -> range:
    """Extend `request` over the remarks that go with it."""
    if document_type in CORRESPONDENCE_TYPES and not find_salutation(
        tokens[: request.start][-MAX_PREAMBLE_TOKEN_COUNT:]
    ):
        message_start = find_message_start(tokens, request.end, header)
        if message_start is not None:
            read_scattered_directives(tokens[request.end : message_start], header)
            return range(request.start, message_start)
    sentence_end = find_sentence_end(tokens, request.end)
    remainder = tokens[request.end : sentence_end]
    is_last = (
        request.start > MAX_TRAILING_TOKEN_COUNT
        and len(remainder) <= MAX_TRAILING_TOKEN_COUNT
        and sentence_end >= len(tokens) - 1
    )
    has_content = has_charges(remainder) or document_type in (
        DocumentType.NOTE,
        DocumentType.ATTENDANCE_NOTE,
        DocumentType.FEE_NOTE,
    )
    if is_last and not has_content:
        read_scattered_directives(remainder, header)
        return range(request.start, sentence_end)
    return range(request.start, request.end)


def find_message_start(tokens: Tokens, start: int, header: Header) -> int | None:
    """Return the index of the salutation, or of the sentence that opens with the recipient's name."""
    if salutation := find_salutation(tokens, start):
        return salutation.start
    for index in range(start, min(len(tokens), start + MAX_VOCATIVE_DISTANCE)):
        is_recipient = tokens[index].kind is TokenKind.PERSON and any(
            tokens[index].text.split()[-1] in recipient.name for recipient in header.recipients
        )
        if (
            is_recipient
            and tokens[index - 1].is_boundary
            and tokens[index - 1].key != ","
            and parse_vocative(tokens, index)
        ):
            return index
    return None


def read_scattered_directives(tokens: Tokens, header: Header) -> None:
    index = 0
    while index < len(tokens):
        cue = RECIPIENT_CUES.match_at(tokens, index)
        if (
            cue
            and not header.recipients
            and (parsed := parse_recipients(tokens, cue.end, allows_unknown=False))
        ):
            header.recipients = parsed.recipients
        index = read_directive(tokens, index, header) or index + 1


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
    if following_word_count < 1.5 * count_words(preamble):
        return range(0)
    for index, token in enumerate(preamble):
        is_event = document_type is DocumentType.ATTENDANCE_NOTE and token.key in WORK_WORDS
        if token.kind in SUBSTANTIVE_KINDS or (token.is_party and token.is_capitalized) or is_event:
            return range(find_sentence_start(preamble, index))
    return range(len(preamble))


def find_directives(tokens: Tokens, excluded_indexes: set[int], header: Header) -> list[range]:
    """Read each sentence of a letter or email that only gives a recipient, subject or marking."""
    ranges: list[range] = []
    for index, token in enumerate(tokens):
        starts_sentence = get_token(tokens, index - 1).ends_sentence or get_key(tokens, index - 1) in (
            "sincerely",
            "faithfully",
            "regards",
        )
        if (
            index in excluded_indexes
            or token.is_boundary
            or not starts_sentence
            or (ranges and index < ranges[-1].stop)
        ):
            continue
        found = Header()
        end = read_recipient_directive(tokens, index, found) or read_directive(tokens, index, found)
        end = end and read_header(tokens, end, DocumentType.EMAIL, found)
        if end and (get_token(tokens, end).ends_sentence or parse_salutation(tokens, end)):
            header.merge(found)
            ranges.append(range(index, end))
    return ranges


def read_recipient_directive(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = RECIPIENT_DIRECTIVES.match_at(tokens, index)
    is_at_edge = index <= MAX_TRAILING_TOKEN_COUNT or len(tokens) - index <= MAX_TRAILING_TOKEN_COUNT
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
    end = read_matter_name(tokens, ASIDES.skip_forward(tokens, start), found)
    if end is None or (
        found.unknown_matter_name
        and (header.names_matter or VERSUS_WORDS.isdisjoint(token.key for token in tokens[start:end]))
    ):
        return []
    following = get_token(tokens, end)
    is_label = (
        following.ends_sentence
        or following.key in ("-", ":")
        or end in excluded_indexes
        or end + 1 in excluded_indexes
    )
    if not (is_label or document_type is DocumentType.FEE_NOTE or (following.key == "," and end - start > 2)):
        return []
    header.merge(found)
    return [range(start, end)]


def skip_to_content(tokens: Tokens, index: int, excluded_indexes: set[int]) -> int:
    while index < len(tokens) and (index in excluded_indexes or tokens[index].is_boundary):
        index += 1
    return index
