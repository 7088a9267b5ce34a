"""What a route can ask for: a transaction, the signed-in user, or a member with a minimum role."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from anyio import CancelScope
from fastapi import Depends, Header, Query
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from backsheet.auth.sessions import authenticate_access_token
from backsheet.core.database import unwrap_database_errors
from backsheet.core.enums import Role
from backsheet.core.errors import UnauthorizedError
from backsheet.core.pagination import PageRequest
from backsheet.core.scope import WorkspaceScope, load_workspace_scope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.users import AuthSession, User

MAX_DEVICE_NAME_LENGTH = 100


@asynccontextmanager
async def begin_unit(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    # Requests wait here, not in the connection pool. Waiting there occupies the threads that
    # the requests holding connections need in order to finish.
    async with connection.app.state.transaction_semaphore:
        unit = UnitOfWork(connection.app.state.context, uses_snapshot=connection.scope.get("method") == "GET")
        try:
            with unwrap_database_errors():
                yield unit
            await run_in_threadpool(unit.commit)
        finally:
            if unit.session.in_transaction():
                with CancelScope(shield=True):
                    await run_in_threadpool(unit.session.close)


async def provide_unit(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    async with begin_unit(connection) as unit:
        yield unit


# scope="function" commits before the response is sent, so a failed commit cannot return 2xx.
RequestUnit = Annotated[UnitOfWork, Depends(provide_unit, scope="function")]


async def read_optional_access_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> str | None:
    return credentials.credentials if credentials else None


OptionalAccessToken = Annotated[str | None, Depends(read_optional_access_token)]


def load_auth_session(unit: RequestUnit, access_token: OptionalAccessToken) -> AuthSession:
    if access_token is None:
        raise UnauthorizedError("Please sign in.")
    return authenticate_access_token(unit, access_token)


CurrentAuthSession = Annotated[AuthSession, Depends(load_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def read_device_name(
    x_device_name: Annotated[str, Header(description="Percent-encoded. Recorded in the audit trail.")] = "",
) -> str | None:
    return "".join(filter(str.isprintable, unquote(x_device_name)))[:MAX_DEVICE_NAME_LENGTH] or None


DeviceName = Annotated[str | None, Depends(read_device_name)]


def create_scope_dependency(minimum_role: Role) -> Callable[..., WorkspaceScope]:
    def resolve_scope(
        workspace_id: UUID, unit: RequestUnit, user: CurrentUser, device_name: DeviceName
    ) -> WorkspaceScope:
        scope = load_workspace_scope(
            unit, workspace_id=workspace_id, user_id=user.id, device_name=device_name
        )
        scope.require_role(minimum_role)
        return scope

    return resolve_scope


ViewerScope = Annotated[WorkspaceScope, Depends(create_scope_dependency(Role.VIEWER))]
ClerkScope = Annotated[WorkspaceScope, Depends(create_scope_dependency(Role.CLERK))]
OwnerScope = Annotated[WorkspaceScope, Depends(create_scope_dependency(Role.OWNER))]


async def read_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(read_page_request)]
