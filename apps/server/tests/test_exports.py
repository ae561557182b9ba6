import csv
import io
import json
from datetime import timedelta
from urllib.parse import parse_qs, urlparse
from zipfile import ZipFile

import pytest
import requests
from sqlalchemy import update

from chalkline.database import get_utc_now
from chalkline.errors import UnavailableError
from chalkline.exports.lifecycle import delete_expired_exports, run_export
from chalkline.exports.models import ExportModel
from chalkline.s3_object_store import S3ObjectStore
from tests.support.device import build_item, sign_up
from tests.support.fixtures import BUCKET
from tests.support.network import find_free_port, wait_until
from tests.support.rows import build_class, build_row_of_each_table


@pytest.fixture
def client(app_with_worker):
    return app_with_worker.test_client()


@pytest.fixture
def app_without_store(build_full_app):
    return build_full_app(s3_endpoint_url=f"http://127.0.0.1:{find_free_port()}")


def get_latest_export(device):
    return device.send("GET", "/exports/latest").json["export"]


def complete_export(device):
    assert device.send("POST", "/exports").status_code == 202
    wait_until(lambda: get_latest_export(device)["status"] not in ("queued", "running"))
    return get_latest_export(device)


def download_archive(device):
    response = requests.get(complete_export(device)["downloadUrl"], timeout=30)
    return ZipFile(io.BytesIO(response.content))


def read_csv(archive, table):
    return list(csv.DictReader(io.StringIO(archive.read(f"csv/{table}.csv").decode("utf-8-sig"))))


def is_stored(s3_client, export):
    return (
        s3_client.list_objects_v2(Bucket=BUCKET, Prefix=f"exports/{export['id']}")["KeyCount"] > 0
    )


def set_age(engine, export, age):
    with engine.begin() as connection:
        connection.execute(
            update(ExportModel).filter_by(id=export["id"]).values(created_at=get_utc_now() - age)
        )


def test_a_new_account_has_no_export(phone):
    assert get_latest_export(phone) is None


def test_the_archive_holds_every_table_as_json_and_csv(phone):
    rows = build_row_of_each_table()
    phone.push([build_item(*entry) for entry in rows.items()])
    archive = download_archive(phone)
    for table, row in rows.items():
        [exported] = json.loads(archive.read(f"json/{table}.json"))
        assert {name: exported[name] for name in row} == row
        assert [record["id"] for record in read_csv(archive, table)] == [row["id"]]


def test_the_archive_holds_only_the_teachers_own_data(client, school_class):
    colleague = sign_up(client)
    archive = download_archive(colleague)
    assert json.loads(archive.read("account.json")) == colleague.teacher
    assert read_csv(archive, "class") == []


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", " @SUM(A1)"])
def test_no_csv_cell_is_a_formula(phone, name):
    phone.upsert("class", build_class(name=name))
    assert read_csv(download_archive(phone), "class")[0]["name"] == f"'{name}"


def test_the_link_expires_after_15_minutes(phone):
    url = complete_export(phone)["downloadUrl"]
    assert parse_qs(urlparse(url).query)["X-Amz-Expires"] == ["900"]


def test_another_teacher_does_not_see_the_export(client, phone):
    complete_export(phone)
    assert get_latest_export(sign_up(client)) is None


def test_a_second_request_returns_the_export_in_progress(build_full_app):
    device = sign_up(build_full_app().test_client())
    assert device.send("POST", "/exports").json == device.send("POST", "/exports").json


def test_an_export_that_no_worker_runs_fails(build_full_app, engine):
    device = sign_up(build_full_app().test_client())
    set_age(engine, device.send("POST", "/exports").json, timedelta(minutes=11))
    assert get_latest_export(device)["status"] == "failed"


def test_an_export_fails_if_the_store_goes_down(build_full_app, app_without_store):
    device = sign_up(build_full_app().test_client())
    export = device.send("POST", "/exports").json
    with app_without_store.app_context(), pytest.raises(UnavailableError):
        run_export(export["id"])
    assert get_latest_export(device)["status"] == "failed"


@pytest.mark.parametrize(("age_days", "is_kept"), [(6, True), (7, False)])
def test_an_export_is_deleted_after_7_days(
    app_with_worker, engine, s3_client, phone, age_days, is_kept
):
    export = complete_export(phone)
    set_age(engine, export, timedelta(days=age_days))
    with app_with_worker.app_context():
        delete_expired_exports()
    assert is_stored(s3_client, export) == is_kept


def test_the_deletion_of_expired_exports_is_scheduled(app):
    schedule = app.extensions["celery"].conf.beat_schedule
    assert "delete_expired_exports" in [entry["task"] for entry in schedule.values()]


def test_an_export_is_deleted_with_the_account(s3_client, phone):
    export = complete_export(phone)
    assert is_stored(s3_client, export)
    phone.send("DELETE", "/account", json=phone.credentials)
    assert not is_stored(s3_client, export)


def test_an_upload_that_ends_after_account_deletion_is_deleted(
    build_full_app, s3_client, monkeypatch
):
    app = build_full_app()
    device = sign_up(app.test_client())
    export = device.send("POST", "/exports").json
    put_object = S3ObjectStore.put_object

    def delete_account_then_put(*arguments):
        with app.app_context():
            assert device.send("DELETE", "/account", json=device.credentials).status_code == 204
        put_object(*arguments)

    monkeypatch.setattr(S3ObjectStore, "put_object", delete_account_then_put)
    with app.app_context():
        run_export(export["id"])
    assert not is_stored(s3_client, export)


def test_the_account_stays_while_its_export_cannot_be_deleted(app_without_store, phone):
    complete_export(phone)
    phone.client = app_without_store.test_client()
    assert phone.send("DELETE", "/account", json=phone.credentials).status_code == 503
    assert phone.is_signed_in()


def test_no_link_is_offered_while_the_store_is_down(app_without_store, phone):
    complete_export(phone)
    phone.client = app_without_store.test_client()
    assert phone.send("GET", "/exports/latest").json["code"] == "unavailable"
