"""Finds the words outside any request that are not content: small talk and a matter's name."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.asides import ASIDES, CASE_WORDS
from backsheet.pipeline.stages.interpretation.instruction.directives import Header
from backsheet.pipeline.stages.interpretation.instruction.header import read_matter_name
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import (
    MAX_PREAMBLE_TOKEN_COUNT,
    find_withdrawal_start,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    find_salutation,
    parse_salutation,
    parse_vocative,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import VERSUS_WORDS, WORK_WORDS, has_finite_verb
from backsheet.pipeline.stages.sentences import find_sentence_start
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, count_words, get_token, has_key

AFTERTHOUGHT_CUES = load_phrases("instructions.afterthought_cues")
SMALL_TALK_WORDS = load_words("typist.small_talk_words")
SUBSTANTIVE_KINDS = (TokenKind.PERSON, TokenKind.MONEY, TokenKind.CITATION, TokenKind.PROVISION)
# Words before an instruction are small talk only if this many times as many words follow it.
MIN_CONTENT_RATIO = 1.5
MIN_NARRATIVE_TOKEN_COUNT = 5


def find_preamble(tokens: Tokens, first_request: range, document_type: DocumentType) -> range:
    """Return the small talk before an opening instruction, up to the first sentence with substance."""
    preamble = tokens[: first_request.start]
    following_word_count = count_words(tokens[first_request.stop :])
    if len(preamble) > MAX_PREAMBLE_TOKEN_COUNT or document_type is DocumentType.FEE_NOTE:
        return range(0)
    if find_withdrawal_start(tokens, first_request.start):
        return range(len(preamble))
    if document_type in CORRESPONDENCE_TYPES:
        if parse_salutation(tokens, first_request.stop) or parse_vocative(tokens, first_request.stop):
            return range(len(preamble))
        if find_salutation(preamble) or parse_vocative(preamble, 0):
            return range(0)
    is_afterthought = AFTERTHOUGHT_CUES.find_first(tokens[first_request.start : first_request.stop])
    if is_afterthought or following_word_count < MIN_CONTENT_RATIO * count_words(preamble):
        return range(0)
    for index, token in enumerate(preamble):
        is_event = document_type is DocumentType.ATTENDANCE_NOTE and token.key in WORK_WORDS
        start = find_sentence_start(preamble, index)
        if is_event or is_fact(token) or (token.ends_sentence and is_narrative(preamble[start:index])):
            return range(start)
    return range(len(preamble))


def is_narrative(sentence: Tokens) -> bool:
    """Small talk is short, or is about the speaker, the typist or their surroundings."""
    return (
        len(sentence) >= MIN_NARRATIVE_TOKEN_COUNT
        and has_finite_verb(sentence)
        and not has_key(sentence, SMALL_TALK_WORDS)
    )


def is_fact(token: Token) -> bool:
    is_calendar_date = token.kind is TokenKind.DATE and any(map(str.isdigit, token.text))
    return (
        token.kind in SUBSTANTIVE_KINDS
        or is_calendar_date
        or (token.is_party and token.is_capitalized)
        or token.key in CASE_WORDS
    )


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
