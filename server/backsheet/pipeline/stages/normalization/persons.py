"""Joins a title, given name and surname into one PERSON token, whether or not a matter knows them."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    ORGANIZATION_WORDS,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.matching.name_words import SURNAME_PREFIXES
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.normalization.spelling import capitalize_name
from backsheet.pipeline.stages.normalization.terms import CASED_TERMS
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, merge_tokens

TITLES = load_phrases("names.titles")
AMBIGUOUS_TITLES = load_phrases("names.ambiguous_titles")
PERSON_INTRODUCERS = load_words("names.person_introducers")
NAME_FOLLOWERS = load_words("names.name_followers")
MAX_NAME_WORD_COUNT = 3


def read_person(tokens: Tokens, index: int, *, is_cased: bool) -> Rewrite | None:
    """`is_cased` says whether the transcript capitalises its names."""
    title = TITLES.match_at(tokens, index)
    ambiguous_title = None if title else AMBIGUOUS_TITLES.match_at(tokens, index)
    start = match.end if (match := title or ambiguous_title) else index
    first = get_token(tokens, start)
    if title or (ambiguous_title and get_key(tokens, index - 1) in PERSON_INTRODUCERS):
        is_name = is_name_word(first) or (
            first.is_capitalized and first.kind is TokenKind.WORD and first.key not in FUNCTION_WORDS
        )
    elif ambiguous_title:
        is_name = first.is_capitalized and is_name_word(first)
    else:
        is_name = starts_untitled_name(tokens, index)
    if not is_name:
        return None
    end = find_name_end(tokens, start, is_cased=is_cased)
    words = [*([match.value] if match else []), *(capitalize_name(token.text) for token in tokens[start:end])]
    return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.PERSON, " ".join(words))])


def is_name_word(token: Token) -> bool:
    if token.kind is TokenKind.PERSON:
        return True
    is_acronym = token.text.isupper() and len(token.text) > 1
    return (
        token.kind is TokenKind.WORD
        and token.key.replace("-", "").isalpha()
        and not is_acronym
        and not is_common_word(token.key)
    )


def starts_untitled_name(tokens: Tokens, index: int) -> bool:
    token, following = tokens[index], get_token(tokens, index + 1)
    if token.kind is TokenKind.PERSON or (token.kind is TokenKind.WORD and token.key in GIVEN_NAMES):
        return get_key(tokens, index - 1) not in ("st", "saint")
    if not (
        token.is_capitalized and following.is_capitalized and is_name_word(token) and is_name_word(following)
    ):
        return False
    # A sentence's first word is capitalised anyway, so it is not the given name of a known person.
    is_before_known_name = (
        following.kind is TokenKind.PERSON or following.is_party or following.key in GIVEN_NAMES
    )
    if (
        token.is_party
        or " " in following.key
        or (is_before_known_name and get_token(tokens, index - 1).ends_sentence)
    ):
        return False
    is_organization = get_key(tokens, index + 2) in ORGANIZATION_WORDS and tokens[index + 2].is_capitalized
    return not (
        is_organization or get_key(tokens, index - 1) in DETERMINERS or CASED_TERMS.match_at(tokens, index)
    )


def find_name_end(tokens: Tokens, start: int, *, is_cased: bool) -> int:
    end = start + 1
    while end - start < MAX_NAME_WORD_COUNT and continues_name(tokens, start, end, is_cased=is_cased):
        end += 1
    return end


def continues_name(tokens: Tokens, start: int, index: int, *, is_cased: bool) -> bool:
    previous, token = tokens[index - 1], get_token(tokens, index)
    if is_possessive(previous) or " " in previous.key or " " in token.key:
        return False
    if previous.key in SURNAME_PREFIXES:
        return is_name_word(token)
    if is_cased and token.is_capitalized:
        is_common_surname = (
            previous.key in GIVEN_NAMES
            and token.kind is TokenKind.WORD
            and token.text.istitle()
            and token.key not in FUNCTION_WORDS
        )
        return is_common_surname or (
            is_name_word(token) and not (previous.is_party and previous.key not in GIVEN_NAMES)
        )
    if (
        index > start + 1
        or previous.key not in GIVEN_NAMES
        or not is_name_word(token)
        or token.key == previous.key
    ):
        return False
    # In lower-case speech, the word after a contact's given name is rarely another surname.
    following = get_token(tokens, index + 1)
    if previous.kind is TokenKind.PERSON:
        return following.key in NAME_FOLLOWERS and not token.is_party and token.kind is TokenKind.WORD
    return (
        following.is_boundary
        or following.kind is TokenKind.PERSON
        or is_common_word(following.key)
        or is_finite_verb(following.key)
        or following.key in GIVEN_NAMES
    )


def read_case_name(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite the spoken "and" or "against" of a case name as "v" directly before a citation."""
    first, link, second = tokens[index], get_token(tokens, index + 1), get_token(tokens, index + 2)
    if link.key not in ("and", "against", "versus", "vee", "v") or not all(
        is_name_word(token) or token.is_capitalized for token in (first, second)
    ):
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
