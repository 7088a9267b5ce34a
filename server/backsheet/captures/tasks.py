from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from backsheet.captures.jobs import DELETE_ABANDONED_UPLOADS
from backsheet.core.clock import get_current_time
from backsheet.core.enums import UploadState
from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.models.captures import Capture, PendingUpload
from backsheet.storage_cleanup.service import schedule_storage_deletion

PENDING_UPLOAD_LIFETIME = timedelta(hours=1)
UNSUBMITTED_CAPTURE_LIFETIME = timedelta(days=30)
BATCH_SIZE = 1000


def delete_abandoned_uploads(context: ServerContext) -> None:
    """Delete objects whose upload was interrupted, and captures that were never submitted.

    No tombstone is written, so a phone that still holds such a capture can upload it again.
    """
    now = get_current_time()
    with context.begin() as unit:
        storage_keys = list(
            unit.session.scalars(
                delete(PendingUpload)
                .where(PendingUpload.created_at < now - PENDING_UPLOAD_LIFETIME)
                .returning(PendingUpload.storage_key)
            )
        )
        captures = unit.session.scalars(
            select(Capture)
            .where(
                Capture.upload_state == UploadState.QUEUED,
                Capture.created_at < now - UNSUBMITTED_CAPTURE_LIFETIME,
            )
            .options(selectinload(Capture.media))
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for capture in captures:
            storage_keys += capture.media_keys
            unit.session.delete(capture)
        schedule_storage_deletion(unit, storage_keys)


JOB_HANDLERS: JobHandlers = {DELETE_ABANDONED_UPLOADS: delete_abandoned_uploads}
