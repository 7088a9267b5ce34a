"""Fillers, hesitations and repeated words."""

from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, REPORTING_VERBS
from backsheet.pipeline.stages.normalization.numbers import CARDINALS
from backsheet.pipeline.stages.normalization.repairs import VALUE_KINDS
from backsheet.pipeline.stages.normalization.rewriting import Rewrite, apply_rule
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, list_keys, skip_key

FILLERS = load_words("commands.fillers")
AMBIGUOUS_FILLERS = load_words("commands.ambiguous_fillers")
HESITATIONS = load_phrases("commands.hesitations")
MAX_FALSE_START_LENGTH = 4
STUTTERS = load_phrases("commands.stutters")


def remove_fillers(tokens: Tokens) -> list[Token]:
    ranges = [
        (index, index + 1)
        for index, token in enumerate(tokens)
        if token.key in FILLERS and not token.is_quoted and is_filler(tokens, index)
    ]
    return apply_rule(remove_ranges(tokens, ranges), remove_stutter)


def is_filler(tokens: Tokens, index: int) -> bool:
    """Exclude the "ER" of a citation, "5 mm", "Mr Ah Fong" and a typed "em Orla" that is short for email."""
    if tokens[index].key in AMBIGUOUS_FILLERS and is_punctuated(tokens, index):
        is_set_apart = get_token(tokens, index - 1).is_boundary and get_token(tokens, index + 1).is_boundary
        if not is_set_apart or get_key(tokens, index - 1) in ("'", "’", "("):
            return False
    previous_key = get_key(tokens, index - 1)
    is_abbreviation = index == 0 and tokens[0].text == "em" and get_token(tokens, 1).is_capitalized
    is_unit = tokens[index].key == "mm" and (previous_key[-1:].isdigit() or previous_key in CARDINALS)
    is_name = tokens[index].is_capitalized and not get_token(tokens, index - 1).is_boundary
    return not (is_abbreviation or is_unit or is_name or tokens[index].text.isupper())


def remove_hesitations(tokens: Tokens) -> list[Token]:
    matches = HESITATIONS.find_all(tokens)
    return remove_ranges(
        tokens, [(match.start, match.end) for match in matches if is_hesitation(tokens, match)]
    )


def is_hesitation(tokens: Tokens, match: PhraseMatch) -> bool:
    previous, following = get_token(tokens, match.start - 1), get_token(tokens, match.end)
    is_reported = previous.key in (",", ":") and get_key(tokens, match.start - 2) in REPORTING_VERBS
    is_question = match.value == "asking" and previous.ends_sentence and following.ends_sentence
    is_quoted = tokens[match.start].is_quoted or previous.key == "“"
    if is_quoted or is_question or (is_reported and match.value == "interrupting"):
        return False
    if previous.is_boundary and following.is_boundary:
        outer_kinds = {get_token(tokens, index).kind for index in (match.start - 2, match.end + 1)}
        is_correction = outer_kinds <= VALUE_KINDS or get_key(tokens, match.start - 2) == "no"
        return not (match.value == "interrupting" and is_correction)
    is_request = previous.key in ("please", "you", "to") or get_key(tokens, match.end + 1) == "of"
    # As in "let me check tomorrow".
    is_promise = following.dates is not None and not following.dates.has_month
    is_search = match.value == "searching" or (match.value == "asking" and tokens[match.end - 1].key == "now")
    return is_search and following.kind in VALUE_KINDS and not (is_request or is_promise)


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


def remove_stutter(tokens: Tokens, index: int) -> Rewrite | None:
    """Drop the first half of "the the" and of "it was, it was"."""
    match = STUTTERS.match_at(tokens, index)
    if match is None or tokens[index].text == "A" or tokens[index].is_quoted:
        return None
    repeat_index = skip_key(tokens, match.end, ",") if match.value == "opening" else match.end
    keys = list_keys(tokens[index : match.end])
    is_repeated = list_keys(tokens[repeat_index : repeat_index + len(keys)]) == keys
    return Rewrite(repeat_index, []) if is_repeated else None
