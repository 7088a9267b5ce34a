"""The one path by which a draft's content is read and replaced."""

from uuid import UUID

from backsheet.core.clock import get_current_time
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.documents.content import DraftContent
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

    `draft` must be flushed and locked. Set its `type`, `matter` and `version` first.
    """
    template = get_template(unit.session, draft.workspace_id, draft.type)
    draft.fee_lines = [
        DraftFeeLine(index=index, **dict(line)) for index, line in enumerate(content.fee_lines)
    ]
    draft.body = content.body
    draft.review_flags = content.review_flags
    draft.updated_at = get_current_time()
    draft.has_changed_since_sent = draft.sent_at is not None
    draft.template_id = template.id
    draft.file_name = build_file_name(template.file_name_pattern, draft)
    unit.session.add(
        DraftVersion(
            draft_id=draft.id,
            version=draft.version,
            reason=reason,
            author_id=author_id,
            type=draft.type,
            content=content,
        )
    )
    unit.publish_event(draft.workspace_id, "draft.updated", draft.id)
