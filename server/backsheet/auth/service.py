"""Sign-up and sign-in with a password, and changes to a user's credentials."""

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from backsheet.auth.links import create_email_link
from backsheet.auth.passwords import hash_password, verify_password
from backsheet.auth.schemas import LoginRequest, PasswordChange, SignUpRequest, TokenPair
from backsheet.auth.sessions import lock_signed_in_user, revoke_user_sessions, start_auth_session
from backsheet.core.clock import get_current_time
from backsheet.core.errors import ConflictError, ForbiddenError, InvalidFieldError, UnauthorizedError
from backsheet.core.rate_limits import RateLimit, enforce_rate_limit
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.users import AuthSession, LinkPurpose, User
from backsheet.models.workspaces import Member
from backsheet.workspaces.service import create_workspace

PASSWORD_ATTEMPT_LIMIT = RateLimit("password-attempts", max_count=10, window_minutes=15)


def sign_up_user(unit: UnitOfWork, request: SignUpRequest, device_name: str | None) -> TokenPair:
    user = User(
        email=request.email, display_name=request.display_name, password_hash=hash_password(request.password)
    )
    save_user(unit.session, user)
    if request.workspace:
        create_workspace(unit, user, request.workspace, device_name)
    create_email_link(unit, user.email, LinkPurpose.VERIFICATION)
    return start_auth_session(unit, user)


def log_in_user(unit: UnitOfWork, request: LoginRequest) -> TokenPair:
    user = lock_user_by_email(unit.session, request.email)
    count_password_attempt(unit, request.email, user)
    released_users = unit.session.scalars(
        select(User).where(User.email == request.email, User.is_email_released)
    )
    for candidate in [user, *released_users]:
        is_correct = verify_password(request.password, candidate.password_hash if candidate else None)
        if candidate and is_correct:
            return start_auth_session(unit, candidate)
    raise UnauthorizedError("That email address and password do not match.", code="invalid_credentials")


def change_password(unit: UnitOfWork, auth_session: AuthSession, request: PasswordChange) -> None:
    """Set the password and sign out every other device."""
    user = auth_session.user
    count_password_attempt(unit, user.email, user)
    if user.has_password and not verify_password(request.current_password, user.password_hash):
        raise InvalidFieldError("currentPassword", "That is not your current password.")
    user.password_hash = hash_password(request.new_password)
    revoke_user_sessions(unit, user, except_session_id=auth_session.id)


def change_unverified_email(unit: UnitOfWork, user: User, email: str) -> None:
    """Correct an address that was mistyped at sign-up, and send the verification email again."""
    # Without the lock, a concurrent verification of the old address would verify the new one.
    lock_signed_in_user(unit, user)
    if user.is_email_verified:
        raise ConflictError("Your email address is already confirmed.", code="email_verified")
    user.email = email
    user.is_email_released = False
    save_user(unit.session, user)
    unit.session.execute(update(Member).where(Member.user_id == user.id).values(email=email))
    create_email_link(unit, email, LinkPurpose.VERIFICATION)


def lock_user_by_email(session: Session, email: str) -> User | None:
    """Return the user who holds `email`. Their address and password cannot change until the commit."""
    return session.scalar(
        select(User)
        .where(User.email == email, ~User.is_email_released)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def save_user(session: Session, user: User) -> None:
    """Raise ConflictError if another user holds `user.email`."""
    session.add(user)
    try:
        session.flush()
    except IntegrityError:
        raise ConflictError("This email address already has an account.", code="email_taken") from None


def count_password_attempt(unit: UnitOfWork, email: str, user: User | None) -> None:
    """The subject includes the time of the last sign-in, so each success starts a new count."""
    last_signed_in_at = user.last_signed_in_at if user else None
    enforce_rate_limit(unit, PASSWORD_ATTEMPT_LIMIT, f"{email} {last_signed_in_at}")


def mark_email_verified(user: User) -> None:
    user.email_verified_at = user.email_verified_at or get_current_time()


def require_verified_email(user: User) -> None:
    if not user.is_email_verified:
        raise ForbiddenError("Confirm your email address before sending.", code="email_unverified")
