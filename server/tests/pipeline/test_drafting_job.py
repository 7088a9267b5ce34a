from unittest.mock import patch

import pytest
from hypothesis import given
from hypothesis import strategies as st

from backsheet.pipeline.source_text import map_offsets
from tests.support.callers import read_json
from tests.support.captures import draft_capture, draft_text, list_capture_drafts, submit_capture
from tests.support.draft_calls import edit_block, get_draft, list_draft_ids, patch_draft, post_draft_command
from tests.support.factories import create_matter

HEARING_DICTATION = (
    "Attendance note in Byrne. The motion was adjourned for three weeks. "
    "Then a letter to Orla Keane. Costs were reserved to the trial judge. "
    "And mark my fee, fifteen hundred."
)


@pytest.fixture
def regenerate_draft(owner, run_jobs):
    def run_regeneration(draft, **fields):
        read_json(post_draft_command(owner, draft["id"], "regenerate", **fields))
        run_jobs()
        return get_draft(owner, draft["id"])

    return run_regeneration


def get_last_block_source(draft):
    span = draft["body"]["blocks"][-1]["sourceSpan"]
    return draft["transcript"][span["start"] : span["end"]]


def test_one_dictation_gives_several_drafts_filed_to_one_matter(owner):
    matter_id = create_matter(owner)["id"]

    drafts = draft_capture(owner, "text", text=HEARING_DICTATION)

    assert [draft["type"] for draft in drafts] == ["attendance_note", "letter", "fee_note"]
    assert {(draft["status"], draft["matterId"]) for draft in drafts} == {("ready", matter_id)}


def test_regenerating_rewrites_only_its_own_draft(owner, regenerate_draft):
    create_matter(owner)
    note, letter, _ = draft_capture(owner, "text", text=HEARING_DICTATION)
    edited_note = edit_block(owner, note["id"], text="Edited by counsel.")

    regenerated_letter = regenerate_draft(letter)

    assert get_last_block_source(regenerated_letter) == "Costs were reserved to the trial judge."
    assert get_draft(owner, note["id"])["body"] == edited_note["body"]
    assert len(list_draft_ids(owner)) == 3


def test_regenerating_keeps_the_matter_that_the_user_chose(owner, regenerate_draft):
    create_matter(owner)
    chosen_matter = create_matter(owner, title="Walsh v Dunne", clientName="Tom Walsh", reference="WAL/1")
    draft = draft_text(owner, "Note in Byrne. The motion was adjourned.")
    patch_draft(owner, draft["id"], matterId=chosen_matter["id"])

    assert regenerate_draft(draft)["matterId"] == chosen_matter["id"]


def test_regenerating_keeps_the_type_that_the_user_chose(owner, regenerate_draft):
    draft = draft_text(owner, "Letter to Orla Keane. The motion was adjourned.")
    regenerate_draft(draft, type="email")

    assert regenerate_draft(draft)["type"] == "email"


def test_corrected_text_is_drafted_with_spans_on_the_untouched_transcript(owner, regenerate_draft):
    draft = draft_text(owner, "Let her two or la keen. The ocean was a journey.")
    correction = {"sourceIndex": 0, "text": "Letter to Orla Keane. The motion was adjourned."}

    draft = regenerate_draft(draft, correctedTexts=[correction])

    assert (draft["type"], draft["body"]["blocks"][-1]["text"]) == ("letter", "The motion was adjourned.")
    assert get_last_block_source(draft) == "The ocean was a journey."


def test_a_corrected_text_that_splits_is_divided_between_its_drafts(owner, regenerate_draft):
    create_matter(owner)
    misheard_text = HEARING_DICTATION.replace("motion", "ocean").replace("fifteen", "sixteen")
    capture_id = submit_capture(owner, "text", text=misheard_text)
    [undrafted] = list_capture_drafts(owner, capture_id)
    regenerate_draft(undrafted, correctedTexts=[{"sourceIndex": 0, "text": HEARING_DICTATION}])

    note, letter, fee_note = map(regenerate_draft, list_capture_drafts(owner, capture_id))

    assert note["body"]["blocks"][-1]["text"] == "The motion was adjourned for three weeks."
    assert letter["body"]["blocks"][-1]["text"] == "Costs were reserved to the trial judge."
    assert fee_note["totals"]["subtotal"] == "1500.00"


def test_a_failed_regeneration_keeps_the_previous_body(owner, regenerate_draft):
    draft = draft_text(owner, "The motion was adjourned.")

    with patch("backsheet.pipeline.drafting.compose_drafts", side_effect=KeyError), pytest.raises(KeyError):
        regenerate_draft(draft, type="letter")

    failed_draft = get_draft(owner, draft["id"])
    assert (failed_draft["status"], failed_draft["type"]) == ("failed", draft["type"])
    assert failed_draft["body"] == draft["body"]


def test_filing_sees_a_matter_that_was_renamed_since_the_last_draft(owner):
    matter = create_matter(owner)
    draft_text(owner, "Note in Byrne. The motion was adjourned.")
    owner.patch(f"matters/{matter['id']}", json={"title": "Walsh v Dunne", "clientName": "Tom Walsh"})

    assert draft_text(owner, "Note in Walsh v Dunne. Costs were reserved.")["matterId"] == matter["id"]


@given(st.text("ab .", max_size=30), st.text("ab .", max_size=30))
def test_mapped_offsets_are_ordered_and_inside_the_original(corrected_text, original_text):
    offsets = map_offsets(corrected_text, original_text)

    assert len(offsets) == len(corrected_text) + 1
    assert [0, *offsets, len(original_text)] == sorted([0, *offsets, len(original_text)])
