from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from chalkline.accounts.models import AccessTokenModel
from chalkline.accounts.tokens import delete_expired_tokens
from chalkline.database import db, get_utc_now
from tests.support.device import PASSWORD, build_item, build_sign_up, sign_up
from tests.support.rows import build_row_of_each_table


def set_token_idle_days(engine, device, day_count):
    with engine.begin() as connection:
        connection.execute(
            update(AccessTokenModel)
            .filter_by(teacher_id=device.teacher["id"])
            .values(last_used_at=get_utc_now() - timedelta(days=day_count))
        )


def count_rows(engine, table, device):
    with engine.connect() as connection:
        owner_column = table.c.get("teacher_id", table.c.get("id"))
        return connection.scalar(select(func.count()).where(owner_column == device.teacher["id"]))


def test_sign_up_returns_the_teacher(client):
    body = build_sign_up()
    teacher = client.post("/auth/signup", json=body).json["teacher"]
    assert set(teacher) == {"id", "email", "displayName", "createdAt"}
    assert (teacher["email"], teacher["displayName"]) == (body["email"], body["displayName"])


def test_sign_up_refuses_a_taken_address_in_any_case(client, phone):
    response = client.post("/auth/signup", json=build_sign_up(email=phone.teacher["email"].upper()))
    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_addresses_that_differ_by_an_accent_are_distinct(client):
    first, second = (sign_up(client, email=f"{name}@school.example") for name in ("rené", "rene"))
    assert first.teacher["id"] != second.teacher["id"]


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "no-at-sign"},
        {"email": "a@b.example\r\nBcc: c@d.example"},
        {"password": "short"},
        {"password": "lone surrogate \ud800"},
        {"displayName": "  "},
    ],
    ids=ascii,
)
def test_sign_up_names_the_invalid_field_without_its_value(client, fields):
    [(name, value)] = fields.items()
    response = client.post("/auth/signup", json=build_sign_up(**fields))
    assert response.status_code == 422
    assert response.json["message"].startswith(name)
    assert value not in response.json["message"]


def test_sign_in_returns_the_same_teacher(phone, tablet):
    assert tablet.teacher == phone.teacher


def test_wrong_password_and_unknown_address_get_the_same_401(client, phone):
    wrong = client.post("/auth/signin", json=phone.credentials | {"password": ""})
    unknown = client.post("/auth/signin", json=phone.credentials | {"email": "x@school.example"})
    assert (wrong.status_code, wrong.json) == (unknown.status_code, unknown.json)
    assert wrong.status_code == 401


def test_a_password_is_compared_beyond_72_bytes(client):
    device = sign_up(client, password="é" * 100 + "a")
    credentials = device.credentials | {"password": "é" * 100 + "b"}
    assert client.post("/auth/signin", json=credentials).status_code == 401


def test_sign_out_revokes_only_its_own_token(phone, tablet):
    assert phone.send("POST", "/auth/signout", json=phone.credentials).status_code == 204
    assert (phone.is_signed_in(), tablet.is_signed_in()) == (False, True)


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic abc", "Bearer a b"])
def test_a_malformed_token_gets_401(client, header):
    response = client.get("/sync/pull", headers={"Authorization": header})
    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_a_token_expires_after_180_idle_days(engine, phone):
    set_token_idle_days(engine, phone, 181)
    assert not phone.is_signed_in()


def test_use_extends_the_life_of_a_token(engine, phone):
    set_token_idle_days(engine, phone, 179)
    assert phone.is_signed_in()
    with engine.connect() as connection:
        last_used_at = connection.scalar(
            select(AccessTokenModel.last_used_at).filter_by(teacher_id=phone.teacher["id"])
        )
    assert get_utc_now() - last_used_at < timedelta(days=1)


def test_the_hourly_job_deletes_only_expired_tokens(app, engine, phone):
    set_token_idle_days(engine, phone, 181)
    phone.sign_in_new_device()
    with app.app_context():
        delete_expired_tokens()
    assert count_rows(engine, AccessTokenModel.__table__, phone) == 1


def test_password_change_signs_out_only_the_other_devices(phone, tablet):
    body = {"currentPassword": PASSWORD, "newPassword": "a new password"}
    assert phone.send("POST", "/account/password", json=body).status_code == 204
    assert (phone.is_signed_in(), tablet.is_signed_in()) == (True, False)


def test_password_change_replaces_the_password(client, phone):
    body = {"currentPassword": PASSWORD, "newPassword": "a new password"}
    phone.send("POST", "/account/password", json=body)
    old = client.post("/auth/signin", json=phone.credentials)
    new = client.post("/auth/signin", json=phone.credentials | {"password": "a new password"})
    assert (old.status_code, new.status_code) == (401, 200)


def test_password_change_needs_the_current_password(phone):
    body = {"currentPassword": "wrong", "newPassword": "a new password"}
    response = phone.send("POST", "/account/password", json=body)
    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_account_deletion_removes_every_row(engine, phone):
    phone.push([build_item(*entry) for entry in build_row_of_each_table().items()])
    assert phone.send("DELETE", "/account", json=phone.credentials).status_code == 204
    assert {count_rows(engine, table, phone) for table in db.metadata.sorted_tables} == {0}


def test_account_deletion_needs_the_password(phone):
    response = phone.send("DELETE", "/account", json=phone.credentials | {"password": "wrong"})
    assert response.status_code == 401
    assert phone.is_signed_in()


def test_account_deletion_refuses_the_credentials_of_another_teacher(client, phone):
    colleague = sign_up(client)
    assert phone.send("DELETE", "/account", json=colleague.credentials).status_code == 401
    assert (phone.is_signed_in(), colleague.is_signed_in()) == (True, True)
