"""Issues fee notes and records payments through the API."""

from decimal import Decimal
from uuid import UUID, uuid4

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.fees import FeeLine, FeeLineKind
from backsheet.models.fee_notes import IssuedFeeNote
from tests.support.callers import read_json
from tests.support.draft_calls import get_draft, post_draft_command
from tests.support.factories import insert_draft


def build_fixed_line(amount, **fields):
    return FeeLine(kind=FeeLineKind.FIXED, description="Brief fee", amount=Decimal(amount), **fields)


def issue_fee(caller, *fee_lines, firm="Keane & Co", matter=None, age=None):
    """Return the issued fee note. By default it bills 1,000.00 plus VAT. `age` backdates it."""
    draft_id = insert_draft(
        caller,
        DocumentType.FEE_NOTE,
        matter=matter,
        body=DraftBody(recipients=[Recipient(name="Orla Keane", firm=firm)]),
        fee_lines=fee_lines or [build_fixed_line(1000)],
    )
    dispatch = {"id": str(uuid4()), "channel": "pdf", "recipients": [], "acknowledgeWarnings": True}
    read_json(post_draft_command(caller, draft_id, "dispatches", **dispatch))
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
