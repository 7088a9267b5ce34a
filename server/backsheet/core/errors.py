"""Errors that reach the client as `{"code": ..., "message": ...}`. The app shows `message` to the user."""

from typing import ClassVar

from pydantic import JsonValue


class ApiError(Exception):
    status_code: ClassVar[int]
    default_code: ClassVar[str]

    def __init__(
        self, message: str, *, code: str | None = None, details: dict[str, JsonValue] | None = None
    ) -> None:
        """`details` is merged into the response body."""
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class PaymentRequiredError(ApiError):
    status_code = 402
    default_code = "subscription_required"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"

    def __init__(self, message: str = "This item could not be found.", *, code: str | None = None) -> None:
        super().__init__(message, code=code)


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """Invalid input that the app shows beside one form field. `field_path` is the dotted JSON path."""

    def __init__(self, field_path: str, message: str, *, code: str | None = None) -> None:
        super().__init__(message, code=code, details={"fieldErrors": {field_path: message}})


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    default_code = "internal_error"

    def __init__(self) -> None:
        super().__init__("Something went wrong. Please try again.")


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"

    def __init__(self) -> None:
        super().__init__("Backsheet is briefly unavailable. Please try again in a moment.")
