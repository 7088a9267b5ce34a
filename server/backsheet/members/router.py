from uuid import UUID

from fastapi import APIRouter

from backsheet.auth.schemas import LinkCredentials
from backsheet.core.schemas import Page
from backsheet.members import invitations, service
from backsheet.members.schemas import MemberInvitation, MemberResponse, ProfileUpdate, RoleUpdate
from backsheet.web.dependencies import (
    CurrentUser,
    DeviceName,
    OwnerScope,
    PageQuery,
    RequestUnit,
    ViewerScope,
)

router = APIRouter(tags=["members"])

MEMBERS_PATH = "/workspaces/{workspace_id}/members"


@router.get(MEMBERS_PATH)
def list_members(scope: OwnerScope, page_request: PageQuery) -> Page[MemberResponse]:
    return Page[MemberResponse].model_validate(service.list_members(scope, page_request))


@router.post(MEMBERS_PATH, status_code=201)
def invite_member(scope: OwnerScope, user: CurrentUser, body: MemberInvitation) -> MemberResponse:
    return MemberResponse.model_validate(invitations.invite_member(scope, user, body))


@router.patch(MEMBERS_PATH + "/me")
def update_profile(scope: ViewerScope, body: ProfileUpdate) -> MemberResponse:
    return MemberResponse.model_validate(service.update_profile(scope, body))


@router.patch(MEMBERS_PATH + "/{member_id}")
def change_member_role(scope: OwnerScope, member_id: UUID, body: RoleUpdate) -> MemberResponse:
    return MemberResponse.model_validate(service.change_member_role(scope, member_id, body.role))


@router.delete(MEMBERS_PATH + "/{member_id}", status_code=204)
def remove_member(scope: OwnerScope, member_id: UUID) -> None:
    service.remove_member(scope, member_id)


@router.post(MEMBERS_PATH + "/{member_id}/resend")
def resend_invitation(scope: OwnerScope, member_id: UUID) -> MemberResponse:
    return MemberResponse.model_validate(invitations.resend_invitation(scope, member_id))


@router.post("/invitations/accept")
def accept_invitation(
    unit: RequestUnit, user: CurrentUser, device_name: DeviceName, body: LinkCredentials
) -> MemberResponse:
    """Join as the signed-in user, whose address must be the invited one."""
    return MemberResponse.model_validate(invitations.accept_invitation(unit, user, body, device_name))
