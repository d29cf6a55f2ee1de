"""The two statements that select the ids of matching records.

They take the token queries as parameters of the execution. The parts that use them are then built
once, which saves more time than PostgreSQL spends on most searches.
"""

from dataclasses import dataclass

from sqlalchemy import FromClause, Select, Text, bindparam, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from certradar.database.models import Certification
from certradar.database.search.conditions import match_condition, match_indexed_tokens, match_tokens
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import ALL_DATES, SearchFilters

_CERTIFICATIONS = Certification.__table__
_TOKEN_QUERY = bindparam("token_query", type_=Text())
_WINDOWS = (
    func.unnest(bindparam("window_queries", type_=ARRAY(Text)))
    .table_valued("token_query", with_ordinality="position")
    .render_derived("windows")
)
_WINDOW_CANDIDATES = (
    select(_CERTIFICATIONS.c["id", "cert_date", "company_id", "search_text", "search_tokens"])
    # GIN tests its conditions in order. With the window first, it skips the other windows' rows.
    .where(match_tokens(_CERTIFICATIONS, _WINDOWS.c.token_query))
    .where(match_indexed_tokens(_CERTIFICATIONS, _TOKEN_QUERY))
    .correlate(_WINDOWS)
    # OFFSET 0 hides the sort order, for which the planner would scan the whole date index.
    .offset(0)
    .lateral("candidates")
)


@dataclass(frozen=True, slots=True)
class Selection:
    """At most `limit` matches that sort after `after`: the newest if `is_ordered`, else any."""

    condition: Condition
    filters: SearchFilters
    limit: int
    is_ordered: bool
    after: RecordCursor | None = None


def select_ids(selection: Selection, *, has_token_query: bool) -> Select[str]:
    """Leave the choice of index to the planner."""
    statement = _select_matches(_CERTIFICATIONS, selection)
    if discovered_after := selection.filters.discovered_after:
        statement = statement.where(_CERTIFICATIONS.c.discovered_at > discovered_after)
    if has_token_query:
        statement = statement.where(match_tokens(_CERTIFICATIONS, _TOKEN_QUERY))
    return statement


def select_ids_by_window(selection: Selection) -> Select[str]:
    """Read the token index one date window at a time, and stop as soon as the limit is reached."""
    matches = _select_matches(_WINDOW_CANDIDATES, selection).lateral("matches")
    return (
        select(matches.c.id)
        .join_from(_WINDOWS, matches, true())
        .order_by(_WINDOWS.c.position)
        .limit(selection.limit)
    )


def _select_matches(rows: FromClause, selection: Selection) -> Select[str]:
    filters, after = selection.filters, selection.after
    conditions = [match_condition(rows, selection.condition)]
    if filters.date_range != ALL_DATES:
        conditions.append(
            rows.c.cert_date.between(filters.date_range.start, filters.date_range.end)
        )
    if filters.company_id:
        conditions.append(rows.c.company_id == filters.company_id)
    if filters.excluded_ids:
        conditions.append(rows.c.id.not_in(filters.excluded_ids))
    if after:
        conditions.append(tuple_(rows.c.cert_date, rows.c.id) < (after.cert_date, after.id))
    statement = select(rows.c.id).where(*conditions).limit(selection.limit)
    if selection.is_ordered:
        return statement.order_by(rows.c.cert_date.desc(), rows.c.id.desc())
    return statement
