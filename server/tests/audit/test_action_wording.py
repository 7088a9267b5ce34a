"""The app's wording must cover exactly the actions that the server's source records."""

import ast
import json
import re
from pathlib import Path

PROJECT_DIRECTORY = Path(__file__).parents[3]
# Also finds an action that reaches its call through a variable or a table.
REGULAR_ACTION_PATTERN = re.compile(r"[a-z_]+\.[a-z_]+(ed|_off)")
ACTION_PATTERN = re.compile(r"[a-z_]+\.[a-z_]+")
# Live event types have the same form as audit actions.
LIVE_EVENT_TYPES = {"note.archived"}


def find_literals(node, pattern):
    constants = (child for child in ast.walk(node) if isinstance(child, ast.Constant))
    return {constant for constant in constants if pattern.fullmatch(str(constant.value))}


def find_call_literals(module, function_pattern):
    calls = (node for node in ast.walk(module) if isinstance(node, ast.Call))
    matching_calls = (call for call in calls if re.search(function_pattern, ast.unparse(call.func)))
    return {literal for call in matching_calls for literal in find_literals(call, ACTION_PATTERN)}


def collect_recorded_actions():
    actions = set()
    sources = (path.read_bytes() for path in (PROJECT_DIRECTORY / "server/backsheet").rglob("*.py"))
    for module in (ast.parse(source) for source in sources if re.search(rb"\brecord_\w+\(", source)):
        literals = find_literals(module, REGULAR_ACTION_PATTERN) | find_call_literals(module, r"\brecord_")
        actions |= {literal.value for literal in literals - find_call_literals(module, r"\bpublish_")}
    return actions - LIVE_EVENT_TYPES


def collect_worded_actions():
    wordings = json.loads((PROJECT_DIRECTORY / "src/locales/en-GB/audit.json").read_bytes())["actions"]
    return {f"{entity_type}.{verb}" for entity_type, verbs in wordings.items() for verb in verbs}


def test_every_recorded_action_has_wording_and_no_wording_is_unused():
    assert collect_recorded_actions() == collect_worded_actions()
