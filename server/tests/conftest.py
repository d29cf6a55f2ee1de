"""Fixtures on a real PostgreSQL database that the migrations build."""

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import delete

from certradar.api.app import create_app
from certradar.database.engine import create_api_engine, create_session_factory
from certradar.database.models import Base, Certification, SyncRun
from certradar.database.recalls import store_recalls
from certradar.database.storage import store_records
from certradar.domain.enums import RunKind, RunState
from certradar.domain.ids import build_certification_id
from dev.databases import (
    DatabaseSetupError,
    create_temporary_database,
    drop_database,
    generate_temporary_name,
)
from tests.builders import NOW, TODAY, FakeClock, build_recall, build_record

pytest_plugins = ["tests.collector_fixtures"]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            yield url.render_as_string(hide_password=False)
    except DatabaseSetupError as error:
        pytest.exit(str(error))


@pytest.fixture
def database_name():
    """An unused name. A database that the test creates under it is dropped afterwards."""
    database_name = generate_temporary_name()
    yield database_name
    drop_database(database_name)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_api_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Sessions on an empty database. They really commit, so other connections see the data."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))
    return create_session_factory(engine)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def client(session_factory, clock):
    return TestClient(create_app(session_factory, clock))


@pytest.fixture
def commit_records(session_factory):
    """Store `SourceRecord`s in one transaction and return the `StoreCounts`."""

    def commit_records(records, *, kind=RunKind.DAILY, now=NOW):
        with session_factory.begin() as session:
            return store_records(session, records, kind=kind, now=now)

    return commit_records


@pytest.fixture
def create_certification(session_factory, commit_records):
    """Store one record with the given `SourceRecord` values and return its row."""

    def create_certification(*, kind=RunKind.DAILY, now=NOW, **values):
        record = build_record(**values)
        commit_records([record], kind=kind, now=now)
        with session_factory() as session:
            return session.get(
                Certification, build_certification_id(record.source, record.cert_number)
            )

    return create_certification


@pytest.fixture
def create_recall(session_factory):
    """Store one recall with the given `SourceRecall` values and return the `StoreCounts`."""

    def create_recall(**values):
        with session_factory.begin() as session:
            return store_recalls(session, [build_recall(**values)])

    return create_recall


@pytest.fixture
def create_sync_run(session_factory):
    """Insert a `SyncRun`: by default a daily run that succeeded at NOW."""

    def create_sync_run(**values):
        defaults = {
            "kind": RunKind.DAILY,
            "state": RunState.SUCCEEDED,
            "run_date": TODAY,
            "started_at": NOW,
            "finished_at": NOW,
        }
        with session_factory.begin() as session:
            session.add(SyncRun(**defaults | values))

    return create_sync_run
