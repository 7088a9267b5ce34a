"""Finds the case names that are printed in italics: those directly before a citation."""

import re
from collections.abc import Iterator

MAX_CASE_NAME_LENGTH = 160
# Capitalised words that introduce a case name without belonging to it.
INTRODUCTORY_WORDS = (
    "After|Also|Although|And|Applying|As|Because|Before|Both|But|Cf|Check|Cite|Cited|Compare|Consider|"
    "Following|From|Given|However|If|In|Neither|On|Per|Read|See|Since|Then|Under|Unlike|Whereas|While"
)
# Atomic, because backtracking over a run of initials would take exponential time.
NAME_WORD = r"(?>\(?[A-ZÀ-ÖØ-ÞĀ-Ž][\w'’-]*(?:(?:\.[A-Z])+\.?)?\)?)"
FIRST_PARTY = (
    rf"(?!(?:{INTRODUCTORY_WORDS}) ){NAME_WORD}(?: (?:{NAME_WORD}|&|for|of|plc|\(on the application))*"
)
SECOND_PARTY = rf"{NAME_WORD}(?:\.? (?:{NAME_WORD}|&|and|de|for|na|of|plc|the|\d+\)))*\.?"
CASE_NAME_PATTERN = re.compile(
    rf"(?<![\w'’-])(?!\()(?:(?:In re|Re)|{FIRST_PARTY} v\.?) {SECOND_PARTY}(?=,? $)"
)
CITATION_START_PATTERN = re.compile(r"[\[(]\d{4}[\])] (?:\d+ )?[A-Z]")


def split_at_case_names(text: str) -> Iterator[tuple[str, bool]]:
    """Yield `(part, is_case_name)` for consecutive parts of `text`."""
    offset = 0
    for citation in CITATION_START_PATTERN.finditer(text):
        search_start = max(offset, citation.start() - MAX_CASE_NAME_LENGTH)
        if case_name := CASE_NAME_PATTERN.search(text, search_start, citation.start()):
            if case_name.start() > offset:
                yield text[offset : case_name.start()], False
            yield case_name[0], True
            offset = case_name.end()
    yield text[offset:], False
