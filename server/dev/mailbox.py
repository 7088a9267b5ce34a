"""Reads the messages that dev.smtp_server has written."""

import re
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from dev.polling import wait_until

LINK_TOKEN_PATTERN = re.compile(r"[?&]token=([\w.-]+)")


class Mailbox:
    """Ignores the messages that were already there when it was created."""

    def __init__(self, mail_directory: Path) -> None:
        self._mail_directory = mail_directory
        self._ignored_paths = set(mail_directory.glob("*.eml"))

    def list_messages(self, address: str) -> list[EmailMessage]:
        paths = sorted(set(self._mail_directory.glob("*.eml")) - self._ignored_paths)
        messages = (message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths)
        return [message for message in messages if address in message["X-Envelope-To"]]

    def wait_for_link_token(self, address: str, subject_text: str = "") -> str:
        messages = wait_until(
            lambda: [
                message
                for message in self.list_messages(address)
                if subject_text in message["Subject"].lower()
            ],
            timeout_seconds=120,
        )
        return LINK_TOKEN_PATTERN.search(messages[-1].get_body(("plain",)).get_content())[1]
