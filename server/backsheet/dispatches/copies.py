"""The sent copy: the exact bytes of the attachment, or of the whole email when there is none."""

from email import message_from_bytes, policy
from email.message import EmailMessage
from io import BytesIO
from uuid import UUID

from backsheet.adapters.protocols import read_object
from backsheet.core.enums import DispatchChannel
from backsheet.core.errors import NotFoundError
from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.dispatches.files import FileFormat, NamedFile, render_draft, render_file
from backsheet.dispatches.messages import compose_message
from backsheet.models.dispatches import Dispatch
from backsheet.models.fee_notes import IssuedFeeNote

FILE_EXTENSIONS = {DispatchChannel.EMAIL: "eml", DispatchChannel.PDF: "pdf", DispatchChannel.DOCX: "docx"}


def build_copy_key(dispatch: Dispatch, attempt_number: int) -> str:
    return f"{dispatch.workspace_id}/dispatches/{dispatch.id}/{attempt_number}"


def list_copy_keys(dispatch: Dispatch) -> list[str]:
    """Return every key that may hold a copy: an attempt can die between storing it and recording that."""
    return [
        build_copy_key(dispatch, attempt_number) for attempt_number in range(1, dispatch.attempt_count + 1)
    ]


def store_copy(unit: UnitOfWork, dispatch: Dispatch, copy_key: str) -> NamedFile:
    snapshot = dispatch.snapshot
    unit.commit()
    if dispatch.channel is DispatchChannel.EMAIL:
        content = compose_message(unit.settings, dispatch).as_bytes()
    else:
        content = render_file(unit.adapters.storage, snapshot, FileFormat(dispatch.channel))
    copy = NamedFile(dispatch.file_name, content)
    unit.adapters.storage.put_object(copy_key, BytesIO(content), copy.content_type)
    return copy


def read_copy(unit: UnitOfWork, dispatch: Dispatch) -> NamedFile:
    if dispatch.copy_key is None:
        raise NotFoundError("There is no copy, because nothing has been sent.")
    unit.commit()
    return NamedFile(dispatch.file_name, read_object(unit.adapters.storage, dispatch.copy_key))


def load_draft_file(scope: WorkspaceScope, draft_id: UUID, file_format: FileFormat) -> NamedFile:
    """An issued fee note's file is the first one sent in `file_format`. Any other draft is rendered."""
    first_dispatch = scope.session.scalar(
        scope.select_rows(Dispatch)
        .join(IssuedFeeNote, IssuedFeeNote.draft_id == Dispatch.draft_id)
        .where(
            Dispatch.draft_id == draft_id,
            Dispatch.channel == DispatchChannel(file_format),
            Dispatch.copy_key.is_not(None),
            IssuedFeeNote.cancelled_at.is_(None),
        )
        .order_by(Dispatch.created_at)
        .limit(1)
    )
    if first_dispatch:
        return read_copy(scope.unit, first_dispatch)
    return render_draft(scope, draft_id, file_format)


def build_outgoing_message(unit: UnitOfWork, dispatch: Dispatch, copy: NamedFile) -> EmailMessage:
    if dispatch.channel is DispatchChannel.EMAIL:
        return message_from_bytes(copy.content, policy=policy.SMTP)
    return compose_message(unit.settings, dispatch, copy)


def read_message_text(unit: UnitOfWork, dispatch: Dispatch) -> str:
    text_part = build_outgoing_message(unit, dispatch, read_copy(unit, dispatch)).get_body(("plain",))
    return "\n".join(text_part.get_content().splitlines()) if text_part else ""
