"""The words by which a dictation can name a matter."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    ORGANIZATION_WORDS,
    PERSONAL_TITLES,
    VERSUS_WORDS,
    get_lemmas,
)
from backsheet.pipeline.stages.matching.name_words import split_name

PARTY_SEPARATOR_PATTERN = re.compile(r"\s(?:-?vs?\.?-?|versus|and|&)\s|[,(:]", re.IGNORECASE)
VERSUS_PATTERN = re.compile(r"\s-?vs?\.?-?\s")
QUALIFIER_PATTERN = re.compile(r"\([^()]*\)")
AMBIGUOUS_SURNAMES = load_words("matters.ambiguous_surnames")
NON_IDENTIFYING_WORDS = (FUNCTION_WORDS | ORGANIZATION_WORDS | PERSONAL_TITLES) - {"will", "may"}
MAX_INITIAL_COUNT = 2


@dataclass(frozen=True, eq=False)
class MatterProfile:
    matter: MatterRecord
    # Each of these names the matter by itself: a party's surname, or the first word of a company.
    key_words: frozenset[str]
    # Every word of the title and the client's name.
    party_words: frozenset[str]
    contact_words: frozenset[str]

    @property
    def words(self) -> frozenset[str]:
        return self.key_words | self.party_words | self.contact_words


def build_profile(matter: MatterRecord) -> MatterProfile:
    title_words, client_words = split_name(matter.title), split_name(matter.client_name)
    # A qualifier such as "(Confiscation)" describes the matter, but does not name it.
    title = QUALIFIER_PATTERN.sub("", matter.title)
    key_words = {word for party in PARTY_SEPARATOR_PATTERN.split(title) for word in list_key_words(party)}
    key_words = key_words or join_anonymized_title(split_name(title))
    if key_words.isdisjoint(client_words) or is_personal_name(client_words):
        key_words.update(list_key_words(matter.client_name, is_client=True))
    contact_words = {word for contact in matter.contacts for word in split_name(contact.name)}
    party_words = {
        *title_words,
        *client_words,
        *list_acronyms(title),
        *list_singulars(set(title_words) - key_words),
    }
    return MatterProfile(
        matter,
        key_words=frozenset(key_words),
        party_words=frozenset(party_words - FUNCTION_WORDS - PERSONAL_TITLES),
        contact_words=frozenset(contact_words - NON_IDENTIFYING_WORDS),
    )


def join_anonymized_title(words: tuple[str, ...]) -> set[str]:
    """A title such as "Re K and L" or "A v B" is recognised by its words joined together."""
    forms = [words]
    if words[:1] == ("re",):
        forms += [words[1:], words[:2]]
    elif words[:1] in (("a",), ("the",)) and words[1:2] != ("v",):
        forms.append(words[1:])
    return {
        "".join(link if word == "v" else word for word in form)
        for form in forms
        for link in (*VERSUS_WORDS, "and")
        if len(form) > 1
    } - NON_IDENTIFYING_WORDS


def list_acronyms(title: str) -> set[str]:
    """The "Department for Infrastructure" is also "DfI", and "Health and Safety Authority" is "HSA"."""
    parties = [split_name(party) for party in VERSUS_PATTERN.split(title)]
    acronyms = {
        "".join(word[0] for word in words if word not in skipped_words)
        for words in parties
        for skipped_words in (FUNCTION_WORDS, frozenset[str]())
    }
    return {acronym for acronym in acronyms if len(acronym) > MAX_INITIAL_COUNT and not get_lemmas(acronym)}


def list_singulars(words: Iterable[str]) -> set[str]:
    """A claim against "Pennine Buses" is also "the bus case"."""
    plurals = [word for word in words if word.endswith("s")]
    return {singular for word in plurals for singular in get_lemmas(word).get("NOUN", ())} - COMMON_WORDS


def is_personal_name(words: tuple[str, ...]) -> bool:
    return len(words) > 1 and (
        ORGANIZATION_WORDS.isdisjoint(words) or (len(words) == 2 and words[0] in GIVEN_NAMES)
    )


def list_key_words(party: str, *, is_client: bool = False) -> list[str]:
    all_words = split_name(party)
    if all_words and all_words[-1] in AMBIGUOUS_SURNAMES and GIVEN_NAMES.issuperset(all_words[-2:-1]):
        return [all_words[-1]]
    words = [
        word
        for word in all_words
        if word not in NON_IDENTIFYING_WORDS and len(word) > 1 and not word.isdigit()
    ]
    if not words:
        return []
    is_person = words[0] in GIVEN_NAMES or (is_client and is_personal_name(all_words))
    if not is_person and len(words[0]) <= MAX_INITIAL_COUNT:
        # "J.J. Hanratty & Sons" is also called "Hanratty".
        return words[:2]
    key_word = words[-1] if is_person else words[0]
    # Either half of a double-barrelled name identifies it.
    halves = next((parts for part in party.split() if key_word in (parts := split_name(part))), (key_word,))
    return [word for word in halves if word in words]
