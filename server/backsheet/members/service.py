from uuid import UUID

from sqlalchemy import delete

from backsheet.audit.recording import record_audit_event
from backsheet.core.enums import MemberStatus, Role
from backsheet.core.errors import ConflictError, NotFoundError
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.core.updates import apply_update
from backsheet.members.schemas import ProfileUpdate
from backsheet.models.users import EmailLink
from backsheet.models.workspaces import Member


def list_members(scope: WorkspaceScope, page_request: PageRequest) -> RowPage[Member]:
    statement = scope.select_rows(Member).where(Member.status != MemberStatus.REMOVED)
    return fetch_page(
        scope.session, statement, page_request, [Member.created_at, Member.id], descending=False
    )


def update_profile(scope: WorkspaceScope, update: ProfileUpdate) -> Member:
    if changed_fields := apply_update(scope.member, update):
        record_member_change(scope, "member.updated", scope.member, fields=changed_fields)
    return scope.member


def change_member_role(scope: WorkspaceScope, member_id: UUID, role: Role) -> Member:
    member = lock_editable_member(scope, member_id)
    if member.role is not role:
        member.role = role
        record_member_change(scope, "member.role_changed", member, role=role)
    return member


def remove_member(scope: WorkspaceScope, member_id: UUID) -> None:
    """End a membership or withdraw an invitation. The row stays, so that the audit trail keeps the name."""
    # Links are locked before members, as in accept_invitation. A refusal below rolls this back.
    delete_invitation_links(scope, scope.get_row(Member, member_id))
    member = lock_editable_member(scope, member_id)
    member.status = MemberStatus.REMOVED
    record_member_change(scope, "member.removed", member)


def lock_editable_member(scope: WorkspaceScope, member_id: UUID) -> Member:
    member = scope.get_row(Member, member_id, for_update=True)
    if member.status is MemberStatus.REMOVED:
        raise NotFoundError("This person is no longer a member.")
    if member.role is Role.OWNER:
        raise ConflictError("The owner's membership cannot be changed.", code="member_is_owner")
    return member


def delete_invitation_links(scope: WorkspaceScope, member: Member) -> None:
    scope.session.execute(delete(EmailLink).where(EmailLink.member_id == member.id))


def record_member_change(scope: WorkspaceScope, action: str, member: Member, **detail: object) -> None:
    record_audit_event(scope, action, member.id, **detail)
    scope.publish_event("member.updated", member.id)
