"""Decodes the OCR model's character probabilities into the likeliest English text.

The model was trained mostly on Chinese, and its likeliest characters omit about half of the spaces.
"""

import heapq
import math
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from backsheet.adapters.embedded_handwriting.language_model import LanguageModel

# The columns of a probability matrix: "no character", then printable ASCII.
SYMBOLS = ["", *map(chr, range(32, 127))]

BEAM_WIDTH = 16
MIN_SYMBOL_PROBABILITY = 0.001
# A character that is read this clearly is never replaced, so that rare names and figures survive.
CERTAIN_PROBABILITY = 0.93
LANGUAGE_WEIGHT = 0.65
# A space may be inserted wherever the model gave one at least this probability.
MIN_SPACE_PROBABILITY = 0.0007
INSERTED_SPACE_SCORE = -1.5
# Offsets the language model's preference for shorter text.
LETTER_SCORE = 2.7
DIGIT_SCORE = 0.5


class Hypothesis(NamedTuple):
    text: str = ""
    # The unfinished word, in lower case.
    word: str = ""
    previous_words: tuple[str, ...] = ()
    last_symbol: str = ""


def decode_greedily(probabilities: NDArray[np.float32]) -> tuple[str, float]:
    """Return the likeliest characters, with no language model, and their mean probability."""
    indexes = probabilities.argmax(axis=1)
    starts_character = (indexes != 0) & (np.diff(indexes, prepend=0) != 0)
    text = "".join(SYMBOLS[index] for index in indexes[starts_character])
    return text, float(probabilities.max(axis=1)[starts_character].mean()) if text else 0


def decode_probabilities(probabilities: NDArray[np.float32], model: LanguageModel) -> str:
    """`probabilities` has a row for each horizontal step through a text box."""
    beam = {Hypothesis(): 0.0}
    space_probabilities = probabilities[:, SYMBOLS.index(" ")]
    for step, row in enumerate(probabilities):
        may_follow_space = space_probabilities[max(0, step - 2) : step + 1].max() >= MIN_SPACE_PROBABILITY
        symbol_scores = list_likely_symbols(row)
        scores: dict[Hypothesis, float] = {}
        for hypothesis, score in beam.items():
            for symbol, symbol_score in symbol_scores:
                for extended, text_score in extend_hypothesis(hypothesis, symbol, may_follow_space, model):
                    scores[extended] = max(scores.get(extended, -math.inf), score + symbol_score + text_score)
        beam = dict(
            heapq.nlargest(
                BEAM_WIDTH,
                scores.items(),
                key=lambda item: item[1] + LANGUAGE_WEIGHT * model.score_prefix(item[0].word),
            )
        )
    best = max(beam, key=lambda hypothesis: beam[hypothesis] + finish_word(hypothesis, model)[1])
    return " ".join(best.text.split())


def list_likely_symbols(row: NDArray[np.float32]) -> list[tuple[str, float]]:
    is_certain = row[1:].max() >= CERTAIN_PROBABILITY
    indexes = np.flatnonzero(row >= (CERTAIN_PROBABILITY if is_certain else MIN_SYMBOL_PROBABILITY))
    # No symbol is likely where the model is sure of a character outside SYMBOLS.
    return [(SYMBOLS[index], math.log(row[index])) for index in indexes] or [("", 0)]


def extend_hypothesis(
    hypothesis: Hypothesis, symbol: str, may_follow_space: bool, model: LanguageModel
) -> Iterator[tuple[Hypothesis, float]]:
    text, word, previous_words, last_symbol = hypothesis
    # A symbol that repeats in consecutive steps is one character.
    if symbol in ("", last_symbol):
        yield Hypothesis(text, word, previous_words, symbol), 0
        return
    finished_words, word_score = finish_word(hypothesis, model)
    if symbol.isalpha() or (word and symbol == "'"):
        yield Hypothesis(text + symbol, word + symbol.lower(), previous_words, symbol), LETTER_SCORE
    if not symbol.isalpha():
        symbol_score = DIGIT_SCORE if symbol.isdigit() else 0
        yield Hypothesis(text + symbol, "", finished_words, symbol), word_score + symbol_score
    elif word and may_follow_space:
        spaced = Hypothesis(f"{text} {symbol}", symbol.lower(), finished_words, symbol)
        yield spaced, word_score + INSERTED_SPACE_SCORE + LETTER_SCORE


def finish_word(hypothesis: Hypothesis, model: LanguageModel) -> tuple[tuple[str, ...], float]:
    """Return the context for the next word, and the score of the unfinished word if it ends here."""
    word, previous_words = hypothesis.word, hypothesis.previous_words
    if not word:
        return previous_words, 0
    return (word, *previous_words[:1]), LANGUAGE_WEIGHT * model.score_word(word, previous_words)
