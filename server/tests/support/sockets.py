from contextlib import contextmanager


@contextmanager
def open_event_socket(caller):
    """Yield an authenticated WebSocket on the caller's workspace."""
    with caller.client.websocket_connect(f"/workspaces/{caller.workspace_id}/events") as socket:
        socket.send_json({"accessToken": caller.access_token})
        assert socket.receive_json() == {"type": "connected"}
        yield socket
