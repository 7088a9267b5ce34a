"""Finds remarks to the typist by their position and their classes of word, however they are phrased."""

from collections.abc import Iterator
from itertools import takewhile

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside, skip_boundaries_backward
from backsheet.pipeline.stages.interpretation.instruction.remarks import split_clauses
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, is_finite_verb
from backsheet.pipeline.stages.sentences import find_sentence_end, is_punctuated
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, has_key

SPEAKER_CUES = load_phrases("typist.talk.speaker_cues")
HANDLING_CUES = load_phrases("typist.talk.handling_cues")
CONTENT_CUES = load_phrases("typist.case_words", "typist.talk.content_cues")
STATEMENT_WORDS = load_words("typist.talk.statement_words")
LAYOUT_WORDS = load_words("typist.talk.layout_words")
TYPICAL_WORDS = LAYOUT_WORDS | load_words("typist.talk.surroundings")
FINAL_WORDS = TYPICAL_WORDS | load_words("typist.talk.final_words")
NEUTRAL_WORDS = load_words("typist.words", "typist.filler_words", "typist.talk.neutral_words")
KNOWN_WORDS = FUNCTION_WORDS | FINAL_WORDS | NEUTRAL_WORDS
# Small talk that is only part of a sentence may have one word in this many that is in no class.
WORDS_PER_UNKNOWN_WORD = 4
MAX_UNPUNCTUATED_WORD_COUNT = 12


def find_small_talk(tokens: Tokens, excluded: set[int], document_type: DocumentType) -> Iterator[range]:
    """Yield the small talk that opens `tokens`, follows the `excluded` indexes or is the last sentence."""
    # In a note on no matter, the speaker's own day is the content.
    is_personal = document_type is DocumentType.NOTE and not any(token.is_party for token in tokens)
    anchor_indexes = excluded | {-1}
    for indexes in split_clauses(tokens, excluded):
        start, previous = indexes.start, get_token(tokens, indexes.start - 1)
        is_sentence = start > 0 and previous.ends_sentence
        words = tokens[start : find_sentence_end(tokens, start) if is_sentence else indexes.stop]
        # A final "save it" is about something that the content mentions.
        is_last = is_sentence and start + len(words) >= len(tokens) - 1 and not has_key(words, ("it",))
        is_candidate = is_last or skip_boundaries_backward(tokens, start) - 1 in anchor_indexes
        if is_candidate and not (is_personal and previous.is_boundary):
            has_marks = is_punctuated(tokens, start)
            max_unknown_count = len(words) // WORDS_PER_UNKNOWN_WORD if has_marks and not is_sentence else 0
            is_familiar = sum(not is_known_word(token) for token in words) <= max_unknown_count
            length = len(words) if is_familiar and is_small_talk(words, document_type) else 0
            if not (length or has_marks):
                length = measure_leading_small_talk(words, document_type)
            if length == len(words) or is_aside(words):
                anchor_indexes.add(start + len(words) - 1)
            yield range(start, start + length)


def measure_leading_small_talk(words: Tokens, document_type: DocumentType) -> int:
    """With no punctuation, small talk runs to its last typical word that is not the subject of a verb."""
    known = list(takewhile(is_known_word, words[:MAX_UNPUNCTUATED_WORD_COUNT]))
    for end in range(len(known), 0, -1):
        may_end = known[end - 1].key in FINAL_WORDS and not is_finite_verb(get_key(words, end))
        if may_end and is_small_talk(known[:end], document_type):
            return end
    return 0


def is_known_word(token: Token) -> bool:
    return token.key in KNOWN_WORDS or (token.kind is TokenKind.PERSON and not token.is_party)


def is_small_talk(words: Tokens, document_type: DocumentType) -> bool:
    """Match "before I lose signal", "underline that" and "wide margins". In a note, layout is a task."""
    if CONTENT_CUES.find_first(words) or any(token.is_contact or token.dates for token in words):
        return False
    if SPEAKER_CUES.find_first(words) and has_key(words, TYPICAL_WORDS):
        return True
    cue = HANDLING_CUES.find_first(words)
    is_handling = cue is not None and (cue.end == len(words) or words[cue.end].key in FUNCTION_WORDS)
    is_layout = document_type is not DocumentType.NOTE and has_key(words, LAYOUT_WORDS)
    return (is_handling or is_layout) and not (words[0].key == "the" or has_key(words, STATEMENT_WORDS))
