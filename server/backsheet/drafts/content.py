"""The one path by which a draft's content is read and replaced."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from backsheet.actions.mirroring import mirror_actions
from backsheet.captures.appending import has_been_drafted
from backsheet.core.clock import get_current_time
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.documents.content import DraftContent, dump_printed_content
from backsheet.drafts.content_text import build_excerpt, build_title
from backsheet.drafts.search_terms import build_search_vector
from backsheet.models.drafts import Draft, DraftFeeLine, DraftVersion, VersionReason
from backsheet.templates.file_names import build_file_name
from backsheet.templates.service import get_template


def read_content(draft: Draft) -> DraftContent:
    return DraftContent.model_validate(draft)


def write_content(
    unit: UnitOfWork,
    draft: Draft,
    content: DraftContent,
    reason: VersionReason,
    author_id: UUID | None = None,
) -> None:
    """Replace the content, keep a snapshot of it and update everything that is derived from it.

    `draft` must be flushed and locked. Set its `type`, `matter`, `sources` and `version` first.
    """
    previous_body = draft.body
    if draft.sent_at and differs_from_latest_version(unit.session, draft, content):
        draft.has_changed_since_sent = True
    draft.fee_lines = [
        DraftFeeLine(index=index, **dict(line)) for index, line in enumerate(content.fee_lines)
    ]
    draft.body = content.body
    draft.review_flags = content.review_flags
    draft.updated_at = get_current_time()
    draft.title = build_title(draft.type, content)
    draft.excerpt = build_excerpt(content)
    refresh_filing_fields(unit.session, draft)
    mirror_actions(unit.session, draft, previous_body, reason)
    unit.session.add(
        DraftVersion(
            draft_id=draft.id,
            version=draft.version,
            reason=reason,
            author_id=author_id,
            type=draft.type,
            matter_id=draft.matter.id if draft.matter else None,
            content=content,
        )
    )
    unit.publish_event(draft.workspace_id, "draft.updated", draft.id)


def differs_from_latest_version(session: Session, draft: Draft, content: DraftContent) -> bool:
    statement = select(DraftVersion).filter_by(draft_id=draft.id).order_by(DraftVersion.created_at.desc())
    latest = session.scalars(statement.limit(1)).one()
    if (latest.type, latest.matter_id) != (draft.type, draft.matter.id if draft.matter else None):
        return True
    latest_content = dump_printed_content(latest.content.body, latest.content.fee_lines)
    return dump_printed_content(content.body, content.fee_lines) != latest_content


def refresh_filing_fields(session: Session, draft: Draft) -> None:
    """Derive the fields that depend on the matter as well as the content."""
    # Each flush writes a row version to every index of the table, so the caller's changes share one.
    with session.no_autoflush:
        # A draft without a file name is neither rendered nor exported.
        if has_been_drafted(draft) or draft.body.blocks or draft.fee_lines:
            template = get_template(session, draft.workspace_id, draft.type)
            draft.template_id = template.id
            draft.file_name = build_file_name(template.file_name_pattern, draft)
        draft.search_vector = build_search_vector(draft)


def refresh_matter_drafts(session: Session, matter_id: UUID) -> None:
    """Call after a change of the matter's title, client or reference."""
    drafts = session.scalars(
        select(Draft)
        .where(Draft.matter_id == matter_id)
        .options(
            selectinload(Draft.sources), selectinload(Draft.fee_lines), selectinload(Draft.issued_fee_note)
        )
        .order_by(Draft.id)
        .with_for_update(key_share=True)
    )
    for draft in drafts.all():
        if draft.sent_at:
            # It keeps the file name that its recipients know.
            draft.search_vector = build_search_vector(draft)
        else:
            refresh_filing_fields(session, draft)
