"""A deadline, a date or a preceding action makes an action of a clause, whatever its wording."""

import pytest

from tests.support.dictation import draft_one, list_block_texts

FIRST_ACTION = "Emer will get the folio by Friday."


def draft_attendance_note(text):
    return draft_one(f"Attendance note in Nguyen. We met. {text}").content


def list_actions(text):
    return list_block_texts(draft_attendance_note(text), "action")


def list_due_dates(text):
    blocks = draft_attendance_note(text).body.blocks
    return [block.due_date and block.due_date.isoformat() for block in blocks if block.type == "action"]


@pytest.mark.parametrize(
    "sentence",
    [
        "The Professor will annotate the notes by Friday.",
        "They will serve their defence by Friday.",
        "She's going to suspend the policy on Friday.",
        "He'll drop in the keys on Friday.",
        "Emer is sending the booklet on Friday.",
        "Emer will, in the meantime, bespeak the transcript by Friday.",
        "Emer has said she'll quietly sound out the mediator by Friday.",
        "The council has until Friday to respond.",
        "The defendant was given 3 days to deliver a defence.",
        "The judge ordered that the defence be delivered within 3 days.",
        "Witness statements are to be exchanged on Friday.",
        "Our replying affidavit goes in by Friday.",
        "The return's got to be in by Friday.",
        "They served on Monday and our reply is due by Friday.",
        "It was adjourned, with affidavits to be exchanged by Friday.",
        "Amended defence due Friday.",
        "I want the bundle paginated by Friday.",
        "Friday is the deadline for the affidavit.",
    ],
)
def test_a_dated_task_is_one_action(sentence):
    assert list_due_dates(sentence) == ["2026-11-13"]


@pytest.mark.parametrize(
    "sentence",
    [
        "He'll take €42,000 if it's there tomorrow.",
        "Linh will give evidence tomorrow.",
        "She's going to start a new job on Monday.",
        "The matter is to be mentioned on Monday.",
        "The judge will rule by Friday.",
        "Contact moves to unsupervised every Saturday.",
        "They promised to repair it by 1 March 2025.",
        "The lease requires notice within 14 days.",
        "The company spent €64,000 on guarding within the month.",
        "He has two years to run on the lease.",
        "Will go no higher than that.",
    ],
)
def test_a_forecast_rule_or_past_event_is_no_action(sentence):
    assert list_actions(sentence) == []


@pytest.mark.parametrize(
    "sentence",
    [
        "Linh's finding out who changed the targets.",
        "Linh will do a referral.",
        "He will look for the old map.",
        "The engineer will revisit the site.",
        "I'm drafting the reply.",
        "The photographs are to be printed in colour.",
    ],
)
def test_an_undated_plan_is_an_action_only_after_another(sentence):
    assert list_actions(sentence) == []
    assert list_actions(f"{FIRST_ACTION} {sentence}") == [FIRST_ACTION, sentence]


@pytest.mark.parametrize(
    "sentence",
    [
        "Linh is getting better.",
        "Linh will make a good witness.",
        "They will appeal.",
        "The defendant will blame the contractor.",
        "She'll sign if he agrees.",
        "Costs are to be reserved.",
    ],
)
def test_a_forecast_after_an_action_is_no_action(sentence):
    assert list_actions(f"{FIRST_ACTION} {sentence}") == [FIRST_ACTION]


def test_a_second_task_keeps_the_subject_of_the_first():
    actions = list_actions("Emer is to lodge the order by Friday, and is to return the deeds.")

    assert actions == ["Emer is to lodge the order by Friday.", "Emer is to return the deeds."]


@pytest.mark.parametrize("mark", [";", ","])
def test_items_with_no_verb_are_divided_under_a_heading(mark):
    actions = list_actions(f"Next steps: Emer folio by Friday{mark} Linh receipts{mark} me chronology")

    assert actions == ["Emer folio by Friday.", "Linh receipts.", "Counsel chronology."]


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("Chase the report, the hearing is on 3 December.", None),
        ("Draft the reply, they served the defence on Friday.", None),
        ("Tell Emer that I'm away on Friday.", None),
        ("Ask Emer whether the notice was served by 3 October.", None),
        ("Ask Emer to extend time until 4 December.", None),
        ("Confirm his clean record in forty years.", None),
        ("Check whether it was served before 3 October, by Friday.", "2026-11-13"),
        ("Send the 3 March letter to Emer by Friday.", "2026-11-13"),
        ("Draft the submissions, due 3 December, by Friday.", "2026-11-13"),
        ("Ring Emer on Monday, she's away until Friday.", "2026-11-16"),
        ("Lodge the books, not by Friday but by Monday.", "2026-11-16"),
        ("Lodge the books by Wednesday. No, Thursday will do.", "2026-11-12"),
        ("Lodge the books next week, by Wednesday.", "2026-11-18"),
        ("Lodge the books by the Friday after next.", "2026-11-20"),
        ("Lodge the books the day before the hearing on 3 December.", "2026-12-02"),
    ],
)
def test_an_action_is_due_only_on_its_own_date(text, expected_date):
    assert list_due_dates(text) == [expected_date]
