"""Issuing numbers a fee note and freezes everything that it prints."""

from sqlalchemy import select

from backsheet.audit.recording import record_audit_event
from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.enums import DocumentType
from backsheet.core.scope import WorkspaceScope
from backsheet.documents.fees import compute_fee_totals
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.drafts.content import refresh_filing_fields
from backsheet.fee_notes.withholding import compute_withholding_base
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.workspaces.fee_note_numbers import allocate_fee_note_number


def is_awaiting_issue(draft: Draft) -> bool:
    return draft.type is DocumentType.FEE_NOTE and draft.issued_fee_note is None


def issue_fee_note(scope: WorkspaceScope, draft: Draft, snapshot: DocumentSnapshot) -> DocumentSnapshot:
    """Return `snapshot` with its number and date of issue. `draft` must be locked."""
    sequence_number = allocate_fee_note_number(scope.session, scope.workspace)
    replaced_number = scope.session.scalar(
        select(IssuedFeeNote.number).filter_by(replacement_draft_id=draft.id)
    )
    facts = snapshot.facts.model_copy(
        update={
            "fee_note_number": f"{scope.workspace.fee_note_prefix}{sequence_number:04}",
            "replaced_fee_note_number": replaced_number or "",
            "document_date": to_local_date(get_current_time()),
        }
    )
    totals = compute_fee_totals(snapshot.fee_lines, facts.vat_rate_pct)
    draft.issued_fee_note = IssuedFeeNote(
        **dict(totals),
        workspace_id=scope.workspace.id,
        sequence_number=sequence_number,
        number=facts.fee_note_number,
        issued_on=facts.document_date,
        addressee=facts.addressee,
        payer_name=facts.addressee.firm or facts.addressee.name,
        currency=facts.practice.currency,
        vat_rate_pct=facts.vat_rate_pct,
        withholding_base=compute_withholding_base(snapshot.fee_lines, facts.vat_rate_pct),
        balance=totals.total,
        printed_facts=facts,
    )
    draft.document_date = facts.document_date
    refresh_filing_fields(scope.session, draft)
    scope.session.flush()
    record_audit_event(scope, "fee_note.issued", draft.issued_fee_note.id, sequence_number=sequence_number)
    scope.publish_event("draft.updated", draft.id)
    # Settings shows the next number.
    scope.publish_event("workspace.updated", scope.workspace.id)
    return snapshot.model_copy(update={"facts": facts})
