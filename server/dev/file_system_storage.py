"""Stores objects in a directory and serves them by signed URL, as S3 does."""

import shutil
from collections.abc import Iterator, Sequence
from datetime import timedelta
from pathlib import Path
from typing import IO

import jwt
from fastapi import APIRouter
from fastapi.responses import FileResponse

from backsheet.adapters.protocols import StorageError
from backsheet.core.clock import get_current_time
from backsheet.core.errors import ForbiddenError, NotFoundError
from backsheet.core.settings import Settings
from backsheet.core.signing import SIGNING_ALGORITHM, load_signing_key


class FileSystemStorage:
    def __init__(self, root_directory: Path, settings: Settings) -> None:
        self._root_directory = root_directory
        self._base_url = settings.public_base_url
        self._signing_key = load_signing_key(settings)

    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        # boto3 closes `content` too.
        with content, path.open("wb") as destination:
            shutil.copyfileobj(content, destination)

    def download_object(self, key: str, destination: IO[bytes]) -> None:
        try:
            with (self._root_directory / key).open("rb") as source:
                shutil.copyfileobj(source, destination)
        except FileNotFoundError as error:
            raise StorageError(f"no object has key={key}") from error

    def list_keys(self, prefix: str) -> Iterator[str]:
        for path in self._root_directory.rglob("*"):
            key = path.relative_to(self._root_directory).as_posix()
            if path.is_file() and key.startswith(prefix):
                yield key

    def delete_objects(self, keys: Sequence[str]) -> None:
        for key in keys:
            (self._root_directory / key).unlink(missing_ok=True)

    def create_signed_url(self, key: str, lifetime_seconds: int) -> str:
        claims = {"aud": key, "exp": get_current_time() + timedelta(seconds=lifetime_seconds)}
        signature = jwt.encode(claims, self._signing_key, SIGNING_ALGORITHM)
        return f"{self._base_url}/dev/storage/{key}?signature={signature}"

    def create_router(self) -> APIRouter:
        router = APIRouter(include_in_schema=False)

        @router.get("/dev/storage/{key:path}")
        def serve_object(key: str, signature: str = "") -> FileResponse:
            try:
                jwt.decode(signature, self._signing_key, [SIGNING_ALGORITHM], audience=key)
            except jwt.InvalidTokenError as error:
                raise ForbiddenError("This link has expired.") from error
            if not (self._root_directory / key).is_file():
                raise NotFoundError
            return FileResponse(self._root_directory / key)

        return router
