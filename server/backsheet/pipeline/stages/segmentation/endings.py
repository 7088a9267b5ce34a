"""Finds where the speaker ends a document, with a closing or with words such as "end of note"."""

from backsheet.pipeline.stages.interpretation.correspondence import CLOSINGS, INFORMAL_CLOSINGS, is_closing
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside, skip_boundaries_backward
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS
from backsheet.pipeline.stages.sentences import find_sentence_end, find_sentence_start
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token

ENDINGS = load_phrases("segments.endings")
ENDNOTE_CUES = load_phrases("correspondence.postscript_cues", "correspondence.enclosure_cues")
# A signature or words such as "moving on to Byrne" may lie between one document and the next.
MAX_GAP_TOKEN_COUNT = 10


def find_start_after_ending(tokens: Tokens, index: int) -> int | None:
    """Return the index of the first word after an ending that comes shortly before `index`."""
    for end in range(index, max(0, index - MAX_GAP_TOKEN_COUNT), -1):
        if ENDNOTE_CUES.match_at(tokens, end):
            return None
        if is_ending(tokens, end, index):
            return skip_signature(tokens, end, index)
    return None


def is_ending(tokens: Tokens, end: int, next_index: int) -> bool:
    """An ending at `end` needs no punctuation if the next document, at `next_index`, follows directly."""
    closing = CLOSINGS.match_before(tokens, end)
    ending = closing or ENDINGS.match_before(tokens, end)
    if ending is None or get_key(tokens, ending.start - 1) in DETERMINERS - {"this"}:
        return False
    if closing:
        return is_closing(tokens, closing)
    is_sentence = get_token(tokens, ending.start - 1).is_boundary and (
        tokens[end - 1].ends_sentence or tokens[end].ends_sentence
    )
    return is_sentence or is_aside(tokens[end:next_index])


def follows_sign_off(tokens: Tokens, index: int) -> bool:
    """Words such as "thanks" are weaker than an ending, because a message may go on after them."""
    ends = [skip_boundaries_backward(tokens, index)]
    if get_token(tokens, ends[0] - 1).is_capitalized:
        ends.append(skip_boundaries_backward(tokens, ends[0] - 1))
    return any(INFORMAL_CLOSINGS.match_before(tokens, end) for end in ends)


def is_in_endnote(tokens: Tokens, index: int) -> bool:
    """Return whether `index` is in a postscript or a list of enclosures."""
    return bool(ENDNOTE_CUES.match_at(tokens, find_sentence_start(tokens, index)))


def skip_signature(tokens: Tokens, start: int, limit: int) -> int:
    """Skip the punctuation, and the name in "Yours sincerely, Jane Holt."."""
    end = find_sentence_end(tokens, start)
    is_signature = end < limit and all(
        token.is_boundary or token.is_capitalized for token in tokens[start:end]
    )
    index = end if is_signature and not tokens[start - 1].ends_sentence else start
    while index < limit and tokens[index].is_boundary:
        index += 1
    return index
