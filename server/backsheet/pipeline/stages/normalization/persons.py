"""Joins a title, given name and surname into one PERSON token, whether or not a matter knows them."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    DETERMINERS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    ORGANIZATION_WORDS,
    is_base_verb,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.matching.name_words import SURNAME_PREFIXES
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.normalization.spelling import capitalize_name
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, merge_tokens

TITLES = load_phrases("names.titles")
AMBIGUOUS_TITLES = load_phrases("names.ambiguous_titles")
PERSON_INTRODUCERS = load_words("names.person_introducers", "attendance.role_words")
PERSON_FOLLOWERS = load_words("names.person_followers")
AMBIGUOUS_GIVEN_NAMES = load_words("names.ambiguous_given_names")
FIXED_TERMS = load_phrases("terms.latin", "terms.legal", "terms.proper_nouns", "terms.capitalized")
MAX_NAME_WORD_COUNT = 3


def read_person(tokens: Tokens, index: int, *, is_cased: bool) -> Rewrite | None:
    """`is_cased` says whether the transcript capitalises its names."""
    title = TITLES.match_at(tokens, index)
    ambiguous_title = None if title else AMBIGUOUS_TITLES.match_at(tokens, index)
    start = match.end if (match := title or ambiguous_title) else index
    first = get_token(tokens, start)
    is_possible_surname = first.kind is TokenKind.WORD and first.key not in FUNCTION_WORDS
    if title:
        is_name = is_possible_surname or is_name_word(first)
    elif ambiguous_title:
        is_announced = first.is_capitalized or (
            get_key(tokens, index - 1) in ("before", "dear") and first.key not in COMMON_WORDS
        )
        is_name = is_name_word(first) or (is_possible_surname and is_announced)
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
    token, previous, following = tokens[index], get_token(tokens, index - 1), get_token(tokens, index + 1)
    if token.kind is TokenKind.PERSON or (token.kind is TokenKind.WORD and token.key in GIVEN_NAMES):
        return previous.key not in ("st", "saint")
    if token.kind is not TokenKind.WORD or token.is_party or following.is_boundary or " " in following.key:
        return False
    if token.key in AMBIGUOUS_GIVEN_NAMES:
        is_introduced = previous.key in PERSON_INTRODUCERS - {"to", "and"} or (
            token.is_capitalized and not previous.ends_sentence
        )
        return (
            (is_introduced or not is_base_verb(token.key))
            and following.kind is TokenKind.WORD
            and (
                is_name_word(following)
                or (
                    token.is_capitalized
                    and following.text.istitle()
                    and following.key not in ORGANIZATION_WORDS | FUNCTION_WORDS
                )
            )
        )
    if not is_name_word(token) or previous.key in DETERMINERS or FIXED_TERMS.match_at(tokens, index):
        return False
    if following.key in ORGANIZATION_WORDS or (
        get_key(tokens, index + 2) in ORGANIZATION_WORDS and tokens[index + 2].is_capitalized
    ):
        return False
    if not token.is_capitalized:
        return (
            is_name_word(following) and following.kind is TokenKind.WORD and is_person_context(tokens, index)
        )
    # A sentence's first word is capitalised anyway, so it is not the given name of a known person.
    is_before_known_name = following.kind is TokenKind.PERSON or following.key in GIVEN_NAMES
    is_surname = (
        following.is_capitalized
        and not following.text.isupper()
        and following.kind in (TokenKind.WORD, TokenKind.PERSON)
        and following.key not in FUNCTION_WORDS
    )
    return is_surname and not (is_before_known_name and previous.ends_sentence)


def is_person_context(tokens: Tokens, index: int) -> bool:
    """Tell "with marta zielinska" from "suffered cauda equina"."""
    previous = get_token(tokens, index - 1)
    return (
        previous.key in PERSON_INTRODUCERS
        or previous.kind is TokenKind.PERSON
        or get_key(tokens, index + 2) in PERSON_FOLLOWERS
    )


def find_name_end(tokens: Tokens, start: int, *, is_cased: bool) -> int:
    end = start + 1
    while end - start < MAX_NAME_WORD_COUNT and continues_name(tokens, start, end, is_cased=is_cased):
        end += 1
    return end


def continues_name(tokens: Tokens, start: int, index: int, *, is_cased: bool) -> bool:
    previous, token = tokens[index - 1], get_token(tokens, index)
    if is_possessive(previous) or " " in previous.key or " " in token.key or token.key == previous.key:
        return False
    if previous.key in SURNAME_PREFIXES:
        return is_name_word(token)
    follows_surname = index > start + 1 or (previous.is_party and previous.key not in GIVEN_NAMES)
    if is_cased and token.is_capitalized:
        is_common_surname = (
            token.kind is TokenKind.WORD
            and token.text.istitle()
            and token.key not in FUNCTION_WORDS | ORGANIZATION_WORDS
        )
        return (
            index == start + 1 and token.kind is TokenKind.WORD and not token.is_party and is_name_word(token)
        ) or (not follows_surname and (is_common_surname or is_name_word(token)))
    if follows_surname or token.kind not in (TokenKind.WORD, TokenKind.PERSON) or token.key in COMMON_WORDS:
        return False
    following = get_token(tokens, index + 1)
    if previous.kind is TokenKind.PERSON:
        # In lower-case speech, the word after a contact's given name is rarely another surname.
        return (
            token.kind is TokenKind.WORD
            and not token.is_party
            and following.key in PERSON_FOLLOWERS
            and (is_name_word(token) or following.key not in ("and", "at", "re", "dear"))
        )
    is_common_surname = (
        previous.key in GIVEN_NAMES
        and following.key in PERSON_FOLLOWERS
        and get_key(tokens, start - 1) in PERSON_INTRODUCERS
        and not is_finite_verb(token.key)
        and not token.key.endswith("ing")
        and token.key not in PERSON_FOLLOWERS
    )
    return is_name_word(token) or is_common_surname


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
