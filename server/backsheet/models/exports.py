from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.clock import get_current_time
from backsheet.models.base import WorkspaceRow


class ExportStatus(StrEnum):
    PENDING = auto()
    RUNNING = auto()
    READY = auto()
    FAILED = auto()
    # The zip held, or would have held, something that has been permanently deleted.
    DISCARDED = auto()


class DataExport(WorkspaceRow):
    __tablename__ = "data_exports"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    # A job writes only while this equals the value at its claim.
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress_pct: Mapped[int] = mapped_column(default=0)
    last_progress_at: Mapped[datetime] = mapped_column(default=get_current_time)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    # A scheduled job deletes the row and its zip after this time, whatever the status.
    expires_at: Mapped[datetime]

    @property
    def storage_key(self) -> str:
        return f"{self.workspace_id}/exports/{self.id}.zip"
