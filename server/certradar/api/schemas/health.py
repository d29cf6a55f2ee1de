"""The replies of the health checks."""

from typing import Literal

from pydantic import AwareDatetime, Field

from certradar.api.schemas.common import ApiModel
from certradar.domain.enums import Source


class Health(ApiModel):
    status: Literal["ok"] = "ok"


class SourceFreshness(ApiModel):
    source: Source
    last_synced_at: AwareDatetime | None = Field(description="The last successful daily run.")
    is_fresh: bool


class Freshness(ApiModel):
    sources: list[SourceFreshness]
