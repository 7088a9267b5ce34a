"""Words that are said to the typist and belong in no document."""

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES, NOTE_TYPES
from backsheet.pipeline.stages.interpretation.actions.lists import find_heading
from backsheet.pipeline.stages.interpretation.instruction.requests import EMBEDDING_WORDS, MAX_EDGE_DISTANCE
from backsheet.pipeline.stages.interpretation.instruction.salutations import is_typist_name
from backsheet.pipeline.stages.lexicon.phrases import PhraseSet, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, GIVEN_NAMES
from backsheet.pipeline.stages.sentences import Sentence, split_sentences
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
    skip_key,
)

ASIDES = load_phrases("instructions.asides")
INTERRUPTIONS = load_phrases("typist.interruptions")
ASIDE_OPENERS = load_phrases("typist.interruptions", "typist.typing_directions")
FILING_DIRECTIONS = load_phrases("typist.filing_directions")
TYPING_DIRECTIONS = load_phrases("typist.typing_directions")
FINAL_DIRECTIONS = load_phrases("typist.typing_directions", "typist.dispatch_directions")
TYPIST_WORDS = load_words("typist.words")
FILLER_WORDS = FUNCTION_WORDS | TYPIST_WORDS | load_words("typist.filler_words")
CASE_WORDS = load_words("typist.case_words")
PARTICIPANT_PRONOUNS = load_words("typist.participant_pronouns")
ORDINARY_LAST_WORDS = load_words("typist.ordinary_last_words")
READER_COURTESIES = load_words("typist.reader_courtesies")
MAX_DIRECTION_TAIL_COUNT = 2


def remove_asides(tokens: Tokens, document_type: DocumentType) -> list[Token]:
    tokens = tokens[: find_trailing_aside_start(tokens, document_type)]
    sentences = split_sentences(tokens[: find_final_direction_start(tokens, document_type)])
    is_message = document_type in CORRESPONDENCE_TYPES
    content: list[Token] = []
    for sentence in sentences if is_message else strip_typist_talk(sentences):
        openers = INTERRUPTIONS if is_message and content else ASIDE_OPENERS
        is_courtesy = (
            is_message
            and has_key(sentence.tokens, READER_COURTESIES)
            and not TYPING_DIRECTIONS.match_at(sentence.tokens, 0)
        )
        content += [sentence.layout] if sentence.layout else []
        content += sentence.tokens[0 if is_courtesy else find_aside_end(sentence.tokens, openers) :]
    return content


def is_aside(tokens: Tokens) -> bool:
    words = [token for token in tokens if not token.is_boundary]
    return ASIDES.skip_forward(words, 0) == len(words)


def has_substance(tokens: Tokens) -> bool:
    return (
        has_charges(tokens)
        or has_kind(tokens, TokenKind.RATE, TokenKind.CITATION, TokenKind.PROVISION)
        or has_key(tokens, ("vat", "rate"))
    )


def find_aside_end(sentence: Tokens, openers: PhraseSet) -> int:
    """Return how many tokens of `sentence` are an aside. "Hang on, it was €400" keeps its second clause."""
    start = skip_key(sentence, ASIDES.skip_forward(sentence, 0), ",")
    interruption = openers.match_at(sentence, 0) or openers.match_at(sentence, start)
    if interruption and (has_substance(sentence) or has_key(sentence[interruption.end :], CASE_WORDS)):
        clause_end = next(
            (index for index in range(interruption.end - 1, len(sentence)) if sentence[index].is_boundary), 0
        )
        return 0 if has_substance(sentence[:clause_end]) else clause_end
    return len(sentence) if interruption or is_aside(sentence) else 0


def find_trailing_aside_start(tokens: Tokens, document_type: DocumentType) -> int:
    """Return where a closing remark such as "that's it, thanks, Mary" starts, or the length of `tokens`."""
    start = index = len(tokens)
    while True:
        index = skip_boundaries_backward(tokens, index)
        aside = ASIDES.match_before(tokens, index)
        if (
            aside is None
            and document_type not in CORRESPONDENCE_TYPES
            and is_typist_name(get_token(tokens, index - 1))
        ):
            index = skip_boundaries_backward(tokens, index - 1)
            aside = None if get_key(tokens, index - 1) == "and" else ASIDES.match_before(tokens, index)
        if aside is None:
            return start
        previous, last_key = get_token(tokens, aside.start - 1), tokens[index - 1].key
        is_linked = start < len(tokens) and start == index and last_key in ("okay", "ok", "and")
        if (last_key in ORDINARY_LAST_WORDS or previous.key == "the") and not (
            previous.ends_sentence or is_linked
        ):
            return start
        start = index = aside.start


def skip_boundaries_backward(tokens: Tokens, index: int) -> int:
    while index and tokens[index - 1].is_boundary:
        index -= 1
    return index


def find_final_direction_start(tokens: Tokens, document_type: DocumentType) -> int:
    """Return where a final "and get that out to Orla today" starts, or the length of `tokens`."""
    indexes = range(max(1, len(tokens) - MAX_EDGE_DISTANCE), len(tokens))
    return next((index for index in indexes if is_final_direction(tokens, index, document_type)), len(tokens))


def is_final_direction(tokens: Tokens, index: int, document_type: DocumentType) -> bool:
    previous, remainder = tokens[index - 1], tokens[index:]
    if previous.key in EMBEDDING_WORDS or has_substance(remainder):
        return False
    # In a brief, "sign the deed and send it to the bank" is advice.
    if document_type is DocumentType.FEE_NOTE or (
        document_type is DocumentType.BRIEF and previous.ends_sentence
    ):
        return bool(FINAL_DIRECTIONS.match_at(tokens, index)) and len(split_sentences(remainder)) == 1
    if document_type in NOTE_TYPES:
        return bool(FILING_DIRECTIONS.match_at(tokens, index)) and is_typist_talk(
            remainder, may_name_matter=True
        )
    direction = TYPING_DIRECTIONS.match_at(tokens, index)
    return (
        direction is not None
        and count_words(tokens[direction.end :]) <= MAX_DIRECTION_TAIL_COUNT
        and not has_key(remainder, ("please", "you"))
    )


def strip_typist_talk(sentences: list[Sentence]) -> list[Sentence]:
    """At least one sentence is kept. A heading such as "Things to do" is content."""
    start, end = 0, len(sentences)
    while (
        start < end - 1
        and is_typist_talk(sentences[start].tokens, may_name_matter=True)
        and not find_heading(sentences[start].tokens)
    ):
        start += 1
    while start < end - 1 and is_typist_talk(sentences[end - 1].tokens, may_name_matter=False):
        end -= 1
    return sentences[start:end]


def is_typist_talk(tokens: Tokens, *, may_name_matter: bool) -> bool:
    """Match "Pop this on the Byrne file" and "That's the end of that one, Maureen"."""
    if has_key(tokens, PARTICIPANT_PRONOUNS | {"i"}):
        return False
    # "Get this typed" is about the dictation, but "Get that file" is a task.
    is_self_referring = any(
        token.key in ("this", "that") and get_key(tokens, index + 1) not in ("file", "number", "record")
        for index, token in enumerate(tokens)
    )
    words = [token for token in tokens if not (token.is_boundary or token.kind is TokenKind.NUMBER)]
    if may_name_matter or is_self_referring:
        words = [token for token in words if not (token.is_party or token.key == "case")]
    has_typist_word = has_key(words, TYPIST_WORDS)
    is_addressed = has_key(tokens, (",",)) and has_key(words, GIVEN_NAMES)
    vocabulary = FILLER_WORDS if is_self_referring and has_typist_word else FUNCTION_WORDS | TYPIST_WORDS
    return (has_typist_word or is_addressed) and all(
        token.key in vocabulary or is_typist_name(token) for token in words
    )
