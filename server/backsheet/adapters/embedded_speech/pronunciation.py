"""Gives ARPAbet phones to words that PocketSphinx's American dictionary lacks or says differently."""

import re
from collections.abc import Callable
from functools import cache
from pathlib import Path

from backsheet.core.text import fold_text


@cache
def load_table(file_name: str) -> dict[str, list[str]]:
    lines = Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()
    rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {key: phones for key, *phones in rows}


def pronounce_phrase(phrase: str, lookup_word: Callable[[str], str | None]) -> tuple[str, ...]:
    """Return no phones for a phrase with a digit, which could be read aloud in several ways."""
    if re.search(r"\d", phrase):
        return ()
    phones = []
    for word in re.findall(r"[\w']+", phrase.lower().replace("’", "'")):
        folded_word = fold_text(word)
        phones += (
            load_table("pronunciations.txt").get(folded_word)
            or (lookup_word(word) or lookup_word(folded_word) or "").split()
            or guess_phones(folded_word)
        )
    return tuple(phones)


def guess_phones(word: str) -> list[str]:
    rules = load_table("spelling_rules.txt")
    rule_phones = list(rules.values())
    matches = re.finditer("|".join(f"({pattern})" for pattern in rules), word)
    return [phone for match in matches if match.lastindex for phone in rule_phones[match.lastindex - 1]]
