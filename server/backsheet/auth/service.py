"""Sign-up and sign-in with a password."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from backsheet.auth.passwords import hash_password, verify_password
from backsheet.auth.schemas import LoginRequest, SignUpRequest, TokenPair
from backsheet.auth.sessions import start_auth_session
from backsheet.core.errors import ConflictError, ForbiddenError, UnauthorizedError
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.users import User
from backsheet.workspaces.service import create_workspace


def sign_up_user(unit: UnitOfWork, request: SignUpRequest, device_name: str | None) -> TokenPair:
    user = unit.session.scalar(
        insert(User)
        .values(
            email=request.email,
            display_name=request.display_name,
            password_hash=hash_password(request.password),
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("This email address already has an account. Sign in instead.", code="email_taken")
    if request.workspace:
        create_workspace(unit, user, request.workspace, device_name)
    return start_auth_session(unit, user)


def log_in_user(unit: UnitOfWork, request: LoginRequest) -> TokenPair:
    user = unit.session.scalar(select(User).where(User.email == request.email))
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError("That email address and password do not match.", code="invalid_credentials")
    return start_auth_session(unit, user)


def require_verified_email(user: User) -> None:
    if not user.is_email_verified:
        raise ForbiddenError("Confirm your email address before sending.", code="email_unverified")
