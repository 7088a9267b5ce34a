"""Limits the concurrent requests that call object storage.

A request keeps its transaction slot and its thread during a storage call. The limit is below POOL_SIZE,
so that stalled storage leaves both free for other requests.
"""

from collections.abc import AsyncIterator

from fastapi import Depends, Request

MAX_STORAGE_REQUEST_COUNT = 10


async def acquire_storage_slot(request: Request) -> AsyncIterator[None]:
    async with request.app.state.storage_semaphore:
        yield


# A route's `dependencies` run before those of its parameters, so a waiting request has no transaction slot.
STORAGE_SLOT = Depends(acquire_storage_slot, scope="function")
