"""Notes: a summary made of the note's own sentences, its text, and its action points."""

from collections.abc import Sequence

from backsheet.documents.blocks import Block, BlockType, DraftBody
from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.actions.definitions import SectionKind
from backsheet.pipeline.stages.interpretation.actions.extraction import extract_actions
from backsheet.pipeline.stages.interpretation.instruction.requests import TASK_LIST_NOUNS
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.interpretation.paragraphs import build_block, build_paragraphs
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, is_finite_verb
from backsheet.pipeline.stages.sentences import Sentence, split_sentences
from backsheet.pipeline.stages.tokens import TokenKind, get_key, get_token, has_kind

# A note with no more sentences than this is its own summary.
MAX_SHORT_NOTE_SENTENCE_COUNT = 3
SUMMARY_SENTENCE_COUNT = 2
FACT_KINDS = (TokenKind.MONEY, TokenKind.DATE, TokenKind.CITATION, TokenKind.PROVISION)
DEPENDENT_OPENERS = load_words("grammar.dependent_openers")


def interpret_note(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    # "Make a note that …" leaves "that" behind.
    is_reported = (
        bool(dictation.noun)
        and get_token(dictation.content, 0).text in ("that", "of")
        and not is_finite_verb(get_key(dictation.content, 1))
    )
    section = SectionKind(
        is_in_list=TASK_LIST_NOUNS.get_value(dictation.noun) is not None, is_record_of_event=False
    )
    extracted = extract_actions(
        split_sentences(dictation.content[is_reported:]), context.captured_on, section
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
    has_fact = has_kind(sentence.tokens, *FACT_KINDS)
    return 2 * substance + has_fact + 2 / (index + 1) - 3 * (keys[0] in DEPENDENT_OPENERS)
