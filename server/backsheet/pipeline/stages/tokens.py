"""The unit that every stage works on. A token keeps its offsets in the untouched transcript."""

from collections.abc import Container, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache

from backsheet.core.text import fold_text
from backsheet.documents.blocks import SourceSpan
from backsheet.documents.content import FlagCode

# Without its apostrophe, each of these would equal another word.
AMBIGUOUS_CONTRACTIONS = frozenset({"we'll", "we're", "we'd", "he'll", "she'll", "she'd"})
# A bare number below this is more likely a count or a label than a fee.
MIN_LIKELY_FEE = 50
SENTENCE_END_KEYS = frozenset(".?!")


class TokenKind(StrEnum):
    """In a lexicon phrase, a value matches any token of that kind."""

    WORD = "<word>"
    PUNCTUATION = "<punctuation>"
    LINE_BREAK = "<line>"
    PARAGRAPH_BREAK = "<paragraph>"
    HEADING = "<heading>"
    LIST_ITEM = "<item>"
    NUMBER = "<number>"
    MONEY = "<money>"
    RATE = "<rate>"
    DURATION = "<duration>"  # Hours and minutes.
    PERIOD = "<period>"  # Days, weeks, months and years.
    DATE = "<date>"
    TIME = "<time>"
    CITATION = "<citation>"
    PROVISION = "<provision>"
    PERSON = "<person>"
    OUT_OF_RANGE = "<out-of-range>"


LAYOUT_KINDS = frozenset(
    {TokenKind.LINE_BREAK, TokenKind.PARAGRAPH_BREAK, TokenKind.HEADING, TokenKind.LIST_ITEM}
)
BOUNDARY_KINDS = LAYOUT_KINDS | {TokenKind.PUNCTUATION, TokenKind.OUT_OF_RANGE}
CHARGE_KINDS = frozenset({TokenKind.MONEY, TokenKind.DURATION})
FIGURE_KINDS = frozenset({TokenKind.NUMBER, TokenKind.MONEY, TokenKind.RATE, TokenKind.DURATION})


@dataclass(frozen=True, slots=True)
class Uncertainty:
    """Becomes a review flag at the block that holds the token."""

    code: FlagCode
    message: str


@dataclass(frozen=True, slots=True)
class DateReadings:
    """A date with no year is `future` as a deadline and `past` as a work date."""

    future: date
    past: date
    has_month: bool = False


@dataclass(frozen=True, slots=True)
class Token:
    text: str
    # The source words, folded for matching.
    key: str
    start: int
    end: int
    kind: TokenKind = TokenKind.WORD
    # The amount, the hours of a DURATION, the unit count of a PERIOD or the level of a LIST_ITEM.
    number: Decimal = Decimal(0)
    dates: DateReadings | None = None
    # Whether the token is in the title or client name of a matter that the transcript mentions.
    is_party: bool = False
    # Whether it is in the name of one of that matter's contacts.
    is_contact: bool = False
    # Whether it is between written quotation marks, where no rule changes the wording.
    is_quoted: bool = False
    uncertainty: Uncertainty | None = None

    @property
    def is_boundary(self) -> bool:
        return self.kind in BOUNDARY_KINDS

    @property
    def ends_sentence(self) -> bool:
        return self.key in SENTENCE_END_KEYS if self.kind is TokenKind.PUNCTUATION else self.is_boundary

    @property
    def may_be_charge(self) -> bool:
        return self.kind in CHARGE_KINDS or (self.kind is TokenKind.NUMBER and self.number >= MIN_LIKELY_FEE)

    @property
    def is_capitalized(self) -> bool:
        return self.text[:1].isupper()


Tokens = Sequence[Token]

OUT_OF_RANGE_TOKEN = Token("", "", 0, 0, TokenKind.OUT_OF_RANGE)


@lru_cache(maxsize=65_536)
def create_key(text: str) -> str:
    lower_text = text.lower().replace("’", "'")
    return lower_text if lower_text in AMBIGUOUS_CONTRACTIONS or text == "→" else fold_text(text)


def get_token(tokens: Tokens, index: int) -> Token:
    return tokens[index] if 0 <= index < len(tokens) else OUT_OF_RANGE_TOKEN


def get_key(tokens: Tokens, index: int) -> str:
    return tokens[index].key if 0 <= index < len(tokens) else ""


def has_key(tokens: Iterable[Token], keys: Container[str]) -> bool:
    return any(token.key in keys for token in tokens)


def has_kind(tokens: Tokens, *kinds: TokenKind) -> bool:
    return any(token.kind in kinds for token in tokens)


def has_charges(tokens: Tokens) -> bool:
    return any(token.may_be_charge for token in tokens)


def list_keys(tokens: Tokens) -> list[str]:
    return [token.key for token in tokens]


def get_preceding(tokens: Tokens, index: int, count: int) -> Tokens:
    """Return up to `count` tokens that come directly before `index`."""
    return tokens[max(0, index - count) : max(0, index)]


def skip_key(tokens: Tokens, index: int, *keys: str) -> int:
    """Return the index after one optional token whose key is in `keys`."""
    return index + 1 if get_key(tokens, index) in keys else index


def get_span(tokens: Tokens) -> SourceSpan:
    return SourceSpan(start=min(token.start for token in tokens), end=max(token.end for token in tokens))


def count_words(tokens: Tokens) -> int:
    return sum(token.kind not in BOUNDARY_KINDS for token in tokens)


def strip_boundaries(tokens: Tokens) -> Tokens:
    word_indexes = [index for index, token in enumerate(tokens) if not token.is_boundary]
    return tokens[word_indexes[0] : word_indexes[-1] + 1] if word_indexes else []


def create_sentence_end(offset: int) -> Token:
    """Return a sentence boundary that has no text in the transcript."""
    return Token("", ".", offset, offset, TokenKind.PUNCTUATION)


def merge_tokens(
    tokens: Tokens, kind: TokenKind = TokenKind.WORD, text: str | None = None, number: Decimal = Decimal(0)
) -> Token:
    """Return one token that covers `tokens`. `text` defaults to their words."""
    return Token(
        text=" ".join(token.text for token in tokens) if text is None else text,
        key=" ".join(token.key for token in tokens),
        start=tokens[0].start,
        end=tokens[-1].end,
        kind=kind,
        number=number,
        is_party=any(token.is_party for token in tokens),
        is_contact=tokens[-1].is_contact,
        is_quoted=tokens[0].is_quoted,
        uncertainty=next((token.uncertainty for token in tokens if token.uncertainty), None),
    )
