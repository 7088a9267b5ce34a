import csv
import io

import pytest

from backsheet.payments.csv_reports import format_cell
from tests.support.callers import read_json
from tests.support.factories import create_matter
from tests.support.fee_calls import issue_fee, post_payment, post_reversal, post_write_off


def download_rows(caller, report):
    response = caller.get(f"fee-reports/{report}").raise_for_status()
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


@pytest.fixture
def fee(owner):
    """A fee note with a payment, a reversed payment and a write-off."""
    fee = issue_fee(owner, firm="=Ó Dálaigh, Devane", matter=create_matter(owner))
    read_json(post_payment(owner, fee, "515", withholdingTax="100", paidOn="2024-03-04", reference="00123"))
    read_json(post_reversal(owner, read_json(post_payment(owner, fee, "50"))))
    read_json(post_write_off(owner, fee, "15"))
    return fee


def test_fee_note_report_reconciles_the_total_with_the_balance(owner, fee):
    assert download_rows(owner, "fee_notes") == [
        {
            "Fee note": fee["number"],
            "Issued": fee["issuedOn"],
            "Solicitor": "'=Ó Dálaigh, Devane",
            "Matter": "Byrne v Harbour Freight Ltd",
            "Reference": "BYR/2026/014",
            "Status": "Part paid",
            "Currency": "EUR",
            "Net": "1000.00",
            "VAT": "230.00",
            "Total": "1230.00",
            "Received": "515.00",
            "Tax withheld": "100.00",
            "Written off": "15.00",
            "Outstanding": "600.00",
        }
    ]


def test_payment_report_lists_only_money_received(owner, fee):
    assert download_rows(owner, "payments") == [
        {
            "Paid": "2024-03-04",
            "Fee note": fee["number"],
            "Solicitor": "'=Ó Dálaigh, Devane",
            "Payment reference": "'00123",
            "Currency": "EUR",
            "Received": "515.00",
            "Tax withheld": "100.00",
            "Net": "500.00",
            "VAT": "115.00",
        }
    ]


@pytest.mark.parametrize("report", ["fee_notes", "payments"])
def test_report_excludes_other_workspaces(other_owner, fee, report):
    assert download_rows(other_owner, report) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=SUM(A1:A9)", "'=SUM(A1:A9)"),
        ("+353 Holdings", "'+353 Holdings"),
        ("-v- Walsh", "'-v- Walsh"),
        ("@Home Ltd", "'@Home Ltd"),
        ("Byrne;=1+1", "Byrne;'=1+1"),
        ("0042", "'0042"),
        ("1/27", "'1/27"),
        ("12E3", "'12E3"),
        ("O'Brien-Walsh v 3M", "O'Brien-Walsh v 3M"),
    ],
)
def test_text_stays_text_in_a_spreadsheet(text, expected):
    assert format_cell(text) == expected
