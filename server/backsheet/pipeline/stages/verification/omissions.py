"""Flags dictated content that reached no part of the draft."""

from collections.abc import Iterator

from backsheet.core.enums import DocumentType
from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.fee_note.descriptions import NON_DESCRIPTIVE_WORDS
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.tokens import FIGURE_KINDS, Token, TokenKind, Tokens, get_key
from backsheet.pipeline.stages.verification.content_words import collect_draft_words, list_words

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
    "fees.vat",
    "fees.noise",
    "fees.usual_rates",
    "fees.repeats",
    "fees.per_unit",
    "fees.payee_cues",
    "fees.reference_cues",
    "fees.total_cues",
    "fees.all_lines",
    "fees.revision_cues",
    "fees.removal_cues",
    "fees.vat_reasons",
    "names.title_words",
)


def find_omissions(
    content: DraftContent, tokens: Tokens, parsed: ParsedDraft, counsel_name: str
) -> Iterator[ReviewFlag]:
    draft_words = collect_draft_words(content) | set(list_words(counsel_name))
    instruction_offsets = {token.start for part in parsed.instruction_parts for token in part}
    for sentence in split_sentences(tokens):
        missing_indexes = [
            index
            for index in list_content_indexes(sentence.tokens, parsed.type)
            if sentence.tokens[index].start not in instruction_offsets
            and not is_in_draft(sentence.tokens[index], draft_words)
        ]
        if missing_indexes:
            start = missing_indexes[0]
            while (
                get_key(sentence.tokens, start - 1) in FUNCTION_WORDS
                and sentence.tokens[start - 1].start not in instruction_offsets
            ):
                start -= 1
            yield create_flag(
                FlagCode.OMITTED_CONTENT,
                "This was left out: “{quote}”",
                sentence.tokens[start : missing_indexes[-1] + 1],
            )


def is_in_draft(token: Token, draft_words: set[str]) -> bool:
    return token.key.removesuffix("s") in draft_words or draft_words.issuperset(list_words(token.text))


def list_content_indexes(tokens: Tokens, document_type: DocumentType) -> list[int]:
    """A fee note's figures and dates are not words in the draft, and its own rules account for them."""
    is_fee_note = document_type is DocumentType.FEE_NOTE
    phrases, ignored_words = (
        (FEE_PHRASES, NON_DESCRIPTIVE_WORDS) if is_fee_note else (STRUCTURAL_PHRASES, FUNCTION_WORDS)
    )
    ignored_kinds = FIGURE_KINDS | {TokenKind.DATE, TokenKind.PERSON} if is_fee_note else {TokenKind.NUMBER}
    structural_indexes = {
        index for match in phrases.find_all(tokens) for index in range(match.start, match.end)
    }
    return [
        index
        for index, token in enumerate(tokens)
        if not (
            token.is_boundary
            or token.key in ignored_words
            or token.kind in ignored_kinds
            or index in structural_indexes
            or (is_fee_note and token.is_party)
        )
    ]
