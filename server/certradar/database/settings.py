"""The environment variable that holds the database address."""

from contextlib import suppress

from pydantic import field_validator
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from certradar.settings import EnvironmentSettings


class DatabaseSettings(EnvironmentSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_postgresql_url(cls, value: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(value).get_backend_name() in ("postgres", "postgresql"):
                return value
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")
