import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from backsheet.adapters.celery_queue import CeleryJobQueue
from backsheet.adapters.protocols import BrokerError
from backsheet.storage_cleanup.jobs import DELETE_STORED_OBJECTS

MATTER = {"title": "Byrne v Harbour Freight Ltd", "clientName": "Niamh Byrne"}


def test_job_is_enqueued_only_after_the_commit(context, job_queue):
    with context.begin() as unit:
        unit.enqueue_job(DELETE_STORED_OBJECTS)
        assert not job_queue.pending_jobs

    assert list(job_queue.pending_jobs) == [(DELETE_STORED_OBJECTS, {})]


def test_rollback_discards_the_job(context, job_queue):
    with pytest.raises(RuntimeError), context.begin() as unit:
        unit.enqueue_job(DELETE_STORED_OBJECTS)
        raise RuntimeError

    assert not job_queue.pending_jobs


def test_failed_commit_is_reported_to_the_client(owner, monkeypatch):
    def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", fail_commit)

    assert owner.post("matters", json=MATTER).status_code == 503


def test_write_succeeds_while_redis_is_down(owner, adapters, monkeypatch):
    def fail_to_publish(workspace_id, published_event):
        raise BrokerError

    monkeypatch.setattr(adapters.event_bus, "publish_event", fail_to_publish)

    assert owner.post("matters", json=MATTER).status_code == 201


def test_unreachable_broker_raises_broker_error(settings, tmp_path):
    job_queue = CeleryJobQueue(settings.model_copy(update={"redis_url": f"redis+socket://{tmp_path}/none"}))

    with pytest.raises(BrokerError):
        job_queue.enqueue_job(DELETE_STORED_OBJECTS, {})
