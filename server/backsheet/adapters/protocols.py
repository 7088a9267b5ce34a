"""What the server needs from the outside world. An entry point chooses the implementations."""

from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from email.message import EmailMessage
from io import BytesIO
from typing import IO, Protocol
from uuid import UUID

from PIL.Image import Image

from backsheet.core.jobs import Job, JobArgument
from backsheet.pipeline.recognition.results import RecognizedText
from backsheet.pipeline.stages.interpretation.protocol import Interpreter


class BrokerError(Exception):
    """Redis could not be reached."""


class StorageError(Exception):
    """The object store could not be reached, or refused the call."""


class MailNotSentError(Exception):
    """The mail server did not take the message, so sending it again is safe."""


class MailUnconfirmedError(Exception):
    """The message was transmitted but no reply came, so it may have been delivered."""


class InferenceError(Exception):
    """An inference server gave no usable reply. The message never holds document content."""


class UnusableOutputError(InferenceError):
    """The server works, but the model's output is unusable. The same input would give it again."""


class Storage(Protocol):
    """Keys start with `<workspace id>/`, so that a purge finds every object by prefix."""

    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None: ...

    def download_object(self, key: str, destination: IO[bytes]) -> None:
        """Write the object to `destination` sequentially, in constant memory."""

    def list_keys(self, prefix: str) -> Iterator[str]: ...

    def delete_objects(self, keys: Sequence[str]) -> None:
        """A missing key is not an error."""

    def create_signed_url(self, key: str, lifetime_seconds: int) -> str: ...


def read_object(storage: Storage, key: str) -> bytes:
    content = BytesIO()
    storage.download_object(key, content)
    return content.getvalue()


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


class SpeechRecognizer(Protocol):
    def transcribe_speech(self, pcm: bytes, names: Sequence[str]) -> list[RecognizedText]:
        """Return the words in one chunk of audio. `names` are the workspace's, likeliest first."""


class HandwritingRecognizer(Protocol):
    def read_page(self, page: Image) -> list[RecognizedText]:
        """Return the lines of an upright RGB page, in reading order."""


@dataclass(frozen=True)
class Adapters:
    storage: Storage
    mailer: Mailer
    job_queue: JobQueue
    event_bus: EventBus
    rate_limiter: RateLimiter
    speech_recognizer: SpeechRecognizer
    handwriting_recognizer: HandwritingRecognizer
    interpreter: Interpreter
