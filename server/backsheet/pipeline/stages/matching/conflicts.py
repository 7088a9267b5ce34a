"""Recognises a namesake of a party: another person, company or case with the same name."""

from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    GIVEN_NAMES,
    ORGANIZATION_WORDS,
    PERSONAL_TITLES,
    VERSUS_WORDS,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.matching.mentions import Mention
from backsheet.pipeline.stages.matching.name_words import are_similar_names, split_name
from backsheet.pipeline.stages.matching.positions import PROSECUTORS
from backsheet.pipeline.stages.matching.profiles import MatterProfile
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

COMPANY_WORDS = ORGANIZATION_WORDS - load_words("matters.neutral_followers")
NAMESAKE_FOLLOWERS = load_phrases("matters.namesake_followers")
PROSECUTION_WORDS = load_words("matters.prosecution_words")
PROFESSIONAL_TITLES = [frozenset(title.split()) for title in load_entry("matters.professional_titles")]
PARTY_LINKS = VERSUS_WORDS | {"and"}


def has_conflict(profile: MatterProfile, tokens: Tokens, mention: Mention, own_indexes: set[int]) -> bool:
    """Return whether the words around `mention` show another person or case with the same name."""
    token = tokens[mention.start]
    if token.kind is TokenKind.PERSON and not all(
        is_known_word(profile, word) for word in split_name(token.text) if word not in PERSONAL_TITLES
    ):
        return True
    # "A Mrs Kinsella" is someone new.
    if get_key(tokens, mention.start - 1) == "a" and token.key.split()[0] in PERSONAL_TITLES:
        return True
    end = mention.end
    while end in own_indexes:
        end += 1
    following = get_token(tokens, end)
    if following.is_capitalized and following.key in COMPANY_WORDS and is_foreign_name(profile, following):
        return True
    return (
        has_other_defendant(profile, tokens, mention, end, own_indexes)
        or has_other_claimant(profile, tokens, mention.start, own_indexes)
        or bool(NAMESAKE_FOLLOWERS.match_at(tokens, mention.end))
    )


def has_other_defendant(
    profile: MatterProfile, tokens: Tokens, mention: Mention, link_index: int, own_indexes: set[int]
) -> bool:
    link_key, index = get_key(tokens, link_index), skip_key(tokens, link_index + 1, "the")
    if link_key not in PARTY_LINKS:
        return False
    opponent, following = get_token(tokens, index), get_token(tokens, index + 1)
    # "Moran and Moran" is not Moran against anyone else.
    if opponent.key == tokens[mention.start].key:
        return split_name(profile.matter.title).count(mention.word) < 2 and not is_finite_verb(following.key)
    is_party = link_key != "and" or (following.is_boundary and is_lone_surname(opponent))
    return is_party and index not in own_indexes and is_foreign_name(profile, opponent)


def has_other_claimant(profile: MatterProfile, tokens: Tokens, start: int, own_indexes: set[int]) -> bool:
    link_key, opponent = get_key(tokens, start - 1), get_token(tokens, start - 2)
    if link_key not in PARTY_LINKS or start - 2 in own_indexes:
        return False
    if PROSECUTORS.match_before(tokens, start):
        return link_key != "and" and PROSECUTION_WORDS.isdisjoint(profile.party_words)
    is_party = link_key not in ("and", "against") or is_lone_surname(opponent)
    return is_party and is_foreign_name(profile, opponent)


def is_lone_surname(token: Token) -> bool:
    is_other_word = token.is_contact or token.key in GIVEN_NAMES or is_common_word(token.key)
    return token.is_capitalized and token.key.isalpha() and not is_other_word


def has_other_profession(profile: MatterProfile, token: Token) -> bool:
    """Match "Dr Nguyen" where nobody in the matter has that title."""
    title = token.key.split()[0]
    names = (
        profile.matter.title,
        profile.matter.client_name,
        *(contact.name for contact in profile.matter.contacts),
    )
    spellings = next((spellings for spellings in PROFESSIONAL_TITLES if title in spellings), None)
    return spellings is not None and all(spellings.isdisjoint(split_name(name)) for name in names)


def is_known_word(profile: MatterProfile, word: str) -> bool:
    """A short form such as "Chris" or an initial counts as the name that it starts."""
    return any(known.startswith(word) or are_similar_names(word, known) for known in profile.words)


def is_foreign_name(profile: MatterProfile, token: Token) -> bool:
    is_name = token.is_capitalized or not (token.is_boundary or is_common_word(token.key))
    # An acronym such as "SSHD" may stand for the other party.
    is_acronym = token.text.isupper() and len(token.text) > 1
    return (
        is_name
        and not is_acronym
        and not any(is_known_word(profile, word) for word in split_name(token.text))
    )
