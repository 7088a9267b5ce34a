"""Spells the names of the mentioned matters as the matters do, and marks them as parties or people."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from uuid import UUID

from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    DETERMINERS,
    GIVEN_NAMES,
    MATTER_NOUNS,
    PERSONAL_TITLES,
)
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.mentions import Mention, find_mentions, find_references
from backsheet.pipeline.stages.matching.name_words import SURNAME_PREFIXES, split_name
from backsheet.pipeline.stages.matching.profiles import MatterProfile, is_personal_name
from backsheet.pipeline.stages.people import is_possessive, remove_possessive
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, create_key, get_key, merge_tokens


@dataclass
class KnownNames:
    """The words of the matters that one transcript mentions."""

    spellings: dict[str, str] = field(default_factory=dict)
    # The character between two words that are adjacent in a name: a space or a hyphen.
    separators: dict[tuple[str, str], str] = field(default_factory=dict)
    person_words: set[str] = field(default_factory=set)
    party_words: set[str] = field(default_factory=set)
    key_words: set[str] = field(default_factory=set)

    def add_profile(self, profile: MatterProfile) -> None:
        matter = profile.matter
        self.party_words |= profile.party_words | profile.key_words
        self.key_words |= profile.key_words
        self.person_words |= profile.contact_words
        if is_personal_name(client_words := split_name(matter.client_name)):
            self.person_words.update(client_words)
        for name in (matter.title, matter.client_name, *(contact.name for contact in matter.contacts)):
            previous_word = ""
            for separator, word, spelling in list_spellings(name):
                self.spellings.setdefault(word, spelling)
                self.separators.setdefault((previous_word, word), separator)
                previous_word = word


def list_spellings(name: str) -> Iterator[tuple[str, str, str]]:
    """Yield `(separator, word, spelling)` for each word of `name`."""
    prefix = ""
    for part in name.split():
        for position, spelling in enumerate(
            part.strip("(),").removesuffix("'s").removesuffix("’s").split("-")
        ):
            if create_key(spelling) in SURNAME_PREFIXES:
                prefix = spelling + ("-" if "-" in part else " ")
            elif words := split_name(prefix + spelling):
                yield "-" if position and not prefix else " ", words[0], prefix + spelling
                prefix = ""


def mark_names(tokens: Tokens, matter_index: MatterIndex, chosen_matter_id: UUID | None) -> list[Token]:
    mentions = find_mentions(tokens, matter_index)
    references = list(find_references(tokens, matter_index))
    names = KnownNames()
    mentioned_profiles = matter_index.find_by_words(dict.fromkeys(mention.word for mention in mentions))
    for profile in (matter_index.get_profile(chosen_matter_id), *mentioned_profiles):
        if profile:
            names.add_profile(profile)
    reference_indexes = {index for indexes, _ in references for index in indexes}
    marked = [
        replace(token, is_party=True)
        if index in reference_indexes or (token.kind is TokenKind.WORD and is_party_word(token, names))
        else token
        for index, token in enumerate(tokens)
    ]
    output: list[Token] = []
    index = 0
    for group in group_mentions(mentions, names):
        if is_name_use(marked, group, names):
            output += [*marked[index : group[0].start], create_name_token(marked, group, names)]
            index = group[-1].end
    return [*output, *marked[index:]]


def is_party_word(token: Token, names: KnownNames) -> bool:
    return {"saint": "st", "limited": "ltd"}.get(token.key, token.key) in names.party_words


def group_mentions(mentions: list[Mention], names: KnownNames) -> list[list[Mention]]:
    """Group the consecutive words of one name."""
    groups: list[list[Mention]] = []
    for mention in mentions:
        previous = groups[-1][-1] if groups else None
        if previous and (
            mention.start < previous.end
            or (mention.start == previous.end and (previous.word, mention.word) in names.separators)
        ):
            groups[-1].append(mention)
        else:
            groups.append([mention])
    return groups


def is_name_use(tokens: Tokens, group: list[Mention], names: KnownNames) -> bool:
    """Return whether `group` is a name here, and not an ordinary word such as "price" or "marine"."""
    start, end, word, _ = group[0]
    previous_key = get_key(tokens, start - 1)
    if len(group) > 1 or end - start > 1 or previous_key in PERSONAL_TITLES:
        return True
    if word in COMMON_WORDS:
        return tokens[start].is_capitalized and start > 0 and not tokens[start - 1].ends_sentence
    if tokens[start].is_capitalized:
        return True
    follows_determiner = previous_key in DETERMINERS and get_key(tokens, end) not in MATTER_NOUNS
    return (word in names.key_words or word in names.person_words) and not (
        follows_determiner and word not in names.key_words
    )


def create_name_token(tokens: Tokens, group: list[Mention], names: KnownNames) -> Token:
    source = tokens[group[0].start : group[-1].end]
    words = [mention.word for mention in group]
    spelled_text = "".join(
        names.separators.get((previous, word), " ") + names.spellings.get(word, "")
        for previous, word in zip(["", *words], words, strict=False)
    ).strip()
    spoken_letters = [create_key(remove_possessive(token)) for token in source]
    # Accents, capitals and spacing are always restored. Other letters change only in a full name.
    is_same_name = keep_letters(create_key(spelled_text)) == keep_letters("".join(spoken_letters))
    is_full_name = len(words) > 1 and len(words) >= len(split_name(" ".join(token.text for token in source)))
    if spelled_text and (
        is_same_name
        or is_full_name
        or (words[0] in GIVEN_NAMES and spoken_letters[0] not in GIVEN_NAMES and "-" not in spoken_letters[0])
    ):
        text = spelled_text + (source[-1].text[-2:] if is_possessive(source[-1]) else "")
    else:
        text = " ".join(token.text[:1].upper() + token.text[1:] for token in source)
    kind = TokenKind.PERSON if names.person_words.issuperset(words) else TokenKind.WORD
    return replace(merge_tokens(source, kind, text), is_party=names.party_words.issuperset(words))


def keep_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text)).replace("mac", "mc")
