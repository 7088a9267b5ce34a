import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.callers import read_json
from tests.support.sockets import open_event_socket


def test_removed_member_is_not_listed(owner, clerk):
    owner.delete(f"members/{clerk.member_id}")

    members = read_json(owner.get("members"))["items"]

    assert [member["displayName"] for member in members] == ["Aoife Brennan"]


def test_viewer_can_edit_their_own_profile(viewer):
    viewer.patch("members/me", json={"signOff": "Le meas"})

    assert read_json(viewer.get(""))["membership"]["signOff"] == "Le meas"


def test_role_change_applies_to_the_next_request(owner, clerk):
    owner.patch(f"members/{clerk.member_id}", json={"role": "viewer"})

    assert clerk.post("matters", json={"title": "Byrne", "clientName": "Byrne"}).status_code == 403


def test_role_change_is_audited(owner, clerk):
    owner.patch(f"members/{clerk.member_id}", json={"role": "viewer"})

    event = read_json(owner.get("audit-events"))["items"][0]
    assert (event["action"], event["detail"]) == ("member.role_changed", {"role": "viewer"})


def test_removed_member_loses_access_at_once(owner, clerk):
    owner.delete(f"members/{clerk.member_id}")

    assert clerk.get("matters").status_code == 404


def test_removal_closes_the_members_socket(owner, clerk):
    with open_event_socket(clerk) as socket:
        owner.delete(f"members/{clerk.member_id}")

        with pytest.raises(WebSocketDisconnect, check=lambda disconnect: disconnect.code == 4404):
            socket.receive_json()


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_cannot_be_demoted_or_removed(owner, method):
    response = owner.request(method, f"members/{owner.member_id}", json={"role": "viewer"})

    assert response.json()["code"] == "member_is_owner"


def test_member_of_another_workspace_is_not_found(other_owner, clerk):
    assert other_owner.delete(f"members/{clerk.member_id}").status_code == 404
