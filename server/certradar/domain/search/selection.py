"""What one statement of a search reads."""

from dataclasses import dataclass
from functools import cached_property

from certradar.domain.periods import DateRange
from certradar.domain.search.conditions import MATCH_ALL, Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import NO_FILTERS, SearchFilters, list_filter_terms
from certradar.domain.search.token_query import TokenTerms, list_token_terms


@dataclass(frozen=True)
class Selection:
    """The records that meet `condition`, pass `filters` and sort after `after`."""

    condition: Condition = MATCH_ALL
    filters: SearchFilters = NO_FILTERS
    after: RecordCursor | None = None

    @cached_property
    def token_terms(self) -> TokenTerms:
        return list_token_terms(self.condition) + list_filter_terms(self.filters)

    def get_date_range(self, stored_range: DateRange) -> DateRange:
        """Return the part of `stored_range` that can hold a match."""
        requested_range = self.filters.date_range
        end = min(stored_range.end, requested_range.end)
        return DateRange(
            max(stored_range.start, requested_range.start),
            min(end, self.after.cert_date) if self.after else end,
        )
