"""Validation of the items of a push, each on its own."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid5

from pydantic import TypeAdapter, ValidationError
from pydantic_core import PydanticSerializationError, to_json

from chalkline.errors import ApiError, describe_validation_error
from chalkline.sync.schemas import MAX_ROW_BYTES, PushItem
from chalkline.sync.tables import TABLES, SyncTable, WireRow
from chalkline.wire import OpaqueId, Uuid

SERVER_OWNED_FIELDS = ("teacherId", "syncState", "latestMas")

item_id_adapter: TypeAdapter[str] = TypeAdapter(OpaqueId)
row_id_adapter: TypeAdapter[str] = TypeAdapter(Uuid)


@dataclass(slots=True)
class ValidItem:
    id: str
    table: SyncTable
    row: WireRow
    base_updated_at: str | None


@dataclass(slots=True)
class InvalidItem:
    """`table` and `row_id` are set if the item names a row that may be stored."""

    id: str
    error: ApiError
    table: SyncTable | None = None
    row_id: str | None = None


def derive_swim_step_id(row: WireRow) -> str:
    """Derive the id from the student and the step, as the app does."""
    student_id = row_id_adapter.validate_python(row.get("studentId"))
    return str(uuid5(UUID(student_id), f"swimStep:{row.get('stepNo')}"))


def validate_item(data: dict[str, Any]) -> ValidItem:
    item = PushItem.model_validate(data)
    row = data["row"]
    if not isinstance(row, dict):
        raise ApiError(422, "invalid_row", "row: must be an object")
    if len(to_json(row)) > MAX_ROW_BYTES:
        raise ApiError(413, "row_too_large", f"row: exceeds {MAX_ROW_BYTES} bytes")
    row = {"deleted": False, **row}
    for field_name in SERVER_OWNED_FIELDS:
        row.pop(field_name, None)
    if item.op == "delete":
        row["deleted"] = True
    if item.table == "swimStep" and "id" not in row:
        row["id"] = derive_swim_step_id(row)
    table = TABLES[item.table]
    return ValidItem(item.id, table, table.parse_row(row), item.base_updated_at)


def create_invalid_item(data: Any, error: ApiError) -> InvalidItem:
    try:
        item_id = item_id_adapter.validate_python(data["id"])
    except (KeyError, TypeError, ValidationError):
        # Without an id, no result could tell the client which item was rejected.
        raise ApiError(422, "invalid_request", "items: each must have a valid id") from None
    try:
        row_id = row_id_adapter.validate_python(data["row"]["id"])
        return InvalidItem(item_id, error, TABLES[data["table"]], row_id)
    except (KeyError, TypeError, ValidationError):
        return InvalidItem(item_id, error)


def parse_item(data: Any) -> ValidItem | InvalidItem:
    try:
        return validate_item(data)
    except ValidationError as validation_error:
        error = ApiError(422, "invalid_row", describe_validation_error(validation_error))
    except PydanticSerializationError:
        error = ApiError(422, "invalid_row", "row: nested too deeply, or not valid Unicode")
    except ApiError as api_error:
        error = api_error
    return create_invalid_item(data, error)
