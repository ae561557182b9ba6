"""Production entry points, configured by the environment."""

import gc

from flask import Flask

from chalkline.app import create_app
from chalkline.live_updates.sockets import init_sockets
from chalkline.logs import configure_logging
from chalkline.s3_object_store import S3ObjectStore
from chalkline.services import Services
from chalkline.settings import Settings
from chalkline.smtp_mailer import SmtpMailer

GC_ALLOCATION_THRESHOLD = 50_000


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings) if settings.mail_server else None,
        object_store=S3ObjectStore(settings) if settings.s3_endpoint_url else None,
    )


def create_api_app() -> Flask:
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_services(settings))
    # A large push or pull allocates many short-lived containers: keep collections rare and small.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def create_socket_app() -> Flask:
    """Create the application of the socket process, which needs gunicorn's gevent worker."""
    app = create_api_app()
    init_sockets(app, Settings(), async_mode="gevent")
    return app
