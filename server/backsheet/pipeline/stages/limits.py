"""Fits dictated text into the bounded fields of the block model."""

MAX_SHORT_TEXT_LENGTH = 300
MAX_BLOCK_TEXT_LENGTH = 60_000
MAX_LIST_LENGTH = 10


def truncate_text(text: str, max_length: int = MAX_SHORT_TEXT_LENGTH) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"
