"""Fixtures for the admin routes and for database failures."""

from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from certradar.api.app import create_app
from certradar.api.routes.admin import AdminConfig
from certradar.api.tokens import create_admin_token
from certradar.database.engine import create_api_engine, create_batch_engine, create_session_factory
from certradar.domain.periods import get_current_time
from dev.databases import get_database_url


@pytest.fixture
def admin_config(tmp_path):
    return AdminConfig("test-secret-" * 3, upload_directory=tmp_path, max_upload_byte_count=500_000)


@pytest.fixture
def admin_app(session_factory, clock, admin_config):
    return create_app(session_factory, clock, admin_config=admin_config)


@pytest.fixture
def admin_headers(admin_config):
    token = create_admin_token(admin_config.token_secret, get_current_time(), timedelta(hours=1))
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def admin_client(admin_app, admin_headers):
    return TestClient(admin_app, headers=admin_headers)


@pytest.fixture
def client_without_database(clock, admin_config):
    engine = create_api_engine(get_database_url("certradar_test_nonexistent"))
    return TestClient(create_app(create_session_factory(engine), clock, admin_config=admin_config))


@pytest.fixture
def terminate_connections(database_url):
    """Drop every connection to the test database, as a PostgreSQL restart does."""

    def terminate_connections():
        with create_batch_engine(database_url).connect() as connection:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                    " AND backend_type = 'client backend'"
                )
            )

    return terminate_connections
