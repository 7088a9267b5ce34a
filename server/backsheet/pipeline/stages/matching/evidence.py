"""Weighs the mentions of one matter. A mention that may mean something else counts for nothing."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum

from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    DETERMINERS,
    MATTER_NOUNS,
    PERSONAL_TITLES,
    PREPOSITIONS,
    VERSUS_WORDS,
    is_base_verb,
    is_common_word,
)
from backsheet.pipeline.stages.matching.conflicts import has_conflict, has_other_profession
from backsheet.pipeline.stages.matching.mentions import Mention
from backsheet.pipeline.stages.matching.name_words import split_name
from backsheet.pipeline.stages.matching.passing_mentions import CASE_NAME_DISTANCE, is_passing_mention
from backsheet.pipeline.stages.matching.profiles import NON_IDENTIFYING_WORDS, MatterProfile
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, has_key, list_keys

NAME_LINKS = VERSUS_WORDS | {"and", "/", "("}
MAX_DESCRIPTION_DISTANCE = 3


class Prominence(IntEnum):
    INSTRUCTION = 0
    OPENING = 1
    BODY = 2


@dataclass(frozen=True)
class Evidence:
    profile: MatterProfile
    # Where the matter is first named by a key word.
    prominence: Prominence
    # Each of the matter's words that was said, and the most prominent position where it was.
    words: dict[str, Prominence]
    # Whether a key word was said as the matter has it, and not only something like it.
    is_exact: bool
    # The token index of each mention of a key word.
    key_indexes: list[int]

    def get_words(self, max_prominence: Prominence) -> set[str]:
        return {word for word, prominence in self.words.items() if prominence <= max_prominence}


def collect_evidence(
    profile: MatterProfile, tokens: Tokens, mentions: Sequence[Mention], prominences: Sequence[Prominence]
) -> Evidence | None:
    """Return None unless a key word of the matter is used as its name."""
    profile_words = profile.words
    own_mentions = [
        mention
        for mention in mentions
        if mention.word in profile_words and not is_passing_mention(tokens, mention.start)
    ]
    key_mentions = list_key_mentions(profile, tokens, own_mentions, prominences)
    if not key_mentions:
        return None
    personal_mentions = [
        mention for mention in own_mentions if tokens[mention.start].kind is TokenKind.PERSON
    ]
    key_indexes = [mention.start for mention in key_mentions]
    descriptive_mentions = list_descriptive_mentions(profile, tokens, set(key_indexes))
    words: dict[str, Prominence] = {}
    for mention in (*key_mentions, *personal_mentions, *descriptive_mentions):
        words[mention.word] = min(prominences[mention.start], words.get(mention.word, Prominence.BODY))
    prominence = min(prominences[index] for index in key_indexes)
    is_exact = any(
        mention.is_exact
        and mention.word in profile.key_words
        and not has_other_profession(profile, tokens[mention.start])
        for mention in key_mentions
    )
    return Evidence(profile, prominence, words, is_exact, key_indexes)


def list_key_mentions(
    profile: MatterProfile, tokens: Tokens, mentions: Sequence[Mention], prominences: Sequence[Prominence]
) -> list[Mention]:
    own_indexes = {index for mention in mentions for index in range(mention.start, mention.end)}
    named = [
        mention
        for mention in mentions
        if (mention.word in profile.key_words and is_used_as_name(tokens, mention, prominences))
        or (mention.word in profile.party_words - profile.key_words and is_nickname(profile, tokens, mention))
    ]
    conflicting = [mention for mention in named if has_conflict(profile, tokens, mention, own_indexes)]
    # Once the name is introduced as someone else's, its other uses mean that person too.
    if conflicting and is_same_introduction(tokens, named[0], conflicting[0]):
        return []
    return sorted(set(named) - set(conflicting))


def is_nickname(profile: MatterProfile, tokens: Tokens, mention: Mention) -> bool:
    """Match "the marina case", and two words of the title together, as in "re the compulsory purchase"."""
    previous = get_token(tokens, mention.start - 1)
    if previous.key == "the" and get_key(tokens, mention.end) in ("case", "matter", "file"):
        return True
    words = {word for token in tokens[mention.start : mention.end + 1] for word in split_name(token.text)}
    is_in_other_name = previous.kind is TokenKind.WORD and not (
        previous.is_party or is_common_word(previous.key)
    )
    return (
        len(words & profile.party_words - profile.key_words - NON_IDENTIFYING_WORDS) > 1
        and not is_in_other_name
    )


def is_same_introduction(tokens: Tokens, first: Mention, second: Mention) -> bool:
    """Match one mention with itself, and "a Mrs Young, Doreen Young"."""
    has_title = tokens[first.start].key.split()[0] in PERSONAL_TITLES
    return first == second or (has_title and list_keys(tokens[first.end : second.start]) == [","])


def list_descriptive_mentions(
    profile: MatterProfile, tokens: Tokens, key_indexes: set[int]
) -> Iterator[Mention]:
    descriptive_words = profile.party_words - profile.key_words
    for index, token in enumerate(tokens):
        words = descriptive_words.intersection(split_name(token.text)) if token.is_party else ()
        if words and is_descriptive_use(tokens, index, key_indexes):
            yield from (Mention(index, index + 1, word) for word in words)


def is_used_as_name(tokens: Tokens, mention: Mention, prominences: Sequence[Prominence]) -> bool:
    token, following = tokens[mention.start], get_token(tokens, mention.end)
    if is_judge(token) or following.text in ("J", "LJ", "CJ") or is_cited_authority(tokens, mention.end):
        return False
    is_written_as_name = token.text != token.text.lower() or mention.end - mention.start > 1
    if prominences[mention.start] is Prominence.INSTRUCTION:
        return is_written_as_name or (
            token.is_party and get_key(tokens, mention.start - 1) in ("re", "in", "for", "on", "v")
        )
    # "Hand in the permit" has its capital only because it starts a sentence.
    has_object = following.key in (DETERMINERS | PREPOSITIONS) - VERSUS_WORDS - {"to"}
    if has_object and get_token(tokens, mention.start - 1).ends_sentence and is_base_verb(token.key.lower()):
        return False
    # As in "King's Inns" and "Nolan Park".
    starts_longer_name = (
        following.kind is TokenKind.WORD and following.text.istitle() and not following.is_party
    )
    return is_written_as_name and not (starts_longer_name and following.key not in COMMON_WORDS)


def is_cited_authority(tokens: Tokens, index: int) -> bool:
    for token in tokens[index : index + CASE_NAME_DISTANCE]:
        if token.kind is TokenKind.CITATION:
            return True
        if not (token.is_capitalized or token.key in VERSUS_WORDS or token.key in ("and", ",")):
            break
    return False


def is_descriptive_use(tokens: Tokens, index: int, key_indexes: set[int]) -> bool:
    """Return whether a word such as "insurance" describes the matter, as in "the insurance case"."""
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if is_passing_mention(tokens, index):
        return False
    link_index = index - 1 - (previous.key == "the")
    is_other_party = (
        (get_key(tokens, link_index) in NAME_LINKS and get_token(tokens, link_index - 1).is_party)
        or (following.key in NAME_LINKS and index + 2 in key_indexes and tokens[index].is_capitalized)
        or (get_key(tokens, link_index) in VERSUS_WORDS and tokens[index].is_capitalized)
    )
    is_in_name = index in key_indexes or previous.is_party or following.is_party or is_other_party
    return is_in_name or following.key in MATTER_NOUNS or is_near_key_word(tokens, index, key_indexes)


def is_near_key_word(tokens: Tokens, index: int, key_indexes: set[int]) -> bool:
    """Match "confiscation hearing in Daly" and "Revenue petition v Daly", but not "Daly, county court"."""
    nearby = range(max(0, index - MAX_DESCRIPTION_DISTANCE), index + MAX_DESCRIPTION_DISTANCE + 1)
    is_distinctive = tokens[index].key not in COMMON_WORDS or has_key(
        tokens[index : nearby.stop], VERSUS_WORDS
    )
    return is_distinctive and not key_indexes.isdisjoint(nearby)
