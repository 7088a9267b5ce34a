from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from backsheet.actions.schemas import ActionCreate, ActionUpdate
from backsheet.audit.recording import record_audit_event
from backsheet.core.errors import ConflictError, InvalidFieldError
from backsheet.core.pagination import PageRequest, RowPage, fetch_page
from backsheet.core.scope import WorkspaceScope
from backsheet.models.actions import Action
from backsheet.models.matters import MATTER_SUMMARY_COLUMNS, Matter


def list_actions(
    scope: WorkspaceScope,
    page_request: PageRequest,
    *,
    done: bool,
    matter_id: UUID | None,
    due_from: date | None,
    due_before: date | None,
) -> RowPage[Action]:
    """Open actions are listed earliest first and undated last; completed ones in the reverse order."""
    statement = scope.select_rows(Action).where(Action.done == done)
    statement = statement.options(selectinload(Action.matter).load_only(*MATTER_SUMMARY_COLUMNS))
    if matter_id:
        statement = statement.where(Action.matter_id == matter_id)
    if due_from:
        statement = statement.where(Action.sort_date >= due_from, Action.sort_date < date.max)
    if due_before:
        statement = statement.where(Action.sort_date < due_before)
    sort_columns = [Action.sort_date, Action.created_at, Action.id]
    return fetch_page(scope.session, statement, page_request, sort_columns, descending=done)


def create_action(scope: WorkspaceScope, request: ActionCreate) -> Action:
    """A repeated `request.id` updates the first action, because the form may have changed before Retry."""
    if request.matter_id:
        scope.get_row(Matter, request.matter_id)
    statement = insert(Action).values(workspace_id=scope.workspace.id, **dict(request))
    action = scope.session.scalar(statement.on_conflict_do_nothing().returning(Action))
    if action is None:
        return update_action(scope, request.id, ActionUpdate.model_validate(request))
    record_audit_event(scope, "action.created", action.id)
    scope.publish_event("action.updated", action.id)
    return action


def update_action(scope: WorkspaceScope, action_id: UUID, update: ActionUpdate) -> Action:
    """The action's draft is a record of what was said, so its text does not change."""
    action = scope.get_row(Action, action_id, for_update=True)
    changed_fields = []
    if update.text is not None and update.text != action.text:
        action.text = update.text
        action.is_text_edited = True
        changed_fields.append("text")
    if "due_date" in update.model_fields_set and update.due_date != action.due_date:
        action.due_date = update.due_date
        action.is_due_date_edited = True
        changed_fields.append("dueDate")
    if "matter_id" in update.model_fields_set and update.matter_id != action.matter_id:
        refile_action(scope, action, update.matter_id)
        changed_fields.append("matterId")
    if changed_fields:
        record_audit_event(scope, "action.updated", action.id, fields=changed_fields)

    if update.done is not None and update.done != action.done:
        action.done = update.done
        record_audit_event(scope, "action.completed" if action.done else "action.reopened", action.id)
    scope.session.flush()
    scope.publish_event("action.updated", action.id)
    return action


def refile_action(scope: WorkspaceScope, action: Action, matter_id: UUID | None) -> None:
    if action.draft_id:
        raise InvalidFieldError("matterId", "This action is filed with its draft. Change the draft’s matter.")
    action.matter = scope.get_row(Matter, matter_id) if matter_id else None


def delete_action(scope: WorkspaceScope, action_id: UUID) -> None:
    action = scope.get_row(Action, action_id, for_update=True)
    if action.block_id:
        raise ConflictError("This action is part of a draft. Remove it there.", code="action_in_draft")
    scope.session.delete(action)
    record_audit_event(scope, "action.deleted", action.id)
    scope.publish_event("action.updated", action.id)
