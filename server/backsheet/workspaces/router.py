from fastapi import APIRouter

from backsheet.core.schemas import Page
from backsheet.web.dependencies import CurrentUser, RequestUnit, ViewerScope
from backsheet.workspaces import service
from backsheet.workspaces.schemas import WorkspaceResponse

router = APIRouter(prefix="/workspaces", tags=["workspaces"])


@router.get("")
def list_workspaces(unit: RequestUnit, user: CurrentUser) -> Page[WorkspaceResponse]:
    return Page(items=service.list_workspaces(unit.session, user))


@router.get("/{workspace_id}")
def get_workspace(scope: ViewerScope) -> WorkspaceResponse:
    return service.build_workspace_response(scope.workspace, scope.member)
