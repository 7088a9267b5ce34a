from fastapi import APIRouter

from backsheet.subscriptions.schemas import SubscriptionResponse
from backsheet.subscriptions.service import get_subscription_status
from backsheet.web.dependencies import ViewerScope

router = APIRouter(tags=["subscriptions"])


@router.get("/workspaces/{workspace_id}/subscription")
def get_subscription(scope: ViewerScope) -> SubscriptionResponse:
    return SubscriptionResponse(
        status=get_subscription_status(scope.workspace),
        trial_ends_at=scope.workspace.trial_ends_at,
        operator_contact=scope.unit.settings.operator_contact,
    )
