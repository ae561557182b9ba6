"""Schemathesis generates requests from the OpenAPI document and checks the responses against it."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from chalkline.app import create_api
from tests.support.device import build_item, sign_up
from tests.support.rows import build_row_of_each_table

DOCUMENT = create_api().api_doc
OPERATIONS = [(path, method) for path, methods in DOCUMENT["paths"].items() for method in methods]
RESPONSE_CHECKS = [
    schemathesis.checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def app(build_full_app):
    return build_full_app()


@pytest.fixture(scope="module")
def schema(app):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    return schema


@pytest.mark.parametrize(("path", "method"), OPERATIONS)
def test_responses_match_the_document(client, schema, path, method):
    operation = schema[path][method]
    device = sign_up(client)
    device.push([build_item(*entry) for entry in build_row_of_each_table().items()])

    @settings(
        max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def check_case(case):
        # The WSGI transport of Schemathesis does not decompress.
        headers = {"Authorization": f"Bearer {device.token}", "Accept-Encoding": "identity"}
        case.call_and_validate(headers=headers, checks=RESPONSE_CHECKS)

    check_case()
