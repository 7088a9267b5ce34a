import hashlib
from uuid import uuid4

import pytest

from tests.support.callers import read_json
from tests.support.captures import (
    build_capture_body,
    create_capture,
    draft_text,
    list_capture_drafts,
    submit_capture,
    upload_media,
)
from tests.support.factories import create_matter, insert_draft
from tests.support.media import build_recording

RECORDING = build_recording()


def test_submit_creates_a_processing_draft(owner):
    capture_id = submit_capture(owner, "text", text="The motion was adjourned.")

    assert [draft["status"] for draft in list_capture_drafts(owner, capture_id)] == ["processing"]


def test_no_draft_exists_before_submit(owner):
    capture_id = create_capture(owner, "text", text="The motion was adjourned.")

    assert list_capture_drafts(owner, capture_id) == []


def test_a_typed_transcript_is_stored_exactly_as_typed(owner):
    text = "  Note re Ó Súilleabháin 📎\r\n\r\n\tadjourned full stop \n"

    assert draft_text(owner, text)["transcript"] == text


def test_the_audit_trail_names_the_member_who_captured(owner, clerk):
    draft_text(clerk, "The motion was adjourned.")

    events = read_json(owner.get("audit-events", params={"actorId": str(clerk.member_id)}))["items"]
    assert {event["action"] for event in events} == {"capture.created", "capture.submitted", "draft.created"}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({}, "The text is empty"),
        ({"text": " \n\t"}, "The text is empty"),
        ({"text": "a" * 20_001}, "at most 20,000 characters"),
        ({"text": "Adjourned", "capturedAt": "0001-01-01T00:00:00+14:00"}, "year from 1970 to 2200"),
        ({"text": "Adjourned", "kind": "audio"}, "Submit typed text separately"),
    ],
)
def test_an_invalid_capture_is_refused_with_its_cause(owner, fields, expected_message):
    response = owner.post("captures", json=build_capture_body("text") | fields)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


def test_text_of_exactly_the_maximum_length_is_drafted(owner):
    assert draft_text(owner, "The case adjourned. " * 1000)["status"] == "ready"


@pytest.mark.parametrize(
    ("captured_at", "expected_date"),
    [("2026-06-30T23:30:00Z", "2026-07-01"), ("2026-06-30T23:30:00", "2026-06-30")],
)
def test_a_draft_is_dated_by_the_local_time_of_its_capture(owner, captured_at, expected_date):
    assert draft_text(owner, "Adjourned.", capturedAt=captured_at)["documentDate"] == expected_date


@pytest.mark.parametrize(
    ("field_name", "create_row"),
    [
        ("matterId", lambda caller: create_matter(caller)["id"]),
        ("appendToDraftId", insert_draft),
        ("id", lambda caller: create_capture(caller, "text", text="Privileged")),
    ],
)
def test_an_id_from_another_workspace_is_not_found(owner, other_owner, field_name, create_row):
    body = build_capture_body("text", text="Adjourned.") | {field_name: create_row(other_owner)}

    assert owner.post("captures", json=body).status_code == 404


def test_submitting_an_unknown_capture_is_not_found(owner):
    assert owner.post(f"/captures/{uuid4()}/submit").status_code == 404


def test_submit_accepts_matching_checksums(owner):
    capture_id = create_capture(owner, "audio")
    media_key = read_json(upload_media(owner, capture_id, RECORDING))["mediaKey"]
    body = {"mediaChecksums": [hashlib.sha256(RECORDING).hexdigest().upper()]}

    capture = read_json(owner.post(f"/captures/{capture_id}/submit", json=body))

    assert (capture["uploadState"], capture["mediaKeys"]) == ("uploaded", [media_key])


@pytest.mark.parametrize(
    ("uploaded_indexes", "checksums"),
    [
        pytest.param([], None, id="no part"),
        pytest.param([0, 2], None, id="gap"),
        pytest.param([0], ["0" * 64], id="corrupted part"),
        pytest.param([0], [hashlib.sha256(RECORDING).hexdigest()] * 2, id="missing last part"),
    ],
)
def test_submit_refuses_incomplete_media(owner, uploaded_indexes, checksums):
    capture_id = create_capture(owner, "audio")
    for index in uploaded_indexes:
        upload_media(owner, capture_id, RECORDING, index)

    response = owner.post(f"/captures/{capture_id}/submit", json={"mediaChecksums": checksums})

    assert (response.status_code, response.json()["code"]) == (409, "media_incomplete")
