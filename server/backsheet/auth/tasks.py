import logging
import secrets
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import Select, delete, or_, select, update

from backsheet.adapters.protocols import MailNotSentError, MailUnconfirmedError
from backsheet.auth.jobs import DELETE_EXPIRED_CREDENTIALS, REQUEUE_LINK_EMAILS, SEND_LINK_EMAIL
from backsheet.auth.link_emails import compose_link_email
from backsheet.auth.links import CODE_LENGTH
from backsheet.auth.sessions import TOKEN_LIFETIMES
from backsheet.core.clock import get_current_time
from backsheet.core.hashing import compute_keyed_hash
from backsheet.core.unit_of_work import JobHandlers, ServerContext, UnitOfWork
from backsheet.models.users import AuthSession, EmailLink

logger = logging.getLogger(__name__)

# A claim this old belongs to a job that failed or died, and another job may take it over.
CLAIM_TIMEOUT = timedelta(minutes=2)


def send_link_email(context: ServerContext, link_id: UUID) -> None:
    with context.begin() as unit:
        link = unit.session.scalar(select_unclaimed_links().where(EmailLink.id == link_id).with_for_update())
        if link is None:
            return
        message = claim_link(unit, link)

    try:
        refused_recipients = context.adapters.mailer.send_message(message, [link.email])
        if refused_recipients:
            logger.warning("the mail server refused the recipient of link_id=%s", link_id)
    except MailNotSentError:
        logger.warning("the email of link_id=%s was not sent and stays pending", link_id)
        return
    except MailUnconfirmedError:
        # A retry would replace the secrets in an email that has probably arrived.
        logger.warning("the mail server did not confirm the email of link_id=%s", link_id)

    with context.begin() as unit:
        unit.session.execute(update(EmailLink).where(EmailLink.id == link_id).values(is_pending=False))


def claim_link(unit: UnitOfWork, link: EmailLink) -> EmailMessage:
    """Generate the secrets of `link`. Only the returned message holds them unhashed."""
    token = secrets.token_urlsafe(32)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    link.token_hash = compute_keyed_hash(unit.settings, token)
    link.code_hash = compute_keyed_hash(unit.settings, code)
    link.claimed_at = get_current_time()
    return compose_link_email(unit, link, token=token, code=code)


def select_unclaimed_links() -> Select[EmailLink]:
    now = get_current_time()
    return select(EmailLink).where(
        EmailLink.is_pending,
        EmailLink.expires_at > now,
        or_(EmailLink.claimed_at.is_(None), EmailLink.claimed_at < now - CLAIM_TIMEOUT),
    )


def requeue_link_emails(context: ServerContext) -> None:
    with context.begin() as unit:
        for link in unit.session.scalars(select_unclaimed_links()):
            unit.enqueue_job(SEND_LINK_EMAIL, link_id=link.id)


def delete_expired_credentials(context: ServerContext) -> None:
    now = get_current_time()
    with context.begin() as unit:
        unit.session.execute(delete(EmailLink).where(EmailLink.expires_at <= now))
        unit.session.execute(
            delete(AuthSession).where(AuthSession.tokens_issued_at <= now - TOKEN_LIFETIMES["refresh"])
        )


JOB_HANDLERS: JobHandlers = {
    SEND_LINK_EMAIL: send_link_email,
    REQUEUE_LINK_EMAILS: requeue_link_emails,
    DELETE_EXPIRED_CREDENTIALS: delete_expired_credentials,
}
