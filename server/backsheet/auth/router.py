from fastapi import APIRouter

from backsheet.auth import service, sessions
from backsheet.auth.schemas import LoginRequest, RefreshRequest, SignUpRequest, TokenPair, UserResponse
from backsheet.web.dependencies import CurrentAuthSession, CurrentUser, DeviceName, RequestUnit

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201)
def sign_up_user(body: SignUpRequest, unit: RequestUnit, device_name: DeviceName) -> TokenPair:
    return service.sign_up_user(unit, body, device_name)


@router.post("/auth/login")
def log_in_user(body: LoginRequest, unit: RequestUnit) -> TokenPair:
    return service.log_in_user(unit, body)


@router.post("/auth/refresh")
def refresh_tokens(body: RefreshRequest, unit: RequestUnit) -> TokenPair:
    return sessions.rotate_refresh_token(unit, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out_user(auth_session: CurrentAuthSession, unit: RequestUnit) -> None:
    unit.session.delete(auth_session)


@router.get("/users/me")
def get_current_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)
