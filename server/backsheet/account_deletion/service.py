from sqlalchemy import delete, select

from backsheet.audit.recording import record_audit_event
from backsheet.core.clock import get_current_time
from backsheet.core.enums import MemberStatus, Role
from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.exports.service import discard_exports
from backsheet.models.users import EmailLink, User
from backsheet.models.workspaces import Member, Workspace


def delete_account(unit: UnitOfWork, user: User, device_name: str | None) -> None:
    """Delete the user and their sessions, and mark each workspace that they own for the purge job."""
    # Links are locked before the user, as when a link is opened.
    if not user.is_email_released:
        unit.session.execute(
            delete(EmailLink).where(EmailLink.email == user.email, EmailLink.member_id.is_(None))
        )
    # The lock waits for any membership that is being created, so that the query below finds it.
    unit.session.execute(select(User.id).where(User.id == user.id).with_for_update())
    memberships = unit.session.execute(
        select(Workspace, Member)
        .join(Member, Member.workspace_id == Workspace.id)
        .where(Member.user_id == user.id)
    ).all()
    for workspace, member in memberships:
        end_membership(WorkspaceScope(unit, workspace, member, device_name))

    unit.session.execute(delete(User).where(User.id == user.id))


def end_membership(scope: WorkspaceScope) -> None:
    """The member keeps only a display name, so that the audit trail still reads."""
    member = scope.member
    if member.role is Role.OWNER:
        discard_exports(scope.unit, scope.workspace.id)
        scope.workspace.deleted_at = get_current_time()
    if member.status is MemberStatus.ACTIVE:
        record_audit_event(scope, "member.account_deleted", member.id)
        # Every open socket of the workspace checks its access again on this event.
        scope.publish_event("member.updated", member.id)
    member.status = MemberStatus.REMOVED
    member.email = member.sign_off = ""
