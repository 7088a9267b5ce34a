"""Links a submitted capture to a draft: a new one, or the target of "Dictate more"."""

from backsheet.core.clock import to_local_date
from backsheet.core.enums import DocumentType, DraftStatus
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.drafts.state_machine import finish_processing, start_processing
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft, DraftSource


def insert_empty_draft(unit: UnitOfWork, capture: Capture) -> Draft:
    draft = Draft(
        workspace_id=capture.workspace_id,
        capture_id=capture.id,
        matter_id=capture.matter_id,
        type=capture.hint_type or DocumentType.NOTE,
        document_date=to_local_date(capture.captured_at),
        sources=[DraftSource(index=0, capture=capture)],
    )
    unit.session.add(draft)
    unit.session.flush()
    return draft


def start_new_draft(unit: UnitOfWork, capture: Capture) -> Draft:
    draft = insert_empty_draft(unit, capture)
    start_processing(unit, draft)
    return draft


def has_been_drafted(draft: Draft) -> bool:
    return any(source.segment_span for source in draft.sources)


def can_append_to(draft: Draft) -> bool:
    is_final = draft.sent_at is not None or draft.issued_fee_note is not None
    return draft.status is not DraftStatus.ARCHIVED and not is_final and has_been_drafted(draft)


def append_capture(unit: UnitOfWork, draft: Draft, capture: Capture) -> None:
    """`draft` must be locked."""
    draft.sources.append(DraftSource(index=draft.sources[-1].index + 1, capture=capture))
    start_processing(unit, draft)


def list_pending_sources(draft: Draft) -> list[DraftSource]:
    """List the sources whose words have not reached the draft yet."""
    return [source for source in draft.sources if source.segment_span is None]


def detach_pending_sources(unit: UnitOfWork, draft: Draft) -> list[Draft]:
    """Give each unfinished "Dictate more" capture a draft of its own, and let `draft` continue without it.

    Return the new drafts in capture order. `draft` must be locked.
    """
    pending_sources = list_pending_sources(draft)
    if not pending_sources or not has_been_drafted(draft):
        return []
    captures = [source.capture for source in pending_sources]
    draft.sources = [source for source in draft.sources if source not in pending_sources]
    if draft.is_regenerating:
        start_processing(unit, draft)
    else:
        finish_processing(unit, draft)
    return [start_new_draft(unit, capture) for capture in captures]
