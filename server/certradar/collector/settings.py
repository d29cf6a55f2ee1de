"""Environment variables for the agency clients and for alert mail."""

from typing import Literal, Self

from pydantic import EmailStr, Field, HttpUrl, SecretStr, model_validator

from certradar.settings import CommaSeparatedList, EnvironmentSettings
from certradar.sources.kc.client import KC_BASE_URL
from certradar.sources.rra.client import RRA_BASE_URL


class SourceSettings(EnvironmentSettings):
    kc_api_key: SecretStr | None = None
    kc_base_url: HttpUrl = HttpUrl(KC_BASE_URL)
    rra_base_url: HttpUrl = HttpUrl(RRA_BASE_URL)


class MailSettings(EnvironmentSettings):
    """Alerts are only logged while `mail_server` is unset."""

    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    mail_to: CommaSeparatedList[EmailStr] = Field(default=[])

    @model_validator(mode="after")
    def require_complete_settings(self) -> Self:
        required_values = (self.mail_server, self.mail_from, self.mail_to)
        if any(required_values) and not all(required_values):
            raise ValueError("MAIL_SERVER, MAIL_FROM and MAIL_TO must be set together")
        return self
