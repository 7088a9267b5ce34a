from fastapi import APIRouter

from backsheet.auth import link_router, service, sessions
from backsheet.auth.ip_limits import SIGN_IN_IP_LIMIT, SIGN_UP_IP_LIMIT
from backsheet.auth.schemas import (
    EmailChange,
    LoginRequest,
    PasswordChange,
    RefreshRequest,
    SignUpRequest,
    TokenPair,
    UserResponse,
    UserUpdate,
)
from backsheet.core.updates import apply_update
from backsheet.web.dependencies import CurrentAuthSession, CurrentUser, DeviceName, RequestUnit

router = APIRouter(tags=["auth"])
router.include_router(link_router.router)


@router.post("/auth/signup", status_code=201, dependencies=[SIGN_UP_IP_LIMIT])
def sign_up_user(body: SignUpRequest, unit: RequestUnit, device_name: DeviceName) -> TokenPair:
    return service.sign_up_user(unit, body, device_name)


@router.post("/auth/login", dependencies=[SIGN_IN_IP_LIMIT])
def log_in_user(body: LoginRequest, unit: RequestUnit) -> TokenPair:
    return service.log_in_user(unit, body)


@router.post("/auth/refresh")
def refresh_tokens(body: RefreshRequest, unit: RequestUnit) -> TokenPair:
    return sessions.rotate_refresh_token(unit, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out_user(auth_session: CurrentAuthSession, unit: RequestUnit) -> None:
    sessions.revoke_auth_session(unit, auth_session)


@router.get("/users/me")
def get_current_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/users/me")
def update_current_user(user: CurrentUser, body: UserUpdate) -> UserResponse:
    apply_update(user, body)
    return UserResponse.model_validate(user)


@router.put("/users/me/password", status_code=204)
def change_password(auth_session: CurrentAuthSession, unit: RequestUnit, body: PasswordChange) -> None:
    service.change_password(unit, auth_session, body)


@router.put("/users/me/email", status_code=204, dependencies=[SIGN_UP_IP_LIMIT])
def change_unverified_email(user: CurrentUser, unit: RequestUnit, body: EmailChange) -> None:
    service.change_unverified_email(unit, user, body.email)
