"""Lists and counts the records that meet a condition."""

from collections.abc import Mapping
from datetime import date
from functools import cached_property

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from certradar.database.certifications import NEWEST_FIRST
from certradar.database.models import Certification
from certradar.database.search.statements import (
    Selection,
    select_ids_by_date,
    select_ids_by_discovery,
    select_ids_by_window,
    select_match_date,
)
from certradar.domain.periods import DateRange
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters, build_filter_query
from certradar.domain.search.token_query import build_token_query, intersect_queries
from certradar.domain.search.windows import (
    get_probe_window_limit,
    list_probe_window_queries,
    list_window_queries,
)


class RecordFinder:
    """Serves one request, and remembers the dates that it has looked up."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._match_dates: dict[Condition, date | None] = {}

    def list_records(
        self,
        condition: Condition,
        filters: SearchFilters,
        limit: int,
        after: RecordCursor | None = None,
    ) -> list[Certification]:
        ids, parameters = self._select_ids(
            Selection(condition, filters, limit, is_ordered=True, after=after)
        )
        statement = select(Certification).where(Certification.id.in_(ids)).order_by(*NEWEST_FIRST)
        return list(self._session.scalars(statement, parameters))

    def count_records(self, condition: Condition, filters: SearchFilters, limit: int) -> int:
        ids, parameters = self._select_ids(Selection(condition, filters, limit, is_ordered=False))
        statement = select(func.count()).select_from(ids.subquery())
        return self._session.execute(statement, parameters).scalar_one()

    def find_date_limit(self, condition: Condition) -> date | None:
        """Return a date shortly after the newest match of `condition`, or None if it has none."""
        if condition not in self._match_dates:
            parameters = {
                "token_query": build_token_query(condition),
                "window_queries": list_probe_window_queries(self._stored_range),
            }
            self._match_dates[condition] = self._session.scalar(
                select_match_date(condition), parameters
            )
        match_date = self._match_dates[condition]
        return get_probe_window_limit(match_date) if match_date else None

    def _select_ids(self, selection: Selection) -> tuple[Select[str], Mapping[str, object]]:
        filters = selection.filters
        if filters.discovered_after:
            return select_ids_by_discovery(selection), {}
        token_query = intersect_queries(
            [build_token_query(selection.condition), build_filter_query(filters)]
        )
        if token_query is None:
            return select_ids_by_date(selection), {}
        window_queries = list_window_queries(self._get_searched_range(selection))
        parameters = {"token_query": token_query, "window_queries": window_queries}
        return select_ids_by_window(selection), parameters

    def _get_searched_range(self, selection: Selection) -> DateRange:
        stored, requested = self._stored_range, selection.filters.date_range
        cursor_date = selection.after.cert_date if selection.after else date.max
        return DateRange(
            max(stored.start, requested.start), min(stored.end, requested.end, cursor_date)
        )

    @cached_property
    def _stored_range(self) -> DateRange:
        statement = select(func.min(Certification.cert_date), func.max(Certification.cert_date))
        start, end = self._session.execute(statement).one()
        return DateRange(start or date.max, end or date.min)
