"""Fee notes and payments as CSV, for an accountant."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute, defer

from backsheet.audit.recording import record_audit_event
from backsheet.core.scope import WorkspaceScope
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.matters import Matter
from backsheet.models.payments import Payment, PaymentKind
from backsheet.payments.listing import get_fee_status
from backsheet.payments.schemas import FeeReport

FORMULA_PATTERN = re.compile(r"\s*[=+\-@＝＋－＠]")
# A spreadsheet would turn "0042" into 42, "1/27" into a date and "12E3" into 12000.
NUMBER_OR_DATE_PATTERN = re.compile(r"\d[\d\s/.,:%eE-]*")
# A spreadsheet whose list separator is ";" starts a new cell there, inside quotes too.
EMBEDDED_FORMULA_PATTERN = re.compile(r'(?<=[;\t\r\n])(?=[ "]*[=+\-@])')


def build_csv_report(scope: WorkspaceScope, report: FeeReport) -> bytes:
    rows = build_fee_note_rows(scope) if report is FeeReport.FEE_NOTES else build_payment_rows(scope)
    output = io.StringIO()
    csv.writer(output).writerows(map(format_cell, row) for row in rows)
    record_audit_event(scope, "workspace.fees_exported", scope.workspace.id, report=report)
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def format_cell(value: object) -> object:
    """Mark with an apostrophe any text that a spreadsheet would evaluate or convert."""
    if isinstance(value, Decimal):
        return f"{value:.2f}"
    if not isinstance(value, str):
        return value
    text = EMBEDDED_FORMULA_PATTERN.sub("'", value)
    return f"'{text}" if FORMULA_PATTERN.match(text) or NUMBER_OR_DATE_PATTERN.fullmatch(text) else text


def sum_payments(column: InstrumentedAttribute[Decimal], kind: PaymentKind) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(column).filter(Payment.kind == kind, Payment.reversed_at.is_(None)), 0)


def build_fee_note_rows(scope: WorkspaceScope) -> Iterator[Sequence[object]]:
    statement = (
        select(
            IssuedFeeNote,
            Matter.title,
            Matter.reference,
            sum_payments(Payment.amount, PaymentKind.PAYMENT),
            sum_payments(Payment.withholding_tax, PaymentKind.PAYMENT),
            sum_payments(Payment.amount, PaymentKind.WRITE_OFF),
        )
        .options(defer(IssuedFeeNote.addressee))
        .join(Draft, Draft.id == IssuedFeeNote.draft_id)
        .outerjoin(Draft.matter)
        .outerjoin(Payment, Payment.fee_note_id == IssuedFeeNote.id)
        .where(IssuedFeeNote.workspace_id == scope.workspace.id)
        .group_by(IssuedFeeNote.id, Matter.id)
        .order_by(IssuedFeeNote.sequence_number)
    )
    yield (
        *("Fee note", "Issued", "Solicitor", "Matter", "Reference", "Status"),
        *("Currency", "Net", "VAT", "Total"),
        *("Received", "Tax withheld", "Written off", "Outstanding"),
    )
    for fee_note, title, reference, received, withheld, written_off in scope.session.execute(statement):
        status = get_fee_status(fee_note, written_off).replace("_", " ").capitalize()
        yield (
            *(fee_note.number, fee_note.issued_on, fee_note.payer_name, title, reference, status),
            *(fee_note.currency, fee_note.subtotal, fee_note.vat, fee_note.total),
            *(received, withheld, written_off, fee_note.balance),
        )


def build_payment_rows(scope: WorkspaceScope) -> Iterator[Sequence[object]]:
    statement = (
        select(Payment, IssuedFeeNote)
        .options(defer(IssuedFeeNote.addressee))
        .join_from(Payment, IssuedFeeNote)
        .where(
            Payment.workspace_id == scope.workspace.id,
            Payment.kind == PaymentKind.PAYMENT,
            Payment.reversed_at.is_(None),
        )
        .order_by(Payment.paid_on, Payment.created_at)
    )
    yield (
        *("Paid", "Fee note", "Solicitor", "Payment reference", "Currency"),
        *("Received", "Tax withheld", "Net", "VAT"),
    )
    for payment, fee_note in scope.session.execute(statement):
        yield (
            *(payment.paid_on, fee_note.number, fee_note.payer_name, payment.reference, fee_note.currency),
            *(payment.amount, payment.withholding_tax, payment.settled_amount - payment.vat, payment.vat),
        )
