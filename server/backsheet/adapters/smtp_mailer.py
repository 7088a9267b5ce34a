"""Sends mail over SMTP.

The commands are issued one by one, because aiosmtplib's `send` raises the same errors whether the
connection fails before the message is transmitted or after.
"""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from email import policy
from email.message import EmailMessage
from enum import StrEnum, auto
from ssl import SSLContext

import aiosmtplib

from backsheet.adapters.protocols import MailNotSentError, MailUnconfirmedError

MIN_REJECTION_CODE = 400


class SmtpSecurity(StrEnum):
    TLS = auto()
    STARTTLS = auto()
    NONE = auto()


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    timeout_seconds: float = 30
    # None verifies the server's certificate against the system's trust store.
    tls_context: SSLContext | None = None

    def send_message(self, message: EmailMessage, recipients: Sequence[str]) -> list[str]:
        """If the server refuses every To and Cc address, nothing is sent, not even a blind copy."""
        try:
            return asyncio.run(self._run_session(message, recipients))
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply may quote an address or the message, so it is left out of the logs.
            raise MailNotSentError(type(error).__name__) from None

    async def _run_session(self, message: EmailMessage, recipients: Sequence[str]) -> list[str]:
        async with aiosmtplib.SMTP(
            hostname=self.host,
            port=self.port,
            username=self.username,
            password=self.password,
            use_tls=self.security is SmtpSecurity.TLS,
            start_tls=self.security is SmtpSecurity.STARTTLS,
            tls_context=self.tls_context,
            timeout=self.timeout_seconds,
        ) as client:
            is_ascii = all(address.isascii() for address in recipients)
            await client.mail(
                message["From"].addresses[0].addr_spec, options=[] if is_ascii else ["SMTPUTF8"]
            )
            accepted = {address for address in recipients if await offer_recipient(client, address)}
            if accepted.isdisjoint(list_header_recipients(message)):
                return list(recipients)
            await transmit_content(
                client, message.as_bytes(policy=policy.SMTP if is_ascii else policy.SMTPUTF8)
            )
            return [address for address in recipients if address not in accepted]


def list_header_recipients(message: EmailMessage) -> list[str]:
    return [
        address.addr_spec for name in ("To", "Cc") if name in message for address in message[name].addresses
    ]


async def offer_recipient(client: aiosmtplib.SMTP, address: str) -> bool:
    """Return whether the server accepts `address`."""
    try:
        await client.rcpt(address, encoding="utf-8")
    except aiosmtplib.SMTPRecipientRefused:
        # Reply 421 closes the connection, which ends the transaction for every recipient.
        if not client.is_connected:
            raise
        return False
    return True


async def transmit_content(client: aiosmtplib.SMTP, content: bytes) -> None:
    """Only an explicit rejection proves that the server did not take `content`."""
    try:
        await client.data(content)
    except (aiosmtplib.SMTPException, OSError) as error:
        if isinstance(error, aiosmtplib.SMTPDataError) and error.code >= MIN_REJECTION_CODE:
            raise
        raise MailUnconfirmedError(type(error).__name__) from None
