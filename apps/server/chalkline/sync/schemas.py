"""Request and response bodies of push and pull."""

from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BaseModel, Field, WrapValidator, field_validator

from chalkline.errors import ApiError
from chalkline.sync.rows import Row, TableName
from chalkline.wire import OpaqueId, Timestamp, WireModel, parse_timestamp

MAX_PUSH_ITEMS = 1000
MAX_PUSH_BYTES = 2 * 1024 * 1024
MAX_ROW_BYTES = 64 * 1024
MAX_PAGE_ROWS = 2000

PushStatus = Literal["applied", "superseded", "conflict", "rejected"]

# Leaves the parsed JSON as it is. Unlike SkipValidation, it keeps the named schema in OpenAPI.
DeferValidation = WrapValidator(lambda value, _handler: value)


class PushItem(WireModel, extra="ignore"):
    """`row` is the whole row of `table`, for both operations."""

    id: OpaqueId
    table: TableName
    op: Literal["upsert", "delete"]
    row: Annotated[Row, DeferValidation]
    base_updated_at: Timestamp | None = None


class PushRequest(WireModel, extra="ignore"):
    device_id: OpaqueId | None = None
    # Each item is validated separately, so that an invalid one does not fail the request.
    items: list[Annotated[PushItem, DeferValidation]] = Field(
        json_schema_extra={"maxItems": MAX_PUSH_ITEMS}
    )

    @field_validator("items", mode="before")
    @classmethod
    def check_item_count(cls, items: Any) -> Any:
        if isinstance(items, list) and len(items) > MAX_PUSH_ITEMS:
            raise ApiError(413, "too_many_items", f"items: more than {MAX_PUSH_ITEMS}")
        return items


class PushItemError(WireModel):
    status: int
    code: str
    message: str


class PushResult(WireModel):
    """`row` is the stored row, absent if there is none or the item was written as sent."""

    id: str
    status: PushStatus
    row: Row | None = None
    conflict_row: Row | None = None
    error: PushItemError | None = None


class PushResponse(WireModel):
    results: list[PushResult]


def check_cursor(cursor: str) -> str:
    parse_timestamp(cursor)
    return cursor


class PullQuery(BaseModel):
    since: Annotated[str, AfterValidator(check_cursor)] | None = Field(
        default=None, description="The cursor of the previous page; absent on the first pull."
    )
    limit: int = Field(default=MAX_PAGE_ROWS, ge=1, description=f"Capped at {MAX_PAGE_ROWS}.")


class Change(WireModel):
    table: TableName
    row: Row


class PullResponse(WireModel):
    changes: list[Change]
    cursor: str
    has_more: bool
