"""The passage that a search result shows."""

import re
import string

from backsheet.drafts.content_text import truncate_text
from backsheet.drafts.schemas import SnippetSegment
from backsheet.drafts.search_terms import WORD_PATTERN, list_word_terms, stem_term

MAX_LEADING_LENGTH = 40
MAX_SNIPPET_LENGTH = 160


class SnippetBuilder:
    """Serves one page of results, whose drafts repeat the same words, so each word is matched once."""

    def __init__(self, terms: list[str]) -> None:
        self._stems = {stem_term(term) for term in terms}
        self._longest_stem = max(map(stem_term, terms), key=len)
        self._prefix = terms[-1]
        self._candidate_pattern = compile_candidate_pattern(self._longest_stem[0])
        self._matched_stems_by_word: dict[str, set[str]] = {}

    def build_snippet(self, texts: list[str]) -> list[SnippetSegment]:
        """Quote `texts` around the longest term, which is usually the most specific."""
        for text in texts:
            for match in self._candidate_pattern.finditer(text):
                if self._longest_stem in self._find_matched_stems(match[0]):
                    return self._split_at_matches(extract_passage(text, match.start()))
        return []

    def _find_matched_stems(self, word: str) -> set[str]:
        """Return the stem of each query term that finds `word`."""
        if word not in self._matched_stems_by_word:
            word_terms = list_word_terms(word)
            if any(term.startswith(self._prefix) for term in word_terms):
                word_terms.add(stem_term(self._prefix))
            self._matched_stems_by_word[word] = word_terms & self._stems
        return self._matched_stems_by_word[word]

    def _split_at_matches(self, passage: str) -> list[SnippetSegment]:
        segments = []
        offset = 0
        for match in WORD_PATTERN.finditer(passage):
            if self._find_matched_stems(match[0]):
                segments.append(SnippetSegment(text=passage[offset : match.start()], is_match=False))
                segments.append(SnippetSegment(text=match[0], is_match=True))
                offset = match.end()
        segments.append(SnippetSegment(text=passage[offset:], is_match=False))
        return [segment for segment in segments if segment.text]


def compile_candidate_pattern(initial: str) -> re.Pattern[str]:
    """Match words, but skip those that start with an ASCII letter other than `initial`."""
    other_letters = string.ascii_lowercase.replace(initial, "")
    return re.compile(rf"(?<![^\W_])(?![{other_letters}{other_letters.upper()}])(?:{WORD_PATTERN.pattern})")


def extract_passage(text: str, match_offset: int) -> str:
    if match_offset <= MAX_LEADING_LENGTH:
        return truncate_text(text, MAX_SNIPPET_LENGTH)
    _, _, leading_words = text[match_offset - MAX_LEADING_LENGTH : match_offset].partition(" ")
    return truncate_text(f"…{leading_words}{text[match_offset:]}", MAX_SNIPPET_LENGTH)
