import pytest

from backsheet.documents.blocks import Block, DraftBody
from tests.support.callers import read_json
from tests.support.draft_calls import archive_draft, get_draft
from tests.support.factories import create_matter, insert_draft


def create_action(caller, text="Draft replies", **fields):
    return read_json(caller.post("actions", json={"text": text, **fields}))


def list_texts(caller, **params):
    return [action["text"] for action in read_json(caller.get("actions", params=params))["items"]]


def insert_draft_with_action(owner, matter=None):
    body = DraftBody(blocks=[Block(type="action", text="Draft replies")])
    return get_draft(owner, insert_draft(owner, body=body, matter=matter))


@pytest.fixture
def dated_actions(owner):
    for text, due_date in [("Undated", None), ("Later", "2099-01-01"), ("Overdue", "2020-01-01")]:
        create_action(owner, text, dueDate=due_date)


def test_overdue_actions_come_first_and_undated_ones_last(owner, dated_actions):
    assert list_texts(owner) == ["Overdue", "Later", "Undated"]


def test_paging_continues_among_undated_actions(owner, dated_actions):
    create_action(owner, "Also undated")

    cursor = read_json(owner.get("actions", params={"limit": 3}))["nextCursor"]

    assert list_texts(owner, cursor=cursor) == ["Also undated"]


@pytest.mark.parametrize(("parameter", "expected"), [("dueBefore", ["Overdue"]), ("dueFrom", ["Later"])])
def test_date_filters_leave_out_undated_actions(owner, dated_actions, parameter, expected):
    assert list_texts(owner, **{parameter: "2099-01-01"}) == expected


def test_list_filters_by_matter(owner):
    matter = create_matter(owner)
    create_action(owner, "Unfiled")
    create_action(owner, "Filed", matterId=matter["id"])

    assert list_texts(owner, matterId=matter["id"]) == ["Filed"]


def test_completed_action_moves_to_the_done_list(owner):
    action = create_action(owner)

    read_json(owner.patch(f"actions/{action['id']}", json={"done": True}))

    assert (list_texts(owner), list_texts(owner, done=True)) == ([], ["Draft replies"])


@pytest.mark.parametrize(
    ("update", "expected"), [({"text": "Serve"}, "2027-01-22"), ({"dueDate": None}, None)]
)
def test_only_an_explicit_null_clears_the_due_date(owner, update, expected):
    action = create_action(owner, dueDate="2027-01-22")

    assert read_json(owner.patch(f"actions/{action['id']}", json=update))["dueDate"] == expected


def test_blank_action_is_refused(owner):
    assert owner.post("actions", json={"text": "  "}).json()["fieldErrors"] == {"text": "This is required."}


def test_action_cannot_be_filed_to_a_matter_of_another_workspace(owner, other_owner):
    body = {"text": "Draft replies", "matterId": create_matter(other_owner)["id"]}

    assert owner.post("actions", json=body).status_code == 404


def test_open_action_survives_archiving_its_draft_and_closing_its_matter(owner):
    matter = create_matter(owner)
    draft = insert_draft_with_action(owner, matter)

    archive_draft(owner, draft["id"])
    read_json(owner.patch(f"matters/{matter['id']}", json={"status": "closed"}))

    assert list_texts(owner) == ["Draft replies"]


def test_action_of_a_draft_cannot_move_to_another_matter(owner):
    [action] = insert_draft_with_action(owner)["actions"]

    response = owner.patch(f"actions/{action['id']}", json={"matterId": create_matter(owner)["id"]})

    assert response.status_code == 422


def test_directly_added_action_can_be_deleted(owner):
    owner.delete(f"actions/{create_action(owner)['id']}")

    assert list_texts(owner) == []


def test_action_of_a_draft_cannot_be_deleted_directly(owner):
    [action] = insert_draft_with_action(owner)["actions"]

    assert owner.delete(f"actions/{action['id']}").json()["code"] == "action_in_draft"


@pytest.mark.parametrize("repeated_text", ["Draft replies", "Draft replies to particulars"])
def test_repeated_id_leaves_one_action_with_the_latest_text(owner, repeated_text):
    action = create_action(owner, "Draft replies")

    create_action(owner, repeated_text, id=action["id"])

    assert list_texts(owner) == [repeated_text]
