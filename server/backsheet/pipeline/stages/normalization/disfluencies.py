"""Fillers, hesitations and repeated words."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.tokens import FIGURE_KINDS, Token, TokenKind, Tokens, get_token, list_keys

FILLERS = load_words("commands.fillers")
HESITATIONS = load_phrases("commands.hesitations")
MAX_FALSE_START_LENGTH = 4
STUTTER_WORDS = load_words("commands.stutter_words")


def remove_fillers(tokens: Tokens) -> list[Token]:
    ranges = [
        (index, index + 1)
        for index, token in enumerate(tokens)
        if token.key in FILLERS and is_filler(tokens, index)
    ]
    return remove_stutters(remove_ranges(tokens, ranges))


def is_filler(tokens: Tokens, index: int) -> bool:
    """Exclude the "ER" of a citation, and a typed "em Orla" that is short for email."""
    is_abbreviation = index == 0 and tokens[0].text == "em" and get_token(tokens, 1).is_capitalized
    return not (is_abbreviation or tokens[index].text.isupper())


def remove_hesitations(tokens: Tokens) -> list[Token]:
    ranges = []
    for match in HESITATIONS.find_all(tokens):
        previous, following = get_token(tokens, match.start - 1), get_token(tokens, match.end)
        precedes_value = following.kind in FIGURE_KINDS or following.kind is TokenKind.DATE
        if (previous.is_boundary and following.is_boundary) or (
            precedes_value and tokens[match.start].key == "let"
        ):
            ranges.append((match.start, match.end))
    return remove_ranges(tokens, ranges)


def remove_ranges(tokens: Tokens, ranges: list[tuple[int, int]]) -> list[Token]:
    """Remove each `(start, end)` range with the punctuation that only set it apart."""
    output: list[Token] = []
    index = 0
    for start, end in ranges:
        output.extend(tokens[index:start])
        previous, following = get_token(output, len(output) - 1), get_token(tokens, end)
        if previous.key == ",":
            word = get_token(output, len(output) - 2)
            separates_clauses = word.is_capitalized or get_token(tokens, end + 1).key in (
                "but",
                "and",
                "which",
                "so",
            )
            if (
                following.ends_sentence
                or word.key in FUNCTION_WORDS
                or (following.key == "," and not separates_clauses and word.key.endswith("ed"))
            ):
                output.pop()
        is_redundant = following.key == "," or (
            previous.ends_sentence and following.kind is TokenKind.PUNCTUATION
        )
        index = end + is_redundant
        del output[find_false_start(output, tokens[index : index + MAX_FALSE_START_LENGTH]) :]
    return [*output, *tokens[index:]]


def find_false_start(before: Tokens, after: Tokens) -> int:
    """Return where the first "I think" of "I think, um, I think" starts, or the length of `before`."""
    end = len(before) - (get_token(before, len(before) - 1).key == ",")
    for length in range(min(end, len(after)), 0, -1):
        repeated = before[end - length : end]
        if list_keys(repeated) == list_keys(after[:length]) and repeated[0].key in FUNCTION_WORDS:
            return end - length
    return len(before)


def remove_stutters(tokens: Tokens) -> list[Token]:
    output: list[Token] = []
    for token in tokens:
        if token.key in STUTTER_WORDS:
            recent_keys = list_keys(output[-2:])
            if recent_keys[-1:] == [token.key]:
                continue
            if recent_keys == [token.key, ","] and token.key not in ("to", "for", "with", "of", "at"):
                output.pop()
                continue
        output.append(token)
    return output
