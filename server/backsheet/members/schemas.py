from typing import Literal
from uuid import UUID

from backsheet.core.enums import MemberStatus, Role
from backsheet.core.schemas import ApiModel, EmailAddress, MultilineText, RequiredText

AssignableRole = Literal[Role.CLERK, Role.VIEWER]


class MemberInvitation(ApiModel):
    email: EmailAddress
    role: AssignableRole


class RoleUpdate(ApiModel):
    role: AssignableRole


class ProfileUpdate(ApiModel):
    display_name: RequiredText | None = None
    sign_off: MultilineText | None = None


class MemberResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    user_id: UUID | None
    role: Role
    status: MemberStatus
    email: str
    display_name: str
    sign_off: str
