from datetime import date
from decimal import Decimal

import pytest

from backsheet.core.enums import CaptureKind, DocumentType
from tests.support.dictation import draft_fee_note, draft_one, list_flag_codes, list_nets


@pytest.mark.parametrize(
    ("text", "expected_nets"),
    [
        ("Brief fee three thousand two fifty; outlay forty euro five cent", ["3250.00", "40.05"]),
        ("We agreed a flat fee of seven fifty for the motion", ["750.00"]),
        ("brief fee fifteen hundred two hours drafting", ["1500.00", "600.00"]),
        ("Brief fee 2,500, two refreshers at 1,000 each", ["2500.00", "2000.00"]),
        ("Refresher, €900. Second refresher, the same again.", ["900.00", "900.00"]),
        ("Reading 1h30, drafting an hour and a quarter. Both at 200 an hour.", ["300.00", "250.00"]),
        ("Opinion, €1,230 including VAT", ["1000.00"]),
        ("Opinion, 4 hours, that's €1,200", ["1200.00"]),
        ("Mileage 120 miles at 45c", ["54.00"]),
        ("section thirty one application three hundred euro", ["300.00"]),
        ("reading four hundred pages of discovery three hours", ["900.00"]),
        ("Brief fee a grand and a half", ["1500.00"]),
        ("A two-and-a-half-hour consultation", ["750.00"]),
        ("Three refreshers, €5,250 in all", ["5250.00"]),
        ("There were four remands, at €100 a time", ["400.00"]),
        ("Trial, three days at €1,000 a day", ["3000.00"]),
        ("3x mentions @ 120", ["360.00"]),
        ("Three phone calls of half an hour each", ["450.00"]),
        ("Mention on Monday €150. Same on Tuesday.", ["150.00", "150.00"]),
        ("Drafting, 2 hours at half my usual rate", ["300.00"]),
        ("Reading 2h at 250, travel 2h at half that rate", ["500.00", "250.00"]),
        ("€250 x 3h drafting", ["750.00"]),
        ("Drafting 3h; motion €400; reading 1h. Time at 420.", ["1260.00", "400.00", "420.00"]),
        ("Drafting 3h; research 2h; rate: €275", ["825.00", "550.00"]),
        ("Reading 4h. Travel 2h. Travel is at €100 an hour, the rest at the usual.", ["1200.00", "200.00"]),
        ("Drafting 2h. My rate on this one is €520, not the usual €300.", ["1040.00"]),
        ("Hearing, listed at 10.30, €1,350", ["1350.00"]),
        ("Indictment number 412 of 2026. Plea €600.", ["600.00"]),
        ("1975 Act advice €1,800", ["1800.00"]),
        ("Rule 3(10) hearing, €1,500", ["1500.00"]),
        ("Reviewing 250 photographs, two hours", ["600.00"]),
        ("Redrafting the reference 30 mins", ["150.00"]),
        ("Hearing €1,230, that's with the VAT included", ["1000.00"]),
        ("Hearing €1,230, and that figure already has the VAT in it", ["1000.00"]),
        ("Hearing €1,000, not including VAT", ["1000.00"]),
        ("Opinion 1845 inc. VAT @ 23%", ["1500.00"]),
        ("Call with the client, 1h. The call with the engineer was 2h.", ["300.00", "600.00"]),
        ("Defence €300. Application to amend the defence, €450.", ["300.00", "450.00"]),
        ("Motion €400. Happy Christmas to you.", ["400.00"]),
        ("Motion €400. Let me have a look at it before it's sent.", ["400.00"]),
        ("Credit hire advice €400. Advice on the refund €300.", ["400.00", "300.00"]),
        ("Opinion - €400", ["400.00"]),
        ("Advice 100.02. Drafting 103.50.", ["100.02", "103.50"]),
        ("Motion, a flat hundred and fifty. Hearing, a flat thousand.", ["150.00", "1000.00"]),
        ("Ten hours on the discovery, at €325.", ["3250.00"]),
        (
            "Drafting 2h at 250, hearing 1h at 200. Sorry, both of them should be at €250.",
            ["500.00", "250.00"],
        ),
        ("Rate agreed with Julian: 330\nDrafting 2h", ["660.00"]),
        ("drafting two hours at two hundred no at my standard rate", ["600.00"]),
        ("Drafting 2h at 200, research 3h at the same.", ["400.00", "600.00"]),
        ("Three hours for the opinion, although it took me five.", ["900.00"]),
        ("Witness statement 4h, typo 3h", ["900.00"]),
        ("Hearing €2,800. Sorry, I've counted it twice, €1,400.", ["1400.00"]),
        ("Phone records 900 pgs, 6h", ["1800.00"]),
        ("2h30 notice for particulars @340", ["850.00"]),
        ("Rejoinder, six hours at two-forty.", ["1440.00"]),
        ("Consultation 1h. Reading 2h. The first is at €250. The second is at €200.", ["250.00", "400.00"]),
        (
            "brief fee 2,500 + 2 refreshers × 1,000 + 1.5 hours × 300 = 4,950.00; "
            "VAT 1,138.50; total 6,088.50",
            ["2500.00", "2000.00", "450.00"],
        ),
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
        ("Hearing €600. Expenses without VAT: train €40, taxi €20.", [True, False, False]),
    ],
)
def test_vat_applies_unless_the_dictation_says_otherwise(text, expected):
    assert [line.vat_applies for line in draft_fee_note(text).fee_lines] == expected


@pytest.mark.parametrize(
    "text",
    [
        "Opinion, 4 hours. Less 10% discount.",
        "Drafting two to three hours.",
        "Brief fee is two five, refresher a grand.",
        "Reading two hours at 250, drafting three hours.",
        "Three mentions at 150.",
        "Parking twelve fifty.",
        "Opinion £500.",
        "Stamp duty €60.",
        "Consultation one hour. And drafting the reply.",
        "Consultation from 10 to 12.30.",
        "For the consultation.",
        "Two mentions, €300.",
        "Opinion €500 plus VAT. Motion €300. No VAT on any of it.",
        "Boat €40. Copying €5. No VAT on the ferry.",
        "Hearing 2h. Defence 3h. The paperwork is at €200 an hour.",
        "Outlay: stamp duty €60. Notary €200.",
        "Opinion €500. The next consultation will be €300.",
        "Reviewing four hours of CCTV took me six hours.",
        "Defence and counterclaim, two hours each.",
        "Mention on Monday €150. And Tuesday.",
        "Consultation €250. Opinion €800. Consultation €300.",
        "Consultation, an hour and a bit.",
        "Opinion €500?",
        "Opinion €500. Motion €300. Swap those round.",
        "Opinion €500. Motion €300. The motion can wait.",
        "Opinion €500. Travel 2h, courtesy.",
        "Opinion €500. Sort out the VAT somehow.",
        "Opinion €500. Taxi €30 and courier €20, no VAT.",
        "Opinion €500. Mileage €80. Don't charge for the travel.",
        "Opinion €500, motion €300, total €900.",
        "Brief fee €3,000. Senior is marking €4,500.",
        "The car was €4,000. Motion €400.",
        "The judge kept us waiting two hours. Motion €400.",
        "Decree €9,000. Motion €400.",
        "Tom did the mention for €150. Motion €400.",
        "Drafting 85 interrogatories 2h.",
        "The hearing took three hours. Brief fee €900.",
        "Hearing €600. Advice €200. Change hearing to €750.",
        "Hearing €600. No VAT on the next one. Train €40.",
        "Hearing €600, and with no VAT, the train, €40.",
        "Hearing €600. Train €40 and taxi €20 are disbursements.",
        "Opinion €900, motion €300, no VAT.",
        "Opinion €615 with the VAT.",
        "Opinion €500. Consultation one hour. That fell through.",
        "Drafting 1.30 hours.",
        "Drafting 2 hours at 2,500 an hour.",
        "Drafting three units of six minutes.",
        "Drafting 2h. Brief fee 2.5.",
        "Brief fee €2.500.",
        "Brief fee two thousand five.",
        "Mileage 80 miles at 45.",
        "Consultation 10am-12pm, drafting 1h.",
    ],
)
def test_a_figure_that_could_be_wrong_is_flagged(text):
    assert "uncertain_amount" in list_flag_codes(draft_fee_note(text))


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
    ("text", "expected_nets"),
    [
        ("He owes them €840. Civil bill €165.", ["165.00"]),
        ("Drafting three hours. Less two hundred.", ["900.00"]),
        ("Brief fee €5,000, which covers the ten hours of preparation.", ["5000.00"]),
        ("Brief fee €5,000 (10 hours preparation).", ["5000.00"]),
        ("Motion €300. Opinion €500. I rang him too. No charge for that.", ["300.00", "500.00"]),
        ("Motion €300. Hmm, that's a bit light. €375.", ["375.00"]),
        ("Brief fee €3,000. They've paid €1,000 on account.", ["3000.00"]),
        ("Opinion €1,000 less ten percent.", ["900.00"]),
        ("Brief fee €3,000. Knock €500 off that.", ["2500.00"]),
        ("Drafting 3h. Consultation 1h. Add another hour to the drafting.", ["1200.00", "300.00"]),
        ("Hearing €300 *€350", ["350.00"]),
        ("Opinion, four hours. The diary says it was five hours.", ["1500.00"]),
        ("3h @ 250 = 750 drafting", ["750.00"]),
        (
            "Advice on quantum €400. Actually there was an advice on liability too, €600.",
            ["400.00", "600.00"],
        ),
        ("Two hour hearing, €500.", ["500.00"]),
        ("Brief fee €2,400, one refresher at half the brief fee", ["2400.00", "1200.00"]),
        ("Reading 4h, consultation 1h, charged at the legal aid rate of €150.", ["600.00", "150.00"]),
    ],
)
def test_the_likelier_reading_of_a_doubtful_figure_is_charged_and_flagged(text, expected_nets):
    content = draft_fee_note(text)

    assert list_nets(content) == expected_nets
    assert "uncertain_amount" in list_flag_codes(content)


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
