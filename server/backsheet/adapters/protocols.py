"""What the server needs from the outside world. An entry point chooses the implementations."""

from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from email.message import EmailMessage
from typing import IO, Protocol
from uuid import UUID

from backsheet.core.jobs import Job, JobArgument


class BrokerError(Exception):
    """Redis could not be reached."""


class StorageError(Exception):
    """The object store could not be reached, or refused the call."""


class MailNotSentError(Exception):
    """The mail server did not take the message, so sending it again is safe."""


class MailUnconfirmedError(Exception):
    """The message was transmitted but no reply came, so it may have been delivered."""


class Storage(Protocol):
    """Keys start with `<workspace id>/`, so that a purge finds every object by prefix."""

    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None: ...

    def download_object(self, key: str, destination: IO[bytes]) -> None:
        """Write the object to `destination` sequentially, in constant memory."""

    def list_keys(self, prefix: str) -> Iterator[str]: ...

    def delete_objects(self, keys: Sequence[str]) -> None:
        """A missing key is not an error."""

    def create_signed_url(self, key: str, lifetime_seconds: int) -> str: ...


class Mailer(Protocol):
    def send_message(self, message: EmailMessage, recipients: Sequence[str]) -> list[str]:
        """Return the refused `recipients`. Raise MailNotSentError or MailUnconfirmedError."""


class JobQueue(Protocol):
    def enqueue_job(self, job: Job, arguments: Mapping[str, JobArgument]) -> None: ...


class EventBus(Protocol):
    def publish_event(self, workspace_id: UUID, event: Mapping[str, str]) -> None: ...

    def subscribe_to_events(self) -> AbstractAsyncContextManager[AsyncIterator[tuple[UUID, str]]]:
        """Yield `(workspace_id, event_json)` for every workspace. Raise BrokerError on disconnection."""


class RateLimiter(Protocol):
    def consume_quota(self, key: str, limit: int, window_seconds: int) -> bool:
        """Count one use of `key`. Return False if that exceeds `limit` uses in the window."""


@dataclass(frozen=True)
class Adapters:
    storage: Storage
    mailer: Mailer
    job_queue: JobQueue
    event_bus: EventBus
    rate_limiter: RateLimiter
