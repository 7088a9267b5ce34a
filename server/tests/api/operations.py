"""Reads the routes from the committed OpenAPI file."""

import json
import re
from dataclasses import dataclass

from dev.write_openapi import OPENAPI_PATH

OPENAPI = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def list_path_parameters(self):
        return re.findall(r"{(\w+)}", self.path)

    def has_input(self):
        """Return whether the route takes a query or a body."""
        return "requestBody" in self.definition or any(self.list_fields())

    def list_fields(self):
        """Yield `(field_path, schema)` for each scalar input, such as `("json", "contacts", 0, "name")`."""
        for parameter in self.definition.get("parameters", []):
            if parameter["in"] == "query":
                yield from list_scalars(parameter["schema"], ("params", parameter["name"]))
        content = self.definition.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            yield from list_scalars(content["application/json"]["schema"], ("json",))


def list_scalars(schema, field_path):
    if "$ref" in schema:
        yield from list_scalars(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]], field_path)
    elif "anyOf" in schema:
        yield from list_scalars(schema["anyOf"][0], field_path)
    elif "items" in schema:
        yield from list_scalars(schema["items"], (*field_path, 0))
    elif "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from list_scalars(property_schema, (*field_path, name))
    else:
        yield field_path, schema


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
}
