"""Issued fee notes with their payments, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.pagination import PageRequest, fetch_page
from backsheet.core.schemas import Page
from backsheet.core.scope import WorkspaceScope
from backsheet.fee_notes.withholding import compute_expected_withholding_tax
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.matters import Matter
from backsheet.models.payments import Payment, PaymentKind
from backsheet.payments.schemas import FeeFigures, FeeResponse, FeeStatus


def list_fees(
    scope: WorkspaceScope, page_request: PageRequest, *, is_outstanding: bool | None, payer_name: str | None
) -> Page[FeeResponse]:
    """List outstanding fee notes oldest first, and any other selection newest first."""
    statement = scope.select_rows(IssuedFeeNote)
    if is_outstanding is not None:
        statement = statement.where(
            IssuedFeeNote.balance > 0 if is_outstanding else IssuedFeeNote.balance == 0
        )
    if payer_name is not None:
        statement = statement.where(func.lower(IssuedFeeNote.payer_name) == func.lower(payer_name))
    page = fetch_page(
        scope.session, statement, page_request, [IssuedFeeNote.sequence_number], descending=not is_outstanding
    )
    return Page[FeeResponse](items=build_fee_responses(scope, page.items), next_cursor=page.next_cursor)


def get_fee(scope: WorkspaceScope, fee_note_id: UUID) -> FeeResponse:
    return build_fee_responses(scope, [scope.get_row(IssuedFeeNote, fee_note_id)])[0]


def build_fee_responses(scope: WorkspaceScope, fee_notes: Sequence[IssuedFeeNote]) -> list[FeeResponse]:
    today = to_local_date(get_current_time())
    matter_titles = load_matter_titles(scope, [fee_note.draft_id for fee_note in fee_notes])
    payments = load_payments(scope, [fee_note.id for fee_note in fee_notes])
    return [
        FeeResponse(
            **dict(FeeFigures.model_validate(fee_note)),
            status=get_fee_status(fee_note, sum_write_offs(payments[fee_note.id])),
            matter_title=matter_titles.get(fee_note.draft_id),
            age_days=(today - fee_note.issued_on).days,
            expected_withholding_tax=compute_expected_withholding_tax(fee_note),
            payments=payments[fee_note.id],
        )
        for fee_note in fee_notes
    ]


def load_matter_titles(scope: WorkspaceScope, draft_ids: Sequence[UUID]) -> dict[UUID, str]:
    statement = select(Draft.id, Matter.title).join(Draft.matter).where(Draft.id.in_(draft_ids))
    return {row.id: row.title for row in scope.session.execute(statement)}


def load_payments(scope: WorkspaceScope, fee_note_ids: Sequence[UUID]) -> dict[UUID, list[Payment]]:
    statement = scope.select_rows(Payment).where(Payment.fee_note_id.in_(fee_note_ids))
    payments = defaultdict(list)
    for payment in scope.session.scalars(statement.order_by(Payment.paid_on, Payment.created_at)):
        payments[payment.fee_note_id].append(payment)
    return payments


def sum_write_offs(payments: Sequence[Payment]) -> Decimal:
    write_offs = (payment for payment in payments if payment.kind is PaymentKind.WRITE_OFF)
    return sum((write_off.amount for write_off in write_offs if not write_off.reversed_at), Decimal(0))


def get_fee_status(fee_note: IssuedFeeNote, written_off_amount: Decimal) -> FeeStatus:
    if fee_note.cancelled_at:
        return FeeStatus.CANCELLED
    if fee_note.balance == 0:
        return FeeStatus.WRITTEN_OFF if written_off_amount else FeeStatus.PAID
    return (
        FeeStatus.UNPAID if fee_note.balance + written_off_amount == fee_note.total else FeeStatus.PART_PAID
    )
