"""The guards that make every pipeline job safe to run late, twice or not at all.

A job claims its step in one transaction, does the slow work with no transaction open, and saves the
result in another. Both transactions start with `lock_processing_draft`.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError

from backsheet.adapters.protocols import InferenceError, StorageError
from backsheet.audit.recording import record_background_audit_event
from backsheet.captures.appending import detach_pending_sources
from backsheet.core.clock import get_current_time
from backsheet.core.enums import DraftStatus
from backsheet.core.jobs import Job, JobArgument, Queue
from backsheet.core.unit_of_work import ServerContext, UnitOfWork
from backsheet.drafts.state_machine import fail_processing
from backsheet.models.drafts import Draft
from backsheet.models.recognition import QueueProgress, StepClaim
from backsheet.pipeline.recognition.results import UnusableMediaError

logger = logging.getLogger(__name__)

# Leaves time for a second worker to finish a step before the draft times out.
CLAIM_LIFETIME = timedelta(seconds=35)

INFERENCE_FAILURE_MESSAGE = (
    "The transcription service is unavailable. Your capture is saved: try again shortly."
)
UNEXPECTED_FAILURE_MESSAGE = "Something went wrong while drafting. Your capture is saved: please try again."


@dataclass(frozen=True)
class Attempt:
    draft_id: UUID
    processing_attempt: int


def enqueue_step(unit: UnitOfWork, job: Job, draft: Draft, **arguments: JobArgument) -> None:
    unit.enqueue_job(job, draft_id=draft.id, processing_attempt=draft.processing_attempt, **arguments)


def lock_processing_draft(unit: UnitOfWork, attempt: Attempt) -> Draft | None:
    """Return None if the attempt has ended: it finished, failed, or the draft was archived or deleted."""
    return unit.session.scalar(
        select(Draft)
        .where(
            Draft.id == attempt.draft_id,
            Draft.processing_attempt == attempt.processing_attempt,
            Draft.status == DraftStatus.PROCESSING,
        )
        .with_for_update(of=Draft, key_share=True)
    )


def claim_step(unit: UnitOfWork, draft: Draft, step_name: str) -> bool:
    """Return False if another worker holds an unexpired claim on the step."""
    now = get_current_time()
    claimed_step_name = unit.session.scalar(
        insert(StepClaim)
        .values(
            draft_id=draft.id,
            processing_attempt=draft.processing_attempt,
            step_name=step_name,
            first_claimed_at=now,
            expires_at=now + CLAIM_LIFETIME,
        )
        .on_conflict_do_update(
            index_elements=[StepClaim.draft_id, StepClaim.processing_attempt, StepClaim.step_name],
            set_={StepClaim.expires_at: now + CLAIM_LIFETIME},
            where=StepClaim.expires_at <= now,
        )
        .returning(StepClaim.step_name)
    )
    return claimed_step_name is not None


def renew_claim(context: ServerContext, attempt: Attempt, step_name: str) -> None:
    with context.begin() as unit:
        unit.session.execute(
            update(StepClaim)
            .filter_by(**asdict(attempt), step_name=step_name)
            .values(expires_at=get_current_time() + CLAIM_LIFETIME)
        )


def complete_step(unit: UnitOfWork, draft: Draft, step_name: str, queue: Queue) -> None:
    """Release the claim, and count the step as progress for both the draft and `queue`."""
    now = draft.last_progress_at = get_current_time()
    unit.session.execute(delete(StepClaim).filter_by(draft_id=draft.id, step_name=step_name))
    unit.session.execute(
        insert(QueueProgress)
        .values(queue=queue, last_progress_at=now)
        .on_conflict_do_update(
            index_elements=[QueueProgress.queue], set_={QueueProgress.last_progress_at: now}
        )
    )


def fail_draft(unit: UnitOfWork, draft: Draft, message: str) -> None:
    """If "Dictate more" fails, the new capture becomes a failed draft and its target stays usable."""
    new_drafts = detach_pending_sources(unit, draft)
    # Captures are recognised in order, so the first with no transcript is the one that failed.
    unrecognized_drafts = [item for item in new_drafts if item.sources[0].capture.transcript is None]
    failed_draft = [*unrecognized_drafts, *new_drafts, draft][0]
    fail_processing(unit, failed_draft, message)
    record_background_audit_event(unit, draft.workspace_id, None, "draft.failed", failed_draft.id)


def fail_attempt(context: ServerContext, attempt: Attempt, message: str) -> None:
    with context.begin() as unit:
        if draft := lock_processing_draft(unit, attempt):
            fail_draft(unit, draft, message)


@contextmanager
def report_failure(context: ServerContext, attempt: Attempt) -> Iterator[None]:
    """Fail the draft with a message for the user if the block raises."""
    try:
        yield
    except (OperationalError, StorageError) as error:
        # The recovery job repeats the step until it succeeds or the draft times out.
        logger.warning("draft_id=%s was interrupted by %s", attempt.draft_id, type(error).__name__)
    except UnusableMediaError as error:
        fail_attempt(context, attempt, str(error))
    except InferenceError as error:
        logger.warning("inference failed for draft_id=%s: %s", attempt.draft_id, error)
        fail_attempt(context, attempt, INFERENCE_FAILURE_MESSAGE)
    except Exception:
        fail_attempt(context, attempt, UNEXPECTED_FAILURE_MESSAGE)
        raise
