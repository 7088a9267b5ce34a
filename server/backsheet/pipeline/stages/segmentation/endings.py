"""Finds where the speaker ends a document, with a closing or with words such as "end of note"."""

from backsheet.pipeline.stages.interpretation.correspondence import CLOSINGS, INFORMAL_CLOSINGS, is_closing
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS
from backsheet.pipeline.stages.tokens import Tokens, count_words, get_key, get_token

ENDINGS = load_phrases("segments.endings")
# A signature or words such as "moving on to Byrne" may lie between one document and the next.
MAX_GAP_TOKEN_COUNT = 10


def find_start_after_ending(tokens: Tokens, index: int) -> int | None:
    """Return the index of the first word after an ending that comes shortly before `index`."""
    for end in range(index, max(0, index - MAX_GAP_TOKEN_COUNT), -1):
        if is_ending(tokens, end, is_adjacent=not count_words(tokens[end:index])):
            while end < index and tokens[end].is_boundary:
                end += 1
            return end
        if tokens[end - 1].may_be_charge:
            break
    return None


def is_ending(tokens: Tokens, end: int, *, is_adjacent: bool) -> bool:
    """`is_adjacent` says that the next document starts at `end`, so no punctuation is needed there."""
    if closing := CLOSINGS.match_before(tokens, end):
        return is_adjacent or is_closing(tokens, closing)
    ending = ENDINGS.match_before(tokens, end) or INFORMAL_CLOSINGS.match_before(tokens, end)
    if ending is None or get_key(tokens, ending.start - 1) in DETERMINERS - {"this"}:
        return False
    return is_adjacent or (
        get_token(tokens, ending.start - 1).is_boundary
        and (tokens[end - 1].is_boundary or tokens[end].is_boundary)
    )
