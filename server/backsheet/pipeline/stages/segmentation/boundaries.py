"""Checks that a request is followed by the content of the document that it asks for."""

from dataclasses import dataclass

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.actions.clauses import find_first_action
from backsheet.pipeline.stages.interpretation.actions.definitions import NARRATIVE_SECTION
from backsheet.pipeline.stages.interpretation.instruction.requests import Request, has_message
from backsheet.pipeline.stages.interpretation.instruction.salutations import parse_salutation, parse_vocative
from backsheet.pipeline.stages.lexicon.word_classes import SECOND_PERSON_WORDS
from backsheet.pipeline.stages.sentences import find_sentence_end, split_sentences
from backsheet.pipeline.stages.tokens import (
    LAYOUT_KINDS,
    TokenKind,
    Tokens,
    count_words,
    get_token,
    has_charges,
    has_key,
)

MIN_CONTENT_WORD_COUNT = 3
MIN_BRIEF_WORD_COUNT = 12
MAX_FEE_STATEMENT_WORD_COUNT = 10
# How far after a request its content is looked for, in tokens.
CONTENT_DISTANCE = 40
MAX_GREETING_DISTANCE = 8


@dataclass(frozen=True)
class Boundary:
    """A request that may end a document of `current_type` and start another."""

    tokens: Tokens
    request: Request
    current_type: DocumentType
    # The request for the current document, if it had one.
    current_request: Request | None
    # Whether an ending, or a word such as "then", comes before the request.
    is_announced: bool
    is_after_ending: bool

    @property
    def content(self) -> Tokens:
        return self.tokens[self.request.end : self.request.end + CONTENT_DISTANCE]

    @property
    def is_introduced(self) -> bool:
        """As in "then a letter" and "now do the attendance."."""
        is_set_apart = has_key(self.request.lead_in, ("the",)) and get_token(self.content, 0).ends_sentence
        return self.is_after_ending or (self.is_announced and (self.request.has_article or is_set_apart))

    @property
    def is_distinguished(self) -> bool:
        """As in "a fee note in Byrne" and "another fee note"."""
        return (
            self.is_after_ending
            or self.request.header.names_matter
            or has_key(self.request.lead_in, ("another", "separate", "second"))
        )

    def is_fee_line(self, token_count: int) -> bool:
        """Return whether the request only describes billed work, as in "then a letter, half an hour"."""
        return self.current_type is DocumentType.FEE_NOTE and has_charges(self.content[:token_count])


def has_own_content(boundary: Boundary) -> bool:
    if boundary.request.type is DocumentType.FEE_NOTE:
        return has_charges(boundary.content) and starts_fee_note(boundary)
    if count_words(boundary.content) < MIN_CONTENT_WORD_COUNT or boundary.is_fee_line(
        MIN_CONTENT_WORD_COUNT + 1
    ):
        return False
    if boundary.request.type in CORRESPONDENCE_TYPES:
        return starts_correspondence(boundary)
    return starts_brief(boundary) if boundary.request.type is DocumentType.BRIEF else starts_note(boundary)


def starts_fee_note(boundary: Boundary) -> bool:
    request = boundary.request
    if request.is_retained or request.noun[0].key in ("fees", "charge"):
        return is_own_fee_statement(boundary)
    starts_line = get_token(boundary.tokens, request.start - 1).kind in LAYOUT_KINDS
    is_requested = boundary.is_announced or starts_line or request.is_unmistakable
    return is_requested and (boundary.is_distinguished or boundary.current_type is not DocumentType.FEE_NOTE)


def is_own_fee_statement(boundary: Boundary) -> bool:
    """Tell a final "and my fee for today is 400" from a fee that a letter or a note only mentions."""
    if boundary.current_type is DocumentType.FEE_NOTE:
        return False
    is_final = count_words(boundary.content) <= MAX_FEE_STATEMENT_WORD_COUNT
    if boundary.current_type not in CORRESPONDENCE_TYPES:
        return boundary.is_announced or (is_final and boundary.current_type is DocumentType.ATTENDANCE_NOTE)
    is_for_work_done = any(
        token.kind is TokenKind.DURATION or token.key == "today" for token in boundary.content
    )
    return boundary.is_after_ending or (boundary.is_announced and is_final and is_for_work_done)


def starts_correspondence(boundary: Boundary) -> bool:
    request = boundary.request
    if not request.header.recipients:
        return False
    if boundary.is_introduced and not (
        boundary.current_type in NOTE_TYPES
        and continues_task_list(boundary.content)
        and not boundary.is_after_ending
    ):
        return True
    if boundary.current_type not in CORRESPONDENCE_TYPES:
        first_sentence = boundary.content[: find_sentence_end(boundary.content, 1)]
        speaks_to_reader = first_sentence[0].ends_sentence and has_key(
            first_sentence, SECOND_PERSON_WORDS | {"please"}
        )
        return speaks_to_reader or has_message(boundary.tokens, request)
    # After "tell Orla that …", the speaker is still talking to the typist.
    if boundary.current_request and boundary.current_request.noun[0].key in ("tell", "let"):
        return boundary.is_announced and request.starts_clause
    # Inside a message, "please email Tom and ask him" is said to the reader.
    is_said_to_reader = has_key(request.lead_in, ("you", "please")) or request.noun[0].key not in (
        "email",
        "letter",
    )
    return has_message(boundary.tokens, request) and not is_said_to_reader


def is_greeted(tokens: Tokens, start: int, recipient_name: str) -> bool:
    """Return whether a salutation, or a sentence that opens with `recipient_name`, soon follows `start`."""
    return any(
        parse_salutation(tokens, index)
        or (
            tokens[index].text in recipient_name.split()
            and (index == start or tokens[index - 1].ends_sentence)
            and parse_vocative(tokens, index)
        )
        for index in range(start, min(len(tokens), start + MAX_GREETING_DISTANCE))
    )


def continues_task_list(content: Tokens) -> bool:
    """Match what follows the request in "Then a letter to the client. Then close the file"."""
    if has_key(content, ("you", "your", "please", "i", "we")):
        return False
    sentences = split_sentences(content[find_sentence_end(content, 0) :])
    return not sentences or find_first_action(sentences[0].tokens, NARRATIVE_SECTION) is not None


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
