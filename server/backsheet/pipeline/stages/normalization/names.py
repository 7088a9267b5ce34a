"""Spells the names of the mentioned matters as the matters do, and marks them as parties or people."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from itertools import pairwise
from uuid import UUID

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    DETERMINERS,
    GIVEN_NAMES,
    PERSONAL_TITLES,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.mentions import Mention, find_mentions, find_references
from backsheet.pipeline.stages.matching.name_words import SURNAME_PREFIXES, split_name
from backsheet.pipeline.stages.matching.positions import is_in_matter_position
from backsheet.pipeline.stages.matching.profiles import MatterProfile, is_personal_name
from backsheet.pipeline.stages.normalization.persons import AMBIGUOUS_GIVEN_NAMES
from backsheet.pipeline.stages.people import is_possessive, remove_possessive
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    create_key,
    get_key,
    get_token,
    merge_tokens,
)

# A recipient is named within this many tokens of the start, if the instruction comes first.
MAX_INSTRUCTION_INDEX = 14
LATIN_TERMS = load_phrases("terms.latin")
PERSON_OBJECT_CUES = load_words("names.person_object_cues")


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
                yield ("-" if position and not prefix else " ", words[0], prefix + spelling)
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
    given_names: set[str] = set()
    for group in group_mentions(mentions, names):
        # Once "Rob" is a name here, it stays one. "Will" is too often a verb.
        if is_name_use(marked, group, names) or group[0].word in given_names:
            given_names |= {group[0].word} & AMBIGUOUS_GIVEN_NAMES - COMMON_WORDS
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
    if LATIN_TERMS.match_at(tokens, start):
        return False
    if (
        len(group) > 1
        or end - start > 1
        or get_key(tokens, start - 1) in PERSONAL_TITLES - {"judge", "doctor", "justice"}
    ):
        return True
    if not is_common_word(word):
        return tokens[start].is_capitalized or word in names.key_words or word in names.person_words
    if tokens[start].is_capitalized and (
        not get_token(tokens, start - 1).ends_sentence or get_token(tokens, end).is_boundary
    ):
        return True
    return (word in names.key_words and is_in_matter_position(tokens, start)) or (
        word in names.person_words and is_in_person_position(tokens, start)
    )


def is_in_person_position(tokens: Tokens, index: int) -> bool:
    previous, following_key = get_token(tokens, index - 1), get_key(tokens, index + 1)
    if tokens[index].key not in AMBIGUOUS_GIVEN_NAMES and not tokens[index].is_capitalized:
        return False
    is_subject = (
        (previous.is_boundary or previous.key == "and")
        and (is_finite_verb(following_key) or following_key == "to")
        and following_key not in ("have", "do")
    )
    return (
        is_subject
        or previous.key in PERSON_OBJECT_CUES
        or (previous.key == "to" and index < MAX_INSTRUCTION_INDEX and following_key not in DETERMINERS)
    )


def create_name_token(tokens: Tokens, group: list[Mention], names: KnownNames) -> Token:
    source = tokens[group[0].start : group[-1].end]
    words = [mention.word for mention in group]
    is_person = names.person_words.issuperset(words)
    is_namesake = len(source) == 1 and is_in_other_name(tokens, group[0].start, names)
    text = source[0].text if is_namesake else choose_spelling(source, words, names)
    token = merge_tokens(source, TokenKind.PERSON if is_person else TokenKind.WORD, text)
    # With a capital in its key, "Will" or "Bill" no longer matches the ordinary word in any phrase.
    key = token.key.title() if token.key in COMMON_WORDS else token.key
    return replace(token, key=key, is_contact=is_person, is_party=names.party_words.issuperset(words))


def is_in_other_name(tokens: Tokens, index: int, names: KnownNames) -> bool:
    """Match the known word of "Shane Darcy" or "Sean Darby", when a matter has only Seán D'Arcy."""
    token, previous, following = tokens[index], get_token(tokens, index - 1), get_token(tokens, index + 1)
    other = following if token.key in GIVEN_NAMES else previous
    is_name = not is_common_word(other.key) if other is following else other.key in GIVEN_NAMES
    return token.is_capitalized and other.text.istitle() and is_name and other.key not in names.spellings


def choose_spelling(source: Tokens, words: list[str], names: KnownNames) -> str:
    """Accents, capitals and spacing are always restored. Letters change only where the name is certain."""
    known_text = "".join(
        names.separators.get(pair, " ") + names.spellings.get(pair[1], "") for pair in pairwise(["", *words])
    ).strip()
    spoken_text = " ".join(map(remove_possessive, source))
    spoken_key = create_key(spoken_text)
    has_same_letters = keep_letters(create_key(known_text)) == keep_letters(spoken_key)
    is_full_name = len(words) > 1 and len(words) >= len(split_name(spoken_text))
    is_misheard_given_name = (
        words[0] in GIVEN_NAMES and spoken_key not in GIVEN_NAMES and spoken_key.isalpha()
    )
    # A matter may have been typed without the accents that the transcript has.
    loses_accents = known_text.isascii() and not keep_letters(spoken_text).isascii()
    if known_text and not loses_accents and (has_same_letters or is_full_name or is_misheard_given_name):
        return known_text + (source[-1].text[-2:] if is_possessive(source[-1]) else "")
    return " ".join(token.text[:1].upper() + token.text[1:] for token in source)


def keep_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text)).replace("mac", "mc")
