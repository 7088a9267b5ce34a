"""Builds the Celery application that workers and the scheduler run."""

import gc
import logging
from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from celery.signals import worker_init
from sqlalchemy.orm import configure_mappers

from backsheet.account_deletion import tasks as account_deletion_tasks
from backsheet.adapters.celery_queue import create_celery_client
from backsheet.adapters.protocols import Adapters
from backsheet.auth import tasks as auth_tasks
from backsheet.captures import tasks as captures_tasks
from backsheet.core.jobs import Job, JobArgument, Queue
from backsheet.core.settings import Settings
from backsheet.core.unit_of_work import JobHandlers, ServerContext
from backsheet.dispatches import tasks as dispatches_tasks
from backsheet.exports import tasks as exports_tasks
from backsheet.pipeline import tasks as pipeline_tasks
from backsheet.pipeline.stages.lexicon.word_classes import get_lemmas
from backsheet.storage_cleanup import tasks as storage_cleanup_tasks

logger = logging.getLogger(__name__)

JOB_HANDLERS: JobHandlers = {
    **account_deletion_tasks.JOB_HANDLERS,
    **auth_tasks.JOB_HANDLERS,
    **captures_tasks.JOB_HANDLERS,
    **dispatches_tasks.JOB_HANDLERS,
    **exports_tasks.JOB_HANDLERS,
    **pipeline_tasks.JOB_HANDLERS,
    **storage_cleanup_tasks.JOB_HANDLERS,
}

# The prefork pool kills and replaces a process that exceeds its limit, so a hung job cannot hold a slot.
TIME_LIMITS = {
    Queue.DRAFTING: timedelta(minutes=3),
    Queue.RECOGNITION: timedelta(minutes=3),
    Queue.MAIL: timedelta(minutes=5),
    Queue.MAINTENANCE: timedelta(minutes=5),
    Queue.EXPORTS: timedelta(hours=6),
}


@worker_init.connect
def preload_lazy_data(**_: object) -> None:
    """Runs before the pool forks, so its processes share the data and no first job waits for it."""
    configure_mappers()
    # The first lookup loads the dictionary.
    get_lemmas("adjourned")
    gc.freeze()


def create_celery_app(settings: Settings, adapters: Adapters) -> Celery:
    celery_app = create_celery_client(settings)
    # PostgreSQL records what is unfinished and the scheduled recovery jobs requeue it. Messages are
    # therefore acknowledged when a job starts, which is Celery's default, and Redis may lose them.
    celery_app.conf.update(
        broker_connection_max_retries=None,
        # Even with a multiplier of 1, a busy worker reserves jobs that an idle worker could run.
        worker_disable_prefetch=True,
        worker_enable_remote_control=False,
        beat_schedule={
            job.name: {
                "task": job.name,
                "schedule": job.interval_seconds,
                "options": {"queue": job.queue.value, "expires": job.interval_seconds},
            }
            for job in JOB_HANDLERS
            if job.interval_seconds
        },
    )
    context = ServerContext(settings, adapters)
    for job, handler in JOB_HANDLERS.items():
        register_task(celery_app, context, job, handler)
    return celery_app


def register_task(celery_app: Celery, context: ServerContext, job: Job, handler: Callable[..., None]) -> None:
    @celery_app.task(name=job.name, shared=False, time_limit=int(TIME_LIMITS[job.queue].total_seconds()))
    def run_job(**arguments: JobArgument) -> None:
        try:
            handler(context, **arguments)
        except Exception:
            # Celery's own report quotes the exception's message, where no log filter can remove it.
            logger.exception("job %s failed with arguments %s", job.name, arguments)
