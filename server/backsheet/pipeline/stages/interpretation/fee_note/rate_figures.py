"""Tells an hourly rate with no "an hour" from a fixed fee."""

from dataclasses import replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.interpretation.fee_note.clauses import list_words_since_figure
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import has_billable_word, has_description
from backsheet.pipeline.stages.interpretation.fee_note.times_signs import TIMES_SIGN
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import WORK_WORDS
from backsheet.pipeline.stages.normalization.money import MAX_IMPLIED_RATE
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    count_words,
    get_key,
    get_preceding,
    get_token,
    has_key,
    strip_boundaries,
)

RATE_CUES = load_phrases("fees.rate_cues")
FEE_SUFFIXES = load_phrases("fee_modifiers.kinds.per_unit", "fees.whole_fee_suffixes", "fees.fixed_fee_words")
SEVERAL_LINES = load_phrases(
    "fee_modifiers.scopes.all", "fee_modifiers.scopes.last", "fee_modifiers.scopes.recent"
)
ORDINAL_LINES = load_phrases("fee_modifiers.scopes.first", "fee_modifiers.scopes.second")
RATE_LINKS = load_words("fees.rate_links")
TIME_HEADINGS = load_words("fees.time_headings")
RATE_VERBS = load_words("fees.rate_verbs")
RATE_FILLERS = load_phrases("fees.rate_fillers")
NEW_ITEM_WORDS = load_words("fees.new_item_words")
FIXED_FEE_WORDS = load_words("fees.fixed_fee_words")
RATE_BREAKS = load_words("fees.rate_breaks", "fees.fixed_fee_words")
USUAL_RATES = load_phrases("fees.usual_rates")
NON_HOURLY_RATES = load_phrases("fees.non_hourly_rates", "fees.fixed_fee_words")
MAX_RATE = 2000
# How far before "at 300" its hours may be, in tokens.
MAX_RATE_DISTANCE = 12
ASSUMED_RATE = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was taken as an hourly rate, not a fixed fee."
)


def classify_rate(tokens: Tokens, index: int, last_charge: Token | None) -> Token | None:
    """Return the token at `index` as a RATE, or None if it is a fee."""
    rate = replace(tokens[index], kind=TokenKind.RATE)
    if FEE_SUFFIXES.match_at(tokens, index + 1) or rate.number > MAX_RATE:
        return None
    hours_link = get_key(tokens, index + 1) if get_token(tokens, index + 2).kind is TokenKind.DURATION else ""
    is_linked = get_key(tokens, index - 1) in RATE_LINKS
    names_lines = is_linked and names_hourly_lines(tokens, index - 1)
    if names_lines or hours_link == TIMES_SIGN or follows_rate_cue(tokens, index):
        return rate
    if is_linked and hours_link == "for":
        return replace(rate, uncertainty=ASSUMED_RATE)
    if not (is_linked and last_charge and last_charge.kind is TokenKind.DURATION):
        return None
    *earlier, link = get_preceding(tokens, index, MAX_RATE_DISTANCE)
    return link_rate_to_hours(rate, link, [token for token in earlier if token.start >= last_charge.end])


def names_hourly_lines(tokens: Tokens, link_index: int) -> bool:
    """Match the words before the "at" of "both at", "time at" and "the first is at"."""
    end = RATE_FILLERS.skip_backward(tokens, link_index)
    opener = get_token(tokens, end - 2)
    is_heading = get_key(tokens, end - 1) in TIME_HEADINGS and (opener.is_boundary or opener.key == "all")
    is_ordinal = end < link_index and ORDINAL_LINES.match_before(tokens, end)
    return bool(is_heading or is_ordinal or SEVERAL_LINES.match_before(tokens, end))


def link_rate_to_hours(rate: Token, link: Token, between: Tokens) -> Token | None:
    """`between` holds the words from the hours to `link`, the "at" before `rate`."""
    words = strip_boundaries(between[: RATE_FILLERS.skip_backward(between, len(between))])
    if not words:
        return rate
    # As in "nine hours. I'll charge that at two hundred".
    if between[-1].key in ("that", "thats", "it", "those", "them") and rate.number < MAX_IMPLIED_RATE:
        starts_new_item = has_key(words, WORK_WORDS)
    else:
        starts_new_item = (
            between[0].is_boundary or count_words(words) < len(words) or has_key(words, NEW_ITEM_WORDS)
        )
    if starts_new_item:
        return None
    # In "ten hours on the documents, at 300", the words describe the hours and not another item.
    describes_hours = between[-1].key == "," or (
        words[0].key in ("on", "of") and not get_token(words, 1).dates
    )
    return rate if link.key != "at" or describes_hours else replace(rate, uncertainty=ASSUMED_RATE)


def follows_rate_cue(tokens: Tokens, index: int) -> bool:
    """Match "the rate being" and "my rate with this firm is", but not "a flat rate of"."""
    words = list_words_since_figure(tokens, index)
    cues = list(RATE_CUES.find_all(words))
    if not cues or NON_HOURLY_RATES.match_before(words, cues[-1].start):
        return False
    between = words[cues[-1].end :]
    is_stated = has_key(between[-1:], RATE_VERBS) and count_words(between[:-1]) == len(between[:-1])
    # In "at my usual rate, €400 for the motion", the rate needs no figure.
    if USUAL_RATES.match_before(words, cues[-1].end) and (
        has_billable_word(between) or (not is_stated and get_key(tokens, index + 1) == "for")
    ):
        return False
    return not has_key(between, RATE_BREAKS) and (is_stated or not has_description(between))
