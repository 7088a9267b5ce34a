"""Links blocks, fee lines and flags to the transcript."""

from bisect import bisect_right
from collections.abc import Iterable
from uuid import UUID

from backsheet.documents.blocks import Block, SourceSpan
from backsheet.documents.content import DraftContent, ReviewFlag
from backsheet.documents.fees import FeeLine
from backsheet.pipeline.stages.tokens import Token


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


class SpanIndex:
    """Finds the block or fee line that a token went into. The spans of `items` must not nest."""

    def __init__(self, items: Iterable[Block | FeeLine]) -> None:
        self._spans = sorted(
            (item.source_span.start, item.source_span.end, item.id) for item in items if item.source_span
        )

    def find_id(self, token: Token) -> UUID | None:
        position = bisect_right(self._spans, token.start, key=lambda span: span[0])
        if position == 0:
            return None
        _, end, item_id = self._spans[position - 1]
        return item_id if token.start < end else None
