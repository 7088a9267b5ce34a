"""Reads what follows the name of the document: recipients, the matter, the subject and markings."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.directives import (
    MARKING_CUES,
    MARKINGS,
    Header,
    read_directive,
    skip_exclusion,
)
from backsheet.pipeline.stages.interpretation.instruction.matter_names import (
    find_known_name_end,
    find_unknown_name_end,
    is_sentence_subject,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import (
    find_corrected_recipients,
    is_interjected_name,
    parse_recipients,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    MESSAGE_OPENERS,
    is_typist_name,
    parse_salutation,
)
from backsheet.pipeline.stages.interpretation.instruction.topics import (
    COURTESIES,
    REPORTED_SPEECH,
    find_topic_end,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS, TASK_VERBS
from backsheet.pipeline.stages.rendering import render_name, render_phrase
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    get_token,
    has_key,
    skip_key,
)

MATTER_CUES = load_phrases(
    "instructions.matter_cues", "matters.replacement_cues", "segments.next_matter_cues"
)
ATTENDEE_FOLLOWERS = load_words("instructions.attendee_followers")
EPONYMS = load_phrases("matters.eponyms")
TOPIC_CUES = load_phrases("instructions.topic_cues")
BRIEF_TOPICS = load_phrases("briefs.topics")
RECIPIENT_CUES = load_phrases("correspondence.recipient_cues")
TITLE_LINKS = {"on": "on", "re": "on", "and": "and", "&": "and", "against": "against"}
SEPARATOR_KEYS = frozenset(",-()/")
MAX_HEADER_TOKEN_COUNT = 80


def read_header(tokens: Tokens, start: int, document_type: DocumentType, header: Header) -> int:
    index = end = start
    while index < min(len(tokens), start + MAX_HEADER_TOKEN_COUNT):
        if tokens[index].key == ")" and index == end:
            index = end = index + 1
        elif tokens[index].key in SEPARATOR_KEYS:
            index += 1
        elif part_end := read_header_part(tokens, index, document_type, header):
            index = end = part_end
        else:
            break
    return end


def read_header_part(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    if document_type in CORRESPONDENCE_TYPES and starts_message(tokens, index):
        return None
    if document_type is DocumentType.ATTENDANCE_NOTE and is_attendee(tokens, index):
        return None
    return (
        read_directive(tokens, index, header)
        or (skip_exclusion(tokens, index) if document_type in CORRESPONDENCE_TYPES else None)
        or read_recipients(tokens, index, document_type, header)
        or read_brief_topic(tokens, index, document_type, header)
        or read_typist_name(tokens, index, document_type, header)
        or read_matter_name(tokens, index, header)
        or read_courtesy(tokens, index, document_type)
        or read_topic(tokens, index, document_type, header)
    )


def is_attendee(tokens: Tokens, index: int) -> bool:
    """In "con note, Lewis Thackeray by video link" the client is an attendee, not only the matter's name."""
    is_full_name = tokens[index].kind is TokenKind.PERSON and " " in tokens[index].text
    link_key, companion = get_key(tokens, index + 1), get_token(tokens, index + 2)
    is_accompanied = link_key == "and" and companion.is_contact and not companion.is_party
    return is_full_name and (is_accompanied or link_key in ATTENDEE_FOLLOWERS)


def starts_message(tokens: Tokens, index: int) -> bool:
    """Return whether a matter's name is the start of the message, as in "the Kinsella trial is off"."""
    end = find_known_name_end(tokens, index)
    if end is None or parse_salutation(tokens, end):
        return False
    if any(phrases.match_at(tokens, end) for phrases in (MARKINGS, MARKING_CUES, REPORTED_SPEECH)):
        return False
    following = get_token(tokens, end)
    return following.kind is TokenKind.WORD and following.key not in MESSAGE_OPENERS | PREPOSITIONS


def read_recipients(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    if document_type is DocumentType.ATTENDANCE_NOTE:
        return None
    if header.recipients:
        parsed = find_corrected_recipients(tokens, index)
    elif cue := RECIPIENT_CUES.match_at(tokens, index):
        parsed = parse_recipients(tokens, cue.end, allows_unknown=document_type is not DocumentType.NOTE)
    elif tokens[index].key == "for" and is_recipient_after_for(tokens, index + 1, document_type):
        parsed = parse_recipients(tokens, index + 1, allows_unknown=False)
    elif document_type in CORRESPONDENCE_TYPES and is_bare_recipient(tokens, index):
        parsed = parse_recipients(tokens, index, allows_unknown=False)
    else:
        return None
    if parsed:
        header.recipients = parsed.recipients
    return parsed.end if parsed else None


def is_bare_recipient(tokens: Tokens, index: int) -> bool:
    """Match the name in "Letter, Orla Keane, Byrne"."""
    following = get_token(tokens, index + 1)
    is_set_apart = following.is_boundary or following.is_party or following.key == "re"
    return tokens[index].is_contact and not tokens[index].is_party and is_set_apart


def is_recipient_after_for(tokens: Tokens, index: int, document_type: DocumentType) -> bool:
    """A letter "for" the client goes to them, but a fee note "for" the client is in their matter."""
    token = get_token(tokens, index)
    return document_type in CORRESPONDENCE_TYPES or (
        not token.is_party and (token.is_contact or document_type is DocumentType.BRIEF)
    )


def read_brief_topic(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    link = TITLE_LINKS.get(tokens[index].key) if document_type is DocumentType.BRIEF else None
    topic = BRIEF_TOPICS.match_at(tokens, index + 1) if link else None
    if topic is None or get_key(tokens, topic.end) == "of":
        return None
    header.title_suffix += f" {link} {render_name(tokens[index : topic.end]).partition(' ')[2]}"
    return topic.end


def read_typist_name(tokens: Tokens, index: int, document_type: DocumentType, header: Header) -> int | None:
    """Read the name in "fee note, please, Roberta" and in "a letter, Roberta, to Orla"."""
    may_be_participant = document_type is DocumentType.ATTENDANCE_NOTE or (
        document_type in CORRESPONDENCE_TYPES and not header.recipients
    )
    if not may_be_participant and is_interjected_name(tokens, index):
        return index + 1
    token = tokens[index]
    is_titled = token.key.startswith(("miss ", "mrs ")) and not (token.is_contact or token.is_party)
    has_matter = header.names_matter or find_known_name_end(tokens, index + 2)
    is_name = is_typist_name(token) or (is_titled and has_matter)
    if not (is_name and get_token(tokens, index + 1).is_boundary):
        return None
    is_interjected = get_key(tokens, index - 1) == "," and (
        get_key(tokens, index + 2) == "to"
        if document_type in CORRESPONDENCE_TYPES
        else get_key(tokens, index + 2) in ("in", "re")
    )
    follows_courtesy = has_key(get_preceding(tokens, index, 2), ("please", "you", "thanks"))
    return (
        index + 1
        if is_interjected or (follows_courtesy and document_type not in CORRESPONDENCE_TYPES)
        else None
    )


def read_matter_name(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = MATTER_CUES.match_at(tokens, index)
    start = cue.end if cue else index
    known_end = find_known_name_end(tokens, start)
    end = known_end or (None if header.names_matter else find_unknown_name_end(tokens, start))
    if end is None or (cue is None and not is_matter_label(tokens, start, end, header)):
        return None
    # In "fee note for Murtagh and Co in Kinsella", the first name was the firm's.
    if not header.names_matter or (header.is_matter_unknown and " v " not in header.matter_name):
        header.matter_name = render_name(tokens[skip_key(tokens, start, "the") : end])
        header.is_matter_unknown = known_end is None
    return end


def is_matter_label(tokens: Tokens, start: int, end: int, header: Header) -> bool:
    """Return whether a name with no "re" or "in" before it labels the document and is not its content."""
    first = tokens[start]
    is_lone_person = end == start + 1 and first.kind is TokenKind.PERSON
    if is_lone_person and (not first.is_party or header.has_recipient(first)):
        return False
    if not first.is_party and EPONYMS.match_at(tokens, start):
        return False
    follows_separator = get_token(tokens, start - 1).is_boundary
    may_start_sentence = follows_separator or header.names_matter or (is_lone_person and " " in first.text)
    if may_start_sentence and is_sentence_subject(tokens, end):
        return False
    # A second name must be set apart, be a reference, or end in a word such as "case".
    is_set_apart = follows_separator and get_token(tokens, end).is_boundary
    is_reference = not first.key.replace(" ", "").isalpha()
    return not header.names_matter or is_set_apart or is_reference or not tokens[end - 1].is_party


def read_courtesy(tokens: Tokens, index: int, document_type: DocumentType) -> int | None:
    """Read "please" or "would you", unless it starts the message: "please book the interpreter"."""
    courtesy = COURTESIES.match_at(tokens, index)
    return courtesy.end if courtesy and is_complete_courtesy(tokens, courtesy.end, document_type) else None


def is_complete_courtesy(tokens: Tokens, end: int, document_type: DocumentType) -> bool:
    last_key, following = tokens[end - 1].key, get_token(tokens, end)
    # In "ask Orla for the records", those words are the message.
    if document_type is DocumentType.EMAIL and last_key in ("file", "records", "notes"):
        return False
    if (
        following.is_boundary
        or following.is_party
        or following.is_contact
        or COURTESIES.match_at(tokens, end)
        or parse_salutation(tokens, end)
    ):
        return not (last_key == "you" and get_key(tokens, end + 1) in TASK_VERBS)
    name = get_token(tokens, end + 1)
    if (
        following.key in PREPOSITIONS
        and (name.is_party or name.is_contact)
        and last_key not in ("thanks", "you")
    ):
        return True
    if last_key in ("this", "that", "it"):
        return following.key in PREPOSITIONS
    if last_key == "please" and document_type in CORRESPONDENCE_TYPES:
        return following.key in PREPOSITIONS or following.kind is TokenKind.PERSON
    return last_key not in ("thanks", "you", "think", "only", "too", "there", "back", "again")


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
