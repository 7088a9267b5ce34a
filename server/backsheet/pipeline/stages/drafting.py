"""Runs the text stages. Every source span is an offset into the text that was passed in."""

from dataclasses import replace

from backsheet.documents.blocks import SourceSpan
from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.composition.merging import merge_content
from backsheet.pipeline.stages.composition.stage import compose_body
from backsheet.pipeline.stages.contracts import ComposedDraft, DraftingContext
from backsheet.pipeline.stages.interpretation.protocol import Interpreter, ParsedDraft
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.stage import MatterMatch, inherit_matter, match_matter
from backsheet.pipeline.stages.normalization.stage import normalize_transcript
from backsheet.pipeline.stages.segmentation.stage import segment_transcript
from backsheet.pipeline.stages.spans import shift_spans
from backsheet.pipeline.stages.tokens import Tokens, get_span, strip_boundaries
from backsheet.pipeline.stages.verification.stage import verify_sources

INSTRUCTION_SEPARATOR = " … "


def draft_documents(
    transcript: str, context: DraftingContext, matter_index: MatterIndex, interpreter: Interpreter
) -> list[ComposedDraft]:
    """Return one or more drafts, in dictated order. The hint and the chosen matter decide the first."""
    segments = segment_transcript(normalize_transcript(transcript, context, matter_index), matter_index)
    offsets = [0, *(get_span(segment.tokens).start for segment in segments[1:]), len(transcript)]
    drafts = []
    match: MatterMatch | None = None
    for index, (tokens, implied_type) in enumerate(segments):
        context = replace(context, hint_type=context.hint_type or implied_type)
        parsed = interpreter.interpret_instruction(tokens, context)
        match = choose_matter(tokens, parsed, context, matter_index, previous=match)
        span = SourceSpan(start=offsets[index], end=offsets[index + 1])
        drafts.append(compose_draft(transcript, span, tokens, parsed, match, context))
        context = replace(context, hint_type=None, chosen_matter_id=None)
    return drafts


def draft_single_document(
    text: str, context: DraftingContext, matter_index: MatterIndex, interpreter: Interpreter
) -> ComposedDraft:
    """Draft all of `text` as one document, for Regenerate."""
    tokens = normalize_transcript(text, context, matter_index)
    parsed = interpreter.interpret_instruction(tokens, context)
    match = choose_matter(tokens, parsed, context, matter_index, previous=None)
    return compose_draft(text, SourceSpan(start=0, end=len(text)), tokens, parsed, match, context)


def extend_content(
    content: DraftContent,
    text: str,
    source_index: int,
    context: DraftingContext,
    matter_index: MatterIndex,
    interpreter: Interpreter,
) -> DraftContent:
    """Return `content` with `text` added, for "Dictate more". `context.hint_type` is the draft's type."""
    addition = draft_single_document(text, context, matter_index, interpreter).content
    return merge_content(content, shift_spans(addition, 0, source_index))


def choose_matter(
    tokens: Tokens,
    parsed: ParsedDraft,
    context: DraftingContext,
    matter_index: MatterIndex,
    previous: MatterMatch | None,
) -> MatterMatch:
    if chosen := matter_index.get_profile(context.chosen_matter_id):
        return MatterMatch(chosen.matter)
    match = match_matter(tokens, parsed, matter_index)
    return inherit_matter(match, previous, parsed) if previous else match


def compose_draft(
    text: str,
    span: SourceSpan,
    tokens: Tokens,
    parsed: ParsedDraft,
    match: MatterMatch,
    context: DraftingContext,
) -> ComposedDraft:
    content = compose_body(parsed, match, context)
    content.review_flags += verify_sources(content, tokens, parsed, match, context)
    instruction_spans = [
        get_span(words) for part in parsed.instruction_parts if (words := strip_boundaries(part))
    ]
    return ComposedDraft(
        type=parsed.type,
        instruction=INSTRUCTION_SEPARATOR.join(text[part.start : part.end] for part in instruction_spans),
        segment_span=span,
        matter_id=match.matter.id if match.matter else None,
        candidate_matter_ids=[matter.id for matter in match.candidates],
        content=content,
    )
