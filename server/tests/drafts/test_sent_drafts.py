import pytest

from backsheet.drafts.state_machine import fail_processing, mark_sent
from tests.support.callers import read_json
from tests.support.captures import draft_text
from tests.support.draft_calls import edit_block, get_draft, post_draft_command
from tests.support.factories import open_draft_row


@pytest.fixture
def draft_id(owner):
    return draft_text(owner, "The ocean was adjourned.")["id"]


def record_delivery(owner, draft_id):
    with open_draft_row(owner, draft_id) as (unit, draft):
        mark_sent(unit, draft)


def get_sent_state(owner, draft_id):
    draft = get_draft(owner, draft_id)
    return draft["status"], draft["hasChangedSinceSent"]


@pytest.mark.parametrize(
    ("corrected_text", "has_changed"), [("The motion was adjourned.", True), ("", False)]
)
def test_regenerated_draft_is_ready_for_review(owner, draft_id, run_jobs, corrected_text, has_changed):
    record_delivery(owner, draft_id)
    corrections = [{"sourceIndex": 0, "text": corrected_text}]

    read_json(post_draft_command(owner, draft_id, "regenerate", correctedTexts=corrections))
    run_jobs()

    assert get_sent_state(owner, draft_id) == ("ready", has_changed)


def test_edit_after_a_failed_regeneration_returns_the_draft_to_sent(owner, draft_id):
    record_delivery(owner, draft_id)
    with open_draft_row(owner, draft_id) as (unit, draft):
        fail_processing(unit, draft, "This took too long.")

    edit_block(owner, draft_id, text="The motion was adjourned.")

    assert get_sent_state(owner, draft_id) == ("sent", True)


def test_delivery_during_a_regeneration_leaves_the_new_content_for_review(owner, draft_id, run_jobs):
    read_json(post_draft_command(owner, draft_id, "regenerate", type="letter"))
    record_delivery(owner, draft_id)

    run_jobs()

    assert get_sent_state(owner, draft_id) == ("ready", True)
