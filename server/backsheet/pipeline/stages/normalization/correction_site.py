"""The words on both sides of one correction cue, and the flags for the words that it removes."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field, replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.lexicon.word_classes import is_finite_verb
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.normalization.correction_cues import PAUSE_KEYS, Cue, is_pause_word
from backsheet.pipeline.stages.normalization.repairs import SUM_KINDS, VALUE_KINDS
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.sentences import find_sentence_end, find_sentence_start
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    create_sentence_end,
    get_key,
    has_charges,
    has_kind,
    strip_boundaries,
)

# A longer run with no punctuation is more than the speaker meant to retract.
MAX_RETRACTED_TOKEN_COUNT = 30
# How far back restated words may start, in tokens.
NEAR_DISTANCE = 4
FAR_DISTANCE = 14


@dataclass
class CorrectedText:
    tokens: list[Token] = field(default_factory=list)
    # The removed words to quote in a flag, by index in `tokens`. They are kept apart from the tokens so
    # that a later correction cannot remove the flag of an earlier one.
    removals: dict[int, list[Tokens]] = field(default_factory=lambda: defaultdict(list))

    def attach_flags(self) -> list[Token]:
        tokens = self.tokens or ([create_sentence_end(0)] if self.removals else [])
        removals: dict[int, list[Tokens]] = defaultdict(list)
        for index, parts in self.removals.items():
            removals[min(index, len(tokens) - 1)] += parts
        return [
            add_removal_flag(token, removals[index]) if index in removals else token
            for index, token in enumerate(tokens)
        ]


def add_removal_flag(token: Token, parts: list[Tokens]) -> Token:
    text = truncate_text(" … ".join(render_tokens(strip_boundaries(part)) for part in parts))
    message = f"“{text}” was taken out as a correction. Check that the right words went."
    code = FlagCode.UNCERTAIN_TEXT
    if token.uncertainty:
        code, message = token.uncertainty.code, f"{message} {token.uncertainty.message}"
    if any(has_charges(part) or has_kind(part, TokenKind.RATE) for part in parts):
        code = FlagCode.UNCERTAIN_AMOUNT
    return replace(token, uncertainty=Uncertainty(code, message))


class CorrectionSite:
    """Edits `output`, the corrected tokens before `cue`. Each edit returns where to resume in `tokens`."""

    def __init__(self, corrected: CorrectedText, tokens: Tokens, cue: Cue) -> None:
        self.output, self.tokens, self.cue = corrected.tokens, tokens, cue
        self._removals = corrected.removals
        end = len(self.output)
        # After a question, "sorry" may correct it, but "no" answers it.
        pause_keys = PAUSE_KEYS | {"?"} if tokens[cue.start].key == "sorry" else PAUSE_KEYS
        while end and (self.output[end - 1].key in pause_keys or is_pause_word(self.output, end - 1)):
            end -= 1
        # `before` is the sentence that is being corrected, and starts at `offset` in `output`.
        self.offset = max(find_sentence_start(self.output, end), end - MAX_RETRACTED_TOKEN_COUNT)
        self.before = self.output[self.offset : end]

    def get_restatement(self, start: int) -> Tokens:
        """Return the words of `tokens` from `start` to the end of their sentence."""
        window = self.tokens[start : start + MAX_RETRACTED_TOKEN_COUNT]
        return window[: find_sentence_end(window, 0)]

    def remove_from(self, index: int, resume_index: int, *, is_guess: bool) -> int:
        """`index` is relative to `before`. A guess is flagged, and so is a value that nothing replaces."""
        removed = self.output[self.offset + index :]
        del self.output[self.offset + index :]
        if is_guess or count_values(removed) - count_values(self.get_restatement(resume_index)):
            # The sentence after a finished correction may start another document.
            is_finished = bool(self.output) and self.tokens[resume_index - 1].ends_sentence
            self.flag_removal(removed, len(self.output) - is_finished)
        return resume_index

    def flag_removal(self, removed: Tokens, output_index: int) -> None:
        self._removals[output_index].append(removed)

    def skip_closing_comma(self, resume_index: int, comma_index: int) -> int:
        """The last comma of "Mr Walsh, sorry, Mr Welsh, agreed" only closes the correction."""
        if get_key(self.tokens, comma_index) != "," or not is_finite_verb(
            get_key(self.tokens, comma_index + 1)
        ):
            return resume_index
        self.output += self.tokens[resume_index:comma_index]
        return comma_index + 1


def count_values(tokens: Tokens) -> Counter[TokenKind]:
    """A sum counts as a number, because it is often restated without its currency."""
    kinds = (token.kind for token in tokens if token.kind in VALUE_KINDS)
    return Counter(TokenKind.NUMBER if kind in SUM_KINDS else kind for kind in kinds)
