from flask import Response, request

from chalkline.accounts.tokens import get_current_teacher, get_current_token
from chalkline.blueprints import create_authenticated_blueprint
from chalkline.errors import ErrorBody
from chalkline.live_updates.publisher import notify_other_devices
from chalkline.responses import create_json_response
from chalkline.sync.pull import read_page
from chalkline.sync.push import apply_push
from chalkline.sync.schemas import (
    MAX_PAGE_ROWS,
    MAX_PUSH_BYTES,
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
)

blueprint = create_authenticated_blueprint("sync")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BYTES


@blueprint.post("/sync/push", responses={200: PushResponse, 401: ErrorBody, 413: ErrorBody})
def push_changes(body: PushRequest) -> Response:
    """Apply outbox items in order. An invalid item is rejected and the rest continue."""
    token = get_current_token()
    summary = apply_push(token.teacher_id, body.device_id, body.items)
    if summary.has_changes:
        notify_other_devices(token)
    return create_json_response({"results": summary.results})


@blueprint.get("/sync/pull", responses={200: PullResponse, 401: ErrorBody})
def pull_changes(query: PullQuery) -> Response:
    """Return one page of the rows changed after `since`."""
    page = read_page(get_current_teacher(), query.since, min(query.limit, MAX_PAGE_ROWS))
    return create_json_response(page)
