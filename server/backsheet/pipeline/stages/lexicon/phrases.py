"""Loads the phrase lists in data/ and finds them in tokens.

A phrase is a series of slots separated by spaces. In a slot, `a|b` matches either word, a final `?`
makes the slot optional, `_` joins the words of one alternative, and a TokenKind value such as
`<date>` matches any token of that kind. Case, accents and apostrophes are ignored.
"""

import itertools
import tomllib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from functools import cache
from importlib.resources import files
from typing import Any, NamedTuple

from backsheet.pipeline.stages.tokens import Tokens, create_key, get_token


class PhraseMatch(NamedTuple):
    start: int
    end: int
    value: str


@dataclass(slots=True)
class TrieNode:
    children: dict[str, "TrieNode"] = field(default_factory=dict)
    value: str | None = None


class PhraseSet:
    """A trie of token keys, so a lookup costs the same however many phrases there are."""

    def __init__(self, entries: Iterable[tuple[Sequence[str], str]]) -> None:
        """`entries` holds `(keys, value)` pairs. The first value for the same keys wins."""
        self._root = TrieNode()
        self._max_length = 0
        self._last_keys: set[str] = set()
        for keys, value in entries:
            node = self._root
            for key in keys:
                node = node.children.setdefault(key, TrieNode())
            if node.value is None:
                node.value = value
            self._max_length = max(self._max_length, len(keys))
            self._last_keys.update(keys[-1:])

    def match_at(self, tokens: Tokens, start: int) -> PhraseMatch | None:
        """Return the longest phrase that starts at `start`."""
        if not 0 <= start < len(tokens):
            return None
        token, first_keys = tokens[start], self._root.children
        is_possible = token.key in first_keys or token.kind in first_keys
        return self._find_longest(self._root, tokens, start, start) if is_possible else None

    def _find_longest(self, node: TrieNode, tokens: Tokens, start: int, index: int) -> PhraseMatch | None:
        longest = None if node.value is None else PhraseMatch(start, index, node.value)
        if index < len(tokens):
            for key in (tokens[index].key, tokens[index].kind):
                if key in node.children and (
                    match := self._find_longest(node.children[key], tokens, start, index + 1)
                ):
                    longest = match if longest is None or match.end > longest.end else longest
        return longest

    def match_before(self, tokens: Tokens, end: int) -> PhraseMatch | None:
        """Return the longest phrase whose last token is at `end - 1`."""
        last = get_token(tokens, end - 1)
        if last.key not in self._last_keys and last.kind not in self._last_keys:
            return None
        for start in range(max(0, end - self._max_length), end):
            if (value := self.get_value(tokens[start:end])) is not None:
                return PhraseMatch(start, end, value)
        return None

    def get_value(self, tokens: Tokens) -> str | None:
        """Return the value of the phrase that equals the whole of `tokens`."""
        match = self.match_at(tokens, 0)
        return match.value if match and match.end == len(tokens) else None

    def find_all(self, tokens: Tokens) -> Iterator[PhraseMatch]:
        first_keys = self._root.children
        end = 0
        for index, token in enumerate(tokens):
            is_possible = index >= end and (token.key in first_keys or token.kind in first_keys)
            if is_possible and (match := self.match_at(tokens, index)):
                end = match.end
                yield match

    def find_first(self, tokens: Tokens) -> PhraseMatch | None:
        return next(self.find_all(tokens), None)

    def collect_indexes(self, tokens: Tokens) -> set[int]:
        """Return the index of every token that is part of a phrase."""
        return {index for match in self.find_all(tokens) for index in range(match.start, match.end)}

    def skip_forward(self, tokens: Tokens, index: int) -> int:
        while match := self.match_at(tokens, index):
            index = match.end
        return index

    def skip_backward(self, tokens: Tokens, end: int) -> int:
        while match := self.match_before(tokens, end):
            end = match.start
        return end


@cache
def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((files(__package__) / "data" / f"{name}.toml").read_text(encoding="utf-8"))


def load_entry(path: str) -> Any:  # noqa: ANN401
    """`path` is a data file's name and the keys inside it, joined by dots."""
    file_name, *keys = path.split(".")
    entry = read_data_file(file_name)
    for key in keys:
        entry = entry[key]
    return entry


def load_words(*paths: str) -> frozenset[str]:
    """Load strings of words separated by white space."""
    return frozenset(create_key(word) for path in paths for word in load_entry(path).split())


@cache
def load_phrases(*paths: str) -> PhraseSet:
    """Load lists of phrases, strings of words, or tables that map a value to either."""
    return PhraseSet(
        (keys, value)
        for path in paths
        for value, phrases in to_table(load_entry(path)).items()
        for phrase in (phrases.split() if isinstance(phrases, str) else phrases)
        for keys in expand_phrase(phrase)
    )


def to_table(entry: dict[str, str | list[str]] | str | list[str]) -> dict[str, str | list[str]]:
    return entry if isinstance(entry, dict) else {"": entry}


def expand_phrase(phrase: str) -> Iterator[list[str]]:
    for choices in itertools.product(*map(list_alternatives, phrase.split())):
        yield [key for choice in choices for key in choice]


def list_alternatives(slot: str) -> list[list[str]]:
    alternatives = [
        [create_key(word) for word in choice.split("_")] for choice in slot.removesuffix("?").split("|")
    ]
    return [*alternatives, []] if slot.endswith("?") else alternatives
