"""Decides whether each figure starts a line, changes an earlier one or restates a total."""

import re
from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import (
    render_description,
    select_description,
)
from backsheet.pipeline.stages.interpretation.fee_note.entries import (
    DEFAULT_DESCRIPTION,
    FeeEntry,
    FeeNoteState,
)
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    OUTLAY_WORDS,
    ModifierKind,
    find_modifiers,
)
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import has_description
from backsheet.pipeline.stages.interpretation.fee_note.plausibility import (
    casts_doubt_on_previous,
    list_entry_warnings,
)
from backsheet.pipeline.stages.interpretation.fee_note.rate_figures import FIXED_FEE_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.revisions import (
    apply_revision,
    get_adjustment_sign,
    list_cue_tokens,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.tokens import Token, TokenKind, has_key, has_kind, list_keys

RESTATEMENT_WORDS = load_words("fees.restatement_words")
INCLUSION_CUES = load_phrases("fees.inclusion_cues")
PRICING_CUES = load_phrases("fees.pricing_cues")
WEEKDAY_PATTERN = re.compile(r"(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day")
UNCLEAR_WORK = "It was not clear what “{quote}” is for."


def add_item(item: FeeItem, state: FeeNoteState, rates: set[Decimal]) -> None:
    """`rates` holds every hourly rate that a line could have."""
    if not state.entries:
        add_described_entry(item, state)
    elif not apply_revision(item, state):
        add_later_item(item, state, rates)


def add_later_item(item: FeeItem, state: FeeNoteState, rates: set[Decimal]) -> None:
    previous = state.entries[-1]
    is_product = list_keys(item.before or previous.item.after[-1:]) == ["="]
    is_total = any(find_modifiers(item.tokens, ModifierKind.TOTAL)) or has_key(item.before[-1:], {"vat"})
    has_rate = item.charge.kind is TokenKind.DURATION and has_kind(item.after, TokenKind.RATE)
    is_described = (item.has_description and not is_product) or has_key(item.tokens, OUTLAY_WORDS)
    is_restatement = is_total or is_product or has_key(item.before, RESTATEMENT_WORDS)
    if get_adjustment_sign(item) < 0 or is_included_in_fee(item, previous.item):
        # The figure stays unused, and so is flagged.
        previous.item.remarks += [item.tokens, *item.remarks]
    elif is_described or (
        not is_total and (has_description(item.context) or (has_rate and not previous.is_hourly))
    ):
        add_described_entry(item, state)
    elif is_fee_for_hours(item, previous, rates) and not is_total:
        replace_hours_with_fee(item, previous, state)
    elif is_restatement or item.charge.kind is not previous.charge.kind:
        state.stated_totals.append(item.charge)
        state.mark_used([token for token in item.before[-1:] if token.key == "vat"])
        previous.item.remarks += [item.tokens, *item.remarks]
    else:
        add_repeated_entry(item, previous, state)


def add_described_entry(item: FeeItem, state: FeeNoteState) -> None:
    phrases = select_description(item.before, item.after, item.context)
    words = [token for phrase in phrases for token in phrase]
    default_description = "Outlay" if has_key(item.tokens, OUTLAY_WORDS) else DEFAULT_DESCRIPTION
    entry = FeeEntry(item, item.charge, render_description(phrases) or default_description)
    if state.entries and len(words) == 1 and words[0].dates:
        entry.description = describe_on_weekday(state.entries[-1], words[0])
    entry.warnings += list_entry_warnings(entry, words, state)
    if state.entries and casts_doubt_on_previous(entry, state.entries[-1]):
        state.entries[-1].warnings.append(UNCLEAR_WORK)
    state.description_offsets.update(token.start for token in words)
    state.mark_used([item.charge])
    if words and (cue := PRICING_CUES.match_before(item.before, len(item.before))):
        state.mark_used(item.before[cue.start :])
    state.entries.append(entry)


def describe_on_weekday(entry: FeeEntry, weekday: Token) -> str:
    """Return "Mention on Tuesday" for the end of "Mention on Monday €150. Same on Tuesday"."""
    description, count = WEEKDAY_PATTERN.subn(weekday.text, entry.description, count=1)
    return description if count else f"{description} on {weekday.text}"


def is_included_in_fee(item: FeeItem, previous: FeeItem) -> bool:
    """Match the second figure of "€5,000, which covers ten hours' reading" and "€5,000 (10h reading)"."""
    between = item.before if item.starts_sentence else [*previous.after[-2:], *item.before]
    cue = INCLUSION_CUES.find_first(between)
    if cue is None or has_key(between, {"vat", ")"}) or not item.has_description:
        return False
    return not has_description([token for token in item.before if token not in between[cue.start : cue.end]])


def is_fee_for_hours(item: FeeItem, previous: FeeEntry, rates: set[Decimal]) -> bool:
    """Match the sum in "mediation, six hours, €2,000", unless it is what those hours come to."""
    if not previous.is_hourly or item.charge.kind is not TokenKind.MONEY:
        return False
    is_product = any(previous.charge.number * rate == item.charge.number for rate in rates)
    return has_key(item.tokens, FIXED_FEE_WORDS) or not (
        is_product or has_key(item.before, RESTATEMENT_WORDS) or has_kind(previous.item.after, TokenKind.RATE)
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
