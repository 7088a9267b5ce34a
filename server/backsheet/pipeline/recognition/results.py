"""What recognition takes and produces."""

from dataclasses import dataclass

from backsheet.core.enums import CaptureKind
from backsheet.core.schemas import ApiModel

# Audio passes between modules as mono, signed 16-bit PCM at this rate.
SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2

NO_TEXT_MESSAGES = {
    CaptureKind.AUDIO: "No speech was heard in this recording. Check the microphone and dictate it again.",
    CaptureKind.PHOTO: "No writing could be read. The photo may be blank, blurred or damaged.",
}


class UnusableMediaError(Exception):
    """No transcript can be made from the media. The message is shown to the user."""


@dataclass(frozen=True)
class RecognizedText:
    """A spoken word or phrase, or a handwritten line."""

    text: str
    # Speech only, measured from the start of the audio that the recogniser was given.
    start_seconds: float = 0
    end_seconds: float = 0
    is_doubtful: bool = False


class AlignedSpan(ApiModel):
    """Locates the code points `start` to `end` of a transcript in the capture's media."""

    start: int
    end: int
    # The part of the recording, or the page.
    media_index: int
    # Measured from the start of that part. None for a page.
    start_seconds: float | None = None
    end_seconds: float | None = None


def get_duration_seconds(pcm: bytes | bytearray) -> float:
    return len(pcm) / (SAMPLE_RATE * BYTES_PER_SAMPLE)


def format_elapsed_time(elapsed_seconds: float) -> str:
    minutes, seconds = divmod(round(elapsed_seconds), 60)
    return f"{minutes}:{seconds:02}"
