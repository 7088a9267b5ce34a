"""Applies a member's edit to a draft."""

from uuid import UUID

from pydantic.alias_generators import to_camel

from backsheet.actions.mirroring import list_action_blocks
from backsheet.core.enums import DocumentType
from backsheet.core.errors import InvalidFieldError
from backsheet.core.scope import WorkspaceScope
from backsheet.documents.content import DraftContent
from backsheet.drafts.content import read_content, write_content
from backsheet.drafts.fee_line_edits import validate_fee_lines
from backsheet.drafts.lifecycle import record_draft_event
from backsheet.drafts.locking import lock_editable_draft
from backsheet.drafts.review_flags import list_open_flags
from backsheet.drafts.schemas import DraftUpdate
from backsheet.drafts.state_machine import clear_failure
from backsheet.models.drafts import Draft, VersionReason
from backsheet.models.matters import Matter
from backsheet.pipeline.stages.composition.refiling import apply_matter
from backsheet.pipeline.workspace_context import build_matter_record
from backsheet.templates.service import get_template

# Matching action blocks to their rows is quadratic.
MAX_ACTION_COUNT = 500


def update_draft(scope: WorkspaceScope, draft_id: UUID, update: DraftUpdate) -> Draft:
    draft = lock_editable_draft(scope, draft_id, update.version)
    if update.fee_lines and draft.type is not DocumentType.FEE_NOTE and not draft.fee_lines:
        raise InvalidFieldError("feeLines", "Only a fee note has fee lines.")
    previous = read_content(draft)
    content = apply_edits(previous, update)
    changed_fields = [to_camel(name) for name, value in content if value != getattr(previous, name)]
    if changed_fields:
        clear_failure(scope.unit, draft)

    if "matter_id" in update.model_fields_set and update.matter_id != draft.matter_id:
        content = refile_draft(scope, draft, content, update.matter_id)
        changed_fields.append("matterId")

    draft.version += 1
    write_content(scope.unit, draft, content, VersionReason.EDITED, scope.member.id)
    record_draft_event(scope, "draft.updated", draft, fields=changed_fields)
    return draft


def apply_edits(previous: DraftContent, update: DraftUpdate) -> DraftContent:
    content = previous.model_copy()
    if update.body is not None:
        if len(list_action_blocks(update.body)) > MAX_ACTION_COUNT:
            raise InvalidFieldError("body.blocks", f"A draft can hold at most {MAX_ACTION_COUNT} actions.")
        content.body = update.body
    if update.fee_lines is not None:
        content.fee_lines = validate_fee_lines(update.fee_lines, previous.fee_lines)
    resolved_ids = set(update.resolved_flag_ids)
    content.review_flags = [
        flag for flag in list_open_flags(previous, content) if flag.id not in resolved_ids
    ]
    return content


def refile_draft(
    scope: WorkspaceScope, draft: Draft, content: DraftContent, matter_id: UUID | None
) -> DraftContent:
    """Move `draft` to the matter, and return `content` addressed from that matter's contacts."""
    previous_matter = draft.matter
    draft.matter = scope.get_row(Matter, matter_id) if matter_id else None
    draft.candidate_matter_ids = []
    return readdress_content(scope, draft, content, previous_matter)


def readdress_content(
    scope: WorkspaceScope, draft: Draft, content: DraftContent, previous_matter: Matter | None
) -> DraftContent:
    """Replace what `content` took from `previous_matter` with the details of the draft's matter."""
    return apply_matter(
        content,
        draft.type,
        build_matter_record(draft.matter) if draft.matter else None,
        build_matter_record(previous_matter) if previous_matter else None,
        get_template(scope.session, draft.workspace_id, draft.type).style_rules,
    )
