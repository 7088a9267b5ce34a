"""Calls the dispatch routes as the Send screen does."""

from uuid import uuid4

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import DraftBody
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.draft_calls import get_draft
from tests.support.factories import SOLICITOR, insert_draft


def insert_fee_note(caller, matter=None, *, fee_lines=None, **body_fields):
    fee_lines = [build_fixed_line()] if fee_lines is None else fee_lines
    return insert_draft(
        caller, DocumentType.FEE_NOTE, matter=matter, body=DraftBody(**body_fields), fee_lines=fee_lines
    )


def build_dispatch_request(caller, draft_id, **fields):
    return {
        "id": str(uuid4()),
        "version": get_draft(caller, draft_id)["version"],
        "channel": "pdf",
        "recipients": [SOLICITOR["email"]],
        "subject": "Byrne",
        "acknowledgeWarnings": True,
        **fields,
    }


def post_dispatch(caller, draft_id, **fields):
    return caller.post(
        f"drafts/{draft_id}/dispatches", json=build_dispatch_request(caller, draft_id, **fields)
    )


def share_draft(caller, draft_id):
    return read_json(post_dispatch(caller, draft_id, recipients=[]))


def list_dispatches(caller, draft_id):
    return read_json(caller.get(f"drafts/{draft_id}/dispatches"))["items"]


def post_dispatch_command(caller, dispatch, command, **fields):
    return caller.post(f"drafts/{dispatch['draftId']}/dispatches/{dispatch['id']}/{command}", json=fields)


def download_sent_copy(caller, dispatch):
    return (
        caller.get(f"drafts/{dispatch['draftId']}/dispatches/{dispatch['id']}/file")
        .raise_for_status()
        .content
    )
