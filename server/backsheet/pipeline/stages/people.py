"""Questions about a PERSON token."""

from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.tokens import Token, TokenKind

JUDICIAL_TITLES = load_words("names.judicial_titles")


def is_judge(token: Token) -> bool:
    return token.kind is TokenKind.PERSON and not JUDICIAL_TITLES.isdisjoint(token.key.split()[:-1])


def is_possessive(token: Token) -> bool:
    return token.text.endswith(("'s", "’s"))


def remove_possessive(token: Token) -> str:
    return token.text[:-2] if is_possessive(token) else token.text
