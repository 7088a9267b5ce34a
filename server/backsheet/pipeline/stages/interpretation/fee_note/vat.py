"""Decides which lines carry VAT."""

from itertools import takewhile

from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import OUTLAY_WORDS, ModifierKind
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    GENERAL_TARGETS,
    Position,
    Statement,
    Targets,
    find_statements,
    find_targets,
    resolve_clause,
    take_clause,
)
from backsheet.pipeline.stages.interpretation.fee_note.vat_phrases import NEGATED_TREATMENTS, VatTreatment
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import WORK_WORDS
from backsheet.pipeline.stages.tokens import CHARGE_KINDS, get_key, has_key, has_kind

VAT_REASONS = load_phrases("fee_modifiers.vat.reasons")
EXCEPTION_CUES = load_phrases("fee_modifiers.vat.exception_cues")
REMAINDER_WORDS = load_words("fee_modifiers.vat.remainder_words")
OUTLAY_HEADINGS = load_phrases("fees.outlay_headings")
MAX_HEADING_TOKEN_COUNT = 4
ONE_LINE_ONLY = "What you said about VAT was applied to this line only. Check the others."
CONTRADICTION = "You said different things about VAT. Check whether this line has it."


def assign_vat_treatments(state: FeeNoteState) -> None:
    # Outlay comes first, so that an explicit "plus VAT" overrides it.
    extend_outlay_heading(state.entries)
    outlay_targets = exempt_outlay(state)
    general_treatments: list[VatTreatment] = []
    for statement in find_statements(state, ModifierKind.VAT):
        treatment = VatTreatment(statement.modifier.value)
        if treatment is VatTreatment.UNSTATED:
            continue
        state.mark_used(statement.words)
        targets = (
            find_targets(statement, state)
            or outlay_targets.get(statement.tokens[0].start)
            or get_implied_targets(statement, treatment)
        )
        set_treatment(targets.entries, treatment)
        if targets.is_general:
            general_treatments.append(treatment)
            warn_of_contradiction(statement, treatment)
        elif is_exclusive(statement):
            general_treatments.append(NEGATED_TREATMENTS[treatment])
        apply_exception(statement, state)
    apply_general_treatment(state.entries, general_treatments)


def apply_general_treatment(entries: list[FeeEntry], treatments: list[VatTreatment]) -> None:
    has_exempt_expense = any(
        entry.is_expense and entry.vat_treatment is VatTreatment.EXEMPT for entry in entries
    )
    for entry in entries:
        if entry.vat_treatment:
            continue
        entry.vat_treatment = treatments[-1] if treatments else VatTreatment.STANDARD
        if treatments and treatments[0] is not treatments[-1]:
            entry.warnings.append(CONTRADICTION)
        elif not treatments and (entry.is_probable_outlay or (entry.is_expense and has_exempt_expense)):
            entry.warnings.append("VAT was added to this line. Turn it off if this is outlay.")


def warn_of_contradiction(statement: Statement, treatment: VatTreatment) -> None:
    """Match "€500 plus VAT" followed by "no VAT on any of it". An exempt line is an ordinary exception."""
    if has_key(statement.tokens, REMAINDER_WORDS):
        return
    for entry in statement.earlier_entries:
        if entry.vat_treatment not in (None, VatTreatment.EXEMPT, treatment):
            entry.warnings.append(CONTRADICTION)


def is_exclusive(statement: Statement) -> bool:
    """Match "VAT on the opinion only" and "only the opinion carries VAT"."""
    following = statement.following_clause
    if statement.position is Position.REMARK and get_key(statement.preceding_clause, 0) == "only":
        return True
    return get_key(following, 0) == "on" and has_key(following, {"only"})


def exempt_outlay(state: FeeNoteState) -> dict[int, Targets]:
    """Return the lines that each sentence calls outlay, by the offset of the sentence."""
    targets_by_offset = {}
    for statement in find_statements(state, ModifierKind.OUTLAY):
        if OUTLAY_HEADINGS.match_at(statement.tokens, 0) or statement.position is Position.OPENING:
            continue
        targets = find_targets(statement, state) or Targets(statement.earlier_entries[-1:])
        if targets.is_general:
            targets = Targets([entry for entry in statement.earlier_entries if not entry.is_work])
        set_treatment(targets.entries, VatTreatment.EXEMPT)
        targets_by_offset[statement.tokens[0].start] = targets
    return targets_by_offset


def extend_outlay_heading(entries: list[FeeEntry]) -> None:
    """In "Outlay: stamp duty €60, courier €20", both lines are outlay."""
    is_under_heading = False
    for entry in entries:
        context = entry.item.context if len(entry.item.context) <= MAX_HEADING_TOKEN_COUNT else []
        has_heading = has_key([*context, *entry.item.before[:MAX_HEADING_TOKEN_COUNT]], OUTLAY_WORDS)
        is_under_heading = not entry.is_work and (is_under_heading or has_heading)
        if is_under_heading:
            entry.vat_treatment = VatTreatment.EXEMPT
        if is_under_heading and not (has_heading or entry.is_expense):
            entry.warnings.append("This line was taken as outlay, with no VAT. Check that it is.")


def get_implied_targets(statement: Statement, treatment: VatTreatment) -> Targets:
    """Return the lines of a statement that points to none. After the last line, it could mean one or all."""
    if statement.position is Position.OPENING or VAT_REASONS.find_first(statement.tokens):
        return GENERAL_TARGETS
    current = statement.earlier_entries[-1]
    pair = [entry for entry in statement.earlier_entries[-2:] if entry.is_expense and not entry.vat_treatment]
    if len(pair) == 2 and get_key(current.item.before, 0) == "and":
        current.warnings.append("What you said about VAT was applied to the expense before this one too.")
        return Targets(pair)
    if statement.precedes_figure:
        return get_heading_targets(statement)
    if may_introduce_next_line(statement):
        current.warnings.append(ONE_LINE_ONLY)
    if not may_cover_all(statement, treatment):
        return Targets([current])
    is_remark = not has_kind(statement.tokens, *CHARGE_KINDS)
    if is_remark and (current.is_hourly or has_key(current.item.tokens, WORK_WORDS)):
        current.warnings.append("What you said about VAT was applied to every line. Check each one.")
        return GENERAL_TARGETS
    current.warnings.append(ONE_LINE_ONLY)
    return Targets([current])


def get_heading_targets(statement: Statement) -> Targets:
    """Return the lines of "without VAT: train €40, taxi €20". With no colon, only the first is certain."""
    current = statement.earlier_entries[-1]
    later_entries = list(takewhile(lambda entry: not entry.item.starts_sentence, statement.later_entries))
    if get_key(statement.tokens, statement.modifier.end) == ":":
        return Targets([current, *later_entries])
    if later_entries:
        current.warnings.append(ONE_LINE_ONLY)
    return Targets([current])


def may_introduce_next_line(statement: Statement) -> bool:
    """Match "hearing €600 and, with no VAT, the train, €40"."""
    has_next_line = any(not entry.item.starts_sentence for entry in statement.later_entries[:1])
    return (
        has_next_line and has_key(statement.preceding_words[-3:], {"and"}) and not statement.following_clause
    )


def may_cover_all(statement: Statement, treatment: VatTreatment) -> bool:
    """Match the end of "opinion €900, motion €300, no VAT", unless the last line is set apart."""
    first, current = statement.earlier_entries[0], statement.earlier_entries[-1]
    if statement.later_entries or first is current or first.vat_treatment or not current.is_work:
        return False
    if not has_kind(statement.tokens, *CHARGE_KINDS):
        return treatment is not VatTreatment.STANDARD
    is_bracketed = get_key(statement.tokens, statement.modifier.start - 1) == "("
    is_separate = current.item.starts_sentence or get_key(current.item.before, 0) == ";"
    return treatment is VatTreatment.EXEMPT and not (is_separate or is_bracketed)


def apply_exception(statement: Statement, state: FeeNoteState) -> None:
    """Apply the end of "VAT on everything except the stamp duty"."""
    rest = statement.tokens[statement.modifier.end :]
    cue = EXCEPTION_CUES.find_first(rest)
    targets = cue and resolve_clause(take_clause(rest[cue.end :]), statement, state)
    if cue and targets and targets.entries:
        set_treatment(targets.entries, NEGATED_TREATMENTS[statement.modifier.value])
        state.mark_used(rest[cue.start : cue.end])


def set_treatment(entries: list[FeeEntry], treatment: VatTreatment) -> None:
    for entry in entries:
        entry.vat_treatment = treatment
