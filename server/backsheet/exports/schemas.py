from datetime import datetime
from uuid import UUID

from backsheet.core.schemas import ApiModel
from backsheet.models.exports import ExportStatus


class ExportResponse(ApiModel):
    id: UUID
    status: ExportStatus
    progress_pct: int
    byte_count: int | None
    created_at: datetime
    expires_at: datetime


class ExportDownload(ApiModel):
    url: str
