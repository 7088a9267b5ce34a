"""Finds the dictated tokens that a model's text repeats."""

import re
from collections.abc import Sequence

from backsheet.pipeline.stages.interpretation.model_output.schema import OutputItem, UnfaithfulOutputError
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.sentences import Sentence
from backsheet.pipeline.stages.tokens import Tokens
from backsheet.pipeline.stages.verification.content_words import list_words

UNIT_SYMBOL_PATTERN = re.compile("[€£$%]")
MAX_SENTENCES_PER_ITEM = 40


def find_excerpt(item: OutputItem, sentences: Sequence[Sentence]) -> Tokens:
    """Raise UnfaithfulOutputError unless `item.text` differs only in punctuation and letter case."""
    start = max(0, item.sentence)
    tokens = [
        token for sentence in sentences[start : start + MAX_SENTENCES_PER_ITEM] for token in sentence.tokens
    ]
    indexed_words = [(index, word) for index, token in enumerate(tokens) for word in list_words(token.text)]
    source_words, item_words = [word for _, word in indexed_words], list_words(item.text)
    for position in range(len(source_words)):
        if item_words and source_words[position : position + len(item_words)] == item_words:
            excerpt = tokens[
                indexed_words[position][0] : indexed_words[position + len(item_words) - 1][0] + 1
            ]
            if UNIT_SYMBOL_PATTERN.findall(item.text) == UNIT_SYMBOL_PATTERN.findall(render_tokens(excerpt)):
                return excerpt
    raise UnfaithfulOutputError(f"the text of a {item.kind} item is not at sentence={item.sentence}")
