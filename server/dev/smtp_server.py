"""A local SMTP server that writes each message to an .eml file and prints any sign-in code in it."""

import re
import signal
import time
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DevSettings

ACCOUNT_LINK_PATTERN = re.compile(r"/links/[\w-]+\?token=")
CODE_OR_LINK_PATTERN = re.compile(r"\S+[?&]token=\S+|\bcode\b\D{0,40}\d{6,}", re.IGNORECASE)


class EmlFileHandler:
    def __init__(self, mail_directory: Path) -> None:
        self._mail_directory = mail_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        path = self._mail_directory / f"{time.time_ns()}.eml"
        # Blind copies appear only in the envelope.
        envelope_header = f"X-Envelope-To: {', '.join(envelope.rcpt_tos)}\r\n".encode()
        # The rename keeps readers from seeing a partly written file.
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_bytes(envelope_header + envelope.original_content)
        temporary_path.rename(path)

        message = message_from_bytes(envelope.original_content, policy=policy.default)
        print(f"To {message['To']} ({path.name})", flush=True)
        text = message.get_body(("plain",)).get_content()
        # Any other message is a document, whose words must not reach the output.
        if ACCOUNT_LINK_PATTERN.search(text):
            for match in CODE_OR_LINK_PATTERN.findall(text):
                print(f"    {' '.join(match.split())}", flush=True)
        return "250 OK"


def main() -> None:
    settings = DevSettings()
    handler = EmlFileHandler(settings.mail_directory)
    Controller(handler, hostname="127.0.0.1", port=settings.smtp_port, server_hostname="localhost").start()
    with suppress(KeyboardInterrupt):
        signal.pause()


if __name__ == "__main__":
    main()
