"""Schemathesis generates valid and invalid requests. FUZZ_EXAMPLE_COUNT sets how many for each route."""

import os
from urllib.parse import urlsplit

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from requests import Request
from schemathesis import GenerationMode

from tests.api.operations import OPENAPI, OPERATIONS
from tests.api.practices import run_pending_jobs
from tests.api.route_requests import build_path_values, build_request

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
# A generated value of these fields would stop nearly every request at its first lookup.
REFERENCE_FIELDS = {
    "actorId": "actor_id",
    "appendToDraftId": "draft_id",
    "captureId": "capture_id",
    "matterId": "matter_id",
}


def use_real_references(generated_fields, valid_fields, practice):
    if not isinstance(generated_fields, dict):
        return generated_fields
    references = {name: practice.values[value_name] for name, value_name in REFERENCE_FIELDS.items()}
    if "version" in (valid_fields or {}):
        references["version"] = valid_fields["version"]
    return {
        name: None if value is None else references.get(name, value)
        for name, value in generated_fields.items()
    }


def send_case(case, operation_id, practice):
    """Send the generated query, headers and body to the path of a real row."""
    request = build_request(operation_id, practice)
    case.query = use_real_references(case.query, request["params"], practice)
    case.body = use_real_references(case.body, request["json"], practice)
    generated = Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    headers = {
        name: value.encode("latin-1") for name, value in generated.headers.items() if name != "Authorization"
    }
    path = f"{request['path']}?{urlsplit(generated.url).query}"
    return practice.owner.request(request["method"], path, headers, content=generated.body)


@pytest.mark.parametrize("generation_mode", GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize(
    "operation_id", [name for name, operation in OPERATIONS.items() if operation.has_input()]
)
def test_generated_request_causes_no_server_error(practice, isolate_changes, operation_id, generation_mode):
    operation = OPERATIONS[operation_id]
    strategy = SCHEMA[operation.path][operation.method].as_strategy(
        generation_mode, path_parameters=build_path_values(operation_id, practice)
    )

    @given(strategy)
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def check_case(case):
        with isolate_changes():
            response = send_case(case, operation_id, practice)
            run_pending_jobs(practice.owner.client)

        assert not response.is_server_error

    check_case()
