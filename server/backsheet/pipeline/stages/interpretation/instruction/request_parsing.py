"""Finds every phrase that may ask for a document, such as "can you do a quick letter to Orla"."""

from itertools import takewhile

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.directives import Header
from backsheet.pipeline.stages.interpretation.instruction.header import read_header
from backsheet.pipeline.stages.interpretation.instruction.lead_ins import (
    find_request_start,
    parse_lead_in,
    refers_to_dictation,
)
from backsheet.pipeline.stages.interpretation.instruction.recipients import DEPARTMENTS, parse_recipients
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
    list_keys,
    skip_key,
)

NOUNS = load_phrases("documents.nouns")
ATTENDANCE_EVENTS = load_words("instructions.attendance_events")
DICTATION_OBJECTS = load_phrases("instructions.dictation_objects")
MENTION_FOLLOWERS = load_words("instructions.mention_followers")
VERBS_WITH_RECIPIENT = load_words("instructions.verbs_with_recipient")
RECIPIENT_DEPENDENT_VERBS = load_phrases("instructions.recipient_dependent_verbs")
NOUN_QUALIFIERS = load_phrases("instructions.noun_qualifiers")
BRACKETS = (("(", ")"), ("[", "]"))
MAX_LABEL_INDEX = 3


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
    is_denied = noun.value == DocumentType.FEE_NOTE and previous_key in ("not", "dont", "never")
    if is_possessed or is_denied or (previous_key, tokens[noun.start].key) == ("the", "post"):
        return True
    # In "take this down as an attendance note", the second name decides.
    if following_key == "as" and tokens[noun.end - 1].key == "down":
        return True
    if following_key == "of":
        return noun.value in CORRESPONDENCE_TYPES or tokens[noun.start].key in ("bill", "fees", "charge")
    if (
        following_key not in MENTION_FOLLOWERS
        or COURTESIES.match_at(tokens, noun.end)
        or DEPARTMENTS.match_at(tokens, noun.end)
    ):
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
    # In "Orla wants a letter to the client", Orla is not the recipient.
    if get_key(tokens, noun.end) == "to" and parse_recipients(tokens, noun.end + 1, allows_unknown=False):
        header.recipients = []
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
    # "Email this to Orla", "email is fine", "Orla (email)" and "a note of it" refer to the dictation too.
    is_self_referring = (
        refers_to_dictation(lead_in)
        or object_end > noun.end
        or get_key(tokens, noun.end) in ("is", "will", "fine")
        or is_bracketed_label(tokens, noun)
        or (document_type in NOTE_TYPES and has_dictation_object(tokens, noun, lead_in))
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


def has_dictation_object(tokens: Tokens, noun: PhraseMatch, lead_in: Tokens) -> bool:
    return has_key(lead_in, ("do", "make")) and bool(
        DICTATION_OBJECTS.find_first(tokens[noun.start : noun.end + 4])
    )


def is_bracketed_label(tokens: Tokens, noun: PhraseMatch) -> bool:
    return (
        noun.start <= MAX_LABEL_INDEX
        and (get_key(tokens, noun.start - 1), get_key(tokens, noun.end)) in BRACKETS
    )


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


def skip_pronoun_object(tokens: Tokens, noun: PhraseMatch) -> int:
    """Skip the pronoun of "email this to Orla" and "bill it"."""
    following = get_token(tokens, noun.end + 1)
    is_verb = tokens[noun.end - 1].key in VERBS_WITH_RECIPIENT
    has_pronoun = is_verb and get_key(tokens, noun.end) in ("this", "that", "it")
    is_complete = following.is_boundary or following.key in ("to", "out", "please", "over", "off")
    return skip_key(tokens, noun.end + 1, "over", "off") if has_pronoun and is_complete else noun.end


def read_direct_recipients(tokens: Tokens, noun: PhraseMatch, index: int, header: Header) -> int:
    """Read the recipient of "email Orla". In "bill Kinsella", the name is the matter's."""
    is_channel = get_key(tokens, noun.start - 1) in ("by", "via")
    is_verb = tokens[noun.end - 1].key in VERBS_WITH_RECIPIENT and not is_channel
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
        is_label = list_keys(qualifiers[:2]) in ([",", "a"], [",", "an"])
        is_channel = is_label or has_key(qualifiers, ("by", "via", "as", "proper", "formal", "headed"))
        if noun.value in CORRESPONDENCE_TYPES and is_channel and not has_key(qualifiers, ("not", "than")):
            return DocumentType(noun.value)
    return None
