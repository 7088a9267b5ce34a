"""Every change of a draft's status. The caller holds the row lock.

processing -> ready | failed      ready -> sent      any -> archived -> the previous status
failed -> ready | sent (the user edits or restores the kept content)

A drafting job writes only while `processing_attempt` equals the value that it was enqueued with,
so incrementing it cancels the job.
"""

from backsheet.core.clock import get_current_time
from backsheet.core.enums import DraftStatus
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.drafts.search_terms import build_search_vector
from backsheet.models.drafts import Draft
from backsheet.pipeline.jobs import PROCESS_DRAFT


def start_processing(unit: UnitOfWork, draft: Draft) -> None:
    """Used by Regenerate, Retry and "Dictate more". The content stays until new content replaces it."""
    draft.processing_attempt += 1
    draft.last_error = None
    draft.last_progress_at = get_current_time()
    set_status(unit, draft, DraftStatus.PROCESSING)
    unit.enqueue_job(PROCESS_DRAFT, draft_id=draft.id, processing_attempt=draft.processing_attempt)


def start_regeneration(unit: UnitOfWork, draft: Draft) -> None:
    draft.is_regenerating = True
    start_processing(unit, draft)


def finish_processing(unit: UnitOfWork, draft: Draft) -> None:
    """New content needs review, even if an earlier version was sent."""
    draft.is_regenerating = False
    set_status(unit, draft, DraftStatus.READY)


def fail_processing(unit: UnitOfWork, draft: Draft, message: str) -> None:
    """`message` is shown to the user."""
    draft.processing_attempt += 1
    draft.is_regenerating = False
    draft.last_error = message
    # Any transcript stays searchable although no content was written.
    draft.search_vector = build_search_vector(draft)
    set_status(unit, draft, DraftStatus.FAILED)


def clear_failure(unit: UnitOfWork, draft: Draft) -> None:
    """Make a draft usable again when the user edits or restores the content that a failed Regenerate kept.

    A draft with a capture that was never drafted stays failed, so that Retry is still offered.
    """
    if draft.status is DraftStatus.FAILED and all(source.segment_span for source in draft.sources):
        draft.last_error = None
        set_status(unit, draft, DraftStatus.SENT if draft.sent_at else DraftStatus.READY)


def mark_sent(unit: UnitOfWork, draft: Draft) -> None:
    """A mail job that finishes late does not revive an archived draft or interrupt a regeneration."""
    draft.sent_at = get_current_time()
    draft.has_changed_since_sent = False
    if draft.status_before_archive is DraftStatus.READY:
        draft.status_before_archive = DraftStatus.SENT
    if draft.status in (DraftStatus.READY, DraftStatus.SENT):
        set_status(unit, draft, DraftStatus.SENT)


def archive_draft(unit: UnitOfWork, draft: Draft) -> None:
    draft.processing_attempt += 1
    draft.status_before_archive = draft.status
    draft.deleted_at = get_current_time()
    set_status(unit, draft, DraftStatus.ARCHIVED)


def restore_draft(unit: UnitOfWork, draft: Draft) -> None:
    previous_status = draft.status_before_archive
    if previous_status is None:
        raise ValueError(f"draft_id={draft.id} is not archived")
    draft.status_before_archive = None
    draft.deleted_at = None
    if previous_status is DraftStatus.PROCESSING:
        start_processing(unit, draft)
    else:
        set_status(unit, draft, previous_status)


def set_status(unit: UnitOfWork, draft: Draft, status: DraftStatus) -> None:
    draft.status = status
    draft.updated_at = get_current_time()
    event_type = "note.archived" if status is DraftStatus.ARCHIVED else "draft.updated"
    unit.publish_event(draft.workspace_id, event_type, draft.id)
