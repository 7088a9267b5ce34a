from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, func, select
from sqlalchemy.orm import load_only

from backsheet.audit.recording import record_audit_event
from backsheet.core.advisory_locks import acquire_advisory_lock
from backsheet.core.enums import MatterStatus
from backsheet.core.pagination import PageRequest, RowPage, encode_cursor, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.core.text import fold_text
from backsheet.core.updates import apply_update
from backsheet.drafts.content import refresh_matter_drafts
from backsheet.matters.folder_paths import derive_folder_path, sanitize_folder_path
from backsheet.matters.schemas import MatterChanges, MatterCreate, MatterFields, MatterUpdate
from backsheet.models.matters import MATTER_SUMMARY_COLUMNS, Matter

SORT_COLUMNS = (Matter.updated_at, Matter.id)
CHANGES_PAGE_SIZE = 1000
STATUS_AUDIT_ACTIONS = {MatterStatus.OPEN: "matter.reopened", MatterStatus.CLOSED: "matter.closed"}


def list_matters(
    scope: WorkspaceScope, page_request: PageRequest, *, query: str, status: MatterStatus | None
) -> RowPage[Matter]:
    """List the matters that contain every word of `query`, most recently changed first."""
    statement = scope.select_rows(Matter)
    if status:
        statement = statement.where(Matter.status == status)
    for word in fold_text(query).split():
        statement = statement.where(Matter.search_text.contains(word, autoescape=True))
    return fetch_page(scope.session, statement, page_request, SORT_COLUMNS)


def list_matter_changes(scope: WorkspaceScope, cursor: str | None) -> MatterChanges:
    page_request = PageRequest(cursor, CHANGES_PAGE_SIZE)
    columns = load_only(*MATTER_SUMMARY_COLUMNS, Matter.status, Matter.updated_at)
    statement = scope.select_rows(Matter).options(columns)
    page = fetch_page(scope.session, statement, page_request, SORT_COLUMNS, descending=False)
    return MatterChanges(
        items=page.items,
        cursor=encode_cursor(page.items[-1], SORT_COLUMNS) if page.items else cursor,
        has_more=page.next_cursor is not None,
    )


def lock_matters(scope: WorkspaceScope) -> datetime:
    """Serialise the workspace's matter writes, and return the `updated_at` that this one must use.

    It is read from the database's clock under the lock, so it increases in commit order and
    list_matter_changes misses no write.
    """
    acquire_advisory_lock(scope.session, f"matters/{scope.workspace.id}")
    return scope.session.scalars(select(func.clock_timestamp(type_=DateTime(timezone=True)))).one()


def build_matter(scope: WorkspaceScope, fields: MatterFields, updated_at: datetime) -> Matter:
    matter = Matter(workspace_id=scope.workspace.id, updated_at=updated_at, **dict(fields))
    refresh_derived_fields(matter)
    return matter


def create_matter(scope: WorkspaceScope, request: MatterCreate) -> Matter:
    """A repeated `request.id` updates the first matter, because the form may have changed before Retry."""
    matter = build_matter(scope, request, lock_matters(scope))
    if scope.session.get(Matter, request.id):
        return update_matter(scope, request.id, MatterUpdate.model_validate(matter))
    scope.session.add(matter)
    scope.session.flush()
    record_audit_event(scope, "matter.created", matter.id)
    scope.publish_event("matter.updated", matter.id)
    return matter


def update_matter(scope: WorkspaceScope, matter_id: UUID, update: MatterUpdate) -> Matter:
    updated_at = lock_matters(scope)
    matter = scope.get_row(Matter, matter_id)
    previous_derived_path = derive_folder_path(matter.client_name, matter.reference)
    changed_fields = apply_update(matter, update)
    if not changed_fields:
        return matter

    # A path that the user never edited follows the client and the reference.
    if matter.folder_path == previous_derived_path:
        matter.folder_path = ""
    refresh_derived_fields(matter)
    matter.updated_at = updated_at
    if {"title", "clientName", "reference"}.intersection(changed_fields):
        refresh_matter_drafts(scope.session, matter.id)
    action = STATUS_AUDIT_ACTIONS[matter.status] if "status" in changed_fields else "matter.updated"
    record_audit_event(scope, action, matter.id, fields=changed_fields)
    scope.publish_event("matter.updated", matter.id)
    return matter


def refresh_derived_fields(matter: Matter) -> None:
    if matter.folder_path:
        matter.folder_path = sanitize_folder_path(matter.folder_path)
    else:
        matter.folder_path = derive_folder_path(matter.client_name, matter.reference)
    searchable_fields = [
        matter.title,
        matter.client_name,
        matter.reference,
        matter.solicitor_reference,
        matter.record_number,
    ]
    matter.search_text = fold_text(" ".join(searchable_fields))
