"""Widens the words that a flag is about into a quote that the user can act on."""

from collections.abc import Iterable

from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import CHARGE_KINDS, Token, Tokens, count_words, strip_boundaries

# These bound a quote in unpunctuated text: the tokens added on each side, and the length of a merged quote.
MAX_CONTEXT_TOKEN_COUNT = 10
MAX_MERGED_TOKEN_COUNT = 45
CLAUSE_MARKS = frozenset(",;()")


def list_quotes(tokens: Tokens, fragments: Iterable[Tokens]) -> list[tuple[Token, Tokens]]:
    """Return the first flagged token and the quote for each run of adjacent `fragments` of `tokens`."""
    indexes = {token: index for index, token in enumerate(tokens)}
    runs: list[tuple[Token, int, int]] = []
    for first, last in sorted((indexes[fragment[0]], indexes[fragment[-1]]) for fragment in fragments):
        start, end = widen_range(tokens, first, last + 1)
        flagged_token, run_start, run_end = runs[-1] if runs else (tokens[first], start, end)
        if runs and end - run_start <= MAX_MERGED_TOKEN_COUNT and not count_words(tokens[run_end:start]):
            runs[-1] = (flagged_token, min(start, run_start), max(end, run_end))
        else:
            runs.append((tokens[first], start, end))
    return [(token, strip_boundaries(tokens[start:end])) for token, start, end in runs]


def widen_range(tokens: Tokens, start: int, end: int) -> tuple[int, int]:
    """Widen to the clause, the sentence or the nearby text, whichever is the first with two words."""
    min_start, max_end = max(0, start - MAX_CONTEXT_TOKEN_COUNT), end + MAX_CONTEXT_TOKEN_COUNT
    nearby = list(enumerate(tokens[min_start:max_end], min_start))
    # In unpunctuated text, a line's figure ends its clause.
    figure_kinds = () if is_punctuated(tokens, start) else CHARGE_KINDS
    sentence_ends = [index for index, token in nearby if token.ends_sentence]
    clause_ends = [
        index for index, token in nearby if token.key in CLAUSE_MARKS or token.kind in figure_kinds
    ]
    for limits in (clause_ends + sentence_ends, sentence_ends, []):
        start = max((index + 1 for index in limits if index < start), default=min_start)
        end = min((max(end, index) for index in limits if index >= end - 1), default=max_end)
        if count_words(tokens[start:end]) > 1:
            break
    return start, end
