import pytest

from benchmarks.dictation_accuracy import check_case, is_split_correctly, score_cases
from benchmarks.dictation_cases import draft_case, load_cases


@pytest.mark.parametrize("case", load_cases("cases"), ids=lambda case: case["id"])
def test_every_labelled_field_of_a_case_is_right(case):
    checks = check_case(case, draft_case(case))

    assert [name for name, is_right in checks.items() if not is_right] == []


def test_no_other_voice_is_misfiled_or_billed_wrongly_without_a_flag():
    scores = score_cases(load_cases("other_voices"))

    assert (scores["misfiled"], scores["wrong_and_unflagged_fee_notes"]) == ("0", "0")


def test_nine_in_ten_dictations_of_several_documents_split_correctly():
    cases = load_cases("several_documents")

    assert sum(map(is_split_correctly, cases)) >= 0.9 * len(cases)
