"""Lists and counts the records that meet a condition."""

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
from certradar.domain.periods import ALL_DATES, DateRange
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters, build_filter_query
from certradar.domain.search.token_query import TokenQuery, build_token_query, intersect_queries
from certradar.domain.search.windows import list_window_queries


class RecordFinder:
    """Serves one request, and remembers the dates that it has looked up."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._last_years: dict[Condition, int | None] = {}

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

    def find_last_year(self, condition: Condition) -> int | None:
        """Return the year of the newest match of `condition`, or None if it has no match."""
        if condition not in self._last_years:
            parameters = self._build_window_parameters(build_token_query(condition), ALL_DATES)
            cert_date = self._session.scalar(select_match_date(condition), parameters)
            self._last_years[condition] = cert_date.year if cert_date else None
        return self._last_years[condition]

    def _select_ids(self, selection: Selection) -> tuple[Select[str], dict[str, object]]:
        filters = selection.filters
        if filters.discovered_after:
            return select_ids_by_discovery(selection), {}
        token_query = intersect_queries(
            [build_token_query(selection.condition), build_filter_query(filters)]
        )
        if token_query is None:
            return select_ids_by_date(selection), {}
        if selection.after:
            filters = filters.limit_dates(selection.after.cert_date)
        parameters = self._build_window_parameters(token_query, filters.date_range)
        return select_ids_by_window(selection), parameters

    def _build_window_parameters(
        self, token_query: TokenQuery, date_range: DateRange
    ) -> dict[str, object]:
        stored = self._stored_range
        searched = DateRange(max(stored.start, date_range.start), min(stored.end, date_range.end))
        return {"token_query": token_query, "window_queries": list_window_queries(searched)}

    @cached_property
    def _stored_range(self) -> DateRange:
        statement = select(func.min(Certification.cert_date), func.max(Certification.cert_date))
        start, end = self._session.execute(statement).one()
        return DateRange(start or date.max, end or date.min)
