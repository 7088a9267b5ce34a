"""The renderer-neutral document."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from backsheet.documents.formatting import sanitize_text
from backsheet.documents.layout.case_names import split_at_case_names
from backsheet.documents.layout.styles import COLUMN_GAP, TextStyle
from backsheet.documents.style import Font


@dataclass(frozen=True)
class Run:
    text: str
    is_bold: bool = False
    is_italic: bool = False


@dataclass(frozen=True)
class Paragraph:
    style: TextStyle
    runs: Sequence[Run]
    # The bullet or number of a list item. Word computes its own from the style.
    marker: str = ""
    is_kept_with_signature: bool = False

    @property
    def text(self) -> str:
        return "".join(run.text for run in self.runs)


Cell = Sequence[Paragraph]


@dataclass(frozen=True)
class TableRow:
    cells: Sequence[Cell]
    # The colour of the rule under the row, if it has one.
    rule_color: str | None = None


@dataclass(frozen=True)
class Table:
    # Each column's share of the content width.
    column_fractions: Sequence[float]
    rows: Sequence[TableRow]
    # Above and below each row's text, in points.
    row_padding: float = 1
    # Repeats the first row on each page.
    has_header_row: bool = False
    is_kept_together: bool = False

    def get_gap_after(self, column_index: int) -> float:
        return COLUMN_GAP if column_index < len(self.column_fractions) - 1 else 0


Element = Paragraph | Table


@dataclass(frozen=True)
class Layout:
    # Printed at the top of each page after the first, and stored in the file's properties.
    title: str
    author: str
    font: Font
    # A letterhead image replaces these paragraphs.
    letterhead: Sequence[Paragraph]
    elements: Sequence[Element]
    footer: Sequence[Paragraph]

    def iterate_paragraphs(self) -> Iterator[Paragraph]:
        for element in (*self.letterhead, *self.elements, *self.footer):
            if isinstance(element, Paragraph):
                yield element
            else:
                yield from (paragraph for row in element.rows for cell in row.cells for paragraph in cell)


def build_paragraphs(
    style: TextStyle, *texts: str, is_bold: bool = False, marker: str = ""
) -> list[Paragraph]:
    """Return a paragraph for each of `texts` that is not empty. All user text enters a layout here."""
    return [
        Paragraph(style, [Run(part, is_bold, is_name) for part, is_name in split_at_case_names(text)], marker)
        for text in map(sanitize_text, texts)
        if text.strip()
    ]
