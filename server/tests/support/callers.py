"""Signed-in users who call the API as the app does."""

from functools import partialmethod
from uuid import UUID, uuid4

from backsheet.core.clock import get_current_time
from backsheet.core.enums import MemberStatus
from backsheet.models.users import User
from backsheet.models.workspaces import Member

PASSWORD = "correct horse battery"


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


def sign_up_user(client, display_name, *, is_verified=True, **fields):
    email = f"{uuid4().hex}@example.com"
    body = {"email": email, "password": PASSWORD, "displayName": display_name, **fields}
    caller = Caller(client, email, read_json(client.post("/auth/signup", json=body)))
    if is_verified:
        with client.app.state.context.begin() as unit:
            unit.session.get(User, caller.user_id).email_verified_at = get_current_time()
    return caller


def sign_up_owner(client, display_name="Aoife Brennan", *, jurisdiction="ireland", is_verified=True):
    workspace = {"name": display_name, "chambersName": "Law Library", "jurisdiction": jurisdiction}
    owner = sign_up_user(client, display_name, is_verified=is_verified, workspace=workspace)
    membership = read_json(owner.get("/workspaces"))["items"][0]["membership"]
    owner.workspace_id, owner.member_id = UUID(membership["workspaceId"]), UUID(membership["id"])
    return owner


def add_member(owner, role, display_name):
    caller = sign_up_user(owner.client, display_name)
    caller.workspace_id, caller.member_id = owner.workspace_id, uuid4()
    with owner.client.app.state.context.begin() as unit:
        unit.session.add(
            Member(
                id=caller.member_id,
                workspace_id=owner.workspace_id,
                user_id=caller.user_id,
                role=role,
                status=MemberStatus.ACTIVE,
                email=caller.email,
                display_name=display_name,
            )
        )
    return caller
