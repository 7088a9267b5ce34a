"""Builds a draft's file name from its template's pattern."""

import re
import unicodedata

from pathvalidate import sanitize_filename

from backsheet.documents.labels import DOCUMENT_TYPE_LABELS
from backsheet.models.drafts import Draft

TOKEN_PATTERN = re.compile(r"\{([^{}]*)\}")
# Leaves room for ".docx" within the limit of 120 characters.
MAX_STEM_LENGTH = 115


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
    name = TOKEN_PATTERN.sub(lambda match: token_values[match[1]], pattern)
    return sanitize_filename(unicodedata.normalize("NFC", name)[:MAX_STEM_LENGTH]) or token_values["type"]
