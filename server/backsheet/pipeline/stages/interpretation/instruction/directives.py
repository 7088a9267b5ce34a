"""The particulars that an instruction gives, and those that may be said anywhere in a letter."""

from dataclasses import dataclass, field

from backsheet.documents.blocks import Recipient
from backsheet.pipeline.stages.interpretation.instruction.matter_names import find_known_name_end
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipient, parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.topics import find_topic_end
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.rendering import render_phrase
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

COPY_CUES = load_phrases("correspondence.copy_cues")
BLIND_COPY_CUES = load_phrases("correspondence.blind_copy_cues")
EXCLUSION_CUES = load_phrases("correspondence.exclusion_cues")
SUBJECT_CUES = load_phrases("correspondence.subject_cues")
MARKING_CUES = load_phrases("correspondence.marking_cues")
MARKING_FOLLOWERS = load_phrases("correspondence.marking_followers")
MARKINGS = load_phrases("correspondence.markings")


@dataclass
class Header:
    """Each `read_` function in this package adds to a Header, and returns the index after what it read."""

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

    @property
    def recipient_words(self) -> set[str]:
        return {word for recipient in self.recipients for word in recipient.name.split()} - {"The"}

    def has_recipient(self, person: Token) -> bool:
        return any(person.text.split()[-1] in recipient.name for recipient in self.recipients)

    def merge(self, later: "Header") -> None:
        self.recipients = self.recipients or later.recipients
        self.copy_recipients += later.copy_recipients
        self.markings += later.markings
        self.subject = self.subject or later.subject
        self.title_suffix = self.title_suffix or later.title_suffix
        if not self.matter_name:
            self.matter_name, self.is_matter_unknown = later.matter_name, later.is_matter_unknown


def read_directive(tokens: Tokens, index: int, header: Header) -> int | None:
    return (
        read_marking(tokens, index, header)
        or read_copy_recipients(tokens, index, header)
        or skip_blind_copy(tokens, index)
        or read_subject(tokens, index, header)
    )


def skip_exclusion(tokens: Tokens, index: int) -> int | None:
    """Return the end of "don't copy Orla", "not to Orla" or "not without prejudice"."""
    cue = EXCLUSION_CUES.match_at(tokens, index)
    if cue is None:
        return None
    if get_key(tokens, cue.end) == "to" and (
        parsed := parse_recipient(tokens, cue.end + 1, allows_unknown=False)
    ):
        return parsed.end
    return read_directive(tokens, skip_key(tokens, cue.end, "to"), Header())


def read_marking(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = MARKING_CUES.match_at(tokens, index)
    marking = MARKINGS.match_at(tokens, skip_key(tokens, cue.end, ",", "“", '"') if cue else index)
    if marking is None:
        return None
    # "Without prejudice to that argument" is not a marking.
    if (
        get_key(tokens, marking.end) == "to"
        and get_token(tokens, marking.end + 1).kind is not TokenKind.PERSON
    ):
        return None
    header.markings.append(marking.value)
    return MARKING_FOLLOWERS.skip_forward(tokens, skip_key(tokens, marking.end, "”", '"'))


def read_copy_recipients(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = COPY_CUES.match_at(tokens, index)
    copied = parse_recipients(tokens, cue.end, allows_unknown=False) if cue else None
    if copied is None:
        return None
    header.copy_recipients += copied.recipients
    # The "in" of "copy Orla in" may instead introduce the matter.
    return copied.end if get_token(tokens, copied.end + 1).is_party else skip_key(tokens, copied.end, "in")


def skip_blind_copy(tokens: Tokens, index: int) -> int | None:
    """A draft has no blind copies, and an ordinary copy would show the name to every recipient."""
    cue = BLIND_COPY_CUES.match_at(tokens, index)
    copied = parse_recipients(tokens, cue.end, allows_unknown=False) if cue else None
    return copied.end if copied else None


def read_subject(tokens: Tokens, index: int, header: Header) -> int | None:
    cue = SUBJECT_CUES.match_at(tokens, index)
    if cue is None or get_key(tokens, cue.end) in ("to", "of", "matter"):
        return None
    end = find_topic_end(tokens, cue.end, is_subject_line=True)
    if end and find_known_name_end(tokens, cue.end) != end:
        header.subject = render_phrase(tokens[cue.end : end])
    return end
