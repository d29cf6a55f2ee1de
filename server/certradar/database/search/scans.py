"""The ways to read the matches of a selection. Ids are newest first, unless stated otherwise.

Each scan finds candidates in a subquery that ends in OFFSET 0, which hides the sort order from the
planner. It would otherwise read the date index to avoid a sort, and all of it whenever fewer
records match than the page holds.
"""

from collections.abc import Sequence
from datetime import date

from sqlalchemy.orm import Session

from certradar.database.search.conditions import (
    join_conditions,
    match_condition,
    match_indexed_terms,
    match_tokens,
)
from certradar.database.search.parameters import Parameters
from certradar.domain.periods import ALL_DATES
from certradar.domain.search.filters import list_filter_terms
from certradar.domain.search.selection import Selection
from certradar.domain.search.token_query import TokenTerms

_NEWEST_FIRST = "ORDER BY cert_date DESC, id DESC"


def scan_date_index(session: Session, selection: Selection, limit: int) -> list[str]:
    """For a selection without tokens."""
    return _list_ids(session, selection, "certifications", Parameters(), limit)


def scan_discovery_index(session: Session, selection: Selection, limit: int) -> list[str]:
    """For a selection without tokens whose filters have `discovered_after`."""
    parameters = Parameters()
    # The order makes the planner use the index, even before the column has statistics.
    candidates = f"""(
        SELECT * FROM certifications
        WHERE discovered_at > {parameters.bind_value(selection.filters.discovered_after)}
        ORDER BY discovered_at OFFSET 0
    )"""
    return _list_ids(session, selection, candidates, parameters, limit)


def scan_ids(session: Session, selection: Selection, ids: Sequence[str], limit: int) -> list[str]:
    """For a selection whose matches are all among `ids`."""
    if not ids:
        return []
    parameters = Parameters()
    tag_conditions = [
        match_tokens(term, parameters) for term in list_filter_terms(selection.filters)
    ]
    candidates = f"""(
        SELECT * FROM (
            SELECT * FROM certifications WHERE id = ANY({parameters.bind_value(list(ids))}) OFFSET 0
        ) AS records
        WHERE {join_conditions(tag_conditions)}
    )"""
    return _list_ids(session, selection, candidates, parameters, limit)


def scan_token_index(
    session: Session, selection: Selection, date_terms: TokenTerms, limit: int
) -> list[str]:
    """Read the whole index at once. With more matches than `limit`, any of them are returned."""
    parameters = Parameters()
    has_tokens = match_indexed_terms(selection.token_terms + date_terms, parameters)
    statement = f"""
        SELECT id FROM (
            SELECT id, cert_date
            FROM (SELECT * FROM certifications WHERE {has_tokens} OFFSET 0) AS candidates
            WHERE {_match_selection(selection, parameters)} LIMIT {parameters.bind_value(limit)}
        ) AS matches
        {_NEWEST_FIRST}
    """
    return list(parameters.execute_statement(session, statement).scalars())


def scan_windows(
    session: Session, selection: Selection, windows: list[str], limit: int, *, is_ordered: bool
) -> dict[str, date]:
    """Read the token index one window at a time until `limit` is reached. Return dates by id.

    Unless `is_ordered`, the matches of a window are any of them, in any order.
    """
    parameters = Parameters()
    # GIN tests its conditions in order. With the window first, it skips the other windows' rows.
    # `unnest` yields the windows by position, so the outer ORDER BY adds no sort: each window keeps
    # its own order, and the later windows are never read.
    statement = f"""
        SELECT id, cert_date
        FROM unnest({parameters.bind_value(windows)}::tsquery[])
            WITH ORDINALITY AS windows (window_query, position),
        LATERAL (
            SELECT id, cert_date FROM (
                SELECT * FROM certifications
                WHERE search_tokens @@ window_query
                    AND {match_indexed_terms(selection.token_terms, parameters)} OFFSET 0
            ) AS candidates
            WHERE {_match_selection(selection, parameters)}
            {_NEWEST_FIRST if is_ordered else ""} LIMIT {parameters.bind_value(limit)}
        ) AS matches
        ORDER BY position LIMIT {parameters.bind_value(limit)}
    """
    return {row.id: row.cert_date for row in parameters.execute_statement(session, statement)}


def _list_ids(
    session: Session, selection: Selection, candidates: str, parameters: Parameters, limit: int
) -> list[str]:
    statement = f"""
        SELECT id FROM {candidates} AS candidates WHERE {_match_selection(selection, parameters)}
        {_NEWEST_FIRST} LIMIT {parameters.bind_value(limit)}
    """
    return list(parameters.execute_statement(session, statement).scalars())


def _match_selection(selection: Selection, parameters: Parameters) -> str:
    """Check everything but the filters that are tags, which the candidates must already have."""
    filters, after, bind_value = selection.filters, selection.after, parameters.bind_value
    conditions = [match_condition(selection.condition, parameters)]
    if filters.date_range != ALL_DATES:
        start, end = filters.date_range.start, filters.date_range.end
        conditions.append(f"cert_date BETWEEN {bind_value(start)} AND {bind_value(end)}")
    if filters.company_id:
        conditions.append(f"company_id = {bind_value(filters.company_id)}")
    if filters.discovered_after:
        conditions.append(f"discovered_at > {bind_value(filters.discovered_after)}")
    if filters.excluded_ids:
        conditions.append(f"id <> ALL({bind_value(list(filters.excluded_ids))})")
    if after:
        conditions.append(
            f"(cert_date, id) < ({bind_value(after.cert_date)}, {bind_value(after.id)})"
        )
    return join_conditions(conditions)
