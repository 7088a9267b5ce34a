"""Creates email links and checks their tokens and codes."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from backsheet.auth.jobs import SEND_LINK_EMAIL
from backsheet.auth.schemas import LinkCredentials
from backsheet.core.clock import get_current_time
from backsheet.core.errors import InvalidFieldError, UnauthorizedError
from backsheet.core.hashing import compute_keyed_hash
from backsheet.core.rate_limits import RateLimit, enforce_rate_limit
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.users import EmailLink, LinkPurpose

CODE_LENGTH = 8
MAX_CODE_ATTEMPTS = 5
LINK_LIFETIME_MINUTES = 15
INVITATION_LIFETIME_DAYS = 7
# The window equals the lifetime, so a stranger who exhausts the limit leaves a valid link in the mailbox.
LINK_EMAIL_LIMIT = RateLimit("link-emails", max_count=8, window_minutes=LINK_LIFETIME_MINUTES)


def create_email_link(
    unit: UnitOfWork, email: str, purpose: LinkPurpose, *, member_id: UUID | None = None
) -> None:
    """Record the link and enqueue its email. The mail job generates the token and the code."""
    enforce_rate_limit(unit, LINK_EMAIL_LIMIT, f"{email} {member_id}")
    if purpose is LinkPurpose.INVITATION:
        lifetime = timedelta(days=INVITATION_LIFETIME_DAYS)
    else:
        lifetime = timedelta(minutes=LINK_LIFETIME_MINUTES)
    link = EmailLink(
        email=email, purpose=purpose, member_id=member_id, expires_at=get_current_time() + lifetime
    )
    unit.session.add(link)
    unit.session.flush()
    unit.enqueue_job(SEND_LINK_EMAIL, link_id=link.id)


def lock_email_link(
    unit: UnitOfWork, credentials: LinkCredentials, purposes: Collection[LinkPurpose]
) -> EmailLink:
    """Return the unexpired link that `credentials` match. The caller deletes it to consume it.

    The row lock serialises concurrent attempts, so a link works once and every wrong code is counted.
    """
    statement = (
        select(EmailLink)
        .where(EmailLink.purpose.in_(purposes), EmailLink.expires_at > get_current_time())
        .order_by(EmailLink.id)
        .with_for_update()
    )
    if credentials.token is not None:
        return match_token(unit, statement, credentials.token)
    if not credentials.email or not credentials.code or len(credentials.code) != CODE_LENGTH:
        raise InvalidFieldError("code", f"Enter the {CODE_LENGTH}-digit code from the email.")
    return match_code(unit, statement.where(EmailLink.email == credentials.email), credentials.code)


def match_token(unit: UnitOfWork, statement: Select[EmailLink], token: str) -> EmailLink:
    token_hash = compute_keyed_hash(unit.settings, token)
    email = unit.session.scalar(select(EmailLink.email).where(EmailLink.token_hash == token_hash))
    # Locking all of the address's links, in one order, lets the caller delete them without a deadlock.
    for link in unit.session.scalars(statement.where(EmailLink.email == email)).all():
        if link.token_hash == token_hash:
            return link
    raise UnauthorizedError("This link has expired or has been used. Ask for a new one.", code="invalid_link")


def match_code(unit: UnitOfWork, statement: Select[EmailLink], code: str) -> EmailLink:
    code_hash = compute_keyed_hash(unit.settings, code)
    links = unit.session.scalars(statement.where(EmailLink.failed_attempt_count < MAX_CODE_ATTEMPTS)).all()
    for link in links:
        if link.code_hash == code_hash:
            return link

    for link in links:
        link.failed_attempt_count += 1
    # Raising rolls the transaction back, and the counts must survive.
    unit.commit()
    raise UnauthorizedError(
        "That code is wrong or has expired. Check it, or ask for a new one.", code="invalid_code"
    )
