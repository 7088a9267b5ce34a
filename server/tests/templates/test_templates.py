from datetime import date

import pytest

from backsheet.core.enums import DocumentType
from backsheet.models.drafts import Draft
from backsheet.models.matters import Matter
from backsheet.templates.file_names import build_file_name
from tests.documents.readers import read_docx_text, read_pdf_pages, read_pdf_text
from tests.support.callers import read_json
from tests.support.captures import draft_text
from tests.support.dispatch_calls import post_dispatch
from tests.support.draft_calls import get_draft, list_draft_ids, patch_draft, post_draft_command
from tests.support.factories import create_matter, insert_draft
from tests.support.template_calls import build_template_path, patch_template


def test_a_workspace_has_a_template_for_each_document_type(viewer):
    assert [template["docType"] for template in read_json(viewer.get("templates"))["items"]] == list(
        DocumentType
    )


def test_only_the_owner_changes_a_template(clerk):
    assert patch_template(clerk, "letter", footerText="Mine").status_code == 403


def test_an_omitted_style_rule_is_unchanged(owner):
    patch_template(owner, "letter", styleRules={"font": "garamond"})

    template = read_json(patch_template(owner, "letter", styleRules={"dateFormat": "ordinal"}))

    assert template["styleRules"] == {"font": "garamond", "dateFormat": "ordinal", "salutation": ""}


def test_the_footer_survives_regenerating_and_editing_a_long_fee_note(owner, run_jobs):
    patch_template(owner, "fee_note", footerText="Payment within 30 days")
    draft_id = draft_text(owner, "Fee note. Brief fee €1,500.", hintType="fee_note")["id"]
    read_json(post_draft_command(owner, draft_id, "regenerate"))
    run_jobs()
    fee_lines = [
        {"kind": "fixed", "description": f"Refresher {index}", "amount": "500"} for index in range(60)
    ]
    read_json(patch_draft(owner, draft_id, feeLines=fee_lines))

    pdf_pages = read_pdf_pages(owner.get(f"drafts/{draft_id}/file?format=pdf").content)
    word_footers = read_docx_text(owner.get(f"drafts/{draft_id}/file?format=docx").content, "word/footer")

    assert [text.count("Payment within 30 days") for text in pdf_pages] == [1, 1, 1]
    assert word_footers.count("Payment within 30 days") == 2


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("fileNamePattern", "{date}_{solicitor}", "{solicitor} is not something"),
        ("fileNamePattern", "{date_{client}", "curly bracket"),
        ("fileNamePattern", " ", "required"),
        ("footerText", "line\n" * 11, "at most 10 lines"),
    ],
)
def test_an_invalid_value_is_refused_with_its_cause(owner, field, value, expected_message):
    response = patch_template(owner, "letter", **{field: value})

    assert expected_message in response.json()["fieldErrors"][field]


@pytest.mark.parametrize("footer_text", ["王" * 1000, ("W" * 99 + "\n") * 10])
def test_the_largest_footer_leaves_room_for_the_document(owner, footer_text):
    read_json(patch_template(owner, "letter", footerText=footer_text))

    response = owner.get(f"{build_template_path(owner, 'letter')}/preview")

    assert "This sample shows" in read_pdf_text(response.content)


def test_a_changed_pattern_renames_unsent_drafts_only(owner, run_jobs):
    matter = create_matter(owner)
    unsent_id, sent_id = (insert_draft(owner, DocumentType.LETTER, matter=matter) for _ in range(2))
    post_dispatch(owner, sent_id)
    run_jobs()

    patch_template(owner, "letter", fileNamePattern="{ Reference } {TYPE}")

    assert get_draft(owner, unsent_id)["fileName"] == "BYR-2026-014 Letter"
    assert get_draft(owner, sent_id)["fileName"] == "2027-01-08_Niamh Byrne_Letter"


@pytest.mark.parametrize(
    ("pattern", "client_name", "expected"),
    [
        ("{date}_{client}_{type}", "O\u0301 Súilleabháin", "2027-01-08_Ó Súilleabháin_Letter"),
        ("{client}", 'A/B\\C:D*E?"F<G>H|', "ABCDEFGH"),
        ("{client}", "Byrne\r\nLtd", "Byrne Ltd"),
        ("{client}", "../{type}", "{type}"),
        ("{client}", "???", "Letter"),
        ("{client}", "x" * 300, "x" * 115),
        ("{client}", "王" * 300, "王" * 83),
        ("{client}_{reference}_{type}", "Byrne", "Byrne_Letter"),
        ("{client} - {reference} - {type}", "Byrne", "Byrne - Letter"),
    ],
)
def test_a_file_name_keeps_accents_and_loses_illegal_characters(pattern, client_name, expected):
    matter = Matter(title="Title", client_name=client_name, reference="")
    draft = Draft(type=DocumentType.LETTER, document_date=date(2027, 1, 8), matter=matter)

    assert build_file_name(pattern, draft) == expected


@pytest.mark.parametrize("doc_type", DocumentType)
def test_a_preview_shows_the_template_and_saves_no_draft(owner, doc_type):
    patch_template(owner, doc_type, footerText="Hanlon & Devane <Fees>")

    response = owner.get(f"{build_template_path(owner, doc_type)}/preview")

    assert "Hanlon & Devane <Fees>" in read_pdf_text(response.content)
    assert list_draft_ids(owner) == []
