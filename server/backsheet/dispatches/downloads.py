"""The HTTP response for a file."""

from typing import Any
from urllib.parse import quote

from fastapi import Response

from backsheet.dispatches.files import CONTENT_TYPES, NamedFile

# The `responses` argument of a route that returns a file.
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "The file.",
        "content": {content_type: {} for content_type in CONTENT_TYPES.values()},
    }
}


def build_download_response(file: NamedFile) -> Response:
    # A header is Latin-1, so the name is percent-encoded as in RFC 6266.
    headers = {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file.name, safe='')}"}
    return Response(file.content, media_type=file.content_type, headers=headers)
