from datetime import date

import pytest

from backsheet.documents.blocks import Block, DraftBody
from backsheet.documents.content import DraftContent
from backsheet.drafts.content import write_content
from backsheet.models.drafts import VersionReason
from tests.support.callers import read_json
from tests.support.draft_calls import edit_block, get_draft, patch_draft
from tests.support.factories import insert_draft, open_draft_row

TEXT = "Send the replies to Orla Keen"


def build_body(texts):
    return DraftBody(blocks=[Block(type="action", text=text, due_date=date(2027, 1, 22)) for text in texts])


def write_action_blocks(owner, draft_id, texts, reason=VersionReason.REGENERATED):
    """Write as the pipeline does: every block has a new id."""
    with open_draft_row(owner, draft_id) as (unit, draft):
        write_content(unit, draft, DraftContent(body=build_body(texts)), reason)


def list_action_values(owner, draft_id, *names):
    return [tuple(action[name] for name in names) for action in get_draft(owner, draft_id)["actions"]]


def patch_action(owner, draft_id, index=0, **fields):
    read_json(owner.patch(f"actions/{get_draft(owner, draft_id)['actions'][index]['id']}", json=fields))


@pytest.fixture
def draft_id(owner):
    return insert_draft(owner, body=build_body([TEXT]))


def test_regenerating_keeps_the_same_rows(owner, draft_id):
    expected = list_action_values(owner, draft_id, "id")

    write_action_blocks(owner, draft_id, [TEXT])

    assert list_action_values(owner, draft_id, "id") == expected


@pytest.mark.parametrize("text", [TEXT, "Send the replies to Orla Keane"])
def test_regenerating_does_not_reopen_a_done_action(owner, draft_id, text):
    patch_action(owner, draft_id, done=True)

    write_action_blocks(owner, draft_id, [text])

    assert list_action_values(owner, draft_id, "text", "done") == [(text, True)]


@pytest.mark.parametrize("edit_action", [patch_action, edit_block])
def test_regenerating_keeps_the_edits_of_the_user(owner, draft_id, edit_action):
    edit_action(owner, draft_id, text="Ring the client", dueDate="2027-02-01")

    write_action_blocks(owner, draft_id, [TEXT])

    assert list_action_values(owner, draft_id, "text", "dueDate") == [("Ring the client", "2027-02-01")]


def test_similar_actions_keep_their_own_done_states(owner):
    first, second = "Serve the first defendant", "Serve the second defendant"
    draft_id = insert_draft(owner, body=build_body([second]))
    patch_action(owner, draft_id, done=True)

    write_action_blocks(owner, draft_id, [first, second])

    assert list_action_values(owner, draft_id, "text", "done") == [(second, True), (first, False)]


def test_appended_action_is_not_mistaken_for_a_similar_done_one(owner, draft_id):
    patch_action(owner, draft_id, done=True)

    write_action_blocks(owner, draft_id, ["Send the report to Orla Keen"], VersionReason.APPENDED)

    assert list_action_values(owner, draft_id, "done") == [(True,), (False,)]


def test_untouched_action_goes_when_regenerated_content_lacks_it(owner, draft_id):
    write_action_blocks(owner, draft_id, [])

    assert get_draft(owner, draft_id)["actions"] == []


def test_action_typed_in_the_editor_survives_regenerating(owner):
    draft_id = insert_draft(owner)
    edit_block(owner, draft_id, type="action", text="Ring the client")

    write_action_blocks(owner, draft_id, [])

    assert list_action_values(owner, draft_id, "text") == [("Ring the client",)]


def test_removing_the_block_in_the_editor_removes_its_action(owner, draft_id):
    patch_action(owner, draft_id, dueDate="2027-02-01")

    assert read_json(patch_draft(owner, draft_id, body={}))["actions"] == []


def test_editing_the_block_text_keeps_a_date_set_in_the_action_list(owner, draft_id):
    patch_action(owner, draft_id, dueDate="2027-02-01")

    edit_block(owner, draft_id, text="Ring the client")

    assert list_action_values(owner, draft_id, "text", "dueDate") == [("Ring the client", "2027-02-01")]


@pytest.mark.parametrize("fields", [{"done": True}, {"text": "Ring the client"}])
def test_action_that_outlived_its_block_can_be_deleted(owner, draft_id, fields):
    patch_action(owner, draft_id, **fields)
    write_action_blocks(owner, draft_id, [])
    [action] = get_draft(owner, draft_id)["actions"]

    owner.delete(f"actions/{action['id']}")

    assert get_draft(owner, draft_id)["actions"] == []
