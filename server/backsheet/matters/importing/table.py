"""Splits pasted text into a header and rows, whichever delimiter it uses."""

import csv
import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from backsheet.core.errors import InvalidFieldError
from backsheet.matters.importing.columns import ImportField, map_columns

DELIMITERS = "\t,;"
MAX_ROW_COUNT = 5000
MAX_LINE_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_TITLE_ROW_COUNT = 20
MAX_LINES_PER_ROW = 100
WORD_PATTERN = re.compile(r"[^\W_]")
PADDING_AFTER_QUOTE_PATTERN = re.compile(r'" +(?=[\t,;\n]|$)')


@dataclass(frozen=True)
class TableRow:
    # Counted from 1. A quoted cell may continue on later lines.
    line_number: int
    # None if the row's quotation marks are unbalanced.
    cells: list[str] | None


@dataclass(frozen=True)
class TableHeader:
    line_number: int
    delimiter: str
    headings: list[str]
    column_indexes: dict[ImportField, int]


def parse_table(text: str) -> tuple[TableHeader, list[TableRow]]:
    """Drop title rows, empty rows and repeats of the header."""
    lines = split_lines(text)
    header = find_header(lines)
    data_rows = (
        row
        for row in read_rows(lines, header.delimiter)
        if row.line_number > header.line_number and row.cells != header.headings
    )
    rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if not rows:
        raise InvalidFieldError("text", "There are no rows under the column headings.")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidFieldError("text", f"Import at most {MAX_ROW_COUNT:,} rows at a time.")
    return header, rows


def split_lines(text: str) -> list[str]:
    text = re.sub(r"\r\n?", "\n", unicodedata.normalize("NFC", text).removeprefix("\ufeff"))
    if text.count("\n") > MAX_LINE_COUNT:
        raise InvalidFieldError("text", f"Paste at most {MAX_LINE_COUNT:,} lines at a time.")
    return [f"{line}\n" for line in PADDING_AFTER_QUOTE_PATTERN.sub('"', text).split("\n")]


def find_header(lines: Sequence[str]) -> TableHeader:
    """Choose the delimiter and the early row that give the most recognised headings."""
    candidates = [
        TableHeader(row.line_number, delimiter, row.cells, map_columns(row.cells))
        for delimiter in DELIMITERS
        for row in islice(read_rows(lines, delimiter), MAX_TITLE_ROW_COUNT + 1)
        if row.cells and len(row.cells) <= MAX_COLUMN_COUNT
    ]
    header = max(
        candidates, key=lambda header: (len(header.column_indexes), len(header.headings)), default=None
    )
    if header is None or not header.column_indexes:
        raise InvalidFieldError(
            "text",
            "No column headings were found. Start with a row such as “Matter, Client, Reference”, "
            "with commas, semicolons or tabs between the columns.",
        )
    if ImportField.CLIENT_NAME not in header.column_indexes:
        raise InvalidFieldError("text", f"The headings on line {header.line_number} need a Client column.")
    return header


def read_rows(lines: Sequence[str], delimiter: str) -> Iterator[TableRow]:
    """Yield each row that has a letter or digit. A malformed row costs one line, never the rows after it."""
    index = 0
    while index < len(lines):
        cells, line_count = read_cells(lines[index : index + MAX_LINES_PER_ROW], delimiter)
        if cells is None or any(map(WORD_PATTERN.search, cells)):
            yield TableRow(index + 1, cells)
        index += line_count


def read_cells(lines: Sequence[str], delimiter: str) -> tuple[list[str] | None, int]:
    """Return the first row of `lines`, without trailing empty cells, and how many lines it takes."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        cells, line_count = next(reader), reader.line_num
    except csv.Error:
        if delimiter != "\t":
            return None, 1
        # Spreadsheets copy a cell's own quotation marks to the clipboard without escaping them.
        cells, line_count = lines[0].split("\t"), 1
    cells = [cell.strip() for cell in cells]
    while cells and not cells[-1]:
        cells.pop()
    return cells, line_count
