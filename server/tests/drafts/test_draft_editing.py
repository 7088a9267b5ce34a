from concurrent.futures import ThreadPoolExecutor

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, DraftBody
from backsheet.documents.content import ReviewFlag
from backsheet.documents.fees import FeeLine
from backsheet.drafts.state_machine import mark_sent
from tests.support.callers import read_json
from tests.support.captures import draft_text
from tests.support.draft_calls import edit_block, get_draft, patch_draft, post_draft_command
from tests.support.factories import SOLICITOR, create_matter, insert_draft, open_draft_row


def insert_fee_note(owner, **line_fields):
    return insert_draft(owner, DocumentType.FEE_NOTE, fee_lines=[FeeLine(**line_fields)])


def edit_fee_line(owner, draft_id, **fields):
    [line] = get_draft(owner, draft_id)["feeLines"]
    return patch_draft(owner, draft_id, feeLines=[line | fields])


@pytest.fixture
def sent_draft_id(owner):
    draft_id = insert_draft(owner, DocumentType.LETTER)
    with open_draft_row(owner, draft_id) as (unit, draft):
        mark_sent(unit, draft)
    return draft_id


def test_edit_changes_the_body_and_version_but_not_the_transcript(owner):
    draft = edit_block(owner, insert_draft(owner, text="Adjourned."), text="Struck out.")

    assert (draft["excerpt"], draft["version"], draft["transcript"]) == ("Struck out.", 2, "Adjourned.")


def test_only_one_of_several_concurrent_edits_succeeds(owner):
    draft_id = insert_draft(owner)

    with ThreadPoolExecutor(4) as pool:
        responses = pool.map(
            lambda _: owner.patch(f"drafts/{draft_id}", json={"version": 1, "body": {}}), range(4)
        )

    assert [response.json()["code"] for response in responses if response.is_error] == [
        "version_conflict"
    ] * 3


def test_processing_draft_cannot_be_edited(owner):
    draft_id = insert_draft(owner)
    read_json(post_draft_command(owner, draft_id, "regenerate"))

    response = patch_draft(owner, draft_id, body={})

    assert (response.status_code, response.json()["code"]) == (409, "draft_processing")


def test_edited_sent_draft_stays_sent_and_shows_that_it_changed(owner, sent_draft_id):
    draft = edit_block(owner, sent_draft_id, text="Struck out.")

    assert (draft["status"], draft["hasChangedSinceSent"]) == ("sent", True)


def test_saving_a_sent_draft_unchanged_does_not_mark_it_as_changed(owner, sent_draft_id):
    assert edit_block(owner, sent_draft_id)["hasChangedSinceSent"] is False


@pytest.mark.parametrize(("hours", "expected_subtotal"), [("0.1", "20.00"), ("24", "4800.00")])
def test_typed_hours_at_the_limits_are_billed(owner, hours, expected_subtotal):
    draft = read_json(edit_fee_line(owner, insert_fee_note(owner, hours=1, rate=200), hours=hours))

    assert draft["totals"]["subtotal"] == expected_subtotal


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"hours": "0.09"}, "feeLines.0.hours"),
        ({"hours": "24.01"}, "feeLines.0.hours"),
        ({"hours": None}, "feeLines.0.hours"),
        ({"rate": "-1"}, "feeLines.0.rate"),
        ({"rate": None}, "feeLines.0.rate"),
        ({"kind": "fixed"}, "feeLines.0.amount"),
    ],
)
def test_invalid_typed_figure_is_refused_by_field(owner, fields, expected_path):
    response = edit_fee_line(owner, insert_fee_note(owner, hours=1, rate=200), **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_path])


def test_untouched_dictated_figures_are_kept_although_invalid(owner):
    draft_id = insert_fee_note(owner, hours=30, rate=None)

    [line] = read_json(edit_fee_line(owner, draft_id, description="Reading in"))["feeLines"]

    assert (line["hours"], line["rate"], line["net"]) == ("30.00", None, None)


def test_line_changed_to_fixed_loses_its_hours(owner):
    draft_id = insert_fee_note(owner, hours=30, rate=200)

    read_json(edit_fee_line(owner, draft_id, kind="fixed", amount="1500"))

    [line] = get_draft(owner, draft_id)["feeLines"]
    assert (line["hours"], line["net"]) == (None, "1500.00")


def test_only_a_fee_note_takes_fee_lines(owner):
    response = patch_draft(owner, insert_draft(owner), feeLines=[{"hours": "1", "rate": "200"}])

    assert response.status_code == 422


def test_resolving_a_flag_keeps_the_others(owner):
    flags = [ReviewFlag(code="uncertain_text", message=message) for message in ("First", "Second")]
    draft_id = insert_draft(owner, review_flags=flags)

    draft = read_json(patch_draft(owner, draft_id, resolvedFlagIds=[str(flags[0].id)]))

    assert [flag["message"] for flag in draft["reviewFlags"]] == ["Second"]


def test_choosing_a_matter_renames_the_file(owner):
    draft = read_json(patch_draft(owner, insert_draft(owner), matterId=create_matter(owner)["id"]))

    assert draft["fileName"] == "2027-01-08_Niamh Byrne_Note"


def test_choosing_a_matter_refiles_the_actions(owner):
    matter = create_matter(owner)
    draft_id = insert_draft(owner, body=DraftBody(blocks=[Block(type="action", text="Draft replies")]))

    read_json(patch_draft(owner, draft_id, matterId=matter["id"]))

    assert [action["matterId"] for action in read_json(owner.get("actions"))["items"]] == [matter["id"]]


def test_choosing_a_matter_fills_in_the_addressee(owner):
    draft_id = draft_text(owner, "Fee note. Brief fee fifteen hundred euro.")["id"]

    draft = read_json(patch_draft(owner, draft_id, matterId=create_matter(owner)["id"]))

    assert [recipient["email"] for recipient in draft["recipients"]] == [SOLICITOR["email"]]


def test_null_matter_unfiles_the_draft(owner):
    draft_id = insert_draft(owner, matter=create_matter(owner))

    assert read_json(patch_draft(owner, draft_id, matterId=None))["matterId"] is None


def test_matter_of_another_workspace_cannot_be_chosen(owner, other_owner):
    response = patch_draft(owner, insert_draft(owner), matterId=create_matter(other_owner)["id"])

    assert response.status_code == 404
