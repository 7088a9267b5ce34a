import pytest
from hypothesis import given
from hypothesis import strategies as st

from backsheet.core.errors import InvalidFieldError
from backsheet.matters.importing.columns import map_columns
from backsheet.matters.importing.service import build_report
from tests.support.factories import SOLICITOR


def parse_matters(text):
    return [row.matter for row in build_report(text).rows]


@pytest.mark.parametrize(
    "text",
    [
        "Matter,Client,Reference\nRe Walsh,Áine Walsh,007",
        "Matter;Client;Reference\r\nRe Walsh;Áine Walsh;007\r\n",
        "Matter\tClient\tReference\rRe Walsh\tÁine Walsh\t007",
        "\ufeffCASE NAME , lay_client , Our Ref.\n Re  Walsh , A\u0301ine\u00a0Walsh , 007 ",
        'Ref #,clientName,Title\n"007" , "Áine Walsh" ,"Re\nWalsh"',
        "sep=;\nClients\nOpen matters, January;;\n;;\nMatter;Client;Ref\n\n;;\nRe Walsh;Áine Walsh;007;;",
        "\tMatter\tClient\tRef\n\t---\t---\t---\n\tRe Walsh\tÁine Walsh\t007\n\tMatter\tClient\tRef",
        "Description,Matter,Client,Ref,Solicitor\nProbate,Re Walsh,Áine Walsh,007,n/a",
    ],
)
def test_each_way_of_saving_a_table_gives_the_same_matter(text):
    [matter] = parse_matters(text)

    assert (matter.title, matter.client_name, matter.reference) == ("Re Walsh", "Áine Walsh", "007")
    assert matter.contacts == []


@pytest.mark.parametrize(
    ("text", "expected_client_name"),
    [
        ('Client,Ref\n"Walsh, Áine",1', "Walsh, Áine"),
        ("Client;Ref\nWalsh, Áine;1", "Walsh, Áine"),
        ("Client\nWalsh, Áine", "Walsh, Áine"),
        ('Client,Ref\n"The ""Anchor"" Bar",1', 'The "Anchor" Bar'),
        ('Client\tRef\n"Anchor" Bar Ltd\t1', '"Anchor" Bar Ltd'),
    ],
)
def test_delimiters_and_quotation_marks_inside_a_cell_are_kept(text, expected_client_name):
    assert parse_matters(text)[0].client_name == expected_client_name


def test_every_column_reaches_its_field():
    text = (
        "Client,Instructing Solicitor,Firm,E-mail Address,Postal address,"
        "Solicitor’s Ref,Court,Record No.,Folder,Status\n"
        'Áine Walsh,Orla Keane,Keane & Co,Orla@Keane.example,"12 Ormond Quay\nDublin 7",'
        "OK/77,High Court,2024/1234 P,Probate/Walsh,CLOSED."
    )

    assert parse_matters(text)[0].model_dump() == {
        "title": "Áine Walsh",
        "client_name": "Áine Walsh",
        "reference": "",
        "solicitor_reference": "OK/77",
        "court": "High Court",
        "record_number": "2024/1234 P",
        "folder_path": "Probate/Walsh",
        "status": "closed",
        "contacts": [SOLICITOR],
    }


@pytest.mark.parametrize(
    ("headings", "expected_field"),
    [
        (["Client", "Solicitor", "Email"], "solicitor_email"),
        (["Email", "Firm", "Client"], "solicitor_email"),
        (["Client", "Address", "Email", "Solicitor"], "client_email"),
        (["Client", "Reference", "Email"], "client_email"),
    ],
)
def test_bare_email_column_is_assigned_by_its_neighbours(headings, expected_field):
    assert map_columns(headings)[expected_field] == headings.index("Email")


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("Re Walsh,,,", "The client’s name is missing."),
        ("Re Walsh,Walsh,walsh@,", "“walsh@” is not one full email address."),
        ("Re Walsh,Walsh,,Maybe", "The status is “Maybe”. Use Open or Closed."),
        ("Re Walsh,Walsh, Áine,,Open", "This row has 5 cells under 4 headings."),
        ('"Re Walsh,Walsh,,', "A quotation mark in this row is not closed"),
        ("Re Walsh,#REF!,,", "The spreadsheet has replaced a value with “#REF!”."),
        (f"{'x' * 301},Walsh,,", "is longer than 300 characters."),
    ],
)
def test_bad_row_gets_its_own_error_and_spares_the_next_row(line, expected_message):
    bad_row, good_row = build_report(f"Matter,Client,Email,Status\n\n{line}\nRe Byrne,Byrne").rows

    assert (bad_row.line_number, bad_row.outcome) == (3, "invalid")
    assert expected_message in bad_row.message
    assert good_row.matter.title == "Re Byrne"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        pytest.param(" \n", "No column headings were found.", id="blank"),
        pytest.param("Re Walsh,Áine Walsh", "No column headings were found.", id="no header"),
        pytest.param("Matter,Ref\nRe Walsh,1", "line 1 need a Client column", id="no client column"),
        pytest.param("Matter,Client", "There are no rows", id="header only"),
        pytest.param("Client\n" + "Walsh\n" * 5001, "at most 5,000 rows", id="row limit"),
        pytest.param("\n" * 50_001, "at most 50,000 lines", id="line limit"),
    ],
)
def test_unreadable_text_is_refused_with_the_cause(text, expected_message):
    with pytest.raises(InvalidFieldError, match=expected_message):
        build_report(text)


@given(st.text(st.sampled_from('ab@. ,;\t\r\n"') | st.characters(codec="utf-8")))
def test_every_row_of_any_text_has_a_matter_or_a_message(text):
    rows = build_report(f"Matter,Client,Email\nRe Walsh,Walsh\n{text}").rows

    assert all(row.matter or row.message for row in rows)
