import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType, DraftBody
from backsheet.exports import archive
from backsheet.models.base import Base
from tests.support.callers import read_json
from tests.support.captures import submit_capture
from tests.support.dispatch_calls import post_dispatch
from tests.support.draft_calls import archive_draft
from tests.support.factories import SOLICITOR, create_matter, insert_draft
from tests.support.fee_calls import issue_fee, post_payment
from tests.support.marker_search import extract_text
from tests.support.media import build_photo
from tests.support.template_calls import upload_letterhead

LETTER_PATH = "documents/Niamh Byrne/BYR-2026-014/2027-01-08_Niamh Byrne_Letter"


@pytest.fixture
def export_zip(owner, run_jobs, storage):
    """Return a function that exports the owner's workspace and opens the zip."""

    def build_zip():
        export = read_json(owner.post("exports"))
        run_jobs()
        content = BytesIO()
        storage.download_object(f"{owner.workspace_id}/exports/{export['id']}.zip", content)
        return ZipFile(content)

    return build_zip


def read_records(zip_file, table_name):
    return json.loads(zip_file.read(f"records/{table_name}.json"))


def list_paths(zip_file, suffix):
    return sorted(path for path in zip_file.namelist() if path.endswith(suffix))


def read_all_records(zip_file):
    return " ".join(zip_file.read(path).decode() for path in list_paths(zip_file, ".json"))


@pytest.mark.parametrize("extension", ["pdf", "docx"])
def test_document_is_filed_under_its_matter(owner, export_zip, extension):
    insert_draft(owner, DocumentType.LETTER, text="The offer is rejected.", matter=create_matter(owner))

    assert "The offer is rejected." in extract_text(export_zip().read(f"{LETTER_PATH}.{extension}"))


def test_documents_with_one_name_are_all_kept_across_batches(owner, export_zip, monkeypatch):
    monkeypatch.setattr(archive, "BATCH_SIZE", 2)
    matter = create_matter(owner)
    for _ in range(3):
        insert_draft(owner, DocumentType.LETTER, matter=matter)

    paths = list_paths(export_zip(), ".pdf")

    assert paths == [f"{LETTER_PATH} (2).pdf", f"{LETTER_PATH} (3).pdf", f"{LETTER_PATH}.pdf"]


def test_archived_unfiled_draft_is_included(owner, export_zip):
    archive_draft(owner, insert_draft(owner))

    assert list_paths(export_zip(), ".pdf") == ["documents/Unfiled/2027-01-08_Unfiled_Note.pdf"]


def test_draft_past_the_rendering_limit_leaves_a_notice(owner, export_zip):
    blocks = [Block(type=BlockType.PARAGRAPH, text="Adjourned. " * 5000) for _ in range(10)]
    insert_draft(owner, DocumentType.LETTER, matter=create_matter(owner), body=DraftBody(blocks=blocks))

    assert b"records/drafts.json" in export_zip().read(f"{LETTER_PATH}.pdf.txt")


def test_sent_copy_is_included_byte_for_byte(owner, export_zip, mailer):
    draft_id = insert_draft(owner, DocumentType.LETTER, matter=create_matter(owner))
    read_json(post_dispatch(owner, draft_id))

    sent_copy = export_zip().read("documents/Niamh Byrne/BYR-2026-014/Sent/2027-01-08_Niamh Byrne_Letter.pdf")

    [attachment] = mailer.get_messages_to(SOLICITOR["email"])[0].iter_attachments()
    assert sent_copy == attachment.get_content()


def test_capture_media_is_included_byte_for_byte(owner, export_zip):
    photo = build_photo()
    capture_id = submit_capture(owner, "photo", [photo])

    assert export_zip().read(f"media/{capture_id}/0.jpg") == photo


def test_letterhead_is_included(owner, export_zip):
    read_json(upload_letterhead(owner, "letter"))

    assert list_paths(export_zip(), ".jpg") == ["letterheads/letter.jpg"]


def test_every_table_of_the_workspace_has_a_json_file(export_zip):
    table_names = {table.name for table in Base.metadata.sorted_tables if "workspace_id" in table.columns}

    zip_file = export_zip()

    assert all(isinstance(read_records(zip_file, name), list) for name in table_names)


def test_records_use_the_field_names_and_decimal_strings_of_the_api(owner, export_zip):
    read_json(post_payment(owner, issue_fee(owner), "1030", withholdingTax="200"))

    zip_file = export_zip()

    assert read_records(zip_file, "payments")[0]["withholdingTax"] == "200.00"
    assert read_records(zip_file, "fee_lines")[0]["amount"] == "1000.00"
    assert read_records(zip_file, "draft_versions")[0]["content"]["feeLines"][0]["vatApplies"] is True


def test_records_hold_no_credentials(owner, export_zip):
    read_json(owner.post("members", json={"email": "declan@example.com", "role": "clerk"}))

    records = read_all_records(export_zip()).lower()

    assert [word for word in ("argon2", "hash", "token", "password") if word in records] == []


def test_export_holds_nothing_of_another_workspace(owner, other_owner, export_zip):
    fee = issue_fee(other_owner, matter=create_matter(other_owner))
    capture_id = submit_capture(other_owner, "photo", [build_photo()])

    zip_file = export_zip()

    records = read_all_records(zip_file)
    other_ids = [str(other_owner.workspace_id), str(other_owner.user_id), fee["draftId"], capture_id]
    assert [other_id for other_id in other_ids if other_id in records] == []
    assert list_paths(zip_file, ".json") == sorted(zip_file.namelist())
