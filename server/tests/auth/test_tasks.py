from unittest.mock import patch

import pytest
from sqlalchemy import select, update

from backsheet.adapters.protocols import MailNotSentError, MailUnconfirmedError
from backsheet.auth.sessions import TOKEN_LIFETIMES
from backsheet.auth.tasks import CLAIM_TIMEOUT, delete_expired_credentials, requeue_link_emails
from backsheet.core.clock import get_current_time
from backsheet.models.users import AuthSession, EmailLink
from tests.support.email_links import receive_link, request_link, update_all_links, verify_link

EMAIL = "aoife@example.com"


def enqueue_link_email(client):
    client.post("/auth/link/request", json={"email": EMAIL})


def test_job_that_redis_lost_is_requeued(client, context, job_queue):
    enqueue_link_email(client)
    job_queue.pending_jobs.clear()

    requeue_link_emails(context)

    assert verify_link(client, token=receive_link(client, EMAIL).token).is_success


def test_job_that_runs_twice_sends_one_email(client, context, run_jobs, mailer):
    enqueue_link_email(client)
    requeue_link_emails(context)

    run_jobs()

    assert len(mailer.deliveries) == 1


@pytest.mark.parametrize(("error_type", "retry_count"), [(MailNotSentError, 1), (MailUnconfirmedError, 0)])
def test_email_is_retried_only_if_it_was_not_sent(client, context, run_jobs, mailer, error_type, retry_count):
    enqueue_link_email(client)
    with patch.object(mailer, "send_message", side_effect=error_type):
        run_jobs()
    update_all_links(context, claimed_at=get_current_time() - CLAIM_TIMEOUT)

    requeue_link_emails(context)
    run_jobs()

    assert len(mailer.deliveries) == retry_count


def test_only_expired_links_are_deleted(client, context):
    request_link(client, "expired@example.com")
    update_all_links(context, expires_at=get_current_time())
    request_link(client, EMAIL)

    delete_expired_credentials(context)

    with context.begin() as unit:
        assert unit.session.scalars(select(EmailLink.email)).all() == [EMAIL]


def test_only_expired_sessions_are_deleted(context, owner, clerk):
    issued_at = get_current_time() - TOKEN_LIFETIMES["refresh"]
    with context.begin() as unit:
        unit.session.execute(
            update(AuthSession).where(AuthSession.user_id == clerk.user_id).values(tokens_issued_at=issued_at)
        )

    delete_expired_credentials(context)

    with context.begin() as unit:
        assert unit.session.scalars(select(AuthSession.user_id)).all() == [owner.user_id]
