"""The state of unfinished pipeline work."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.jobs import Queue
from backsheet.models.base import Base, PydanticJson
from backsheet.pipeline.recognition.results import RecognizedText


class RecognitionChunk(Base):
    """A page, or the speech between two pauses. The rows are deleted when the transcript is written."""

    __tablename__ = "recognition_chunks"

    capture_id: Mapped[UUID] = mapped_column(ForeignKey("captures.id", ondelete="CASCADE"), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    media_index: Mapped[int]
    # The chunk's offset in its part of the recording. None for a page.
    start_seconds: Mapped[float | None]
    # 0 for a page.
    duration_seconds: Mapped[float] = mapped_column(default=0)
    # Held in the row, not in object storage, so that deleting the capture cannot leave audio behind.
    pcm: Mapped[bytes] = mapped_column(default=b"", deferred=True)
    # None until the chunk is recognised.
    result: Mapped[list[RecognizedText] | None] = mapped_column(PydanticJson(list[RecognizedText]))
    # True if `result` is empty because the model's output was discarded.
    has_unusable_output: Mapped[bool] = mapped_column(default=False)


class StepClaim(Base):
    """Records that a worker has started one step of a draft's processing attempt."""

    __tablename__ = "step_claims"

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), primary_key=True)
    processing_attempt: Mapped[int] = mapped_column(primary_key=True)
    step_name: Mapped[str] = mapped_column(primary_key=True)
    first_claimed_at: Mapped[datetime]
    # From this time, the worker is presumed dead and another may take the step.
    expires_at: Mapped[datetime]


class QueueProgress(Base):
    """Distinguishes a draft that waits in a busy queue from one whose queue has stopped."""

    __tablename__ = "queue_progress"

    queue: Mapped[Queue] = mapped_column(primary_key=True)
    last_progress_at: Mapped[datetime]
