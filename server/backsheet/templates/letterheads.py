"""Stores letterhead images. A replaced image stays while a fee note or a dispatch still prints it."""

from io import BytesIO
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from backsheet.core.enums import DocumentType
from backsheet.core.scope import WorkspaceScope
from backsheet.models.dispatches import Dispatch
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.templates import Template
from backsheet.storage_cleanup.service import schedule_storage_deletion
from backsheet.templates.letterhead_images import convert_letterhead
from backsheet.templates.service import record_template_update


def upload_letterhead(scope: WorkspaceScope, template_id: UUID, upload: IO[bytes]) -> Template:
    scope.get_row(Template, template_id)
    scope.unit.commit()
    letterhead_key = f"{scope.workspace.id}/letterheads/{uuid4()}.jpg"
    scope.unit.adapters.storage.put_object(letterhead_key, BytesIO(convert_letterhead(upload)), "image/jpeg")
    return set_letterhead(scope, template_id, letterhead_key)


def set_letterhead(scope: WorkspaceScope, template_id: UUID, letterhead_key: str | None) -> Template:
    template = scope.get_row(Template, template_id, for_update=True)
    previous_key, template.letterhead_key = template.letterhead_key, letterhead_key
    if previous_key != letterhead_key:
        record_template_update(scope, template, ["letterheadKey"])
    if previous_key and not is_letterhead_in_use(scope, previous_key):
        schedule_storage_deletion(scope.unit, [previous_key])
    return template


def retain_letterhead(scope: WorkspaceScope, doc_type: DocumentType) -> None:
    """Block set_letterhead until the caller has committed its reference to the current image."""
    scope.session.execute(scope.select_rows(Template).filter_by(doc_type=doc_type).with_for_update(read=True))


def is_letterhead_in_use(scope: WorkspaceScope, letterhead_key: str) -> bool:
    is_on_fee_note = exists().where(
        IssuedFeeNote.workspace_id == scope.workspace.id,
        IssuedFeeNote.printed_facts["letterhead_key"].as_string() == letterhead_key,
    )
    is_on_dispatch = exists().where(
        Dispatch.workspace_id == scope.workspace.id,
        Dispatch.copy_key.is_(None),
        Dispatch.snapshot["facts"]["letterhead_key"].as_string() == letterhead_key,
    )
    return bool(scope.session.scalar(select(is_on_fee_note | is_on_dispatch)))
