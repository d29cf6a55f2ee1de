"""Fixtures that point the real collector and clients at the loopback agency stand-in."""

from functools import partial

import httpx
import pytest
from sqlalchemy import select

from certradar.collector.scheduled import run_daily_collection
from certradar.database.engine import create_batch_engine, create_session_factory
from certradar.database.models import Certification, SyncRun
from certradar.domain.enums import Source
from certradar.sources.kc.client import KcClient
from certradar.sources.rra.client import RraClient
from dev.stand_in import AgencyStandIn


@pytest.fixture
def stand_in():
    with AgencyStandIn() as stand_in:
        yield stand_in


@pytest.fixture(scope="session")
def http_client():
    with httpx.Client() as http_client:
        yield http_client


@pytest.fixture
def batch_session_factory(session_factory, database_url):
    """Sessions as the worker has them, with no statement timeout to end a wait for a lock."""
    return create_session_factory(create_batch_engine(database_url))


@pytest.fixture
def client_factories(stand_in, clock):
    options = {"clock": clock, "base_url": stand_in.base_url, "request_interval_seconds": 0}
    return {
        Source.KC: partial(KcClient, api_key=stand_in.api_key, **options),
        Source.RRA: partial(RraClient, **options),
    }


@pytest.fixture
def source_clients(client_factories, http_client):
    return {
        source: create_client(http_client) for source, create_client in client_factories.items()
    }


@pytest.fixture
def collect_source(session_factory, source_clients, clock):
    """Make a daily run of a source and return its `SyncRun`."""
    return lambda source: run_daily_collection(session_factory, source_clients[source], clock)


@pytest.fixture
def list_runs(session_factory):
    def list_runs():
        with session_factory() as session:
            return session.scalars(select(SyncRun).order_by(SyncRun.id)).all()

    return list_runs


@pytest.fixture
def list_certifications(session_factory):
    def list_certifications():
        with session_factory() as session:
            return session.scalars(select(Certification).order_by(Certification.cert_number)).all()

    return list_certifications


@pytest.fixture
def list_cert_numbers(list_certifications):
    return lambda: [certification.cert_number for certification in list_certifications()]


@pytest.fixture
def command_environment(session_factory, database_url, stand_in):
    """The variables that point `certradar` at the empty test database and the stand-in."""
    return {
        "DATABASE_URL": database_url,
        "KC_API_KEY": stand_in.api_key,
        "KC_BASE_URL": stand_in.base_url,
        "RRA_BASE_URL": stand_in.base_url,
        # An empty value counts as unset, and hides a value that the developer has exported.
        **dict.fromkeys(
            ["ADMIN_TOKEN_SECRET", "MAIL_FROM", "MAIL_SERVER", "MAIL_TO", "REDIS_URL"], ""
        ),
    }
