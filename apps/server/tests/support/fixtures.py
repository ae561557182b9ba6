"""Local SMTP and S3 servers, and a production worker that uses them."""

import email
import email.policy
import socket

import boto3
import pytest
from aiosmtpd.controller import Controller
from moto.server import ThreadedMotoServer

from chalkline.production import create_production_app
from tests.support.network import find_free_port
from tests.support.processes import Worker

BUCKET = "exports"


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self._messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self._messages.append(message)
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self._messages if message["To"] == recipient]


@pytest.fixture(scope="session")
def inbox():
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=30)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture(scope="session")
def s3_client():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    client = boto3.client(
        "s3",
        endpoint_url=f"http://127.0.0.1:{server.get_host_and_port()[1]}",
        region_name="us-east-1",
        aws_access_key_id="test",
        aws_secret_access_key="test",
    )
    client.create_bucket(Bucket=BUCKET)
    yield client
    server.stop()


@pytest.fixture(scope="session")
def service_settings(inbox, s3_client):
    return {
        "mail_server": "127.0.0.1",
        "mail_port": inbox.port,
        "mail_security": "none",
        "mail_sender": "Chalkline <chalkline@school.example>",
        "s3_endpoint_url": s3_client.meta.endpoint_url,
        "s3_bucket": BUCKET,
        "s3_access_key_id": "test",
        "s3_secret_access_key": "test",
    }


@pytest.fixture(scope="session")
def build_full_app(build_settings, service_settings):
    """Builds an application with mail and storage, whose jobs no worker runs."""

    def build(**overrides):
        settings = build_settings(**service_settings | overrides)
        return create_production_app(settings)

    return build


@pytest.fixture(scope="session")
def worker_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("worker") / "worker.log"


@pytest.fixture(scope="session")
def app_with_worker(build_settings, service_settings, worker_log_path):
    settings = build_settings(**service_settings)
    with worker_log_path.open("w") as log, Worker(settings, stdout=log, stderr=log):
        yield create_production_app(settings)


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0), backlog=100) as listener:
        yield listener.getsockname()[1]
