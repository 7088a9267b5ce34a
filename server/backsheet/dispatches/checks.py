"""What stops a dispatch."""

from backsheet.auth.service import require_verified_email
from backsheet.core.enums import DispatchStatus, DocumentType, DraftStatus
from backsheet.core.errors import ConflictError, InvalidInputError
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.files import DraftNotReadyError
from backsheet.dispatches.snapshots import has_content_changed
from backsheet.dispatches.warnings import OUTDATED_BALANCE_MESSAGE, has_outdated_balance
from backsheet.documents.fees import MAX_HOURS, MIN_HOURS
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft
from backsheet.models.users import User


def require_uncancelled(draft: Draft) -> None:
    if draft.issued_fee_note and draft.issued_fee_note.cancelled_at:
        raise ConflictError("This fee note was cancelled, so it cannot be sent.", code="fee_note_cancelled")


def require_sendable(draft: Draft, snapshot: DocumentSnapshot) -> None:
    if draft.status is DraftStatus.FAILED:
        raise DraftNotReadyError("Drafting failed. Open the draft and tap Retry before sending.")
    if draft.status not in (DraftStatus.READY, DraftStatus.SENT):
        raise DraftNotReadyError
    if draft.type is not DocumentType.FEE_NOTE:
        return
    require_uncancelled(draft)
    if not snapshot.fee_lines:
        raise InvalidInputError("Add a fee line before sending this fee note.", code="fee_lines_incomplete")
    for line_number, line in enumerate(snapshot.fee_lines, 1):
        if not line.is_billable:
            problem = (
                "is missing a figure"
                if line.net is None
                else f"must be between {MIN_HOURS} and {MAX_HOURS} hours"
            )
            message = f"Fee line {line_number} {problem}. Correct it before sending."
            raise InvalidInputError(message, code="fee_lines_incomplete")


def require_verified_sender(scope: WorkspaceScope) -> None:
    require_verified_email(scope.session.get_one(User, scope.member.user_id))


def require_no_dispatch_in_progress(scope: WorkspaceScope, draft: Draft) -> None:
    is_in_progress = Dispatch.status.in_([DispatchStatus.PENDING, DispatchStatus.SENDING])
    if scope.session.scalar(scope.select_rows(Dispatch).where(Dispatch.draft_id == draft.id, is_in_progress)):
        raise ConflictError("This draft is already being sent.", code="dispatch_in_progress")


def require_current_copy(scope: WorkspaceScope, draft: Draft, dispatch: Dispatch) -> None:
    """A retry sends the stored copy, with the text, balance and signature that it had."""
    if has_content_changed(draft, dispatch.snapshot):
        raise ConflictError("The draft has changed since then. Use Send instead.", code="version_conflict")
    if has_outdated_balance(scope, draft):
        raise ConflictError(f"{OUTDATED_BALANCE_MESSAGE} Use Send instead.", code="outdated_balance")
    if not dispatch.sender.can_send:
        message = f"{dispatch.sender_name} can no longer send for this practice. Use Send instead."
        raise ConflictError(message, code="sender_revoked")


def require_not_superseded(scope: WorkspaceScope, draft: Draft, dispatch: Dispatch) -> None:
    """Refuse a retry that would repeat what a later dispatch may have delivered."""
    statement = scope.select_rows(Dispatch).where(
        Dispatch.draft_id == draft.id,
        Dispatch.id != dispatch.id,
        Dispatch.status_changed_at > dispatch.created_at,
    )
    addresses = set(dispatch.outstanding_recipients)
    for other in scope.session.scalars(statement):
        is_later_delivery = other.sent_at and other.sent_at > dispatch.created_at
        if is_later_delivery and addresses.intersection(other.accepted_recipients):
            raise ConflictError("This draft has since been sent to that address.", code="already_sent")
        if other.status is DispatchStatus.UNCONFIRMED and addresses.intersection(
            other.outstanding_recipients
        ):
            raise ConflictError(
                "A later email to that address may already have arrived. Check that one first.",
                code="dispatch_unconfirmed",
            )
