"""Permanent deletion of a draft and of everything that holds its content."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from backsheet.actions.mirroring import list_draft_actions
from backsheet.core.enums import DispatchStatus
from backsheet.core.errors import ConflictError
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.copies import list_copy_keys
from backsheet.drafts.lifecycle import record_draft_event
from backsheet.drafts.locking import lock_draft, require_archived
from backsheet.drafts.queries import list_sibling_drafts
from backsheet.drafts.schemas import DeletionCandidate, DeletionPreview, DraftSummary
from backsheet.exports.service import discard_exports
from backsheet.models.captures import Capture
from backsheet.models.deletions import Tombstone
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft, DraftSource
from backsheet.storage_cleanup.service import schedule_storage_deletion


def preview_deletion(scope: WorkspaceScope, draft_id: UUID) -> DeletionPreview:
    draft = scope.get_row(Draft, draft_id)
    return DeletionPreview(
        draft=build_deletion_candidate(scope, draft),
        siblings=[build_deletion_candidate(scope, sibling) for sibling in list_sibling_drafts(scope, draft)],
    )


def build_deletion_candidate(scope: WorkspaceScope, draft: Draft) -> DeletionCandidate:
    open_actions = [action for action in list_draft_actions(scope.session, draft.id) if not action.done]
    return DeletionCandidate(**dict(DraftSummary.model_validate(draft)), open_actions=open_actions)


def delete_draft(scope: WorkspaceScope, draft_id: UUID, *, includes_siblings: bool) -> None:
    """Foreign keys cascade to versions, fee lines, actions, dispatches, the issued fee note and payments."""
    # This also serialises deletions. Two concurrent ones of siblings would each keep the shared capture.
    discard_exports(scope.unit, scope.workspace.id)
    drafts = lock_deletable_drafts(scope, draft_id, includes_siblings=includes_siblings)
    draft_ids = [draft.id for draft in drafts]
    captures = {source.capture for draft in drafts for source in draft.sources}

    for draft in drafts:
        record_draft_event(scope, "draft.deleted", draft)
        scope.publish_event("note.deleted", draft.id)
    delete_sent_copies(scope, draft_ids)
    add_tombstones(scope, draft_ids)
    scope.session.execute(delete(Draft).where(Draft.id.in_(draft_ids)))
    for capture in captures:
        delete_capture_if_unused(scope, capture)


def lock_deletable_drafts(scope: WorkspaceScope, draft_id: UUID, *, includes_siblings: bool) -> list[Draft]:
    """Lock in id order, as refresh_matter_drafts does, so that the two cannot deadlock."""
    draft = scope.find_row(Draft, draft_id)
    siblings = list_sibling_drafts(scope, draft) if draft and includes_siblings else []
    row_ids = sorted([draft_id, *(sibling.id for sibling in siblings)])
    drafts_by_id = {row_id: lock_draft(scope, row_id) for row_id in row_ids}
    require_archived(drafts_by_id[draft_id])
    return list(drafts_by_id.values())


def delete_sent_copies(scope: WorkspaceScope, draft_ids: list[UUID]) -> None:
    statement = scope.select_rows(Dispatch).where(Dispatch.draft_id.in_(draft_ids))
    dispatches = scope.session.scalars(statement.with_for_update(of=Dispatch)).all()
    if any(dispatch.status is DispatchStatus.SENDING for dispatch in dispatches):
        raise ConflictError("This item is being sent. Try again in a moment.", code="dispatch_in_progress")
    schedule_storage_deletion(
        scope.unit, [key for dispatch in dispatches for key in list_copy_keys(dispatch)]
    )
    add_tombstones(scope, [dispatch.id for dispatch in dispatches])


def delete_capture_if_unused(scope: WorkspaceScope, capture: Capture) -> None:
    if scope.session.scalar(select(exists().where(DraftSource.capture_id == capture.id))):
        return
    schedule_storage_deletion(scope.unit, [media.storage_key for media in capture.media])
    add_tombstones(scope, [capture.id])
    scope.session.execute(delete(Capture).where(Capture.id == capture.id))


def add_tombstones(scope: WorkspaceScope, row_ids: list[UUID]) -> None:
    # Clients choose capture and dispatch ids, so two deleted rows may share one.
    for row_id in row_ids:
        statement = insert(Tombstone).values(id=row_id, workspace_id=scope.workspace.id)
        scope.session.execute(statement.on_conflict_do_nothing())
