import logging

import pytest

from backsheet.production.log_redaction import redact_exception

DICTATED_TEXT = "the client admitted the assault"


@pytest.fixture
def log_text(caplog):
    logger = logging.getLogger(__name__)
    logger.addFilter(redact_exception)
    try:
        int(DICTATED_TEXT)
    except ValueError:
        logger.exception("job failed")
    return caplog.text


def test_exception_message_is_not_logged(log_text):
    assert DICTATED_TEXT not in log_text


def test_exception_type_and_stack_are_logged(log_text):
    assert "int(DICTATED_TEXT)" in log_text
    assert "ValueError" in log_text
