"""The phrases that qualify a fee line and are not part of its description."""

from collections.abc import Iterator
from enum import StrEnum
from itertools import takewhile
from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.fee_note.vat_phrases import parse_vat_phrase
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipient
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.matching.mentions import get_reference_text
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, has_key

MODIFIER_PHRASES = load_phrases("fee_modifiers.kinds")
REVISION_CUES = load_phrases("fee_modifiers.kinds.revision")
PAYEE_CUES = load_phrases("fees.payee_cues")
REFERENCE_CUES = load_phrases("fees.reference_cues")
LABEL_WORDS = load_words("non_fees.label_words")
OUTLAY_WORDS = load_words("fees.outlay_words")
REMOVAL_VERBS = load_words("fee_modifiers.removal.verbs")
PHRASAL_REMOVAL_VERBS = load_words("fee_modifiers.removal.phrasal_verbs")
REMOVAL_PARTICLES = load_words("fee_modifiers.removal.particles")
OBJECT_OPENERS = load_words("fee_modifiers.removal.object_openers")
MAX_REFERENCE_TOKEN_COUNT = 6
MAX_OBJECT_TOKEN_COUNT = 5


class ModifierKind(StrEnum):
    RATE = "rate"
    VAT = "vat"
    OUTLAY = "outlay"
    PAYEE = "payee"
    REFERENCE = "reference"
    # The rest are the keys of the `kinds` table in fee_modifiers.toml.
    NOISE = "noise"
    PER_UNIT = "per_unit"
    TOTAL = "total"
    REVISION = "revision"
    REJECTION = "rejection"
    WAIVER = "waiver"


class Modifier(NamedTuple):
    kind: ModifierKind
    start: int
    end: int
    value: str = ""


def parse_modifier(tokens: Tokens, index: int) -> Modifier | None:
    if get_token(tokens, index).kind is TokenKind.RATE:
        return Modifier(ModifierKind.RATE, index, index + 1)
    if vat := parse_vat_phrase(tokens, index):
        return Modifier(ModifierKind.VAT, *vat)
    if get_key(tokens, index) in OUTLAY_WORDS:
        return Modifier(ModifierKind.OUTLAY, index, index + 1)
    payee_cue = PAYEE_CUES.match_at(tokens, index)
    if payee_cue and (payee := parse_recipient(tokens, payee_cue.end, allows_unknown=True)):
        return Modifier(ModifierKind.PAYEE, index, payee.end, payee.recipients[0].name)
    return (
        parse_reference(tokens, index) or parse_listed_phrase(tokens, index) or parse_removal(tokens, index)
    )


def parse_listed_phrase(tokens: Tokens, index: int) -> Modifier | None:
    phrase = MODIFIER_PHRASES.match_at(tokens, index)
    # "Application to amend the defence" describes work.
    if phrase is None or (get_key(tokens, index - 1), tokens[phrase.end - 1].key) == ("to", "the"):
        return None
    kind = ModifierKind(phrase.value)
    # The number of "day two," is not that of a list item.
    if tokens[index].kind is TokenKind.NUMBER and get_key(tokens, index - 1) in LABEL_WORDS:
        return None
    if kind is not ModifierKind.REJECTION:
        return Modifier(kind, index, phrase.end)
    has_figure = get_token(tokens, phrase.end).kind in (TokenKind.NUMBER, TokenKind.RATE)
    return Modifier(kind, index, phrase.end + 1) if has_figure else None


def parse_removal(tokens: Tokens, index: int) -> Modifier | None:
    """Match the verb of "scrap the travel" or "leave it out", but not of "motion to strike the defence"."""
    verb = get_key(tokens, index)
    if verb in REMOVAL_VERBS:
        is_removal = get_key(tokens, index + 1) in OBJECT_OPENERS
    else:
        is_removal = verb in PHRASAL_REMOVAL_VERBS and has_removal_particle(tokens[index + 1 :])
    if not is_removal or get_key(tokens, index - 1) in ("to", "dont", "not"):
        return None
    return Modifier(ModifierKind.WAIVER, index, index + 1)


def has_removal_particle(following: Tokens) -> bool:
    """Match "out the travel" and "the travel off", but not "€100 off" or "the VAT off"."""
    words = takewhile(
        lambda token: not (token.is_boundary or token.may_be_charge or token.key == "vat"),
        following[:MAX_OBJECT_TOKEN_COUNT],
    )
    return get_key(following, 0) in OBJECT_OPENERS | REMOVAL_PARTICLES and has_key(words, REMOVAL_PARTICLES)


def parse_reference(tokens: Tokens, index: int) -> Modifier | None:
    cue = REFERENCE_CUES.match_at(tokens, index)
    if cue is None:
        return None
    end = cue.end
    while end - cue.end < MAX_REFERENCE_TOKEN_COUNT and is_reference_part(get_token(tokens, end)):
        end += 1
    value = "".join(get_reference_text(token) for token in tokens[cue.end : end])
    return Modifier(ModifierKind.REFERENCE, index, end, value) if value else None


def is_reference_part(token: Token) -> bool:
    is_code = token.kind is TokenKind.WORD and (
        token.text.isupper() or bool(token.number) or any(map(str.isdigit, token.text))
    )
    return (is_code and token.key not in ("i", "vat")) or token.kind is TokenKind.NUMBER or token.key == "/"


def find_modifiers(tokens: Tokens, *kinds: ModifierKind) -> Iterator[Modifier]:
    """Yield the modifiers of `kinds`, or of every kind if none is given."""
    index = 0
    while index < len(tokens):
        modifier = parse_modifier(tokens, index)
        if modifier and (not kinds or modifier.kind in kinds):
            yield modifier
        index = modifier.end if modifier else index + 1


def collect_modifier_indexes(tokens: Tokens) -> set[int]:
    return {index for modifier in find_modifiers(tokens) for index in range(modifier.start, modifier.end)}
