import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from backsheet.core.database import POOL_SIZE
from backsheet.web.storage_slots import MAX_STORAGE_REQUEST_COUNT
from dev.polling import wait_until
from tests.api.operations import OPERATIONS
from tests.api.route_requests import build_request
from tests.support.captures import create_capture, upload_media
from tests.support.dispatch_calls import share_draft


@pytest.fixture
def slot_states(practice, shared_client, connection, monkeypatch):
    """Holds, for each storage call, whether its request had a storage slot."""
    states = []
    app_state = shared_client.app.state
    storage = app_state.context.adapters.storage

    def observe_method(method):
        def call_method(*arguments):
            states.append(app_state.storage_semaphore.locked())
            return method(*arguments)

        return call_method

    for name in ("put_object", "download_object", "list_keys", "delete_objects"):
        monkeypatch.setattr(storage, name, observe_method(getattr(storage, name)))
    original_semaphore = app_state.storage_semaphore
    app_state.storage_semaphore = asyncio.Semaphore(1)
    yield states
    app_state.storage_semaphore = original_semaphore


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_no_route_calls_storage_without_a_slot(practice, slot_states, operation_id):
    practice.owner.request(**build_request(operation_id, practice))

    assert False not in slot_states


def test_sharing_a_draft_calls_storage_with_a_slot(practice, slot_states):
    share_draft(practice.owner, practice.values["draft_id"])

    assert slot_states == [True]


def test_stalled_storage_does_not_block_other_requests(owner, storage, monkeypatch):
    capture_id = create_capture(owner, "audio")
    stalled_keys = []
    resume_event = Event()

    def stall_upload(key, *_):
        stalled_keys.append(key)
        resume_event.wait()

    monkeypatch.setattr(storage, "put_object", stall_upload)

    with ThreadPoolExecutor(POOL_SIZE + 1) as executor:
        try:
            for index in range(POOL_SIZE):
                executor.submit(upload_media, owner, capture_id, b"audio", index)
            wait_until(lambda: len(stalled_keys) >= MAX_STORAGE_REQUEST_COUNT)
            response = executor.submit(owner.get, "matters").result(timeout=20)
        finally:
            resume_event.set()

    assert response.status_code == 200
