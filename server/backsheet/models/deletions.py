from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from backsheet.models.base import Row, WorkspaceRow


class Tombstone(WorkspaceRow):
    """`id` belonged to a permanently deleted draft, capture or dispatch. No replay may recreate it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "workspace_id"),)


class PendingStorageDeletion(Row):
    """A stored object that no row refers to any more."""

    __tablename__ = "pending_storage_deletions"

    storage_key: Mapped[str]
