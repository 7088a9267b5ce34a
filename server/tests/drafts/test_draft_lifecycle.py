import pytest

from backsheet.core.enums import DocumentType
from backsheet.core.scope import load_workspace_scope
from backsheet.documents.content import DraftContent
from backsheet.drafts.precomposed import create_precomposed_draft
from backsheet.drafts.state_machine import fail_processing, mark_sent
from tests.support.callers import read_json
from tests.support.captures import draft_text, submit_capture
from tests.support.dispatch_calls import post_dispatch
from tests.support.draft_calls import archive_draft, get_draft, list_draft_ids, post_draft_command
from tests.support.factories import insert_draft, open_draft_row
from tests.support.sockets import open_event_socket


def test_regenerate_returns_the_draft_processing_at_the_next_version(owner):
    draft = read_json(post_draft_command(owner, insert_draft(owner), "regenerate"))

    assert (draft["status"], draft["version"]) == ("processing", 2)


def test_regenerate_drafts_the_type_that_the_user_chose(owner, run_jobs):
    draft_id = draft_text(owner, "Note to self. The motion was adjourned.")["id"]

    read_json(post_draft_command(owner, draft_id, "regenerate", type="letter"))
    run_jobs()

    assert get_draft(owner, draft_id)["type"] == "letter"


def test_regenerate_drafts_from_the_corrected_text_and_keeps_the_transcript(owner, run_jobs):
    draft_id = draft_text(owner, "The ocean was adjourned.")["id"]
    corrections = [{"sourceIndex": 0, "text": "The motion was adjourned."}]

    read_json(post_draft_command(owner, draft_id, "regenerate", correctedTexts=corrections))
    run_jobs()

    draft = get_draft(owner, draft_id)
    assert (draft["excerpt"], draft["transcript"]) == (
        "The motion was adjourned.",
        "The ocean was adjourned.",
    )


def test_correction_of_an_unknown_source_is_refused(owner):
    corrections = [{"sourceIndex": 1, "text": "Adjourned."}]

    response = post_draft_command(owner, insert_draft(owner), "regenerate", correctedTexts=corrections)

    assert response.status_code == 422


def test_retry_makes_a_failed_draft_ready(owner, run_jobs):
    draft_id = insert_draft(owner)
    with open_draft_row(owner, draft_id) as (unit, draft):
        fail_processing(unit, draft, "This took too long.")

    read_json(post_draft_command(owner, draft_id, "regenerate"))
    run_jobs()

    draft = get_draft(owner, draft_id)
    assert (draft["status"], draft["lastError"]) == ("ready", None)


def test_sending_a_failed_draft_says_to_retry(owner):
    draft_id = insert_draft(owner)
    with open_draft_row(owner, draft_id) as (unit, draft):
        fail_processing(unit, draft, "This took too long.")

    assert "tap Retry" in post_dispatch(owner, draft_id).json()["message"]


def test_archiving_reaches_a_colleague_as_an_event(owner, clerk):
    draft_id = insert_draft(owner)

    with open_event_socket(clerk) as socket:
        archive_draft(owner, draft_id)

        assert socket.receive_json() == {"type": "note.archived", "id": draft_id}


def test_restore_returns_a_draft_to_its_previous_status(owner):
    draft_id = insert_draft(owner)
    with open_draft_row(owner, draft_id) as (unit, draft):
        mark_sent(unit, draft)
    archive_draft(owner, draft_id)

    draft = read_json(post_draft_command(owner, draft_id, "restore"))

    assert (draft["status"], draft["version"], draft["deletedAt"]) == ("sent", 3, None)


def test_live_draft_cannot_be_restored(owner):
    assert post_draft_command(owner, insert_draft(owner), "restore").json()["code"] == "item_not_archived"


@pytest.fixture
def archived_processing_id(owner):
    submit_capture(owner, "text", text="The motion was adjourned.")
    [draft_id] = list_draft_ids(owner)
    archive_draft(owner, draft_id)
    return draft_id


def test_late_job_does_not_revive_an_archived_draft(owner, run_jobs, archived_processing_id):
    run_jobs()

    assert get_draft(owner, archived_processing_id)["status"] == "archived"


def test_restore_resumes_a_draft_that_was_processing(owner, run_jobs, archived_processing_id):
    read_json(post_draft_command(owner, archived_processing_id, "restore"))
    run_jobs()

    assert get_draft(owner, archived_processing_id)["status"] == "ready"


@pytest.mark.parametrize(("method", "path"), [("PATCH", ""), ("POST", "/regenerate"), ("POST", "/archive")])
def test_stale_write_to_an_archived_draft_says_that_it_was_archived(owner, clerk, method, path):
    draft_id = insert_draft(owner)
    archive_draft(owner, draft_id)

    response = clerk.request(method, f"drafts/{draft_id}{path}", json={"version": 1})

    assert (response.status_code, response.json()["message"]) == (409, "This item was archived elsewhere.")


@pytest.mark.parametrize(("method", "path"), [("PATCH", ""), ("POST", "/regenerate")])
def test_issued_fee_note_is_frozen(owner, issued_draft_id, method, path):
    response = owner.request(method, f"drafts/{issued_draft_id}{path}", json={"version": 1})

    assert (response.status_code, response.json()["code"]) == (409, "fee_note_issued")


def test_precomposed_draft_cannot_be_regenerated(owner, context):
    with context.begin() as unit:
        scope = load_workspace_scope(unit, workspace_id=owner.workspace_id, user_id=owner.user_id)
        draft = create_precomposed_draft(
            scope, DocumentType.LETTER, DraftContent(), instruction="Draft a reminder.", matter=None
        )

    assert post_draft_command(owner, draft.id, "regenerate").json()["code"] == "draft_precomposed"
