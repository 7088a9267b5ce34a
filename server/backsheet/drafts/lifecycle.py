"""Regenerating, archiving and restoring a draft at a member's request."""

from uuid import UUID

from backsheet.audit.recording import record_audit_event
from backsheet.captures.appending import detach_pending_sources
from backsheet.core.errors import ConflictError, InvalidFieldError
from backsheet.core.scope import WorkspaceScope
from backsheet.drafts import state_machine
from backsheet.drafts.locking import (
    lock_draft,
    lock_live_draft,
    require_archived,
    require_unissued,
    require_version,
)
from backsheet.drafts.schemas import CorrectedText, RegenerateRequest
from backsheet.models.drafts import Draft


def can_regenerate(draft: Draft) -> bool:
    return not draft.is_precomposed and draft.issued_fee_note is None


def regenerate_draft(scope: WorkspaceScope, draft_id: UUID, request: RegenerateRequest) -> Draft:
    """Also retries a failed draft."""
    draft = lock_live_draft(scope, draft_id, request.version)
    require_unissued(draft)
    if not can_regenerate(draft):
        raise ConflictError(
            "This draft was made from your fee records, so there is no dictation to draft it from.",
            code="draft_precomposed",
        )
    save_corrected_texts(draft, request.corrected_texts)
    draft.chosen_type = request.type or draft.chosen_type
    draft.version += 1
    state_machine.start_regeneration(scope.unit, draft)
    record_draft_event(scope, "draft.regenerated", draft)
    return draft


def save_corrected_texts(draft: Draft, corrected_texts: list[CorrectedText]) -> None:
    sources = {source.index: source for source in draft.sources}
    for index, correction in enumerate(corrected_texts):
        if correction.source_index not in sources:
            raise InvalidFieldError(f"correctedTexts.{index}.sourceIndex", "This draft has no such source.")
        sources[correction.source_index].corrected_text = correction.text or None


def archive_draft(scope: WorkspaceScope, draft_id: UUID, expected_version: int) -> Draft:
    draft = lock_live_draft(scope, draft_id, expected_version)
    draft.version += 1
    detach_pending_sources(scope.unit, draft)
    state_machine.archive_draft(scope.unit, draft)
    record_draft_event(scope, "draft.archived", draft)
    return draft


def restore_draft(scope: WorkspaceScope, draft_id: UUID, expected_version: int) -> Draft:
    draft = lock_draft(scope, draft_id)
    require_archived(draft)
    require_version(draft, expected_version)
    draft.version += 1
    state_machine.restore_draft(scope.unit, draft)
    record_draft_event(scope, "draft.restored", draft)
    return draft


def record_draft_event(scope: WorkspaceScope, action: str, draft: Draft, **detail: object) -> None:
    record_audit_event(scope, action, draft.id, type=draft.type, version=draft.version, **detail)
