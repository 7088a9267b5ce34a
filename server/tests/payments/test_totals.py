from datetime import timedelta

import pytest

from backsheet.core.enums import Currency
from backsheet.models.workspaces import Workspace
from tests.support.callers import read_json
from tests.support.draft_calls import archive_draft
from tests.support.factories import create_matter
from tests.support.fee_calls import issue_fee, post_payment


def list_totals(caller):
    return read_json(caller.get("fee-totals"))["items"]


def list_fee_ids(caller, **params):
    return [fee["id"] for fee in read_json(caller.get("fees", params=params))["items"]]


@pytest.mark.parametrize(
    ("age_days", "expected_band"),
    [(0, (0, 30)), (30, (0, 30)), (31, (31, 60)), (90, (61, 90)), (365, (91, 365)), (366, (366, None))],
)
def test_balance_falls_in_the_band_of_its_age(owner, age_days, expected_band):
    issue_fee(owner, age=timedelta(days=age_days))

    [total] = list_totals(owner)

    [band] = [band for band in total["ageBands"] if band["balance"] == "1230.00"]
    assert (band["minAgeDays"], band["maxAgeDays"]) == expected_band


def test_solicitors_are_grouped_without_regard_to_case_and_sorted_by_balance(owner):
    issue_fee(owner, firm="Devane LLP")
    issue_fee(owner, firm="Keane & Co", age=timedelta(days=45))
    read_json(post_payment(owner, issue_fee(owner, firm="KEANE & CO"), "230"))

    [total] = list_totals(owner)

    assert total["balance"] == "3460.00"
    assert total["payers"] == [
        {"payerName": "Keane & Co", "balance": "2230.00", "feeNoteCount": 2, "maxAgeDays": 45},
        {"payerName": "Devane LLP", "balance": "1230.00", "feeNoteCount": 1, "maxAgeDays": 0},
    ]


def test_currencies_are_totalled_separately(owner, context):
    issue_fee(owner)
    with context.begin() as unit:
        unit.session.get(Workspace, owner.workspace_id).currency = Currency.GBP
    issue_fee(owner)

    totals = list_totals(owner)

    assert {total["currency"]: total["balance"] for total in totals} == {"EUR": "1230.00", "GBP": "1230.00"}


def test_balance_survives_archiving_the_draft_and_closing_the_matter(owner):
    matter = create_matter(owner)
    fee = issue_fee(owner, matter=matter)

    archive_draft(owner, fee["draftId"])
    read_json(owner.patch(f"matters/{matter['id']}", json={"status": "closed"}))

    assert list_totals(owner)[0]["balance"] == "1230.00"


def test_totals_exclude_paid_fees_and_other_workspaces(owner, other_owner):
    read_json(post_payment(owner, issue_fee(owner), "1230"))
    issue_fee(other_owner)

    assert list_totals(owner) == []


def test_outstanding_list_is_oldest_first_and_excludes_settled_fees(owner):
    first_fee, paid_fee, last_fee = (issue_fee(owner) for _ in range(3))

    read_json(post_payment(owner, paid_fee, "1230"))

    assert list_fee_ids(owner, isOutstanding=True) == [first_fee["id"], last_fee["id"]]
    assert list_fee_ids(owner, isOutstanding=False) == [paid_fee["id"]]


def test_list_filters_by_solicitor(owner):
    fee = issue_fee(owner, firm="Devane LLP")
    issue_fee(owner, firm="Keane & Co")

    assert list_fee_ids(owner, payerName="devane llp") == [fee["id"]]
