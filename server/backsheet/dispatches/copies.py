"""The sent copy: the exact bytes of the attachment, or of the whole email when there is none."""

from email import message_from_bytes, policy
from email.message import EmailMessage
from io import BytesIO

from backsheet.adapters.protocols import read_object
from backsheet.core.enums import DispatchChannel
from backsheet.core.errors import NotFoundError
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.dispatches.files import FileFormat, NamedFile, render_file
from backsheet.dispatches.messages import compose_message
from backsheet.models.dispatches import Dispatch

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


def build_outgoing_message(unit: UnitOfWork, dispatch: Dispatch, copy: NamedFile) -> EmailMessage:
    if dispatch.channel is DispatchChannel.EMAIL:
        return message_from_bytes(copy.content, policy=policy.SMTP)
    return compose_message(unit.settings, dispatch, copy)


def read_message_text(unit: UnitOfWork, dispatch: Dispatch) -> str:
    text_part = build_outgoing_message(unit, dispatch, read_copy(unit, dispatch)).get_body(("plain",))
    return "\n".join(text_part.get_content().splitlines()) if text_part else ""
