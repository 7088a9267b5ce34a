from datetime import date
from decimal import Decimal

import pytest

from backsheet.documents.blocks import Block, DraftBody, Recipient
from backsheet.documents.content import DraftContent, ReviewFlag
from backsheet.documents.fees import FeeLine
from backsheet.drafts.review_flags import list_open_flags

CITATION = "[2019] IESC 12"
BLOCK = Block(type="action", text=f"Read {CITATION} soon.")
LINE = FeeLine(description="Reading in", hours=30, rate=200)


def build_content(*, blocks=(), fee_lines=(), flag=None, **body_fields):
    flags = [ReviewFlag(**{"message": "Check this.", **flag})] if flag else []
    return DraftContent(body=DraftBody(blocks=blocks, **body_fields), fee_lines=fee_lines, review_flags=flags)


@pytest.mark.parametrize(
    ("code", "quote", "changes", "expected_count"),
    [
        ("unconfirmed_citation", CITATION, {}, 1),
        ("unconfirmed_citation", CITATION, {"text": f"Read {CITATION} today."}, 1),
        ("unconfirmed_citation", CITATION, {"text": "Read [2019] IESC 21 soon."}, 0),
        ("uncertain_text", "", {"text": "Read it soon."}, 0),
        ("uncertain_text", "", {"level": 1}, 1),
        ("uncertain_date", "soon", {"due_date": date(2027, 1, 22)}, 0),
    ],
)
def test_block_flag_clears_only_when_what_it_flags_changes(code, quote, changes, expected_count):
    previous = build_content(blocks=[BLOCK], flag={"code": code, "quote": quote, "target_id": BLOCK.id})

    flags = list_open_flags(previous, build_content(blocks=[BLOCK.model_copy(update=changes)]))

    assert len(flags) == expected_count


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [({"description": "Reading the brief"}, 1), ({"hours": Decimal(3)}, 0), ({"rate": Decimal(250)}, 0)],
)
def test_amount_flag_clears_only_when_a_figure_changes(changes, expected_count):
    previous = build_content(fee_lines=[LINE], flag={"code": "uncertain_amount", "target_id": LINE.id})

    flags = list_open_flags(previous, build_content(fee_lines=[LINE.model_copy(update=changes)]))

    assert len(flags) == expected_count


@pytest.mark.parametrize(
    ("message", "expected_count"),
    [
        ("VAT was added to this line. Turn it off if this is outlay.", 0),
        ("The figures on this line were read from a photo. Check them against the page.", 1),
        ("“200 plus VAT” was taken as an hourly rate, not a fixed fee.", 1),
    ],
)
def test_toggling_vat_clears_only_a_flag_about_vat(message, expected_count):
    flag = {"code": "uncertain_amount", "target_id": LINE.id, "message": message}
    edited = build_content(fee_lines=[LINE.model_copy(update={"vat_applies": False})])

    assert len(list_open_flags(build_content(fee_lines=[LINE], flag=flag), edited)) == expected_count


def test_flag_clears_when_its_target_is_removed():
    previous = build_content(blocks=[BLOCK], flag={"code": "uncertain_text", "target_id": BLOCK.id})

    assert list_open_flags(previous, build_content()) == []


def test_recipient_flag_clears_when_the_recipients_change():
    previous = build_content(flag={"code": "uncertain_recipient"})

    assert list_open_flags(previous, build_content(recipients=[Recipient(name="Orla Keane")])) == []


def test_flag_on_the_whole_draft_survives_an_edit():
    previous = build_content(blocks=[BLOCK], flag={"code": "truncated_recording"})

    assert list_open_flags(previous, build_content()) == previous.review_flags
