"""Finds the token ranges around a request that are not content either."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.instruction.asides import ASIDES
from backsheet.pipeline.stages.interpretation.instruction.header import (
    CORRESPONDENCE_TYPES,
    RECIPIENT_CUES,
    REPORTED_SPEECH,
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
    REMARK_OPENERS,
    has_charges,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    SUBJECT_PRONOUNS,
    VERSUS_WORDS,
    WORK_WORDS,
    is_finite_verb,
)
from backsheet.pipeline.stages.sentences import find_sentence_end, find_sentence_start
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    strip_boundaries,
)

RECIPIENT_DIRECTIVES = load_phrases("correspondence.recipient_directives")
SUBSTANTIVE_KINDS = (TokenKind.PERSON, TokenKind.MONEY, TokenKind.CITATION, TokenKind.PROVISION)
MAX_VOCATIVE_DISTANCE = 30
MIN_CONTENT_WORD_COUNT = 4
# Up to this many words with no verb, beside a request, are part of it.
MAX_LABEL_TOKEN_COUNT = 8


def find_request_extent(
    tokens: Tokens, request: Request, document_type: DocumentType, header: Header
) -> range:
    """Extend `request` over the remarks that go with it."""
    end = None
    if document_type in CORRESPONDENCE_TYPES and not find_salutation(
        tokens[: min(request.start, MAX_PREAMBLE_TOKEN_COUNT)]
    ):
        end = find_message_start(tokens, request.end, header)
    end = end or find_remark_end(tokens, request, document_type)
    earlier = tokens[: request.start] if request.start <= MAX_LABEL_TOKEN_COUNT else []
    is_labelled = (
        document_type in CORRESPONDENCE_TYPES
        and is_verbless(earlier)
        and not find_salutation(earlier)
        and end < len(tokens) - MIN_CONTENT_WORD_COUNT
    )
    read_scattered_directives(
        [*(earlier if is_labelled else []), *request.lead_in, *tokens[request.end : end]], header
    )
    return range(request.start - len(earlier) * is_labelled, end)


def is_verbless(tokens: Tokens) -> bool:
    return len(tokens) <= MAX_LABEL_TOKEN_COUNT and not any(
        is_finite_verb(token.key) or token.key in SUBJECT_PRONOUNS for token in tokens
    )


def find_remark_end(tokens: Tokens, request: Request, document_type: DocumentType) -> int:
    """Return the end of "…, and it can go in Monday's post", or `request.end` if no remark follows."""
    sentence_end = find_sentence_end(tokens, request.end)
    remark = strip_boundaries(tokens[request.end : sentence_end])
    is_last = (
        count_words(tokens[sentence_end : sentence_end + MAX_TRAILING_TOKEN_COUNT]) < MIN_CONTENT_WORD_COUNT
    )
    if (
        not remark
        or len(remark) > MAX_TRAILING_TOKEN_COUNT
        or has_charges(remark)
        or request.is_retained
        or (is_last and request.start <= MAX_TRAILING_TOKEN_COUNT)
    ):
        return request.end
    if document_type in (*CORRESPONDENCE_TYPES, DocumentType.BRIEF):
        is_set_apart = (
            tokens[request.end].is_boundary
            or len(remark) <= MAX_LABEL_TOKEN_COUNT
            or is_punctuated(tokens, sentence_end)
        )
        is_label = (
            is_verbless(remark)
            and not tokens[request.end].is_boundary
            and remark[0].key not in ("thanks", "thank", "please", "sorry")
            and is_punctuated(tokens, sentence_end)
        )
        is_remark = (
            is_last
            or is_label
            or (
                is_set_apart
                and (
                    (request.is_self_referring and request.start > 0)
                    or remark[0].key in REMARK_OPENERS - {"and", "as", "no", "nothing"}
                )
            )
        )
        return (
            sentence_end
            if is_remark
            and not REPORTED_SPEECH.find_first([token for token in remark if token.key != "that"])
            else request.end
        )
    has_substance = any(
        token.key in WORK_WORDS
        or token.kind in (TokenKind.PERSON, TokenKind.DATE, TokenKind.RATE)
        or token.key in ("vat", "rate")
        for token in remark
    )
    return (
        sentence_end
        if remark[0].key in ("so", "not", "because", "since", "rather", "while") and not has_substance
        else request.end
    )


def is_punctuated(tokens: Tokens, sentence_end: int) -> bool:
    """Return whether the sentence ends with a written mark. A spoken "full stop" may end several."""
    mark = get_token(tokens, sentence_end)
    return mark.end - mark.start == 1


def find_message_start(tokens: Tokens, start: int, header: Header) -> int | None:
    """Return the index of the salutation, or of the sentence that opens with the recipient's name."""
    if salutation := find_salutation(tokens, start):
        return salutation.start
    for index in range(start, min(len(tokens), start + MAX_VOCATIVE_DISTANCE)):
        is_recipient = is_possible_recipient(tokens[index], header)
        if tokens[index].dates or tokens[index].kind is TokenKind.MONEY:
            break
        if (
            is_recipient
            and tokens[index - 1].is_boundary
            and tokens[index - 1].key != ","
            and parse_vocative(tokens, index)
        ):
            return index
    return None


def is_possible_recipient(token: Token, header: Header) -> bool:
    if token.kind is not TokenKind.PERSON:
        return False
    return any(token.text.split()[-1] in recipient.name for recipient in header.recipients) or (
        token.is_contact
        and not token.is_party
        and " " not in token.text
        and not any(recipient.name.istitle() for recipient in header.recipients)
    )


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
        found.is_matter_unknown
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
