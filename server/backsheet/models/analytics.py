from datetime import date
from enum import StrEnum, auto

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.models.base import Row


class UsageEventName(StrEnum):
    CAPTURE_OPENED = auto()
    DRAFT_OPENED = auto()
    SEND_OPENED = auto()
    SEARCH_OPENED = auto()
    FEES_OPENED = auto()


class UsageCount(Row):
    """How often an event happened on one day, across all users who opted in. It identifies nobody."""

    __tablename__ = "usage_counts"
    __table_args__ = (UniqueConstraint("event_date", "event_name"),)

    event_date: Mapped[date]
    event_name: Mapped[UsageEventName]
    event_count: Mapped[int] = mapped_column(BigInteger)
