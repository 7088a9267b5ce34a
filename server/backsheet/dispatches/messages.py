"""Composes the email of a dispatch."""

import re
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage

from backsheet.core.clock import LOCAL_TIME_ZONE, get_current_time
from backsheet.core.settings import Settings
from backsheet.dispatches.files import NamedFile
from backsheet.documents.formatting import to_single_line
from backsheet.documents.layout.document import build_cover_layout, build_message_layout
from backsheet.documents.renderers.email_parts import render_html, render_text
from backsheet.models.dispatches import Dispatch

# 7-bit content passes through every mail server unchanged.
MESSAGE_POLICY = policy.SMTP.clone(cte_type="7bit")
ADDRESS_SYNTAX_PATTERN = re.compile(r'[,;:<>@"()\[\]\\]')


def sanitize_header_text(text: str) -> str:
    """The email package decodes an RFC 2047 encoded word in a header value, so "=?" is broken up."""
    return to_single_line(text).replace("=?", "= ?")


def sanitize_display_name(name: str) -> str:
    """Some Python releases drop a long name's quotes when folding it, and a comma then splits the address."""
    return sanitize_header_text(ADDRESS_SYNTAX_PATTERN.sub(" ", name))


def build_message_id(settings: Settings, dispatch: Dispatch) -> str:
    """Every attempt has the same id, so that a recipient's mail system can discard a repeat."""
    return f"<{dispatch.id}@{settings.mail_from_address.rpartition('@')[2]}>"


def compose_message(
    settings: Settings, dispatch: Dispatch, attachment: NamedFile | None = None
) -> EmailMessage:
    """Return a covering email for `attachment`, or without one, the document as the message."""
    snapshot = dispatch.snapshot
    sender_name = sanitize_display_name(snapshot.sender.display_name)
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = Address(f"{sender_name} via Backsheet", addr_spec=settings.mail_from_address)
    message["Reply-To"] = Address(sender_name, *snapshot.sender.email.rsplit("@", 1))
    message["To"] = ", ".join(dispatch.recipients)
    if dispatch.cc:
        message["Cc"] = ", ".join(dispatch.cc)
    message["Subject"] = sanitize_header_text(dispatch.subject)
    message["Date"] = get_current_time().astimezone(LOCAL_TIME_ZONE)
    message["Message-ID"] = dispatch.provider_message_id

    layout = (
        build_cover_layout(snapshot, dispatch.cover_note) if attachment else build_message_layout(snapshot)
    )
    message.set_content(render_text(layout), cte="quoted-printable")
    message.add_alternative(render_html(layout), subtype="html", cte="quoted-printable")
    if attachment:
        maintype, subtype = attachment.content_type.split("/")
        message.add_attachment(attachment.content, maintype, subtype, filename=attachment.name)
    return message
