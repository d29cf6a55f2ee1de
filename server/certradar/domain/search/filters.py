"""The filters of a search."""

from dataclasses import dataclass
from datetime import date, datetime

from certradar.domain.enums import Category, Source, Status
from certradar.domain.periods import DateRange
from certradar.domain.search.token_query import TokenQuery, build_any_token_query, intersect_queries
from certradar.domain.search.tokens import build_tag

ALL_DATES = DateRange(date.min, date.max)


@dataclass(frozen=True, slots=True, kw_only=True)
class SearchFilters:
    """An unset filter keeps every record. None in `country_codes` is the unknown country."""

    source: Source | None = None
    categories: tuple[Category, ...] = ()
    country_codes: tuple[str | None, ...] = ()
    status: Status | None = None
    company_id: str | None = None
    date_range: DateRange = ALL_DATES
    discovered_after: datetime | None = None
    excluded_ids: tuple[str, ...] = ()


def build_filter_query(filters: SearchFilters) -> TokenQuery:
    """Return the tsquery of the filters that the token index holds as tags."""
    single_values = [
        [value] for value in (filters.source, filters.status, filters.company_id) if value
    ]
    return intersect_queries(
        build_any_token_query(map(build_tag, values))
        for values in [*single_values, filters.categories, filters.country_codes]
        if values
    )
