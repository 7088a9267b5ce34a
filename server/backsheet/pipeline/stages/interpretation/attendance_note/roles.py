"""Finds the words that say who an attendee is."""

from backsheet.pipeline.stages.interpretation.instruction.recipients import ROLE_WORDS
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, FUNCTION_WORDS, is_finite_verb
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

POST_NOMINALS = load_words("attendance.post_nominals")
PARTY_WORDS = load_words("attendance.party_words")
MAX_ROLE_TOKEN_COUNT = 8


def find_role(tokens: Tokens, index: int) -> range:
    """Return the words that say who the person at `index` is, which may be none."""
    after = skip_key(tokens, index + 1, *POST_NOMINALS)
    if get_key(tokens, after) == "(":
        closers = (end for end in range(after, after + MAX_ROLE_TOKEN_COUNT) if get_key(tokens, end) == ")")
        return range(after + 1, next(closers, after + 1))
    start = skip_key(tokens, skip_key(tokens, after, ","), "appeared", "appearing", "was")
    return find_preceding_role(tokens, index) or find_following_role(tokens, start)


def find_preceding_role(tokens: Tokens, index: int) -> range:
    """A role between two people could belong to either, so it is given to neither."""
    end = start = index - (get_key(tokens, index - 1) == ",")
    while get_key(tokens, start - 1) in ROLE_WORDS:
        start -= 1
    # As in "her husband's sister".
    owner = get_token(tokens, start - 1)
    start -= start < end and owner.kind is TokenKind.WORD and is_possessive(owner)
    has_determiner = get_key(tokens, start - 1) in DETERMINERS
    previous = get_token(tokens, start - 1 - has_determiner)
    is_ambiguous = previous.kind is TokenKind.PERSON or previous.key == "for"
    if end < index:
        follows_person = previous.key == "," and get_token(tokens, start - 3).kind is TokenKind.PERSON
        is_ambiguous |= follows_person or not has_determiner
    return range(end if is_ambiguous else start, end)


def find_following_role(tokens: Tokens, start: int) -> range:
    """Match "for the husband" and "our engineer"."""
    link_index = skip_key(tokens, start, "counsel")
    represents = get_key(tokens, link_index) == "for"
    first_index = end = skip_key(tokens, link_index + 1 if represents else start, *DETERMINERS)
    while end - start < MAX_ROLE_TOKEN_COUNT and (
        get_key(tokens, end) in ROLE_WORDS or (represents and is_party_word(get_token(tokens, end)))
    ):
        end += 1
    introduces_next_person = not represents and get_token(tokens, end).kind is TokenKind.PERSON
    return range(start, end if end > first_index and not introduces_next_person else start)


def is_party_word(token: Token) -> bool:
    if token.kind is not TokenKind.WORD or token.key in FUNCTION_WORDS or is_finite_verb(token.key):
        return False
    return token.is_capitalized or token.is_party or token.key in PARTY_WORDS
