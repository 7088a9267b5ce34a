"""Withdraws the lines that are not to be charged: "waiting, no charge" and "leave out the travel"."""

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import (
    NON_DESCRIPTIVE_WORDS,
    find_noun_phrases,
    has_billable_word,
)
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.items import SEPARATORS
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import REMOVAL_PARTICLES, ModifierKind
from backsheet.pipeline.stages.interpretation.fee_note.revisions import list_cue_tokens
from backsheet.pipeline.stages.interpretation.fee_note.statements import (
    Position,
    Statement,
    collect_stems,
    find_named_entries,
    find_statements,
    find_targets,
)
from backsheet.pipeline.stages.lexicon.phrases import load_entry
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import CHARGE_KINDS, Tokens, has_key, has_kind

SYNONYM_GROUPS = [collect_stems(words) for words in load_entry("fees.synonyms")]


def apply_waivers(state: FeeNoteState) -> None:
    for statement in find_statements(state, ModifierKind.WAIVER):
        apply_waiver(statement, state)


def apply_waiver(statement: Statement, state: FeeNoteState) -> None:
    """Set `is_waived` on the lines of `statement`. If they are in doubt it stays unused, and is flagged."""
    targets = find_targets(statement, state)
    particles = [token for token in statement.following_clause if token.key in REMOVAL_PARTICLES]
    cue_words = [*statement.words, *particles, *list_cue_tokens(statement.tokens)]
    other_words = [
        token
        for token in (*statement.preceding_words, *statement.following_clause)
        if not (state.is_accounted_for(token) or token in cue_words)
    ]
    if any(find_noun_phrases(other_words)):
        if targets is None and is_unpriced_work(statement):
            state.mark_used([*cue_words, *other_words])
        return
    if has_other_antecedent(statement, cue_words, state):
        return
    entries = targets.entries if targets else statement.earlier_entries[-1:]
    if can_waive(entries, statement):
        for entry in entries:
            entry.is_waived = True
        # Between two figures, a waiver could be for either.
        state.mark_used([] if statement.precedes_figure or may_continue(statement) else cue_words)


def has_other_antecedent(statement: Statement, cue_words: Tokens, state: FeeNoteState) -> bool:
    """Match "I rang him too. No charge for that", where "that" is not the last line."""
    clause = [*statement.preceding_clause, *statement.following_clause]
    if statement.position is Position.OPENING or find_named_entries(clause, statement.nearby_entries):
        return False
    item = statement.earlier_entries[-1].item
    return not all(
        token.is_boundary
        or token.key in NON_DESCRIPTIVE_WORDS
        or token in cue_words
        or state.is_accounted_for(token)
        for passage in (item.after, *item.remarks)
        for token in passage
        if token.start < statement.words[0].start
    )


def is_unpriced_work(statement: Statement) -> bool:
    """Match "phone call, no charge" if no line could be a phone call."""
    stems = collect_stems(render_tokens(statement.tokens))
    stems = stems.union(*(group for group in SYNONYM_GROUPS if group & stems))
    return (
        has_billable_word([*statement.preceding_words, *statement.following_clause])
        and not has_kind(statement.tokens, *CHARGE_KINDS)
        and not any(stems & collect_stems(entry.description) for entry in statement.nearby_entries)
    )


def can_waive(entries: list[FeeEntry], statement: Statement) -> bool:
    is_clear = len(entries) == 1 or (len(entries) > 1 and has_key(statement.following_clause, ("and", "or")))
    return is_clear and any(
        not entry.is_waived and entry not in entries for entry in statement.nearby_entries
    )


def may_continue(statement: Statement) -> bool:
    """Match "appeal €900 not billing", when the next line follows it with no separator."""
    ends_passage = statement.modifier.end == len(statement.tokens)
    return ends_passage and any(
        not (entry.item.starts_sentence or entry.item.tokens[0].key in SEPARATORS)
        for entry in statement.later_entries[:1]
    )
