"""Composes the email that carries a link and its code."""

from dataclasses import asdict, dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from sqlalchemy.orm import Session

from backsheet.auth.html_templates import render_html_template
from backsheet.auth.links import INVITATION_LIFETIME_DAYS, LINK_LIFETIME_MINUTES
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.documents.formatting import to_single_line
from backsheet.models.users import EmailLink, LinkPurpose
from backsheet.models.workspaces import Member
from backsheet.workspaces.service import get_owner_member

MAX_SMTP_LINE_LENGTH = 998
TEXT_TEMPLATE = """{introduction}

Open this link on your phone:
{url}

Or type this code in the app: {code}

{footer}
"""


@dataclass(frozen=True)
class EmailWording:
    subject: str
    introduction: str
    action: str
    footer: str = (
        f"The link and the code work once, within {LINK_LIFETIME_MINUTES} minutes. Do not share them. "
        "If you did not ask for this email, you can ignore it."
    )


ACCOUNT_WORDINGS = {
    LinkPurpose.SIGN_IN: EmailWording(
        subject="Sign in to Backsheet",
        introduction="You asked to sign in to Backsheet with this email address.",
        action="Sign in",
    ),
    LinkPurpose.VERIFICATION: EmailWording(
        subject="Confirm your email address for Backsheet",
        introduction="Welcome to Backsheet. Confirm that this address is yours, so that you can send email.",
        action="Confirm my address",
    ),
    LinkPurpose.PASSWORD_RESET: EmailWording(
        subject="Reset your Backsheet password",
        introduction="You asked to choose a new password for Backsheet.",
        action="Choose a new password",
    ),
}


def build_invitation_wording(session: Session, member: Member) -> EmailWording:
    owner_name = to_single_line(get_owner_member(session, member.workspace_id).display_name)
    return EmailWording(
        # The subject holds no text that a user typed.
        subject="Your invitation to a practice on Backsheet",
        introduction=(
            f"{owner_name} has invited you to join their practice on Backsheet as a {member.role}. "
            "It costs you nothing. Sign in or sign up with this email address, then tap Join a practice."
        ),
        action="Accept the invitation",
        footer=(
            f"The invitation lasts {INVITATION_LIFETIME_DAYS} days. "
            "If you were not expecting it, you can ignore this email."
        ),
    )


def choose_transfer_encoding(body: str) -> str:
    """Quoted-printable wraps and escapes the link, so it is used only where it is needed."""
    is_plain = body.isascii() and max(map(len, body.splitlines())) <= MAX_SMTP_LINE_LENGTH
    return "7bit" if is_plain else "quoted-printable"


def compose_link_email(unit: UnitOfWork, link: EmailLink, *, token: str, code: str) -> EmailMessage:
    if link.purpose is LinkPurpose.INVITATION:
        wording = build_invitation_wording(unit.session, unit.session.get_one(Member, link.member_id))
    else:
        wording = ACCOUNT_WORDINGS[link.purpose]
    url = f"{unit.settings.public_base_url.rstrip('/')}/links/{link.purpose}?token={token}"
    values = {**asdict(wording), "url": url, "code": code}
    text, html = TEXT_TEMPLATE.format(**values), render_html_template("link_email.html", **values)
    sender = Address("Backsheet", addr_spec=unit.settings.mail_from_address)

    message = EmailMessage()
    message["From"] = sender
    message["To"] = link.email
    message["Subject"] = wording.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text, cte=choose_transfer_encoding(text))
    message.add_alternative(html, subtype="html", cte=choose_transfer_encoding(html))
    return message
