"""Splits audio at its pauses, and leaves out long silences, on which speech engines invent text."""

from collections.abc import Iterator

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from backsheet.pipeline.recognition.results import BYTES_PER_SAMPLE, SAMPLE_RATE

FRAMES_PER_SECOND = 40
FRAME_SAMPLES = SAMPLE_RATE // FRAMES_PER_SECOND
FRAME_BYTES = FRAME_SAMPLES * BYTES_PER_SAMPLE
# Each frequency bin of a frame is FRAMES_PER_SECOND hertz wide.
SPEECH_BAND_BINS = slice(300 // FRAMES_PER_SECOND, 3400 // FRAMES_PER_SECOND)

MIN_SPEECH_PROMINENCE_DB = 6
BACKGROUND_WINDOW_FRAMES = 2 * FRAMES_PER_SECOND
# Anything shorter is a click or a knock.
MIN_SPEECH_FRAMES = 8
MIN_SILENCE_FRAMES = 3 * FRAMES_PER_SECOND
SPEECH_MARGIN_FRAMES = 30
PAUSE_FRAMES = 12
MIN_CHUNK_FRAMES = 6 * FRAMES_PER_SECOND
MAX_CHUNK_FRAMES = 20 * FRAMES_PER_SECOND

Levels = NDArray[np.floating]


def split_at_pauses(pcm: bytes) -> Iterator[tuple[float, bytes]]:
    """Yield `(start_seconds, pcm)` for each chunk of speech. Chunks do not overlap."""
    if len(pcm) < MIN_SPEECH_FRAMES * FRAME_BYTES:
        return
    levels = measure_levels(pcm)
    pause_levels = smooth_values(levels, PAUSE_FRAMES)
    for start, speech_end in find_speech_ranges(levels):
        while start < speech_end:
            end = find_chunk_end(pause_levels, start, speech_end)
            yield start / FRAMES_PER_SECOND, pcm[start * FRAME_BYTES : end * FRAME_BYTES]
            start = end


def measure_levels(pcm: bytes) -> Levels:
    """Return the energy of each frame in the speech band, in decibels."""
    samples = np.frombuffer(pcm, np.int16, count=len(pcm) // FRAME_BYTES * FRAME_SAMPLES)
    frames = samples.reshape(-1, FRAME_SAMPLES)
    # Transforming a minute at a time bounds the memory.
    batches = np.array_split(frames, 1 + len(frames) // (60 * FRAMES_PER_SECOND))
    spectra = (np.fft.rfft(batch * np.hanning(FRAME_SAMPLES), norm="ortho") for batch in batches)
    energies = np.concatenate([np.mean(np.abs(item[:, SPEECH_BAND_BINS]) ** 2, axis=1) for item in spectra])
    return 10 * np.log10(1 + smooth_values(energies, 4))


def smooth_values(values: Levels, window_size: int) -> Levels:
    padded_values = np.pad(values, (window_size // 2, (window_size - 1) // 2), mode="reflect")
    return np.convolve(padded_values, np.full(window_size, 1 / window_size), mode="valid")


def find_speech_ranges(levels: Levels) -> Iterator[tuple[int, int]]:
    """Speech rises above the quietest level both before and after it. Steady noise of any volume does not."""
    padded_levels = np.pad(levels, BACKGROUND_WINDOW_FRAMES, mode="reflect")
    minima = sliding_window_view(padded_levels, BACKGROUND_WINDOW_FRAMES + 1).min(axis=1)
    background_levels = np.maximum(minima[: len(levels)], minima[-len(levels) :])
    speech_indexes = np.flatnonzero(levels > background_levels + MIN_SPEECH_PROMINENCE_DB)
    silence_ends = np.flatnonzero(np.diff(speech_indexes) > MIN_SILENCE_FRAMES) + 1
    for indexes in np.split(speech_indexes, silence_ends):
        if len(indexes) >= MIN_SPEECH_FRAMES:
            yield max(0, int(indexes[0]) - SPEECH_MARGIN_FRAMES), int(indexes[-1]) + SPEECH_MARGIN_FRAMES


def find_chunk_end(pause_levels: Levels, start: int, speech_end: int) -> int:
    if speech_end - start <= MAX_CHUNK_FRAMES:
        return speech_end
    earliest_end = start + MIN_CHUNK_FRAMES
    latest_end = min(start + MAX_CHUNK_FRAMES, speech_end - MIN_CHUNK_FRAMES)
    return earliest_end + int(np.argmin(pause_levels[earliest_end:latest_end]))
