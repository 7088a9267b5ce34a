"""The words of a draft, for comparison with its sources."""

import re

from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.tokens import create_key

# A number keeps its separators, so that 1,500 does not match 500.
WORD_PATTERN = re.compile(r"[0-9]+(?:[.,][0-9]+)*|[a-z]+")
# Folding would turn these into letters, as in "§7" and "50°C".
SYMBOL_PATTERN = re.compile(r"[^\w\x00-\x7f’]")


def list_words(text: str) -> list[str]:
    words = SYMBOL_PATTERN.sub(" ", text).split()
    return WORD_PATTERN.findall(" ".join(map(create_key, words)).replace("'", ""))


def list_header_texts(content: DraftContent) -> list[str]:
    body = content.body
    names = [
        text
        for recipient in (*body.recipients, *body.copy_recipients)
        for text in (recipient.name, recipient.firm)
    ]
    return [body.title, body.subject, body.salutation, body.closing, *body.markings, *body.enclosures, *names]
