"""Decodes uploaded audio to PCM, keeping every sample that a damaged file still holds."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, groupby
from typing import IO

import av
from av.container import InputContainer

from backsheet.pipeline.recognition.audio_formats import detect_audio_format
from backsheet.pipeline.recognition.results import SAMPLE_RATE, UnusableMediaError, get_duration_seconds

# The app stops at 15 minutes; the margin covers a late timer and encoder padding.
MAX_DURATION_SECONDS = 930
# Resampling from a much lower rate would expand one frame into hundreds of megabytes.
MIN_INPUT_SAMPLE_RATE = 8000
MAX_DAMAGED_PACKET_COUNT = 1000
DURATION_TOLERANCE_SECONDS = 0.5
AUDIO_CODECS = "aac,alac,flac,opus,vorbis,pcm_alaw,pcm_mulaw,pcm_u8,pcm_s16le,pcm_s24le,pcm_s32le,pcm_f32le"
DEMUXER_OPTIONS = {
    # No container may refer to another file or a URL.
    "protocol_whitelist": "none",
    # Opening a container probes each of its streams, and a video frame can be of any size.
    "codec_whitelist": AUDIO_CODECS,
}

TOO_LONG_MESSAGE = "This recording is longer than 15 minutes. Dictate it in shorter parts."
UNDECODABLE_MESSAGE = (
    "This recording could not be read. The file is damaged, or is not in a supported audio format."
)


class DamagedAudioError(Exception):
    """Some or all of a file's audio cannot be decoded."""


@dataclass(frozen=True)
class DecodedPart:
    pcm: bytes
    is_truncated: bool


def decode_recording(files: Iterable[IO[bytes]]) -> list[DecodedPart]:
    """Raise UnusableMediaError if the parts are too long in total, or if none can be decoded."""
    parts = []
    remaining_seconds: float = MAX_DURATION_SECONDS
    for file in files:
        parts.append(decode_part(file, remaining_seconds))
        remaining_seconds -= get_duration_seconds(parts[-1].pcm)
    if parts and all(part.is_truncated and not part.pcm for part in parts):
        raise UnusableMediaError(UNDECODABLE_MESSAGE)
    return parts


def decode_part(file: IO[bytes], max_seconds: float) -> DecodedPart:
    """Stop as soon as `max_seconds` is exceeded, so that hours of compressed audio never fill memory."""
    pcm = bytearray()
    try:
        for frame in resample_frames(read_frames(file)):
            pcm += frame.to_ndarray().tobytes()
            if get_duration_seconds(pcm) > max_seconds:
                raise UnusableMediaError(TOO_LONG_MESSAGE)
    except (av.FFmpegError, DamagedAudioError):
        return DecodedPart(bytes(pcm), is_truncated=True)
    return DecodedPart(bytes(pcm), is_truncated=False)


def read_frames(file: IO[bytes]) -> Iterator[av.AudioFrame]:
    """Yield every decodable frame, then raise DamagedAudioError if any audio was missing."""
    audio_format = detect_audio_format(file)
    if audio_format is None:
        raise DamagedAudioError("the file has no known signature")
    # Naming the demuxer stops FFmpeg from choosing one, such as a playlist reader, by the file's content.
    with av.open(file, "r", audio_format.demuxer, container_options=DEMUXER_OPTIONS) as container:
        decoded_seconds = 0.0
        for frame in decode_packets(container):
            decoded_seconds += frame.samples / frame.sample_rate
            yield frame
        # ADTS has no header, so its duration is only FFmpeg's estimate.
        declared_seconds = 0 if audio_format.demuxer == "aac" else (container.duration or 0) / av.time_base
    if decoded_seconds < declared_seconds - DURATION_TOLERANCE_SECONDS:
        raise DamagedAudioError(f"decoded_seconds={decoded_seconds} of declared_seconds={declared_seconds}")


def decode_packets(container: InputContainer) -> Iterator[av.AudioFrame]:
    if not container.streams.audio:
        raise DamagedAudioError("the container has no audio stream")
    damaged_packet_count = 0
    for packet in container.demux(container.streams.audio[0]):
        try:
            frames = packet.decode()
            damaged_packet_count += packet.is_corrupt
        except av.FFmpegError:
            frames = []
            damaged_packet_count += 1
        if any(frame.sample_rate < MIN_INPUT_SAMPLE_RATE for frame in frames):
            raise DamagedAudioError(f"sample_rate is below {MIN_INPUT_SAMPLE_RATE}")
        yield from frames
        if damaged_packet_count > MAX_DAMAGED_PACKET_COUNT:
            break
    if damaged_packet_count:
        raise DamagedAudioError(f"damaged_packet_count={damaged_packet_count}")


def resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[av.AudioFrame]:
    """A resampler accepts one input format, and an ADTS stream can change format at any frame."""
    for _, group in groupby(frames, lambda frame: (frame.sample_rate, frame.layout.name, frame.format.name)):
        resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
        # None flushes the resampler.
        for frame in chain(group, [None]):
            yield from resampler.resample(frame)
