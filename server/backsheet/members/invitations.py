"""Invites a person by email, and makes them a member when they accept."""

from uuid import UUID

from sqlalchemy import or_

from backsheet.auth.link_sign_in import verify_own_email
from backsheet.auth.links import create_email_link, lock_email_link
from backsheet.auth.schemas import LinkCredentials
from backsheet.auth.service import require_verified_email
from backsheet.core.enums import MemberStatus
from backsheet.core.errors import ConflictError, NotFoundError
from backsheet.core.rate_limits import RateLimit, enforce_rate_limit
from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.members.schemas import MemberInvitation
from backsheet.members.service import delete_invitation_links, lock_editable_member, record_member_change
from backsheet.models.users import LinkPurpose, User
from backsheet.models.workspaces import Member, Workspace

INVITATION_LIMIT = RateLimit("invitations", max_count=30, window_minutes=60)


def invite_member(scope: WorkspaceScope, inviter: User, invitation: MemberInvitation) -> Member:
    """Inviting an address again sends a new email, and reuses the row of a removed member."""
    require_verified_email(inviter)
    # The lock keeps concurrent invitations of one address from creating two members.
    scope.session.refresh(scope.workspace, with_for_update={"key_share": True})
    member = find_member_by_email(scope, invitation.email) or Member(
        workspace_id=scope.workspace.id, email=invitation.email, display_name=invitation.email
    )
    require_not_active(member)
    member.role = invitation.role
    member.status = MemberStatus.INVITED
    scope.session.add(member)
    scope.session.flush()
    send_invitation(scope, member)
    record_member_change(scope, "member.invited", member, role=member.role)
    return member


def resend_invitation(scope: WorkspaceScope, member_id: UUID) -> Member:
    member = lock_editable_member(scope, member_id)
    require_not_active(member)
    send_invitation(scope, member)
    record_member_change(scope, "member.invitation_resent", member)
    return member


def accept_invitation(
    unit: UnitOfWork, user: User, credentials: LinkCredentials, device_name: str | None
) -> Member:
    link = lock_email_link(unit, credentials, [LinkPurpose.INVITATION])
    verify_own_email(unit, user, link.email)
    member = unit.session.get_one(Member, link.member_id, with_for_update={"key_share": True})
    workspace = unit.session.get_one(Workspace, member.workspace_id)
    if workspace.deleted_at or member.status is not MemberStatus.INVITED:
        raise NotFoundError("This invitation has been withdrawn.")

    if member.user_id is None:
        member.user_id = user.id
        member.display_name = user.display_name or user.email
    member.status = MemberStatus.ACTIVE
    scope = WorkspaceScope(unit, workspace, member, device_name)
    delete_invitation_links(scope, member)
    record_member_change(scope, "member.joined", member, role=member.role)
    return member


def find_member_by_email(scope: WorkspaceScope, email: str) -> Member | None:
    """Skip members whose account was deleted: their audit events must not pass to a new person."""
    return scope.session.scalar(
        scope.select_rows(Member).where(
            Member.email == email, or_(Member.status == MemberStatus.INVITED, Member.user_id.is_not(None))
        )
    )


def require_not_active(member: Member) -> None:
    if member.status is MemberStatus.ACTIVE:
        raise ConflictError("This person is already a member.", code="already_member")


def send_invitation(scope: WorkspaceScope, member: Member) -> None:
    enforce_rate_limit(scope.unit, INVITATION_LIMIT, str(scope.workspace.id))
    create_email_link(scope.unit, member.email, LinkPurpose.INVITATION, member_id=member.id)
