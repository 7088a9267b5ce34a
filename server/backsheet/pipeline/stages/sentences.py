"""Groups tokens into sentences."""

from dataclasses import dataclass

from backsheet.pipeline.stages.tokens import (
    LAYOUT_KINDS,
    SENTENCE_END_KEYS,
    Token,
    TokenKind,
    Tokens,
    count_words,
    get_token,
)

# Bounds the work that a rule does on one sentence, so that unpunctuated text takes linear time.
MAX_SENTENCE_TOKEN_COUNT = 250
# Punctuated text has a mark within this many tokens of any word.
MAX_MARK_DISTANCE = 15


@dataclass(frozen=True)
class Sentence:
    tokens: Tokens
    # The break, heading or list marker directly before the sentence.
    layout: Token | None = None

    @property
    def layout_kind(self) -> TokenKind | None:
        return self.layout.kind if self.layout else None


def split_sentences(tokens: Tokens) -> list[Sentence]:
    """Every returned sentence has at least one word."""
    sentences: list[Sentence] = []
    layout: Token | None = None
    start = 0
    for index, token in enumerate(tokens):
        is_layout = token.kind in LAYOUT_KINDS
        if not (is_layout or is_last_in_sentence(tokens, index) or index - start >= MAX_SENTENCE_TOKEN_COUNT):
            continue
        sentence_tokens = tokens[start : index if is_layout else index + 1]
        if count_words(sentence_tokens):
            sentences.append(Sentence(sentence_tokens, layout))
            layout = None
        if is_layout and not (layout and token.kind is TokenKind.LINE_BREAK):
            layout = token
        start = index + 1
    return sentences


def is_last_in_sentence(tokens: Tokens, index: int) -> bool:
    """A closing bracket or quotation mark that touches a full stop belongs to its sentence."""
    if index == len(tokens) - 1:
        return True
    token, following = tokens[index], tokens[index + 1]
    if token.kind is not TokenKind.PUNCTUATION:
        return False
    if following.kind is TokenKind.PUNCTUATION and (
        following.start == token.end or following.text in ("”", ")")
    ):
        return False
    if token.key in SENTENCE_END_KEYS:
        return True
    previous = get_token(tokens, index - 1)
    if previous.key not in SENTENCE_END_KEYS:
        return False
    # As in `he shouted "Stop!" and ran`.
    return not following.text[:1].islower() if previous.end == token.start else token.text in ("”", ")")


def find_sentence_start(tokens: Tokens, index: int) -> int:
    """Return the index of the first token of the sentence that continues at `index`."""
    limit = max(0, index - MAX_SENTENCE_TOKEN_COUNT)
    while index > limit and not tokens[index - 1].ends_sentence:
        index -= 1
    return index


def find_sentence_end(tokens: Tokens, index: int) -> int:
    """Return the index of the first sentence boundary at or after `index`."""
    limit = min(len(tokens), index + MAX_SENTENCE_TOKEN_COUNT)
    while index < limit and not tokens[index].ends_sentence:
        index += 1
    return index


def is_punctuated(tokens: Tokens, index: int) -> bool:
    """Return whether a typist or a speech engine punctuated the text at `index`. A spoken mark is longer."""
    nearby = tokens[max(0, index - MAX_MARK_DISTANCE) : index + MAX_MARK_DISTANCE]
    return any(token.key in (".", ",", "?") and token.end - token.start == 1 for token in nearby)
