"""The Home screen's summary."""

import datetime

from pydantic import AwareDatetime, Field

from certradar.api.schemas.certifications import CertificationItem
from certradar.api.schemas.common import ApiModel
from certradar.domain.enums import Source


class SourceCounts(ApiModel):
    total: int
    rra: int
    kc: int


class SourceSummary(ApiModel):
    source: Source
    last_synced_at: AwareDatetime | None = Field(description="The last successful daily run.")
    last_updated_at: AwareDatetime | None = Field(
        description="The last successful daily or hourly run."
    )
    first_cert_date: datetime.date | None


class Home(ApiModel):
    date: datetime.date = Field(description="The KST date that `todayCounts` refers to.")
    today_counts: SourceCounts
    week_counts: SourceCounts
    record_counts: SourceCounts
    company_counts: SourceCounts = Field(
        description="Distinct companies, so `rra` and `kc` can add up to more than `total`."
    )
    latest_items: list[CertificationItem]
    major_brand_items: list[CertificationItem] = Field(
        description="Records of well-known electronics brands, by the day that they surfaced."
    )
    last_synced_at: AwareDatetime | None = Field(
        description="The last successful daily or hourly run of either source."
    )
    sources: list[SourceSummary]
