import pytest

from tests.support.dictation import draft_fee_note, list_flag_codes, list_nets


def list_amount_quotes(content):
    return [flag.quote for flag in content.review_flags if flag.code == "uncertain_amount"]


@pytest.mark.parametrize(
    "story",
    [
        "The jury were out eleven hours.",
        "The company has forty staff and two hundred creditors.",
        "He's the man who fell twelve feet.",
        "It's twenty past six.",
        "The judge rose at five to eleven.",
        "I'm on the 17.35 to Galway.",
        "I'm in court in half an hour.",
        "She holds 35% and has asked me twice.",
    ],
)
def test_a_narrative_count_or_time_is_neither_charged_nor_flagged(story):
    content = draft_fee_note(f"{story} Motion €400. Drafting 2h.")

    assert list_nets(content) == ["400.00", "600.00"]
    assert "uncertain_amount" not in list_flag_codes(content)


@pytest.mark.parametrize(
    ("story", "expected_quote"),
    [
        ("They were looking for €38,000.", "€38,000"),
        ("They're 40k apart.", "€40,000"),
        ("The flat cost €340,000.", "€340,000"),
        ("It settled on the steps for sixty five grand.", "€65,000"),
        ("He was earning €45 an hour.", "€45 an hour"),
        ("Advice on €250k Part 36 offer,", "€250,000"),
    ],
)
def test_a_sum_that_no_line_uses_is_flagged_and_not_charged(story, expected_quote):
    content = draft_fee_note(f"{story} Motion €400.")

    assert list_nets(content) == ["400.00"]
    assert list_amount_quotes(content) == [expected_quote]


@pytest.mark.parametrize(
    "text",
    [
        "The client came in for two hours.",
        "Then the accounts. They took three hours.",
        "The engineer was an hour.",
        "I stayed two hours late to finish the accounts.",
        "2h community care plan.",
        "Debt recovery €300.",
        "They're paying €7,500.",
        "They offered €6,000 for the brief.",
        "They wanted €40 for the map.",
        "The engineer charged €2,000 for his report.",
        "The train took three hours.",
        "The consultation, which was cancelled, two hours.",
        "The trial is listed for two hours.",
        "Consultation all morning.",
        "Opinion 2025.",
        "These are all inclusive.",
    ],
)
def test_narrative_that_could_bear_on_the_fees_is_flagged(text):
    assert "uncertain_amount" in list_flag_codes(draft_fee_note(f"{text} Motion €400."))


@pytest.mark.parametrize(
    ("text", "expected_net"),
    [
        ("she was delighted vouching the accounts three hours", "900.00"),
        ("I've got six hours on the accounts.", "1800.00"),
        ("I paid forty for the map.", "40.00"),
    ],
)
def test_a_fee_that_resembles_narrative_is_charged(text, expected_net):
    assert list_nets(draft_fee_note(text)) == [expected_net]


@pytest.mark.parametrize(
    "ending",
    [
        "Drop it in to her when it's done.",
        "Leave it out for me.",
        "Don't bill it yet.",
        "I won't waive it.",
        "Should I waive that?",
        "That's not pro bono.",
        "We might lose the motion.",
        "No charge for the other consultation.",
        "It was only a call, so don't charge for it.",
    ],
)
def test_a_doubtful_waiver_removes_no_line_and_is_flagged(ending):
    content = draft_fee_note(f"Motion €400. Consultation 1h. {ending}")

    assert list_nets(content) == ["400.00", "300.00"]
    assert "uncertain_amount" in list_flag_codes(content)


@pytest.mark.parametrize(
    "text",
    [
        "Motion €400. The skeleton took me four hours. I'm not charging for the mention, so leave that out.",
        "Motion €400. I did a note on interest as well, but don't bill it. Skeleton 4h.",
        "motion four hundred letter to the bank no charge leave it off and skeleton four hours",
    ],
)
def test_a_waiver_of_unpriced_work_changes_nothing(text):
    content = draft_fee_note(text)

    assert list_nets(content) == ["400.00", "1200.00"]
    assert content.review_flags == []


def test_a_likely_waiver_is_applied_and_its_flag_quotes_the_removed_line():
    content = draft_fee_note("Motion €400. Chronology 2h, but that was my devil's job, so take it out.")

    (flag,) = content.review_flags
    assert list_nets(content) == ["400.00"]
    assert (flag.code, flag.quote.split(",")[0]) == ("uncertain_amount", "Chronology 2h")


@pytest.mark.parametrize(
    "remark", ["God help me", "no panic on it", "I forgot last time", "I'm off to lunch"]
)
def test_small_talk_beside_a_figure_raises_no_amount_flag(remark):
    assert list_amount_quotes(draft_fee_note(f"Motion €400, {remark}.")) == []


def test_an_amount_flag_quotes_only_the_doubtful_words():
    assert list_amount_quotes(draft_fee_note("motion four hundred euro halve that")) == ["halve that"]


def test_one_flag_quotes_a_whole_stretch_of_small_talk():
    small_talk = "The weather was awful, and the lift broke. The landlord was furious"

    content = draft_fee_note(f"Motion €400. {small_talk}. Drafting 2h.")

    assert [flag.quote for flag in content.review_flags] == [small_talk]


def test_the_words_around_an_applied_rate_are_not_flagged_as_omitted():
    assert draft_fee_note("Marcus has approved €360 an hour. Drafting 2h.").review_flags == []


def test_a_courtesy_does_not_separate_an_item_from_its_vat_treatment():
    content = draft_fee_note("Opinion €500. As outlay please, courier €20.")

    assert [line.vat_applies for line in content.fee_lines] == [True, False]


@pytest.mark.parametrize(
    ("text", "expected_quote"),
    [
        ("Going through the change requests, 2h.", "Going through the change requests"),
        ("Motion €400. Nothing for the lunch.", "Nothing for the lunch"),
    ],
)
def test_an_amount_flag_quotes_the_whole_clause(text, expected_quote):
    assert list_amount_quotes(draft_fee_note(text)) == [expected_quote]


def test_an_amount_flag_for_a_one_word_clause_quotes_the_sentence():
    content = draft_fee_note("Motion €400. Travel 4h. No, I said I'd waive the travel.")

    assert list_amount_quotes(content) == ["No, I said I'd waive the travel"]


def test_adjacent_doubtful_clauses_share_one_flag():
    content = draft_fee_note("Reading 8h at €150. No, that's the old rate. It's €165 now.")

    assert list_amount_quotes(content) == ["No, that's the old rate. It's €165 now"]


def test_a_quote_from_unpunctuated_text_is_bounded():
    description = "reading the change requests" + " and the papers" * 15

    (quote,) = list_amount_quotes(draft_fee_note(f"{description} two hours"))

    assert quote == "reading the change requests" + " and the papers" * 3
