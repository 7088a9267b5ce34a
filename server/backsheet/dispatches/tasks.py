from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from backsheet.core.clock import get_current_time
from backsheet.core.enums import DispatchStatus
from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.dispatches import transitions
from backsheet.dispatches.attempts import attempt_dispatch, lock_dispatch
from backsheet.dispatches.jobs import RECOVER_DISPATCHES, SEND_DISPATCH
from backsheet.models.dispatches import Dispatch

# How long a dispatch may keep each status before its job is presumed lost.
STATUS_TIMEOUTS = {
    DispatchStatus.PENDING: timedelta(seconds=20),
    DispatchStatus.SENDING: timedelta(seconds=90),
}
RECOVERY_TRANSITIONS = {
    DispatchStatus.PENDING: transitions.enqueue_dispatch,
    DispatchStatus.SENDING: transitions.record_interruption,
}


def send_dispatch(context: ServerContext, dispatch_id: UUID) -> None:
    with context.begin() as unit:
        dispatch = lock_dispatch(unit, dispatch_id)
        if dispatch and dispatch.status is DispatchStatus.PENDING:
            attempt_dispatch(unit, dispatch)


def recover_dispatches(context: ServerContext) -> None:
    """Requeue lost jobs. An interrupted attempt may have delivered its message, so it is never requeued."""
    for status, timeout in STATUS_TIMEOUTS.items():
        cutoff_time = get_current_time() - timeout
        statement = select(Dispatch.id).where(
            Dispatch.status == status, Dispatch.status_changed_at < cutoff_time
        )
        with context.begin() as unit:
            for dispatch_id in unit.session.scalars(statement).all():
                dispatch = lock_dispatch(unit, dispatch_id)
                if dispatch and dispatch.status_changed_at < cutoff_time:
                    RECOVERY_TRANSITIONS[status](unit, dispatch)
                unit.commit()


JOB_HANDLERS: JobHandlers = {SEND_DISPATCH: send_dispatch, RECOVER_DISPATCHES: recover_dispatches}
