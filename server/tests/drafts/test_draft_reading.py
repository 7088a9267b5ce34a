from datetime import date
from uuid import UUID

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, DraftBody, Recipient
from backsheet.documents.fees import FeeLine
from backsheet.drafts.state_machine import fail_processing
from tests.support.draft_calls import archive_draft, edit_block, get_draft, list_draft_ids
from tests.support.factories import create_matter, insert_draft, insert_sibling_draft, open_draft_row

ORLA = Recipient(name="Orla Keane", email="orla@keane.example")


def test_list_puts_the_most_recently_changed_draft_first(owner):
    first_id, second_id, third_id = (insert_draft(owner) for _ in range(3))

    edit_block(owner, first_id, text="Changed.")

    assert list_draft_ids(owner) == [first_id, third_id, second_id]


def test_list_holds_archived_drafts_only_when_asked(owner):
    live_id, archived_id = insert_draft(owner), insert_draft(owner)

    archive_draft(owner, archived_id)

    assert list_draft_ids(owner) == [live_id]
    assert list_draft_ids(owner, status="archived") == [archived_id]


def test_list_filters_by_status(owner):
    insert_draft(owner)
    failed_id = insert_draft(owner)
    with open_draft_row(owner, failed_id) as (unit, draft):
        fail_processing(unit, draft, "No speech was heard.")

    assert list_draft_ids(owner, status="failed") == [failed_id]


def test_list_filters_by_several_types(owner):
    insert_draft(owner, DocumentType.NOTE)
    letter_id, email_id = insert_draft(owner, DocumentType.LETTER), insert_draft(owner, DocumentType.EMAIL)

    assert list_draft_ids(owner, type=["letter", "email"]) == [email_id, letter_id]


def test_list_filters_by_matter(owner):
    matter = create_matter(owner)
    insert_draft(owner)
    filed_id = insert_draft(owner, matter=matter)

    assert list_draft_ids(owner, matterId=matter["id"]) == [filed_id]


def test_drafts_of_a_capture_are_listed_in_dictated_order(owner):
    insert_draft(owner)
    first_id = insert_draft(owner)
    second_id = insert_sibling_draft(owner, first_id)

    assert list_draft_ids(owner, captureId=get_draft(owner, first_id)["captureId"]) == [first_id, second_id]


def test_capture_filter_includes_archived_drafts(owner):
    draft_id = insert_draft(owner)
    archive_draft(owner, draft_id)

    assert list_draft_ids(owner, captureId=get_draft(owner, draft_id)["captureId"]) == [draft_id]


def test_fee_note_has_totals_at_the_workspace_vat_rate(owner):
    lines = [FeeLine(hours="2.5", rate=200), FeeLine(hours=1, rate=100, vat_applies=False)]

    draft = get_draft(owner, insert_draft(owner, DocumentType.FEE_NOTE, fee_lines=lines))

    assert draft["totals"] == {"subtotal": "600.00", "vat": "115.00", "total": "715.00"}
    assert [line["net"] for line in draft["feeLines"]] == ["500.00", "100.00"]
    assert (draft["vatRatePct"], draft["currency"]) == ("23.00", "EUR")


def test_draft_lists_its_recipients_attendees_and_actions(owner):
    blocks = [
        Block(type="attendee", text="Niamh Byrne", label="Client"),
        Block(type="action", text="Draft replies", due_date=date(2027, 1, 22)),
    ]

    draft = get_draft(owner, insert_draft(owner, body=DraftBody(recipients=[ORLA], blocks=blocks)))

    assert [recipient["email"] for recipient in draft["recipients"]] == [ORLA.email]
    assert draft["attendees"] == ["Niamh Byrne"]
    assert [(action["text"], action["dueDate"]) for action in draft["actions"]] == [
        ("Draft replies", "2027-01-22")
    ]


def test_transcript_keeps_its_whitespace(owner):
    assert get_draft(owner, insert_draft(owner, text="  Adjourned.\n"))["transcript"] == "  Adjourned.\n"


def test_draft_is_in_the_name_of_counsel_when_a_clerk_reads_it(owner, clerk):
    assert get_draft(clerk, insert_draft(clerk))["printedFacts"]["counselName"] == "Aoife Brennan"


def test_draft_links_to_the_other_drafts_of_its_capture(owner):
    draft_id = insert_draft(owner)
    sibling_id = insert_sibling_draft(owner, draft_id)

    assert [sibling["id"] for sibling in get_draft(owner, draft_id)["siblings"]] == [sibling_id]


def test_candidate_matters_keep_their_order_of_plausibility(owner):
    matter_ids = [create_matter(owner, reference=reference)["id"] for reference in ("A", "B")][::-1]
    draft_id = insert_draft(owner)
    with open_draft_row(owner, draft_id) as (_, draft):
        draft.candidate_matter_ids = [*map(UUID, matter_ids)]

    assert [matter["id"] for matter in get_draft(owner, draft_id)["candidateMatters"]] == matter_ids


@pytest.mark.parametrize(
    ("document_type", "body", "expected_title"),
    [
        (DocumentType.LETTER, DraftBody(recipients=[ORLA]), "Letter to Orla Keane"),
        (
            DocumentType.FEE_NOTE,
            DraftBody(recipients=[Recipient(firm="Keane & Co")]),
            "Fee note to Keane & Co",
        ),
        (DocumentType.EMAIL, DraftBody(), "Email"),
        (DocumentType.BRIEF, DraftBody(title="Advice on Proofs", recipients=[ORLA]), "Advice on Proofs"),
        (DocumentType.ATTENDANCE_NOTE, DraftBody(), "Attendance note"),
    ],
)
def test_title_names_the_document_and_its_addressee(owner, document_type, body, expected_title):
    assert get_draft(owner, insert_draft(owner, document_type, body=body))["title"] == expected_title


def test_excerpt_prefers_the_summary(owner):
    blocks = [Block(type="paragraph", text="Rang at noon."), Block(type="summary", text="Offer refused.")]

    assert get_draft(owner, insert_draft(owner, body=DraftBody(blocks=blocks)))["excerpt"] == "Offer refused."


def test_long_excerpt_ends_after_a_whole_word(owner):
    assert get_draft(owner, insert_draft(owner, text="adjournment " * 50))["excerpt"].endswith(
        " adjournment…"
    )


def test_draft_of_another_workspace_is_not_found(owner, other_owner):
    assert other_owner.get(f"drafts/{insert_draft(owner)}").status_code == 404
