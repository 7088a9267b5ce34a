from uuid import UUID

from backsheet.core.enums import MemberStatus, Role
from backsheet.core.schemas import ApiModel


class MemberResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    user_id: UUID | None
    role: Role
    status: MemberStatus
    email: str
    display_name: str
    sign_off: str
