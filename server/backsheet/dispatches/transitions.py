"""Every change of a dispatch's status. The caller holds the locks of the draft and the dispatch.

pending -> sending -> sent | failed | unconfirmed      failed, partly sent -> pending (Retry)
pending -> failed (it expired, or its sender lost access)
unconfirmed -> sent | failed (a person's decision; nothing else resends an unconfirmed message)
"""

from collections.abc import Sequence

from backsheet.audit.recording import record_background_audit_event
from backsheet.core.clock import get_current_time
from backsheet.core.enums import DispatchStatus
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.dispatches.jobs import SEND_DISPATCH
from backsheet.dispatches.snapshots import has_content_changed
from backsheet.drafts.state_machine import mark_sent
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft

NOT_PREPARED_MESSAGE = "The document could not be prepared, so nothing was sent."


def enqueue_dispatch(unit: UnitOfWork, dispatch: Dispatch) -> None:
    set_status(unit, dispatch, DispatchStatus.PENDING)
    unit.enqueue_job(SEND_DISPATCH, dispatch_id=dispatch.id)


def start_attempt(unit: UnitOfWork, dispatch: Dispatch) -> None:
    dispatch.attempt_count += 1
    dispatch.refused_recipients = []
    set_status(unit, dispatch, DispatchStatus.SENDING)


def record_delivery(unit: UnitOfWork, dispatch: Dispatch, refused_addresses: Sequence[str] = ()) -> None:
    """The sender's blind copy is not a recipient, so it counts as neither accepted nor refused."""
    refused = [address for address in dispatch.outstanding_recipients if address in refused_addresses]
    accepted = [address for address in dispatch.outstanding_recipients if address not in refused]
    dispatch.refused_recipients = refused
    error_message = f"The mail server refused {', '.join(refused)}." if refused else None
    if refused and not accepted:
        record_failure(unit, dispatch, error_message)
        return

    dispatch.accepted_recipients = [*dispatch.accepted_recipients, *accepted]
    dispatch.sent_at = get_current_time()
    set_status(unit, dispatch, DispatchStatus.SENT, error_message)
    record_outcome_event(unit, dispatch, "dispatch.sent")

    draft = unit.session.get_one(Draft, dispatch.draft_id)
    mark_sent(unit, draft)
    draft.has_changed_since_sent = has_content_changed(draft, dispatch.snapshot)


def record_failure(unit: UnitOfWork, dispatch: Dispatch, error_message: str | None) -> None:
    """A dispatch that an earlier attempt delivered to some recipients stays sent."""
    set_status(
        unit, dispatch, DispatchStatus.SENT if dispatch.sent_at else DispatchStatus.FAILED, error_message
    )
    record_outcome_event(unit, dispatch, "dispatch.failed")


def record_unknown_outcome(unit: UnitOfWork, dispatch: Dispatch) -> None:
    """This is also where a shared file waits, since the share sheet does not report what became of it."""
    set_status(unit, dispatch, DispatchStatus.UNCONFIRMED)
    record_outcome_event(unit, dispatch, "dispatch.unconfirmed" if dispatch.recipients else "dispatch.shared")


def record_interruption(unit: UnitOfWork, dispatch: Dispatch) -> None:
    """An attempt connects to the mail server only after it has recorded its copy."""
    if dispatch.has_copy:
        record_unknown_outcome(unit, dispatch)
    else:
        record_failure(unit, dispatch, NOT_PREPARED_MESSAGE)


def set_status(
    unit: UnitOfWork, dispatch: Dispatch, status: DispatchStatus, error_message: str | None = None
) -> None:
    dispatch.status = status
    dispatch.status_changed_at = get_current_time()
    dispatch.last_error = error_message
    unit.publish_event(dispatch.workspace_id, "dispatch.updated", dispatch.id)


def record_outcome_event(unit: UnitOfWork, dispatch: Dispatch, action: str) -> None:
    record_background_audit_event(
        unit, dispatch.workspace_id, dispatch.sender_id, action, dispatch.id, draft_id=dispatch.draft_id
    )
