from urllib.parse import unquote

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType, DraftBody, Recipient
from tests.documents.readers import TEXT_READERS, read_pdf_text
from tests.support.dispatch_calls import post_dispatch
from tests.support.factories import create_matter, insert_draft


@pytest.mark.parametrize("file_format", TEXT_READERS)
def test_a_draft_downloads_with_its_content_and_matter(owner, file_format):
    draft_id = insert_draft(owner, text="Costs were reserved.", matter=create_matter(owner))

    response = owner.get(f"drafts/{draft_id}/file?format={file_format}")

    text = TEXT_READERS[file_format](response.content)
    assert "Costs were reserved." in text
    assert "Byrne v Harbour Freight Ltd" in text


def test_a_file_name_outside_latin_1_is_sent_exactly(owner):
    draft_id = insert_draft(owner, matter=create_matter(owner, clientName="O’Brien-Łukasik"))

    response = owner.get(f"drafts/{draft_id}/file?format=pdf")

    encoded_name = response.headers["Content-Disposition"].partition("filename*=UTF-8''")[2]
    assert unquote(encoded_name) == "2027-01-08_O’Brien-Łukasik_Note.pdf"


@pytest.mark.parametrize(("addressee", "is_printed"), [("Orla Keane", True), ("Dr Paul Innes", False)])
def test_the_solicitors_reference_is_your_ref_only_in_a_letter_to_the_solicitor(owner, addressee, is_printed):
    matter = create_matter(owner, solicitorReference="OK/771")
    body = DraftBody(recipients=[Recipient(name=addressee)])
    draft_id = insert_draft(owner, DocumentType.LETTER, matter=matter, body=body)

    text = read_pdf_text(owner.get(f"drafts/{draft_id}/file").content)

    assert ("Your ref: OK/771" in text) is is_printed


@pytest.mark.parametrize("display_name", ["Aoife Brennan", "Aoife Brennan BL"])
def test_post_nominals_are_printed_once(owner, display_name):
    owner.patch("", json={"postNominals": "BL"})
    owner.patch("members/me", json={"displayName": display_name})

    text = read_pdf_text(owner.get(f"drafts/{insert_draft(owner)}/file").content)

    assert text.startswith("Aoife Brennan BL Law Library")


@pytest.mark.parametrize(
    "block_texts",
    [["word " * 11_000] * 10, ["line\n" * 3100], ["王" * 5100]],
    ids=["characters", "line breaks", "unprintable"],
)
def test_an_oversized_draft_is_neither_rendered_nor_sent(owner, block_texts):
    body = DraftBody(blocks=[Block(type=BlockType.PARAGRAPH, text=text) for text in block_texts])
    draft_id = insert_draft(owner, body=body)

    assert owner.get(f"drafts/{draft_id}/file").status_code == 413
    assert post_dispatch(owner, draft_id).status_code == 413
