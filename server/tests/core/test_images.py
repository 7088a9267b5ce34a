from io import BytesIO

import numpy as np
from PIL import ExifTags, Image

from backsheet.core.images import decode_image, reduce_by_tiles
from tests.support.media import encode_image


def test_tiles_give_the_same_pixels_as_reducing_the_whole_image():
    image = Image.fromarray(np.random.default_rng(0).integers(0, 256, (700, 1100, 4), np.uint8))

    assert reduce_by_tiles(image, 3).tobytes() == image.reduce(3).tobytes()


def test_large_transparent_image_is_decoded_upright_on_white():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGBA", (800, 600)), "PNG", exif=exif)

    image = decode_image(Image.open(BytesIO(content)), max_side_pixels=200)

    assert (image.size, image.getpixel((0, 0))) == ((150, 200), (255, 255, 255))
