import io
import os
import re
import subprocess
import sys
from zipfile import ZipFile

import pytest
import requests

from tests.support.device import sign_up
from tests.support.network import HttpClient, find_free_port, wait_until

COMMAND = [sys.executable, "-m", "dev", "--temporary-database", "--no-seed"]


@pytest.fixture(scope="module")
def dev_client(build_settings):
    settings = build_settings()
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "HOST": "127.0.0.1",
        "PORT": "0",
    }
    with subprocess.Popen(COMMAND, env=environment, stdout=subprocess.PIPE, text=True) as process:
        try:
            yield HttpClient(process.stdout.readline().removeprefix("Listening on ").strip())
        finally:
            process.terminate()


def test_a_test_can_read_the_reset_code(dev_client):
    email = sign_up(dev_client).teacher["email"]
    dev_client.post("/auth/password-reset", json={"email": email})
    [message] = wait_until(lambda: dev_client.open(f"/dev/mail?recipient={email}", "GET").json)
    assert re.search(r"\d{8}", message["body"])


def test_an_export_downloads_from_the_local_store(dev_client):
    device = sign_up(dev_client)
    device.send("POST", "/exports")
    url = wait_until(lambda: device.send("GET", "/exports/latest").json["export"]["downloadUrl"])
    assert "account.json" in ZipFile(io.BytesIO(requests.get(url, timeout=30).content)).namelist()


def test_an_unreachable_database_prints_one_line():
    environment = os.environ | {"DATABASE_URL": f"mysql://root@127.0.0.1:{find_free_port()}/none"}
    process = subprocess.run(COMMAND, env=environment, capture_output=True, text=True)
    [line] = process.stderr.splitlines()
    assert process.returncode == 1
    assert "set DATABASE_URL" in line
