"""Weighs the mentions of one matter. A mention that may mean something else counts for nothing."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum

from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    MATTER_NOUNS,
    ORGANIZATION_WORDS,
    PERSONAL_TITLES,
    VERSUS_WORDS,
)
from backsheet.pipeline.stages.matching.mentions import Mention
from backsheet.pipeline.stages.matching.name_words import are_similar_names, split_name
from backsheet.pipeline.stages.matching.profiles import MatterProfile
from backsheet.pipeline.stages.people import is_judge
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

PASSING_MENTION_CUES = load_phrases("names.passing_mention_cues")
CASE_NAME_DISTANCE = 6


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
    is_exact: bool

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
    words: dict[str, Prominence] = {}
    for mention in (*key_mentions, *personal_mentions, *list_descriptive_mentions(profile, tokens)):
        words[mention.word] = min(prominences[mention.start], words.get(mention.word, Prominence.BODY))
    prominence = min(prominences[mention.start] for mention in key_mentions)
    return Evidence(profile, prominence, words, is_exact=any(mention.is_exact for mention in key_mentions))


def list_key_mentions(
    profile: MatterProfile, tokens: Tokens, mentions: Sequence[Mention], prominences: Sequence[Prominence]
) -> list[Mention]:
    own_indexes = {index for mention in mentions for index in range(mention.start, mention.end)}
    named = [
        mention
        for mention in mentions
        if mention.word in profile.key_words and is_used_as_name(tokens, mention, prominences)
    ]
    consistent = [mention for mention in named if not has_conflict(profile, tokens, mention, own_indexes)]
    # Once the name is introduced as someone else's, its later uses mean that person too.
    return consistent if consistent[:1] == named[:1] else []


def list_descriptive_mentions(profile: MatterProfile, tokens: Tokens) -> Iterator[Mention]:
    descriptive_words = profile.party_words - profile.key_words
    for index, token in enumerate(tokens):
        words = descriptive_words.intersection(split_name(token.text)) if token.is_party else ()
        if words and is_descriptive_use(tokens, index):
            yield from (Mention(index, index + 1, word) for word in words)


def is_passing_mention(tokens: Tokens, index: int) -> bool:
    """Return whether the name at `index` is excluded or compared, as in "not the Coolflow one"."""
    limit = max(0, index - CASE_NAME_DISTANCE)
    while index > limit and (
        tokens[index - 1].is_party or tokens[index - 1].key in ("the", "v", "other", "that")
    ):
        index -= 1
    return bool(PASSING_MENTION_CUES.match_before(tokens, index))


def is_used_as_name(tokens: Tokens, mention: Mention, prominences: Sequence[Prominence]) -> bool:
    token, following = tokens[mention.start], get_token(tokens, mention.end)
    if is_judge(token) or following.text in ("J", "LJ", "CJ") or is_cited_authority(tokens, mention.end):
        return False
    is_written_as_name = token.is_capitalized or mention.end - mention.start > 1
    if prominences[mention.start] is Prominence.INSTRUCTION:
        return is_written_as_name or (
            token.is_party and get_key(tokens, mention.start - 1) in ("re", "in", "for", "on", "v")
        )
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


def is_descriptive_use(tokens: Tokens, index: int) -> bool:
    """Return whether a word such as "insurance" describes the matter, as in "the insurance case"."""
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if is_passing_mention(tokens, index):
        return False
    link_index = index - 1 - (previous.key == "the")
    is_other_party = (
        get_key(tokens, link_index) in VERSUS_WORDS | {"and", "/", "("}
        and get_token(tokens, link_index - 1).is_party
    )
    return previous.is_party or following.is_party or following.key in MATTER_NOUNS or is_other_party


def has_conflict(profile: MatterProfile, tokens: Tokens, mention: Mention, own_indexes: set[int]) -> bool:
    """Return whether the words around `mention` show another person or case with the same name."""
    token = tokens[mention.start]
    if token.kind is TokenKind.PERSON and not all(
        is_known_word(profile, word) for word in split_name(token.text) if word not in PERSONAL_TITLES
    ):
        return True
    end = mention.end
    while end in own_indexes:
        end += 1
    following = get_token(tokens, end)
    if (
        following.is_capitalized
        and following.key
        in ORGANIZATION_WORDS
        - {"court", "high", "circuit", "district", "crown", "county", "family", "ltd", "limited"}
        and is_foreign_name(profile, following)
    ):
        return True
    opponent_index = skip_key(tokens, end + 1, "the")
    if following.key in VERSUS_WORDS and opponent_index not in own_indexes:
        return is_foreign_name(profile, get_token(tokens, opponent_index))
    if (
        get_key(tokens, mention.start - 1) in VERSUS_WORDS - {"against"}
        and mention.start - 2 not in own_indexes
    ):
        return is_foreign_name(profile, get_token(tokens, mention.start - 2))
    return False


def is_known_word(profile: MatterProfile, word: str) -> bool:
    """A short form such as "Chris" or an initial counts as the name that it starts."""
    return any(known.startswith(word) or are_similar_names(word, known) for known in profile.words)


def is_foreign_name(profile: MatterProfile, token: Token) -> bool:
    is_name = token.is_capitalized or not (token.is_boundary or token.key in COMMON_WORDS)
    # An acronym such as "SSHD" may stand for the other party.
    is_acronym = token.text.isupper() and len(token.text) > 1
    return (
        is_name
        and not is_acronym
        and not any(is_known_word(profile, word) for word in split_name(token.text))
    )
