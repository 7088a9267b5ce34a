"""The job that divides a capture's media into chunks that can be recognised in parallel."""

from io import BytesIO
from uuid import UUID

from backsheet.adapters.protocols import read_object
from backsheet.core.enums import CaptureKind
from backsheet.core.unit_of_work import ServerContext, UnitOfWork
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.models.captures import Capture
from backsheet.models.recognition import RecognitionChunk
from backsheet.pipeline.attempts import Attempt, claim_step, complete_step, lock_processing_draft
from backsheet.pipeline.jobs import SPLIT_MEDIA
from backsheet.pipeline.recognition.audio_decoding import DecodedPart, decode_recording
from backsheet.pipeline.recognition.pauses import split_at_pauses
from backsheet.pipeline.recognition.results import (
    NO_TEXT_MESSAGES,
    UnusableMediaError,
    format_elapsed_time,
    get_duration_seconds,
)
from backsheet.pipeline.recognition.scheduling import list_unfinished_indexes, recognize_media


def split_media(context: ServerContext, attempt: Attempt, capture_id: UUID) -> None:
    with context.begin() as unit:
        draft = lock_processing_draft(unit, attempt)
        capture = find_unsplit_capture(unit, capture_id)
        if draft is None or capture is None or not claim_step(unit, draft, SPLIT_MEDIA.name):
            return
        audio_keys = capture.media_keys if capture.kind is CaptureKind.AUDIO else []

    parts = decode_recording(BytesIO(read_object(context.adapters.storage, key)) for key in audio_keys)
    speech_chunks = [
        RecognitionChunk(
            media_index=media_index,
            start_seconds=start_seconds,
            duration_seconds=get_duration_seconds(pcm),
            pcm=pcm,
        )
        for media_index, part in enumerate(parts)
        for start_seconds, pcm in split_at_pauses(part.pcm)
    ]

    with context.begin() as unit:
        draft = lock_processing_draft(unit, attempt)
        capture = find_unsplit_capture(unit, capture_id)
        if draft is None or capture is None:
            return
        if capture.kind is CaptureKind.AUDIO:
            describe_recording(capture, parts)
            insert_chunks(unit, capture, speech_chunks)
        else:
            insert_chunks(unit, capture, [RecognitionChunk(media_index=page.index) for page in capture.media])
        recognize_media(unit, draft, capture_id)
        complete_step(unit, draft, SPLIT_MEDIA.name, SPLIT_MEDIA.queue)


def find_unsplit_capture(unit: UnitOfWork, capture_id: UUID) -> Capture | None:
    capture = unit.session.get(Capture, capture_id)
    if capture is None or capture.transcript is not None or list_unfinished_indexes(unit, capture_id):
        return None
    return capture


def describe_recording(capture: Capture, parts: list[DecodedPart]) -> None:
    durations = [get_duration_seconds(part.pcm) for part in parts]
    capture.duration_sec = round(sum(durations))
    for media, duration_seconds in zip(capture.media, durations, strict=True):
        media.duration_seconds = duration_seconds
    capture.recognition_flags = [
        build_truncation_flag(sum(durations[: index + 1]))
        for index, part in enumerate(parts)
        if part.is_truncated
    ]


def build_truncation_flag(elapsed_seconds: float) -> ReviewFlag:
    time_text = format_elapsed_time(elapsed_seconds)
    return ReviewFlag(
        code=FlagCode.TRUNCATED_RECORDING,
        message=f"The recording was cut off at about {time_text}. Check that nothing is missing.",
    )


def insert_chunks(unit: UnitOfWork, capture: Capture, chunks: list[RecognitionChunk]) -> None:
    if not chunks:
        raise UnusableMediaError(NO_TEXT_MESSAGES[capture.kind])
    for index, chunk in enumerate(chunks):
        chunk.capture_id, chunk.index = capture.id, index
    unit.session.add_all(chunks)
