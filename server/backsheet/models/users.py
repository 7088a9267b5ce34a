from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.models.base import Row


class User(Row):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    # None for a user who signs in by email link only.
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    email_verified_at: Mapped[datetime | None]
    analytics_opt_in: Mapped[bool] = mapped_column(default=False)

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None


class AuthSession(Row):
    """One signed-in device. Deleting the row revokes its access and refresh tokens at once."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Incremented by each rotation of the refresh token.
    generation: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
