import socket
import ssl
from contextlib import suppress
from threading import Thread

import pytest
import redis
import trustme

from backsheet.adapters.celery_queue import CeleryJobQueue
from backsheet.adapters.protocols import BrokerError
from backsheet.storage_cleanup.jobs import DELETE_STORED_OBJECTS
from dev.settings import DevSettings


@pytest.fixture
def listener():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        yield server_socket


def enqueue_job(redis_url):
    CeleryJobQueue(DevSettings(redis_url=redis_url)).enqueue_job(DELETE_STORED_OBJECTS, {})


def serve_untrusted_certificate(listener):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert("127.0.0.1").configure_cert(tls_context)
    with suppress(OSError):
        while True:
            connection, _ = listener.accept()
            with suppress(OSError):
                tls_context.wrap_socket(connection, server_side=True).close()


def test_unreachable_broker_raises_broker_error(tmp_path):
    with pytest.raises(BrokerError):
        enqueue_job(f"redis+socket://{tmp_path}/none")


def test_broker_that_never_replies_raises_broker_error(listener):
    with pytest.raises(BrokerError):
        enqueue_job("redis://{}:{}".format(*listener.getsockname()))


def test_broker_with_an_untrusted_certificate_is_refused(listener):
    Thread(target=serve_untrusted_certificate, args=[listener], daemon=True).start()

    with pytest.raises(BrokerError) as error:
        enqueue_job("rediss://{}:{}".format(*listener.getsockname()))

    assert "CERTIFICATE_VERIFY_FAILED" in str(error.value.__cause__)


def test_job_reaches_its_queue_without_a_declaration(settings):
    CeleryJobQueue(settings).enqueue_job(DELETE_STORED_OBJECTS, {})

    with redis.Redis.from_url(settings.redis_url, decode_responses=True) as client:
        assert list(client.scan_iter(f"{settings.redis_prefix}*")) == [f"{settings.redis_prefix}exports"]
