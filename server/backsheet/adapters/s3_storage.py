"""Stores objects in an S3-compatible bucket."""

import shutil
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from typing import IO

import boto3
from boto3.exceptions import Boto3Error
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from urllib3.exceptions import SSLError

from backsheet.adapters.protocols import StorageError

# DeleteObjects refuses a longer list.
MAX_KEYS_PER_DELETION = 1000

CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    # An upload request has to fail before the app's own timeout does.
    connect_timeout=3,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=40,
    # An environment proxy would send client data to a host that is not configured.
    proxies={},
    # Many S3-compatible servers reject the trailing checksums that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)
# Without threads, a multipart upload holds one part in memory at a time.
TRANSFER_CONFIG = TransferConfig(use_threads=False)


@contextmanager
def convert_errors(operation: str) -> Iterator[None]:
    try:
        yield
    # botocore does not wrap a TLS error that occurs while a response body is read.
    except (Boto3Error, BotoCoreError, ClientError, SSLError) as error:
        raise StorageError(f"{operation} failed: {error}") from error


class S3Storage:
    def __init__(
        self, *, endpoint_url: str, region: str, bucket: str, access_key_id: str, secret_access_key: str
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=CLIENT_CONFIG,
        )

    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        with convert_errors("PutObject"):
            self._client.upload_fileobj(
                content, self._bucket, key, {"ContentType": content_type}, Config=TRANSFER_CONFIG
            )

    def download_object(self, key: str, destination: IO[bytes]) -> None:
        # download_fileobj writes ranges out of order, which a zip entry cannot take.
        with (
            convert_errors("GetObject"),
            closing(self._client.get_object(Bucket=self._bucket, Key=key)["Body"]) as body,
        ):
            shutil.copyfileobj(body, destination)

    def list_keys(self, prefix: str) -> Iterator[str]:
        with convert_errors("ListObjectsV2"):
            for page in self._client.get_paginator("list_objects_v2").paginate(
                Bucket=self._bucket, Prefix=prefix
            ):
                yield from (item["Key"] for item in page.get("Contents", []))
        yield from (key for key, _ in self._list_unfinished_uploads(prefix))

    def delete_objects(self, keys: Sequence[str]) -> None:
        self._abort_unfinished_uploads(set(keys))
        for start in range(0, len(keys), MAX_KEYS_PER_DELETION):
            batch = keys[start : start + MAX_KEYS_PER_DELETION]
            with convert_errors("DeleteObjects"):
                response = self._client.delete_objects(
                    Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in batch], "Quiet": True}
                )
            # The status is 200 even when some keys were not deleted.
            if errors := response.get("Errors"):
                raise StorageError(f"DeleteObjects failed for {len(errors)} keys: {errors[0]['Code']}")

    def create_signed_url(self, key: str, lifetime_seconds: int) -> str:
        # Without no-store, the phone's HTTP cache keeps the object after sign-out and deletion.
        parameters = {"Bucket": self._bucket, "Key": key, "ResponseCacheControl": "no-store"}
        return self._client.generate_presigned_url("get_object", parameters, ExpiresIn=lifetime_seconds)

    def _list_unfinished_uploads(self, prefix: str) -> Iterator[tuple[str, str]]:
        """Yield `(key, upload_id)`. A killed upload leaves parts that no object call lists or deletes."""
        with convert_errors("ListMultipartUploads"):
            paginator = self._client.get_paginator("list_multipart_uploads")
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                yield from ((upload["Key"], upload["UploadId"]) for upload in page.get("Uploads", []))

    def _abort_unfinished_uploads(self, keys: set[str]) -> None:
        for key, upload_id in self._list_unfinished_uploads(prefix=""):
            if key in keys:
                with convert_errors("AbortMultipartUpload"):
                    self._client.abort_multipart_upload(Bucket=self._bucket, Key=key, UploadId=upload_id)
