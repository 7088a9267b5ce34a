import logging

import pytest

from backsheet.production.log_redaction import install_log_redaction, redact_query_string

DICTATED_TEXT = "the client admitted the assault"


@pytest.fixture
def log_text(caplog):
    original_factory = logging.getLogRecordFactory()
    install_log_redaction()
    try:
        int(DICTATED_TEXT)
    except ValueError:
        logging.getLogger(__name__).exception("job failed")
    logging.setLogRecordFactory(original_factory)
    return caplog.text


def test_exception_message_is_not_logged(log_text):
    assert DICTATED_TEXT not in log_text


def test_exception_type_and_stack_are_logged(log_text):
    assert "int(DICTATED_TEXT)" in log_text
    assert "ValueError" in log_text


def test_query_string_is_not_logged():
    record = logging.makeLogRecord({"msg": "%s %s %d", "args": ("GET", "/search?query=byrne", 200)})

    redact_query_string(record)

    assert record.getMessage() == "GET /search 200"
