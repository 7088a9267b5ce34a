from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest
from sqlalchemy import update

from backsheet.core.clock import get_current_time, to_local_date
from backsheet.documents.fees import FeeLine
from backsheet.models.fee_notes import IssuedFeeNote
from tests.documents.readers import TEXT_READERS, read_pdf_text
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.dispatch_calls import download_sent_copy, insert_fee_note, post_dispatch, share_draft
from tests.support.draft_calls import archive_and_delete_draft, get_draft, patch_draft, post_draft_command
from tests.support.factories import create_matter
from tests.support.template_calls import patch_template, upload_letterhead


@pytest.fixture
def matter(owner):
    return create_matter(owner)


@pytest.fixture
def issued_draft_id(owner, matter):
    draft_id = insert_fee_note(owner, matter)
    share_draft(owner, draft_id)
    return draft_id


def issue_fee_note(caller, draft_id):
    """Return the number."""
    share_draft(caller, draft_id)
    return get_draft(caller, draft_id)["issuedFeeNote"]["number"]


def read_draft_text(caller, draft_id, file_format="pdf"):
    return TEXT_READERS[file_format](caller.get(f"drafts/{draft_id}/file?format={file_format}").content)


def test_a_shared_fee_note_already_carries_its_number(owner, matter):
    read_json(owner.patch("", json={"feeNotePrefix": "AB/", "nextFeeNoteNumber": 42}))

    dispatch = share_draft(owner, insert_fee_note(owner, matter))

    assert "Number: AB/0042" in read_pdf_text(download_sent_copy(owner, dispatch))


def test_a_fee_note_is_dated_on_issue(owner, issued_draft_id):
    draft = get_draft(owner, issued_draft_id)

    assert (
        draft["issuedFeeNote"]["issuedOn"] == draft["documentDate"] == str(to_local_date(get_current_time()))
    )


def test_a_fee_note_that_names_nobody_is_addressed_to_the_instructing_solicitor(owner, issued_draft_id):
    assert "Orla Keane Keane & Co 12 Ormond Quay" in read_draft_text(owner, issued_draft_id)


def test_a_second_dispatch_keeps_the_number(owner, issued_draft_id):
    assert issue_fee_note(owner, issued_draft_id) == "FN-0001"


def test_concurrent_issues_and_a_deletion_never_reuse_a_number(owner, clerk, matter):
    draft_ids = [insert_fee_note(owner, matter) for _ in range(10)]

    with ThreadPoolExecutor(10) as executor:
        numbers = list(executor.map(issue_fee_note, [owner, clerk] * 5, draft_ids))
    archive_and_delete_draft(owner, draft_ids[numbers.index("FN-0010")])
    numbers.append(issue_fee_note(owner, insert_fee_note(owner, matter)))

    assert sorted(numbers) == [f"FN-{number:04}" for number in range(1, 12)]


@pytest.mark.parametrize("file_format", TEXT_READERS)
@pytest.mark.parametrize(("amounts", "expected_vat"), [(["100.02"] * 3, "69.01"), (["103.50"], "23.81")])
def test_the_file_and_the_api_show_the_same_vat(owner, amounts, expected_vat, file_format):
    draft_id = insert_fee_note(owner, fee_lines=[build_fixed_line(amount) for amount in amounts])

    assert get_draft(owner, draft_id)["totals"]["vat"] == expected_vat
    assert f"€{expected_vat} Total due" in read_draft_text(owner, draft_id, file_format)


@pytest.mark.parametrize(
    ("workspace_fields", "vat_treatment"), [({"isVatRegistered": False}, "domestic"), ({}, "cross_border")]
)
def test_unregistered_and_cross_border_fee_notes_are_issued_without_vat(
    owner, workspace_fields, vat_treatment
):
    read_json(owner.patch("", json=workspace_fields))
    draft_id = insert_fee_note(owner, vat_treatment=vat_treatment)

    share_draft(owner, draft_id)

    assert get_draft(owner, draft_id)["issuedFeeNote"]["total"] == "1500.00"
    assert "Total due €1,500.00" in read_draft_text(owner, draft_id)


def test_a_uk_fee_note_is_in_sterling_with_the_uk_legend(other_owner):
    text = read_draft_text(other_owner, insert_fee_note(other_owner))

    assert "Total due £1,800.00 This is not a VAT invoice until receipted." in text


def test_later_changes_alter_neither_an_issued_fee_note_nor_its_sent_copy(owner, matter, run_jobs):
    upload_letterhead(owner, "fee_note")
    draft_id = insert_fee_note(owner, matter)
    dispatch = share_draft(owner, draft_id)
    sent_copy = download_sent_copy(owner, dispatch)
    issued_word_text = read_draft_text(owner, draft_id, "docx")

    read_json(owner.patch("", json={"vatRatePct": "21", "bankDetails": "New bank", "postNominals": "SC"}))
    read_json(owner.patch(f"matters/{matter['id']}", json={"title": "Renamed", "contacts": []}))
    read_json(patch_template(owner, "fee_note", footerText="New footer"))
    read_json(upload_letterhead(owner, "fee_note"))
    run_jobs()

    assert download_sent_copy(owner, dispatch) == sent_copy
    assert read_draft_text(owner, draft_id, "docx") == issued_word_text


def test_file_of_an_issued_fee_note_is_the_one_that_was_sent(owner, matter):
    draft_id = insert_fee_note(owner, matter)
    sent_copy = download_sent_copy(owner, share_draft(owner, draft_id))

    assert owner.get(f"drafts/{draft_id}/file?format=pdf").content == sent_copy


def test_an_issued_fee_note_cannot_be_edited(owner, issued_draft_id):
    assert patch_draft(owner, issued_draft_id, feeLines=[]).json()["code"] == "fee_note_issued"


@pytest.mark.parametrize(
    ("fee_lines", "expected_message"),
    [
        ([], "Add a fee line"),
        ([build_fixed_line(), FeeLine(hours=Decimal(2))], "Fee line 2 is missing a figure"),
        ([FeeLine(hours=Decimal(30), rate=Decimal(200))], "Fee line 1 must be between 0.1 and 24 hours"),
    ],
)
def test_unbillable_lines_block_sending_even_when_warnings_are_acknowledged(
    owner, fee_lines, expected_message
):
    draft_id = insert_fee_note(owner, fee_lines=fee_lines)

    response = post_dispatch(owner, draft_id)

    assert (response.status_code, response.json()["code"]) == (422, "fee_lines_incomplete")
    assert expected_message in read_json(owner.get(f"drafts/{draft_id}/dispatch-defaults"))["blockingReason"]


def test_reissue_returns_an_editable_draft_with_the_same_lines(clerk, issued_draft_id):
    replacement = read_json(post_draft_command(clerk, issued_draft_id, "reissue"))

    assert (replacement["status"], replacement["issuedFeeNote"]) == ("ready", None)
    assert replacement["feeLines"] == get_draft(clerk, issued_draft_id)["feeLines"]


def test_a_cancelled_fee_note_is_no_longer_payable(owner, issued_draft_id):
    post_draft_command(owner, issued_draft_id, "reissue")

    assert get_draft(owner, issued_draft_id)["issuedFeeNote"]["balance"] == "0.00"
    assert "Cancelled" in read_draft_text(owner, issued_draft_id)
    assert post_dispatch(owner, issued_draft_id).json()["code"] == "fee_note_cancelled"


def test_the_replacement_takes_a_new_number_and_names_the_old_one(owner, issued_draft_id):
    replacement = read_json(post_draft_command(owner, issued_draft_id, "reissue"))

    share_draft(owner, replacement["id"])

    assert "Number: FN-0002 Replaces: FN-0001" in read_draft_text(owner, replacement["id"])


def test_a_repeated_reissue_returns_the_same_draft(owner, issued_draft_id):
    replacement_ids = {
        read_json(post_draft_command(owner, issued_draft_id, "reissue"))["id"] for _ in range(2)
    }

    assert len(replacement_ids) == 1


def test_a_part_paid_fee_note_cannot_be_reissued(owner, issued_draft_id, context):
    with context.begin() as unit:
        unit.session.execute(update(IssuedFeeNote).values(balance=IssuedFeeNote.total - 100))

    assert post_draft_command(owner, issued_draft_id, "reissue").json()["code"] == "fee_note_has_payments"


def test_an_unissued_fee_note_cannot_be_reissued(owner):
    assert (
        post_draft_command(owner, insert_fee_note(owner), "reissue").json()["code"] == "fee_note_not_issued"
    )
