"""The company list and the analysis of one company."""

from collections import Counter
from itertools import accumulate
from typing import Annotated

from fastapi import APIRouter

from certradar.api.context import Context
from certradar.api.lookups import ID_LIST_QUERY, NOT_FOUND_RESPONSES, PathId, get_row_or_404
from certradar.api.schemas.common import DEFAULT_PAGE_SIZE, ParameterText
from certradar.api.schemas.companies import (
    CompanyAnalysis,
    CompanyPage,
    CumulativeCount,
    ManufacturerCount,
    MonthlyCount,
)
from certradar.api.schemas.search import CompanyCursorText
from certradar.database.companies import (
    list_companies_by_id,
    list_top_manufacturers,
    load_company_counts,
    load_monthly_counts,
)
from certradar.database.models import Company
from certradar.database.search.companies import search_companies
from certradar.database.search.pages import list_company_records
from certradar.domain.enums import CompanyScope, Source
from certradar.domain.months import MONTHS_PER_YEAR, list_last_months, list_months
from certradar.domain.shares import build_slices

TOP_MANUFACTURER_COUNT = 5

router = APIRouter(tags=["companies"])


@router.get("/companies")
def list_companies(
    context: Context,
    ids: Annotated[list[ParameterText] | None, ID_LIST_QUERY] = None,
    q: ParameterText = "",
    cursor: CompanyCursorText | None = None,
) -> CompanyPage:
    """Look companies up by `id`, or else list those that match `q`, largest first."""
    with context.session_factory() as session:
        if ids is not None:
            return CompanyPage(items=list_companies_by_id(session, ids), next_cursor=None)
        return CompanyPage.model_validate(search_companies(session, q, DEFAULT_PAGE_SIZE, cursor))


@router.get("/companies/{id}", responses=NOT_FOUND_RESPONSES)
def get_company(context: Context, company_id: PathId) -> CompanyAnalysis:
    today = context.get_today()
    with context.session_factory() as session:
        company = get_row_or_404(session, Company, company_id)
        monthly_counts = load_monthly_counts(session, company_id)
        manufacturers = list_top_manufacturers(session, company_id, TOP_MANUFACTURER_COUNT)
        return CompanyAnalysis(
            company=company,
            cumulative=_build_cumulative_series(
                monthly_counts,
                list_months(company.first_cert_date, max(today, company.last_cert_date)),
            ),
            monthly=_build_monthly_series(monthly_counts, list_last_months(today, MONTHS_PER_YEAR)),
            categories=build_slices(
                load_company_counts(session, company_id, CompanyScope.CATEGORY)
            ),
            countries=build_slices(load_company_counts(session, company_id, CompanyScope.COUNTRY)),
            top_manufacturers=[
                ManufacturerCount(name=name, count=count) for name, count in manufacturers
            ],
            records=list_company_records(session, company_id, DEFAULT_PAGE_SIZE),
        )


def _build_cumulative_series(
    counts: Counter[tuple[str, Source]], months: list[str]
) -> list[CumulativeCount]:
    totals = accumulate(counts[month, Source.RRA] + counts[month, Source.KC] for month in months)
    return [
        CumulativeCount(month=month, count=total)
        for month, total in zip(months, totals, strict=True)
    ]


def _build_monthly_series(
    counts: Counter[tuple[str, Source]], months: list[str]
) -> list[MonthlyCount]:
    return [
        MonthlyCount(month=month, rra=counts[month, Source.RRA], kc=counts[month, Source.KC])
        for month in months
    ]
