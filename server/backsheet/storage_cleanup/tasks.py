from sqlalchemy import delete, select

from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.models.deletions import PendingStorageDeletion
from backsheet.storage_cleanup.jobs import DELETE_STORED_OBJECTS

BATCH_SIZE = 1000


def delete_stored_objects(context: ServerContext) -> None:
    """Delete pending objects until none is left. A failure leaves the rows for the next scheduled run."""
    while True:
        with context.begin() as unit:
            deletions = unit.session.scalars(select(PendingStorageDeletion).limit(BATCH_SIZE)).all()
        if not deletions:
            return
        context.adapters.storage.delete_objects([deletion.storage_key for deletion in deletions])
        with context.begin() as unit:
            deletion_ids = [deletion.id for deletion in deletions]
            unit.session.execute(
                delete(PendingStorageDeletion).where(PendingStorageDeletion.id.in_(deletion_ids))
            )


JOB_HANDLERS: JobHandlers = {DELETE_STORED_OBJECTS: delete_stored_objects}
