"""Builds the zip of a workspace. Rows are read in batches and stored objects are streamed."""

from collections.abc import Callable, Iterator
from pathlib import PurePosixPath
from typing import IO, TypeVar
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from sqlalchemy import Select, func, select
from sqlalchemy.orm import selectinload

from backsheet.core.clock import LOCAL_TIME_ZONE, get_current_time
from backsheet.core.enums import DispatchStatus
from backsheet.core.errors import PayloadTooLargeError
from backsheet.core.pagination import PageRequest, fetch_page
from backsheet.core.unit_of_work import ServerContext
from backsheet.dispatches.files import FileFormat, render_file
from backsheet.dispatches.snapshots import build_snapshot
from backsheet.documents.snapshot import DocumentSnapshot
from backsheet.exports.entry_paths import EntryPathAllocator
from backsheet.exports.records import list_exported_tables, write_records
from backsheet.models.base import WorkspaceRow
from backsheet.models.captures import Capture
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.models.matters import Matter
from backsheet.models.templates import Template
from backsheet.models.workspaces import Workspace
from backsheet.workspaces.service import get_owner_member

RowT = TypeVar("RowT", bound=WorkspaceRow)

BATCH_SIZE = 50
UPLOAD_PROGRESS_PCT = 99
UNFILED_FOLDER_PATH = "Unfiled"
OVERSIZED_DOCUMENT_NOTICE = b"This draft is too large for this format. Its text is in records/drafts.json.\n"


class WorkspaceArchiver:
    """`report_progress` receives a percentage after each table, draft and capture. It may raise to stop."""

    def __init__(
        self,
        context: ServerContext,
        workspace_id: UUID,
        archive: ZipFile,
        report_progress: Callable[[int], None],
    ) -> None:
        self._context = context
        self._workspace_id = workspace_id
        self._archive = archive
        self._report_progress = report_progress
        self._completed_step_count = 0
        with context.begin() as unit:
            session = unit.session
            self._workspace = session.get_one(Workspace, workspace_id)
            self._counsel = get_owner_member(session, workspace_id)
            self._templates = {row.doc_type: row for row in session.scalars(self._select_rows(Template))}
            folder_paths = session.scalars(self._select_rows(Matter).with_only_columns(Matter.folder_path))
            self._path_allocator = EntryPathAllocator(f"documents/{path}" for path in folder_paths)
            self._step_count = len(list_exported_tables()) + sum(
                session.scalars(self._select_rows(model).with_only_columns(func.count())).one()
                for model in (Draft, Capture)
            )

    def write_archive(self) -> None:
        self._write_tables()
        self._write_documents()
        self._write_capture_media()
        self._write_letterheads()

    def _write_tables(self) -> None:
        # One snapshot, so that every id in one file resolves in the others.
        with self._context.begin(uses_snapshot=True) as unit:
            for table in list_exported_tables():
                with self._open_entry(f"records/{table.name}.json", ZIP_DEFLATED) as entry:
                    write_records(unit.session, table, self._workspace_id, entry)
                self._complete_step()

    def _write_documents(self) -> None:
        statement = self._select_rows(Draft).options(
            selectinload(Draft.matter),
            selectinload(Draft.fee_lines),
            selectinload(Draft.issued_fee_note).undefer(IssuedFeeNote.printed_facts),
        )
        for drafts in self._iterate_batches(Draft, statement):
            with self._context.begin() as unit:
                draft_ids = [draft.id for draft in drafts]
                dispatches = unit.session.scalars(
                    select(Dispatch).where(Dispatch.draft_id.in_(draft_ids)).order_by(Dispatch.created_at)
                ).all()
            for draft in drafts:
                self._write_draft(
                    draft, [dispatch for dispatch in dispatches if dispatch.draft_id == draft.id]
                )
                self._complete_step()

    def _write_draft(self, draft: Draft, dispatches: list[Dispatch]) -> None:
        # A draft has no file name until it has content.
        if not draft.file_name:
            return
        directory = f"documents/{draft.matter.folder_path if draft.matter else UNFILED_FOLDER_PATH}"
        snapshot = build_snapshot(draft, self._workspace, self._counsel, self._templates[draft.type])
        for file_format in FileFormat:
            extension, content = self._render_document(snapshot, file_format)
            with self._open_entry(
                self._path_allocator.allocate_path(directory, draft.file_name, extension)
            ) as entry:
                entry.write(content)
        for dispatch in dispatches:
            if dispatch.copy_key and (dispatch.sent_at or dispatch.status is DispatchStatus.UNCONFIRMED):
                stem, _, extension = dispatch.file_name.rpartition(".")
                path = self._path_allocator.allocate_path(f"{directory}/Sent", stem, extension)
                self._copy_object(dispatch.copy_key, path)

    def _render_document(self, snapshot: DocumentSnapshot, file_format: FileFormat) -> tuple[str, bytes]:
        """Return an extension and the content. A draft past the renderer's limits gives a text notice."""
        try:
            return file_format, render_file(self._context.adapters.storage, snapshot, file_format)
        except PayloadTooLargeError:
            return f"{file_format}.txt", OVERSIZED_DOCUMENT_NOTICE

    def _write_capture_media(self) -> None:
        statement = self._select_rows(Capture).options(selectinload(Capture.media))
        for captures in self._iterate_batches(Capture, statement):
            for capture in captures:
                for media in capture.media:
                    suffix = PurePosixPath(media.storage_key).suffix
                    self._copy_object(media.storage_key, f"media/{capture.id}/{media.index}{suffix}")
                self._complete_step()

    def _write_letterheads(self) -> None:
        for doc_type, template in self._templates.items():
            if template.letterhead_key:
                suffix = PurePosixPath(template.letterhead_key).suffix
                self._copy_object(template.letterhead_key, f"letterheads/{doc_type}{suffix}")

    def _select_rows(self, model: type[RowT]) -> Select[RowT]:
        return select(model).where(model.workspace_id == self._workspace_id)

    def _iterate_batches(self, model: type[RowT], statement: Select[RowT]) -> Iterator[list[RowT]]:
        """No transaction is open while the caller handles a batch."""
        cursor = None
        while True:
            with self._context.begin() as unit:
                page = fetch_page(unit.session, statement, PageRequest(cursor, BATCH_SIZE), [model.id])
            yield page.items
            if (cursor := page.next_cursor) is None:
                return

    def _open_entry(self, path: str, compression: int = ZIP_STORED) -> IO[bytes]:
        """Media, PDF and Word files are compressed already, so they are stored as they are."""
        entry_info = ZipInfo(path, get_current_time().astimezone(LOCAL_TIME_ZONE).timetuple()[:6])
        entry_info.compress_type = compression
        return self._archive.open(entry_info, "w", force_zip64=True)

    def _copy_object(self, storage_key: str, path: str) -> None:
        with self._open_entry(path) as entry:
            self._context.adapters.storage.download_object(storage_key, entry)

    def _complete_step(self) -> None:
        self._completed_step_count += 1
        # Rows that were added after the count can take the fraction above 1.
        self._report_progress(min(UPLOAD_PROGRESS_PCT, 100 * self._completed_step_count // self._step_count))
