"""Recognises a matter that is named only to exclude it, compare with it or put it off."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_preceding, get_token, list_keys

PASSING_MENTION_CUES = load_phrases("matters.passing_mention_cues")
DEFERRAL_CUES = load_phrases("matters.deferral_cues")
DEFERRAL_FOLLOWERS = load_phrases("matters.deferral_followers")
CASE_NAME_DISTANCE = 6


def is_passing_mention(tokens: Tokens, index: int) -> bool:
    """Match the name at `index` in "not the Coolflow one", "leave Byrne for now" and "Byrne can wait"."""
    start = find_case_name_start(tokens, index)
    # In "I went to see Byrne", "see" cites nothing.
    if list_keys(get_preceding(tokens, start, 2)) == ["to", "see"]:
        return False
    deferral = DEFERRAL_CUES.match_before(tokens, start)
    return bool(
        PASSING_MENTION_CUES.match_before(tokens, start - (get_key(tokens, start - 1) == "that"))
        or (deferral and get_token(tokens, deferral.start - 1).is_boundary)
        or DEFERRAL_FOLLOWERS.match_at(tokens, find_case_name_end(tokens, index))
    )


def find_case_name_start(tokens: Tokens, index: int) -> int:
    limit = max(0, index - CASE_NAME_DISTANCE)
    while index > limit and (tokens[index - 1].is_party or tokens[index - 1].key in ("the", "v", "other")):
        index -= 1
    return index


def find_case_name_end(tokens: Tokens, index: int) -> int:
    end = index + 1
    while end < index + CASE_NAME_DISTANCE and (
        get_token(tokens, end).is_party or get_key(tokens, end) == "v"
    ):
        end += 1
    return end
