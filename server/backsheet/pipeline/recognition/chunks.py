"""The job that recognises one chunk. The last chunk to finish writes the transcript."""

import logging
from collections.abc import Callable
from functools import partial
from io import BytesIO
from uuid import UUID

from sqlalchemy import func, select

from backsheet.adapters.protocols import Adapters, UnusableOutputError, read_object
from backsheet.core.unit_of_work import ServerContext, UnitOfWork
from backsheet.models.captures import Capture, CaptureMedia
from backsheet.models.drafts import Draft
from backsheet.models.recognition import RecognitionChunk
from backsheet.pipeline.attempts import (
    INFERENCE_FAILURE_MESSAGE,
    Attempt,
    claim_step,
    complete_step,
    enqueue_step,
    fail_draft,
    lock_processing_draft,
)
from backsheet.pipeline.jobs import PROCESS_DRAFT, RECOGNIZE_CHUNK
from backsheet.pipeline.recognition.images import decode_page
from backsheet.pipeline.recognition.names import list_workspace_names
from backsheet.pipeline.recognition.results import NO_TEXT_MESSAGES, RecognizedText, UnusableMediaError
from backsheet.pipeline.recognition.scheduling import PARALLEL_CHUNK_COUNT, list_unfinished_indexes
from backsheet.pipeline.recognition.transcripts import write_transcript

logger = logging.getLogger(__name__)


def recognize_chunk(context: ServerContext, attempt: Attempt, capture_id: UUID, chunk_index: int) -> None:
    step_name = f"{RECOGNIZE_CHUNK.name}:{chunk_index}"
    with context.begin() as unit:
        draft = lock_processing_draft(unit, attempt)
        chunk = find_unfinished_chunk(unit, capture_id, chunk_index)
        if draft is None or chunk is None or not claim_step(unit, draft, step_name):
            return
        run_recognizer = prepare_recognizer_call(unit, draft, chunk)

    try:
        result = run_recognizer()
    except UnusableOutputError as error:
        # Retry would get the same output, so the chunk is flagged and the others are kept.
        logger.warning("chunk_index=%d of capture_id=%s is omitted: %s", chunk_index, capture_id, error)
        result = None

    with context.begin() as unit:
        draft = lock_processing_draft(unit, attempt)
        chunk = find_unfinished_chunk(unit, capture_id, chunk_index)
        if draft is None or chunk is None:
            return
        chunk.result, chunk.pcm = result or [], b""
        chunk.has_unusable_output = result is None
        if unfinished_indexes := list_unfinished_indexes(unit, capture_id):
            publish_progress(unit, draft, capture_id, len(unfinished_indexes))
            if (next_index := chunk_index + PARALLEL_CHUNK_COUNT) in unfinished_indexes:
                enqueue_step(unit, RECOGNIZE_CHUNK, draft, capture_id=capture_id, chunk_index=next_index)
        else:
            finish_recognition(unit, draft, capture_id)
        complete_step(unit, draft, step_name, RECOGNIZE_CHUNK.queue)


def find_unfinished_chunk(unit: UnitOfWork, capture_id: UUID, index: int) -> RecognitionChunk | None:
    chunk = unit.session.get(RecognitionChunk, (capture_id, index))
    return chunk if chunk and chunk.result is None else None


def prepare_recognizer_call(
    unit: UnitOfWork, draft: Draft, chunk: RecognitionChunk
) -> Callable[[], list[RecognizedText]]:
    """Load the recogniser's inputs now, so that the returned function needs no transaction."""
    if chunk.start_seconds is None:
        page = unit.session.get_one(CaptureMedia, (chunk.capture_id, chunk.media_index))
        return partial(recognize_page, unit.adapters, page.storage_key)
    names = list_workspace_names(unit.session, draft)
    return partial(unit.adapters.speech_recognizer.transcribe_speech, chunk.pcm, names)


def recognize_page(adapters: Adapters, storage_key: str) -> list[RecognizedText]:
    try:
        page = decode_page(BytesIO(read_object(adapters.storage, storage_key)))
    except UnusableMediaError:
        # A page with no lines is flagged, and the other pages are kept.
        return []
    return adapters.handwriting_recognizer.read_page(page)


def publish_progress(unit: UnitOfWork, draft: Draft, capture_id: UUID, unfinished_count: int) -> None:
    chunk_count = unit.session.scalars(
        select(func.count()).where(RecognitionChunk.capture_id == capture_id)
    ).one()
    draft.progress_pct = 100 * (chunk_count - unfinished_count) // chunk_count
    unit.publish_event(draft.workspace_id, "draft.updated", draft.id)


def finish_recognition(unit: UnitOfWork, draft: Draft, capture_id: UUID) -> None:
    capture = unit.session.get_one(Capture, capture_id)
    chunks = unit.session.scalars(
        select(RecognitionChunk).filter_by(capture_id=capture_id).order_by(RecognitionChunk.index)
    ).all()
    if any(chunk.result for chunk in chunks):
        write_transcript(capture, chunks)
        enqueue_step(unit, PROCESS_DRAFT, draft)
    elif any(chunk.has_unusable_output for chunk in chunks):
        fail_draft(unit, draft, INFERENCE_FAILURE_MESSAGE)
    else:
        fail_draft(unit, draft, NO_TEXT_MESSAGES[capture.kind])
    for chunk in chunks:
        unit.session.delete(chunk)
