import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.factories import create_matter
from tests.support.sockets import open_event_socket


def get_close_code(client, workspace_id, first_message):
    with client.websocket_connect(f"/workspaces/{workspace_id}/events") as socket:
        socket.send_json(first_message)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()
    return disconnect.value.code


def test_change_reaches_a_colleagues_socket(owner, clerk):
    with open_event_socket(clerk) as socket:
        matter = create_matter(owner)

        assert socket.receive_json() == {"type": "matter.updated", "id": matter["id"]}


def test_change_does_not_reach_another_workspace(owner, other_owner):
    with open_event_socket(owner) as socket:
        create_matter(other_owner)
        own_matter = create_matter(owner)

        assert socket.receive_json()["id"] == own_matter["id"]


@pytest.mark.parametrize("first_message", [{}, {"accessToken": "invalid"}])
def test_socket_without_a_valid_token_is_closed(client, owner, first_message):
    assert get_close_code(client, owner.workspace_id, first_message) == 4401


def test_socket_of_a_non_member_is_closed(client, owner, other_owner):
    assert get_close_code(client, owner.workspace_id, {"accessToken": other_owner.access_token}) == 4404
