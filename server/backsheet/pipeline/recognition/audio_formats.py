"""Identifies an audio container by its first bytes, whatever type the client declared."""

import re
from dataclasses import dataclass
from typing import IO


@dataclass(frozen=True)
class AudioFormat:
    signature_pattern: bytes
    demuxer: str
    content_type: str
    extension: str


AUDIO_FORMATS = [
    AudioFormat(rb"\xff[\xf0\xf1\xf8\xf9]|ID3", "aac", "audio/aac", ".aac"),
    AudioFormat(rb"....ftyp", "mp4", "audio/mp4", ".m4a"),
    AudioFormat(rb"\x1a\x45\xdf\xa3", "webm", "audio/webm", ".webm"),
    AudioFormat(rb"RIFF....WAVE", "wav", "audio/wav", ".wav"),
    AudioFormat(rb"fLaC", "flac", "audio/flac", ".flac"),
]


def detect_audio_format(file: IO[bytes]) -> AudioFormat | None:
    file.seek(0)
    header = file.read(12)
    file.seek(0)
    return next((item for item in AUDIO_FORMATS if re.match(item.signature_pattern, header, re.DOTALL)), None)
