"""Lists and counts the records that meet a condition."""

from collections.abc import Mapping
from datetime import date
from functools import cached_property

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from certradar.database.certifications import NEWEST_FIRST
from certradar.database.models import Certification
from certradar.database.search.statements import Selection, select_ids, select_ids_by_window
from certradar.domain.periods import DateRange
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters, build_filter_query
from certradar.domain.search.token_query import (
    build_token_query,
    intersect_queries,
)
from certradar.domain.search.windows import list_window_queries


class RecordFinder:
    """Serves one request, whose searches share one reading of the stored date range."""

    def __init__(self, session: Session) -> None:
        self._session = session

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

    def _select_ids(self, selection: Selection) -> tuple[Select[str], Mapping[str, object]]:
        filters = selection.filters
        token_query = intersect_queries(
            [build_token_query(selection.condition), build_filter_query(filters)]
        )
        # Recent discoveries are few and can have any date, so their own index beats the windows.
        if token_query is None or filters.discovered_after:
            statement = select_ids(selection, has_token_query=token_query is not None)
            return statement, {"token_query": token_query}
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
