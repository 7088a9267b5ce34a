from backsheet.documents.blocks import Recipient
from backsheet.documents.style import StyleRules
from backsheet.pipeline.stages.composition.refiling import apply_matter
from tests.support.dictation import PRACTICE, draft_one, get_matter, list_flag_codes


def refile_draft(draft, reference):
    matter = get_matter(reference) if reference else None
    return apply_matter(
        draft.content, draft.type, matter, PRACTICE.matters.get(draft.matter_id), StyleRules()
    )


def list_recipient_names(content):
    return [recipient.name for recipient in (*content.body.recipients, *content.body.copy_recipients)]


def test_choosing_a_matter_fills_in_the_addressee_salutation_and_subject():
    draft = draft_one("Letter to my solicitor in Gallagher. The hearing is off.")

    content = refile_draft(draft, "GAL/2026/027")

    assert list_recipient_names(content) == ["Donal Hession"]
    assert (content.body.salutation, content.body.closing) == ("Dear Donal Hession", "Yours sincerely")
    assert content.body.subject == "Gallagher v Lisnabrack Credit Union"
    assert list_flag_codes(content) == []


def test_a_fee_note_goes_to_the_new_matters_solicitor():
    draft = draft_one("Fee note Kinsella. Mention, €200.")

    assert list_recipient_names(refile_draft(draft, "NGU/2026/030")) == ["Emer Costigan"]


def test_a_previous_matters_contact_is_replaced_and_the_change_is_flagged():
    draft = draft_one("Letter to Fergal in Kinsella. Dear Fergal, the hearing is off. Copy to Miriam Cusack.")

    content = refile_draft(draft, "FEN/2026/015")

    assert list_recipient_names(content) == ["Donal Hession"]
    assert content.body.salutation == "Dear Donal Hession"
    assert list_flag_codes(content) == ["uncertain_recipient"]


def test_unfiling_removes_the_previous_matters_contact_and_title():
    content = refile_draft(draft_one("Email Fergal re Kinsella. The hearing is off."), None)

    assert (content.body.recipients, content.body.subject) == ([], "")


def test_a_contact_of_both_matters_stays():
    draft = draft_one("Letter to Orla in Adeyemi. Dear Orla, the hearing is off.")

    content = refile_draft(draft, "ODW/2025/037")

    assert (list_recipient_names(content), content.body.salutation) == (["Orla Keane"], "Dear Orla")


def test_the_users_own_recipient_salutation_and_subject_stay():
    draft = draft_one("Letter to Fergal in Kinsella. The hearing is off.")
    body = draft.content.body
    body.recipients = [Recipient(name="The Registrar", email="registrar@courts.example")]
    body.salutation, body.subject = "Dear Registrar", "Listing"

    assert refile_draft(draft, "FEN/2026/015").body == body


def test_a_letter_to_the_other_side_is_never_readdressed_to_our_solicitor():
    draft = draft_one("Letter to the other side in Kinsella, without prejudice. He would plead.")

    content = refile_draft(draft, "FEN/2026/015")

    assert content.body.recipients == [Recipient(name="The opposing counsel")]
    assert list_flag_codes(content) == ["uncertain_recipient"]
