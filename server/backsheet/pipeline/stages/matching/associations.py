"""Identifies a matter that a dictation does not name, from one of its contacts and a second fact."""

from collections.abc import Sequence

from backsheet.core.enums import ContactRole
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import MATTER_NOUNS
from backsheet.pipeline.stages.matching.contacts import find_contact
from backsheet.pipeline.stages.matching.evidence import Prominence
from backsheet.pipeline.stages.matching.name_words import split_name
from backsheet.pipeline.stages.matching.passing_mentions import find_case_name_end, is_passing_mention
from backsheet.pipeline.stages.matching.profiles import NON_IDENTIFYING_WORDS, MatterProfile
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, has_key, list_keys

NICKNAME_NOUNS = MATTER_NOUNS | load_words("matters.nickname_nouns")


def is_associated(profile: MatterProfile, tokens: Tokens, prominences: Sequence[Prominence]) -> bool:
    """One contact is never enough, because a solicitor or a client may have matters that are not on file."""
    # A party's name that gave no evidence was a namesake's or a passing mention.
    if any(token.is_party and profile.key_words.intersection(split_name(token.text)) for token in tokens):
        return False
    names = {token.text for token in tokens if token.kind is TokenKind.PERSON and token.is_contact}
    roles = {contact.role for name in names if (contact := find_contact(name, profile.matter.contacts))}
    if roles >= {ContactRole.CLIENT, ContactRole.EXPERT}:
        return True
    return bool(roles) and any(
        token.key == "the" and prominence < Prominence.BODY and is_description(profile, tokens, index + 1)
        for index, (token, prominence) in enumerate(zip(tokens, prominences, strict=True))
    )


def is_description(profile: MatterProfile, tokens: Tokens, start: int) -> bool:
    """Match "tenancies appeal" and "school transport judicial review", if the title has those words."""
    end = find_case_name_end(tokens, start)
    words = set(list_keys(tokens[start:end])) - NICKNAME_NOUNS
    return (
        words <= profile.party_words
        and (len(words) > 1 or not words <= NON_IDENTIFYING_WORDS)
        and has_key(tokens[start : end + 2], NICKNAME_NOUNS)
        and not is_passing_mention(tokens, start)
    )
