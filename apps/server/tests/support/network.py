import os
import socket
import time
from types import SimpleNamespace

import requests

TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "mysql://root@127.0.0.1:3306")
TEST_REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/0")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value, timeout_s=30):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_s
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition not met within timeout_s={timeout_s}"
        time.sleep(0.05)
    return value


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class HttpClient:
    """The part of Flask's test client that Device uses, over a real connection."""

    def __init__(self, base_url):
        self.base_url = base_url

    def open(self, path, method, query_string=None, **options):
        response = requests.request(
            method, self.base_url + path, params=query_string, timeout=60, **options
        )
        body = response.json() if response.content else None
        return SimpleNamespace(status_code=response.status_code, text=response.text, json=body)

    def post(self, path, **options):
        return self.open(path, "POST", **options)
