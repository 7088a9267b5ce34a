"""Renders a draft to a file."""

from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from backsheet.adapters.protocols import Storage, read_object
from backsheet.core.errors import ConflictError
from backsheet.core.scope import WorkspaceScope
from backsheet.dispatches.snapshots import load_snapshot
from backsheet.documents.layout.document import build_page_layout
from backsheet.documents.renderers.limits import require_renderable_size
from backsheet.documents.renderers.pdf import render_pdf
from backsheet.documents.renderers.word import render_docx
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.models.drafts import Draft

CONTENT_TYPES = {
    "pdf": "application/pdf",
    "docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "eml": "message/rfc822",
}


class FileFormat(StrEnum):
    PDF = auto()
    DOCX = auto()


class DraftNotReadyError(ConflictError):
    def __init__(self, message: str = "This draft is not ready yet.") -> None:
        super().__init__(message, code="draft_not_ready")


@dataclass(frozen=True)
class NamedFile:
    name: str
    content: bytes

    @property
    def content_type(self) -> str:
        return CONTENT_TYPES[self.name.rpartition(".")[2]]


def render_file(storage: Storage, snapshot: DocumentSnapshot, file_format: FileFormat) -> bytes:
    """This may call `storage` for the letterhead, so commit first."""
    layout = build_page_layout(snapshot)
    require_renderable_size(layout, is_pdf=file_format is FileFormat.PDF)
    letterhead_key = snapshot.facts.letterhead_key
    letterhead_image = read_object(storage, letterhead_key) if letterhead_key else None
    render_layout = render_pdf if file_format is FileFormat.PDF else render_docx
    return render_layout(layout, letterhead_image)


def render_draft(scope: WorkspaceScope, draft_id: UUID, file_format: FileFormat) -> NamedFile:
    draft = scope.get_row(Draft, draft_id)
    if not draft.file_name:
        raise DraftNotReadyError
    snapshot = load_snapshot(scope, draft)
    scope.unit.commit()
    content = render_file(scope.unit.adapters.storage, snapshot, file_format)
    return NamedFile(f"{draft.file_name}.{file_format}", content)
