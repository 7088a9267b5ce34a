from fastapi import APIRouter, Request
from sqlalchemy import select

from backsheet.core.errors import ServiceUnavailableError
from backsheet.web.dependencies import RequestUnit

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(request: Request, unit: RequestUnit) -> dict[str, str]:
    """Return 200 when PostgreSQL and Redis are both reachable, and 503 otherwise."""
    unit.session.execute(select(1))
    if not request.app.state.broadcaster.is_connected:
        raise ServiceUnavailableError
    return {"status": "ok"}
