"""Builds a fee note. Whatever the rules cannot account for is flagged, so no wrong sum goes unnoticed."""

from collections.abc import Iterator
from decimal import Decimal

from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.documents.fees import FeeLine, FeeLineKind, compute_fee_totals
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.fee_note.clock_times import read_time_range
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import describe_work
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry
from backsheet.pipeline.stages.interpretation.fee_note.figures import UNUSED_SUM, classify_figures
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem, split_items
from backsheet.pipeline.stages.interpretation.fee_note.lines import build_lines
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import OUTLAY_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.rates import assign_rates
from backsheet.pipeline.stages.interpretation.fee_note.residue import has_adjustment, list_residue_warnings
from backsheet.pipeline.stages.interpretation.fee_note.revisions import apply_removals, apply_revision
from backsheet.pipeline.stages.interpretation.fee_note.vat import assign_vat_treatments
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.normalization.rewriting import apply_rule
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.spans import SpanIndex
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_span, has_key, strip_boundaries

TOTAL_CUES = load_phrases("fees.total_cues")
DEFAULT_DESCRIPTION = "Professional fee"
ADJUSTMENT_WARNING = "“{quote}” may change a figure, and was not applied. Check the fees."


def interpret_fee_note(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    tokens = classify_figures(apply_rule(dictation.content, read_time_range))
    introduction, items = split_items(split_sentences(tokens))
    entries, stated_totals = create_entries(items)
    unused_rates = assign_rates(introduction, entries)
    assign_vat_treatments(introduction, entries)

    content = DraftContent()
    for entry, following in zip(entries, [*entries[1:], None], strict=False):
        lines = build_lines(entry, context)
        warnings = [*entry.warnings, *list_residue_warnings(entry, following)]
        content.fee_lines += lines
        content.review_flags += [
            create_amount_flag(warning, [entry.item.charge], lines[0]) for warning in dict.fromkeys(warnings)
        ]
    if not entries:
        add_unpriced_line(content, tokens)
    content.review_flags += list_figure_flags(dictation.content, tokens, content.fee_lines)
    unused_figures = [
        *unused_rates,
        *(total for total in stated_totals if not is_correct_total(total, content.fee_lines, context)),
    ]
    content.review_flags += [create_amount_flag(UNUSED_SUM.message, [figure]) for figure in unused_figures]
    content.review_flags += [
        create_amount_flag(ADJUSTMENT_WARNING, strip_boundaries(sentence))
        for sentence in introduction
        if has_adjustment(sentence, is_introduction=True)
    ]
    return content


def create_entries(items: list[FeeItem]) -> tuple[list[FeeEntry], list[Token]]:
    """Return the entries, and the figures that only restate a line's fee or the total."""
    entries: list[FeeEntry] = []
    stated_totals = []
    for item in items:
        if apply_revision(item, entries):
            continue
        previous = entries[-1] if entries else None
        if (
            previous is None
            or item.has_description
            or (item.context and not TOTAL_CUES.find_first(item.tokens))
        ):
            entries.append(FeeEntry(item, describe_item(item)))
        elif (
            previous.is_hourly
            and item.charge.kind is TokenKind.MONEY
            and has_key(item.tokens, ("fixed", "flat", "agreed"))
        ):
            # In "mediation, six hours, fixed fee €2,000" the hours only describe the work.
            entries[-1] = FeeEntry(item, f"{previous.description} ({previous.item.charge.text})")
        elif has_key(item.tokens, OUTLAY_WORDS):
            entries.append(FeeEntry(item, "Outlay"))
        elif TOTAL_CUES.find_first(item.tokens) or item.charge.kind is not previous.item.charge.kind:
            stated_totals.append(item.charge)
            previous.item.remarks += [
                [token for token in item.tokens if token.kind is TokenKind.RATE],
                *item.remarks,
            ]
        else:
            # "Reading, two hours on Monday and three on Tuesday" is the same work on another day.
            is_clear = previous.description == DEFAULT_DESCRIPTION or any(
                token.dates for token in item.tokens
            )
            entries.append(
                FeeEntry(
                    item,
                    previous.description,
                    warnings=[] if is_clear else ["It was not clear what “{quote}” is for."],
                )
            )
    return apply_removals(entries), stated_totals


def describe_item(item: FeeItem) -> str:
    description = describe_work(item.before, item.after, item.context) or describe_work(item.context, [], [])
    return description or ("Outlay" if has_key(item.tokens, OUTLAY_WORDS) else DEFAULT_DESCRIPTION)


def add_unpriced_line(content: DraftContent, tokens: Tokens) -> None:
    description = truncate_text(describe_work(tokens, [], []) or DEFAULT_DESCRIPTION)
    line = FeeLine(
        kind=FeeLineKind.FIXED, description=description, source_span=get_span(tokens) if tokens else None
    )
    content.fee_lines.append(line)
    content.review_flags.append(
        create_amount_flag("No fee or time was given. Enter one before sending.", tokens, line)
    )


def list_figure_flags(original_tokens: Tokens, tokens: Tokens, lines: list[FeeLine]) -> Iterator[ReviewFlag]:
    """Flag what classify_figures was unsure of. verify_sources flags what normalisation was."""
    already_uncertain = {token.start for token in original_tokens if token.uncertainty}
    targets = SpanIndex(lines)
    for token in tokens:
        if token.uncertainty and token.start not in already_uncertain:
            yield create_flag(
                token.uncertainty.code, token.uncertainty.message, [token], targets.find_id(token)
            )


def is_correct_total(total: Token, lines: list[FeeLine], context: DraftingContext) -> bool:
    if total.kind is TokenKind.DURATION:
        return len(lines) > 1 and total.number == sum(
            (line.hours or Decimal(0) for line in lines), Decimal(0)
        )
    totals = compute_fee_totals(lines, context.vat_rate_pct)
    return total.number in (totals.subtotal, totals.total, *(line.net for line in lines if line.hours))


def create_amount_flag(message: str, tokens: Tokens, line: FeeLine | None = None) -> ReviewFlag:
    return create_flag(FlagCode.UNCERTAIN_AMOUNT, message, tokens, line.id if line else None)
