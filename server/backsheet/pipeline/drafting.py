"""The job that takes a draft from processing to ready."""

from functools import partial

from backsheet.audit.recording import record_background_audit_event
from backsheet.captures.appending import insert_empty_draft, list_pending_sources
from backsheet.core.unit_of_work import ServerContext, UnitOfWork
from backsheet.drafts.content import write_content
from backsheet.drafts.state_machine import finish_processing, start_processing
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft, VersionReason
from backsheet.models.matters import Matter
from backsheet.pipeline.attempts import Attempt, claim_step, complete_step, lock_processing_draft, renew_claim
from backsheet.pipeline.drafting_plan import compose_drafts, get_segment_span, load_plan
from backsheet.pipeline.jobs import PROCESS_DRAFT
from backsheet.pipeline.recognition.scheduling import find_unrecognized_capture, recognize_media
from backsheet.pipeline.source_text import SourceText
from backsheet.pipeline.stages.contracts import ComposedDraft
from backsheet.pipeline.time_limited_interpreter import TimeLimitedInterpreter
from backsheet.pipeline.workspace_context import load_matter_index


def process_draft(context: ServerContext, attempt: Attempt) -> None:
    """If a source has no transcript yet, start recognition, which enqueues this job again when it ends."""
    with context.begin() as unit:
        draft = lock_processing_draft(unit, attempt)
        if draft is None:
            return
        if capture := find_unrecognized_capture(draft):
            recognize_media(unit, draft, capture.id)
            return
        if not claim_step(unit, draft, PROCESS_DRAFT.name):
            return
        plan = load_plan(unit.session, draft)

    matter_index = load_matter_index(context, draft.workspace_id)
    interpreter = TimeLimitedInterpreter(
        context.adapters.interpreter, partial(renew_claim, context, attempt, PROCESS_DRAFT.name)
    )
    composed_drafts = compose_drafts(plan, matter_index, interpreter)

    with context.begin() as unit:
        draft = lock_processing_draft(unit, attempt)
        if draft is None:
            return
        if draft.version != plan.draft_version:
            # Saving would overwrite a change that the plan does not include.
            start_processing(unit, draft)
        elif plan.reason is VersionReason.DRAFTED:
            save_new_drafts(unit, draft, composed_drafts, plan.sources[0])
        else:
            record_appended_sources(unit, draft)
            save_draft(unit, draft, composed_drafts[0], plan.reason)
        complete_step(unit, draft, PROCESS_DRAFT.name, PROCESS_DRAFT.queue)


def save_new_drafts(
    unit: UnitOfWork, first_draft: Draft, composed_drafts: list[ComposedDraft], source: SourceText
) -> None:
    capture = first_draft.sources[0].capture
    drafts = [first_draft, *(insert_empty_draft(unit, capture) for _ in composed_drafts[1:])]
    for draft, composed_draft in zip(drafts, composed_drafts, strict=True):
        draft.sources[0].corrected_text = source.get_correction(composed_draft.segment_span)
        # Like the transcript, these two never change afterwards.
        draft.instruction = composed_draft.instruction
        draft.sources[0].segment_span = source.locate_span(composed_draft.segment_span)
        save_draft(unit, draft, composed_draft, VersionReason.DRAFTED)
        record_drafting_event(unit, "draft.created", draft, capture)


def record_appended_sources(unit: UnitOfWork, draft: Draft) -> None:
    pending_sources = list_pending_sources(draft)
    for source in pending_sources:
        source.segment_span = get_segment_span(source)
        record_drafting_event(unit, "draft.appended", draft, source.capture)
    if pending_sources:
        # A device that has not seen the addition must get a version conflict, not overwrite it.
        draft.version += 1


def save_draft(unit: UnitOfWork, draft: Draft, composed_draft: ComposedDraft, reason: VersionReason) -> None:
    draft.type = composed_draft.type
    draft.matter = unit.session.get(Matter, composed_draft.matter_id) if composed_draft.matter_id else None
    draft.candidate_matter_ids = list(composed_draft.candidate_matter_ids)
    draft.progress_pct = 0
    write_content(unit, draft, composed_draft.content, reason)
    finish_processing(unit, draft)


def record_drafting_event(unit: UnitOfWork, action: str, draft: Draft, capture: Capture) -> None:
    record_background_audit_event(
        unit, draft.workspace_id, capture.author_id, action, draft.id, capture_id=capture.id
    )
