"""Issues, checks and rotates the tokens of a signed-in device."""

from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

import jwt
from sqlalchemy import delete, select

from backsheet.auth.schemas import TokenPair
from backsheet.core.clock import get_current_time
from backsheet.core.enums import MemberStatus
from backsheet.core.errors import UnauthorizedError
from backsheet.core.settings import Settings
from backsheet.core.signing import SIGNING_ALGORITHM, load_signing_key
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.users import AuthSession, User
from backsheet.models.workspaces import Member

TokenKind = Literal["access", "refresh"]

TOKEN_LIFETIMES = {"access": timedelta(hours=1), "refresh": timedelta(days=90)}
SIGNED_OUT_MESSAGE = "You have been signed out. Please sign in again."


def start_auth_session(unit: UnitOfWork, user: User) -> TokenPair:
    user.last_signed_in_at = get_current_time()
    auth_session = AuthSession(user=user)
    unit.session.add(auth_session)
    unit.session.flush()
    return issue_tokens(unit, auth_session)


def authenticate_access_token(unit: UnitOfWork, access_token: str) -> AuthSession:
    claims = decode_token(unit.settings, access_token, "access")
    auth_session = unit.session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None:
        raise UnauthorizedError(SIGNED_OUT_MESSAGE)
    return auth_session


def lock_signed_in_user(unit: UnitOfWork, user: User) -> None:
    """Lock and reload `user`. Raise UnauthorizedError if another request has deleted the account."""
    if not unit.session.get(User, user.id, with_for_update={"key_share": True}, populate_existing=True):
        raise UnauthorizedError(SIGNED_OUT_MESSAGE)


def rotate_refresh_token(unit: UnitOfWork, refresh_token: str) -> TokenPair:
    """A refresh token stays valid until its successor is used, so a lost response can be retried.

    Any older token can only be a stolen copy, and presenting it revokes the session.
    """
    claims = decode_token(unit.settings, refresh_token, "refresh")
    auth_session = unit.session.get(AuthSession, UUID(claims["sid"]), with_for_update={"of": AuthSession})
    if auth_session is None:
        raise UnauthorizedError(SIGNED_OUT_MESSAGE)
    if claims["generation"] < auth_session.generation - 1:
        revoke_auth_session(unit, auth_session)
        unit.commit()
        raise UnauthorizedError(SIGNED_OUT_MESSAGE)
    auth_session.generation = claims["generation"] + 1
    return issue_tokens(unit, auth_session)


def revoke_auth_session(unit: UnitOfWork, auth_session: AuthSession) -> None:
    unit.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    publish_access_change(unit, auth_session.user_id)


def revoke_user_sessions(unit: UnitOfWork, user: User, *, except_session_id: UUID | None = None) -> None:
    unit.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != except_session_id)
    )
    publish_access_change(unit, user.id)


def publish_access_change(unit: UnitOfWork, user_id: UUID) -> None:
    """Make the user's open sockets authenticate again, which closes those of revoked sessions."""
    statement = select(Member).where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
    for member in unit.session.scalars(statement):
        unit.publish_event(member.workspace_id, "member.updated", member.id)


def issue_tokens(unit: UnitOfWork, auth_session: AuthSession) -> TokenPair:
    auth_session.tokens_issued_at = get_current_time()
    return TokenPair(
        access_token=encode_token(unit, auth_session, "access"),
        refresh_token=encode_token(unit, auth_session, "refresh"),
    )


def encode_token(unit: UnitOfWork, auth_session: AuthSession, kind: TokenKind) -> str:
    claims = {
        "aud": kind,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "generation": auth_session.generation,
        "exp": get_current_time() + TOKEN_LIFETIMES[kind],
    }
    return jwt.encode(claims, load_signing_key(unit.settings), SIGNING_ALGORITHM)


def decode_token(settings: Settings, token: str, kind: TokenKind) -> dict[str, Any]:
    try:
        return jwt.decode(token, load_signing_key(settings), [SIGNING_ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(SIGNED_OUT_MESSAGE) from error
