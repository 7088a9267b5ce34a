"""The history of a draft's content."""

from uuid import UUID

from sqlalchemy import select

from backsheet.core.errors import NotFoundError
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.drafts.content import write_content
from backsheet.drafts.editing import readdress_content
from backsheet.drafts.lifecycle import record_draft_event
from backsheet.drafts.locking import lock_editable_draft
from backsheet.drafts.state_machine import clear_failure
from backsheet.models.drafts import Draft, DraftVersion, VersionReason
from backsheet.models.matters import Matter


def list_versions(scope: WorkspaceScope, draft_id: UUID, page_request: PageRequest) -> RowPage[DraftVersion]:
    draft = scope.get_row(Draft, draft_id)
    statement = select(DraftVersion).where(DraftVersion.draft_id == draft.id)
    return fetch_page(scope.session, statement, page_request, [DraftVersion.created_at, DraftVersion.id])


def get_version(scope: WorkspaceScope, draft_id: UUID, version_id: UUID) -> DraftVersion:
    draft = scope.get_row(Draft, draft_id)
    snapshot = scope.session.get(DraftVersion, version_id)
    if snapshot is None or snapshot.draft_id != draft.id:
        raise NotFoundError
    return snapshot


def restore_version(scope: WorkspaceScope, draft_id: UUID, version_id: UUID, expected_version: int) -> Draft:
    """Copy an earlier version's content into a new version, so that the history loses nothing."""
    draft = lock_editable_draft(scope, draft_id, expected_version)
    snapshot = get_version(scope, draft_id, version_id)
    if snapshot.type is not draft.type:
        draft.type = draft.chosen_type = snapshot.type
    content = snapshot.content
    if snapshot.matter_id != draft.matter_id:
        # The draft stays in its matter, so it must not regain another matter's addressee.
        snapshot_matter = scope.get_row(Matter, snapshot.matter_id) if snapshot.matter_id else None
        content = readdress_content(scope, draft, content, snapshot_matter)
    draft.version += 1
    write_content(scope.unit, draft, content, VersionReason.RESTORED, scope.member.id)
    clear_failure(scope.unit, draft)
    record_draft_event(scope, "draft.version_restored", draft, restored_version=snapshot.version)
    return draft
