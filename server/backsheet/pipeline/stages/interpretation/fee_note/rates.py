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
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, has_key, has_kind, list_keys

RATE_WORDS = load_words("fees.rate_words")
RATE_QUALIFIERS = load_words("fees.rate_qualifiers", "fees.time_headings")
RATE_CONTRAST_WORDS = load_words("fees.rate_contrast_words")
SEPARATE_RATE_WORDS = load_words("fees.separate_rate_words")
RATE_SUBJECTS = load_phrases("fees.rate_subjects")
SECOND_RATE = "Two rates were given together. Check the rate of each line."


def assign_rates(state: FeeNoteState, usual_rate: Decimal) -> None:
    """Set `rate` on each hourly entry. A rate that no line ends up with is not marked as used."""
    rates: list[Token] = []
    general_rate: Decimal | None = None
    shared_rates: dict[FeeEntry, Decimal] = {}
    sharing_entries: list[FeeEntry] = []
    targets = Targets([])
    for statement in find_statements(state, ModifierKind.RATE):
        (rate,) = statement.words
        last_charge_offset = max((entry.charge.start for entry in statement.earlier_entries), default=0)
        is_second = bool(rates) and rates[-1].start >= last_charge_offset
        cues = list_replacement_cues(statement, rates[-1]) if is_second else []
        state.mark_used([*cues, *list_rate_words(statement), *(rates[-1:] if cues else [])])
        named_targets = find_targets(statement, state)
        keeps_scope = is_second and has_rate_subject(statement)
        if named_targets and (named_targets.is_general or not keeps_scope):
            targets, sharing_entries = named_targets, []
        elif not cues:
            if is_second:
                flag_second_rate(statement, rates[-1])
            targets = get_implied_targets(statement)
            sharing_entries = list(set(list_sharing_entries(statement)).difference(shared_rates))
        shared_rates |= dict.fromkeys(sharing_entries, rate.number)
        rates.append(rate)
        general_rate = rate.number if targets.is_general else general_rate
        for entry in targets.entries:
            entry.rate = rate.number
    hourly_entries = [entry for entry in state.entries if entry.is_hourly]
    assign_default_rates(hourly_entries, general_rate, shared_rates, usual_rate)
    used_rates = {entry.rate for entry in hourly_entries}
    state.mark_used([rate for rate in rates if rate.number in used_rates])
    # "My usual rate" is not a sum, so no line has to use it.
    state.mark_used([rate for rate in rates if rate.number == usual_rate and rate.text[0] not in "€£$"])


def assign_default_rates(
    entries: list[FeeEntry],
    general_rate: Decimal | None,
    shared_rates: dict[FeeEntry, Decimal],
    usual_rate: Decimal,
) -> None:
    has_special_rate = any(
        entry.rate not in (None, usual_rate) and not has_separate_rate(entry) for entry in entries
    )
    for entry in entries:
        if entry.rate is None:
            entry.rate = general_rate or shared_rates.get(entry, usual_rate)
            if has_special_rate and general_rate is None and entry not in shared_rates:
                entry.warnings.append("No rate was given for this line, so your usual rate was used.")


def list_rate_words(statement: Statement) -> Tokens:
    """Return the words that describe the rate. "Each" does so only if there are several hourly lines."""
    has_several = sum(entry.is_hourly for entry in statement.earlier_entries) > 1
    is_shared = has_several and list_keys(statement.preceding_words[:2]) != ["each", "at"]
    keys = RATE_WORDS | RATE_QUALIFIERS | ({"each"} if is_shared else set())
    return [token for token in (*statement.preceding_words, *statement.following_clause) if token.key in keys]


def flag_second_rate(statement: Statement, previous_rate: Token) -> None:
    has_own_line = statement.precedes_figure and statement.position is not Position.OPENING
    if statement.words[0].number != previous_rate.number and not has_own_line:
        for entry in statement.earlier_entries[-1:] or statement.later_entries[:1]:
            entry.warnings.append(SECOND_RATE)


def has_rate_subject(statement: Statement) -> bool:
    """Match "it went up to 375", but not "it's 375 for the drafting" or "make that one 375"."""
    before, after = statement.preceding_clause, statement.following_clause
    names_line = has_billable_word(before) or has_key(before, {"one"}) or has_key(after[:1], ("for", "on"))
    return not names_line and RATE_SUBJECTS.find_first(before) is not None


def list_replacement_cues(statement: Statement, previous_rate: Token) -> Tokens:
    """Return the "sorry" of "at 300, sorry, 325 an hour", which gives a rate the lines of `previous_rate`."""
    words = [token for token in statement.tokens if token.start > previous_rate.start]
    between = [token for token in statement.preceding_words if token.start > previous_rate.start]
    denials = [
        token
        for index, token in enumerate(between)
        if token.key == "no" and (token in between[-3:] or between[index + 1].key == ",")
    ]
    return [*list_cue_tokens(words), *([] if has_key(words, {"vat"}) else denials)]


def get_implied_targets(statement: Statement) -> Targets:
    """A rate is for the hourly line that it is said with, unless it stands apart after the last one."""
    if statement.position is Position.OPENING or not (current := statement.earlier_entries[-1]).is_hourly:
        return GENERAL_TARGETS
    words, is_remark = statement.preceding_words, statement.position is Position.REMARK
    # As in "actually the drafting was five hours at 380".
    if is_remark and current.charge in statement.tokens:
        return Targets([current])
    is_announced = statement.precedes_figure and has_key(statement.preceding_clause, RATE_WORDS)
    if current.rate is not None or (is_announced and not has_billable_word(words[-MAX_CLAUSE_TOKEN_COUNT:])):
        return GENERAL_TARGETS
    is_labelled = list_keys(words[-2:]) == [",", "rate"] or has_key(words, {";"})
    is_last = not any(entry.is_hourly for entry in statement.later_entries)
    return GENERAL_TARGETS if is_last and (is_remark or is_labelled) else Targets([current])


def list_sharing_entries(statement: Statement) -> list[FeeEntry]:
    """Return the lines that the rate in "reading 2h and drafting 3h at 250" covers by default."""
    entries = statement.earlier_entries
    start = max((index for index, entry in enumerate(entries) if entry.item.starts_sentence), default=0)
    keys = {token.key for entry in entries[start:] for token in entry.item.tokens}
    is_contrast = RATE_CONTRAST_WORDS & keys.union(statement.words[0].key.split())
    is_own_rate = statement.precedes_figure or any(map(has_separate_rate, entries[-1:]))
    return [] if is_own_rate or is_contrast else entries[start:]


def has_separate_rate(entry: FeeEntry) -> bool:
    return has_key(entry.item.tokens, SEPARATE_RATE_WORDS) and not has_kind(entry.item.before, TokenKind.RATE)
