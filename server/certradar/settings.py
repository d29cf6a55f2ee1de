"""What every group of environment variables shares."""

from typing import Annotated, TypeVar

from pydantic import BeforeValidator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ItemT = TypeVar("ItemT")


def _split_items(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[ItemT], NoDecode, BeforeValidator(_split_items)]


class EnvironmentSettings(BaseSettings):
    """An empty value counts as unset. Errors quote no value, which could be a secret."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)
