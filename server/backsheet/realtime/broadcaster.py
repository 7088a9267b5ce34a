"""Fans one Redis subscription out to the sockets of this API process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from anyio import WouldBlock, create_memory_object_stream
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream

from backsheet.adapters.protocols import BrokerError, EventBus

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
MAX_BUFFERED_EVENTS = 1000


class EventBroadcaster:
    """A listener that may have missed an event has its stream ended, so that its client refetches."""

    def __init__(self, event_bus: EventBus) -> None:
        self.is_connected = False
        self._event_bus = event_bus
        self._streams: defaultdict[UUID, set[MemoryObjectSendStream[str]]] = defaultdict(set)

    async def relay_events(self) -> None:
        """Run until cancelled."""
        while True:
            try:
                async with self._event_bus.subscribe_to_events() as events:
                    self.is_connected = True
                    async for workspace_id, event_json in events:
                        self._deliver_event(workspace_id, event_json)
            except BrokerError:
                logger.warning("the Redis subscription was lost; closing all sockets")
            self.is_connected = False
            self._close_all_streams()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @contextmanager
    def open_stream(self, workspace_id: UUID) -> Iterator[MemoryObjectReceiveStream[str]]:
        if not self.is_connected:
            raise BrokerError("there is no Redis subscription")
        send_stream, receive_stream = create_memory_object_stream[str](MAX_BUFFERED_EVENTS)
        self._streams[workspace_id].add(send_stream)
        try:
            with receive_stream:
                yield receive_stream
        finally:
            self._close_stream(workspace_id, send_stream)

    def _deliver_event(self, workspace_id: UUID, event_json: str) -> None:
        for stream in list(self._streams.get(workspace_id, ())):
            try:
                stream.send_nowait(event_json)
            except WouldBlock:
                self._close_stream(workspace_id, stream)

    def _close_stream(self, workspace_id: UUID, stream: MemoryObjectSendStream[str]) -> None:
        stream.close()
        self._streams[workspace_id].discard(stream)
        if not self._streams[workspace_id]:
            del self._streams[workspace_id]

    def _close_all_streams(self) -> None:
        for streams in self._streams.values():
            for stream in streams:
                stream.close()
        self._streams.clear()
