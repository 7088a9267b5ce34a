"""Carries workspace events between processes over Redis pub/sub."""

import json
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from uuid import UUID

import redis
import redis.asyncio

from backsheet.adapters.protocols import BrokerError
from backsheet.core.settings import Settings

HEALTH_CHECK_INTERVAL_SECONDS = 5


class RedisEventBus:
    def __init__(self, settings: Settings) -> None:
        self._redis_url = settings.redis_url
        self._channel_prefix = f"{settings.redis_prefix}events:"
        self._client = redis.Redis.from_url(settings.redis_url, socket_connect_timeout=2, socket_timeout=2)

    def publish_event(self, workspace_id: UUID, event: Mapping[str, str]) -> None:
        try:
            self._client.publish(f"{self._channel_prefix}{workspace_id}", json.dumps(event))
        except redis.RedisError as error:
            raise BrokerError(f"could not publish to workspace_id={workspace_id}") from error

    @asynccontextmanager
    async def subscribe_to_events(self) -> AsyncIterator[AsyncIterator[tuple[UUID, str]]]:
        # A client built by from_url does not retry, so a lost connection raises instead of hiding a gap.
        client = redis.asyncio.Redis.from_url(
            self._redis_url, decode_responses=True, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS
        )
        try:
            async with client, client.pubsub(ignore_subscribe_messages=True) as subscription:
                await subscription.psubscribe(f"{self._channel_prefix}*")
                yield self._read_events(subscription)
        except redis.RedisError as error:
            raise BrokerError("the Redis subscription was lost") from error

    async def _read_events(
        self, subscription: redis.asyncio.client.PubSub
    ) -> AsyncIterator[tuple[UUID, str]]:
        while True:
            if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                yield UUID(message["channel"].removeprefix(self._channel_prefix)), message["data"]
