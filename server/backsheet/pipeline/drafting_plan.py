"""Decides what one drafting job has to compose, and runs the text stages for it."""

from dataclasses import dataclass, replace

from sqlalchemy.orm import Session

from backsheet.captures.appending import has_been_drafted, list_pending_sources
from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import SourceSpan
from backsheet.drafts.content import read_content
from backsheet.models.drafts import Draft, DraftSource, VersionReason
from backsheet.pipeline.source_text import SourceText, link_to_transcript
from backsheet.pipeline.stages.contracts import ComposedDraft
from backsheet.pipeline.stages.drafting import draft_documents, draft_single_document, extend_content
from backsheet.pipeline.stages.interpretation.protocol import Interpreter
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.workspace_context import load_drafting_context


@dataclass(frozen=True)
class DraftingPlan:
    """A snapshot of the inputs, so that no transaction is open while the interpreter runs."""

    reason: VersionReason
    draft_version: int
    sources: list[SourceText]
    # "Dictate more" only: the draft as the user left it.
    existing_draft: ComposedDraft | None = None


def load_plan(session: Session, draft: Draft) -> DraftingPlan:
    sources = [
        load_source_text(session, draft, source)
        for source in (draft.sources if draft.is_regenerating else list_pending_sources(draft))
    ]
    if not has_been_drafted(draft):
        return DraftingPlan(VersionReason.DRAFTED, draft.version, sources)
    if draft.is_regenerating:
        return DraftingPlan(VersionReason.REGENERATED, draft.version, sources)
    existing_draft = ComposedDraft(
        type=draft.type,
        instruction=draft.instruction,
        segment_span=get_segment_span(draft.sources[0]),
        matter_id=draft.matter_id,
        candidate_matter_ids=draft.candidate_matter_ids,
        content=read_content(draft),
    )
    return DraftingPlan(VersionReason.APPENDED, draft.version, sources, existing_draft)


def get_segment_span(source: DraftSource) -> SourceSpan:
    transcript_length = len(source.capture.transcript or "")
    return source.segment_span or SourceSpan(start=0, end=transcript_length, source_index=source.index)


def load_source_text(session: Session, draft: Draft, source: DraftSource) -> SourceText:
    capture = source.capture
    span = get_segment_span(source)
    context = load_drafting_context(session, capture)
    return SourceText(
        index=source.index,
        segment=(capture.transcript or "")[span.start : span.end],
        segment_offset=span.start,
        corrected_text=source.corrected_text,
        recognition_flags=capture.recognition_flags,
        context=replace(context, hint_type=choose_type(draft), chosen_matter_id=draft.matter_id),
    )


def choose_type(draft: Draft) -> DocumentType | None:
    """Return None to let the interpreter decide: at first, and when the instruction may be corrected."""
    first_source = draft.sources[0]
    if draft.chosen_type:
        return draft.chosen_type
    if not has_been_drafted(draft):
        return first_source.capture.hint_type
    is_inferred = draft.type is not first_source.capture.hint_type
    return None if is_inferred and first_source.corrected_text else draft.type


def compose_drafts(
    plan: DraftingPlan, matter_index: MatterIndex, interpreter: Interpreter
) -> list[ComposedDraft]:
    """Return the job's own draft first. Only a capture's first drafting can give more than one.

    A new draft's `segment_span` is a span of its source's `text`. All other spans are of transcripts.
    """
    if plan.existing_draft:
        return [append_sources(plan.existing_draft, plan.sources, matter_index, interpreter)]
    source, *later_sources = plan.sources
    if plan.reason is VersionReason.DRAFTED:
        drafts = draft_documents(source.text, source.context, matter_index, interpreter)
    else:
        drafts = [draft_single_document(source.text, source.context, matter_index, interpreter)]
    for draft in drafts:
        link_to_transcript(draft.content, source, draft.segment_span)
    return [append_sources(drafts[0], later_sources, matter_index, interpreter), *drafts[1:]]


def append_sources(
    draft: ComposedDraft, sources: list[SourceText], matter_index: MatterIndex, interpreter: Interpreter
) -> ComposedDraft:
    content = draft.content
    for source in sources:
        context = replace(source.context, hint_type=draft.type, chosen_matter_id=draft.matter_id)
        content = extend_content(content, source.text, source.index, context, matter_index, interpreter)
        link_to_transcript(content, source, SourceSpan(start=0, end=len(source.text)))
    return replace(draft, content=content)
