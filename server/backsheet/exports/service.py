from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from backsheet.audit.recording import record_audit_event
from backsheet.core.advisory_locks import acquire_advisory_lock
from backsheet.core.clock import get_current_time
from backsheet.core.errors import ConflictError
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.exports.jobs import BUILD_EXPORT, DELETE_EXPIRED_EXPORTS
from backsheet.models.exports import DataExport, ExportStatus
from backsheet.storage_cleanup.service import schedule_storage_deletion

EXPORT_LIFETIME = timedelta(hours=48)
DOWNLOAD_URL_LIFETIME_SECONDS = 300
UNFINISHED_STATUSES = [ExportStatus.PENDING, ExportStatus.RUNNING]


def list_exports(scope: WorkspaceScope, page_request: PageRequest) -> RowPage[DataExport]:
    statement = scope.select_rows(DataExport).where(DataExport.expires_at > get_current_time())
    return fetch_page(scope.session, statement, page_request, [DataExport.created_at, DataExport.id])


def request_export(scope: WorkspaceScope) -> DataExport:
    """Return the unfinished export if there is one. Otherwise start one, which replaces the previous."""
    lock_exports(scope.unit, scope.workspace.id)
    exports = scope.session.scalars(scope.select_rows(DataExport)).all()
    for export in exports:
        if export.status in UNFINISHED_STATUSES:
            return export

    for export in exports:
        export.expires_at = get_current_time()
    export = DataExport(workspace_id=scope.workspace.id, expires_at=get_current_time() + EXPORT_LIFETIME)
    scope.session.add(export)
    scope.session.flush()
    record_audit_event(scope, "export.requested", export.id)
    scope.publish_event("export.updated", export.id)
    scope.unit.enqueue_job(DELETE_EXPIRED_EXPORTS)
    scope.unit.enqueue_job(BUILD_EXPORT, export_id=export.id)
    return export


def create_download_url(scope: WorkspaceScope, export_id: UUID) -> str:
    export = scope.get_row(DataExport, export_id)
    if export.status is not ExportStatus.READY or export.expires_at <= get_current_time():
        raise ConflictError("This export is not available to download.", code="export_unavailable")
    record_audit_event(scope, "export.downloaded", export.id)
    scope.unit.commit()
    return scope.unit.adapters.storage.create_signed_url(export.storage_key, DOWNLOAD_URL_LIFETIME_SECONDS)


def discard_exports(unit: UnitOfWork, workspace_id: UUID) -> None:
    """Delete stored zips and cancel running ones. Call it in the transaction of a permanent deletion."""
    lock_exports(unit, workspace_id)
    exports = unit.session.scalars(
        update(DataExport)
        .where(DataExport.workspace_id == workspace_id, DataExport.status != ExportStatus.DISCARDED)
        .values(status=ExportStatus.DISCARDED)
        .returning(DataExport)
    ).all()
    for export in exports:
        schedule_storage_deletion(unit, [export.storage_key])
        unit.publish_event(workspace_id, "export.updated", export.id)


def lock_exports(unit: UnitOfWork, workspace_id: UUID) -> None:
    """Serialise requests and deletions, so that no export starts unseen during a deletion."""
    acquire_advisory_lock(unit.session, f"exports/{workspace_id}")
