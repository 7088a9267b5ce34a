from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

import pytest

from backsheet.documents.fees import FeeLine
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.draft_calls import archive_and_delete_draft, archive_draft, post_draft_command
from tests.support.fee_calls import (
    get_fee,
    issue_fee,
    post_payment,
    post_reversal,
    post_write_off,
)


@pytest.fixture
def fee(owner):
    """A fee note for 1,230.00."""
    return issue_fee(owner)


def get_state(caller, fee):
    current_fee = get_fee(caller, fee)
    return current_fee["status"], current_fee["balance"]


def test_payment_with_withholding_tax_settles_the_fee_note_in_full(owner):
    hourly_line = FeeLine(description="Consultation", hours=Decimal("1.5"), rate=Decimal(300))
    fee = issue_fee(
        owner, build_fixed_line(2500), build_fixed_line(1000), build_fixed_line(1000), hourly_line
    )

    payment = read_json(post_payment(owner, fee, "5098.50", withholdingTax="990.00"))

    assert (fee["total"], fee["expectedWithholdingTax"]) == ("6088.50", "990.00")
    assert payment["vat"] == "1138.50"
    assert get_state(owner, fee) == ("paid", "0.00")


@pytest.mark.parametrize(
    ("is_vat_registered", "description", "vat_applies", "expected_tax"),
    [
        (True, "Stamp duty", False, "200.00"),
        (True, "Outlay: High Court filing fees", False, "200.00"),
        (True, "Lecture", False, "220.00"),
        (True, "Stamp duty appeal", True, "220.00"),
        (False, "Court fees on the motion", True, "200.00"),
        (False, "Opinion on stamp duty", True, "220.00"),
        (False, "Consultation", False, "220.00"),
    ],
)
def test_withholding_tax_is_expected_on_everything_but_stamp_duty_and_court_fees(
    owner, is_vat_registered, description, vat_applies, expected_tax
):
    read_json(owner.patch("", json={"isVatRegistered": is_vat_registered}))
    line = FeeLine(kind="fixed", description=description, amount=100, vat_applies=vat_applies)

    assert issue_fee(owner, build_fixed_line(1000), line)["expectedWithholdingTax"] == expected_tax


def test_part_payment_leaves_the_rest_outstanding(clerk, fee):
    read_json(post_payment(clerk, fee, "230.00"))

    assert get_state(clerk, fee) == ("part_paid", "1000.00")


def test_vat_shares_of_part_payments_add_up_to_the_vat_billed(owner):
    fee = issue_fee(owner, build_fixed_line(100))

    payments = [read_json(post_payment(owner, fee, "41.00")) for _ in range(3)]

    assert [payment["vat"] for payment in payments] == ["7.67", "7.67", "7.66"]


@pytest.mark.parametrize(
    ("amount", "fields", "expected_errors"),
    [
        ("1230.01", {}, {"amount": "That is €0.01 more than the €1,230.00 outstanding."}),
        (
            "1230",
            {"withholdingTax": "200"},
            {"amount": "That is €200.00 more than the €1,230.00 outstanding."},
        ),
        ("0", {}, {"amount": "Enter more than 0."}),
        ("-5", {}, {"amount": "Enter 0 or more."}),
        ("10", {"paidOn": "2999-01-01"}, {"paidOn": "Choose today or an earlier date."}),
    ],
)
def test_invalid_payment_is_refused_beside_its_field(owner, fee, amount, fields, expected_errors):
    response = post_payment(owner, fee, amount, **fields)

    assert response.json()["fieldErrors"] == expected_errors
    assert get_state(owner, fee) == ("unpaid", "1230.00")


def test_concurrent_repeats_of_a_request_record_one_payment(owner, fee):
    payment_id = str(uuid4())

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_payment(owner, fee, "1230", id=payment_id), range(5)))

    assert all(response.is_success for response in responses)
    assert len(get_fee(owner, fee)["payments"]) == 1


def test_concurrent_payments_cannot_exceed_the_balance(owner, fee):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: post_payment(owner, fee, "500"), range(5)))

    assert get_state(owner, fee) == ("part_paid", "230.00")


@pytest.mark.parametrize(
    "changes", [{"amount": "200"}, {"paidOn": "2024-03-02"}, {"paidOn": None}, {"reference": "EFT 2"}]
)
def test_repeated_id_with_other_values_is_a_conflict(owner, fee, changes):
    fields = {"id": str(uuid4()), "amount": "100", "paidOn": "2024-03-01", "reference": "EFT 1"}
    read_json(post_payment(owner, fee, **fields))

    response = post_payment(owner, fee, **fields | changes)

    assert response.json()["code"] == "payment_already_recorded"


def test_payment_id_of_another_workspace_records_nothing(owner, other_owner, fee):
    payment = read_json(post_payment(other_owner, issue_fee(other_owner), "100"))

    response = post_payment(owner, fee, "100", id=payment["id"])

    assert response.status_code == 404
    assert get_state(owner, fee) == ("unpaid", "1230.00")


def test_repeated_reversal_restores_the_balance_once(clerk, fee):
    payment = read_json(post_payment(clerk, fee, "1030", withholdingTax="200"))

    for _ in range(2):
        read_json(post_reversal(clerk, payment))

    assert get_state(clerk, fee) == ("unpaid", "1230.00")


def test_replayed_request_does_not_revive_a_reversed_payment(owner, fee):
    payment = read_json(post_payment(owner, fee, "100"))
    read_json(post_reversal(owner, payment))

    read_json(post_payment(owner, fee, "100", id=payment["id"]))

    assert get_state(owner, fee) == ("unpaid", "1230.00")


@pytest.mark.parametrize(
    ("amount", "expected_state"), [("1230", ("written_off", "0.00")), ("230", ("unpaid", "1000.00"))]
)
def test_write_off_reduces_the_balance_without_counting_as_payment(owner, fee, amount, expected_state):
    read_json(post_write_off(owner, fee, amount))

    assert get_state(owner, fee) == expected_state


def test_clerk_cannot_write_off(clerk, fee):
    assert post_write_off(clerk, fee, "100").status_code == 403


def test_clerk_cannot_reverse_a_write_off(owner, clerk, fee):
    write_off = read_json(post_write_off(owner, fee, "100"))

    assert post_reversal(clerk, write_off).status_code == 403


def test_cancelled_fee_note_takes_no_payment(owner, fee):
    read_json(post_draft_command(owner, fee["draftId"], "reissue"))

    assert post_payment(owner, fee, "100").json()["code"] == "fee_note_cancelled"


def test_archived_fee_note_still_takes_payment(owner, fee):
    archive_draft(owner, fee["draftId"])

    read_json(post_payment(owner, fee, "1230"))

    assert get_state(owner, fee) == ("paid", "0.00")


def test_permanent_deletion_removes_the_payments(owner, fee):
    payment = read_json(post_payment(owner, fee, "100"))

    archive_and_delete_draft(owner, fee["draftId"])

    assert post_reversal(owner, payment).status_code == 404
