"""Decodes uploaded images within a memory limit."""

from itertools import product
from math import ceil
from typing import IO

from PIL import Image, ImageOps

# Pillow reports some kinds of damage as SyntaxError or ValueError.
DECODING_ERRORS = (OSError, SyntaxError, ValueError)
TILE_SIDE_PIXELS = 512


class UnreadableImageError(Exception):
    """The file is damaged, or is in none of the accepted formats."""


class ImageTooLargeError(Exception):
    """The image has more than `max_megapixels`."""


def open_image(file: IO[bytes], formats: list[str], max_megapixels: int) -> Image.Image:
    """Check the format and the dimensions without decoding any pixel."""
    try:
        image = Image.open(file, formats=formats)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except DECODING_ERRORS as error:
        raise UnreadableImageError from error
    if image.width * image.height > max_megapixels * 1_000_000:
        raise ImageTooLargeError
    return image


def decode_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    """Return `image` in RGB, rotated as its EXIF data says, with transparent pixels made white."""
    try:
        if image.mode in ("RGBA", "LA") and (factor := max(image.size) // max_side_pixels) > 1:
            image = reduce_by_tiles(image, factor)
        image.thumbnail((max_side_pixels, max_side_pixels))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except DECODING_ERRORS as error:
        raise UnreadableImageError from error
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    return opaque_image


def reduce_by_tiles(image: Image.Image, factor: int) -> Image.Image:
    """Return `image.reduce(factor)`, without the full-size copy that Pillow makes of an image with alpha."""
    width, height = image.size
    reduced_image = Image.new(image.mode, (ceil(width / factor), ceil(height / factor)))
    tile_side = factor * ceil(TILE_SIDE_PIXELS / factor)
    for left, top in product(range(0, width, tile_side), range(0, height, tile_side)):
        tile = image.crop((left, top, min(left + tile_side, width), min(top + tile_side, height)))
        reduced_image.paste(tile.reduce(factor), (left // factor, top // factor))
    reduced_image.info = image.info
    return reduced_image
