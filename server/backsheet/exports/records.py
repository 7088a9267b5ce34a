"""Writes a workspace's rows as JSON, one file for each table."""

from typing import IO, Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Column, ColumnElement, Table, select
from sqlalchemy.orm import Session

from backsheet.models.base import Base
from backsheet.models.users import User
from backsheet.models.workspaces import Workspace

# Credentials, and the server's own bookkeeping. Any other table is exported.
EXCLUDED_TABLE_NAMES = {
    "auth_sessions",
    "email_links",
    "pending_storage_deletions",
    "pending_uploads",
    "queue_progress",
    "recognition_chunks",
    "step_claims",
    "usage_counts",
}
FETCH_SIZE = 100


def list_exported_tables() -> list[Table]:
    return [table for table in Base.metadata.sorted_tables if table.name not in EXCLUDED_TABLE_NAMES]


def is_exported_column(column: Column[Any]) -> bool:
    return not column.name.endswith("_hash") and not column.name.startswith(("search_", "sort_"))


def build_workspace_filter(table: Table, workspace_id: UUID) -> ColumnElement[bool]:
    """Select the rows of `table` that belong to the workspace. Of the users, that is only its owner."""
    if table is Workspace.__table__:
        return Workspace.id == workspace_id
    if table is User.__table__:
        return User.id.in_(select(Workspace.owner_id).where(Workspace.id == workspace_id))
    if "workspace_id" in table.columns:
        return table.columns.workspace_id == workspace_id
    # Every required parent of a row is in the same workspace, so any one of them will do.
    foreign_key = next(key for key in table.foreign_keys if not key.parent.nullable)
    parent_filter = build_workspace_filter(foreign_key.column.table, workspace_id)
    return foreign_key.parent.in_(select(foreign_key.column).where(parent_filter))


def write_records(session: Session, table: Table, workspace_id: UUID, destination: IO[bytes]) -> None:
    """Write a JSON array with one row on each line, holding FETCH_SIZE rows in memory at a time."""
    columns = [column.label(to_camel(column.name)) for column in table.columns if is_exported_column(column)]
    statement = select(*columns).where(build_workspace_filter(table, workspace_id))
    rows = session.execute(statement, execution_options={"yield_per": FETCH_SIZE}).mappings()
    destination.write(b"[")
    for index, row in enumerate(rows):
        destination.write((b",\n" if index else b"\n") + to_json(dict(row), by_alias=True))
    destination.write(b"\n]\n")
