"""Looks at the words that no rule used. Any that could change a fee become a warning."""

import re
from collections.abc import Iterator

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import has_billable_word
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry
from backsheet.pipeline.stages.interpretation.fee_note.figures import LABEL_WORDS, PER_UNIT
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import find_modifiers
from backsheet.pipeline.stages.interpretation.fee_note.multiples import find_multiple
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, FUNCTION_WORDS
from backsheet.pipeline.stages.tokens import (
    FIGURE_KINDS,
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_key,
    has_kind,
)

ADJUSTMENT_CUES = load_phrases("fees.adjustment_cues")
DOUBT_CUES = load_phrases("fees.doubt_cues")
VAGUE_TIMES = load_phrases("fees.vague_times")
FRACTION_WORDS = load_words("fees.fraction_words")
# "1:30" and "2-3hrs".
UNREAD_FIGURE_PATTERN = re.compile(r"[€£]?[0-9.,]+[:x-][0-9.,]+[a-z]{0,5}|[€£].+")


def list_residue_warnings(entry: FeeEntry, following: FeeEntry | None) -> Iterator[str]:
    item = entry.item
    if any(
        has_adjustment(tokens, is_introduction=False) or has_unused_number(tokens)
        for tokens in (item.tokens, *item.remarks)
    ):
        yield "Something said here may change “{quote}”, and was not applied. Check this line."
    is_plural = PER_UNIT.find_first(item.after[:2]) or has_key(item.tokens, ("refreshers", "a day"))
    if is_plural and not find_multiple(item):
        yield "“{quote}” was charged once. Check whether that is right."
    if has_unpriced_work(entry, following):
        yield "Work was mentioned here with no fee or time. Check whether a line is missing."


def has_unpriced_work(entry: FeeEntry, following: FeeEntry | None) -> bool:
    item = entry.item
    describes_following = following.item.context if following and not following.item.has_description else None
    candidates = [remark for remark in item.remarks if remark is not describes_following]
    if has_billable_word(item.before):
        candidates += [
            item.after[index:]
            for index, token in enumerate(item.after)
            if token.key in ("and", "plus", "+", ";")
        ][:1]
    has_two_fees = {"brief", "refresher"} <= {token.key for token in item.tokens}
    is_vague = entry.is_hourly and bool(VAGUE_TIMES.find_first(item.tokens))
    return (
        has_two_fees
        or is_vague
        or any(has_billable_word(tokens) and not any(find_modifiers(tokens)) for tokens in candidates)
    )


def has_unused_number(tokens: Tokens) -> bool:
    modifier_indexes = {
        index for modifier in find_modifiers(tokens) for index in range(modifier.start, modifier.end)
    }
    return any(
        is_unused_number(tokens, index) for index in range(len(tokens)) if index not in modifier_indexes
    )


def is_unused_number(tokens: Tokens, index: int) -> bool:
    """A number is accounted for if it labels or counts something: "day two", "three folders"."""
    token, previous, following = tokens[index], get_token(tokens, index - 1), get_token(tokens, index + 1)
    if token.kind is TokenKind.WORD:
        is_fraction = token.key in FRACTION_WORDS and following.key not in ("day", "a day")
        return is_fraction or (
            token.uncertainty is None and bool(UNREAD_FIGURE_PATTERN.fullmatch(token.text))
        )
    if (
        token.kind is not TokenKind.NUMBER
        or previous.key in LABEL_WORDS | {"x", "×", "last", "those"}
        or token.number > 1900
    ):
        return False
    is_pronoun = token.key == "one" and (
        previous.key in DETERMINERS or get_key(tokens, index - 2) in DETERMINERS
    )
    return not is_pronoun and (
        following.is_boundary or following.key in FUNCTION_WORDS or following.kind in FIGURE_KINDS
    )


def has_adjustment(tokens: Tokens, *, is_introduction: bool) -> bool:
    if any(token.text.endswith("%") for token in tokens) and not has_key(tokens, {"vat"}):
        return True
    has_rate = any(token.kind is TokenKind.RATE and token.number > 0 for token in tokens)
    cue_keys = [
        tokens[cue.start].key
        for cue in ADJUSTMENT_CUES.find_all(tokens)
        if not (has_rate and get_key(tokens, cue.end) == "rate")
    ]
    if is_introduction:
        # Before the first figure, there is nothing for a correction to correct.
        return any(
            key.startswith(("discount", "reduc", "cap", "half", "double", "uplift")) for key in cue_keys
        )
    has_subject = has_billable_word(tokens) or has_kind(tokens, *FIGURE_KINDS)
    return bool(cue_keys or (has_subject and DOUBT_CUES.find_first(tokens)))
