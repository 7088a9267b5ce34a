"""Opens photographed pages within a memory limit."""

from typing import IO

from PIL import Image, ImageOps

from backsheet.pipeline.recognition.results import UnusableMediaError

IMAGE_FORMATS = ["JPEG", "PNG"]
MAX_MEGAPIXELS = 52
MAX_PAGE_SIDE_PIXELS = 2000

UNREADABLE_MESSAGE = "This photo could not be opened. It is damaged, or is not a JPEG or PNG image."
TOO_LARGE_MESSAGE = f"This photo's dimensions are too large. The limit is {MAX_MEGAPIXELS} megapixels."
# Pillow reports some kinds of damage as SyntaxError or ValueError.
DECODING_ERRORS = (OSError, SyntaxError, ValueError)


def open_image(file: IO[bytes]) -> Image.Image:
    """Check the format and the dimensions without decoding any pixel."""
    try:
        image = Image.open(file, formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise UnusableMediaError(TOO_LARGE_MESSAGE) from error
    except DECODING_ERRORS as error:
        raise UnusableMediaError(UNREADABLE_MESSAGE) from error
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise UnusableMediaError(TOO_LARGE_MESSAGE)
    return image


def decode_page(file: IO[bytes]) -> Image.Image:
    """Return the page in RGB, rotated as its EXIF data says, with transparent pixels made white."""
    image = open_image(file)
    try:
        image.thumbnail((MAX_PAGE_SIDE_PIXELS, MAX_PAGE_SIDE_PIXELS))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except DECODING_ERRORS as error:
        raise UnusableMediaError(UNREADABLE_MESSAGE) from error
    page = Image.new("RGB", upright_image.size, "white")
    page.paste(upright_image, mask=upright_image)
    return page
