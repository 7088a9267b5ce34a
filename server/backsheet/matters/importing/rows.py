"""Converts one table row to the request that creates its matter."""

import re
from collections.abc import Mapping

from pydantic import ValidationError

from backsheet.core.enums import ContactRole, MatterStatus
from backsheet.core.text import fold_text
from backsheet.matters.importing.columns import ImportField
from backsheet.matters.importing.table import TableHeader, TableRow
from backsheet.matters.schemas import MatterFields

RowValues = Mapping[ImportField, str]

EMPTY_CELL_PATTERN = re.compile(r"[-–—?]*|#?n/a|none|null|nan|tb[ac]", re.IGNORECASE)
# What a spreadsheet leaves in place of a failed formula or a shortened long number.
DAMAGED_CELL_PATTERN = re.compile(r"#(REF!|VALUE!|NAME\?|DIV/0!|NUM!|#+)|\d[.,]\d+E\+\d+")
MULTILINE_FIELDS = {ImportField.CLIENT_ADDRESS, ImportField.SOLICITOR_ADDRESS}
STATUSES_BY_WORD = {
    **dict.fromkeys(["", "open", "active", "live", "current", "ongoing", "pending"], MatterStatus.OPEN),
    **dict.fromkeys(
        ["closed", "archived", "inactive", "complete", "completed", "concluded", "finished", "settled"],
        MatterStatus.CLOSED,
    ),
}
MAX_QUOTED_LENGTH = 60


class InvalidRowError(Exception):
    """The message is shown beside the row in the preview."""


def convert_row(header: TableHeader, row: TableRow) -> MatterFields:
    values = read_values(header, row)
    if not values[ImportField.CLIENT_NAME]:
        raise InvalidRowError("The client’s name is missing.")
    # An ImportField that belongs to the matter itself has the name of its MatterFields field.
    fields = {
        **values,
        ImportField.TITLE: values[ImportField.TITLE] or values[ImportField.CLIENT_NAME],
        ImportField.STATUS: parse_status(values[ImportField.STATUS]),
    }
    try:
        return MatterFields.model_validate({**fields, "contacts": build_contacts(values)})
    except ValidationError as error:
        raise InvalidRowError(describe_invalid_value(error)) from None


def read_values(header: TableHeader, row: TableRow) -> RowValues:
    """Return a value for every field. A missing column or a placeholder such as "n/a" gives ""."""
    if row.cells is None:
        raise InvalidRowError("A quotation mark in this row is not closed, or is out of place.")
    if len(row.cells) > len(header.headings) and header.delimiter != "\t":
        raise InvalidRowError(
            f"This row has {len(row.cells)} cells under {len(header.headings)} headings. "
            f"Put quotation marks around any cell that contains “{header.delimiter}”."
        )

    values = dict.fromkeys(ImportField, "")
    for field, index in header.column_indexes.items():
        cell = row.cells[index] if index < len(row.cells) else ""
        if DAMAGED_CELL_PATTERN.fullmatch(cell):
            raise InvalidRowError(f"The spreadsheet has replaced a value with {quote_cell(cell)}. Retype it.")
        if not EMPTY_CELL_PATTERN.fullmatch(cell):
            values[field] = cell if field in MULTILINE_FIELDS else " ".join(cell.split())
    return values


def parse_status(cell: str) -> MatterStatus:
    word = fold_text(cell).strip(".")
    if word not in STATUSES_BY_WORD:
        raise InvalidRowError(f"The status is {quote_cell(cell)}. Use Open or Closed.")
    return STATUSES_BY_WORD[word]


def build_contacts(values: RowValues) -> list[dict[str, str | None]]:
    solicitor_email, firm = values[ImportField.SOLICITOR_EMAIL], values[ImportField.SOLICITOR_FIRM]
    solicitor = {
        "role": ContactRole.SOLICITOR,
        "name": values[ImportField.SOLICITOR_NAME] or firm or solicitor_email,
        "firm": firm,
        "email": solicitor_email.removeprefix("mailto:") or None,
        "address": values[ImportField.SOLICITOR_ADDRESS],
    }
    if solicitor["address"] and not solicitor["name"]:
        raise InvalidRowError("There is a solicitor’s address, but no solicitor or firm.")
    client = {
        "role": ContactRole.CLIENT,
        "name": values[ImportField.CLIENT_NAME],
        "email": values[ImportField.CLIENT_EMAIL].removeprefix("mailto:") or None,
        "address": values[ImportField.CLIENT_ADDRESS],
    }
    contacts = [solicitor] if solicitor["name"] else []
    return [*contacts, client] if client["email"] or client["address"] else contacts


def describe_invalid_value(error: ValidationError) -> str:
    """After the checks above, a value can fail only by its length or as an email address."""
    detail = error.errors()[0]
    if detail["type"] == "string_too_long":
        return f"{quote_cell(detail['input'])} is longer than {detail['ctx']['max_length']:,} characters."
    return f"{quote_cell(detail['input'])} is not one full email address."


def quote_cell(cell: str) -> str:
    return f"“{cell}”" if len(cell) <= MAX_QUOTED_LENGTH else f"“{cell[:MAX_QUOTED_LENGTH]}…”"
