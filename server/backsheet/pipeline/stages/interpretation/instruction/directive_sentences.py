"""Reads each sentence of a letter or email that only gives a recipient, subject or marking."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.instruction.asides import skip_boundaries_backward
from backsheet.pipeline.stages.interpretation.instruction.directives import Header, read_directive
from backsheet.pipeline.stages.interpretation.instruction.header import read_header
from backsheet.pipeline.stages.interpretation.instruction.recipients import ParsedRecipients, parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.requests import MAX_EDGE_DISTANCE
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    MAX_SALUTATION_INDEX,
    find_salutation,
    parse_salutation,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.tokens import Tokens, get_preceding, get_token, has_key

RECIPIENT_DIRECTIVES = load_phrases("correspondence.recipient_directives", "segments.next_recipient_cues")
REDIRECTION_CUES = load_phrases("correspondence.redirection_cues")
OTHER_DOCUMENT_CUES = load_phrases("correspondence.other_document_cues")
SIGN_OFFS = load_phrases("correspondence.closings", "correspondence.informal_closings")
MAX_ANTECEDENT_DISTANCE = 80
MAX_SIGNATURE_TOKEN_COUNT = 6


def find_directives(tokens: Tokens, excluded_indexes: set[int], header: Header) -> list[range]:
    ranges: list[range] = []
    index = 0
    while index < len(tokens):
        previous = get_token(tokens, index - 1)
        is_first_word = previous.ends_sentence or previous.key in ("sincerely", "faithfully", "regards")
        end = None
        if is_first_word and index not in excluded_indexes and not tokens[index].is_boundary:
            follows_request = skip_boundaries_backward(tokens, index) - 1 in excluded_indexes
            end = read_directive_sentence(tokens, index, header, follows_request=follows_request)
        if end:
            ranges.append(range(index, end))
        index = end or index + 1
    return ranges


def read_directive_sentence(
    tokens: Tokens, index: int, header: Header, *, follows_request: bool
) -> int | None:
    is_at_edge = index <= MAX_EDGE_DISTANCE or len(tokens) - index <= MAX_EDGE_DISTANCE
    addressed = parse_recipient_directive(tokens, index) if is_at_edge else None
    found = Header(recipients=addressed.recipients if addressed else [])
    directive_end = addressed.end if addressed else read_directive(tokens, index, found)
    if directive_end is None:
        return None
    end = read_header(tokens, directive_end, DocumentType.EMAIL, found)
    if not (get_token(tokens, end).ends_sentence or parse_salutation(tokens, end)):
        return None
    if not follows_request and is_said_to_reader(tokens, index, found):
        return None
    if addressed and header.recipients and header.recipient_words.isdisjoint(found.recipient_words):
        # Once a message to Orla has begun, "send it to the client" is said to her.
        if not (follows_request and REDIRECTION_CUES.match_at(tokens, index)):
            return None
        header.recipients = found.recipients
    header.merge(found)
    return end


def is_said_to_reader(tokens: Tokens, index: int, found: Header) -> bool:
    """Match the last sentence of "I attach the notice. Copy it to Tom" and "Dear Orla, … Send it to Tom"."""
    earlier = get_preceding(tokens, index, MAX_ANTECEDENT_DISTANCE)
    is_after_closing = SIGN_OFFS.find_first(earlier[-MAX_SIGNATURE_TOKEN_COUNT:])
    if is_after_closing or has_key(tokens[index : index + 3], ("cc", "bcc", "this", "subject", "oh")):
        return False
    salutation = find_salutation(tokens, 0, min(index, MAX_SALUTATION_INDEX))
    greets_another = (
        salutation
        and found.recipients
        and salutation.names
        and not any(map(found.has_recipient, salutation.names))
    )
    return bool(greets_another or OTHER_DOCUMENT_CUES.find_first(earlier))


def parse_recipient_directive(tokens: Tokens, index: int) -> ParsedRecipients | None:
    cue = RECIPIENT_DIRECTIVES.match_at(tokens, REDIRECTION_CUES.skip_forward(tokens, index))
    return parse_recipients(tokens, cue.end, allows_unknown=False) if cue else None


def is_redirection(sentence: Tokens) -> bool:
    """Match "Actually, send that to the client"."""
    return bool(REDIRECTION_CUES.match_at(sentence, 0) and parse_recipient_directive(sentence, 0))
