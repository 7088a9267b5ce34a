from datetime import date
from decimal import Decimal

import pytest

from backsheet.core.enums import CaptureKind
from tests.support.dictation import draft_one, list_flag_codes


def draft_fee_note(text, **context_fields):
    return draft_one(f"Fee note Kinsella. {text}", **context_fields).content


def list_nets(content):
    return [f"{line.net:.2f}" for line in content.fee_lines]


@pytest.mark.parametrize(
    ("text", "expected_nets"),
    [
        ("Brief fee three thousand two fifty; outlay forty euro five cent", ["3250.00", "40.05"]),
        ("We agreed a flat fee of seven fifty for the motion", ["750.00"]),
        ("brief fee fifteen hundred two hours drafting", ["1500.00", "600.00"]),
        ("Brief fee 2,500, two refreshers at 1,000 each", ["2500.00", "1000.00", "1000.00"]),
        ("Refresher, €900. Second refresher, the same again.", ["900.00", "900.00"]),
        ("Reading 1h30, drafting an hour and a quarter. Both at 200 an hour.", ["300.00", "250.00"]),
        ("Opinion, €1,230 including VAT", ["1000.00"]),
        ("Opinion, 4 hours, that's €1,200", ["1200.00"]),
        ("Mileage 120 miles at 45c", ["54.00"]),
        ("section thirty one application three hundred euro", ["300.00"]),
        ("reading four hundred pages of discovery three hours", ["900.00"]),
    ],
)
def test_clear_figures_are_charged_with_no_flag(text, expected_nets):
    content = draft_fee_note(text)

    assert list_nets(content) == expected_nets
    assert "uncertain_amount" not in list_flag_codes(content)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2.5 hours at 200 plus VAT and 1 hour at 100 no VAT", [True, False]),
        ("Parking €14. Plea €650. No VAT on the parking.", [False, True]),
        ("Brief fee €2,000. Outlay: stamp duty €60, courier €20.", [True, False, False]),
        ("Brief fee €2,000, train €40, taxi €15, no VAT on the last two.", [True, False, False]),
        ("Opinion €900. Motion €300. No VAT, the client is abroad.", [False, False]),
    ],
)
def test_vat_applies_unless_the_dictation_says_otherwise(text, expected):
    assert [line.vat_applies for line in draft_fee_note(text).fee_lines] == expected


@pytest.mark.parametrize(
    "text",
    [
        "Opinion, 4 hours. Less 10% discount.",
        "Consultation, 2 hours, but only charge for one.",
        "Drafting, 2 hours at half my usual rate.",
        "Drafting two to three hours.",
        "Brief fee is two five, refresher a grand.",
        "Reading two hours at 250, drafting three hours.",
        "Three mentions at 150.",
        "Parking twelve fifty.",
        "Opinion £500.",
        "Stamp duty €60.",
        "The case settled for €50,000. Brief fee €2,000.",
        "Consultation one hour. And drafting the reply.",
        "Consultation from 10 to 12.30.",
        "For the consultation.",
    ],
)
def test_a_figure_that_could_be_wrong_is_flagged(text):
    assert "uncertain_amount" in list_flag_codes(draft_fee_note(text))


def test_rounded_minutes_are_charged_as_printed_and_flagged():
    content = draft_fee_note("Twenty minutes at three hundred an hour")

    (line,), (flag,) = content.fee_lines, content.review_flags
    assert (line.hours, line.net) == (Decimal("0.33"), Decimal("99.00"))
    assert (flag.code, flag.target_id) == ("uncertain_amount", line.id)
    assert "rounded to 0.33 hours" in flag.message


def test_hours_out_of_range_are_kept_and_flagged():
    content = draft_fee_note("Thirty hours reading in")

    assert content.fee_lines[0].hours == 30
    assert list_flag_codes(content) == ["uncertain_amount"]


def test_hours_with_no_rate_have_no_net_and_are_flagged():
    content = draft_fee_note("Drafting, two hours", default_hourly_rate=None)

    assert content.fee_lines[0].net is None
    assert list_flag_codes(content) == ["uncertain_amount"]


@pytest.mark.parametrize(
    ("remark", "expected_nets"),
    [
        ("Actually make the drafting one hour.", ["300.00", "600.00"]),
        ("On second thoughts leave out the travel.", ["900.00"]),
    ],
)
def test_a_later_change_of_mind_alters_the_line_that_it_names(remark, expected_nets):
    assert list_nets(draft_fee_note(f"Drafting 3h, travel 2h. {remark}")) == expected_nets


def test_a_line_takes_its_date_payee_and_reference_out_of_its_description():
    (line,) = draft_fee_note("Opinion on 3 November €500 payable to Mary Walsh, their ref ABC/123.").fee_lines

    assert (line.description, line.work_date, line.payee, line.reference) == (
        "Opinion",
        date(2026, 11, 3),
        "Mary Walsh",
        "ABC/123",
    )


def test_every_line_read_from_a_photo_is_flagged():
    content = draft_fee_note("Motion 300\nDrafting 2 hrs", capture_kind=CaptureKind.PHOTO)

    assert [flag.target_id for flag in content.review_flags] == [line.id for line in content.fee_lines]
    assert len(content.fee_lines) == 2
