"""Arranges detected text boxes into lines, on a page that may be skewed or curved."""

from dataclasses import dataclass
from statistics import fmean

import numpy as np
from numpy.typing import NDArray

# Both are fractions: of the text height, and of the narrower box's width.
MAX_BASELINE_OFFSET = 0.55
MAX_HORIZONTAL_OVERLAP = 0.6


@dataclass(frozen=True)
class TextBox:
    index: int
    x: float
    y: float
    width: float
    height: float
    # Of the writing around the box, which is steadier than the box's own.
    slope: float


def group_into_lines(corners: NDArray[np.float32]) -> list[list[int]]:
    """Return the box indexes of each line. `corners` holds each box's corners, clockwise from top left."""
    boxes = measure_boxes(corners)
    lines: list[list[TextBox]] = []
    for box in sorted(boxes, key=lambda box: box.x - box.width / 2):
        offsets = [measure_baseline_offset(line[-1], box) for line in lines]
        if offsets and min(offsets) < MAX_BASELINE_OFFSET:
            lines[offsets.index(min(offsets))].append(box)
        else:
            lines.append([box])

    centre_x = fmean(box.x for box in boxes)
    lines.sort(key=lambda line: fmean(box.y + box.slope * (centre_x - box.x) for box in line))
    return [[box.index for box in line] for line in lines]


def measure_boxes(corners: NDArray[np.float32]) -> list[TextBox]:
    centres = corners.mean(axis=1)
    top_edges = corners[:, 1] - corners[:, 0]
    widths = np.linalg.norm(top_edges, axis=1)
    heights = np.linalg.norm(corners[:, 3] - corners[:, 0], axis=1)
    slopes = top_edges[:, 1] / np.maximum(top_edges[:, 0], 1)
    distances = np.linalg.norm(centres[:, None] - centres[None], axis=2) / np.median(heights)
    # Long boxes and near ones say most about the local slope.
    weights = (widths / heights) ** 2 / (4 + distances**2)
    local_slopes = weights @ slopes / weights.sum(axis=1)
    rows = np.column_stack([centres, widths, heights, local_slopes]).tolist()
    return [TextBox(index, *row) for index, row in enumerate(rows)]


def measure_baseline_offset(left: TextBox, right: TextBox) -> float:
    """Return how far `right` is from continuing the line that ends with `left`, in text heights."""
    overlap = (left.x + left.width / 2) - (right.x - right.width / 2)
    if overlap > MAX_HORIZONTAL_OVERLAP * min(left.width, right.width):
        return float("inf")
    expected_y = left.y + fmean([left.slope, right.slope]) * (right.x - left.x)
    return abs(right.y - expected_y) / fmean([left.height, right.height])
