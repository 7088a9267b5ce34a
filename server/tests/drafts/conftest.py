import pytest

from backsheet.documents.fees import FeeLine
from tests.support.dispatch_calls import insert_fee_note, share_draft
from tests.support.factories import create_matter


@pytest.fixture
def issued_draft_id(owner):
    draft_id = insert_fee_note(
        owner, create_matter(owner), fee_lines=[FeeLine(description="Drafting", hours=5, rate=200)]
    )
    share_draft(owner, draft_id)
    return draft_id
