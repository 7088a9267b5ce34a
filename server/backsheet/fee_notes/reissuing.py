"""Corrects an issued fee note by cancelling it and starting a new draft from its content."""

from decimal import Decimal
from uuid import UUID

from backsheet.audit.recording import record_audit_event
from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.errors import ConflictError
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.checks import require_no_dispatch_in_progress
from backsheet.drafts.content import read_content, write_content
from backsheet.drafts.lifecycle import record_draft_event
from backsheet.drafts.locking import lock_live_draft
from backsheet.drafts.state_machine import finish_processing
from backsheet.models.drafts import Draft, DraftSource, VersionReason
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.subscriptions.service import require_entitlement


def reissue_fee_note(scope: WorkspaceScope, draft_id: UUID, expected_version: int) -> Draft:
    """Return the replacement draft. A repeated request returns the same one."""
    draft = lock_live_draft(scope, draft_id, expected_version)
    if draft.issued_fee_note is None:
        raise ConflictError(
            "Only an issued fee note can be cancelled and reissued.", code="fee_note_not_issued"
        )
    issued = scope.get_row(IssuedFeeNote, draft.issued_fee_note.id, for_update=True)
    if issued.replacement_draft_id:
        return scope.get_row(Draft, issued.replacement_draft_id)

    # Without it, the fee note would be cancelled and its replacement could not be issued.
    require_entitlement(scope)
    if issued.cancelled_at is None:
        require_no_dispatch_in_progress(scope, draft)
        cancel_fee_note(scope, issued)
    replacement = duplicate_draft(scope, draft)
    issued.replacement_draft_id = replacement.id
    scope.publish_event("draft.updated", draft.id)
    return replacement


def cancel_fee_note(scope: WorkspaceScope, issued: IssuedFeeNote) -> None:
    if issued.balance != issued.total:
        raise ConflictError(
            "Undo the payments and write-offs recorded against this fee note in Fees first, "
            "then record them against the new one.",
            code="fee_note_has_payments",
        )
    issued.cancelled_at = get_current_time()
    issued.balance = Decimal(0)
    record_audit_event(scope, "fee_note.cancelled", issued.id, sequence_number=issued.sequence_number)


def duplicate_draft(scope: WorkspaceScope, draft: Draft) -> Draft:
    """The duplicate shares the captures of `draft`, so that Source still shows what was dictated."""
    duplicate = Draft(
        workspace_id=draft.workspace_id,
        capture=draft.capture,
        sources=[
            DraftSource(
                index=source.index,
                capture=source.capture,
                segment_span=source.segment_span,
                corrected_text=source.corrected_text,
            )
            for source in draft.sources
        ],
        matter=draft.matter,
        type=draft.type,
        document_date=to_local_date(get_current_time()),
        instruction=draft.instruction,
        is_precomposed=draft.is_precomposed,
    )
    scope.session.add(duplicate)
    scope.session.flush()
    write_content(scope.unit, duplicate, read_content(draft), VersionReason.DRAFTED, scope.member.id)
    finish_processing(scope.unit, duplicate)
    record_draft_event(scope, "draft.created", duplicate)
    return duplicate
