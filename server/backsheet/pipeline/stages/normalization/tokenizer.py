"""Splits a transcript into words, punctuation and layout."""

import re
import unicodedata
from dataclasses import replace
from decimal import Decimal
from itertools import pairwise

from backsheet.documents.formatting import ILLEGAL_CHARACTER_PATTERN
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import PERSONAL_TITLES, is_common_word
from backsheet.pipeline.stages.normalization.rewriting import Rewrite, apply_rule
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    create_key,
    create_sentence_end,
    get_key,
    get_token,
)

LETTERS = r"[\w\u0300-\u036f]+"
NAME_SUFFIXES = "|".join(sorted(load_words("grammar.name_suffixes")))
# The first pattern that matches wins.
TOKEN_PATTERNS = {
    "list_item": r"(?m:^)[ \t]{0,8}(?:[-*•–☐→]|-?>|\[ ?\]|\d{1,2}[.)]|\(?(?:[a-h]|[ivx]{1,4}|\d)\))(?=[ \t])",
    "paragraph_break": r"\n(?:[ \t]{0,80}\n)+",
    "line_break": r"\n",
    "email_address": r"\w[\w.+'’-]{0,63}+@(?:[\w-]{1,63}\.){1,8}[^\W\d]{2,}",
    "url": r"(?:https?://|www\.)\S*[\w/]",
    "dotted_name": rf"(?:\w[\w-]{{0,63}}+\.){{1,8}}(?:{NAME_SUFFIXES})\b(?:/\S*[\w/]|['’]s)?",
    "initials": r"(?:[A-Za-z]\.){2,}(?:\d+(?:\.\d+)*|[A-Z]\b)?|(?:e\.g|i\.e)\b",
    "shorthand": r"[wW]/(?![ce]\b)(?:(?:o|in)\b)?",
    "number": r"[€£$]?(?:(?<![\w.])\.)?\d+(?:[.:/]\d+|,\d{2,3}(?!\d))*\w*(?:[-'’]\w+(?:[.:]\d+)?)*%?",
    "word": rf"{LETTERS}(?:['’&-]{LETTERS}|[./]\d\w*|(?<=\d),\d{{3}}\b|(?<=[A-Z\d])/[A-Z]+\b)*",
    "ellipsis": r"[.…]{2,}|\.(?: \.){2,}|…",
    "punctuation": r"[-=]>|\S",
}
TOKEN_PATTERN = re.compile("|".join(f"(?P<{name}>{pattern})" for name, pattern in TOKEN_PATTERNS.items()))
BREAK_KINDS = {"paragraph_break": TokenKind.PARAGRAPH_BREAK, "line_break": TokenKind.LINE_BREAK}
PUNCTUATION_KEYS = {"–": "-", "—": "-", ">": "→", "->": "→", "=>": "→"}
CLOSING_QUOTATION_MARKS = {"“": "”", "‘": "’", '"': '"'}
ABBREVIATIONS = load_words("grammar.abbreviations")
FINAL_ABBREVIATIONS = load_words("grammar.final_abbreviations")


def tokenize_text(text: str) -> list[Token]:
    # One space for each character keeps the offsets.
    printable_text = ILLEGAL_CHARACTER_PATTERN.sub(" ", text)
    tokens = [create_token(match) for match in TOKEN_PATTERN.finditer(printable_text)]
    return apply_rule(mark_inline_list_items(mark_quotations(tokens)), resolve_abbreviation_stop)


def create_token(match: re.Match[str]) -> Token:
    text = unicodedata.normalize("NFC", match.group().strip())
    start, end = match.span()
    if match.lastgroup in BREAK_KINDS:
        return Token("", "\n", start, end, BREAK_KINDS[match.lastgroup])
    if match.lastgroup == "list_item":
        return Token(text, "\n", start, end, TokenKind.LIST_ITEM, number=Decimal(get_list_level(text)))
    if match.lastgroup == "ellipsis":
        ends_sentence = match.string[end : end + 2].strip()[:1].isupper()
        return Token(text, "." if ends_sentence else ",", start, end, TokenKind.PUNCTUATION)
    if match.lastgroup == "punctuation":
        return Token(text, PUNCTUATION_KEYS.get(text, text), start, end, TokenKind.PUNCTUATION)
    return Token(text, create_key(text), start, end)


def get_list_level(marker: str) -> int:
    label = marker.strip("().")
    if not label.isalpha():
        return 0
    return 2 if label[0] in "ivx" else 1


def mark_quotations(tokens: Tokens) -> list[Token]:
    """Ignore a mark that is never closed, and one that opens the whole transcript."""
    marked = list(tokens)
    start = 0
    for index, (previous, token) in enumerate(pairwise(tokens), 1):
        if start and token.text == CLOSING_QUOTATION_MARKS[tokens[start].text]:
            marked[start:index] = [replace(quoted, is_quoted=True) for quoted in tokens[start:index]]
            start = 0
        elif token.text in CLOSING_QUOTATION_MARKS and (previous.is_boundary or previous.end < token.start):
            start = start or index
    return marked


def mark_inline_list_items(tokens: Tokens) -> list[Token]:
    """Turn the numbers of "To do: 1) amend it 2) serve it" into list markers."""
    lists: list[list[int]] = []
    for index, (token, closer) in enumerate(pairwise(tokens)):
        if (
            closer.key not in (")", ".")
            or not token.key.isdigit()
            or token.is_quoted
            or get_token(tokens, index + 2).is_boundary
        ):
            continue
        previous = get_token(tokens, index - 1 - (get_token(tokens, index - 1).key == "("))
        if token.key == "1" and previous.key in (":", ".", "-"):
            lists.append([index])
        elif (
            lists
            and token.key == str(len(lists[-1]) + 1)
            and closer.key == tokens[lists[-1][0] + 1].key
            and previous.end < token.start - (tokens[index - 1].key == "(")
        ):
            lists[-1].append(index)
    marker_indexes = {index for indexes in lists if is_separate_list(tokens, indexes) for index in indexes}
    return [
        replace(token, key="\n", kind=TokenKind.LIST_ITEM) if index in marker_indexes else token
        for index, token in enumerate(tokens)
        if index - 1 not in marker_indexes and not (token.key == "(" and index + 1 in marker_indexes)
    ]


def is_separate_list(tokens: Tokens, marker_indexes: list[int]) -> bool:
    """The items of "he claims: (1) damages and (2) costs" are one sentence."""
    last_index = marker_indexes[-1]
    link_key = get_key(tokens, last_index - 1 - (tokens[last_index - 1].key == "("))
    return len(marker_indexes) > 1 and link_key not in ("and", "or")


def resolve_abbreviation_stop(tokens: Tokens, index: int) -> Rewrite | None:
    """Drop the full stop of "Mr.", and restore the sentence end that "D.K." absorbs."""
    token, following = tokens[index], get_token(tokens, index + 1)
    if following.key == "." and following.start == token.end:
        is_answer = get_token(tokens, index - 1).ends_sentence
        if token.text == "No" and get_token(tokens, index + 2).key[:1].isdigit() and not is_answer:
            return Rewrite(index + 2, [Token("No.", "number", token.start, following.end)])
        return Rewrite(index + 2, [token]) if is_abbreviated(tokens, index) else None
    if token.kind is not TokenKind.WORD or not token.key.endswith("."):
        return None
    initials = replace(token, key=token.key.replace(".", ""))
    ends_sentence = (
        following.is_capitalized and is_common_word(following.key) and initials.key not in ("eg", "ie", "ps")
    )
    return Rewrite(index + 1, [initials, create_sentence_end(token.end)] if ends_sentence else [initials])


def is_abbreviated(tokens: Tokens, index: int) -> bool:
    """Return whether the full stop after the word at `index` is a part of that word."""
    previous, token, next_word = (get_token(tokens, index - 1), tokens[index], get_token(tokens, index + 2))
    if next_word.is_boundary or token.text == "No":
        return False
    if token.key in ABBREVIATIONS or (token.key in FINAL_ABBREVIATIONS and not next_word.is_capitalized):
        return True
    # As in "Dr B. says".
    if len(token.text) == 1 and previous.key in PERSONAL_TITLES and not next_word.is_capitalized:
        return True
    is_initial = (
        len(token.text) == 1
        and token.is_capitalized
        and (previous.is_boundary or previous.key in ("and", "with"))
    )
    return is_initial and next_word.is_capitalized and not is_common_word(next_word.key)


def join_wrapped_line(tokens: Tokens, index: int) -> Rewrite | None:
    """Drop a line break at which handwriting reached the edge of the page."""
    if tokens[index].kind is not TokenKind.LINE_BREAK:
        return None
    is_wrapped = (
        get_token(tokens, index - 1).kind is TokenKind.WORD
        and not get_token(tokens, index + 1).is_capitalized
    )
    return Rewrite(index + 1, []) if is_wrapped else None
