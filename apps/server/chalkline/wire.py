"""Base model and scalar types of every request and response body."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

NORMALIZED_TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:\d\d\.\d{3}Z", re.ASCII)


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        extra="forbid",
        strict=True,
        allow_inf_nan=False,
    )


class ResponseModel(WireModel, validate_by_name=True):
    """A body that only the server constructs, by field name."""


def format_timestamp(value: datetime) -> str:
    """Format a naive UTC `value` as JavaScript's Date.toISOString does."""
    return value.isoformat(timespec="milliseconds") + "Z"


def parse_timestamp(text: str) -> datetime:
    """Parse ISO 8601 `text`, which must have an offset, into a naive UTC datetime."""
    value = datetime.fromisoformat(text)
    if value.tzinfo is None:
        raise ValueError("timestamp has no UTC offset")
    try:
        return value.astimezone(UTC).replace(tzinfo=None)
    except OverflowError as error:
        raise ValueError("timestamp is out of range") from error


def normalize_timestamp(text: str) -> str:
    if NORMALIZED_TIMESTAMP.fullmatch(text):
        datetime.fromisoformat(text)  # Raises ValueError for a day that does not exist.
        return text
    return format_timestamp(parse_timestamp(text))


def normalize_date(text: str) -> str:
    return date.fromisoformat(text).isoformat()


# Normalized to UTC with milliseconds, so timestamps compare correctly as strings.
Timestamp = Annotated[
    str, Field(json_schema_extra={"format": "date-time"}), AfterValidator(normalize_timestamp)
]
CalendarDate = Annotated[
    str, Field(json_schema_extra={"format": "date"}), AfterValidator(normalize_date)
]
Uuid = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$", to_lower=True
    ),
    Field(json_schema_extra={"format": "uuid"}),
]
# An identifier that the server only stores or echoes.
OpaqueId = Annotated[str, Field(min_length=1, max_length=64)]
Label = Annotated[str, Field(max_length=200)]
Note = Annotated[str, Field(max_length=2000)]
Count = Annotated[int, Field(ge=0, le=1_000_000)]
Quantity = Annotated[float, Field(ge=0)]


class SyncedRow(WireModel):
    id: Uuid
    updated_at: Timestamp
    deleted: bool
