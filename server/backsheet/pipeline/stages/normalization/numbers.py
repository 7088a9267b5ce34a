"""Reads a number in digits or in words, including "seven fifty" for 750."""

import re
import unicodedata
from decimal import Decimal
from typing import NamedTuple

from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases, load_words
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token, skip_key

SIMPLE_CARDINALS: dict[str, int] = load_entry("numbers.cardinals")
UNITS = {word: value for word, value in SIMPLE_CARDINALS.items() if 0 < value < 10}
TENS = {word: value for word, value in SIMPLE_CARDINALS.items() if value >= 20}
CARDINALS = SIMPLE_CARDINALS | {f"{ten}-{unit}": TENS[ten] + UNITS[unit] for ten in TENS for unit in UNITS}
DIGIT_WORDS = UNITS | {"zero": 0, "nought": 0, "oh": 0, "o": 0}
SCALES: dict[str, int] = load_entry("numbers.scales")
MAX_COUNTS: dict[str, int] = load_entry("numbers.max_counts")
MULTIPLIERS = load_words("numbers.multipliers")
ONE_WORDS = load_words("numbers.words_for_one")
FRACTIONS = load_phrases("numbers.fractions")
DIGITS_PATTERN = re.compile(r"(?:[0-9]{1,3}(?:,[0-9]{3}){1,3}|[0-9]{0,12})(?:\.[0-9]{1,4})?")
DECIMAL_COMMA_PATTERN = re.compile(r"[0-9]{1,6},[0-9]{2}")
# A number that runs into a count is a fee, so it is at least this much.
MIN_RUN_ON_AMOUNT = 50
MAX_DIGIT_COUNT = 12


class ParsedNumber(NamedTuple):
    value: Decimal
    end: int


def parse_digits(text: str) -> Decimal | None:
    if text.endswith(("½", "¼", "¾")):
        whole = parse_digits(text[:-1].rstrip("½¼¾") or "0")
        return None if whole is None else whole + Decimal(unicodedata.numeric(text[-1]))
    if DECIMAL_COMMA_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", "."))
    return Decimal(text.replace(",", "")) if text and DIGITS_PATTERN.fullmatch(text) else None


def parse_number(tokens: Tokens, index: int) -> ParsedNumber | None:
    """Stop early where a sum runs into a count, as in "fifteen hundred two hours"."""
    number = parse_longest_number(tokens, index)
    if number is None:
        return None
    splits = list_run_on_splits(tokens, index, number)
    return splits[0] if splits else number


def list_run_on_splits(tokens: Tokens, index: int, number: ParsedNumber) -> list[ParsedNumber]:
    """Return each sum that `number` can start with, if it is too high for the unit after it."""
    max_count = MAX_COUNTS.get(get_key(tokens, number.end))
    if max_count is None or number.value <= max_count:
        return []
    splits = []
    for split_index in range(index + 1, number.end):
        amount = parse_longest_number(tokens[index:split_index], 0)
        count = parse_longest_number(tokens, split_index)
        if (
            amount
            and count
            and count.end == number.end
            and count.value <= max_count
            and amount.value >= MIN_RUN_ON_AMOUNT
        ):
            splits.append(
                (
                    count.value > 24 and get_key(tokens, number.end) != "minutes",
                    ParsedNumber(amount.value, index + amount.end),
                )
            )
    # A count of hours that fits in one day is the likelier reading.
    return [amount for _, amount in sorted(splits, key=lambda split: split[0])]


def parse_longest_number(tokens: Tokens, index: int) -> ParsedNumber | None:
    total: ParsedNumber | None = None
    previous_scale = None
    while group := parse_group(tokens, index):
        scale = SCALES.get(get_key(tokens, group.end), 1)
        if (
            total
            and previous_scale
            and (group.value * scale >= previous_scale or tokens[index].key[:1].isdigit())
        ):
            break
        total = ParsedNumber((total.value if total else 0) + group.value * scale, group.end + (scale > 1))
        if scale > 1 and (fraction := parse_fraction(tokens, total)):
            # "A grand and a half".
            return ParsedNumber(total.value + (fraction.value - total.value) * scale, fraction.end)
        if scale == 1 or get_key(tokens, group.end) in ("grand", "k"):
            break
        previous_scale = scale
        index = skip_key(tokens, total.end, "and")
    return total


def parse_group(tokens: Tokens, index: int) -> ParsedNumber | None:
    """Parse the part of a number that comes before or after "thousand"."""
    value = parse_digits(get_token(tokens, index).text)
    number = parse_hundreds(tokens, index) if value is None else ParsedNumber(value, index + 1)
    if number is None:
        is_bare_decimal = get_key(tokens, index) == "point" and get_key(tokens, index + 2) in (
            "of",
            "hours",
            "five",
        )
        return parse_decimals(tokens, ParsedNumber(Decimal(0), index)) if is_bare_decimal else None
    return parse_decimals(tokens, number) or parse_fraction(tokens, number) or number


def parse_hundreds(tokens: Tokens, index: int) -> ParsedNumber | None:
    if number := parse_hyphenated_hundred(tokens, index):
        return number
    multiplier_index = skip_key(tokens, index, "a")
    if (
        get_key(tokens, multiplier_index) in MULTIPLIERS
        and get_key(tokens, multiplier_index - 1) in ONE_WORDS
    ):
        first: ParsedNumber | None = ParsedNumber(Decimal(1), multiplier_index)
    else:
        first = parse_below_hundred(tokens, index)
    if first is None:
        return None
    if get_key(tokens, first.end) == "hundred":
        rest = parse_below_hundred(tokens, skip_key(tokens, first.end + 1, "and"))
        if rest and get_key(tokens, rest.end) != "hundred":
            return ParsedNumber(first.value * 100 + rest.value, rest.end)
        return ParsedNumber(first.value * 100, first.end + 1)
    return parse_elided_hundred(tokens, first) or first


def parse_hyphenated_hundred(tokens: Tokens, index: int) -> ParsedNumber | None:
    """Parse "two-forty" and "two-seventy-five", but not "fifty-fifty"."""
    hundreds, _, rest = get_key(tokens, index).partition("-")
    if not (0 < CARDINALS.get(hundreds, 0) < 20 and CARDINALS.get(rest, 0) >= 10):
        return None
    return ParsedNumber(Decimal(CARDINALS[hundreds] * 100 + CARDINALS[rest]), index + 1)


def parse_elided_hundred(tokens: Tokens, first: ParsedNumber) -> ParsedNumber | None:
    """Parse "seven fifty", "two seven five", "twenty twenty six" and "nineteen oh five"."""
    if get_key(tokens, first.end) == "oh" and (unit := UNITS.get(get_key(tokens, first.end + 1))):
        return ParsedNumber(first.value * 100 + unit, first.end + 2)
    tens, units, following_key = (get_key(tokens, first.end + offset) for offset in range(3))
    if (
        first.value < 10
        and tens in DIGIT_WORDS
        and units in ("five", "oh", "zero")
        and following_key not in {"hundred", *SCALES, *MAX_COUNTS}
    ):
        return ParsedNumber(first.value * 100 + DIGIT_WORDS[tens] * 10 + DIGIT_WORDS[units], first.end + 2)
    rest = parse_below_hundred(tokens, first.end)
    if rest is None or rest.value < 10 or get_key(tokens, rest.end) == "hundred":
        return None
    return ParsedNumber(first.value * 100 + rest.value, rest.end)


def parse_below_hundred(tokens: Tokens, index: int) -> ParsedNumber | None:
    key = get_key(tokens, index)
    if key not in CARDINALS:
        return None
    if key in TENS and (unit := UNITS.get(get_key(tokens, index + 1))):
        return ParsedNumber(Decimal(TENS[key] + unit), index + 2)
    return ParsedNumber(Decimal(CARDINALS[key]), index + 1)


def parse_decimals(tokens: Tokens, whole: ParsedNumber) -> ParsedNumber | None:
    if get_key(tokens, whole.end) != "point":
        return None
    digits = ""
    end = whole.end + 1
    while len(digits) < 2 and get_key(tokens, end) in DIGIT_WORDS:
        digits += str(DIGIT_WORDS[tokens[end].key])
        end += 1
    return ParsedNumber(whole.value + Decimal(f"0.{digits}"), end) if digits else None


def parse_fraction(tokens: Tokens, whole: ParsedNumber) -> ParsedNumber | None:
    """Parse the end of "two and a half" and "1 1/2", but not of "six hundred and half an hour"."""
    start = skip_key(tokens, whole.end, "and")
    fraction = FRACTIONS.match_at(tokens, start)
    if fraction is None or (start == whole.end and "/" not in tokens[start].key):
        return None
    if get_key(tokens, fraction.end) in ("an", "of", "hour", "day") and whole.value >= MIN_RUN_ON_AMOUNT:
        return None
    return ParsedNumber(whole.value + Decimal(fraction.value), fraction.end)


def parse_digit_string(tokens: Tokens, index: int) -> tuple[str, int] | None:
    """Parse an identifier such as "double oh seven" or "thirteen eighty three" into `(digits, end)`."""
    digits = ""
    end = index
    while len(digits) < MAX_DIGIT_COUNT:
        digit_index = skip_key(tokens, end, "double")
        if get_key(tokens, digit_index) not in DIGIT_WORDS:
            break
        digits += str(DIGIT_WORDS[tokens[digit_index].key]) * (1 + digit_index - end)
        end = digit_index + 1
    if get_key(tokens, index).isdigit():
        return tokens[index].key, index + 1
    number_start = index if digits.strip("0") else end
    number = parse_hundreds(tokens, number_start)
    if number and get_key(tokens, number.end) == "thousand":
        number = parse_longest_number(tokens, number_start)
    if number and number.end > end:
        return ("" if number_start == index else digits) + str(int(number.value)), number.end
    return (digits, end) if digits else None


def parse_year(tokens: Tokens, index: int) -> ParsedNumber | None:
    number = parse_longest_number(tokens, index)
    if number is None or not 1800 <= number.value <= 2099 or number.value % 1:
        return None
    # "Nineteen hundred" and "2,000" are sums.
    is_sum = any(
        token.key in ("hundred", "grand", "k") or "," in token.key for token in tokens[index : number.end]
    )
    return None if is_sum else number
