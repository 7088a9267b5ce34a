"""Applies the body of a PATCH request to a row."""

from pydantic.alias_generators import to_camel

from backsheet.core.schemas import ApiModel
from backsheet.models.base import Row


def apply_update(row: Row, update: ApiModel) -> list[str]:
    """Copy each field of `update` that is not None. Return the JSON names of the fields that changed."""
    changed_fields = []
    for name, value in update:
        if value is not None and value != getattr(row, name):
            setattr(row, name, value)
            changed_fields.append(to_camel(name))
    return changed_fields
