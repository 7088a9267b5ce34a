from backsheet.drafts.state_machine import fail_processing
from tests.support.callers import read_json
from tests.support.captures import draft_text
from tests.support.draft_calls import edit_block, patch_draft, post_draft_command
from tests.support.factories import create_matter, insert_draft, open_draft_row

FEE_NOTE_TEXT = "Fee note. Brief fee fifteen hundred euro."


def list_versions(caller, draft_id):
    return read_json(caller.get(f"drafts/{draft_id}/versions"))["items"]


def restore_first_version(caller, draft_id):
    version_id = list_versions(caller, draft_id)[-1]["id"]
    return read_json(post_draft_command(caller, draft_id, f"versions/{version_id}/restore"))


def test_versions_are_listed_newest_first_with_their_authors(owner, clerk):
    draft_id = insert_draft(owner)

    edit_block(clerk, draft_id, text="Struck out.")

    assert [
        (item["version"], item["reason"], item["authorName"]) for item in list_versions(owner, draft_id)
    ] == [
        (2, "edited", "Declan Moore"),
        (1, "drafted", None),
    ]


def test_edit_can_still_be_read_after_regenerating(owner, run_jobs):
    draft_id = insert_draft(owner)
    edit_block(owner, draft_id, text="Struck out.")

    read_json(post_draft_command(owner, draft_id, "regenerate"))
    run_jobs()

    version = read_json(owner.get(f"drafts/{draft_id}/versions/{list_versions(owner, draft_id)[1]['id']}"))
    assert version["content"]["body"]["blocks"][0]["text"] == "Struck out."


def test_restoring_adds_a_version_with_the_earlier_content(owner):
    draft_id = insert_draft(owner, text="Adjourned.")
    edit_block(owner, draft_id, text="Struck out.")

    draft = restore_first_version(owner, draft_id)

    assert draft["excerpt"] == "Adjourned."
    assert [item["reason"] for item in list_versions(owner, draft_id)] == ["restored", "edited", "drafted"]


def test_restoring_brings_back_the_type_and_fee_lines(owner, run_jobs):
    draft_id = draft_text(owner, FEE_NOTE_TEXT)["id"]
    read_json(post_draft_command(owner, draft_id, "regenerate", type="note"))
    run_jobs()

    draft = restore_first_version(owner, draft_id)

    assert (draft["type"], draft["totals"]["subtotal"]) == ("fee_note", "1500.00")


def test_restoring_does_not_bring_back_the_addressee_of_a_previous_matter(owner):
    solicitor = {"name": "Liam Tierney", "email": "liam@tierney.example", "role": "solicitor"}
    matter = create_matter(owner, title="Walsh", clientName="Tom Walsh", reference="W1", contacts=[solicitor])
    draft_id = draft_text(owner, FEE_NOTE_TEXT, matterId=create_matter(owner)["id"])["id"]
    read_json(patch_draft(owner, draft_id, matterId=matter["id"]))

    draft = restore_first_version(owner, draft_id)

    assert [recipient["email"] for recipient in draft["recipients"]] == [solicitor["email"]]


def test_restoring_recovers_from_a_failed_regeneration(owner):
    draft_id = insert_draft(owner)
    with open_draft_row(owner, draft_id) as (unit, draft):
        fail_processing(unit, draft, "This took too long.")

    assert restore_first_version(owner, draft_id)["status"] == "ready"


def test_version_of_another_draft_is_not_found(owner, other_owner):
    [version] = list_versions(other_owner, insert_draft(other_owner))

    assert owner.get(f"drafts/{insert_draft(owner)}/versions/{version['id']}").status_code == 404
