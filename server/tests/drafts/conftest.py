from uuid import uuid4

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.fees import FeeLine
from tests.support.callers import read_json
from tests.support.draft_calls import post_draft_command
from tests.support.factories import insert_draft


@pytest.fixture
def send_draft(owner, run_jobs):
    def send(draft_id, channel="pdf"):
        fields = {"id": str(uuid4()), "recipients": ["orla@keane.example"], "acknowledgeWarnings": True}
        read_json(post_draft_command(owner, draft_id, "dispatches", channel=channel, **fields))
        run_jobs()

    return send


@pytest.fixture
def issued_draft_id(owner, send_draft):
    body = DraftBody(recipients=[Recipient(name="Orla Keane")])
    fee_lines = [FeeLine(kind="fixed", description="Brief fee", amount=1000)]
    draft_id = insert_draft(owner, DocumentType.FEE_NOTE, body=body, fee_lines=fee_lines)
    send_draft(draft_id)
    return draft_id
