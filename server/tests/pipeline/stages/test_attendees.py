import pytest

from tests.support.dictation import draft_one, list_block_texts


def list_attendees(text):
    blocks = draft_one(f"Attendance note in Nguyen. We met at ten. {text}").content.body.blocks
    return [block for block in blocks if block.type == "attendee"]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("Stuart Hanna instructed.", ["Stuart Hanna"]),
        ("The husband, Tom Burke, was in person.", ["Tom Burke"]),
        ("Mediator: Gordon Pell.", ["Gordon Pell"]),
        ("Tom Burke was produced on the link.", ["Tom Burke"]),
        ("Cllr Brenda Whiteley attended at Hatton Cross.", ["Cllr Brenda Whiteley"]),
        ("Present: Okafor, Brannigan.", ["Okafor", "Brannigan"]),
        ("present were tom baker and peter green", ["Tom Baker", "Peter Green"]),
        ("with me and thaddeus quill appeared for the bank", ["Thaddeus Quill"]),
        ("Ms Daly was there. So was Dr Okafor.", ["Ms Daly", "Dr Okafor"]),
        ("Present were Mr Lohan, who said little, and Ms Daly.", ["Mr Lohan", "Ms Daly"]),
        ("Present: Anne-Marie van der Berg.", ["Anne-Marie van der Berg"]),
        ("Present: Tom Burke (Ann Daly on leave).", ["Tom Burke"]),
        ("Out at Ann Daly's house with herself and Tom Burke.", ["Ann Daly", "Tom Burke"]),
    ],
)
def test_everyone_who_was_there_is_an_attendee(text, expected_names):
    assert [attendee.text for attendee in list_attendees(text)] == expected_names


@pytest.mark.parametrize(
    "text",
    [
        "She says that Tom Burke and Ann Daly saw the fall.",
        "She had a row with Tom Burke last year.",
        "It is clear that Tom Burke met Ann Daly.",
        "The returns were filed with the accounts and later checked by Ms Daly.",
        "She attended Dr Walsh in May.",
        "Neither Tom Burke nor Ann Daly attended.",
        "Apologies: Tom Burke and Ann Daly.",
        "Tom Burke and Ann Daly could not come.",
        "Ann Daly (not present) has the file.",
    ],
)
def test_someone_who_is_absent_or_only_mentioned_is_not_an_attendee(text):
    assert list_attendees(text) == []


@pytest.mark.parametrize(
    ("text", "expected_details"),
    [
        ("Hearing on 4 November before Judge Walsh.", ["4 November 2026", "Judge Walsh"]),
        ("We discussed what Judge Walsh had held.", []),
        ("Accident on 4 November at the depot.", []),
        ("Served on 4 November.", []),
        ("Consultation about the fall on 4 November.", []),
    ],
)
def test_only_the_date_and_judge_of_the_attendance_are_details(text, expected_details):
    content = draft_one(f"Attendance note in Nguyen. {text}").content

    assert list_block_texts(content, "detail") == expected_details


@pytest.mark.parametrize(
    ("text", "expected_paragraph"),
    [
        ("In the room: Tom Burke (MD), Ann Daly. It is unpaid.", "It is unpaid."),
        ("Tom Burke, Ann Daly (foreman) present. It is unpaid.", "It is unpaid."),
        ("Around the table were Tom Burke and Ann Daly. It is unpaid.", "It is unpaid."),
        (
            "consultation in cloverhill those attending were tom burke and ann daly",
            "Consultation in Cloverhill.",
        ),
        ("i met tom burke ann daly and peter walsh", "I met Tom Burke, Ann Daly and Peter Walsh."),
        ("In court: Tom Burke, who was late.", "In court: Tom Burke, who was late."),
    ],
)
def test_names_stay_in_the_narrative_only_where_it_says_more_about_them(text, expected_paragraph):
    content = draft_one(f"attendance note in nguyen full stop {text}").content

    assert list_block_texts(content, "paragraph") == [expected_paragraph]


def test_a_role_keeps_its_possessive():
    attendees = list_attendees("Present was her husband's sister Breda Galvin.")

    assert [attendee.label for attendee in attendees] == ["husband's sister"]


def test_a_role_between_two_names_is_given_to_neither():
    attendees = list_attendees("present kevin arkins our engineer ann daly")

    assert [attendee.label for attendee in attendees] == ["", ""]
