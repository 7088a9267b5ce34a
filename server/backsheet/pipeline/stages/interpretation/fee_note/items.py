"""Divides a fee note's words among its figures."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from backsheet.pipeline.stages.interpretation.fee_note.lead_ins import find_item_start
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    OUTLAY_WORDS,
    ModifierKind,
    find_modifiers,
    parse_modifier,
)
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    has_billable_word,
    has_description,
    is_edge_word,
    is_phrase_word,
)
from backsheet.pipeline.stages.lexicon.word_classes import (
    EXPENSE_WORDS,
    FUNCTION_WORDS,
    PREPOSITIONS,
    WORK_WORDS,
)
from backsheet.pipeline.stages.sentences import Sentence, is_punctuated
from backsheet.pipeline.stages.tokens import (
    CHARGE_KINDS,
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_token,
    skip_key,
)

STRONG_SEPARATORS = (";", "+", "plus", "then", "also")
CONTINUATION_WORDS = PREPOSITIONS | {"(", "which", "that", "thats", "so", "but"}
SEPARATORS = (*STRONG_SEPARATORS, ",", "and", "&", "but")
# After a separator, a modifier of one of these kinds introduces the next figure.
LEADING_KINDS = (ModifierKind.NOISE, ModifierKind.TOTAL)


@dataclass
class FeeItem:
    before: Tokens
    # A MONEY or DURATION token.
    charge: Token
    after: Tokens
    starts_sentence: bool
    # The sentence with no figure that comes directly before the item.
    context: Tokens = ()
    # The sentences between this item and the next that add no line.
    remarks: list[Tokens] = field(default_factory=list)

    @property
    def tokens(self) -> list[Token]:
        return [*self.before, self.charge, *self.after]

    @property
    def has_description(self) -> bool:
        return has_description(self.before) or has_description(self.after)


def split_items(sentences: Sequence[Sentence]) -> tuple[list[Tokens], list[FeeItem]]:
    """Return the sentences before the first figure, and the items."""
    introduction: list[Tokens] = []
    items: list[FeeItem] = []
    for sentence in sentences:
        remarks = items[-1].remarks if items else introduction
        sentence_items = split_sentence(sentence.tokens)
        if not sentence_items:
            remarks.append(sentence.tokens)
            continue
        sentence_items[0].context = select_context(remarks)
        has_punctuation = is_punctuated(sentence.tokens, len(sentence.tokens))
        for item in sentence_items:
            if start := find_item_start(item.before, is_punctuated=has_punctuation):
                remarks.append(item.before[:start])
                item.before, item.starts_sentence = item.before[start:], True
            items.append(item)
            remarks = item.remarks
    return introduction, items


def select_context(remarks: list[Tokens]) -> Tokens:
    """Return the last remark that names work, or the last one. Work that is waived describes no line."""
    candidates = [remark for remark in remarks if not any(find_modifiers(remark, ModifierKind.WAIVER))]
    return next(filter(has_billable_word, reversed(candidates)), candidates[-1] if candidates else ())


def split_sentence(tokens: Tokens) -> list[FeeItem]:
    charge_indexes = [index for index, token in enumerate(tokens) if token.kind in CHARGE_KINDS]
    limits = [*charge_indexes, len(tokens), len(tokens)]
    items: list[FeeItem] = []
    start = 0
    for position, index in enumerate(charge_indexes):
        next_index, following_index = limits[position + 1], limits[position + 2]
        before, gap = tokens[start:index], tokens[index + 1 : next_index]
        is_last = next_index == len(tokens)
        length = (
            len(gap)
            if is_last
            else find_item_end(before, tokens[index], gap, tokens[next_index + 1 : following_index])
        )
        items.append(FeeItem(before, tokens[index], gap[:length], starts_sentence=not items))
        start = index + 1 + length
    return items


def find_item_end(before: Tokens, charge: Token, gap: Tokens, next_gap: Tokens) -> int:
    """Return how many tokens of `gap`, which lies between two figures, belong to the first."""
    start = skip_modifiers(before, charge, gap)
    separators = [
        index
        for index in range(start, len(gap))
        if gap[index].key in SEPARATORS and not parse_modifier(gap, index)
    ]
    strong_separator = next((index for index in separators if gap[index].key in STRONG_SEPARATORS), None)
    # In "…, chronology + cast list", the comma has already started the next item.
    if strong_separator is not None and (gap[start].key, gap[strong_separator].key) != (",", "+"):
        return strong_separator
    if has_description(before):
        end = find_continuation_end(gap, start, separators)
        return end + skip_modifiers(before, charge, gap[end:])
    is_next_described_after = get_key(next_gap, 0) == "for" or has_description(next_gap[:4])
    end = find_description_end(gap, start, separators, is_next_described_after=is_next_described_after)
    return end + skip_modifiers(gap[:end], charge, gap[end:])


def find_continuation_end(gap: Tokens, start: int, separators: list[int]) -> int:
    """The description came before the figure, but may go on after it: "… for the second day"."""
    key = get_key(gap, skip_key(gap, start, ","))
    is_punctuated = start not in separators and any(
        gap[index].key == "," and has_description(gap[index:]) for index in separators
    )
    if not (key in CONTINUATION_WORDS or get_token(gap, start).dates or is_punctuated):
        return start
    # The next item needs words of its own.
    candidates = [index for index in separators if has_description(gap[index:])] or separators
    return next((index for index in candidates if index > start), start)


def find_description_end(
    gap: Tokens, start: int, separators: list[int], *, is_next_described_after: bool
) -> int:
    """The description comes after the figure, and the next item's may follow it in `gap`."""
    if separators and is_next_described_after and not has_description(gap[separators[-1] :]):
        return separators[-1]
    if candidates := [
        index for index in separators if has_description(gap[:index]) and has_description(gap[index:])
    ]:
        return next((index for index in candidates if gap[index].key == ","), candidates[0])
    if separators and (gap[separators[0]].key != "and" or not has_description(gap[: separators[0]])):
        return separators[0]
    return len(gap) if is_next_described_after else find_last_phrase_start(gap, start)


def skip_modifiers(before: Tokens, charge: Token, gap: Tokens) -> int:
    """Return the end of the modifiers that directly follow a figure and belong to it."""
    index = end = 0
    while index < len(gap):
        token, modifier = gap[index], parse_modifier(gap, index)
        if modifier is None:
            if token.key in STRONG_SEPARATORS or not is_edge_word(token):
                break
            end += index == end and token.key in (")", "flat", "fixed", "agreed")
            index += 1
        elif (
            modifier.kind is ModifierKind.REVISION
            or (modifier.kind in LEADING_KINDS and index > end)
            or (modifier.kind is ModifierKind.OUTLAY and not is_trailing_outlay(before, charge, gap, index))
        ):
            break
        else:
            is_vat = modifier.kind is ModifierKind.VAT
            index = end = skip_vat_target(before, gap, modifier.end) if is_vat else modifier.end
    return end


def skip_vat_target(before: Tokens, gap: Tokens, index: int) -> int:
    """Skip the end of "no VAT on the parking", if the parking is this item."""
    if get_key(gap, index) not in ("on", "for", "to"):
        return index
    own_keys = {token.key for token in before} - FUNCTION_WORDS | {"it", "that", "this", "one"}
    start = end = skip_key(gap, index + 1, "the")
    while get_key(gap, end) in own_keys:
        end += 1
    return end if end > start else index


def is_trailing_outlay(before: Tokens, charge: Token, gap: Tokens, index: int) -> bool:
    """Tell "train fare €48, outlay" from "brief fee €900, outlay, stamp duty €20"."""
    if charge.kind is TokenKind.DURATION or (
        not has_description(gap[index + 1 :]) and not parse_modifier(gap, skip_key(gap, index + 1, ","))
    ):
        return False
    earlier_keys = {token.key for token in gap[:index]}
    if earlier_keys & {"as", "thats", "is", "("}:
        return True
    keys = {token.key for token in before}
    return (
        "and" not in earlier_keys
        and keys.isdisjoint(OUTLAY_WORDS)
        and (keys.isdisjoint(WORK_WORDS) or not keys.isdisjoint(EXPENSE_WORDS))
    )


def find_last_phrase_start(gap: Tokens, start: int) -> int:
    """Split unpunctuated "drafting the defence consultation" before its last kind of work."""
    work_indexes = [index for index in range(start, len(gap)) if gap[index].key in BILLABLE_WORDS]
    if not work_indexes:
        return start
    index = next(
        (
            index
            for index in reversed(work_indexes)
            if gap[index].key.endswith("ing") and index > work_indexes[0]
        ),
        work_indexes[-1],
    )
    while (
        index > start
        and is_phrase_word(gap[index - 1])
        and gap[index - 1].key not in BILLABLE_WORDS
        and get_key(gap, index - 2) not in FUNCTION_WORDS
    ):
        index -= 1
    return (
        index if has_billable_word(gap[:index]) and get_key(gap, index - 1) not in FUNCTION_WORDS else start
    )
