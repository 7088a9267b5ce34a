import pytest

from tests.support.dictation import draft_all, draft_one, list_block_texts, list_flag_codes, normalize_text


def draft_note(text):
    return draft_one(f"Note on Nguyen. We met. {text}").content


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "It urges therapy but is vague, no, scratch that, but gives no dates.",
            "It urges therapy but gives no dates.",
        ),
        (
            "He farms, and the point is absurd. No, take that out, put, is weak.",
            "He farms, and the point is weak.",
        ),
        ("The offer of €40,000 is derisory, scratch that, is too low.", "The offer of €40,000 is too low."),
        ("He was late. That's outrageous, scratch that, that's a pity.", "He was late. That's a pity."),
        (
            "He lied, scratch that, he erred and it's too late to appeal.",
            "He erred and it's too late to appeal.",
        ),
        ("We can appeal, scratch that, it's too late to appeal.", "It's too late to appeal."),
        ("He will never work. Well, no, that's too strong, say instead, he may not.", "He may not."),
        ("He was very rude. Oh, scratch that. He left.", "He left."),
        ("They were mean. Scratch that. No offer was made.", "No offer was made."),
        ("It is low and it is rude. Actually, lose that sentence. He refuses.", "He refuses."),
    ],
)
def test_a_clear_retraction_removes_only_the_retracted_words_and_raises_no_flag(text, expected):
    content = draft_note(text)

    assert (list_block_texts(content), content.review_flags) == ([f"We met. {expected}"], [])


@pytest.mark.parametrize(
    ("text", "removed_text"),
    [
        ("He found that the floor was lethal, scratch that, very slippery.", "lethal"),
        ("She fell on the stairs in a drunken state, scratch that, after a party.", "in a drunken state"),
        ("She signed it unread, which was stupid, scratch that.", "which was stupid"),
        ("He inspected it and he was useless, scratch that, he is retiring.", "and he was useless"),
        ("He inspected it and he was useless. Scratch that.", "He inspected it and he was useless"),
        ("We will lose. That's a bit bald, scratch that.", "We will lose. That's a bit bald"),
    ],
)
def test_a_retraction_of_guessed_extent_is_flagged_with_the_removed_words(text, removed_text):
    (flag,) = draft_note(text).review_flags

    assert flag.message.startswith(f"“{removed_text}” was taken out")


def test_a_retracted_sum_that_nothing_replaces_is_flagged_as_an_amount():
    content = draft_note("They offered €40,000. Scratch that. He is unwell.")

    assert list_flag_codes(content) == ["uncertain_amount"]


def test_a_second_retraction_keeps_the_flag_of_the_first():
    content = draft_note("He lied. They offered €5,000. Scratch that. Scratch that. He erred.")

    assert any("€5,000" in flag.message for flag in content.review_flags)


def test_a_retraction_at_the_end_of_a_document_is_flagged_in_that_document():
    fee_note, email = draft_all(
        "Fee note for Nguyen. Opinion €500. Travel two hours. Scratch that. "
        "Email to Orla on Nguyen. Dear Orla, the opinion is attached."
    )

    assert list_flag_codes(fee_note.content) == ["uncertain_amount"]
    assert "uncertain_amount" not in list_flag_codes(email.content)


def test_a_retraction_keeps_the_instruction_before_it():
    draft = draft_one("nguyen and acme fee note inspection of the books five hours delete that motion €800")

    assert [line.description for line in draft.content.fee_lines] == ["Motion"]


@pytest.mark.parametrize(
    "cue",
    [
        "Actually, cut that.",
        "You'd better not put that in.",
        "No, take that sentence out.",
        "No, put instead,",
    ],
)
def test_a_direction_to_omit_a_sentence_retracts_it(cue):
    assert normalize_text(f"We met. He was rude. {cue} He left early.") == "We met. He left early."
