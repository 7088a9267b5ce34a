"""Validates an uploaded letterhead and converts it to the form that both renderers embed."""

from io import BytesIO
from typing import IO

from PIL import Image

from backsheet.core.errors import InvalidFieldError, PayloadTooLargeError
from backsheet.core.images import ImageTooLargeError, UnreadableImageError, decode_image, open_image

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_UPLOAD_MEGABYTES = 10
MAX_MEGAPIXELS = 25
# Over 300 dots per inch at the printed size.
MAX_STORED_SIDE_PIXELS = 2000
# A pixel at least this bright is blank paper.
MIN_BLANK_LEVEL = 245


def decode_letterhead(upload: IO[bytes]) -> Image.Image:
    content = upload.read(MAX_UPLOAD_MEGABYTES * 2**20 + 1)
    if len(content) > MAX_UPLOAD_MEGABYTES * 2**20:
        raise PayloadTooLargeError(f"This image is too large. The limit is {MAX_UPLOAD_MEGABYTES} MB.")
    try:
        image = open_image(BytesIO(content), IMAGE_FORMATS, MAX_MEGAPIXELS)
        return decode_image(image, MAX_STORED_SIDE_PIXELS)
    except ImageTooLargeError:
        raise PayloadTooLargeError(
            f"This image is too large. The limit is {MAX_MEGAPIXELS} megapixels."
        ) from None
    except UnreadableImageError:
        raise InvalidFieldError("file", "This file could not be read. Choose a JPEG or PNG image.") from None


def convert_letterhead(upload: IO[bytes]) -> bytes:
    """Return a JPEG on white, without metadata or the blank space above and below the design."""
    image = decode_letterhead(upload)
    content_box = image.convert("L").point(lambda level: level < MIN_BLANK_LEVEL).getbbox()
    if content_box is None:
        raise InvalidFieldError("file", "This image is blank.")
    _, top, _, bottom = content_box
    output = BytesIO()
    image.crop((0, top, image.width, bottom)).save(output, "JPEG", quality=93, subsampling=0)
    return output.getvalue()
