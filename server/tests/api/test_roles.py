import pytest

from tests.api import route_cases
from tests.api.operations import OPERATIONS
from tests.api.route_requests import build_request

pytestmark = pytest.mark.usefixtures("connection")

OK = "2xx"
CALLER_NAMES = ["anonymous", "non_member", "removed_member", "viewer", "clerk", "owner"]
# Each row has the expected status for each of CALLER_NAMES.
ROLE_TABLE = [
    (route_cases.PUBLIC_CASES, [OK, OK, OK, OK, OK, OK]),
    (route_cases.USER_CASES, [401, OK, OK, OK, OK, OK]),
    (route_cases.VIEWER_CASES, [401, 404, 404, OK, OK, OK]),
    (route_cases.CLERK_CASES, [401, 404, 404, 403, OK, OK]),
    (route_cases.OWNER_CASES, [401, 404, 404, 403, 403, OK]),
]
EXPECTED_STATUSES = {
    (operation_id, caller_name): status
    for cases, statuses in ROLE_TABLE
    for operation_id in cases
    for caller_name, status in zip(CALLER_NAMES, statuses, strict=True)
}
# A user owns at most one workspace, and the non-member owns the other practice.
EXPECTED_STATUSES |= {("create_workspace", "owner"): 409, ("create_workspace", "non_member"): 409}


def call_route(operation_id, caller_name, practice, other_practice):
    if caller_name == "anonymous":
        request = build_request(operation_id, practice)
        return practice.owner.client.request(url=request.pop("path"), **request)
    caller = other_practice.owner if caller_name == "non_member" else getattr(practice, caller_name)
    return caller.request(**build_request(operation_id, practice, caller))


@pytest.mark.parametrize(("operation_id", "caller_name"), EXPECTED_STATUSES)
def test_route_follows_the_role_table(practice, other_practice, operation_id, caller_name):
    response = call_route(operation_id, caller_name, practice, other_practice)

    status = OK if response.is_success else response.status_code
    assert status == EXPECTED_STATUSES[operation_id, caller_name], response.text


def test_every_route_has_exactly_one_case():
    assert sorted(operation_id for cases, _ in ROLE_TABLE for operation_id in cases) == sorted(OPERATIONS)
