import re
from functools import cache

from PIL.Image import Image

from backsheet.adapters.embedded_handwriting.beam_search import decode_greedily, decode_probabilities
from backsheet.adapters.embedded_handwriting.engine import FloatArray, OcrEngine
from backsheet.adapters.embedded_handwriting.language_model import LanguageModel
from backsheet.adapters.embedded_handwriting.orientation import find_quarter_turns
from backsheet.adapters.embedded_handwriting.reading_order import group_into_lines
from backsheet.pipeline.recognition.results import RecognizedText

MIN_CONFIDENCE = 0.95
# The language model restores spaces between words only. None is added inside an email address.
MISSING_SPACE_PATTERN = re.compile(
    r"""
    (?: (?<=[A-Za-z][a-z]) (?=[\d\[])                                # of|45,000
      | (?<=\d) (?=[A-Za-z][a-z]|VAT) (?!(?:st|nd|rd|th|am|pm)\b)    # 45,000|was, but not 21st
      | (?<=[,;:\]]) (?=[A-Za-z]) | (?<=[a-z][,;:]) (?=\d)           # adjourned,|costs
      | (?<=[.?]) (?=[A-Z][a-z])                                     # adjourned.|Costs
    ) (?!\S*@)
    """,
    re.VERBOSE,
)


@cache
def load_models() -> tuple[OcrEngine, LanguageModel]:
    return OcrEngine(), LanguageModel()


class RapidOcrRecognizer:
    def read_page(self, page: Image) -> list[RecognizedText]:
        engine, language_model = load_models()
        boxes = engine.detect_boxes(page)
        if turn_count := find_quarter_turns(engine, page, boxes):
            page = page.rotate(90 * turn_count, expand=True)
            boxes = engine.detect_boxes(page)
        lines = []
        for box_indexes in group_into_lines(boxes) if len(boxes) else []:
            phrases = [
                decode_box(engine.read_box(page, boxes[index]), language_model) for index in box_indexes
            ]
            if text := " ".join(phrase.text for phrase in phrases if phrase.text):
                lines.append(RecognizedText(text, is_doubtful=any(phrase.is_doubtful for phrase in phrases)))
        return lines


def decode_box(probabilities: FloatArray, language_model: LanguageModel) -> RecognizedText:
    """The text is doubtful if the OCR model was unsure, or the language model changed a character."""
    text = MISSING_SPACE_PATTERN.sub(" ", decode_probabilities(probabilities, language_model))
    literal_text, confidence = decode_greedily(probabilities)
    is_changed = text.replace(" ", "") != literal_text.replace(" ", "")
    return RecognizedText(text, is_doubtful=is_changed or confidence < MIN_CONFIDENCE)
