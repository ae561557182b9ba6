"""Every failure is answered as `{ code, message }`."""

from flask import Flask, Response
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from chalkline.logs import log_exception
from chalkline.responses import create_json_response
from chalkline.wire import WireModel

MAX_REPORTED_ERRORS = 3
MAX_MESSAGE_LENGTH = 500


class ErrorBody(WireModel):
    code: str
    message: str


class ApiError(Exception):
    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message

    def to_response(self) -> Response:
        return create_json_response(ErrorBody(code=self.code, message=self.message), self.status)


class UnavailableError(ApiError):
    def __init__(self, service_name: str) -> None:
        super().__init__(503, "unavailable", f"The {service_name} is unavailable.")


def describe_validation_error(error: ValidationError) -> str:
    """Name the first invalid fields, without their values."""
    descriptions = [
        f"{'.'.join(map(str, details['loc'])) or 'body'}: {details['msg']}"
        for details in error.errors(include_input=False, include_url=False)[:MAX_REPORTED_ERRORS]
    ]
    return "; ".join(descriptions)[:MAX_MESSAGE_LENGTH]


def create_validation_response(error: ValidationError) -> Response:
    return ApiError(422, "invalid_request", describe_validation_error(error)).to_response()


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.to_response)

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> Response:
        code = error.name.lower().replace(" ", "_")
        response = ApiError(error.code or 500, code, error.description or "").to_response()
        if isinstance(error, MethodNotAllowed):
            response.allow.update(error.valid_methods or [])
        return response

    @app.errorhandler(RecursionError)
    def handle_nested_body(_error: RecursionError) -> Response:
        return ApiError(422, "invalid_request", "body: nested too deeply").to_response()

    @app.errorhandler(OperationalError)
    def handle_database_error(error: OperationalError) -> Response:
        log_exception("database access", error)
        return UnavailableError("database").to_response()

    @app.errorhandler(Exception)
    def handle_unexpected_error(error: Exception) -> Response:
        log_exception("request", error)
        return ApiError(500, "internal_error", "The server failed.").to_response()
