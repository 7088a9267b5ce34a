"""Moves source spans from the text that was drafted to the transcript that holds it."""

from backsheet.documents.blocks import Block, SourceSpan
from backsheet.documents.content import DraftContent, ReviewFlag
from backsheet.documents.fees import FeeLine


def shift_spans(content: DraftContent, offset: int, source_index: int) -> DraftContent:
    """Return a copy of `content` with `offset` added to every span and `source_index` set on it."""
    shifted = content.model_copy(deep=True)
    items: list[Block | FeeLine | ReviewFlag] = [
        *shifted.body.blocks,
        *shifted.fee_lines,
        *shifted.review_flags,
    ]
    for item in items:
        if span := item.source_span:
            item.source_span = SourceSpan(
                start=span.start + offset, end=span.end + offset, source_index=source_index
            )
    return shifted
