from collections.abc import Collection, Sequence
from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import joinedload

from backsheet.audit.schemas import AuditEventResponse
from backsheet.core.clock import LOCAL_TIME_ZONE
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.schemas import Page
from backsheet.core.scope import WorkspaceScope
from backsheet.models.actions import Action
from backsheet.models.audit import AuditEvent
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.matters import Matter
from backsheet.models.payments import Payment
from backsheet.models.vocabulary import VocabularyTerm
from backsheet.models.workspaces import Member

# The text that identifies each kind of entity to the user.
ENTITY_NAMES = union_all(
    select(Action.workspace_id, Action.id, Action.text.label("name")),
    select(Dispatch.workspace_id, Dispatch.id, Draft.title).join(Draft, Dispatch.draft_id == Draft.id),
    select(Draft.workspace_id, Draft.id, Draft.title),
    select(IssuedFeeNote.workspace_id, IssuedFeeNote.id, IssuedFeeNote.number),
    select(Matter.workspace_id, Matter.id, Matter.title),
    select(Member.workspace_id, Member.id, Member.display_name),
    select(Payment.workspace_id, Payment.id, IssuedFeeNote.number).join(IssuedFeeNote),
    select(VocabularyTerm.workspace_id, VocabularyTerm.id, VocabularyTerm.term),
).subquery()


def list_audit_events(
    scope: WorkspaceScope,
    page_request: PageRequest,
    *,
    actor_id: UUID | None,
    actions: Sequence[str],
    from_date: date | None,
    to_date: date | None,
) -> Page[AuditEventResponse]:
    """List events newest first. `from_date` and `to_date` are inclusive local dates."""
    statement = scope.select_rows(AuditEvent).options(joinedload(AuditEvent.actor))
    if actor_id:
        statement = statement.where(AuditEvent.actor_id == actor_id)
    if actions:
        statement = statement.where(AuditEvent.action.in_(actions))
    if from_date:
        start_time = datetime.combine(from_date, time.min, LOCAL_TIME_ZONE)
        statement = statement.where(AuditEvent.created_at >= start_time)
    if to_date:
        end_time = datetime.combine(to_date, time.max, LOCAL_TIME_ZONE)
        statement = statement.where(AuditEvent.created_at <= end_time)

    rows = fetch_page(scope.session, statement, page_request, [AuditEvent.created_at, AuditEvent.id])
    page = Page[AuditEventResponse].model_validate(rows)
    entity_names = load_entity_names(scope, {event.entity_id for event in page.items})
    for event in page.items:
        event.entity_name = entity_names.get(event.entity_id)
    return page


def load_entity_names(scope: WorkspaceScope, entity_ids: Collection[UUID]) -> dict[UUID, str]:
    """Clients choose some ids, so an entity's id may also exist in another workspace."""
    statement = select(ENTITY_NAMES).where(
        ENTITY_NAMES.c.workspace_id == scope.workspace.id, ENTITY_NAMES.c.id.in_(entity_ids)
    )
    return {row.id: row.name for row in scope.session.execute(statement)}


def list_audit_actors(scope: WorkspaceScope, page_request: PageRequest) -> RowPage[Member]:
    """List the members who have acted, removed members included."""
    has_events = select(AuditEvent.id).where(AuditEvent.actor_id == Member.id).exists()
    statement = scope.select_rows(Member).where(has_events)
    return fetch_page(
        scope.session, statement, page_request, [Member.created_at, Member.id], descending=False
    )
