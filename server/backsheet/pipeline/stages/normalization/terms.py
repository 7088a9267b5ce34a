"""Legal terms, abbreviations, British spelling and the workspace's vocabulary."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from functools import lru_cache

from backsheet.pipeline.stages.contracts import VocabularyEntry
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, PhraseSet, load_entry, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import COMMON_WORDS, PERSONAL_TITLES
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.normalization.tokenizer import tokenize_text
from backsheet.pipeline.stages.rendering import capitalize_first
from backsheet.pipeline.stages.tokens import Token, Tokens, create_key, get_key, get_token

BRITISH_SPELLINGS: dict[str, str] = load_entry("terms.british_spellings")
MISHEARINGS = load_phrases("terms.mishearings")
ABBREVIATIONS = load_phrases("terms.abbreviations")
LITERAL_PHRASES = load_phrases("terms.literal_phrases")
NUMBER_IDIOMS = load_phrases("terms.number_idioms")
CASED_TERMS = PhraseSet(
    (create_key(term).split(), term)
    for term in [
        *load_entry("terms.proper_nouns"),
        *load_entry("terms.capitalized"),
        *load_entry("terms.acronyms").split(),
    ]
)
# These have the same keys as "I'll" and "I'd".
CONTRACTION_HOMOGRAPHS = ("ill", "id")


def apply_terms(tokens: Tokens, vocabulary: tuple[VocabularyEntry, ...]) -> list[Token]:
    """The workspace vocabulary is applied first, because its mishearings are of the untouched transcript."""
    if vocabulary:
        tokens = replace_matches(tokens, index_vocabulary(vocabulary).find_all(tokens))
    for phrases in (MISHEARINGS, ABBREVIATIONS, CASED_TERMS):
        tokens = replace_matches(tokens, find_terms(tokens, phrases))
    return [
        replace(token, text=spelling, key=spelling)
        if (spelling := BRITISH_SPELLINGS.get(token.text)) and not token.is_quoted
        else token
        for token in tokens
    ]


def read_idiom(tokens: Tokens, index: int) -> Rewrite | None:
    """Keep the words of "thanks a million", which has no figure."""
    idiom = NUMBER_IDIOMS.match_at(tokens, index)
    return Rewrite(idiom.end, tokens[index : idiom.end]) if idiom else None


def find_terms(tokens: Tokens, phrases: PhraseSet) -> Iterator[PhraseMatch]:
    literal_indexes = LITERAL_PHRASES.collect_indexes(tokens)
    for match in phrases.find_all(tokens):
        first, previous = tokens[match.start], get_token(tokens, match.start - 1)
        # As in "BC Ltd", "Mr Im" and "with Tomo".
        is_name = (len(first.text) > 1 and first.text.isupper() and first.text.isalnum()) or (
            first.is_capitalized
            and (previous.key in PERSONAL_TITLES or (phrases is ABBREVIATIONS and not previous.is_boundary))
        )
        is_list_label = first.key == "i" and get_key(tokens, match.end) in (")", "]")
        is_literal = match.start in literal_indexes or first.text.lower() in CONTRACTION_HOMOGRAPHS
        if not (is_name or is_list_label or is_literal or first.is_quoted):
            yield match


def replace_matches(tokens: Tokens, matches: Iterable[PhraseMatch]) -> list[Token]:
    output: list[Token] = []
    index = 0
    for match in matches:
        first, last = tokens[match.start], tokens[match.end - 1]
        text = capitalize_first(match.value) if first.text.istitle() else match.value
        output.extend(tokens[index : match.start])
        output.extend(Token(word, create_key(word), first.start, last.end) for word in text.split())
        index = match.end
    return [*output, *tokens[index:]]


@lru_cache(maxsize=64)
def index_vocabulary(vocabulary: tuple[VocabularyEntry, ...]) -> PhraseSet:
    return PhraseSet(pair for entry in vocabulary for pair in list_vocabulary_phrases(entry))


def list_vocabulary_phrases(entry: VocabularyEntry) -> Iterator[tuple[list[str], str]]:
    # A name that is also a common word, such as "Will", must not recase that word.
    is_distinctive = create_key(entry.term) not in COMMON_WORDS
    for text in (entry.misheard_as, entry.term if is_distinctive else ""):
        if keys := [token.key for token in tokenize_text(text)]:
            yield keys, entry.term
