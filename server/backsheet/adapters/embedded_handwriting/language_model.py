"""Scores English words with the trigram model in PocketSphinx's wheel. Scores are natural logarithms."""

import math
from pathlib import Path

from pocketsphinx import Config, LogMath, NGramModel

# A name or an abbreviation is not in the model, and is kept when the writing is clear enough.
UNKNOWN_WORD_SCORE = -6.0
UNKNOWN_LETTER_SCORE = -3.5


class LanguageModel:
    def __init__(self) -> None:
        config = Config()
        self._log_math = LogMath()
        self._model = NGramModel(config, self._log_math, config["lm"])
        self._prefix_scores: dict[str, float] = {}
        words = [line.split()[0] for line in Path(config["dict"]).read_text(encoding="utf-8").splitlines()]
        word_scores = {word: self._look_up(word, ()) for word in words}
        known_words = [word for word, score in word_scores.items() if score > score_unknown_word(word)]
        for word in sorted(known_words, key=word_scores.__getitem__):
            for length in range(1, len(word) + 1):
                self._prefix_scores[word[:length]] = word_scores[word]

    def score_word(self, word: str, previous_words: tuple[str, ...]) -> float:
        """`previous_words` starts with the most recent."""
        return max(self._look_up(word, previous_words), score_unknown_word(word))

    def score_prefix(self, prefix: str) -> float:
        """Return the score of the likeliest word that starts with `prefix`."""
        return max(self._prefix_scores.get(prefix, -math.inf), score_unknown_word(prefix)) if prefix else 0

    def _look_up(self, word: str, previous_words: tuple[str, ...]) -> float:
        return float(self._log_math.log_to_ln(self._model.prob([word, *previous_words])))


def score_unknown_word(word: str) -> float:
    return UNKNOWN_WORD_SCORE + UNKNOWN_LETTER_SCORE * len(word)
