"""Finds the records that meet a condition, newest first, without sorting all of them."""

from datetime import date
from functools import cached_property

from sqlalchemy import Text, func, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from certradar.database.certifications import NEWEST_FIRST
from certradar.database.models import Certification
from certradar.database.search.conditions import match_condition, match_tokens
from certradar.domain.periods import DateRange
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters, build_filter_query
from certradar.domain.search.token_query import build_token_query, intersect_queries
from certradar.domain.search.windows import list_window_queries


class RecordFinder:
    """Runs the searches of one request."""

    def __init__(self, session: Session) -> None:
        self.session = session

    def list_records(
        self,
        condition: Condition,
        filters: SearchFilters,
        limit: int,
        after: RecordCursor | None = None,
    ) -> list[Certification]:
        ids = self._select_ids(condition, filters, limit, after, is_ordered=True)
        statement = select(Certification).where(Certification.id.in_(ids)).order_by(*NEWEST_FIRST)
        return list(self.session.scalars(statement))

    def count_records(self, condition: Condition, filters: SearchFilters, limit: int) -> int:
        ids = self._select_ids(condition, filters, limit, None, is_ordered=False)
        return self.session.execute(select(func.count()).select_from(ids.subquery())).scalar_one()

    def _select_ids(self, condition, filters, limit, after, *, is_ordered):
        rows = select(Certification.id, Certification.cert_date).where(
            match_condition(Certification.search_text, condition)
        )
        text_query = build_token_query(condition)
        token_query = intersect_queries([text_query, build_filter_query(filters)])
        has_tags = filters.source or filters.status or filters.categories or filters.country_codes
        if filters.discovered_after or not (text_query or has_tags):
            if filters.company_id:
                rows = rows.where(Certification.company_id == filters.company_id)
            if filters.discovered_after:
                rows = rows.where(Certification.discovered_at > filters.discovered_after)
            if text_query or has_tags:
                rows = rows.where(match_tokens(Certification.search_tokens, token_query))
            return _limit(rows.subquery(), filters, limit, after, is_ordered)
        stored = self._stored_dates
        dates = DateRange(
            max(stored.start, filters.date_range.start),
            min(stored.end, filters.date_range.end, after.cert_date if after else date.max),
        )
        windows = (
            func.unnest(literal(list_window_queries(dates), ARRAY(Text)))
            .table_valued("token_query", with_ordinality="position")
            .render_derived("windows")
        )
        rows = (
            rows.where(
                match_tokens(Certification.search_tokens, windows.c.token_query),
                match_tokens(Certification.search_tokens, token_query),
            )
            .correlate(windows)
            .offset(0)
            .lateral()
        )
        matches = _limit(rows, filters, limit, after, is_ordered).lateral()
        return (
            select(matches.c.id)
            .join_from(windows, matches, true())
            .order_by(windows.c.position)
            .limit(limit)
        )

    @cached_property
    def _stored_dates(self) -> DateRange:
        statement = select(func.min(Certification.cert_date), func.max(Certification.cert_date))
        start, end = self.session.execute(statement).one()
        return DateRange(start or date.max, end or date.min)


def _limit(rows, filters, limit, after, is_ordered):
    statement = select(rows.c.id).where(
        rows.c.cert_date.between(filters.date_range.start, filters.date_range.end)
    )
    if filters.excluded_ids:
        statement = statement.where(rows.c.id.not_in(filters.excluded_ids))
    if after:
        statement = statement.where(
            tuple_(rows.c.cert_date, rows.c.id) < (after.cert_date, after.id)
        )
    if is_ordered:
        statement = statement.order_by(rows.c.cert_date.desc(), rows.c.id.desc())
    return statement.limit(limit)
