"""One database transaction, with the jobs and events that follow its commit."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from backsheet.adapters.protocols import Adapters, BrokerError
from backsheet.core.database import create_database_engine, unwrap_database_errors
from backsheet.core.jobs import Job, JobArgument
from backsheet.core.settings import Settings

logger = logging.getLogger(__name__)


class UnitOfWork:
    def __init__(self, context: "ServerContext", *, uses_snapshot: bool = False) -> None:
        """With `uses_snapshot`, no row changes or vanishes between the queries of one transaction."""
        self.settings = context.settings
        self.adapters = context.adapters
        engine = context.snapshot_engine if uses_snapshot else context.engine
        self.session = Session(engine, expire_on_commit=False)
        self._after_commit_callbacks: list[Callable[[], None]] = []

    def enqueue_job(self, job: Job, **arguments: JobArgument) -> None:
        """Enqueue `job` after the commit. A rollback discards it."""
        self._after_commit_callbacks.append(partial(self.adapters.job_queue.enqueue_job, job, arguments))

    def publish_event(self, workspace_id: UUID, event_type: str, entity_id: UUID) -> None:
        """Send `{"type": event_type, "id": entity_id}` to the workspace's sockets after the commit."""
        event = {"type": event_type, "id": str(entity_id)}
        self._after_commit_callbacks.append(
            partial(self.adapters.event_bus.publish_event, workspace_id, event)
        )

    def commit(self) -> None:
        """Commit and release the connection. Call it before any storage, SMTP or inference call.

        The next query starts a new transaction.
        """
        self.session.commit()
        callbacks, self._after_commit_callbacks = self._after_commit_callbacks, []
        try:
            for callback in callbacks:
                callback()
        except BrokerError:
            # Each remaining call would wait for the same timeout. The change is saved: recovery jobs
            # requeue lost work, and clients refetch when they reconnect.
            logger.warning("Redis is unreachable; jobs and events were dropped after a commit")


class ServerContext:
    """The long-lived resources of one API or worker process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url)
        self.snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")

    @contextmanager
    def begin(self, *, uses_snapshot: bool = False) -> Iterator[UnitOfWork]:
        """Commit when the block ends, or roll back if it raises."""
        unit = UnitOfWork(self, uses_snapshot=uses_snapshot)
        with unit.session, unwrap_database_errors():
            yield unit
            unit.commit()


# Each handler is called as `handler(context, **arguments)`.
JobHandlers = dict[Job, Callable[..., None]]
