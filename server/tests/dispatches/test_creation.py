from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from backsheet.core.enums import DocumentType, SubscriptionStatus
from backsheet.dispatches import service
from backsheet.models.workspaces import Workspace
from tests.support.callers import read_json, sign_up_owner
from tests.support.dispatch_calls import build_dispatch_request, list_dispatches, post_dispatch, share_draft
from tests.support.draft_calls import archive_and_delete_draft, archive_draft, post_draft_command
from tests.support.factories import insert_draft


def expire_subscription(owner):
    with owner.client.app.state.context.begin() as unit:
        unit.session.get(Workspace, owner.workspace_id).subscription_status = SubscriptionStatus.EXPIRED


def test_concurrent_repeats_of_a_request_send_once(owner, letter_id, run_jobs, smtp_stub):
    request = build_dispatch_request(owner, letter_id)

    with ThreadPoolExecutor(6) as executor:
        responses = list(
            executor.map(lambda _: owner.post(f"drafts/{letter_id}/dispatches", json=request), range(6))
        )
    run_jobs()

    assert {read_json(response)["id"] for response in responses} == {request["id"]}
    assert len(smtp_stub.envelopes) == 1


@pytest.mark.parametrize(
    "change_state",
    [archive_draft, archive_and_delete_draft, lambda owner, _: expire_subscription(owner)],
    ids=["archived", "deleted", "expired"],
)
def test_a_late_repeat_succeeds_and_sends_nothing(owner, letter_id, run_jobs, smtp_stub, change_state):
    request = build_dispatch_request(owner, letter_id)
    owner.post(f"drafts/{letter_id}/dispatches", json=request)
    run_jobs()
    change_state(owner, letter_id)

    response = owner.post(f"drafts/{letter_id}/dispatches", json=request)
    run_jobs()

    assert (response.status_code, len(smtp_stub.envelopes)) == (202, 1)


def test_a_second_dispatch_waits_for_the_first(owner, clerk, letter_id):
    post_dispatch(owner, letter_id)

    assert post_dispatch(clerk, letter_id).json()["code"] == "dispatch_in_progress"


def test_the_id_of_another_workspaces_dispatch_is_refused(owner, other_owner, letter_id):
    dispatch = share_draft(owner, letter_id)

    response = post_dispatch(other_owner, insert_draft(other_owner), id=dispatch["id"])

    assert (response.status_code, response.json()["code"]) == (409, "id_in_use")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"version": 99}, (409, "version_conflict")),
        ({"channel": "email", "recipients": []}, (422, "invalid_input")),
        ({"recipients": [], "cc": ["niamh@example.com"]}, (422, "invalid_input")),
        ({"recipients": ["orla at keane"]}, (422, "invalid_input")),
        ({"recipients": ["=?utf-8?q?a=0Ab?=@example.com"]}, (422, "invalid_input")),
        ({"recipients": ["seán@example.com"]}, (422, "invalid_input")),
        ({"recipients": [f"{index}@example.com" for index in range(21)]}, (422, "invalid_input")),
    ],
)
def test_an_invalid_request_creates_nothing(owner, letter_id, fields, expected):
    response = post_dispatch(owner, letter_id, **fields)

    assert (response.status_code, response.json()["code"]) == expected
    assert list_dispatches(owner, letter_id) == []


@pytest.mark.parametrize(
    ("command", "expected_code"), [("archive", "item_archived"), ("regenerate", "draft_not_ready")]
)
def test_only_a_ready_draft_can_be_sent(owner, letter_id, command, expected_code):
    post_draft_command(owner, letter_id, command)

    assert post_dispatch(owner, letter_id).json()["code"] == expected_code


def test_an_expired_trial_blocks_sending_but_not_reading(owner, letter_id):
    expire_subscription(owner)

    assert post_dispatch(owner, letter_id).status_code == 402
    assert owner.get(f"drafts/{letter_id}/file").status_code == 200


def test_a_viewer_cannot_send(viewer, letter_id):
    assert post_dispatch(viewer, letter_id).status_code == 403


def test_an_unverified_user_can_share_but_not_email(client):
    unverified_owner = sign_up_owner(client, is_verified=False)
    draft_id = insert_draft(unverified_owner, DocumentType.LETTER)

    assert post_dispatch(unverified_owner, draft_id).json()["code"] == "email_unverified"
    assert share_draft(unverified_owner, draft_id)["hasCopy"] is True


def test_outgoing_mail_is_rate_limited(owner, letter_id, send_draft, monkeypatch):
    monkeypatch.setattr(service, "OUTGOING_MAIL_LIMIT", replace(service.OUTGOING_MAIL_LIMIT, max_count=1))
    send_draft(owner, letter_id)

    response = post_dispatch(owner, letter_id)

    assert (response.status_code, len(list_dispatches(owner, letter_id))) == (429, 1)
