"""Reads one page of records across the exact matches and the tiers."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from certradar.database.certifications import list_certifications_by_id
from certradar.database.models import Certification
from certradar.database.search.finder import RecordFinder
from certradar.domain.search.conditions import MATCH_ALL, Condition
from certradar.domain.search.cursors import EXACT_NUMBER_RANK, RecordCursor
from certradar.domain.search.filters import SearchFilters
from certradar.domain.search.selection import Selection


@dataclass(frozen=True, slots=True)
class RecordPage:
    items: Sequence[Certification] = ()
    next_cursor: str | None = None
    exact_match_count: int = 0


def load_page(
    session: Session,
    finder: RecordFinder,
    tiers: Sequence[Condition],
    filters: SearchFilters,
    *,
    limit: int,
    exact_matches: Sequence[Certification] = (),
    cursor: RecordCursor | None = None,
) -> RecordPage:
    ranked = [(EXACT_NUMBER_RANK, record) for record in _list_after(exact_matches, cursor)]
    for rank, condition in enumerate(tiers, start=1):
        # One record more than `limit` tells that another page follows.
        missing_count = limit + 1 - len(ranked)
        if missing_count > 0 and (cursor is None or cursor.rank <= rank):
            after = cursor if cursor and cursor.rank == rank else None
            if ids := finder.list_ids(Selection(condition, filters, after), missing_count):
                ranked += [(rank, record) for record in list_certifications_by_id(session, ids)]
    return RecordPage(
        items=[record for _, record in ranked[:limit]],
        next_cursor=_encode_cursor(*ranked[limit - 1]) if len(ranked) > limit else None,
        exact_match_count=sum(rank == EXACT_NUMBER_RANK for rank, _ in ranked[:limit]),
    )


def list_company_records(session: Session, company_id: str, limit: int) -> RecordPage:
    """Return the company's newest records, with a cursor that a search of the company continues."""
    filters = SearchFilters(company_id=company_id)
    return load_page(session, RecordFinder(session), [MATCH_ALL], filters, limit=limit)


def _list_after(
    exact_matches: Sequence[Certification], cursor: RecordCursor | None
) -> Sequence[Certification]:
    if cursor is None:
        return exact_matches
    ids = [record.id for record in exact_matches]
    return exact_matches[ids.index(cursor.id) + 1 :] if cursor.id in ids else ()


def _encode_cursor(rank: int, record: Certification) -> str:
    return RecordCursor(rank, record.cert_date, record.id).encode()
