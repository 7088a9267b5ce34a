import re
from collections.abc import Iterable, Sequence
from functools import lru_cache
from threading import Lock

from pocketsphinx import Config, Decoder, NGramModel

from backsheet.adapters.embedded_speech.pronunciation import Phones, list_pronunciations
from backsheet.pipeline.recognition.results import RecognizedText
from backsheet.pipeline.stages.lexicon.speech_terms import list_speech_terms

FRAMES_PER_SECOND = 100
SEARCH_NAME = "with_phrases"
# "<sil>" and "[NOISE]" are not words, and "(2)" marks a word's second pronunciation.
MARKUP_PATTERN = re.compile(r"<.*>|\[.*\]|\(\d+\)")
MIN_PHONE_COUNT = 3
MAX_PHRASE_WEIGHT = 100
# Limits the states and words kept in each frame. It saves a third of the time, and no accuracy is lost.
PRUNING_OPTIONS = {"maxhmmpf": 4000, "maxwpf": 20}
# The American language model prefers "per our" and "no fat".
FEE_PHRASES = [
    *(f"{currency} {unit}" for currency in ("euro", "pounds") for unit in ("an hour", "per hour")),
    *(f"{treatment} VAT" for treatment in ("no", "plus", "without", "including", "inclusive of")),
]


class PhraseDecoder:
    """A decoder whose language model holds each of `phrases` as one extra word."""

    def __init__(self, phrases: Iterable[str]) -> None:
        # Log lines below FATAL can quote words.
        self._decoder = Decoder(lm=None, loglevel="FATAL", **PRUNING_OPTIONS)
        self._phrases_by_token: dict[str, str] = {}
        self._lock = Lock()
        language_model = NGramModel(self._decoder.config, self._decoder.logmath, Config()["lm"])
        phrases_by_phones: dict[Phones, str] = {}
        for phrase in phrases:
            for phones in list_pronunciations(phrase, self._decoder.lookup_word):
                phrases_by_phones.setdefault(phones, phrase)
        for phones, phrase in phrases_by_phones.items():
            if len(phones) >= MIN_PHONE_COUNT:
                token = f"phrase_{len(self._phrases_by_token)}"
                self._phrases_by_token[token] = phrase
                language_model.add_word(token, compute_phrase_weight(len(phones)))
                self._decoder.add_word(token, " ".join(phones), update=False)
        self._decoder.add_lm(SEARCH_NAME, language_model)
        self._decoder.activate_search(SEARCH_NAME)

    def decode_speech(self, pcm: bytes) -> list[RecognizedText]:
        with self._lock:
            # Discards the noise estimate, so that one recording cannot affect the next.
            self._decoder.reinit_feat()
            self._decoder.start_utt()
            self._decoder.process_raw(pcm, full_utt=True)
            self._decoder.end_utt()
            return [
                RecognizedText(
                    self._phrases_by_token.get(token, token),
                    segment.start_frame / FRAMES_PER_SECOND,
                    (segment.end_frame + 1) / FRAMES_PER_SECOND,
                )
                for segment in self._decoder.seg() or []
                if (token := MARKUP_PATTERN.sub("", segment.word))
            ]


def compute_phrase_weight(phone_count: int) -> float:
    """A weight of 1 is as likely as an average word. A short phrase gets less: it resembles more words."""
    return float(min(MAX_PHRASE_WEIGHT, 2 ** (phone_count - 2)))


# A decoder holds about 100 MB and takes half a second to build.
@lru_cache(maxsize=1)
def load_decoder(names: frozenset[str]) -> PhraseDecoder:
    """A decoder cannot forget a word, so each set of names has its own."""
    # The cache would otherwise keep the previous decoder while this one is built.
    load_decoder.cache_clear()
    name_words = {word for name in names for word in name.split() if not word.islower()}
    # "Byrne" alone loses to "burn", but "Byrne matter" is long enough to win.
    matter_phrases = {f"{name.split()[-1]} matter" for name in names}
    return PhraseDecoder([*sorted(names | name_words | matter_phrases), *list_speech_terms(), *FEE_PHRASES])


class PocketSphinxRecognizer:
    def transcribe_speech(self, pcm: bytes, names: Sequence[str]) -> list[RecognizedText]:
        return load_decoder(frozenset(names)).decode_speech(pcm)
