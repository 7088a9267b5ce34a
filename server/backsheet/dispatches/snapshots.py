"""Collects what a draft prints from its rows."""

from backsheet.core.enums import ContactRole, DocumentType, Role
from backsheet.core.scope import WorkspaceScope
from backsheet.documents.blocks import Recipient
from backsheet.documents.contacts import Contact
from backsheet.documents.content import dump_printed_content
from backsheet.documents.snapshot import DocumentFacts, DocumentSnapshot, MatterFacts
from backsheet.drafts.content import read_content
from backsheet.fee_notes.vat import get_vat_rate_pct
from backsheet.models.drafts import Draft
from backsheet.models.templates import Template
from backsheet.models.workspaces import Member, Workspace
from backsheet.templates.service import get_template
from backsheet.workspaces.service import get_owner_member


def format_counsel_name(display_name: str, post_nominals: str) -> str:
    """Counsel may have typed the post-nominals into the display name as well."""
    if not post_nominals or display_name.replace(".", "").endswith(f" {post_nominals.replace('.', '')}"):
        return display_name
    return f"{display_name} {post_nominals}"


def list_contacts(draft: Draft, *roles: ContactRole) -> list[Contact]:
    return [contact for contact in draft.matter.contacts if contact.role in roles] if draft.matter else []


def get_addressee(draft: Draft) -> Recipient:
    """A fee note that names nobody is addressed to the instructing solicitor."""
    if draft.body.recipients:
        return draft.body.recipients[0]
    solicitors = list_contacts(draft, ContactRole.SOLICITOR) if draft.type is DocumentType.FEE_NOTE else []
    return solicitors[0].to_recipient() if solicitors else Recipient()


def is_addressed_to_solicitor(draft: Draft) -> bool:
    addressee = get_addressee(draft)
    identifiers = {addressee.name, addressee.firm, addressee.email} - {"", None}
    solicitors = list_contacts(draft, ContactRole.SOLICITOR)
    return draft.type is DocumentType.FEE_NOTE or any(
        identifiers & {solicitor.name, solicitor.firm, solicitor.email} for solicitor in solicitors
    )


def collect_matter_facts(draft: Draft) -> MatterFacts:
    return MatterFacts.model_validate(draft.matter) if draft.matter else MatterFacts()


def collect_facts(draft: Draft, workspace: Workspace, counsel: Member, template: Template) -> DocumentFacts:
    matter = collect_matter_facts(draft)
    return DocumentFacts(
        counsel_name=format_counsel_name(counsel.display_name, workspace.post_nominals),
        practice=workspace,
        matter=matter,
        addressee=get_addressee(draft),
        addressee_reference=matter.solicitor_reference if is_addressed_to_solicitor(draft) else "",
        document_date=draft.document_date,
        style_rules=template.style_rules,
        letterhead_key=template.letterhead_key,
        footer_text=template.footer_text,
        vat_rate_pct=get_vat_rate_pct(draft, workspace),
    )


def build_snapshot(
    draft: Draft, workspace: Workspace, counsel: Member, template: Template, sender: Member | None = None
) -> DocumentSnapshot:
    """`sender` defaults to `counsel`."""
    issued = draft.issued_fee_note
    return DocumentSnapshot(
        type=draft.type,
        body=draft.body,
        fee_lines=draft.fee_lines,
        facts=issued.printed_facts if issued else collect_facts(draft, workspace, counsel, template),
        sender=sender or counsel,
        is_cancelled=bool(issued and issued.cancelled_at),
    )


def load_snapshot(scope: WorkspaceScope, draft: Draft) -> DocumentSnapshot:
    """Return `draft` as the calling member would send it. A viewer sees counsel's sign-off."""
    counsel = get_owner_member(scope.session, scope.workspace.id)
    template = get_template(scope.session, scope.workspace.id, draft.type)
    sender = None if scope.member.role is Role.VIEWER else scope.member
    return build_snapshot(draft, scope.workspace, counsel, template, sender)


def has_content_changed(draft: Draft, snapshot: DocumentSnapshot) -> bool:
    """Compare the type, matter, text and fee lines. An issued fee note keeps those that it had at issue."""
    if snapshot.facts.fee_note_number:
        return False
    if (draft.type, collect_matter_facts(draft)) != (snapshot.type, snapshot.facts.matter):
        return True
    content = read_content(draft)
    sent_content = dump_printed_content(snapshot.body, snapshot.fee_lines)
    return dump_printed_content(content.body, content.fee_lines) != sent_content
