"""Each test process has its own database, and each test its own Redis prefix and storage directory."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from backsheet.adapters.protocols import Adapters
from backsheet.adapters.redis_events import RedisEventBus
from backsheet.adapters.redis_rate_limiter import RedisRateLimiter
from backsheet.api import create_app
from backsheet.core.enums import Role
from backsheet.models.base import Base
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from dev.databases import create_temporary_database
from dev.file_system_storage import FileSystemStorage
from dev.polling import wait_until
from dev.prepare import delete_redis_keys
from dev.settings import DevSettings
from tests.support.callers import add_member, sign_up_owner
from tests.support.fakes import FakeJobQueue, FakeMailer
from tests.support.inference_stub import run_inference_stub
from tests.support.media import FakeHandwritingRecognizer, FakeSpeechRecognizer

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("backsheet_test") as url:
        yield url


@pytest.fixture
def settings(database_url):
    test_settings = DevSettings(
        database_url=database_url,
        redis_prefix=f"backsheet-test-{uuid4().hex}:",
        public_base_url="http://testserver",
    )
    yield test_settings
    delete_redis_keys(test_settings.redis_url, test_settings.redis_prefix)


@pytest.fixture
def storage(tmp_path, settings):
    return FileSystemStorage(tmp_path / "storage", settings)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def job_queue():
    return FakeJobQueue()


@pytest.fixture
def inference_stub():
    with run_inference_stub() as stub:
        yield stub


@pytest.fixture
def speech_recognizer():
    return FakeSpeechRecognizer()


@pytest.fixture
def handwriting_recognizer():
    return FakeHandwritingRecognizer()


@pytest.fixture
def interpreter():
    return RuleBasedInterpreter()


@pytest.fixture
def adapters(settings, storage, mailer, job_queue, speech_recognizer, handwriting_recognizer, interpreter):
    return Adapters(
        storage=storage,
        mailer=mailer,
        job_queue=job_queue,
        event_bus=RedisEventBus(settings),
        rate_limiter=RedisRateLimiter(settings),
        speech_recognizer=speech_recognizer,
        handwriting_recognizer=handwriting_recognizer,
        interpreter=interpreter,
    )


@pytest.fixture
def client(settings, adapters, storage):
    app = create_app(settings, adapters)
    app.include_router(storage.create_router())
    with TestClient(app) as test_client:
        wait_until(lambda: app.state.broadcaster.is_connected)
        yield test_client
        with app.state.context.engine.begin() as connection:
            for table in Base.metadata.sorted_tables:
                connection.execute(table.delete())


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def run_jobs(job_queue, context):
    """Run every enqueued job, and the jobs that those enqueue."""
    return lambda: job_queue.run_pending_jobs(context)


@pytest.fixture
def owner(client):
    return sign_up_owner(client)


@pytest.fixture
def clerk(owner):
    return add_member(owner, Role.CLERK, "Declan Moore")


@pytest.fixture
def viewer(owner):
    return add_member(owner, Role.VIEWER, "Sadhbh Nolan")


@pytest.fixture
def other_owner(client):
    return sign_up_owner(client, "Tom Whitaker", jurisdiction="england_wales")
