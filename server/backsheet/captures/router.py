from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile

from backsheet.captures import media, service, sources
from backsheet.captures.schemas import (
    MAX_PART_COUNT,
    CaptureCreate,
    CaptureResponse,
    CaptureSubmission,
    DeletedCaptureResponse,
    DraftSourceResponse,
    MediaUploadResponse,
)
from backsheet.core.enums import Role
from backsheet.core.errors import NotFoundError
from backsheet.core.schemas import Page
from backsheet.core.scope import WorkspaceScope, load_workspace_scope
from backsheet.models.captures import Capture
from backsheet.models.deletions import Tombstone
from backsheet.web.dependencies import ClerkScope, CurrentUser, DeviceName, RequestUnit, ViewerScope
from backsheet.web.storage_slots import STORAGE_SLOT

router = APIRouter(tags=["captures"])


def resolve_capture_scope(
    capture_id: UUID, unit: RequestUnit, user: CurrentUser, device_name: DeviceName
) -> WorkspaceScope:
    """The equivalent of ClerkScope for a path that names a capture and no workspace."""
    row = unit.session.get(Capture, capture_id) or unit.session.get(Tombstone, capture_id)
    if row is None:
        raise NotFoundError
    scope = load_workspace_scope(
        unit, workspace_id=row.workspace_id, user_id=user.id, device_name=device_name
    )
    scope.require_role(Role.CLERK)
    return scope


CaptureScope = Annotated[WorkspaceScope, Depends(resolve_capture_scope)]


def build_capture_response(row: Capture | Tombstone) -> CaptureResponse | DeletedCaptureResponse:
    if isinstance(row, Tombstone):
        return DeletedCaptureResponse.model_validate(row)
    return CaptureResponse.model_validate(row)


@router.post("/workspaces/{workspace_id}/captures", status_code=201)
def create_capture(scope: ClerkScope, body: CaptureCreate) -> CaptureResponse | DeletedCaptureResponse:
    return build_capture_response(service.create_capture(scope, body))


@router.post("/captures/{capture_id}/media", status_code=201, dependencies=[STORAGE_SLOT])
def upload_capture_media(
    scope: CaptureScope,
    capture_id: UUID,
    file: UploadFile,
    index: Annotated[int, Form(ge=0, lt=MAX_PART_COUNT)],
) -> MediaUploadResponse:
    return MediaUploadResponse(media_key=media.store_media(scope, capture_id, index, file.file))


@router.post("/captures/{capture_id}/submit")
def submit_capture(
    scope: CaptureScope, capture_id: UUID, body: CaptureSubmission | None = None
) -> CaptureResponse | DeletedCaptureResponse:
    expected_checksums = body.media_checksums if body else None
    return build_capture_response(service.submit_capture(scope, capture_id, expected_checksums))


@router.get("/workspaces/{workspace_id}/drafts/{draft_id}/sources")
def list_draft_sources(scope: ViewerScope, draft_id: UUID) -> Page[DraftSourceResponse]:
    return Page[DraftSourceResponse](items=sources.list_draft_sources(scope, draft_id))
