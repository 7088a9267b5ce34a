"""Refuses a document that would take minutes to render.

ReportLab breaks the rest of a paragraph into lines again on each page, so one very tall paragraph
costs quadratic time.
"""

from backsheet.core.errors import PayloadTooLargeError
from backsheet.documents.layout.elements import Layout
from backsheet.documents.renderers.fonts import find_unprintable_characters

# About 170 pages.
MAX_CHARACTER_COUNT = 500_000
MAX_LINE_BREAK_COUNT = 3000
MAX_UNPRINTABLE_CHARACTER_COUNT = 5000


def require_renderable_size(layout: Layout, *, is_pdf: bool) -> None:
    text = "".join(paragraph.text for paragraph in layout.iterate_paragraphs())
    if len(text) > MAX_CHARACTER_COUNT or text.count("\n") > MAX_LINE_BREAK_COUNT:
        raise PayloadTooLargeError(
            f"This document is too long. The limit is {MAX_CHARACTER_COUNT:,} characters, "
            f"with {MAX_LINE_BREAK_COUNT:,} line breaks inside paragraphs."
        )
    unprintable_characters = set(find_unprintable_characters(layout) if is_pdf else ())
    if sum(character in unprintable_characters for character in text) > MAX_UNPRINTABLE_CHARACTER_COUNT:
        raise PayloadTooLargeError("Too much of this is in an alphabet that a PDF cannot print. Use Word.")
