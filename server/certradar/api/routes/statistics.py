"""Shares, ranking and trend of the whole register."""

from datetime import date, timedelta
from typing import Literal

from fastapi import APIRouter
from sqlalchemy.orm import Session

from certradar.api.context import Context
from certradar.api.schemas.statistics import RankedCompany, Statistics, TrendBucket
from certradar.database.aggregates import try_refresh_statistics
from certradar.database.coverage import list_read_ranges
from certradar.database.daily_counts import count_records, get_first_cert_date
from certradar.database.statistics import list_top_companies, load_stat_counts
from certradar.domain.date_slices import list_uncovered_days
from certradar.domain.enums import Source, StatScope
from certradar.domain.periods import DateRange, get_previous_range
from certradar.domain.shares import build_slices
from certradar.domain.stat_periods import PREVIOUS_PERIODS, StatPeriod, get_sliding_ranges
from certradar.domain.trends import (
    TREND_INTERVALS,
    calculate_change_percent,
    list_growing_categories,
    list_trend_buckets,
)

TOP_COMPANY_COUNT = 20

router = APIRouter(tags=["statistics"])


@router.get("/stats")
def get_statistics(
    context: Context, source: Source | None = None, period: Literal["all", "1m", "3m"] = "all"
) -> Statistics:
    with context.session_factory() as session:
        # Writes only on the first request of a KST day, and only if the worker has not done so.
        end_date = try_refresh_statistics(session, context.clock())
        session.commit()
        return _build_statistics(session, source, StatPeriod(period), end_date)


def _build_statistics(
    session: Session, source: Source | None, period: StatPeriod, end_date: date
) -> Statistics:
    sources = [source] if source else list(Source)
    date_range = _get_date_range(session, sources, period, end_date)
    counts = load_stat_counts(session, StatScope.CATEGORY, source, period)
    previous_counts = {}
    if period in PREVIOUS_PERIODS and _is_comparable(session, sources, date_range):
        previous_counts = load_stat_counts(
            session, StatScope.CATEGORY, source, PREVIOUS_PERIODS[period]
        )
    total = sum(counts.values())
    return Statistics(
        total=total,
        date_from=date_range.start,
        date_to=date_range.end,
        categories=build_slices(counts),
        countries=build_slices(load_stat_counts(session, StatScope.COUNTRY, source, period)),
        top_companies=_rank_companies(session, source, period),
        trend_interval=TREND_INTERVALS[period],
        trend=_build_trend(
            session, sources, list_trend_buckets(date_range, TREND_INTERVALS[period])
        ),
        change_percent=calculate_change_percent(total, sum(previous_counts.values())),
        growing_categories=list_growing_categories(counts, previous_counts)
        if previous_counts
        else [],
    )


def _get_date_range(
    session: Session, sources: list[Source], period: StatPeriod, end_date: date
) -> DateRange:
    if period is not StatPeriod.ALL:
        return get_sliding_ranges(end_date)[period]
    return DateRange(
        min(get_first_cert_date(session, source) or end_date for source in sources), end_date
    )


def _is_comparable(session: Session, sources: list[Source], date_range: DateRange) -> bool:
    """Tell whether the collector has read every finished day of this period and the previous."""
    days = DateRange(get_previous_range(date_range).start, date_range.end - timedelta(days=1))
    return not any(
        list_uncovered_days(days, list_read_ranges(session, source, days)) for source in sources
    )


def _rank_companies(
    session: Session, source: Source | None, period: StatPeriod
) -> list[RankedCompany]:
    companies = list_top_companies(session, source, period, TOP_COMPANY_COUNT)
    ids = [company.id for company in companies]
    counts = {
        counted_source: load_stat_counts(session, StatScope.COMPANY, counted_source, period, ids)
        if source in (None, counted_source)
        else {}
        for counted_source in Source
    }
    ranking = []
    for rank, company in enumerate(companies, start=1):
        rra, kc = counts[Source.RRA].get(company.id, 0), counts[Source.KC].get(company.id, 0)
        ranking.append(
            RankedCompany(
                rank=rank, id=company.id, name=company.name, count=rra + kc, rra=rra, kc=kc
            )
        )
    return ranking


def _build_trend(
    session: Session, sources: list[Source], buckets: list[DateRange]
) -> list[TrendBucket]:
    counts = {
        source: count_records(session, source, buckets) if source in sources else [0] * len(buckets)
        for source in Source
    }
    return [
        TrendBucket(date_from=bucket.start, date_to=bucket.end, rra=rra, kc=kc)
        for bucket, rra, kc in zip(buckets, counts[Source.RRA], counts[Source.KC], strict=True)
    ]
