"""Every change to an issued fee note's balance. Each holds the fee note's row lock."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from backsheet.audit.recording import record_audit_event
from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.enums import Role
from backsheet.core.errors import ConflictError, InvalidFieldError
from backsheet.core.scope import WorkspaceScope
from backsheet.documents.fees import round_half_up
from backsheet.documents.formatting import format_money
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.payments import Payment, PaymentKind
from backsheet.payments.schemas import PaymentCreate, WriteOffCreate

AUDIT_ACTIONS = {PaymentKind.PAYMENT: "payment.recorded", PaymentKind.WRITE_OFF: "payment.written_off"}


def record_payment(
    scope: WorkspaceScope, fee_note_id: UUID, request: PaymentCreate, kind: PaymentKind = PaymentKind.PAYMENT
) -> Payment:
    fee_note = scope.get_row(IssuedFeeNote, fee_note_id, for_update=True)
    if scope.find_row(Payment, request.id) is None:
        insert_payment(scope, fee_note, request, kind)

    payment = scope.get_row(Payment, request.id)
    if (payment.fee_note_id, payment.kind) != (fee_note.id, kind) or not matches_request(payment, request):
        raise ConflictError(
            "This entry was already recorded with different details. Close this form and check the payments.",
            code="payment_already_recorded",
        )
    return payment


def matches_request(payment: Payment, request: PaymentCreate) -> bool:
    paid_on = request.paid_on or to_local_date(payment.created_at)
    return PaymentCreate.model_validate(payment) == request.model_copy(update={"paid_on": paid_on})


def write_off_fee(scope: WorkspaceScope, fee_note_id: UUID, request: WriteOffCreate) -> Payment:
    return record_payment(scope, fee_note_id, PaymentCreate(**dict(request)), PaymentKind.WRITE_OFF)


def insert_payment(
    scope: WorkspaceScope, fee_note: IssuedFeeNote, request: PaymentCreate, kind: PaymentKind
) -> None:
    """Insert nothing if `request.id` is in use, as it may be in another workspace."""
    today = to_local_date(get_current_time())
    if request.paid_on and request.paid_on > today:
        raise InvalidFieldError("paidOn", "Choose today or an earlier date.")
    settled_amount = request.amount + request.withholding_tax
    require_payable(fee_note, settled_amount)

    statement = insert(Payment).values(
        {
            **dict(request),
            "workspace_id": scope.workspace.id,
            "fee_note_id": fee_note.id,
            "kind": kind,
            "paid_on": request.paid_on or today,
            "vat": compute_vat_share(scope, fee_note, settled_amount),
        }
    )
    if scope.session.scalar(statement.on_conflict_do_nothing().returning(Payment.id)):
        fee_note.balance -= settled_amount
        record_audit_event(scope, AUDIT_ACTIONS[kind], request.id, fee_note_id=fee_note.id)
        scope.publish_event("payment.updated", request.id)


def require_payable(fee_note: IssuedFeeNote, settled_amount: Decimal) -> None:
    require_outstanding(fee_note)
    if settled_amount == 0:
        raise InvalidFieldError("amount", "Enter more than 0.")
    if settled_amount > fee_note.balance:
        excess = format_money(settled_amount - fee_note.balance, fee_note.currency)
        balance = format_money(fee_note.balance, fee_note.currency)
        raise InvalidFieldError(
            "amount", f"That is {excess} more than the {balance} outstanding.", code="overpayment"
        )


def require_outstanding(fee_note: IssuedFeeNote) -> None:
    if fee_note.cancelled_at:
        raise ConflictError("This fee note has been cancelled.", code="fee_note_cancelled")
    if fee_note.balance == 0:
        raise ConflictError("Nothing is outstanding on this fee note.", code="fee_note_settled")


def compute_vat_share(scope: WorkspaceScope, fee_note: IssuedFeeNote, settled_amount: Decimal) -> Decimal:
    """Apportion the VAT that is still unsettled, so that the shares add up to the fee note's VAT exactly."""
    unsettled_vat = fee_note.vat - sum(payment.vat for payment in list_effective_payments(scope, fee_note))
    return round_half_up(unsettled_vat * settled_amount / fee_note.balance)


def list_effective_payments(scope: WorkspaceScope, fee_note: IssuedFeeNote) -> list[Payment]:
    statement = scope.select_rows(Payment).where(
        Payment.fee_note_id == fee_note.id, Payment.reversed_at.is_(None)
    )
    return list(scope.session.scalars(statement))


def reverse_payment(scope: WorkspaceScope, payment_id: UUID) -> Payment:
    fee_note_id = scope.get_row(Payment, payment_id).fee_note_id
    fee_note = scope.get_row(IssuedFeeNote, fee_note_id, for_update=True)
    payment = scope.get_row(Payment, payment_id, for_update=True)
    if payment.kind is PaymentKind.WRITE_OFF:
        scope.require_role(Role.OWNER)
    if payment.reversed_at is None:
        payment.reversed_at = get_current_time()
        fee_note.balance += payment.settled_amount
        record_audit_event(scope, "payment.reversed", payment.id, fee_note_id=fee_note.id)
        scope.publish_event("payment.updated", payment.id)
    return payment
