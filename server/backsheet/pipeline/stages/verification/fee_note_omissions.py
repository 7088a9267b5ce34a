"""Finds the talk that a fee note leaves out. A line rewords its dictation, so the unit is a whole clause."""

from collections.abc import Iterator
from itertools import chain, groupby, pairwise

from backsheet.documents.content import DraftContent, FlagCode
from backsheet.pipeline.stages.interpretation.fee_note.clauses import list_clause_ranges
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    ModifierKind,
    collect_modifier_indexes,
    find_modifiers,
)
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import NON_DESCRIPTIVE_WORDS
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.spans import SpanIndex
from backsheet.pipeline.stages.tokens import (
    FIGURE_KINDS,
    Token,
    TokenKind,
    Tokens,
    count_words,
    has_key,
    strip_boundaries,
)

STRUCTURAL_PHRASES = load_phrases(
    "instructions.asides",
    "names.title_words",
    "fees.usual_rates",
    "fees.same_rates",
    "fees.repeats",
    "fees.factors",
    "fee_modifiers.scopes",
    "fee_modifiers.vat.reasons",
)
MIN_OMITTED_WORD_COUNT = 2
# A longer sentence is unpunctuated speech, which holds more than one change and its reason.
MAX_CHANGE_TOKEN_COUNT = 45


def find_omitted_clauses(
    tokens: Tokens, missing_offsets: set[int], instruction_offsets: set[int], content: DraftContent
) -> Iterator[Tokens]:
    """Yield each run of clauses that gave nothing to the draft, and that no amount flag already quotes."""
    lines = SpanIndex(content.fee_lines)
    flagged_offsets = collect_flagged_offsets(content)

    def is_accounted_for(clause: Tokens) -> bool:
        is_flagged = all(token.start in flagged_offsets for token in strip_boundaries(clause))
        return is_flagged or is_applied_clause(clause, lines, missing_offsets)

    for is_instruction, run in groupby(tokens, key=lambda token: token.start in instruction_offsets):
        clauses = () if is_instruction else split_into_clauses(list(run))
        for is_applied, group in groupby(clauses, key=is_accounted_for):
            passage = strip_punctuation(list(chain.from_iterable(group)))
            if not is_applied and has_missing_content(passage, missing_offsets):
                yield passage


def strip_punctuation(tokens: Tokens) -> Tokens:
    """A bracket that closes directly after the last word is kept."""
    words = strip_boundaries(tokens)
    brackets = [token for token in tokens if token.key == ")" and token.start == words[-1].end]
    return [*words, *brackets] if has_key(words, {"("}) else words


def collect_flagged_offsets(content: DraftContent) -> set[int]:
    spans = [flag.source_span for flag in content.review_flags if flag.code is FlagCode.UNCERTAIN_AMOUNT]
    return {offset for span in spans if span for offset in range(span.start, span.end)}


def split_into_clauses(tokens: Tokens) -> Iterator[Tokens]:
    """Every clause has a word. A short sentence that waives or revises a line is one, with its reason."""
    for sentence in split_sentences(tokens):
        words = sentence.tokens
        if len(words) <= MAX_CHANGE_TOKEN_COUNT and any(
            find_modifiers(words, ModifierKind.WAIVER, ModifierKind.REVISION)
        ):
            yield words
            continue
        starts = [
            indexes.start
            for indexes in list_clause_ranges(words)
            if count_words(words[indexes.start : indexes.stop])
        ]
        yield from (words[start:end] for start, end in pairwise([0, *starts[1:], len(words)]))


def is_applied_clause(clause: Tokens, lines: SpanIndex, missing_offsets: set[int]) -> bool:
    """Match a clause with a modifier, or with a line's figure or a word of its description."""
    return any(modifier.kind is not ModifierKind.NOISE for modifier in find_modifiers(clause)) or any(
        lines.find_id(token)
        for token in clause
        if token.kind in FIGURE_KINDS
        or token.dates
        or (is_content_word(token) and token.start not in missing_offsets)
    )


def has_missing_content(passage: Tokens, missing_offsets: set[int]) -> bool:
    structural_indexes = STRUCTURAL_PHRASES.collect_indexes(passage) | collect_modifier_indexes(passage)
    return count_words(passage) >= MIN_OMITTED_WORD_COUNT and any(
        index not in structural_indexes and token.start in missing_offsets and is_content_word(token)
        for index, token in enumerate(passage)
    )


def is_content_word(token: Token) -> bool:
    """The fee note's heading accounts for the names."""
    return token.kind is TokenKind.WORD and token.key not in NON_DESCRIPTIVE_WORDS and not token.is_party
