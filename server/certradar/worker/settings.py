"""Environment variables for the Celery broker."""

from pydantic import RedisDsn
from pydantic_settings import BaseSettings, SettingsConfigDict


class BrokerSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    redis_url: RedisDsn
    redis_key_prefix: str = "certradar:"
