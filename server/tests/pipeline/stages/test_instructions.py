import pytest

from backsheet.core.enums import DocumentType
from tests.support.dictation import draft_one, get_matter, list_block_texts, list_flag_codes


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
        ("The fund has changed its servicing agent again.", "note"),
        ("The appeal is hopeless. I forgot to say, the document is an advice on appeal.", "brief"),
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
    ("text", "expected_type"),
    [
        ("Put through my fees on Kinsella. The opinion on the warrant, €750.", "fee_note"),
        ("Fergal has been asking for my fees. The defence took me three hours.", "fee_note"),
        ("I must get my fees in now. An opinion on ademption, €1,350. A call, one hour.", "fee_note"),
        ("Letter to Emer in Nguyen. My fees are €2,000 for the hearing and €500 for the motion.", "letter"),
        ("take this down as an attendance note kinsella he will plead", "attendance_note"),
        ("Fergal needs an email on Kinsella. The trial is off.", "email"),
        ("@Fergal (email) Kinsella: the trial is off.", "email"),
        ("Heads-up email for Fergal about Kinsella. The trial is off.", "email"),
        ("The trial is off. That should go to Fergal as a letter.", "letter"),
        ("Kinsella - defendant's written submissions\nThe warrant is bad.", "brief"),
        ("The applicant seeks certiorari. The warrant should be quashed.", "brief"),
        ("The defendant's submissions in Kinsella are weak. Read them again.", "note"),
        ("Fergal wants an opinion in Kinsella. I must get the papers first.", "note"),
        ("Note on Nguyen. Get the folio. Second, and this is urgent, write to the bank by Friday.", "note"),
        ("kinsella - f note - hearing €325", "fee_note"),
        ("Note for Kinsella. Motion, €400. Consultation, one hour.", "fee_note"),
        (
            "a letter of advice two hours at the ordinary rate would you send out the note for that",
            "fee_note",
        ),
        ("Note of today's mention in Kinsella. Adjourned to Friday.", "attendance_note"),
        ("Take this down for Fergal, a letter, in Kinsella. Dear Fergal, you won.", "letter"),
        ("email fees clerk: can you run an aged debt report?", "email"),
        ("The warrant in Kinsella is bad. Dress that up as a short advice.", "brief"),
        ("Note on Kinsella. The guard wrote two lines. That can be read as an opinion.", "note"),
    ],
)
def test_the_type_does_not_depend_on_a_set_form_of_words(text, expected_type):
    assert draft_one(text).type == expected_type


@pytest.mark.parametrize(
    "text",
    [
        "I'm owed for Kinsella. The replies took two hours, and the motion is €425.",
        "It's Kinsella I want billed, when you have a moment. Advice on proofs, two hours.",
        "Fergal has asked what he owes me. It's €900 for the bail application.",
        "Darren Kinsella should be charged two hours for drafting the grounds.",
        "Kinsella. The injunction, €3,500. Note of the hearing, half an hour. See that it's billed.",
    ],
)
def test_priced_work_with_a_word_of_billing_is_a_fee_note(text):
    assert draft_one(text).type == "fee_note"


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("The client owes the bank €40,000 and the hearing is on Monday.", "note"),
        ("The builder's invoice was €40,000 and the trial is in May.", "note"),
        (
            "Opinion in Nguyen. €18,600 is claimed for the rent review. The landlord charged too much.",
            "brief",
        ),
        ("Letter to Emer. €500 is due for the opinion. Please pay my fees.", "letter"),
        ("Hi Noreen, could you chase my fees? It's €500 for the opinion and €300 for the motion.", "email"),
    ],
)
def test_a_document_about_money_is_not_a_fee_note(text, expected_type):
    assert draft_one(text).type == expected_type


def test_a_pronoun_that_may_mean_the_recipient_is_flagged():
    draft = draft_one("Tell Emer that her Nguyen papers have arrived and that she should ring me.")

    assert list_flag_codes(draft.content) == ["uncertain_text"]


def test_a_dictated_section_name_is_a_heading():
    content = draft_one("Opinion in Kinsella. He was searched. Next section, the warrant. It is bad.").content

    assert (list_block_texts(content, "heading"), content.review_flags) == (["The warrant"], [])


def test_a_subject_ends_at_the_next_directive():
    draft = draft_one(
        "Email Emer in Nguyen, subject, joint inspection, mark it without prejudice. We accept."
    )

    assert draft.content.body.subject.endswith("Joint inspection")
    assert list_block_texts(draft.content) == ["We accept."]
