"""Case citations, statutory provisions and spoken reference numbers."""

from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.commands import JOINERS
from backsheet.pipeline.stages.normalization.dates import precedes_unit
from backsheet.pipeline.stages.normalization.numbers import (
    UNITS,
    parse_digit_string,
    parse_longest_number,
    parse_year,
)
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.normalization.spelling import is_letter
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_token,
    merge_tokens,
    skip_key,
)


def index_codes(path: str) -> dict[str, str]:
    return {code.lower().replace(" ", ""): code for code in load_entry(path)}


COURT_CODES = index_codes("citations.court_codes")
REPORT_SERIES = index_codes("citations.report_series")
DIVISIONS = index_codes("citations.divisions")
RECORD_SUFFIXES = index_codes("citations.record_suffixes")
RECORD_LINKS = load_phrases("citations.record_links")
SPOKEN_CODES = load_phrases("citations.spoken_codes")
YEAR_OPENERS = load_phrases("citations.year_openers")
YEAR_CLOSERS = load_phrases("citations.year_closers")
CODE_SYNONYMS: dict[str, str] = load_entry("citations.code_synonyms")
PROVISIONS: dict[str, str] = load_entry("citations.provisions")
NON_PROVISIONS = load_phrases("citations.non_provisions")
SUM_FOLLOWERS = load_phrases("citations.sum_followers")
# After an article these are ordinary nouns, as in "drafting the order two hundred".
NOUN_PROVISIONS = ("order", "schedule", "part", "rule")
YEAR_PREFIXES = ("1", "2", "twenty", "nineteen", "eighteen", "two")
MAX_CODE_TOKEN_COUNT = 8


def read_citation(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "twenty nineteen i e s c twelve" and "2019 IESC 12" as "[2019] IESC 12"."""
    year_index = opener.end if (opener := YEAR_OPENERS.match_at(tokens, index)) else index
    if not get_key(tokens, year_index).startswith(YEAR_PREFIXES):
        return None
    year = parse_year(tokens, year_index)
    source = parse_source(tokens, YEAR_CLOSERS.skip_forward(tokens, year.end)) if year else None
    number = parse_digit_string(tokens, skip_key(tokens, source[1], "number", ",")) if source else None
    if year is None or source is None or number is None:
        return None
    # As in "in 2020, IR 35 applied".
    if not opener and get_key(tokens, index - 1) == "in" and source[0] in REPORT_SERIES.values():
        return None
    text, end = f"[{int(year.value)}] {source[0]} {number[0]}", number[1]
    division_index = skip_key(tokens, end, "(", ",")
    if source[0] in ("EWHC", "UKUT") and (division := parse_code(tokens, division_index, DIVISIONS)):
        text = f"{text} ({division[0]})"
        end = skip_key(tokens, division[1], ")") if tokens[end].key == "(" else division[1]
    return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.CITATION, text)])


def parse_source(tokens: Tokens, index: int) -> tuple[str, int] | None:
    """Parse a court code, or a report series with its optional volume."""
    key = get_key(tokens, index)
    volume = key if key.isdigit() else UNITS.get(key)
    if volume is None:
        return parse_code(tokens, index, COURT_CODES) or parse_code(tokens, index, REPORT_SERIES)
    series = parse_code(tokens, index + 1, REPORT_SERIES)
    return (f"{volume} {series[0]}", series[1]) if series else None


def parse_code(tokens: Tokens, index: int, codes: dict[str, str]) -> tuple[str, int] | None:
    """Return the longest of `codes` at `index` and its end, however its letters were spaced."""
    if (spoken := SPOKEN_CODES.match_at(tokens, index)) and spoken.value in codes.values():
        return spoken.value, spoken.end
    longest = None
    letters = ""
    for end, token in enumerate(tokens[index : index + MAX_CODE_TOKEN_COUNT], index + 1):
        letters += CODE_SYNONYMS.get(token.key, token.key).replace("-", "") or "-"
        if letters in codes:
            longest = (codes[letters], end)
    return longest


def read_provision(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "section eleven subsection two b" as "section 11(2)(b)"."""
    token = tokens[index]
    number = parse_digit_string(tokens, index + 1) if token.key in PROVISIONS else None
    if (
        number is None
        or is_quantity(tokens, index, number[0])
        or NON_PROVISIONS.match_before(tokens, index + 1)
    ):
        return None
    digits, end = number
    text = f"{token.text if token.is_capitalized else PROVISIONS[token.key]} {digits}"
    for word, template in (
        ("point", ".{}"),
        ("rule", ", rule {}"),
        ("subsection", "({})"),
        ("sub-section", "({})"),
        ("sub", "({})"),
    ):
        word_index = end if word == "point" else skip_key(tokens, end, ",")
        if get_key(tokens, word_index) == word and (
            part := parse_digit_string(tokens, skip_key(tokens, word_index + 1, "section"))
        ):
            text, end = text + template.format(part[0]), part[1]
    if text.endswith(")") and (letter_index := find_paragraph_letter(tokens, end)):
        text, end = f"{text}({tokens[letter_index].key})", letter_index + 1
    elif is_letter(get_key(tokens, end)) and tokens[end].key != "i" and get_key(tokens, end + 1) == "of":
        text, end = text + tokens[end].key.upper(), end + 1
    is_range = token.key.endswith("s") and get_key(tokens, end) in ("and", "to")
    if is_range and (last := parse_digit_string(tokens, end + 1)):
        text, end = f"{text} {tokens[end].key} {last[0]}", last[1]
    return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.PROVISION, text)])


def is_quantity(tokens: Tokens, index: int, digits: str) -> bool:
    """Return whether the number after the provision word at `index` is a sum or a duration."""
    number = parse_longest_number(tokens, index + 1)
    if number and (precedes_unit(tokens, number.end) or get_key(tokens, number.end) == "quarters"):
        return True
    if number and SUM_FOLLOWERS.match_at(tokens, number.end):
        return tokens[index].key in NOUN_PROVISIONS and get_key(tokens, index - 1) not in ("under", "to")
    is_round_sum = len(digits) > 2 and digits.endswith(("0", "5"))
    return is_round_sum and (
        tokens[index].key in NOUN_PROVISIONS
        or (get_key(tokens, index - 1) in DETERMINERS and digits.endswith("00"))
    )


def find_paragraph_letter(tokens: Tokens, index: int) -> int | None:
    letter_index = skip_key(tokens, index, "paragraph")
    letter, following = (get_key(tokens, letter_index), get_token(tokens, letter_index + 1))
    is_word = letter == "i" or (
        letter == "a" and not (following.is_boundary or following.key in FUNCTION_WORDS)
    )
    return letter_index if is_letter(letter) and not is_word else None


def read_reference(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "g a l slash twenty twenty six slash oh one one" as "GAL/2026/011"."""
    end = index
    while is_letter(get_key(tokens, end)) and end - index < MAX_CODE_TOKEN_COUNT:
        end += 1
    if end - index <= 1:
        return read_record_number(tokens, index)
    text = "".join(token.key for token in tokens[index:end]).upper()
    letters_end = end
    while (separator := parse_separator(tokens, end)) and (part := parse_digit_string(tokens, separator[1])):
        text, end = text + separator[0] + part[0], part[1]
    return create_reference(tokens, index, end, text) if end > letters_end else None


def read_record_number(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "twenty twenty four number one two three four p" as "2024 No. 1234 P"."""
    year = parse_year(tokens, index) if tokens[index].key.startswith(YEAR_PREFIXES) else None
    if year is None:
        return None
    link = RECORD_LINKS.match_at(tokens, year.end)
    number = parse_digit_string(tokens, link.end) if link else None
    if link is None or number is None:
        return None
    text = f"{int(year.value)}{link.value}{number[0]}"
    if suffix := parse_code(tokens, number[1], RECORD_SUFFIXES):
        return create_reference(tokens, index, suffix[1], f"{text} {suffix[0]}")
    return create_reference(tokens, index, number[1], text) if link.value == "/" else None


def create_reference(tokens: Tokens, start: int, end: int, text: str) -> Rewrite:
    key = text.replace(" No. ", "/").replace(" ", "").lower()
    return Rewrite(end, [Token(text, key, tokens[start].start, tokens[end - 1].end)])


def parse_separator(tokens: Tokens, index: int) -> tuple[str, int] | None:
    if get_key(tokens, index) == "dash":
        return "-", index + 1
    joiner = JOINERS.match_at(tokens, index)
    return (joiner.value, joiner.end) if joiner else None
