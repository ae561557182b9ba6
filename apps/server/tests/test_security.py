import logging

import pytest
from pydantic import ValidationError

from chalkline.app import create_api
from chalkline.production import create_api_app
from chalkline.sync import queries
from tests.support.device import PASSWORD, build_item, build_sign_up, sign_up
from tests.support.rows import build_class, build_student

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/signup"),
    ("POST", "/auth/signin"),
    ("POST", "/auth/password-reset"),
    ("POST", "/auth/password-reset/confirm"),
}


def test_every_route_needs_a_token_unless_listed_as_public(app, client):
    routes = {
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    unprotected_routes = {
        (method, path)
        for method, path in routes
        if client.open(path, method=method).json.get("code") != "invalid_token"
    }
    assert unprotected_routes == PUBLIC_ROUTES


def test_the_openapi_document_lists_the_same_public_routes():
    assert PUBLIC_ROUTES == {  # noqa: SIM300
        (method.upper(), path)
        for path, operations in create_api().api_doc["paths"].items()
        for method, operation in operations.items()
        if not operation.get("security")
    }


def test_a_token_signed_with_another_key_is_refused(build_full_app, phone):
    phone.client = build_full_app(
        secret_key="another-secret-key-of-at-least-32-bytes"
    ).test_client()
    assert not phone.is_signed_in()


@pytest.mark.parametrize("secret_key", ["", "too short"])
def test_production_refuses_a_missing_or_short_secret(monkeypatch, secret_key):
    monkeypatch.setenv("DATABASE_URL", "mysql://127.0.0.1/unused")
    monkeypatch.setenv("SECRET_KEY", secret_key)
    with pytest.raises(ValidationError, match="secret_key"):
        create_api_app()


def test_logs_hold_no_names_passwords_or_tokens(client, caplog):
    caplog.set_level(logging.INFO)
    device = sign_up(client)
    client.post("/auth/signup", json=build_sign_up(email=device.teacher["email"]))
    device.upsert("student", build_student(build_class()))
    client.get(f"/{device.token}")
    assert "POST /sync/push 200" in caplog.text
    for secret in (device.teacher["email"], "Maryse", "Chloé", PASSWORD, device.token):
        assert secret not in caplog.text


def test_an_unexpected_error_is_logged_without_its_message(phone, caplog, monkeypatch):
    def fail_with_row_data(_table, _teacher_id, versions, _changed_at):
        raise ValueError(list(versions))

    monkeypatch.setattr(queries, "upsert_versions", fail_with_row_data)
    response = phone.send_push([build_item("class", build_class(name="Private name"))])
    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "ValueError" in caplog.text
    assert "Private name" not in caplog.text + response.text
