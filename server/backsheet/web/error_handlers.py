"""Turns every failure into the API's one error shape."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import JsonValue
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError
from starlette.exceptions import HTTPException

from backsheet.adapters.protocols import BrokerError, StorageError
from backsheet.core.errors import (
    ApiError,
    ConflictError,
    InternalError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

# Replaces Pydantic's wording, by error type. The placeholders come from the error's context.
VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Add at most {max_length:,}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "decimal_parsing": "Enter a number, such as 1250.50.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": error.message, **error.details}, error.status_code)


def describe_validation_error(error: Mapping[str, Any]) -> str:
    context = error.get("ctx", {})
    message: str = error["msg"]
    if context.get("min_length") == 1:
        return VALIDATION_MESSAGES["missing"]
    if error["type"] in VALIDATION_MESSAGES:
        return VALIDATION_MESSAGES[error["type"]].format(**context)
    if message.startswith("value is not a valid email address"):
        return "Enter a full email address, such as name@example.com."
    return message.removeprefix("Value error, ")


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    """`fieldErrors` maps each dotted JSON path to a message; `message` describes the first error."""
    errors = error.errors()[:50]
    field_errors: dict[str, JsonValue] = {
        ".".join(map(str, item["loc"][1:])): describe_validation_error(item) for item in errors
    }
    field_name = [part for part in errors[0]["loc"] if isinstance(part, str)][-1]
    label = to_snake(field_name).replace("_", " ").capitalize()
    return InvalidInputError(
        f"{label}: {describe_validation_error(errors[0])}", details={"fieldErrors": field_errors}
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return build_error_response(InvalidInputError(error.detail))
        if error.status_code == PayloadTooLargeError.status_code:
            return build_error_response(PayloadTooLargeError(error.detail))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(ObjectDeletedError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_deletion(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(ConflictError("This item was deleted on another device."))

    @app.exception_handler(BrokerError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(StorageError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("%s %s failed: %s", request.method, request.url.path, type(error).__name__)
        return build_error_response(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and the ASGI server logs it.
        return build_error_response(InternalError())
