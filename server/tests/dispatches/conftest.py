"""These tests send through the real SMTP adapter."""

import pytest

from backsheet.adapters.smtp_mailer import SmtpMailer, SmtpSecurity
from backsheet.core.enums import DocumentType
from tests.support.callers import read_json
from tests.support.dispatch_calls import list_dispatches, post_dispatch
from tests.support.factories import create_matter, insert_draft
from tests.support.smtp_stub import run_smtp_stub


@pytest.fixture
def smtp_stub():
    with run_smtp_stub() as stub:
        yield stub


@pytest.fixture
def mailer(smtp_stub):
    return SmtpMailer("127.0.0.1", smtp_stub.port, SmtpSecurity.NONE)


@pytest.fixture
def letter_id(owner):
    return insert_draft(
        owner, DocumentType.LETTER, text="I enclose the replies.", matter=create_matter(owner)
    )


@pytest.fixture
def send_draft(run_jobs):
    """Create a dispatch, run its job and return the result."""

    def dispatch_and_run_jobs(caller, draft_id, **fields):
        read_json(post_dispatch(caller, draft_id, **fields))
        run_jobs()
        return list_dispatches(caller, draft_id)[0]

    return dispatch_and_run_jobs
