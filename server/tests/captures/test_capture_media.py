from datetime import timedelta
from unittest.mock import patch

import pytest
from PIL import Image
from sqlalchemy import update

from backsheet.adapters.protocols import StorageError
from backsheet.captures.tasks import delete_abandoned_uploads
from backsheet.models.captures import Capture, PendingUpload
from tests.support.callers import read_json
from tests.support.captures import create_capture, submit_capture, upload_media
from tests.support.media import build_photo, build_recording, encode_image


def backdate_rows(context, model, age):
    with context.begin() as unit:
        unit.session.execute(update(model).values(created_at=model.created_at - age))


def test_a_repeated_index_replaces_the_part_and_deletes_the_old_file(owner, storage, run_jobs):
    capture_id = create_capture(owner, "audio")
    upload_media(owner, capture_id, build_recording(1))

    media_key = read_json(upload_media(owner, capture_id, build_recording(2)))["mediaKey"]
    run_jobs()

    assert list(storage.list_keys("")) == [media_key]


def test_a_submitted_part_cannot_be_replaced(owner):
    capture_id = submit_capture(owner, "audio", [build_recording(1)])

    response = upload_media(owner, capture_id, build_recording(2))

    assert (response.status_code, response.json()["code"]) == (409, "capture_submitted")


@pytest.mark.parametrize(
    ("kind", "build_content", "index", "expected_message"),
    [
        ("audio", bytes, 0, "This file is empty"),
        ("photo", bytes, 0, "This file is empty"),
        ("photo", build_recording, 0, "not a JPEG or PNG"),
        ("photo", build_photo, 5, "up to 5 pages"),
        ("photo", lambda: encode_image(Image.new("1", (8000, 8000)), "PNG"), 0, "52 megapixels"),
        ("photo", lambda: encode_image(Image.new("1", (14_000, 14_000)), "PNG"), 0, "52 megapixels"),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(owner, kind, build_content, index, expected_message):
    response = upload_media(owner, create_capture(owner, kind), build_content(), index)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


def test_an_object_from_an_interrupted_upload_is_deleted(owner, storage, context, run_jobs):
    put_object = storage.put_object

    def store_then_fail(*arguments):
        put_object(*arguments)
        raise StorageError("the response was lost")

    with patch.object(storage, "put_object", store_then_fail):
        response = upload_media(owner, create_capture(owner, "audio"), build_recording())
    backdate_rows(context, PendingUpload, timedelta(hours=2))

    delete_abandoned_uploads(context)
    run_jobs()

    assert (response.status_code, list(storage.list_keys(""))) == (503, [])


def test_only_old_unsubmitted_captures_are_deleted(owner, storage, context, run_jobs):
    submitted_id = submit_capture(owner, "audio", [build_recording()])
    upload_media(owner, create_capture(owner, "audio"), build_recording())
    backdate_rows(context, Capture, timedelta(days=31))
    recent_id = create_capture(owner, "audio")
    upload_media(owner, recent_id, build_recording())

    delete_abandoned_uploads(context)
    run_jobs()

    assert {key.split("/")[2] for key in storage.list_keys("")} == {submitted_id, recent_id}
