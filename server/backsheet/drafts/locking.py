"""The checks that precede every write to a draft."""

from uuid import UUID

from backsheet.core.enums import DraftStatus
from backsheet.core.errors import ConflictError, NotFoundError
from backsheet.core.scope import WorkspaceScope
from backsheet.models.deletions import Tombstone
from backsheet.models.drafts import Draft


class ItemArchivedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("This item was archived elsewhere.", code="item_archived")


def lock_draft(scope: WorkspaceScope, draft_id: UUID) -> Draft:
    """Lock a draft, archived or not. A permanently deleted one raises ItemArchivedError."""
    draft = scope.find_row(Draft, draft_id, for_update=True)
    if draft is None:
        raise ItemArchivedError if scope.find_row(Tombstone, draft_id) else NotFoundError
    return draft


def lock_live_draft(scope: WorkspaceScope, draft_id: UUID, expected_version: int) -> Draft:
    """Lock a draft that is not archived and has not changed since the client read it."""
    draft = lock_draft(scope, draft_id)
    if draft.status is DraftStatus.ARCHIVED:
        raise ItemArchivedError
    require_version(draft, expected_version)
    return draft


def require_version(draft: Draft, expected_version: int) -> None:
    if draft.version != expected_version:
        raise ConflictError("This draft was changed on another device.", code="version_conflict")


def require_unissued(draft: Draft) -> None:
    if draft.issued_fee_note:
        raise ConflictError(
            "This fee note has been issued. Use Cancel and reissue to correct it.", code="fee_note_issued"
        )


def require_archived(draft: Draft) -> None:
    if draft.status is not DraftStatus.ARCHIVED:
        raise ConflictError("This item is not in the Archive.", code="item_not_archived")


def lock_editable_draft(scope: WorkspaceScope, draft_id: UUID, expected_version: int) -> Draft:
    """Lock a live draft whose content a member may replace."""
    draft = lock_live_draft(scope, draft_id, expected_version)
    require_unissued(draft)
    if draft.status is DraftStatus.PROCESSING:
        raise ConflictError(
            "This draft is still being prepared. Try again when it is ready.", code="draft_processing"
        )
    return draft
