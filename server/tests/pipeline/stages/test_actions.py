from datetime import date

import pytest

from tests.support.dictation import draft_one, list_block_texts, list_flag_codes


def list_actions(text):
    return list_block_texts(draft_one(text).content, "action")


@pytest.mark.parametrize(
    "sentence",
    [
        "Once the report is in, draft the reply.",
        "If they refuse, issue the motion by Friday.",
        "On that basis, I will draft the reply.",
        "Get the deed translated.",
        "It falls to me to draft the motion.",
        "Mared to find the address.",
        "Emer > lodge the order.",
        "Emer - write for the access logs by Friday.",
        "At some stage look at the law on waiver.",
        "Remind me on Friday to chase the report.",
        "Have a word with Barry about costs.",
        "Will ring Emer tomorrow.",
        "Clear out the back office.",
        "What I need to do is get the folio.",
        "Ring Emer and ask for the folio.",
        "Ask Emer to get the folio and send me the map.",
        "Chase the report. Friday at the latest.",
        "Emer has kindly agreed to prepare the bundle.",
        "Emer undertakes to lodge the papers.",
        "It remains for me to settle the reply.",
    ],
)
def test_one_task_is_one_action_with_all_its_words(sentence):
    assert list_actions(f"Note on Nguyen. {sentence}") == [sentence]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("dictate the advice by Friday", "dust off the precedent"),
        ("ask Emer for the folio", "check the map"),
        ("I've to return the deeds by Monday", "I've to ask about the certificate"),
        ("outline the submissions by Friday", "whenever I get a minute reread the code"),
        ("Emer is getting the folio by Friday", "I'm drafting the reply"),
        ("Emer would get the folio by Friday", "I would draft the reply"),
        ("Emer will total the specials", "she will send the receipts"),
    ],
)
def test_two_joined_tasks_are_two_actions(first, second):
    actions = list_actions(f"Note on Nguyen. {first} and {second}.")

    assert [action.lower() for action in actions] == [f"{first}.".lower(), f"{second}.".lower()]


@pytest.mark.parametrize(
    "sentence",
    [
        "The survey predates the sale by two years.",
        "Return date, before Judge Walsh.",
        "The report, to follow.",
        "No need to file by Friday.",
        "I will not file the reply by Friday.",
        "The defence does not need to be filed by Friday.",
        "We don't have to serve it by Friday.",
        "Linh will lose the shop.",
        "It was agreed that Linh would give evidence.",
    ],
)
def test_a_record_of_events_has_no_action(sentence):
    assert list_actions(f"Attendance note in Nguyen. We met. {sentence}") == []


@pytest.mark.parametrize(
    ("sentence", "expected_date"),
    [
        ("Send the draft within 48 hours.", "2026-11-12"),
        ("We have 14 days to file submissions.", "2026-11-24"),
        ("Read the policy by the weekend, say by Saturday.", "2026-11-14"),
        ("First thing Monday, lodge the papers.", "2026-11-16"),
        ("Lodge the papers by Fri 20th.", "2026-11-20"),
        ("Lodge the papers by the first of next month.", "2026-12-01"),
        ("Lodge the papers by the 20th of this month.", "2026-11-20"),
        ("Me -> updated skeleton by 22 Dec", "2026-12-22"),
    ],
)
def test_a_deadline_is_read_wherever_it_is_in_the_action(sentence, expected_date):
    (action,) = draft_one(f"Note on Nguyen. {sentence}").content.body.blocks

    assert action.due_date.isoformat() == expected_date


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("The claim was served on 4 November. Defence due 28 days from service.", date(2026, 12, 2)),
        ("Served on 4 November, defence due 28 days from service.", date(2026, 12, 2)),
        ("The trial is on 15 December. Lodge the books 7 days before the trial.", date(2026, 12, 8)),
        ("One was served on 2 November and one served on 4 November. Reply within 7 days of service.", None),
        ("The accident was on 4 November. Defence due 28 days from service.", None),
    ],
)
def test_a_period_counts_from_the_only_date_given_for_its_event_and_is_flagged(text, expected_date):
    content = draft_one(f"Attendance note in Nguyen. {text}").content

    assert content.body.blocks[-1].due_date == expected_date
    assert list_flag_codes(content) == ["uncertain_date"]


@pytest.mark.parametrize("lead_in", ["Going forward,", "As for next steps,", "Task,", "Accordingly,", "\n>"])
def test_the_words_that_introduce_an_action_are_not_printed(lead_in):
    content = draft_one(f"Attendance note in Nguyen. We met. {lead_in} Emer to get the folio.").content

    assert list_block_texts(content) == ["Discussion", "We met.", "Emer to get the folio."]


@pytest.mark.parametrize("statement", ["Liability is agreed", "The talks are moving forward"])
def test_a_statement_before_an_action_keeps_its_last_word(statement):
    content = draft_one(f"Attendance note in Nguyen. {statement}, Emer to get the folio.").content

    assert list_block_texts(content, "paragraph") == [f"{statement}."]


def test_what_it_was_agreed_that_someone_would_do_is_an_action():
    actions = list_actions("Attendance note in Nguyen. We met. We left it that Emer would write to the bank.")

    assert actions == ["Emer would write to the bank."]


@pytest.mark.parametrize(
    ("sentence", "is_action"),
    [("She also needs to ring the garage.", True), ("She will also give evidence.", False)],
)
def test_a_further_task_for_the_same_person_is_an_action(sentence, is_action):
    actions = list_actions(f"Attendance note in Nguyen. We met. Emer will get the folio. {sentence}")

    assert (sentence in actions) is is_action


def test_a_note_that_mentions_billing_a_sum_is_flagged():
    content = draft_one("Note on Nguyen. It went well. My fee was €800.").content

    assert list_flag_codes(content) == ["uncertain_amount"]


@pytest.mark.parametrize(
    ("sentence", "expected_date"),
    [
        ("Write today asking for the records within 14 days.", date(2026, 11, 10)),
        ("Write by 30 November requesting the records within 7 days.", date(2026, 11, 30)),
        ("Send the draft this week, Thursday at the latest.", date(2026, 11, 12)),
        ("Ring Emer tomorrow and ask for the report. No, Friday will do.", date(2026, 11, 13)),
    ],
)
def test_an_action_with_two_dates_is_due_on_its_own(sentence, expected_date):
    blocks = draft_one(f"Note on Nguyen. {sentence}").content.body.blocks

    assert [block.due_date for block in blocks] == [expected_date]


@pytest.mark.parametrize(
    ("sentence", "expected_count"),
    [
        ("The builder promised to finish within six weeks.", 0),
        ("The garage had agreed to fix it within 14 days.", 0),
        ("She paid a deposit and the builder promised he would finish within six weeks.", 0),
        ("The hospital agreed to send the records within 14 days.", 1),
        ("The prosecution agreed to review the charge within 14 days.", 1),
        ("Emer promised to finish within six weeks.", 1),
    ],
)
def test_a_past_promise_is_an_action_only_in_the_proceedings(sentence, expected_count):
    assert len(list_actions(f"Note on Nguyen. {sentence}")) == expected_count
