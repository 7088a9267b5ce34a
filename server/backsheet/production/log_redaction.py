"""Removes exception messages from the logs, because a library may quote a dictation in one."""

import logging
import traceback

# The loggers that report unexpected exceptions from requests and from jobs.
LOGGER_NAMES = ("uvicorn.error", "backsheet.worker")


def format_without_messages(error: BaseException) -> str:
    """Return the type and stack of `error` and of each exception that caused it."""
    description = f"{''.join(traceback.format_tb(error.__traceback__))}{type(error).__name__}"
    if error.__cause__ is None:
        return description
    return f"{format_without_messages(error.__cause__)}\nwhich caused:\n{description}"


def redact_exception(record: logging.LogRecord) -> bool:
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_without_messages(error)
        record.exc_info = None
    return True


def install_log_redaction() -> None:
    for name in LOGGER_NAMES:
        logging.getLogger(name).addFilter(redact_exception)
