"""Withdraws the lines that are not to be charged: "waiting, no charge" and "leave out the travel".

A withdrawal is flagged unless the waiver plainly means that line. So is a waiver that stays unused.
"""

from itertools import chain, islice, takewhile

from backsheet.pipeline.stages.interpretation.fee_note.clauses import POINTER_SUBJECTS, list_clause_ranges
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.items import SEPARATORS
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    REMOVAL_PARTICLES,
    ModifierKind,
    collect_modifier_indexes,
    find_modifiers,
)
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    NON_DESCRIPTIVE_WORDS,
    find_noun_phrases,
    has_billable_word,
)
from backsheet.pipeline.stages.interpretation.fee_note.revisions import list_cue_tokens
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    Position,
    Statement,
    collect_stems,
    find_named_entries,
    find_statements,
    find_targets,
)
from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import is_adverb
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import Token, Tokens, has_key

SYNONYM_GROUPS = [collect_stems(words) for words in load_entry("fees.synonyms")]
HEDGES = load_phrases("fee_modifiers.removal.hedges")
# How far after a figure a waiver that does not name its line may be, in tokens.
MAX_ANTECEDENT_DISTANCE = 30
MAX_SUBJECT_DISTANCE = 5


def apply_waivers(state: FeeNoteState) -> None:
    for statement in find_statements(state, ModifierKind.WAIVER):
        if is_for_unpriced_work(statement):
            names = [token for token in statement.preceding_words if token.key in BILLABLE_WORDS]
            state.mark_used([*names, *statement.preceding_clause, *statement.following_clause])
            mark_waiver_used(statement, state)
        elif not is_hedged(statement):
            waive_lines(statement, state)


def waive_lines(statement: Statement, state: FeeNoteState) -> None:
    targets = find_targets(statement, state)
    entries = targets.entries if targets else statement.earlier_entries[-1:]
    clause = [*statement.preceding_clause, *statement.following_clause]
    name = [token for token in clause if token.start not in state.description_offsets]
    is_named = bool(find_named_entries(name, statement.nearby_entries))
    if has_other_object(name if is_named else statement.following_clause, state):
        return
    is_certain = is_named or follows_line(statement, state)
    is_likely = statement.position is Position.INLINE and not has_billable_word(statement.preceding_words)
    if (is_certain or is_likely) and can_waive(entries, statement):
        for entry in entries:
            entry.is_waived = True
            entry.is_waiver_doubtful = not is_certain or is_between_figures(statement)
        mark_waiver_used(statement, state)


def mark_waiver_used(statement: Statement, state: FeeNoteState) -> None:
    particles = [token for token in statement.following_clause if token.key in REMOVAL_PARTICLES]
    state.mark_used([*statement.words, *particles, *list_cue_tokens(statement.tokens)])


def has_other_object(words: Tokens, state: FeeNoteState) -> bool:
    return any(find_noun_phrases([token for token in words if not state.is_accounted_for(token)]))


def is_for_unpriced_work(statement: Statement) -> bool:
    """Match "phone call, no charge" and "I rang him but won't bill the call", if no line could be a call."""
    has_object = has_billable_word(statement.following_clause)
    words = statement.following_clause if has_object else statement.preceding_words
    work_index = next((index for index, token in enumerate(words) if token.key in BILLABLE_WORDS), None)
    if work_index is None or statement.position is Position.INLINE:
        return False
    # In "it was only a call, so no charge", the call is the last line.
    if not has_object and has_key(
        words[max(0, work_index - MAX_SUBJECT_DISTANCE) : work_index], POINTER_SUBJECTS | {"only", "just"}
    ):
        return False
    stems = collect_stems(
        render_tokens([token for token in words if has_object or token.key in BILLABLE_WORDS])
    )
    # "A call" is new work, but "the call" could be a line that is described in other words.
    is_new = has_key(words[:work_index], ("a", "an"))
    return not any(
        stems & collect_stems(entry.description) or (not is_new and may_be_synonym(stems, entry))
        for entry in statement.nearby_entries
        if not entry.is_waived
    )


def may_be_synonym(stems: frozenset[str], entry: FeeEntry) -> bool:
    """Work of a kind that the lexicon lacks could be called anything."""
    entry_stems = collect_stems(entry.description)
    return not has_billable_word([*entry.item.context, *entry.item.tokens]) or any(
        group & stems and group & entry_stems for group in SYNONYM_GROUPS
    )


def follows_line(statement: Statement, state: FeeNoteState) -> bool:
    """Return whether a line is the last thing said, unlike in "I rang him too. No charge for that"."""
    if statement.position is Position.OPENING:
        return False
    *others, entry = statement.earlier_entries
    item, offset = entry.item, statement.words[0].start
    tokens = takewhile(
        lambda token: token.start < offset, chain(item.after, chain.from_iterable(item.remarks))
    )
    between = [item.charge, *islice(tokens, MAX_ANTECEDENT_DISTANCE)]
    if (
        len(between) > MAX_ANTECEDENT_DISTANCE
        or any(entry.charge.start < other.charge.start < offset for other in others)
        or any(find_modifiers(between, ModifierKind.VAT, ModifierKind.REFERENCE, ModifierKind.PAYEE))
    ):
        return False
    modifier_indexes = collect_modifier_indexes(between)
    own_clause = list_clause_ranges(between)[0]
    return all(
        index in modifier_indexes
        or token is entry.charge
        or is_filler(token)
        or (index in own_clause and (state.is_accounted_for(token) or token.is_capitalized))
        for index, token in enumerate(between)
    )


def is_filler(token: Token) -> bool:
    return token.is_boundary or token.key in NON_DESCRIPTIVE_WORDS or is_adverb(token.key)


def is_hedged(statement: Statement) -> bool:
    """Match "I won't waive it", "don't bill it yet" and "we might lose the motion"."""
    start = statement.modifier.start - len(statement.preceding_clause)
    end = statement.modifier.end + len(statement.following_clause)
    return bool(HEDGES.find_first(statement.tokens[start : end + 1]))


def can_waive(entries: list[FeeEntry], statement: Statement) -> bool:
    is_clear = len(entries) == 1 or (len(entries) > 1 and has_key(statement.following_clause, ("and", "or")))
    return is_clear and any(
        not entry.is_waived and entry not in entries for entry in statement.nearby_entries
    )


def is_between_figures(statement: Statement) -> bool:
    """Match "appeal €900 not billing travel €80", where the waiver could be for either line."""
    if statement.precedes_figure:
        return True
    ends_passage = statement.modifier.end == len(statement.tokens)
    return ends_passage and any(
        not (entry.item.starts_sentence or entry.item.tokens[0].key in SEPARATORS)
        for entry in statement.later_entries[:1]
    )
