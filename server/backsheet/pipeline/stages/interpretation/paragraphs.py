"""Groups sentences into blocks, following the dictated or typed layout."""

from collections.abc import Sequence
from dataclasses import replace

from backsheet.documents.blocks import Block, BlockType
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.limits import MAX_BLOCK_TEXT_LENGTH, truncate_text
from backsheet.pipeline.stages.rendering import render_phrase, render_sentence
from backsheet.pipeline.stages.sentences import Sentence
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_span

DISCOURSE_MARKERS = load_phrases("grammar.discourse_markers")
MAX_SENTENCES_PER_PARAGRAPH = 12


def create_block(block_type: BlockType, text: str, tokens: Tokens) -> Block:
    return Block(
        type=block_type, text=truncate_text(text, MAX_BLOCK_TEXT_LENGTH), source_span=get_span(tokens)
    )


def build_paragraphs(sentences: Sequence[Sentence]) -> list[Block]:
    groups: list[list[Sentence]] = []
    for sentence in sentences:
        if not groups or starts_block(sentence, groups[-1]):
            groups.append([])
        groups[-1].append(sentence)
    return [build_block(group, BlockType.PARAGRAPH) for group in groups]


def starts_block(sentence: Sentence, current_group: Sequence[Sentence]) -> bool:
    if len(current_group) >= MAX_SENTENCES_PER_PARAGRAPH:
        return True
    if sentence.layout_kind is TokenKind.LINE_BREAK:
        return current_group[0].layout_kind in (TokenKind.LIST_ITEM, TokenKind.HEADING)
    return sentence.layout is not None


def build_block(sentences: Sequence[Sentence], paragraph_type: BlockType) -> Block:
    tokens = [token for sentence in sentences for token in sentence.tokens]
    layout = sentences[0].layout
    if layout and layout.kind is TokenKind.HEADING:
        return create_block(BlockType.HEADING, render_phrase(tokens), tokens)
    block = create_block(paragraph_type, join_sentences(sentences), tokens)
    if layout and layout.kind is TokenKind.LIST_ITEM:
        is_numbered = any(character.isalnum() for character in layout.text)
        block.type = BlockType.NUMBERED_PARAGRAPH if is_numbered else BlockType.BULLET
        block.level = int(layout.number)
    return block


def join_sentences(sentences: Sequence[Sentence]) -> str:
    parts = (
        ("\n" if sentence.layout_kind is TokenKind.LINE_BREAK else " ")
        + render_sentence(remove_discourse_marker(sentence).tokens)
        for sentence in sentences
    )
    return "".join(parts).strip()


def remove_discourse_marker(sentence: Sentence) -> Sentence:
    remainder = sentence.tokens[DISCOURSE_MARKERS.skip_forward(sentence.tokens, 0) :]
    return (
        replace(sentence, tokens=remainder)
        if len(remainder) < len(sentence.tokens) and count_words(remainder)
        else sentence
    )
