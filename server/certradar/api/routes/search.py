"""Search over both agencies' records."""

from typing import Annotated

from fastapi import APIRouter, Query

from certradar.api.context import Context
from certradar.api.schemas.search import (
    SearchCount,
    SearchCountBatch,
    SearchCountBatchRequest,
    SearchCriteria,
    SearchPage,
    SearchParameters,
)

router = APIRouter(tags=["search"])


@router.get("/search")
def search_certifications(
    context: Context, parameters: Annotated[SearchParameters, Query()]
) -> SearchPage:
    raise NotImplementedError


@router.get("/search/count")
def count_search_results(
    context: Context, criteria: Annotated[SearchCriteria, Query()]
) -> SearchCount:
    raise NotImplementedError


@router.post("/search/counts")
def count_search_batch(context: Context, batch: SearchCountBatchRequest) -> SearchCountBatch:
    raise NotImplementedError
