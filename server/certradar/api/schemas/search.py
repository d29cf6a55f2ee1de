"""Search parameters and replies."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from certradar.api.schemas.certifications import CertificationItem, CertificationPage
from certradar.api.schemas.common import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, ApiModel, ParameterText
from certradar.api.schemas.companies import CompanyItem
from certradar.api.schemas.recalls import RecallItem
from certradar.domain.enums import Category, Source, Status
from certradar.domain.periods import DateRange, Period, get_period_range
from certradar.domain.search.cursors import CompanyCursor, RecordCursor
from certradar.domain.search.filters import SearchFilters
from certradar.domain.search.tiers import SearchSort

MAX_BATCH_SIZE = 20

CountryKey = Annotated[str, StringConstraints(pattern=r"^([A-Z]{2}|unknown)$")]
# Text that does not decode raises ValueError, which becomes a 422 reply that names the parameter.
RecordCursorText = Annotated[
    ParameterText, AfterValidator(lambda text: RecordCursor.decode(text).encode())
]
CompanyCursorText = Annotated[
    ParameterText, AfterValidator(lambda text: CompanyCursor.decode(text).encode())
]


class SearchCriteria(ApiModel):
    q: ParameterText = ""
    source: Source | None = None
    period: Period = Period.ALL
    category: list[Category] = Field(default=[])
    country: list[CountryKey] = Field(default=[], description="ISO 3166 alpha-2, or `unknown`.")
    status: Status | None = None
    company_id: ParameterText | None = None
    date_from: date | None = None
    date_to: date | None = None
    collected_after: AwareDatetime | None = Field(
        default=None, description="Keeps the records whose `discoveredAt` is later."
    )

    def build_filters(self, today: date) -> SearchFilters:
        period_range = get_period_range(self.period, today)
        return SearchFilters(
            source=self.source,
            categories=tuple(dict.fromkeys(self.category)),
            country_keys=tuple(dict.fromkeys(self.country)),
            status=self.status,
            company_id=self.company_id,
            date_range=DateRange(
                max(period_range.start, self.date_from or date.min),
                min(period_range.end, self.date_to or date.max),
            ),
            discovered_after=self.collected_after,
        )


class SearchParameters(SearchCriteria):
    sort: SearchSort = "newest"
    cursor: RecordCursorText | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class SearchPage(CertificationPage):
    exact_match_count: int = Field(description="Leading items whose number matches exactly.")
    companies: list[CompanyItem] = Field(description="Up to three companies that match `q`.")
    expanded_terms: list[str] = Field(description="Aliases and synonyms that were added to `q`.")
    highlight_terms: list[str] = Field(description="Every normalized term that was searched for.")
    cert_number: str | None = Field(description="The certification number that `q` seems to hold.")
    similar_items: list[CertificationItem] = Field(description="Look-alikes, if nothing matches.")
    suggested_query: str | None = Field(description="`q` under the other keyboard layout.")
    recalls: list[RecallItem] = Field(description="Recalls of a `certNumber` that has no record.")


class SearchCount(ApiModel):
    count: int
    is_capped: bool


class SearchCountBatchRequest(ApiModel):
    searches: list[SearchCriteria] = Field(max_length=MAX_BATCH_SIZE)


class SearchCountBatch(ApiModel):
    counts: list[SearchCount] = Field(description="One count per search, in request order.")
