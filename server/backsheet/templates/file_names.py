"""Builds a draft's file name from its template's pattern."""

import re

from pathvalidate import FileNameSanitizer

from backsheet.documents.formatting import to_single_line
from backsheet.documents.labels import DOCUMENT_TYPE_LABELS
from backsheet.models.drafts import Draft

TOKEN_NAMES = ("date", "client", "matter", "reference", "type")
TOKEN_PATTERN = re.compile(r"\{([^{}]*)\}")
# An empty token leaves its two separators side by side.
REPEATED_SEPARATOR_PATTERN = re.compile(r"( -|[-_ ])\1+")
# Leaves room for ".docx" within the limits of 120 characters and 255 bytes.
MAX_STEM_LENGTH = 115
MAX_STEM_BYTES = 250
STEM_SANITIZER = FileNameSanitizer(max_len=MAX_STEM_BYTES)


def normalize_token(match: re.Match[str]) -> str:
    token_name = match[1].strip().lower()
    if token_name not in TOKEN_NAMES:
        known_tokens = ", ".join(f"{{{name}}}" for name in TOKEN_NAMES)
        raise ValueError(f"{match[0]} is not something Backsheet can fill in. Use {known_tokens}.")
    return f"{{{token_name}}}"


def normalize_pattern(pattern: str) -> str:
    """Accept a token in any letter case. Raise ValueError, worded for the user, for an unknown one."""
    if set(TOKEN_PATTERN.sub("", pattern)) & set("{}"):
        raise ValueError("A curly bracket is not part of a pair, as in {client}.")
    return TOKEN_PATTERN.sub(normalize_token, pattern)


def build_file_name(pattern: str, draft: Draft) -> str:
    """Return the name without an extension. Accents stay; characters that a file system refuses do not."""
    matter = draft.matter
    token_values = {
        "date": draft.document_date.isoformat(),
        "client": matter.client_name if matter else "Unfiled",
        "matter": matter.title if matter else "Unfiled",
        "reference": matter.reference.replace("/", "-") if matter else "",
        "type": DOCUMENT_TYPE_LABELS[draft.type],
    }
    name = to_single_line(TOKEN_PATTERN.sub(lambda match: token_values[match[1]], pattern))
    legal_name = REPEATED_SEPARATOR_PATTERN.sub(r"\1", STEM_SANITIZER.sanitize(name))
    # Stripping can expose a name that Windows reserves, so the result is sanitised again.
    return STEM_SANITIZER.sanitize(legal_name[:MAX_STEM_LENGTH].strip("-_. ")) or token_values["type"]
