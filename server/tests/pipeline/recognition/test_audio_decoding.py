import struct
import tracemalloc
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from backsheet.pipeline.recognition.audio_decoding import decode_part, decode_recording
from backsheet.pipeline.recognition.results import UnusableMediaError, get_duration_seconds
from tests.support.media import CODECS_BY_CONTAINER, build_recording, build_silence, encode_audio

RECORDINGS = {
    container_format: build_recording(6, container_format) for container_format in CODECS_BY_CONTAINER
}


def decode_files(*contents):
    return decode_recording(map(BytesIO, contents))


@pytest.mark.parametrize("container_format", RECORDINGS)
def test_a_complete_file_is_decoded_in_full(container_format):
    [part] = decode_files(RECORDINGS[container_format])

    assert (get_duration_seconds(part.pcm), part.is_truncated) == (pytest.approx(6, abs=0.2), False)


@pytest.mark.parametrize("container_format", ["adts", "webm", "wav", "flac"])
def test_a_cut_off_file_keeps_its_samples_and_is_marked(container_format):
    content = RECORDINGS[container_format]

    [part] = decode_files(content[: len(content) // 2])

    assert (get_duration_seconds(part.pcm), part.is_truncated) == (pytest.approx(3, abs=0.8), True)


def test_audio_after_a_damaged_stretch_is_kept():
    content = bytearray(RECORDINGS["adts"])
    content[5000:5600] = bytes(600)

    [part] = decode_files(content)

    assert (get_duration_seconds(part.pcm), part.is_truncated) == (pytest.approx(6, abs=0.5), True)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"This is not audio.", id="text"),
        pytest.param(RECORDINGS["mp4"][:5000], id="MP4 without its index"),
        pytest.param(RECORDINGS["wav"][:24] + struct.pack("<I", 1) + RECORDINGS["wav"][28:], id="1 Hz WAV"),
    ],
)
def test_an_undecodable_file_is_refused(content):
    with pytest.raises(UnusableMediaError, match="could not be read"):
        decode_files(content)


def test_a_playlist_is_not_followed(tmp_path, monkeypatch):
    (tmp_path / "other.wav").write_bytes(RECORDINGS["wav"])
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UnusableMediaError, match="could not be read"):
        decode_files(b"ffconcat version 1.0\nfile other.wav\n")


def test_the_duration_limit_applies_to_all_parts_together():
    part = encode_audio(build_silence(310), "flac")

    assert len(decode_files(part, part, part)) == 3
    with pytest.raises(UnusableMediaError, match="longer than 15 minutes"):
        decode_files(part, part, part, RECORDINGS["flac"])


def test_hours_of_compressed_audio_are_refused_within_a_memory_limit():
    ten_hours = encode_audio(build_silence(10), "adts") * 3600
    tracemalloc.start()

    with pytest.raises(UnusableMediaError, match="longer than 15 minutes"):
        decode_files(ten_hours)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 64 * 1024 * 1024


@settings(max_examples=200)
@given(st.sampled_from(list(RECORDINGS)), st.integers(-700, 700), st.binary(min_size=1, max_size=8))
def test_no_damage_to_a_header_crashes_decoding(container_format, offset, damage):
    content = bytearray(RECORDINGS[container_format])
    content[offset : offset + len(damage)] = damage

    part = decode_part(BytesIO(content), max_seconds=60)

    assert get_duration_seconds(part.pcm) <= 60
