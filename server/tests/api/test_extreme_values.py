"""Puts the values that a generator rarely makes into each field of an otherwise valid request."""

import base64
import json

import pytest

from tests.api.operations import OPERATIONS
from tests.api.practices import run_pending_jobs
from tests.api.route_requests import build_request, replace_field

TEXTS = ["\0", "a\ud83db", "a\0\r\nb\x0b\x1b\u2028\uffff"]
INTEGERS = [-1, 2**31, 10**30]
DECIMALS = ["0E-99999", "0E+99999999", "1E+999999", "1." + "0" * 20_000, "-0", "NaN", "sNaN", "99999999.99"]
CURSOR_VALUES = [10**30, "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "\0", None]
ZERO_UUID = "00000000-0000-0000-0000-000000000000"
CURSORS = [
    base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
    for value in CURSOR_VALUES
    for sort_key in ([value], [value, ZERO_UUID], ["9999-12-31", value, ZERO_UUID])
]
VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "0000-01-01"],
    "date-time": ["0001-01-01T00:00:00+23:59", "1970-01-01T00:00:00+23:59", "2200-12-31T23:59:59-23:59"],
    "email": ["a\0b@example.com", "a\ud83d@example.com", "seán@dlí.example", "a@xn--a.example"],
    "integer": INTEGERS,
    "number": DECIMALS,
    "string": TEXTS,
}
# These routes print or parse what the first route has stored.
DEPENDENT_OPERATIONS = {
    "create_action": ["list_actions"],
    "record_payment": ["get_fee", "download_fee_report"],
    "update_draft": ["download_draft_file", "get_dispatch_defaults", "list_actions"],
    "update_matter": ["create_dispatch"],
    "update_profile": ["create_dispatch", "invite_member"],
    "update_template": ["download_template_preview"],
    "update_vocabulary_term": ["regenerate_draft"],
    "update_workspace": ["create_dispatch", "invite_member"],
}
FIELD_CASES = [
    pytest.param(operation_id, field_path, schema, id=".".join(map(str, [operation_id, *field_path])))
    for operation_id, operation in OPERATIONS.items()
    for field_path, schema in operation.list_fields()
    if schema.get("format", schema["type"]) in VALUES_BY_FORMAT and "enum" not in schema
]


def list_extreme_values(field_path, schema):
    if field_path[-1] == "cursor":
        return CURSORS
    # Distinct four-byte characters neither compress nor fit an index row.
    longest_text = "".join(chr(0x20000 + index * 37 % 40_000) for index in range(schema.get("maxLength", 0)))
    return [*VALUES_BY_FORMAT[schema.get("format", schema["type"])], longest_text[:2000]]


def send_value(practice, operation_id, field_path, value):
    if field_path[0] == "params":
        # A URL cannot hold a lone surrogate.
        value = str(value).encode(errors="replace").decode()
    request = replace_field(build_request(operation_id, practice), field_path, value)
    content = json.dumps(request.pop("json"))
    return practice.owner.request(**request, content=content, headers={"Content-Type": "application/json"})


def list_status_codes(practice, operation_id, field_path, value):
    responses = [send_value(practice, operation_id, field_path, value)]
    if responses[0].is_success:
        for dependent_id in DEPENDENT_OPERATIONS.get(operation_id, []):
            responses.append(practice.owner.request(**build_request(dependent_id, practice)))
        run_pending_jobs(practice.owner.client)
    return [response.status_code for response in responses]


@pytest.mark.parametrize(("operation_id", "field_path", "schema"), FIELD_CASES)
def test_extreme_value_causes_no_server_error(practice, isolate_changes, operation_id, field_path, schema):
    for value in list_extreme_values(field_path, schema):
        with isolate_changes():
            status_codes = list_status_codes(practice, operation_id, field_path, value)

        assert max(status_codes) < 500, f"value={value!r}"
