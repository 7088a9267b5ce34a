"""Finds the contact that a dictated name or role means."""

from collections.abc import Sequence

from backsheet.core.enums import ContactRole
from backsheet.documents.contacts import Contact
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import PERSONAL_TITLES
from backsheet.pipeline.stages.matching.name_words import are_similar_names, split_name
from backsheet.pipeline.stages.normalization.tokenizer import tokenize_text

ROLE_PHRASES = load_phrases("correspondence.roles")
OPPONENT_ROLES = (ContactRole.OPPOSING_SOLICITOR, ContactRole.OPPOSING_COUNSEL)


def find_contact(name: str, contacts: Sequence[Contact]) -> Contact | None:
    """Return None unless exactly one person fits, because a wrong recipient is worse than none."""
    if role := ROLE_PHRASES.get_value(tokenize_text(name)):
        roles = OPPONENT_ROLES if role == "opponent" else (ContactRole(role),)
        matches = [contact for contact in contacts if contact.role in roles]
    else:
        matches = find_by_name(list_name_words(name), contacts)
    return (
        matches[0]
        if len({(list_name_words(contact.name), contact.email) for contact in matches}) == 1
        else None
    )


def list_name_words(name: str) -> tuple[str, ...]:
    return tuple(word for word in split_name(name) if word not in PERSONAL_TITLES)


def find_by_name(words: tuple[str, ...], contacts: Sequence[Contact]) -> list[Contact]:
    if sum(map(len, words)) < 2:
        return []
    exact_matches = [contact for contact in contacts if set(words) <= set(list_name_words(contact.name))]
    return exact_matches or [
        contact
        for contact in contacts
        if all(any(is_variant(word, known) for known in list_name_words(contact.name)) for word in words)
    ]


def is_variant(word: str, known: str) -> bool:
    is_short_form = len(word) != 2 and known.startswith(word)
    return is_short_form or word.removesuffix("s") == known or are_similar_names(word, known)
