"""Finds every phrase that may ask for a document, such as "can you do a quick letter to Orla"."""

from dataclasses import dataclass
from itertools import takewhile

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.actions.due_dates import starts_with_deadline
from backsheet.pipeline.stages.interpretation.instruction.header import (
    CORRESPONDENCE_TYPES,
    COURTESIES,
    MARKINGS,
    REPORTED_SPEECH,
    Header,
    read_header,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation, parse_vocative
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_preceding, get_token, has_key, skip_key

NOUNS = load_phrases("instructions.nouns")
UNMISTAKABLE_NOUNS = load_phrases("instructions.unmistakable_nouns")
RETAINED_NOUNS = load_phrases("instructions.retained_nouns")
TASK_LIST_NOUNS = load_phrases("instructions.task_list_nouns")
ATTENDANCE_EVENTS = load_words("instructions.attendance_events")
LEAD_INS = load_phrases("instructions.lead_ins", "correspondence.markings")
CLAUSE_OPENERS = load_phrases("instructions.clause_openers")
SELF_REFERENCES = load_phrases("instructions.self_references")
MENTION_FOLLOWERS = load_words("instructions.mention_followers")
VERBS_WITH_RECIPIENT = load_words("instructions.verbs_with_recipient")
# These ask for a document only when a recipient follows.
RECIPIENT_DEPENDENT_VERBS = ("tell", "ask", "ping", "write", "reply", "mail", "post", "charge")
INDIRECT_OBJECT_VERBS = ("send", "drop", "ping", "shoot", "write", "fire", "let")
MAX_LEAD_IN_TOKEN_COUNT = 24
# How far after a request its message's salutation may be, in tokens.
MAX_SALUTATION_DISTANCE = 16


@dataclass(frozen=True)
class Request:
    type: DocumentType
    start: int
    end: int
    lead_in: Tokens
    noun: Tokens
    header: Header
    starts_clause: bool
    # Whether it is about the dictation itself, as in "put that on a fee note".
    is_self_referring: bool

    @property
    def is_unmistakable(self) -> bool:
        return bool(UNMISTAKABLE_NOUNS.find_first(self.noun))

    @property
    def is_retained(self) -> bool:
        return RETAINED_NOUNS.get_value(self.noun) is not None

    @property
    def is_task_list(self) -> bool:
        return TASK_LIST_NOUNS.get_value(self.noun) is not None

    @property
    def has_article(self) -> bool:
        return has_key(self.lead_in, ("a", "an", "another", "new", "separate", "covering", "next"))


def find_requests(tokens: Tokens) -> list[Request]:
    requests: list[Request] = []
    earlier_end = 0
    for noun in NOUNS.find_all(tokens):
        if noun.start >= earlier_end and (request := parse_request(tokens, noun, earlier_end)):
            requests.append(request)
            # A doubtful request, as in "the note on costs", must not hide one that follows it.
            earlier_end = (
                request.end
                if request.starts_clause or request.lead_in or request.is_unmistakable
                else noun.end
            )
    return requests


def parse_request(tokens: Tokens, noun: PhraseMatch, min_start: int) -> Request | None:
    if is_mention(tokens, noun):
        return None
    start, starts_clause = find_request_start(tokens, noun.start, min_start)
    lead_in, noun_tokens = tokens[start : noun.start], tokens[noun.start : noun.end]
    header = parse_lead_in(tokens, start, noun.end)
    document_type = DocumentType(noun.value)
    object_end = skip_pronoun_object(tokens, noun)
    if is_note_of_event(tokens, noun):
        document_type, end = DocumentType.ATTENDANCE_NOTE, noun.end
    elif RETAINED_NOUNS.get_value(noun_tokens) is not None:
        end = noun.start
    else:
        end = read_header(
            tokens, read_direct_recipients(tokens, noun, object_end, header), document_type, header
        )
    if len(noun_tokens) == 1 and noun_tokens[0].key in RECIPIENT_DEPENDENT_VERBS and not header.recipients:
        return None
    if noun_tokens[0].key == "one" and not header.names_matter:
        return None
    is_self_referring = (
        object_end > noun.end
        or get_key(tokens, noun.end) in ("is", "will", "fine")
        or refers_to_dictation(lead_in)
    )
    # A "note to Orla" that speaks to her is an email.
    if (
        document_type is DocumentType.NOTE
        and header.recipients
        and has_key(tokens[end : end + 60], ("you", "your"))
    ):
        document_type = DocumentType.EMAIL
    document_type = apply_named_channel(document_type, tokens[noun.end : end])
    return Request(document_type, start, end, lead_in, noun_tokens, header, starts_clause, is_self_referring)


def refers_to_dictation(lead_in: Tokens) -> bool:
    """Tell "keep this as a letter" from "keep this letter", which is said to the reader."""
    return bool(SELF_REFERENCES.find_first(lead_in)) and lead_in[-1].key not in ("this", "that")


def is_note_of_event(tokens: Tokens, noun: PhraseMatch) -> bool:
    if tokens[noun.start].key not in ("note", "notes") or get_key(tokens, noun.end) not in ("of", "from"):
        return False
    description = takewhile(
        lambda token: not token.is_boundary and token.key not in ("for", "before"),
        tokens[noun.end : noun.end + 6],
    )
    return has_key(description, ATTENDANCE_EVENTS)


def is_mention(tokens: Tokens, noun: PhraseMatch) -> bool:
    """Return whether `noun` is an adjective ("brief note") or another document ("the letter from")."""
    following_key = get_key(tokens, noun.end)
    if noun.end - noun.start == 1 and following_key in (
        "note",
        "email",
        "letter",
        "opinion",
        "advice",
        "attendance",
        "file",
    ):
        return True
    if (
        tokens[noun.start].key in ("write", "ping", "post")
        and has_key(
            tokens[noun.end : noun.end + 4], ("email", "e-mail", "letter", "note", "opinion", "message")
        )
        and following_key != "to"
    ):
        return True
    is_first_word = (
        get_token(tokens, noun.start - 1).ends_sentence or get_key(tokens, noun.start - 1) not in DETERMINERS
    )
    if following_key in ("i", "we", "you", "he", "she", "they", "must", "should", "can"):
        return not (
            is_first_word
            or noun.value == DocumentType.NOTE
            or UNMISTAKABLE_NOUNS.match_at(tokens, noun.start)
        )
    if following_key in ("is", "will", "would", "sent") and COURTESIES.match_at(tokens, noun.end):
        return False
    if following_key == "is" and get_key(tokens, noun.end + 1) in ("for", "to", "in", "on", "going", "about"):
        return get_key(tokens, noun.start - 1) not in ("this", "next", "first", "second")
    if following_key == "of":
        return noun.value in CORRESPONDENCE_TYPES or tokens[noun.start].key in ("bill", "fees", "charge")
    return following_key in MENTION_FOLLOWERS and not (
        following_key == "from" and noun.value in (DocumentType.NOTE, DocumentType.ATTENDANCE_NOTE)
    )


def find_request_start(tokens: Tokens, noun_start: int, min_start: int) -> tuple[int, bool]:
    """Return where the lead-in to a document's name starts, and whether a clause starts there."""
    offset = max(min_start, noun_start - MAX_LEAD_IN_TOKEN_COUNT)
    window = tokens[offset:noun_start]
    start = extended_start = LEAD_INS.skip_backward(window, len(window))
    while get_key(window, extended_start - 1) == ",":
        extended_start = LEAD_INS.skip_backward(window, extended_start - 1)
    if get_token(tokens, offset + extended_start - 1).ends_sentence:
        return offset + extended_start, True
    if get_token(tokens, offset + start - 1).is_boundary:
        return offset + start, True
    opener = CLAUSE_OPENERS.find_first(window[start:])
    return offset + (start + opener.start if opener else len(window)), False


def parse_lead_in(tokens: Tokens, start: int, end: int) -> Header:
    """Read the recipient of "send Heather an email" and the marking of "a without prejudice letter"."""
    header = Header(markings=[marking.value for marking in MARKINGS.find_all(tokens[start:end])])
    for index in range(start, end - 1):
        if tokens[index].key in INDIRECT_OBJECT_VERBS and (
            parsed := parse_recipients(tokens[index + 1 : end], 0, allows_unknown=False)
        ):
            header.recipients = parsed.recipients
    return header


def skip_pronoun_object(tokens: Tokens, noun: PhraseMatch) -> int:
    """Skip the pronoun of "email this to Orla" and "bill it"."""
    following = get_token(tokens, noun.end + 1)
    is_object = get_key(tokens, noun.end) in ("this", "that", "it") and (
        following.is_boundary or following.key in ("to", "out", "please", "over", "off")
    )
    return (
        skip_key(tokens, noun.end + 1, "over", "off")
        if is_object and tokens[noun.end - 1].key in VERBS_WITH_RECIPIENT
        else noun.end
    )


def read_direct_recipients(tokens: Tokens, noun: PhraseMatch, index: int, header: Header) -> int:
    verb = tokens[noun.end - 1].key
    names_client = noun.value == DocumentType.FEE_NOTE and get_token(tokens, index).is_party
    parsed = (
        parse_recipients(tokens, index, allows_unknown=False)
        if verb in VERBS_WITH_RECIPIENT
        and not (names_client or header.recipients or get_key(tokens, noun.start - 1) in ("by", "via"))
        else None
    )
    if parsed is None:
        return index
    header.recipients = parsed.recipients
    return parsed.end


def apply_named_channel(document_type: DocumentType, header_tokens: Tokens) -> DocumentType:
    """Return the type for "write to Orla by email" and "tell Orla by letter"."""
    if document_type in CORRESPONDENCE_TYPES:
        for noun in NOUNS.find_all(header_tokens):
            previous_keys = {token.key for token in get_preceding(header_tokens, noun.start, 2)}
            is_channel = previous_keys & {"by", "via", "as", "proper", "formal"} or header_tokens[
                noun.start
            ].key in ("by", "headed")
            if noun.value in CORRESPONDENCE_TYPES and is_channel and not previous_keys & {"not", "than"}:
                return DocumentType(noun.value)
    return document_type


def is_task(tokens: Tokens, request: Request) -> bool:
    """Return whether `request` is something to do later, as in "draft the opinion by Friday"."""
    return (
        not request.is_self_referring
        and not request.is_retained
        and starts_with_deadline(tokens, request.end)
    )


def has_message(tokens: Tokens, request: Request) -> bool:
    """Return whether the words of a letter or email clearly follow `request`."""
    index = request.end
    while index < len(tokens) and tokens[index].is_boundary:
        if tokens[index].key == ":":
            return True
        index += 1
    return bool(
        find_salutation(tokens, index, MAX_SALUTATION_DISTANCE)
        or parse_vocative(tokens, index)
        or REPORTED_SPEECH.match_at(tokens, index)
    )
