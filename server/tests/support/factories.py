"""Creates the rows that a test starts from."""

from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import UUID

from backsheet.captures.appending import insert_empty_draft
from backsheet.core.clock import get_current_time
from backsheet.core.enums import CaptureKind, DocumentType, UploadState
from backsheet.documents.blocks import Block, BlockType, DraftBody, SourceSpan
from backsheet.documents.content import DraftContent
from backsheet.drafts.content import write_content
from backsheet.drafts.state_machine import finish_processing
from backsheet.models.captures import Capture
from backsheet.models.drafts import Draft, DraftSource, VersionReason
from backsheet.models.matters import Matter
from backsheet.models.workspaces import Workspace
from tests.support.callers import read_json

CAPTURED_AT = datetime(2027, 1, 8, 10, 30, tzinfo=UTC)
SOLICITOR = {
    "name": "Orla Keane",
    "email": "orla@keane.example",
    "role": "solicitor",
    "firm": "Keane & Co",
    "address": "12 Ormond Quay\nDublin 7",
}


def create_matter(caller, **fields):
    defaults = {
        "title": "Byrne v Harbour Freight Ltd",
        "clientName": "Niamh Byrne",
        "reference": "BYR/2026/014",
        "contacts": [SOLICITOR],
    }
    return read_json(caller.post("matters", json=defaults | fields))


def insert_draft(
    caller,
    document_type=DocumentType.NOTE,
    *,
    text="The motion was adjourned.",
    matter=None,
    body=None,
    fee_lines=(),
    review_flags=(),
):
    """Insert a ready draft and its typed capture without running the pipeline. Return the draft's id."""
    span = SourceSpan(start=0, end=len(text))
    content = DraftContent(
        body=body or DraftBody(blocks=[Block(type=BlockType.PARAGRAPH, text=text, source_span=span)]),
        fee_lines=fee_lines,
        review_flags=review_flags,
    )
    capture = Capture(
        workspace_id=caller.workspace_id,
        author_id=caller.member_id,
        kind=CaptureKind.TEXT,
        text=text,
        transcript=text,
        upload_state=UploadState.UPLOADED,
        captured_at=CAPTURED_AT,
    )
    with caller.client.app.state.context.begin() as unit:
        unit.session.add(capture)
        unit.session.flush()
        draft = Draft(
            workspace_id=caller.workspace_id,
            capture_id=capture.id,
            type=document_type,
            document_date=CAPTURED_AT.date(),
            matter=unit.session.get(Matter, UUID(matter["id"])) if matter else None,
            sources=[DraftSource(index=0, capture=capture, segment_span=span)],
        )
        unit.session.add(draft)
        unit.session.flush()
        write_content(unit, draft, content, VersionReason.DRAFTED)
        finish_processing(unit, draft)
    return str(draft.id)


@contextmanager
def open_draft_row(caller, draft_id):
    """Yield `(unit, draft)` in a transaction, so that a test can act as a background job."""
    with caller.client.app.state.context.begin() as unit:
        yield unit, unit.session.get_one(Draft, UUID(draft_id))


def insert_sibling_draft(caller, draft_id, document_type=DocumentType.LETTER):
    """Insert a ready, empty draft that shares the capture of `draft_id`. Return its id."""
    with open_draft_row(caller, draft_id) as (unit, draft):
        sibling = insert_empty_draft(unit, draft.capture)
        sibling.type = document_type
        sibling.sources[0].segment_span = SourceSpan(start=0, end=0)
        write_content(unit, sibling, DraftContent(), VersionReason.DRAFTED)
        finish_processing(unit, sibling)
    return str(sibling.id)


def expire_trial(context, owner):
    with context.begin() as unit:
        unit.session.get(Workspace, owner.workspace_id).trial_ends_at = get_current_time()
