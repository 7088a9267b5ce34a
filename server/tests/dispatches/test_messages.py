import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import DraftBody, Recipient
from tests.documents.readers import TEXT_READERS, read_pdf_text
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.dispatch_calls import download_sent_copy, insert_fee_note
from tests.support.draft_calls import edit_block
from tests.support.factories import SOLICITOR, create_matter, insert_draft


def read_part(message, subtype="plain"):
    return message.get_body((subtype,)).get_content().replace("\r\n", "\n")


def read_attachment(message):
    (attachment,) = message.iter_attachments()
    return attachment.get_content()


@pytest.mark.parametrize("channel", TEXT_READERS)
def test_a_letter_arrives_as_a_named_attachment(owner, letter_id, send_draft, smtp_stub, channel):
    send_draft(owner, letter_id, channel=channel)

    (attachment,) = smtp_stub.messages[0].iter_attachments()
    assert attachment.get_filename() == f"2027-01-08_Niamh Byrne_Letter.{channel}"
    assert "I enclose the replies." in TEXT_READERS[channel](attachment.get_content())


def test_an_email_draft_is_signed_by_the_member_who_sends_it(owner, clerk, send_draft, smtp_stub):
    clerk.patch("members/me", json={"signOff": "Le meas"})

    send_draft(clerk, insert_draft(owner, DocumentType.EMAIL, text="It is listed."), channel="email")

    (message,) = smtp_stub.messages
    assert read_part(message) == "It is listed.\n\nLe meas\nDeclan Moore\n"
    assert "Le meas<br>Declan Moore" in read_part(message, "html")


def test_replies_go_to_the_member_who_sent_it(clerk, letter_id, send_draft, smtp_stub):
    send_draft(clerk, letter_id)

    (message,) = smtp_stub.messages
    assert message["From"] == "Declan Moore via Backsheet <post@backsheet.example>"
    assert message["Reply-To"] == f"Declan Moore <{clerk.email}>"


@pytest.mark.parametrize(
    ("channel", "read_document"),
    [("email", read_part), ("pdf", lambda message: read_pdf_text(read_attachment(message)))],
)
def test_a_letter_stays_in_counsels_name_when_a_clerk_sends_it(
    clerk, letter_id, send_draft, smtp_stub, channel, read_document
):
    send_draft(clerk, letter_id, channel=channel)

    text = read_document(smtp_stub.messages[0])
    assert "Aoife Brennan" in text
    assert "Declan Moore" not in text


def test_the_senders_copy_is_only_in_the_envelope(owner, letter_id, send_draft, smtp_stub):
    send_draft(owner, letter_id, cc=["Niamh@example.com", SOLICITOR["email"]])

    (message,) = smtp_stub.messages
    assert smtp_stub.envelopes[0].rcpt_tos == [SOLICITOR["email"], "niamh@example.com", owner.email]
    assert (message["To"], message["Cc"], message["Bcc"]) == (SOLICITOR["email"], "niamh@example.com", None)


def test_the_sender_can_decline_their_copy(owner, letter_id, send_draft, smtp_stub):
    send_draft(owner, letter_id, hasBlindCopy=False)

    assert smtp_stub.envelopes[0].rcpt_tos == [SOLICITOR["email"]]


@pytest.mark.parametrize("channel", ["email", "pdf"])
@pytest.mark.parametrize(
    "text",
    [
        "Byrne\r\nBcc: other@example.com",
        "Byrne\u2028Bcc: other@example.com\x1b",
        "=?utf-8?q?Byrne=0D=0ABcc:_other@example.com?=",
        'Byrne", <other@example.com>; "',
        "Ó Súilleabháin, Méabh (Ní Dhúill), <other@example.com>, " * 4,
        "Byrne, other@example.com, " * 8,
    ],
)
def test_text_in_a_header_stays_inside_that_header(owner, send_draft, smtp_stub, text, channel):
    read_json(owner.patch("members/me", json={"displayName": text}))
    draft_id = insert_draft(owner, DocumentType.LETTER, matter=create_matter(owner, clientName=text))

    send_draft(owner, draft_id, subject=text, channel=channel)

    (message,) = smtp_stub.messages
    assert message["Bcc"] is None
    assert "other@example.com" in message["Subject"]
    assert [address.addr_spec for address in message["From"].addresses] == ["post@backsheet.example"]
    assert [address.addr_spec for address in message["Reply-To"].addresses] == [owner.email]


def test_an_emailed_fee_note_keeps_its_euro_sign_and_accents(owner, send_draft, smtp_stub):
    matter = create_matter(owner, clientName="Ní Dhúill", title="Glyndŵr v Łukasik")

    send_draft(owner, insert_fee_note(owner, matter, fee_lines=[build_fixed_line("1250")]))

    text = read_pdf_text(read_attachment(smtp_stub.messages[0]))
    assert all(expected in text for expected in ("€1,250.00", "Ní Dhúill", "Glyndŵr", "Łukasik"))


def test_the_sent_copy_of_an_attachment_survives_an_edit_byte_for_byte(
    owner, letter_id, send_draft, smtp_stub
):
    dispatch = send_draft(owner, letter_id)

    edit_block(owner, letter_id, text="Something else.")

    assert download_sent_copy(owner, dispatch) == read_attachment(smtp_stub.messages[0])


def test_the_sent_copy_of_an_email_is_the_transmitted_message(owner, letter_id, send_draft, smtp_stub):
    subject = (
        "Ó Súilleabháin v Comhairle Contae Dhún Laoghaire–Ráth an Dúin: €31,200 in full and final settlement"
    )

    dispatch = send_draft(owner, letter_id, channel="email", subject=subject)

    assert download_sent_copy(owner, dispatch) == smtp_stub.envelopes[0].content
    assert smtp_stub.messages[0]["Subject"] == subject


def test_a_viewer_can_read_a_sent_email(owner, viewer, letter_id, send_draft):
    dispatch = send_draft(owner, letter_id, channel="email")

    message = read_json(viewer.get(f"drafts/{letter_id}/dispatches/{dispatch['id']}/message"))

    assert "I enclose the replies." in message["text"]


def test_the_suggested_subject_repeats_the_markings(owner):
    body = DraftBody(markings=["Without prejudice"], subject="Offer")

    defaults = read_json(
        owner.get(f"drafts/{insert_draft(owner, DocumentType.LETTER, body=body)}/dispatch-defaults")
    )

    assert defaults["subject"] == "Without prejudice – Offer"


def test_a_letter_to_someone_without_an_address_suggests_no_other_recipient(owner):
    body = DraftBody(recipients=[Recipient(name="Dr Paul Innes")])
    draft_id = insert_draft(owner, DocumentType.LETTER, body=body, matter=create_matter(owner))

    assert read_json(owner.get(f"drafts/{draft_id}/dispatch-defaults"))["recipients"] == []
