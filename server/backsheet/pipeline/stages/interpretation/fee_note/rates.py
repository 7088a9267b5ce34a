"""Decides which hourly lines each dictated rate applies to."""

from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import ModifierKind
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import has_billable_word
from backsheet.pipeline.stages.interpretation.fee_note.revisions import list_cue_tokens
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    GENERAL_TARGETS,
    MAX_CLAUSE_TOKEN_COUNT,
    Position,
    Statement,
    Targets,
    find_statements,
    find_targets,
)
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, has_key, has_kind, list_keys

RATE_WORDS = load_words("fees.rate_words")
SEPARATE_RATE_WORDS = load_words("fees.separate_rate_words")


def assign_rates(state: FeeNoteState, usual_rate: Decimal) -> None:
    """Set `rate` on each hourly entry. A rate that no line ends up with is not marked as used."""
    rates: list[Token] = []
    general_rate: Decimal | None = None
    targets = Targets([])
    for statement in find_statements(state, ModifierKind.RATE):
        (rate,) = statement.words
        cues = list_replacement_cues(statement, rates[-1]) if rates else []
        state.mark_used([*cues, *(token for token in statement.preceding_words if token.key in RATE_WORDS)])
        targets = find_targets(statement, state) or (
            targets if cues else get_implied_targets(statement, usual_rate)
        )
        if cues:
            state.mark_used(rates[-1:])
        rates.append(rate)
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
    used_rates = {entry.rate for entry in hourly_entries}
    state.mark_used([rate for rate in rates if rate.number in used_rates])
    # "My usual rate" is not a sum, so no line has to use it.
    state.mark_used([rate for rate in rates if rate.number == usual_rate and rate.text[0] not in "€£$"])


def list_replacement_cues(statement: Statement, previous_rate: Token) -> Tokens:
    """Return the "sorry" of "at 300, sorry, 325 an hour", which gives a rate the lines of `previous_rate`."""
    if any(entry.charge.start > previous_rate.start for entry in statement.earlier_entries):
        return []
    words = [token for token in statement.tokens if token.start > previous_rate.start]
    denials = [token for token in statement.preceding_words[-3:] if token.key == "no" and token in words]
    return [*list_cue_tokens(words), *([] if has_key(words, {"vat"}) else denials)]


def get_implied_targets(statement: Statement, usual_rate: Decimal) -> Targets:
    """A rate is for the hourly line that it is said with, unless it stands apart after the last one."""
    if statement.position is Position.OPENING or not (current := statement.earlier_entries[-1]).is_hourly:
        return GENERAL_TARGETS
    is_announced = statement.precedes_figure and has_key(statement.preceding_clause, RATE_WORDS)
    if current.rate is not None or (
        is_announced and not has_billable_word(statement.preceding_words[-MAX_CLAUSE_TOKEN_COUNT:])
    ):
        return GENERAL_TARGETS
    if any(entry.is_hourly for entry in statement.later_entries):
        return Targets([current])
    is_labelled = list_keys(statement.preceding_words[-2:]) == [",", "rate"]
    if statement.position is Position.REMARK or is_labelled or has_key(statement.preceding_words, {";"}):
        return GENERAL_TARGETS
    other_rates = {entry.rate for entry in statement.earlier_entries[:-1] if entry.is_hourly}
    is_only_rate = other_rates == {None} and statement.words[0].number != usual_rate
    if is_only_rate and has_key(statement.preceding_words, {","}) and not has_separate_rate(current):
        current.warnings.append("The rate after “{quote}” was applied to every line. Check each one.")
        return GENERAL_TARGETS
    return Targets([current])


def has_separate_rate(entry: FeeEntry) -> bool:
    return has_key(entry.item.tokens, SEPARATE_RATE_WORDS) and not has_kind(entry.item.before, TokenKind.RATE)
