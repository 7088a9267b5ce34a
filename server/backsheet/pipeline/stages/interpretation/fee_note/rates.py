"""Decides which hourly lines each dictated rate applies to."""

from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import split_clauses
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry
from backsheet.pipeline.stages.interpretation.fee_note.figures import ALL_LINES, USUAL_RATE
from backsheet.pipeline.stages.interpretation.fee_note.vat import find_named_entries
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens

# How far from a rate the "both" or "throughout" that widens it may be, in tokens.
SCOPE_DISTANCE = 6


def assign_rates(introduction: list[Tokens], entries: list[FeeEntry]) -> list[Token]:
    """Set `rate` on each hourly entry. Return the rates that no line uses."""
    general_rates = [token for sentence in introduction for token in sentence if token.kind is TokenKind.RATE]
    hourly_entries = [entry for entry in entries if entry.is_hourly]
    for entry in entries:
        general_rates += assign_own_rates(entry, is_first=entry is entries[0])
        for remark in entry.item.remarks:
            general_rates += assign_remarked_rates(remark, entry, hourly_entries)
    unrated_entries = [entry for entry in hourly_entries if entry.rate is None]
    # Travel and waiting usually have a rate of their own, which says nothing about the other lines.
    has_special_rate = any(
        entry.rate not in (None, USUAL_RATE)
        and not entry.description.lower().startswith(("travel", "waiting"))
        for entry in hourly_entries
    )
    for entry in unrated_entries:
        entry.rate = general_rates[-1].number if general_rates else USUAL_RATE
        if has_special_rate and not general_rates:
            entry.warnings.append("No rate was given for this line, so your usual rate was used.")
    used_rates: set[Decimal | None] = {USUAL_RATE, *(entry.rate for entry in hourly_entries)}
    return [rate for rate in general_rates if rate.number not in used_rates]


def assign_own_rates(entry: FeeEntry, *, is_first: bool) -> list[Token]:
    """Return the rates among the entry's own words that are meant for other lines too."""
    tokens = entry.item.tokens
    general_rates = []
    for index, token in enumerate(tokens):
        if token.kind is not TokenKind.RATE:
            continue
        is_announced = is_first and index < len(entry.item.before) and not split_clauses(tokens[:index])
        if is_announced or has_general_scope(tokens, index) or entry.rate is not None or not entry.is_hourly:
            general_rates.append(token)
        else:
            entry.rate = token.number
    return general_rates


def assign_remarked_rates(remark: Tokens, previous: FeeEntry, hourly_entries: list[FeeEntry]) -> list[Token]:
    """Apply "That's at 400" or "The drafting is at 400". Return the rates that name no line."""
    general_rates = []
    start = 0
    for index, token in enumerate(remark):
        if token.kind is not TokenKind.RATE:
            continue
        targets = find_named_entries(remark[start:index], hourly_entries)
        is_about_previous = previous.is_hourly and (
            remark[0].key in ("that", "thats") or previous is not hourly_entries[-1]
        )
        if not targets and is_about_previous and not has_general_scope(remark, index):
            targets = [previous]
        for entry in targets:
            entry.rate = token.number
        general_rates += [] if targets else [token]
        start = index
    return general_rates


def has_general_scope(tokens: Tokens, index: int) -> bool:
    window = tokens[max(0, index - SCOPE_DISTANCE) : index + SCOPE_DISTANCE]
    # "Six hours in all" is about the hours.
    return any(
        match.start == 0 or window[match.start - 1].key != "in" for match in ALL_LINES.find_all(window)
    )
