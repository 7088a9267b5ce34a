"""Flags dictated content that reached no part of the draft."""

from collections.abc import Iterator

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import BlockType
from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import AUXILIARY_VERBS, FUNCTION_WORDS
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, has_kind
from backsheet.pipeline.stages.verification.content_words import list_header_texts, list_words
from backsheet.pipeline.stages.verification.fee_note_omissions import find_omitted_clauses

MAX_REMARK_WORD_COUNT = 4
NEGATIONS = frozenset(
    {"not", "no", "never", "cannot"} | {word for word in AUXILIARY_VERBS if word.endswith("nt")}
)
# Words that the layout replaces.
STRUCTURAL_PHRASES = load_phrases(
    "instructions.asides",
    "actions.headings",
    "actions.connectors",
    "actions.reminders",
    "attendance.list_cues",
    "correspondence.closings",
    "correspondence.informal_closings",
    "correspondence.reported_speech",
    "correspondence.enclosure_cues",
    "grammar.discourse_markers",
)
OMISSION_MESSAGE = "This was left out: “{quote}”"


def find_omissions(
    content: DraftContent, tokens: Tokens, parsed: ParsedDraft, counsel_name: str
) -> Iterator[ReviewFlag]:
    used_offsets = collect_used_offsets(content, parsed)
    # These parts of a draft have no span, or one that covers more than their text, so words are compared.
    texts = [
        *list_header_texts(content),
        counsel_name,
        *(block.label for block in content.body.blocks),
        *(f"{line.description} {line.payee} {line.reference}" for line in content.fee_lines),
    ]
    used_words = set(list_words(" ".join(texts)))
    missing_offsets = {token.start for token in tokens if not is_used(token, used_offsets, used_words)}
    passages = (
        find_omitted_clauses(tokens, missing_offsets, used_offsets, content)
        if parsed.type is DocumentType.FEE_NOTE
        else find_omitted_words(tokens, missing_offsets, used_offsets)
    )
    for passage in passages:
        yield create_flag(FlagCode.OMITTED_CONTENT, OMISSION_MESSAGE, passage)


def find_omitted_words(tokens: Tokens, missing_offsets: set[int], used_offsets: set[int]) -> Iterator[Tokens]:
    """Yield, for each sentence, the words from the first that is left out to the last."""
    for sentence in split_sentences(tokens):
        words = sentence.tokens
        if not any(token.start in missing_offsets for token in words):
            continue
        missing_indexes = [
            index for index in list_content_indexes(words) if words[index].start in missing_offsets
        ]
        if missing_indexes:
            start = missing_indexes[0]
            while get_key(words, start - 1) in FUNCTION_WORDS and words[start - 1].start not in used_offsets:
                start -= 1
            yield words[start : missing_indexes[-1] + 1]


def collect_used_offsets(content: DraftContent, parsed: ParsedDraft) -> set[int]:
    """Return the transcript offsets that the instruction and the blocks cover."""
    offsets = {token.start for part in parsed.instruction_parts for token in part}
    offsets -= {token.start for remark in parsed.remarks if may_be_content(remark) for token in remark}
    blocks = content.body.blocks
    # A long note's summary spans sentences that it does not quote.
    has_full_text = any(block.type is BlockType.PARAGRAPH for block in blocks)
    for block in blocks:
        if block.source_span and not (has_full_text and block.type is BlockType.SUMMARY):
            offsets.update(range(block.source_span.start, block.source_span.end))
    return offsets


def may_be_content(remark: Tokens) -> bool:
    """Return whether words that were taken as said to the typist could have been meant for the reader."""
    word_count = sum(
        token.kind is TokenKind.WORD and token.key not in FUNCTION_WORDS and not token.is_party
        for token in remark
    )
    return word_count > MAX_REMARK_WORD_COUNT or has_kind(
        remark, TokenKind.DATE, TokenKind.MONEY, TokenKind.DURATION
    )


def is_used(token: Token, used_offsets: set[int], used_words: set[str]) -> bool:
    return (
        token.start in used_offsets
        or token.key.removesuffix("s") in used_words
        or used_words.issuperset(list_words(token.text))
    )


def list_content_indexes(tokens: Tokens) -> list[int]:
    structural_indexes = STRUCTURAL_PHRASES.collect_indexes(tokens)
    return [
        index
        for index, token in enumerate(tokens)
        if index not in structural_indexes and is_prose_content(token)
    ]


def is_prose_content(token: Token) -> bool:
    if token.kind is TokenKind.PROVISION:
        return not token.key.startswith("paragraph")
    return token.key in NEGATIONS or not (
        token.is_boundary
        or token.key in FUNCTION_WORDS
        or (token.kind is TokenKind.NUMBER and token.number < 100)
    )
