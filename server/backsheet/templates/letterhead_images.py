"""Validates an uploaded letterhead and converts it to the form that both renderers embed."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from backsheet.core.errors import InvalidFieldError, PayloadTooLargeError

MAX_UPLOAD_MEGABYTES = 10
MAX_MEGAPIXELS = 25
# Over 300 dots per inch at the printed size.
MAX_STORED_SIZE = (2000, 2000)
# A pixel at least this bright is blank paper.
MIN_BLANK_LEVEL = 245


def decode_image(upload: IO[bytes]) -> Image.Image:
    content = upload.read(MAX_UPLOAD_MEGABYTES * 2**20 + 1)
    if len(content) > MAX_UPLOAD_MEGABYTES * 2**20:
        raise PayloadTooLargeError(f"This image is too large. The limit is {MAX_UPLOAD_MEGABYTES} MB.")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_MEGAPIXELS * 10**6:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise PayloadTooLargeError(
            f"This image is too large. The limit is {MAX_MEGAPIXELS} megapixels."
        ) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldError("file", "This file could not be read. Choose a JPEG or PNG image.") from None


def convert_letterhead(upload: IO[bytes]) -> bytes:
    """Return a JPEG on white, without metadata or the blank space above and below the design."""
    transparent_image = decode_image(upload)
    image = Image.new("RGB", transparent_image.size, "white")
    image.paste(transparent_image, mask=transparent_image)
    content_box = image.convert("L").point(lambda level: level < MIN_BLANK_LEVEL).getbbox()
    if content_box is None:
        raise InvalidFieldError("file", "This image is blank.")
    _, top, _, bottom = content_box
    output = BytesIO()
    image.crop((0, top, image.width, bottom)).save(output, "JPEG", quality=93, subsampling=0)
    return output.getvalue()
