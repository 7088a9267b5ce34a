"""The caller of a workspace route, as services receive it."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from backsheet.core.enums import MemberStatus, Role
from backsheet.core.errors import ForbiddenError, NotFoundError
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.base import WorkspaceRow
from backsheet.models.workspaces import Member, Workspace

RowT = TypeVar("RowT", bound=WorkspaceRow)

ROLE_RANKS = {Role.VIEWER: 0, Role.CLERK: 1, Role.OWNER: 2}


@dataclass(frozen=True)
class WorkspaceScope:
    unit: UnitOfWork
    workspace: Workspace
    member: Member
    device_name: str | None

    @property
    def session(self) -> Session:
        return self.unit.session

    def require_role(self, minimum_role: Role) -> None:
        if ROLE_RANKS[self.member.role] >= ROLE_RANKS[minimum_role]:
            return
        if minimum_role is Role.OWNER:
            raise ForbiddenError("Only the owner of this practice can do that.")
        raise ForbiddenError("You have read-only access to this practice.")

    def select_rows(self, model: type[RowT]) -> Select[RowT]:
        """Start a query that is limited to this workspace."""
        return select(model).where(model.workspace_id == self.workspace.id)

    def find_row(self, model: type[RowT], row_id: UUID, *, for_update: bool = False) -> RowT | None:
        statement = self.select_rows(model).where(model.id == row_id)
        if for_update:
            statement = statement.with_for_update(of=model, key_share=True).execution_options(
                populate_existing=True
            )
        return self.session.scalar(statement)

    def get_row(self, model: type[RowT], row_id: UUID, *, for_update: bool = False) -> RowT:
        """Raise NotFoundError for a missing row and for another workspace's row alike."""
        row = self.find_row(model, row_id, for_update=for_update)
        if row is None:
            raise NotFoundError
        return row

    def publish_event(self, event_type: str, entity_id: UUID) -> None:
        self.unit.publish_event(self.workspace.id, event_type, entity_id)


def load_workspace_scope(
    unit: UnitOfWork, *, workspace_id: UUID, user_id: UUID, device_name: str | None = None
) -> WorkspaceScope:
    """Raise NotFoundError unless `user_id` is an active member of a workspace that is not deleted."""
    row = unit.session.execute(
        select(Workspace, Member)
        .join(Member, Member.workspace_id == Workspace.id)
        .where(
            Workspace.id == workspace_id,
            Workspace.deleted_at.is_(None),
            Member.user_id == user_id,
            Member.status == MemberStatus.ACTIVE,
        )
    ).one_or_none()
    if row is None:
        raise NotFoundError
    workspace, member = row
    return WorkspaceScope(unit, workspace, member, device_name)
