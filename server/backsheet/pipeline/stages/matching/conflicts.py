"""Recognises a namesake of a party: another person, company or case with the same name."""

from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    ORGANIZATION_WORDS,
    PERSONAL_TITLES,
    VERSUS_WORDS,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.matching.mentions import Mention
from backsheet.pipeline.stages.matching.name_words import are_similar_names, split_name
from backsheet.pipeline.stages.matching.profiles import MatterProfile
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

COMPANY_WORDS = ORGANIZATION_WORDS - load_words("matters.neutral_followers")


def has_conflict(profile: MatterProfile, tokens: Tokens, mention: Mention, own_indexes: set[int]) -> bool:
    """Return whether the words around `mention` show another person or case with the same name."""
    token = tokens[mention.start]
    if token.kind is TokenKind.PERSON and not all(
        is_known_word(profile, word) for word in split_name(token.text) if word not in PERSONAL_TITLES
    ):
        return True
    end = mention.end
    while end in own_indexes:
        end += 1
    following = get_token(tokens, end)
    if following.is_capitalized and following.key in COMPANY_WORDS and is_foreign_name(profile, following):
        return True
    opponent_index = skip_key(tokens, end + 1, "the")
    # "Moran and Moran" is not Moran against anyone else.
    if following.key in VERSUS_WORDS | {"and"} and get_key(tokens, opponent_index) == token.key:
        return split_name(profile.matter.title).count(mention.word) < 2 and not is_finite_verb(
            get_key(tokens, opponent_index + 1)
        )
    if following.key in VERSUS_WORDS and opponent_index not in own_indexes:
        return is_foreign_name(profile, get_token(tokens, opponent_index))
    if (
        get_key(tokens, mention.start - 1) in VERSUS_WORDS - {"against"}
        and mention.start - 2 not in own_indexes
    ):
        return is_foreign_name(profile, get_token(tokens, mention.start - 2))
    return False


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
