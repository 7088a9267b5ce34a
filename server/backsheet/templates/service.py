from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from backsheet.core.enums import DocumentType
from backsheet.models.templates import Template


def get_template(session: Session, workspace_id: UUID, doc_type: DocumentType) -> Template:
    return session.scalars(
        select(Template).where(Template.workspace_id == workspace_id, Template.doc_type == doc_type)
    ).one()
