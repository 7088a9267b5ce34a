from typing import Literal

from fastapi import APIRouter

from backsheet.account_deletion import service
from backsheet.web.dependencies import CurrentUser, DeviceName, RequestUnit

router = APIRouter(tags=["account deletion"])


@router.delete("/users/me", status_code=204)
def delete_account(
    unit: RequestUnit, user: CurrentUser, device_name: DeviceName, confirmation: Literal["DELETE"]
) -> None:
    """Also deletes every workspace that the caller owns."""
    service.delete_account(unit, user, device_name)
