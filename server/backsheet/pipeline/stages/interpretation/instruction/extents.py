"""Extends a request over the remarks to the typist that go with it."""

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Recipient
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import TYPIST_WORDS
from backsheet.pipeline.stages.interpretation.instruction.directives import (
    Header,
    read_directive,
    skip_exclusion,
)
from backsheet.pipeline.stages.interpretation.instruction.header import RECIPIENT_CUES
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import (
    MAX_PREAMBLE_TOKEN_COUNT,
    find_withdrawal_start,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    MAX_EDGE_DISTANCE,
    REMARK_OPENERS,
    Request,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation, parse_vocative
from backsheet.pipeline.stages.interpretation.instruction.topics import REPORTED_SPEECH
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    PERSONAL_TITLES,
    SUBJECT_PRONOUNS,
    has_finite_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.matching.name_words import split_name
from backsheet.pipeline.stages.sentences import find_sentence_end
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    count_words,
    get_token,
    has_charges,
    has_key,
    strip_boundaries,
)

ADDRESS_CUES = load_phrases(
    "correspondence.recipient_cues", "correspondence.copy_cues", "correspondence.blind_copy_cues"
)
REMARK_WORDS = TYPIST_WORDS | load_words("instructions.remark_words")
MAX_VOCATIVE_DISTANCE = 30
MIN_CONTENT_WORD_COUNT = 4
# Up to this many words with no verb, beside a request, are part of it.
MAX_LABEL_TOKEN_COUNT = 8


def find_request_extent(
    tokens: Tokens, request: Request, document_type: DocumentType, header: Header
) -> range:
    start, end = request.start, find_remark_end(tokens, request, document_type)
    if document_type in CORRESPONDENCE_TYPES and not find_salutation(
        tokens[: min(start, MAX_PREAMBLE_TOKEN_COUNT)]
    ):
        end = find_message_start(tokens, request.end, header) or end
        # As in "Quick one to Gemma, email's fine".
        if (
            start <= MAX_LABEL_TOKEN_COUNT
            and is_verbless(tokens[:start])
            and not find_withdrawal_start(tokens, start)
            and end < len(tokens) - MIN_CONTENT_WORD_COUNT
        ):
            start = 0
    read_scattered_directives([*tokens[start : request.noun_start], *tokens[request.end : end]], header)
    if document_type in CORRESPONDENCE_TYPES and not header.recipients:
        # As in "Nuala Bonner, by letter".
        contacts = [
            token
            for token in tokens[start:end]
            if token.is_contact and not token.is_party and " " in token.text
        ]
        header.recipients = [
            Recipient(name=truncate_text(contact.text)) for contact in contacts if not header.copy_recipients
        ]
    return range(start, end)


def is_verbless(tokens: Tokens) -> bool:
    return len(tokens) <= MAX_LABEL_TOKEN_COUNT and not any(
        is_finite_verb(token.key) or token.key in SUBJECT_PRONOUNS for token in tokens
    )


def find_remark_end(tokens: Tokens, request: Request, document_type: DocumentType) -> int:
    """Return the end of "…, and it can go in Monday's post", or `request.end` if no remark follows."""
    end = find_sentence_end(tokens, request.end)
    remark = strip_boundaries(tokens[request.end : end])
    runs_into_content = request.is_retained or request.noun[0].key == "ask"
    if not 0 < len(remark) <= MAX_EDGE_DISTANCE or has_charges(remark) or runs_into_content:
        return request.end
    is_last = count_words(tokens[end : end + MAX_EDGE_DISTANCE]) < MIN_CONTENT_WORD_COUNT
    is_only_content = is_last and request.start <= MAX_EDGE_DISTANCE
    has_reader = document_type in (*CORRESPONDENCE_TYPES, DocumentType.BRIEF)
    is_message = REPORTED_SPEECH.find_first([token for token in remark if token.key != "that"])
    is_remark = has_reader and not is_message and (is_last or is_about_document(tokens, request, end))
    # As in "…, no more than that" and "…, the pair of them".
    is_empty_phrase = is_verbless(remark) and all(
        token.key in FUNCTION_WORDS or token.key in TYPIST_WORDS for token in remark
    )
    is_remark = is_remark or (is_empty_phrase and len(remark) > 2)
    return end if is_remark and not is_only_content else request.end


def is_about_document(tokens: Tokens, request: Request, end: int) -> bool:
    """Return whether the rest of the request's sentence describes the document and does not start it."""
    remark = strip_boundaries(tokens[request.end : end])
    follows_punctuation = tokens[request.end].is_boundary
    # A written mark ends one sentence, but a spoken "full stop" may come after several.
    has_written_end = get_token(tokens, end).end - get_token(tokens, end).start == 1
    if has_written_end and not follows_punctuation and is_verbless(remark):
        return remark[0].key not in ("thanks", "thank", "please", "sorry", "no", "nothing", "still")
    is_delimited = follows_punctuation or has_written_end or len(remark) <= MAX_LABEL_TOKEN_COUNT
    is_interruption = request.is_self_referring and request.start > 0
    is_comment = remark[0].key in REMARK_OPENERS - {"and", "as", "no", "nothing"} and refers_to_request(
        remark
    )
    return is_delimited and (is_interruption or is_comment)


def refers_to_request(remark: Tokens) -> bool:
    """Tell "because she is waiting for it" from the content "because bail was refused"."""
    return has_key(remark, REMARK_WORDS) or any(token.is_party for token in remark)


def find_message_start(tokens: Tokens, start: int, header: Header) -> int | None:
    """Return the index of the salutation, or of the sentence that opens with the recipient's name."""
    if salutation := find_salutation(tokens, start):
        return salutation.start
    for index, token in enumerate(tokens[start : start + MAX_VOCATIVE_DISTANCE], start):
        if token.kind in (TokenKind.DATE, TokenKind.MONEY):
            return None
        if (
            is_first_word(tokens, index)
            and parse_vocative(tokens, index)
            and is_possible_recipient(token, header)
        ):
            skipped = tokens[start:index]
            return index if refers_to_request(skipped) or not has_finite_verb(skipped) else None
    return None


def is_first_word(tokens: Tokens, index: int) -> bool:
    """With no punctuation, the message may start directly after the matter's name."""
    previous = tokens[index - 1]
    is_delimited = previous.is_party or (previous.is_boundary and previous.key != ",")
    return is_delimited and not ADDRESS_CUES.match_before(tokens, index)


def is_possible_recipient(token: Token, header: Header) -> bool:
    # "Ms Toner" may be greeted by a given name that the instruction lacks.
    if any(
        recipient.name.istitle() and PERSONAL_TITLES.isdisjoint(split_name(recipient.name))
        for recipient in header.recipients
    ):
        return header.has_recipient(token)
    return header.has_recipient(token) or (token.is_contact and not token.is_party and " " not in token.text)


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
        index = skip_exclusion(tokens, index) or read_directive(tokens, index, header) or index + 1
