import logging
from unittest.mock import Mock

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import update

from backsheet.account_deletion.tasks import PURGE_DELAY, purge_deleted_workspaces
from backsheet.adapters.protocols import StorageError
from backsheet.models.workspaces import Workspace
from tests.support.callers import PASSWORD, read_json, sign_up_user
from tests.support.captures import draft_capture, submit_capture
from tests.support.dispatch_calls import post_dispatch
from tests.support.factories import create_matter
from tests.support.fee_calls import issue_fee, post_payment
from tests.support.marker_search import find_marker_locations
from tests.support.media import build_photo, build_recording
from tests.support.sockets import open_event_socket

MARKER = "quillfeather"


def delete_account(caller):
    caller.delete("/users/me", params={"confirmation": "DELETE"}).raise_for_status()


def purge_after_delay(context):
    with context.begin() as unit:
        unit.session.execute(update(Workspace).values(deleted_at=Workspace.deleted_at - PURGE_DELAY))
    purge_deleted_workspaces(context)


@pytest.fixture
def store_marker(owner, speech_recognizer, run_jobs, caplog):
    """Dictate and send MARKER, put it in a matter and a payment, and export the workspace."""
    caplog.set_level(logging.INFO)
    speech_recognizer.text = f"letter to orla keane the {MARKER} offer is rejected"
    matter = create_matter(owner, title=f"Byrne v {MARKER}")
    [draft] = draft_capture(owner, "audio", [build_recording()], matterId=matter["id"])
    read_json(post_dispatch(owner, draft["id"], subject=MARKER))
    read_json(post_payment(owner, issue_fee(owner, matter=matter), "100", reference=MARKER))
    read_json(owner.post("exports"))
    run_jobs()


@pytest.mark.parametrize("params", [{}, {"confirmation": "delete"}])
def test_deletion_needs_the_typed_confirmation(owner, params):
    assert owner.delete("/users/me", params=params).status_code == 422
    assert owner.get("matters").is_success


def test_deleted_user_cannot_use_any_credential(owner, client):
    delete_account(owner)

    assert owner.get("/users/me").status_code == 401
    assert client.post("/auth/refresh", json={"refreshToken": owner.refresh_token}).status_code == 401
    assert client.post("/auth/login", json={"email": owner.email, "password": PASSWORD}).status_code == 401


def test_deleting_the_owner_ends_the_access_of_members_but_keeps_their_accounts(owner, clerk):
    delete_account(owner)

    assert clerk.get("matters").status_code == 404
    assert read_json(clerk.get("/workspaces"))["items"] == []


@pytest.mark.parametrize(("deleted_role", "expected_close_code"), [("owner", 4404), ("clerk", 4401)])
def test_deletion_closes_the_open_socket_of_a_clerk(owner, clerk, deleted_role, expected_close_code):
    with open_event_socket(clerk) as socket:
        delete_account({"owner": owner, "clerk": clerk}[deleted_role])

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_json()

    assert disconnection.value.code == expected_close_code


def test_deleted_clerk_leaves_their_work_and_name_in_the_workspace(owner, clerk, context):
    matter = create_matter(clerk)

    delete_account(clerk)
    purge_after_delay(context)

    event = read_json(owner.get("audit-events"))["items"][0]
    assert (event["action"], event["actorName"]) == ("member.account_deleted", "Declan Moore")
    assert owner.get(f"matters/{matter['id']}").is_success


def test_deleted_clerk_leaves_no_email_address(owner, clerk, client, context):
    client.post("/auth/link/request", json={"email": clerk.email}).raise_for_status()

    delete_account(clerk)

    assert find_marker_locations(context, clerk.email, "") == []


def test_user_without_a_workspace_can_delete_and_sign_up_again(client):
    user = sign_up_user(client, "Declan Moore")

    delete_account(user)

    body = {"email": user.email, "password": PASSWORD, "displayName": "Declan Moore"}
    assert client.post("/auth/signup", json=body).is_success


def test_purge_leaves_no_content_and_no_email_address(owner, store_marker, context, storage, caplog):
    assert {"captures", "drafts", "dispatches", "payments"} < set(find_marker_locations(context, MARKER, ""))

    delete_account(owner)
    purge_after_delay(context)

    assert find_marker_locations(context, MARKER, caplog.text) == []
    assert find_marker_locations(context, owner.email, caplog.text) == []
    assert list(storage.list_keys("")) == []


def test_purge_keeps_other_workspaces(owner, other_owner, context, storage):
    submit_capture(other_owner, "photo", [build_photo()])

    delete_account(owner)
    purge_after_delay(context)

    assert len(read_json(other_owner.get("drafts"))["items"]) == 1
    assert len(list(storage.list_keys(""))) == 1


def test_purge_waits_for_work_in_flight(owner, context, storage):
    submit_capture(owner, "photo", [build_photo()])
    delete_account(owner)

    purge_deleted_workspaces(context)

    assert len(list(storage.list_keys(""))) == 1


def test_purge_that_storage_interrupts_finishes_on_the_next_run(owner, context, storage, monkeypatch):
    submit_capture(owner, "photo", [build_photo()])
    delete_account(owner)
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_objects", Mock(side_effect=StorageError("DeleteObjects failed")))
        purge_after_delay(context)

    purge_deleted_workspaces(context)

    assert list(storage.list_keys("")) == []
