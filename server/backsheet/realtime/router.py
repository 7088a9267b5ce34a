"""The client sends `{"accessToken": ...}` as its first message, so that no token appears in a URL.

The server answers `{"type": "connected"}` and then forwards the workspace's events. It closes with
4000 plus the HTTP status when access is refused, and with 1013 when events may have been missed.
"""

import asyncio
import json
from contextlib import suppress
from uuid import UUID

from anyio.streams.memory import MemoryObjectReceiveStream
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from backsheet.adapters.protocols import BrokerError
from backsheet.auth.schemas import Token
from backsheet.auth.sessions import authenticate_access_token
from backsheet.core.errors import ApiError, UnauthorizedError
from backsheet.core.schemas import ApiModel
from backsheet.core.scope import load_workspace_scope
from backsheet.web.dependencies import begin_unit

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
APPLICATION_CLOSE_CODE_BASE = 4000
# Published when a member is removed, a session is revoked or the workspace is deleted.
ACCESS_CHANGE_EVENT_TYPE = "member.updated"


class AuthenticationMessage(ApiModel):
    access_token: Token


@router.websocket("/workspaces/{workspace_id}/events")
async def stream_events(websocket: WebSocket, workspace_id: UUID) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_events(websocket, workspace_id)
        except ApiError as error:
            await websocket.close(APPLICATION_CLOSE_CODE_BASE + error.status_code)
        except (BrokerError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_events(websocket: WebSocket, workspace_id: UUID) -> None:
    access_token = await receive_access_token(websocket)
    # The stream opens before the access check, so that a removal between the two is not missed.
    with websocket.app.state.broadcaster.open_stream(workspace_id) as events:
        await check_access(websocket, workspace_id, access_token)
        await websocket.send_json({"type": "connected"})
        tasks = [
            asyncio.create_task(forward_events(websocket, events, workspace_id, access_token)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
        return AuthenticationMessage.model_validate_json(message).access_token
    # Starlette raises KeyError for a binary frame.
    except (KeyError, TimeoutError, ValidationError) as error:
        raise UnauthorizedError("The first message must hold accessToken.") from error


async def check_access(websocket: WebSocket, workspace_id: UUID, access_token: str) -> None:
    async with begin_unit(websocket) as unit:
        auth_session = await run_in_threadpool(authenticate_access_token, unit, access_token)
        await run_in_threadpool(
            load_workspace_scope, unit, workspace_id=workspace_id, user_id=auth_session.user_id
        )


async def forward_events(
    websocket: WebSocket, events: MemoryObjectReceiveStream[str], workspace_id: UUID, access_token: str
) -> None:
    async for event_json in events:
        if json.loads(event_json)["type"] == ACCESS_CHANGE_EVENT_TYPE:
            await check_access(websocket, workspace_id, access_token)
        await websocket.send_text(event_json)
    raise BrokerError(f"the event stream of workspace_id={workspace_id} ended")


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect
