"""Keyset pagination: the cost of a page does not depend on how many rows precede it."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from backsheet.core.errors import InvalidInputError
from backsheet.core.schemas import remove_null_characters

RowT = TypeVar("RowT")
SortColumns = Sequence[InstrumentedAttribute[Any]]
Int32 = Annotated[int, Field(ge=-(2**31), lt=2**31)]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    items: list[RowT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[RowT],
    page_request: PageRequest,
    sort_columns: SortColumns,
    *,
    descending: bool = True,
) -> RowPage[RowT]:
    """`sort_columns` must be non-null and, taken together, unique: end them with the id."""
    if page_request.cursor:
        sort_key = tuple_(*sort_columns)
        last_values = decode_cursor(page_request.cursor, sort_columns)
        statement = statement.where(sort_key < last_values if descending else sort_key > last_values)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = list(session.scalars(statement.order_by(*ordering).limit(page_request.limit + 1)))
    items = rows[: page_request.limit]
    return RowPage(items, encode_cursor(items[-1], sort_columns) if len(rows) > len(items) else None)


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    return base64.urlsafe_b64encode(to_json([getattr(row, column.key) for column in sort_columns])).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[object, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(parse_sort_value(*pair) for pair in zip(sort_columns, values, strict=True))
    except (TypeError, ValueError) as error:
        raise InvalidInputError(
            "cursor is not a nextCursor value of this list.", code="invalid_cursor"
        ) from error


def parse_sort_value(column: InstrumentedAttribute[Any], value: object) -> object:
    value_type = Int32 if column.type.python_type is int else column.type.python_type
    return TypeAdapter(value_type).validate_python(remove_null_characters(value))
