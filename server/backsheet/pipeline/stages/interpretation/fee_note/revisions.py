"""Applies a change of mind about an earlier line: "actually, make the brief fee three thousand"."""

from dataclasses import replace

from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.interpretation.fee_note.vat import find_named_entries
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.tokens import has_key

REVISION_CUES = load_phrases("fees.revision_cues")
REMOVAL_CUES = load_phrases("fees.removal_cues")
# With one of these, a repeated kind of work is a further line.
ADDITION_WORDS = frozenset({"another", "second", "further", "also", "add", "forgot", "more", "extra"})


def apply_revision(item: FeeItem, entries: list[FeeEntry]) -> bool:
    """Give an earlier entry the figure of `item`, if `item` corrects it. Return whether it does."""
    if not REVISION_CUES.find_first(item.tokens) or has_key(item.tokens, ADDITION_WORDS):
        return False
    named_entries = find_named_entries(item.before, entries)
    if len(named_entries) != 1 or named_entries[0].item.charge.kind is not item.charge.kind:
        return False
    entry = named_entries[0]
    entry.warnings.append(
        f"You changed this from “{entry.item.charge.text}” to “{{quote}}”. Check that it is the right line."
    )
    entry.item = replace(entry.item, charge=item.charge)
    entries[-1].item.remarks += item.remarks
    return True


def apply_removals(entries: list[FeeEntry]) -> list[FeeEntry]:
    """Drop each entry that a later remark withdraws: "leave out the travel"."""
    removed_entries = set()
    for entry in entries:
        for remark in (entry.item.after, *entry.item.remarks):
            cue = REMOVAL_CUES.find_first(remark)
            if cue and len(named_entries := find_named_entries(remark[cue.end : cue.end + 3], entries)) == 1:
                removed_entries.add(named_entries[0])
    kept_entries = [entry for entry in entries if entry not in removed_entries]
    if not kept_entries:
        return entries
    kept_entries[-1].warnings += [
        f"The line for “{entry.description}” was left out, as you asked."
        for entry in entries
        if entry in removed_entries
    ]
    return kept_entries
