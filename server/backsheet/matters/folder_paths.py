"""Relative folder paths that are valid on every file system, because exports use them."""

from collections.abc import Iterable

from pathvalidate import FileNameSanitizer

MAX_SEGMENT_BYTES = 120
FALLBACK_FOLDER_PATH = "Matter"
SEGMENT_SANITIZER = FileNameSanitizer(max_len=MAX_SEGMENT_BYTES)


def derive_folder_path(client_name: str, reference: str) -> str:
    """("Niamh Byrne", "BYR/2026/014") gives "Niamh Byrne/BYR-2026-014"."""
    return join_path_segments(segment.replace("/", "-") for segment in (client_name, reference))


def sanitize_folder_path(folder_path: str) -> str:
    return join_path_segments(folder_path.replace("\\", "/").split("/"))


def join_path_segments(segments: Iterable[str]) -> str:
    """Drop illegal characters, and segments such as ".." that are empty without their dots."""
    safe_segments = (SEGMENT_SANITIZER.sanitize(segment).strip(". ") for segment in segments)
    return "/".join(filter(None, safe_segments)) or FALLBACK_FOLDER_PATH
