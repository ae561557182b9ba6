import pytest

from tests.support.device import sign_up
from tests.support.network import find_free_port


@pytest.fixture
def client(build_full_app):
    return build_full_app(rate_limits_enabled=True, trusted_proxy_count=1).test_client()


def sign_in(client, credentials, address="192.0.2.1"):
    return client.post("/auth/signin", json=credentials, headers={"X-Forwarded-For": address})


def fail_sign_ins(client, device, count):
    credentials = device.credentials | {"password": "wrong"}
    return [sign_in(client, credentials).status_code for _ in range(count)]


def test_10_wrong_passwords_block_further_attempts(client, phone):
    assert fail_sign_ins(client, phone, 10) == [401] * 10
    response = sign_in(client, phone.credentials)
    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")


def test_the_block_excludes_a_colleague_at_the_same_address(client, phone):
    fail_sign_ins(client, phone, 10)
    assert sign_in(client, sign_up(client).credentials).status_code == 200


def test_the_block_excludes_the_teacher_at_another_address(client, phone):
    fail_sign_ins(client, phone, 10)
    assert sign_in(client, phone.credentials, address="192.0.2.2").status_code == 200


def test_the_block_covers_every_spelling_of_the_email(client, phone):
    fail_sign_ins(client, phone, 10)
    credentials = phone.credentials | {"email": f" {phone.teacher['email'].upper()}"}
    assert sign_in(client, credentials).status_code == 429


def test_successful_sign_ins_do_not_count_as_failures(client, phone):
    assert {sign_in(client, phone.credentials).status_code for _ in range(12)} == {200}


def test_150_teachers_sign_up_and_in_from_one_address(client):
    assert {sign_in(client, sign_up(client).credentials).status_code for _ in range(150)} == {200}


def test_an_address_gets_5_reset_codes_an_hour(client):
    body = {"email": "someone@school.example"}
    statuses = [client.post("/auth/password-reset", json=body).status_code for _ in range(6)]
    assert statuses == [202] * 5 + [429]


def test_api_processes_share_their_counts(build_settings, build_full_app):
    options = {"rate_limits_enabled": True, "redis_key_prefix": build_settings().redis_key_prefix}
    first, second = (build_full_app(**options).test_client() for _ in range(2))
    device = sign_up(first)
    fail_sign_ins(first, device, 10)
    assert sign_in(second, device.credentials).status_code == 429


def test_limits_hold_without_redis(build_full_app):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    client = build_full_app(rate_limits_enabled=True, redis_url=redis_url).test_client()
    assert fail_sign_ins(client, sign_up(client), 11) == [401] * 10 + [429]
