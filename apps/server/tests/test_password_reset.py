import re
from datetime import timedelta

import pytest
from sqlalchemy import update

from chalkline.accounts.models import ResetCodeModel
from chalkline.database import get_utc_now
from tests.support.device import PASSWORD
from tests.support.network import wait_until

NEW_PASSWORD = "a new password"


@pytest.fixture
def client(app_with_worker):
    return app_with_worker.test_client()


@pytest.fixture
def request_message(client, inbox, phone):
    def request(**fields):
        email = phone.teacher["email"]
        message_count = len(inbox.list_messages(email))
        client.post("/auth/password-reset", json={"email": email, **fields})
        return wait_until(lambda: inbox.list_messages(email)[message_count:])[0]

    return request


@pytest.fixture
def code(request_message):
    return extract_code(request_message())


def extract_code(message):
    return re.search(r"\d{8}", message.get_content())[0]


def confirm_reset(device, code):
    body = {"email": device.teacher["email"], "code": code, "newPassword": NEW_PASSWORD}
    return device.client.post("/auth/password-reset/confirm", json=body)


def test_the_code_sets_a_new_password(client, phone, code):
    assert confirm_reset(phone, code).json["teacher"] == phone.teacher
    old = client.post("/auth/signin", json=phone.credentials)
    new = client.post("/auth/signin", json=phone.credentials | {"password": NEW_PASSWORD})
    assert (old.status_code, new.status_code) == (401, 200)


def test_a_reset_signs_out_every_earlier_device(phone, code):
    new_token = confirm_reset(phone, code).json["token"]
    assert not phone.is_signed_in()
    phone.token = new_token
    assert phone.is_signed_in()


def test_a_code_works_once(phone, code):
    confirm_reset(phone, code)
    assert confirm_reset(phone, code).json["code"] == "invalid_code"


def test_a_code_expires(engine, phone, code):
    with engine.begin() as connection:
        connection.execute(
            update(ResetCodeModel)
            .filter_by(teacher_id=phone.teacher["id"])
            .values(expires_at=get_utc_now() - timedelta(seconds=1))
        )
    assert confirm_reset(phone, code).status_code == 400


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_5_attempts(phone, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        confirm_reset(phone, "wrong")
    assert confirm_reset(phone, code).status_code == expected_status


def test_a_new_code_replaces_the_previous_one(phone, code, request_message):
    new_code = extract_code(request_message())
    assert [confirm_reset(phone, each).status_code for each in (code, new_code)] == [400, 200]


def test_a_password_change_revokes_the_code(phone, code):
    body = {"currentPassword": PASSWORD, "newPassword": "another password"}
    phone.send("POST", "/account/password", json=body)
    assert confirm_reset(phone, code).status_code == 400


@pytest.mark.parametrize(
    ("language", "subject"),
    [("en", "Reset your Chalkline password"), ("fr", "Réinitialisez votre mot de passe Chalkline")],
)
def test_the_message_is_in_the_requested_language(request_message, language, subject):
    assert request_message(language=language)["Subject"] == subject


def test_an_unknown_address_gets_the_same_answer_and_no_mail(client, inbox, request_message):
    response = client.post("/auth/password-reset", json={"email": "unknown@school.example"})
    request_message()  # The worker runs jobs in order, so the first one has ended.
    assert (response.status_code, response.data) == (202, b"")
    assert inbox.list_messages("unknown@school.example") == []


def test_an_unknown_address_and_a_wrong_code_get_the_same_answer(phone, code):
    wrong_code = confirm_reset(phone, "wrong")
    phone.teacher["email"] = "unknown@school.example"
    assert confirm_reset(phone, code).json == wrong_code.json


def test_the_worker_logs_neither_address_nor_code(phone, code, worker_log_path):
    log = worker_log_path.read_text()
    assert "send_reset_code" in log
    assert phone.teacher["email"] not in log
    assert code not in log
