"""Finds who was present."""

from collections.abc import Sequence
from dataclasses import replace

from backsheet.documents.blocks import Block, BlockType
from backsheet.pipeline.stages.interpretation.attendance_note.name_lists import (
    LIST_CUES,
    find_plain_list_start,
    separate_names,
)
from backsheet.pipeline.stages.interpretation.attendance_note.roles import POST_NOMINALS, find_role
from backsheet.pipeline.stages.interpretation.paragraphs import create_block
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    MATTER_NOUNS,
    REPORTING_VERBS,
    VERSUS_WORDS,
    WORK_WORDS,
    has_finite_verb,
)
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.matching.contacts import list_name_words
from backsheet.pipeline.stages.normalization.persons import is_unknown_name
from backsheet.pipeline.stages.people import is_judge, is_possessive, remove_possessive
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.sentences import Sentence, is_punctuated
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_key,
    has_kind,
    skip_key,
)

PRESENCE_CUES = load_phrases("attendance.presence_cues")
OPENING_PRESENCE_CUES = load_phrases("attendance.opening_presence_cues")
ABSENCE_BEFORE = load_phrases("attendance.absence_before")
ABSENCE_AFTER = load_phrases("attendance.absence_after")
UNNAMED_CLIENT = load_phrases("attendance.unnamed_client")
NARRATIVE_OPENERS = load_phrases("attendance.narrative_openers")
ACCOUNT_OPENERS = REPORTING_VERBS | load_words("attendance.account_openers")
NAME_LINKS = ("and", "+", "&", "nor", "or")
OPENING_SENTENCE_COUNT = 4
MAX_CUE_DISTANCE = 6


def find_attendees(sentences: Sequence[Sentence]) -> tuple[list[Block], list[Sentence]]:
    """Return the attendees, and the sentences that say more than who was there."""
    attendees: dict[frozenset[str], Block] = {}
    remaining = []
    for position, sentence in enumerate(sentences):
        tokens = sentence.tokens
        indexes = list_present_people(tokens, is_opening=position < OPENING_SENTENCE_COUNT)
        for index in indexes:
            attendees.setdefault(
                frozenset(list_name_words(tokens[index].text)), create_attendee(tokens, index)
            )
        if client := find_unnamed_client(tokens, indexes):
            attendees.setdefault(frozenset({"client"}), client)
        narrative = separate_names(tokens, indexes)[: find_plain_list_start(tokens, indexes)]
        if count_words(narrative):
            remaining.append(replace(sentence, tokens=narrative))
    # "Mr Dahl" and "Henrik Dahl" are the same person.
    full_name_words = {word for words in attendees if len(words) > 1 for word in words}
    return [
        block for words, block in attendees.items() if len(words) > 1 or not words <= full_name_words
    ], remaining


def list_present_people(tokens: Tokens, *, is_opening: bool) -> list[int]:
    if has_kind(tokens, TokenKind.CITATION) and is_punctuated(tokens, 0):
        return []
    tokens = tokens[: find_reported_speech(tokens)]
    indexes = [index for index in range(len(tokens)) if is_person(tokens, index)]
    is_present = PRESENCE_CUES.find_first(tokens) or (is_opening and introduces_people(tokens, indexes))
    return [index for index in indexes if is_attendee(tokens, index)] if is_present else []


def find_reported_speech(tokens: Tokens) -> int:
    """Return where someone's account starts. The people in it were not at this meeting."""
    for index, token in enumerate(tokens):
        is_aside = get_key(tokens, index - 1) in ("i", "have", "who")
        if token.key in ACCOUNT_OPENERS and not is_aside and is_punctuated(tokens, index):
            return index
    return len(tokens)


def is_person(tokens: Tokens, index: int) -> bool:
    """A surname that no matter knows counts only as a whole item in a list of people."""
    token, previous_key = tokens[index], get_key(tokens, index - 1)
    if not (token.is_capitalized and is_unknown_name(token)):
        return token.kind is TokenKind.PERSON
    following = get_token(tokens, index + 1)
    is_linked = previous_key in NAME_LINKS and get_token(tokens, index - 2).kind is TokenKind.PERSON
    is_listed = previous_key in (":", ",", *NAME_LINKS) and LIST_CUES.match_at(tokens, 0) is not None
    return (is_linked or is_listed) and (following.is_boundary or following.key in NAME_LINKS)


def introduces_people(tokens: Tokens, person_indexes: list[int]) -> bool:
    if NARRATIVE_OPENERS.match_at(tokens, 0):
        return False
    full_name_count = sum(len(list_name_words(tokens[index].text)) > 1 for index in person_indexes)
    has_surname = any(" " in tokens[index].text for index in person_indexes)
    is_bare_list = not has_finite_verb(tokens) and (len(person_indexes) > 1 or has_surname)
    has_nearby_cue = any(
        cue.start - MAX_CUE_DISTANCE <= index < cue.end + MAX_CUE_DISTANCE
        for cue in OPENING_PRESENCE_CUES.find_all(tokens)
        for index in person_indexes
    )
    return full_name_count > 1 or is_bare_list or has_nearby_cue


def find_unnamed_client(tokens: Tokens, person_indexes: list[int]) -> Block | None:
    """compose_body replaces "Client" with the name from the matter."""
    match = UNNAMED_CLIENT.find_first(tokens)
    if match is None or any(
        tokens[index].is_party or (0 <= index - match.end <= 1 and tokens[index - 1].key == "client")
        for index in person_indexes
    ):
        return None
    has_presence_cue = PRESENCE_CUES.find_first(tokens) or (
        tokens[match.start].key == "with" and get_key(tokens, match.start - 1) in WORK_WORDS
    )
    return (
        create_block(BlockType.ATTENDEE, "Client", tokens[match.start : match.end])
        if has_presence_cue
        else None
    )


def is_attendee(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    names_matter = (
        token.is_party
        and " " not in token.text
        and (
            get_key(tokens, index + 1) in VERSUS_WORDS | MATTER_NOUNS
            or get_key(tokens, index - 1) in ("for", "the")
        )
    )
    is_judicial = is_judge(token) or get_token(tokens, index + 1).text in ("J", "LJ")
    # As in "at Ann Daly's house with herself".
    is_only_owner = is_possessive(token) and not has_key(tokens, ("herself", "himself"))
    is_location = get_key(tokens, index - 1) == "at" and not is_possessive(token)
    return not (
        token.is_quoted
        or is_location
        or is_judicial
        or is_only_owner
        or names_matter
        or is_absent(tokens, index)
    )


def is_absent(tokens: Tokens, index: int) -> bool:
    """A cue on either side of "Tom and Ann" applies to both."""
    start = end = index
    while get_key(tokens, start - 1) in NAME_LINKS and get_token(tokens, start - 2).kind is TokenKind.PERSON:
        start -= 2
    is_subject = start == 0 or tokens[start - 1].key in ("but", ";")
    while is_subject and get_key(tokens, end + 1) in NAME_LINKS:
        end += 2
    cue_index = skip_key(tokens, end + 1, "(")
    return bool(ABSENCE_BEFORE.match_before(tokens, start) or ABSENCE_AFTER.match_at(tokens, cue_index))


def create_attendee(tokens: Tokens, index: int) -> Block:
    name = tokens[index : skip_key(tokens, index + 1, *POST_NOMINALS)]
    block = create_block(BlockType.ATTENDEE, " ".join(map(remove_possessive, name)), name)
    role = find_role(tokens, index)
    block.label = truncate_text(render_tokens(tokens[skip_key(tokens, role.start, "the", "my") : role.stop]))
    return block
