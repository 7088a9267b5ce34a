from fastapi import APIRouter

from backsheet.analytics.schemas import UsageEvent
from backsheet.analytics.service import count_usage_event
from backsheet.web.dependencies import CurrentUser, RequestUnit

router = APIRouter(tags=["analytics"])


@router.post("/analytics/events", status_code=204)
def report_usage_event(unit: RequestUnit, user: CurrentUser, body: UsageEvent) -> None:
    count_usage_event(unit.session, user, body.name)
