"""Detects a correction that would change a sum or a date in every later draft."""

import re

from backsheet.core.text import fold_text
from backsheet.pipeline.stages.normalization.dates import MONTHS, ORDINALS
from backsheet.pipeline.stages.normalization.numbers import CARDINALS, MULTIPLIERS

# Every spelling of one figure has the same value: "fifty" and "50", or "sept" and "september".
FIGURE_VALUES = {
    **{word: str(number) for word, number in (CARDINALS | ORDINALS).items()},
    **{word: word for word in (*MULTIPLIERS, "half", "quarter")},
    **{word: f"month {number}" for word, number in MONTHS.items()},
}
DIGITS_PATTERN = r"\d+(?:[.,]\d+)*"
# Longest first, so that "twenty-two" is one figure.
FIGURE_PATTERN = re.compile(
    rf"{DIGITS_PATTERN}|\b(?:{'|'.join(sorted(FIGURE_VALUES, key=len, reverse=True))})\b"
)


def list_figures(phrase: str) -> list[str]:
    return [FIGURE_VALUES.get(text, text) for text in FIGURE_PATTERN.findall(fold_text(phrase))]


def has_incidental_figure(phrase: str) -> bool:
    """Match one number word or month among other words, as in "four tea or I" and "June Murphy"."""
    has_digit = any(character.isdigit() for character in phrase)
    return len(list_figures(phrase)) == 1 and len(phrase.split()) > 1 and not has_digit


def changes_figures(misheard_as: str, term: str) -> bool:
    misheard_figures, term_figures = list_figures(misheard_as), list_figures(term)
    if bool(misheard_figures) == bool(term_figures):
        return misheard_figures != term_figures
    return not has_incidental_figure(misheard_as if misheard_figures else term)
