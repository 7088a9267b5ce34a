import os
from functools import cache
from typing import Any

import numpy as np
from PIL.Image import Image

from backsheet.pipeline.recognition.results import RecognizedText


@cache
def load_engine() -> Any:  # noqa: ANN401
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    from rapidocr import RapidOCR

    return RapidOCR(params={"Global.log_level": "critical", "Global.use_cls": False})


class RapidOcrRecognizer:
    def read_page(self, page: Image) -> list[RecognizedText]:
        result = load_engine()(np.asarray(page)[:, :, ::-1])
        return [
            RecognizedText(text, is_doubtful=score < 0.95)
            for text, score in zip(result.txts or [], result.scores or [], strict=True)
        ]
