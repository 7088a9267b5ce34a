import asyncio
from contextlib import asynccontextmanager, closing
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from backsheet.adapters import redis_events
from backsheet.adapters.protocols import BrokerError
from backsheet.adapters.redis_events import RedisEventBus

pytestmark = [pytest.mark.anyio, pytest.mark.parametrize("anyio_backend", ["asyncio"])]


@pytest.fixture(autouse=True)
def shorten_ping_interval(monkeypatch):
    monkeypatch.setattr(redis_events, "PING_INTERVAL_SECONDS", 0.01)


@asynccontextmanager
async def run_redis_proxy(redis_url, partition_event):
    """Yield a URL that reaches Redis until `partition_event` is set, and then discards every byte."""
    url = urlsplit(redis_url)

    async def forward_bytes(reader, writer):
        with closing(writer):
            while data := await reader.read(4096):
                if not partition_event.is_set():
                    writer.write(data)

    async def handle_connection(client_reader, client_writer):
        redis_reader, redis_writer = await asyncio.open_connection(url.hostname, url.port or 6379)
        await asyncio.gather(
            forward_bytes(client_reader, redis_writer), forward_bytes(redis_reader, client_writer)
        )

    async with await asyncio.start_server(handle_connection, "127.0.0.1") as proxy:
        redis_address = url.netloc.rpartition("@")[2]
        yield redis_url.replace(redis_address, "{}:{}".format(*proxy.sockets[0].getsockname()))


async def test_idle_subscription_still_delivers_events(settings):
    event_bus, workspace_id = RedisEventBus(settings), uuid4()

    async with event_bus.subscribe_to_events() as events:
        asyncio.get_running_loop().call_later(0.1, event_bus.publish_event, workspace_id, {})

        assert await anext(events) == (workspace_id, "{}")


async def test_subscription_that_stops_replying_raises_broker_error(settings, monkeypatch):
    partition_event = asyncio.Event()
    async with run_redis_proxy(settings.redis_url, partition_event) as proxy_url:
        event_bus = RedisEventBus(settings.model_copy(update={"redis_url": proxy_url}))
        async with event_bus.subscribe_to_events() as events:
            monkeypatch.setattr(redis_events, "REPLY_TIMEOUT_SECONDS", 0.05)

            partition_event.set()

            with pytest.raises(BrokerError):
                await asyncio.wait_for(anext(events), timeout=10)
