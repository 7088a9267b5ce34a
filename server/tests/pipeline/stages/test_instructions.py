import pytest

from backsheet.core.enums import DocumentType
from tests.support.dictation import draft_all, draft_one, get_matter, list_block_texts


@pytest.mark.parametrize(
    ("text", "expected_instruction"),
    [
        ("Email to Fergal re Kinsella. The trial is off.", "Email to Fergal re Kinsella"),
        ("The trial is off. Send that as an email to Fergal.", "Send that as an email to Fergal"),
        ("whizz an email over to fergal the trial is off", "whizz an email over to fergal"),
        ("Write an email to Fergal saying the trial is off.", "Write an email to Fergal"),
        ("Can you tell Fergal that the trial is off?", "Can you tell Fergal"),
    ],
)
def test_the_instruction_is_kept_apart_from_the_content(text, expected_instruction):
    draft = draft_one(text)

    assert (draft.type, draft.instruction) == ("email", expected_instruction)
    assert list_block_texts(draft.content) == ["The trial is off."]


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("Dear Fergal, the trial is off. Yours sincerely.", "letter"),
        ("Hi Fergal, the trial is off.", "email"),
        ("Advice on proofs, two hours. Consultation, one hour.", "fee_note"),
        ("Consultation with Darren Kinsella. I advised a plea.", "attendance_note"),
        ("I am asked to advise on the warrant. In my opinion it is bad.", "brief"),
        ("The warrant has the wrong address.", "note"),
        ("Draft the opinion in Kinsella by Friday.", "note"),
    ],
)
def test_the_type_is_inferred_when_no_document_is_asked_for(text, expected_type):
    assert draft_one(text).type == expected_type


def test_the_type_hint_wins_over_the_instruction():
    draft = draft_one("Email to Fergal. The trial is off.", hint_type=DocumentType.LETTER)

    assert draft.type == "letter"


def test_the_chosen_matter_wins_over_the_named_one():
    matter = get_matter("FEN/2026/015")

    assert draft_one("Note on Kinsella. The trial is off.", chosen_matter_id=matter.id).matter_id == matter.id


@pytest.mark.parametrize(
    "text",
    [
        "Note on Kinsella. Ring Fergal by Friday. Then a letter to the client. Then close the file.",
        "Email to Fergal. The trial is off. I will send a fee note next week.",
        "Letter to Fergal. Dear Fergal, we won. Also, a fee note for €750 is enclosed. Yours sincerely.",
        "Note on Kinsella. Email Fergal and ask him for the order. Then send a fee note by Friday.",
    ],
)
def test_a_passing_mention_of_a_document_splits_nothing(text):
    assert len(draft_all(text)) == 1


def test_the_segments_of_several_documents_cover_the_whole_transcript():
    parts = [
        "Attendance note in Kinsella. Bail was granted. ",
        "Then a letter to Fergal. Bail was granted this morning. ",
        "And mark my fee, fifteen hundred.",
    ]
    text = "".join(parts)

    assert [text[draft.segment_span.start : draft.segment_span.end] for draft in draft_all(text)] == parts


def test_talk_to_the_typist_is_left_out_at_both_ends():
    text = "Pop this on the Kinsella file, Maureen. He will not go. That's the end of that one, Maureen."

    assert list_block_texts(draft_one(text).content) == ["He will not go."]
