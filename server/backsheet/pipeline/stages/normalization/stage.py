"""Runs the normalisation rules in order."""

from functools import partial

from backsheet.core.enums import CaptureKind
from backsheet.documents.formatting import CURRENCY_SYMBOLS
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.normalization.case_names import capitalize_cited_name, read_case_name
from backsheet.pipeline.stages.normalization.citations import read_citation, read_provision, read_reference
from backsheet.pipeline.stages.normalization.commands import apply_capitals, apply_commands, join_words
from backsheet.pipeline.stages.normalization.corrections import apply_corrections
from backsheet.pipeline.stages.normalization.disfluencies import remove_fillers, remove_hesitations
from backsheet.pipeline.stages.normalization.headings import close_heading
from backsheet.pipeline.stages.normalization.money import complete_sum_range
from backsheet.pipeline.stages.normalization.names import mark_names
from backsheet.pipeline.stages.normalization.persons import read_person
from backsheet.pipeline.stages.normalization.quantities import read_quantity
from backsheet.pipeline.stages.normalization.relative_dates import read_date
from backsheet.pipeline.stages.normalization.rewriting import apply_rule
from backsheet.pipeline.stages.normalization.spelling import apply_spellings, join_initials
from backsheet.pipeline.stages.normalization.terms import apply_terms, read_idiom
from backsheet.pipeline.stages.normalization.tokenizer import join_wrapped_line, tokenize_text
from backsheet.pipeline.stages.normalization.value_corrections import apply_trailing_correction
from backsheet.pipeline.stages.tokens import Token, Tokens


def normalize_transcript(transcript: str, context: DraftingContext, matter_index: MatterIndex) -> list[Token]:
    tokens = normalize_words(tokenize_text(transcript), context)
    tokens = normalize_values(tokens, context)
    tokens = mark_names(tokens, matter_index, context.chosen_matter_id)
    tokens = apply_rule(tokens, partial(read_person, is_cased=not transcript.islower()))
    tokens = apply_rule(tokens, read_case_name)
    if transcript.islower():
        tokens = apply_rule(tokens, capitalize_cited_name)
    # Corrections come late, so that a whole sum, date or name replaces another.
    tokens = apply_corrections(apply_rule(remove_hesitations(tokens), apply_trailing_correction))
    return apply_rule(apply_rule(tokens, apply_capitals), close_heading)


def normalize_words(tokens: Tokens, context: DraftingContext) -> list[Token]:
    if context.capture_kind is CaptureKind.PHOTO:
        tokens = apply_rule(tokens, join_wrapped_line)
    # These two read "dash" and "stroke" before the commands do.
    tokens = apply_rule(remove_fillers(tokens), read_reference)
    tokens = apply_commands(apply_rule(tokens, join_words))
    # A citation reads its own single letters before spellings and initials are joined.
    tokens = apply_spellings(apply_rule(tokens, read_citation))
    tokens = apply_rule(apply_rule(tokens, join_initials), read_provision)
    return apply_terms(tokens, tuple(context.vocabulary))


def normalize_values(tokens: Tokens, context: DraftingContext) -> list[Token]:
    tokens = apply_rule(tokens, partial(read_date, today=context.captured_on))
    symbol = CURRENCY_SYMBOLS[context.currency]
    tokens = apply_rule(
        tokens, lambda words, index: read_idiom(words, index) or read_quantity(words, index, symbol)
    )
    return apply_rule(tokens, complete_sum_range)
