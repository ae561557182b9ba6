"""Background jobs: plain functions that a Celery worker runs in an application context."""

from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import Any

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from chalkline.errors import UnavailableError
from chalkline.logs import log_exception
from chalkline.settings import Settings

Job = Callable[..., None]

BROKER_TIMEOUT_S = 1
# A job that no worker has started by then is discarded.
JOB_EXPIRY = timedelta(minutes=10)


def register_job(celery: Celery, app: Flask, job: Job) -> None:
    @celery.task(name=job.__name__, shared=False, lazy=False)
    def run_job(*arguments: Any) -> None:
        with app.app_context():
            try:
                job(*arguments)
            except Exception as error:  # Celery would log the message, which may hold user data.
                log_exception(job.__name__, error)


def init_jobs(
    app: Flask, settings: Settings, jobs: Iterable[Job], hourly_jobs: Iterable[Job]
) -> None:
    celery = Celery("chalkline", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            "socket_connect_timeout": BROKER_TIMEOUT_S,
        },
    )
    for job in jobs:
        register_job(celery, app, job)
    for job in hourly_jobs:
        register_job(celery, app, job)
        celery.add_periodic_task(timedelta(hours=1).total_seconds(), celery.signature(job.__name__))
    app.extensions["celery"] = celery


def enqueue_job(job: Job, *arguments: str | None) -> None:
    celery: Celery = current_app.extensions["celery"]
    # The worker waits for Redis indefinitely, but a request must fail at once.
    transport_options = {"socket_timeout": BROKER_TIMEOUT_S, "max_retries": 0}
    try:
        with celery.connection_for_write(transport_options=transport_options) as connection:
            celery.send_task(
                job.__name__, arguments, connection=connection, expires=JOB_EXPIRY.total_seconds()
            )
    except OperationalError as error:
        log_exception("job submission", error)
        raise UnavailableError("job queue") from None
