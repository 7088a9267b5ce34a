from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.models.base import WorkspaceRow


class PaymentKind(StrEnum):
    PAYMENT = auto()
    WRITE_OFF = auto()


class Payment(WorkspaceRow):
    """An entry that reduces the balance of an issued fee note."""

    __tablename__ = "payments"
    __table_args__ = (Index(None, "workspace_id", "paid_on"),)

    fee_note_id: Mapped[UUID] = mapped_column(
        ForeignKey("issued_fee_notes.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[PaymentKind]
    paid_on: Mapped[date]
    # The money received, or the sum written off.
    amount: Mapped[Decimal]
    withholding_tax: Mapped[Decimal]
    # The part of `settled_amount` that is VAT.
    vat: Mapped[Decimal]
    reference: Mapped[str]
    # A reversed entry keeps its row, so that a repeated request cannot record it again.
    reversed_at: Mapped[datetime | None]

    @property
    def settled_amount(self) -> Decimal:
        return self.amount + self.withholding_tax


class FeeLetter(WorkspaceRow):
    """Records the balance that a reminder or receipt quotes, so that sending an outdated one warns."""

    __tablename__ = "fee_letters"
    __table_args__ = (Index(None, "workspace_id"),)

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), unique=True)
    fee_note_id: Mapped[UUID] = mapped_column(
        ForeignKey("issued_fee_notes.id", ondelete="CASCADE"), index=True
    )
    quoted_balance: Mapped[Decimal]
