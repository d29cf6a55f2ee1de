"""The messages of the `/updates` WebSocket."""

from certradar.api.schemas.common import ApiModel
from certradar.domain.enums import Source


class NewRecordsMessage(ApiModel):
    source: Source
    inserted_count: int
