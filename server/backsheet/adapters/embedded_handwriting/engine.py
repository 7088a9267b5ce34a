"""Runs RapidOCR's detection and recognition models."""

import os
from importlib.resources import files

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from backsheet.adapters.embedded_handwriting.beam_search import SYMBOLS

DETECTION_SIDE_PIXELS = 1280
CROP_HEIGHT_PIXELS = 48
MAX_CROP_WIDTH_PIXELS = 4000
# Handwritten letters are narrower than the characters that the model was trained on.
CROP_STRETCH_FACTOR = 1.3

FloatArray = NDArray[np.float32]


class OcrEngine:
    def __init__(self) -> None:
        # onnxruntime reads this when it is imported. Without it, it sends telemetry to Microsoft.
        os.environ["ORT_DISABLE_TELEMETRY"] = "1"
        from rapidocr import RapidOCR

        model_directory = files("rapidocr") / "models"
        models = RapidOCR(
            params={
                # Without explicit paths, RapidOCR may download a model.
                "Det.model_path": str(model_directory / "ch_PP-OCRv4_det_mobile.onnx"),
                "Cls.model_path": str(model_directory / "ch_ppocr_mobile_v2.0_cls_mobile.onnx"),
                "Rec.model_path": str(model_directory / "ch_PP-OCRv4_rec_mobile.onnx"),
                # Pen strokes are fainter than print, so both thresholds are below the defaults.
                "Det.thresh": 0.2,
                "Det.box_thresh": 0.3,
                "Det.limit_side_len": CROP_HEIGHT_PIXELS,
                # Pages run in parallel in separate workers.
                "EngineConfig.onnxruntime.intra_op_num_threads": 1,
                "Global.log_level": "error",
            }
        )
        self._detector = models.text_det
        self._recognizer = models.text_rec
        # Index 0 is the model's "no character".
        characters = ["", *self._recognizer.postprocess_op.character[1:]]
        self._symbol_indexes = [characters.index(symbol) for symbol in SYMBOLS]

    def detect_boxes(self, page: Image.Image) -> FloatArray:
        """Return the four corners of each box of text, clockwise from top left, in the page's pixels."""
        scale = DETECTION_SIDE_PIXELS / max(page.size)
        if min(page.size) * scale < CROP_HEIGHT_PIXELS:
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
