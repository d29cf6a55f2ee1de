"""Environment variables for the Celery broker."""

from pydantic import RedisDsn

from certradar.settings import EnvironmentSettings


class BrokerSettings(EnvironmentSettings):
    redis_url: RedisDsn
    redis_key_prefix: str = "certradar:"
