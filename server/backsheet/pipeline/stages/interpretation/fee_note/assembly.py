"""Builds a fee note. Whatever the rules cannot account for is flagged, so no wrong sum goes unnoticed."""

from collections.abc import Iterator
from decimal import Decimal
from functools import partial

from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.documents.fees import FeeLine, FeeLineKind, compute_fee_totals
from backsheet.documents.formatting import CURRENCY_SYMBOLS
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.fee_note.clock_times import read_time_range
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import render_description, select_phrases
from backsheet.pipeline.stages.interpretation.fee_note.entries import DEFAULT_DESCRIPTION, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.figures import classify_figures
from backsheet.pipeline.stages.interpretation.fee_note.itemization import add_item
from backsheet.pipeline.stages.interpretation.fee_note.items import split_items
from backsheet.pipeline.stages.interpretation.fee_note.lines import build_line
from backsheet.pipeline.stages.interpretation.fee_note.multiples import apply_multiple
from backsheet.pipeline.stages.interpretation.fee_note.quotes import list_quotes
from backsheet.pipeline.stages.interpretation.fee_note.rates import assign_rates
from backsheet.pipeline.stages.interpretation.fee_note.residue import ResidueFinder, may_change_fee
from backsheet.pipeline.stages.interpretation.fee_note.times_signs import read_times_sign
from backsheet.pipeline.stages.interpretation.fee_note.vat import assign_vat_treatments
from backsheet.pipeline.stages.interpretation.fee_note.waivers import apply_waivers
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.normalization.rewriting import apply_rule
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.spans import SpanIndex
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_span, strip_boundaries

RESIDUE_WARNING = "“{quote}” was not applied to any line. Check whether it changes the fees."
DOUBTFUL_WAIVER = "“{quote}” was taken off the fee note. Check that this is the line you meant."


def interpret_fee_note(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    usual_rate = context.default_hourly_rate or Decimal(0)
    currency_symbol = CURRENCY_SYMBOLS[context.currency]
    tokens = apply_rule(dictation.content, partial(read_times_sign, currency_symbol=currency_symbol))
    tokens = classify_figures(apply_rule(tokens, read_time_range), usual_rate)
    state = apply_rules(tokens, usual_rate, currency_symbol)
    content = build_content(tokens, state, context) if state.entries else build_unpriced_content(tokens)
    content.review_flags += list_figure_flags(dictation.content, tokens, content.fee_lines)
    content.review_flags += [
        create_amount_flag(RESIDUE_WARNING, strip_boundaries(part))
        for part in filter(may_change_fee, dictation.instruction_parts)
    ]
    return content


def apply_rules(tokens: Tokens, usual_rate: Decimal, currency_symbol: str) -> FeeNoteState:
    introduction, items = split_items(split_sentences(tokens))
    state = FeeNoteState(introduction)
    rates = {usual_rate, *(token.number for token in tokens if token.kind is TokenKind.RATE)}
    for item in items:
        add_item(item, state, rates)
    apply_waivers(state)
    assign_rates(state, usual_rate)
    assign_vat_treatments(state)
    for entry in state.entries:
        apply_multiple(entry, state, currency_symbol)
    return state


def build_content(tokens: Tokens, state: FeeNoteState, context: DraftingContext) -> DraftContent:
    entries = [entry for entry in state.entries if not entry.is_waived]
    lines = [build_line(entry, context) for entry in entries]
    flags = [
        create_amount_flag(warning, [entry.charge], line)
        for entry, line in zip(entries, lines, strict=True)
        for warning in dict.fromkeys(entry.warnings)
    ]
    flags += [
        create_amount_flag(DOUBTFUL_WAIVER, strip_boundaries(entry.item.tokens))
        for entry in state.entries
        if entry.is_waiver_doubtful
    ]
    correct_totals = collect_correct_totals(lines, context)
    state.mark_used([total for total in state.stated_totals if (total.kind, total.number) in correct_totals])
    targets = SpanIndex(lines)
    flags += [
        create_flag(FlagCode.UNCERTAIN_AMOUNT, RESIDUE_WARNING, quote, targets.find_id(token))
        for token, quote in list_quotes(tokens, ResidueFinder(state).find_residue())
    ]
    return DraftContent(fee_lines=lines, review_flags=flags)


def build_unpriced_content(tokens: Tokens) -> DraftContent:
    description = truncate_text(render_description(select_phrases(tokens)) or DEFAULT_DESCRIPTION)
    line = FeeLine(
        kind=FeeLineKind.FIXED, description=description, source_span=get_span(tokens) if tokens else None
    )
    flag = create_amount_flag("No fee or time was given. Enter one before sending.", tokens, line)
    return DraftContent(fee_lines=[line], review_flags=[flag])


def list_figure_flags(original_tokens: Tokens, tokens: Tokens, lines: list[FeeLine]) -> Iterator[ReviewFlag]:
    """Flag what classify_figures was unsure of. verify_sources flags what normalisation was."""
    already_uncertain = {token.start for token in original_tokens if token.uncertainty}
    targets = SpanIndex(lines)
    for token in tokens:
        if token.uncertainty and token.start not in already_uncertain:
            yield create_flag(
                token.uncertainty.code, token.uncertainty.message, [token], targets.find_id(token)
            )


def collect_correct_totals(lines: list[FeeLine], context: DraftingContext) -> set[tuple[TokenKind, Decimal]]:
    """Return the kind and number of each figure that would restate `lines` correctly."""
    totals = compute_fee_totals(lines, context.vat_rate_pct)
    sums = [totals.subtotal, totals.vat, totals.total, *(line.net for line in lines if line.net)]
    total_hours = sum((line.hours or Decimal(0) for line in lines), Decimal(0))
    return {(TokenKind.DURATION, total_hours), *((TokenKind.MONEY, amount) for amount in sums)}


def create_amount_flag(message: str, tokens: Tokens, line: FeeLine | None = None) -> ReviewFlag:
    return create_flag(FlagCode.UNCERTAIN_AMOUNT, message, tokens, line.id if line else None)
