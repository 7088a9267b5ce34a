"""Finds which way up a page is. A phone that is held flat over a desk often records the wrong way."""

import numpy as np
from PIL.Image import Image

from backsheet.adapters.embedded_handwriting.beam_search import decode_greedily
from backsheet.adapters.embedded_handwriting.engine import FloatArray, OcrEngine

SAMPLE_BOX_COUNT = 3
# A page is turned upside down only if that makes it this many times more legible.
UPRIGHT_BIAS = 1.3


def find_quarter_turns(engine: OcrEngine, page: Image, boxes: FloatArray) -> int:
    """Return the number of anticlockwise quarter turns that make the writing upright."""
    sizes = np.ptp(boxes, axis=1)
    total_width, total_height = sizes.sum(axis=0)
    longest_boxes = boxes[np.argsort(sizes.max(axis=1))[-SAMPLE_BOX_COUNT:]]

    def measure_legibility(turn_count: int) -> float:
        turned_boxes = np.roll(longest_boxes, -turn_count, axis=1)
        readings = [decode_greedily(engine.read_box(page, corners)) for corners in turned_boxes]
        legibility = sum(len(text) * confidence**2 for text, confidence in readings)
        return legibility if turn_count else legibility * UPRIGHT_BIAS

    return max([0, 2] if total_width >= total_height else [1, 3], key=measure_legibility)
