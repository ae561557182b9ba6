"""The wire models, the SQLAlchemy models and the migrations describe the same tables."""

from typing import get_args

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from chalkline.database import JsonText, db
from chalkline.sync.rows import TableName
from chalkline.sync.tables import TABLES

DERIVED_FIELDS = {"teacherId", "syncState"}


def list_wire_variants(table):
    """Return the JSON schema properties of the table's row, or of each member of its union."""
    schema = table.adapter.json_schema()
    references = [member["$ref"].rpartition("/")[2] for member in schema.get("oneOf", [])]
    return [schema["$defs"][name] for name in references] or [schema]


def test_the_migrations_build_the_sqlalchemy_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_every_table_name_on_the_wire_is_registered():
    assert set(get_args(TableName.__value__)) == set(TABLES)


@pytest.mark.parametrize("table", TABLES.values(), ids=TABLES)
def test_every_wire_field_has_a_column(table):
    for variant in list_wire_variants(table):
        assert set(variant["properties"]) - DERIVED_FIELDS == set(table.field_names)


@pytest.mark.parametrize("table", TABLES.values(), ids=TABLES)
def test_an_optional_wire_field_accepts_null_and_has_a_nullable_column(table):
    for variant in list_wire_variants(table):
        for name, column in zip(table.field_names, table.columns, strict=True):
            accepts_null = {"type": "null"} in variant["properties"][name].get("anyOf", [])
            assert accepts_null or name in variant["required"], name
            assert accepts_null == column.nullable or isinstance(column.type, JsonText), name
