from concurrent.futures import ThreadPoolExecutor

import pytest

from backsheet.core.clock import get_current_time
from backsheet.members.invitations import INVITATION_LIMIT
from backsheet.models.workspaces import Workspace
from tests.support.callers import generate_email_address, read_json, sign_up_owner, sign_up_user
from tests.support.email_links import receive_link, request_link, update_all_links


@pytest.fixture
def invitee(client):
    return sign_up_user(client, "Declan Moore", is_verified=False)


def invite_member(owner, email, role="clerk"):
    return owner.post("members", json={"email": email, "role": role})


def accept_invitation(invitee):
    token = receive_link(invitee.client, invitee.email).token
    return invitee.post("/invitations/accept", json={"token": token})


def test_accepted_invitation_gives_the_invited_role(owner, invitee):
    invite_member(owner, invitee.email.upper(), "viewer")

    member = read_json(accept_invitation(invitee))

    assert (member["role"], member["status"], member["displayName"]) == ("viewer", "active", "Declan Moore")


def test_invitation_can_be_accepted_with_its_code(client, owner, invitee):
    invite_member(owner, invitee.email)
    body = {"email": invitee.email, "code": receive_link(client, invitee.email).code}

    assert read_json(invitee.post("/invitations/accept", json=body))["status"] == "active"


def test_accepting_verifies_the_address(owner, invitee):
    invite_member(owner, invitee.email)

    accept_invitation(invitee)

    assert read_json(invitee.get("/users/me"))["isEmailVerified"]


def test_account_with_the_invited_address_has_no_access_before_accepting(owner, invitee):
    invite_member(owner, invitee.email)

    assert invitee.get(f"/workspaces/{owner.workspace_id}").status_code == 404


def test_forwarded_invitation_is_refused(client, owner, other_owner, invitee):
    invite_member(owner, invitee.email)

    response = other_owner.post(
        "/invitations/accept", json={"token": receive_link(client, invitee.email).token}
    )

    assert response.json()["code"] == "wrong_account"


def test_invitation_token_signs_nobody_in(client, owner, other_owner):
    invite_member(owner, other_owner.email)

    response = client.post("/auth/link/verify", json={"token": receive_link(client, other_owner.email).token})

    assert response.json()["code"] == "invalid_link"


def test_sign_in_token_accepts_no_invitation(client, owner, invitee):
    invite_member(owner, invitee.email)

    response = invitee.post("/invitations/accept", json={"token": request_link(client, invitee.email).token})

    assert response.json()["code"] == "invalid_link"


def test_expired_invitation_is_refused(context, run_jobs, owner, invitee):
    invite_member(owner, invitee.email)
    run_jobs()
    update_all_links(context, expires_at=get_current_time())

    assert accept_invitation(invitee).json()["code"] == "invalid_link"


def test_expired_invitation_can_be_resent(context, owner, invitee):
    member = read_json(invite_member(owner, invitee.email))
    update_all_links(context, expires_at=get_current_time())

    owner.post(f"members/{member['id']}/resend")

    assert accept_invitation(invitee).is_success


def test_withdrawn_invitation_is_refused(run_jobs, owner, invitee):
    member = read_json(invite_member(owner, invitee.email))
    run_jobs()

    owner.delete(f"members/{member['id']}")

    assert accept_invitation(invitee).json()["code"] == "invalid_link"


def test_invitation_to_a_deleted_workspace_is_refused(context, run_jobs, owner, invitee):
    invite_member(owner, invitee.email)
    run_jobs()
    with context.begin() as unit:
        unit.session.get(Workspace, owner.workspace_id).deleted_at = get_current_time()

    assert accept_invitation(invitee).status_code == 404


def test_removed_member_cannot_reuse_their_invitation(owner, invitee):
    invite_member(owner, invitee.email)
    member = read_json(accept_invitation(invitee))

    owner.delete(f"members/{member['id']}")

    assert accept_invitation(invitee).json()["code"] == "invalid_link"


def test_removed_member_can_be_invited_again(owner, clerk):
    owner.delete(f"members/{clerk.member_id}")
    invite_member(owner, clerk.email, "viewer")

    member = read_json(accept_invitation(clerk))

    assert (member["id"], member["role"]) == (str(clerk.member_id), "viewer")


def test_active_member_cannot_be_invited(owner, clerk):
    assert invite_member(owner, clerk.email).json()["code"] == "already_member"


def test_nobody_can_be_invited_as_owner(owner, invitee):
    assert invite_member(owner, invitee.email, "owner").status_code == 422


def test_unverified_owner_cannot_invite(client, invitee):
    owner = sign_up_owner(client, is_verified=False)

    assert invite_member(owner, invitee.email).json()["code"] == "email_unverified"


def test_concurrent_invitations_create_one_member(owner, invitee):
    with ThreadPoolExecutor() as executor:
        list(executor.map(invite_member, [owner] * 4, [invitee.email] * 4))

    emails = [member["email"] for member in read_json(owner.get("members"))["items"]]
    assert emails == [owner.email, invitee.email]


def test_invitations_are_rate_limited(owner):
    for _ in range(INVITATION_LIMIT.max_count):
        read_json(invite_member(owner, generate_email_address()))

    assert invite_member(owner, generate_email_address()).status_code == 429


def test_markup_in_the_owners_name_stays_text_in_the_email(run_jobs, mailer, owner, invitee):
    owner.patch("members/me", json={"displayName": "<b>Aoife</b>\r\n$code {url}"})

    invite_member(owner, invitee.email)
    run_jobs()

    [message] = mailer.get_messages_to(invitee.email)
    assert "&lt;b&gt;Aoife&lt;/b&gt; $code {url}" in message.get_body(("html",)).get_content()
