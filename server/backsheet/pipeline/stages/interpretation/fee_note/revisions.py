"""Applies a figure that changes an earlier line: "actually, make the brief fee three thousand"."""

from dataclasses import replace

from backsheet.pipeline.stages.interpretation.fee_note.derived_figures import is_decrease
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import select_description
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import ModifierKind, find_modifiers
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    has_billable_word,
    has_description,
)
from backsheet.pipeline.stages.interpretation.fee_note.rate_figures import FIXED_FEE_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    MAX_ENTRY_DISTANCE,
    collect_stems,
    find_named_entries,
    list_naming_tokens,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import Token, Tokens, get_key, has_key

ADDITION_WORDS = load_words("fees.addition_words")
WEAK_REVISION_WORDS = load_words("fees.weak_revision_words")
WEAK_REVISION_PHRASES = load_phrases("fees.weak_revision_phrases")
FIRST_LINE = load_phrases("fee_modifiers.scopes.first")
NON_REVISION_CUES = load_phrases(
    "fees.addition_words", "fees.further_figure_words", "fees.outlay_words", "fee_modifiers.kinds.total"
)
COPULAS = load_words("fees.copulas")
INCREASE_WORDS = load_words("fees.increase_words")


def apply_revision(item: FeeItem, state: FeeNoteState) -> bool:
    """Give an earlier entry the figure of `item`, if `item` changes it. Return whether it does."""
    previous = state.entries[-1]
    lead_in = previous.item.remarks[-1] if previous.item.remarks else previous.item.after
    cues = [token for token in list_cue_tokens([*lead_in, *item.tokens]) if not state.is_accounted_for(token)]
    sign = get_adjustment_sign(item)
    name = next(iter(select_description(item.before, item.after, [])), [])

    entry = (
        find_revised_entry(item, name, state) if cues or sign or has_key(item.before[-1:], COPULAS) else None
    )
    if entry is None and (sign < 0 or revises_previous(item, previous, is_cued=bool(cues or sign))):
        entry = previous if previous.charge.kind is item.charge.kind else None
    if entry is None or (charge := revise_charge(entry.charge, item, sign)) is None:
        return False
    if sign or not (cues or has_key(item.before[:3], {"no"})) or has_key(item.before, ADDITION_WORDS):
        entry.warnings.append(f"“{{quote}}” was taken as a change to “{entry.charge.text}”. Check this line.")
        state.mark_used(item.tokens)
    entry.charge = charge
    weak_cues = [token for token in (*lead_in, *item.before) if token.key in WEAK_REVISION_WORDS]
    state.mark_used([item.charge, *cues, *weak_cues, *list_naming_tokens(name, [entry])])
    entry.item.remarks.append(item.tokens)
    previous.item.remarks += item.remarks
    return True


def revise_charge(charge: Token, item: FeeItem, sign: int) -> Token | None:
    """Return the figure that `item` makes of `charge`. Only a fixed fee can replace hours."""
    if charge.kind is not item.charge.kind:
        return item.charge if has_key(item.tokens, FIXED_FEE_WORDS) and not sign else None
    number = charge.number + sign * item.charge.number if sign else item.charge.number
    return replace(item.charge, number=number) if number > 0 else None


def list_cue_tokens(tokens: Tokens) -> list[Token]:
    modifiers = find_modifiers(tokens, ModifierKind.REVISION, ModifierKind.REJECTION)
    return [token for modifier in modifiers for token in tokens[modifier.start : modifier.end]]


def get_adjustment_sign(item: FeeItem) -> int:
    """Return 1 for "add an hour to that", -1 for "less €100" and 0 for a figure that stands alone."""
    if is_decrease(item.tokens, len(item.before)):
        return -1
    return int(get_key(item.after, 0) in ("to", "onto") and has_key(item.before, INCREASE_WORDS))


def find_revised_entry(item: FeeItem, name: Tokens, state: FeeNoteState) -> FeeEntry | None:
    """Return the one earlier entry that `name` refers to."""
    if FIRST_LINE.find_first(item.before) and not has_billable_word(item.before):
        return state.entries[0]
    is_further_line = has_key(item.before, ADDITION_WORDS) and not any(
        find_modifiers(item.before, ModifierKind.REVISION)
    )
    entries = find_named_entries(name, state.entries[-MAX_ENTRY_DISTANCE:])
    if len(entries) != 1 or (is_further_line and not get_adjustment_sign(item)):
        return None
    dates = [token for token in item.before if token.dates]
    return None if names_other_work([*dates, *name], entries[0]) else entries[0]


def names_other_work(name: Tokens, entry: FeeEntry) -> bool:
    """Tell "advice on liability" from "advice on quantum", and "second refresher" from "refresher"."""
    new_words = set(name) - set(list_naming_tokens(name, [entry]))
    if has_key(new_words, BILLABLE_WORDS | ADDITION_WORDS) or any(token.dates for token in new_words):
        return True
    stems, entry_stems = collect_stems(render_tokens(name)), collect_stems(entry.description)
    return not (stems <= entry_stems or entry_stems <= stems)


def revises_previous(item: FeeItem, previous: FeeEntry, *, is_cued: bool) -> bool:
    """Return whether `item` has no work of its own, and either a cue or no sign of being a further line."""
    if WEAK_REVISION_PHRASES.match_before(item.before, len(item.before)):
        return not has_billable_word([*item.context, *item.tokens])
    if is_cued:
        # After a cue, talk such as "I'm reading the wrong line" is not work.
        is_talk = has_key(item.before, {"im"}) and not has_billable_word(item.tokens)
        parts = [item.before] if get_key(item.after, 0) == "," else [item.before, item.after]
        return is_talk or not any(map(has_description, parts))
    # In "That's a bit light. €375", the sentence before the figure names no work.
    is_comment = get_key(item.context, 0) in ("thats", "that") and not has_billable_word(item.context)
    has_work = item.has_description or (has_description(item.context) and not is_comment)
    is_further = NON_REVISION_CUES.find_first(item.tokens) or any(token.dates for token in item.tokens)
    return previous.resembles(item.charge) and not (has_work or is_further or "another" in item.charge.key)
