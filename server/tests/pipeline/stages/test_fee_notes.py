from datetime import date
from decimal import Decimal

import pytest

from backsheet.core.enums import CaptureKind, DocumentType
from tests.support.dictation import draft_fee_note, draft_one, list_flag_codes, list_nets


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2.5 hours at 200 plus VAT and 1 hour at 100 no VAT", [True, False]),
        ("Parking €14. Plea €650. No VAT on the parking.", [False, True]),
        ("Brief fee €2,000. Outlay: stamp duty €60, courier €20.", [True, False, False]),
        ("Brief fee €2,000, train €40, taxi €15, no VAT on the last two.", [True, False, False]),
        ("Opinion €900. Motion €300. No VAT, the client is abroad.", [False, False]),
        ("Outlay: stamp duty €60. Letter of claim €200.", [False, True]),
        ("Opinion €900. Motion €300. Neither attracts VAT.", [False, False]),
        ("Opinion €900, motion €300. Outside scope of VAT, both", [False, False]),
        ("(zero VAT throughout): opinion €900, motion €300", [False, False]),
        ("Opinion €900. Copying €44 outlay, 0% VAT", [True, False]),
        ("Opinion €900. Taxi €20, 0 VAT", [True, False]),
        ("Opinion €900. Taxi €20, don't be putting VAT on it.", [True, False]),
        ("Opinion €900. Taxi €20, I wouldn't add VAT.", [True, False]),
        ("They're in Bergen, so none of this attracts VAT. Opinion €900.", [False]),
        ("Opinion €900. Court fee €44, so leave the VAT off", [True, False]),
        ("Opinion €900, taxi €30. VAT on the opinion only.", [True, False]),
        ("Opinion €900, taxi €30. VAT on the opinion but not on the taxi.", [True, False]),
        ("Opinion €900, taxi €30, courier €20. Everything plus VAT except the courier.", [True, True, False]),
        ("Opinion €900, taxi €30, courier €20. No VAT on the expenses.", [True, False, False]),
        ("Opinion €900, folio €12, search €9. The last two are outlay, no VAT.", [True, False, False]),
        ("Opinion €900. Taxi €20, skip the VAT on it.", [True, False]),
        ("Opinion €900. Taxi €20, don't include VAT.", [True, False]),
        ("Opinion €900. Taxi €20, outside the scope of VAT.", [True, False]),
        ("Opinion €900. Taxi €20, to which VAT should not be added.", [True, False]),
        ("Hearing €600. Expenses without VAT: train €40, taxi €20.", [True, False, False]),
    ],
)
def test_vat_applies_unless_the_dictation_says_otherwise(text, expected):
    assert [line.vat_applies for line in draft_fee_note(text).fee_lines] == expected


@pytest.mark.parametrize(
    "text",
    [
        "2.5 h × 200 (VAT) and 1 h × 100 (no VAT)",
        "Drafting 2.5 h x 200. Travel 1 h x 100, no VAT.",
        "Drafting 2.5hx200; travel 1hx100 no VAT",
        "Drafting 2.5 x 200. Travel 1 x 100 no VAT.",
        "Drafting 2.5 hrs * €200/h = €500\nTravel 1 hr * €100/h = €100 (no VAT)\nTotal €715",
        "two and a half hours by two hundred with VAT and one hour times one hundred without VAT",
        "2.5 hours drafting zebra defence at 200 an hour. 1 hour travel at 100 an hour, no VAT.",
    ],
)
def test_hours_times_a_rate_are_read_however_they_are_written(text):
    content = draft_fee_note(text)

    assert [(line.hours, line.rate, line.vat_applies) for line in content.fee_lines] == [
        (Decimal("2.5"), 200, True),
        (1, 100, False),
    ]
    assert "uncertain_amount" not in list_flag_codes(content)


@pytest.mark.parametrize(
    "credit",
    [
        "Credit of two hundred.",
        "Refund two hundred.",
        "Adjustment -€200",
        "€200 credit.",
        "Retainer received €200.",
        "Credit for the consultation, €200.",
    ],
)
def test_a_credit_is_flagged_and_never_charged(credit):
    content = draft_fee_note(f"Brief fee two thousand. {credit}")

    assert list_nets(content) == ["2000.00"]
    assert "uncertain_amount" in list_flag_codes(content)


def test_sixty_numbered_lines_are_charged_with_no_flag():
    content = draft_fee_note(" ".join(f"Drafting letter {number}, 1 hour at 100." for number in range(1, 61)))

    assert list_nets(content) == ["100.00"] * 60
    assert content.review_flags == []


def test_a_unit_price_in_a_description_is_not_an_unsourced_fact():
    assert draft_fee_note("Two refreshers at a thousand each.").review_flags == []


def test_priced_work_that_is_drafted_as_another_type_is_flagged():
    draft = draft_one("An opinion, €1,350 plus VAT.", hint_type=DocumentType.BRIEF)

    assert "uncertain_amount" in list_flag_codes(draft.content)


def test_a_sum_after_a_word_for_billing_is_flagged_in_another_type():
    draft = draft_one("Kinsella should be charged €300 for today.", hint_type=DocumentType.ATTENDANCE_NOTE)

    assert "uncertain_amount" in list_flag_codes(draft.content)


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
    ("ending", "expected_nets"),
    [
        (". Actually make the drafting one hour.", ["300.00", "600.00"]),
        (". Go back to the drafting, it was four hours.", ["1200.00", "600.00"]),
        (", edit: drafting is 4h", ["1200.00", "600.00"]),
        (". Make the first one four hours.", ["1200.00", "600.00"]),
        (". Actually the drafting is a fixed fee of €1,000.", ["1000.00", "600.00"]),
        (", but only charge for one.", ["900.00", "300.00"]),
        (". On second thoughts leave out the travel.", ["900.00"]),
        (". On reflection, take the drafting off, it was nothing.", ["600.00"]),
        (". I'm not going to charge for the drafting.", ["600.00"]),
        (" (no charge)", ["900.00"]),
        (" but I'm waiving that", ["900.00"]),
        (". Phone call with the client n/c", ["900.00", "600.00"]),
        (", motion to strike the defence €400", ["900.00", "600.00", "400.00"]),
    ],
)
def test_a_clear_revision_or_waiver_alters_only_its_own_line(ending, expected_nets):
    content = draft_fee_note(f"Drafting 3h, travel 2h{ending}")

    assert list_nets(content) == expected_nets
    assert "uncertain_amount" not in list_flag_codes(content)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Going through the discovery took me two hours", ["Going through the discovery"]),
        ("Oh, I nearly forgot, drawing up the order, half an hour", ["Drawing up the order"]),
        ("Vouching the affidavit of means, five hours", ["Vouching the affidavit of means"]),
        ("Advice on construction of will €1,200", ["Advice on construction of will"]),
        ("Court fee, which I paid on the client's behalf, €646", ["Court fee"]),
        ("The trial settled, so the brief fee is still payable, that's €1,500", ["Trial settled, brief fee"]),
        ("Brief 1.8k, chronology + cast list 90 mins", ["Brief", "Chronology + cast list"]),
        ("€300 for the affidavit, and €70 that I laid out on stamp duty", ["Affidavit", "Stamp duty"]),
        ("two refreshers at fifteen hundred each", ["Two refreshers at €1,500 each"]),
        ("€800 for the second day and €800 for the third day", ["Second day", "Third day"]),
        ("The fee for the contest is €700", ["Contest"]),
        ("Mention on Monday €150. Same on Tuesday.", ["Mention on Monday", "Mention on Tuesday"]),
        ("The police disclosure fee, I paid that on my card, €110", ["Police disclosure fee"]),
        ("it went on forever anyway reading the served evidence two hours", ["Reading the served evidence"]),
        ("ive lost my place brief fee five thousand", ["Brief fee"]),
        ("Nomination fee paid as agent €350, no VAT", ["Nomination fee"]),
    ],
)
def test_a_description_has_only_the_words_for_the_work(text, expected):
    assert [line.description for line in draft_fee_note(text).fee_lines] == expected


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
