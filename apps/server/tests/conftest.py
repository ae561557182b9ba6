from uuid import uuid4

import pytest

from chalkline.app import create_app
from chalkline.database import db
from chalkline.services import Services
from chalkline.settings import Settings
from dev.databases import create_temporary_database, delete_redis_keys, migrate_database
from tests.support.device import sign_up
from tests.support.network import TEST_DATABASE_URL, TEST_REDIS_URL
from tests.support.rows import build_class, build_student

pytest_plugins = ["tests.support.fixtures"]


@pytest.fixture(scope="session")
def build_settings():
    """Builds settings for the run's database, each with a Redis key prefix of its own."""
    run_prefix = f"chalkline-test-{uuid4().hex}"
    with create_temporary_database(TEST_DATABASE_URL) as database_url:

        def build(**overrides):
            defaults = {
                "database_url": database_url,
                "secret_key": "test-secret-key-of-at-least-32-bytes",
                "redis_url": TEST_REDIS_URL,
                "redis_key_prefix": f"{run_prefix}:{uuid4().hex}",
                "bcrypt_log_rounds": 4,
                "rate_limits_enabled": False,
            }
            return Settings(**defaults | overrides)

        migrate_database(create_app(build(), Services()))
        yield build
    delete_redis_keys(TEST_REDIS_URL, run_prefix)


@pytest.fixture(scope="session")
def app(build_settings):
    return create_app(build_settings(), Services())


@pytest.fixture(scope="session")
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def phone(client):
    """The first device of a new teacher."""
    return sign_up(client)


@pytest.fixture
def tablet(phone):
    """A second device of the same teacher."""
    return phone.sign_in_new_device()


@pytest.fixture
def school_class(phone):
    row = build_class()
    phone.upsert("class", row)
    return row


@pytest.fixture
def student(phone, school_class):
    row = build_student(school_class)
    phone.upsert("student", row)
    return row
