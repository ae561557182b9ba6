"""Production entry points, configured by the environment."""

import gc

from flask import Flask

from chalkline.app import create_app
from chalkline.live_updates.sockets import init_sockets
from chalkline.logs import configure_logging
from chalkline.s3_object_store import S3ObjectStore
from chalkline.services import Services
from chalkline.settings import Settings
from chalkline.smtp_mailer import SmtpMailer, init_mail

GC_ALLOCATION_THRESHOLD = 50_000


def create_production_app(settings: Settings) -> Flask:
    services = Services(
        mailer=SmtpMailer() if settings.mail_server else None,
        object_store=S3ObjectStore(settings) if settings.s3_endpoint_url else None,
    )
    app = create_app(settings, services)
    if settings.mail_server:
        init_mail(app, settings)
    return app


def create_api_app() -> Flask:
    configure_logging()
    app = create_production_app(Settings())
    # A large push or pull allocates many short-lived containers: keep collections rare and small.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def create_socket_app() -> Flask:
    """Create the application of the socket process, which needs gunicorn's gevent worker."""
    app = create_api_app()
    init_sockets(app, Settings(), async_mode="gevent")
    return app
