"""Opinions, advices and submissions: headings and numbered paragraphs."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import pairwise

from backsheet.documents.blocks import BlockType, DraftBody
from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.interpretation.paragraphs import MAX_SENTENCES_PER_PARAGRAPH, build_block
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    SUBJECT_PRONOUNS,
    has_finite_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.normalization.headings import KNOWN_HEADINGS, MAX_HEADING_WORD_COUNT
from backsheet.pipeline.stages.sentences import Sentence, split_sentences
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    merge_tokens,
    skip_key,
    strip_boundaries,
)

TITLES = load_phrases("briefs.titles")
HEADING_CUES = load_phrases("briefs.heading_cues")
TRANSITIONS = load_phrases("briefs.transitions")
# With no dictated paragraphs, one ends at the first full stop after this many words.
PREFERRED_PARAGRAPH_WORD_COUNT = 45


def interpret_brief(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    title = (TITLES.get_value(dictation.noun) or "Opinion") + dictation.header.title_suffix
    sentences = list(mark_headings(list(mark_spoken_numbers(split_sentences(dictation.content)))))
    blocks = [build_block(group, BlockType.NUMBERED_PARAGRAPH) for group in group_sentences(sentences)]
    return DraftContent(body=DraftBody(title=truncate_text(title), blocks=blocks))


def create_layout(kind: TokenKind, tokens: Tokens) -> Token:
    return Token("", "\n", tokens[0].start, tokens[0].start, kind)


def mark_spoken_numbers(sentences: Sequence[Sentence]) -> Iterator[Sentence]:
    """Replace "Two." and "paragraph two" with a paragraph break, because numbers are added at render time."""
    pending_break = None
    paragraph_count = 1
    for sentence in sentences:
        remainder = sentence.tokens[find_spoken_number_end(sentence.tokens, paragraph_count + 1) :]
        is_numbered = len(remainder) < len(sentence.tokens)
        paragraph_count += is_numbered or sentence.layout is not None
        if is_numbered:
            pending_break = create_layout(TokenKind.PARAGRAPH_BREAK, sentence.tokens)
        if count_words(remainder):
            yield Sentence(remainder, pending_break or sentence.layout)
            pending_break = None


def find_spoken_number_end(tokens: Tokens, max_number: int) -> int:
    """A number above `max_number` is out of sequence, so it refers to something else."""
    index = skip_key(tokens, 0, "number", "para", "point")
    number, following = get_token(tokens, index), get_token(tokens, index + 1)
    label = (
        str(number.number)
        if number.kind is TokenKind.NUMBER
        else number.text.lower().removeprefix("paragraph ")
    )
    is_label = label.isdecimal() and Decimal(label) <= max_number
    starts_text = (
        following.is_boundary
        or following.key in DETERMINERS | SUBJECT_PRONOUNS
        or following.kind is TokenKind.PERSON
    )
    return (
        index + 1
        if is_label
        and (starts_text or (index > 0 and not is_finite_verb(following.key) and following.key != "of"))
        else 0
    )


def mark_headings(sentences: Sequence[Sentence]) -> Iterator[Sentence]:
    """Recognise "Background.", "Conclusion: …", "Next section, costs." and a short typed line."""
    for index, sentence in enumerate(sentences):
        tokens = sentence.tokens
        heading = create_layout(TokenKind.HEADING, tokens)
        known, cue = KNOWN_HEADINGS.match_at(tokens, 0), HEADING_CUES.match_at(tokens, 0)
        is_own_line = (
            index + 1 < len(sentences)
            and sentences[index + 1].layout
            and sentence.layout_kind in (TokenKind.LINE_BREAK, TokenKind.PARAGRAPH_BREAK)
        )
        is_short_line = is_own_line and not tokens[-1].is_boundary and may_be_heading(tokens)
        if is_short_line or KNOWN_HEADINGS.get_value(strip_boundaries(tokens)) is not None:
            yield replace(sentence, layout=heading)
        elif cue and may_be_heading(strip_boundaries(tokens[cue.end :])):
            # The cue has no text, but stays in the heading's source span.
            yield Sentence([merge_tokens(tokens[: cue.end], text=""), *tokens[cue.end :]], heading)
        elif known and get_key(tokens, known.end) == ":":
            yield Sentence(tokens[: known.end], heading)
            yield Sentence(tokens[known.end + 1 :])
        else:
            yield sentence


def may_be_heading(tokens: Tokens) -> bool:
    return 0 < len(tokens) <= MAX_HEADING_WORD_COUNT and not has_finite_verb(tokens)


def group_sentences(sentences: Sequence[Sentence]) -> list[list[Sentence]]:
    has_dictated_paragraphs = any(
        sentence.layout and TokenKind.HEADING not in (sentence.layout_kind, previous.layout_kind)
        for previous, sentence in pairwise(sentences)
    )
    groups: list[list[Sentence]] = []
    for sentence in sentences:
        if (
            not groups
            or sentence.layout
            or groups[-1][0].layout_kind is TokenKind.HEADING
            or len(groups[-1]) >= MAX_SENTENCES_PER_PARAGRAPH
            or (not has_dictated_paragraphs and is_natural_break(groups[-1], sentence))
        ):
            groups.append([])
        groups[-1].append(sentence)
    return groups


def is_natural_break(group: Sequence[Sentence], sentence: Sentence) -> bool:
    word_count = sum(count_words(earlier.tokens) for earlier in group)
    return word_count >= PREFERRED_PARAGRAPH_WORD_COUNT or bool(TRANSITIONS.match_at(sentence.tokens, 0))
