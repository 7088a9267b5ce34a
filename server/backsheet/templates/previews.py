"""Renders sample content in a template's house style, with the practice's own details."""

from decimal import Decimal
from uuid import UUID

from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.enums import ContactRole, DocumentType
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.files import FileFormat, NamedFile, render_file
from backsheet.dispatches.snapshots import load_snapshot
from backsheet.documents.blocks import Block, BlockType, DraftBody
from backsheet.documents.contacts import Contact
from backsheet.documents.fees import FeeLine, FeeLineKind
from backsheet.documents.labels import DOCUMENT_TYPE_LABELS
from backsheet.documents.snapshot import MatterFacts
from backsheet.models.drafts import Draft, DraftFeeLine
from backsheet.models.matters import Matter
from backsheet.models.templates import Template

SAMPLE_SOLICITOR = Contact(
    name="Mary Sample",
    role=ContactRole.SOLICITOR,
    firm="Sample & Co Solicitors",
    address="1 Main Street\nNewtown",
)
SAMPLE_MATTER = MatterFacts(
    title="Smith v Example Holdings Ltd",
    client_name="Jane Smith",
    reference="SMI/014",
    solicitor_reference="MS/1042",
    court="The High Court",
)
SAMPLE_PARAGRAPHS = (
    "This sample shows how the document will look in your house style.",
    "The letterhead, typeface, date format and footer come from this template. They are added whenever "
    "the document is produced, so no edit to a draft can remove them.",
)
SAMPLE_FEE_LINES = (
    FeeLine(kind=FeeLineKind.FIXED, description="Brief fee (sample)", amount=Decimal(1500)),
    FeeLine(description="Drafting submissions (sample)", hours=Decimal("2.5"), rate=Decimal(200)),
)


def build_sample_body(template: Template) -> DraftBody:
    if template.doc_type is DocumentType.FEE_NOTE:
        return DraftBody()
    block_type = (
        BlockType.NUMBERED_PARAGRAPH if template.doc_type is DocumentType.BRIEF else BlockType.PARAGRAPH
    )
    return DraftBody(
        subject=SAMPLE_MATTER.title,
        recipients=[SAMPLE_SOLICITOR.to_recipient()],
        salutation=template.style_rules.salutation or f"Dear {SAMPLE_SOLICITOR.name}",
        blocks=[Block(type=block_type, text=text) for text in SAMPLE_PARAGRAPHS],
        closing="Yours faithfully" if template.style_rules.salutation else "Yours sincerely",
    )


def render_preview(scope: WorkspaceScope, template_id: UUID) -> NamedFile:
    template = scope.get_row(Template, template_id)
    # These rows are never added to the session.
    draft = Draft(
        type=template.doc_type,
        document_date=to_local_date(get_current_time()),
        matter=Matter(**dict(SAMPLE_MATTER), contacts=[SAMPLE_SOLICITOR]),
        body=build_sample_body(template),
        fee_lines=[DraftFeeLine(**dict(line)) for line in SAMPLE_FEE_LINES],
    )
    snapshot = load_snapshot(scope, draft)
    scope.unit.commit()
    content = render_file(scope.unit.adapters.storage, snapshot, FileFormat.PDF)
    return NamedFile(f"{DOCUMENT_TYPE_LABELS[template.doc_type]} sample.pdf", content)
