"""Environment variables for the API and its admin tokens."""

import os
from pathlib import Path
from typing import Annotated, Self

from pydantic import DirectoryPath, Field, SecretStr, field_validator, model_validator

from certradar.settings import CommaSeparatedList, EnvironmentSettings

# HS256 needs a key as long as its hash.
MIN_SECRET_LENGTH = 32

_TokenSecret = Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]


class TokenSettings(EnvironmentSettings):
    admin_token_secret: _TokenSecret


class ApiSettings(EnvironmentSettings):
    """The admin routes are mounted only when `admin_token_secret` is set."""

    cors_origins: CommaSeparatedList[str] = Field(default=[])
    admin_token_secret: _TokenSecret | None = None
    upload_directory: DirectoryPath | None = None

    @field_validator("upload_directory")
    @classmethod
    def require_write_access(cls, directory: Path | None) -> Path | None:
        if directory and not os.access(directory, os.W_OK):
            raise ValueError("the directory is not writable")
        return directory

    @model_validator(mode="after")
    def require_upload_directory(self) -> Self:
        if self.admin_token_secret and not self.upload_directory:
            raise ValueError("UPLOAD_DIRECTORY must be set when ADMIN_TOKEN_SECRET is set")
        return self
