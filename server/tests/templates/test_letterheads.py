from io import BytesIO

import pytest
from PIL import ExifTags, Image
from pypdf import PdfReader

from backsheet.core.enums import DocumentType
from backsheet.templates.letterhead_images import convert_letterhead
from tests.documents.samples import build_letterhead_image
from tests.support.callers import read_json
from tests.support.dispatch_calls import list_dispatches, post_dispatch
from tests.support.factories import insert_draft
from tests.support.template_calls import build_template_path, get_template, upload_letterhead


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_and_open(content):
    return Image.open(BytesIO(convert_letterhead(BytesIO(content))))


def test_an_uploaded_letterhead_is_printed_on_existing_drafts(owner):
    draft_id = insert_draft(owner, DocumentType.LETTER)

    read_json(upload_letterhead(owner, "letter"))

    assert len(PdfReader(BytesIO(owner.get(f"drafts/{draft_id}/file").content)).pages[0].images) == 1


def test_a_replaced_letterhead_is_deleted(owner, storage, run_jobs):
    upload_letterhead(owner, "letter")

    template = read_json(upload_letterhead(owner, "letter"))
    run_jobs()

    assert list(storage.list_keys(f"{owner.workspace_id}/")) == [template["letterheadKey"]]


def test_removing_a_letterhead_does_not_fail_a_waiting_dispatch(owner, job_queue, run_jobs):
    upload_letterhead(owner, "letter")
    draft_id = insert_draft(owner, DocumentType.LETTER)
    post_dispatch(owner, draft_id)

    read_json(owner.delete(f"{build_template_path(owner, 'letter')}/letterhead"))
    job_queue.pending_jobs.reverse()
    run_jobs()

    assert list_dispatches(owner, draft_id)[0]["status"] == "sent"


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_message"),
    [
        pytest.param(b"", 422, "could not be read", id="empty"),
        pytest.param(b"%PDF-1.7", 422, "could not be read", id="not an image"),
        pytest.param(build_letterhead_image()[:2000], 422, "could not be read", id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (800, 200), "white")), 422, "blank", id="blank"),
        pytest.param(encode_image(Image.new("1", (6000, 6000))), 413, "25 megapixels", id="too many pixels"),
        pytest.param(bytes(11 * 2**20), 413, "10 MB", id="too many bytes"),
    ],
)
def test_an_unusable_image_is_refused_with_its_cause(owner, content, expected_status, expected_message):
    response = upload_letterhead(owner, "letter", content)

    assert response.status_code == expected_status
    assert expected_message in response.json()["message"]
    assert get_template(owner, "letter")["letterheadKey"] is None


def test_transparency_becomes_white():
    image = Image.new("RGBA", (200, 40))
    image.paste("navy", (100, 0, 200, 40))

    assert convert_and_open(encode_image(image)).getpixel((0, 0)) == (255, 255, 255)


def test_a_photo_is_turned_upright_and_loses_its_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = convert_and_open(encode_image(Image.new("RGB", (40, 200)), "JPEG", exif=exif))

    assert (image.size, dict(image.getexif())) == ((200, 40), {})


def test_a_whole_headed_page_is_cropped_to_its_heading():
    page = Image.new("RGB", (1000, 1400), "white")
    page.paste("navy", (100, 50, 400, 200))

    assert convert_and_open(encode_image(page)).size == (1000, 150)
