"""The phrases that qualify a fee line and are not part of its description."""

from collections.abc import Iterator
from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.fee_note.figures import PER_UNIT, REFERENCE_CUES
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipient
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.matching.mentions import get_reference_text
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_token

VAT_PHRASES = load_phrases("fees.vat")
PAYEE_CUES = load_phrases("fees.payee_cues")
NOISE = load_phrases("fees.noise")
OUTLAY_WORDS = load_words("fees.outlay_words")
MAX_REFERENCE_TOKEN_COUNT = 6


class Modifier(NamedTuple):
    # "vat", "rate", "payee", "reference" or "noise".
    name: str
    start: int
    end: int
    value: str = ""


def parse_modifier(tokens: Tokens, index: int) -> Modifier | None:
    if get_token(tokens, index).kind is TokenKind.RATE:
        return Modifier("rate", index, index + 1)
    if vat := VAT_PHRASES.match_at(tokens, index):
        return Modifier("vat", *vat)
    payee_cue = PAYEE_CUES.match_at(tokens, index)
    if payee_cue and (payee := parse_recipient(tokens, payee_cue.end, allows_unknown=True)):
        return Modifier("payee", index, payee.end, payee.recipients[0].name)
    if reference := parse_reference(tokens, index):
        return reference
    noise = NOISE.match_at(tokens, index) or PER_UNIT.match_at(tokens, index)
    return Modifier("noise", index, noise.end) if noise else None


def parse_reference(tokens: Tokens, index: int) -> Modifier | None:
    cue = REFERENCE_CUES.match_at(tokens, index)
    if cue is None:
        return None
    end = cue.end
    while end - cue.end < MAX_REFERENCE_TOKEN_COUNT and is_reference_part(get_token(tokens, end)):
        end += 1
    value = "".join(get_reference_text(token) for token in tokens[cue.end : end])
    return Modifier("reference", index, end, value) if value else None


def is_reference_part(token: Token) -> bool:
    is_code = token.kind is TokenKind.WORD and (
        token.text.isupper() or bool(token.number) or any(map(str.isdigit, token.text))
    )
    return (is_code and token.key not in ("i", "vat")) or token.kind is TokenKind.NUMBER or token.key == "/"


def find_modifiers(tokens: Tokens) -> Iterator[Modifier]:
    index = 0
    while index < len(tokens):
        modifier = parse_modifier(tokens, index)
        if modifier:
            yield modifier
        index = modifier.end if modifier else index + 1
