"""Base classes and field types of the API's JSON."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

DecimalString = Annotated[
    Decimal, PlainSerializer(lambda value: f"{value:f}", return_type=str, when_used="json")
]
"""A decimal that is written as a string and never in exponent notation."""

Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
"""An instant in a request, bounded so that date arithmetic on it cannot overflow."""


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str = Field(description="Stable identifier that clients branch on.")
    detail: str = Field(description="Technical cause, in English.")
    message: str = Field(description="Sentence to show to the user, in Spanish.")
    fields: dict[str, str] | None = Field(
        default=None, description="Spanish sentence for each invalid field."
    )
