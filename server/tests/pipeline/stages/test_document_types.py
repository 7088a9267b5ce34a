from datetime import date

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.style import DateFormat, StyleRules
from tests.support.dictation import draft_one, list_block_texts, list_flag_codes


@pytest.mark.parametrize(
    ("addressee", "expected_name"),
    [
        ("Emer", "Emer Costigan"),
        ("my instructing solicitor", "Emer Costigan"),
        ("the client", "Linh Nguyen"),
        ("the other side", "Barry Stapleton"),
    ],
)
def test_a_recipient_comes_from_the_matters_contacts(addressee, expected_name):
    (recipient,) = draft_one(f"Letter to {addressee} in Nguyen. The lease is signed.").content.body.recipients

    assert recipient.name == expected_name
    assert recipient.email


def test_someone_who_only_shares_a_contacts_given_name_gets_no_address():
    content = draft_one("Letter to Emer Walsh in Nguyen. The lease is signed.").content

    assert content.body.recipients[0].email is None
    assert list_flag_codes(content) == ["uncertain_recipient"]


@pytest.mark.parametrize(
    ("salutation", "expected_closing"),
    [
        ("Dear Emer", "Yours sincerely"),
        ("Dear Sirs", "Yours faithfully"),
        ("A Chara", "Is mise, le meas"),
    ],
)
def test_the_closing_matches_the_salutation(salutation, expected_closing):
    body = draft_one(f"Letter to Emer in Nguyen. {salutation}, the lease is signed.").content.body

    assert (body.salutation, body.closing) == (salutation, expected_closing)


def test_markings_and_copies_leave_the_body():
    body = draft_one(
        "Letter to Barry in Nguyen. Mark it without prejudice save as to costs. "
        "Dear Barry, we offer €9,500. Copy to Emer."
    ).content.body

    assert body.markings == ["Without prejudice save as to costs"]
    assert [recipient.name for recipient in body.copy_recipients] == ["Emer Costigan"]
    assert [block.text for block in body.blocks] == ["We offer €9,500."]


def test_a_request_in_a_letter_is_its_body_and_is_not_answered():
    content = draft_one("Letter to Ms Tierney. Please list the three leading cases on delay.").content

    assert list_block_texts(content) == ["Please list the three leading cases on delay."]


def test_reported_speech_is_addressed_to_the_reader():
    content = draft_one("Ask Emer if she has the lease and tell her that I am away").content

    assert list_block_texts(content) == ["Please let me know whether you have the lease. I am away."]


def test_dates_in_the_body_follow_the_house_style():
    style_rules = {DocumentType.LETTER: StyleRules(date_format=DateFormat.ORDINAL)}

    content = draft_one("Letter to Emer in Nguyen. It is on 3/2/2027.", style_rules=style_rules).content

    assert list_block_texts(content) == ["It is on 3rd February 2027."]


def test_a_brief_has_a_title_headings_and_numbered_paragraphs():
    body = draft_one(
        "opinion on quantum in nguyen heading the facts the flue leaks full stop new paragraph it is old"
    ).content.body

    assert body.title == "Opinion on Quantum"
    assert [(block.type, block.text) for block in body.blocks] == [
        ("heading", "The facts"),
        ("numbered_paragraph", "The flue leaks."),
        ("numbered_paragraph", "It is old."),
    ]


def test_an_attendance_note_lists_those_present_but_not_the_judge_or_the_absent():
    text = "Attendance note, Nguyen. Judge Walsh, Emer and the client were present. Barry did not attend."

    assert list_block_texts(draft_one(text).content, "attendee") == ["Emer Costigan", "Linh Nguyen"]


def test_an_attendance_note_leaves_out_an_empty_section():
    content = draft_one("Attendance note in Nguyen. I advised her to settle.").content

    assert list_block_texts(content) == ["Advice", "I advised her to settle."]


def test_a_long_notes_summary_is_made_of_its_own_sentences():
    sentences = [
        "The renunciation is undated and unwitnessed.",
        "It looks odd.",
        "The landlord claims €18,600.",
        "That seems high.",
    ]

    content = draft_one("Note on Nguyen. " + " ".join(sentences)).content

    assert list_block_texts(content, "summary") == [f"{sentences[0]} {sentences[2]}"]


@pytest.mark.parametrize(
    ("deadline", "expected"),
    [
        ("by Friday", date(2026, 11, 13)),
        ("by Tuesday", date(2026, 11, 17)),
        ("by Friday week", date(2026, 11, 20)),
        ("tmrw", date(2026, 11, 11)),
        ("within 14 days", date(2026, 11, 24)),
        ("within five working days", date(2026, 11, 17)),
        ("by 8 Jan", date(2027, 1, 8)),
        ("by the 3rd", date(2026, 12, 3)),
        ("by the end of the month", date(2026, 11, 30)),
        ("within 14 days of service on 2 November", date(2026, 11, 16)),
        ("seven days before the trial on the 12th of March", date(2027, 3, 5)),
        ("of the 3rd of November", None),
    ],
)
def test_an_action_is_due_on_the_dictated_day(deadline, expected):
    (action,) = draft_one(f"Note on Nguyen. Serve the notice {deadline}.").content.body.blocks

    assert (action.type, action.due_date) == ("action", expected)


def test_a_deadline_from_an_undated_event_stays_undated_and_is_flagged():
    content = draft_one("Note on Nguyen. Serve the notice 14 days from service.").content

    assert content.body.blocks[0].due_date is None
    assert list_flag_codes(content) == ["uncertain_date"]


@pytest.mark.parametrize(
    "sentence",
    [
        "The landlord must prove the breach.",
        "Draft judgment came in today.",
        "Emer will be away in December.",
        "I should have spotted it earlier.",
        "They will take €9,000 if paid by Friday.",
    ],
)
def test_a_statement_is_not_an_action(sentence):
    assert list_block_texts(draft_one(f"Note on Nguyen. {sentence}").content, "action") == []
