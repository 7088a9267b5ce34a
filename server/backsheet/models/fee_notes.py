from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.enums import Currency
from backsheet.documents.blocks import Recipient
from backsheet.documents.snapshot import DocumentFacts
from backsheet.models.base import PydanticJson, WorkspaceRow


class IssuedFeeNote(WorkspaceRow):
    """The figures of a fee note as frozen by its first dispatch."""

    __tablename__ = "issued_fee_notes"
    __table_args__ = (
        UniqueConstraint("workspace_id", "sequence_number"),
        Index(
            "ix_issued_fee_notes_outstanding",
            "workspace_id",
            "sequence_number",
            postgresql_where=text("balance > 0"),
            # Fee totals read these from the index alone. The rows are wide because of `printed_facts`.
            postgresql_include=["currency", "payer_name", "issued_on", "balance"],
        ),
        Index("ix_issued_fee_notes_payer", "workspace_id", text("lower(payer_name)"), "sequence_number"),
    )

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), unique=True)
    sequence_number: Mapped[int]
    # As printed: the prefix and the sequence number.
    number: Mapped[str]
    issued_on: Mapped[date]
    addressee: Mapped[Recipient] = mapped_column(PydanticJson(Recipient))
    # The addressee's firm, or their name if there is none. Outstanding fees are grouped by it.
    payer_name: Mapped[str]
    currency: Mapped[Currency]
    # The rate charged: 0 for unregistered counsel and for cross-border work.
    vat_rate_pct: Mapped[Decimal]
    subtotal: Mapped[Decimal]
    vat: Mapped[Decimal]
    total: Mapped[Decimal]
    # The part of `subtotal` from which a public body withholds tax.
    withholding_base: Mapped[Decimal]
    # `total` less payments, withholding tax and write-offs. 0 once cancelled.
    balance: Mapped[Decimal]
    cancelled_at: Mapped[datetime | None]
    # The draft that "Cancel and reissue" created.
    replacement_draft_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("drafts.id", ondelete="SET NULL"), index=True
    )
    # The settings, template and matter as they stood at issue.
    printed_facts: Mapped[DocumentFacts] = mapped_column(PydanticJson(DocumentFacts), deferred=True)
