"""Enqueues recognition jobs a few at a time, so that a long recording does not hold up other captures.

Finishing chunk `n` enqueues chunk `n + PARALLEL_CHUNK_COUNT`.
"""

from uuid import UUID

from sqlalchemy import select

from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft
from backsheet.models.recognition import RecognitionChunk
from backsheet.pipeline.attempts import enqueue_step
from backsheet.pipeline.jobs import RECOGNIZE_CHUNK, SPLIT_MEDIA

PARALLEL_CHUNK_COUNT = 4


def find_unrecognized_capture(draft: Draft) -> Capture | None:
    return next((source.capture for source in draft.sources if source.capture.transcript is None), None)


def list_unfinished_indexes(unit: UnitOfWork, capture_id: UUID) -> list[int]:
    return list(
        unit.session.scalars(
            select(RecognitionChunk.index)
            .where(RecognitionChunk.capture_id == capture_id, RecognitionChunk.result.is_(None))
            .order_by(RecognitionChunk.index)
        )
    )


def recognize_media(unit: UnitOfWork, draft: Draft, capture_id: UUID) -> None:
    """Start recognising the capture, or resume at the chunks that are unfinished."""
    unfinished_indexes = list_unfinished_indexes(unit, capture_id)
    if not unfinished_indexes:
        enqueue_step(unit, SPLIT_MEDIA, draft, capture_id=capture_id)
    for index in unfinished_indexes:
        if index - PARALLEL_CHUNK_COUNT not in unfinished_indexes:
            enqueue_step(unit, RECOGNIZE_CHUNK, draft, capture_id=capture_id, chunk_index=index)
