"""The words of a draft, for comparison with its sources."""

import re

from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.tokens import create_key

# A number keeps its separators, so that 1,500 does not match 500.
WORD_PATTERN = re.compile(r"[0-9]+(?:[.,][0-9]+)*|[a-z]+")


def list_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(" ".join(map(create_key, text.split())).replace("'", ""))


def list_header_texts(content: DraftContent) -> list[str]:
    body = content.body
    names = [
        text
        for recipient in (*body.recipients, *body.copy_recipients)
        for text in (recipient.name, recipient.firm)
    ]
    return [body.title, body.subject, body.salutation, body.closing, *body.markings, *body.enclosures, *names]
