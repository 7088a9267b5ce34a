"""Decides which lines carry VAT."""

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
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.tokens import get_key, has_key

VAT_REASONS = load_phrases("fee_modifiers.vat.reasons")
EXCEPTION_CUES = load_phrases("fee_modifiers.vat.exception_cues")
OUTLAY_HEADINGS = load_phrases("fees.outlay_headings")
MAX_HEADING_TOKEN_COUNT = 4


def assign_vat_treatments(state: FeeNoteState) -> None:
    # Outlay comes first, so that an explicit "plus VAT" overrides it.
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
        general_treatments += [treatment] if targets.is_general else []
        if targets.entries and has_key([*statement.preceding_clause, *statement.following_clause], {"only"}):
            general_treatments.append(NEGATED_TREATMENTS[treatment])
        apply_exception(statement, state)

    for entry in state.entries:
        if entry.vat_treatment is None and general_treatments:
            entry.vat_treatment = general_treatments[-1]
            if len(set(general_treatments)) > 1:
                entry.warnings.append("You said different things about VAT. Check whether this line has it.")
        elif entry.vat_treatment is None and entry.is_probable_outlay:
            entry.warnings.append("VAT was added to this line. Turn it off if this is outlay.")


def exempt_outlay(state: FeeNoteState) -> dict[int, Targets]:
    """Return the lines that each sentence calls outlay, by the offset of the sentence."""
    extend_outlay_heading(state.entries)
    targets_by_offset = {}
    for statement in find_statements(state, ModifierKind.OUTLAY):
        is_heading = OUTLAY_HEADINGS.match_at(statement.tokens, 0) or statement.position is Position.OPENING
        targets = None if is_heading else find_targets(statement, state)
        if targets and targets.is_general:
            targets = Targets([entry for entry in statement.earlier_entries if not entry.is_work])
        if not is_heading:
            targets = targets_by_offset[statement.tokens[0].start] = targets or Targets(
                statement.earlier_entries[-1:]
            )
            set_treatment(targets.entries, VatTreatment.EXEMPT)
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


def get_implied_targets(statement: Statement, treatment: VatTreatment) -> Targets:
    """Return the lines of a statement that points to none. After the last line, it could mean one or all."""
    if statement.position is Position.OPENING or VAT_REASONS.find_first(statement.tokens):
        return GENERAL_TARGETS
    *previous_entries, current = statement.earlier_entries
    is_listed_expense = current.is_expense and get_key(current.item.before, 0) == "and"
    if (
        is_listed_expense
        and previous_entries
        and previous_entries[-1].is_expense
        and previous_entries[-1].vat_treatment is None
    ):
        current.warnings.append("What you said about VAT was applied to the expense before this one too.")
        return Targets([previous_entries[-1], current])
    is_remark = statement.position is Position.REMARK
    may_cover_all = (
        (treatment is VatTreatment.EXEMPT or (treatment is VatTreatment.INCLUSIVE and is_remark))
        and current.is_work
        and not statement.later_entries
        and any(entry.vat_treatment is None for entry in previous_entries[:1])
    )
    if not may_cover_all:
        return Targets([current])
    if is_remark:
        current.warnings.append("What you said about VAT was applied to every line. Check each one.")
        return GENERAL_TARGETS
    current.warnings.append("What you said about VAT was applied to this line only. Check the others.")
    return Targets([current])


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
