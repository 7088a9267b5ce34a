"""Sends mail over SMTP."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from email.message import EmailMessage
from enum import StrEnum, auto

import aiosmtplib

from backsheet.adapters.protocols import MailNotSentError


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

    def send_message(self, message: EmailMessage, recipients: Sequence[str]) -> list[str]:
        try:
            refusals, _ = asyncio.run(
                aiosmtplib.send(
                    message,
                    recipients=recipients,
                    hostname=self.host,
                    port=self.port,
                    username=self.username,
                    password=self.password,
                    use_tls=self.security is SmtpSecurity.TLS,
                    start_tls=self.security is SmtpSecurity.STARTTLS,
                    timeout=self.timeout_seconds,
                )
            )
        except aiosmtplib.SMTPException as error:
            raise MailNotSentError(type(error).__name__) from None
        return list(refusals)
