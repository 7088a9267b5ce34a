"""Rate limits that every API process shares through Redis."""

from limits import RateLimitItemPerSecond
from limits.errors import StorageError
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from backsheet.adapters.protocols import BrokerError
from backsheet.core.settings import Settings


class RedisRateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url, key_prefix=f"{settings.redis_prefix}rate-limits", wrap_exceptions=True
        )
        self._limiter = FixedWindowRateLimiter(storage)

    def consume_quota(self, key: str, limit: int, window_seconds: int) -> bool:
        try:
            return self._limiter.hit(RateLimitItemPerSecond(limit, window_seconds), key)
        except StorageError as error:
            raise BrokerError("could not update a rate limit counter") from error
