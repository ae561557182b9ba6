"""The dev worker: `python -m dev.worker`."""

import time
from threading import Thread

from celery import Celery
from flask import Flask
from redis import Redis, RedisError

from chalkline.logs import configure_logging
from dev.environment import DATA_DIRECTORY, create_dev_app, create_dev_settings, get_database_url
from dev.printing_mailer import PrintingMailer


def start_worker_thread(app: Flask) -> None:
    """Run the jobs of `app` in a daemon thread of this process."""
    celery: Celery = app.extensions["celery"]

    def run_jobs() -> None:
        celery.set_current()
        celery.WorkController(pool_cls="solo").start()

    Thread(target=run_jobs, daemon=True).start()


def is_redis_reachable(redis_url: str) -> bool:
    try:
        return bool(Redis.from_url(redis_url, socket_timeout=1, socket_connect_timeout=1).ping())
    except RedisError:
        return False


def run_worker() -> None:
    configure_logging()
    settings = create_dev_settings(get_database_url(), DATA_DIRECTORY)
    if not is_redis_reachable(settings.redis_url):
        print(
            "Redis is unreachable: live updates, password reset and export are off. "
            "Start Redis, or set REDIS_URL.",
            flush=True,
        )
        while not is_redis_reachable(settings.redis_url):
            time.sleep(2)
    celery: Celery = create_dev_app(settings, PrintingMailer(), DATA_DIRECTORY).extensions["celery"]
    celery.conf.worker_redirect_stdouts = False
    celery.worker_main(["--quiet", "worker", "--pool=solo"])


if __name__ == "__main__":
    run_worker()
