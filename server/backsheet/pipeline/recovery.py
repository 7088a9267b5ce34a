"""Requeues work that Redis or a worker lost, and enforces the no-progress timeout."""

from datetime import timedelta

from sqlalchemy import delete, exists, select

from backsheet.core.clock import get_current_time
from backsheet.core.enums import DraftStatus
from backsheet.core.jobs import Queue
from backsheet.core.unit_of_work import ServerContext, UnitOfWork
from backsheet.models.drafts import Draft
from backsheet.models.recognition import QueueProgress, StepClaim
from backsheet.pipeline.attempts import Attempt, enqueue_step, fail_draft, lock_processing_draft
from backsheet.pipeline.jobs import PROCESS_DRAFT
from backsheet.pipeline.recognition.scheduling import find_unrecognized_capture

REQUEUE_DELAY = timedelta(seconds=15)
PROGRESS_TIMEOUT = timedelta(seconds=90)
TIMEOUT_MESSAGE = "Drafting took too long and was stopped. Your capture is saved: please try again."


def recover_stalled_drafts(context: ServerContext) -> None:
    with context.begin() as unit:
        delete_obsolete_claims(unit)
        rows = unit.session.execute(
            select(Draft.id, Draft.processing_attempt)
            .where(
                Draft.status == DraftStatus.PROCESSING,
                Draft.last_progress_at < get_current_time() - REQUEUE_DELAY,
            )
            .order_by(Draft.last_progress_at)
        ).all()
    for draft_id, processing_attempt in rows:
        with context.begin() as unit:
            draft = lock_processing_draft(unit, Attempt(draft_id, processing_attempt))
            if draft and has_timed_out(unit, draft):
                fail_draft(unit, draft, TIMEOUT_MESSAGE)
            elif draft:
                enqueue_step(unit, PROCESS_DRAFT, draft)


def has_timed_out(unit: UnitOfWork, draft: Draft) -> bool:
    """A draft that is only waiting its turn in a working queue does not time out."""
    cutoff = get_current_time() - PROGRESS_TIMEOUT
    if draft.last_progress_at > cutoff:
        return False
    queue = Queue.RECOGNITION if find_unrecognized_capture(draft) else Queue.DRAFTING
    is_queue_working = exists().where(QueueProgress.queue == queue, QueueProgress.last_progress_at > cutoff)
    has_stalled_step = exists().where(
        StepClaim.draft_id == draft.id,
        StepClaim.processing_attempt == draft.processing_attempt,
        StepClaim.first_claimed_at <= cutoff,
    )
    return bool(unit.session.scalar(select(has_stalled_step | ~is_queue_working)))


def delete_obsolete_claims(unit: UnitOfWork) -> None:
    unit.session.execute(
        delete(StepClaim).where(
            StepClaim.draft_id == Draft.id, StepClaim.processing_attempt < Draft.processing_attempt
        )
    )
