"""Turns tokens back into text."""

import re

from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases
from backsheet.pipeline.stages.tokens import LAYOUT_KINDS, Token, TokenKind, Tokens

CLOSING_MARKS = frozenset(".,;:?!)]”%")
OPENING_MARKS = frozenset("([“")
DANGLING_MARKS = " ,;-–—/+"
# A sign or a decimal point directly before a figure is a part of the figure.
LEADING_MARKS_PATTERN = re.compile(r"^(?:[ ,;–—/:)]|[-+.](?![\d€£$]))+")
# An email address, a domain name or a label such as "(a)".
FIXED_CASE_PATTERN = re.compile(r"@|\w\.\w|^\W*\w{1,3}[)\]]")
MINOR_WORDS = frozenset(
    {"a", "an", "the", "and", "or", "of", "on", "in", "for", "to", "v", "against", "versus"}
)
QUESTION_OPENERS = load_phrases("grammar.question_openers")
HYPHENATED_PATTERN = re.compile(
    "|".join(r"\b(?:{}) (?:{})\b(?!-)".format(*pair.split()) for pair in load_entry("terms.hyphenated"))
)


def render_tokens(tokens: Tokens) -> str:
    parts: list[str] = []
    previous: Token | None = None
    for token in tokens:
        if not token.text or token.kind in LAYOUT_KINDS:
            continue
        if previous and needs_space(previous, token):
            parts.append(" ")
        parts.append(token.text)
        previous = token
    return "".join(parts)


def needs_space(previous: Token, token: Token) -> bool:
    if token.text in CLOSING_MARKS or previous.text in OPENING_MARKS:
        return False
    has_punctuation = TokenKind.PUNCTUATION in (previous.kind, token.kind)
    # As in "US$600".
    is_currency_prefix = previous.text.isupper() and token.text[0] in "€£$"
    return not ((has_punctuation or is_currency_prefix) and previous.end == token.start)


def capitalize_first(text: str) -> str:
    """Leave a first word that has its own casing, such as "iPhone" or an email address, unchanged."""
    first_word = text.partition(" ")[0]
    has_own_casing = not first_word.islower() or FIXED_CASE_PATTERN.search(first_word)
    return text if has_own_casing else text[:1].upper() + text[1:]


def render_phrase(tokens: Tokens) -> str:
    """Return text for a heading, subject or description: capitalised, with no final full stop."""
    is_stopped = bool(tokens) and tokens[-1].key == "."
    text = render_tokens(tokens[:-1] if is_stopped else tokens)
    return capitalize_first(LEADING_MARKS_PATTERN.sub("", text).rstrip(DANGLING_MARKS + ":("))


def render_sentence(tokens: Tokens) -> str:
    text = HYPHENATED_PATTERN.sub(lambda pair: pair.group().replace(" ", "-"), render_tokens(tokens))
    text = capitalize_first(LEADING_MARKS_PATTERN.sub("", text).rstrip(DANGLING_MARKS + "("))
    if not text or text.rstrip(")”’\"'").endswith((".", "?", "!", ":", "…")):
        return text
    return text + ("?" if QUESTION_OPENERS.match_at(tokens, 0) else ".")


def render_name(tokens: Tokens) -> str:
    """Return `tokens` as a name or title, with each significant word capitalised."""
    words = render_phrase(tokens).split()
    return " ".join(word if word in MINOR_WORDS else capitalize_first(word) for word in words)
