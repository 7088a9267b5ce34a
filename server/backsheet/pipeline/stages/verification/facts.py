"""Flags a name, sum, date or citation that is in neither the transcript, the matter nor the settings."""

import re
from collections.abc import Iterator, Sequence
from uuid import UUID

from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.documents.formatting import format_date
from backsheet.pipeline.stages.contracts import DraftingContext, MatterRecord
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS
from backsheet.pipeline.stages.normalization.money import format_sum
from backsheet.pipeline.stages.tokens import Tokens
from backsheet.pipeline.stages.verification.content_words import list_header_texts, list_words

STANDARD_WORDS = FUNCTION_WORDS | load_words("grammar.layout_words")
# Every name, sum, date and citation has a capital letter or a digit.
FACT_PATTERN = re.compile(r"[A-Z0-9À-Þ]")


def collect_source_words(
    tokens: Tokens, matters: Sequence[MatterRecord], context: DraftingContext
) -> set[str]:
    texts = [
        *(f"{token.text} {token.number or ''}" for token in tokens),
        *(format_sum(token.number, "") for token in tokens if token.number),
        *(f"{token.dates.future:%d %m} {format_date(token.dates.past)}" for token in tokens if token.dates),
        *(f"{matter.title} {matter.client_name}" for matter in matters),
        *(f"{contact.name} {contact.firm}" for matter in matters for contact in matter.contacts),
        *(style_rules.salutation for style_rules in context.style_rules.values()),
    ]
    words = set(list_words(" ".join(texts)))
    # "Keane's" is the source of "Keane".
    return words | {word.removesuffix("s") for word in words} | STANDARD_WORDS


def find_unsourced_facts(content: DraftContent, source_words: set[str]) -> Iterator[ReviewFlag]:
    texts: list[tuple[UUID | None, str]] = [
        (None, " ".join(list_header_texts(content))),
        *((block.id, f"{block.label} {block.text}") for block in content.body.blocks),
        *((line.id, f"{line.description} {line.payee}") for line in content.fee_lines),
    ]
    for target_id, text in texts:
        for fact in dict.fromkeys(filter(FACT_PATTERN.search, text.split())):
            if not fact.endswith("…") and not source_words.issuperset(list_words(fact)):
                quote = fact.strip(".,;:")
                yield ReviewFlag(
                    code=FlagCode.UNSOURCED_FACT,
                    message=f"“{quote}” is not in what you dictated.",
                    target_id=target_id,
                    quote=quote,
                )
