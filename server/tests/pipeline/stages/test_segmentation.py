import pytest

from tests.support.dictation import PRACTICE, draft_all

KINSELLA, NGUYEN = "KIN/2026/032", "NGU/2026/030"
ATTENDANCE_NOTE = "Attendance note in Kinsella. Bail was granted."
EMAIL = "Email to Fergal on Kinsella. The trial is off."
FEE_NOTE = "Fee note in Kinsella. Motion, €400."
LETTER = "Letter to Fergal in Kinsella. Dear Fergal, we won. Yours sincerely."
NOTE = "Note on Kinsella. Ring Fergal by Friday."
OPINION = "Opinion in Kinsella. The warrant is bad."


@pytest.mark.parametrize(
    ("first_text", "second_text", "expected_type", "expected_reference"),
    [
        (ATTENDANCE_NOTE, "Then a letter to Fergal. Bail was granted this morning.", "letter", KINSELLA),
        (ATTENDANCE_NOTE, "And mark my fee, fifteen hundred.", "fee_note", KINSELLA),
        (ATTENDANCE_NOTE, "I'll need a fee note too, €150 for the hearing.", "fee_note", KINSELLA),
        (ATTENDANCE_NOTE, "Email Fergal. Fergal, we need a surety.", "email", KINSELLA),
        (ATTENDANCE_NOTE, "Email to Fergal. Please find a surety.", "email", KINSELLA),
        (f"{NOTE} End of note.", "Email Fergal and say we need the logs.", "email", KINSELLA),
        (OPINION, "That took me three hours, so raise a fee note for it.", "fee_note", KINSELLA),
        (FEE_NOTE, "Nguyen, consultation, one hour.", "fee_note", NGUYEN),
        (FEE_NOTE, "Same again for Nguyen, mention, €250.", "fee_note", NGUYEN),
        (FEE_NOTE, "Then tell Fergal it's on its way.", "email", KINSELLA),
        (LETTER, "The second is in Nguyen. Dear Emer, we lost. Yours sincerely.", "letter", NGUYEN),
        (LETTER, "Moving on to Nguyen, drop Emer a line to say we lost.", "email", NGUYEN),
        (EMAIL, "Another one to Emer, on Nguyen. Emer, we lost.", "email", NGUYEN),
        ("Tell Fergal that Kinsella is off.", "And tell Emer that Nguyen is on.", "email", NGUYEN),
        (FEE_NOTE, "And a note to myself, nothing to do with Kinsella, tax the car.", "note", None),
        (FEE_NOTE, "Then an email to Emer. Emer, the lease is attached.", "email", None),
    ],
)
def test_a_further_document_gets_its_own_draft(first_text, second_text, expected_type, expected_reference):
    text = f"{first_text} {second_text}"

    first, second = draft_all(text)

    assert text[first.segment_span.start : first.segment_span.end] == f"{first_text} "
    assert text[second.segment_span.start : second.segment_span.end] == second_text
    assert (second.type, PRACTICE.get_reference(second.matter_id)) == (expected_type, expected_reference)


@pytest.mark.parametrize(
    "text",
    [
        f"{NOTE} Then a letter to the client. Then close the file.",
        f"{NOTE} Email Fergal and ask him for the order. Then send a fee note by Friday.",
        f"{EMAIL} I will send a fee note next week.",
        f"{EMAIL} Many thanks. Ask Miriam for the maps. Note that we need three.",
        f"{LETTER} PS, my fee for the mention is €200.",
        f"{LETTER} Enclosures, fee note for €750 and the opinion.",
        f"{OPINION} The next note to which I refer is of the meeting in March.",
        f"{FEE_NOTE} Reading the Nguyen transcript, one hour.",
        f"{OPINION} The first is a letter to the council. The second is an email to Fergal asking him to go.",
        "Letter to Fergal. Dear Fergal, we won. Also, a fee note for €750 is enclosed. Yours sincerely.",
        "Dear Fergal, the Kinsella trial is off. Yours sincerely. Letter to Fergal, and it can go tomorrow.",
        f"Hi Bev, hope you had a good weekend at the races, thanks. {ATTENDANCE_NOTE}",
    ],
)
def test_a_passing_mention_of_a_document_splits_nothing(text):
    assert len(draft_all(text)) == 1
