"""Loads RapidOCR's models. The libraries are imported on first use, because most processes read no page."""

import os
from functools import cache
from importlib.resources import files
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from omegaconf import AnyNode
    from rapidocr import RapidOCR

DETECTION_MODEL_NAME = "ch_PP-OCRv4_det_mobile.onnx"
CLASSIFICATION_MODEL_NAME = "ch_ppocr_mobile_v2.0_cls_mobile.onnx"
RECOGNITION_MODEL_NAME = "ch_PP-OCRv4_rec_mobile.onnx"
# RapidOCR enlarges an image whose shorter side is below this.
MIN_DETECTION_SIDE_PIXELS = 48
# Pages run in parallel in separate workers.
THREAD_COUNT = 1


# A process can register only one shared arena.
@cache
def load_ocr_models() -> "RapidOCR":
    # onnxruntime reads this when it is imported. Without it, it sends telemetry to Microsoft.
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    from rapidocr import RapidOCR

    register_shared_arena()
    return RapidOCR(
        params={
            # RapidOCR may download any model for which it is given no session.
            "Det.session": create_session_parameter(DETECTION_MODEL_NAME),
            "Cls.session": create_session_parameter(CLASSIFICATION_MODEL_NAME),
            "Rec.session": create_session_parameter(RECOGNITION_MODEL_NAME),
            # Pen strokes are fainter than print, so both thresholds are below the defaults.
            "Det.thresh": 0.2,
            "Det.box_thresh": 0.3,
            "Det.limit_side_len": MIN_DETECTION_SIDE_PIXELS,
            "Global.log_level": "error",
        }
    )


def register_shared_arena() -> None:
    """Let the sessions reuse the same buffers. Those that RapidOCR creates need over 100 MB more."""
    import onnxruntime

    memory_info = onnxruntime.OrtMemoryInfo(
        "Cpu", onnxruntime.OrtAllocatorType.ORT_ARENA_ALLOCATOR, 0, onnxruntime.OrtMemType.DEFAULT
    )
    onnxruntime.create_and_register_allocator(memory_info, onnxruntime.OrtArenaCfg({}))


def create_session_parameter(model_name: str) -> "AnyNode":
    import onnxruntime
    from omegaconf import AnyNode

    options = onnxruntime.SessionOptions()
    options.add_session_config_entry("session.use_env_allocators", "1")
    # A memory pattern reserves a second set of buffers.
    options.enable_mem_pattern = False
    options.intra_op_num_threads = THREAD_COUNT
    model_path = str(files("rapidocr") / "models" / model_name)
    session = onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
    # RapidOCR keeps its parameters in OmegaConf, which otherwise accepts only primitive values.
    return AnyNode(session, flags={"allow_objects": True})
