"""Writes audit events in the transaction of the change that they describe."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.audit import AuditEvent


def record_audit_event(scope: WorkspaceScope, action: str, entity_id: UUID, **detail: object) -> None:
    """Record that the calling member did `action`, which has the form "<entity type>.<past tense verb>".

    Audit events outlive permanent deletion, so `detail` holds ids, counts and field names only.
    """
    record_background_audit_event(
        scope.unit,
        scope.workspace.id,
        scope.member.id,
        action,
        entity_id,
        device_name=scope.device_name,
        **detail,
    )


def record_background_audit_event(
    unit: UnitOfWork,
    workspace_id: UUID,
    actor_id: UUID | None,
    action: str,
    entity_id: UUID,
    **detail: object,
) -> None:
    """Record `action` outside a request. `actor_id` is the member on whose behalf the job runs, if any."""
    unit.session.add(
        AuditEvent(
            workspace_id=workspace_id,
            actor_id=actor_id,
            action=action,
            entity_type=action.partition(".")[0],
            entity_id=entity_id,
            detail={
                to_camel(name): to_jsonable_python(value)
                for name, value in detail.items()
                if value is not None
            },
        )
    )
