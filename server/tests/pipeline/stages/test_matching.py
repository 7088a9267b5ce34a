from uuid import uuid4

import pytest

from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.drafting import draft_single_document
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from backsheet.pipeline.stages.lexicon.word_classes import GIVEN_NAMES
from backsheet.pipeline.stages.matching.index import MatterIndex
from tests.support.dictation import CONTEXT, PRACTICE, draft_one, get_matter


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
        ("Note on the scaffolding case. Papers lodged.", "WIS/2026/024"),
        ("Note on Kinsella. Actually it's the Nguyen one. Papers lodged.", "NGU/2026/030"),
        ("note on kinsella no wrong case on nguyen papers lodged", "NGU/2026/030"),
        ("Kinsella can wait until it settles. It's Nguyen I want billed. Motion, €400.", "NGU/2026/030"),
        ("Kinsella was adjourned. Fee note for the bail application, €500.", "KIN/2026/032"),
        ("Park Kinsella for now and bill Nguyen. Motion, €400.", "NGU/2026/030"),
        ("Attendance note. I went out to see Linh Nguyen at the shop.", "NGU/2026/030"),
        ("Kinsella's over. Fee note for the whole thing. Trial, €2,000.", "KIN/2026/032"),
        ("Wisniewski has settled. Bill the scaffolding one. Motion, €400.", "WIS/2026/024"),
        ("Email Orla about the haulage claim. The defence is in.", "GAL/2026/011"),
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
        "Fee note, Nolan and Tesco. Motion, €400.",
        "Fee note, Murphy against Ballyvane Scaffolding. Motion, €400.",
        "Fee note in the DPP against Nolan. Plea, €400.",
        "Fee note for Kinsella's other case. Opinion, €400.",
        "fee note for hegarty consultation one hour held after the kinsella hearing",
        "Note. Met a Mrs Kinsella at the clinic.",
        "Attendance note. Mr Nolan BL appeared for the bank.",
        "Remind me to ring Dr Nguyen about my knee.",
        "Email Orla. Kinsella is running over, so I will be late.",
        "Leave Kinsella until next week. Fee note for the licensing application, €400.",
        "Note on Kinsella. The lease has expired and the landlord is impatient. Sorry, wrong file.",
        "Note on Kinsella. The lease has expired. Did I say Kinsella? It is Hegarty.",
        "Email Orla about the hospital claim. I can take it on.",
        "Kinsella's done. Bill the lease one. Two hours drafting.",
        "kinsella's done bill the lease one two hours drafting",
        "That's Kinsella finished. Fee note for the other case, two hours drafting.",
        "I've just come out of Kinsella. Note on the farm dispute. The map is wrong.",
        "Kinsella rang about his other case. Bill that one, two hours advice.",
        "So much for Kinsella. Fee note for the widow, opinion €400.",
        "Email Fergal. The Kinsella Motors case has come in.",
        "Note on Kinsella. The notice under the lease was served late. Wrong file, put that on Nguyen.",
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


def match_title(text, titles):
    matters = {(matter_id := uuid4()): MatterRecord(matter_id, title, "", "") for title in titles}
    draft = draft_single_document(text, CONTEXT, MatterIndex(matters.values()), RuleBasedInterpreter())
    return matters[draft.matter_id].title if draft.matter_id else None


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("R v Church", "R v Church. Papers lodged."),
        ("R v Swift", "the guards say swift's phone was off"),
        ("R v Day", "crown against day fee note plea four fifty"),
        ("DPP v Early", "note on early papers lodged"),
        ("Re Estate of Arthur Church", "Note on the Church estate. Papers lodged."),
        ("de Búrca v Knockreagh Wind DAC", "Note on De Búrca. Papers lodged."),
        ("Re J.J. Hanratty & Sons Ltd", "Note on Hanratty. Papers lodged."),
        ("Child and Family Agency v N.O.", "Note on the N.O. case. Papers lodged."),
        ("A Trust v G", "Note in the Trust and G. Papers lodged."),
        ("Land at Heol y Felin", "Note on the Heol y Felin inquiry. Papers lodged."),
        ("Re K and L (Children)", "Note for K and L. Papers lodged."),
    ],
)
def test_a_title_of_ordinary_words_or_initials_names_its_matter(title, text):
    assert match_title(text, [title]) == title


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("DPP v Early", "remind me to come in early on wednesday"),
        ("Child and Family Agency v N.O.", "Note. No papers were lodged."),
        ("R v Case", "reminder pay the gas bill by monday in case they cut us off"),
        ("DPP v Hand", "Note to self. Hand in the parking permit."),
        ("Arra v Clare County Council", "letter to my landlord about the rooms in arran square dear sir no"),
        ("R v K", "Note on R v Murphy. Papers lodged."),
    ],
)
def test_an_ordinary_use_of_a_word_in_the_title_files_nothing(title, text):
    assert match_title(text, [title]) is None


@pytest.mark.parametrize(
    ("text", "expected_title", "other_title"),
    [
        ("Note on Moran and Moran. Papers lodged.", "Moran v Moran", "Moran v Inishbeg Ferries Ltd"),
        ("Note for the confiscation hearing in Daly. Papers lodged.", "R v Daly (Confiscation)", "R v Daly"),
        ("Note on Daly v DfI. Papers lodged.", "Daly v Department for Infrastructure", "Daly v Foyle Ltd"),
        ("Note on Daly and the quarry. Papers lodged.", "Daly v Moy Quarries Ltd", "Daly v Foyle Ltd"),
        ("Note on the Daly tax appeal against HMRC. Papers lodged.", "Daly v HMRC", "Daly v Foyle Ltd"),
        ("Note on HSE and Daly. Papers lodged.", "Health and Safety Executive v Daly", "Daly v Foyle Ltd"),
    ],
)
def test_a_further_word_chooses_between_matters_of_one_name(text, expected_title, other_title):
    assert match_title(text, [expected_title, other_title]) == expected_title


def test_a_professional_title_matches_its_abbreviation():
    title = "Medical Council v Dr Farouk"

    assert match_title("Doctor Farouk has sent the records.", [title]) == title


def test_a_second_matter_named_by_ordinary_words_stops_the_first_being_chosen():
    text = "Pemberton went well on Monday. What I want billed is the Marlin Packaging case. Mediation, €800."

    assert match_title(text, ["Re Pemberton Will Trusts", "Kestrel Foods v Marlin Packaging Ltd"]) is None


@pytest.mark.parametrize(
    "opening",
    [
        "Kinsella was adjourned so I spent the day on the judicial review.",
        "Kinsella was put back, so I worked on the arbitration.",
        "Kinsella didn't go ahead and I did the planning inquiry.",
    ],
)
def test_work_done_instead_of_an_adjourned_matter_is_not_filed_to_it(opening):
    draft = draft_one(f"{opening} Fee note for that, brief fee 1500.")

    assert (draft.matter_id, draft.candidate_matter_ids) == (None, [get_matter("KIN/2026/032").id])
