from unittest.mock import Mock

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from backsheet.adapters.protocols import BrokerError
from backsheet.captures.schemas import CaptureResponse
from backsheet.models.captures import Capture
from backsheet.storage_cleanup.jobs import DELETE_STORED_OBJECTS
from tests.support.captures import build_capture_body, create_capture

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


def fail_lazy_load(row):
    raise OperationalError("SELECT", None, ConnectionError())


def test_connection_lost_in_a_lazy_load_is_reported_as_an_outage(owner, monkeypatch):
    monkeypatch.setattr(Capture, "media_keys", property(fail_lazy_load))

    assert owner.post("captures", json=build_capture_body("audio")).status_code == 503


def test_connection_lost_in_a_lazy_load_reaches_a_job_as_an_outage(owner, context, monkeypatch):
    capture_id = create_capture(owner, "audio")
    monkeypatch.setattr(Capture, "media_keys", property(fail_lazy_load))

    with pytest.raises(OperationalError), context.begin() as unit:
        CaptureResponse.model_validate(unit.session.get(Capture, capture_id))


def test_write_succeeds_while_redis_is_down(owner, adapters, monkeypatch):
    def fail_to_publish(workspace_id, published_event):
        raise BrokerError

    monkeypatch.setattr(adapters.event_bus, "publish_event", fail_to_publish)

    assert owner.post("matters", json=MATTER).status_code == 201


def test_commit_waits_for_an_unreachable_redis_only_once(context, job_queue):
    job_queue.enqueue_job = Mock(side_effect=BrokerError)

    with context.begin() as unit:
        unit.enqueue_job(DELETE_STORED_OBJECTS)
        unit.enqueue_job(DELETE_STORED_OBJECTS)

    assert job_queue.enqueue_job.call_count == 1


@pytest.mark.parametrize("parameter", ["idle_in_transaction_session_timeout", "lock_timeout"])
def test_database_session_has_a_timeout(context, parameter):
    with context.begin() as unit:
        assert unit.session.scalar(select(func.current_setting(parameter))) != "0"
