"""Two practices are created once, and each test's changes to them are rolled back."""

from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import Mock, patch
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from backsheet.adapters.protocols import RateLimiter
from backsheet.adapters.redis_events import RedisEventBus
from backsheet.api import create_app
from dev.databases import create_temporary_database
from dev.file_system_storage import FileSystemStorage
from dev.main import adapters as dev_adapters
from dev.polling import wait_until
from dev.settings import DevSettings
from tests.api.practices import create_practice
from tests.support.fakes import FakeJobQueue, FakeMailer
from tests.support.media import FakeSpeechRecognizer


class AppendOnlyStorage(FileSystemStorage):
    def delete_objects(self, keys):
        """Keep the objects, because a rollback restores the rows that refer to them."""


@pytest.fixture(scope="session")
def shared_client(tmp_path_factory):
    with create_temporary_database("backsheet_test") as database_url:
        settings = DevSettings(database_url=database_url, redis_prefix=f"backsheet-test-{uuid4().hex}:")
        adapters = replace(
            dev_adapters,
            storage=AppendOnlyStorage(tmp_path_factory.mktemp("storage"), settings),
            mailer=FakeMailer(),
            job_queue=FakeJobQueue(),
            event_bus=RedisEventBus(settings),
            rate_limiter=Mock(RateLimiter, consume_quota=lambda *_: True),
            speech_recognizer=FakeSpeechRecognizer(),
        )
        with TestClient(create_app(settings, adapters)) as client:
            wait_until(lambda: client.app.state.broadcaster.is_connected)
            yield client


@pytest.fixture(scope="session")
def practice(shared_client):
    return create_practice(shared_client)


@pytest.fixture(scope="session")
def other_practice(shared_client):
    return create_practice(shared_client)


@pytest.fixture(scope="session")
def isolate_changes(shared_client):
    """Return a context manager in which each transaction of the server is a savepoint of an outer one."""
    context = shared_client.app.state.context

    @contextmanager
    def open_outer_transaction():
        context.adapters.job_queue.pending_jobs.clear()
        with (
            context.engine.connect() as connection,
            patch.multiple(context, engine=connection, snapshot_engine=connection),
        ):
            connection.begin_nested()
            yield connection

    return open_outer_transaction


@pytest.fixture
def connection(isolate_changes):
    with isolate_changes() as isolated_connection:
        yield isolated_connection
