from concurrent.futures import ThreadPoolExecutor

import pytest

from backsheet.models.workspaces import Workspace
from backsheet.workspaces.fee_note_numbers import allocate_fee_note_number
from tests.support.callers import read_json

NEW_WORKSPACE = {"name": "Declan Moore BL", "jurisdiction": "ireland"}


def allocate_number(context, owner):
    with context.begin() as unit:
        return allocate_fee_note_number(unit.session, unit.session.get(Workspace, owner.workspace_id))


def test_clerk_can_start_a_workspace_of_their_own(clerk):
    clerk.post("/workspaces", json=NEW_WORKSPACE)

    workspaces = read_json(clerk.get("/workspaces"))["items"]
    assert [workspace["membership"]["role"] for workspace in workspaces] == ["clerk", "owner"]


def test_concurrent_requests_create_one_workspace(clerk):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: clerk.post("/workspaces", json=NEW_WORKSPACE), range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("IE1234567T", "IE1234567T"),
        (" ie 1234567 t ", "IE1234567T"),
        ("1234567FA", "IE1234567FA"),
        ("VAT No.: IE-1234567T", "IE1234567T"),
        ("8D79739I", "IE8D79739I"),
        ("GB 123 4567 82", "GB123456782"),
        ("123\u00a04567\u00a082", "GB123456782"),
        ("VAT Reg. No. 123.4567.82", "GB123456782"),
    ],
)
def test_vat_number_is_normalized(owner, text, expected_number):
    assert read_json(owner.patch("", json={"vatNumber": text}))["vatNumber"] == expected_number


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("vatNumber", "IE1234567A"),
        ("vatNumber", "GB123456789"),
        ("vatNumber", "VAT"),
        ("vatRatePct", "101"),
        ("vatRatePct", "NaN"),
        ("defaultHourlyRate", "-1"),
        ("feeNotePrefix", "FN1"),
        ("nextFeeNoteNumber", 2**31),
        ("name", " "),
    ],
)
def test_invalid_value_is_refused_beside_its_field(owner, field_name, value):
    assert list(owner.patch("", json={field_name: value}).json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize(
    ("field_name", "value"), [("vatNumber", ""), ("vatNumber", None), ("defaultHourlyRate", None)]
)
def test_optional_value_can_be_cleared(owner, field_name, value):
    owner.patch("", json={"vatNumber": "IE1234567T", "defaultHourlyRate": "300.00"})

    assert read_json(owner.patch("", json={field_name: value}))[field_name] is None


def test_omitted_field_is_unchanged(owner):
    owner.patch("", json={"defaultHourlyRate": "300"})

    assert read_json(owner.patch("", json={"dx": "DX 810001"}))["defaultHourlyRate"] == "300.00"


def test_next_number_cannot_return_to_an_issued_one(context, owner):
    issued_number = allocate_number(context, owner)

    assert owner.patch("", json={"nextFeeNoteNumber": issued_number}).status_code == 422


def test_mistyped_next_number_can_be_lowered_to_an_unused_one(context, owner):
    allocate_number(context, owner)
    owner.patch("", json={"nextFeeNoteNumber": 10_000})

    owner.patch("", json={"nextFeeNoteNumber": 100})

    assert allocate_number(context, owner) == 100


def test_corrected_jurisdiction_resets_currency_and_vat_rate(owner):
    workspace = read_json(owner.patch("", json={"jurisdiction": "northern_ireland"}))

    assert (workspace["currency"], workspace["vatRatePct"]) == ("GBP", "20.00")


def test_currency_cannot_change_after_a_fee_note_is_issued(context, owner):
    allocate_number(context, owner)

    assert owner.patch("", json={"jurisdiction": "northern_ireland"}).status_code == 422


def test_audit_event_names_the_changed_fields_without_their_values(owner):
    owner.patch("", json={"bankDetails": "IBAN IE29 AIBK", "vatRatePct": "23"})

    assert read_json(owner.get("audit-events"))["items"][0]["detail"] == {"fields": ["bankDetails"]}
