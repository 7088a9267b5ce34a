from sqlalchemy.orm import defer

from backsheet.audit.recording import record_audit_event
from backsheet.core.scope import WorkspaceScope
from backsheet.matters.importing.duplicates import DuplicateIndex, identify_matter
from backsheet.matters.importing.rows import InvalidRowError, convert_row
from backsheet.matters.importing.schemas import ImportedColumn, ImportedRow, ImportReport, RowOutcome
from backsheet.matters.importing.table import TableHeader, TableRow, parse_table
from backsheet.matters.service import build_matter, lock_matters
from backsheet.models.matters import Matter

MAX_EXCERPT_LENGTH = 120


def preview_import(scope: WorkspaceScope, text: str) -> ImportReport:
    report = build_report(text)
    mark_duplicates(scope, report)
    return report


def import_matters(scope: WorkspaceScope, text: str) -> ImportReport:
    """Create a matter for each new row of `text`. Duplicate and invalid rows are only reported."""
    report = build_report(text)
    updated_at = lock_matters(scope)
    mark_duplicates(scope, report)
    matters = [
        build_matter(scope, row.matter, updated_at)
        for row in report.rows
        if row.matter and row.outcome is RowOutcome.NEW
    ]
    if matters:
        scope.session.add_all(matters)
        record_audit_event(scope, "workspace.matters_imported", scope.workspace.id, matter_count=len(matters))
        scope.publish_event("matters.updated", scope.workspace.id)
    return report


def build_report(text: str) -> ImportReport:
    header, rows = parse_table(text)
    fields_by_index = {index: field for field, index in header.column_indexes.items()}
    columns = [
        ImportedColumn(heading=heading[:MAX_EXCERPT_LENGTH], field=fields_by_index.get(index))
        for index, heading in enumerate(header.headings)
        if heading
    ]
    return ImportReport(columns=columns, rows=[build_row_report(header, row) for row in rows])


def build_row_report(header: TableHeader, row: TableRow) -> ImportedRow:
    excerpt = ", ".join(filter(None, row.cells or []))[:MAX_EXCERPT_LENGTH]
    report = ImportedRow(line_number=row.line_number, outcome=RowOutcome.NEW, excerpt=excerpt)
    try:
        report.matter = convert_row(header, row)
    except InvalidRowError as error:
        report.outcome, report.message = RowOutcome.INVALID, str(error)
    return report


def mark_duplicates(scope: WorkspaceScope, report: ImportReport) -> None:
    """Compare each row with the workspace's matters and with the rows above it."""
    index = DuplicateIndex()
    for matter in scope.session.scalars(scope.select_rows(Matter).options(defer(Matter.contacts))):
        index.add_matter(identify_matter(matter, f"“{matter.title}”"))

    for row in report.rows:
        if row.matter is None:
            continue
        identity = identify_matter(row.matter, f"line {row.line_number}")
        if duplicate := index.find_duplicate(identity):
            row.outcome, row.message = RowOutcome.DUPLICATE, f"The same matter as {duplicate.label}."
        elif owner := index.find_reference_owner(identity):
            row.outcome = RowOutcome.INVALID
            row.message = f"The reference {row.matter.reference} is already used by {owner.label}."
        else:
            index.add_matter(identity)
