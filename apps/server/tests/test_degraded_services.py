"""With Redis, mail or storage down, sign-in and sync work and the other features answer 503."""

from threading import Event

import pytest
from socketio import RedisManager

from chalkline import smtp_mailer
from tests.support.device import sign_up
from tests.support.network import find_free_port
from tests.support.rows import build_class


@pytest.fixture(params=["refusing", "unresponsive"])
def broken_port(request, unresponsive_port):
    return find_free_port() if request.param == "refusing" else unresponsive_port


@pytest.fixture
def device_without_redis(build_full_app, broken_port):
    app = build_full_app(redis_url=f"redis://127.0.0.1:{broken_port}", rate_limits_enabled=True)
    return sign_up(app.test_client())


def request_reset(device):
    return device.client.post("/auth/password-reset", json={"email": device.teacher["email"]})


def assert_unavailable(response):
    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_sign_in_and_sync_work_without_redis(device_without_redis):
    second_device = device_without_redis.sign_in_new_device()
    device_without_redis.upsert("class", build_class())
    assert len(second_device.pull_changes()) == 1


def test_a_push_does_not_wait_for_its_live_update(phone, tablet, monkeypatch):
    push_returned, publish_returned = Event(), Event()

    def block_publish(*_arguments, **_options):
        push_returned.wait(10)
        publish_returned.set()

    monkeypatch.setattr(RedisManager, "emit", block_publish)
    phone.upsert("class", build_class())
    assert not publish_returned.is_set()
    push_returned.set()
    assert publish_returned.wait(10)


def test_reset_is_unavailable_without_redis(device_without_redis):
    assert_unavailable(request_reset(device_without_redis))


def test_export_is_unavailable_without_redis_and_leaves_no_record(device_without_redis):
    assert_unavailable(device_without_redis.send("POST", "/exports"))
    assert device_without_redis.send("GET", "/exports/latest").json["export"] is None


def test_reset_is_unavailable_without_mail(build_full_app, broken_port, monkeypatch):
    monkeypatch.setattr(smtp_mailer, "TIMEOUT_S", 0.2)
    assert_unavailable(request_reset(sign_up(build_full_app(mail_port=broken_port).test_client())))


def test_export_is_unavailable_without_storage(build_full_app, broken_port):
    app = build_full_app(s3_endpoint_url=f"http://127.0.0.1:{broken_port}")
    assert_unavailable(sign_up(app.test_client()).send("POST", "/exports"))


def test_unconfigured_services_are_unavailable(phone):
    assert_unavailable(request_reset(phone))
    assert_unavailable(phone.send("POST", "/exports"))


def test_health_fails_without_the_database(build_full_app):
    app = build_full_app(database_url=f"mysql://root@127.0.0.1:{find_free_port()}/chalkline")
    assert_unavailable(app.test_client().get("/health"))
