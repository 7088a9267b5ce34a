import pytest

from tests.support.dictation import draft_one, list_block_texts, list_flag_codes


@pytest.mark.parametrize(
    ("instruction", "expected_names"),
    [
        ("Email to Jill, sorry, wrong case, to Emer, on Nguyen", ["Emer Costigan"]),
        ("Email both Emer Costigan and Linh Nguyen", ["Emer Costigan", "Linh Nguyen"]),
        ("Email to Emer, Mrs Tobin, concerning Nguyen", ["Emer Costigan"]),
        ("Email to Linh Nguyen's accountant", ["Linh Nguyen's accountant"]),
        ("Email to Emer's new trainee in Nguyen", ["Emer's new trainee"]),
        ("Email to Emer's stand-in on Nguyen", ["Emer's stand-in"]),
        ("Email to Emer's opposite number in Nguyen", ["Emer's opposite number"]),
        ("Letter to the client's former solicitor in Nguyen", ["The client's former solicitor"]),
        ("Email Fergal, oh, wrong person, email Emer about Nguyen", ["Emer Costigan"]),
        ("Email Fergal. No, not Fergal. Email Emer about Nguyen", ["Emer Costigan"]),
        ("Email Emer about Nguyen. Actually send it to Barry instead", ["Barry Stapleton"]),
        ("Email Fergal. Wait, it's not his file. Send it to Emer Costigan, Nguyen", ["Emer Costigan"]),
        ("Nguyen email -> Emer Costigan, Barry Stapleton", ["Emer Costigan", "Barry Stapleton"]),
        ("Nguyen - letter direct to client, snail mail", ["Linh Nguyen"]),
        ("letter to colonel farquharson", ["Colonel Farquharson"]),
        ("letter to detective sergeant farquharson", ["Detective Sergeant Farquharson"]),
        ("Email on Nguyen\nTo - Barry Stapleton", ["Barry Stapleton"]),
        ("Letter on Nguyen for the attention of Barry", ["Barry Stapleton"]),
        ("Email on Nguyen, not to Emer, to the client", ["Linh Nguyen"]),
        ("Emer wants a letter to the client in Nguyen", ["Linh Nguyen"]),
        ("Letter to the client's husband in Nguyen", ["The client's husband"]),
        ("Letter to the solicitor for the landlord in Nguyen", ["The solicitor for the landlord"]),
        ("Letter to Harbison and Clarke Solicitors", ["Harbison and Clarke Solicitors"]),
        ("Email to the Hayfield reservations desk", ["The Hayfield Reservations Desk"]),
    ],
)
def test_only_the_people_meant_are_recipients(instruction, expected_names):
    recipients = draft_one(f"{instruction}. The trial is off.").content.body.recipients

    assert [recipient.name for recipient in recipients] == expected_names


@pytest.mark.parametrize("words", ["don't copy Barry", "no copy to Barry", "blind copy Barry"])
def test_an_excluded_or_blind_copy_adds_no_recipient(words):
    draft = draft_one(f"Email to Emer on Nguyen, {words}. Dear Emer, the trial is off.")

    assert draft.content.body.copy_recipients == []


@pytest.mark.parametrize(
    ("opening", "message"),
    [
        ("Email Emer on Nguyen.", "The order is perfected. Send it to the client."),
        ("Email Emer on Nguyen.", "I attach the notice. Send a copy to the other side."),
        ("Email Emer on Nguyen.", "I have settled the letter. Mark it without prejudice."),
        ("Hi Emer,", "The Nguyen order is perfected. It should go to Barry."),
    ],
)
def test_a_request_to_the_reader_stays_in_the_message(opening, message):
    assert list_block_texts(draft_one(f"{opening} {message}").content) == [message]


@pytest.mark.parametrize(
    "text",
    [
        "Letter to Emer on Nguyen. Dear Barry, the trial is off.",
        "Email Emer on Nguyen. The trial is off. On second thoughts this should go to Barry.",
        "Email Emer on Nguyen. We will lose. Send a copy to the other side.",
        "Email Emer on Nguyen, bcc Barry. The trial is off.",
    ],
)
def test_a_doubtful_recipient_is_flagged(text):
    assert list_flag_codes(draft_one(text).content) == ["uncertain_recipient"]
