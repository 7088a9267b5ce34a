"""What the sender must acknowledge before a dispatch."""

from collections.abc import Iterator

from backsheet.core.enums import ContactRole, DispatchChannel, DispatchStatus, DocumentType
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.schemas import DispatchTarget, DispatchWarning, WarningCode
from backsheet.dispatches.snapshots import has_content_changed, list_contacts
from backsheet.documents.labels import DOCUMENT_TYPE_LABELS
from backsheet.documents.layout.document import build_page_layout
from backsheet.documents.layout.fee_note import is_reverse_charged, is_vat_charged
from backsheet.documents.renderers.fonts import find_unprintable_characters
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.payments import FeeLetter

CONFIDENTIAL_TYPES = {
    DocumentType.ATTENDANCE_NOTE,
    DocumentType.BRIEF,
    DocumentType.NOTE,
    DocumentType.FEE_NOTE,
}
MAX_LISTED_CHARACTER_COUNT = 10
OUTDATED_BALANCE_MESSAGE = "The fee note’s balance has changed since this was drafted."

Warnings = Iterator[tuple[WarningCode, str]]


def find_fee_note_warnings(snapshot: DocumentSnapshot) -> Warnings:
    facts = snapshot.facts
    has_vat_lines = is_vat_charged(snapshot) and any(line.vat_applies for line in snapshot.fee_lines)
    if (has_vat_lines or is_reverse_charged(snapshot)) and not facts.practice.vat_number:
        remedy = "" if facts.fee_note_number else " The owner can add it in Settings."
        yield WarningCode.MISSING_VAT_NUMBER, f"This fee note does not show counsel’s VAT number.{remedy}"
    if is_reverse_charged(snapshot) and not snapshot.body.customer_vat_number:
        yield (
            WarningCode.MISSING_CUSTOMER_VAT_NUMBER,
            "This cross-border fee note does not show the customer’s VAT number.",
        )
    if not (facts.addressee.name or facts.addressee.firm):
        yield WarningCode.MISSING_ADDRESSEE, "This fee note is not addressed to anyone."


def find_recipient_warnings(draft: Draft, addresses: list[str]) -> Warnings:
    opposing_contacts = list_contacts(draft, ContactRole.OPPOSING_SOLICITOR, ContactRole.OPPOSING_COUNSEL)
    opposing_names = {contact.email: contact.name for contact in opposing_contacts}
    expected_addresses = {
        contact.email for contact in list_contacts(draft, ContactRole.SOLICITOR, ContactRole.CLIENT)
    }
    label = DOCUMENT_TYPE_LABELS[draft.type].lower()
    for address in addresses:
        if address in opposing_names:
            yield (
                WarningCode.OPPOSING_RECIPIENT,
                f"{opposing_names[address]} ({address}) is on the other side.",
            )
        elif draft.type in CONFIDENTIAL_TYPES and address not in expected_addresses:
            yield (
                WarningCode.UNEXPECTED_RECIPIENT,
                f"This {label} is going to {address}, who is not the instructing solicitor or client.",
            )


def find_content_warnings(draft: Draft, snapshot: DocumentSnapshot, channel: DispatchChannel) -> Warnings:
    if draft.type is DocumentType.FEE_NOTE:
        yield from find_fee_note_warnings(snapshot)
    elif not any(block.text for block in draft.body.blocks):
        yield WarningCode.EMPTY_DOCUMENT, "This draft has no text."
    if flag_count := len(draft.review_flags):
        points = "1 point" if flag_count == 1 else f"{flag_count} points"
        yield WarningCode.OPEN_REVIEW_FLAGS, f"The draft still has {points} to check."
    if channel is DispatchChannel.PDF and (
        characters := find_unprintable_characters(build_page_layout(snapshot))
    ):
        yield (
            WarningCode.UNPRINTABLE_CHARACTERS,
            f"The PDF cannot print {' '.join(characters[:MAX_LISTED_CHARACTER_COUNT])} and shows a code "
            "instead. Send it as Word to keep the text as written.",
        )


def find_already_sent_warnings(
    scope: WorkspaceScope, draft: Draft, addresses: list[str], channel: DispatchChannel
) -> Warnings:
    statement = scope.select_rows(Dispatch).filter_by(draft_id=draft.id, channel=channel)
    sender_names = {
        address: dispatch.sender_name
        for dispatch in scope.session.scalars(statement.order_by(Dispatch.created_at))
        for address in dispatch.accepted_recipients
        if address in addresses and not has_content_changed(draft, dispatch.snapshot)
    }
    for address, sender_name in sender_names.items():
        yield WarningCode.ALREADY_SENT, f"{sender_name} has already sent this to {address}."


def find_unconfirmed_warnings(scope: WorkspaceScope, draft: Draft, addresses: list[str]) -> Warnings:
    statement = scope.select_rows(Dispatch).filter_by(draft_id=draft.id, status=DispatchStatus.UNCONFIRMED)
    unconfirmed_addresses = {
        address
        for dispatch in scope.session.scalars(statement)
        for address in dispatch.outstanding_recipients
    }
    for address in sorted(unconfirmed_addresses.intersection(addresses)):
        yield WarningCode.UNCONFIRMED_DISPATCH, f"An earlier email to {address} may already have arrived."


def has_outdated_balance(scope: WorkspaceScope, draft: Draft) -> bool:
    statement = (
        scope.select_rows(FeeLetter)
        .join(IssuedFeeNote, IssuedFeeNote.id == FeeLetter.fee_note_id)
        .where(FeeLetter.draft_id == draft.id, FeeLetter.quoted_balance != IssuedFeeNote.balance)
    )
    return scope.session.scalar(statement) is not None


def find_balance_warnings(scope: WorkspaceScope, draft: Draft) -> Warnings:
    if has_outdated_balance(scope, draft):
        yield WarningCode.OUTDATED_BALANCE, OUTDATED_BALANCE_MESSAGE


def list_warnings(
    scope: WorkspaceScope, draft: Draft, snapshot: DocumentSnapshot, target: DispatchTarget
) -> list[DispatchWarning]:
    addresses = [*target.recipients, *target.cc]
    warnings = [
        *find_recipient_warnings(draft, addresses),
        *find_already_sent_warnings(scope, draft, addresses, target.channel),
        *find_unconfirmed_warnings(scope, draft, addresses),
        *find_balance_warnings(scope, draft),
        *find_content_warnings(draft, snapshot, target.channel),
    ]
    return [DispatchWarning(code=code, message=message) for code, message in warnings]
