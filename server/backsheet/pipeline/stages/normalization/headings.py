"""Finds where a spoken heading ends when the speaker did not say."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    SUBJECT_PRONOUNS,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

KNOWN_HEADINGS = load_phrases("briefs.headings")
SENTENCE_OPENERS = DETERMINERS | SUBJECT_PRONOUNS | {"in", "if", "on", "as", "under"}
MAX_HEADING_WORD_COUNT = 6


def close_heading(tokens: Tokens, index: int) -> Rewrite | None:
    """Put a paragraph break after the words of the heading that starts at `index`."""
    if tokens[index].kind is not TokenKind.HEADING:
        return None
    end = find_heading_end(tokens, index + 1)
    offset = tokens[end - 1].end
    paragraph_break = Token("", "\n", offset, offset, TokenKind.PARAGRAPH_BREAK)
    return Rewrite(skip_key(tokens, end, ".", ",", ":"), [*tokens[index:end], paragraph_break])


def find_heading_end(tokens: Tokens, start: int) -> int:
    candidate_ends = range(start, min(len(tokens), start + MAX_HEADING_WORD_COUNT) + 1)
    boundary = next((end for end in candidate_ends if get_token(tokens, end).is_boundary), None)
    known = KNOWN_HEADINGS.match_at(tokens, start)
    if boundary is not None:
        remainder = tokens[known.end if known else start : boundary]
        if not any(
            is_finite_verb(token.key) or token.key in SUBJECT_PRONOUNS for token in remainder
        ) and not (known and get_key(remainder, 0) in DETERMINERS):
            return boundary
    if known:
        second = (
            KNOWN_HEADINGS.match_at(tokens, known.end + 1)
            if get_token(tokens, known.end).key == "and"
            else None
        )
        return (second or known).end
    for end in candidate_ends[1:]:
        token = get_token(tokens, end)
        opens_sentence = token.key in SENTENCE_OPENERS or token.kind is TokenKind.PERSON
        if token.is_boundary or (opens_sentence and tokens[end - 1].key not in FUNCTION_WORDS):
            return end
    return min(start + 1, len(tokens))
