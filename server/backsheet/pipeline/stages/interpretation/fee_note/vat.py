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
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import WORK_WORDS
from backsheet.pipeline.stages.tokens import get_key, has_key

VAT_REASONS = load_phrases("fee_modifiers.vat.reasons")
EXCEPTION_CUES = load_phrases("fee_modifiers.vat.exception_cues")
REMAINDER_WORDS = load_words("fee_modifiers.vat.remainder_words")
OUTLAY_HEADINGS = load_phrases("fees.outlay_headings")
MAX_HEADING_TOKEN_COUNT = 4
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
    for entry in state.entries:
        if entry.vat_treatment is None:
            apply_general_treatment(entry, general_treatments)


def apply_general_treatment(entry: FeeEntry, treatments: list[VatTreatment]) -> None:
    entry.vat_treatment = treatments[-1] if treatments else VatTreatment.STANDARD
    if treatments and treatments[0] is not treatments[-1]:
        entry.warnings.append(CONTRADICTION)
    elif not treatments and entry.is_probable_outlay:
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
    *previous_entries, current = statement.earlier_entries
    pair = [entry for entry in statement.earlier_entries[-2:] if entry.is_expense and not entry.vat_treatment]
    if len(pair) == 2 and get_key(current.item.before, 0) == "and":
        current.warnings.append("What you said about VAT was applied to the expense before this one too.")
        return Targets(pair)
    is_remark = statement.position is Position.REMARK
    may_cover_all = (
        (treatment is VatTreatment.EXEMPT or (treatment is VatTreatment.INCLUSIVE and is_remark))
        and (current.is_hourly or (current.is_work and has_key(current.item.tokens, WORK_WORDS)))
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
