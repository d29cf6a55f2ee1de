"""Search over both agencies' records."""

from collections.abc import Sequence
from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from certradar.api.context import Context
from certradar.api.schemas.common import ErrorReply
from certradar.api.schemas.search import (
    SearchCount,
    SearchCountBatch,
    SearchCountBatchRequest,
    SearchCriteria,
    SearchPage,
    SearchParameters,
)
from certradar.database.models import Company
from certradar.database.search.companies import search_companies
from certradar.database.search.records import RecordSearch
from certradar.domain.search.query import list_highlight_terms

MAX_COUNT = 1000
MAX_COMPANY_COUNT = 3

router = APIRouter(tags=["search"])


@router.get("/search")
def search_certifications(
    context: Context, parameters: Annotated[SearchParameters, Query()]
) -> SearchPage:
    with context.session_factory() as session:
        search = RecordSearch(session, parameters.q, parameters.build_filters(context.get_today()))
        page = search.load_page(parameters.sort, parameters.limit, parameters.cursor)
        is_first_page = parameters.cursor is None
        companies: Sequence[Company] = []
        if is_first_page and search.query.words and not parameters.company_id:
            companies = search_companies(session, parameters.q, MAX_COMPANY_COUNT).items
        is_not_found = is_first_page and not page.items
        return SearchPage(
            items=page.items,
            next_cursor=page.next_cursor,
            exact_match_count=page.exact_match_count,
            companies=companies,
            expanded_terms=search.query.added_terms,
            highlight_terms=list_highlight_terms(search.query),
            cert_number=search.cert_number,
            similar_items=search.list_similar_records() if is_not_found else [],
            suggested_query=search.suggest_query() if is_not_found and not companies else None,
            recalls=search.list_unlinked_recalls() if is_first_page else [],
        )


@router.get("/search/count")
def count_search_results(
    context: Context, criteria: Annotated[SearchCriteria, Query()]
) -> SearchCount:
    with context.session_factory() as session:
        return _count_results(session, criteria, context.get_today())


@router.post("/search/counts", responses={400: {"model": ErrorReply}, 413: {}})
def count_search_batch(context: Context, batch: SearchCountBatchRequest) -> SearchCountBatch:
    today = context.get_today()
    with context.session_factory() as session:
        counts = [_count_results(session, criteria, today) for criteria in batch.searches]
    return SearchCountBatch(counts=counts)


def _count_results(session: Session, criteria: SearchCriteria, today: date) -> SearchCount:
    search = RecordSearch(session, criteria.q, criteria.build_filters(today))
    count = search.count_records(limit=MAX_COUNT + 1)
    return SearchCount(count=min(count, MAX_COUNT), is_capped=count > MAX_COUNT)
