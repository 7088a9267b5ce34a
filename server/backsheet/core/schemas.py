"""The base class and field types of every request and response model."""

from decimal import Decimal
from functools import lru_cache
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    field_validator,
    validate_email,
)
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


def remove_null_characters(value: object) -> object:
    """PostgreSQL cannot store U+0000 in text or JSON."""
    if isinstance(value, list):
        return [item.replace("\0", "") if isinstance(item, str) else item for item in value]
    return value.replace("\0", "") if isinstance(value, str) else value


# Stored contacts are validated again whenever they are read, and their addresses take most of that time.
@lru_cache(maxsize=20_000)
def normalize_email_address(text: str) -> str:
    _, address = validate_email(text)
    # A mail library would decode "=?...?=" as an RFC 2047 word, and so into a different address.
    if "=?" in address:
        raise ValueError("An email address cannot contain “=?”.")
    # Phone keyboards replace the apostrophe in a name such as O'Brien with U+2019.
    return address.lower().replace("’", "'")


def normalize_decimal(value: Decimal) -> Decimal:
    """A valid `value` may still be "-0", or "0E-99999", whose exponent PostgreSQL refuses."""
    return abs(value.quantize(Decimal("0.01")))


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        # Validation errors reach the logs, which must not hold document content.
        hide_input_in_errors=True,
    )

    _remove_null_characters = field_validator("*", mode="before")(remove_null_characters)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


TwoPlaceDecimal = Annotated[
    Decimal, PlainSerializer(lambda value: f"{value:.2f}", return_type=str, when_used="json")
]
Money = Annotated[
    TwoPlaceDecimal,
    Field(ge=0, le=Decimal("99999999.99"), decimal_places=2),
    AfterValidator(normalize_decimal),
]
EmailAddress = Annotated[
    str, AfterValidator(normalize_email_address), WithJsonSchema({"type": "string", "format": "email"})
]
RequiredText = Annotated[str, StringConstraints(min_length=1, max_length=300)]
ShortText = Annotated[str, StringConstraints(max_length=300)]
MultilineText = Annotated[str, StringConstraints(max_length=1000)]
SearchText = Annotated[str, StringConstraints(max_length=200), BeforeValidator(remove_null_characters)]
