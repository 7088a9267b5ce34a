"""Finds the words and references of a workspace's matters in tokens."""

from collections.abc import Iterator
from typing import NamedTuple

from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    PERSONAL_TITLES,
    VERSUS_WORDS,
    is_common_word,
)
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.name_words import canonicalize_word, split_name, split_reference
from backsheet.pipeline.stages.matching.profiles import MatterProfile
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token

NAME_KINDS = (TokenKind.WORD, TokenKind.PERSON)
NAME_INTRODUCERS = (
    VERSUS_WORDS | PERSONAL_TITLES | {"", "re", "in", "for", "on", "and", "about", "note", "regarding"}
)
MIN_MISHEARD_LENGTH = 5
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


def read_mentions(tokens: Tokens, index: int, matter_index: MatterIndex) -> Iterator[Mention]:
    token, following = tokens[index], get_token(tokens, index + 1)
    words = split_name(token.text)
    # An engine splits an unfamiliar name in two: "mac ateer", "derry moyle".
    if len(words) == 1 and following.kind in NAME_KINDS and (following_words := split_name(following.text)):
        joined_word = canonicalize_word(words[0] + following_words[0])
        if (
            matter_index.has_word(joined_word)
            and not (token.key in COMMON_WORDS and following.key in COMMON_WORDS)
            and not is_common_word(joined_word)
        ):
            yield Mention(index, index + 2, joined_word)
            return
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
            is_plain_number = len(parts) == 1 and get_key(tokens, start - 1) not in (
                "ref",
                "reference",
                "number",
                "matter",
                "file",
            )
            if not is_plain_number and (profiles := matter_index.find_by_reference(parts)):
                yield range(start, end), profiles
                break


def is_reference_start(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.kind is TokenKind.WORD and token.key.isalpha():
        following = get_token(tokens, index + 1)
        return len(token.key) <= 4 and (following.kind is TokenKind.NUMBER or following.key[:1].isdigit())
    return token.kind in (TokenKind.WORD, TokenKind.NUMBER)


def get_reference_text(token: Token) -> str:
    if token.key in ("oh", "o"):
        return "0"
    return str(token.number) if token.kind is TokenKind.NUMBER and token.key[0].isalpha() else token.text
