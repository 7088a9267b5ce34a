"""Reduces names to words that compare equal across accents, apostrophes, spacing and mishearing."""

import re
from functools import lru_cache

import jellyfish
from rapidfuzz import fuzz

from backsheet.core.text import fold_text
from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS

SURNAME_PREFIXES = load_words("names.surname_prefixes")
EQUIVALENT_NAMES = {
    variant: name
    for name, variants in load_entry("names.equivalents").items()
    for variant in variants.split()
}
POSSESSIVE_PATTERN = re.compile(r"['’]s\b", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[a-z0-9]+(?:\.[a-z0-9]+)*")
REFERENCE_PART_PATTERN = re.compile(r"[a-z]+|[0-9]+")
MIN_FUZZY_LENGTH = 4
MIN_HOMOPHONE_SIMILARITY = 65
MIN_MISSPELLING_SIMILARITY = 86


@lru_cache(maxsize=65_536)
def split_name(text: str) -> tuple[str, ...]:
    """Return the folded words of `text`. "Tadhg Ó Súilleabháin's" gives ("tadhg", "osuilleabhain")."""
    words: list[str] = []
    for dotted_word in WORD_PATTERN.findall(fold_text(POSSESSIVE_PATTERN.sub("", text))):
        # The initials "N.O." keep their dot, so that they differ from the word "no".
        word = dotted_word.replace(".", "")
        word = dotted_word if word in FUNCTION_WORDS else word
        if words and words[-1] in SURNAME_PREFIXES:
            words[-1] += word
        else:
            words.append(word)
    return tuple(canonicalize_word(word) for word in words)


def canonicalize_word(word: str) -> str:
    return EQUIVALENT_NAMES.get(word) or ("mc" + word[3:] if word.startswith("mac") else word)


def get_sound_key(word: str) -> str:
    # "Gh" inside an Irish name is silent or an "h", as in Gallagher and Keogh.
    return jellyfish.metaphone(word.replace("gh", "h")).replace("H", "")


def are_similar_names(first: str, second: str) -> bool:
    if first == second:
        return True
    if min(len(first), len(second)) < MIN_FUZZY_LENGTH:
        return False
    similarity = fuzz.ratio(first, second)
    if similarity >= MIN_MISSPELLING_SIMILARITY:
        return first[0] == second[0]
    return similarity >= MIN_HOMOPHONE_SIMILARITY and get_sound_key(first) == get_sound_key(second)


def split_reference(text: str) -> list[str]:
    return REFERENCE_PART_PATTERN.findall(fold_text(text))


def create_reference_keys(parts: list[str]) -> set[str]:
    """A reference matches without its separators, with or without leading zeros."""
    return {"".join(parts), "/".join(part.lstrip("0") for part in parts)}
