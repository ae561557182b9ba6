"""The dev server: API and sockets in one process. Reads DATABASE_URL, REDIS_URL, HOST and PORT."""

import argparse
import logging
import os
import signal
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from flask import Flask
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from chalkline.database import parse_database_url
from chalkline.live_updates.sockets import init_sockets
from chalkline.logs import configure_logging, logger
from chalkline.settings import Settings
from dev.databases import (
    create_database,
    create_temporary_database,
    delete_redis_keys,
    migrate_database,
)
from dev.demo import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_teacher
from dev.environment import DATA_DIRECTORY, create_dev_app, create_dev_settings, get_database_url
from dev.printing_mailer import PrintingMailer
from dev.worker import start_worker_thread

STOP_SIGNALS = (signal.SIGTERM, signal.SIGINT)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--no-seed", action="store_true", help="do not create the demo teacher")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="for tests: use a new database and drop it on exit, run jobs in this process, "
        "serve /dev/mail and apply no rate limits",
    )
    return parser.parse_args()


def create_persistent_app() -> tuple[Flask, Settings]:
    create_database(get_database_url())
    settings = create_dev_settings(get_database_url(), DATA_DIRECTORY)
    return create_dev_app(settings, PrintingMailer(), DATA_DIRECTORY), settings


def create_temporary_app(cleanup: ExitStack) -> tuple[Flask, Settings]:
    database_url = cleanup.enter_context(create_temporary_database(get_database_url()))
    data_directory = Path(cleanup.enter_context(TemporaryDirectory()))
    settings = create_dev_settings(database_url, data_directory)
    settings.rate_limits_enabled = False
    settings.bcrypt_log_rounds = 4
    cleanup.callback(delete_redis_keys, settings.redis_url, settings.redis_key_prefix)
    logger.setLevel(logging.WARNING)
    mailer = PrintingMailer()
    app = create_dev_app(settings, mailer, data_directory)
    mailer.register_inbox_route(app)
    start_worker_thread(app)
    return app, settings


def stop_server(*_signal_details: object) -> None:
    # A second signal must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


def run_server(arguments: argparse.Namespace, cleanup: ExitStack) -> None:
    try:
        app, settings = (
            create_temporary_app(cleanup)
            if arguments.temporary_database
            else create_persistent_app()
        )
    except OperationalError:
        sys.exit(
            f"MySQL is unreachable at {parse_database_url(get_database_url())}: start it, "
            "or set DATABASE_URL=mysql://user:password@host:3306/database."
        )
    migrate_database(app)
    if not arguments.no_seed:
        with app.app_context():
            seed_demo_teacher()
        print(f"Demo login: {DEMO_EMAIL} / {DEMO_PASSWORD}")
    init_sockets(app, settings, async_mode="threading")

    # All interfaces by default, so that a phone on the same network can connect.
    host = os.environ.get("HOST", "0.0.0.0")
    server = make_server(host, int(os.environ.get("PORT", "8000")), app, threaded=True)
    print(f"Listening on http://{host}:{server.port}", flush=True)
    server.serve_forever()


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, stop_server)
    with suppress(KeyboardInterrupt), ExitStack() as cleanup:
        run_server(arguments, cleanup)


if __name__ == "__main__":
    main()
