"""The two statements that select the ids of matching records."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import FromClause, Select, Text, func, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from certradar.database.models import Certification
from certradar.database.search.conditions import match_condition, match_tokens
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters
from certradar.domain.search.token_query import TokenQuery, build_tag_query


@dataclass(frozen=True, slots=True)
class Selection:
    """At most `limit` matches that sort after `after`: the newest if `is_ordered`, else any."""

    condition: Condition
    filters: SearchFilters
    limit: int
    is_ordered: bool
    after: RecordCursor | None = None


def select_ids(selection: Selection, token_query: TokenQuery) -> Select[str]:
    """Leave the choice of index to the planner."""
    matches = _select_matches(selection.condition)
    if token_query:
        matches = matches.where(match_tokens(Certification, token_query))
    return _limit_matches(matches.subquery(), selection)


def select_ids_by_window(
    selection: Selection, token_query: str, window_queries: list[str]
) -> Select[str]:
    """Read the token index one date window at a time, and stop as soon as the limit is reached."""
    windows = (
        func.unnest(literal(window_queries, ARRAY(Text)))
        .table_valued("token_query", with_ordinality="position")
        .render_derived()
    )
    # GIN tests its conditions in order. With the window first, it skips the other windows' rows.
    token_queries = [windows.c.token_query, token_query]
    if selection.filters.company_id:
        token_queries.insert(1, build_tag_query([selection.filters.company_id]))
    matches = (
        _select_matches(selection.condition)
        .where(*(match_tokens(Certification, query) for query in token_queries))
        .correlate(windows)
        # OFFSET 0 hides the sort order, for which the planner would scan the whole date index.
        .offset(0)
    )
    window_ids = _limit_matches(matches.lateral(), selection).lateral()
    return (
        select(window_ids.c.id)
        .join_from(windows, window_ids, true())
        .order_by(windows.c.position)
        .limit(selection.limit)
    )


def _select_matches(condition: Condition) -> Select[str, date, str | None, datetime | None]:
    return select(
        Certification.id,
        Certification.cert_date,
        Certification.company_id,
        Certification.discovered_at,
    ).where(match_condition(Certification, condition))


def _limit_matches(matches: FromClause, selection: Selection) -> Select[str]:
    record_id, cert_date, company_id, discovered_at = matches.c
    filters, after = selection.filters, selection.after
    statement = select(record_id).where(
        cert_date.between(filters.date_range.start, filters.date_range.end)
    )
    if filters.company_id:
        statement = statement.where(company_id == filters.company_id)
    if filters.discovered_after:
        statement = statement.where(discovered_at > filters.discovered_after)
    if filters.excluded_ids:
        statement = statement.where(record_id.not_in(filters.excluded_ids))
    if after:
        statement = statement.where(tuple_(cert_date, record_id) < (after.cert_date, after.id))
    if selection.is_ordered:
        statement = statement.order_by(cert_date.desc(), record_id.desc())
    return statement.limit(selection.limit)
