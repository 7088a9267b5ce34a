"""Letters and emails."""

import re
from collections.abc import Iterable, Sequence

from backsheet.documents.blocks import Recipient
from backsheet.documents.formatting import join_non_empty
from backsheet.documents.layout import styles
from backsheet.documents.layout.body import build_details_table, layout_blocks
from backsheet.documents.layout.elements import Element, Table, TableRow, build_paragraphs
from backsheet.documents.snapshot import DocumentSnapshot, Sender


def format_postal_address(recipient: Recipient) -> str:
    firm = "" if recipient.firm == recipient.name else recipient.firm
    return join_non_empty("\n", recipient.name, firm, recipient.address) or recipient.email or ""


def format_recipient_names(recipients: Iterable[Recipient]) -> str:
    return join_non_empty(
        ", ", *(recipient.name or recipient.firm or recipient.email for recipient in recipients)
    )


def format_sign_off(sender: Sender) -> str:
    """End with the sender's name, unless their sign-off already holds it."""
    if re.search(rf"(?<!\w){re.escape(sender.display_name)}(?!\w)", sender.sign_off):
        return sender.sign_off
    return join_non_empty("\n", sender.sign_off, sender.display_name)


def build_address_table(addressees: Sequence[Recipient], details: Iterable[tuple[str, str]]) -> Table:
    """Put the addresses on the left, and the `(label, value)` pairs that have a value on the right."""
    addresses = join_non_empty("\n\n", *map(format_postal_address, addressees))
    detail_lines = [f"{label}: {value}" for label, value in details if value]
    cells = [build_paragraphs(styles.ADDRESS, addresses), build_paragraphs(styles.CELL_FIGURE, *detail_lines)]
    return Table((0.55, 0.45), [TableRow(cells)], row_padding=3)


def layout_letter(snapshot: DocumentSnapshot) -> list[Element]:
    body, facts = snapshot.body, snapshot.facts
    details = [
        ("Date", facts.date_text),
        ("Our ref", facts.matter.reference),
        ("Your ref", facts.addressee_reference),
    ]
    return [
        *build_paragraphs(styles.TITLE, body.title),
        build_address_table(body.recipients, details),
        *build_paragraphs(styles.MARKING, "\n".join(body.markings)),
        *build_paragraphs(styles.BODY, body.salutation),
        *build_paragraphs(styles.SUBJECT, body.subject and f"Re: {body.subject.removeprefix('Re: ')}"),
        *layout_blocks(snapshot),
        *build_paragraphs(styles.CLOSING, body.closing),
        *build_paragraphs(styles.SIGNATURE, facts.counsel_name, is_bold=True),
    ]


def layout_email_message(snapshot: DocumentSnapshot) -> list[Element]:
    """An email draft as its recipient reads it."""
    return [
        *build_paragraphs(styles.MARKING, "\n".join(snapshot.body.markings)),
        *build_paragraphs(styles.BODY, snapshot.body.salutation),
        *layout_blocks(snapshot),
        *build_paragraphs(styles.BODY, format_sign_off(snapshot.sender)),
    ]


def layout_printed_email(snapshot: DocumentSnapshot) -> list[Element]:
    """An email draft as a page, which also shows its header fields."""
    details = [
        ("From", snapshot.sender.display_name),
        ("To", format_recipient_names(snapshot.body.recipients)),
        ("Date", snapshot.facts.date_text),
        ("Our ref", snapshot.facts.matter.reference),
        ("Subject", snapshot.body.subject),
    ]
    return [*build_details_table(details), *layout_email_message(snapshot)]
