"""Joins the results of a capture's chunks into its transcript, alignment and review flags."""

from collections.abc import Sequence
from itertools import groupby

from backsheet.core.enums import CaptureKind
from backsheet.documents.blocks import SourceSpan
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.models.captures import Capture
from backsheet.models.recognition import RecognitionChunk
from backsheet.pipeline.recognition.results import AlignedSpan, RecognizedText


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


def align_text(item: RecognizedText, offset: int, chunk: RecognitionChunk) -> AlignedSpan:
    span = AlignedSpan(start=offset, end=offset + len(item.text), media_index=chunk.media_index)
    if chunk.start_seconds is not None:
        span.start_seconds = round(chunk.start_seconds + item.start_seconds, 2)
        span.end_seconds = round(chunk.start_seconds + item.end_seconds, 2)
    return span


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
