import numpy as np
import pytest
from PIL import Image

from backsheet.adapters.embedded_handwriting.beam_search import SYMBOLS
from backsheet.adapters.embedded_handwriting.language_model import LanguageModel
from backsheet.adapters.embedded_handwriting.reading_order import group_into_lines
from backsheet.adapters.embedded_handwriting.recognizer import RapidOcrRecognizer, decode_box
from tests.support.media import FIXTURE_DIRECTORY


@pytest.fixture(scope="module")
def language_model():
    return LanguageModel()


def build_probabilities(characters, space_probability=0):
    """Each item of `characters` is a certain character, or maps characters to probabilities."""
    gap = {"": 1 - space_probability, " ": space_probability}
    steps = [step for item in characters for step in ({item: 1} if isinstance(item, str) else item, gap)]
    return np.array([[step.get(symbol, 0) for symbol in SYMBOLS] for step in steps], np.float32)


def build_skewed_box(x, y):
    corners = [(x, y), (x + 200, y), (x + 200, y + 40), (x, y + 40)]
    return [(corner_x, corner_y - 0.2 * corner_x) for corner_x, corner_y in corners]


@pytest.mark.parametrize("angle", [0, 90, 180, 270])
def test_a_note_is_read_line_by_line_in_any_orientation(angle):
    page = Image.open(FIXTURE_DIRECTORY / "note.jpg").rotate(angle, expand=True)

    lines = RapidOcrRecognizer().read_page(page)

    assert [line.text.rstrip(".") for line in lines] == [
        "Note in the Byrne matter",
        "The motion was adjourned",
        "for three weeks",
        "Costs were reserved",
    ]


@pytest.mark.parametrize("size", [(300, 400), (1, 1), (2000, 3)])
def test_a_blank_page_of_any_shape_has_no_lines(size):
    assert RapidOcrRecognizer().read_page(Image.new("RGB", size, "white")) == []


def test_boxes_on_a_steep_slope_are_grouped_by_line_and_not_by_height():
    positions = [(500, 360), (0, 300), (250, 360), (500, 300), (0, 360), (250, 300)]

    lines = group_into_lines(np.array([build_skewed_box(*position) for position in positions], np.float32))

    assert lines == [[1, 5, 3], [4, 2, 0]]


def test_missing_spaces_are_restored(language_model):
    probabilities = build_probabilities("Costswerereserved", space_probability=0.01)

    assert decode_box(probabilities, language_model).text == "Costs were reserved"


@pytest.mark.parametrize(
    ("characters", "expected_text"),
    [
        ("Offer of45,000was refused.Costs,fee:750", "Offer of 45,000 was refused. Costs, fee: 750"),
        ("see[2019]IESC 12", "see [2019] IESC 12"),
        ("21st at 10:30am, s.5A, BYR/2026/014", "21st at 10:30am, s.5A, BYR/2026/014"),
        ("Orla.Keane2@keane.example", "Orla.Keane2@keane.example"),
    ],
)
def test_figures_and_punctuation_are_spaced_as_in_print(language_model, characters, expected_text):
    assert decode_box(build_probabilities(characters), language_model).text == expected_text


def test_clearly_written_names_and_figures_are_left_alone(language_model):
    line = decode_box(build_probabilities("Quillfeather pd 1,501"), language_model)

    assert (line.text, line.is_doubtful) == ("Quillfeather pd 1,501", False)


def test_an_unclear_letter_is_read_from_its_word_and_marked_doubtful(language_model):
    line = decode_box(build_probabilities([*"the m", {"a": 0.6, "o": 0.4}, *"tion"]), language_model)

    assert (line.text, line.is_doubtful) == ("the motion", True)
