from datetime import date
from decimal import Decimal

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType, Recipient
from backsheet.documents.fees import FeeLine
from backsheet.documents.formatting import format_date
from backsheet.documents.labels import UK_VAT_LEGEND
from backsheet.documents.layout.body import ParagraphCounter
from backsheet.documents.layout.case_names import split_at_case_names
from backsheet.documents.layout.correspondence import format_sign_off
from backsheet.documents.layout.document import build_page_layout
from backsheet.documents.layout.fee_note import CROSS_BORDER_LEGEND
from backsheet.documents.snapshot import Sender
from backsheet.documents.style import DateFormat
from tests.documents.samples import ADDRESSEE, build_fixed_line, build_sample_snapshot


def list_texts(*arguments, **fields):
    layout = build_page_layout(build_sample_snapshot(*arguments, **fields))
    return [paragraph.text for paragraph in layout.iterate_paragraphs()]


def test_a_letter_prints_its_parts_in_the_conventional_order():
    texts = list_texts(
        recipients=[ADDRESSEE],
        markings=["Without prejudice"],
        salutation="Dear Ms Keane",
        subject="Replies to particulars",
        blocks=[Block(type=BlockType.PARAGRAPH, text="I enclose the replies.")],
        closing="Yours sincerely",
        enclosures=["Draft replies"],
        copy_recipients=[Recipient(name="Niamh Byrne")],
    )

    assert texts == [
        "Aoife Brennan BL",
        "Law Library, Four Courts, Dublin 7\nDX 810123 · Tel 01 555 0142",
        "Orla Keane\nKeane & Co\n12 Ormond Quay\nDublin 7",
        "Date: 8 January 2027",
        "Our ref: BYR/2026/014",
        "Your ref: OK/771",
        "Without prejudice",
        "Dear Ms Keane",
        "Re: Replies to particulars",
        "I enclose the replies.",
        "Yours sincerely",
        "Aoife Brennan BL",
        "Encl. Draft replies\ncc: Niamh Byrne",
    ]


@pytest.mark.parametrize("document_type", DocumentType)
def test_every_document_type_prints_every_block_type(document_type):
    blocks = [Block(type=block_type, text=f"Text of {block_type}") for block_type in BlockType]

    texts = list_texts(document_type, blocks=blocks)

    assert [text for text in texts if text.startswith("Text of")] == [block.text for block in blocks]


def test_the_last_paragraph_and_its_heading_stay_with_the_signature():
    block_texts = [("paragraph", "First."), ("heading", "Next steps"), ("paragraph", "Last.")]
    blocks = [Block(type=block_type, text=text) for block_type, text in block_texts]

    layout = build_page_layout(build_sample_snapshot(blocks=blocks, closing="Yours sincerely"))

    kept_texts = [item.text for item in layout.iterate_paragraphs() if item.is_kept_with_signature]
    assert kept_texts == ["Next steps", "Last.", "Yours sincerely"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Serve by Friday.", "Serve by Friday (due 15 January 2027)"),
        ("Serve by 15 January.", "Serve by 15 January."),
    ],
)
def test_an_action_prints_its_due_date_once(text, expected):
    action = Block(type=BlockType.ACTION, text=text, due_date=date(2027, 1, 15))

    assert expected in list_texts(DocumentType.NOTE, blocks=[action])


def test_sublevels_restart_under_each_numbered_paragraph():
    counter = ParagraphCounter()

    markers = [counter.allocate_marker(level) for level in (0, 1, 1, 2, 2, 2, 2, 0, 1)]

    assert markers == ["1.", "(a)", "(b)", "(i)", "(ii)", "(iii)", "(iv)", "2.", "(a)"]


@pytest.mark.parametrize(
    ("jurisdiction", "matter", "expected_roles"),
    [
        ("ireland", {}, ["Plaintiff", "Defendant"]),
        ("northern_ireland", {}, ["Plaintiff", "Defendant"]),
        ("england_wales", {}, ["Claimant", "Defendant"]),
        ("ireland", {"record_number": "2025 No. 734 J.R."}, ["Applicant", "Respondent"]),
        ("ireland", {"court": "Court of Appeal"}, []),
        ("ireland", {"title": "DPP v Kinsella"}, []),
        ("england_wales", {"title": "R (Ayinde) v Haringey"}, []),
        ("ireland", {"title": "L.K. v D.K."}, []),
        ("ireland", {"title": "Adeyemi v Minister for Justice"}, []),
        ("ireland", {"title": "Re Estate of Patrick Fennelly"}, []),
        ("ireland", {"title": "Lease advice"}, []),
    ],
)
def test_a_title_of_proceedings_gives_only_the_roles_that_the_matter_determines(
    jurisdiction, matter, expected_roles
):
    role_names = {"Plaintiff", "Claimant", "Defendant", "Applicant", "Respondent"}

    texts = list_texts(DocumentType.BRIEF, practice={"jurisdiction": jurisdiction}, matter=matter)

    assert [text for text in texts if text in role_names] == expected_roles


def test_a_title_of_proceedings_names_no_court_unless_the_matter_does():
    texts = list_texts(DocumentType.BRIEF, matter={"court": "", "record_number": ""}, title="Opinion")

    assert texts[2:9] == [
        "BETWEEN",
        "Byrne",
        "Plaintiff",
        "-and-",
        "Harbour Freight Ltd",
        "Defendant",
        "Opinion",
    ]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("In Donoghue v Stevenson [1932] AC 562 it was held", ["Donoghue v Stevenson"]),
        ("the Supreme Court in DPP v J.C. [2015] IESC 31", ["DPP v J.C."]),
        ("I told Orla. Ó Gríofáin v Éire [2009] IEHC 188 applies.", ["Ó Gríofáin v Éire"]),
        ("See Primor plc v Stokes Kennedy Crowley [1996] 2 IR 459", ["Primor plc v Stokes Kennedy Crowley"]),
        (
            "R (Ayinde) v London Borough of Haringey [2025] EWHC 1383",
            ["R (Ayinde) v London Borough of Haringey"],
        ),
        ("as in Re B (A Child) [2013] UKSC 33", ["Re B (A Child)"]),
        (
            "A v B [2020] IEHC 1 and C v Minister for Justice [2021] IECA 2",
            ["A v B", "C v Minister for Justice"],
        ),
        ("Byrne v Harbour Freight Ltd was adjourned", []),
        pytest.param(f"A v {'B.C. ' * 30}x [2020] IESC 6", [], id="a long run of initials"),
        ("The Judge relied on [2020] IESC 6", []),
    ],
)
def test_only_a_case_name_before_a_citation_is_italic(text, expected_names):
    parts = list(split_at_case_names(text))

    assert [part for part, is_case_name in parts if is_case_name] == expected_names
    assert "".join(part for part, _ in parts) == text


@pytest.mark.parametrize(
    ("day", "date_format", "expected"),
    [
        (3, DateFormat.LONG, "3 April 2027"),
        (3, DateFormat.NUMERIC, "03/04/2027"),
        (12, DateFormat.ORDINAL, "12th April 2027"),
        (22, DateFormat.ORDINAL, "22nd April 2027"),
    ],
)
def test_dates_follow_the_house_style(day, date_format, expected):
    assert format_date(date(2027, 4, day), date_format) == expected


@pytest.mark.parametrize("sign_off", ["Regards", "Regards\nDeclan Moore"])
def test_a_sign_off_names_the_sender_once(sign_off):
    sender = Sender(display_name="Declan Moore", sign_off=sign_off, email="declan@example.com")

    assert format_sign_off(sender) == "Regards\nDeclan Moore"


def test_only_an_hourly_line_prints_hours():
    fee_lines = [build_fixed_line(), FeeLine(hours=Decimal("2.50"), rate=Decimal(200))]

    texts = list_texts(DocumentType.FEE_NOTE, fee_lines=fee_lines)

    assert [text for text in texts if "hour" in text] == ["2.5 hours at €200.00 per hour"]


def test_a_line_with_no_rate_is_not_printed_as_zero():
    texts = list_texts(DocumentType.FEE_NOTE, fee_lines=[build_fixed_line(), FeeLine(hours=Decimal(2))])

    assert "To be confirmed" in texts
    assert "€0.00" not in texts


@pytest.mark.parametrize(("payee", "is_printed"), [("Aoife Brennan", False), ("Dr Paul Innes", True)])
def test_a_payee_is_printed_only_when_it_is_not_counsel(payee, is_printed):
    texts = list_texts(DocumentType.FEE_NOTE, fee_lines=[build_fixed_line(payee=payee)])

    assert (f"Payee: {payee}" in texts) is is_printed


def test_the_fee_note_of_unregistered_counsel_never_mentions_vat():
    practice = {"is_vat_registered": False, "fee_note_legend": f"{UK_VAT_LEGEND} Payable in 30 days."}

    texts = list_texts(DocumentType.FEE_NOTE, practice=practice, fee_lines=[build_fixed_line()])

    assert "VAT" not in " ".join(texts)
    assert "Payable in 30 days." in texts


def test_a_cross_border_fee_note_has_both_vat_numbers_and_its_legend_but_no_vat_amount():
    texts = list_texts(
        DocumentType.FEE_NOTE,
        fee_lines=[build_fixed_line()],
        vat_treatment="cross_border",
        customer_vat_number="GB123456782",
    )

    assert [text for text in texts if "VAT" in text] == [
        "VAT no: IE1234567T",
        "Your VAT no: GB123456782",
        CROSS_BORDER_LEGEND,
    ]
