"""Builds a ParsedDraft from a model's output. Markings, copies and due dates stay the rules' work."""

from collections.abc import Sequence
from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import BlockType, Recipient
from backsheet.documents.content import DraftContent, FlagCode
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.actions.extraction import build_action
from backsheet.pipeline.stages.interpretation.model_output.excerpts import find_excerpt
from backsheet.pipeline.stages.interpretation.model_output.fee_lines import (
    build_fee_line,
    reconcile_fee_lines,
)
from backsheet.pipeline.stages.interpretation.model_output.schema import (
    ItemKind,
    ModelOutput,
    OutputItem,
    UnfaithfulOutputError,
)
from backsheet.pipeline.stages.interpretation.paragraphs import create_block
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.limits import MAX_LIST_LENGTH, truncate_text
from backsheet.pipeline.stages.matching.stage import MatterMatch
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.tokens import Tokens
from backsheet.pipeline.stages.verification.stage import verify_sources

SourcedItems = Sequence[tuple[OutputItem, Tokens]]


def convert_output(
    output: ModelOutput, tokens: Tokens, rule_based: ParsedDraft, context: DraftingContext
) -> ParsedDraft:
    """Raise UnfaithfulOutputError if `output` has anything that `tokens` lacks, or omits any of it."""
    if context.hint_type not in (None, output.type):
        raise UnfaithfulOutputError(f"type={output.type} differs from hint_type={context.hint_type}")
    sentences = split_sentences(tokens)
    items = [(item, find_excerpt(item, sentences)) for item in output.items]
    parsed = replace(
        rule_based,
        type=output.type,
        content=build_content(output.type, items, tokens, rule_based.content, context),
    )

    instruction_offsets = {
        token.start for item, excerpt in items if item.kind is ItemKind.INSTRUCTION for token in excerpt
    }
    allowed_offsets = instruction_offsets | collect_omitted_offsets(rule_based, tokens, context)
    if collect_omitted_offsets(parsed, tokens, context) - allowed_offsets:
        raise UnfaithfulOutputError("verify_sources found omitted content")
    return parsed


def build_content(
    document_type: DocumentType,
    items: SourcedItems,
    tokens: Tokens,
    rule_based: DraftContent,
    context: DraftingContext,
) -> DraftContent:
    lines = [
        build_fee_line(item, excerpt, tokens, context.default_hourly_rate)
        for item, excerpt in items
        if item.kind is ItemKind.FEE_LINE
    ]
    content = (
        reconcile_fee_lines(lines, rule_based) if document_type is DocumentType.FEE_NOTE else DraftContent()
    )
    body = content.body = rule_based.body.model_copy(update={"blocks": []})
    texts = {item.kind: truncate_text(item.text.rstrip(",.")) for item, _ in items}
    body.salutation = body.salutation or texts.get(ItemKind.SALUTATION, "")
    body.closing = (
        (body.closing or texts.get(ItemKind.CLOSING, "")) if document_type is DocumentType.LETTER else ""
    )
    body.recipients = (
        body.recipients
        or [Recipient(name=item.text) for item, _ in items if item.kind is ItemKind.RECIPIENT][
            :MAX_LIST_LENGTH
        ]
    )
    for item, excerpt in items:
        if item.kind is ItemKind.ACTION:
            block, flags = build_action(item.text, excerpt, context.captured_on)
            body.blocks.append(block)
            content.review_flags += flags
        elif item.kind.name in BlockType.__members__:
            body.blocks.append(create_block(BlockType(item.kind), item.text, excerpt))
    return content


def collect_omitted_offsets(parsed: ParsedDraft, tokens: Tokens, context: DraftingContext) -> set[int]:
    """Return where each word starts that verify_sources flags as omitted."""
    flags = verify_sources(parsed.content, tokens, parsed, MatterMatch(), context)
    spans = [flag.source_span for flag in flags if flag.code is FlagCode.OMITTED_CONTENT and flag.source_span]
    offsets = {offset for span in spans for offset in range(span.start, span.end)}
    return offsets & {token.start for token in tokens if not token.is_boundary}
