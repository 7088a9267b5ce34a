"""Gives each zip entry a path that no other entry has, on case-insensitive file systems too."""

import unicodedata
from collections import Counter
from collections.abc import Iterable
from pathlib import PurePosixPath

from pathvalidate import sanitize_filename

# File systems allow 255 bytes. The rest is for a number and an extension.
MAX_STEM_BYTES = 230


def build_comparison_key(path: PurePosixPath) -> str:
    return unicodedata.normalize("NFC", str(path)).casefold()


class EntryPathAllocator:
    def __init__(self, directories: Iterable[str]) -> None:
        """No file gets the path of one of `directories` or of their parents."""
        self._use_counts = Counter(
            {
                build_comparison_key(path)
                for directory in map(PurePosixPath, directories)
                for path in (directory, *directory.parents)
            }
        )

    def allocate_path(self, directory: str, stem: str, extension: str) -> str:
        """The second "Letter.pdf" in a directory becomes "Letter (2).pdf"."""
        safe_stem = sanitize_filename(stem, max_len=MAX_STEM_BYTES)
        path = PurePosixPath(directory, f"{safe_stem}.{extension}")
        requested_key = build_comparison_key(path)
        while build_comparison_key(path) in self._use_counts:
            self._use_counts[requested_key] += 1
            path = PurePosixPath(directory, f"{safe_stem} ({self._use_counts[requested_key]}).{extension}")
        self._use_counts[build_comparison_key(path)] = 1
        return str(path)
