"""The filters of a search."""

from dataclasses import dataclass
from datetime import datetime

from certradar.domain.enums import Category, Source, Status
from certradar.domain.periods import ALL_DATES, DateRange
from certradar.domain.search.token_query import TokenTerms, build_tag_term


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
    included_ids: tuple[str, ...] | None = None
    excluded_ids: tuple[str, ...] = ()


NO_FILTERS = SearchFilters()


def list_filter_terms(filters: SearchFilters) -> TokenTerms:
    """Return the terms of the filters that the token index holds as tags."""
    values = (filters.source, filters.status, filters.company_id)
    single_values = [[value] for value in values if value]
    value_lists = [*single_values, filters.categories, filters.country_keys]
    return [build_tag_term(values) for values in value_lists if values]
