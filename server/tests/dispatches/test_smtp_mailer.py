import socket
import ssl
from dataclasses import replace
from email.message import EmailMessage

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from backsheet.adapters.protocols import MailNotSentError, MailUnconfirmedError
from backsheet.adapters.smtp_mailer import SmtpMailer, SmtpSecurity
from tests.support.smtp_stub import run_smtp_stub

RECIPIENT = "orla@keane.example"
SERVER_TLS_OPTIONS = {SmtpSecurity.TLS: "ssl_context", SmtpSecurity.STARTTLS: "tls_context"}


def send_test_message(mailer, recipients=(RECIPIENT,), blind_recipients=()):
    message = EmailMessage()
    message["From"] = "post@backsheet.example"
    message["To"] = ", ".join(recipients)
    message.set_content("The motion was adjourned.")
    return mailer.send_message(message, [*recipients, *blind_recipients])


@pytest.fixture(scope="module")
def tls_contexts():
    authority = trustme.CA()
    server_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(server_context)
    client_context = ssl.create_default_context()
    authority.configure_trust(client_context)
    return server_context, client_context


@pytest.mark.parametrize("security", SERVER_TLS_OPTIONS)
def test_mail_is_delivered_over_tls(tls_contexts, security):
    server_context, client_context = tls_contexts
    with run_smtp_stub(**{SERVER_TLS_OPTIONS[security]: server_context}, require_starttls=True) as stub:
        refused = send_test_message(SmtpMailer("127.0.0.1", stub.port, security, tls_context=client_context))

    assert (refused, len(stub.envelopes)) == ([], 1)


@pytest.mark.parametrize("security", SERVER_TLS_OPTIONS)
def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(tls_contexts, security):
    with (
        run_smtp_stub(**{SERVER_TLS_OPTIONS[security]: tls_contexts[0]}) as stub,
        pytest.raises(MailNotSentError),
    ):
        send_test_message(SmtpMailer("127.0.0.1", stub.port, security))

    assert stub.envelopes == []


def test_starttls_never_falls_back_to_plain_text(mailer, smtp_stub):
    with pytest.raises(MailNotSentError):
        send_test_message(replace(mailer, security=SmtpSecurity.STARTTLS))

    assert smtp_stub.envelopes == []


def test_the_mailer_authenticates(tls_contexts):
    def check_password(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials.password == b"secret", handled=False)

    server_context, client_context = tls_contexts
    with run_smtp_stub(tls_context=server_context, authenticator=check_password, auth_required=True) as stub:
        send_test_message(
            SmtpMailer(
                "127.0.0.1", stub.port, SmtpSecurity.STARTTLS, "post", "secret", tls_context=client_context
            )
        )

    assert len(stub.envelopes) == 1


def test_a_timeout_before_the_greeting_is_not_sent():
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailNotSentError):
        send_test_message(SmtpMailer(*listener.getsockname(), SmtpSecurity.NONE, timeout_seconds=0.1))


def test_a_rejection_of_the_content_is_not_sent(mailer, smtp_stub):
    smtp_stub.data_behavior = "reject"

    with pytest.raises(MailNotSentError):
        send_test_message(mailer)


@pytest.mark.parametrize("data_behavior", ["withhold_reply", "disconnect"])
def test_no_reply_to_the_content_is_unconfirmed(mailer, smtp_stub, data_behavior):
    smtp_stub.data_behavior = data_behavior

    with pytest.raises(MailUnconfirmedError):
        send_test_message(replace(mailer, timeout_seconds=2))


def test_a_disconnection_after_acceptance_is_still_a_delivery(mailer, smtp_stub):
    smtp_stub.disconnects_on_quit = True

    assert send_test_message(mailer) == []


def test_a_shutdown_reply_to_a_later_recipient_is_not_sent(mailer, smtp_stub):
    smtp_stub.recipient_replies["niamh@example.com"] = "421 Shutting down"

    with pytest.raises(MailNotSentError):
        send_test_message(mailer, [RECIPIENT, "niamh@example.com"])


def test_no_blind_copy_goes_out_when_every_addressee_is_refused(mailer, smtp_stub):
    smtp_stub.recipient_replies[RECIPIENT] = "550 No such user"

    refused = send_test_message(mailer, blind_recipients=["aoife@example.com"])

    assert RECIPIENT in refused
    assert smtp_stub.envelopes == []


def test_an_internationalised_address_is_sent_with_smtputf8(mailer, smtp_stub):
    send_test_message(mailer, ["seán@example.com"])

    assert smtp_stub.envelopes[0].rcpt_tos == ["seán@example.com"]
