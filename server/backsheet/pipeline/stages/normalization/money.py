"""Sums and hourly rates."""

import re
from dataclasses import replace
from decimal import Decimal

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.numbers import (
    FRACTIONS,
    MAX_COUNTS,
    MULTIPLIERS,
    SCALES,
    ParsedNumber,
    parse_digits,
    parse_longest_number,
    parse_number,
    parse_year,
)
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    get_token,
    has_key,
    merge_tokens,
    skip_key,
)

CURRENCY_UNITS = load_phrases("numbers.currency_units")
CENT_UNITS = load_words("numbers.cent_units")
RATE_UNITS = load_phrases("numbers.rate_units")
PERIOD_UNITS = load_phrases("numbers.period_units")
OTHER_UNITS = load_phrases("numbers.other_units", "numbers.currency_units", "numbers.period_units")
MONEY_CUES = load_words("numbers.money_cues")
LABEL_WORDS = load_words("numbers.label_words")
WRITTEN_SUM_PATTERN = re.compile(
    r"(?P<prefix>[€£$]|eur|gbp)?(?P<digits>[0-9.,]+)(?P<suffix>k|m|bn|p|c|ph|e|eur|gbp)?"
)
# "£12.5 million" and "13p" are already as a typist would write them.
KEPT_SUM_PATTERN = re.compile(r"[€£$][0-9.,]+(?:m|bn| [mb]illion)|[0-9]+p")
SUFFIX_SCALES = {
    "k": Decimal(1000),
    "m": Decimal(10**6),
    "bn": Decimal(10**9),
    "p": Decimal("0.01"),
    "c": Decimal("0.01"),
}
CODE_SYMBOLS = {"e": "€", "eur": "€", "gbp": "£"}
MONEY_CUE_DISTANCE = 6
# Above this, "2,000 an hour" needs "at" or "rate" before it to be a rate and not a fee and a duration.
MAX_IMPLIED_RATE = 1000


def format_sum(amount: Decimal, symbol: str) -> str:
    if amount * 100 % 1:
        return f"{symbol}{amount:,}"
    return f"{symbol}{amount:,.2f}" if amount % 1 else f"{symbol}{amount:,.0f}"


def read_money(tokens: Tokens, index: int, default_symbol: str) -> Rewrite | None:
    parsed = parse_written_sum(tokens, index) or parse_spoken_sum(tokens, index)
    if parsed is None:
        return None
    (amount, end), symbol = parsed
    written_text = " ".join(token.text for token in tokens[index:end])
    is_kept = tokens[index].is_quoted or KEPT_SUM_PATTERN.fullmatch(written_text)
    text = written_text if is_kept else format_sum(amount, symbol or default_symbol)
    if tokens[index].key.endswith("ph"):
        return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.RATE, f"{text} an hour", amount)])
    if rate_end := find_rate_unit_end(tokens, index, ParsedNumber(amount, end)):
        unit = "per hour" if tokens[end].key == "per" else "an hour"
        return Rewrite(
            rate_end, [merge_tokens(tokens[index:rate_end], TokenKind.RATE, f"{text} {unit}", amount)]
        )
    return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.MONEY, text, amount)])


def parse_written_sum(tokens: Tokens, index: int) -> tuple[ParsedNumber, str] | None:
    """Parse "€1,250.50", "2.5k", "£1.2 million" and "EUR 300" into the amount and its symbol, if any."""
    if tokens[index].key in ("€", "£", "eur", "gbp") and (number := parse_number(tokens, index + 1)):
        return number, CODE_SYMBOLS.get(tokens[index].key, tokens[index].key)
    match = WRITTEN_SUM_PATTERN.fullmatch(tokens[index].text.lower())
    amount = parse_digits(match["digits"]) if match else None
    # Without a symbol, "45m" is minutes or metres and "4c" is a label.
    unmarked_suffixes = (None, "m") if get_key(tokens, index - 1) in ("at", "@") else (None, "m", "c")
    if match is None or amount is None or (not match["prefix"] and match["suffix"] in unmarked_suffixes):
        return None
    is_label = not match["prefix"] and get_key(tokens, index - 1) in LABEL_WORDS
    if is_label or (match["suffix"] in ("p", "c") and (amount > 99 or tokens[index].text[-1].isupper())):
        return None
    scale = SCALES.get(get_key(tokens, index + 1), 1)
    symbol = CODE_SYMBOLS.get(match["prefix"] or match["suffix"], match["prefix"] or "")
    end = index + 1 + (scale > 1)
    if unit := CURRENCY_UNITS.match_at(tokens, end):
        symbol, end = symbol or unit.value, unit.end
    return ParsedNumber(amount * SUFFIX_SCALES.get(match["suffix"], 1) * scale, end), symbol


def parse_spoken_sum(tokens: Tokens, index: int) -> tuple[ParsedNumber, str] | None:
    number = parse_number(tokens, index)
    if number is None:
        return None
    if unit := CURRENCY_UNITS.match_at(tokens, number.end):
        # As in "in 1997 Euro NCAP began testing".
        if get_key(tokens, index - 1) in ("in", "since") and parse_year(tokens, index):
            return None
        return add_cents(tokens, ParsedNumber(number.value, unit.end)), unit.value
    if get_key(tokens, number.end) in CENT_UNITS - {"p"}:
        return ParsedNumber(number.value / 100, number.end + 1), ""
    is_sum = (
        tokens[number.end - 1].key in ("grand", "k")
        or find_rate_unit_end(tokens, index, number)
        or is_implied_sum(tokens, index, number)
    )
    return (number, "") if is_sum else None


def add_cents(tokens: Tokens, amount: ParsedNumber) -> ParsedNumber:
    """Read the end of "fourteen pounds fifty", but not of "nine hundred euro forty five minutes"."""
    start = skip_key(tokens, amount.end, "and")
    cents = parse_longest_number(tokens, start)
    if cents is None or cents.value >= 100:
        return amount
    following_key = get_key(tokens, cents.end)
    if following_key in CENT_UNITS:
        return ParsedNumber(amount.value + cents.value / 100, cents.end + 1)
    has_own_unit = following_key in MAX_COUNTS or OTHER_UNITS.match_at(tokens, cents.end)
    if start > amount.end or cents.value < 10 or has_own_unit:
        return amount
    return ParsedNumber(amount.value + cents.value / 100, cents.end)


def find_rate_unit_end(tokens: Tokens, index: int, amount: ParsedNumber) -> int | None:
    unit = RATE_UNITS.match_at(tokens, amount.end)
    if unit is None or amount.value < 5:
        return None
    if get_key(tokens, index - 1) in ("at", "@", "rate"):
        return unit.end
    starts_duration = get_key(tokens, unit.end) == "and" and FRACTIONS.match_at(tokens, unit.end + 1)
    is_duration = tokens[unit.start].key == "an" and (starts_duration or amount.value > MAX_IMPLIED_RATE)
    return None if is_duration else unit.end


def is_implied_sum(tokens: Tokens, index: int, number: ParsedNumber) -> bool:
    """Return whether a number with no currency is a sum, as in "they offered forty thousand"."""
    following = get_token(tokens, number.end)
    if (
        number.value < 1000
        or parse_year(tokens, index)
        or not (following.is_boundary or following.key in FUNCTION_WORDS)
    ):
        return False
    # As in "he accepted at ten thirty".
    is_clock_time = (
        number.value < 1300
        and number.value % 100 in (15, 30, 45)
        and not has_key(tokens[index : number.end], MULTIPLIERS)
    )
    if is_clock_time or tokens[index].key[0].isdigit():
        return False
    return has_key(get_preceding(tokens, index, MONEY_CUE_DISTANCE), MONEY_CUES)


def complete_sum_range(tokens: Tokens, index: int) -> Rewrite | None:
    """Give the first number of "between fifty and seventy thousand pounds" its scale and currency."""
    low, high = tokens[index], get_token(tokens, index + 2)
    if low.kind is not TokenKind.NUMBER or high.kind is not TokenKind.MONEY or high.text[0] not in "€£$":
        return None
    connector = tokens[index + 1].key
    if not (connector in ("to", "or") or (connector == "and" and get_key(tokens, index - 1) == "between")):
        return None
    scale = next((SCALES[word] for word in high.key.split() if word in SCALES), 1)
    amount = low.number * scale if low.number * scale < high.number else low.number
    if not high.number / 10 <= amount < high.number:
        return None
    return Rewrite(
        index + 1, [replace(low, kind=TokenKind.MONEY, number=amount, text=format_sum(amount, high.text[0]))]
    )
