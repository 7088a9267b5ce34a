"""Changes to a practice's details, VAT settings and fee note numbering."""

from pydantic.alias_generators import to_camel

from backsheet.audit.recording import record_audit_event
from backsheet.core.enums import Jurisdiction
from backsheet.core.errors import InvalidFieldError
from backsheet.core.scope import WorkspaceScope
from backsheet.core.updates import apply_update
from backsheet.models.workspaces import Workspace
from backsheet.workspaces.fee_note_numbers import require_unused_fee_note_number
from backsheet.workspaces.schemas import WorkspaceUpdate
from backsheet.workspaces.service import JURISDICTION_DEFAULTS

NULLABLE_FIELDS = ["vat_number", "default_hourly_rate"]


def update_workspace(scope: WorkspaceScope, update: WorkspaceUpdate) -> None:
    workspace = scope.workspace
    # Issuing a fee note takes the same lock, so the checks below see the latest number.
    scope.session.refresh(workspace, with_for_update={"key_share": True})
    if update.next_fee_note_number:
        require_unused_fee_note_number(workspace, update.next_fee_note_number)
    if update.jurisdiction:
        apply_jurisdiction_defaults(workspace, update.jurisdiction)

    changed_fields = apply_update(workspace, update) + clear_nullable_fields(workspace, update)
    if changed_fields:
        record_audit_event(scope, "workspace.updated", workspace.id, fields=changed_fields)
        scope.publish_event("workspace.updated", workspace.id)


def apply_jurisdiction_defaults(workspace: Workspace, jurisdiction: Jurisdiction) -> None:
    """Reset the currency, VAT rate and legend if `jurisdiction` uses another currency."""
    defaults = JURISDICTION_DEFAULTS[jurisdiction]
    if defaults["currency"] is workspace.currency:
        return
    if workspace.last_issued_fee_note_number:
        raise InvalidFieldError(
            "jurisdiction",
            f"You have issued fee notes in {workspace.currency}, so the currency cannot change.",
        )
    for name, value in defaults.items():
        setattr(workspace, name, value)


def clear_nullable_fields(workspace: Workspace, update: WorkspaceUpdate) -> list[str]:
    """Apply each explicit null of `update`. Return the JSON names of the fields that changed."""
    cleared_fields = []
    for name in NULLABLE_FIELDS:
        is_explicit_null = name in update.model_fields_set and getattr(update, name) is None
        if is_explicit_null and getattr(workspace, name) is not None:
            setattr(workspace, name, None)
            cleared_fields.append(to_camel(name))
    return cleared_fields
