"""A position where one document may end and another start."""

from dataclasses import dataclass
from functools import cached_property

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.requests import Request
from backsheet.pipeline.stages.interpretation.instruction.salutations import is_greeted
from backsheet.pipeline.stages.interpretation.instruction.topics import REPORTED_SPEECH
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.segmentation.endings import find_start_after_ending, follows_sign_off
from backsheet.pipeline.stages.tokens import Tokens, get_token, has_charges, has_key, skip_key

CONNECTORS = load_phrases("segments.connectors")
# How far after a request its content is looked for, in tokens.
CONTENT_DISTANCE = 40
# How much of a document any rule reads, in tokens, so that a long transcript takes linear time.
MAX_DOCUMENT_DISTANCE = 400


@dataclass(frozen=True)
class Boundary:
    """A request that may end a document of `current_type` and start another."""

    tokens: Tokens
    request: Request
    current_type: DocumentType
    # The request for the current document, if it had one.
    current_request: Request | None

    @property
    def content_start(self) -> int:
        """The start of the current document's content, which comes before "that's the attendance note"."""
        current = self.current_request
        return 0 if current is None or (current.is_self_referring and current.start) else current.end

    @cached_property
    def start_after_ending(self) -> int | None:
        start = find_start_after_ending(self.tokens, self.request.start)
        return start if start and start > self.content_start else None

    @property
    def start(self) -> int:
        return self.start_after_ending or self.request.start

    @property
    def content(self) -> Tokens:
        return self.tokens[self.request.end : self.request.end + CONTENT_DISTANCE]

    @property
    def is_after_ending(self) -> bool:
        return self.start_after_ending is not None

    @property
    def is_announced(self) -> bool:
        tokens, request = self.tokens, self.request
        return (
            self.is_after_ending or has_connector(tokens, request) or follows_sign_off(tokens, request.start)
        )

    @property
    def is_inside_message(self) -> bool:
        """Whether the request may be said to a reader. After "tell Orla that …", it is said to the typist."""
        current = self.current_request
        is_reported = current and (
            current.noun[0].key in ("tell", "let")
            or REPORTED_SPEECH.match_at(self.tokens, skip_key(self.tokens, current.end, ","))
        )
        return self.current_type in CORRESPONDENCE_TYPES and not (is_reported or self.is_after_ending)

    @property
    def is_introduced(self) -> bool:
        """As in "then a letter" and "now do the attendance"."""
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

    @property
    def is_greeted(self) -> bool:
        request = self.request
        return request.type in CORRESPONDENCE_TYPES and is_greeted(
            self.tokens, request.end, request.recipient_words
        )

    def get_current_content(self, end: int) -> Tokens:
        return self.tokens[max(self.content_start, end - MAX_DOCUMENT_DISTANCE) : end]

    def is_fee_line(self, token_count: int) -> bool:
        """Return whether the request only describes billed work, as in "then a letter, half an hour"."""
        return self.current_type is DocumentType.FEE_NOTE and has_charges(self.content[:token_count])


def has_connector(tokens: Tokens, request: Request) -> bool:
    """Match "then a letter" and "a letter to Orla as well"."""
    trailing = CONNECTORS.match_before(tokens, request.end) if request.has_header else None
    return bool(trailing or CONNECTORS.find_first(request.lead_in))
