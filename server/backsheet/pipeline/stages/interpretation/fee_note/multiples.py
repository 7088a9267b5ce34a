"""Fees that are charged several times: "two refreshers at €1,000 each" and "80 miles at 45p"."""

from dataclasses import dataclass
from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.figures import (
    COUNT_NOUNS,
    LABEL_WORDS,
    PER_UNIT,
    RATE_LINKS,
)
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.rendering import capitalize_first
from backsheet.pipeline.stages.tokens import Token, TokenKind, get_key, get_token, has_key, skip_key

MEASURED_NOUNS = load_words("fees.measured_nouns")
TIMES_SIGNS = ("x", "×", "times", "*")
MAX_REPEATED_LINE_COUNT = 20


@dataclass(frozen=True)
class Multiple:
    count_token: Token
    # Whether the dictation says "each" or the like, so that the sum cannot be the total.
    is_explicit: bool
    has_measured_noun: bool = False

    @property
    def count(self) -> Decimal:
        return self.count_token.number

    @property
    def is_measured(self) -> bool:
        """A measured quantity is one line. Any other is a line each, so that each can have its date."""
        return self.has_measured_noun or self.count > MAX_REPEATED_LINE_COUNT or bool(self.count % 1)

    def describe_one(self, description: str) -> str:
        """Turn "Two refreshers" into "Refresher"."""
        count_word = self.count_token.key.split()[0]
        words = [word for word in description.split() if word.lower() not in (count_word, *TIMES_SIGNS)]
        singular_words = [
            word.removesuffix("s") if word.lower() in COUNT_NOUNS | {"days"} else word for word in words
        ]
        return capitalize_first(" ".join(singular_words).strip(","))


def find_multiple(item: FeeItem) -> Multiple | None:
    before, after = item.before, item.after
    if (
        get_key(after, 0) in TIMES_SIGNS
        and get_token(after, 1).kind in (TokenKind.NUMBER, TokenKind.PERIOD)
        and after[1].number > 1
    ):
        return Multiple(after[1], is_explicit=True)
    is_explicit = (
        bool(PER_UNIT.match_at(after, skip_key(after, 0, ",")))
        or get_key(after, 0) == "a day"
        or has_key(before, ("each", *TIMES_SIGNS))
    )
    for tokens in (before, after if is_explicit else []):
        for index, token in enumerate(tokens):
            noun_keys = {following.key for following in tokens[index + 1 : index + 4]}
            is_count = (
                token.kind in (TokenKind.NUMBER, TokenKind.PERIOD)
                and token.number > 1
                and get_key(tokens, index - 1) not in LABEL_WORDS
            )
            is_priced = get_key(before, len(before) - 1) in RATE_LINKS and (
                noun_keys & COUNT_NOUNS or token.key.endswith("days")
            )
            if is_count and (is_explicit or is_priced or "refreshers" in noun_keys):
                has_measured_noun = bool(noun_keys & MEASURED_NOUNS)
                return Multiple(token, is_explicit or has_measured_noun, has_measured_noun)
    return None
