"""The base schema and the field types that several domains share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

SCHEMA_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    from_attributes=True,
    allow_inf_nan=False,
    extra="forbid",
)

MIN_YEAR = 1970
MAX_YEAR = 2999
MIN_TIMESTAMP = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)
END_TIMESTAMP = datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC)
MAX_MAGNITUDE = 1e9


class Schema(BaseModel):
    model_config = SCHEMA_CONFIG


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain a NUL character")
    return text


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < END_TIMESTAMP:
        raise ValueError(f"{timestamp} is outside the years {MIN_YEAR} to {MAX_YEAR} in UTC")
    return timestamp.astimezone(UTC).replace(microsecond=timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can sort timestamps as strings."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


def clamp_to_current_time(timestamp: datetime) -> datetime:
    return min(timestamp, get_current_time())


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Quantity = Annotated[float, Field(ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE)]
NonNegativeQuantity = Annotated[float, Field(ge=0, le=MAX_MAGNITUDE)]

NoNul = AfterValidator(reject_nul)
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80), NoNul]
Title = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120), NoNul
]
Code = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), NoNul]
Unit = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20), NoNul]
ShortText = Annotated[str, StringConstraints(max_length=200), NoNul]
LongText = Annotated[str, StringConstraints(max_length=4000), NoNul]
