"""Notes: a summary made of the note's own sentences, its text, and its action points."""

from collections.abc import Sequence

from backsheet.documents.blocks import Block, BlockType, DraftBody
from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.actions.extraction import extract_actions
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.interpretation.paragraphs import build_block, build_paragraphs
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.sentences import Sentence, split_sentences
from backsheet.pipeline.stages.tokens import TokenKind

# A note with no more sentences than this is its own summary.
MAX_SHORT_NOTE_SENTENCE_COUNT = 3
SUMMARY_SENTENCE_COUNT = 2
FACT_KINDS = (TokenKind.MONEY, TokenKind.DATE, TokenKind.CITATION, TokenKind.PROVISION)
# A sentence that starts with one of these cannot be read without the one before it.
DEPENDENT_OPENERS = frozenset(
    {"but", "and", "so", "it", "its", "that", "thats", "this", "these", "he", "she", "they", "if", "also"}
)


def interpret_note(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    extracted = extract_actions(
        split_sentences(dictation.content), context.captured_on, is_record_of_event=False
    )
    blocks = build_paragraphs(extracted.narrative)
    if len(blocks) == 1 and len(extracted.narrative) <= MAX_SHORT_NOTE_SENTENCE_COUNT:
        blocks[0].type = BlockType.SUMMARY
    elif len(extracted.narrative) > MAX_SHORT_NOTE_SENTENCE_COUNT:
        blocks = [build_summary(extracted.narrative), Block(type=BlockType.HEADING, text="Note"), *blocks]
    return DraftContent(body=DraftBody(blocks=blocks + extracted.blocks), review_flags=extracted.flags)


def build_summary(sentences: Sequence[Sentence]) -> Block:
    ranked_indexes = sorted(range(len(sentences)), key=lambda index: -score_sentence(sentences[index], index))
    chosen = [Sentence(sentences[index].tokens) for index in sorted(ranked_indexes[:SUMMARY_SENTENCE_COUNT])]
    return build_block(chosen, BlockType.SUMMARY)


def score_sentence(sentence: Sentence, index: int) -> float:
    """Prefer an early sentence that has facts and stands by itself."""
    keys = [token.key for token in sentence.tokens if not token.is_boundary]
    substance = min(1.0, sum(key not in FUNCTION_WORDS for key in keys) / 6)
    has_fact = any(token.kind in FACT_KINDS for token in sentence.tokens)
    return 2 * substance + has_fact + 2 / (index + 1) - 3 * (keys[0] in DEPENDENT_OPENERS)
