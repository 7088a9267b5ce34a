"""Signed-in users who call the API as the app does."""

from functools import partialmethod
from uuid import UUID, uuid4

from backsheet.auth.passwords import hash_password
from backsheet.auth.service import save_user
from backsheet.auth.sessions import start_auth_session
from backsheet.core.clock import get_current_time
from backsheet.core.enums import MemberStatus
from backsheet.models.users import User
from backsheet.models.workspaces import Member
from backsheet.workspaces.schemas import WorkspaceCreate
from backsheet.workspaces.service import create_workspace

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)


def read_json(response):
    """Return the body of a successful response; fail the test with the error otherwise."""
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


class Caller:
    """A path without a leading slash is relative to the caller's workspace: `owner.get("matters")`."""

    def __init__(self, client, email, tokens):
        self.client = client
        self.email = email
        self.access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]
        self.user_id = UUID(read_json(self.get("/users/me"))["id"])
        self.workspace_id = None
        self.member_id = None

    def request(self, method, path, headers=None, **options):
        url = path if path.startswith("/") else f"/workspaces/{self.workspace_id}/{path}".rstrip("/")
        all_headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.client.request(method, url, headers=all_headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def generate_email_address():
    return f"{uuid4().hex}@example.com"


def sign_up_user(client, display_name, *, is_verified=True, workspace=None):
    """Bypass the sign-up route, so that a test starts with no job and no email."""
    user = User(
        email=generate_email_address(),
        display_name=display_name,
        password_hash=PASSWORD_HASH,
        email_verified_at=get_current_time() if is_verified else None,
    )
    with client.app.state.context.begin() as unit:
        save_user(unit.session, user)
        if workspace:
            create_workspace(unit, user, WorkspaceCreate(**workspace), device_name=None)
        tokens = start_auth_session(unit, user)
    return Caller(client, user.email, tokens.model_dump(by_alias=True))


def sign_up_owner(client, display_name="Aoife Brennan", *, jurisdiction="ireland", is_verified=True):
    workspace = {"name": display_name, "chambersName": "Law Library", "jurisdiction": jurisdiction}
    owner = sign_up_user(client, display_name, is_verified=is_verified, workspace=workspace)
    membership = read_json(owner.get("/workspaces"))["items"][0]["membership"]
    owner.workspace_id, owner.member_id = UUID(membership["workspaceId"]), UUID(membership["id"])
    return owner


def join_workspace(caller, workspace_id, role, display_name):
    """Return the id of the new member."""
    member = Member(
        workspace_id=workspace_id,
        user_id=caller.user_id,
        role=role,
        status=MemberStatus.ACTIVE,
        email=caller.email,
        display_name=display_name,
    )
    with caller.client.app.state.context.begin() as unit:
        unit.session.add(member)
    return member.id


def add_member(owner, role, display_name):
    caller = sign_up_user(owner.client, display_name)
    caller.workspace_id = owner.workspace_id
    caller.member_id = join_workspace(caller, owner.workspace_id, role, display_name)
    return caller
