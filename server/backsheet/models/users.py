from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.core.clock import get_current_time
from backsheet.models.base import Row


class User(Row):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_email", "email", unique=True, postgresql_where=text("NOT is_email_released")),
    )

    email: Mapped[str] = mapped_column(index=True)
    # None for a user who signs in by email link only.
    password_hash: Mapped[str | None]
    # Empty after sign-up by email link, until onboarding asks for it.
    display_name: Mapped[str]
    email_verified_at: Mapped[datetime | None]
    # True once someone else has verified `email` and taken it for an account of their own.
    # This user keeps their data and their password, and must change the address to verify one.
    is_email_released: Mapped[bool] = mapped_column(default=False)
    last_signed_in_at: Mapped[datetime | None]
    analytics_opt_in: Mapped[bool] = mapped_column(default=False)

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Row):
    """One signed-in device. Deleting the row revokes its access and refresh tokens at once."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Incremented by each rotation of the refresh token.
    generation: Mapped[int] = mapped_column(default=0)
    tokens_issued_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LinkPurpose(StrEnum):
    """Each value is also the last path segment of the link."""

    SIGN_IN = "sign-in"
    VERIFICATION = "verification"
    PASSWORD_RESET = "password-reset"
    INVITATION = "invitation"


class EmailLink(Row):
    """An emailed token and code. Presenting either proves access to the mailbox of `email`."""

    __tablename__ = "email_links"

    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[LinkPurpose]
    # Set for an invitation only.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # Both are None until the mail job generates the secrets.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    # When a mail job last started to send the email.
    claimed_at: Mapped[datetime | None]
    is_pending: Mapped[bool] = mapped_column(default=True)
