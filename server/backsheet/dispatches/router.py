from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from backsheet.core.schemas import Page
from backsheet.dispatches import service
from backsheet.dispatches.copies import load_draft_file, read_copy, read_message_text
from backsheet.dispatches.defaults import build_dispatch_defaults
from backsheet.dispatches.downloads import FILE_RESPONSES, build_download_response
from backsheet.dispatches.files import FileFormat
from backsheet.dispatches.schemas import (
    DispatchCreate,
    DispatchDefaults,
    DispatchResolution,
    DispatchResponse,
    DispatchTarget,
    DispatchWarnings,
    SentMessage,
)
from backsheet.web.dependencies import ClerkScope, PageQuery, ViewerScope
from backsheet.web.storage_slots import STORAGE_SLOT

router = APIRouter(prefix="/workspaces/{workspace_id}/drafts/{draft_id}", tags=["dispatches"])


@router.get("/file", response_class=Response, responses=FILE_RESPONSES, dependencies=[STORAGE_SLOT])
def download_draft_file(
    scope: ViewerScope,
    draft_id: UUID,
    file_format: Annotated[FileFormat, Query(alias="format")] = FileFormat.PDF,
) -> Response:
    return build_download_response(load_draft_file(scope, draft_id, file_format))


@router.get("/dispatch-defaults")
def get_dispatch_defaults(scope: ClerkScope, draft_id: UUID) -> DispatchDefaults:
    return build_dispatch_defaults(scope, draft_id)


@router.post("/dispatch-warnings")
def preview_dispatch_warnings(scope: ClerkScope, draft_id: UUID, body: DispatchTarget) -> DispatchWarnings:
    """Changes nothing. It is a POST so that the addresses stay out of URLs and access logs."""
    return service.preview_warnings(scope, draft_id, body)


@router.get("/dispatches")
def list_dispatches(scope: ViewerScope, draft_id: UUID, page_request: PageQuery) -> Page[DispatchResponse]:
    return Page[DispatchResponse].model_validate(service.list_dispatches(scope, draft_id, page_request))


@router.post("/dispatches", status_code=202, dependencies=[STORAGE_SLOT])
def create_dispatch(scope: ClerkScope, draft_id: UUID, body: DispatchCreate) -> DispatchResponse | None:
    """A repeated `id` creates nothing. It returns null once the draft is permanently deleted."""
    dispatch = service.create_dispatch(scope, draft_id, body)
    return DispatchResponse.model_validate(dispatch) if dispatch else None


@router.post("/dispatches/{dispatch_id}/retry")
def retry_dispatch(scope: ClerkScope, draft_id: UUID, dispatch_id: UUID) -> DispatchResponse:
    return DispatchResponse.model_validate(service.retry_dispatch(scope, draft_id, dispatch_id))


@router.post("/dispatches/{dispatch_id}/resolve")
def resolve_dispatch(
    scope: ClerkScope, draft_id: UUID, dispatch_id: UUID, body: DispatchResolution
) -> DispatchResponse:
    dispatch = service.resolve_dispatch(scope, draft_id, dispatch_id, was_sent=body.was_sent)
    return DispatchResponse.model_validate(dispatch)


@router.get(
    "/dispatches/{dispatch_id}/file",
    response_class=Response,
    responses=FILE_RESPONSES,
    dependencies=[STORAGE_SLOT],
)
def download_sent_copy(scope: ViewerScope, draft_id: UUID, dispatch_id: UUID) -> Response:
    return build_download_response(read_copy(scope.unit, service.get_dispatch(scope, draft_id, dispatch_id)))


@router.get("/dispatches/{dispatch_id}/message", dependencies=[STORAGE_SLOT])
def get_sent_message(scope: ViewerScope, draft_id: UUID, dispatch_id: UUID) -> SentMessage:
    return SentMessage(text=read_message_text(scope.unit, service.get_dispatch(scope, draft_id, dispatch_id)))
