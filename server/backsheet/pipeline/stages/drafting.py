from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType, DraftBody, SourceSpan
from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.contracts import ComposedDraft, DraftingContext
from backsheet.pipeline.stages.interpretation.protocol import Interpreter
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.spans import shift_spans


def draft_documents(
    transcript: str, context: DraftingContext, matter_index: MatterIndex, interpreter: Interpreter
) -> list[ComposedDraft]:
    return [draft_single_document(transcript, context, matter_index, interpreter)]


def draft_single_document(
    text: str, context: DraftingContext, matter_index: MatterIndex, interpreter: Interpreter
) -> ComposedDraft:
    span = SourceSpan(start=0, end=len(text))
    body = DraftBody(blocks=[Block(type=BlockType.PARAGRAPH, text=text, source_span=span)])
    return ComposedDraft(
        context.hint_type or DocumentType.NOTE,
        "",
        span,
        context.chosen_matter_id,
        (),
        DraftContent(body=body),
    )


def extend_content(
    content: DraftContent,
    text: str,
    source_index: int,
    context: DraftingContext,
    matter_index: MatterIndex,
    interpreter: Interpreter,
) -> DraftContent:
    addition = shift_spans(
        draft_single_document(text, context, matter_index, interpreter).content, 0, source_index
    )
    extended = content.model_copy(deep=True)
    extended.body.blocks += addition.body.blocks
    return extended
