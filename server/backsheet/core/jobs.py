"""Names a background job, so that a service can enqueue it without importing its handler."""

from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

# Job messages are stored in Redis, so they hold ids and counters only.
JobArgument = UUID | int


class Queue(StrEnum):
    """Each queue has its own workers, so that a typed note never waits behind slow work."""

    DRAFTING = auto()
    RECOGNITION = auto()
    MAIL = auto()
    # Exports and other bulk work on stored objects.
    EXPORTS = auto()
    # These jobs call only PostgreSQL and Redis, so that no other outage can delay recovery.
    MAINTENANCE = auto()


@dataclass(frozen=True)
class Job:
    name: str
    queue: Queue
    # The scheduler enqueues the job at this interval, with no arguments.
    interval_seconds: float | None = None
