from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import boto3
import httpx2
import pytest
from botocore.response import StreamingBody
from botocore.stub import Stubber
from moto.server import ThreadedMotoServer
from urllib3.exceptions import SSLError

from backsheet.adapters.protocols import StorageError
from backsheet.adapters.s3_storage import MAX_KEYS_PER_DELETION, S3Storage


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield "http://{}:{}".format(*server.get_host_and_port())
    server.stop()


@pytest.fixture
def storage(endpoint_url):
    bucket = uuid4().hex
    client = boto3.client(
        "s3", "eu-west-1", endpoint_url=endpoint_url, aws_access_key_id="id", aws_secret_access_key="secret"
    )
    client.create_bucket(Bucket=bucket, CreateBucketConfiguration={"LocationConstraint": "eu-west-1"})
    return S3Storage(
        endpoint_url=endpoint_url,
        region="eu-west-1",
        bucket=bucket,
        access_key_id="id",
        secret_access_key="secret",
    )


def put_objects(storage, keys):
    for key in keys:
        storage.put_object(key, BytesIO(b"audio"), "audio/aac")


@pytest.mark.parametrize("size", [5, 9_000_000], ids=["single part", "multipart"])
def test_download_returns_the_stored_bytes(storage, size):
    storage.put_object("w/1", BytesIO(b"a" * size), "audio/aac")
    destination = BytesIO()

    storage.download_object("w/1", destination)

    assert destination.getvalue() == b"a" * size


def test_missing_object_raises_storage_error(storage):
    with pytest.raises(StorageError, match="NoSuchKey"):
        storage.download_object("w/missing", BytesIO())


def test_signed_url_serves_the_object_without_credentials(storage):
    put_objects(storage, ["w/1"])

    assert httpx2.get(storage.create_signed_url("w/1", 60)).content == b"audio"


def test_signed_url_asks_the_server_to_forbid_caching(storage):
    assert httpx2.URL(storage.create_signed_url("w/1", 60)).params["response-cache-control"] == "no-store"


def test_listing_follows_every_page_of_the_prefix(storage, monkeypatch):
    monkeypatch.setenv("MOTO_S3_DEFAULT_MAX_KEYS", "2")
    put_objects(storage, ["other/1", "w/1", "w/2", "w/3"])

    assert list(storage.list_keys("w/")) == ["w/1", "w/2", "w/3"]


def test_deletion_reaches_keys_past_the_first_batch(storage):
    put_objects(storage, ["w/last"])
    missing_keys = [f"w/{index}" for index in range(MAX_KEYS_PER_DELETION)]

    storage.delete_objects([*missing_keys, "w/last"])

    assert list(storage.list_keys("w/")) == []


def test_key_that_the_server_refuses_to_delete_raises_storage_error(storage):
    with Stubber(storage._client) as stubber:
        stubber.add_response("list_multipart_uploads", {})
        stubber.add_response("delete_objects", {"Errors": [{"Key": "w/1", "Code": "AccessDenied"}]})

        with pytest.raises(StorageError, match="AccessDenied"):
            storage.delete_objects(["w/1"])


def start_multipart_upload(storage, key):
    storage._client.create_multipart_upload(Bucket=storage._bucket, Key=key)


def test_deletion_removes_the_unfinished_uploads_of_its_keys_only(storage):
    start_multipart_upload(storage, "w/deleted")
    start_multipart_upload(storage, "w/kept")

    storage.delete_objects(["w/deleted"])

    assert list(storage.list_keys("w/")) == ["w/kept"]


def test_tls_error_during_a_download_raises_storage_error(storage):
    body = StreamingBody(Mock(read=Mock(side_effect=SSLError)), content_length=5)
    with Stubber(storage._client) as stubber:
        stubber.add_response("get_object", {"Body": body})

        with pytest.raises(StorageError):
            storage.download_object("w/1", BytesIO())
