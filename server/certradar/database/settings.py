"""The environment variable that holds the database address."""

from contextlib import suppress

from pydantic import field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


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
