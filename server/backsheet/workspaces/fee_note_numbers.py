"""The sequence of a workspace's fee note numbers, which never repeats one."""

from sqlalchemy.orm import Session

from backsheet.core.errors import InvalidFieldError
from backsheet.models.workspaces import Workspace


def allocate_fee_note_number(session: Session, workspace: Workspace) -> int:
    """Return the next sequence number. `workspace` is reloaded, and stays locked until the commit."""
    session.refresh(workspace, with_for_update={"key_share": True})
    workspace.last_issued_fee_note_number = workspace.next_fee_note_number
    workspace.next_fee_note_number += 1
    session.flush()
    return workspace.last_issued_fee_note_number


def require_unused_fee_note_number(workspace: Workspace, number: int) -> None:
    last_number = workspace.last_issued_fee_note_number
    if number <= last_number:
        raise InvalidFieldError(
            "nextFeeNoteNumber", f"Number {last_number} has been issued. Enter {last_number + 1} or more."
        )
