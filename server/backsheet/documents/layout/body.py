"""Lays out a draft's blocks. Any block type may appear in any document type."""

from collections.abc import Iterable
from itertools import groupby
from string import ascii_lowercase

from backsheet.documents.blocks import Block, BlockType
from backsheet.documents.formatting import format_date, sanitize_text
from backsheet.documents.layout import styles
from backsheet.documents.layout.elements import Element, Paragraph, Table, TableRow, build_paragraphs
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.documents.style import DateFormat

BULLET_MARKER = "•"
ROMAN_NUMERALS = {"c": 100, "xc": 90, "l": 50, "xl": 40, "x": 10, "ix": 9, "v": 5, "iv": 4, "i": 1}
# Printed above these blocks when the body gives them no heading.
DEFAULT_HEADINGS = {
    BlockType.ATTENDEE: "Attendees",
    BlockType.ACTION: "Action points",
    BlockType.SUMMARY: "Summary",
}
HEADING_AFTER_SUMMARY = "Full note"


def format_roman_numeral(number: int) -> str:
    numeral = ""
    for symbol, value in ROMAN_NUMERALS.items():
        symbol_count, number = divmod(number, value)
        numeral += symbol * symbol_count
    return numeral


class ParagraphCounter:
    """Numbers paragraphs as Word does, so that both formats agree: "1.", then "(a)", then "(i)"."""

    def __init__(self) -> None:
        self._counts = [0] * len(styles.NUMBERED_LEVELS)

    def allocate_marker(self, level: int) -> str:
        count = self._counts[level] + 1
        # Word counts a skipped outer level as having had its first item.
        outer_counts = [max(outer_count, 1) for outer_count in self._counts[:level]]
        self._counts = [*outer_counts, count, *[0] * len(self._counts[level + 1 :])]
        if level == 0:
            return f"{count}."
        if level == 1:
            repeat_count, letter_index = divmod(count - 1, len(ascii_lowercase))
            return f"({ascii_lowercase[letter_index] * (repeat_count + 1)})"
        return f"({format_roman_numeral(count)})"


def build_details_table(details: Iterable[tuple[str, str]]) -> list[Table]:
    """Return a table of the `(label, value)` pairs that have a value, or nothing if none has."""
    rows = [
        TableRow(
            [build_paragraphs(styles.CELL_LABEL, label and f"{label}:"), build_paragraphs(styles.CELL, value)]
        )
        for label, value in details
        if value
    ]
    return [Table((0.19, 0.81), rows)] if rows else []


def layout_blocks(
    snapshot: DocumentSnapshot, leading_details: Iterable[tuple[str, str]] = ()
) -> list[Element]:
    """`leading_details` share a table with the body's first details, which override them by label."""
    blocks = [block for block in snapshot.body.blocks if sanitize_text(block.text).strip()]
    groups = [(block_type, list(group)) for block_type, group in groupby(blocks, lambda block: block.type)]
    first_details = groups.pop(0)[1] if groups and groups[0][0] is BlockType.DETAIL else []
    dictated_labels = {block.label for block in first_details}
    details = [(label, value) for label, value in leading_details if label not in dictated_labels]
    elements: list[Element] = [*build_details_table([*details, *list_details(first_details)])]

    counter = ParagraphCounter()
    previous_type = None
    for block_type, group in groups:
        if previous_type is not BlockType.HEADING:
            fallback_heading = HEADING_AFTER_SUMMARY if previous_type is BlockType.SUMMARY else ""
            elements += build_paragraphs(styles.HEADING, DEFAULT_HEADINGS.get(block_type, fallback_heading))
        if block_type is BlockType.DETAIL:
            elements += build_details_table(list_details(group))
        else:
            for block in group:
                elements += layout_block(block, counter, snapshot.facts.style_rules.date_format)
        previous_type = block_type
    return elements


def list_details(blocks: Iterable[Block]) -> list[tuple[str, str]]:
    return [(block.label, block.text) for block in blocks]


def layout_block(block: Block, counter: ParagraphCounter, date_format: DateFormat) -> list[Paragraph]:
    match block.type:
        case BlockType.HEADING:
            return build_paragraphs(styles.HEADING, block.text)
        case BlockType.NUMBERED_PARAGRAPH:
            marker = counter.allocate_marker(block.level)
            return build_paragraphs(styles.NUMBERED_LEVELS[block.level], block.text, marker=marker)
        case BlockType.BULLET | BlockType.ATTENDEE | BlockType.ACTION:
            return build_paragraphs(
                styles.BULLET, describe_list_item(block, date_format), marker=BULLET_MARKER
            )
        case _:
            return build_paragraphs(styles.BODY, block.text)


def describe_list_item(block: Block, date_format: DateFormat) -> str:
    if block.type is BlockType.ACTION and block.due_date:
        is_date_stated = f" {block.due_date.day} {block.due_date:%B}" in block.text
        due_note = f"(due {format_date(block.due_date, date_format)})"
        return block.text if is_date_stated else f"{block.text.removesuffix('.')} {due_note}"
    if block.type is BlockType.ATTENDEE and block.label:
        return f"{block.text} ({block.label})"
    return block.text
