"""The filters of a search."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from typing import Self

from certradar.domain.enums import Category, Source, Status
from certradar.domain.periods import ALL_DATES, DateRange
from certradar.domain.search.token_query import TokenQuery, build_tag_query, intersect_queries


@dataclass(frozen=True, slots=True, kw_only=True)
class SearchFilters:
    """An unset filter keeps every record."""

    source: Source | None = None
    categories: tuple[Category, ...] = ()
    country_keys: tuple[str, ...] = ()
    status: Status | None = None
    company_id: str | None = None
    date_range: DateRange = ALL_DATES
    discovered_after: datetime | None = None
    excluded_ids: tuple[str, ...] = ()

    def limit_dates(self, last_date: date) -> Self:
        end = min(self.date_range.end, last_date)
        return replace(self, date_range=DateRange(self.date_range.start, end))


def build_filter_query(filters: SearchFilters) -> TokenQuery:
    """Return the tsquery of the filters that the token index holds as tags."""
    values = (filters.source, filters.status, filters.company_id)
    single_values = [[value] for value in values if value]
    value_lists = [*single_values, filters.categories, filters.country_keys]
    return intersect_queries(build_tag_query(values) for values in value_lists if values)
