"""Schemathesis generates requests from the OpenAPI document and checks the responses against it."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from chalkline.app import create_api
from chalkline.sync.items import SERVER_OWNED_FIELDS
from chalkline.sync.tables import TABLES
from tests.support.device import build_item
from tests.support.rows import build_row_of_each_table

DOCUMENT = create_api().api_doc
OPERATIONS = [(path, method) for path, methods in DOCUMENT["paths"].items() for method in methods]
RESPONSE_CHECKS = [
    schemathesis.checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

generation_settings = settings(
    max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)


@pytest.fixture(scope="module")
def app(build_full_app):
    return build_full_app()


@pytest.fixture(scope="module")
def schema(app):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    return schema


@pytest.fixture
def stored_rows(phone):
    rows = build_row_of_each_table()
    phone.push([build_item(*entry) for entry in rows.items()])
    return rows


def call_and_validate(case, device):
    # The WSGI transport of Schemathesis does not decompress.
    headers = {"Authorization": f"Bearer {device.token}", "Accept-Encoding": "identity"}
    return case.call_and_validate(headers=headers, checks=RESPONSE_CHECKS)


def build_storable_items(row, stored_rows):
    """Address `row` to each table that has its fields, under a parent that exists."""
    for table in TABLES.values():
        if row.keys() <= {*table.field_names, *SERVER_OWNED_FIELDS}:
            parent = (
                {table.parent_field: stored_rows[table.parent.name]["id"]} if table.parent else {}
            )
            yield build_item(table.name, row | parent)


@pytest.mark.usefixtures("stored_rows")
@pytest.mark.parametrize(("path", "method"), OPERATIONS)
def test_responses_match_the_document(schema, phone, path, method):
    operation = schema[path][method]

    @generation_settings
    @given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def check_case(case):
        call_and_validate(case, phone)

    check_case()


def test_generated_rows_are_stored_and_return_in_the_documented_form(schema, phone, stored_rows):
    @settings(generation_settings, max_examples=100)
    @given(schema["/sync/push"]["POST"].as_strategy(GenerationMode.POSITIVE))
    def push_rows(case):
        rows = [item["row"] for item in case.body["items"]]
        case.body["items"] = [
            item for row in rows for item in build_storable_items(row, stored_rows)
        ]
        call_and_validate(case, phone)

    push_rows()
    page = call_and_validate(schema["/sync/pull"]["GET"].Case(), phone).json()
    assert len(page["changes"]) > 2 * len(stored_rows)
