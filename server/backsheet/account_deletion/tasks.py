import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from backsheet.account_deletion.jobs import PURGE_DELETED_WORKSPACES
from backsheet.adapters.protocols import StorageError
from backsheet.core.clock import get_current_time
from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.models.workspaces import Workspace

logger = logging.getLogger(__name__)

# Uploads and jobs that were in flight at the deletion end first, so none stores an object afterwards.
PURGE_DELAY = timedelta(hours=1)


def purge_deleted_workspaces(context: ServerContext) -> None:
    with context.begin() as unit:
        statement = select(Workspace.id).where(Workspace.deleted_at <= get_current_time() - PURGE_DELAY)
        workspace_ids = unit.session.scalars(statement).all()
    for workspace_id in workspace_ids:
        try:
            purge_workspace(context, workspace_id)
        except StorageError:
            logger.exception("purge of workspace_id=%s failed; the next run retries it", workspace_id)


def purge_workspace(context: ServerContext, workspace_id: UUID) -> None:
    """The workspace row goes last, so an interrupted purge runs again. Foreign keys cascade from it."""
    storage = context.adapters.storage
    storage.delete_objects(list(storage.list_keys(f"{workspace_id}/")))
    with context.begin() as unit:
        unit.session.execute(delete(Workspace).where(Workspace.id == workspace_id))


JOB_HANDLERS: JobHandlers = {PURGE_DELETED_WORKSPACES: purge_deleted_workspaces}
