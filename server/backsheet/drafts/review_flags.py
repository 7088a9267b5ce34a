"""Decides which review flags an edit has resolved."""

import re
from uuid import UUID

from backsheet.documents.blocks import Block
from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.documents.fees import FeeLine
from backsheet.drafts.content_text import get_content_text, get_item_text

FlagTarget = Block | FeeLine
FIGURE_FIELDS = {"kind", "hours", "rate", "amount"}
DATE_FIELDS = {"due_date", "work_date"}
QUOTATION_PATTERN = re.compile("“[^”]*”")


def list_open_flags(previous: DraftContent, edited: DraftContent) -> list[ReviewFlag]:
    """Return the flags of `previous` whose flagged words, figures or date are unchanged in `edited`.

    An unrelated edit in the same paragraph or fee line is no evidence that the user checked them.
    """
    previous_targets, edited_targets = index_targets(previous), index_targets(edited)
    previous_text, edited_text = get_content_text(previous), get_content_text(edited)

    def is_resolved(flag: ReviewFlag) -> bool:
        if flag.target_id in previous_targets:
            target = edited_targets.get(flag.target_id)
            return target is None or is_target_edited(flag, previous_targets[flag.target_id], target)
        if flag.code is FlagCode.UNCERTAIN_RECIPIENT:
            return edited.body.recipients != previous.body.recipients
        return flag.quote in previous_text and flag.quote not in edited_text

    return [flag for flag in previous.review_flags if not is_resolved(flag)]


def index_targets(content: DraftContent) -> dict[UUID | None, FlagTarget]:
    targets: list[FlagTarget] = [*content.body.blocks, *content.fee_lines]
    return {target.id: target for target in targets}


def is_target_edited(flag: ReviewFlag, previous: FlagTarget, edited: FlagTarget) -> bool:
    previous_values = dict(previous)
    changed_fields = {name for name, value in edited if value != previous_values.get(name)}
    if flag.code is FlagCode.UNCERTAIN_AMOUNT and isinstance(previous, FeeLine):
        return bool(changed_fields & FIGURE_FIELDS) or (
            "vat_applies" in changed_fields and is_about_vat(flag)
        )
    if flag.code is FlagCode.UNCERTAIN_DATE and changed_fields & DATE_FIELDS:
        return True
    previous_text, edited_text = get_item_text(previous), get_item_text(edited)
    if flag.quote and flag.quote in previous_text:
        return flag.quote not in edited_text
    return edited_text != previous_text or bool(changed_fields & (FIGURE_FIELDS | DATE_FIELDS))


def is_about_vat(flag: ReviewFlag) -> bool:
    """Doubts about a sum and about its VAT share one code, so only the message distinguishes them."""
    return "VAT" in QUOTATION_PATTERN.sub("", flag.message)
