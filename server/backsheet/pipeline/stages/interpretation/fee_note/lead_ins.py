"""Finds where an item starts when other talk runs into it: "… so anyway reading the papers two hours"."""

from itertools import compress

from backsheet.pipeline.stages.interpretation.fee_note.clauses import (
    find_third_party_predicate,
    is_statement,
    list_clause_ranges,
)
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import find_preamble_end
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import ModifierKind, find_modifiers
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    NEUTRAL_WORDS,
    has_billable_word,
    has_description,
    is_phrase_word,
    list_narration,
)
from backsheet.pipeline.stages.lexicon.word_classes import PREPOSITIONS
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token

LINE_MODIFIER_KINDS = (ModifierKind.OUTLAY, ModifierKind.RATE, ModifierKind.VAT, ModifierKind.WAIVER)


def find_item_start(before: Tokens, *, is_punctuated: bool) -> int:
    """Return how many tokens of `before`, the words that lead up to a figure, are not about its work."""
    preamble_end = find_preamble_end(before)
    # The start of "as outlay please, courier" is about the courier.
    has_terms = any(find_modifiers(before[:preamble_end], *LINE_MODIFIER_KINDS))
    start = max(0 if has_terms else preamble_end, find_waiver_end(before))
    return start if is_punctuated else start + find_small_talk_end(before[start:])


def find_waiver_end(before: Tokens) -> int:
    """Match the start of "there was a mention but leave that out and stamp duty"."""
    waivers = list(find_modifiers(before, ModifierKind.WAIVER))
    if not waivers:
        return 0
    start = waivers[-1].end
    end = next((index for index in range(start, len(before)) if before[index].key in ("and", "then", ";")), 0)
    # In "no charge for the travel and the waiting", the waiver covers both.
    has_own_work = has_billable_word(before[:start]) and not has_billable_word(before[start:end])
    return end if has_own_work and has_description(before[end:]) else 0


def find_small_talk_end(before: Tokens) -> int:
    """Return the end of the statements that come before the first word for work."""
    end = 0
    for indexes in list_clause_ranges(before):
        clause = before[indexes.start : indexes.stop]
        work_index = next((index for index, token in enumerate(clause) if token.key in BILLABLE_WORDS), None)
        if work_index is not None:
            phrase_start = find_run_on_start(clause, work_index)
            return indexes.start + phrase_start if phrase_start else end
        # In "vouching the accounts which I did for the trial", the item has already started.
        if not end and not is_statement(clause) and has_description(clause):
            break
        end = indexes.stop if is_statement(clause) else end
    return 0


def find_run_on_start(clause: Tokens, work_index: int) -> int:
    """Return where the work starts in "he's cheerful specific disclosure", or 0 in "I did the disclosure"."""
    lead_in = clause[:work_index]
    start = work_index
    while is_phrase_word(get_token(clause, start - 1)):
        start -= 1
    is_narrative = (
        find_third_party_predicate(lead_in) is not None
        or any(token.key not in NEUTRAL_WORDS for token in compress(lead_in, list_narration(lead_in)))
        or get_key(clause, 0) == "which"
    )
    if not is_narrative or get_key(clause, start - 1) in {"the", "a", "an", "for"}:
        return 0
    # The first word of the phrase completes the statement, unless a preposition already has.
    return start if get_key(clause, start - 1) in {*PREPOSITIONS, "me"} else min(start + 1, work_index)
