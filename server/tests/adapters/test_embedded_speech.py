import pytest

from backsheet.adapters.embedded_speech.pronunciation import guess_phones, load_table
from backsheet.adapters.embedded_speech.recognizer import PocketSphinxRecognizer
from backsheet.pipeline.recognition.results import SAMPLE_RATE
from tests.support.media import load_fixture_samples

# "Letter to Orla Keane in the Byrne matter. New paragraph. Thank you for your instructions."
OPENING_PCM = load_fixture_samples("letter.wav")[: round(6.3 * SAMPLE_RATE)].tobytes()
NAMES = ["Niamh Byrne", "Orla Keane"]


def transcribe_opening(names):
    return PocketSphinxRecognizer().transcribe_speech(OPENING_PCM, names)


def transcribe_opening_text(names):
    return " ".join(word.text for word in transcribe_opening(names))


def test_names_and_commands_are_recognised():
    expected_text = "letter to Orla Keane in the Byrne matter new paragraph"

    assert transcribe_opening_text(NAMES).startswith(expected_text)


def test_word_times_are_in_order_and_span_the_speech():
    times = [time for word in transcribe_opening(NAMES) for time in (word.start_seconds, word.end_seconds)]

    assert times == sorted(times)
    assert [times[0], times[-1]] == pytest.approx([0, 6.3], abs=0.5)


def test_the_names_of_one_workspace_do_not_affect_the_next_transcript():
    expected_words = transcribe_opening([])
    transcribe_opening(NAMES)

    assert transcribe_opening([]) == expected_words


def test_unpronounceable_names_do_not_reach_the_transcript():
    names = ["李小龍", "O’Brien-Łukasik", "3M (UK) PLC", "<s>", "🙂", *load_table("pronunciations.txt")]

    assert "in the burn matter" in transcribe_opening_text(names)


@pytest.mark.parametrize(
    ("word", "expected_phones"),
    [("mcphane", "M AH K F EY N"), ("quirkley", "K W ER K L IY"), ("ardnagh", "AA R D N AH")],
)
def test_an_unknown_name_is_pronounced_from_its_spelling(word, expected_phones):
    assert guess_phones(word) == expected_phones.split()
