from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query

from backsheet.core.enums import DocumentType, DraftStatus
from backsheet.core.schemas import Page, SearchText
from backsheet.drafts import deletion, editing, lifecycle, queries, search, versions
from backsheet.drafts.responses import build_draft_response
from backsheet.drafts.schemas import (
    DeletionPreview,
    DraftResponse,
    DraftSearchResult,
    DraftSummary,
    DraftUpdate,
    DraftVersionResponse,
    DraftVersionSummary,
    RegenerateRequest,
    VersionedRequest,
)
from backsheet.models.drafts import Draft
from backsheet.web.dependencies import ClerkScope, OwnerScope, PageQuery, ViewerScope

router = APIRouter(prefix="/workspaces/{workspace_id}", tags=["drafts"])


@router.get("/drafts")
def list_drafts(
    scope: ViewerScope,
    page_request: PageQuery,
    statuses: Annotated[list[DraftStatus], Query(alias="status", default_factory=list, max_length=10)],
    types: Annotated[list[DocumentType], Query(alias="type", default_factory=list, max_length=10)],
    matter_id: Annotated[UUID | None, Query(alias="matterId")] = None,
    capture_id: Annotated[UUID | None, Query(alias="captureId")] = None,
) -> Page[DraftSummary]:
    """Archived drafts are listed only when `status` includes "archived", or `captureId` is given."""
    page = queries.list_drafts(
        scope, page_request, statuses=statuses, types=types, matter_id=matter_id, capture_id=capture_id
    )
    return Page[DraftSummary].model_validate(page)


@router.get("/search")
def search_drafts(scope: ViewerScope, page_request: PageQuery, query: SearchText) -> Page[DraftSearchResult]:
    return Page[DraftSearchResult].model_validate(search.search_drafts(scope, page_request, query))


@router.get("/drafts/{draft_id}")
def get_draft(scope: ViewerScope, draft_id: UUID) -> DraftResponse:
    return build_draft_response(scope, scope.get_row(Draft, draft_id))


@router.patch("/drafts/{draft_id}")
def update_draft(scope: ClerkScope, draft_id: UUID, body: DraftUpdate) -> DraftResponse:
    return build_draft_response(scope, editing.update_draft(scope, draft_id, body))


@router.post("/drafts/{draft_id}/regenerate")
def regenerate_draft(scope: ClerkScope, draft_id: UUID, body: RegenerateRequest) -> DraftResponse:
    return build_draft_response(scope, lifecycle.regenerate_draft(scope, draft_id, body))


@router.post("/drafts/{draft_id}/archive")
def archive_draft(scope: ClerkScope, draft_id: UUID, body: VersionedRequest) -> DraftResponse:
    return build_draft_response(scope, lifecycle.archive_draft(scope, draft_id, body.version))


@router.post("/drafts/{draft_id}/restore")
def restore_draft(scope: ClerkScope, draft_id: UUID, body: VersionedRequest) -> DraftResponse:
    return build_draft_response(scope, lifecycle.restore_draft(scope, draft_id, body.version))


@router.get("/drafts/{draft_id}/deletion-preview")
def preview_draft_deletion(scope: OwnerScope, draft_id: UUID) -> DeletionPreview:
    return deletion.preview_deletion(scope, draft_id)


@router.delete("/drafts/{draft_id}", status_code=204)
def delete_draft(
    scope: OwnerScope,
    draft_id: UUID,
    confirmation: Literal["DELETE"],
    includes_siblings: Annotated[bool, Query(alias="includeSiblings")] = False,
) -> None:
    """`includeSiblings` also deletes the other drafts from the same captures, archived or not."""
    deletion.delete_draft(scope, draft_id, includes_siblings=includes_siblings)


@router.get("/drafts/{draft_id}/versions")
def list_draft_versions(
    scope: ViewerScope, draft_id: UUID, page_request: PageQuery
) -> Page[DraftVersionSummary]:
    return Page[DraftVersionSummary].model_validate(versions.list_versions(scope, draft_id, page_request))


@router.get("/drafts/{draft_id}/versions/{version_id}")
def get_draft_version(scope: ViewerScope, draft_id: UUID, version_id: UUID) -> DraftVersionResponse:
    return DraftVersionResponse.model_validate(versions.get_version(scope, draft_id, version_id))


@router.post("/drafts/{draft_id}/versions/{version_id}/restore")
def restore_draft_version(
    scope: ClerkScope, draft_id: UUID, version_id: UUID, body: VersionedRequest
) -> DraftResponse:
    return build_draft_response(scope, versions.restore_version(scope, draft_id, version_id, body.version))
