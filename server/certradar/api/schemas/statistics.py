"""Register-wide statistics."""

from datetime import date

from pydantic import Field

from certradar.api.schemas.common import ApiModel, ShareSlice
from certradar.domain.enums import Category, TrendInterval


class RankedCompany(ApiModel):
    rank: int
    id: str
    name: str
    count: int
    rra: int
    kc: int


class TrendBucket(ApiModel):
    date_from: date
    date_to: date
    rra: int
    kc: int


class GrowingCategory(ApiModel):
    key: Category
    count: int
    previous_count: int
    change_percent: float | None = Field(description="Null when `previousCount` is 0.")


class Statistics(ApiModel):
    total: int
    date_from: date = Field(description="The period's first day; for `all`, the first record's.")
    date_to: date
    categories: list[ShareSlice]
    countries: list[ShareSlice]
    top_companies: list[RankedCompany]
    trend_interval: TrendInterval
    trend: list[TrendBucket] = Field(description="Zero-filled, oldest first.")
    change_percent: float | None = Field(
        description="Change of `total` against the previous period of equal length. Null for "
        "`all`, and when either period was collected only in part or the previous one is empty."
    )
    growing_categories: list[GrowingCategory] = Field(
        description="The categories that gained the most records. Empty without `changePercent`."
    )
