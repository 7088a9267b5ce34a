"""Finds the words that no rule accounted for. A fee note with any is flagged.

A figure, a modifier or a word of adjustment must have been used by a rule, wherever it is. From the first
line on, so must every other word, unless it describes a line, is neutral or is in a clause of small talk.
"""

import re
from collections.abc import Iterator

from backsheet.pipeline.stages.interpretation.fee_note.clauses import is_statement, list_clause_ranges
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.figures import COUNT_NOUNS, is_label
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    REMOVAL_VERBS,
    Modifier,
    ModifierKind,
    find_modifiers,
)
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    GENERIC_DESCRIPTIONS,
    NEUTRAL_WORDS,
    has_billable_word,
    is_common_noun,
    list_narration,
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
    count_words,
    get_token,
    has_key,
    has_kind,
    strip_boundaries,
)

ADJUSTMENT_CUES = load_phrases("fees.adjustment_cues")
EVERYDAY_CUES = load_phrases("fees.everyday_cues")
HARMLESS_PHRASES = load_phrases("fees.harmless_phrases", "fee_modifiers.vat.reasons", "instructions.asides")
HARMLESS_WORDS = NEUTRAL_WORDS | GENERIC_DESCRIPTIONS | MATTER_NOUNS - BILLABLE_WORDS
MONEY_WORDS = load_words("fees.money_words")
FEE_WORDS = MONEY_WORDS | load_words("fees.comparison_words") | WORK_WORDS | EXPENSE_WORDS
POINTER_WORDS = load_words("fees.pointer_words")
DOUBT_WORDS = load_words("fees.doubt_words")
OTHER_LINE_WORDS = load_words("fees.other_line_words")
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
        self._last_figure_offset = max(entry.charge.start for entry in state.entries)
        self._first_line_offset = min(
            token.start for token in state.entries[0].item.tokens if state.is_accounted_for(token)
        )
        self._description_stems = collect_stems(
            " ".join(entry.description for entry in state.entries if not entry.is_waived)
        )
        self._charged_numbers = {
            number for entry in state.entries for number in (entry.charge.number, entry.rate)
        }

    def find_residue(self) -> Iterator[Tokens]:
        """Yield, for each passage, the clauses from the first that is unaccounted for to the last."""
        passages = [
            *self._state.introduction,
            *(tokens for entry in self._state.entries for tokens in (entry.item.tokens, *entry.item.remarks)),
        ]
        for tokens in passages:
            if clauses := self._list_unaccounted_clauses(tokens):
                yield strip_boundaries(tokens[clauses[0].start : clauses[-1].stop]) or tokens

    def _list_unaccounted_clauses(self, tokens: Tokens) -> list[range]:
        significant, harmless = (
            collect_indexes(ADJUSTMENT_CUES, tokens),
            collect_indexes(HARMLESS_PHRASES, tokens),
        )
        for modifier in find_modifiers(tokens):
            indexes = set(range(modifier.start, modifier.end))
            significant |= indexes
            harmless = harmless - indexes if self._needs_rule(modifier, tokens) else harmless | indexes
        unused = {
            index
            for index, token in enumerate(tokens)
            if not (index in harmless or token.uncertainty or token.start in self._state.used_offsets)
        }
        suspect = collect_indexes(EVERYDAY_CUES, tokens) | {
            index for index in unused if is_stray_figure(tokens, index)
        }
        unaccounted = []
        for clause_range in list_clause_ranges(tokens):
            clause = tokens[clause_range.start : clause_range.stop]
            leftover = unused.intersection(clause_range)
            words = [tokens[index] for index in sorted(leftover) if self._is_leftover(tokens[index])]
            if (
                leftover & significant
                or (leftover & suspect and not self._is_opening_narrative(clause))
                or not self._is_small_talk(words, clause, tokens)
            ):
                unaccounted.append(clause_range)
        return unaccounted

    def _needs_rule(self, modifier: Modifier, tokens: Tokens) -> bool:
        if modifier.kind is ModifierKind.REJECTION:
            # "Eight hundred, not seven hundred" needs no rule unless seven hundred is still charged.
            return tokens[modifier.end - 1].number in self._charged_numbers
        first = tokens[modifier.start]
        if modifier.kind is ModifierKind.REVISION:
            # "Sorry" could be a correction only if more is said, after a figure.
            is_last = first.start > self._last_figure_offset and not count_words(tokens[modifier.end :])
            return first.start > self._first_figure_offset and not is_last
        is_early_removal = first.key in REMOVAL_VERBS and first.start < self._first_figure_offset
        return modifier.kind in APPLIED_KINDS and not is_early_removal

    def _is_leftover(self, token: Token) -> bool:
        return not (token.is_boundary or token.start in self._state.description_offsets)

    def _is_opening_narrative(self, clause: Tokens) -> bool:
        """Match "she has asked me twice" and "he holds 35%", before the first line."""
        return (
            clause[-1].start < self._first_line_offset
            and is_statement(clause)
            and not (has_key(clause, MONEY_WORDS) or has_billable_word(clause))
        )

    def _is_small_talk(self, words: Tokens, clause: Tokens, passage: Tokens) -> bool:
        """Return whether none of `words`, which are left over from `clause`, could be about a line."""
        if all(map(is_harmless, words)):
            return True
        if clause[-1].start < self._first_line_offset:
            return not (has_rate_or_vat(clause) and has_key(words, DOUBT_WORDS | WORK_WORDS | EXPENSE_WORDS))
        late_words = [token for token in words if token.start > self._first_figure_offset]
        has_verb = any(list_narration(words))
        names_line = collect_stems(render_tokens(late_words)) & self._description_stems
        if names_line or (has_billable_word(late_words) and not has_verb):
            return False
        # In "leave out the travel, it isn't worth charging", the clause is the reason for what a rule did.
        if has_verb and self._has_applied_change(passage) and not has_key(words, OTHER_LINE_WORDS):
            return True
        if has_key(late_words, FEE_WORDS) or any(map(is_quantity, late_words)):
            return False
        return not may_qualify_line(words, clause, passage)

    def _has_applied_change(self, passage: Tokens) -> bool:
        modifiers = find_modifiers(passage, ModifierKind.WAIVER, ModifierKind.REVISION)
        return any(passage[modifier.start].start in self._state.used_offsets for modifier in modifiers)


def may_qualify_line(words: Tokens, clause: Tokens, passage: Tokens) -> bool:
    """Return whether `words`, which name no work or money, could be about a line where they stand."""
    charge = next((token for token in passage if token.kind in CHARGE_KINDS), None)
    has_verb = any(list_narration(words))
    # Words that lead up to a figure introduce it. Those that follow it may qualify it.
    if charge and charge in clause:
        later_words = [token for token in words if token.start > charge.start]
        return has_key(words, DOUBT_WORDS) or not all(map(is_harmless, later_words))
    # In "the opinion, which Tom wrote, €500", the fee could be somebody else's.
    if charge and has_verb and clause[0].start < charge.start:
        return has_key(words, DOUBT_WORDS) or (has_key(words, {"which"}) and any(map(is_name, words)))
    # In "the paperwork is at €200 an hour", the noun may mean a line that has another description.
    if has_rate_or_vat(clause):
        return has_key(words, DOUBT_WORDS) or any(map(is_common_noun, words))
    # A few words with no verb, beside a figure, qualify that figure.
    is_qualifier = charge is not None and not has_verb
    return is_qualifier or (has_key(words, POINTER_WORDS) and not has_key(clause, OFFICE_WORDS))


def has_rate_or_vat(clause: Tokens) -> bool:
    return any(find_modifiers(clause, ModifierKind.RATE, ModifierKind.VAT))


def is_quantity(token: Token) -> bool:
    return token.kind in (TokenKind.NUMBER, TokenKind.PERIOD) and token.key != "one"


def collect_indexes(phrases: PhraseSet, tokens: Tokens) -> set[int]:
    return {index for match in phrases.find_all(tokens) for index in range(match.start, match.end)}


def is_harmless(token: Token) -> bool:
    return is_name(token) or token.dates is not None or token.key in HARMLESS_WORDS


def is_name(token: Token) -> bool:
    is_proper_noun = token.text.istitle() and token.kind is TokenKind.WORD and not is_common_word(token.key)
    return is_proper_noun or token.is_party or token.is_contact or token.kind is TokenKind.PERSON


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
    # In "opinion 2025", a fee looks like a year.
    if following.ends_sentence and token.may_be_charge and get_token(tokens, index - 1).key in WORK_WORDS:
        return True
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
