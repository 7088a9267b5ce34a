from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from backsheet.core.enums import MatterStatus
from backsheet.core.schemas import Page, SearchText
from backsheet.matters import service
from backsheet.matters.importing import service as import_service
from backsheet.matters.importing.schemas import ImportReport, ImportRequest
from backsheet.matters.schemas import MatterChanges, MatterCreate, MatterResponse, MatterUpdate
from backsheet.models.matters import Matter
from backsheet.web.dependencies import ClerkScope, PageQuery, ViewerScope

router = APIRouter(prefix="/workspaces/{workspace_id}/matters", tags=["matters"])


@router.get("")
def list_matters(
    scope: ViewerScope, page_request: PageQuery, query: SearchText = "", status: MatterStatus | None = None
) -> Page[MatterResponse]:
    page = service.list_matters(scope, page_request, query=query, status=status)
    return Page[MatterResponse].model_validate(page)


@router.post("", status_code=201)
def create_matter(scope: ClerkScope, body: MatterCreate) -> MatterResponse:
    return MatterResponse.model_validate(service.create_matter(scope, body))


@router.get("/changes")
def list_matter_changes(
    scope: ViewerScope, cursor: Annotated[str | None, Query(max_length=2000)] = None
) -> MatterChanges:
    return service.list_matter_changes(scope, cursor)


@router.post("/import-previews")
def preview_matter_import(scope: ClerkScope, body: ImportRequest) -> ImportReport:
    return import_service.preview_import(scope, body.text)


@router.post("/imports")
def import_matters(scope: ClerkScope, body: ImportRequest) -> ImportReport:
    return import_service.import_matters(scope, body.text)


@router.get("/{matter_id}")
def get_matter(scope: ViewerScope, matter_id: UUID) -> MatterResponse:
    return MatterResponse.model_validate(scope.get_row(Matter, matter_id))


@router.patch("/{matter_id}")
def update_matter(scope: ClerkScope, matter_id: UUID, body: MatterUpdate) -> MatterResponse:
    return MatterResponse.model_validate(service.update_matter(scope, matter_id, body))
