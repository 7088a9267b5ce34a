from uuid import uuid4

import pytest

from backsheet.web.body_limit import MAX_JSON_BYTES
from tests.support.captures import create_capture, upload_media
from tests.support.factories import create_matter

JSON_HEADERS = {"Content-Type": "application/json"}


def test_invalid_field_is_named_by_its_path(owner):
    body = {"title": "A", "clientName": "B", "contacts": [{"name": "Orla", "email": "orla@"}]}

    assert owner.post("matters", json=body).json()["fieldErrors"] == {
        "contacts.0.email": "Enter a full email address, such as name@example.com."
    }


def test_message_describes_the_first_invalid_field(owner):
    response = owner.post("matters", json={"title": "A", "clientName": " "})

    assert response.json()["message"] == "Client name: This is required."


def test_null_character_is_dropped(owner):
    assert create_matter(owner, title="By\0rne")["title"] == "Byrne"


def test_lone_surrogate_is_refused(owner):
    content = rb'{"title": "\ud83d", "clientName": "B"}'

    assert owner.post("matters", content=content, headers=JSON_HEADERS).status_code == 422


def test_oversized_body_is_refused(owner):
    assert owner.post("matters", json={"title": "a" * MAX_JSON_BYTES}).status_code == 413


def test_oversized_chunked_body_is_refused(owner):
    chunks = (b" " * MAX_JSON_BYTES for _ in range(2))

    assert owner.post("matters", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_deeply_nested_json_is_refused(owner):
    assert owner.post("matters", content="[" * 200_000, headers=JSON_HEADERS).status_code == 422


def test_typographic_apostrophe_in_an_email_address_is_straightened(owner):
    matter = create_matter(owner, contacts=[{"name": "Orla", "email": "O’Brien@keane.example"}])

    assert matter["contacts"][0]["email"] == "o'brien@keane.example"


def test_encoded_word_in_an_email_address_is_refused(owner):
    body = {"email": "=?utf-8?q?a=0Ab?=@example.com", "role": "clerk"}

    assert owner.post("members", json=body).status_code == 422


def test_multipart_content_type_does_not_raise_the_limit_of_a_json_route(owner):
    assert owner.post("matters", files={"file": bytes(MAX_JSON_BYTES)}).status_code == 413


def test_upload_may_exceed_the_json_limit(owner):
    assert upload_media(owner, create_capture(owner, "audio"), bytes(MAX_JSON_BYTES + 1)).status_code == 201


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_anonymous_upload_is_refused_before_it_is_parsed(client, headers):
    multipart_headers = {"Content-Type": "multipart/form-data; boundary=a", **headers}

    response = client.post(f"/captures/{uuid4()}/media", content=b"not multipart", headers=multipart_headers)

    assert response.json()["code"] == "unauthorized"
