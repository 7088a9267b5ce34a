"""The passage that a search result shows."""

from collections.abc import Iterator
from re import Match

from backsheet.drafts.content_text import truncate_text
from backsheet.drafts.schemas import SnippetSegment
from backsheet.drafts.search_terms import WORD_PATTERN, list_word_terms

MAX_LEADING_LENGTH = 40
MAX_SNIPPET_LENGTH = 160


def build_snippet(texts: list[str], terms: list[str]) -> list[SnippetSegment]:
    """Quote `texts` around the longest of `terms`, which is usually the most specific."""
    longest_term = max(terms, key=len)
    for text in texts:
        for term, match in find_matches(text, terms):
            if term == longest_term:
                return split_at_matches(extract_passage(text, match.start()), terms)
    return []


def find_matches(text: str, terms: list[str]) -> Iterator[tuple[str, Match[str]]]:
    """Yield each matching word with the longest term that it matches. The last term is a prefix."""
    prefix = terms[-1]
    for match in WORD_PATTERN.finditer(text):
        word_terms = list_word_terms(match[0])
        matched_terms = word_terms.intersection(terms)
        if any(term.startswith(prefix) for term in word_terms):
            matched_terms.add(prefix)
        if matched_terms:
            yield max(matched_terms, key=len), match


def extract_passage(text: str, match_offset: int) -> str:
    if match_offset <= MAX_LEADING_LENGTH:
        return truncate_text(text, MAX_SNIPPET_LENGTH)
    _, _, leading_words = text[match_offset - MAX_LEADING_LENGTH : match_offset].partition(" ")
    return truncate_text(f"…{leading_words}{text[match_offset:]}", MAX_SNIPPET_LENGTH)


def split_at_matches(passage: str, terms: list[str]) -> list[SnippetSegment]:
    segments = []
    offset = 0
    for _, match in find_matches(passage, terms):
        segments.append(SnippetSegment(text=passage[offset : match.start()], is_match=False))
        segments.append(SnippetSegment(text=match[0], is_match=True))
        offset = match.end()
    segments.append(SnippetSegment(text=passage[offset:], is_match=False))
    return [segment for segment in segments if segment.text]
