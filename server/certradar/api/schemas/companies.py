"""Companies and their analysis."""

from datetime import date

from pydantic import Field

from certradar.api.schemas.certifications import CertificationPage
from certradar.api.schemas.common import ApiModel, ShareSlice


class CompanyItem(ApiModel):
    id: str
    name: str
    total_count: int
    rra_count: int
    kc_count: int
    first_cert_date: date
    last_cert_date: date


class CompanyPage(ApiModel):
    items: list[CompanyItem]
    next_cursor: str | None


class CumulativeCount(ApiModel):
    month: str = Field(description="YYYY-MM")
    count: int


class MonthlyCount(ApiModel):
    month: str = Field(description="YYYY-MM")
    rra: int
    kc: int


class ManufacturerCount(ApiModel):
    name: str
    count: int


class CompanyAnalysis(ApiModel):
    company: CompanyItem
    cumulative: list[CumulativeCount] = Field(
        description="Every month from the first record through the current KST month."
    )
    monthly: list[MonthlyCount] = Field(description="The last 12 KST months, oldest first.")
    categories: list[ShareSlice]
    countries: list[ShareSlice]
    top_manufacturers: list[ManufacturerCount]
    records: CertificationPage = Field(
        description="The newest records. `/search?companyId=` continues from `nextCursor`."
    )
