"""The text that is drafted from one source, and the way back from it to the untouched transcript."""

import re
from dataclasses import dataclass
from functools import cached_property
from itertools import accumulate

from rapidfuzz.distance import Indel

from backsheet.documents.blocks import Block, SourceSpan
from backsheet.documents.content import DraftContent, ReviewFlag
from backsheet.documents.fees import FeeLine
from backsheet.pipeline.stages.contracts import DraftingContext

TOKEN_PATTERN = re.compile(r"\w+|\W")


@dataclass(frozen=True)
class SourceText:
    index: int
    # This draft's part of the transcript, and the offset at which it starts.
    segment: str
    segment_offset: int
    corrected_text: str | None
    recognition_flags: list[ReviewFlag]
    context: DraftingContext

    @property
    def text(self) -> str:
        return self.corrected_text or self.segment

    def locate_span(self, span: SourceSpan) -> SourceSpan:
        """Convert a span of `text` to a span of the transcript."""
        start, end = span.start, span.end
        if self.corrected_text:
            start, end = self._original_offsets[start], self._original_offsets[end]
        return SourceSpan(
            start=self.segment_offset + start, end=self.segment_offset + end, source_index=self.index
        )

    def get_correction(self, span: SourceSpan) -> str | None:
        """Return `span` of `text`, or None if the user changed nothing there."""
        located_span = self.locate_span(span)
        start, end = located_span.start - self.segment_offset, located_span.end - self.segment_offset
        text = self.text[span.start : span.end].strip()
        return None if text == self.segment[start:end].strip() else text

    @cached_property
    def _original_offsets(self) -> list[int]:
        return map_offsets(self.text, self.segment)


def map_offsets(corrected_text: str, original_text: str) -> list[int]:
    """Return the offset in `original_text` of each offset in `corrected_text`, its end included."""
    corrected_tokens, original_tokens = map(TOKEN_PATTERN.findall, (corrected_text, original_text))
    corrected_starts = [0, *accumulate(map(len, corrected_tokens))]
    original_starts = [0, *accumulate(map(len, original_tokens))]
    offsets: list[int] = []
    previous_end = 0
    for match in Indel.opcodes(corrected_tokens, original_tokens).as_matching_blocks():
        # Changed text is spread evenly over the text that it replaced.
        changed_length = corrected_starts[match.a] - len(offsets)
        replaced_length = original_starts[match.b] - previous_end
        offsets += [
            previous_end + index * replaced_length // changed_length for index in range(changed_length)
        ]
        previous_end = original_starts[match.b + match.size]
        offsets += range(original_starts[match.b], previous_end)
    return [*offsets, len(original_text)]


def link_to_transcript(content: DraftContent, source: SourceText, text_span: SourceSpan) -> None:
    """Point the spans from `source` at its transcript, and add its recognition flags, in place.

    `text_span` is the part of `source.text` that `content` was drafted from.
    """
    targets: list[Block | FeeLine] = [*content.body.blocks, *content.fee_lines]
    items: list[Block | FeeLine | ReviewFlag] = [*targets, *content.review_flags]
    for item in items:
        if item.source_span and item.source_span.source_index == source.index:
            item.source_span = source.locate_span(item.source_span)

    covered_span = source.locate_span(text_span)
    for flag in source.recognition_flags:
        span = flag.source_span and flag.source_span.model_copy(update={"source_index": source.index})
        if span is None or has_overlap(span, covered_span):
            target_id = next((item.id for item in targets if has_overlap(item.source_span, span)), None)
            content.review_flags.append(flag.model_copy(update={"source_span": span, "target_id": target_id}))


def has_overlap(first: SourceSpan | None, second: SourceSpan | None) -> bool:
    if first is None or second is None or first.source_index != second.source_index:
        return False
    return first.start < second.end and second.start < first.end
