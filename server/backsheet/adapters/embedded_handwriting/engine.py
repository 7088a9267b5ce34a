"""Runs RapidOCR's detection and recognition models."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from backsheet.adapters.embedded_handwriting.beam_search import SYMBOLS
from backsheet.adapters.embedded_handwriting.ocr_models import MIN_DETECTION_SIDE_PIXELS, load_ocr_models

# The detector's time and memory grow with the square of this, and a larger value reads no better.
DETECTION_SIDE_PIXELS = 960
CROP_HEIGHT_PIXELS = 48
MAX_CROP_WIDTH_PIXELS = 4000
# Handwritten letters are narrower than the characters that the model was trained on.
CROP_STRETCH_FACTOR = 1.3

FloatArray = NDArray[np.float32]


class OcrEngine:
    def __init__(self) -> None:
        models = load_ocr_models()
        self._detector = models.text_det
        self._recognizer = models.text_rec
        # Index 0 is the model's "no character".
        characters = ["", *self._recognizer.postprocess_op.character[1:]]
        self._symbol_indexes = [characters.index(symbol) for symbol in SYMBOLS]

    def detect_boxes(self, page: Image.Image) -> FloatArray:
        """Return the four corners of each box of text, clockwise from top left, in the page's pixels."""
        scale = DETECTION_SIDE_PIXELS / max(page.size)
        if min(page.size) * scale < MIN_DETECTION_SIDE_PIXELS:
            return np.empty((0, 4, 2), np.float32)
        boxes = self._detector(convert_to_bgr(ImageOps.scale(page, scale))).boxes
        return np.asarray([] if boxes is None else boxes / scale, np.float32).reshape(-1, 4, 2)

    def read_box(self, page: Image.Image, corners: FloatArray) -> FloatArray:
        """Return the probability of each of SYMBOLS at each horizontal step through the box."""
        top_left, top_right, bottom_right, bottom_left = corners
        width, height = (1 + int(np.linalg.norm(corner - top_left)) for corner in (top_right, bottom_left))
        quadrilateral = np.concatenate([top_left, bottom_left, bottom_right, top_right]).tolist()
        crop = page.transform((width, height), Image.Transform.QUAD, quadrilateral, Image.Resampling.BILINEAR)
        crop_width = min(
            MAX_CROP_WIDTH_PIXELS, 1 + int(CROP_STRETCH_FACTOR * CROP_HEIGHT_PIXELS * width / height)
        )
        pixels = convert_to_bgr(crop.resize((crop_width, CROP_HEIGHT_PIXELS)))
        # The model needs some padding after the last character.
        model_input = self._recognizer.resize_norm_img(pixels, crop_width / CROP_HEIGHT_PIXELS + 1)
        probabilities: FloatArray = self._recognizer.session(model_input[None])[0]
        return probabilities[:, self._symbol_indexes]


def convert_to_bgr(image: Image.Image) -> NDArray[np.uint8]:
    return np.ascontiguousarray(np.asarray(image)[:, :, ::-1])
