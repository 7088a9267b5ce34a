from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only, selectinload

from backsheet.audit.recording import record_audit_event
from backsheet.core.enums import DocumentType
from backsheet.core.scope import WorkspaceScope
from backsheet.core.updates import apply_update
from backsheet.models.drafts import Draft
from backsheet.models.matters import MATTER_SUMMARY_COLUMNS
from backsheet.models.templates import Template
from backsheet.templates.file_names import build_file_name
from backsheet.templates.schemas import TemplateResponse, TemplateUpdate

LETTERHEAD_URL_LIFETIME_SECONDS = 3600


def get_template(session: Session, workspace_id: UUID, doc_type: DocumentType) -> Template:
    return session.scalars(
        select(Template).where(Template.workspace_id == workspace_id, Template.doc_type == doc_type)
    ).one()


def list_templates(scope: WorkspaceScope) -> list[Template]:
    templates = scope.session.scalars(scope.select_rows(Template))
    return sorted(templates, key=lambda template: list(DocumentType).index(template.doc_type))


def build_template_response(scope: WorkspaceScope, template: Template) -> TemplateResponse:
    response = TemplateResponse.model_validate(template)
    if template.letterhead_key:
        storage = scope.unit.adapters.storage
        response.letterhead_url = storage.create_signed_url(
            template.letterhead_key, LETTERHEAD_URL_LIFETIME_SECONDS
        )
    return response


def update_template(scope: WorkspaceScope, template_id: UUID, update: TemplateUpdate) -> Template:
    template = scope.get_row(Template, template_id, for_update=True)
    if update.style_rules:
        update.style_rules = template.style_rules.model_copy(
            update=update.style_rules.model_dump(exclude_unset=True)
        )
    changed_fields = apply_update(template, update)
    if "fileNamePattern" in changed_fields:
        rename_unsent_drafts(scope, template)
    if changed_fields:
        record_template_update(scope, template, changed_fields)
    return template


def record_template_update(scope: WorkspaceScope, template: Template, changed_fields: list[str]) -> None:
    record_audit_event(scope, "template.updated", template.id, type=template.doc_type, fields=changed_fields)
    scope.publish_event("template.updated", template.id)


def rename_unsent_drafts(scope: WorkspaceScope, template: Template) -> None:
    """A sent draft keeps the name that its recipients know."""
    statement = (
        scope.select_rows(Draft)
        .where(Draft.template_id == template.id, Draft.sent_at.is_(None))
        .options(
            load_only(Draft.type, Draft.document_date, Draft.matter_id),
            selectinload(Draft.matter).load_only(*MATTER_SUMMARY_COLUMNS),
        )
        # A dispatch locks its draft before the template, so waiting here could deadlock.
        .with_for_update(of=Draft, key_share=True, skip_locked=True)
    )
    for draft in scope.session.scalars(statement).all():
        draft.file_name = build_file_name(template.file_name_pattern, draft)
