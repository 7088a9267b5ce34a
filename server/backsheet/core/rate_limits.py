"""Limits how often one subject, such as an IP address or an email address, may do something."""

from dataclasses import dataclass

from backsheet.core.errors import RateLimitError
from backsheet.core.hashing import compute_keyed_hash
from backsheet.core.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_minutes: int


def enforce_rate_limit(unit: UnitOfWork, limit: RateLimit, subject: str) -> None:
    """Count one use by `subject`, and raise RateLimitError past `limit`. Redis sees only a hash of it."""
    key = f"{limit.name}:{compute_keyed_hash(unit.settings, subject)}"
    if not unit.adapters.rate_limiter.consume_quota(key, limit.max_count, limit.window_minutes * 60):
        raise RateLimitError(f"Too many attempts. Please try again in {limit.window_minutes} minutes.")
