"""The current time and local dates."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

# Ireland and the UK keep the same clock time all year.
LOCAL_TIME_ZONE = ZoneInfo("Europe/Dublin")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_local_date(timestamp: datetime) -> date:
    return timestamp.astimezone(LOCAL_TIME_ZONE).date()
