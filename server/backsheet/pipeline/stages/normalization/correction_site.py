"""The words on both sides of one correction cue."""

from dataclasses import replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.normalization.correction_cues import PAUSE_KEYS, Cue
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.sentences import find_sentence_start
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    create_sentence_end,
    has_charges,
    has_kind,
    strip_boundaries,
)

# A longer run with no punctuation is more than the speaker meant to retract.
MAX_RETRACTED_TOKEN_COUNT = 30
# How far back restated words may start, in tokens.
NEAR_DISTANCE = 4
FAR_DISTANCE = 14


class CorrectionSite:
    """Edits `output`, the corrected tokens before `cue`. Each edit returns where to resume in `tokens`."""

    def __init__(self, output: list[Token], tokens: Tokens, cue: Cue) -> None:
        self.output, self.tokens, self.cue = output, tokens, cue
        end = len(output)
        # After a question, "sorry" may correct it, but "no" answers it.
        pause_keys = PAUSE_KEYS | {"?"} if tokens[cue.start].key == "sorry" else PAUSE_KEYS
        while end and output[end - 1].key in pause_keys:
            end -= 1
        # `before` is the sentence that is being corrected, and starts at `offset` in `output`.
        self.offset = max(find_sentence_start(output, end), end - MAX_RETRACTED_TOKEN_COUNT)
        self.before = output[self.offset : end]

    def remove_from(self, index: int, resume_index: int) -> int:
        """`index` is relative to `before`."""
        del self.output[self.offset + index :]
        return resume_index

    def remove_with_flag(self, index: int, resume_index: int) -> int:
        """Use this where the extent of the correction is a guess."""
        removed = self.output[self.offset + index :]
        self.output[self.offset + index :] = self.tokens[resume_index : resume_index + 1]
        if not self.output:
            self.output.append(create_sentence_end(self.tokens[-1].end))
        self.flag_removal(removed)
        return resume_index + 1

    def flag_removal(self, removed: Tokens) -> None:
        """Quote `removed` in a flag on the last token of `output`."""
        has_amount = has_charges(removed) or has_kind(removed, TokenKind.RATE)
        text = truncate_text(render_tokens(strip_boundaries(removed)))
        uncertainty = Uncertainty(
            FlagCode.UNCERTAIN_AMOUNT if has_amount else FlagCode.UNCERTAIN_TEXT,
            f"“{text}” was taken out as a correction. Check that the right words went.",
        )
        self.output[-1] = replace(self.output[-1], uncertainty=uncertainty)
