"""Background jobs on Celery, with Redis as the broker."""

import ssl
from collections.abc import Mapping

import kombu
from celery import Celery
from kombu.exceptions import OperationalError

from backsheet.adapters.protocols import BrokerError
from backsheet.core.jobs import Job, JobArgument, Queue
from backsheet.core.settings import Settings


def create_celery_client(settings: Settings) -> Celery:
    """Return a Celery app with the broker configuration that producers and workers share."""
    celery_app = Celery("backsheet", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": 2,
            # Kombu's default is to wait forever for a reply.
            "socket_timeout": 2,
            "max_retries": 0,
            # Recovery jobs replace redelivery. Its record of each message stops a worker if Redis is full.
            "ack_emulation": False,
        },
        # A Redis list needs no declaration, and a worker exits if Redis refuses one.
        task_queues=[kombu.Queue(queue.value, no_declare=True) for queue in Queue],
        task_ignore_result=True,
        # Recovery jobs requeue a lost message, so a request need not wait for a second attempt.
        task_publish_retry=False,
    )
    if settings.redis_url.startswith("rediss://"):
        # Kombu's default is to accept any certificate.
        celery_app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery_app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_client(settings)

    def enqueue_job(self, job: Job, arguments: Mapping[str, JobArgument]) -> None:
        try:
            self._celery_app.send_task(job.name, kwargs=dict(arguments), queue=job.queue.value)
        except OperationalError as error:
            raise BrokerError(f"could not enqueue job {job.name}") from error
