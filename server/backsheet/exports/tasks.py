import logging
import time
from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta
from io import BufferedRandom, BufferedReader
from tempfile import TemporaryFile
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import delete, select, update

from backsheet.core.clock import get_current_time
from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.exports.archive import UPLOAD_PROGRESS_PCT, WorkspaceArchiver
from backsheet.exports.jobs import BUILD_EXPORT, DELETE_EXPIRED_EXPORTS, RECOVER_EXPORTS
from backsheet.exports.service import EXPORT_LIFETIME
from backsheet.models.exports import DataExport, ExportStatus
from backsheet.storage_cleanup.service import schedule_storage_deletion

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
PROGRESS_INTERVAL_SECONDS = 2
PROGRESS_TIMEOUT = timedelta(minutes=3)


class AttemptCancelledError(Exception):
    """The export was discarded or deleted, or another attempt has replaced this one."""


class ObservedReader(BufferedReader):
    """Calls `on_read` before each read, so that a long upload counts as progress and can be cancelled."""

    def __init__(self, file: BufferedRandom, on_read: Callable[[], None]) -> None:
        super().__init__(file)
        self._on_read = on_read

    def read(self, size: int | None = -1, /) -> bytes:
        self._on_read()
        return super().read(size)


class ExportAttempt:
    def __init__(self, context: ServerContext, export: DataExport) -> None:
        self._context = context
        self._export = export
        self._next_report_time = 0.0

    def store_zip(self) -> None:
        # The file has no name on disk, so a killed worker leaves nothing behind.
        with TemporaryFile() as zip_file:
            with ZipFile(zip_file, "w") as archive:
                archiver = WorkspaceArchiver(
                    self._context, self._export.workspace_id, archive, self._report_progress
                )
                archiver.write_archive()
            byte_count = zip_file.tell()
            zip_file.seek(0)
            self._update_export(byte_count=byte_count)
            content = ObservedReader(zip_file, lambda: self._report_progress(UPLOAD_PROGRESS_PCT))
            self._context.adapters.storage.put_object(self._export.storage_key, content, "application/zip")
        self._update_export(
            status=ExportStatus.READY, progress_pct=100, expires_at=get_current_time() + EXPORT_LIFETIME
        )

    def record_failure(self) -> None:
        """recover_exports enqueues the next attempt."""
        can_retry = self._export.attempt_count < MAX_ATTEMPT_COUNT
        with suppress(AttemptCancelledError):
            self._update_export(status=ExportStatus.PENDING if can_retry else ExportStatus.FAILED)

    def _report_progress(self, progress_pct: int) -> None:
        if time.monotonic() >= self._next_report_time:
            self._next_report_time = time.monotonic() + PROGRESS_INTERVAL_SECONDS
            self._update_export(progress_pct=progress_pct)

    def _update_export(self, **values: object) -> None:
        export = self._export
        statement = update(DataExport).where(
            DataExport.id == export.id,
            DataExport.status == ExportStatus.RUNNING,
            DataExport.attempt_count == export.attempt_count,
        )
        with self._context.begin() as unit:
            statement = statement.values(last_progress_at=get_current_time(), **values)
            if unit.session.scalar(statement.returning(DataExport.id)) is None:
                raise AttemptCancelledError
            unit.publish_event(export.workspace_id, "export.updated", export.id)


def build_export(context: ServerContext, export_id: UUID) -> None:
    export = claim_export(context, export_id)
    if export is None:
        return
    attempt = ExportAttempt(context, export)
    try:
        attempt.store_zip()
    except AttemptCancelledError:
        delete_cancelled_zip(context, export)
    except Exception:
        logger.exception("attempt %d of export_id=%s failed", export.attempt_count, export.id)
        attempt.record_failure()


def claim_export(context: ServerContext, export_id: UUID) -> DataExport | None:
    with context.begin() as unit:
        return unit.session.scalar(
            update(DataExport)
            .where(DataExport.id == export_id, DataExport.status == ExportStatus.PENDING)
            .values(
                status=ExportStatus.RUNNING,
                attempt_count=DataExport.attempt_count + 1,
                last_progress_at=get_current_time(),
            )
            .returning(DataExport)
        )


def delete_cancelled_zip(context: ServerContext, export: DataExport) -> None:
    """An export that is discarded during its upload is stored after discard_exports has deleted its key."""
    with context.begin() as unit:
        status = unit.session.scalar(select(DataExport.status).where(DataExport.id == export.id))
        if status in (None, ExportStatus.DISCARDED):
            schedule_storage_deletion(unit, [export.storage_key])


def recover_exports(context: ServerContext) -> None:
    """End the attempts whose worker died, and enqueue every pending export again."""
    with context.begin() as unit:
        stalled_exports = unit.session.scalars(
            select(DataExport).where(
                DataExport.status == ExportStatus.RUNNING,
                DataExport.last_progress_at < get_current_time() - PROGRESS_TIMEOUT,
            )
        ).all()
    for export in stalled_exports:
        ExportAttempt(context, export).record_failure()

    with context.begin() as unit:
        for export_id in unit.session.scalars(
            select(DataExport.id).where(DataExport.status == ExportStatus.PENDING)
        ):
            unit.enqueue_job(BUILD_EXPORT, export_id=export_id)


def delete_expired_exports(context: ServerContext) -> None:
    with context.begin() as unit:
        exports = unit.session.scalars(
            delete(DataExport).where(DataExport.expires_at <= get_current_time()).returning(DataExport)
        )
        schedule_storage_deletion(unit, [export.storage_key for export in exports])


JOB_HANDLERS: JobHandlers = {
    BUILD_EXPORT: build_export,
    DELETE_EXPIRED_EXPORTS: delete_expired_exports,
    RECOVER_EXPORTS: recover_exports,
}
