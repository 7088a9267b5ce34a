"""Describes the captures that a draft came from, for its Source panel."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload, undefer

from backsheet.adapters.protocols import Storage
from backsheet.captures.schemas import DraftSourceResponse, SourceMedia
from backsheet.core.scope import WorkspaceScope
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft, DraftSource

MEDIA_URL_LIFETIME_SECONDS = 3600


def list_draft_sources(scope: WorkspaceScope, draft_id: UUID) -> list[DraftSourceResponse]:
    draft = scope.get_row(Draft, draft_id)
    sources = scope.session.scalars(
        select(DraftSource)
        .where(DraftSource.draft_id == draft.id)
        .options(
            joinedload(DraftSource.capture).options(undefer(Capture.alignment), selectinload(Capture.media))
        )
        .order_by(DraftSource.index)
    )
    return [describe_source(source, scope.unit.adapters.storage) for source in sources]


def describe_source(source: DraftSource, storage: Storage) -> DraftSourceResponse:
    capture = source.capture
    return DraftSourceResponse(
        index=source.index,
        capture_id=capture.id,
        kind=capture.kind,
        captured_at=capture.captured_at,
        duration_sec=capture.duration_sec,
        transcript=capture.transcript,
        segment_span=source.segment_span,
        corrected_text=source.corrected_text,
        media=[
            SourceMedia(
                index=media.index,
                content_type=media.content_type,
                url=storage.create_signed_url(media.storage_key, MEDIA_URL_LIFETIME_SECONDS),
                duration_seconds=media.duration_seconds,
            )
            for media in capture.media
        ],
        alignment=capture.alignment,
    )
