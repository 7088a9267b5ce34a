from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from backsheet.core.clock import LOCAL_TIME_ZONE
from backsheet.core.enums import CaptureKind, DocumentType, UploadState
from backsheet.core.schemas import ApiModel
from backsheet.documents.blocks import SourceSpan
from backsheet.pipeline.recognition.results import AlignedSpan

MAX_TEXT_LENGTH = 20_000
MAX_PAGE_COUNT = 5
# A recording has one part for each interruption.
MAX_PART_COUNT = 500

# Keeps leading and trailing whitespace, on which source spans depend.
VerbatimText = Annotated[str, StringConstraints(strip_whitespace=False)]
Checksum = Annotated[str, StringConstraints(max_length=64, to_lower=True)]


def validate_capture_time(timestamp: datetime) -> datetime:
    """A timestamp with no offset is local time."""
    if not 1970 <= timestamp.year <= 2200:
        raise ValueError("Use a year from 1970 to 2200.")
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=LOCAL_TIME_ZONE)


class CaptureCreate(ApiModel):
    # Made by the client, so that a repeated request creates nothing.
    id: UUID
    kind: CaptureKind
    captured_at: Annotated[datetime, AfterValidator(validate_capture_time)]
    text: Annotated[VerbatimText, Field(max_length=MAX_TEXT_LENGTH)] | None = None
    hint_type: DocumentType | None = None
    matter_id: UUID | None = None
    append_to_draft_id: UUID | None = None


class CaptureSubmission(ApiModel):
    # The hexadecimal SHA-256 of each uploaded file, in index order.
    media_checksums: Annotated[list[Checksum], Field(max_length=MAX_PART_COUNT)] | None = None


class CaptureResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    author_id: UUID
    kind: CaptureKind
    media_keys: list[str]
    text: VerbatimText | None
    duration_sec: int | None
    hint_type: DocumentType | None
    matter_id: UUID | None
    append_to_draft_id: UUID | None
    upload_state: UploadState
    captured_at: datetime
    created_at: datetime


class DeletedCaptureResponse(ApiModel):
    """Answers a repeated request for a capture that was submitted and then permanently deleted."""

    id: UUID
    workspace_id: UUID
    upload_state: UploadState = UploadState.UPLOADED
    is_deleted: Literal[True] = True


class MediaUploadResponse(ApiModel):
    # Empty if the capture was permanently deleted.
    media_key: str


class SourceMedia(ApiModel):
    index: int
    content_type: str
    # Signed, and valid for an hour.
    url: str
    # None for a page, and for audio that is not decoded yet.
    duration_seconds: float | None


class DraftSourceResponse(ApiModel):
    # The value that SourceSpan.source_index refers to.
    index: int
    capture_id: UUID
    kind: CaptureKind
    captured_at: datetime
    duration_sec: int | None
    # The whole capture's transcript. None until recognition ends.
    transcript: VerbatimText | None
    # The part of the transcript that belongs to this draft.
    segment_span: SourceSpan | None
    corrected_text: VerbatimText | None
    media: list[SourceMedia]
    # In transcript order: an entry for each word, phrase or handwritten line. Empty for typed text.
    alignment: list[AlignedSpan]
