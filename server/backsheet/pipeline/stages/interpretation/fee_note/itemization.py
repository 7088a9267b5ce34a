"""Decides whether each figure starts a line, changes an earlier one or restates a total."""

from decimal import Decimal
from itertools import compress

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import (
    NEUTRAL_WORDS,
    has_billable_word,
    has_description,
    list_narration,
    render_description,
    select_description,
    split_clauses,
)
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.figures import CHARGING_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    OUTLAY_WORDS,
    ModifierKind,
    find_modifiers,
)
from backsheet.pipeline.stages.interpretation.fee_note.rate_figures import FIXED_FEE_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.revisions import (
    ADDITION_WORDS,
    apply_revision,
    list_cue_tokens,
)
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    MAX_CLAUSE_TOKEN_COUNT,
    MAX_ENTRY_DISTANCE,
    collect_stems,
)
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.tokens import TokenKind, count_words, get_key, has_key, list_keys

RESTATEMENT_WORDS = load_words("fees.restatement_words")
DEFAULT_DESCRIPTION = "Professional fee"
UNCLEAR_WORK = "It was not clear what “{quote}” is for."


def add_item(item: FeeItem, state: FeeNoteState, rates: set[Decimal]) -> None:
    """`rates` holds every hourly rate that a line could have."""
    if not state.entries:
        add_described_entry(item, state)
    elif not apply_revision(item, state):
        add_later_item(item, state, rates)


def add_later_item(item: FeeItem, state: FeeNoteState, rates: set[Decimal]) -> None:
    previous = state.entries[-1]
    is_total = any(find_modifiers(item.tokens, ModifierKind.TOTAL))
    is_product = list_keys(item.before or previous.item.after[-1:]) == ["="]
    is_described = (item.has_description and not is_product) or has_key(item.tokens, OUTLAY_WORDS)
    if is_described or (has_description(item.context) and not is_total):
        add_described_entry(item, state)
    elif is_fee_for_hours(item, previous, rates) and not is_total:
        replace_hours_with_fee(item, previous, state)
    elif is_total or has_key(item.before, RESTATEMENT_WORDS) or item.charge.kind is not previous.charge.kind:
        state.stated_totals.append(item.charge)
        previous.item.remarks += [item.tokens, *item.remarks]
    else:
        add_repeated_entry(item, previous, state)


def add_described_entry(item: FeeItem, state: FeeNoteState) -> None:
    phrases = select_description(item.before, item.after, item.context)
    words = [token for phrase in phrases for token in phrase]
    default_description = "Outlay" if has_key(item.tokens, OUTLAY_WORDS) else DEFAULT_DESCRIPTION
    entry = FeeEntry(item, item.charge, render_description(phrases) or default_description)
    if may_repeat_line(entry, state):
        entry.warnings.append("This work is on an earlier line too. Check that both should be charged.")
    if not is_evidently_fee(item):
        entry.warnings.append("“{quote}” was charged. Check that it is yours to charge.")
    # In "reviewing four hours of CCTV, six hours", the first figure is part of a description.
    if state.entries and (
        get_key(item.before, 0) == "of" or state.entries[-1].description == DEFAULT_DESCRIPTION
    ):
        state.entries[-1].warnings.append(UNCLEAR_WORK)
    state.description_offsets.update(token.start for token in words)
    state.mark_used([item.charge])
    state.entries.append(entry)


def is_evidently_fee(item: FeeItem) -> bool:
    """Match "the motion was €500", "mark it at €500" and "IRH €500", but not "the car was €500"."""
    if has_key(item.tokens, CHARGING_WORDS) or count_words(item.tokens) == 1:
        return True
    *_, clause = split_clauses(item.before[-MAX_CLAUSE_TOKEN_COUNT:])
    narration = {token.key for token in compress(clause, list_narration(clause))}
    # In "the judge kept us waiting two hours", somebody else did something.
    if narration - NEUTRAL_WORDS and narration.isdisjoint(("i", "ive", "we")):
        return False
    is_list_item = item.has_description and not narration
    return is_list_item or has_billable_word(item.tokens) or item.charge.kind is TokenKind.DURATION


def may_repeat_line(entry: FeeEntry, state: FeeNoteState) -> bool:
    """Return whether nothing tells the work of `entry` from that of an earlier line."""
    tokens = entry.item.tokens
    if has_key(tokens, ADDITION_WORDS) or any(token.dates for token in tokens):
        return False
    stems = collect_stems(entry.description)
    return bool(stems) and any(
        stems <= collect_stems(other.description) for other in state.entries[-MAX_ENTRY_DISTANCE:]
    )


def is_fee_for_hours(item: FeeItem, previous: FeeEntry, rates: set[Decimal]) -> bool:
    """Match the sum in "mediation, six hours, €2,000", unless it is what those hours come to."""
    if not previous.is_hourly or item.charge.kind is not TokenKind.MONEY:
        return False
    is_product = any(previous.charge.number * rate == item.charge.number for rate in rates)
    return has_key(item.tokens, FIXED_FEE_WORDS) or not (
        is_product or has_key(item.before, RESTATEMENT_WORDS)
    )


def replace_hours_with_fee(item: FeeItem, entry: FeeEntry, state: FeeNoteState) -> None:
    if not has_key(item.tokens, FIXED_FEE_WORDS | {"agreed"}):
        entry.warnings.append(f"“{{quote}}” was taken as the whole fee for “{entry.charge.text}”.")
    entry.description += f" ({entry.charge.text})"
    entry.charge = item.charge
    entry.item.remarks += [item.tokens, *item.remarks]
    state.mark_used([item.charge, *list_cue_tokens(item.tokens)])


def add_repeated_entry(item: FeeItem, previous: FeeEntry, state: FeeNoteState) -> None:
    """Give the last figure of "reading, two hours on Monday and three on Tuesday" the same work."""
    entry = FeeEntry(item, item.charge, previous.description)
    if previous.description != DEFAULT_DESCRIPTION and not any(token.dates for token in item.tokens):
        entry.warnings.append(UNCLEAR_WORK)
    state.mark_used([item.charge])
    state.entries.append(entry)
