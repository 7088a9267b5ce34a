"""Joins the results of a capture's chunks into its transcript, alignment and review flags."""

from collections.abc import Sequence
from itertools import groupby

from backsheet.core.enums import CaptureKind
from backsheet.documents.blocks import SourceSpan
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.models.captures import Capture
from backsheet.models.recognition import RecognitionChunk
from backsheet.pipeline.recognition.results import AlignedSpan, RecognizedText, format_elapsed_time

# A shorter chunk with no words is a cough or a knock: half of this length is the margins around the sound.
MIN_OMISSION_SECONDS = 3


def write_transcript(capture: Capture, chunks: Sequence[RecognitionChunk]) -> None:
    is_photo = capture.kind is CaptureKind.PHOTO
    separator = "\n" if is_photo else " "
    items: list[tuple[RecognizedText, AlignedSpan]] = []
    offset = 0
    for chunk in chunks:
        for item in chunk.result or []:
            items.append((item, align_text(item, offset, chunk)))
            offset += len(item.text) + len(separator)

    capture.transcript = separator.join(item.text for item, _ in items)
    capture.alignment = [span for _, span in items]
    if is_photo:
        capture.recognition_flags = [*flag_unread_pages(chunks), *flag_doubtful_lines(items)]
    else:
        capture.recognition_flags = [*capture.recognition_flags, *flag_omitted_audio(capture, chunks)]


def align_text(item: RecognizedText, offset: int, chunk: RecognitionChunk) -> AlignedSpan:
    span = AlignedSpan(start=offset, end=offset + len(item.text), media_index=chunk.media_index)
    if chunk.start_seconds is not None:
        span.start_seconds = round(chunk.start_seconds + item.start_seconds, 2)
        span.end_seconds = round(chunk.start_seconds + item.end_seconds, 2)
    return span


def flag_omitted_audio(capture: Capture, chunks: Sequence[RecognitionChunk]) -> list[ReviewFlag]:
    """Consecutive omitted chunks share a flag."""
    flags = []
    for run in (list(group) for is_omitted, group in groupby(chunks, is_audio_omitted) if is_omitted):
        start = format_elapsed_time(get_elapsed_seconds(capture, run[0]))
        end = format_elapsed_time(get_elapsed_seconds(capture, run[-1]) + run[-1].duration_seconds)
        message = (
            f"The recording from {start} to {end} could not be transcribed. Check that nothing is missing."
        )
        flags.append(ReviewFlag(code=FlagCode.OMITTED_CONTENT, message=message))
    return flags


def is_audio_omitted(chunk: RecognitionChunk) -> bool:
    return chunk.has_unusable_output or (not chunk.result and chunk.duration_seconds >= MIN_OMISSION_SECONDS)


def get_elapsed_seconds(capture: Capture, chunk: RecognitionChunk) -> float:
    """Return the start of `chunk`, measured from the start of the recording's first part."""
    earlier_parts = capture.media[: chunk.media_index]
    return sum(part.duration_seconds or 0 for part in earlier_parts) + (chunk.start_seconds or 0)


def flag_unread_pages(chunks: Sequence[RecognitionChunk]) -> list[ReviewFlag]:
    return [
        ReviewFlag(
            code=FlagCode.OMITTED_CONTENT,
            message=f"Page {chunk.media_index + 1} could not be read. Check that nothing is missing.",
        )
        for chunk in chunks
        if not chunk.result
    ]


def flag_doubtful_lines(lines: list[tuple[RecognizedText, AlignedSpan]]) -> list[ReviewFlag]:
    """Consecutive doubtful lines on one page share a flag."""
    flags = []
    for (is_doubtful, page_index), group in groupby(
        lines, lambda line: (line[0].is_doubtful, line[1].media_index)
    ):
        spans = [span for _, span in group]
        if is_doubtful:
            flags.append(
                ReviewFlag(
                    code=FlagCode.UNCERTAIN_TEXT,
                    message=f"This handwriting was hard to read. Check it against page {page_index + 1}.",
                    source_span=SourceSpan(start=spans[0].start, end=spans[-1].end),
                )
            )
    return flags
