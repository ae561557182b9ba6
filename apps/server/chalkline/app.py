"""The application factory."""

from typing import Any

from flask import Flask, Request
from flask_compress import Compress
from flask_openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from chalkline import health
from chalkline.accounts import routes as account_routes
from chalkline.accounts.password_reset import send_reset_code
from chalkline.accounts.passwords import init_passwords
from chalkline.accounts.tokens import delete_expired_tokens, init_tokens
from chalkline.blueprints import BEARER_SCHEME
from chalkline.database import init_database
from chalkline.errors import ErrorBody, create_validation_response, init_error_handlers
from chalkline.exports import routes as export_routes
from chalkline.exports.lifecycle import delete_expired_exports, run_export
from chalkline.jobs import init_jobs
from chalkline.live_updates.publisher import init_publisher
from chalkline.logs import init_request_log
from chalkline.rate_limits import init_rate_limits
from chalkline.services import Services
from chalkline.settings import Settings
from chalkline.sync import routes as sync_routes

# The sync routes raise this limit for themselves.
MAX_BODY_BYTES = 16 * 1024


class SizeCheckedRequest(Request):
    def get_data(self, *arguments: Any, **options: Any) -> Any:
        data = super().get_data(*arguments, **options)
        if self.content_length is None:
            # Werkzeug truncates a chunked body at the limit, and raises 413 only on a further read.
            self.stream.read(1)
        return data


def create_api() -> OpenAPI:
    """Create an application with routes only, which is enough for the OpenAPI document."""
    app = OpenAPI(
        "chalkline",
        info={"title": "Chalkline", "version": "1"},
        security_schemes={BEARER_SCHEME: {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorBody,
        validation_error_callback=create_validation_response,
        doc_ui=False,
        static_folder=None,
    )
    app.openapi_version = "3.1.0"
    app.register_api(account_routes.public_blueprint)
    app.register_api(account_routes.blueprint)
    app.register_api(sync_routes.blueprint)
    app.register_api(export_routes.blueprint)
    app.register_api(health.blueprint)
    return app


def create_app(settings: Settings, services: Services) -> Flask:
    app = create_api()
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=3,
    )
    app.request_class = SizeCheckedRequest
    app.extensions["services"] = services
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    init_request_log(app)
    init_error_handlers(app)
    init_database(app, settings.database_url)
    init_passwords(app, settings.bcrypt_log_rounds)
    init_tokens(app)
    init_publisher(app, settings)
    init_jobs(
        app,
        settings,
        jobs=[send_reset_code, run_export],
        hourly_jobs=[delete_expired_exports, delete_expired_tokens],
    )
    if settings.rate_limits_enabled:
        init_rate_limits(app, settings)
    Compress(app)
    return app
