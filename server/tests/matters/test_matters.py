from uuid import uuid4

import pytest

from backsheet.drafts.state_machine import fail_processing, mark_sent
from tests.support.callers import read_json
from tests.support.captures import submit_capture
from tests.support.draft_calls import get_draft, list_draft_ids, patch_draft
from tests.support.factories import create_matter, insert_draft, open_draft_row


def list_titles(caller, **params):
    return [matter["title"] for matter in read_json(caller.get("matters", params=params))["items"]]


def test_folder_path_is_derived_from_client_and_reference(owner):
    assert create_matter(owner)["folderPath"] == "Niamh Byrne/BYR-2026-014"


def test_derived_folder_path_follows_a_renamed_client(owner):
    matter = create_matter(owner)

    updated = read_json(owner.patch(f"matters/{matter['id']}", json={"clientName": "Niamh Walsh"}))

    assert updated["folderPath"] == "Niamh Walsh/BYR-2026-014"


def test_edited_folder_path_survives_a_renamed_client(owner):
    matter = create_matter(owner, folderPath="Personal injuries/Byrne")

    updated = read_json(owner.patch(f"matters/{matter['id']}", json={"clientName": "Niamh Walsh"}))

    assert updated["folderPath"] == "Personal injuries/Byrne"


def test_folder_path_cannot_leave_its_root(owner):
    assert create_matter(owner, folderPath="/../..\\etc/Byrne")["folderPath"] == "etc/Byrne"


@pytest.mark.parametrize("query", ["suilleabhain", "Ó SÚILLEABHÁIN", "osu/2025", "council tadhg"])
def test_search_ignores_case_accents_and_word_order(owner, query):
    create_matter(owner)
    create_matter(owner, title="Council appeal", clientName="Tadhg Ó Súilleabháin", reference="OSU/2025/044")

    assert list_titles(owner, query=query) == ["Council appeal"]


def test_search_treats_a_percent_sign_as_text(owner):
    create_matter(owner)

    assert list_titles(owner, query="%") == []


def test_closed_matter_leaves_the_open_list(owner):
    matter = create_matter(owner)

    read_json(owner.patch(f"matters/{matter['id']}", json={"status": "closed"}))

    assert list_titles(owner, status="open") == []


def test_matter_of_another_workspace_is_not_found(owner, other_owner):
    matter = create_matter(owner)

    assert other_owner.get(f"matters/{matter['id']}").status_code == 404


def test_renaming_the_client_renames_the_files_of_the_matter(owner):
    matter = create_matter(owner)
    draft_id = insert_draft(owner, matter=matter)

    read_json(owner.patch(f"matters/{matter['id']}", json={"clientName": "Niamh Walsh"}))

    assert get_draft(owner, draft_id)["fileName"] == "2027-01-08_Niamh Walsh_Note"


def test_renaming_the_client_does_not_rename_a_sent_draft(owner):
    matter = create_matter(owner)
    draft_id = insert_draft(owner, matter=matter)
    with open_draft_row(owner, draft_id) as (unit, draft):
        mark_sent(unit, draft)

    read_json(owner.patch(f"matters/{matter['id']}", json={"clientName": "Niamh Walsh"}))

    [result] = read_json(owner.get("search", params={"query": "Walsh"}))["items"]
    assert result["fileName"] == "2027-01-08_Niamh Byrne_Note"


def test_renaming_the_client_gives_an_undrafted_draft_no_file(owner):
    matter = create_matter(owner)
    submit_capture(owner, "text", text="The motion was adjourned.", matterId=matter["id"])

    read_json(owner.patch(f"matters/{matter['id']}", json={"clientName": "Niamh Walsh"}))

    assert get_draft(owner, list_draft_ids(owner)[0])["fileName"] == ""


def test_filing_gives_an_undrafted_draft_no_file(owner):
    submit_capture(owner, "text", text="The motion was adjourned.")
    [draft_id] = list_draft_ids(owner)
    with open_draft_row(owner, draft_id) as (unit, draft):
        fail_processing(unit, draft, "This took too long.")

    assert read_json(patch_draft(owner, draft_id, matterId=create_matter(owner)["id"]))["fileName"] == ""


def test_repeated_request_creates_and_changes_nothing(owner):
    matter = create_matter(owner, id=str(uuid4()))

    create_matter(owner, id=matter["id"])

    assert read_json(owner.get("matters"))["items"] == [matter]


def test_repeated_id_saves_a_form_that_was_edited_before_retry(owner):
    matter_id = str(uuid4())
    create_matter(owner, id=matter_id)

    create_matter(owner, id=matter_id, title="Byrne v Dublin Port")

    assert list_titles(owner) == ["Byrne v Dublin Port"]
