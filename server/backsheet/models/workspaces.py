from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.enums import Currency, Jurisdiction, MemberStatus, Role, SubscriptionStatus
from backsheet.models.base import Row, WorkspaceRow


class Workspace(Row):
    __tablename__ = "workspaces"

    name: Mapped[str]
    chambers_name: Mapped[str]
    jurisdiction: Mapped[Jurisdiction]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)

    post_nominals: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    dx: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")

    currency: Mapped[Currency]
    is_vat_registered: Mapped[bool] = mapped_column(default=True)
    vat_number: Mapped[str | None]
    vat_rate_pct: Mapped[Decimal]
    default_hourly_rate: Mapped[Decimal | None]
    bank_details: Mapped[str] = mapped_column(default="")
    fee_note_legend: Mapped[str] = mapped_column(default="")
    fee_note_prefix: Mapped[str] = mapped_column(default="FN-")
    next_fee_note_number: Mapped[int] = mapped_column(default=1)
    # Outlives the fee note itself, so that a deleted fee note's number is not reused.
    last_issued_fee_note_number: Mapped[int] = mapped_column(default=0)

    trial_ends_at: Mapped[datetime]
    subscription_status: Mapped[SubscriptionStatus] = mapped_column(default=SubscriptionStatus.TRIALING)
    # Set when the owner deletes their account. Access ends then, and a job purges the data.
    deleted_at: Mapped[datetime | None]


class Member(WorkspaceRow):
    __tablename__ = "members"
    __table_args__ = (
        Index(None, "workspace_id", "user_id", unique=True),
        Index(None, "workspace_id", "created_at", "id"),
    )

    # None until an invitation is accepted, and after the user deletes their account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    email: Mapped[str]
    display_name: Mapped[str]
    sign_off: Mapped[str] = mapped_column(default="Kind regards")

    @property
    def can_send(self) -> bool:
        return self.status is MemberStatus.ACTIVE and self.role is not Role.VIEWER
