from uuid import UUID

from fastapi import APIRouter

from backsheet.core.schemas import Page
from backsheet.exports import service
from backsheet.exports.schemas import ExportDownload, ExportResponse
from backsheet.web.dependencies import OwnerScope, PageQuery

router = APIRouter(prefix="/workspaces/{workspace_id}/exports", tags=["exports"])


@router.get("")
def list_exports(scope: OwnerScope, page_request: PageQuery) -> Page[ExportResponse]:
    return Page[ExportResponse].model_validate(service.list_exports(scope, page_request))


@router.post("", status_code=202)
def request_export(scope: OwnerScope) -> ExportResponse:
    return ExportResponse.model_validate(service.request_export(scope))


@router.post("/{export_id}/downloads")
def create_export_download(scope: OwnerScope, export_id: UUID) -> ExportDownload:
    return ExportDownload(url=service.create_download_url(scope, export_id))
