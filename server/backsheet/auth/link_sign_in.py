"""Sign-in, sign-up, address verification and password reset with an emailed link or code."""

from sqlalchemy import delete

from backsheet.auth.links import lock_email_link
from backsheet.auth.passwords import hash_password, verify_password
from backsheet.auth.schemas import LinkVerification, PasswordReset, TokenPair
from backsheet.auth.service import count_password_attempt, lock_user_by_email, mark_email_verified, save_user
from backsheet.auth.sessions import issue_tokens, revoke_user_sessions, start_auth_session
from backsheet.core.errors import ForbiddenError, UnauthorizedError
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.users import AuthSession, EmailLink, LinkPurpose, User

# An invitation lasts for days, so it signs nobody in.
SIGN_IN_PURPOSES = [LinkPurpose.SIGN_IN, LinkPurpose.VERIFICATION, LinkPurpose.PASSWORD_RESET]


def verify_link(unit: UnitOfWork, request: LinkVerification, auth_session: AuthSession | None) -> TokenPair:
    """`auth_session` is the caller's, if they are signed in. An error leaves the link unused."""
    email = consume_link(unit, request)
    if auth_session is None:
        return start_auth_session(unit, resolve_user(unit, email, request))
    verify_own_email(unit, auth_session.user, email)
    return issue_tokens(unit, auth_session)


def reset_password(unit: UnitOfWork, request: PasswordReset) -> TokenPair:
    user = resolve_user(unit, consume_link(unit, request), request)
    user.password_hash = hash_password(request.new_password)
    revoke_user_sessions(unit, user)
    return start_auth_session(unit, user)


def verify_own_email(unit: UnitOfWork, user: User, email: str) -> None:
    """Mark a signed-in `user` as verified by a link that was sent to `email`, if that is their address."""
    if lock_user_by_email(unit.session, email) is not user:
        raise ForbiddenError(
            f"This email was sent to {email}. Sign out, then sign in with that address.", code="wrong_account"
        )
    mark_email_verified(user)


def consume_link(unit: UnitOfWork, request: LinkVerification) -> str:
    """Delete the matching link and the address's other sign-in links. Return the address."""
    email = lock_email_link(unit, request, SIGN_IN_PURPOSES).email
    unit.session.execute(
        delete(EmailLink).where(EmailLink.email == email, EmailLink.purpose.in_(SIGN_IN_PURPOSES))
    )
    return email


def resolve_user(unit: UnitOfWork, email: str, request: LinkVerification) -> User:
    """Return the account that a signed-out owner of the mailbox may enter, creating it if necessary.

    Anyone may have created an unverified account, so the mailbox alone does not give access to it.
    """
    user = lock_user_by_email(unit.session, email)
    if user is None:
        return create_verified_user(unit, email)
    if user.is_email_verified:
        return user
    if request.start_new_account:
        user.is_email_released = True
        unit.session.flush()
        return create_verified_user(unit, email)
    require_password(unit, user, request.password)
    mark_email_verified(user)
    return user


def create_verified_user(unit: UnitOfWork, email: str) -> User:
    user = User(email=email, display_name="")
    mark_email_verified(user)
    save_user(unit.session, user)
    return user


def require_password(unit: UnitOfWork, user: User, password: str | None) -> None:
    if password is None:
        raise UnauthorizedError(
            "This address has not been confirmed yet. Enter the password that you signed up with.",
            code="password_required",
        )
    count_password_attempt(unit, user.email, user)
    if not verify_password(password, user.password_hash):
        raise UnauthorizedError("That is not the password of this account.", code="invalid_credentials")
