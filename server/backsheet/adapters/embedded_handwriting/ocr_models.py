"""Loads RapidOCR's models. The libraries are imported on first use, because most processes read no page."""

import os
from functools import cache
from importlib.resources import files
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from rapidocr import RapidOCR

DETECTION_MODEL_NAME = "ch_PP-OCRv4_det_mobile.onnx"
CLASSIFICATION_MODEL_NAME = "ch_ppocr_mobile_v2.0_cls_mobile.onnx"
RECOGNITION_MODEL_NAME = "ch_PP-OCRv4_rec_mobile.onnx"
# RapidOCR enlarges an image whose shorter side is below this.
MIN_DETECTION_SIDE_PIXELS = 48
# Pages run in parallel in separate workers.
THREAD_COUNT = 1


def get_model_path(model_name: str) -> str:
    return str(files("rapidocr") / "models" / model_name)


# A process can register only one shared arena.
@cache
def load_ocr_models() -> "RapidOCR":
    # onnxruntime reads this when it is imported. Without it, it sends telemetry to Microsoft.
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    from rapidocr import RapidOCR

    models = RapidOCR(
        params={
            # Without explicit paths, RapidOCR may download a model.
            "Det.model_path": get_model_path(DETECTION_MODEL_NAME),
            "Cls.model_path": get_model_path(CLASSIFICATION_MODEL_NAME),
            "Rec.model_path": get_model_path(RECOGNITION_MODEL_NAME),
            # Pen strokes are fainter than print, so both thresholds are below the defaults.
            "Det.thresh": 0.2,
            "Det.box_thresh": 0.3,
            "Det.limit_side_len": MIN_DETECTION_SIDE_PIXELS,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            "Global.log_level": "error",
        }
    )
    share_memory_arena(models)
    return models


def share_memory_arena(models: "RapidOCR") -> None:
    """Make detection and recognition reuse the same buffers. RapidOCR has no parameter for this."""
    import onnxruntime

    memory_info = onnxruntime.OrtMemoryInfo(
        "Cpu", onnxruntime.OrtAllocatorType.ORT_ARENA_ALLOCATOR, 0, onnxruntime.OrtMemType.DEFAULT
    )
    onnxruntime.create_and_register_allocator(memory_info, onnxruntime.OrtArenaCfg({}))
    options = onnxruntime.SessionOptions()
    options.add_session_config_entry("session.use_env_allocators", "1")
    # A memory pattern reserves a second set of buffers.
    options.enable_mem_pattern = False
    options.intra_op_num_threads = THREAD_COUNT
    for model, name in [(models.text_det, DETECTION_MODEL_NAME), (models.text_rec, RECOGNITION_MODEL_NAME)]:
        model.session.session = onnxruntime.InferenceSession(
            get_model_path(name), options, providers=["CPUExecutionProvider"]
        )
