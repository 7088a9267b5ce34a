"""Reads drafts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import defer, selectinload

from backsheet.core.enums import DocumentType, DraftStatus
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft, DraftSource
from backsheet.models.matters import MATTER_SUMMARY_COLUMNS


def select_draft_summaries(scope: WorkspaceScope) -> Select[Draft]:
    """Load what DraftSummary reads, in a constant number of queries."""
    return scope.select_rows(Draft).options(
        selectinload(Draft.capture).load_only(Capture.kind),
        selectinload(Draft.matter).load_only(*MATTER_SUMMARY_COLUMNS),
        selectinload(Draft.issued_fee_note),
    )


def list_drafts(
    scope: WorkspaceScope,
    page_request: PageRequest,
    *,
    statuses: Sequence[DraftStatus],
    types: Sequence[DocumentType],
    matter_id: UUID | None,
    capture_id: UUID | None,
) -> RowPage[Draft]:
    """List the most recently changed first, or all drafts of `capture_id` in dictated order."""
    statement = select_draft_summaries(scope).options(defer(Draft.body))
    if DraftStatus.ARCHIVED not in statuses and capture_id is None:
        statement = statement.where(Draft.deleted_at.is_(None))
    if statuses:
        statement = statement.where(Draft.status.in_(statuses))
    if types:
        statement = statement.where(Draft.type.in_(types))
    if matter_id:
        statement = statement.where(Draft.matter_id == matter_id)
    if capture_id is None:
        return fetch_page(scope.session, statement, page_request, [Draft.updated_at, Draft.id])
    # The pipeline creates a capture's drafts in the order in which they were dictated.
    statement = statement.where(Draft.sources.any(DraftSource.capture_id == capture_id))
    return fetch_page(scope.session, statement, page_request, [Draft.created_at, Draft.id], descending=False)


def list_sibling_drafts(scope: WorkspaceScope, draft: Draft) -> Sequence[Draft]:
    """List the other drafts, archived or not, that share a capture with `draft`."""
    capture_ids = select(DraftSource.capture_id).where(DraftSource.draft_id == draft.id)
    sibling_ids = select(DraftSource.draft_id).where(
        DraftSource.capture_id.in_(capture_ids), DraftSource.draft_id != draft.id
    )
    statement = select_draft_summaries(scope).options(defer(Draft.body)).where(Draft.id.in_(sibling_ids))
    return scope.session.scalars(statement.order_by(Draft.created_at, Draft.id)).all()
