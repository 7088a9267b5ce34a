"""Refuses an oversized request body, or an anonymous upload, before it is buffered.

FastAPI reads a body before it runs any dependency, and its own `max_body_size` answers in plain text.
"""

from fastapi import Request, params
from fastapi.security.utils import get_authorization_scheme_param
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from backsheet.auth.sessions import decode_token
from backsheet.core.errors import UnauthorizedError

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 4 * MEGABYTE
# Fifteen minutes of uncompressed 16 kHz audio is 29 MB; the app's own recordings are about 7 MB.
MAX_UPLOAD_BYTES = 50 * MEGABYTE


def resolve_body_limit(request: Request) -> int:
    """Return the limit of the matched route. An upload route requires a valid access token first."""
    body_field = getattr(request.scope.get("route"), "body_field", None)
    if not (body_field and isinstance(body_field.field_info, params.Form)):
        return MAX_JSON_BYTES
    _, access_token = get_authorization_scheme_param(request.headers.get("authorization"))
    try:
        decode_token(request.app.state.context.settings, access_token, "access")
    except UnauthorizedError as error:
        raise HTTPException(error.status_code, error.message) from error
    return MAX_UPLOAD_BYTES


class BodyLimitMiddleware:
    """Raises HTTPException, because FastAPI's body parser turns any other exception type into a 400."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request = Request(scope)
        max_bytes = received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"This is too large. The limit is {max_bytes // MEGABYTE} MB.")

        async def receive_within_limit() -> Message:
            nonlocal max_bytes, received_bytes
            # The route is not known until the application starts to read.
            if not max_bytes:
                max_bytes = resolve_body_limit(request)
                check_size(int(request.headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
