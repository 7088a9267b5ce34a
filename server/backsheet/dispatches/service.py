from uuid import UUID

from sqlalchemy.exc import IntegrityError

from backsheet.audit.recording import record_audit_event
from backsheet.core.enums import DispatchChannel, DispatchStatus, DraftStatus
from backsheet.core.errors import ConflictError, InvalidFieldError, InvalidInputError, NotFoundError
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.rate_limits import RateLimit, enforce_rate_limit
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches import transitions
from backsheet.dispatches.attempts import attempt_dispatch
from backsheet.dispatches.checks import (
    require_current_copy,
    require_no_dispatch_in_progress,
    require_not_superseded,
    require_sendable,
    require_uncancelled,
    require_verified_sender,
)
from backsheet.dispatches.copies import FILE_EXTENSIONS
from backsheet.dispatches.defaults import suggest_cover_note, suggest_subject
from backsheet.dispatches.messages import build_message_id
from backsheet.dispatches.schemas import DispatchCreate, DispatchTarget, DispatchWarnings
from backsheet.dispatches.snapshots import load_snapshot
from backsheet.dispatches.warnings import list_warnings
from backsheet.documents.formatting import to_single_line
from backsheet.documents.layout.document import build_page_layout
from backsheet.documents.renderers.limits import require_renderable_size
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.drafts.locking import ItemArchivedError, lock_draft, lock_live_draft
from backsheet.fee_notes.issuing import is_awaiting_issue, issue_fee_note
from backsheet.models.deletions import Tombstone
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft
from backsheet.subscriptions.service import require_entitlement
from backsheet.templates.letterheads import retain_letterhead

OUTGOING_MAIL_LIMIT = RateLimit("dispatch", max_count=200, window_minutes=60)


def list_dispatches(scope: WorkspaceScope, draft_id: UUID, page_request: PageRequest) -> RowPage[Dispatch]:
    statement = scope.select_rows(Dispatch).filter_by(draft_id=scope.get_row(Draft, draft_id).id)
    return fetch_page(scope.session, statement, page_request, [Dispatch.created_at, Dispatch.id])


def get_dispatch(
    scope: WorkspaceScope, draft_id: UUID, dispatch_id: UUID, *, for_update: bool = False
) -> Dispatch:
    dispatch = scope.get_row(Dispatch, dispatch_id, for_update=for_update)
    if dispatch.draft_id != draft_id:
        raise NotFoundError
    return dispatch


def preview_warnings(scope: WorkspaceScope, draft_id: UUID, target: DispatchTarget) -> DispatchWarnings:
    draft = scope.get_row(Draft, draft_id)
    return DispatchWarnings(warnings=list_warnings(scope, draft, load_snapshot(scope, draft), target))


def create_dispatch(scope: WorkspaceScope, draft_id: UUID, request: DispatchCreate) -> Dispatch | None:
    """A repeated `request.id` returns the first dispatch, or None if it was deleted with its draft."""
    # The lock makes a concurrent repeat wait here until the first request has committed.
    scope.find_row(Draft, draft_id, for_update=True)
    existing_dispatch = scope.find_row(Dispatch, request.id)
    if existing_dispatch and existing_dispatch.draft_id == draft_id:
        return existing_dispatch
    if scope.find_row(Tombstone, request.id):
        return None

    draft = lock_live_draft(scope, draft_id, request.version)
    retain_letterhead(scope, draft.type)
    snapshot = load_snapshot(scope, draft)
    validate_request(scope, draft, snapshot, request)
    if is_awaiting_issue(draft):
        snapshot = issue_fee_note(scope, draft, snapshot)

    dispatch = insert_dispatch(scope, draft, snapshot, request)
    if dispatch.recipients:
        dispatch.provider_message_id = build_message_id(scope.unit.settings, dispatch)
        enqueue_email(scope, dispatch)
    else:
        attempt_dispatch(scope.unit, dispatch)
    return dispatch


def validate_request(
    scope: WorkspaceScope, draft: Draft, snapshot: DocumentSnapshot, request: DispatchCreate
) -> None:
    require_entitlement(scope)
    if request.recipients:
        require_verified_sender(scope)
    elif request.cc or request.channel is DispatchChannel.EMAIL:
        raise InvalidFieldError("recipients", "Add at least one recipient.")
    require_sendable(draft, snapshot)
    require_renderable_size(build_page_layout(snapshot), is_pdf=request.channel is DispatchChannel.PDF)
    require_no_dispatch_in_progress(scope, draft)
    if not request.acknowledge_warnings and (warnings := list_warnings(scope, draft, snapshot, request)):
        raise InvalidInputError(
            " ".join(warning.message for warning in warnings),
            code="warnings_unacknowledged",
            details=DispatchWarnings(warnings=warnings).model_dump(mode="json"),
        )


def insert_dispatch(
    scope: WorkspaceScope, draft: Draft, snapshot: DocumentSnapshot, request: DispatchCreate
) -> Dispatch:
    dispatch = Dispatch(
        **request.model_dump(include={"id", "channel", "recipients", "cc", "has_blind_copy"}),
        workspace_id=scope.workspace.id,
        draft_id=draft.id,
        sender=scope.member,
        subject=to_single_line(request.subject) or suggest_subject(snapshot),
        cover_note=request.cover_note or suggest_cover_note(snapshot),
        snapshot=snapshot,
        file_name=f"{draft.file_name}.{FILE_EXTENSIONS[request.channel]}",
    )
    scope.session.add(dispatch)
    try:
        scope.session.flush()
    except IntegrityError:
        raise ConflictError("id belongs to a dispatch of another draft.", code="id_in_use") from None
    recipient_count = len(dispatch.outstanding_recipients)
    record_audit_event(
        scope,
        "dispatch.created",
        dispatch.id,
        draft_id=draft.id,
        channel=request.channel,
        recipient_count=recipient_count,
    )
    return dispatch


def enqueue_email(scope: WorkspaceScope, dispatch: Dispatch) -> None:
    enforce_rate_limit(scope.unit, OUTGOING_MAIL_LIMIT, str(scope.member.user_id))
    transitions.enqueue_dispatch(scope.unit, dispatch)


def retry_dispatch(scope: WorkspaceScope, draft_id: UUID, dispatch_id: UUID) -> Dispatch:
    """Send the same copy to the recipients who do not have it. A repeated request changes nothing."""
    draft = lock_draft(scope, draft_id)
    dispatch = get_dispatch(scope, draft_id, dispatch_id, for_update=True)
    if not dispatch.can_retry:
        return dispatch
    if draft.status is DraftStatus.ARCHIVED:
        raise ItemArchivedError
    require_entitlement(scope)
    require_verified_sender(scope)
    require_uncancelled(draft)
    require_no_dispatch_in_progress(scope, draft)
    require_current_copy(scope, draft, dispatch)
    require_not_superseded(scope, draft, dispatch)
    enqueue_email(scope, dispatch)
    record_audit_event(scope, "dispatch.retried", dispatch.id, draft_id=draft.id)
    return dispatch


def resolve_dispatch(scope: WorkspaceScope, draft_id: UUID, dispatch_id: UUID, *, was_sent: bool) -> Dispatch:
    """Record a person's decision on an unconfirmed email or a shared file. The first decision stands."""
    lock_draft(scope, draft_id)
    dispatch = get_dispatch(scope, draft_id, dispatch_id, for_update=True)
    if dispatch.status is not DispatchStatus.UNCONFIRMED:
        return dispatch
    record_audit_event(scope, "dispatch.resolved", dispatch.id, draft_id=draft_id, was_sent=was_sent)
    if was_sent:
        transitions.record_delivery(scope.unit, dispatch)
    else:
        addresses = ", ".join(dispatch.outstanding_recipients)
        transitions.record_failure(
            scope.unit, dispatch, f"It did not reach {addresses}." if addresses else None
        )
    return dispatch
