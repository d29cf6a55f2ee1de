"""The statements that select matching records.

Building a nested statement takes longer than running it, so the constant parts are built once. The
statements that read windows therefore take `token_query` and `window_queries` when they execute.
"""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import FromClause, Select, Text, bindparam, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from certradar.database.models import Certification
from certradar.database.search.conditions import match_condition, match_indexed_tokens, match_tokens
from certradar.domain.periods import ALL_DATES
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters, build_filter_query

_CERTIFICATIONS = Certification.__table__
_CANDIDATE_COLUMNS = _CERTIFICATIONS.c[
    "id", "cert_date", "company_id", "model_name", "search_text", "search_tokens"
]
_WINDOWS = (
    func.unnest(bindparam("window_queries", type_=ARRAY(Text)))
    .table_valued("token_query", with_ordinality="position")
    .render_derived("windows")
)
# OFFSET 0 hides the sort order from the planner. It would scan the date index to avoid a sort, and
# read all of it whenever fewer records match than the page holds.
_CANDIDATES = select(*_CANDIDATE_COLUMNS).offset(0)
_WINDOW_CANDIDATES = (
    _CANDIDATES
    # GIN tests its conditions in order. With the window first, it skips the other windows' rows.
    .where(match_tokens(_CERTIFICATIONS, _WINDOWS.c.token_query))
    .where(match_indexed_tokens(_CERTIFICATIONS, bindparam("token_query", type_=Text())))
    .correlate(_WINDOWS)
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


def select_ids_by_date(selection: Selection) -> Select[str]:
    """Read the date index, for a listing with no text and no filter but dates."""
    return _select_matches(_CERTIFICATIONS, selection)


def select_ids_by_discovery(selection: Selection) -> Select[str]:
    """Read the records discovered since the filter's time, which are few and have any date."""
    discovered_at = _CERTIFICATIONS.c.discovered_at
    candidates = (
        _CANDIDATES.where(discovered_at > selection.filters.discovered_after)
        # The order makes the planner use the index, even before the column has statistics.
        .order_by(discovered_at)
        .subquery("candidates")
    )
    statement = _select_matches(candidates, selection)
    if filter_query := build_filter_query(selection.filters):
        return statement.where(match_tokens(candidates, filter_query))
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


def select_match_date(condition: Condition) -> Select[date]:
    """Select the date of any match in the first window that has one."""
    return (
        select(_WINDOW_CANDIDATES.c.cert_date)
        .join_from(_WINDOWS, _WINDOW_CANDIDATES, match_condition(_WINDOW_CANDIDATES, condition))
        .order_by(_WINDOWS.c.position)
        .limit(1)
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
