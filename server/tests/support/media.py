"""Builds audio and image files, and fakes the engines that read them."""

from io import BytesIO

import av
import numpy as np
from PIL import Image

from backsheet.pipeline.recognition.audio_decoding import decode_recording
from backsheet.pipeline.recognition.results import SAMPLE_RATE, RecognizedText, get_duration_seconds
from dev.settings import PROJECT_DIRECTORY

FIXTURE_DIRECTORY = PROJECT_DIRECTORY / "e2e" / "fixtures"
CODECS_BY_CONTAINER = {"adts": "aac", "mp4": "aac", "webm": "libopus", "wav": "pcm_s16le", "flac": "flac"}


def build_silence(seconds):
    return np.zeros(round(seconds * SAMPLE_RATE), np.int16)


def build_noise(seconds, standard_deviation):
    return (
        np.random.default_rng(0).normal(0, standard_deviation, round(seconds * SAMPLE_RATE)).astype(np.int16)
    )


def load_fixture_samples(file_name):
    with (FIXTURE_DIRECTORY / file_name).open("rb") as file:
        return np.frombuffer(decode_recording([file])[0].pcm, np.int16)


def build_tone(seconds, frequency=700):
    """Return a tone whose volume rises and falls as that of syllables does."""
    times = np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    envelope = 0.55 - 0.45 * np.cos(2 * np.pi * 2 * times)
    return (12_000 * envelope * np.sin(2 * np.pi * frequency * times)).astype(np.int16)


def encode_audio(samples, container_format="wav"):
    file = BytesIO()
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate, frame.pts = SAMPLE_RATE, 0
    with av.open(file, "w", container_format) as container:
        stream = container.add_stream(CODECS_BY_CONTAINER[container_format], rate=SAMPLE_RATE, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return file.getvalue()


def build_recording(seconds=2, container_format="wav"):
    return encode_audio(build_tone(seconds), container_format)


def encode_image(image, image_format="JPEG", **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    return file.getvalue()


def build_photo(size=(300, 400)):
    return encode_image(Image.new("RGB", size, "white"))


class FakeSpeechRecognizer:
    """Returns the words of `text`, evenly spaced, for every chunk."""

    def __init__(self):
        self.text = "the motion was adjourned"
        self.received_names = []

    def transcribe_speech(self, pcm, names):
        self.received_names.append(list(names))
        words = self.text.split()
        times = np.linspace(0, get_duration_seconds(pcm), len(words) + 1).tolist()
        return [RecognizedText(word, times[index], times[index + 1]) for index, word in enumerate(words)]


class FakeHandwritingRecognizer:
    """Returns the lines of `text` for every page."""

    def __init__(self):
        self.text = "The motion was adjourned."

    def read_page(self, page):
        return [RecognizedText(line) for line in self.text.splitlines()]
