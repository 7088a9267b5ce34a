"""Drafts reminders and receipts. Every figure and date comes from the fee note and its payments."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from backsheet.core.enums import DocumentType
from backsheet.core.errors import ConflictError
from backsheet.core.scope import WorkspaceScope
from backsheet.documents.blocks import Block, BlockType, DraftBody, VatTreatment
from backsheet.documents.content import DraftContent
from backsheet.documents.fees import compute_taxable_sum, round_half_up
from backsheet.documents.formatting import format_date, format_money, format_quantity
from backsheet.documents.layout.fee_note import CROSS_BORDER_LEGEND
from backsheet.documents.style import StyleRules
from backsheet.drafts.content import read_content
from backsheet.drafts.precomposed import create_precomposed_draft
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.payments import FeeLetter, Payment, PaymentKind
from backsheet.payments.listing import sum_write_offs
from backsheet.payments.service import list_effective_payments, require_outstanding
from backsheet.pipeline.stages.composition.addressing import get_default_closing, get_default_salutation
from backsheet.subscriptions.service import require_entitlement
from backsheet.templates.service import get_template

# A label and its value. An empty or zero value is not printed.
Detail = tuple[str, str | Decimal | date | None]


@dataclass(frozen=True)
class FeeNoteRecords:
    fee_note: IssuedFeeNote
    draft: Draft
    style_rules: StyleRules

    def format_value(self, value: str | Decimal | date) -> str:
        if isinstance(value, Decimal):
            return format_money(value, self.fee_note.currency)
        return format_date(value, self.style_rules.date_format) if isinstance(value, date) else value

    @property
    def description(self) -> str:
        return f"fee note {self.fee_note.number} of {self.format_value(self.fee_note.issued_on)}"


def draft_reminder(scope: WorkspaceScope, fee_note_id: UUID) -> Draft:
    records = load_records(scope, fee_note_id)
    fee_note = records.fee_note
    require_entitlement(scope)
    require_outstanding(fee_note)

    entries = list_effective_payments(scope, fee_note)
    payments = [entry for entry in entries if entry.kind is PaymentKind.PAYMENT]
    details: list[Detail] = [
        ("Fee note total", fee_note.total),
        ("Received", sum((payment.amount for payment in payments), Decimal(0))),
        ("Tax withheld", sum((payment.withholding_tax for payment in payments), Decimal(0))),
        ("Reduction", sum_write_offs(entries)),
        ("Outstanding", fee_note.balance),
        ("Bank details", scope.workspace.bank_details),
    ]
    blocks = [
        build_paragraph(
            f"I refer to my {records.description}, on which {records.format_value(fee_note.balance)} "
            "remains outstanding. I should be grateful if you would arrange payment."
        ),
        *build_detail_blocks(records, details),
        build_paragraph("If payment is already on its way, please disregard this letter."),
    ]
    return create_letter(scope, records, blocks, instruction=f"Reminder for {records.description}")


def draft_receipt(scope: WorkspaceScope, payment_id: UUID) -> Draft:
    payment = scope.get_row(Payment, payment_id)
    records = load_records(scope, payment.fee_note_id)
    require_entitlement(scope)
    if payment.kind is not PaymentKind.PAYMENT or payment.reversed_at:
        raise ConflictError("A receipt can be drafted only for money received.", code="not_a_payment")

    body = records.draft.body
    is_reverse_charged = body.vat_treatment is VatTreatment.CROSS_BORDER and scope.workspace.is_vat_registered
    is_vat_receipt = is_reverse_charged or records.fee_note.vat > 0
    details: list[Detail] = [
        ("Receipt number", build_receipt_number(scope, records.fee_note, payment)),
        ("VAT number", get_vat_number(scope, records.fee_note) if is_vat_receipt else None),
        ("Your VAT number", body.customer_vat_number),
        ("Date of payment", payment.paid_on),
        ("Payment reference", payment.reference),
        *list_receipt_figures(records, payment),
        ("Still outstanding", records.fee_note.balance),
    ]
    blocks = [
        build_paragraph(
            f"I acknowledge with thanks payment for the professional services in my {records.description}."
        ),
        *build_detail_blocks(records, details),
    ]
    if is_reverse_charged:
        blocks.append(build_paragraph(CROSS_BORDER_LEGEND))
    title = "VAT Receipt" if is_vat_receipt else "Receipt"
    return create_letter(
        scope, records, blocks, title=title, instruction=f"{title} for {records.description}"
    )


def load_records(scope: WorkspaceScope, fee_note_id: UUID) -> FeeNoteRecords:
    fee_note = scope.get_row(IssuedFeeNote, fee_note_id)
    template = get_template(scope.session, scope.workspace.id, DocumentType.LETTER)
    return FeeNoteRecords(fee_note, scope.get_row(Draft, fee_note.draft_id), template.style_rules)


def get_vat_number(scope: WorkspaceScope, fee_note: IssuedFeeNote) -> str:
    vat_number = fee_note.printed_facts.practice.vat_number or scope.workspace.vat_number
    if not vat_number:
        raise ConflictError(
            "A VAT receipt needs the practice’s VAT number. The owner can add it in Settings.",
            code="vat_number_missing",
        )
    return vat_number


def build_receipt_number(scope: WorkspaceScope, fee_note: IssuedFeeNote, payment: Payment) -> str:
    """Reversed payments are counted too, so that a number is never reused."""
    ordinal = scope.session.scalar(
        select(func.count()).where(
            Payment.fee_note_id == fee_note.id,
            Payment.kind == PaymentKind.PAYMENT,
            Payment.created_at <= payment.created_at,
        )
    )
    return f"{fee_note.number}/{ordinal}"


def list_receipt_figures(records: FeeNoteRecords, payment: Payment) -> list[Detail]:
    """A part payment is apportioned between the lines that bear VAT and those that do not."""
    fee_note = records.fee_note
    net = payment.settled_amount - payment.vat
    figures: list[Detail] = []
    if fee_note.vat:
        taxable_sum = compute_taxable_sum(read_content(records.draft).fee_lines)
        taxable_net = round_half_up(net * taxable_sum / fee_note.subtotal)
        figures += [
            ("Fees before VAT", taxable_net),
            (f"VAT at {format_quantity(fee_note.vat_rate_pct)}%", payment.vat),
            ("Not subject to VAT", net - taxable_net),
        ]
    if payment.withholding_tax:
        figures += [("Total", payment.settled_amount), ("Less tax withheld", payment.withholding_tax)]
    return [*figures, ("Amount received", payment.amount)]


def build_paragraph(text: str) -> Block:
    return Block(type=BlockType.PARAGRAPH, text=text)


def build_detail_blocks(records: FeeNoteRecords, details: Sequence[Detail]) -> list[Block]:
    return [
        Block(type=BlockType.DETAIL, label=label, text=records.format_value(value))
        for label, value in details
        if value
    ]


def create_letter(
    scope: WorkspaceScope, records: FeeNoteRecords, blocks: list[Block], *, instruction: str, title: str = ""
) -> Draft:
    addressee, matter = records.fee_note.addressee, records.draft.matter
    salutation = get_default_salutation([addressee], DocumentType.LETTER, records.style_rules)
    subject = f"Fee note {records.fee_note.number}"
    body = DraftBody(
        title=title,
        subject=f"{matter.title} – {subject}" if matter else subject,
        recipients=[addressee],
        salutation=salutation,
        blocks=blocks,
        closing=get_default_closing(salutation),
    )
    letter = create_precomposed_draft(
        scope, DocumentType.LETTER, DraftContent(body=body), instruction=instruction, matter=matter
    )
    scope.session.add(
        FeeLetter(
            workspace_id=scope.workspace.id,
            draft_id=letter.id,
            fee_note_id=records.fee_note.id,
            quoted_balance=records.fee_note.balance,
        )
    )
    return letter
