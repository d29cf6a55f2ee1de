"""Engines and sessions. Only entry points create engines."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import URL, Connection, Engine, NullPool, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]

API_POOL_SIZE = 10
API_POOL_TIMEOUT_SECONDS = 1
API_STATEMENT_TIMEOUT_MS = 3000
CONNECT_TIMEOUT_SECONDS = 3


def create_api_engine(database_url: str | URL) -> Engine:
    """Create a pooled engine that fails fast, so that a reply beats the app's 5 s timeout."""
    return _create_psycopg_engine(
        database_url,
        statement_timeout_ms=API_STATEMENT_TIMEOUT_MS,
        pool_size=API_POOL_SIZE,
        max_overflow=0,
        pool_timeout=API_POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
    )


def create_batch_engine(database_url: str | URL) -> Engine:
    """Create an engine for commands and workers. It keeps no idle connection between runs."""
    return _create_psycopg_engine(database_url, statement_timeout_ms=0, poolclass=NullPool)


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def get_database_url(session_factory: SessionFactory) -> URL:
    with session_factory() as session:
        return session.get_bind().engine.url


@contextmanager
def connect_with_autocommit(session_factory: SessionFactory) -> Iterator[Connection]:
    with session_factory() as session:
        yield session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def _create_psycopg_engine(
    database_url: str | URL, *, statement_timeout_ms: int, **pool_options: Any
) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        # Parameters hold query text and requested ids, which must not reach a log.
        hide_parameters=True,
        connect_args={
            # Connecting would otherwise crash on SQL_ASCII, the default in the C locale.
            "client_encoding": "utf8",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A prepared statement gets a generic plan, which ignores a search term's frequency.
            "prepare_threshold": None,
            "options": f"-c jit=off -c work_mem=32MB -c statement_timeout={statement_timeout_ms}",
        },
        **pool_options,
    )
