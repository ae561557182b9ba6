from typing import Any

from flask import Response
from pydantic_core import to_json


def create_json_response(body: Any, status: int = 200) -> Response:
    """Serialize `body`, which is a wire model or JSON-compatible data."""
    return Response(to_json(body), status, {"Cache-Control": "no-store"}, "application/json")


def create_empty_response(status: int = 204) -> Response:
    response = Response(status=status)
    del response.content_type
    return response
