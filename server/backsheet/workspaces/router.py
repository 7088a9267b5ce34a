from fastapi import APIRouter

from backsheet.core.schemas import Page
from backsheet.web.dependencies import CurrentUser, DeviceName, OwnerScope, RequestUnit, ViewerScope
from backsheet.workspaces import service, updates
from backsheet.workspaces.schemas import WorkspaceCreate, WorkspaceResponse, WorkspaceUpdate

router = APIRouter(prefix="/workspaces", tags=["workspaces"])


@router.get("")
def list_workspaces(unit: RequestUnit, user: CurrentUser) -> Page[WorkspaceResponse]:
    return Page(items=service.list_workspaces(unit.session, user))


@router.post("", status_code=201)
def create_workspace(
    unit: RequestUnit, user: CurrentUser, device_name: DeviceName, body: WorkspaceCreate
) -> WorkspaceResponse:
    scope = service.create_workspace(unit, user, body, device_name)
    return service.build_workspace_response(scope.workspace, scope.member)


@router.get("/{workspace_id}")
def get_workspace(scope: ViewerScope) -> WorkspaceResponse:
    return service.build_workspace_response(scope.workspace, scope.member)


@router.patch("/{workspace_id}")
def update_workspace(scope: OwnerScope, body: WorkspaceUpdate) -> WorkspaceResponse:
    updates.update_workspace(scope, body)
    return service.build_workspace_response(scope.workspace, scope.member)
