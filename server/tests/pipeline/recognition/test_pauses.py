import numpy as np
import pytest

from backsheet.pipeline.recognition.pauses import split_at_pauses
from backsheet.pipeline.recognition.results import get_duration_seconds
from tests.support.media import build_noise, build_silence, build_tone, load_fixture_samples


def list_chunks(*samples):
    return [pcm for _, pcm in split_at_pauses(np.concatenate(samples).astype(np.int16).tobytes())]


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param([build_silence(0)], id="no samples"),
        pytest.param([build_silence(20)], id="zeros"),
        pytest.param([build_noise(20, 30)], id="quiet noise"),
        pytest.param([build_noise(20, 3000)], id="loud noise"),
        pytest.param([np.convolve(build_noise(20, 30), np.ones(50))], id="rumble"),
        pytest.param([build_silence(20), build_noise(20, 30)], id="zeros then noise"),
        pytest.param([build_silence(5), build_noise(0.02, 5000), build_silence(5)], id="click"),
    ],
)
def test_audio_without_speech_has_no_chunk(samples):
    assert list_chunks(*samples) == []


def test_continuous_speech_is_split_without_losing_or_repeating_a_sample():
    samples = build_tone(125)

    chunks = list_chunks(samples)

    assert b"".join(chunks) == samples.tobytes()
    assert max(map(get_duration_seconds, chunks)) <= 20


def test_a_chunk_ends_inside_a_pause():
    first_chunk, _ = list_chunks(build_tone(13), build_silence(0.5), build_tone(13))

    assert 13 < get_duration_seconds(first_chunk) < 13.5


def test_a_long_silence_is_left_out():
    chunks = list_chunks(build_tone(3), build_silence(15), build_tone(3))

    assert list(map(get_duration_seconds, chunks)) == pytest.approx([3, 3], abs=1)


@pytest.mark.parametrize(("gain", "noise_level"), [(0.01, 0), (1, 1500)], ids=["faint", "in loud noise"])
def test_poorly_recorded_speech_is_kept_whole(gain, noise_level):
    speech = load_fixture_samples("letter.wav")
    seconds = get_duration_seconds(speech.tobytes())

    chunks = list_chunks(speech * gain + build_noise(seconds, noise_level))

    assert sum(map(get_duration_seconds, chunks)) == pytest.approx(seconds, abs=0.1)
