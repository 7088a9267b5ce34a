"""Flags dictated content that reached no part of the draft."""

from collections.abc import Iterator

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import BlockType
from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import NON_DESCRIPTIVE_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import find_modifiers
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import AUXILIARY_VERBS, FUNCTION_WORDS
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, has_kind
from backsheet.pipeline.stages.verification.content_words import list_header_texts, list_words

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
FEE_PHRASES = load_phrases(
    "instructions.asides",
    "names.title_words",
    "fees.usual_rates",
    "fees.same_rates",
    "fees.repeats",
    "fees.factors",
    "fee_modifiers.scopes",
    "fee_modifiers.vat.reasons",
)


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
    for sentence in split_sentences(tokens):
        words = sentence.tokens
        if all(token.start in used_offsets for token in words):
            continue
        missing_indexes = [
            index
            for index in list_content_indexes(words, parsed.type)
            if not is_used(words[index], used_offsets, used_words)
        ]
        if missing_indexes:
            start = missing_indexes[0]
            while get_key(words, start - 1) in FUNCTION_WORDS and words[start - 1].start not in used_offsets:
                start -= 1
            yield create_flag(
                FlagCode.OMITTED_CONTENT,
                "This was left out: “{quote}”",
                words[start : missing_indexes[-1] + 1],
            )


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


def list_content_indexes(tokens: Tokens, document_type: DocumentType) -> list[int]:
    is_fee_note = document_type is DocumentType.FEE_NOTE
    phrases = (FEE_PHRASES if is_fee_note else STRUCTURAL_PHRASES).find_all(tokens)
    structural_indexes = {index for match in phrases for index in range(match.start, match.end)}
    for modifier in find_modifiers(tokens) if is_fee_note else ():
        structural_indexes.update(range(modifier.start, modifier.end))
    is_content = is_fee_note_content if is_fee_note else is_prose_content
    return [
        index for index, token in enumerate(tokens) if index not in structural_indexes and is_content(token)
    ]


def is_prose_content(token: Token) -> bool:
    if token.kind is TokenKind.PROVISION:
        return not token.key.startswith("paragraph")
    return token.key in NEGATIONS or not (
        token.is_boundary
        or token.key in FUNCTION_WORDS
        or (token.kind is TokenKind.NUMBER and token.number < 100)
    )


def is_fee_note_content(token: Token) -> bool:
    """The fee note's own rules account for its figures and dates, and its heading for the names."""
    return token.kind is TokenKind.WORD and token.key not in NON_DESCRIPTIVE_WORDS and not token.is_party
