"""Decides what each number in a fee note is: a sum to charge, hours, a rate, or none of these."""

from dataclasses import replace
from decimal import Decimal

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS, WORK_WORDS
from backsheet.pipeline.stages.normalization.dates import MONTHS
from backsheet.pipeline.stages.normalization.money import MAX_IMPLIED_RATE
from backsheet.pipeline.stages.tokens import (
    CHARGE_KINDS,
    FIGURE_KINDS,
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    count_words,
    get_key,
    get_preceding,
    get_token,
    has_key,
    list_keys,
    merge_tokens,
    skip_key,
)

USUAL_RATES = load_phrases("fees.usual_rates")
SAME_RATES = load_phrases("fees.same_rates")
RATE_CUES = load_phrases("fees.rate_cues")
REPEATS = load_phrases("fees.repeats")
NON_FEE_CUES = load_phrases("fees.non_fee_cues")
REFERENCE_CUES = load_phrases("fees.reference_cues")
ALL_LINES = load_phrases("fees.all_lines")
PER_UNIT = load_phrases("fees.per_unit")
COUNT_NOUNS = load_words("fees.count_nouns")
LABEL_WORDS = load_words("fees.label_words")
RATE_FILLERS = load_words("fees.rate_fillers")
NEW_ITEM_WORDS = load_words("fees.new_item_words")
RATE_LINKS = ("at", "@", "x", "×", "times", "*")
# The `number` of a RATE token for "my usual rate".
USUAL_RATE = Decimal(-1)
MIN_BARE_SUM = 10
MAX_RATE = 2000
# How far before "at 300" its hours may be, in tokens.
MAX_RATE_DISTANCE = 12
UNUSED_SUM = Uncertainty(FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was mentioned but is not charged on any line.")
ASSUMED_HOURS = Uncertainty(FlagCode.UNCERTAIN_AMOUNT, "“{quote}” had no unit, and was taken as hours.")
ASSUMED_RATE = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was taken as an hourly rate, not a fixed fee."
)


def classify_figures(tokens: Tokens) -> list[Token]:
    """In the result, every MONEY and DURATION token is charged, and every RATE token is an hourly rate."""
    output: list[Token] = []
    last_charge: Token | None = None
    last_rate = USUAL_RATE
    index = 0
    while index < len(tokens):
        token, index = read_back_reference(tokens, index, last_charge, last_rate) or (
            classify_token(tokens, index, last_charge),
            index + 1,
        )
        last_charge = token if token.kind in CHARGE_KINDS else last_charge
        last_rate = token.number if token.kind is TokenKind.RATE else last_rate
        output.append(token)
    return output


def read_back_reference(
    tokens: Tokens, index: int, last_charge: Token | None, last_rate: Decimal
) -> tuple[Token, int] | None:
    """Turn "usual rate", "same rate" or "the same again" into the figure that it stands for."""
    usual = USUAL_RATES.match_at(tokens, index)
    if rate := usual or SAME_RATES.match_at(tokens, index):
        stated = get_token(tokens, skip_key(tokens, rate.end, "of", "is", "was", "("))
        if stated.kind in (TokenKind.MONEY, TokenKind.RATE) or (
            stated.kind is TokenKind.NUMBER and stated is not get_token(tokens, rate.end)
        ):
            return None
        return merge_tokens(
            tokens[index : rate.end], TokenKind.RATE, number=USUAL_RATE if usual else last_rate
        ), rate.end
    repeat = REPEATS.match_at(tokens, index)
    if repeat is None or last_charge is None:
        return None
    following = get_token(tokens, repeat.end)
    if tokens[repeat.end - 1].key == "same" and not (
        following.is_boundary or following.key in ("for", "and")
    ):
        return None
    return merge_tokens(tokens[index : repeat.end], last_charge.kind, number=last_charge.number), repeat.end


def classify_token(tokens: Tokens, index: int, last_charge: Token | None) -> Token:
    token = tokens[index]
    if token.kind not in FIGURE_KINDS or token.kind is TokenKind.RATE:
        return token
    # The second figure of "two hours, not one" is not charged.
    if get_key(tokens, index - 1) == "not" or (get_key(tokens, index - 2), get_key(tokens, index - 1)) in (
        ("instead", "of"),
        ("rather", "than"),
    ):
        return replace(token, kind=TokenKind.PUNCTUATION, text="", key=",")
    if token.is_party or REFERENCE_CUES.match_before(tokens, index):
        return replace(token, kind=TokenKind.WORD)
    if token.kind is TokenKind.DURATION:
        is_time_of_event = get_key(tokens, index - 1) == "within" or get_key(tokens, index + 1) in (
            "ago",
            "late",
            "later",
            "early",
            "notice",
        )
        return replace(token, kind=TokenKind.WORD, uncertainty=UNUSED_SUM) if is_time_of_event else token
    if token.kind is TokenKind.NUMBER and not is_bare_sum(tokens, index):
        return classify_small_number(tokens, index, last_charge)
    if NON_FEE_CUES.match_before(tokens, index):
        return replace(token, kind=TokenKind.WORD, uncertainty=UNUSED_SUM)
    return classify_rate(tokens, index, last_charge) or replace(token, kind=TokenKind.MONEY)


def is_bare_sum(tokens: Tokens, index: int) -> bool:
    token, previous_key = tokens[index], get_key(tokens, index - 1)
    is_label = previous_key in LABEL_WORDS and (token.number < 100 or previous_key not in ("day", "court"))
    is_year = (
        token.text.isdigit()
        and 1900 < token.number < 2100
        and (previous_key in MONTHS or previous_key in ("in", "since", "from"))
    )
    following_key = get_key(tokens, index + 1)
    is_count = following_key in COUNT_NOUNS and (
        token.number < 100 or following_key not in WORK_WORDS | {"x", "×", "copies"}
    )
    return token.number >= MIN_BARE_SUM and not (is_label or is_year or is_count)


def classify_small_number(tokens: Tokens, index: int, last_charge: Token | None) -> Token:
    """Read "consultation 1.5" and "two hours on Monday and three on Tuesday" as hours."""
    token, following = tokens[index], get_token(tokens, index + 1)
    stands_alone = (
        following.is_boundary or following.key in PREPOSITIONS - {"of"} or following.key.endswith("ing")
    )
    previous = get_token(tokens, index - 1)
    if (
        token.number >= MIN_BARE_SUM
        or not stands_alone
        or previous.key in LABEL_WORDS
        or previous.ends_sentence
    ):
        return token
    follows_hours = (
        last_charge is not None
        and last_charge.kind is TokenKind.DURATION
        and (token.key != "one" or previous.key in ("and", ","))
    )
    if token.number % 1 or follows_hours:
        is_certain = follows_hours and (token.number % 1 or previous.key == "another")
        return replace(token, kind=TokenKind.DURATION, uncertainty=None if is_certain else ASSUMED_HOURS)
    return token


def classify_rate(tokens: Tokens, index: int, last_charge: Token | None) -> Token | None:
    """Return the token at `index` as a RATE, or None if it is a fee."""
    rate = replace(tokens[index], kind=TokenKind.RATE)
    is_fee = PER_UNIT.match_at(tokens, index + 1) or get_key(tokens, index + 1) in ("fixed", "flat")
    if is_fee or rate.number > MAX_RATE:
        return None
    if follows_rate_cue(tokens, index):
        return rate
    if get_key(tokens, index - 1) not in RATE_LINKS or (last_charge and last_charge.kind is TokenKind.MONEY):
        return None
    if ALL_LINES.match_before(tokens, index - 1):
        return rate
    earlier = get_preceding(tokens, index - 1, MAX_RATE_DISTANCE - 1)
    return (
        link_rate_to_hours(rate, [token for token in earlier if token.start >= last_charge.end])
        if last_charge
        else None
    )


def link_rate_to_hours(rate: Token, between: Tokens) -> Token | None:
    """`between` holds the words from the hours to the "at" before `rate`."""
    if RATE_FILLERS.issuperset(list_keys(between)):
        return rate
    # As in "nine hours. I'll charge that at two hundred".
    if between[-1].key in ("that", "thats", "it", "those", "them") and rate.number < MAX_IMPLIED_RATE:
        starts_new_item = has_key(between, WORK_WORDS)
    else:
        starts_new_item = count_words(between) < len(between) or has_key(between, NEW_ITEM_WORDS)
    return None if starts_new_item else replace(rate, uncertainty=ASSUMED_RATE)


def follows_rate_cue(tokens: Tokens, index: int) -> bool:
    """Match "at a rate of" and "my rate with this firm is", but not "a flat rate of"."""
    keys = list_keys(tokens[max(0, index - MAX_RATE_DISTANCE // 2) : index])
    if "rate" not in keys and "hourly" not in keys:
        return False
    is_stated = (
        keys[-1] in ("is", "was")
        and "rate" in keys
        and not {".", ",", "fee", "and"} & set(keys[keys.index("rate") :])
    )
    return bool(is_stated or RATE_CUES.match_before(tokens, index)) and not {
        "flat",
        "fixed",
        "daily",
        "refresher",
    } & set(keys[-3:])
