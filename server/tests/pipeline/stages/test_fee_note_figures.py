import tomllib
from pathlib import Path

import pytest

from tests.support.dictation import draft_fee_note, list_flag_codes, list_nets

CASES = tomllib.loads(Path(__file__).with_name("fee_note_figures.toml").read_text(encoding="utf-8"))


@pytest.mark.parametrize(("text", "expected_nets"), CASES["clear"].items())
def test_clear_figures_are_charged_with_no_flag(text, expected_nets):
    content = draft_fee_note(text)

    assert list_nets(content) == expected_nets
    assert "uncertain_amount" not in list_flag_codes(content)


@pytest.mark.parametrize(("text", "expected_nets"), CASES["likely"].items())
def test_the_likelier_reading_of_a_doubtful_figure_is_charged_and_flagged(text, expected_nets):
    content = draft_fee_note(text)

    assert list_nets(content) == expected_nets
    assert "uncertain_amount" in list_flag_codes(content)


@pytest.mark.parametrize("text", CASES["ambiguous"])
def test_a_figure_that_could_be_wrong_is_flagged(text):
    assert "uncertain_amount" in list_flag_codes(draft_fee_note(text))
