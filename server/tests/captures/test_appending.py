from itertools import permutations
from uuid import uuid4

import pytest

from tests.support.callers import read_json
from tests.support.captures import (
    draft_capture,
    draft_text,
    list_capture_drafts,
    list_sources,
    submit_capture,
)
from tests.support.draft_calls import (
    archive_and_delete_draft,
    archive_draft,
    edit_block,
    get_draft,
    post_draft_command,
)
from tests.support.factories import create_matter
from tests.support.media import build_silence, encode_audio

FIRST_TEXT = "The motion was adjourned."
CORRECTED_TEXT = "The motion was granted."
ADDED_TEXT = "Costs were reserved."


@pytest.fixture
def letter(owner):
    return draft_text(owner, FIRST_TEXT, hintType="letter", matterId=create_matter(owner)["id"])


def list_block_texts(draft):
    return [block["text"] for block in draft["body"]["blocks"]]


def mark_as_sent(owner, draft_id):
    dispatch = read_json(
        post_draft_command(
            owner,
            draft_id,
            "dispatches",
            id=str(uuid4()),
            channel="pdf",
            recipients=[],
            acknowledgeWarnings=True,
        )
    )
    read_json(owner.post(f"drafts/{draft_id}/dispatches/{dispatch['id']}/resolve", json={"wasSent": True}))


def test_dictating_more_adds_a_paragraph_and_keeps_the_edits(owner, letter):
    edit_block(owner, letter["id"], text="The motion was struck out.")

    draft = draft_text(owner, ADDED_TEXT, appendToDraftId=letter["id"])

    assert (draft["id"], draft["status"]) == (letter["id"], "ready")
    assert list_block_texts(draft) == ["The motion was struck out.", ADDED_TEXT]


def test_dictating_more_adds_a_fee_line(owner):
    fee_note = draft_text(owner, "Fee note. Brief fee €2,000.")

    draft = draft_text(owner, "Refresher €750.", appendToDraftId=fee_note["id"])

    assert [line["net"] for line in draft["feeLines"]] == ["2000.00", "750.00"]


def test_an_added_paragraph_points_at_its_own_source(owner, letter):
    draft = draft_text(owner, ADDED_TEXT, appendToDraftId=letter["id"])

    span = draft["body"]["blocks"][-1]["sourceSpan"]
    assert list_sources(owner, draft["id"])[span["sourceIndex"]]["transcript"] == ADDED_TEXT


def test_an_edit_made_without_seeing_the_addition_is_a_version_conflict(owner, letter):
    draft_text(owner, ADDED_TEXT, appendToDraftId=letter["id"])

    response = owner.patch(
        f"drafts/{letter['id']}", json={"version": letter["version"], "body": letter["body"]}
    )

    assert response.json()["code"] == "version_conflict"


def test_two_queued_additions_both_arrive_in_order(owner, letter):
    submit_capture(owner, "text", text=ADDED_TEXT, appendToDraftId=letter["id"])

    draft = draft_text(owner, "The client was present.", appendToDraftId=letter["id"])

    assert list_block_texts(draft) == [FIRST_TEXT, ADDED_TEXT, "The client was present."]


def test_regenerating_drafts_from_every_source(owner, letter, run_jobs):
    draft_text(owner, ADDED_TEXT, appendToDraftId=letter["id"])

    post_draft_command(owner, letter["id"], "regenerate")
    run_jobs()

    assert list_block_texts(get_draft(owner, letter["id"])) == [FIRST_TEXT, ADDED_TEXT]


@pytest.mark.parametrize("close_draft", [mark_as_sent, archive_draft, archive_and_delete_draft])
def test_an_addition_to_a_closed_draft_becomes_its_own_draft(owner, letter, close_draft):
    close_draft(owner, letter["id"])

    draft = draft_text(owner, ADDED_TEXT, appendToDraftId=letter["id"])

    assert draft["id"] != letter["id"]
    assert (draft["status"], draft["transcript"]) == ("ready", ADDED_TEXT)


def test_an_addition_to_an_issued_fee_note_becomes_a_new_fee_note_in_the_same_matter(owner):
    matter_id = create_matter(owner)["id"]
    fee_note = draft_text(owner, "Fee note. Brief fee €2,000.", matterId=matter_id)
    mark_as_sent(owner, fee_note["id"])

    draft = draft_text(owner, "Refresher €750.", appendToDraftId=fee_note["id"])

    assert (draft["type"], draft["matterId"], draft["totals"]["subtotal"]) == (
        "fee_note",
        matter_id,
        "750.00",
    )


def test_archiving_the_target_during_processing_does_not_lose_the_addition(owner, letter, run_jobs):
    capture_id = submit_capture(owner, "text", text=ADDED_TEXT, appendToDraftId=letter["id"])

    archive_and_delete_draft(owner, letter["id"])
    run_jobs()

    assert [list_block_texts(draft) for draft in list_capture_drafts(owner, capture_id)] == [[ADDED_TEXT]]


def test_a_silent_addition_fails_on_its_own_and_leaves_the_target_ready(owner, letter):
    [draft] = draft_capture(owner, "audio", [encode_audio(build_silence(2))], appendToDraftId=letter["id"])

    assert "No speech" in draft["lastError"]
    assert get_draft(owner, letter["id"])["status"] == "ready"


def start_corrected_regeneration(owner, draft_id):
    corrections = [{"sourceIndex": 0, "text": CORRECTED_TEXT}]
    read_json(post_draft_command(owner, draft_id, "regenerate", correctedTexts=corrections))


def submit_addition(owner, draft_id):
    submit_capture(owner, "text", text=ADDED_TEXT, appendToDraftId=draft_id)


@pytest.mark.parametrize("requests", list(permutations([start_corrected_regeneration, submit_addition])))
def test_an_overlapping_regeneration_and_addition_both_take_effect(owner, letter, run_jobs, requests):
    for send_request in requests:
        send_request(owner, letter["id"])

    run_jobs()

    assert list_block_texts(get_draft(owner, letter["id"])) == [CORRECTED_TEXT, ADDED_TEXT]


def test_a_failed_addition_does_not_cancel_a_regeneration(owner, letter):
    start_corrected_regeneration(owner, letter["id"])

    draft_capture(owner, "audio", [encode_audio(build_silence(2))], appendToDraftId=letter["id"])

    assert list_block_texts(get_draft(owner, letter["id"])) == [CORRECTED_TEXT]


def test_an_addition_after_a_finished_regeneration_keeps_later_edits(owner, letter, run_jobs):
    start_corrected_regeneration(owner, letter["id"])
    run_jobs()
    edit_block(owner, letter["id"], text="The motion was struck out.")

    draft = draft_text(owner, ADDED_TEXT, appendToDraftId=letter["id"])

    assert list_block_texts(draft) == ["The motion was struck out.", ADDED_TEXT]
