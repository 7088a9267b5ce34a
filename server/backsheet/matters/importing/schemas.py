from enum import StrEnum, auto
from typing import Annotated

from pydantic import StringConstraints

from backsheet.core.schemas import ApiModel
from backsheet.matters.importing.columns import ImportField
from backsheet.matters.schemas import MatterFields

MAX_TEXT_LENGTH = 2_000_000


class ImportRequest(ApiModel):
    # Leading tabs and line breaks determine column indexes and line numbers.
    text: Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=MAX_TEXT_LENGTH)]


class RowOutcome(StrEnum):
    NEW = auto()
    DUPLICATE = auto()
    INVALID = auto()


class ImportedRow(ApiModel):
    line_number: int
    outcome: RowOutcome
    # The start of the row's text.
    excerpt: str
    # None if the row could not be read.
    matter: MatterFields | None = None
    # Why the row is not imported.
    message: str | None = None


class ImportedColumn(ApiModel):
    heading: str
    # None for a column that is left out.
    field: ImportField | None


class ImportReport(ApiModel):
    columns: list[ImportedColumn]
    rows: list[ImportedRow]
