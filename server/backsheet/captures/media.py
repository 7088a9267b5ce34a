"""Stores the parts of a recording and the pages of a photo capture."""

import hashlib
from dataclasses import dataclass
from typing import IO
from uuid import UUID, uuid4

from backsheet.captures.schemas import MAX_PAGE_COUNT
from backsheet.captures.service import lock_capture
from backsheet.core.enums import CaptureKind, UploadState
from backsheet.core.errors import ConflictError, InvalidInputError
from backsheet.core.scope import WorkspaceScope
from backsheet.models.captures import Capture, CaptureMedia, PendingUpload
from backsheet.models.deletions import Tombstone
from backsheet.pipeline.recognition.audio_formats import detect_audio_format
from backsheet.pipeline.recognition.images import open_page
from backsheet.pipeline.recognition.results import UnusableMediaError
from backsheet.storage_cleanup.service import schedule_storage_deletion
from backsheet.subscriptions.service import require_entitlement

READ_SIZE_BYTES = 1024 * 1024
DELETED_MEDIA_KEY = ""


@dataclass(frozen=True)
class FileType:
    content_type: str
    extension: str


def store_media(scope: WorkspaceScope, capture_id: UUID, index: int, file: IO[bytes]) -> str:
    """Return the media key. Before submit, a different file at the same `index` replaces the first."""
    checksum = compute_checksum(file)
    capture = lock_capture(scope, capture_id)
    if isinstance(capture, Tombstone):
        return DELETED_MEDIA_KEY
    if existing_key := find_repeated_upload(capture, index, checksum):
        return existing_key
    require_entitlement(scope)
    file_type = validate_file(capture.kind, index, file)

    # Each upload has its own key, so that a slow repeat cannot overwrite a submitted file.
    storage_key = f"{capture.workspace_id}/captures/{capture.id}/{uuid4()}{file_type.extension}"
    pending_upload = PendingUpload(storage_key=storage_key)
    scope.session.add(pending_upload)
    scope.unit.commit()
    file.seek(0)
    scope.unit.adapters.storage.put_object(storage_key, file, file_type.content_type)

    media = CaptureMedia(
        index=index, storage_key=storage_key, content_type=file_type.content_type, checksum=checksum
    )
    media_key = attach_media(scope, capture_id, media)
    scope.session.delete(pending_upload)
    if media_key != storage_key:
        schedule_storage_deletion(scope.unit, [storage_key])
    return media_key


def attach_media(scope: WorkspaceScope, capture_id: UUID, media: CaptureMedia) -> str:
    """Return the key that the capture holds at `media.index`, which another request may have filled."""
    scope.session.expire_all()
    capture = lock_capture(scope, capture_id)
    if isinstance(capture, Tombstone):
        return DELETED_MEDIA_KEY
    if existing_key := find_repeated_upload(capture, media.index, media.checksum):
        return existing_key
    if replaced_media := scope.session.get(CaptureMedia, (capture_id, media.index)):
        schedule_storage_deletion(scope.unit, [replaced_media.storage_key])
        capture.media.remove(replaced_media)
        scope.session.flush()
    capture.media.append(media)
    return media.storage_key


def find_repeated_upload(capture: Capture, index: int, checksum: str) -> str | None:
    """Return the key of an identical earlier upload. After submit, any other file raises ConflictError."""
    for media in capture.media:
        if (media.index, media.checksum) == (index, checksum):
            return media.storage_key
    if capture.upload_state is UploadState.UPLOADED:
        raise ConflictError(
            "This capture has been submitted and cannot be changed.", code="capture_submitted"
        )
    return None


def compute_checksum(file: IO[bytes]) -> str:
    digest = hashlib.sha256()
    while data := file.read(READ_SIZE_BYTES):
        digest.update(data)
    return digest.hexdigest()


def validate_file(kind: CaptureKind, index: int, file: IO[bytes]) -> FileType:
    if kind is CaptureKind.TEXT:
        raise InvalidInputError("A typed note cannot have a recording or photos.")
    file.seek(0)
    if not file.read(1):
        raise InvalidInputError("This file is empty.", code="empty_file")
    if kind is CaptureKind.PHOTO:
        return validate_page(index, file)
    if audio_format := detect_audio_format(file):
        return FileType(audio_format.content_type, audio_format.extension)
    # Refusing one damaged part would block the rest of the recording. Recognition reports it instead.
    return FileType("application/octet-stream", ".bin")


def validate_page(index: int, file: IO[bytes]) -> FileType:
    if index >= MAX_PAGE_COUNT:
        raise InvalidInputError(f"A capture can have up to {MAX_PAGE_COUNT} pages.", code="too_many_pages")
    try:
        image = open_page(file)
    except UnusableMediaError as error:
        raise InvalidInputError(str(error), code="unusable_image") from error
    return FileType("image/png", ".png") if image.format == "PNG" else FileType("image/jpeg", ".jpg")
