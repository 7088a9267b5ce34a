"""Finds the words that no rule applied, and that show some sign of changing a figure.

A figure, a modifier or a word of adjustment is such a sign anywhere. After the first figure, so is a word
about money, work with no figure, and a remark or command that points to a line. The rest is small talk.
"""

import re
from collections.abc import Iterator
from itertools import dropwhile, pairwise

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
    NEUTRAL_WORDS,
    WORK_VERBS,
    has_billable_word,
    is_common_noun,
    is_phrase_word,
    list_narration,
)
from backsheet.pipeline.stages.interpretation.fee_note.statements import collect_stems
from backsheet.pipeline.stages.interpretation.fee_note.times_signs import TIMES_SIGN
from backsheet.pipeline.stages.interpretation.fee_note.vat_phrases import VatTreatment
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    EXPENSE_WORDS,
    FUNCTION_WORDS,
    WORK_WORDS,
    get_lemmas,
    is_base_verb,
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
)

ADJUSTMENT_CUES = load_phrases("fee_residue.adjustment_cues", "fee_residue.deferral_cues")
DEFERRAL_CUES = load_phrases("fee_residue.deferral_cues")
EVERYDAY_CUES = load_phrases("fee_residue.everyday_cues")
HARMLESS_PHRASES = load_phrases(
    "fee_residue.harmless_phrases", "fee_modifiers.vat.reasons", "instructions.asides"
)
MONEY_WORDS = load_words("fee_residue.money_words")
CHANGE_CUES = load_phrases(
    "fee_residue.money_words", "fee_residue.change_cues", "fee_modifiers.removal.verbs"
)
POINTER_WORDS = load_words("fee_residue.pointer_words")
LINE_SUBJECTS = load_phrases("fee_residue.line_subjects")
NEGATORS = load_words("fee_residue.negators")
DOUBT_WORDS = NEGATORS | load_words("fee_residue.doubt_words")
PAYMENT_WORDS = load_words("non_fees.charging_words", "fee_residue.payment_words")
OFFICE_WORDS = load_words("fee_residue.office_words")
# A modifier of one of these kinds is accounted for only if a rule marked it as used.
APPLIED_KINDS = frozenset(
    {ModifierKind.RATE, ModifierKind.VAT, ModifierKind.PER_UNIT, ModifierKind.REVISION, ModifierKind.WAIVER}
)
# How far from its verb the "that" of "get rid of that", or a word for VAT, may be, in tokens.
MAX_CUE_DISTANCE = 3
# "1:30", "2-3hrs" and "€200ish".
UNREAD_FIGURE_PATTERN = re.compile(r"[€£]?[0-9.,]+(?:[ap]m)?[:x-][0-9.,]+[a-z]{0,5}|.*[€£].*")


class ResidueFinder:
    def __init__(self, state: FeeNoteState) -> None:
        self._state = state
        self._passages = state.introduction + [
            tokens for entry in state.entries for tokens in (entry.item.tokens, *entry.item.remarks)
        ]
        self._has_stated_rate = any(has_kind(tokens, TokenKind.RATE) for tokens in self._passages)
        self._first_figure_offset = state.entries[0].item.charge.start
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
        for tokens in self._passages:
            yield from self._find_doubtful_words(tokens)

    def _find_doubtful_words(self, tokens: Tokens) -> Iterator[Tokens]:
        """Yield, for each doubtful clause, the words from the first that is left over to the last."""
        significant = ADJUSTMENT_CUES.collect_indexes(tokens)
        harmless = HARMLESS_PHRASES.collect_indexes(tokens)
        for modifier in find_modifiers(tokens):
            indexes = set(range(modifier.start, modifier.end))
            significant |= indexes | self._find_vat_qualifiers(modifier, tokens)
            harmless = harmless - indexes if self._needs_rule(modifier, tokens) else harmless | indexes
        unused = {
            index
            for index, token in enumerate(tokens)
            if not (index in harmless or token.uncertainty or token.start in self._state.used_offsets)
        }
        suspect = EVERYDAY_CUES.collect_indexes(tokens) | {
            index for index in unused if is_stray_figure(tokens, index)
        }
        for clause_range in split_after_charges(tokens):
            clause = tokens[clause_range.start : clause_range.stop]
            indexes = unused.intersection(clause_range)
            cues = indexes & (significant if self._is_opening_narrative(clause) else significant | suspect)
            leftover = sorted(cues | {index for index in indexes if self._is_leftover(tokens[index])})
            words = [tokens[index] for index in leftover]
            if cues or (words and self._may_change_line(words, clause, tokens)):
                yield tokens[leftover[0] : leftover[-1] + 1] if count_words(words) else tokens

    def _find_vat_qualifiers(self, modifier: Modifier, tokens: Tokens) -> set[int]:
        """VAT is the default, so an unknown word beside it may deny it: "spare them the VAT on that"."""
        start, end = max(0, modifier.start - MAX_CUE_DISTANCE), modifier.end + MAX_CUE_DISTANCE
        nearby = enumerate(tokens[start:end] if modifier.value == VatTreatment.STANDARD else (), start)
        return {index for index, word in nearby if self._is_leftover(word) and word.key not in NEUTRAL_WORDS}

    def _needs_rule(self, modifier: Modifier, tokens: Tokens) -> bool:
        if modifier.kind is ModifierKind.REJECTION:
            # "Eight hundred, not seven hundred" needs no rule unless seven hundred is still charged.
            return tokens[modifier.end - 1].number in self._charged_numbers
        if modifier.kind is ModifierKind.NOISE and tokens[modifier.end - 1].key == "rate":
            # "The legal aid rate" needs a figure.
            return not (self._has_stated_rate or has_kind(tokens, TokenKind.MONEY))
        first = tokens[modifier.start]
        # Before the first figure, there is nothing to correct or remove.
        is_change = modifier.kind is ModifierKind.REVISION or first.key in REMOVAL_VERBS
        return modifier.kind in APPLIED_KINDS and not (is_change and first.start < self._first_figure_offset)

    def _is_leftover(self, token: Token) -> bool:
        return not (token.is_boundary or token.start in self._state.description_offsets)

    def _is_opening_narrative(self, clause: Tokens) -> bool:
        """Match "she has asked me twice" and "he holds 35%", before the first line."""
        return (
            clause[-1].start < self._first_line_offset
            and is_statement(clause)
            and not (has_key(clause, MONEY_WORDS) or has_billable_word(clause))
        )

    def _may_change_line(self, words: Tokens, clause: Tokens, passage: Tokens) -> bool:
        """`words` are left over from `clause`, and hold no figure or modifier."""
        charge = next((token for token in passage if token.kind in CHARGE_KINDS), None)
        has_terms = any(find_modifiers(clause, ModifierKind.RATE, ModifierKind.VAT))
        if clause[-1].start < self._first_line_offset:
            return has_terms and has_key(words, DOUBT_WORDS | WORK_WORDS | EXPENSE_WORDS)
        leads_to_charge = charge is not None and clause[0].start <= charge.start
        # In "the paperwork is at €200 an hour", the noun may mean a line that has another description.
        has_subject = any(first.key == "the" and is_common_noun(second) for first, second in pairwise(words))
        if (has_terms and has_subject) or ((has_terms or leads_to_charge) and has_key(words, DOUBT_WORDS)):
            return True
        words = [token for token in words if token.start > self._first_figure_offset]
        # In "that was my devil's job, so take it out", the clause is the reason for a change.
        is_aside = leads_to_charge or any(find_modifiers(passage, ModifierKind.WAIVER, ModifierKind.REVISION))
        return self._names_work(words) or has_change_cue(words) or (not is_aside and acts_on_line(words))

    def _names_work(self, words: Tokens) -> bool:
        """Match "the motion can wait", which names a line, and "and the reply", which has no figure."""
        is_item = not any(list_narration(words)) or has_key(words, WORK_VERBS | {"also", "too"})
        return bool(
            collect_stems(render_tokens(words)) & self._description_stems
            or (has_billable_word(words) if is_item else has_key(words, WORK_WORDS | EXPENSE_WORDS))
        )


def split_after_charges(tokens: Tokens) -> list[range]:
    """Return the clauses. In unpunctuated speech, the words after a figure may start one."""
    ends = {indexes.stop for indexes in list_clause_ranges(tokens)}
    ends |= {index + 1 for index, token in enumerate(tokens) if token.kind in CHARGE_KINDS}
    return [range(start, end) for start, end in pairwise([0, *sorted(ends)])]


def has_change_cue(words: Tokens) -> bool:
    denies_charge = has_key(words, NEGATORS) and (len(words) == 1 or has_key(words, PAYMENT_WORDS))
    return denies_charge or any(token.number > 1 for token in words) or bool(CHANGE_CUES.find_first(words))


def acts_on_line(words: Tokens) -> bool:
    """Match "park that", "it never happened" and "that's a guess", but not "post it"."""
    words = list(dropwhile(lambda token: token.key in ("and", "so", "but", "just", "ill", "we'll"), words))
    if not has_key(words[: MAX_CUE_DISTANCE + 1], POINTER_WORDS) or has_key(words, OFFICE_WORDS):
        return False
    verb = words[0].key
    is_command = is_base_verb(verb) or not (verb in FUNCTION_WORDS or get_lemmas(verb) or is_statement(words))
    is_denial = has_key(words[:2], POINTER_WORDS) and has_key(words, NEGATORS)
    is_remark = LINE_SUBJECTS.match_at(words, 0) and any(map(is_phrase_word, words))
    return bool(is_command or is_denial or is_remark)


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
    has_modifier = any(instruction[modifier.start].key not in REMOVAL_VERBS for modifier in modifiers)
    return has_modifier or has_kind(instruction, *CHARGE_KINDS) or bool(DEFERRAL_CUES.find_first(instruction))
