"""Builds the full representation of a draft."""

from backsheet.actions.mirroring import list_draft_actions
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.snapshots import load_snapshot
from backsheet.documents.blocks import BlockType
from backsheet.documents.fees import compute_fee_totals
from backsheet.documents.layout.correspondence import format_sign_off
from backsheet.drafts.content import read_content
from backsheet.drafts.lifecycle import can_regenerate
from backsheet.drafts.queries import list_sibling_drafts
from backsheet.drafts.schemas import DraftResponse, DraftSummary
from backsheet.models.drafts import Draft
from backsheet.models.matters import Matter


def build_draft_response(scope: WorkspaceScope, draft: Draft) -> DraftResponse:
    # Foreign keys such as `matter_id` follow their relationships only at a flush.
    scope.session.flush()
    content = read_content(draft)
    snapshot = load_snapshot(scope, draft)
    facts = snapshot.facts
    return DraftResponse(
        **dict(DraftSummary.model_validate(draft)),
        **dict(content),
        workspace_id=draft.workspace_id,
        template_id=draft.template_id,
        instruction=draft.instruction,
        transcript=draft.capture.transcript or "",
        totals=compute_fee_totals(content.fee_lines, facts.vat_rate_pct),
        vat_rate_pct=facts.vat_rate_pct,
        currency=facts.practice.currency,
        recipients=content.body.recipients,
        attendees=[block.text for block in content.body.blocks if block.type is BlockType.ATTENDEE],
        actions=list_draft_actions(scope.session, draft.id),
        printed_facts=facts,
        printed_date=facts.date_text,
        printed_sign_off=format_sign_off(snapshot.sender),
        can_regenerate=can_regenerate(draft),
        candidate_matters=list_candidate_matters(scope, draft),
        siblings=list_sibling_drafts(scope, draft),
    )


def list_candidate_matters(scope: WorkspaceScope, draft: Draft) -> list[Matter]:
    """Keep the interpreter's order: the most plausible matter first."""
    if not draft.candidate_matter_ids:
        return []
    statement = scope.select_rows(Matter).where(Matter.id.in_(draft.candidate_matter_ids))
    matters = scope.session.scalars(statement)
    return sorted(matters, key=lambda matter: draft.candidate_matter_ids.index(matter.id))
