"""Finds the greeting that opens a letter or an email."""

from collections.abc import Container
from typing import NamedTuple

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    SUBJECT_PRONOUNS,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.persons import is_name_word
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

GREETINGS = load_phrases("correspondence.greetings")
COMPLETE_SALUTATIONS = load_phrases("correspondence.complete_salutations")
GROUP_VOCATIVES = load_words("correspondence.group_vocatives")
MESSAGE_OPENERS = (
    SUBJECT_PRONOUNS
    | DETERMINERS
    | {"thanks", "thank", "please", "just", "sorry", "apologies", "good", "quick", "further", "many"}
)
# How far into a dictation its salutation may be, in tokens.
MAX_SALUTATION_INDEX = 70
MAX_GREETING_DISTANCE = 8


class Salutation(NamedTuple):
    start: int
    end: int
    names: list[Token]


def parse_salutation(tokens: Tokens, start: int) -> Salutation | None:
    """Parse a greeting such as "Dear Alastair and Joanne"."""
    greeting = GREETINGS.match_at(tokens, start)
    first = get_token(tokens, greeting.end if greeting else start)
    if first.kind is not TokenKind.PERSON and (complete := COMPLETE_SALUTATIONS.match_at(tokens, start)):
        return Salutation(start, complete.end, [])
    previous_key = get_key(tokens, start - 1)
    is_adjective = previous_key in ("very", "too") and not first.is_contact
    if greeting is None or is_adjective or previous_key in DETERMINERS | {"oh"}:
        return None
    # "It begins Dear Sir" quotes another letter.
    if is_finite_verb(previous_key) and is_punctuated(tokens, start) and not tokens[start - 1].is_party:
        return None
    # "This morning Orla rang" is no greeting.
    if tokens[start].key in ("morning", "afternoon", "evening") and not (
        get_token(tokens, start - 1).is_boundary or tokens[start - 1].is_party
    ):
        return None
    is_unknown_name = (
        first.kind is TokenKind.WORD
        and first.key not in FUNCTION_WORDS
        and (first.is_capitalized or tokens[start].key == "dear")
    )
    return (
        parse_names(tokens, start, greeting.end)
        if first.kind is TokenKind.PERSON or is_unknown_name
        else None
    )


def parse_names(tokens: Tokens, start: int, name_index: int) -> Salutation:
    names = [tokens[name_index]]
    end = name_index + 1
    while (
        get_key(tokens, end) in ("and", "&", "+", "/") and get_token(tokens, end + 1).kind is TokenKind.PERSON
    ):
        names.append(tokens[end + 1])
        end += 2
    return Salutation(start, end, names)


def parse_vocative(tokens: Tokens, start: int) -> Salutation | None:
    """Parse a name with no greeting, as in "Imogen, I've read it"."""
    first = get_token(tokens, start)
    if first.key in GROUP_VOCATIVES and get_key(tokens, start + 1) in (",", "-"):
        return Salutation(start, start + 1, [])
    if first.kind is not TokenKind.PERSON or is_possessive(first):
        return None
    vocative = parse_names(tokens, start, start)
    following = get_token(tokens, vocative.end)
    is_question = get_key(tokens, vocative.end + 1) in ("you", "we", "i") and following.key in FUNCTION_WORDS
    is_set_apart = (
        following.key in (",", "-", ":", "\n")
        and get_token(tokens, skip_key(tokens, vocative.end, ",")).kind is not TokenKind.PERSON
    )
    return vocative if is_set_apart or is_question or following.key in MESSAGE_OPENERS else None


def find_salutation(
    tokens: Tokens, start: int = 0, max_distance: int = MAX_SALUTATION_INDEX
) -> Salutation | None:
    indexes = range(start, min(len(tokens), start + max_distance))
    return next(filter(None, (parse_salutation(tokens, index) for index in indexes)), None)


def is_greeted(tokens: Tokens, start: int, recipient_words: Container[str]) -> bool:
    """Return whether a salutation, or a sentence that opens with the recipient's name, follows `start`."""
    return any(
        parse_salutation(tokens, index)
        or (
            tokens[index].text in recipient_words
            and (index == start or tokens[index - 1].ends_sentence)
            and parse_vocative(tokens, index)
        )
        for index in range(start, min(len(tokens), start + MAX_GREETING_DISTANCE))
    )


def has_formal_salutation(tokens: Tokens) -> bool:
    salutation = find_salutation(tokens)
    return salutation is not None and tokens[salutation.start].key in ("dear", "my")


def is_typist_name(token: Token) -> bool:
    """A lone name that is in no matter is probably the typist's."""
    return (
        token.text.istitle()
        and is_name_word(token)
        and " " not in token.text
        and not (token.is_contact or token.is_party)
    )
