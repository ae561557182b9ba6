"""The application factory."""

from flask import Response, abort
from flask_openapi import OpenAPI

from chalkline.accounts.schemas import AuthResponse, Credentials, SignUpRequest
from chalkline.errors import ErrorBody
from chalkline.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse
from chalkline.wire import WireModel


class HealthResponse(WireModel):
    status: str


def create_api() -> OpenAPI:
    """Create an application with routes only, which is enough for the OpenAPI document."""
    app = OpenAPI(
        "chalkline",
        info={"title": "Chalkline", "version": "1"},
        validation_error_model=ErrorBody,
        responses={401: ErrorBody, 422: ErrorBody, "default": ErrorBody},
        operation_id_callback=lambda name, **_: name,
        doc_ui=False,
    )
    app.openapi_version = "3.1.0"

    @app.post("/auth/signup", responses={201: AuthResponse, 409: ErrorBody})
    def sign_up(body: SignUpRequest) -> Response:
        abort(501)

    @app.post("/auth/signin", responses={200: AuthResponse})
    def sign_in(body: Credentials) -> Response:
        abort(501)

    @app.post("/auth/signout", responses={204: None})
    def sign_out() -> Response:
        abort(501)

    @app.delete("/account", responses={204: None})
    def delete_account(body: Credentials) -> Response:
        abort(501)

    @app.post("/sync/push", responses={200: PushResponse, 413: ErrorBody})
    def push_changes(body: PushRequest) -> Response:
        abort(501)

    @app.get("/sync/pull", responses={200: PullResponse})
    def pull_changes(query: PullQuery) -> Response:
        abort(501)

    @app.get("/health", responses={200: HealthResponse})
    def get_health() -> Response:
        abort(501)

    return app
