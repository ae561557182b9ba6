"""Oversized and deeply nested bodies, sent to a production server whose memory is capped."""

import json
import resource

import pytest

from tests.support.device import build_item
from tests.support.processes import Gunicorn
from tests.support.rows import build_class, build_row_of_each_table

MEMORY_CAP_BYTES = 400 * 1024 * 1024
MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(scope="module")
def client(build_settings):
    def cap_memory():
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))

    with Gunicorn(build_settings(rate_limits_enabled=True), preexec_fn=cap_memory) as server:
        yield server.client


def send_body(device, path, body, **headers):
    return device.send("POST", path, data=body, headers=JSON_HEADERS | headers)


def build_nested_list(depth):
    return "[" * depth + "]" * depth


@pytest.mark.parametrize(("path", "size"), [("/sync/push", 2 * MEGABYTE), ("/auth/signin", 16384)])
def test_a_body_one_byte_above_the_limit_gets_413(phone, path, size):
    assert send_body(phone, path, '{"items":[]}'.ljust(size + 1)).status_code == 413


def test_a_push_of_exactly_2_megabytes_is_accepted(phone):
    assert send_body(phone, "/sync/push", '{"items":[]}'.ljust(2 * MEGABYTE)).status_code == 200


def test_a_declared_gigabyte_is_refused_before_it_is_sent(phone):
    headers = {"Content-Length": str(1024 * MEGABYTE)}
    assert send_body(phone, "/sync/push", None, **headers).status_code == 413


def test_an_oversized_chunked_body_gets_413(phone):
    chunks = iter([b'{"items":[]}', b" " * 2 * MEGABYTE])
    assert send_body(phone, "/sync/push", chunks).status_code == 413


def test_1001_items_get_413(phone):
    assert phone.send_push([build_item("class", build_class())] * 1001).status_code == 413


def test_2_megabytes_of_empty_items_get_413(phone):
    body = '{"items":[' + ",".join(["{}"] * 690_000) + "]}"
    assert send_body(phone, "/sync/push", body).json["code"] == "too_many_items"


@pytest.mark.parametrize(("path", "depth"), [("/sync/push", 1_000_000), ("/auth/signin", 8000)])
def test_a_deeply_nested_body_gets_422(phone, path, depth):
    assert send_body(phone, path, build_nested_list(depth)).status_code == 422


@pytest.mark.parametrize("depth", [20, 240, 600])
def test_a_deeply_nested_row_is_rejected(phone, depth):
    rows = build_row_of_each_table()
    rows["observationGrid"]["cells"] = json.loads(build_nested_list(depth))
    results = phone.push([build_item(*entry) for entry in rows.items()])
    assert [result["error"]["code"] for result in results if "error" in result] == ["invalid_row"]


def test_a_row_above_64_kilobytes_is_rejected(phone):
    unknown_fields = {f"{index:x}": 0 for index in range(150_000)}
    assert phone.upsert("class", build_class(**unknown_fields))["error"]["status"] == 413


def test_rows_with_thousands_of_errors_get_short_messages(phone):
    row = build_class(**{f"{index:x}": 0 for index in range(7000)})
    results = phone.push([build_item("class", row)] * 25)
    assert max(len(result["error"]["message"]) for result in results) <= 500


@pytest.mark.parametrize("body", [b"", b"{", b"\xff\xfe\x00", b'"text"', b"9" * 5000], ids=len)
def test_a_body_that_is_no_json_object_gets_422(phone, body):
    assert send_body(phone, "/sync/push", body).status_code == 422
