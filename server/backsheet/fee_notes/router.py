from uuid import UUID

from fastapi import APIRouter

from backsheet.drafts.responses import build_draft_response
from backsheet.drafts.schemas import DraftResponse, VersionedRequest
from backsheet.fee_notes import reissuing
from backsheet.web.dependencies import ClerkScope

router = APIRouter(prefix="/workspaces/{workspace_id}/drafts/{draft_id}", tags=["fee notes"])


@router.post("/reissue", status_code=201)
def reissue_fee_note(scope: ClerkScope, draft_id: UUID, body: VersionedRequest) -> DraftResponse:
    """Cancel an issued fee note and return the draft that replaces it."""
    return build_draft_response(scope, reissuing.reissue_fee_note(scope, draft_id, body.version))
