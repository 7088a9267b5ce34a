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


@pytest.mark.parametrize("denial", ["do not charge VAT on it", "don't charge VAT on that"])
def test_a_denied_charge_is_not_taken_as_a_request(denial):
    content = draft_fee_note(f"Motion €400. Archive retrieval €40, {denial}")

    assert [line.vat_applies for line in content.fee_lines] == [True, False]


@pytest.mark.parametrize("description", ["Draft will", "Right to manage notice", "Submissions for same"])
def test_a_description_keeps_a_first_or_last_word_that_is_usually_filler(description):
    assert draft_fee_note(f"Motion €400. {description} 2h.").fee_lines[1].description == description
