"""Checks a model's fee lines against the dictated figures and against the rule-based lines."""

from collections.abc import Sequence
from decimal import Decimal

from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.documents.fees import FeeLine, FeeLineKind, round_half_up
from backsheet.pipeline.stages.interpretation.model_output.schema import OutputItem, UnfaithfulOutputError
from backsheet.pipeline.stages.tokens import FIGURE_KINDS, TokenKind, Tokens, get_span

UNCONFIRMED_LINE = "This line was hard to make out. Check its figures against the source."


def build_fee_line(
    item: OutputItem, excerpt: Tokens, tokens: Tokens, default_rate: Decimal | None
) -> FeeLine:
    durations = {round_half_up(token.number) for token in tokens if token.kind is TokenKind.DURATION}
    sums = {token.number for token in tokens if token.kind in FIGURE_KINDS - {TokenKind.DURATION}}
    if item.hours not in {None, *durations} or not {item.rate, item.amount} <= {None, *sums}:
        raise UnfaithfulOutputError("hours, rate or amount of a fee_line item was not dictated")
    line = FeeLine(
        description=item.text,
        vat_applies=item.vat_applies,
        source_span=get_span(excerpt),
        hours=item.hours,
        rate=item.rate,
        amount=item.amount,
    )
    if item.hours is None:
        return line.model_copy(update={"kind": FeeLineKind.FIXED, "rate": None})
    return line.model_copy(update={"rate": item.rate or default_rate, "amount": None})


def reconcile_fee_lines(lines: Sequence[FeeLine], rule_based: DraftContent) -> DraftContent:
    """The model's figures replace the rules' only where the rules were unsure, and are then flagged."""
    if list_figures(lines) == list_figures(rule_based.fee_lines):
        described_lines = [
            ruled.model_copy(update={"description": line.description})
            for ruled, line in zip(rule_based.fee_lines, lines, strict=True)
        ]
        return DraftContent(fee_lines=described_lines, review_flags=rule_based.review_flags)
    if not lines or (rule_based.fee_lines and not rule_based.review_flags):
        raise UnfaithfulOutputError("the fee_line items contradict unambiguous figures")
    flags = [
        ReviewFlag(
            code=FlagCode.UNCERTAIN_AMOUNT,
            message=UNCONFIRMED_LINE,
            target_id=line.id,
            source_span=line.source_span,
        )
        for line in lines
    ]
    return DraftContent(fee_lines=list(lines), review_flags=flags)


def list_figures(lines: Sequence[FeeLine]) -> list[tuple[Decimal | None, Decimal | None, bool]]:
    return [(line.hours, line.net, line.vat_applies) for line in lines]
