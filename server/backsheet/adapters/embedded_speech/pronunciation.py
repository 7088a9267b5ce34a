"""Gives ARPAbet phones to words that PocketSphinx's American dictionary lacks or says differently."""

import re
from collections.abc import Callable
from functools import cache
from itertools import chain
from pathlib import Path

from backsheet.core.text import fold_text

PRONOUNCEABLE_PATTERN = re.compile(r"(?:[^\W\d_][.'’-]?)+")
WORD_PATTERN = re.compile(r"\b\w\.|[\w']+")

Phones = tuple[str, ...]
WordLookup = Callable[[str], str | None]


@cache
def load_table(file_name: str) -> dict[str, list[str]]:
    lines = Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()
    rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {key: phones for key, *phones in rows}


def list_pronunciations(phrase: str, lookup_word: WordLookup) -> list[Phones]:
    """Return the local and the dictionary's pronunciation, with abbreviations both said and spelled out.

    A phrase with a digit or a symbol gets none, because those can be read aloud in too many ways.
    """
    if not all(PRONOUNCEABLE_PATTERN.fullmatch(word) for word in phrase.split()):
        return []
    local_phones = load_table("pronunciations.txt")
    pronunciations = []
    for spoken_phrase in (phrase, spell_out_abbreviations(phrase)):
        words = WORD_PATTERN.findall(spoken_phrase.lower().replace("’", "'"))
        for overrides in (local_phones, {}):
            word_phones = (overrides.get(fold_text(word)) or find_phones(word, lookup_word) for word in words)
            pronunciations.append(tuple(chain.from_iterable(word_phones)))
    return pronunciations


def spell_out_abbreviations(phrase: str) -> str:
    """Turn "no VAT" into "no V. A. T.", which is how the dictionary lists the names of letters."""
    return re.sub(r"\b[A-Z]{2,5}\b", lambda match: ". ".join(match[0]) + ".", phrase)


def find_phones(word: str, lookup_word: WordLookup) -> list[str]:
    phones = lookup_word(word) or lookup_word(fold_text(word))
    return phones.split() if phones else guess_phones(fold_text(word))


def guess_phones(word: str) -> list[str]:
    rules = load_table("spelling_rules.txt")
    rule_phones = list(rules.values())
    matches = re.finditer("|".join(f"({pattern})" for pattern in rules), word)
    return [phone for match in matches if match.lastindex for phone in rule_phones[match.lastindex - 1]]
