from datetime import timedelta

from flask import Response
from pydantic import Field

from chalkline.accounts.tokens import get_current_teacher
from chalkline.blueprints import create_authenticated_blueprint
from chalkline.errors import ErrorBody
from chalkline.exports.lifecycle import RETENTION, find_latest_export, get_status, start_export
from chalkline.exports.models import ExportModel, ExportStatus
from chalkline.responses import create_json_response
from chalkline.services import get_object_store
from chalkline.wire import ResponseModel, Timestamp, Uuid, format_timestamp

DOWNLOAD_URL_LIFETIME = timedelta(minutes=15)

blueprint = create_authenticated_blueprint("exports")


class DataExport(ResponseModel):
    id: Uuid
    status: ExportStatus
    progress: float = Field(ge=0, le=1)
    created_at: Timestamp
    expires_at: Timestamp
    download_url: str | None = Field(
        description="Set when `status` is `done`. Valid for 15 minutes, with no token."
    )


class LatestExportResponse(ResponseModel):
    export: DataExport | None


def describe_export(export: ExportModel) -> DataExport:
    download_url = None
    if export.status == "done":
        get_object_store().check_connection()
        filename = f"chalkline-{export.created_at.date()}.zip"
        download_url = get_object_store().create_download_url(
            export.object_key, filename, DOWNLOAD_URL_LIFETIME
        )
    return DataExport(
        id=export.id,
        status=get_status(export),
        progress=export.progress,
        created_at=format_timestamp(export.created_at),
        expires_at=format_timestamp(export.created_at + RETENTION),
        download_url=download_url,
    )


@blueprint.post("/exports", responses={202: DataExport, 401: ErrorBody, 503: ErrorBody})
def create_export() -> Response:
    """Start an export, or return the one in progress."""
    return create_json_response(describe_export(start_export(get_current_teacher().id)), 202)


@blueprint.get(
    "/exports/latest", responses={200: LatestExportResponse, 401: ErrorBody, 503: ErrorBody}
)
def get_latest_export() -> Response:
    """Return the newest export of the last 7 days, with a new download link."""
    export = find_latest_export(get_current_teacher().id)
    return create_json_response(
        LatestExportResponse(export=describe_export(export) if export else None)
    )
