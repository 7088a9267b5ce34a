import pytest

from backsheet.core.enums import SubscriptionStatus
from backsheet.models.workspaces import Workspace
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.draft_calls import get_draft
from tests.support.factories import create_matter
from tests.support.fee_calls import issue_fee, post_payment, post_reversal


@pytest.fixture(autouse=True)
def set_vat_number(owner):
    read_json(owner.patch("", json={"vatNumber": "IE1234567T"}))


def post_reminder(caller, fee):
    return caller.post(f"fees/{fee['id']}/reminders")


def post_receipt(caller, payment):
    return caller.post(f"payments/{payment['id']}/receipts")


def get_letter(caller, response):
    return get_draft(caller, read_json(response)["draftId"])


def get_details(letter):
    return {block["label"]: block["text"] for block in letter["body"]["blocks"] if block["type"] == "detail"}


def test_reminder_is_a_ready_letter_to_the_addressee_in_the_same_matter(owner):
    matter = create_matter(owner)

    letter = get_letter(owner, post_reminder(owner, issue_fee(owner, matter=matter)))

    assert (letter["type"], letter["status"], letter["matterId"]) == ("letter", "ready", matter["id"])
    assert letter["body"]["recipients"][0]["firm"] == "Keane & Co"


def test_reminder_states_what_is_paid_and_outstanding(owner):
    fee = issue_fee(owner)
    read_json(post_payment(owner, fee, "515", withholdingTax="100"))
    read_json(post_reversal(owner, read_json(post_payment(owner, fee, "50"))))

    letter = get_letter(owner, post_reminder(owner, fee))

    assert get_details(letter) == {
        "Fee note total": "€1,230.00",
        "Received": "€515.00",
        "Tax withheld": "€100.00",
        "Outstanding": "€615.00",
    }


def test_paid_fee_note_gets_no_reminder(owner):
    fee = issue_fee(owner)
    read_json(post_payment(owner, fee, "1230"))

    assert post_reminder(owner, fee).json()["code"] == "fee_note_settled"


def test_vat_receipt_takes_every_figure_from_the_payment(owner):
    fee = issue_fee(owner, build_fixed_line(4950))
    payment = read_json(post_payment(owner, fee, "5098.50", withholdingTax="990", paidOn="2024-03-04"))

    letter = get_letter(owner, post_receipt(owner, payment))

    assert letter["body"]["title"] == "VAT Receipt"
    assert get_details(letter) == {
        "Receipt number": f"{fee['number']}/1",
        "VAT number": "IE1234567T",
        "Date of payment": "4 March 2024",
        "Fees before VAT": "€4,950.00",
        "VAT at 23%": "€1,138.50",
        "Total": "€6,088.50",
        "Less tax withheld": "€990.00",
        "Amount received": "€5,098.50",
    }


def test_receipt_for_a_part_payment_apportions_outlay(owner):
    fee = issue_fee(owner, build_fixed_line(1000), build_fixed_line(200, vat_applies=False))
    payment = read_json(post_payment(owner, fee, "715"))

    details = get_details(get_letter(owner, post_receipt(owner, payment)))

    labels = ["Fees before VAT", "VAT at 23%", "Not subject to VAT", "Still outstanding"]
    assert [details[label] for label in labels] == ["€500.00", "€115.00", "€100.00", "€715.00"]


def test_receipt_of_unregistered_counsel_does_not_mention_vat(owner):
    read_json(owner.patch("", json={"isVatRegistered": False}))
    payment = read_json(post_payment(owner, issue_fee(owner), "1000"))

    letter = get_letter(owner, post_receipt(owner, payment))

    assert "VAT" not in str(letter["body"])


def test_vat_receipt_needs_a_vat_number(other_owner):
    payment = read_json(post_payment(other_owner, issue_fee(other_owner), "100"))

    assert post_receipt(other_owner, payment).json()["code"] == "vat_number_missing"


def test_reversed_payment_gets_no_receipt(owner):
    payment = read_json(post_payment(owner, issue_fee(owner), "100"))
    read_json(post_reversal(owner, payment))

    assert post_receipt(owner, payment).json()["code"] == "not_a_payment"


def test_receipt_number_of_a_reversed_payment_is_not_reused(owner):
    fee = issue_fee(owner)
    read_json(post_reversal(owner, read_json(post_payment(owner, fee, "100"))))
    payment = read_json(post_payment(owner, fee, "110"))

    details = get_details(get_letter(owner, post_receipt(owner, payment)))

    assert details["Receipt number"] == f"{fee['number']}/2"


def test_expired_trial_blocks_letters_but_not_payments(owner, context):
    fee = issue_fee(owner)
    with context.begin() as unit:
        unit.session.get(Workspace, owner.workspace_id).subscription_status = SubscriptionStatus.EXPIRED

    payment = read_json(post_payment(owner, fee, "100"))

    assert post_reminder(owner, fee).status_code == 402
    assert post_receipt(owner, payment).status_code == 402
