"""Finds the words that no rule accounted for. A fee note with any is flagged.

A figure, a modifier or a word of adjustment must have been used by a rule, wherever it is. After the first
figure, so must every other word, unless it describes a line, is neutral or is in a clause of small talk.
"""

import re
from collections.abc import Iterator
from itertools import pairwise

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import (
    BILLABLE_WORDS,
    COMMENT_OPENERS,
    GENERIC_DESCRIPTIONS,
    NEUTRAL_WORDS,
    has_billable_word,
    is_common_noun,
    list_narration,
)
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.figures import COUNT_NOUNS, is_label
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    REMOVAL_VERBS,
    Modifier,
    ModifierKind,
    find_modifiers,
)
from backsheet.pipeline.stages.interpretation.fee_note.statements import collect_stems
from backsheet.pipeline.stages.interpretation.fee_note.times_signs import TIMES_SIGN
from backsheet.pipeline.stages.lexicon.phrases import PhraseSet, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    EXPENSE_WORDS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    WORK_WORDS,
    is_common_word,
)
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import (
    CHARGE_KINDS,
    FIGURE_KINDS,
    Token,
    TokenKind,
    Tokens,
    get_token,
    has_key,
    has_kind,
)

ADJUSTMENT_CUES = load_phrases("fees.adjustment_cues")
HARMLESS_PHRASES = load_phrases("fees.harmless_phrases", "fee_modifiers.vat.reasons", "instructions.asides")
HARMLESS_WORDS = NEUTRAL_WORDS | GENERIC_DESCRIPTIONS | MATTER_NOUNS - BILLABLE_WORDS
FEE_WORDS = load_words("fees.fee_words") | WORK_WORDS | EXPENSE_WORDS
POINTER_WORDS = load_words("fees.pointer_words")
DOUBT_WORDS = load_words("fees.doubt_words")
OFFICE_WORDS = load_words("fees.office_words")
# A modifier of one of these kinds is accounted for only if a rule marked it as used.
APPLIED_KINDS = frozenset(
    {ModifierKind.RATE, ModifierKind.VAT, ModifierKind.PER_UNIT, ModifierKind.REVISION, ModifierKind.WAIVER}
)
# "1:30", "2-3hrs" and "€200ish".
UNREAD_FIGURE_PATTERN = re.compile(r"[€£]?[0-9.,]+(?:[ap]m)?[:x-][0-9.,]+[a-z]{0,5}|.*[€£].*")


class ResidueFinder:
    def __init__(self, state: FeeNoteState) -> None:
        self._state = state
        self._first_figure_offset = state.entries[0].item.charge.start
        self._description_stems = collect_stems(" ".join(entry.description for entry in state.entries))
        self._charged_numbers = {
            number for entry in state.entries for number in (entry.charge.number, entry.rate)
        }

    def find_residue(self) -> Iterator[Tokens]:
        """Yield, for each passage, the words from the first that is unaccounted for to the last."""
        passages = [
            *self._state.introduction,
            *(tokens for entry in self._state.entries for tokens in (entry.item.tokens, *entry.item.remarks)),
        ]
        for tokens in passages:
            if indexes := self._list_unaccounted_indexes(tokens):
                yield tokens[min(indexes) : max(indexes) + 1]

    def _list_unaccounted_indexes(self, tokens: Tokens) -> list[int]:
        significant, harmless = (
            collect_indexes(ADJUSTMENT_CUES, tokens),
            collect_indexes(HARMLESS_PHRASES, tokens),
        )
        for modifier in find_modifiers(tokens):
            indexes = set(range(modifier.start, modifier.end))
            significant |= indexes
            harmless = harmless - indexes if self._needs_rule(modifier, tokens) else harmless | indexes
        unused = [
            index
            for index, token in enumerate(tokens)
            if not (index in harmless or token.uncertainty or token.start in self._state.used_offsets)
        ]
        unaccounted = [index for index in unused if index in significant or is_stray_figure(tokens, index)]
        leftover = {index for index in unused if self._is_leftover(tokens[index])}
        for clause in list_clause_ranges(tokens):
            words = [tokens[index] for index in clause if index in leftover]
            if not self._is_small_talk(words, tokens[clause.start : clause.stop], tokens):
                unaccounted += leftover.intersection(clause)
        return unaccounted

    def _needs_rule(self, modifier: Modifier, tokens: Tokens) -> bool:
        if modifier.kind is ModifierKind.REJECTION:
            # "Eight hundred, not seven hundred" needs no rule unless seven hundred is still charged.
            return tokens[modifier.end - 1].number in self._charged_numbers
        first = tokens[modifier.start]
        is_correction = modifier.kind is ModifierKind.REVISION or first.key in REMOVAL_VERBS
        return modifier.kind in APPLIED_KINDS and not (
            is_correction and first.start < self._first_figure_offset
        )

    def _is_leftover(self, token: Token) -> bool:
        is_late = token.start > self._first_figure_offset
        return is_late and not (token.is_boundary or token.start in self._state.description_offsets)

    def _is_small_talk(self, words: Tokens, clause: Tokens, passage: Tokens) -> bool:
        """Return whether none of `words`, which are left over from `clause`, could be about a line."""
        if all(map(is_harmless, words)):
            return True
        names_line = collect_stems(render_tokens(words)) & self._description_stems
        is_statement = any(list_narration(words))
        is_unpriced_work = has_billable_word(words) and not is_statement
        if names_line or is_unpriced_work or has_key(words, FEE_WORDS) or any(map(is_quantity, words)):
            return False
        # In "leave out the travel, it was only Naas", the clause is the reason for what a rule did.
        if any(find_modifiers(passage, ModifierKind.WAIVER, ModifierKind.REVISION)):
            return True
        # Words that lead up to a figure introduce it. Those that follow it may qualify it.
        if charge := next((token for token in clause if token.kind in CHARGE_KINDS), None):
            later_words = [token for token in words if token.start > charge.start]
            return all(map(is_harmless, later_words)) and not has_key(words, DOUBT_WORDS)
        # In "the paperwork is at €200 an hour", the noun may mean a line that has another description.
        if any(find_modifiers(clause, ModifierKind.RATE, ModifierKind.VAT)):
            return not (has_key(words, DOUBT_WORDS) or any(map(is_common_noun, words)))
        # A few words with no verb, beside a figure, qualify that figure.
        is_qualifier = has_kind(passage, *CHARGE_KINDS) and not is_statement
        points_to_line = has_key(words, POINTER_WORDS) and not has_key(clause, OFFICE_WORDS)
        return not (is_qualifier or points_to_line)


def is_quantity(token: Token) -> bool:
    return token.kind in (TokenKind.NUMBER, TokenKind.PERIOD) and token.key != "one"


def collect_indexes(phrases: PhraseSet, tokens: Tokens) -> set[int]:
    return {index for match in phrases.find_all(tokens) for index in range(match.start, match.end)}


def list_clause_ranges(tokens: Tokens) -> list[range]:
    starts = [
        index for index, token in enumerate(tokens) if token.is_boundary or token.key in COMMENT_OPENERS
    ]
    return [range(start, end) for start, end in pairwise([0, *starts, len(tokens)])]


def is_harmless(token: Token) -> bool:
    is_proper_noun = token.text.istitle() and token.kind is TokenKind.WORD and not is_common_word(token.key)
    is_name = is_proper_noun or token.is_party or token.is_contact or token.kind is TokenKind.PERSON
    return is_name or token.dates is not None or token.key in HARMLESS_WORDS


def is_stray_figure(tokens: Tokens, index: int) -> bool:
    """A number that labels or counts something is not stray: "day two", "three folders", "this one"."""
    token, following = tokens[index], get_token(tokens, index + 1)
    if token.kind is TokenKind.WORD:
        return "%" in token.text or (not token.number and bool(UNREAD_FIGURE_PATTERN.fullmatch(token.text)))
    if token.kind is not TokenKind.NUMBER:
        is_query = token.key == "?" and get_token(tokens, index - 1).kind in FIGURE_KINDS
        return token.kind in FIGURE_KINDS or is_query
    if token.number % 1 and following.key not in COUNT_NOUNS:
        return not is_label(tokens, index)
    stands_alone = following.is_boundary or following.key in FUNCTION_WORDS or following.kind in FIGURE_KINDS
    return (
        stands_alone
        and token.key != "one"
        and get_token(tokens, index - 1).key != TIMES_SIGN
        and not is_label(tokens, index)
    )


def may_change_fee(instruction: Tokens) -> bool:
    """Return whether words that were taken as said to the typist have a figure, VAT or a waiver."""
    modifiers = find_modifiers(instruction, ModifierKind.RATE, ModifierKind.VAT, ModifierKind.WAIVER)
    return has_kind(instruction, *CHARGE_KINDS) or any(
        instruction[modifier.start].key not in REMOVAL_VERBS for modifier in modifiers
    )
