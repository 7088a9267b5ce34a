from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from backsheet.audit.recording import record_audit_event
from backsheet.auth.sessions import lock_signed_in_user
from backsheet.core.clock import get_current_time
from backsheet.core.enums import Currency, DocumentType, Jurisdiction, MemberStatus, Role
from backsheet.core.errors import ConflictError
from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.documents.labels import UK_VAT_LEGEND
from backsheet.members.schemas import MemberResponse
from backsheet.models.templates import Template
from backsheet.models.users import User
from backsheet.models.workspaces import Member, Workspace
from backsheet.subscriptions.service import TRIAL_DURATION, get_subscription_status, has_entitlement
from backsheet.workspaces.schemas import WorkspaceCreate, WorkspaceFields, WorkspaceResponse

IRISH_DEFAULTS = {"currency": Currency.EUR, "vat_rate_pct": Decimal(23), "fee_note_legend": ""}
UK_DEFAULTS = {
    "currency": Currency.GBP,
    "vat_rate_pct": Decimal(20),
    "fee_note_legend": UK_VAT_LEGEND,
}
JURISDICTION_DEFAULTS = {
    Jurisdiction.IRELAND: IRISH_DEFAULTS,
    Jurisdiction.ENGLAND_WALES: UK_DEFAULTS,
    Jurisdiction.NORTHERN_IRELAND: UK_DEFAULTS,
}


def create_workspace(
    unit: UnitOfWork, owner: User, request: WorkspaceCreate, device_name: str | None
) -> WorkspaceScope:
    """Create a workspace on trial, with `owner` as its first member and a template for each type."""
    # The lock makes a repeated request wait for the first, and then find its workspace.
    lock_signed_in_user(unit, owner)
    if find_owned_workspace(unit.session, owner):
        raise ConflictError("You already have a practice.", code="workspace_exists")

    defaults = JURISDICTION_DEFAULTS[request.jurisdiction]
    workspace = Workspace(
        **dict(request), **defaults, owner_id=owner.id, trial_ends_at=get_current_time() + TRIAL_DURATION
    )
    unit.session.add(workspace)
    unit.session.flush()

    member = Member(
        workspace_id=workspace.id,
        user_id=owner.id,
        role=Role.OWNER,
        status=MemberStatus.ACTIVE,
        email=owner.email,
        display_name=owner.display_name or request.name,
    )
    unit.session.add(member)
    unit.session.add_all(Template(workspace_id=workspace.id, doc_type=doc_type) for doc_type in DocumentType)
    unit.session.flush()

    scope = WorkspaceScope(unit, workspace, member, device_name)
    record_audit_event(scope, "workspace.created", workspace.id)
    return scope


def find_owned_workspace(session: Session, user: User) -> Workspace | None:
    return session.scalar(select(Workspace).where(Workspace.owner_id == user.id))


def list_workspaces(session: Session, user: User) -> list[WorkspaceResponse]:
    rows = session.execute(
        select(Workspace, Member)
        .join(Member, Member.workspace_id == Workspace.id)
        .where(
            Member.user_id == user.id, Member.status == MemberStatus.ACTIVE, Workspace.deleted_at.is_(None)
        )
        .order_by(Member.created_at)
    )
    return [build_workspace_response(workspace, member) for workspace, member in rows]


def get_owner_member(session: Session, workspace_id: UUID) -> Member:
    """The owner is counsel: documents are issued in this member's display name."""
    return session.scalars(
        select(Member).where(Member.workspace_id == workspace_id, Member.role == Role.OWNER)
    ).one()


def build_workspace_response(workspace: Workspace, member: Member) -> WorkspaceResponse:
    return WorkspaceResponse(
        **dict(WorkspaceFields.model_validate(workspace)),
        subscription_status=get_subscription_status(workspace),
        has_entitlement=has_entitlement(workspace),
        membership=MemberResponse.model_validate(member),
    )
