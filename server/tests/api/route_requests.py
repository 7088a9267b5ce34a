"""Turns a route case into the arguments of an HTTP request."""

from uuid import uuid4

from tests.api.operations import OPERATIONS
from tests.api.route_cases import ROUTE_CASES
from tests.support.callers import generate_email_address


def fill_placeholders(template, values):
    if isinstance(template, dict):
        return {name: fill_placeholders(item, values) for name, item in template.items()}
    if isinstance(template, list):
        return [fill_placeholders(item, values) for item in template]
    is_placeholder = isinstance(template, str) and template.startswith("{")
    return values[template.strip("{}")] if is_placeholder else template


def build_path_values(operation_id, practice):
    defaults = {name: f"{{{name}}}" for name in OPERATIONS[operation_id].list_path_parameters()}
    return fill_placeholders(defaults | ROUTE_CASES[operation_id].path, practice.values)


def build_request(operation_id, practice, caller=None, **path_overrides):
    """Return the keyword arguments of `Caller.request`. `caller` defaults to the owner."""
    operation, case = OPERATIONS[operation_id], ROUTE_CASES[operation_id]
    values = practice.values | {"new_id": str(uuid4()), "new_email": generate_email_address()}
    body = case.json(caller or practice.owner) if callable(case.json) else case.json
    return {
        "method": operation.method,
        "path": operation.path.format_map(build_path_values(operation_id, practice) | path_overrides),
        "params": dict(case.params),
        "json": fill_placeholders(body, values),
        "data": case.data,
        "files": case.files,
    }


def replace_field(container, field_path, value):
    """Return a copy of `container` with `value` at `field_path`. Missing parents are created."""
    if not field_path:
        return value
    key, *remaining_path = field_path
    if key == 0:
        return [replace_field(container[0] if container else None, remaining_path, value)]
    container = container or {}
    return container | {key: replace_field(container.get(key), remaining_path, value)}
