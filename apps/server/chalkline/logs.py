"""Logging that holds no names, e-mail addresses, passwords or tokens."""

import logging
import time
import traceback

from flask import Flask, Response, g, request

logger = logging.getLogger("chalkline")


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logger.setLevel(logging.INFO)


def log_exception(operation: str, error: BaseException) -> None:
    """Log the type and the stack of `error`, but not its message, which may quote user data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s failed: %s\n%s", operation, type(error).__name__, stack)


def init_request_log(app: Flask) -> None:
    @app.before_request
    def record_start_time() -> None:
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        duration_ms = (time.perf_counter() - g.start_time) * 1000
        route = request.url_rule or "(no route)"
        logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
        return response
