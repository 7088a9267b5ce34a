from uuid import UUID

from backsheet.audit.recording import record_audit_event
from backsheet.core.enums import MatterStatus
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.core.text import fold_text
from backsheet.core.updates import apply_update
from backsheet.matters.folder_paths import derive_folder_path, sanitize_folder_path
from backsheet.matters.schemas import MatterCreate, MatterUpdate
from backsheet.models.matters import Matter


def list_matters(
    scope: WorkspaceScope, page_request: PageRequest, *, query: str, status: MatterStatus | None
) -> RowPage[Matter]:
    """List the matters that contain every word of `query`, most recently changed first."""
    statement = scope.select_rows(Matter)
    if status:
        statement = statement.where(Matter.status == status)
    for word in fold_text(query).split():
        statement = statement.where(Matter.search_text.contains(word, autoescape=True))
    return fetch_page(scope.session, statement, page_request, [Matter.updated_at, Matter.id])


def create_matter(scope: WorkspaceScope, request: MatterCreate) -> Matter:
    matter = Matter(workspace_id=scope.workspace.id, **dict(request))
    refresh_derived_fields(matter)
    scope.session.add(matter)
    scope.session.flush()
    record_audit_event(scope, "matter.created", matter.id)
    scope.publish_event("matter.updated", matter.id)
    return matter


def update_matter(scope: WorkspaceScope, matter_id: UUID, update: MatterUpdate) -> Matter:
    matter = scope.get_row(Matter, matter_id, for_update=True)
    previous_derived_path = derive_folder_path(matter.client_name, matter.reference)
    changed_fields = apply_update(matter, update)
    if not changed_fields:
        return matter

    # A path that the user never edited follows the client and the reference.
    if matter.folder_path == previous_derived_path:
        matter.folder_path = ""
    refresh_derived_fields(matter)
    scope.session.flush()
    record_audit_event(scope, "matter.updated", matter.id, fields=changed_fields)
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
