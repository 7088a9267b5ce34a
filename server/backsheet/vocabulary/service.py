from uuid import UUID

from sqlalchemy import select

from backsheet.audit.recording import record_audit_event
from backsheet.core.errors import InvalidFieldError, InvalidInputError
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.core.text import fold_text
from backsheet.core.updates import apply_update
from backsheet.models.vocabulary import VocabularyTerm
from backsheet.models.workspaces import Workspace
from backsheet.vocabulary.figures import changes_figures
from backsheet.vocabulary.schemas import VocabularyTermCreate, VocabularyTermUpdate

MAX_TERM_COUNT = 2000


def list_terms(scope: WorkspaceScope, page_request: PageRequest, *, query: str) -> RowPage[VocabularyTerm]:
    """List the terms that contain every word of `query`, in alphabetical order."""
    statement = scope.select_rows(VocabularyTerm)
    for word in fold_text(query).split():
        statement = statement.where(VocabularyTerm.sort_key.contains(word, autoescape=True))
    return fetch_page(
        scope.session, statement, page_request, [VocabularyTerm.sort_key, VocabularyTerm.id], descending=False
    )


def create_term(scope: WorkspaceScope, request: VocabularyTermCreate) -> VocabularyTerm:
    """Return the existing row for an identical request, so that a retry creates nothing."""
    existing_rows = lock_vocabulary(scope)
    for row in existing_rows:
        if (row.term, row.misheard_as) == (request.term, request.misheard_as):
            return row
    if len(existing_rows) >= MAX_TERM_COUNT:
        raise InvalidInputError(
            f"The vocabulary holds up to {MAX_TERM_COUNT:,} terms. Remove one to add another.",
            code="vocabulary_full",
        )

    row = VocabularyTerm(workspace_id=scope.workspace.id, **dict(request))
    validate_term(row, existing_rows)
    scope.session.add(row)
    scope.session.flush()
    record_audit_event(scope, "vocabulary_term.created", row.id)
    scope.publish_event("vocabulary_term.updated", row.id)
    return row


def update_term(scope: WorkspaceScope, term_id: UUID, update: VocabularyTermUpdate) -> VocabularyTerm:
    other_rows = [row for row in lock_vocabulary(scope) if row.id != term_id]
    row = scope.get_row(VocabularyTerm, term_id, for_update=True)
    changed_fields = apply_update(row, update)
    if changed_fields:
        validate_term(row, other_rows)
        record_audit_event(scope, "vocabulary_term.updated", row.id, fields=changed_fields)
        scope.publish_event("vocabulary_term.updated", row.id)
    return row


def delete_term(scope: WorkspaceScope, term_id: UUID) -> None:
    scope.session.delete(scope.get_row(VocabularyTerm, term_id, for_update=True))
    record_audit_event(scope, "vocabulary_term.deleted", term_id)
    scope.publish_event("vocabulary_term.updated", term_id)


def lock_vocabulary(scope: WorkspaceScope) -> list[VocabularyTerm]:
    """Return every term. Locking the workspace row serialises the duplicate and size checks."""
    scope.session.execute(
        select(Workspace.id).where(Workspace.id == scope.workspace.id).with_for_update(key_share=True)
    )
    return list(scope.session.scalars(scope.select_rows(VocabularyTerm)))


def validate_term(row: VocabularyTerm, other_rows: list[VocabularyTerm]) -> None:
    if not contains_letter(row.term):
        raise InvalidFieldError("term", "Enter a name or term.")
    if row.misheard_as and not contains_letter(row.misheard_as):
        raise InvalidFieldError("misheardAs", "Enter the misheard words. Figures are never replaced.")
    if row.misheard_as and changes_figures(row.misheard_as, row.term):
        raise InvalidFieldError("misheardAs", "This would change a number or a month in every draft.")
    if row.misheard_as == row.term:
        raise InvalidFieldError("misheardAs", "This is the same as the correct spelling.")
    require_unique(row, other_rows)


def require_unique(row: VocabularyTerm, other_rows: list[VocabularyTerm]) -> None:
    for other_row in other_rows:
        if other_row.misheard_as.casefold() != row.misheard_as.casefold():
            continue
        if row.misheard_as:
            message = f"“{other_row.misheard_as}” is already corrected to “{other_row.term}”."
            raise InvalidFieldError("misheardAs", message, code="duplicate_term")
        if other_row.term.casefold() == row.term.casefold():
            message = f"“{other_row.term}” is already in the vocabulary."
            raise InvalidFieldError("term", message, code="duplicate_term")


def contains_letter(text: str) -> bool:
    return any(character.isalpha() for character in text)
