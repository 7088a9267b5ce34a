"""The name of a case that comes directly before its citation."""

from dataclasses import replace
from itertools import takewhile

from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    ORGANIZATION_WORDS,
    VERSUS_WORDS,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.persons import AMBIGUOUS_SURNAMES, is_name_word
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.normalization.spelling import capitalize_name
from backsheet.pipeline.stages.sentences import find_sentence_start
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    get_token,
    has_key,
    merge_tokens,
)

NON_VERSUS_WORDS = load_words("citations.non_versus_words")
CASE_INTRODUCERS = load_words("citations.case_introducers")
NAME_LINKS = VERSUS_WORDS | {"and", "of"}
MAX_PARTY_TOKEN_COUNT = 10
MAX_SHORT_NAME_TOKEN_COUNT = 5


def capitalize_cited_name(tokens: Tokens, index: int) -> Rewrite | None:
    """Capitalise the name in "the test in marks and spencer [2015] UKSC 72"."""
    if get_key(tokens, index - 1) not in CASE_INTRODUCERS:
        return None
    name = list(takewhile(may_be_in_name, tokens[index : index + MAX_SHORT_NAME_TOKEN_COUNT]))
    end = index + len(name)
    if get_token(tokens, end).kind is not TokenKind.CITATION or not any(map(may_be_party, name)):
        return None
    return Rewrite(
        end,
        [
            token
            if token.key in NAME_LINKS or token.is_capitalized
            else replace(token, text=capitalize_name(token.text))
            for token in name
        ],
    )


def may_be_in_name(token: Token) -> bool:
    is_content_word = token.key not in FUNCTION_WORDS and not is_finite_verb(token.key)
    return token.key in NAME_LINKS or (token.kind in (TokenKind.WORD, TokenKind.PERSON) and is_content_word)


def read_case_name(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite the spoken "and" or "against" of a case name as "v" directly before a citation."""
    first, link, second = (tokens[index], get_token(tokens, index + 1), get_token(tokens, index + 2))
    if (link.key != "and" and link.key not in VERSUS_WORDS) or not all(map(may_be_party, (first, second))):
        return None
    nearby = [*get_preceding(tokens, index, MAX_PARTY_TOKEN_COUNT), second]
    if link.key == "and" and has_key(nearby[find_sentence_start(nearby, len(nearby)) :], NON_VERSUS_WORDS):
        return None
    end = index + 3
    while end < index + 8 and (
        get_token(tokens, end).is_capitalized
        or get_key(tokens, end) in ORGANIZATION_WORDS
        or get_key(tokens, end) == ","
    ):
        end += 1
    if get_token(tokens, end).kind is not TokenKind.CITATION:
        return None
    names = [
        merge_tokens([token], text=capitalize_name(token.text)) if token.kind is TokenKind.WORD else token
        for token in tokens[index:end]
    ]
    return Rewrite(end, [names[0], Token("v", "v", link.start, link.end), *names[2:]])


def may_be_party(token: Token) -> bool:
    return token.is_capitalized or token.key in AMBIGUOUS_SURNAMES | {"r", "crown"} or is_name_word(token)
