"""Reads what follows the name of the document: recipients, the matter, the subject and markings."""

from dataclasses import dataclass, field

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Recipient
from backsheet.pipeline.stages.interpretation.instruction.matter_names import (
    find_known_name_end,
    find_unknown_name_end,
    is_sentence_subject,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    MESSAGE_OPENERS,
    parse_salutation,
    parse_vocative,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    FINITE_VERBS,
    FUNCTION_WORDS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    TASK_VERBS,
)
from backsheet.pipeline.stages.rendering import render_name, render_phrase
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, skip_key

CORRESPONDENCE_TYPES = (DocumentType.LETTER, DocumentType.EMAIL)
COURTESIES = load_phrases("instructions.courtesies")
MATTER_CUES = load_phrases("instructions.matter_cues")
TOPIC_CUES = load_phrases("instructions.topic_cues")
BRIEF_TOPICS = load_phrases("briefs.topics")
RECIPIENT_CUES = load_phrases("correspondence.recipient_cues")
COPY_CUES = load_phrases("correspondence.copy_cues")
SUBJECT_CUES = load_phrases("correspondence.subject_cues")
MARKING_CUES = load_phrases("correspondence.marking_cues")
MARKINGS = load_phrases("correspondence.markings")
REPORTED_SPEECH = load_phrases("correspondence.reported_speech")
SEPARATOR_KEYS = frozenset(",-()/")
MAX_TOPIC_TOKEN_COUNT = 14
MAX_HEADER_TOKEN_COUNT = 80


@dataclass
class Header:
    """Each `read_` function below adds to a Header, and returns the index after what it read."""

    recipients: list[Recipient] = field(default_factory=list)
    copy_recipients: list[Recipient] = field(default_factory=list)
    markings: list[str] = field(default_factory=list)
    subject: str = ""
    # For a brief: the end of its title, such as "on Quantum".
    title_suffix: str = ""
    matter_name: str = ""
    # Whether `matter_name` has no word of any matter in the workspace.
    is_matter_unknown: bool = False

    @property
    def names_matter(self) -> bool:
        return bool(self.matter_name)

    def merge(self, later: "Header") -> None:
        self.recipients = self.recipients or later.recipients
        self.copy_recipients += later.copy_recipients
        self.markings += later.markings
        self.subject = self.subject or later.subject
        self.title_suffix = self.title_suffix or later.title_suffix
        if not self.matter_name:
            self.matter_name, self.is_matter_unknown = later.matter_name, later.is_matter_unknown


def read_header(tokens: Tokens, start: int, document_type: DocumentType, header: Header) -> int:
    index = end = start
    while index < min(len(tokens), start + MAX_HEADER_TOKEN_COUNT):
        if tokens[index].key in SEPARATOR_KEYS:
            end += tokens[index].key == ")" and index == end
            index += 1
            continue
        part_end = (
            read_directive(tokens, index, header)
            or read_recipients(tokens, index, document_type, header)
            or read_brief_topic(tokens, index, document_type, header)
            or (
                None
                if starts_message(tokens, index, document_type)
                else read_matter_name(tokens, index, header)
            )
            or read_courtesy(tokens, index, document_type)
            or read_topic(tokens, index, document_type, header)
        )
        if part_end is None:
            break
        index = end = part_end
    return end


def read_directive(tokens: Tokens, index: int, header: Header) -> int | None:
    """Read a marking, a copy recipient or a subject line."""
    marking_cue = MARKING_CUES.match_at(tokens, index)
    marking = MARKINGS.match_at(
        tokens, skip_key(tokens, marking_cue.end, ",", "“", '"') if marking_cue else index
    )
    if marking and (
        get_key(tokens, marking.end) != "to" or get_token(tokens, marking.end + 1).kind is TokenKind.PERSON
    ):
        header.markings.append(marking.value)
        return skip_key(tokens, marking.end, "”", '"')
    copy_cue = COPY_CUES.match_at(tokens, index)
    if copy_cue and (copied := parse_recipients(tokens, copy_cue.end, allows_unknown=False)):
        header.copy_recipients += copied.recipients
        return copied.end + (
            get_key(tokens, copied.end) == "in" and not get_token(tokens, copied.end + 1).is_party
        )
    subject_cue = SUBJECT_CUES.match_at(tokens, index)
    if subject_cue and get_key(tokens, subject_cue.end) not in ("to", "of", "matter"):
        return read_subject(tokens, subject_cue.end, header)
    return None


def read_subject(tokens: Tokens, start: int, header: Header) -> int | None:
    end = find_topic_end(tokens, start, is_subject_line=True)
    if end and find_known_name_end(tokens, start) != end:
        header.subject = render_phrase(tokens[start:end])
    return end


def read_recipients(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    if header.recipients or document_type is DocumentType.ATTENDANCE_NOTE:
        return None
    if cue := RECIPIENT_CUES.match_at(tokens, index):
        parsed = parse_recipients(tokens, cue.end, allows_unknown=document_type is not DocumentType.NOTE)
    elif tokens[index].key == "for" and is_recipient_after_for(tokens, index + 1, document_type):
        parsed = parse_recipients(tokens, index + 1, allows_unknown=False)
    else:
        return None
    if parsed:
        header.recipients = parsed.recipients
    return parsed.end if parsed else None


def is_recipient_after_for(tokens: Tokens, index: int, document_type: DocumentType) -> bool:
    """A letter "for" the client goes to them, but a fee note "for" the client is in their matter."""
    token = get_token(tokens, index)
    return document_type in CORRESPONDENCE_TYPES or (
        not token.is_party and (token.is_contact or document_type is DocumentType.BRIEF)
    )


def read_brief_topic(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    if document_type is not DocumentType.BRIEF or tokens[index].key not in (
        "on",
        "and",
        "re",
        "against",
        "&",
    ):
        return None
    topic = BRIEF_TOPICS.match_at(tokens, index + 1)
    if topic is None or get_key(tokens, topic.end) == "of":
        return None
    link = "on" if tokens[index].key == "re" else tokens[index].key
    header.title_suffix += f" {link} {render_name(tokens[index : topic.end]).partition(' ')[2]}"
    return topic.end


def starts_message(tokens: Tokens, index: int, document_type: DocumentType) -> bool:
    """Return whether a matter's name is the start of the message, as in "the Kinsella trial is off"."""
    end = find_known_name_end(tokens, index) if document_type in CORRESPONDENCE_TYPES else None
    if (
        end is None
        or parse_salutation(tokens, end)
        or MARKINGS.match_at(tokens, end)
        or MARKING_CUES.match_at(tokens, end)
    ):
        return False
    following = get_token(tokens, end)
    return (
        following.kind is TokenKind.WORD
        and following.key not in MESSAGE_OPENERS | PREPOSITIONS
        and not REPORTED_SPEECH.match_at(tokens, end)
    )


def read_matter_name(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = MATTER_CUES.match_at(tokens, index)
    start = cue.end if cue else index
    known_end = find_known_name_end(tokens, start)
    end = known_end or (None if header.names_matter else find_unknown_name_end(tokens, start))
    if end is None:
        return None
    is_bare_person = not cue and end == start + 1 and tokens[start].kind is TokenKind.PERSON
    if is_bare_person and (
        not known_end
        or any(tokens[start].text.split()[-1] in recipient.name for recipient in header.recipients)
    ):
        return None
    follows_separator = get_token(tokens, index - 1).is_boundary
    if (
        not cue
        and (follows_separator or header.names_matter or (is_bare_person and " " in tokens[start].text))
        and is_sentence_subject(tokens, end)
    ):
        return None
    if (
        not cue
        and header.names_matter
        and not (follows_separator and get_token(tokens, end).is_boundary)
        and tokens[start].key.replace(" ", "").isalpha()
        and tokens[end - 1].is_party
    ):
        return None
    # In "fee note for Murtagh and Co in Kinsella", the first name was the firm's.
    if not header.names_matter or (header.is_matter_unknown and " v " not in header.matter_name):
        header.matter_name = render_name(tokens[skip_key(tokens, start, "the") : end])
        header.is_matter_unknown = not known_end
    return end


def read_courtesy(tokens: Tokens, index: int, document_type: DocumentType) -> int | None:
    """Read "please" or "would you", unless it starts the message: "please book the interpreter"."""
    courtesy = COURTESIES.match_at(tokens, index)
    if courtesy is None:
        return None
    following = get_token(tokens, courtesy.end)
    if (
        following.is_boundary
        or following.is_party
        or COURTESIES.match_at(tokens, courtesy.end)
        or parse_salutation(tokens, courtesy.end)
    ):
        is_request = tokens[courtesy.end - 1].key == "you" and get_key(tokens, courtesy.end + 1) in TASK_VERBS
        return None if is_request else courtesy.end
    last_key = tokens[courtesy.end - 1].key
    if last_key in ("thanks", "you", "think", "only", "too", "this", "that", "it"):
        return courtesy.end if last_key in ("this", "that", "it") and following.key in PREPOSITIONS else None
    is_request = (
        document_type in CORRESPONDENCE_TYPES
        and last_key == "please"
        and following.key not in PREPOSITIONS
        and following.kind is not TokenKind.PERSON
    )
    return None if is_request else courtesy.end


def read_topic(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    cue = TOPIC_CUES.match_at(tokens, index)
    if (
        cue is None
        or header.subject
        or document_type in (DocumentType.FEE_NOTE, DocumentType.ATTENDANCE_NOTE)
    ):
        return None
    end = find_topic_end(tokens, cue.end, is_subject_line=False)
    if end:
        header.subject = render_phrase(tokens[skip_key(tokens, cue.end, "the") : end])
    return end


def find_topic_end(tokens: Tokens, start: int, *, is_subject_line: bool) -> int | None:
    """Return None if nothing shows where the topic stops and the content starts."""
    for end in range(start + 1, min(len(tokens), start + MAX_TOPIC_TOKEN_COUNT) + 1):
        token = get_token(tokens, end)
        if token.ends_sentence or parse_salutation(tokens, end):
            return end
        if tokens[end - 1].key in FUNCTION_WORDS:
            continue
        if (
            token.key in SUBJECT_PRONOUNS
            or token.key == "please"
            or (not token.is_party and parse_vocative(tokens, end))
        ):
            return end
        if is_subject_line:
            continue
        starts_matter_name = token.key in ("in", "for") and find_known_name_end(tokens, end + 1)
        if (
            token.is_boundary
            or starts_matter_name
            or (token.key in PREPOSITIONS and COURTESIES.match_at(tokens, end))
            or (token.key != "that" and REPORTED_SPEECH.match_at(tokens, end))
        ):
            return end
        if token.key in FINITE_VERBS and tokens[start].key != "whether":
            return end if get_key(tokens, end + 1) in ("you", "we") else None
    return None
