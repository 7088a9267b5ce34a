"""Signs that a figure which was made a line may not be a fee at all."""

from itertools import compress

from backsheet.pipeline.stages.interpretation.fee_note.clauses import (
    find_third_party_predicate,
    list_clause_ranges,
)
from backsheet.pipeline.stages.interpretation.fee_note.entries import (
    DEFAULT_DESCRIPTION,
    FeeEntry,
    FeeNoteState,
)
from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.interpretation.fee_note.narrative import CHARGING_WORDS, DOUBTFUL_CHARGE
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    NEUTRAL_WORDS,
    has_billable_word,
    is_phrase_word,
    list_narration,
    split_clauses,
)
from backsheet.pipeline.stages.interpretation.fee_note.revisions import ADDITION_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    MAX_CLAUSE_TOKEN_COUNT,
    MAX_ENTRY_DISTANCE,
    collect_stems,
)
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import EXPENSE_WORDS, WORK_WORDS
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_token, has_key, has_kind

HEARING_WORDS = load_words("fees.hearing_words")
AGREEMENT_WORDS = load_words("non_fees.agreement_words")
FEE_CONTEXT_WORDS = CHARGING_WORDS | load_words("non_fees.fee_context_words")


def list_entry_warnings(entry: FeeEntry, description: Tokens, state: FeeNoteState) -> list[str]:
    warnings = []
    if may_repeat_line(entry, state):
        warnings.append("This work is on an earlier line too. Check that both should be charged.")
    if not (is_evidently_fee(entry.item, description) or entry.charge.uncertainty):
        warnings.append(DOUBTFUL_CHARGE.message)
    # As in "€900, lapse of memory, €850".
    elif state.entries and state.entries[-1].resembles(entry.charge) and not has_billable_word(description):
        warnings.append("“{quote}” was charged as a further line. Check that it is not a correction.")
    return warnings


def casts_doubt_on_previous(entry: FeeEntry, previous: FeeEntry) -> bool:
    item = entry.item
    # As in "the hearing took three hours. Brief fee €900".
    is_covered = (
        previous.is_hourly
        and previous.description.lower() in HEARING_WORDS
        and has_key(item.tokens, {"brief"})
    )
    is_unexplained = previous.description == DEFAULT_DESCRIPTION and not has_kind(
        previous.item.after, TokenKind.RATE
    )
    # As in "preparation five hours, that's reading two hours and drafting three".
    is_broken_down = previous.charge.kind is item.charge.kind and has_key(item.before[:2], {"thats", "being"})
    return is_covered or is_broken_down or is_unexplained or may_be_in_description(previous.item, item)


def may_be_in_description(previous: FeeItem, item: FeeItem) -> bool:
    """Match the first figure of "drafting 85 interrogatories 2h" and "viewing 4h of CCTV took 6h"."""
    following, charge = get_token(item.before, 0), previous.charge
    is_bare_number = charge.kind is TokenKind.MONEY and charge.text.isdigit()
    may_be_counted = is_phrase_word(following) and (following.key.endswith("s") or following.text.istitle())
    is_adjacent = not (item.starts_sentence or previous.after)
    return following.key == "of" or (is_bare_number and may_be_counted and is_adjacent)


def may_be_stray_word(words: Tokens, item: FeeItem) -> bool:
    """Match the description of "typo 3h" or "bit light, €375", but not "vouching", "IRH" or a longer one."""
    is_short = 0 < len(words) <= (1 if item.charge.kind is TokenKind.DURATION else 2)
    has_form_of_work = any(
        token.key.endswith("ing")
        or token.key.rpartition("-")[2] in BILLABLE_WORDS
        or sum(map(str.isupper, token.text)) > 1
        for token in words
    )
    has_date = any(token.dates for token in words)
    return is_short and not (
        has_form_of_work or has_date or has_billable_word(words) or has_key(item.tokens, FEE_CONTEXT_WORDS)
    )


def is_evidently_fee(item: FeeItem, description: Tokens) -> bool:
    """Match "the motion was €500", "mark it at €500" and "IRH €500", but not "the car was €500"."""
    if may_be_other_figure(item, description) or may_be_stray_word(description, item):
        return False
    if has_key(item.tokens, FEE_CONTEXT_WORDS) or count_words(item.tokens) == 1:
        return True
    *_, clause = split_clauses(item.before[-MAX_CLAUSE_TOKEN_COUNT:])
    narration = {token.key for token in compress(clause, list_narration(clause))}
    # In "the judge kept us waiting two hours", somebody else did something.
    if narration - NEUTRAL_WORDS and narration.isdisjoint(("i", "ive", "we")):
        return False
    is_list_item = item.has_description and not narration
    return (
        is_list_item
        or has_billable_word([*item.tokens, *description])
        or item.charge.kind is TokenKind.DURATION
    )


def may_be_other_figure(item: FeeItem, description: Tokens) -> bool:
    """Match "the engineer charged €900 for his report" and "the train took three hours"."""
    predicate = find_third_party_predicate(item.before[list_clause_ranges(item.before)[-1].start :])
    if predicate is not None:
        return not has_key(predicate, AGREEMENT_WORDS)
    is_expense = has_key(description[:1], EXPENSE_WORDS) and not has_key(item.tokens, WORK_WORDS)
    return is_expense and item.charge.kind is TokenKind.DURATION


def may_repeat_line(entry: FeeEntry, state: FeeNoteState) -> bool:
    """Return whether nothing tells the work of `entry` from that of an earlier line."""
    tokens = entry.item.tokens
    if has_key(tokens, ADDITION_WORDS) or any(token.dates for token in tokens):
        return False
    stems = collect_stems(entry.description)
    earlier_work = " ".join(other.description for other in state.entries[-MAX_ENTRY_DISTANCE:])
    return bool(stems) and stems <= collect_stems(earlier_work)
