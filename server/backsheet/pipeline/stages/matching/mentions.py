"""Finds the words and references of a workspace's matters in tokens."""

from collections.abc import Iterator
from typing import NamedTuple

from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    PERSONAL_TITLES,
    VERSUS_WORDS,
    is_common_word,
)
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.name_words import canonicalize_word, split_name, split_reference
from backsheet.pipeline.stages.matching.profiles import MAX_INITIAL_COUNT, MatterProfile
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token

NAME_KINDS = (TokenKind.WORD, TokenKind.PERSON)
NAME_INTRODUCERS = (
    VERSUS_WORDS | PERSONAL_TITLES | {"", "re", "in", "for", "on", "and", "about", "note", "regarding"}
)
REFERENCE_INTRODUCERS = load_words("matters.reference_introducers")
REFERENCE_SEPARATORS = load_words("matters.reference_separators")
MIN_MISHEARD_LENGTH = 5
MAX_JOINED_TOKEN_COUNT = 4
MAX_REFERENCE_TOKEN_COUNT = 8


class Mention(NamedTuple):
    start: int
    end: int
    # The word as the index has it.
    word: str
    is_exact: bool = True


def find_mentions(tokens: Tokens, matter_index: MatterIndex) -> list[Mention]:
    mentions: list[Mention] = []
    for index, token in enumerate(tokens):
        if token.kind in NAME_KINDS and not (mentions and mentions[-1].end > index):
            mentions.extend(read_mentions(tokens, index, matter_index))
    return mentions


def find_named_profiles(tokens: Tokens, matter_index: MatterIndex) -> set[MatterProfile]:
    """Return the matters with the most key words among the capitalised words of `tokens`."""
    words = {
        mention.word
        for mention in find_mentions(tokens, matter_index)
        if tokens[mention.start].is_capitalized
    }
    counts = {
        profile: len(profile.key_words & words) for profile in matter_index.find_by_words(sorted(words))
    }
    return {profile for profile, count in counts.items() if count == max(1, *counts.values())}


def read_mentions(tokens: Tokens, index: int, matter_index: MatterIndex) -> Iterator[Mention]:
    if joined_mention := read_joined_name(tokens, index, matter_index):
        yield joined_mention
        return
    words = split_name(tokens[index].text)
    if len(words) > 1 and matter_index.has_word(joined_word := canonicalize_word("".join(words))):
        words = (joined_word,)
    for word in words:
        if matter_index.has_word(word):
            yield Mention(index, index + 1, word)
        elif is_possible_name(tokens, index, word):
            if matter_index.has_word(word.removesuffix("s")):
                yield Mention(index, index + 1, word.removesuffix("s"))
            elif similar_word := matter_index.find_similar_key_word(word):
                yield Mention(index, index + 1, similar_word, is_exact=False)


def read_joined_name(tokens: Tokens, start: int, matter_index: MatterIndex) -> Mention | None:
    """Read a name in several tokens: "mac ateer", "derry moyle", "S. O'R", "Re K and L"."""
    first_words = split_name(tokens[start].text)
    if len(first_words) != 1:
        return None
    joined_word, longest = first_words[0], None
    is_abbreviated = len(joined_word) <= MAX_INITIAL_COUNT or len(get_key(tokens, start + 2)) == 1
    for index in range(start + 1, start + (MAX_JOINED_TOKEN_COUNT if is_abbreviated else 2)):
        token = get_token(tokens, index)
        if token.key == "." and len(tokens[index - 1].key) == 1:
            continue
        if token.kind not in NAME_KINDS or not (words := split_name(token.text)):
            break
        joined_word += words[0]
        word = canonicalize_word(joined_word)
        if matter_index.has_word(word) and (
            len(token.key) == 1 or not is_ordinary_phrase(tokens[start : index + 1], word)
        ):
            longest = Mention(start, index + 1, word)
    return longest


def is_ordinary_phrase(tokens: Tokens, joined_word: str) -> bool:
    return all(token.key in COMMON_WORDS for token in tokens) or is_common_word(joined_word)


def is_possible_name(tokens: Tokens, index: int, word: str) -> bool:
    if len(word) < MIN_MISHEARD_LENGTH or is_common_word(word):
        return False
    return tokens[index].is_capitalized or get_key(tokens, index - 1) in NAME_INTRODUCERS


def find_references(tokens: Tokens, matter_index: MatterIndex) -> Iterator[tuple[range, list[MatterProfile]]]:
    """Yield the token range of each dictated reference, with the matters that have it."""
    for start, token in enumerate(tokens):
        if not is_reference_start(tokens, start):
            continue
        parts: list[str] = []
        for end, part in enumerate(tokens[start : start + MAX_REFERENCE_TOKEN_COUNT], start + 1):
            if part is not token and (
                part.ends_sentence
                or part.kind not in (TokenKind.WORD, TokenKind.NUMBER, TokenKind.PUNCTUATION)
            ):
                break
            parts += split_reference(get_reference_text(part))
            is_plain_number = len(parts) == 1 and get_key(tokens, start - 1) not in REFERENCE_INTRODUCERS
            if not is_plain_number and (profiles := matter_index.find_by_reference(parts)):
                yield range(start, end), profiles
                break


def is_reference_start(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.kind is TokenKind.WORD and token.key.isalpha():
        # Spelled letters may be two tokens, as in "a RD 2026".
        following = get_token(tokens, index + 1 + get_token(tokens, index + 1).text.isupper())
        return len(token.key) <= 4 and (following.kind is TokenKind.NUMBER or following.key[:1].isdigit())
    return token.kind in (TokenKind.WORD, TokenKind.NUMBER)


def get_reference_text(token: Token) -> str:
    if token.key in ("oh", "o"):
        return "0"
    if token.key in REFERENCE_SEPARATORS:
        return "/"
    return str(token.number) if token.kind is TokenKind.NUMBER and token.key[0].isalpha() else token.text
