"""The database connection of a command."""

from contextlib import suppress

from pydantic import field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from certradar.database.engine import SessionFactory, create_batch_engine, create_session_factory
from certradar.database.sync_runs import list_sync_runs


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_postgresql_url(cls, value: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(value).get_backend_name() in ("postgres", "postgresql"):
                return value
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")


def connect_database() -> SessionFactory:
    """Connect to DATABASE_URL, and raise at once if it is unreachable or not migrated."""
    session_factory = create_session_factory(create_batch_engine(DatabaseSettings().database_url))
    with session_factory() as session:
        list_sync_runs(session, limit=1)
    return session_factory
