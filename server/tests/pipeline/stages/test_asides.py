import pytest

from tests.support.dictation import draft_one, list_block_texts, list_flag_codes

CONTENT = "The warrant is bad."


@pytest.mark.parametrize(
    "template",
    [
        "Pop this on the Kinsella file, Maureen. {} That's the end of that one, Maureen.",
        "I'm in the car, so this is only a memo for my own use on Kinsella. {}",
        "Keep this with the Kinsella papers. {}",
        "{} Stick that on the Kinsella file.",
        "Note on Kinsella, nothing to type up formally. {}",
        "Opinion of counsel, Assumpta, in the matter of Kinsella, wide margins. {}",
        "Let's try and get the Kinsella skeleton done. {}",
        "{} I nearly forgot, this is an advice in Kinsella.",
        "Opinion in Kinsella. {} Usual numbering and my name at the bottom.",
        "Opinion in Kinsella. {} Get that out to Fergal today.",
        "Opinion in Kinsella. {} End of opinion, thanks, Roberta.",
        "Email to the Commercial Court registrar's office, no particular case: {}",
        "Letter, Fergal Dunphy, Kinsella. {} Usual sign-off.",
        "{} As you'll have gathered this is an opinion in Kinsella.",
        "{} Incidentally this is an opinion in Kinsella.",
        "Opinion in Kinsella. {} That's to be engrossed as an opinion.",
        "Note on Kinsella, nothing to be sent to anybody. {}",
        "Note on Kinsella. I'm walking down the quays, so apologies for the wind. {}",
        "Letter to Fergal on Kinsella. Use the good paper. {}",
        "Email Fergal on Kinsella. {} Thanks a million.",
    ],
)
def test_words_said_to_the_typist_are_left_out(template):
    assert list_block_texts(draft_one(template.format(CONTENT)).content) == [CONTENT]


@pytest.mark.parametrize(
    ("instruction", "sentence"),
    [
        ("Note on Kinsella", "Get that file"),
        ("Note on Kinsella", "Hold on to the originals"),
        ("Note on Kinsella", "Nothing on the system"),
        ("Note on Kinsella", "The guard refused to note that down"),
        ("Attendance note in Kinsella", "It's not set up yet"),
        ("Attendance note in Kinsella", "That was Mary"),
        ("Letter to Fergal", "Please sign it in the presence of a solicitor"),
        ("Letter to Fergal", "Please tidy it up and serve it"),
        ("Email Fergal", "Let me check with the client"),
        ("Email Fergal", "Don't send it until I've seen it"),
        ("Email Fergal", "Please send it to Miriam by email"),
        ("Opinion in Kinsella", "Paragraph 32, the last of them, is wrong"),
        ("Attendance note in Kinsella", "There is a manuscript note on the attendance note, in red"),
        ("Opinion in Kinsella", "In its written submissions, the State relies on consent"),
        ("Opinion in Kinsella", "Send it to the landlord by registered post"),
    ],
)
def test_content_that_resembles_an_aside_is_kept(instruction, sentence):
    draft = draft_one(f"{instruction}. {CONTENT} {sentence}.")

    assert sentence in " ".join(list_block_texts(draft.content))


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Attendance note Kinsella, not ready. Adjourned to Friday.", "Not ready"),
        ("email fergal re kinsella back in court on monday", "Back in court"),
        ("note on file KIN/2026/032 lodge the submissions", "Lodge the submissions"),
        ("phone attendance darren kinsella and fergal dunphy he will plead", "Darren Kinsella"),
        (
            "advice in kinsella numbered paragraphs please the accused was searched",
            "The accused was searched",
        ),
        ("Email to Fergal on Kinsella, not guilty on all counts. I will ring you later.", "Not guilty"),
        ("Email Fergal re Kinsella. Bail refused. Fergal, can you ring the surety?", "Bail refused"),
        ("Ask Orla for the records in Adeyemi.", "the records"),
        ("Letter to Fergal. I have their reply. It begins Dear Mr Kinsella and has no date.", "their reply"),
    ],
)
def test_the_instruction_stops_before_the_content(text, expected_words):
    assert expected_words in " ".join(list_block_texts(draft_one(text).content))


@pytest.mark.parametrize(
    "sentence",
    ["They married on 2 June 2001.", "The roof leaked for three winters.", "They arrested the wrong man."],
)
def test_a_fact_before_the_instruction_is_kept(sentence):
    draft = draft_one(f"{sentence} This is an opinion in Kinsella. {CONTENT} {CONTENT} {CONTENT}")

    assert list_block_texts(draft.content)[0].startswith(sentence)


@pytest.mark.parametrize(
    "template",
    [
        "Opinion in Kinsella. Centre that and underline it. {}",
        "Opinion in Kinsella. Excuse my voice. {}",
        "Opinion in Kinsella. {} Nice big font and double spacing, please.",
        "Note on Kinsella so I don't lose it. {}",
        "note on kinsella before i lose signal the warrant is bad",
        "opinion in kinsella capitals for the title the warrant is bad",
    ],
)
def test_unlisted_small_talk_is_left_out_with_a_flag(template):
    content = draft_one(template.format(CONTENT)).content

    assert (list_block_texts(content), list_flag_codes(content)) == ([CONTENT], ["omitted_content"])


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Note on Kinsella. I'm worried about the car. Get it inspected.", "worried about the car"),
        ("Note on Kinsella. Fix the pagination.", "Fix the pagination"),
        ("Note on Kinsella. Before I go home, ring Fergal.", "I go home"),
        ("Note to self. I'm on the early flight. Bring the robes.", "early flight"),
        ("Opinion in Nguyen. The clause is on the front. It is in bold capitals.", "bold capitals"),
        ("Opinion in Nguyen. Low margins, and a poor summer, closed the shop.", "Low margins"),
        ("opinion in nguyen the headings in the lease do not affect its construction", "The headings"),
    ],
)
def test_content_in_the_vocabulary_of_small_talk_is_kept(text, expected_words):
    assert expected_words in " ".join(list_block_texts(draft_one(text).content))
