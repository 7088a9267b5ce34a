"""Collects a draft's review flags."""

from collections.abc import Iterator

from backsheet.core.enums import CaptureKind
from backsheet.documents.blocks import BlockType
from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.word_classes import is_common_word
from backsheet.pipeline.stages.matching.stage import MatterMatch
from backsheet.pipeline.stages.spans import SpanIndex
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, Uncertainty, get_token
from backsheet.pipeline.stages.verification.facts import collect_source_words, find_unsourced_facts
from backsheet.pipeline.stages.verification.omissions import find_omissions

UNCONFIRMED_CITATION = Uncertainty(
    FlagCode.UNCONFIRMED_CITATION,
    "{quote} has not been checked. Confirm that the case exists and the citation is right.",
)
PHOTOGRAPHED_SUM = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was read from a photo. Check it against the page."
)
MAX_CASE_NAME_LENGTH = 14
# These repeat words of a paragraph, so their spans lie inside or across its span.
DERIVED_BLOCK_TYPES = (BlockType.DETAIL, BlockType.ATTENDEE)


def verify_sources(
    content: DraftContent, tokens: Tokens, parsed: ParsedDraft, match: MatterMatch, context: DraftingContext
) -> list[ReviewFlag]:
    source_words = collect_source_words(tokens, [match.matter] if match.matter else match.candidates, context)
    return [
        *list_token_flags(content, tokens, context.capture_kind),
        *(list_photographed_line_flags(content) if context.capture_kind is CaptureKind.PHOTO else ()),
        *find_unsourced_facts(content, source_words),
        *find_omissions(content, tokens, parsed, context.counsel_name),
    ]


def list_token_flags(
    content: DraftContent, tokens: Tokens, capture_kind: CaptureKind
) -> Iterator[ReviewFlag]:
    blocks = [block for block in content.body.blocks if block.type not in DERIVED_BLOCK_TYPES]
    summaries = SpanIndex(block for block in blocks if block.type is BlockType.SUMMARY)
    targets = SpanIndex(
        [*(block for block in blocks if block.type is not BlockType.SUMMARY), *content.fee_lines]
    )
    flags_sums = capture_kind is CaptureKind.PHOTO and not content.fee_lines
    for index, token in enumerate(tokens):
        for uncertainty in list_uncertainties(token, flags_sums=flags_sums):
            start = find_case_name_start(tokens, index) if token.kind is TokenKind.CITATION else index
            target_id = targets.find_id(token) or summaries.find_id(token)
            yield create_flag(uncertainty.code, uncertainty.message, tokens[start : index + 1], target_id)


def find_case_name_start(tokens: Tokens, citation_index: int) -> int:
    start = citation_index
    for index in reversed(range(max(0, citation_index - MAX_CASE_NAME_LENGTH), citation_index)):
        token = tokens[index]
        is_sentence_opener = get_token(tokens, index - 1).ends_sentence and is_common_word(token.key)
        if token.is_capitalized and not is_sentence_opener:
            start = index
        elif token.key not in ("v", "of", "&") and (token.key, index + 1) != (",", citation_index):
            break
    return start


def list_uncertainties(token: Token, *, flags_sums: bool) -> Iterator[Uncertainty]:
    if token.uncertainty:
        yield token.uncertainty
    if token.kind is TokenKind.CITATION:
        yield UNCONFIRMED_CITATION
    if flags_sums and (
        token.kind in (TokenKind.MONEY, TokenKind.RATE)
        or (token.kind is TokenKind.NUMBER and "," in token.text)
    ):
        yield PHOTOGRAPHED_SUM


def list_photographed_line_flags(content: DraftContent) -> Iterator[ReviewFlag]:
    message = "The figures on this line were read from a photo. Check them against the page."
    for line in content.fee_lines:
        yield ReviewFlag(
            code=FlagCode.UNCERTAIN_AMOUNT, message=message, target_id=line.id, source_span=line.source_span
        )
