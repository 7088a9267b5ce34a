"""Keeps client data and secrets out of the logs.

A library may quote a dictation in an exception message, and a query string may hold a search for a
client's name or the token of an emailed link.
"""

import logging
import traceback
from typing import Any


def format_without_messages(error: BaseException) -> str:
    """Return the type and stack of `error` and of each exception that caused it."""
    description = f"{''.join(traceback.format_tb(error.__traceback__))}{type(error).__name__}"
    if error.__cause__ is None:
        return description
    return f"{format_without_messages(error.__cause__)}\nwhich caused:\n{description}"


def create_redacted_record(*arguments: Any, **options: Any) -> logging.LogRecord:  # noqa: ANN401
    """A record factory covers every logger, whereas a filter covers only the one that it is added to."""
    record = logging.LogRecord(*arguments, **options)
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_without_messages(error)
        record.exc_info = None
    return record


def redact_query_string(record: logging.LogRecord) -> bool:
    """Uvicorn passes the request's path and query as one of the record's arguments."""
    record.args = tuple(
        argument.partition("?")[0] if isinstance(argument, str) else argument
        for argument in record.args or ()
    )
    return True


def install_log_redaction() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_query_string)
    logging.setLogRecordFactory(create_redacted_record)
