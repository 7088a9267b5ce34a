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

# Each selects an entity's id and the text that identifies it to the user.
ENTITY_NAMES = union_all(
    select(Action.id.label("id"), Action.text.label("name")),
    select(Dispatch.id, Draft.title).join_from(Dispatch, Draft, Dispatch.draft_id == Draft.id),
    select(Draft.id, Draft.title),
    select(IssuedFeeNote.id, IssuedFeeNote.number),
    select(Matter.id, Matter.title),
    select(Member.id, Member.display_name),
    select(Payment.id, IssuedFeeNote.number).join_from(Payment, IssuedFeeNote),
    select(VocabularyTerm.id, VocabularyTerm.term),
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
    rows = scope.session.execute(select(ENTITY_NAMES).where(ENTITY_NAMES.c.id.in_(entity_ids)))
    return {row.id: row.name for row in rows}


def list_audit_actors(scope: WorkspaceScope, page_request: PageRequest) -> RowPage[Member]:
    """List the members who have acted, removed members included."""
    has_events = select(AuditEvent.id).where(AuditEvent.actor_id == Member.id).exists()
    statement = scope.select_rows(Member).where(has_events)
    return fetch_page(
        scope.session, statement, page_request, [Member.created_at, Member.id], descending=False
    )
