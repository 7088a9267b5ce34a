"""Opens photographed pages, and words a refusal for the user."""

from typing import IO

from PIL import Image

from backsheet.core.images import ImageTooLargeError, UnreadableImageError, decode_image, open_image
from backsheet.pipeline.recognition.results import UnusableMediaError

IMAGE_FORMATS = ["JPEG", "PNG"]
MAX_MEGAPIXELS = 52
MAX_PAGE_SIDE_PIXELS = 2000

UNREADABLE_MESSAGE = "This photo could not be opened. It is damaged, or is not a JPEG or PNG image."
TOO_LARGE_MESSAGE = f"This photo's dimensions are too large. The limit is {MAX_MEGAPIXELS} megapixels."


def open_page(file: IO[bytes]) -> Image.Image:
    try:
        return open_image(file, IMAGE_FORMATS, MAX_MEGAPIXELS)
    except ImageTooLargeError as error:
        raise UnusableMediaError(TOO_LARGE_MESSAGE) from error
    except UnreadableImageError as error:
        raise UnusableMediaError(UNREADABLE_MESSAGE) from error


def decode_page(file: IO[bytes]) -> Image.Image:
    try:
        return decode_image(open_page(file), MAX_PAGE_SIDE_PIXELS)
    except UnreadableImageError as error:
        raise UnusableMediaError(UNREADABLE_MESSAGE) from error
