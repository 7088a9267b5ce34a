from uuid import uuid4

import pytest

from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.drafting import draft_single_document
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from backsheet.pipeline.stages.lexicon.word_classes import GIVEN_NAMES
from backsheet.pipeline.stages.matching.index import MatterIndex
from tests.support.dictation import CONTEXT, PRACTICE, draft_one


@pytest.mark.parametrize(
    ("text", "expected_reference"),
    [
        ("Note on gal-2026-27. Papers lodged.", "GAL/2026/027"),
        ("note on g a l slash twenty twenty six slash oh one one papers lodged", "GAL/2026/011"),
        ("note on shivawn gallagher she is back at work", "GAL/2026/011"),
        ("Note on Galaher and Derry Moyle. Papers lodged.", "GAL/2026/011"),
        ("Note on Gallagher, the credit union case. Papers lodged.", "GAL/2026/027"),
        ("Email Donal re Gallagher. The hearing is off.", "GAL/2026/027"),
        ("note on o suilleabhain papers lodged", "OSU/2025/044"),
        ("Note on Nguyen. It is like the point that came up in Fennelly.", "NGU/2026/030"),
        ("Note on Glenfarran, the Nolan one, not Coolflow. Papers lodged.", "GLE/2026/019"),
    ],
)
def test_a_draft_is_filed_by_reference_client_or_title(text, expected_reference):
    assert PRACTICE.get_reference(draft_one(text).matter_id) == expected_reference


@pytest.mark.parametrize(
    "text",
    [
        "Note on Peter Kinsella. He has a claim against his landlord.",
        "Letter to Fergal re Kinsella v Aer Lingus. I can act.",
        "Note. See Nolan v Wirenski [2016] IECA 56 on damages.",
        "Note. Judge Kinsella prefers short submissions.",
        "Email to Tom Nolan at the Bar Council. I can give the lecture.",
        "Note. The dinner is at Nolan Park.",
        "Email Fergal Dunphy. Can we move lunch?",
        "Note. The new practice direction affects both Nguyen and Fennelly.",
    ],
)
def test_a_name_that_may_mean_something_else_files_nothing(text):
    assert draft_one(text).matter_id is None


def test_two_plausible_matters_are_both_offered():
    draft = draft_one("Fee note Gallagher. Consultation, one hour.")

    assert draft.matter_id is None
    assert set(map(PRACTICE.get_reference, draft.candidate_matter_ids)) == {"GAL/2026/011", "GAL/2026/027"}


def test_a_client_is_found_among_hundreds_with_the_same_surname():
    matters = [
        MatterRecord(uuid4(), "Murphy v Dublin Bus", f"{name.title()} Murphy", "")
        for name in sorted(GIVEN_NAMES)
    ]
    expected = next(matter for matter in matters if matter.client_name == "Yvonne Murphy")

    draft = draft_single_document(
        "Note on Yvonne Murphy. Papers lodged.", CONTEXT, MatterIndex(matters), RuleBasedInterpreter()
    )

    assert draft.matter_id == expected.id


@pytest.mark.parametrize(
    ("surname", "text"),
    [("Church", "R v Church. Papers lodged."), ("Swift", "the guards say swift's phone was off")],
)
def test_a_surname_that_is_an_ordinary_word_still_names_its_matter(surname, text):
    matter = MatterRecord(uuid4(), f"R v {surname}", f"Jordan {surname}", "")

    assert (
        draft_single_document(text, CONTEXT, MatterIndex([matter]), RuleBasedInterpreter()).matter_id
        == matter.id
    )
