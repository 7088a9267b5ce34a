import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from backsheet.core.schemas import ApiModel, EmailAddress, RequiredText
from backsheet.models.users import LinkPurpose
from backsheet.workspaces.schemas import WorkspaceCreate


def remove_non_digits(text: str) -> str:
    return re.sub(r"\D", "", text)


Password = Annotated[str, StringConstraints(max_length=256, strip_whitespace=False)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]
Token = Annotated[str, StringConstraints(max_length=2000)]
Code = Annotated[str, StringConstraints(max_length=100), AfterValidator(remove_non_digits)]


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


class LinkRequest(ApiModel):
    email: EmailAddress
    purpose: Literal[LinkPurpose.SIGN_IN, LinkPurpose.VERIFICATION, LinkPurpose.PASSWORD_RESET] = (
        LinkPurpose.SIGN_IN
    )


class LinkCredentials(ApiModel):
    """Either the `token` of an emailed link, or the `code` that was sent to `email`."""

    token: Token | None = None
    email: EmailAddress | None = None
    code: Code | None = None


class LinkVerification(LinkCredentials):
    # A signed-out caller needs one of these two if the address belongs to an unverified account.
    password: Password | None = None
    start_new_account: bool = False


class PasswordReset(LinkVerification):
    new_password: NewPassword


class PasswordChange(ApiModel):
    # Ignored for a user who has no password yet.
    current_password: Password = ""
    new_password: NewPassword


class EmailChange(ApiModel):
    email: EmailAddress


class UserUpdate(ApiModel):
    display_name: RequiredText | None = None
    analytics_opt_in: bool | None = None


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    is_email_verified: bool
    has_password: bool
    analytics_opt_in: bool
