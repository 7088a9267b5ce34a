"""A fee line while its figure, rate and VAT treatment are being worked out."""

from dataclasses import dataclass, field
from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import has_billable_word
from backsheet.pipeline.stages.interpretation.fee_note.vat_phrases import VatTreatment
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import EXPENSE_WORDS
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, has_key

DEFAULT_DESCRIPTION = "Professional fee"
PURCHASE_WORDS = EXPENSE_WORDS | load_words("fees.purchase_verbs")
PROBABLE_OUTLAY = load_phrases("fees.probable_outlay")
MAX_CORRECTION_FACTOR = 2


@dataclass(eq=False)
class FeeEntry:
    item: FeeItem
    # The figure of `item`, or the one that replaced it.
    charge: Token
    description: str
    rate: Decimal | None = None
    vat_treatment: VatTreatment | None = None
    is_waived: bool = False
    is_waiver_doubtful: bool = False
    # Each becomes an uncertain_amount flag at the line. "{quote}" stands for `charge`.
    warnings: list[str] = field(default_factory=list)

    @property
    def is_hourly(self) -> bool:
        return self.charge.kind is TokenKind.DURATION

    @property
    def is_probable_outlay(self) -> bool:
        return bool(PROBABLE_OUTLAY.find_first(self.item.tokens))

    @property
    def is_expense(self) -> bool:
        return not self.is_hourly and (has_key(self.item.tokens, PURCHASE_WORDS) or self.is_probable_outlay)

    @property
    def is_work(self) -> bool:
        return self.is_hourly or (not self.is_expense and has_billable_word(self.item.tokens))

    def resembles(self, figure: Token) -> bool:
        """Return whether `figure` is close enough to `charge` to be a correction of it."""
        low, high = sorted((figure.number, self.charge.number))
        is_described = self.description != DEFAULT_DESCRIPTION
        return is_described and figure.kind is self.charge.kind and low < high <= low * MAX_CORRECTION_FACTOR


@dataclass
class FeeNoteState:
    """What the rules have made of a dictation so far. Each rule records the tokens that it used."""

    # The sentences before the first figure.
    introduction: list[Tokens]
    entries: list[FeeEntry] = field(default_factory=list)
    # Figures that only restate a line's fee or the total.
    stated_totals: list[Token] = field(default_factory=list)
    # Transcript offsets of the tokens that a rule applied, and of those that describe a line.
    used_offsets: set[int] = field(default_factory=set)
    description_offsets: set[int] = field(default_factory=set)

    def mark_used(self, tokens: Tokens) -> None:
        self.used_offsets.update(token.start for token in tokens)

    def is_accounted_for(self, token: Token) -> bool:
        return token.start in self.used_offsets or token.start in self.description_offsets
