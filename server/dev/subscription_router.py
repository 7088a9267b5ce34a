"""Lets dev/fakeSubscription.js and the end-to-end tests do what only the operator can do in production."""

from typing import Annotated

from fastapi import APIRouter, Body

from backsheet.core.enums import SubscriptionStatus
from backsheet.subscriptions.service import set_subscription_status
from backsheet.web.dependencies import OwnerScope

router = APIRouter(include_in_schema=False)


@router.put("/dev/workspaces/{workspace_id}/subscription", status_code=204)
def set_fake_subscription(scope: OwnerScope, status: Annotated[SubscriptionStatus, Body(embed=True)]) -> None:
    set_subscription_status(scope.unit, scope.workspace, status)
