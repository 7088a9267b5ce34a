from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from backsheet.audit import service
from backsheet.audit.schemas import ActionName, AuditActor, AuditEventResponse, FilterDate
from backsheet.core.schemas import Page
from backsheet.web.dependencies import PageQuery, ViewerScope

router = APIRouter(prefix="/workspaces/{workspace_id}", tags=["audit"])


@router.get("/audit-events")
def list_audit_events(
    scope: ViewerScope,
    page_request: PageQuery,
    actions: Annotated[list[ActionName], Query(alias="action", default_factory=list, max_length=100)],
    actor_id: Annotated[UUID | None, Query(alias="actorId")] = None,
    from_date: Annotated[FilterDate | None, Query(alias="fromDate")] = None,
    to_date: Annotated[FilterDate | None, Query(alias="toDate")] = None,
) -> Page[AuditEventResponse]:
    return service.list_audit_events(
        scope, page_request, actor_id=actor_id, actions=actions, from_date=from_date, to_date=to_date
    )


@router.get("/audit-actors")
def list_audit_actors(scope: ViewerScope, page_request: PageQuery) -> Page[AuditActor]:
    return Page[AuditActor].model_validate(service.list_audit_actors(scope, page_request))
