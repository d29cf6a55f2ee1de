"""Creates the databases of development, tests and benchmarks on an existing PostgreSQL server."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import URL, Connection, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from certradar.database.engine import create_batch_engine

ALEMBIC_CONFIG_PATH = Path(__file__).resolve().parents[1] / "alembic.ini"
DEFAULT_SERVER_URL = "postgresql:///postgres"


class DatabaseSetupError(Exception):
    """PostgreSQL cannot be used. The message is one line that says what to do."""


def get_database_url(database_name: str) -> URL:
    """Return DATABASE_URL with its database replaced, so that it never receives samples."""
    return make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL).set(
        database=database_name
    )


def prepare_database(database_name: str, revision: str = "head") -> URL:
    """Create the database unless it exists, migrate it, and return its URL."""
    with _connect_to_server() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": database_name}):
            connection.execute(
                text(f'CREATE DATABASE "{database_name}" ENCODING UTF8 TEMPLATE template0')
            )
    database_url = get_database_url(database_name)
    command.upgrade(build_alembic_config(database_url), revision)
    return database_url


def drop_database(database_name: str) -> None:
    with _connect_to_server() as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'))


def generate_temporary_name() -> str:
    return f"certradar_test_{secrets.token_hex(4)}"


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    database_name = generate_temporary_name()
    try:
        yield prepare_database(database_name)
    finally:
        drop_database(database_name)


def build_alembic_config(database_url: URL) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@contextmanager
def _connect_to_server() -> Iterator[Connection]:
    server_url = get_database_url("postgres")
    engine = create_batch_engine(server_url).execution_options(isolation_level="AUTOCOMMIT")
    try:
        with engine.connect() as connection:
            yield connection
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL: start it, or set DATABASE_URL to its address ({cause})"
        ) from error
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        raise DatabaseSetupError(
            "The PostgreSQL role cannot create databases: run ALTER ROLE <role> CREATEDB, "
            "or set DATABASE_URL to a role that can"
        ) from error
