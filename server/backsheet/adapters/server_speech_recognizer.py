"""Speech recognition on a self-hosted `/v1/audio/transcriptions` server."""

import re
import wave
from collections.abc import Sequence
from difflib import SequenceMatcher
from io import BytesIO
from itertools import accumulate, chain

from jellyfish import metaphone
from rapidfuzz import fuzz

from backsheet.adapters.inference_client import InferenceClient
from backsheet.adapters.protocols import UnusableOutputError
from backsheet.core.text import fold_text
from backsheet.pipeline.recognition.results import (
    BYTES_PER_SAMPLE,
    SAMPLE_RATE,
    RecognizedText,
    get_duration_seconds,
)
from backsheet.pipeline.stages.lexicon.speech_terms import list_speech_terms

# Whisper reads 224 tokens of a prompt, and names average under three characters a token.
MAX_PROMPT_NAMES_LENGTH = 350
MAX_PROMPT_TERMS_LENGTH = 200
MIN_RESPELLING_SIMILARITY = 60
# Twice the rate of fast speech. A longer reply is a repetition loop.
MAX_CHARACTERS_PER_SECOND = 45
# whisper.cpp describes sounds, as in "[BLANK_AUDIO]". A citation's "[2019]" has no letter.
ANNOTATION_PATTERN = re.compile(r"\[[A-Za-z_ ]+\]|♪|\x00")


class ServerSpeechRecognizer:
    def __init__(self, client: InferenceClient) -> None:
        self._client = client

    def transcribe_speech(self, pcm: bytes, names: Sequence[str]) -> list[RecognizedText]:
        """Return the chunk as one phrase, because not every server reports word times."""
        wav = encode_wav(pcm)
        duration_seconds = get_duration_seconds(pcm)
        prompt = build_prompt(names)
        words = self._request_words(wav, prompt)
        if shares_word_with_prompt(words, prompt):
            words = adopt_spellings(self._request_words(wav, ""), words)
        text = " ".join(words)
        if has_repetition_loop(words) and len(text) > duration_seconds * MAX_CHARACTERS_PER_SECOND:
            raise UnusableOutputError(f"the reply repeats itself beyond duration_seconds={duration_seconds}")
        return [RecognizedText(text, 0, duration_seconds)] if re.search(r"\w", text) else []

    def _request_words(self, wav: bytes, prompt: str) -> list[str]:
        return ANNOTATION_PATTERN.sub(" ", self._client.transcribe_wav(wav, prompt)).split()


def encode_wav(pcm: bytes) -> bytes:
    file = BytesIO()
    with wave.open(file, "wb") as writer:
        writer.setparams((1, BYTES_PER_SAMPLE, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(pcm)
    return file.getvalue()


def build_prompt(names: Sequence[str]) -> str:
    return ", ".join(
        chain(
            take_phrases(list_speech_terms(), MAX_PROMPT_TERMS_LENGTH),
            take_phrases(names, MAX_PROMPT_NAMES_LENGTH),
        )
    )


def take_phrases(phrases: Sequence[str], max_length: int) -> list[str]:
    lengths = accumulate(len(f"{phrase}, ") for phrase in phrases)
    return [phrase for phrase, length in zip(phrases, lengths, strict=True) if length <= max_length]


def shares_word_with_prompt(words: list[str], prompt: str) -> bool:
    prompt_words = set(re.findall(r"\w+", fold_text(prompt)))
    return not prompt_words.isdisjoint(re.findall(r"\w+", fold_text(" ".join(words))))


def adopt_spellings(plain_words: list[str], prompted_words: list[str]) -> list[str]:
    """Take words from the prompted transcript only where they sound like the unprompted ones.

    A model can echo its prompt as if it had been spoken, which would put other clients' names into
    the transcript. The prompt may therefore respell words, but never add or remove them.
    """
    words = []
    matcher = SequenceMatcher(a=plain_words, b=prompted_words, autojunk=False)
    for _, plain_start, plain_end, prompted_start, prompted_end in matcher.get_opcodes():
        plain, prompted = plain_words[plain_start:plain_end], prompted_words[prompted_start:prompted_end]
        words += prompted if is_respelling(plain, prompted) else plain
    return words


def is_respelling(plain_words: list[str], prompted_words: list[str]) -> bool:
    plain_key = build_phonetic_key(plain_words)
    similarity = fuzz.ratio(plain_key, build_phonetic_key(prompted_words))
    # A word whose removal improves the match was not spoken.
    has_extra_word = any(
        fuzz.ratio(plain_key, build_phonetic_key(prompted_words[:index] + prompted_words[index + 1 :]))
        > similarity
        for index in range(len(prompted_words))
    )
    has_same_digits = re.findall(r"\d", "".join(plain_words)) == re.findall(r"\d", "".join(prompted_words))
    return (
        bool(plain_key) and similarity >= MIN_RESPELLING_SIMILARITY and has_same_digits and not has_extra_word
    )


def build_phonetic_key(words: list[str]) -> str:
    return metaphone(fold_text("".join(words)))


def has_repetition_loop(words: list[str]) -> bool:
    return len(set(words)) < len(words) / 4
