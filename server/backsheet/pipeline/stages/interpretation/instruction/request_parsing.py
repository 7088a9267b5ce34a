"""Finds every phrase that may ask for a document, such as "can you do a quick letter to Orla"."""

from itertools import takewhile

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.directives import MARKINGS, Header
from backsheet.pipeline.stages.interpretation.instruction.header import read_header, read_matter_name
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.interpretation.instruction.requests import (
    ARTICLES,
    RETAINED_NOUNS,
    UNMISTAKABLE_NOUNS,
    Request,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import MAX_SALUTATION_INDEX
from backsheet.pipeline.stages.interpretation.instruction.topics import COURTESIES
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    PREPOSITIONS,
    SECOND_PERSON_WORDS,
    SUBJECT_PRONOUNS,
)
from backsheet.pipeline.stages.tokens import (
    Tokens,
    get_key,
    get_preceding,
    get_token,
    has_key,
    skip_key,
)

NOUNS = load_phrases("instructions.nouns")
ATTENDANCE_EVENTS = load_words("instructions.attendance_events")
LEAD_INS = load_phrases("instructions.lead_ins", "correspondence.markings")
CLAUSE_OPENERS = load_phrases("instructions.clause_openers")
SELF_REFERENCES = load_phrases("instructions.self_references")
MENTION_FOLLOWERS = load_words("instructions.mention_followers")
VERBS_WITH_RECIPIENT = load_words("instructions.verbs_with_recipient")
RECIPIENT_DEPENDENT_VERBS = load_phrases("instructions.recipient_dependent_verbs")
INDIRECT_OBJECT_VERBS = load_words("instructions.indirect_object_verbs")
NOUN_QUALIFIERS = load_phrases("instructions.noun_qualifiers")
BRACKETS = (("(", ")"), ("[", "]"))
MAX_LABEL_INDEX = 3
MAX_LEAD_IN_TOKEN_COUNT = 24


def find_requests(tokens: Tokens) -> list[Request]:
    requests: list[Request] = []
    earlier_end = 0
    for noun in NOUNS.find_all(tokens):
        if noun.start < earlier_end or is_mention(tokens, noun):
            continue
        request = parse_request(tokens, noun, earlier_end)
        if has_required_header(tokens, request):
            requests.append(request)
            # A doubtful request, as in "the note on costs", must not hide one that follows it.
            is_likely = request.starts_clause or request.lead_in or request.is_unmistakable
            earlier_end = request.end if is_likely else noun.end
    return requests


def is_mention(tokens: Tokens, noun: PhraseMatch) -> bool:
    """Return whether `noun` is an adjective ("brief note") or another document ("the letter from")."""
    previous_key, following_key = get_key(tokens, noun.start - 1), get_key(tokens, noun.end)
    if noun.end - noun.start == 1 and NOUN_QUALIFIERS.match_at(tokens, noun.start):
        return True
    # "Its" has the same key as the "it's" of "it's a letter".
    is_possessed = previous_key not in ARTICLES and any(
        token.text == "its" for token in get_preceding(tokens, noun.start, 2)
    )
    if is_possessed or (previous_key, tokens[noun.start].key) == ("the", "post"):
        return True
    # In "take this down as an attendance note", the second name decides.
    if following_key == "as" and tokens[noun.end - 1].key == "down":
        return True
    if following_key == "of":
        return noun.value in CORRESPONDENCE_TYPES or tokens[noun.start].key in ("bill", "fees", "charge")
    if following_key not in MENTION_FOLLOWERS or COURTESIES.match_at(tokens, noun.end):
        return False
    if following_key in SUBJECT_PRONOUNS - {"thats"} or following_key in ("must", "should", "can"):
        # Compare "a note I must ring Orla" with "the letter I sent".
        is_request_noun = noun.value == DocumentType.NOTE or UNMISTAKABLE_NOUNS.match_at(tokens, noun.start)
        return previous_key in DETERMINERS and not is_request_noun
    if following_key == "is" and get_key(tokens, noun.end + 1) in PREPOSITIONS | {"going"}:
        return previous_key not in ("this", "next", "first", "second")
    return not (following_key == "from" and noun.value in NOTE_TYPES)


def parse_request(tokens: Tokens, noun: PhraseMatch, min_start: int) -> Request:
    start, starts_clause = find_request_start(tokens, noun.start, min_start)
    header = parse_lead_in(tokens, start, noun.end)
    object_end = skip_pronoun_object(tokens, noun)
    if is_note_of_event(tokens, noun):
        document_type, end = DocumentType.ATTENDANCE_NOTE, noun.end
    elif RETAINED_NOUNS.get_value(tokens[noun.start : noun.end]) is not None:
        document_type, end = DocumentType(noun.value), noun.start
    else:
        recipients_end = read_direct_recipients(tokens, noun, object_end, header)
        end = read_header(tokens, recipients_end, DocumentType(noun.value), header)
        document_type = refine_type(tokens, noun, end, header)
    lead_in = tokens[start : noun.start]
    # "Email this to Orla", "email is fine" and "Orla (email)" refer to the dictation too.
    is_self_referring = (
        refers_to_dictation(lead_in)
        or object_end > noun.end
        or get_key(tokens, noun.end) in ("is", "will", "fine")
        or is_bracketed_label(tokens, noun)
    )
    return Request(
        document_type,
        start,
        end,
        lead_in,
        tokens[noun.start : noun.end],
        header,
        starts_clause,
        is_self_referring,
    )


def has_required_header(tokens: Tokens, request: Request) -> bool:
    """A bare "tell" needs a recipient and a message, and "one for" needs a matter."""
    if RECIPIENT_DEPENDENT_VERBS.get_value(request.noun) is not None:
        return bool(request.header.recipients) and len(tokens) - request.end > 1
    return request.header.names_matter or request.noun[0].key != "one"


def is_bracketed_label(tokens: Tokens, noun: PhraseMatch) -> bool:
    return (
        noun.start <= MAX_LABEL_INDEX
        and (get_key(tokens, noun.start - 1), get_key(tokens, noun.end)) in BRACKETS
    )


def refers_to_dictation(lead_in: Tokens) -> bool:
    """Tell "keep this as a letter" from "keep this letter", which is said to the reader."""
    last_clause = list(takewhile(lambda token: token.key != ",", reversed(lead_in)))[::-1]
    return bool(SELF_REFERENCES.find_first(last_clause)) and lead_in[-1].key not in ("this", "that")


def is_note_of_event(tokens: Tokens, noun: PhraseMatch) -> bool:
    if tokens[noun.start].key not in ("note", "notes", "memo", "memorandum") or get_key(
        tokens, noun.end
    ) not in ("of", "from"):
        return False
    description = takewhile(
        lambda token: not token.is_boundary and token.key not in ("for", "before"),
        tokens[noun.end : noun.end + 6],
    )
    return has_key(description, ATTENDANCE_EVENTS)


def find_request_start(tokens: Tokens, noun_start: int, min_start: int) -> tuple[int, bool]:
    """Return where the lead-in to a document's name starts, and whether a clause starts there."""
    offset = max(min_start, noun_start - MAX_LEAD_IN_TOKEN_COUNT)
    window = tokens[offset:noun_start]
    start = extended_start = skip_lead_in(window, len(window))
    while get_key(window, extended_start - 1) == ",":
        extended_start = skip_lead_in(window, extended_start - 1)
    if get_token(tokens, offset + extended_start - 1).ends_sentence:
        return offset + extended_start, True
    follows_request = offset + start == min_start and get_key(window, start) not in PREPOSITIONS
    if follows_request or get_token(tokens, offset + start - 1).is_boundary:
        return offset + start, True
    opener = CLAUSE_OPENERS.find_first(window[start:])
    return offset + (start + opener.start if opener else len(window)), False


def skip_lead_in(tokens: Tokens, end: int) -> int:
    """The matter's name may be inside the lead-in, as in "let's do the Byrne skeleton"."""
    start = name_start = LEAD_INS.skip_backward(tokens, end)
    while get_token(tokens, name_start - 1).is_party:
        name_start -= 1
    is_inside = name_start < start and get_key(tokens, name_start - 1) in ("the", "on", "for", "re")
    return LEAD_INS.skip_backward(tokens, name_start) if is_inside else start


def parse_lead_in(tokens: Tokens, start: int, end: int) -> Header:
    """Read the recipient of "send Heather an email" and the marking of "a without prejudice letter"."""
    header = Header(markings=[marking.value for marking in MARKINGS.find_all(tokens[start:end])])
    for index in range(start, end - 1):
        if tokens[index].key == "the" and get_token(tokens, index + 1).is_party:
            read_matter_name(tokens[:end], index, header)
        is_object = index > start and tokens[index - 1].key in INDIRECT_OBJECT_VERBS
        # As in "Holly needs an email".
        is_subject = tokens[index].is_contact and not tokens[index].is_party
        if (
            (is_object or is_subject)
            and not header.recipients
            and (parsed := parse_recipients(tokens[index:end], 0, allows_unknown=False))
        ):
            header.recipients = parsed.recipients
    return header


def skip_pronoun_object(tokens: Tokens, noun: PhraseMatch) -> int:
    """Skip the pronoun of "email this to Orla" and "bill it"."""
    following = get_token(tokens, noun.end + 1)
    has_pronoun = tokens[noun.end - 1].key in VERBS_WITH_RECIPIENT and get_key(tokens, noun.end) in (
        "this",
        "that",
        "it",
    )
    is_complete = following.is_boundary or following.key in ("to", "out", "please", "over", "off")
    return skip_key(tokens, noun.end + 1, "over", "off") if has_pronoun and is_complete else noun.end


def read_direct_recipients(tokens: Tokens, noun: PhraseMatch, index: int, header: Header) -> int:
    """Read the recipient of "email Orla". In "bill Kinsella", the name is the matter's."""
    is_verb = tokens[noun.end - 1].key in VERBS_WITH_RECIPIENT and get_key(tokens, noun.start - 1) not in (
        "by",
        "via",
    )
    names_client = noun.value == DocumentType.FEE_NOTE and get_token(tokens, index).is_party
    if not is_verb or names_client or header.recipients:
        return index
    if parsed := parse_recipients(tokens, index, allows_unknown=False):
        header.recipients = parsed.recipients
    return parsed.end if parsed else index


def refine_type(tokens: Tokens, noun: PhraseMatch, end: int, header: Header) -> DocumentType:
    """Return the type of "write to Orla by email", and of a "note to Orla" that speaks to her."""
    document_type = DocumentType(noun.value)
    speaks_to_recipient = header.recipients and has_key(
        tokens[end : end + MAX_SALUTATION_INDEX], SECOND_PERSON_WORDS
    )
    if document_type is DocumentType.NOTE and speaks_to_recipient:
        document_type = DocumentType.EMAIL
    return (
        find_named_channel(tokens[noun.end : end]) if document_type in CORRESPONDENCE_TYPES else None
    ) or document_type


def find_named_channel(tokens: Tokens) -> DocumentType | None:
    for noun in NOUNS.find_all(tokens):
        qualifiers = get_preceding(tokens, noun.start + 1, 3)
        is_channel = has_key(qualifiers, ("by", "via", "as", "proper", "formal", "headed"))
        if noun.value in CORRESPONDENCE_TYPES and is_channel and not has_key(qualifiers, ("not", "than")):
            return DocumentType(noun.value)
    return None
