"""Splits text into the terms of the full-text index.

PostgreSQL's own parser keeps accents and treats "BYR/2026/014" as one token, so terms are made here.
They hold ASCII letters and digits only, so no input can act as a tsvector or tsquery operator.
"""

import re
import unicodedata
from uuid import UUID

from Stemmer import Stemmer

from backsheet.core.text import fold_text
from backsheet.documents.content import DraftContent
from backsheet.drafts.content_text import get_content_text
from backsheet.models.drafts import Draft, DraftSource

# A number with thousands separators, or a word with any apostrophes inside it.
WORD_PATTERN = re.compile(r"\d{1,3}(?:,\d{3})+\b|[^\W_]+(?:['’][^\W_]+)*")
APOSTROPHE_PATTERN = re.compile(r"['’]")
POSSESSIVE_PATTERN = re.compile(r"['’]s\b", re.IGNORECASE)
NON_TERM_PATTERN = re.compile(r"[^a-z0-9]")
# Together these keep a tsvector under PostgreSQL's limit of 1 MB.
MAX_TERM_LENGTH = 30
MAX_TERM_COUNT = 30_000


def convert_to_term(word: str) -> str:
    return NON_TERM_PATTERN.sub("", fold_text(word))[:MAX_TERM_LENGTH]


def stem_term(term: str) -> str:
    """Return "adjourn" for "adjourned" and "adjournments"."""
    # A Stemmer is not thread-safe, and creating one takes about a microsecond.
    return str(Stemmer("english", maxCacheSize=0).stemWord(term))


def list_word_terms(word: str) -> set[str]:
    """Return the terms that find `word`: "obrien", "o" and "brien" for "O’Brien", and the stem of each."""
    parts = (
        {word}
        if word.isalnum()
        else {word, POSSESSIVE_PATTERN.sub("", word), *APOSTROPHE_PATTERN.split(word)}
    )
    # An unfinished word, such as "negligen", can be longer than the stem, so the whole term is kept too.
    terms = {convert_to_term(part) for part in parts}
    return terms | {stem_term(term) for term in terms}


def list_query_terms(query: str) -> list[str]:
    words = WORD_PATTERN.findall(POSSESSIVE_PATTERN.sub("", unicodedata.normalize("NFC", query)))
    return [term for word in words if (term := convert_to_term(word))]


def build_workspace_term(workspace_id: UUID) -> str:
    """Lets the index exclude other workspaces' drafts before any row is read. No query term equals it."""
    return f"@{workspace_id.hex}"


def build_ts_query(workspace_id: UUID, terms: list[str]) -> str:
    """Return a tsquery literal that needs some form of each term. The last term may also be a prefix."""
    *leading_stems, last_stem = map(stem_term, terms)
    return " & ".join([build_workspace_term(workspace_id), *leading_stems, f"({last_stem} | {terms[-1]}:*)"])


def get_source_text(source: DraftSource) -> str:
    """Return the draft's own part of the transcript."""
    transcript = source.capture.transcript or ""
    if span := source.segment_span:
        return transcript[span.start : span.end]
    # An unfinished "Dictate more" capture may yet move to a draft of its own, and be deleted with that.
    return transcript if source.index == 0 else ""


def list_searchable_texts(draft: Draft) -> list[str]:
    """Return the texts in the order in which they are preferred for a snippet."""
    content = DraftContent.model_validate(draft)
    texts = [get_content_text(content)]
    texts += [f"{line.description} {line.net:,}" for line in content.fee_lines if line.net]
    for source in draft.sources:
        texts += [source.corrected_text or "", get_source_text(source)]
    texts.append(draft.title)
    if draft.issued_fee_note:
        texts.append(draft.issued_fee_note.number)
    if draft.matter:
        texts += [draft.matter.title, draft.matter.client_name, draft.matter.reference]
    return [unicodedata.normalize("NFC", text) for text in texts if text]


def build_search_vector(draft: Draft) -> str:
    """Return a tsvector literal."""
    words = dict.fromkeys(WORD_PATTERN.findall("\n".join(list_searchable_texts(draft))))
    terms = list(dict.fromkeys(term for word in words for term in list_word_terms(word)))
    return " ".join([build_workspace_term(draft.workspace_id), *terms[:MAX_TERM_COUNT]])
