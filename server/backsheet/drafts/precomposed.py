"""Creates drafts whose content comes from records, such as fee reminders and VAT receipts."""

from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.enums import CaptureKind, DocumentType, UploadState
from backsheet.core.scope import WorkspaceScope
from backsheet.documents.blocks import SourceSpan
from backsheet.documents.content import DraftContent
from backsheet.drafts.content import write_content
from backsheet.drafts.lifecycle import record_draft_event
from backsheet.drafts.state_machine import finish_processing
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft, DraftSource, VersionReason
from backsheet.models.matters import Matter


def create_precomposed_draft(
    scope: WorkspaceScope,
    document_type: DocumentType,
    content: DraftContent,
    *,
    instruction: str,
    matter: Matter | None,
) -> Draft:
    """Create a ready draft. `instruction` is stored as a typed capture, which Source shows."""
    capture = Capture(
        workspace_id=scope.workspace.id,
        author_id=scope.member.id,
        kind=CaptureKind.TEXT,
        text=instruction,
        transcript=instruction,
        upload_state=UploadState.UPLOADED,
        captured_at=get_current_time(),
    )
    draft = Draft(
        workspace_id=scope.workspace.id,
        capture=capture,
        sources=[
            DraftSource(index=0, capture=capture, segment_span=SourceSpan(start=0, end=len(instruction)))
        ],
        matter=matter,
        type=document_type,
        document_date=to_local_date(capture.captured_at),
        instruction=instruction,
        is_precomposed=True,
    )
    scope.session.add(draft)
    scope.session.flush()
    write_content(scope.unit, draft, content, VersionReason.DRAFTED, scope.member.id)
    finish_processing(scope.unit, draft)
    record_draft_event(scope, "draft.created", draft)
    return draft
