"""Issues fee notes and records payments through the API."""

from uuid import UUID, uuid4

from backsheet.documents.blocks import Recipient
from backsheet.models.fee_notes import IssuedFeeNote
from tests.documents.samples import build_fixed_line
from tests.support.callers import read_json
from tests.support.dispatch_calls import insert_fee_note, share_draft
from tests.support.draft_calls import get_draft


def issue_fee(caller, *fee_lines, firm="Keane & Co", matter=None, age=None):
    """Return the issued fee note. By default it bills 1,000.00 plus VAT. `age` backdates it."""
    recipients = [Recipient(name="Orla Keane", firm=firm)]
    draft_id = insert_fee_note(
        caller, matter, fee_lines=fee_lines or [build_fixed_line(1000)], recipients=recipients
    )
    share_draft(caller, draft_id)
    fee = get_draft(caller, draft_id)["issuedFeeNote"]
    if age:
        with caller.client.app.state.context.begin() as unit:
            unit.session.get(IssuedFeeNote, UUID(fee["id"])).issued_on -= age
    return get_fee(caller, fee)


def get_fee(caller, fee):
    return read_json(caller.get(f"fees/{fee['id']}"))


def post_payment(caller, fee, amount, **fields):
    return caller.post(f"fees/{fee['id']}/payments", json={"id": str(uuid4()), "amount": amount, **fields})


def post_write_off(caller, fee, amount):
    return caller.post(f"fees/{fee['id']}/write-offs", json={"id": str(uuid4()), "amount": amount})


def post_reversal(caller, payment):
    return caller.post(f"payments/{payment['id']}/reverse")
