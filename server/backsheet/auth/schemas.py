from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from backsheet.core.schemas import ApiModel, EmailAddress, RequiredText
from backsheet.workspaces.schemas import WorkspaceCreate

Password = Annotated[str, StringConstraints(max_length=256, strip_whitespace=False)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]
Token = Annotated[str, StringConstraints(max_length=2000)]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: RequiredText
    # Omitted by someone who is joining another person's workspace.
    workspace: WorkspaceCreate | None = None


class LoginRequest(ApiModel):
    email: EmailAddress
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Token


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    is_email_verified: bool
    analytics_opt_in: bool
