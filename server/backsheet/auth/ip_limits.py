"""Route dependencies that limit the requests from one IP address."""

from collections.abc import Callable

from fastapi import Depends, Request

from backsheet.core.rate_limits import RateLimit, enforce_rate_limit
from backsheet.web.dependencies import RequestUnit


def create_ip_limit(name: str, multiplier: int) -> Callable[..., None]:
    """Allow `multiplier` times `settings.sign_ups_per_hour_per_ip` requests an hour."""

    def enforce_ip_limit(request: Request, unit: RequestUnit) -> None:
        limit = RateLimit(name, multiplier * unit.settings.sign_ups_per_hour_per_ip, window_minutes=60)
        enforce_rate_limit(unit, limit, request.client.host if request.client else "")

    return enforce_ip_limit


SIGN_UP_IP_LIMIT = Depends(create_ip_limit("sign-ups", multiplier=1))
LINK_REQUEST_IP_LIMIT = Depends(create_ip_limit("link-requests", multiplier=1))
# A whole set of chambers may share one IP address.
SIGN_IN_IP_LIMIT = Depends(create_ip_limit("sign-ins", multiplier=10))
