import pytest

from backsheet.worker import JOB_HANDLERS, create_celery_app


@pytest.fixture
def celery_app(settings, adapters):
    return create_celery_app(settings, adapters)


def test_every_job_has_a_time_limit(celery_app):
    assert [job.name for job in JOB_HANDLERS if not celery_app.tasks[job.name].time_limit] == []
