"""Carries workspace events between processes over Redis pub/sub."""

import json
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

import redis
import redis.asyncio
from redis.asyncio.client import PubSub

from backsheet.adapters.protocols import BrokerError
from backsheet.core.settings import Settings

PING_INTERVAL_SECONDS = 5
REPLY_TIMEOUT_SECONDS = 5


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
        client = redis.asyncio.Redis.from_url(self._redis_url, decode_responses=True)
        try:
            async with client, client.pubsub() as subscription:
                await subscription.psubscribe(f"{self._channel_prefix}*")
                await receive_reply(subscription)
                yield self._read_events(subscription)
        except redis.RedisError as error:
            raise BrokerError("the Redis subscription was lost") from error

    async def _read_events(self, subscription: PubSub) -> AsyncIterator[tuple[UUID, str]]:
        while True:
            message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                # redis-py's own health check sends PING but never notices a missing reply.
                await subscription.ping()
                message = await receive_reply(subscription)
            if message["type"] == "pmessage":
                yield UUID(message["channel"].removeprefix(self._channel_prefix)), message["data"]


async def receive_reply(subscription: PubSub) -> dict[str, Any]:
    message: dict[str, Any] | None = await subscription.get_message(timeout=REPLY_TIMEOUT_SECONDS)
    if message is None:
        raise BrokerError(f"Redis did not reply within timeout_seconds={REPLY_TIMEOUT_SECONDS}")
    return message
