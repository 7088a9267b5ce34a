from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from backsheet.core.clock import get_current_time
from backsheet.core.enums import DispatchStatus
from backsheet.core.unit_of_work import JobHandlers, ServerContext, UnitOfWork
from backsheet.dispatches import transitions
from backsheet.dispatches.attempts import attempt_dispatch, lock_dispatch
from backsheet.dispatches.jobs import RECOVER_DISPATCHES, SEND_DISPATCH
from backsheet.models.dispatches import Dispatch
from backsheet.models.workspaces import Workspace

# How long a dispatch may keep each status before its job is presumed lost.
STATUS_TIMEOUTS = {
    DispatchStatus.PENDING: timedelta(seconds=20),
    DispatchStatus.SENDING: timedelta(seconds=90),
}
# After this, the sender may have delivered the document some other way.
PENDING_LIFETIME = timedelta(minutes=15)


def find_cancellation_reason(unit: UnitOfWork, dispatch: Dispatch) -> str | None:
    """Return why the pending `dispatch` must no longer be sent, worded for the user."""
    workspace = unit.session.get_one(Workspace, dispatch.workspace_id)
    if workspace.deleted_at or not dispatch.sender.can_send:
        return f"{dispatch.sender_name} can no longer send for this practice, so this was stopped."
    if dispatch.status_changed_at < get_current_time() - PENDING_LIFETIME:
        return "Sending was delayed for too long, so it was stopped."
    return None


def send_dispatch(context: ServerContext, dispatch_id: UUID) -> None:
    with context.begin() as unit:
        dispatch = lock_dispatch(unit, dispatch_id)
        if dispatch is None or dispatch.status is not DispatchStatus.PENDING:
            return
        if reason := find_cancellation_reason(unit, dispatch):
            transitions.record_failure(unit, dispatch, reason)
        else:
            attempt_dispatch(unit, dispatch)


def recover_dispatch(unit: UnitOfWork, dispatch: Dispatch) -> None:
    """Requeue a lost job. An interrupted attempt may have delivered its message, so it is never requeued."""
    if dispatch.status is DispatchStatus.SENDING:
        transitions.record_interruption(unit, dispatch)
    elif reason := find_cancellation_reason(unit, dispatch):
        transitions.record_failure(unit, dispatch, reason)
    else:
        unit.enqueue_job(SEND_DISPATCH, dispatch_id=dispatch.id)


def recover_dispatches(context: ServerContext) -> None:
    for status, timeout in STATUS_TIMEOUTS.items():
        cutoff_time = get_current_time() - timeout
        statement = select(Dispatch.id).where(
            Dispatch.status == status, Dispatch.status_changed_at < cutoff_time
        )
        with context.begin() as unit:
            for dispatch_id in unit.session.scalars(statement).all():
                dispatch = lock_dispatch(unit, dispatch_id)
                if dispatch and dispatch.status_changed_at < cutoff_time:
                    recover_dispatch(unit, dispatch)
                unit.commit()


JOB_HANDLERS: JobHandlers = {SEND_DISPATCH: send_dispatch, RECOVER_DISPATCHES: recover_dispatches}
