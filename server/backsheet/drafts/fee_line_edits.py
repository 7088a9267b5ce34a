"""Validates the fee lines that a member typed."""

from pydantic import JsonValue

from backsheet.core.errors import InvalidInputError
from backsheet.documents.fees import MAX_HOURS, MIN_HOURS, FeeLine, FeeLineKind


def validate_fee_lines(edited_lines: list[FeeLine], previous_lines: list[FeeLine]) -> list[FeeLine]:
    """Return the lines to store. A dictated figure that is missing or out of range passes if unchanged."""
    previous_by_id = {line.id: line for line in previous_lines}
    field_errors: dict[str, JsonValue] = {}
    messages = []
    for index, line in enumerate(edited_lines):
        previous = previous_by_id.get(line.id)
        for field_name, message in find_figure_errors(line).items():
            if (
                previous
                and previous.kind is line.kind
                and getattr(previous, field_name) == getattr(line, field_name)
            ):
                continue
            field_errors[f"feeLines.{index}.{field_name}"] = message
            messages.append(f"Fee line {index + 1}: {message}")
    if messages:
        raise InvalidInputError(messages[0], details={"fieldErrors": field_errors})
    return [clear_unused_figures(line) for line in edited_lines]


def find_figure_errors(line: FeeLine) -> dict[str, str]:
    if line.kind is FeeLineKind.FIXED:
        return {"amount": "Enter an amount."} if line.amount is None else {}
    errors = {}
    if line.hours is None or not MIN_HOURS <= line.hours <= MAX_HOURS:
        errors["hours"] = f"Enter between {MIN_HOURS} and {MAX_HOURS} hours."
    if line.rate is None:
        errors["rate"] = "Enter a rate."
    return errors


def clear_unused_figures(line: FeeLine) -> FeeLine:
    unused_fields = ["hours", "rate"] if line.kind is FeeLineKind.FIXED else ["amount"]
    return line.model_copy(update=dict.fromkeys(unused_fields))
