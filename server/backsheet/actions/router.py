from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from backsheet.actions import service
from backsheet.actions.schemas import ActionCreate, ActionResponse, ActionUpdate
from backsheet.core.schemas import Page
from backsheet.web.dependencies import ClerkScope, PageQuery, ViewerScope

router = APIRouter(prefix="/workspaces/{workspace_id}/actions", tags=["actions"])


@router.get("")
def list_actions(
    scope: ViewerScope,
    page_request: PageQuery,
    done: bool = False,
    matter_id: Annotated[UUID | None, Query(alias="matterId")] = None,
    due_from: Annotated[date | None, Query(alias="dueFrom", description="Inclusive.")] = None,
    due_before: Annotated[date | None, Query(alias="dueBefore", description="Exclusive.")] = None,
) -> Page[ActionResponse]:
    page = service.list_actions(
        scope, page_request, done=done, matter_id=matter_id, due_from=due_from, due_before=due_before
    )
    return Page[ActionResponse].model_validate(page)


@router.post("", status_code=201)
def create_action(scope: ClerkScope, body: ActionCreate) -> ActionResponse:
    return ActionResponse.model_validate(service.create_action(scope, body))


@router.patch("/{action_id}")
def update_action(scope: ClerkScope, action_id: UUID, body: ActionUpdate) -> ActionResponse:
    return ActionResponse.model_validate(service.update_action(scope, action_id, body))


@router.delete("/{action_id}", status_code=204)
def delete_action(scope: ClerkScope, action_id: UUID) -> None:
    service.delete_action(scope, action_id)
