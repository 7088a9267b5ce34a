"""Suggests the recipients, subject and cover note of a dispatch."""

from uuid import UUID

from backsheet.core.enums import ContactRole, DispatchChannel, DocumentType
from backsheet.core.errors import ApiError
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.checks import require_sendable
from backsheet.dispatches.schemas import DispatchDefaults, PendingIssue
from backsheet.dispatches.snapshots import list_contacts, load_snapshot
from backsheet.documents.fees import compute_fee_totals
from backsheet.documents.formatting import join_non_empty, to_single_line
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.fee_notes.issuing import is_awaiting_issue
from backsheet.models.drafts import Draft

MAX_SUBJECT_LENGTH = 500


def suggest_subject(snapshot: DocumentSnapshot) -> str:
    """Markings such as "Without prejudice" are repeated in the subject."""
    topic = snapshot.body.subject or snapshot.facts.matter.title
    if snapshot.type not in (DocumentType.LETTER, DocumentType.EMAIL):
        topic = join_non_empty(": ", snapshot.title, topic)
    subject = join_non_empty(
        " – ", *snapshot.body.markings, topic or f"{snapshot.title} from {snapshot.facts.counsel_name}"
    )
    return to_single_line(subject)[:MAX_SUBJECT_LENGTH]


def suggest_cover_note(snapshot: DocumentSnapshot) -> str:
    matter_title = snapshot.facts.matter.title
    description = join_non_empty(" in ", snapshot.body.title or snapshot.title.lower(), matter_title)
    return f"Please find attached the {description.removesuffix('.')}."


def describe_pending_issue(draft: Draft, snapshot: DocumentSnapshot) -> PendingIssue | None:
    if not is_awaiting_issue(draft):
        return None
    totals = compute_fee_totals(snapshot.fee_lines, snapshot.facts.vat_rate_pct)
    return PendingIssue(total=totals.total, currency=snapshot.facts.practice.currency)


def find_blocking_reason(draft: Draft, snapshot: DocumentSnapshot) -> str | None:
    try:
        require_sendable(draft, snapshot)
    except ApiError as error:
        return error.message
    return None


def build_dispatch_defaults(scope: WorkspaceScope, draft_id: UUID) -> DispatchDefaults:
    draft = scope.get_row(Draft, draft_id)
    snapshot = load_snapshot(scope, draft)
    addressees = draft.body.recipients or [snapshot.facts.addressee]
    return DispatchDefaults(
        version=draft.version,
        type=draft.type,
        file_name=draft.file_name,
        channel=DispatchChannel.EMAIL if draft.type is DocumentType.EMAIL else DispatchChannel.PDF,
        recipients=[recipient.email for recipient in addressees if recipient.email],
        cc=[recipient.email for recipient in draft.body.copy_recipients if recipient.email],
        subject=suggest_subject(snapshot),
        cover_note=suggest_cover_note(snapshot),
        contacts=[contact for contact in list_contacts(draft, *ContactRole) if contact.email],
        pending_issue=describe_pending_issue(draft, snapshot),
        blocking_reason=find_blocking_reason(draft, snapshot),
    )
