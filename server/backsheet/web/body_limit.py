"""Refuses an oversized request body before it is buffered."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 4 * MEGABYTE
# Fifteen minutes of uncompressed 16 kHz audio is 29 MB; the app's own recordings are about 7 MB.
MAX_UPLOAD_BYTES = 50 * MEGABYTE


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI's body parser turns any other exception type into a 400.
                raise HTTPException(413, f"This is too large. The limit is {max_bytes // MEGABYTE} MB.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
