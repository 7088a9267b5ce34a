import pytest

from tests.support.dictation import draft_one, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("they offered €42,000, sorry, €45,000 plus costs", "they offered €45,000 plus costs"),
        ("a delay of fourteen months sorry sixteen months", "a delay of sixteen months"),
        ("serve it by tuesday no wait by monday", "serve it by Monday"),
        ("on the 12th of January, sorry, the 14th", "on 14 January"),
        ("it took three hours, no, it ran over, call it four", "it took four hours"),
        ("in the Circuit Court, sorry, High Court", "in the High Court"),
        ("I put it at sixty, no, let us say fifty-five per cent.", "I put it at 55%."),
        ("I put it at 60%, sorry, 55.", "I put it at 55%."),
        ("Of the twelve, actually 50% were late.", "Of the twelve, actually 50% were late."),
        ("her left, no, right knee", "her right knee"),
        ("We met. She was furious. Scratch that. She was upset.", "We met. She was upset."),
        (
            "It is open, and I think it hopeless. Scratch that last bit, say, and I think it weak.",
            "It is open, and I think it weak.",
        ),
        ("It is on Tuesday, no, not Tuesday, Wednesday.", "It is on Wednesday."),
        ("It is on Tuesday, sorry, Wednesday, not Tuesday.", "It is on Wednesday."),
        ("Do it by Thursday. No, I'm in court Thursday. By the 24th of November.", "Do it by 24 November."),
        ("eighteen hundred euro hang on we said nineteen hundred", "€1,900"),
        ("They offered €40,000, excuse me, €45,000.", "They offered €45,000."),
        ("The loss is, hold on till I find it, €34,700.", "The loss is €34,700."),
        ("Mr Walsh, sorry, Mr Welsh, gave evidence.", "Mr Welsh gave evidence."),
        ("Yours faithfully. Sorry, sincerely.", "Yours sincerely."),
        ("We met. He lied. No, I can't say that. He erred.", "We met. He erred."),
        ("We met. It is disgraceful, scratch that, regrettable.", "We met. It is regrettable."),
        ("We met. He lied. He stole. Scratch that. Scratch that. He erred.", "We met. He erred."),
        ("It is on Tuesday, Wednesday I mean.", "It is on Wednesday."),
        ("They offered €5,000, €6,000 rather, at noon.", "They offered €6,000, at noon."),
        ("she broke her left wrist sorry her right wrist", "she broke her right wrist"),
        ("It is about three days, I'm sorry, four days.", "It is about four days."),
        ("They offer €20,000, sorry, I'm misreading, €25,000.", "They offer €25,000."),
        ("The rent is €36,000, no, go to €37,500.", "The rent is €37,500."),
        ("Are you free on Monday? Sorry, on Tuesday?", "Are you free on Tuesday?"),
        ("put back to the first sorry the eighth of march", "put back to 8 March"),
        ("They suggest it in January, forgive me, in February.", "They suggest it in February."),
        ("The offer of €18,000, sorry, €19,500, is too low.", "The offer of €19,500 is too low."),
        ("brief €5,000 no wait naomi beat me down to 4,750", "brief €4,750"),
        ("Motion €300, opinion €400, sorry, the motion was €350.", "Motion €350, opinion €400."),
        ("Say about €5,000 for it, no, hold on, about €5,750.", "Say about €5,750 for it."),
        ("it was it was never served", "it was never served"),
        ("I advised her, um, I advised her to wait", "I advised her to wait"),
    ],
)
def test_a_correction_replaces_only_the_corrected_words(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "There is actually no evidence of loss.",
        "there is actually no evidence of loss",
        "Was it Monday? No, Tuesday.",
        "Can you do Monday? Sorry, Tuesday is out.",
        "It is on Monday. I'm sorry, Tuesday was never offered.",
        "We lost the motion. Never mind.",
        "guidance note 2013 no 1 on anonymity",
        "We must wait no longer.",
        "The surgical correction failed.",
        "He had a scratch that became infected.",
        "They sold it for scrap that year.",
        "By the contract I mean the lease.",
        "She said, no, she had not seen the sign.",
        "We claimed €10,000, actually €8,000 was awarded.",
        "He paid €300. No €300 receipt was issued.",
        "Flat 2, No 14 Main Street.",
        "The hearing is Monday and I can make it Tuesday too.",
        "We could meet on Monday. Actually, Tuesday suits me too.",
        "The invoice says €500. That should be €550.",
        "The draft says 14 days. Change that to 21 days.",
        "The advice was €400. Sorry, I also did the reply, €600.",
        "Opinion €500. Sorry, no, the brief fee, it was €900.",
        "The advice was €400. Sorry, my mistake, I also did the reply, €600.",
        "They offered €5,000, actually Tom got it up to €6,000.",
        "Paragraph 4 is hearsay. Take that out.",
        "It is hopeless. Delete the last sentence of paragraph 3.",
        "If they plead fraud, strike that from the list.",
        "I sent the wrong draft. My apologies. The right one is attached.",
    ],
)
def test_prose_that_contains_a_cue_is_unchanged(text):
    assert normalize_text(text) == text


@pytest.mark.parametrize(
    ("text", "removed_text"),
    [
        ("He called them cranks. Delete that. It was heated.", "He called them cranks"),
        ("He broke his wrist, I mean ankle, in the fall.", "wrist"),
        ("They offer €9,000. Make it €12,000 and we have a deal.", "€9,000"),
        ("They offer €9,000, no, that is the old figure, €12,000.", "€9,000, no, that is the old figure"),
        ("He paid the agent and he left, sorry, he paid the owner.", "He paid the agent and he left"),
        ("He asked for the keys, no, he demanded them.", "He asked for the keys"),
    ],
)
def test_a_guessed_correction_is_flagged_with_the_removed_words(text, removed_text):
    (flag,) = draft_one(f"Note on Nguyen. We met. {text}").content.review_flags

    assert flag.message.startswith(f"“{removed_text}” was taken out")


@pytest.mark.parametrize(
    "correction",
    [
        "40 mins... actually 45 mins",
        "an hour, no, be fair, 45 minutes",
        "an hour, well, no, be honest, 45 minutes",
        "an hour. Sorry, no, I'm mixing it up with another day, that was 45 minutes",
        "an hour. Forgive me, I'm looking at the wrong email, it was 45 minutes",
    ],
)
def test_a_plain_correction_of_a_fee_raises_no_flag(correction):
    content = draft_one(f"Fee note for Nguyen. Telephone advice {correction}.").content

    assert content.review_flags == []


def test_never_mind_withdraws_the_fee_before_it_with_a_flag():
    content = draft_one("Fee note for Nguyen. Opinion €500. Travel 2h. Never mind.").content

    assert [line.description for line in content.fee_lines] == ["Opinion"]
    assert [flag.code for flag in content.review_flags] == ["uncertain_amount"]
