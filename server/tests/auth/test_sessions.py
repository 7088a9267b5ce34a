from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from starlette.websockets import WebSocketDisconnect

from backsheet.auth.sessions import TOKEN_LIFETIMES
from tests.support.callers import read_json
from tests.support.sockets import open_event_socket


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return read_json(post_refresh(client, refresh_token))["refreshToken"]


def test_refresh_returns_another_refresh_token(client, owner):
    assert rotate_token(client, owner.refresh_token) != owner.refresh_token


def test_refresh_can_be_repeated_after_a_lost_response(client, owner):
    rotate_token(client, owner.refresh_token)

    retried_token = rotate_token(client, owner.refresh_token)

    assert post_refresh(client, retried_token).is_success


def test_every_token_from_parallel_refreshes_works(client, owner):
    with ThreadPoolExecutor() as executor:
        tokens = list(executor.map(rotate_token, [client] * 4, [owner.refresh_token] * 4))

    assert [post_refresh(client, token).status_code for token in tokens] == [200] * 4


def test_superseded_refresh_token_revokes_the_session(client, owner):
    latest_token = rotate_token(client, rotate_token(client, owner.refresh_token))

    post_refresh(client, owner.refresh_token)

    assert post_refresh(client, latest_token).status_code == 401


def test_access_token_cannot_refresh(client, owner):
    assert post_refresh(client, owner.access_token).status_code == 401


def test_refresh_token_cannot_call_the_api(owner):
    owner.access_token = owner.refresh_token

    assert owner.get("/users/me").status_code == 401


def test_expired_access_token_is_refused(client, owner, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(seconds=-1))
    owner.access_token = read_json(post_refresh(client, owner.refresh_token))["accessToken"]

    assert owner.get("/users/me").json()["code"] == "unauthorized"


def test_logout_revokes_both_tokens(client, owner):
    owner.post("/auth/logout")

    assert owner.get("/users/me").status_code == 401
    assert post_refresh(client, owner.refresh_token).status_code == 401


def test_logout_closes_the_sessions_socket(owner):
    with open_event_socket(owner) as socket:
        owner.post("/auth/logout")

        with pytest.raises(WebSocketDisconnect, check=lambda disconnect: disconnect.code == 4401):
            socket.receive_json()
