"""Words that were spelled out: "that's K-E-O-G-H" and "d p p"."""

import re
from dataclasses import replace

from rapidfuzz import fuzz

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.tokens import Token, Tokens, get_key, has_key, skip_key

SPELLING_CUES = load_phrases("commands.spelling_cues")
ACRONYMS = load_words("terms.acronyms")
SPELLED_TOKEN_PATTERN = re.compile(r"(?:[a-z]|double|apostrophe|fada|mc(?=-))(?:-(?:[a-z]|double|fada))*")
DOUBLE_LETTER_PATTERN = re.compile(r"double-([a-z])")
SILENT_PART_PATTERN = re.compile(r"apostrophe|fada|-")
ONE_LETTER_WORDS = ("a", "i")
MIN_SPELLED_LENGTH = 3
MAX_SPELLED_LENGTH = 30
# How far before the spelling the name itself may be, in tokens.
NAME_SEARCH_DISTANCE = 5
MIN_NAME_SIMILARITY = 50


def apply_spellings(tokens: Tokens) -> list[Token]:
    """Remove each spelling, and use it for the name before it wherever that name occurs."""
    output: list[Token] = []
    spellings: dict[str, str] = {}
    index = 0
    while index < len(tokens):
        cue = SPELLING_CUES.match_at(tokens, index)
        readings = list_letter_readings(tokens, skip_key(tokens, cue.end, ",") if cue else index)
        spelling = (
            match_spelling(output[-NAME_SEARCH_DISTANCE:], readings, has_cue=bool(cue)) if readings else None
        )
        if spelling is None:
            output.append(tokens[index])
            index += 1
            continue
        name, letters, end = spelling
        spellings[name.key] = name.text if name.key == letters else letters
        if output[-1].key in (",", "(", "-", "."):
            opener = output.pop()
            end = skip_key(tokens, end, {"(": ")", "-": "-"}.get(opener.key, "\0"))
        index = end
    return [
        respell_token(token, spellings[token.key]) if token.key in spellings else token for token in output
    ]


def respell_token(token: Token, spelling: str) -> Token:
    if spelling == token.text:
        return replace(token, text=capitalize_name(spelling))
    return replace(
        token, text=capitalize_name(spelling), key=spelling.lower() if spelling.islower() else token.key
    )


def capitalize_name(name: str) -> str:
    if not name.islower():
        return name
    stem, suffix = (name[:-2], name[-2:]) if name.endswith(("'s", "’s")) else (name, "")
    return ("Mc" + stem[2:].title() if stem.startswith("mc") else stem.title()) + suffix


def list_letter_readings(tokens: Tokens, index: int) -> list[tuple[str, int]]:
    """Return `(letters, end)` for the run at `index`, with and without a final "a" or "i"."""
    readings: list[tuple[str, int]] = []
    letters = spoken = ""
    while len(letters) < MAX_SPELLED_LENGTH and SPELLED_TOKEN_PATTERN.fullmatch(get_key(tokens, index)):
        spoken += f"{tokens[index].key}-"
        letters = SILENT_PART_PATTERN.sub("", DOUBLE_LETTER_PATTERN.sub(r"\1\1", spoken))
        index += 1
        readings.append((letters, index))
    if len(letters) < MIN_SPELLED_LENGTH or letters.endswith("double"):
        return []
    return readings[:-3:-1] if letters.endswith(ONE_LETTER_WORDS) else readings[-1:]


def is_letter(key: str) -> bool:
    return len(key) == 1 and key.isalpha()


def match_spelling(
    recent: Tokens, readings: list[tuple[str, int]], *, has_cue: bool
) -> tuple[Token, str, int] | None:
    """Return the token in `recent` that one of `readings` spells, with that reading."""
    pairs = [
        (token, letters, end) for token in reversed(recent) if len(token.key) > 1 for letters, end in readings
    ]
    if not pairs or readings[0][0] in ACRONYMS:
        return None
    best = max(pairs, key=lambda pair: fuzz.ratio(pair[0].key, pair[1]))
    similarity = fuzz.ratio(best[0].key, best[1])
    if has_cue and similarity >= MIN_NAME_SIMILARITY:
        return best
    if has_cue:
        return None if pairs[0][0].key in FUNCTION_WORDS else pairs[0]
    return best if best[0] is pairs[0][0] and similarity > MIN_NAME_SIMILARITY else None


def join_initials(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "d p p" as "DPP". A lone "v" and the words "a" and "I" are not initials."""
    end = index
    while is_letter(get_key(tokens, end)) and end - index < MAX_SPELLED_LENGTH:
        end += 1
    # As in "2.5 h x 200".
    is_product = get_key(tokens, index - 1)[-1:].isdigit() and has_key(tokens[index:end], {"x"})
    if end - index <= 1 or is_product:
        return None
    letters = "".join(token.key for token in tokens[index:end])
    initials = next(
        (letters[:length] for length in range(len(letters), 1, -1) if letters[:length] in ACRONYMS), None
    )
    if initials is None and not letters.startswith(ONE_LETTER_WORDS):
        initials = letters.partition("v")[0].rstrip("ai")
    if initials is None or len(initials) <= 1:
        return None
    end = index + len(initials)
    return Rewrite(end, [Token(initials.upper(), initials, tokens[index].start, tokens[end - 1].end)])
