import logging
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from backsheet.documents.blocks import Block, DraftBody
from tests.support.callers import read_json
from tests.support.captures import build_capture_body, draft_capture, submit_capture
from tests.support.dispatch_calls import post_dispatch
from tests.support.draft_calls import (
    archive_and_delete_draft,
    archive_draft,
    edit_block,
    get_draft,
    list_draft_ids,
)
from tests.support.factories import insert_draft, insert_sibling_draft
from tests.support.marker_search import find_marker_locations
from tests.support.media import build_recording
from tests.support.sockets import open_event_socket

MARKER = "Quillfeather"
TEXT = f"The {MARKER} settlement is confidential."


@pytest.fixture
def find_marker(context, caplog, run_jobs):
    caplog.set_level(logging.INFO)

    def find():
        run_jobs()
        records = [*caplog.get_records("setup"), *caplog.records]
        return find_marker_locations(context, MARKER, "\n".join(map(caplog.handler.format, records)))

    return find


@pytest.fixture
def dictated_draft_id(owner, find_marker, speech_recognizer, run_jobs):
    """A recording that was drafted, edited, sent by every channel and exported."""
    speech_recognizer.text = TEXT
    [draft] = draft_capture(owner, "audio", [build_recording()])
    edit_block(owner, draft["id"], type="action", text=f"Ring {MARKER}")
    for channel in ("email", "pdf", "docx"):
        read_json(post_dispatch(owner, draft["id"], channel=channel))
        run_jobs()
    read_json(owner.post("exports"))
    run_jobs()
    return draft["id"]


def test_marker_search_finds_every_copy_before_deletion(dictated_draft_id, find_marker):
    locations = find_marker()

    assert {"captures", "drafts", "draft_versions", "actions", "dispatches"} <= set(locations)
    assert sorted(key.split("/")[1] for key in locations if "/" in key) == ["dispatches"] * 3 + ["exports"]


def test_marker_is_found_nowhere_after_deletion(owner, dictated_draft_id, find_marker):
    archive_and_delete_draft(owner, dictated_draft_id)

    assert find_marker() == []


def test_deletion_leaves_no_stored_object(owner, dictated_draft_id, run_jobs, storage):
    archive_and_delete_draft(owner, dictated_draft_id)
    run_jobs()

    assert list(storage.list_keys(f"{owner.workspace_id}/")) == []


def test_deletion_removes_a_capture_added_by_dictate_more(owner, find_marker):
    draft_id = insert_draft(owner)
    draft_capture(owner, "text", text=TEXT, appendToDraftId=draft_id)

    archive_and_delete_draft(owner, draft_id)

    assert find_marker() == []


def test_late_job_does_not_revive_a_deleted_draft(owner, find_marker):
    submit_capture(owner, "text", text=TEXT)

    archive_and_delete_draft(owner, *list_draft_ids(owner))

    assert find_marker() == []


def test_replayed_capture_does_not_revive_a_deleted_draft(owner, find_marker):
    draft = get_draft(owner, insert_draft(owner, text=TEXT))
    archive_and_delete_draft(owner, draft["id"])

    read_json(owner.post("captures", json=build_capture_body("text", id=draft["captureId"], text=TEXT)))

    assert find_marker() == []


def test_offline_edit_of_a_deleted_note_is_refused_and_restores_nothing(owner, clerk, find_marker):
    stale = get_draft(clerk, insert_draft(owner, text=TEXT))
    archive_and_delete_draft(owner, stale["id"])

    response = clerk.patch(f"drafts/{stale['id']}", json={"version": stale["version"], "body": stale["body"]})

    assert response.status_code == 409
    assert response.json() == {"code": "item_archived", "message": "This item was archived elsewhere."}
    assert find_marker() == []


@pytest.mark.parametrize(("method", "path", "expected_status"), [("GET", "", 404), ("POST", "/restore", 409)])
def test_deleted_draft_cannot_be_read_or_restored(owner, method, path, expected_status):
    draft_id = insert_draft(owner)
    archive_and_delete_draft(owner, draft_id)

    assert (
        owner.request(method, f"drafts/{draft_id}{path}", json={"version": 2}).status_code == expected_status
    )


def test_deletion_reaches_a_colleague_as_an_event(owner, clerk):
    draft_id = insert_draft(owner)

    with open_event_socket(clerk) as socket:
        archive_and_delete_draft(owner, draft_id)

        assert [socket.receive_json()["type"] for _ in range(2)] == ["note.archived", "note.deleted"]


def test_deletion_is_recorded_in_the_audit_trail(owner):
    draft_id = insert_draft(owner)

    archive_and_delete_draft(owner, draft_id)

    [event] = read_json(owner.get("audit-events", params={"action": "draft.deleted"}))["items"]
    assert (event["entityId"], event["actorId"]) == (draft_id, str(owner.member_id))


def test_live_draft_cannot_be_deleted(owner):
    response = owner.delete(f"drafts/{insert_draft(owner)}?confirmation=DELETE")

    assert (response.status_code, response.json()["code"]) == (409, "item_not_archived")


@pytest.mark.parametrize("params", [{}, {"confirmation": "delete"}])
def test_deletion_needs_the_exact_confirmation(owner, params):
    draft_id = archive_draft(owner, insert_draft(owner))["id"]

    assert owner.delete(f"drafts/{draft_id}", params=params).status_code == 422


def test_clerk_cannot_delete(owner, clerk):
    draft_id = archive_draft(owner, insert_draft(owner))["id"]

    assert clerk.delete(f"drafts/{draft_id}?confirmation=DELETE").status_code == 403


def test_transcript_stays_while_a_sibling_uses_it(owner):
    draft_id = insert_draft(owner, text=TEXT)
    sibling_id = insert_sibling_draft(owner, draft_id)

    archive_and_delete_draft(owner, draft_id)

    assert get_draft(owner, sibling_id)["transcript"] == TEXT


def test_transcript_goes_when_siblings_are_deleted_concurrently(owner, find_marker):
    draft_id = insert_draft(owner, text=TEXT)
    draft_ids = [draft_id, *(insert_sibling_draft(owner, draft_id) for _ in range(3))]

    with ThreadPoolExecutor(len(draft_ids)) as pool:
        list(pool.map(partial(archive_and_delete_draft, owner), draft_ids))

    assert find_marker() == []


def test_siblings_can_be_deleted_with_the_draft(owner, find_marker):
    draft_id = insert_draft(owner, text=TEXT)
    insert_sibling_draft(owner, draft_id)
    unrelated_id = insert_draft(owner)

    archive_and_delete_draft(owner, draft_id, includeSiblings=True)

    assert (list_draft_ids(owner), find_marker()) == ([unrelated_id], [])


def test_preview_lists_the_open_actions_and_the_siblings(owner):
    blocks = [Block(type="action", text=text) for text in ("Ring Orla", "Draft replies")]
    draft = get_draft(owner, insert_draft(owner, body=DraftBody(blocks=blocks)))
    sibling_id = insert_sibling_draft(owner, draft["id"])
    read_json(owner.patch(f"actions/{draft['actions'][0]['id']}", json={"done": True}))

    preview = read_json(owner.get(f"drafts/{draft['id']}/deletion-preview"))

    assert [action["text"] for action in preview["draft"]["openActions"]] == ["Draft replies"]
    assert [sibling["id"] for sibling in preview["siblings"]] == [sibling_id]


def test_preview_shows_the_unpaid_balance_of_an_archived_fee_note(owner, issued_draft_id):
    archive_draft(owner, issued_draft_id)

    fee_note = read_json(owner.get(f"drafts/{issued_draft_id}/deletion-preview"))["draft"]["issuedFeeNote"]

    assert (fee_note["number"], fee_note["balance"]) == ("FN-0001", "1230.00")
