from collections.abc import Iterable

from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.deletions import PendingStorageDeletion
from backsheet.storage_cleanup.jobs import DELETE_STORED_OBJECTS


def schedule_storage_deletion(unit: UnitOfWork, storage_keys: Iterable[str]) -> None:
    """Record `storage_keys` in the caller's transaction, so that a crash cannot leave objects behind."""
    unit.session.add_all(PendingStorageDeletion(storage_key=key) for key in storage_keys)
    unit.enqueue_job(DELETE_STORED_OBJECTS)
