import pytest

from backsheet.core.enums import ContactRole, DocumentType
from backsheet.documents.blocks import DraftBody
from backsheet.documents.content import FlagCode, ReviewFlag
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.captures import draft_text
from tests.support.dispatch_calls import insert_fee_note, post_dispatch
from tests.support.draft_calls import edit_block, get_draft, post_draft_command
from tests.support.factories import SOLICITOR, create_matter, insert_draft
from tests.support.fee_calls import issue_fee, post_payment

CONTACTS = [{"name": f"The {role}", "email": f"{role}@example.com", "role": role} for role in ContactRole]


def list_warning_codes(caller, draft_id, **fields):
    target = {"channel": "pdf", "recipients": [SOLICITOR["email"]], **fields}
    response = read_json(caller.post(f"drafts/{draft_id}/dispatch-warnings", json=target))
    return [warning["code"] for warning in response["warnings"]]


@pytest.mark.parametrize(
    ("document_type", "role", "expected_codes"),
    [
        (DocumentType.LETTER, "opposing_solicitor", ["opposing_recipient"]),
        (DocumentType.ATTENDANCE_NOTE, "opposing_counsel", ["opposing_recipient"]),
        (DocumentType.ATTENDANCE_NOTE, "expert", ["unexpected_recipient"]),
        (DocumentType.BRIEF, "stranger", ["unexpected_recipient"]),
        (DocumentType.NOTE, "other", ["unexpected_recipient"]),
        (DocumentType.FEE_NOTE, "stranger", ["unexpected_recipient"]),
        (DocumentType.BRIEF, "client", []),
        (DocumentType.EMAIL, "stranger", []),
    ],
)
def test_a_copied_recipient_is_checked_against_the_matters_contacts(
    owner, document_type, role, expected_codes
):
    draft_id = insert_draft(owner, document_type, matter=create_matter(owner, contacts=CONTACTS))

    codes = list_warning_codes(
        owner, draft_id, recipients=["solicitor@example.com"], cc=[f"{role.upper()}@example.com"]
    )

    assert codes == expected_codes


@pytest.mark.parametrize(
    ("workspace_fields", "vat_applies", "expected_codes"),
    [
        ({}, True, ["missing_vat_number"]),
        ({}, False, []),
        ({"vatNumber": "IE1234567T"}, True, []),
        ({"isVatRegistered": False}, True, []),
    ],
)
def test_vat_lines_need_a_vat_number(owner, workspace_fields, vat_applies, expected_codes):
    read_json(owner.patch("", json=workspace_fields))
    draft_id = insert_fee_note(
        owner, create_matter(owner), fee_lines=[build_fixed_line(vat_applies=vat_applies)]
    )

    assert list_warning_codes(owner, draft_id) == expected_codes


def test_a_cross_border_fee_note_needs_the_customers_vat_number(owner):
    draft_id = insert_fee_note(owner, create_matter(owner), vat_treatment="cross_border")

    assert "missing_customer_vat_number" in list_warning_codes(owner, draft_id)


def test_an_unfiled_fee_note_needs_an_addressee(owner):
    assert "missing_addressee" in list_warning_codes(owner, insert_fee_note(owner))


def test_an_open_review_flag_is_a_warning(owner):
    flag = ReviewFlag(code=FlagCode.UNCERTAIN_DATE, message="Which Friday?")

    draft_id = insert_draft(owner, DocumentType.LETTER, review_flags=[flag])

    assert list_warning_codes(owner, draft_id) == ["open_review_flags"]


@pytest.mark.parametrize(("channel", "expected_codes"), [("pdf", ["unprintable_characters"]), ("docx", [])])
def test_a_character_that_no_font_has_is_a_warning_for_a_pdf(owner, channel, expected_codes):
    draft_id = insert_draft(owner, DocumentType.LETTER, text="Mr 王 attended.")

    assert list_warning_codes(owner, draft_id, channel=channel) == expected_codes


def test_sending_again_after_an_unconfirmed_email_is_a_warning(owner, letter_id, send_draft, smtp_stub):
    smtp_stub.data_behavior = "disconnect"
    send_draft(owner, letter_id)

    assert list_warning_codes(owner, letter_id) == ["unconfirmed_dispatch"]


def test_an_unacknowledged_warning_stops_the_dispatch_and_the_issue(owner):
    draft_id = insert_fee_note(owner, create_matter(owner))

    response = post_dispatch(owner, draft_id, acknowledgeWarnings=False)

    assert (response.status_code, response.json()["code"]) == (422, "warnings_unacknowledged")
    assert get_draft(owner, draft_id)["issuedFeeNote"] is None


def test_a_dispatch_without_warnings_needs_no_acknowledgement(owner, letter_id):
    assert post_dispatch(owner, letter_id, acknowledgeWarnings=False).status_code == 202


def test_a_letter_with_no_text_gives_a_warning(owner):
    draft_id = insert_draft(owner, DocumentType.LETTER, body=DraftBody(salutation="Dear Orla"))

    assert list_warning_codes(owner, draft_id) == ["empty_document"]


def test_a_current_reminder_gives_no_warning(owner):
    reminder = read_json(owner.post(f"fees/{issue_fee(owner)['id']}/reminders"))

    assert list_warning_codes(owner, reminder["draftId"]) == []


def test_a_reminder_drafted_before_a_payment_gives_a_warning(owner):
    fee = issue_fee(owner)
    reminder = read_json(owner.post(f"fees/{fee['id']}/reminders"))

    read_json(post_payment(owner, fee, "10.00"))

    assert list_warning_codes(owner, reminder["draftId"]) == ["outdated_balance"]


@pytest.mark.parametrize(
    ("target_fields", "expected_codes"),
    [
        ({}, ["already_sent"]),
        ({"recipients": ["other@example.com"], "cc": [SOLICITOR["email"]]}, ["already_sent"]),
        ({"recipients": ["other@example.com"]}, []),
        ({"channel": "docx"}, []),
    ],
)
def test_repeating_a_delivery_is_a_warning(
    owner, clerk, letter_id, send_draft, target_fields, expected_codes
):
    send_draft(clerk, letter_id)

    assert list_warning_codes(owner, letter_id, **target_fields) == expected_codes


def test_sending_again_after_an_edit_gives_no_warning(owner, letter_id, send_draft):
    send_draft(owner, letter_id)
    edit_block(owner, letter_id, text="I enclose the amended replies.")

    assert list_warning_codes(owner, letter_id) == []


def test_sending_again_to_a_refused_address_gives_no_warning(owner, letter_id, send_draft, smtp_stub):
    smtp_stub.recipient_replies[SOLICITOR["email"]] = "550 No such user"
    send_draft(owner, letter_id, cc=["other@example.com"])

    assert list_warning_codes(owner, letter_id) == []


def test_regenerating_the_same_text_keeps_the_already_sent_warning(owner, send_draft, run_jobs):
    draft_id = draft_text(owner, "Letter to Orla Keane. The motion was adjourned.")["id"]
    send_draft(owner, draft_id)

    read_json(post_draft_command(owner, draft_id, "regenerate"))
    run_jobs()

    assert "already_sent" in list_warning_codes(owner, draft_id)
