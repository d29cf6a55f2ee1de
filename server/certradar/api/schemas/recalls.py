"""A KC recall."""

from datetime import date

from pydantic import Field

from certradar.api.schemas.common import ApiModel
from certradar.domain.enums import RecallType


class RecallItem(ApiModel):
    id: str
    publish_date: date
    cert_numbers: list[str]
    recall_type: RecallType | None
    product_name: str | None
    model_name: str | None
    company_name: str | None
    defect: str | None
    hazard: str | None
    remedy: str | None = Field(description="What an owner should do, in the agency's words.")
    official_url: str
