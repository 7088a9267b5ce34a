"""Tidies a sentence that lists who was present."""

from dataclasses import replace

from backsheet.pipeline.stages.interpretation.attendance_note.roles import POST_NOMINALS, find_role
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, FUNCTION_WORDS
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import Tokens, count_words

LIST_CUES = load_phrases("attendance.list_cues")
LIST_WORDS = DETERMINERS | {"and", "me", "myself", "self", "i", "also", *POST_NOMINALS}


def find_plain_list_start(tokens: Tokens, person_indexes: list[int]) -> int:
    """Return the index from which the sentence only repeats the attendees, or else its length."""
    if not person_indexes:
        return len(tokens)
    listed_indexes = {
        *person_indexes,
        *(index for person_index in person_indexes for index in find_role(tokens, person_index)),
    }
    other_indexes = [
        index
        for index, token in enumerate(tokens)
        if not (token.is_boundary or token.key in LIST_WORDS or index in listed_indexes)
    ]
    for cue in LIST_CUES.find_all(tokens):
        if all(cue.start <= index < cue.end for index in other_indexes) and is_at_edge(tokens, cue):
            return 0
        is_last_clause = max(other_indexes, default=0) < cue.end <= person_indexes[-1]
        if is_last_clause and starts_clause(tokens, cue.start, listed_indexes):
            return cue.start
    return len(tokens)


def is_at_edge(tokens: Tokens, cue: PhraseMatch) -> bool:
    return not (count_words(tokens[: cue.start]) and count_words(tokens[cue.end :]))


def starts_clause(tokens: Tokens, index: int, listed_indexes: set[int]) -> bool:
    """Tell "hearing in Ennis present Tom Burke" from "Ann Daly present Tom Burke for the bank"."""
    continues_phrase = index - 1 in listed_indexes or tokens[index - 1].key in FUNCTION_WORDS
    return not (continues_phrase or is_punctuated(tokens, index))


def separate_names(tokens: Tokens, person_indexes: list[int]) -> Tokens:
    """Put a comma between two full names that were dictated with nothing between them."""
    full_name_indexes = {index for index in person_indexes if " " in tokens[index].text}
    return [
        replace(token, text=f"{token.text},") if {index, index + 1} <= full_name_indexes else token
        for index, token in enumerate(tokens)
    ]
