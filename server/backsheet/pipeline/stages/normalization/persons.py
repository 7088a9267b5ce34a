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
from backsheet.pipeline.stages.matching.mentions import NAME_KINDS
from backsheet.pipeline.stages.matching.name_words import SURNAME_PREFIXES
from backsheet.pipeline.stages.matching.profiles import NON_IDENTIFYING_WORDS
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.normalization.spelling import capitalize_name
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_key,
    merge_tokens,
)

TITLES = load_phrases("names.titles")
AMBIGUOUS_TITLES = load_phrases("names.ambiguous_titles")
PERSON_INTRODUCERS = load_words("names.person_introducers", "attendance.role_words")
ROLE_WORDS = load_words("attendance.role_words", "attendance.party_words")
ADVOCATE_FOLLOWERS = load_words("names.advocate_followers")
PERSON_FOLLOWERS = ADVOCATE_FOLLOWERS | load_words("names.person_followers")
AMBIGUOUS_GIVEN_NAMES = load_words("names.ambiguous_given_names")
AMBIGUOUS_SURNAMES = load_words("names.ambiguous_surnames")
FIXED_TERMS = load_phrases("terms.latin", "terms.legal", "terms.proper_nouns", "terms.capitalized")
NON_TITLE_INTRODUCERS = load_words("names.non_title_introducers")
MAX_NAME_WORD_COUNT = 4


def read_person(tokens: Tokens, index: int, *, is_cased: bool) -> Rewrite | None:
    """`is_cased` says whether the transcript capitalises its names."""
    title = TITLES.match_at(tokens, index)
    ambiguous_title = None if title else AMBIGUOUS_TITLES.match_at(tokens, index)
    start = match.end if (match := title or ambiguous_title) else index
    first = get_token(tokens, start)
    is_possible_surname = first.kind is TokenKind.WORD and first.key not in FUNCTION_WORDS
    if title:
        is_name = is_name_word(first) or (is_possible_surname and not is_abbreviation(tokens, index, first))
    elif ambiguous_title:
        # As in "I miss Orla" and "the doctor Tom saw".
        if not tokens[index].is_capitalized and get_key(tokens, index - 1) in NON_TITLE_INTRODUCERS:
            return None
        is_announced = first.is_capitalized or (
            get_key(tokens, index - 1) in ("before", "dear") and first.key not in COMMON_WORDS
        )
        is_name = is_name_word(first) or (is_possible_surname and is_announced)
    else:
        is_name = starts_untitled_name(tokens, index)
    if not is_name:
        return None
    end = find_name_end(tokens, start, is_cased=is_cased)
    words = [match.value] if match else []
    for token in tokens[start:end]:
        keeps_case = is_cased and token.key in SURNAME_PREFIXES
        words.append(token.text if keeps_case else capitalize_name(token.text))
    return Rewrite(end, [merge_tokens(tokens[index:end], TokenKind.PERSON, " ".join(words))])


def is_abbreviation(tokens: Tokens, index: int, following: Token) -> bool:
    """Return whether the title at `index` means something else, as in "an MR scan" and "Denning MR said"."""
    previous = get_token(tokens, index - 1)
    return not following.is_capitalized and (
        tokens[index].is_capitalized
        or previous.key in ("a", "an", "the")
        or previous.kind is TokenKind.NUMBER
        or is_finite_verb(following.key)
    )


def is_name_word(token: Token) -> bool:
    if token.kind is not TokenKind.WORD:
        return token.kind is TokenKind.PERSON
    is_acronym = token.text.isupper() and len(token.text) > 1
    has_name_prefix = token.text.lower().startswith(("o'", "o’")) and token.key != "oclock"
    # "Third-party" is as ordinary as its parts.
    parts = [token.key] if token.is_capitalized else token.key.split("-")
    is_ordinary = is_common_word(token.key) or all(map(is_common_word, parts))
    return token.key.replace("-", "").isalpha() and not is_acronym and (has_name_prefix or not is_ordinary)


def starts_untitled_name(tokens: Tokens, index: int) -> bool:
    token, previous, following = (tokens[index], get_token(tokens, index - 1), get_token(tokens, index + 1))
    if token.kind is TokenKind.PERSON or (
        token.kind is TokenKind.WORD and token.key.partition("-")[0] in GIVEN_NAMES
    ):
        return previous.key not in ("st", "saint")
    if token.is_party or following.kind not in NAME_KINDS or " " in following.key:
        return False
    if token.key in AMBIGUOUS_GIVEN_NAMES:
        return is_used_as_given_name(previous, token, following)
    return is_name_word(token) and not is_other_proper_noun(tokens, index) and precedes_surname(tokens, index)


def is_used_as_given_name(previous: Token, token: Token, following: Token) -> bool:
    """Tell "with Mark Toal" from "mark Toal's copy"."""
    is_introduced = previous.key in PERSON_INTRODUCERS - {"to", "and"} or (
        token.is_capitalized and not previous.ends_sentence
    )
    has_surname = is_unknown_name(following) or (token.is_capitalized and is_capitalized_noun(following))
    return has_surname and (is_introduced or not (is_base_verb(token.key) or token.key in FUNCTION_WORDS))


def is_other_proper_noun(tokens: Tokens, index: int) -> bool:
    """Match "the Calderbank letter" and "Tullow Marts Ltd"."""
    third = get_token(tokens, index + 2)
    is_organization = tokens[index + 1].key in ORGANIZATION_WORDS or (
        third.key in ORGANIZATION_WORDS and third.is_capitalized
    )
    return (
        is_organization
        or get_key(tokens, index - 1) in DETERMINERS
        or bool(FIXED_TERMS.match_at(tokens, index))
    )


def precedes_surname(tokens: Tokens, index: int) -> bool:
    following = tokens[index + 1]
    if not tokens[index].is_capitalized:
        if following.text.lower().startswith(("mc", "o'", "o’")):
            return is_unknown_name(following)
        is_surname = (
            is_unknown_name(following)
            or following.key in AMBIGUOUS_SURNAMES
            or (following.key not in COMMON_WORDS and get_key(tokens, index + 2) in ADVOCATE_FOLLOWERS)
        )
        return is_surname and is_person_context(tokens, index)
    # A sentence's first word is capitalised anyway, so it is not the given name of a known person.
    if get_token(tokens, index - 1).ends_sentence and (
        following.kind is TokenKind.PERSON or following.key in GIVEN_NAMES
    ):
        return False
    return following.is_capitalized and not following.text.isupper() and following.key not in FUNCTION_WORDS


def is_unknown_name(token: Token) -> bool:
    return token.kind is TokenKind.WORD and not token.is_party and is_name_word(token)


def is_capitalized_noun(token: Token) -> bool:
    """Match a surname that is also an ordinary word, such as "Baker"."""
    return token.kind is TokenKind.WORD and token.text.istitle() and token.key not in NON_IDENTIFYING_WORDS


def is_person_context(tokens: Tokens, index: int) -> bool:
    """Tell "with marta zielinska" from "suffered cauda equina"."""
    previous = get_token(tokens, index - 1)
    return (
        previous.key in PERSON_INTRODUCERS
        or previous.kind is TokenKind.PERSON
        or get_key(tokens, index + 2) in PERSON_FOLLOWERS
        or (
            get_key(tokens, index + 2) in ("for", "the", "our")
            and has_key(tokens[index + 3 : index + 5], ROLE_WORDS)
        )
    )


def find_name_end(tokens: Tokens, start: int, *, is_cased: bool) -> int:
    end = start + 1
    while end - start < MAX_NAME_WORD_COUNT and continues_name(tokens, start, end, is_cased=is_cased):
        end += 1
    return end


def continues_name(tokens: Tokens, start: int, index: int, *, is_cased: bool) -> bool:
    previous, token = tokens[index - 1], get_token(tokens, index)
    if is_possessive(previous) or " " in previous.key + token.key or token.key == previous.key:
        return False
    if previous.key in SURNAME_PREFIXES:
        return is_name_word(token) or is_capitalized_noun(token)
    if index > start + 1:
        return False
    if token.key in SURNAME_PREFIXES and is_name_word(get_token(tokens, index + 1)):
        return True
    is_capitalized = is_cased and token.is_capitalized
    if previous.is_party and previous.key not in GIVEN_NAMES:
        return is_capitalized and is_unknown_name(token)
    return (
        (is_capitalized_noun(token) or is_name_word(token))
        if is_capitalized
        else is_spoken_surname(tokens, index)
    )


def is_spoken_surname(tokens: Tokens, index: int) -> bool:
    """Return whether a word after a given name is its surname, where letter case says nothing."""
    given_name, token, following = (tokens[index - 1], get_token(tokens, index), get_token(tokens, index + 1))
    is_listed = not AMBIGUOUS_SURNAMES.isdisjoint((token.key, token.key.removesuffix("s")))
    if is_listed and given_name.key in GIVEN_NAMES and not given_name.is_contact:
        return True
    if token.kind not in NAME_KINDS or token.key in COMMON_WORDS or token.key in PERSON_FOLLOWERS:
        return False
    is_introduced, is_followed = (
        get_key(tokens, index - 2) in PERSON_INTRODUCERS,
        following.key in PERSON_FOLLOWERS,
    )
    # The word after a contact's given name is rarely another surname.
    if given_name.kind is TokenKind.PERSON:
        if is_unknown_name(token):
            return is_followed or (is_introduced and following.is_boundary)
        return is_followed and following.key not in FUNCTION_WORDS | {"dear"} and not token.is_capitalized
    is_verb = is_finite_verb(token.key) or token.key.endswith("ing")
    is_expected = following.key in ADVOCATE_FOLLOWERS or (given_name.key in GIVEN_NAMES and is_introduced)
    return is_name_word(token) or (is_expected and is_followed and not is_verb)
