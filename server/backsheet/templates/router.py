from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from backsheet.core.schemas import Page
from backsheet.dispatches.downloads import FILE_RESPONSES, build_download_response
from backsheet.templates import letterheads, service
from backsheet.templates.previews import render_preview
from backsheet.templates.schemas import TemplateResponse, TemplateUpdate
from backsheet.templates.service import build_template_response
from backsheet.web.dependencies import OwnerScope, ViewerScope
from backsheet.web.storage_slots import STORAGE_SLOT

router = APIRouter(prefix="/workspaces/{workspace_id}/templates", tags=["templates"])


@router.get("")
def list_templates(scope: ViewerScope) -> Page[TemplateResponse]:
    return Page(
        items=[build_template_response(scope, template) for template in service.list_templates(scope)]
    )


@router.patch("/{template_id}")
def update_template(scope: OwnerScope, template_id: UUID, body: TemplateUpdate) -> TemplateResponse:
    return build_template_response(scope, service.update_template(scope, template_id, body))


@router.post("/{template_id}/letterhead", dependencies=[STORAGE_SLOT])
def upload_letterhead(scope: OwnerScope, template_id: UUID, file: UploadFile) -> TemplateResponse:
    return build_template_response(scope, letterheads.upload_letterhead(scope, template_id, file.file))


@router.delete("/{template_id}/letterhead")
def remove_letterhead(scope: OwnerScope, template_id: UUID) -> TemplateResponse:
    return build_template_response(scope, letterheads.set_letterhead(scope, template_id, None))


@router.get(
    "/{template_id}/preview", response_class=Response, responses=FILE_RESPONSES, dependencies=[STORAGE_SLOT]
)
def download_template_preview(scope: ViewerScope, template_id: UUID) -> Response:
    return build_download_response(render_preview(scope, template_id))
