"""Finds who was present."""

from collections.abc import Sequence

from backsheet.documents.blocks import Block, BlockType
from backsheet.pipeline.stages.interpretation.instruction.recipients import ROLE_WORDS
from backsheet.pipeline.stages.interpretation.paragraphs import create_block
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    VERSUS_WORDS,
    WORK_WORDS,
    has_finite_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.matching.contacts import list_name_words
from backsheet.pipeline.stages.people import is_judge, is_possessive
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.sentences import Sentence
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, skip_key, strip_boundaries

LIST_CUES = load_phrases("attendance.list_cues")
PRESENCE_CUES = load_phrases("attendance.presence_cues")
OPENING_PRESENCE_CUES = load_phrases("attendance.opening_presence_cues")
ABSENCE_BEFORE = load_phrases("attendance.absence_before")
ABSENCE_AFTER = load_phrases("attendance.absence_after")
UNNAMED_CLIENT = load_phrases("attendance.unnamed_client")
POST_NOMINALS = ("bl", "sc", "kc", "qc")
LIST_WORDS = DETERMINERS | {"and", "me", "myself", "self", "i", "also", *POST_NOMINALS}
OPENING_SENTENCE_COUNT = 4
MAX_ROLE_TOKEN_COUNT = 8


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
        if not (indexes and is_plain_list(tokens, indexes)):
            remaining.append(sentence)
    # "Mr Dahl" and "Henrik Dahl" are the same person.
    full_name_words = {word for words in attendees if len(words) > 1 for word in words}
    return [
        block for words, block in attendees.items() if len(words) > 1 or not words <= full_name_words
    ], remaining


def list_present_people(tokens: Tokens, *, is_opening: bool) -> list[int]:
    people = [token for token in tokens if token.kind is TokenKind.PERSON]
    full_name_count = sum(len(list_name_words(person.text)) > 1 for person in people)
    is_verbless = not has_finite_verb(tokens)
    is_list = full_name_count > 1 or (is_verbless and (len(people) > 1 or full_name_count > 0))
    if not (
        PRESENCE_CUES.find_first(tokens)
        or (is_opening and (is_list or OPENING_PRESENCE_CUES.find_first(tokens)))
    ):
        return []
    return [
        index
        for index, token in enumerate(tokens)
        if token.kind is TokenKind.PERSON and is_attendee(tokens, index)
    ]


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
    is_absent = ABSENCE_BEFORE.match_before(tokens, index) or ABSENCE_AFTER.match_at(tokens, index + 1)
    return not (
        is_judge(token)
        or get_token(tokens, index + 1).text in ("J", "LJ")
        or is_possessive(token)
        or names_matter
        or is_absent
    )


def create_attendee(tokens: Tokens, index: int) -> Block:
    name = tokens[index : skip_key(tokens, index + 1, *POST_NOMINALS)]
    block = create_block(BlockType.ATTENDEE, render_tokens(name), name)
    role = find_role(tokens, index)
    block.label = truncate_text(render_tokens(tokens[skip_key(tokens, role.start, "the", "my") : role.stop]))
    return block


def find_role(tokens: Tokens, index: int) -> range:
    """Return the words that say who the person at `index` is, which may be none."""
    after = skip_key(tokens, index + 1, *POST_NOMINALS)
    if get_key(tokens, after) == "(":
        closers = (end for end in range(after, after + MAX_ROLE_TOKEN_COUNT) if get_key(tokens, end) == ")")
        return range(after + 1, next(closers, after + 1))
    end = start = index - (get_key(tokens, index - 1) == ",")
    while get_key(tokens, start - 1) in ROLE_WORDS:
        start -= 1
    # In "Orla Keane, solicitor, Tom Ashworth" the role belongs to the first person.
    belongs_to_previous = (end < index and get_key(tokens, start - 1) not in DETERMINERS) or get_key(
        tokens, start - 2
    ) == "for"
    if start < end and not belongs_to_previous:
        return range(start, end)
    return find_following_role(
        tokens, skip_key(tokens, skip_key(tokens, after, ","), "appeared", "appearing")
    )


def find_following_role(tokens: Tokens, start: int) -> range:
    """Match "for the husband" and "our engineer"."""
    represents = get_key(tokens, skip_key(tokens, start, "counsel")) == "for"
    first_index = end = skip_key(
        tokens, skip_key(tokens, start, "counsel") + 1 if represents else start, *DETERMINERS
    )
    while end - start < MAX_ROLE_TOKEN_COUNT:
        token = get_token(tokens, end)
        is_party_name = (
            represents
            and not token.is_boundary
            and token.kind is TokenKind.WORD
            and token.key not in FUNCTION_WORDS
            and not is_finite_verb(token.key)
            and (
                token.is_capitalized
                or token.is_party
                or token.key
                in (
                    "prosecution",
                    "crown",
                    "state",
                    "defence",
                    "landlord",
                    "tenant",
                    "bank",
                    "council",
                    "local",
                    "authority",
                    "employer",
                )
            )
        )
        if not (token.key in ROLE_WORDS or is_party_name):
            break
        end += 1
    introduces_next_person = not represents and get_token(tokens, end).kind is TokenKind.PERSON
    return range(start, end) if end > first_index and not introduces_next_person else range(start, start)


def is_plain_list(tokens: Tokens, person_indexes: list[int]) -> bool:
    words = strip_boundaries(tokens)
    cue = LIST_CUES.match_at(words, 0)
    if cue is None:
        return False
    listed_indexes = {
        *person_indexes,
        *(index for person_index in person_indexes for index in find_role(tokens, person_index)),
    }
    list_start = tokens.index(words[0]) + cue.end
    return all(
        token.is_boundary or token.key in LIST_WORDS or index in listed_indexes
        for index, token in enumerate(tokens)
        if index >= list_start
    )
