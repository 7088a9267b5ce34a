"""The owner of one workspace passes the ids of another workspace's rows to their own routes."""

import pytest
from pydantic.alias_generators import to_snake

from tests.api.operations import OPERATIONS
from tests.api.route_requests import build_path_values, build_request, replace_field
from tests.support.callers import read_json
from tests.support.draft_calls import get_draft

pytestmark = pytest.mark.usefixtures("connection")

PATH_ID_NAMES = {
    operation_id: [
        name for name in operation.list_path_parameters() if name not in ("workspace_id", "report")
    ]
    for operation_id, operation in OPERATIONS.items()
}
# Each id of a path alone, and all of them together.
PATH_ID_CASES = sorted(
    {(operation_id, (name,)) for operation_id, names in PATH_ID_NAMES.items() for name in names}
    | {(operation_id, tuple(names)) for operation_id, names in PATH_ID_NAMES.items() if names}
)
ID_FIELDS = [
    (operation_id, field_path)
    for operation_id, operation in OPERATIONS.items()
    for field_path, schema in operation.list_fields()
    if schema.get("format") == "uuid"
]
QUERY_ID_FIELDS = [
    (operation_id, field_path) for operation_id, field_path in ID_FIELDS if "params" in field_path
]
# The operation, the body's field, the other practice's value and the expected status.
BODY_ID_CASES = [
    ("create_action", "id", "action_id", 404),
    ("create_action", "matterId", "matter_id", 404),
    ("create_capture", "appendToDraftId", "draft_id", 404),
    ("create_capture", "id", "capture_id", 404),
    ("create_capture", "matterId", "matter_id", 404),
    ("create_dispatch", "id", "dispatch_id", 409),
    ("create_matter", "id", "matter_id", 404),
    ("record_payment", "id", "payment_id", 404),
    ("update_action", "matterId", "matter_id", 404),
    ("update_draft", "matterId", "matter_id", 404),
    ("write_off_fee", "id", "payment_id", 404),
]
# These ids have a meaning only within their own draft.
DRAFT_PART_FIELDS = [
    ("json", "body", "blocks", 0, "id"),
    ("json", "feeLines", 0, "id"),
    ("json", "resolvedFlagIds", 0),
]


def call_with_field(practice, operation_id, field_path, value):
    return practice.owner.request(**replace_field(build_request(operation_id, practice), field_path, value))


@pytest.mark.parametrize(("operation_id", "names"), PATH_ID_CASES, ids=str)
def test_foreign_id_in_a_path_is_not_found(practice, other_practice, operation_id, names):
    foreign_values = build_path_values(operation_id, other_practice)
    request = build_request(operation_id, practice, **{name: foreign_values[name] for name in names})

    assert practice.owner.request(**request).status_code == 404


@pytest.mark.parametrize(("operation_id", "field_path"), QUERY_ID_FIELDS, ids=str)
def test_only_an_own_id_in_a_query_matches_rows(practice, other_practice, operation_id, field_path):
    def list_items(values):
        response = call_with_field(practice, operation_id, field_path, values[to_snake(field_path[-1])])
        return read_json(response)["items"]

    assert list_items(practice.values) != []
    assert list_items(other_practice.values) == []


@pytest.mark.parametrize(("operation_id", "field_name", "value_name", "expected_status"), BODY_ID_CASES)
def test_foreign_id_in_a_body_is_refused(
    practice, other_practice, operation_id, field_name, value_name, expected_status
):
    response = call_with_field(
        practice, operation_id, ("json", field_name), other_practice.values[value_name]
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize("value_name", ["block_id", "fee_line_id"])
@pytest.mark.parametrize("field_path", DRAFT_PART_FIELDS, ids=str)
def test_foreign_id_in_an_edit_leaves_the_foreign_draft_unchanged(
    practice, other_practice, field_path, value_name
):
    def get_foreign_drafts():
        draft_ids = [other_practice.values[name] for name in ("draft_id", "archived_draft_id")]
        return [get_draft(other_practice.owner, draft_id) for draft_id in draft_ids]

    original_drafts = get_foreign_drafts()

    read_json(call_with_field(practice, "update_draft", field_path, other_practice.values[value_name]))

    assert get_foreign_drafts() == original_drafts


def test_every_id_field_has_a_case():
    assert set(ID_FIELDS) == {
        *QUERY_ID_FIELDS,
        *((operation_id, ("json", field_name)) for operation_id, field_name, *_ in BODY_ID_CASES),
        *(("update_draft", field_path) for field_path in DRAFT_PART_FIELDS),
    }


@pytest.mark.parametrize(
    "operation_id",
    [operation_id for operation_id, operation in OPERATIONS.items() if operation.method == "GET"],
)
def test_response_holds_no_foreign_id(practice, other_practice, operation_id):
    foreign_ids = [value for name, value in other_practice.values.items() if name.endswith("_id")]

    response = practice.owner.request(**build_request(operation_id, practice)).raise_for_status()

    assert [foreign_id for foreign_id in foreign_ids if foreign_id in response.text] == []
