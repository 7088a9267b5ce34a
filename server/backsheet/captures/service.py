"""Creates and submits captures. A repeat of either call succeeds and changes nothing."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from backsheet.audit.recording import record_audit_event
from backsheet.captures.appending import append_capture, can_append_to, start_new_draft
from backsheet.captures.schemas import CaptureCreate
from backsheet.core.enums import CaptureKind, UploadState
from backsheet.core.errors import ConflictError, InvalidFieldError
from backsheet.core.scope import WorkspaceScope
from backsheet.models.captures import Capture
from backsheet.models.deletions import Tombstone
from backsheet.models.drafts import Draft
from backsheet.models.matters import Matter
from backsheet.subscriptions.service import require_entitlement


def create_capture(scope: WorkspaceScope, request: CaptureCreate) -> Capture | Tombstone:
    if existing_row := scope.find_row(Capture, request.id) or scope.find_row(Tombstone, request.id):
        return existing_row
    require_entitlement(scope)
    validate_text(request)
    if request.matter_id:
        scope.get_row(Matter, request.matter_id)

    values = dict(request) | {"workspace_id": scope.workspace.id, "author_id": scope.member.id}
    if target := find_append_target(scope, request.append_to_draft_id):
        # These apply if the capture has to become a draft of its own.
        values["hint_type"] = request.hint_type or target.type
        values["matter_id"] = request.matter_id or target.matter_id
    # A concurrent repeat waits here for the first request to commit, and then inserts nothing.
    if scope.session.scalar(insert(Capture).values(values).on_conflict_do_nothing().returning(Capture.id)):
        record_audit_event(scope, "capture.created", request.id, kind=request.kind)
    return scope.get_row(Capture, request.id)


def validate_text(request: CaptureCreate) -> None:
    has_text = bool(request.text and request.text.strip())
    if request.kind is CaptureKind.TEXT and not has_text:
        raise InvalidFieldError("text", "The text is empty. Type something first.", code="empty_text")
    if request.kind is not CaptureKind.TEXT and has_text:
        raise InvalidFieldError("text", "Submit typed text separately from a recording or photos.")


def find_append_target(scope: WorkspaceScope, draft_id: UUID | None) -> Draft | None:
    """Lock and return the draft, or None if it was deleted. Any other unknown id raises NotFoundError."""
    if draft_id is None:
        return None
    draft = scope.find_row(Draft, draft_id, for_update=True)
    if draft is None:
        scope.get_row(Tombstone, draft_id)
    return draft


def lock_capture(scope: WorkspaceScope, capture_id: UUID) -> Capture | Tombstone:
    return scope.find_row(Capture, capture_id, for_update=True) or scope.get_row(Tombstone, capture_id)


def submit_capture(
    scope: WorkspaceScope, capture_id: UUID, expected_checksums: list[str] | None
) -> Capture | Tombstone:
    capture = lock_capture(scope, capture_id)
    if isinstance(capture, Tombstone):
        return capture
    # Checked on a repeat too, because success tells the app to delete its copy.
    require_complete_media(capture, expected_checksums)
    if capture.upload_state is UploadState.UPLOADED:
        return capture
    require_entitlement(scope)

    capture.upload_state = UploadState.UPLOADED
    if capture.kind is CaptureKind.TEXT:
        capture.transcript = capture.text
    draft = find_append_target(scope, capture.append_to_draft_id)
    if draft and can_append_to(draft):
        append_capture(scope.unit, draft, capture)
    else:
        draft = start_new_draft(scope.unit, capture)
    record_audit_event(scope, "capture.submitted", capture.id, kind=capture.kind, draft_id=draft.id)
    return capture


def require_complete_media(capture: Capture, expected_checksums: list[str] | None) -> None:
    is_missing = capture.kind is not CaptureKind.TEXT and not capture.media
    has_gap = any(media.index != index for index, media in enumerate(capture.media))
    has_mismatch = expected_checksums not in (None, [media.checksum for media in capture.media])
    if is_missing or has_gap or has_mismatch:
        raise ConflictError(
            "Some of the recording or photos did not arrive. Please upload them again.",
            code="media_incomplete",
        )
