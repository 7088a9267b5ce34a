"""Calls the draft routes as a device that holds the latest version."""

from tests.support.callers import read_json


def get_draft(caller, draft_id):
    return read_json(caller.get(f"drafts/{draft_id}"))


def list_draft_ids(caller, **params):
    return [draft["id"] for draft in read_json(caller.get("drafts", params=params))["items"]]


def patch_draft(caller, draft_id, **fields):
    version = get_draft(caller, draft_id)["version"]
    return caller.patch(f"drafts/{draft_id}", json={"version": version, **fields})


def edit_block(caller, draft_id, block_index=0, **fields):
    body = get_draft(caller, draft_id)["body"]
    body["blocks"][block_index] |= fields
    return read_json(patch_draft(caller, draft_id, body=body))


def post_draft_command(caller, draft_id, command, **fields):
    """`command` is a path below the draft, such as "archive"."""
    version = get_draft(caller, draft_id)["version"]
    return caller.post(f"drafts/{draft_id}/{command}", json={"version": version, **fields})


def archive_draft(caller, draft_id):
    return read_json(post_draft_command(caller, draft_id, "archive"))


def archive_and_delete_draft(owner, draft_id, **params):
    archive_draft(owner, draft_id)
    owner.delete(f"drafts/{draft_id}", params={"confirmation": "DELETE", **params}).raise_for_status()
