"""Decides which hourly lines each dictated rate applies to."""

from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import ModifierKind
from backsheet.pipeline.stages.interpretation.fee_note.revisions import list_cue_tokens
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    GENERAL_TARGETS,
    Position,
    Statement,
    Targets,
    find_statements,
    find_targets,
)
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.tokens import Token, has_key

SEPARATE_RATE_WORDS = load_words("fees.separate_rate_words")


def assign_rates(state: FeeNoteState, usual_rate: Decimal) -> None:
    """Set `rate` on each hourly entry. A rate that no line ends up with is not marked as used."""
    rates: list[Token] = []
    general_rate: Decimal | None = None
    for statement in find_statements(state, ModifierKind.RATE):
        (rate,) = statement.words
        rates.append(rate)
        state.mark_used([token for token in statement.preceding_words if token.key == "rate"])
        targets = find_targets(statement, state) or get_implied_targets(statement, usual_rate)
        general_rate = rate.number if targets.is_general else general_rate
        for entry in targets.entries:
            entry.rate = rate.number

    hourly_entries = [entry for entry in state.entries if entry.is_hourly]
    has_special_rate = any(
        entry.rate not in (None, usual_rate) and not has_separate_rate(entry) for entry in hourly_entries
    )
    for entry in hourly_entries:
        if entry.rate is None:
            entry.rate = general_rate or usual_rate
            if has_special_rate and general_rate is None:
                entry.warnings.append("No rate was given for this line, so your usual rate was used.")
    used_rates = {usual_rate, *(entry.rate for entry in hourly_entries)}
    state.mark_used([rate for rate in rates if rate.number in used_rates])


def get_implied_targets(statement: Statement, usual_rate: Decimal) -> Targets:
    """A rate is for the hourly line that it is said with, unless it stands apart after the last one."""
    if statement.position is Position.OPENING or not (current := statement.earlier_entries[-1]).is_hourly:
        return GENERAL_TARGETS
    if current.rate is not None:
        return Targets([current]) if list_cue_tokens(statement.tokens) else GENERAL_TARGETS
    if any(entry.is_hourly for entry in statement.later_entries):
        return Targets([current])
    if statement.position is Position.REMARK or has_key(statement.preceding_words, {";"}):
        return GENERAL_TARGETS
    other_rates = {entry.rate for entry in statement.earlier_entries[:-1] if entry.is_hourly}
    is_only_rate = other_rates == {None} and statement.words[0].number != usual_rate
    if is_only_rate and has_key(statement.preceding_words, {","}) and not has_separate_rate(current):
        current.warnings.append("The rate after “{quote}” was applied to every line. Check each one.")
        return GENERAL_TARGETS
    return Targets([current])


def has_separate_rate(entry: FeeEntry) -> bool:
    return has_key(entry.item.tokens, SEPARATE_RATE_WORDS)
